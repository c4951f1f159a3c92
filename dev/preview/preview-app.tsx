import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppRoot } from '@/app-root/app-root';
import { setLocale } from '@/lib/i18n';

import { standIns } from '../stand-ins';
import { API_URL_STORAGE_KEY } from './preview-controls';

window.klasnoPreview = { setLocale, navigate: (path) => router.push(path as Href) };

export default function PreviewApp(): ReactNode {
  const apiUrl = localStorage.getItem(API_URL_STORAGE_KEY) ?? process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl)
    throw new Error('EXPO_PUBLIC_API_URL is not set; start the preview with npm run dev');
  return <AppRoot adapters={standIns} apiUrl={apiUrl} />;
}
