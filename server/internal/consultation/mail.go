package consultation

import (
	"klasno/server/internal/i18n"
	"klasno/server/internal/mail"
)

var (
	invitationSubject = i18n.Text{UK: "Запрошення на консультацію: %s", RU: "Приглашение на консультацию: %s", EN: "Consultation with %s"}
	invitationHeading = i18n.Text{UK: "Вас запрошено на консультацію", RU: "Вас пригласили на консультацию", EN: "You are invited to a consultation"}
	invitationBody    = i18n.Text{
		UK: "%s запрошує вас на відеоконсультацію в застосунку Klasno. Акаунт не потрібен: відкрийте посилання на телефоні та введіть своє ім’я.",
		RU: "%s приглашает вас на видеоконсультацию в приложении Klasno. Аккаунт не нужен: откройте ссылку на телефоне и введите своё имя.",
		EN: "%s invites you to a video consultation in the Klasno app. No account is needed: open the link on your phone and enter your name.",
	}
	invitationAction = i18n.Text{UK: "Приєднатися", RU: "Присоединиться", EN: "Join the consultation"}
	invitationNote   = i18n.Text{
		UK: "Вхід відкриється за 30 хвилин до початку. Це посилання лише для вас, тому не пересилайте його.",
		RU: "Вход откроется за 30 минут до начала. Эта ссылка только для вас, поэтому не пересылайте её.",
		EN: "Entry opens 30 minutes before the start. This link is for you only, so do not forward it.",
	}
	replacementBody = i18n.Text{
		UK: "Це нове посилання. Попереднє більше не діє.",
		RU: "Это новая ссылка. Предыдущая больше не работает.",
		EN: "This is a new link. The earlier one no longer works.",
	}
	cancellationSubject = i18n.Text{UK: "Консультацію скасовано", RU: "Консультация отменена", EN: "Your consultation is cancelled"}
	cancellationBody    = i18n.Text{
		UK: "%s скасовує консультацію, на яку вас було запрошено. Посилання із запрошення більше не діє.",
		RU: "%s отменяет консультацию, на которую вас приглашали. Ссылка из приглашения больше не работает.",
		EN: "%s has cancelled the consultation that you were invited to. The link in your invitation no longer works.",
	}
)

func (s *Service) buildInvitationMail(row Consultation, hostName string) mail.Message {
	message := s.buildGuestMail(row)
	message.Subject = invitationSubject.Format(row.Locale, hostName)
	message.Heading = invitationHeading.Get(row.Locale)
	message.Paragraphs = []string{invitationBody.Format(row.Locale, hostName)}
	if row.LinkVersion > 1 {
		message.Paragraphs = append(message.Paragraphs, replacementBody.Get(row.Locale))
	}
	message.Action = &mail.Action{Label: invitationAction.Get(row.Locale), URL: s.Links.BuildURL(row)}
	message.Note = invitationNote.Get(row.Locale)
	return message
}

func (s *Service) buildCancellationMail(row Consultation, hostName string) mail.Message {
	message := s.buildGuestMail(row)
	message.Subject = cancellationSubject.Get(row.Locale)
	message.Heading = message.Subject
	message.Paragraphs = []string{cancellationBody.Format(row.Locale, hostName)}
	return message
}

func (s *Service) buildGuestMail(row Consultation) mail.Message {
	return mail.Message{
		To:       row.GuestEmail,
		UserID:   &row.HostID,
		NotAfter: row.ExpiresAt,
		Locale:   row.Locale,
		Details:  mail.DescribeTime(row.StartsAt.In(s.TimeZone), row.EndsAt, row.Locale),
	}
}
