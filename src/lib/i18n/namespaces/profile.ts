import { defineNamespace } from '../define-namespace';

export const profile = defineNamespace({
  en: {
    nameHint: 'The school manages your name and email.',
    reminders: 'Lesson reminders',
    remindersHint: 'An email an hour before the first lesson',
    signOut: 'Sign out',
    signOutTitle: 'Sign out of Klasno?',
    signOutMessage: 'You will need your password to sign in again.',
    unsentWarning: {
      one: '{{count}} message has not been sent and will be lost.',
      other: '{{count}} messages have not been sent and will be lost.',
    },
    unsavedHomeworkWarning: 'A homework answer is saved only on this phone and will be lost.',
    deletion: {
      request: 'Request data deletion',
      title: 'Ask the school to delete your data?',
      message:
        'The school will erase your account, messages, homework and files. This cannot be undone. You can use Klasno until then.',
      confirm: 'Send request',
      requested: 'Data deletion requested',
      requestedOn: 'The school received it on {{date}}.',
    },
  },
  uk: {
    nameHint: 'Змінити ім’я чи пошту може лише школа.',
    reminders: 'Нагадування про уроки',
    remindersHint: 'Лист за годину до першого уроку',
    signOut: 'Вийти',
    signOutTitle: 'Вийти з Klasno?',
    signOutMessage: 'Щоб увійти знову, знадобиться пароль.',
    unsentWarning: {
      one: '{{count}} ненадіслане повідомлення буде втрачено.',
      few: '{{count}} ненадіслані повідомлення буде втрачено.',
      many: '{{count}} ненадісланих повідомлень буде втрачено.',
      other: '{{count}} ненадіслані повідомлення буде втрачено.',
    },
    unsavedHomeworkWarning:
      'Відповідь на завдання збережено лише на цьому телефоні, її буде втрачено.',
    deletion: {
      request: 'Запит на видалення даних',
      title: 'Попросити школу видалити ваші дані?',
      message:
        'Школа видалить ваш акаунт, повідомлення, завдання та файли. Відновити їх буде неможливо. Доти можна користуватися Klasno.',
      confirm: 'Надіслати запит',
      requested: 'Запит на видалення надіслано',
      requestedOn: 'Школа отримала його {{date}}.',
    },
  },
  ru: {
    nameHint: 'Изменить имя или почту может только школа.',
    reminders: 'Напоминания об уроках',
    remindersHint: 'Письмо за час до первого урока',
    signOut: 'Выйти',
    signOutTitle: 'Выйти из Klasno?',
    signOutMessage: 'Чтобы войти снова, понадобится пароль.',
    unsentWarning: {
      one: '{{count}} неотправленное сообщение будет потеряно.',
      few: '{{count}} неотправленных сообщения будут потеряны.',
      many: '{{count}} неотправленных сообщений будут потеряны.',
      other: '{{count}} неотправленных сообщения будут потеряны.',
    },
    unsavedHomeworkWarning: 'Ответ на задание сохранён только на этом телефоне и будет потерян.',
    deletion: {
      request: 'Запрос на удаление данных',
      title: 'Попросить школу удалить ваши данные?',
      message:
        'Школа удалит ваш аккаунт, сообщения, задания и файлы. Восстановить их будет невозможно. До этого можно пользоваться Klasno.',
      confirm: 'Отправить запрос',
      requested: 'Запрос на удаление отправлен',
      requestedOn: 'Школа получила его {{date}}.',
    },
  },
});
