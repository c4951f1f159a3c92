package consultation

import (
	"context"
	"errors"
	"net/http"
	"time"
	"unicode/utf8"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/auth"
	"klasno/server/internal/event"
	"klasno/server/internal/text"
)

const (
	minNameLength = 2
	maxNameLength = 60
	// The link's window governs entry only, so the guest's session outlasts it.
	sessionOvertime = 12 * time.Hour
)

// DescribeInvitation returns the host and time behind token, also before its window opens.
func (s *Service) DescribeInvitation(ctx context.Context, token string) (api.Invitation, error) {
	row, err := s.findByToken(ctx, token)
	return api.Invitation{
		HostName:  row.HostName,
		StartsAt:  row.StartsAt,
		EndsAt:    row.EndsAt,
		OpensAt:   row.getOpensAt(),
		ExpiresAt: row.ExpiresAt,
		Locale:    row.Locale,
	}, err
}

// Redeem starts the guest's session. It replaces an earlier one, and the host is told.
func (s *Service) Redeem(ctx context.Context, request api.Redemption) (api.GuestSession, error) {
	row, err := s.findByToken(ctx, request.Token)
	if err != nil {
		return api.GuestSession{}, err
	}
	if s.Clock.Now().Before(row.getOpensAt()) {
		return api.GuestSession{}, apperror.Conflict(api.ErrorCodeLinkNotYetValid, "the link is valid from %s", row.getOpensAt().Format(time.RFC3339))
	}
	name, err := text.ParseLine("name", request.Name, maxNameLength)
	if err != nil || utf8.RuneCountInString(name) < minNameLength {
		return api.GuestSession{}, apperror.Invalid(api.ErrorCodeInvalidGuestName, "name needs %d to %d code points", minNameLength, maxNameLength)
	}
	if !s.redemptionLimiter.Allow(row.ID.String()) {
		return api.GuestSession{}, apperror.RateLimited("a link may be redeemed %d times at once, then once per %s", redemptionBurst, redemptionInterval)
	}

	guest, accessToken, err := s.Sessions.StartGuestSession(ctx, row.ID, name, row.ExpiresAt.Add(sessionOvertime))
	if err != nil {
		return api.GuestSession{}, err
	}
	if err := s.storeGuestName(ctx, row.Consultation, name); err != nil {
		return api.GuestSession{}, err
	}
	s.publishScheduleChange(row.HostID)
	if row.GuestName != nil {
		s.Events.Publish("consultation:guest-replaced", api.GuestReplacedEvent{RoomID: row.ID, GuestName: name}, event.UserChannel(row.HostID))
	}
	return api.GuestSession{AccessToken: accessToken, GuestID: guest.ID, DisplayName: name, ConsultationID: row.ID}, nil
}

// storeGuestName revokes the new session instead if a concurrent Resend has replaced the link.
func (s *Service) storeGuestName(ctx context.Context, row Consultation, name string) error {
	db := s.DB.WithContext(ctx)
	update := db.Model(&row).Where("link_version = ?", row.LinkVersion).Update("guest_name", name)
	if update.Error != nil || update.RowsAffected > 0 {
		return update.Error
	}
	return errors.Join(newLinkInvalidError(), auth.RevokeGuestSession(db, row.ID))
}

// findByToken gives one error for an unknown, revoked or expired token.
func (s *Service) findByToken(ctx context.Context, token string) (detailsRow, error) {
	rows, err := s.listDetails(ctx, "link_token_hash = ?", auth.HashToken(token))
	if err != nil {
		return detailsRow{}, err
	}
	if len(rows) == 0 || !rows[0].IsHostActive || rows[0].isOver(s.Clock.Now()) {
		return detailsRow{}, newLinkInvalidError()
	}
	return rows[0], nil
}

func newLinkInvalidError() error {
	return apperror.New(http.StatusGone, api.ErrorCodeLinkInvalid, "the link is unknown, revoked or expired")
}
