package httpapi

import "klasno/server/internal/i18n"

var passwordPageText = struct {
	formHeading, passwordLabel, passwordHint, confirmationLabel, submitLabel i18n.Text
	tooShortError, tooLongError, mismatchError                               i18n.Text
	savedHeading, savedBody, savedNote, openAppLabel                         i18n.Text
	invalidBody, failureHeading, failureBody, retryLabel                     i18n.Text
}{
	formHeading:       i18n.Text{UK: "Придумайте пароль", RU: "Придумайте пароль", EN: "Choose a password"},
	passwordLabel:     i18n.Text{UK: "Новий пароль", RU: "Новый пароль", EN: "New password"},
	passwordHint:      i18n.Text{UK: "Щонайменше 8 символів.", RU: "Не менее 8 символов.", EN: "At least 8 characters."},
	confirmationLabel: i18n.Text{UK: "Повторіть пароль", RU: "Повторите пароль", EN: "Repeat the password"},
	submitLabel:       i18n.Text{UK: "Зберегти пароль", RU: "Сохранить пароль", EN: "Save password"},
	tooShortError: i18n.Text{
		UK: "Пароль закороткий: потрібно щонайменше 8 символів.",
		RU: "Пароль слишком короткий: нужно не менее 8 символов.",
		EN: "That is too short. Use at least 8 characters.",
	},
	tooLongError: i18n.Text{
		UK: "Пароль задовгий: не більше ніж 36 кириличних або 72 латинські літери.",
		RU: "Пароль слишком длинный: не более 36 кириллических или 72 латинских букв.",
		EN: "That is too long. Use at most 72 Latin or 36 Cyrillic letters.",
	},
	mismatchError: i18n.Text{
		UK: "Паролі не збігаються. Введіть обидва ще раз.",
		RU: "Пароли не совпадают. Введите оба ещё раз.",
		EN: "The passwords do not match. Enter both again.",
	},
	savedHeading: i18n.Text{UK: "Пароль збережено", RU: "Пароль сохранён", EN: "Password saved"},
	savedBody: i18n.Text{
		UK: "Тепер увійдіть у застосунок Klasno з цією поштою та новим паролем.",
		RU: "Теперь войдите в приложение Klasno с этой почтой и новым паролем.",
		EN: "Now sign in to the Klasno app with this email and your new password.",
	},
	savedNote: i18n.Text{
		UK: "На інших пристроях потрібно буде увійти знову.",
		RU: "На других устройствах нужно будет войти снова.",
		EN: "You will need to sign in again on your other devices.",
	},
	openAppLabel: i18n.Text{UK: "Відкрити Klasno", RU: "Открыть Klasno", EN: "Open Klasno"},
	invalidBody: i18n.Text{
		UK: "Його вже використано або минув його термін. Щоб отримати нове, відкрийте застосунок і натисніть «Забули пароль?».",
		RU: "Она уже использована или её срок истёк. Чтобы получить новую, откройте приложение и нажмите «Забыли пароль?».",
		EN: "It has been used or has expired. To get a new one, open the app and tap “Forgot password?”.",
	},
	failureHeading: i18n.Text{UK: "Щось пішло не так", RU: "Что-то пошло не так", EN: "Something went wrong"},
	failureBody: i18n.Text{
		UK: "Пароль не змінено. Спробуйте ще раз за хвилину.",
		RU: "Пароль не изменён. Попробуйте ещё раз через минуту.",
		EN: "Your password has not changed. Try again in a minute.",
	},
	retryLabel: i18n.Text{UK: "Спробувати ще раз", RU: "Попробовать ещё раз", EN: "Try again"},
}
