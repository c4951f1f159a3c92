import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

export function AccountLayout(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
