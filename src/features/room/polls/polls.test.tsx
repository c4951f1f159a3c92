import { act, fireEvent, screen } from '@testing-library/react-native';

import { ApiError, type Schema } from '@/lib/api';
import { fakeServer } from '@/testing';

import { ROOM_ID, TEACHER } from '../testing/fixtures';
import {
  emitEvent,
  getCommands,
  joinRoom,
  pressButton,
  serveSnapshot,
  setSocketConnected,
} from '../testing/render-room';

const poll: Schema<'Poll'> = {
  id: 'poll-1',
  question: 'Ready?',
  options: ['Yes', 'No'],
  status: 'open',
};

async function voteFor(option: string) {
  fireEvent.press(screen.getByRole('radio', { name: option }));
  await pressButton('Vote');
}

describe('a student', () => {
  it('is not shown a dismissed poll again after a reconnect', async () => {
    await joinRoom({ poll });
    await pressButton('Close');
    await setSocketConnected(false);
    await setSocketConnected(true);
    expect(screen.queryByText('Ready?')).toBeNull();
  });

  it('is offered the results of a poll that closes while dismissed', async () => {
    await joinRoom({ poll });
    await pressButton('Close');
    await emitEvent('poll:close', { roomId: ROOM_ID, pollId: poll.id, voteCounts: [2, 1] });
    await pressButton('Poll results');
    expect(screen.getByLabelText('Yes: 2 votes, 67%')).toBeTruthy();
  });

  it('is offered the results of a poll that closed during a disconnect', async () => {
    await joinRoom({ poll });
    await pressButton('Close');
    await setSocketConnected(false);
    serveSnapshot({ poll: { ...poll, status: 'closed', voteCounts: [2, 1] } });
    await setSocketConnected(true);
    expect(screen.getByRole('button', { name: 'Poll results' })).toBeTruthy();
  });

  it('sees the results of a stored vote whose acknowledgement timed out', async () => {
    fakeServer.onCommand('poll:vote', () => {
      throw new ApiError('timeout');
    });
    await joinRoom({ poll });
    await voteFor('No');
    await emitEvent('poll:vote', { roomId: ROOM_ID, pollId: poll.id, voteCounts: [0, 1] });
    expect(screen.getByLabelText('No: 1 vote, 100%')).toBeTruthy();
  });

  it('keeps the choice and sees the cause when the vote fails', async () => {
    fakeServer.onCommand('poll:vote', () => {
      throw new ApiError('poll_closed');
    });
    await joinRoom({ poll });
    await voteFor('No');
    expect(screen.getByText('This poll has closed.')).toBeTruthy();
    expect(screen.getByRole('radio', { name: 'No' })).toBeChecked();
  });

  it("keeps counts that are newer than the vote's acknowledgement", async () => {
    fakeServer.onCommand('poll:vote', () => {
      fakeServer.emit('poll:vote', { roomId: ROOM_ID, pollId: poll.id, voteCounts: [1, 1] });
      return { ...poll, ownOptionIndex: 1, voteCounts: [0, 1] };
    });
    await joinRoom({ poll });
    await voteFor('No');
    expect(screen.getByLabelText('No: 1 vote, 50%, your answer')).toBeTruthy();
  });
});

describe('the host', () => {
  async function openForm() {
    await pressButton('Lesson tools');
    await pressButton('Poll');
  }

  async function fillForm(question: string, ...options: string[]) {
    await act(async () => {
      fireEvent.changeText(screen.getByLabelText('Question'), question);
      options.forEach((text, index) =>
        fireEvent.changeText(screen.getByLabelText(`Option ${index + 1}`), text),
      );
    });
  }

  beforeEach(async () => {
    await joinRoom({ selfId: TEACHER.id });
    await openForm();
  });

  it('can add options up to six', async () => {
    for (let count = 2; count < 6; count++) await pressButton('Add option');
    expect(screen.getByLabelText('Option 6')).toBeTruthy();
    expect(screen.queryByRole('button', { name: 'Add option' })).toBeNull();
  });

  it.each([
    ['Enter a question', [' ', 'a', 'b']],
    ['Enter an answer', ['Why?', 'a', '']],
    ['This answer is already in the list', ['Why?', 'a', ' a ']],
    ['Use at most 100 characters', ['Why?', 'a', '😀'.repeat(101)]],
  ])('is told "%s", and nothing is sent', async (expected, [question, ...options]) => {
    await fillForm(question, ...options);
    await pressButton('Start poll');
    expect(screen.getByText(expected)).toBeTruthy();
    expect(getCommands('poll:open')).toEqual([]);
  });

  it('keeps a draft after dismissing the sheet', async () => {
    await fillForm('Why?');
    await pressButton('Close');
    await openForm();
    expect(screen.getByLabelText('Question')).toHaveDisplayValue('Why?');
  });

  it('starts a poll from a template', async () => {
    await pressButton('Yes / No');
    await pressButton('Start poll');
    expect(getCommands('poll:open')).toMatchObject([{ options: ['Yes', 'No'] }]);
  });
});
