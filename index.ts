import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from '@/app-root/app-root';
import { createFileAdapters } from '@/device/files';
import { createMediaAdapters } from '@/device/media';
import { createPlayerAdapters } from '@/device/player';
import { createSecureStorage } from '@/device/secure-storage';
import type { Adapters } from '@/lib/adapters';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');

const adapters: Adapters = {
  storage: createSecureStorage(),
  media: createMediaAdapters(),
  files: createFileAdapters(),
  player: createPlayerAdapters(),
};

registerRootComponent(() => createElement(AppRoot, { adapters, apiUrl }));
