import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { httpClient, queryClient } from '@/lib/api';
import { restoreLocale } from '@/lib/i18n';
import { openConnection } from '@/lib/realtime';
import { useSession } from '@/lib/session';
import { restoreClockOffset } from '@/lib/time';

import { fakeServer, handleFakeRequest } from './fake-server';

httpClient.defaults.adapter = handleFakeRequest;
queryClient.setDefaultOptions({
  queries: { ...queryClient.getDefaultOptions().queries, retry: false, gcTime: Infinity },
  mutations: { ...queryClient.getDefaultOptions().mutations, gcTime: Infinity },
});

let closeConnection: (() => void) | undefined;

// A query with its own gcTime leaves a timer, which would keep the worker running.
afterAll(() => {
  closeConnection?.();
  queryClient.clear();
});

// Every test starts signed out, online, connected, in English and with empty storage.
beforeEach(async () => {
  closeConnection?.();
  fakeServer.reset();
  queryClient.clear();
  onlineManager.setOnline(true);
  useSession.setState(useSession.getInitialState());
  closeConnection = openConnection('');
  await AsyncStorage.clear();
  await restoreLocale();
  await restoreClockOffset();
});
