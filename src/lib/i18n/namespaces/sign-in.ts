import { defineNamespace } from '../define-namespace';

export const signIn = defineNamespace({
  en: {
    title: 'Welcome to Klasno',
    subtitle: 'Sign in with your school account.',
    email: 'School email',
    password: 'Password',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    submit: 'Sign in',
    offline: 'You are offline. Connect to sign in.',
    forgotPassword: 'Forgot password?',
    invitation: 'I have an invitation link',
    reset: {
      title: 'Reset your password',
      message: 'Enter your school email and we will send you a link to set a new password.',
      submit: 'Send link',
      sentTitle: 'Check your email',
      sentMessage:
        'If {{email}} belongs to a school account, the link is on its way. Look in spam too.',
      backToSignIn: 'Back to sign-in',
    },
  },
  uk: {
    title: 'Вітаємо в Klasno',
    subtitle: 'Увійдіть у свій шкільний акаунт.',
    email: 'Шкільна пошта',
    password: 'Пароль',
    showPassword: 'Показати пароль',
    hidePassword: 'Сховати пароль',
    submit: 'Увійти',
    offline: 'Немає інтернету. Підключіться, щоб увійти.',
    forgotPassword: 'Забули пароль?',
    invitation: 'У мене є запрошення',
    reset: {
      title: 'Відновлення пароля',
      message: 'Введіть шкільну пошту, і ми надішлемо посилання, щоб створити новий пароль.',
      submit: 'Надіслати посилання',
      sentTitle: 'Перевірте пошту',
      sentMessage:
        'Якщо {{email}} — адреса шкільного акаунта, лист уже в дорозі. Зазирніть і в «Спам».',
      backToSignIn: 'Повернутися до входу',
    },
  },
  ru: {
    title: 'Добро пожаловать!',
    subtitle: 'Войдите в свой школьный аккаунт.',
    email: 'Школьная почта',
    password: 'Пароль',
    showPassword: 'Показать пароль',
    hidePassword: 'Скрыть пароль',
    submit: 'Войти',
    offline: 'Нет интернета. Подключитесь, чтобы войти.',
    forgotPassword: 'Забыли пароль?',
    invitation: 'У меня есть приглашение',
    reset: {
      title: 'Восстановление пароля',
      message: 'Введите школьную почту, и мы отправим ссылку, чтобы задать новый пароль.',
      submit: 'Отправить ссылку',
      sentTitle: 'Проверьте почту',
      sentMessage:
        'Если {{email}} — адрес школьного аккаунта, письмо уже в пути. Загляните и в «Спам».',
      backToSignIn: 'Вернуться ко входу',
    },
  },
});
