import { defineNamespace } from '../define-namespace';

export const messages = defineNamespace({
  en: {
    send: 'Send',
    resend: 'Send again',
    delete: 'Delete the message from {{name}}',
    loadEarlier: 'Show earlier messages',
    linkFailed: 'Could not open this link.',
    tooLong: {
      one: 'Too long by {{count}} character',
      other: 'Too long by {{count}} characters',
    },
    status: {
      sending: 'Sending',
      queued: 'Waiting to send',
      failed: 'Not sent',
      sent: 'Sent',
      read: 'Read',
    },
  },
  uk: {
    send: 'Надіслати',
    resend: 'Надіслати ще раз',
    delete: 'Видалити повідомлення: {{name}}',
    loadEarlier: 'Показати попередні',
    linkFailed: 'Не вдалося відкрити посилання.',
    tooLong: {
      one: 'Задовге на {{count}} символ',
      few: 'Задовге на {{count}} символи',
      many: 'Задовге на {{count}} символів',
      other: 'Задовге на {{count}} символи',
    },
    status: {
      sending: 'Надсилається',
      queued: 'Чекає на зв’язок',
      failed: 'Не надіслано',
      sent: 'Надіслано',
      read: 'Прочитано',
    },
  },
  ru: {
    send: 'Отправить',
    resend: 'Отправить ещё раз',
    delete: 'Удалить сообщение: {{name}}',
    loadEarlier: 'Показать предыдущие',
    linkFailed: 'Не удалось открыть ссылку.',
    tooLong: {
      one: 'Длиннее лимита на {{count}} символ',
      few: 'Длиннее лимита на {{count}} символа',
      many: 'Длиннее лимита на {{count}} символов',
      other: 'Длиннее лимита на {{count}} символа',
    },
    status: {
      sending: 'Отправляется',
      queued: 'Ждёт подключения',
      failed: 'Не отправлено',
      sent: 'Отправлено',
      read: 'Прочитано',
    },
  },
});
