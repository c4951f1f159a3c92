import { registerSignOutHandler } from '@/lib/session';

import type { RoomModule, RoomSnapshot } from '../presence';
import { flushOutbox } from './chat-commands';
import {
  clearChat,
  mergeMessages,
  removeMessage,
  replaceMessages,
  suspendChat,
  useChatStore,
} from './chat-store';

registerSignOutHandler({
  countUnsentMessages: () => useChatStore.getState().outbox.length,
  clearData: clearChat,
});

function applySnapshot({ roomId, selfId, spaceId, chat }: RoomSnapshot): void {
  const ownerKey = `${roomId}/${selfId}`;
  if (useChatStore.getState().ownerKey !== ownerKey) {
    useChatStore.setState({ ...useChatStore.getInitialState(), ownerKey });
  }
  replaceMessages(spaceId, chat);
}

export const chatModule: RoomModule = {
  applySnapshot,
  events: {
    'chat:message': (message) => mergeMessages([message]),
    'chat:delete': ({ messageId }) => removeMessage(messageId),
  },
  flushQueue: () => void flushOutbox(),
  reset: suspendChat,
};
