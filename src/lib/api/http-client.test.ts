import { startGuestSession, useSession } from '@/lib/session';
import { buildUser, fakeServer, setOnline, signInAs } from '@/testing';

import { api, ApiError, type ApiErrorCode } from '.';

const user = buildUser();

function failWith(code: ApiErrorCode) {
  return () => {
    throw new ApiError(code);
  };
}

function countRefreshes() {
  return fakeServer.requests.filter(({ route }) => route === 'POST /auth/refresh').length;
}

// The signed-in user's access token has expired; only a renewed one is accepted.
beforeEach(() => {
  signInAs(user);
  fakeServer.onRequest('GET /me', ({ authorization }) =>
    authorization === 'Bearer renewed' ? user : failWith('unauthenticated')(),
  );
  fakeServer.onRequest('POST /auth/refresh', () => ({
    accessToken: 'renewed',
    refreshToken: 'rotated',
    user,
  }));
});

test('refreshes an expired access token and retries the request', async () => {
  await expect(api.get('/me')).resolves.toEqual(user);
});

test('shares one refresh between concurrent requests', async () => {
  await Promise.all([api.get('/me'), api.get('/me'), api.get('/me')]);

  expect(countRefreshes()).toBe(1);
});

test('retries a request only once', async () => {
  fakeServer.onRequest('GET /me', failWith('unauthenticated'));

  await expect(api.get('/me')).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(countRefreshes()).toBe(1);
});

test.each(['network', 'timeout', 'unavailable', 'internal'] as const)(
  'keeps the session when the refresh fails with %s',
  async (code) => {
    fakeServer.onRequest('POST /auth/refresh', failWith(code));

    await expect(api.get('/me')).rejects.toMatchObject({ code });
    expect(useSession.getState()).toMatchObject({ user, refreshToken: 'refresh-token' });
  },
);

test('ends the session when the server rejects the refresh token', async () => {
  fakeServer.onRequest('POST /auth/refresh', failWith('session_expired'));

  await expect(api.get('/me')).rejects.toMatchObject({ code: 'session_expired' });
  expect(useSession.getState()).toMatchObject({ user: null, hasExpired: true });
});

test('discards a refresh that completes after sign-out', async () => {
  fakeServer.onRequest('POST /auth/refresh', () => {
    useSession.setState(useSession.getInitialState());
    return { accessToken: 'renewed', refreshToken: 'rotated', user };
  });

  await expect(api.get('/me')).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(useSession.getState().user).toBeNull();
});

test('reports a revoked guest session without refreshing the account', async () => {
  startGuestSession({ accessToken: 'guest', guestId: 'g', displayName: 'G', consultationId: 'c' });

  await expect(api.get('/me')).rejects.toMatchObject({ code: 'link_invalid' });
  expect(countRefreshes()).toBe(0);
});

test('fails without a request while offline', async () => {
  setOnline(false);

  await expect(api.get('/me')).rejects.toMatchObject({ code: 'offline' });
  expect(fakeServer.requests).toEqual([]);
});
