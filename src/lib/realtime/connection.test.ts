import { ApiError } from '@/lib/api';
import { fakeServer, setOnline } from '@/testing';

import { isConnected, sendCommand, subscribeToServerEvent } from '.';

test('rejects a command with the code in its acknowledgement', async () => {
  fakeServer.onCommand('room:leave', () => {
    throw new ApiError('not_in_room');
  });

  await expect(sendCommand('room:leave', { roomId: 'r' })).rejects.toMatchObject({
    code: 'not_in_room',
  });
});

test('does not buffer a command while disconnected', async () => {
  fakeServer.setConnected(false);

  await expect(sendCommand('time:sync', {})).rejects.toMatchObject({ code: 'offline' });
  expect(fakeServer.commands).toEqual([]);
});

test('follows the network without waiting for a heartbeat or back-off', () => {
  setOnline(false);
  expect(isConnected()).toBe(false);

  setOnline(true);
  expect(isConnected()).toBe(true);
});

test('delivers no event after unsubscribing', () => {
  const handler = jest.fn();
  const unsubscribe = subscribeToServerEvent('schedule:changed', handler);

  fakeServer.emit('schedule:changed', {});
  unsubscribe();
  fakeServer.emit('schedule:changed', {});

  expect(handler).toHaveBeenCalledTimes(1);
});
