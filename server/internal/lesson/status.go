package lesson

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/auth"
)

const (
	// JoinLeadTime is how long before its start a lesson can be opened and joined.
	JoinLeadTime = 15 * time.Minute
	autoEndDelay = 30 * time.Minute
)

// Open makes a scheduled lesson live, from JoinLeadTime before its start until its end.
func (s *Service) Open(ctx context.Context, principal auth.Principal, id uuid.UUID) error {
	return s.changeStatus(ctx, principal, id, api.LessonStatusScheduled, api.LessonStatusLive, func(tx *gorm.DB, row Lesson) error {
		now := s.clock.Now()
		if opensAt := row.StartsAt.Add(-JoinLeadTime); now.Before(opensAt) || now.After(row.EndsAt) {
			return apperror.Conflict(api.ErrorCodeOutsideJoinWindow, "lesson %s can be opened from %s until %s",
				id, opensAt.Format(time.RFC3339), row.EndsAt.Format(time.RFC3339))
		}
		return tx.Model(&row).Updates(Lesson{Status: api.LessonStatusLive, OpenedAt: &now}).Error
	})
}

// End ends a live lesson.
func (s *Service) End(ctx context.Context, principal auth.Principal, id uuid.UUID) error {
	return s.changeStatus(ctx, principal, id, api.LessonStatusLive, api.LessonStatusEnded, func(tx *gorm.DB, row Lesson) error {
		return tx.Model(&row).Updates(Lesson{Status: api.LessonStatusEnded, EndedAt: new(s.clock.Now())}).Error
	})
}

// Cancel cancels a scheduled lesson, and with SeriesScopeFollowing the teacher's later scheduled
// lessons of its series. It returns the lessons that it cancelled.
func (s *Service) Cancel(ctx context.Context, principal auth.Principal, id uuid.UUID, scope api.SeriesScope) (cancelledIDs []uuid.UUID, err error) {
	err = s.changeStatus(ctx, principal, id, api.LessonStatusScheduled, api.LessonStatusCancelled, func(tx *gorm.DB, row Lesson) error {
		return tx.Raw(`
			UPDATE lessons SET status = 'cancelled'
			WHERE id = ? OR (? AND series_id = ? AND starts_at > ? AND teacher_id = ? AND status = 'scheduled')
			RETURNING id`,
			id, scope == api.SeriesScopeFollowing, row.SeriesID, row.StartsAt, row.TeacherID).Scan(&cancelledIDs).Error
	})
	return cancelledIDs, err
}

// EndOverdue ends the lessons that are still live autoEndDelay after their end, and returns them.
func (s *Service) EndOverdue(ctx context.Context) (endedIDs []uuid.UUID, err error) {
	now := s.clock.Now()
	err = s.db.WithContext(ctx).Raw(
		"UPDATE lessons SET status = 'ended', ended_at = ? WHERE status = 'live' AND ends_at <= ? RETURNING id",
		now, now.Add(-autoEndDelay)).Scan(&endedIDs).Error
	return endedIDs, err
}

// changeStatus runs update on the principal's own lesson if its status is from. A lesson whose
// status is already to is left alone, so a retried request succeeds.
func (s *Service) changeStatus(ctx context.Context, principal auth.Principal, id uuid.UUID, from, to api.LessonStatus, update func(*gorm.DB, Lesson) error) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		row, err := lockOwnLesson(tx, principal, id)
		switch {
		case err != nil:
			return err
		case row.Status == to:
			return nil
		case row.Status != from:
			return apperror.Conflict(api.ErrorCodeLessonStatusConflict, "lesson %s is %s and cannot become %s", id, row.Status, to)
		default:
			return update(tx, row)
		}
	})
}

// lockOwnLesson locks a lesson's row until tx ends, or returns forbidden to anyone but its teacher.
func lockOwnLesson(tx *gorm.DB, principal auth.Principal, id uuid.UUID) (Lesson, error) {
	var row Lesson
	err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&row, "id = ? AND teacher_id = ?", id, principal.ID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, apperror.Forbidden(api.ErrorCodeForbidden, "the caller is not the teacher of lesson %s", id)
	}
	return row, err
}
