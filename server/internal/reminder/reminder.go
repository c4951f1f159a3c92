// Package reminder emails each user once a day, an hour before their first lesson.
package reminder

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"klasno/server/internal/api"
	"klasno/server/internal/i18n"
	"klasno/server/internal/mail"
)

const (
	leadTime = time.Hour
	// minLeadTime is the point at which a delayed reminder is dropped rather than sent late.
	minLeadTime = 30 * time.Minute
)

// claimQuery marks the users whose first lesson of the day is due as reminded, and returns their
// lessons of that day. A user who is already marked for the day is skipped, so a rerun returns nothing.
const claimQuery = `
	WITH day_lessons AS (
		SELECT * FROM lessons WHERE starts_at >= @dayStart AND starts_at < @dayEnd AND status <> 'cancelled'
	), attendance AS (
		SELECT teacher_id AS user_id, title, starts_at, ends_at FROM day_lessons
		UNION ALL
		SELECT user_id, title, starts_at, ends_at FROM day_lessons JOIN enrollments ON lesson_id = id
	), claimed AS (
		INSERT INTO reminders (user_id, school_date)
		SELECT user_id, CAST(@date AS date)
		FROM attendance JOIN users ON id = user_id
		WHERE reminders_enabled AND deactivated_at IS NULL
		GROUP BY user_id
		HAVING min(starts_at) > @earliestStart AND min(starts_at) <= @latestStart
		ON CONFLICT (user_id) DO UPDATE SET school_date = excluded.school_date
			WHERE reminders.school_date < excluded.school_date
		RETURNING user_id
	)
	SELECT user_id, email, locale, title, starts_at, ends_at
	FROM claimed JOIN attendance USING (user_id) JOIN users ON id = user_id
	ORDER BY starts_at`

var (
	subjectText = i18n.Text{UK: "Перший урок — %s, %s", RU: "Первый урок в %s: %s", EN: "First lesson at %s: %s"}
	headingText = i18n.Text{UK: "Перший урок\u00A0— %s", RU: "Первый урок в\u00A0%s", EN: "Your first lesson is at\u00A0%s"}
	bodyText    = i18n.Text{
		UK: "Приєднатися можна в застосунку Klasno за 15 хвилин до початку.",
		RU: "Присоединиться можно в приложении Klasno за 15 минут до начала.",
		EN: "You can join in the Klasno app from 15 minutes before the start.",
	}
	scheduleText = i18n.Text{UK: "Ваш розклад: %s, %s.", RU: "Ваше расписание: %s, %s.", EN: "Your schedule for %s, %s."}
	noteText     = i18n.Text{
		UK: "Нагадування можна вимкнути в застосунку, у вкладці «Профіль».",
		RU: "Напоминания можно отключить в приложении, во вкладке «Профиль».",
		EN: "You can turn these reminders off in the app’s Profile tab.",
	}
)

type attendance struct {
	UserID   uuid.UUID
	Email    string
	Locale   api.Locale
	Title    string
	StartsAt time.Time
	EndsAt   time.Time
}

// Service queues reminders.
type Service struct {
	db       *gorm.DB
	clock    clockwork.Clock
	outbox   *mail.Outbox
	location *time.Location
}

// NewService returns a Service that counts days in location.
func NewService(db *gorm.DB, clock clockwork.Clock, location *time.Location) *Service {
	return &Service{db: db, clock: clock, outbox: mail.NewOutbox(clock), location: location}
}

// EnqueueDue queues the reminders that are due. It is meant to run each minute and is safe to repeat.
func (s *Service) EnqueueDue(ctx context.Context) error {
	now := s.clock.Now()
	latestStart := now.Add(leadTime).In(s.location)
	year, month, day := latestStart.Date()
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var rows []attendance
		err := tx.Raw(claimQuery, map[string]any{
			"date":          latestStart.Format(time.DateOnly),
			"dayStart":      time.Date(year, month, day, 0, 0, 0, 0, s.location),
			"dayEnd":        time.Date(year, month, day+1, 0, 0, 0, 0, s.location),
			"earliestStart": now.Add(minLeadTime),
			"latestStart":   latestStart,
		}).Scan(&rows).Error
		if err != nil {
			return fmt.Errorf("claim due reminders: %w", err)
		}
		lessonsByUserID := map[uuid.UUID][]attendance{}
		for _, row := range rows {
			lessonsByUserID[row.UserID] = append(lessonsByUserID[row.UserID], row)
		}
		messages := make([]mail.Message, 0, len(lessonsByUserID))
		for _, lessons := range lessonsByUserID {
			messages = append(messages, s.newMessage(lessons))
		}
		return s.outbox.Enqueue(tx, messages...)
	})
}

// newMessage lists one user's lessons of the day, which are in start order.
func (s *Service) newMessage(lessons []attendance) mail.Message {
	first := lessons[0]
	locale, start := first.Locale, first.StartsAt.In(s.location)
	message := mail.Message{
		To:       first.Email,
		UserID:   &first.UserID,
		NotAfter: start.Add(-minLeadTime),
		IsBulk:   true,
		Locale:   locale,
		Subject:  subjectText.Format(locale, i18n.FormatTime(start), first.Title),
		Heading:  headingText.Format(locale, i18n.FormatTime(start)),
		Paragraphs: []string{
			bodyText.Get(locale),
			scheduleText.Format(locale, i18n.FormatDate(start, locale), i18n.FormatZone(start, locale)),
		},
		Note: noteText.Get(locale),
	}
	for _, lesson := range lessons {
		message.Details = append(message.Details,
			mail.Detail{Label: i18n.FormatTimeRange(lesson.StartsAt.In(s.location), lesson.EndsAt), Value: lesson.Title})
	}
	return message
}
