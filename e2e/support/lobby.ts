import type { BrowserContext } from '@playwright/test';

/** Returns a `beforeLoad` hook that makes the media stand-in deny `devices`. */
export function denyPermissions(...devices: ('camera' | 'microphone')[]) {
  return (context: BrowserContext) =>
    context.addInitScript(
      (value) => localStorage.setItem('klasno.dev.deniedPermissions', value),
      devices.join(','),
    );
}
