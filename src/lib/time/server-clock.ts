import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { create } from 'zustand';

const STORAGE_KEY = 'server-clock-offset-ms';

const useClockStore = create(() => ({ offsetMs: 0 }));

/** Returns the server's time, so that a wrong phone clock changes nothing. */
export function getServerNowMs(): number {
  return Date.now() + useClockStore.getState().offsetMs;
}

/** Returns the server's time, and re-renders every `intervalMs` and when the offset changes. */
export function useServerNowMs(intervalMs = 1000): number {
  const offsetMs = useClockStore((state) => state.offsetMs);
  const [deviceNowMs, setDeviceNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setDeviceNowMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return deviceNowMs + offsetMs;
}

/** Measures the offset `sampleCount` times and keeps the sample with the shortest round trip. */
export async function synchronizeClock(
  fetchServerTime: () => Promise<{ serverTime: string }>,
  sampleCount = 3,
): Promise<void> {
  let shortestRoundTripMs = Infinity;
  for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex++) {
    const sentAtMs = Date.now();
    const { serverTime } = await fetchServerTime();
    const roundTripMs = Date.now() - sentAtMs;
    if (roundTripMs >= shortestRoundTripMs) continue;
    shortestRoundTripMs = roundTripMs;
    const offsetMs = Math.round(Date.parse(serverTime) - sentAtMs - roundTripMs / 2);
    useClockStore.setState({ offsetMs });
  }
  await AsyncStorage.setItem(STORAGE_KEY, String(useClockStore.getState().offsetMs));
}

/** Applies the last measured offset, for a start without a connection. */
export async function restoreClockOffset(): Promise<void> {
  useClockStore.setState({ offsetMs: Number(await AsyncStorage.getItem(STORAGE_KEY)) || 0 });
}
