import { defineNamespace } from '../define-namespace';

export const lobby = defineNamespace({
  en: {
    settings: 'Camera and sound',
    devices: { camera: 'Camera', microphone: 'Microphone' },
    cameraOff: 'Your camera is off',
    privatePreview: 'Only you can see this',
    entryState: {
      both: 'You will join with the camera and microphone on',
      camera: 'You will join with the camera on and the microphone off',
      microphone: 'You will join with the microphone on and the camera off',
      none: 'You will join with the camera and microphone off',
    },
    startsIn: { one: 'Starts in {{count}} minute', other: 'Starts in {{count}} minutes' },
    startingSoon: 'Starting soon',
    nobodyWaiting: 'Nobody is waiting yet',
    joinAudioOnly: 'Join with audio only',
    joinAsListener: 'Join as a listener',
    openSystemSettings: 'Open Settings',
    backToSchedule: 'Back to schedule',
    offline: 'You are offline. You can join when the connection is back.',
    denied: {
      camera: {
        title: 'Camera access is off',
        message: 'Klasno uses the camera so that others can see you. You can allow it in Settings.',
      },
      microphone: {
        title: 'Microphone access is off',
        message:
          'Klasno uses the microphone so that others can hear you. You can allow it in Settings.',
      },
      both: {
        title: 'Camera and microphone access is off',
        message:
          'Allow them in Settings so that others can see and hear you. You can watch and listen without them.',
      },
    },
    lesson: {
      title: 'Lesson',
      join: 'Join lesson',
      open: 'Open lesson',
      waiting: 'You will join automatically when your teacher opens the lesson.',
      waitingCount: {
        one: '{{count}} student is waiting',
        other: '{{count}} students are waiting',
      },
      closed: {
        ended: { title: 'The lesson has ended', message: 'Your next lessons are in the schedule.' },
        cancelled: {
          title: 'The lesson was cancelled',
          message: 'Your next lessons are in the schedule.',
        },
        notHeld: {
          title: 'The lesson was not held',
          message: 'Its time has passed and it was not opened.',
        },
        refused: {
          title: 'You are not enrolled',
          message: 'This lesson is for another class. If that is a mistake, tell your teacher.',
        },
      },
    },
    consultation: {
      title: 'Consultation',
      join: 'Join consultation',
      open: 'Open consultation',
      waiting: 'You will join automatically when the host opens the consultation.',
      waitingCount: { one: 'Your guest is waiting', other: '{{count}} guests are waiting' },
      closed: {
        ended: { title: 'The consultation has ended', message: 'Thank you for your time.' },
        cancelled: {
          title: 'The consultation was cancelled',
          message: 'Contact the school to choose another time.',
        },
        notHeld: {
          title: 'The consultation was not held',
          message: 'Contact the school to choose another time.',
        },
        refused: {
          title: 'This link is no longer valid',
          message: 'Ask the school for a new invitation.',
        },
      },
    },
  },
  uk: {
    settings: 'Камера і звук',
    devices: { camera: 'Камера', microphone: 'Мікрофон' },
    cameraOff: 'Камеру вимкнено',
    privatePreview: 'Це бачите лише ви',
    entryState: {
      both: 'Ви приєднаєтеся з камерою та мікрофоном',
      camera: 'Ви приєднаєтеся з камерою, без мікрофона',
      microphone: 'Ви приєднаєтеся з мікрофоном, без камери',
      none: 'Ви приєднаєтеся без камери й мікрофона',
    },
    startsIn: {
      one: 'Початок за {{count}} хвилину',
      few: 'Початок за {{count}} хвилини',
      many: 'Початок за {{count}} хвилин',
      other: 'Початок за {{count}} хвилини',
    },
    startingSoon: 'Ось-ось почнемо',
    nobodyWaiting: 'Поки ніхто не чекає',
    joinAudioOnly: 'Приєднатися без відео',
    joinAsListener: 'Приєднатися й слухати',
    openSystemSettings: 'Відкрити налаштування',
    backToSchedule: 'До розкладу',
    offline: 'Немає інтернету. Ви зможете приєднатися, щойно він з’явиться.',
    denied: {
      camera: {
        title: 'Немає доступу до камери',
        message: 'Камера потрібна, щоб інші вас бачили. Доступ можна надати в налаштуваннях.',
      },
      microphone: {
        title: 'Немає доступу до мікрофона',
        message: 'Мікрофон потрібен, щоб інші вас чули. Доступ можна надати в налаштуваннях.',
      },
      both: {
        title: 'Немає доступу до камери й мікрофона',
        message:
          'Надайте його в налаштуваннях, щоб вас бачили й чули. Дивитися та слухати можна й без цього.',
      },
    },
    lesson: {
      title: 'Урок',
      join: 'Приєднатися до уроку',
      open: 'Відкрити урок',
      waiting: 'Ви приєднаєтеся автоматично, щойно вчитель відкриє урок.',
      waitingCount: {
        one: 'Чекає {{count}} учень',
        few: 'Чекають {{count}} учні',
        many: 'Чекають {{count}} учнів',
        other: 'Чекають {{count}} учні',
      },
      closed: {
        ended: { title: 'Урок завершено', message: 'Наступні уроки є в розкладі.' },
        cancelled: { title: 'Урок скасовано', message: 'Наступні уроки є в розкладі.' },
        notHeld: { title: 'Урок не відбувся', message: 'Час минув, а урок так і не відкрили.' },
        refused: {
          title: 'Вас не записано на цей урок',
          message: 'Це урок іншого класу. Якщо це помилка, скажіть учителю.',
        },
      },
    },
    consultation: {
      title: 'Консультація',
      join: 'Приєднатися',
      open: 'Відкрити консультацію',
      waiting: 'Ви приєднаєтеся автоматично, щойно почнеться консультація.',
      waitingCount: {
        one: 'Ваш гість уже чекає',
        few: 'Чекають {{count}} гості',
        many: 'Чекають {{count}} гостей',
        other: 'Чекають {{count}} гості',
      },
      closed: {
        ended: { title: 'Консультацію завершено', message: 'Дякуємо за ваш час.' },
        cancelled: {
          title: 'Консультацію скасовано',
          message: 'Зв’яжіться зі школою, щоб обрати інший час.',
        },
        notHeld: {
          title: 'Консультація не відбулася',
          message: 'Зв’яжіться зі школою, щоб обрати інший час.',
        },
        refused: {
          title: 'Це посилання більше не діє',
          message: 'Попросіть у школи нове запрошення.',
        },
      },
    },
  },
  ru: {
    settings: 'Камера и звук',
    devices: { camera: 'Камера', microphone: 'Микрофон' },
    cameraOff: 'Камера выключена',
    privatePreview: 'Это видите только вы',
    entryState: {
      both: 'Вы присоединитесь с камерой и микрофоном',
      camera: 'Вы присоединитесь с камерой, без микрофона',
      microphone: 'Вы присоединитесь с микрофоном, без камеры',
      none: 'Вы присоединитесь без камеры и микрофона',
    },
    startsIn: {
      one: 'Начало через {{count}} минуту',
      few: 'Начало через {{count}} минуты',
      many: 'Начало через {{count}} минут',
      other: 'Начало через {{count}} минуты',
    },
    startingSoon: 'Скоро начнём',
    nobodyWaiting: 'Пока никто не ждёт',
    joinAudioOnly: 'Присоединиться без видео',
    joinAsListener: 'Присоединиться и слушать',
    openSystemSettings: 'Открыть настройки',
    backToSchedule: 'К расписанию',
    offline: 'Нет интернета. Вы сможете присоединиться, как только он появится.',
    denied: {
      camera: {
        title: 'Нет доступа к камере',
        message: 'Камера нужна, чтобы другие вас видели. Доступ можно разрешить в настройках.',
      },
      microphone: {
        title: 'Нет доступа к микрофону',
        message: 'Микрофон нужен, чтобы другие вас слышали. Доступ можно разрешить в настройках.',
      },
      both: {
        title: 'Нет доступа к камере и микрофону',
        message:
          'Разрешите его в настройках, чтобы вас видели и слышали. Смотреть и слушать можно и без этого.',
      },
    },
    lesson: {
      title: 'Урок',
      join: 'Присоединиться к уроку',
      open: 'Открыть урок',
      waiting: 'Вы присоединитесь автоматически, как только учитель откроет урок.',
      waitingCount: {
        one: 'Ждёт {{count}} ученик',
        few: 'Ждут {{count}} ученика',
        many: 'Ждут {{count}} учеников',
        other: 'Ждут {{count}} ученика',
      },
      closed: {
        ended: { title: 'Урок завершён', message: 'Следующие уроки есть в расписании.' },
        cancelled: { title: 'Урок отменён', message: 'Следующие уроки есть в расписании.' },
        notHeld: { title: 'Урок не состоялся', message: 'Время прошло, а урок так и не открыли.' },
        refused: {
          title: 'Вы не записаны на этот урок',
          message: 'Это урок другого класса. Если это ошибка, скажите учителю.',
        },
      },
    },
    consultation: {
      title: 'Консультация',
      join: 'Присоединиться',
      open: 'Открыть консультацию',
      waiting: 'Вы присоединитесь автоматически, как только начнётся консультация.',
      waitingCount: {
        one: 'Ваш гость уже ждёт',
        few: 'Ждут {{count}} гостя',
        many: 'Ждут {{count}} гостей',
        other: 'Ждут {{count}} гостя',
      },
      closed: {
        ended: { title: 'Консультация завершена', message: 'Спасибо за ваше время.' },
        cancelled: {
          title: 'Консультация отменена',
          message: 'Свяжитесь со школой, чтобы выбрать другое время.',
        },
        notHeld: {
          title: 'Консультация не состоялась',
          message: 'Свяжитесь со школой, чтобы выбрать другое время.',
        },
        refused: {
          title: 'Эта ссылка больше не действует',
          message: 'Попросите у школы новое приглашение.',
        },
      },
    },
  },
});
