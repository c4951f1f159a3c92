import {
  MAX_VISIBLE_REACTIONS,
  REACTION_DURATION_MS,
  reactionsModule,
  useReactionsStore,
} from './reactions-store';

function receiveReaction(senderName: string) {
  reactionsModule.events?.reaction?.({ roomId: '', senderId: '', senderName, emoji: '👏', at: '' });
}

const getSenderNames = () => useReactionsStore.getState().reactions.map((item) => item.senderName);

beforeEach(() => {
  jest.useFakeTimers();
  reactionsModule.reset();
});
afterEach(() => void jest.useRealTimers());

it('removes a reaction when its animation ends', () => {
  receiveReaction('Anna');
  jest.advanceTimersByTime(1000);
  receiveReaction('Ivan');
  jest.advanceTimersByTime(REACTION_DURATION_MS - 1000);
  expect(getSenderNames()).toEqual(['Ivan']);
});

it('keeps only the newest reactions when a whole class reacts', () => {
  const names = Array.from({ length: 30 }, (_, index) => `Student ${index}`);
  names.forEach(receiveReaction);
  expect(getSenderNames()).toEqual(names.slice(-MAX_VISIBLE_REACTIONS));
});
