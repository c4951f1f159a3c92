import { act, screen } from '@testing-library/react-native';

import { fakeServer, renderWithProviders } from '@/testing';

import { useGuestReplacedNotice } from './guest-replaced-notice';

function HostScreen() {
  useGuestReplacedNotice();
  return null;
}

test('tells the host that the link was redeemed again', () => {
  renderWithProviders(<HostScreen />);

  act(() => fakeServer.emit('consultation:guest-replaced', { roomId: 'c', guestName: 'Iryna' }));

  expect(screen.getByText(/^Iryna used the invitation link again/)).toBeOnTheScreen();
});
