import { defineNamespace } from '../define-namespace';

export const mentorChat = defineNamespace({
  en: {
    yourMentor: 'Your mentor',
    yourStudents: 'Your students',
    offline: 'You are offline. Messages will send later.',
    messageMentor: 'Message your mentor',
    messageStudent: 'Message your student',
    noMessages: 'No messages yet',
    studentHint: 'Ask about a lesson, homework or anything else at school.',
    mentorHint: 'Say hello and ask how school is going.',
    ownPreview: 'You: {{text}}',
    unreadCount: { one: '{{count}} unread message', other: '{{count}} unread messages' },
    search: 'Find a student',
    noMatches: 'No student with this name',
    closed: 'This chat is closed',
    closedMessage: 'The student has another mentor now, or has left the school.',
    empty: {
      student: {
        title: 'You have no mentor yet',
        message: 'When the school gives you a mentor, you can write to them here.',
      },
      mentor: {
        title: 'No students yet',
        message: 'Students appear here when the school assigns them to you.',
      },
      teacher: {
        title: 'Chat for students and mentors',
        message: 'You can write to a student in the lesson chat or in a homework comment.',
      },
    },
    errors: { mentor_changed: 'The message was not sent because the mentor has changed.' },
  },
  uk: {
    yourMentor: 'Ваш ментор',
    yourStudents: 'Ваші учні',
    offline: 'Немає інтернету. Повідомлення надішлемо пізніше.',
    messageMentor: 'Написати ментору',
    messageStudent: 'Написати учневі',
    noMessages: 'Повідомлень ще немає',
    studentHint: 'Запитайте про урок, домашнє завдання чи навчання загалом.',
    mentorHint: 'Привітайтеся й запитайте, як справи з навчанням.',
    ownPreview: 'Ви: {{text}}',
    unreadCount: {
      one: '{{count}} непрочитане повідомлення',
      few: '{{count}} непрочитані повідомлення',
      many: '{{count}} непрочитаних повідомлень',
      other: '{{count}} непрочитаного повідомлення',
    },
    search: 'Знайти учня',
    noMatches: 'Нікого з таким ім’ям не знайдено',
    closed: 'Цей чат закрито',
    closedMessage: 'Учень тепер має іншого ментора або вже не навчається у школі.',
    empty: {
      student: {
        title: 'У вас ще немає ментора',
        message: 'Коли школа призначить ментора, тут з’явиться ваш чат.',
      },
      mentor: {
        title: 'Учнів ще немає',
        message: 'Учні з’являться тут, коли школа закріпить їх за вами.',
      },
      teacher: {
        title: 'Чат для учнів і менторів',
        message: 'Написати учневі можна в чаті уроку або в коментарі до домашньої роботи.',
      },
    },
    errors: { mentor_changed: 'Повідомлення не надіслано, бо ментор змінився.' },
  },
  ru: {
    yourMentor: 'Ваш ментор',
    yourStudents: 'Ваши ученики',
    offline: 'Нет интернета. Сообщения отправим позже.',
    messageMentor: 'Написать ментору',
    messageStudent: 'Написать ученику',
    noMessages: 'Сообщений пока нет',
    studentHint: 'Спросите об уроке, домашнем задании или об учёбе в целом.',
    mentorHint: 'Поздоровайтесь и спросите, как идёт учёба.',
    ownPreview: 'Вы: {{text}}',
    unreadCount: {
      one: '{{count}} непрочитанное сообщение',
      few: '{{count}} непрочитанных сообщения',
      many: '{{count}} непрочитанных сообщений',
      other: '{{count}} непрочитанного сообщения',
    },
    search: 'Найти ученика',
    noMatches: 'Никого с таким именем не нашлось',
    closed: 'Этот чат закрыт',
    closedMessage: 'У ученика теперь другой ментор, или он больше не учится в школе.',
    empty: {
      student: {
        title: 'У вас пока нет ментора',
        message: 'Когда школа назначит ментора, здесь появится ваш чат.',
      },
      mentor: {
        title: 'Учеников пока нет',
        message: 'Ученики появятся здесь, когда школа закрепит их за вами.',
      },
      teacher: {
        title: 'Чат для учеников и менторов',
        message: 'Написать ученику можно в чате урока или в комментарии к домашней работе.',
      },
    },
    errors: { mentor_changed: 'Сообщение не отправлено, потому что ментор сменился.' },
  },
});
