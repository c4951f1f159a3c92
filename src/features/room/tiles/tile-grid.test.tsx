import { act, fireEvent, screen } from '@testing-library/react-native';

import { ParticipantVideo } from '@/components/media/participant-video';
import type { Schema } from '@/lib/api';
import { ABSENT_PARTICIPANT } from '@/lib/media/participant-state';

import {
  buildMessage,
  buildParticipant,
  MAKSYM,
  ROOM_ID,
  SOFIA,
  TEACHER,
} from '../testing/fixtures';
import { emitEvent, joinRoom, pressButton } from '../testing/render-room';

// Every render of a tile renders its video, so the mock's calls count tile renders.
jest.mock('@/components/media/participant-video', () => ({
  ParticipantVideo: jest.fn(() => null),
}));

const renderVideo = jest.mocked(ParticipantVideo);
const getRenderedIds = () => renderVideo.mock.calls.map(([props]) => props.participantId);
const STROKE: Schema<'BoardStroke'> = {
  id: 'stroke-1',
  revision: 1,
  authorId: TEACHER.id,
  tool: 'pen',
  color: 'blue',
  size: 2,
  path: '??AA',
};
const EMPTY_BOARD = {
  revision: 0,
  latestRevision: 0,
  clearedRevision: 0,
  strokes: [],
  erasedRevisions: [],
};
const CLASS = [
  ...Array.from({ length: 28 }, (_, index) =>
    buildParticipant(`s${index}`, `Student${index} Test`),
  ),
  SOFIA,
  TEACHER,
];

describe('tile renders', () => {
  beforeEach(async () => {
    await joinRoom({ board: { changes: EMPTY_BOARD } });
    expect(getRenderedIds()).toEqual(expect.arrayContaining([TEACHER.id, SOFIA.id, MAKSYM.id]));
    renderVideo.mockClear();
  });

  it('renders no tile for a chat message', async () => {
    await emitEvent('chat:message', buildMessage(1));
    expect(screen.getByRole('button', { name: 'Chat, 1 new message' })).toBeOnTheScreen();
    expect(getRenderedIds()).toEqual([]);
  });

  it('renders no tile while the chat is opened and receives a message', async () => {
    await pressButton('Chat');
    await emitEvent('chat:message', buildMessage(1));
    expect(screen.getByText('Message 1')).toBeOnTheScreen();
    expect(getRenderedIds()).toEqual([]);
  });

  it('renders no tile for a stroke on the open board', async () => {
    await emitEvent('board:open', { spaceId: ROOM_ID, openedAt: new Date().toISOString() });
    renderVideo.mockClear();
    await emitEvent('board:stroke', { spaceId: ROOM_ID, stroke: STROKE });
    expect(screen.getByLabelText('Board with 1 drawing')).toBeOnTheScreen();
    expect(getRenderedIds()).toEqual([]);
  });

  it('renders only the badge for a raised hand', async () => {
    const hands = [{ participantId: MAKSYM.id, raisedAt: new Date().toISOString() }];
    await emitEvent('hand', { roomId: ROOM_ID, hands });
    expect(screen.getByLabelText('Hand raised, number 1')).toBeOnTheScreen();
    expect(getRenderedIds()).toEqual([]);
  });

  it('renders only the tile of the participant who changed', async () => {
    const participant = { ...MAKSYM, presence: 'reconnecting' as const };
    await emitEvent('participant:update', { roomId: ROOM_ID, participant });
    expect(getRenderedIds()).toEqual([MAKSYM.id]);
  });
});

it('adds the surname to the tiles of students with the same first name', async () => {
  const namesake = buildParticipant('namesake', 'Maksym Boiko');
  await joinRoom({ participants: [TEACHER, SOFIA, MAKSYM, namesake] });
  expect(screen.getByText('Maksym Boiko')).toBeOnTheScreen();
  expect(screen.getByText('Maksym Hrytsenko')).toBeOnTheScreen();
});

describe('the flip button on the own tile', () => {
  async function showOwnVideo(gridHeight: number) {
    const { media } = await joinRoom();
    const layout = { width: 360, height: gridHeight };
    fireEvent(screen.getByTestId('tile-grid'), 'layout', { nativeEvent: { layout } });
    const participants = { [SOFIA.id]: { ...ABSENT_PARTICIPANT, hasVideo: true } };
    act(() => media.store.setState({ participants }));
  }

  it('is shown in the grid', async () => {
    await showOwnVideo(480);
    expect(screen.getByRole('button', { name: 'Switch camera' })).toBeOnTheScreen();
  });

  it('is left out of the strip of narrow tiles', async () => {
    await showOwnVideo(180);
    expect(screen.queryByRole('button', { name: 'Switch camera' })).toBeNull();
  });
});

describe('a class of 30', () => {
  beforeEach(() => void renderVideo.mockClear());

  it('receives video for the first page only, starting with the host and the viewer', async () => {
    await joinRoom({ participants: CLASS });
    const actual = renderVideo.mock.calls.filter(([props]) => props.isVisible);
    const expected = [TEACHER.id, SOFIA.id, 's0', 's1', 's2'];
    expect(actual.map(([props]) => props.participantId)).toEqual(expected);
  });

  it('names a speaker who is on another page', async () => {
    const { media } = await joinRoom({ participants: CLASS });
    act(() => media.store.setState({ speakerIds: ['s0', 's20'] }));
    expect(screen.getByText('Student20 is speaking')).toBeOnTheScreen();
  });

  it('does not name a speaker who is on the page', async () => {
    const { media } = await joinRoom({ participants: CLASS });
    act(() => media.store.setState({ speakerIds: ['s0'] }));
    expect(screen.queryByText(/is speaking/)).toBeNull();
  });
});
