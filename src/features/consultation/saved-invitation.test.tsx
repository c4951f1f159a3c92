import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { SecureStorage } from '@/lib/adapters/storage';
import { ApiError, queryClient } from '@/lib/api';
import { endGuestSession, signOut, startGuestSession, useSession } from '@/lib/session';
import { restoreSession } from '@/lib/session/session-store';
import { fakeServer, getTimestampIn, renderWithProviders } from '@/testing';

import { InvitationScreen } from './invitation-screen';
import { useSavedInvitationRedirect } from './use-saved-invitation-redirect';

jest.mock('expo-linking', () => ({ getLinkingURL: jest.fn() }));
jest.mock('expo-router', () => ({
  router: { push: jest.fn() },
  useLocalSearchParams: () => ({ token: 'token' }),
  useFocusEffect: jest.fn(),
}));

const GUEST = { accessToken: 'access', guestId: 'g', displayName: 'Iryna', consultationId: 'c' };

const storedItems = new Map<string, string>();
const storage: SecureStorage = {
  getItem: async (key) => storedItems.get(key) ?? null,
  setItem: async (key, value) => void storedItems.set(key, value),
  deleteItem: async (key) => void storedItems.delete(key),
};

function Root() {
  useSavedInvitationRedirect();
  return null;
}

function storeInvitation({ token = 'token', expiresInMinutes = 60 } = {}) {
  const expiresAt = getTimestampIn(expiresInMinutes);
  storedItems.set('invitation', JSON.stringify({ token, expiresAt, guest: GUEST }));
}

async function launchApp(element: ReactElement) {
  await restoreSession(storage);
  renderWithProviders(element);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(getLinkingURL).mockReturnValue(null);
  storedItems.clear();
  fakeServer.onRequest('POST /consultations/invitation', () => ({
    hostName: 'Natalia Koval',
    startsAt: getTimestampIn(0),
    opensAt: getTimestampIn(-30),
    expiresAt: getTimestampIn(120),
  }));
});

describe('a launch', () => {
  test('opens the saved invitation', async () => {
    storeInvitation();
    await launchApp(<Root />);
    expect(router.push).toHaveBeenCalledWith('/invitation/token');
  });

  test('leaves a tapped invitation link to the router', async () => {
    storeInvitation();
    jest.mocked(getLinkingURL).mockReturnValue('https://school.example/invitation/other');
    await launchApp(<Root />);
    expect(router.push).not.toHaveBeenCalled();
  });

  test('deletes an expired invitation instead of opening it', async () => {
    storeInvitation({ expiresInMinutes: -1 });
    await launchApp(<Root />);
    expect(router.push).not.toHaveBeenCalled();
    expect(storedItems.size).toBe(0);
  });
});

describe('the invitation screen', () => {
  test('stores the redeemed invitation', async () => {
    fakeServer.onRequest('POST /consultations/redeem', () => GUEST);
    await launchApp(<InvitationScreen />);

    fireEvent.changeText(await screen.findByLabelText('Your name'), 'Iryna');
    fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

    await waitFor(() => expect(router.push).toHaveBeenCalled());
    expect(JSON.parse(storedItems.get('invitation')!)).toMatchObject({
      token: 'token',
      guest: GUEST,
    });
  });

  test('shows the saved name and starts no session before Continue', async () => {
    storeInvitation();
    await launchApp(<InvitationScreen />);
    await screen.findByDisplayValue('Iryna');
    expect(useSession.getState().guest).toBeNull();
  });

  test('resumes the saved session on Continue', async () => {
    storeInvitation();
    await launchApp(<InvitationScreen />);
    fireEvent.press(await screen.findByRole('button', { name: 'Continue' }));
    await waitFor(() => expect(router.push).toHaveBeenCalledWith('/call/c?kind=consultation'));
    expect(useSession.getState().guest).toEqual(GUEST);
  });

  test.each([
    ['another name', 'token', 'Petro'],
    ['another link', 'other', 'Iryna'],
  ])('redeems again for %s', async (_description, savedToken, name) => {
    const expected = { ...GUEST, accessToken: 'new access', displayName: name };
    fakeServer.onRequest('POST /consultations/redeem', () => expected);
    storeInvitation({ token: savedToken });
    await launchApp(<InvitationScreen />);

    fireEvent.changeText(await screen.findByLabelText('Your name'), name);
    fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

    await waitFor(() => expect(useSession.getState().guest).toEqual(expected));
  });

  test('stores nothing if it closes before the link is redeemed', async () => {
    let resolveRedeem: (session: unknown) => void;
    fakeServer.onRequest(
      'POST /consultations/redeem',
      () => new Promise((resolve) => (resolveRedeem = resolve)),
    );
    await launchApp(<InvitationScreen />);
    fireEvent.changeText(await screen.findByLabelText('Your name'), 'Iryna');
    fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
    await waitFor(() => expect(resolveRedeem).toBeDefined());

    screen.unmount();
    resolveRedeem!(GUEST);

    await waitFor(() => expect(queryClient.isMutating()).toBe(0));
    expect(storedItems.size).toBe(0);
  });
});

describe('the stored invitation is deleted', () => {
  beforeEach(() => storeInvitation());

  test('when its link is no longer valid', async () => {
    fakeServer.onRequest('POST /consultations/invitation', () => {
      throw new ApiError('link_invalid');
    });
    await launchApp(<InvitationScreen />);
    await waitFor(() => expect(storedItems.size).toBe(0));
  });

  test('when the guest leaves', async () => {
    await launchApp(<Root />);
    endGuestSession();
    expect(storedItems.size).toBe(0);
  });

  test('when the signed-in user signs out', async () => {
    await launchApp(<Root />);
    await act(signOut);
    expect(storedItems.size).toBe(0);
  });

  test('when the consultation ends', async () => {
    await launchApp(<Root />);
    startGuestSession(GUEST);
    act(() => fakeServer.emit('lesson:status', { roomId: 'c', status: 'ended' }));
    expect(storedItems.size).toBe(0);
  });
});
