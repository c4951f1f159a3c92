import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** Starts feeding the operating system's connectivity into `isOnline` and TanStack Query. */
export function startNetworkMonitor(): void {
  // NetInfo's reachability probe would contact a third-party host, so only `isConnected` is used.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
  );
}

export function isOnline(): boolean {
  return onlineManager.isOnline();
}

export function subscribeToNetwork(listener: (isOnline: boolean) => void): () => void {
  return onlineManager.subscribe(listener);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToNetwork, isOnline);
}
