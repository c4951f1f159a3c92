export { MessageList } from './message-list';
export type { MessageListItem } from './message-list-item';
