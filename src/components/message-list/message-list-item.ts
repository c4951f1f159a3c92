export type MessageStatus = 'sending' | 'queued' | 'failed' | 'sent' | 'read';

export interface MessageListItem {
  /** Stays the same when an unsent message becomes a sent one. */
  id: string;
  text: string;
  sentAt: string;
  isOwn: boolean;
  senderId: string;
  senderName: string;
  /** A role shown beside the sender's name, such as "Teacher". */
  senderBadge?: string;
  /** The delivery status of an own message. */
  status?: MessageStatus;
  /** Shows a button that calls the list's `onDelete`. */
  isDeletable?: boolean;
}
