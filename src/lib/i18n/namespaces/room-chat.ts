import { defineNamespace } from '../define-namespace';

export const roomChat = defineNamespace({
  en: {
    title: 'Chat',
    groupTitle: 'Group {{number}} chat',
    unread: {
      one: 'Chat, {{count}} new message',
      other: 'Chat, {{count}} new messages',
    },
    emptyTitle: 'No messages yet',
    emptyMessage: 'Say hello or ask a question.',
    placeholder: {
      lesson: 'Message everyone',
      group: 'Message your group',
      consultation: 'Write a message',
    },
    locked: 'The teacher has turned the chat off',
    lockedHostAbsent: 'The chat opens when the teacher is back',
    deleteTitle: 'Delete this message?',
    deleteMessage: 'The message from {{name}} will disappear for everyone.',
  },
  uk: {
    title: 'Чат',
    groupTitle: 'Чат групи {{number}}',
    unread: {
      one: 'Чат, {{count}} нове повідомлення',
      few: 'Чат, {{count}} нові повідомлення',
      many: 'Чат, {{count}} нових повідомлень',
      other: 'Чат, {{count}} нові повідомлення',
    },
    emptyTitle: 'Повідомлень ще немає',
    emptyMessage: 'Привітайтеся або поставте запитання.',
    placeholder: {
      lesson: 'Написати всім',
      group: 'Написати своїй групі',
      consultation: 'Написати повідомлення',
    },
    locked: 'Чат тимчасово вимкнено',
    lockedHostAbsent: 'Чат запрацює, коли вчитель повернеться',
    deleteTitle: 'Видалити це повідомлення?',
    deleteMessage: 'Повідомлення зникне для всіх. Автор: {{name}}.',
  },
  ru: {
    title: 'Чат',
    groupTitle: 'Чат группы {{number}}',
    unread: {
      one: 'Чат, {{count}} новое сообщение',
      few: 'Чат, {{count}} новых сообщения',
      many: 'Чат, {{count}} новых сообщений',
      other: 'Чат, {{count}} новых сообщения',
    },
    emptyTitle: 'Сообщений пока нет',
    emptyMessage: 'Поздоровайтесь или задайте вопрос.',
    placeholder: {
      lesson: 'Написать всем',
      group: 'Написать своей группе',
      consultation: 'Написать сообщение',
    },
    locked: 'Чат временно отключён',
    lockedHostAbsent: 'Чат заработает, когда учитель вернётся',
    deleteTitle: 'Удалить это сообщение?',
    deleteMessage: 'Сообщение исчезнет у всех. Автор: {{name}}.',
  },
});
