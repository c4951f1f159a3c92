import { act, fireEvent, screen } from '@testing-library/react-native';

import { fakeServer, getTimestampIn, renderWithProviders } from '@/testing';

import { extractInvitationToken } from './invitation-link';
import { InvitationScreen } from './invitation-screen';

jest.mock('expo-router', () => ({
  useLocalSearchParams: () => ({ token: 'token' }),
  useFocusEffect: jest.fn(),
}));

function renderInvitation(startsInMinutes: number) {
  const invitation = {
    hostName: 'Natalia Koval',
    startsAt: getTimestampIn(startsInMinutes),
    opensAt: getTimestampIn(startsInMinutes - 30),
  };
  fakeServer.onRequest('POST /consultations/invitation', () => invitation);
  renderWithProviders(<InvitationScreen />);
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2030, 0, 14, 13, 0) }));
afterEach(() => jest.useRealTimers());

test('shows the host and time, and no name field, three days early', async () => {
  renderInvitation(3 * 24 * 60);

  expect(await screen.findByText('Consultation with Natalia Koval')).toBeOnTheScreen();
  expect(screen.getByText('Thu, 17 January, 13:00')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your name')).toBeNull();
});

test('continues by itself when the window opens', async () => {
  renderInvitation(31);
  await screen.findByText('It is not time yet');

  await act(() => jest.advanceTimersByTimeAsync(61_000));

  expect(screen.getByLabelText('Your name')).toBeOnTheScreen();
});

test('rejects a name of one character', async () => {
  renderInvitation(0);

  fireEvent.changeText(await screen.findByLabelText('Your name'), ' A ');
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByText('Enter a name of 2 to 60 characters')).toBeOnTheScreen();
});

test.each([
  'https://school.example/invitation/a-B_9',
  ' Join: <https://school.example/invitation/a-B_9?lang=uk>.\n',
  'klasno://invitation/a-B_9',
])('finds the token in %j', (text) => {
  expect(extractInvitationToken(text)).toBe('a-B_9');
});
