import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { ApiError, type Schema } from '@/lib/api';
import { synchronizeClock } from '@/lib/time';
import {
  buildLesson,
  buildUser,
  fakeServer,
  getTimestampIn,
  renderWithProviders,
  setOnline,
  signInAs,
} from '@/testing';

import { ScheduleScreen } from './schedule-screen';
import { invalidateSchedule } from './use-schedule';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));

const teacher = buildUser({ id: 'teacher-1', role: 'teacher' });

function renderSchedule(lessons: Schema<'Lesson'>[], user = buildUser()) {
  signInAs(user);
  fakeServer.onRequest('GET /lessons', () => ({ lessons }));
  fakeServer.onRequest('GET /consultations', () => ({ consultations: [] }));
  renderWithProviders(<ScheduleScreen />);
}

function buildLessonIn(minuteCount: number) {
  return buildLesson({
    startsAt: getTimestampIn(minuteCount),
    endsAt: getTimestampIn(minuteCount + 45),
  });
}

function findJoinButton() {
  return screen.findByRole('button', { name: /^Join/ });
}

function advanceMinutes(minuteCount: number) {
  return act(() => jest.advanceTimersByTime(minuteCount * 60_000));
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2030, 0, 14, 9, 0) });
  jest.mocked(router.navigate).mockClear();
});
afterEach(() => jest.useRealTimers());

test('enables Join 15 minutes before the start', async () => {
  renderSchedule([buildLessonIn(20)]);
  expect(await findJoinButton()).toBeDisabled();

  await advanceMinutes(4.9);
  expect(await findJoinButton()).toBeDisabled();

  await advanceMinutes(0.1);
  expect(await findJoinButton()).toBeEnabled();
});

test('keeps Join disabled when the phone clock is 10 minutes fast', async () => {
  await synchronizeClock(async () => ({ serverTime: getTimestampIn(-10) }));

  renderSchedule([buildLessonIn(10)]);

  expect(await findJoinButton()).toBeDisabled();
});

test('enables Join when the phone clock is 10 minutes slow', async () => {
  await synchronizeClock(async () => ({ serverTime: getTimestampIn(10) }));

  renderSchedule([buildLessonIn(20)]);

  expect(await findJoinButton()).toBeEnabled();
});

test('Join opens the Lobby', async () => {
  renderSchedule([buildLessonIn(5)]);

  fireEvent.press(await findJoinButton());

  expect(router.navigate).toHaveBeenCalledWith('/call/lesson-1');
});

test('marks a lesson that was never opened as not held', async () => {
  renderSchedule([buildLessonIn(-60)]);

  expect(await screen.findByText('Not held')).toBeOnTheScreen();
});

test('returns to today when another week has been left selected', async () => {
  renderSchedule([buildLessonIn(20)]);
  await findJoinButton();
  fireEvent.press(screen.getByRole('button', { name: 'Next week' }));
  await screen.findByText('No lessons scheduled');

  await advanceMinutes(16);

  expect(await findJoinButton()).toBeEnabled();
});

test('does not mark a day whose only lesson is cancelled', async () => {
  renderSchedule([buildLesson({ status: 'cancelled' })]);
  await screen.findByText('Cancelled');

  expect(screen.queryByRole('radio', { name: /has lessons/ })).toBeNull();
});

test('shows the empty state', async () => {
  renderSchedule([]);

  expect(await screen.findByText('No lessons scheduled')).toBeOnTheScreen();
});

test('keeps the saved lessons when a refresh fails offline', async () => {
  renderSchedule([buildLessonIn(5)]);
  await findJoinButton();

  act(() => setOnline(false));
  await act(invalidateSchedule);

  expect(screen.getByText('You are offline. This is your saved schedule.')).toBeOnTheScreen();
  expect(screen.getByText('Geometry: triangles')).toBeOnTheScreen();
});

test('tells the teacher how many students are waiting', async () => {
  renderSchedule([buildLessonIn(5)], teacher);
  await screen.findByRole('button', { name: 'Open lesson' });

  act(() =>
    fakeServer.emit('lesson:attendance', {
      roomId: 'lesson-1',
      waitingCount: 12,
      participantCount: 0,
    }),
  );

  expect(await screen.findByText('12 of 17 are already waiting')).toBeOnTheScreen();
});

test('Open lesson makes the lesson live and shows the Lobby', async () => {
  fakeServer.onRequest('POST /lessons/lesson-1/open', () => buildLesson({ status: 'live' }));
  renderSchedule([buildLessonIn(5)], teacher);

  fireEvent.press(await screen.findByRole('button', { name: 'Open lesson' }));

  await waitFor(() => expect(router.navigate).toHaveBeenCalledWith('/call/lesson-1'));
});

test('stays on Schedule and says why when opening fails', async () => {
  fakeServer.onRequest('POST /lessons/lesson-1/open', () => {
    throw new ApiError('timeout');
  });
  renderSchedule([buildLessonIn(5)], teacher);

  fireEvent.press(await screen.findByRole('button', { name: 'Open lesson' }));

  expect(await screen.findByText('This is taking too long. Try again.')).toBeOnTheScreen();
  expect(router.navigate).not.toHaveBeenCalled();
});
