export { MessageList } from './message-list';
export type { MessageListItem, MessageStatus } from './message-list-item';
