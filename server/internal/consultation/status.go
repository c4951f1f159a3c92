package consultation

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/auth"
)

// Open makes a scheduled consultation live while its link is valid.
func (s *Service) Open(ctx context.Context, principal auth.Principal, id uuid.UUID) error {
	return s.changeStatus(ctx, principal, id, api.LessonStatusScheduled, api.LessonStatusLive, func(_ *gorm.DB, row *Consultation) error {
		now := s.Clock.Now()
		if now.Before(row.getOpensAt()) || now.After(row.ExpiresAt) {
			return apperror.Conflict(api.ErrorCodeOutsideJoinWindow, "the link of consultation %s is valid from %s until %s",
				id, row.getOpensAt().Format(time.RFC3339), row.ExpiresAt.Format(time.RFC3339))
		}
		row.OpenedAt = &now
		return nil
	})
}

// End ends a live consultation, which also invalidates its link.
func (s *Service) End(ctx context.Context, principal auth.Principal, id uuid.UUID) error {
	return s.changeStatus(ctx, principal, id, api.LessonStatusLive, api.LessonStatusEnded, func(*gorm.DB, *Consultation) error {
		return nil
	})
}

// Cancel cancels a scheduled consultation and queues a notice to the guest.
func (s *Service) Cancel(ctx context.Context, principal auth.Principal, id uuid.UUID) error {
	return s.changeStatus(ctx, principal, id, api.LessonStatusScheduled, api.LessonStatusCancelled, func(tx *gorm.DB, row *Consultation) error {
		return s.Outbox.Enqueue(tx, s.buildCancellationMail(*row, principal.DisplayName))
	})
}

// EndAbandoned ends the live consultations whose link has expired and whose room is empty, and
// returns them. A running call outlasts its link.
func (s *Service) EndAbandoned(ctx context.Context) ([]uuid.UUID, error) {
	var ids []uuid.UUID
	err := s.DB.WithContext(ctx).Model(&Consultation{}).
		Where("status = 'live' AND expires_at < ?", s.Clock.Now()).Pluck("id", &ids).Error
	ids = slices.DeleteFunc(ids, func(id uuid.UUID) bool { return s.Rooms.CountPresent(id) > 0 })
	if err != nil || len(ids) == 0 {
		return nil, err
	}
	return ids, s.DB.WithContext(ctx).Model(&Consultation{}).Where("id IN ?", ids).Update("status", api.LessonStatusEnded).Error
}

// changeStatus runs prepare and stores the row with status to, if its status is from. A row whose
// status is already to is left alone, so a retried request succeeds.
func (s *Service) changeStatus(ctx context.Context, principal auth.Principal, id uuid.UUID, from, to api.LessonStatus, prepare func(*gorm.DB, *Consultation) error) error {
	return s.withOwnRow(ctx, principal, id, func(tx *gorm.DB, row Consultation) error {
		if row.Status == to {
			return nil
		}
		if row.Status != from {
			return apperror.Conflict(api.ErrorCodeLessonStatusConflict, "consultation %s is %s and cannot become %s", id, row.Status, to)
		}
		if err := prepare(tx, &row); err != nil {
			return err
		}
		row.Status = to
		return tx.Save(&row).Error
	})
}

// withOwnRow runs action in a transaction that locks the row. Anyone but its host gets forbidden.
func (s *Service) withOwnRow(ctx context.Context, principal auth.Principal, id uuid.UUID, action func(*gorm.DB, Consultation) error) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var row Consultation
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&row, "id = ? AND host_id = ?", id, principal.ID).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return apperror.Forbidden(api.ErrorCodeForbidden, "the caller is not the host of consultation %s", id)
		}
		if err != nil {
			return err
		}
		return action(tx, row)
	})
}
