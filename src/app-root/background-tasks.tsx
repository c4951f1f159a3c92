import type { ReactNode } from 'react';

/** Runs the features' app-wide work. It is mounted while a user is signed in, once per user. */
export function BackgroundTasks(): ReactNode {
  return null;
}
