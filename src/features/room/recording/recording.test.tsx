import { act, screen } from '@testing-library/react-native';

import { ApiError } from '@/lib/api';
import { fakeServer } from '@/testing';

import { setFullScreen, showStage } from '../presence';
import { ROOM_ID, TEACHER } from '../testing/fixtures';
import { emitEvent, getCommands, joinRoom, pressButton } from '../testing/render-room';

const INDICATOR = 'This lesson is being recorded';
const AS_HOST = { selfId: TEACHER.id, recordingEnabled: true };

it('shows the indicator to someone who joins during a recording', async () => {
  await joinRoom({ isRecording: true });
  expect(screen.getByLabelText(INDICATOR)).toBeOnTheScreen();
});

it('keeps the indicator on screen while the stage is full screen', async () => {
  await joinRoom({ isRecording: true });
  act(() => {
    showStage('video');
    setFullScreen(true);
  });
  expect(screen.getByLabelText(INDICATOR)).toBeOnTheScreen();
});

it('hides the indicator when the recording stops', async () => {
  await joinRoom({ isRecording: true });
  await emitEvent('recording:state', { roomId: ROOM_ID, isRecording: false });
  expect(screen.queryByLabelText(INDICATOR)).toBeNull();
});

it.each([
  ['a student', { recordingEnabled: true }],
  ['the host of a lesson with recording off', { ...AS_HOST, recordingEnabled: false }],
])('offers no recording tool to %s', async (_, snapshot) => {
  await joinRoom(snapshot);
  await pressButton('Lesson tools');
  expect(screen.queryByRole('button', { name: 'Start recording' })).toBeNull();
});

it('stops only after the host confirms', async () => {
  await joinRoom({ ...AS_HOST, isRecording: true });
  await pressButton('Lesson tools');
  await pressButton('Stop recording');
  expect(getCommands('recording:state')).toEqual([]);

  await pressButton('Stop recording');

  expect(getCommands('recording:state')).toEqual([{ roomId: ROOM_ID, isRecording: false }]);
});

it('tells the host that the disk is full when a start is refused', async () => {
  fakeServer.onCommand('recording:state', () => {
    throw new ApiError('recording_storage_full');
  });
  await joinRoom(AS_HOST);
  await pressButton('Lesson tools');
  await pressButton('Start recording');
  expect(await screen.findByText(/no space to record/)).toBeOnTheScreen();
});

it('tells the host why a recording stopped by itself', async () => {
  await joinRoom({ ...AS_HOST, isRecording: true });
  await emitEvent('recording:state', {
    roomId: ROOM_ID,
    isRecording: false,
    stopReason: 'recording_storage_full',
  });
  expect(await screen.findByText(/has stopped.*no space to record/)).toBeOnTheScreen();
});
