package account

import (
	"klasno/server/internal/api"
	"klasno/server/internal/i18n"
	"klasno/server/internal/mail"
	"klasno/server/internal/user"
)

var (
	nameLabel  = i18n.Text{UK: "Ім’я", RU: "Имя", EN: "Name"}
	emailLabel = i18n.Text{UK: "Пошта для входу", RU: "Почта для входа", EN: "Sign-in email"}

	invitationSubject = i18n.Text{UK: "Ласкаво просимо до Klasno", RU: "Добро пожаловать в Klasno", EN: "Welcome to Klasno"}
	invitationBody    = i18n.Text{
		UK: "Школа створила для вас акаунт. Придумайте пароль і увійдіть у застосунок Klasno: там на вас чекають розклад, уроки та домашні завдання.",
		RU: "Школа создала для вас аккаунт. Придумайте пароль и войдите в приложение Klasno: там вас ждут расписание, уроки и домашние задания.",
		EN: "Your school has created an account for you. Choose a password and sign in to the Klasno app to find your schedule, lessons and homework.",
	}
	invitationAction = i18n.Text{UK: "Створити пароль", RU: "Создать пароль", EN: "Set your password"}
	invitationNote   = i18n.Text{
		UK: "Посилання одноразове й діє 14 днів. Нове можна отримати в застосунку: натисніть «Забули пароль?».",
		RU: "Ссылка одноразовая и действует 14 дней. Новую можно получить в приложении: нажмите «Забыли пароль?».",
		EN: "The link works once, for 14 days. To get a new one, tap “Forgot password?” in the app.",
	}

	resetSubject = i18n.Text{UK: "Відновлення пароля Klasno", RU: "Восстановление пароля Klasno", EN: "Reset your Klasno password"}
	resetBody    = i18n.Text{
		UK: "Ми отримали запит на зміну пароля для цього акаунта.",
		RU: "Мы получили запрос на смену пароля для этого аккаунта.",
		EN: "We received a request to change the password of this account.",
	}
	resetAction = i18n.Text{UK: "Створити новий пароль", RU: "Создать новый пароль", EN: "Choose a new password"}
	resetNote   = i18n.Text{
		UK: "Посилання одноразове й діє 1 годину. Якщо це були не ви, нічого не робіть: пароль не зміниться.",
		RU: "Ссылка одноразовая и действует 1 час. Если это были не вы, ничего не делайте: пароль не изменится.",
		EN: "The link works once, for 1 hour. If this was not you, do nothing: your password stays the same.",
	}

	receiptSubject = i18n.Text{
		UK: "Запит на видалення даних прийнято", RU: "Запрос на удаление данных принят", EN: "We received your deletion request",
	}
	receiptBody = i18n.Text{
		UK: "Ми передали ваш запит школі. Вона видалить акаунт разом із вашими повідомленнями, роботами та файлами. До того часу застосунком можна користуватися як завжди.",
		RU: "Мы передали ваш запрос школе. Она удалит аккаунт вместе с вашими сообщениями, работами и файлами. До этого приложением можно пользоваться как обычно.",
		EN: "We have passed your request to your school. It will delete your account with your messages, work and files. Until then, you can use the app as usual.",
	}
	receiptNote = i18n.Text{
		UK: "Передумали або не надсилали запит? Напишіть школі: %s",
		RU: "Передумали или не отправляли запрос? Напишите школе: %s",
		EN: "Changed your mind, or did not send this request? Write to your school: %s",
	}

	noticeSubject = i18n.Text{UK: "Запит на видалення даних", RU: "Запрос на удаление данных", EN: "Data deletion request"}
	noticeBody    = i18n.Text{
		UK: "Користувач Klasno просить видалити свій акаунт і персональні дані.",
		RU: "Пользователь Klasno просит удалить свой аккаунт и персональные данные.",
		EN: "A Klasno user asks for their account and personal data to be deleted.",
	}
	noticeNote = i18n.Text{
		UK: "Адміністратор сервера може виконати запит командою «klasno user erase» або відхилити командою «klasno user dismiss-deletion».",
		RU: "Администратор сервера может выполнить запрос командой «klasno user erase» или отклонить командой «klasno user dismiss-deletion».",
		EN: "The server’s operator can carry it out with “klasno user erase”, or dismiss it with “klasno user dismiss-deletion”.",
	}
)

// newAccountMessage returns a message to account that shows which account it is about.
func newAccountMessage(account user.User, locale api.Locale, subject, body i18n.Text) mail.Message {
	return mail.Message{
		To:         account.Email,
		UserID:     &account.ID,
		Locale:     locale,
		Subject:    subject.Get(locale),
		Heading:    subject.Get(locale),
		Paragraphs: []string{body.Get(locale)},
		Details: []mail.Detail{
			{Label: nameLabel.Get(locale), Value: account.DisplayName},
			{Label: emailLabel.Get(locale), Value: account.Email},
		},
	}
}

func newInvitationMessage(account user.User, url string) mail.Message {
	message := newAccountMessage(account, account.Locale, invitationSubject, invitationBody)
	message.Action = &mail.Action{Label: invitationAction.Get(account.Locale), URL: url}
	message.Note = invitationNote.Get(account.Locale)
	message.IsBulk = true
	return message
}

func newResetMessage(account user.User, url string) mail.Message {
	message := newAccountMessage(account, account.Locale, resetSubject, resetBody)
	message.Action = &mail.Action{Label: resetAction.Get(account.Locale), URL: url}
	message.Note = resetNote.Get(account.Locale)
	return message
}

func newDeletionReceiptMessage(account user.User, school School) mail.Message {
	message := newAccountMessage(account, account.Locale, receiptSubject, receiptBody)
	message.Note = receiptNote.Format(account.Locale, school.Email)
	return message
}

func newDeletionNoticeMessage(account user.User, school School) mail.Message {
	message := newAccountMessage(account, school.Locale, noticeSubject, noticeBody)
	message.To = school.Email
	message.Note = noticeNote.Get(school.Locale)
	return message
}
