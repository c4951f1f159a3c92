import { onlineManager } from '@tanstack/react-query';
import { render, type RenderResult } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { UiProviders } from '@/app-root/ui-providers';
import { type Adapters, AdaptersContext } from '@/lib/adapters';
import type { Schema } from '@/lib/api';
import { useSession } from '@/lib/session';

export { fakeServer } from './fake-server';
export * from './fixtures';

/** Renders `element` inside the app's providers, with only the `adapters` that the test needs. */
export function renderWithProviders(
  element: ReactElement,
  { adapters = {} }: { adapters?: Partial<Adapters> } = {},
): RenderResult {
  function Providers({ children }: { children: ReactNode }): ReactNode {
    return (
      <AdaptersContext value={adapters as Adapters}>
        <UiProviders>{children}</UiProviders>
      </AdaptersContext>
    );
  }
  return render(element, { wrapper: Providers });
}

export function signInAs(user: Schema<'User'>): void {
  useSession.setState({ user, accessToken: 'access-token', refreshToken: 'refresh-token' });
}

export function setOnline(isOnline: boolean): void {
  onlineManager.setOnline(isOnline);
}
