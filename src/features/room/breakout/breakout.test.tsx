import { screen } from '@testing-library/react-native';

import { ROOM_ID, TEACHER } from '../testing/fixtures';
import { emitEvent, joinRoom, pressButton } from '../testing/render-room';

it('keeps "Return all" within reach of a host whose board hides the running groups', async () => {
  await joinRoom({ selfId: TEACHER.id, groups: [{ id: 'group-1', number: 1 }] });
  await emitEvent('board:open', { spaceId: ROOM_ID, openedAt: '2030-01-14T09:00:00Z' });
  await pressButton('All groups');
  expect(screen.getByRole('button', { name: 'Return all' })).toBeOnTheScreen();
});

it('shows the host the running groups instead of the paused video', async () => {
  const video = {
    id: 'video-1',
    kind: 'file',
    source: 'https://media.example/orbits.mp4',
    title: 'Orbits',
    playing: false,
    positionSec: 0,
    startedAt: '2030-01-14T09:00:00Z',
    updatedAt: '2030-01-14T09:00:00Z',
  } as const;
  await joinRoom({ selfId: TEACHER.id, groups: [{ id: 'group-1', number: 1 }], video });
  expect(screen.getByTestId('groups-overview')).toBeOnTheScreen();
});
