package app

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"klasno/server/internal/account"
	"klasno/server/internal/consultation"
	"klasno/server/internal/httpapi"
	"klasno/server/internal/jobs"
	"klasno/server/internal/lesson"
	"klasno/server/internal/mail"
	"klasno/server/internal/reminder"
	"klasno/server/internal/roster"
)

type schoolServices struct {
	PasswordLinks  *account.PasswordLinks
	Administration *account.Administration
	RosterImporter *roster.Importer
}

// wireSchool wires mail, passwords, lesson planning, the operator's services and the clean-up jobs.
func (a *App) wireSchool() error {
	settings, location := a.Config.School, &a.Config.SchoolTimeZone
	schoolEmail, ok := mail.NormalizeAddress(settings.Email)
	if !ok {
		return fmt.Errorf("SCHOOL_EMAIL %q is not an email address", settings.Email)
	}
	if !settings.Locale.Valid() {
		return fmt.Errorf("SCHOOL_LOCALE is %q; it must be uk, ru or en", settings.Locale)
	}
	sender, err := mail.NewSender(a.DB, a.Clock, settings.SMTPURL, settings.MailFrom)
	if err != nil {
		return err
	}
	a.workers = append(a.workers, sender.Run)

	a.PasswordLinks = account.NewPasswordLinks(a.DB, a.Clock, a.Config.PublicURL)
	a.Administration = account.NewAdministration(a.DB, a.Clock, a.Uploads.EraseUserFiles, a.Recordings.EraseHostRecordings,
		func(ctx context.Context, userID uuid.UUID) error { return consultation.EraseAsGuest(ctx, a.DB, userID) })
	a.RosterImporter = roster.NewImporter(a.DB, a.Clock, a.PasswordLinks, settings.Locale)
	a.handlers.SchoolHandlers = httpapi.SchoolHandlers{
		Planner:          lesson.NewPlanner(a.Lessons, location),
		Passwords:        account.NewPasswords(a.DB, a.Clock, a.Sessions, a.PasswordLinks),
		DeletionRequests: account.NewDeletionRequests(a.DB, a.Clock, account.School{Email: schoolEmail, Locale: settings.Locale}),
		Apps:             a.Config.Consultation,
	}
	a.jobs = append(a.jobs,
		jobs.Job{Name: "publish-schedule-changes", Schedule: "@every 3s", Run: a.Lessons.PublishQueuedChanges},
		jobs.Job{Name: "send-reminders", Schedule: "* * * * *", Run: reminder.NewService(a.DB, a.Clock, location).EnqueueDue},
		jobs.Job{Name: "sweep-tokens", Schedule: "10 * * * *", Run: func(ctx context.Context) error {
			return errors.Join(a.Sessions.DeleteExpiredSessions(ctx), a.PasswordLinks.DeleteExpired(ctx))
		}},
		jobs.Job{Name: "sweep-uploads", Schedule: "20 * * * *", Run: a.Uploads.SweepUnattached},
		jobs.Job{Name: "delete-expired-recordings", Schedule: "30 4 * * *", Run: a.Recordings.DeleteExpired},
	)
	return nil
}
