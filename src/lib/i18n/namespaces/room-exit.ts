import { defineNamespace } from '../define-namespace';

export const roomExit = defineNamespace({
  en: {
    joining: 'Joining…',
    reconnecting: 'Reconnecting…',
    placeKept: {
      lesson: 'Your place in the lesson is kept.',
      consultation: 'The consultation is waiting for you.',
    },
    toolsPaused: 'Chat and the board will catch up.',
    takingLong: 'This is taking longer than usual.',
    audioOnly: 'Continue with audio only',
    audioOnlyOn: 'Video is off to help the sound',
    backToLobby: 'Back to lobby',
    backToSchedule: 'Back to schedule',
    joinHere: 'Join on this device',
    joinAgain: 'Join again',
    minutes: '{{number}} min',
    leave: 'Leave',
    stay: 'Stay',
    leaveTitle: {
      lesson: 'Leave the lesson?',
      consultation: 'Leave the consultation?',
    },
    leaveMessage: 'You can come back until it ends.',
    hostLeaveMessage: {
      lesson: 'If you leave, the lesson stays open and your students wait for you.',
      consultation: 'If you leave, the consultation stays open and your guest waits for you.',
    },
    leaveConfirm: {
      lesson: 'Leave lesson',
      consultation: 'Leave consultation',
    },
    end: {
      lesson: 'End lesson for everyone',
      consultation: 'End consultation for everyone',
    },
    endTitle: {
      lesson: 'End the lesson?',
      consultation: 'End the consultation?',
    },
    endMessage: 'Everyone will leave the call, and it cannot be opened again.',
    endConfirm: {
      lesson: 'End lesson',
      consultation: 'End consultation',
    },
    ended: {
      lesson: 'The lesson has ended',
      consultation: 'The consultation has ended',
    },
    replaced: {
      title: 'You joined on another device',
      message: 'The call continues there. You can be in it on one device at a time.',
    },
    removed: {
      title: 'You were removed from the lesson',
      message: 'If the teacher lets you back in, you will see it here.',
    },
    readmitted: {
      title: 'You can come back',
      message: 'The teacher has let you back into the lesson.',
    },
    not_open: {
      title: 'This has not started yet',
      message: 'Wait in the lobby and you will be let in automatically.',
    },
    full: {
      title: 'The room is full',
      message: 'Try again when someone has left.',
    },
    timeout: {
      title: 'The connection was lost',
      message: 'Your camera and microphone are off. Check your internet, then join again.',
    },
    failed: {
      title: 'Could not join',
      message: 'Something went wrong. Go back and try again.',
    },
  },
  uk: {
    joining: 'Приєднуємося…',
    reconnecting: 'Відновлюємо зв’язок…',
    placeKept: {
      lesson: 'Ваше місце на уроці збережено.',
      consultation: 'Консультація чекає на вас.',
    },
    toolsPaused: 'Чат і дошка оновляться згодом.',
    takingLong: 'Це триває довше, ніж зазвичай.',
    audioOnly: 'Продовжити лише зі звуком',
    audioOnlyOn: 'Відео вимкнено, щоб звук був кращим',
    backToLobby: 'До кімнати очікування',
    backToSchedule: 'До розкладу',
    joinHere: 'Продовжити на цьому пристрої',
    joinAgain: 'Приєднатися знову',
    minutes: '{{number}} хв',
    leave: 'Вийти',
    stay: 'Залишитися',
    leaveTitle: {
      lesson: 'Вийти з уроку?',
      consultation: 'Вийти з консультації?',
    },
    leaveMessage: 'Поки заняття триває, можна повернутися.',
    hostLeaveMessage: {
      lesson: 'Якщо ви вийдете, урок триватиме, а учні чекатимуть на вас.',
      consultation: 'Якщо ви вийдете, консультація триватиме, а гість чекатиме на вас.',
    },
    leaveConfirm: {
      lesson: 'Вийти з уроку',
      consultation: 'Вийти з консультації',
    },
    end: {
      lesson: 'Завершити урок для всіх',
      consultation: 'Завершити консультацію',
    },
    endTitle: {
      lesson: 'Завершити урок?',
      consultation: 'Завершити консультацію?',
    },
    endMessage: 'Дзвінок закінчиться для всіх, і відкрити його знову не вийде.',
    endConfirm: {
      lesson: 'Завершити урок',
      consultation: 'Завершити',
    },
    ended: {
      lesson: 'Урок завершено',
      consultation: 'Консультацію завершено',
    },
    replaced: {
      title: 'Ви приєдналися з іншого пристрою',
      message: 'Дзвінок триває там. Брати участь можна лише з одного пристрою.',
    },
    removed: {
      title: 'Вас вилучено з уроку',
      message: 'Якщо вчитель дозволить повернутися, ви побачите це тут.',
    },
    readmitted: {
      title: 'Можна повертатися',
      message: 'Вам дозволили повернутися на урок.',
    },
    not_open: {
      title: 'Заняття ще не розпочалося',
      message: 'Зачекайте в кімнаті очікування: вас впустять автоматично.',
    },
    full: {
      title: 'Вільних місць немає',
      message: 'Спробуйте ще раз, коли хтось вийде.',
    },
    timeout: {
      title: 'Зв’язок втрачено',
      message: 'Камеру й мікрофон вимкнено. Перевірте інтернет і приєднайтеся знову.',
    },
    failed: {
      title: 'Не вдалося приєднатися',
      message: 'Щось пішло не так. Поверніться і спробуйте ще раз.',
    },
  },
  ru: {
    joining: 'Подключаемся…',
    reconnecting: 'Восстанавливаем связь…',
    placeKept: {
      lesson: 'Ваше место на уроке сохранено.',
      consultation: 'Консультация ждёт вас.',
    },
    toolsPaused: 'Чат и доска обновятся позже.',
    takingLong: 'Это длится дольше обычного.',
    audioOnly: 'Продолжить только со звуком',
    audioOnlyOn: 'Видео отключено, чтобы звук был лучше',
    backToLobby: 'В комнату ожидания',
    backToSchedule: 'К расписанию',
    joinHere: 'Продолжить на этом устройстве',
    joinAgain: 'Присоединиться снова',
    minutes: '{{number}} мин',
    leave: 'Выйти',
    stay: 'Остаться',
    leaveTitle: {
      lesson: 'Покинуть урок?',
      consultation: 'Покинуть консультацию?',
    },
    leaveMessage: 'Пока занятие идёт, можно вернуться.',
    hostLeaveMessage: {
      lesson: 'Если вы выйдете, урок продолжится, а ученики будут вас ждать.',
      consultation: 'Если вы выйдете, консультация продолжится, а гость будет вас ждать.',
    },
    leaveConfirm: {
      lesson: 'Покинуть урок',
      consultation: 'Покинуть консультацию',
    },
    end: {
      lesson: 'Завершить урок для всех',
      consultation: 'Завершить консультацию',
    },
    endTitle: {
      lesson: 'Завершить урок?',
      consultation: 'Завершить консультацию?',
    },
    endMessage: 'Звонок закончится для всех, и открыть его снова не получится.',
    endConfirm: {
      lesson: 'Завершить урок',
      consultation: 'Завершить',
    },
    ended: {
      lesson: 'Урок завершён',
      consultation: 'Консультация завершена',
    },
    replaced: {
      title: 'Вы присоединились с другого устройства',
      message: 'Звонок продолжается там. Участвовать можно только с одного устройства.',
    },
    removed: {
      title: 'Вас удалили с урока',
      message: 'Если учитель разрешит вернуться, вы увидите это здесь.',
    },
    readmitted: {
      title: 'Можно возвращаться',
      message: 'Вам разрешили вернуться на урок.',
    },
    not_open: {
      title: 'Занятие ещё не началось',
      message: 'Подождите в комнате ожидания: вас впустят автоматически.',
    },
    full: {
      title: 'Свободных мест нет',
      message: 'Попробуйте ещё раз, когда кто-нибудь выйдет.',
    },
    timeout: {
      title: 'Связь потеряна',
      message: 'Камера и микрофон выключены. Проверьте интернет и присоединитесь снова.',
    },
    failed: {
      title: 'Не удалось присоединиться',
      message: 'Что-то пошло не так. Вернитесь и попробуйте ещё раз.',
    },
  },
});
