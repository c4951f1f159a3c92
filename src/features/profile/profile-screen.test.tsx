import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/lib/api';
import { registerSignOutHandler, useSession } from '@/lib/session';
import { buildUser, fakeServer, renderWithProviders, signInAs } from '@/testing';

import { ProfileScreen } from './profile-screen';

jest.mock('expo-router', () => ({ useFocusEffect: jest.fn() }));

function pressButton(name: string) {
  return userEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
}

function getReminderSwitch() {
  return screen.getByRole('switch', { name: 'Lesson reminders' });
}

beforeEach(() => {
  signInAs(buildUser());
  renderWithProviders(<ProfileScreen />);
});

test('saves the reminder switch', async () => {
  fakeServer.onRequest('PATCH /me', ({ body }) => buildUser(body));

  await userEvent.press(getReminderSwitch());

  await waitFor(() => expect(useSession.getState().user?.remindersEnabled).toBe(false));
});

test('restores the reminder switch and says why when saving fails', async () => {
  fakeServer.onRequest('PATCH /me', () => {
    throw new ApiError('timeout');
  });

  await userEvent.press(getReminderSwitch());

  expect(await screen.findByText('This is taking too long. Try again.')).toBeOnTheScreen();
  await waitFor(() => expect(getReminderSwitch()).toBeChecked());
});

test('shows when a deletion request was received', async () => {
  const deletionRequestedAt = '2020-01-14T12:00:00';
  fakeServer.onRequest('POST /me/deletion-request', () => buildUser({ deletionRequestedAt }));

  await pressButton('Request data deletion');
  await pressButton('Send request');

  expect(await screen.findByText('The school received it on 14 January 2020.')).toBeOnTheScreen();
});

test('warns about unsaved homework before sign-out', async () => {
  const unregister = registerSignOutHandler({ hasUnsavedHomework: () => true, clearData() {} });

  await pressButton('Sign out');

  expect(screen.getByText(/homework answer is saved only on this phone/)).toBeOnTheScreen();
  await pressButton('Cancel');
  unregister();
});

test('warns about unsent messages before sign-out erases them', async () => {
  const clearData = jest.fn();
  const unregister = registerSignOutHandler({ countUnsentMessages: () => 2, clearData });

  await pressButton('Sign out');
  expect(screen.getByText('2 messages have not been sent and will be lost.')).toBeOnTheScreen();
  expect(clearData).not.toHaveBeenCalled();

  await pressButton('Sign out');
  await waitFor(() => expect(useSession.getState().user).toBeNull());
  expect(clearData).toHaveBeenCalled();
  unregister();
});
