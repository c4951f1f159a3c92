package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"klasno/server/internal/api"
	"klasno/server/internal/homework"
	"klasno/server/internal/lesson"
	"klasno/server/internal/mail"
	"klasno/server/internal/user"
)

// DataEraser deletes what one feature keeps about a user beyond the rows that cascade, such as files.
// It must be safe to repeat.
type DataEraser func(ctx context.Context, userID uuid.UUID) error

// Administration holds the operator's actions on one account. They run outside the server's
// process; the server's periodic sweep then drops the user's sockets and media.
type Administration struct {
	db      *gorm.DB
	clock   clockwork.Clock
	users   *user.Service
	erasers []DataEraser
}

// NewAdministration returns an Administration that runs erasers before it deletes an account.
func NewAdministration(db *gorm.DB, clock clockwork.Clock, erasers ...DataEraser) *Administration {
	return &Administration{db: db, clock: clock, users: user.NewService(db), erasers: erasers}
}

// Deactivate blocks sign-in and revokes the account's sessions and password links. Its data stays.
func (a *Administration) Deactivate(ctx context.Context, account user.User) error {
	return a.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := user.Deactivate(tx, account.ID, a.clock.Now()); err != nil {
			return err
		}
		return revokeAccess(tx, account)
	})
}

// CountUnfinishedLessons returns the number of the account's lessons that are live or yet to be held.
func (a *Administration) CountUnfinishedLessons(ctx context.Context, account user.User) (int64, error) {
	return lesson.CountUnfinished(a.db.WithContext(ctx), account.ID, a.clock.Now())
}

// CountUnfinishedHomework returns the number of the account's assignments for which a student has no grade yet.
func (a *Administration) CountUnfinishedHomework(ctx context.Context, account user.User) (int64, error) {
	return homework.CountUnfinished(a.db.WithContext(ctx), account.ID)
}

// Reassignment counts what ReassignLessons has moved.
type Reassignment struct {
	LessonCount   int64
	HomeworkCount int64
}

// ReassignLessons gives the upcoming lessons of source to target, with the unfinished homework,
// which no other teacher could review.
func (a *Administration) ReassignLessons(ctx context.Context, source, target user.User) (moved Reassignment, err error) {
	switch {
	case source.ID == target.ID:
		return moved, fmt.Errorf("both addresses are %s; name two teachers", source.Email)
	case target.Role != api.RoleTeacher:
		return moved, fmt.Errorf("%s has role %s; lessons need role teacher", target.Email, target.Role)
	case target.DeactivatedAt != nil:
		return moved, fmt.Errorf("%s is deactivated; activate the account first", target.Email)
	}
	err = a.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if moved.LessonCount, err = lesson.ReassignUpcoming(tx, source.ID, target.ID, a.clock.Now()); err != nil {
			return err
		}
		moved.HomeworkCount, err = homework.ReassignUnfinished(tx, source.ID, target.ID)
		return err
	})
	return moved, err
}

// SharedData counts what other users lose when an account is erased.
type SharedData struct {
	LessonCount     int64
	RecordingCount  int64
	AttachmentCount int64
}

// CountSharedData counts the account's lessons, their recordings, and its files that are attached to homework.
func (a *Administration) CountSharedData(ctx context.Context, account user.User) (shared SharedData, err error) {
	err = a.db.WithContext(ctx).Raw(`
		SELECT (SELECT count(*) FROM lessons WHERE teacher_id = @id) AS lesson_count,
			(SELECT count(*) FROM recordings JOIN lessons ON lessons.id = lesson_id WHERE teacher_id = @id) AS recording_count,
			(SELECT count(*) FROM homework_files JOIN uploads ON uploads.id = upload_id WHERE owner_id = @id) AS attachment_count`,
		map[string]any{"id": account.ID}).Scan(&shared).Error
	return shared, err
}

// Erase deletes the account with its personal data and files. The account is deactivated first, so
// it adds nothing meanwhile, and deleted last, so an interrupted erasure can be run again.
func (a *Administration) Erase(ctx context.Context, account user.User) error {
	lessonCount, err := a.CountUnfinishedLessons(ctx, account)
	if err != nil {
		return err
	}
	if lessonCount > 0 {
		return fmt.Errorf("%s has unfinished lessons (%d), which erasure would delete; "+
			"reassign the upcoming ones and let a live one end first", account.Email, lessonCount)
	}
	if err := a.Deactivate(ctx, account); err != nil {
		return err
	}
	for _, eraseData := range a.erasers {
		if err := eraseData(ctx, account.ID); err != nil {
			return fmt.Errorf("erase the data of %s: %w", account.Email, err)
		}
	}
	// A consultation invitation belongs to its host, so the cascade would leave it.
	if err := mail.DeleteQueued(a.db.WithContext(ctx), account.Email); err != nil {
		return fmt.Errorf("delete the queued mail of %s: %w", account.Email, err)
	}
	return a.users.Delete(ctx, account.ID)
}
