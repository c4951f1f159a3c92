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
      one: 'Скоротіть на {{count}} символ',
      few: 'Скоротіть на {{count}} символи',
      many: 'Скоротіть на {{count}} символів',
      other: 'Скоротіть на {{count}} символа',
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
      one: 'Сократите на {{count}} символ',
      few: 'Сократите на {{count}} символа',
      many: 'Сократите на {{count}} символов',
      other: 'Сократите на {{count}} символа',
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
