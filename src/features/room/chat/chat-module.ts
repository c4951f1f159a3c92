import type { RoomModule } from '../presence';
import { flushOutbox } from './chat-commands';
import { mergeMessages, removeMessage, replaceMessages, useChatStore } from './chat-store';

export const chatModule: RoomModule = {
  applySnapshot: ({ spaceId, chat }) => replaceMessages(spaceId, chat),
  events: {
    'chat:message': (message) => mergeMessages([message]),
    'chat:delete': ({ messageId }) => removeMessage(messageId),
  },
  flushQueue: () => void flushOutbox(),
  reset: () => useChatStore.setState(useChatStore.getInitialState()),
};
