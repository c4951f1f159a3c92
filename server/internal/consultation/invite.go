package consultation

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/auth"
	"klasno/server/internal/mail"
	"klasno/server/internal/room"
)

// Create schedules a consultation and queues its invitation. Repeating a request with the same ID
// creates and sends nothing.
func (s *Service) Create(ctx context.Context, principal auth.Principal, request api.NewConsultation) error {
	if err := principal.RequireStaff(); err != nil {
		return err
	}
	row, err := s.buildRow(principal.ID, request)
	if err != nil {
		return err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := room.RequireUnusedID(tx, api.RoomKindConsultation, row.ID); err != nil {
			return err
		}
		insertion := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&row)
		if insertion.Error != nil || insertion.RowsAffected == 0 {
			return insertion.Error
		}
		return s.enqueueInvitation(tx, principal, row)
	})
	if err == nil {
		s.publishScheduleChange(principal.ID)
	}
	return err
}

// Resend queues a new link, and revokes the old one and the session that was made from it.
func (s *Service) Resend(ctx context.Context, principal auth.Principal, id uuid.UUID) error {
	err := s.withActiveLink(ctx, principal, id, func(tx *gorm.DB, row Consultation) error {
		s.Links.Rotate(&row)
		row.GuestName = nil
		if err := tx.Save(&row).Error; err != nil {
			return err
		}
		if err := auth.RevokeGuestSession(tx, id); err != nil {
			return err
		}
		return s.enqueueInvitation(tx, principal, row)
	})
	if err == nil {
		s.publishScheduleChange(principal.ID)
	}
	return err
}

// GetLink returns the guest's current link to the host.
func (s *Service) GetLink(ctx context.Context, principal auth.Principal, id uuid.UUID) (url string, err error) {
	err = s.withActiveLink(ctx, principal, id, func(_ *gorm.DB, row Consultation) error {
		url = s.Links.BuildURL(row)
		return nil
	})
	return url, err
}

func (s *Service) buildRow(hostID uuid.UUID, request api.NewConsultation) (Consultation, error) {
	guestEmail, isValid := mail.NormalizeAddress(request.GuestEmail)
	if !isValid {
		return Consultation{}, apperror.Invalid(api.ErrorCodeInvalidEmail, "guestEmail is not one email address")
	}
	row := Consultation{
		ID:         request.ID,
		HostID:     hostID,
		GuestEmail: guestEmail,
		Locale:     request.Locale,
		StartsAt:   request.StartsAt,
		EndsAt:     request.StartsAt.Add(time.Duration(request.DurationMinutes) * time.Minute),
		ExpiresAt:  request.StartsAt.Add(LinkLifetime),
		Status:     api.LessonStatusScheduled,
	}
	if !row.EndsAt.After(s.Clock.Now()) {
		return Consultation{}, apperror.Invalid(api.ErrorCodeConsultationInPast, "the consultation would end at %s", row.EndsAt.Format(time.RFC3339))
	}
	s.Links.Rotate(&row)
	return row, nil
}

func (s *Service) withActiveLink(ctx context.Context, principal auth.Principal, id uuid.UUID, action func(*gorm.DB, Consultation) error) error {
	return s.withOwnRow(ctx, principal, id, func(tx *gorm.DB, row Consultation) error {
		if row.isOver(s.Clock.Now()) {
			return newLinkInvalidError()
		}
		return action(tx, row)
	})
}

func (s *Service) enqueueInvitation(tx *gorm.DB, host auth.Principal, row Consultation) error {
	if !s.mailLimiter.Allow(host.ID.String()) {
		return apperror.RateLimited("a host may send %d invitations at once, then one per %s", mailBurst, mailInterval)
	}
	return s.Outbox.Enqueue(tx, s.buildInvitationMail(row, host.DisplayName))
}
