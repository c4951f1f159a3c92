import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/lib/api';
import { useSession } from '@/lib/session';
import { buildUser, fakeServer, renderWithProviders, setOnline } from '@/testing';

import { SignInScreen } from './sign-in-screen';

async function submitCredentials(email: string, password: string) {
  await userEvent.paste(screen.getByLabelText('School email'), email);
  await userEvent.paste(screen.getByLabelText('Password'), password);
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

test('signs in with the trimmed email and the exact password', async () => {
  const session = { accessToken: 'access', refreshToken: 'refresh', user: buildUser() };
  fakeServer.onRequest('POST /auth/sign-in', () => session);
  renderWithProviders(<SignInScreen />);

  await submitCredentials(' sofia@school.example ', ' password ');

  await waitFor(() => expect(useSession.getState().user).toEqual(session.user));
  expect(fakeServer.requests[0].body).toEqual({
    email: 'sofia@school.example',
    password: ' password ',
  });
});

test('shows an inline error for a wrong password', async () => {
  fakeServer.onRequest('POST /auth/sign-in', () => {
    throw new ApiError('invalid_credentials');
  });
  renderWithProviders(<SignInScreen />);

  await submitCredentials('sofia@school.example', 'wrong');

  expect(await screen.findByText('Wrong email or password')).toBeOnTheScreen();
});

test('rejects a malformed email without a request', async () => {
  renderWithProviders(<SignInScreen />);

  await submitCredentials('sofia', 'password');

  expect(await screen.findByText(/Enter an email like/)).toBeOnTheScreen();
  expect(fakeServer.requests).toEqual([]);
});

test('shows a banner and disables the button while offline', () => {
  renderWithProviders(<SignInScreen />);

  act(() => setOnline(false));

  expect(screen.getByText('You are offline. Connect to sign in.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
});
