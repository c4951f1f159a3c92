package consultation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/auth"
	"klasno/server/internal/room"
)

type detailsRow struct {
	Consultation
	HostName     string
	IsHostActive bool
}

// List returns the consultations that principal hosts and that start in [from, to).
func (s *Service) List(ctx context.Context, principal auth.Principal, from, to time.Time) ([]api.Consultation, error) {
	if err := principal.RequireStaff(); err != nil {
		return nil, err
	}
	if err := room.RequireListRange(from, to); err != nil {
		return nil, err
	}
	rows, err := s.listDetails(ctx, "host_id = ? AND starts_at >= ? AND starts_at < ?", principal.ID, from, to)
	consultations := make([]api.Consultation, len(rows))
	for index, row := range rows {
		consultations[index] = s.convertToAPI(row)
	}
	return consultations, err
}

// Get returns a consultation to its host or guest. Anyone else gets forbidden, whether or not it
// exists.
func (s *Service) Get(ctx context.Context, principal auth.Principal, id uuid.UUID) (api.Consultation, error) {
	rows, err := s.listDetails(ctx, "consultations.id = ? AND (host_id = ? OR consultations.id = ?)", id, principal.ID, principal.GuestRoomID)
	if err != nil {
		return api.Consultation{}, err
	}
	if len(rows) == 0 {
		return api.Consultation{}, apperror.Forbidden(api.ErrorCodeForbidden, "the caller is not the host or guest of consultation %s", id)
	}
	return s.convertToAPI(rows[0]), nil
}

// GetMeeting is a room.Hooks function.
func (s *Service) GetMeeting(ctx context.Context, id uuid.UUID) (room.Meeting, error) {
	rows, err := s.listDetails(ctx, "consultations.id = ?", id)
	if err != nil {
		return room.Meeting{}, err
	}
	if len(rows) == 0 {
		return room.Meeting{}, apperror.NotFound("consultation %s does not exist", id)
	}
	guests, err := s.Sessions.ListGuests(ctx, id)
	return room.Meeting{
		ID:           id,
		Kind:         api.RoomKindConsultation,
		Status:       rows[0].Status,
		Host:         rows[0].getHost(),
		IsHostActive: rows[0].IsHostActive,
		Attendees:    guests,
		OpenedAt:     rows[0].OpenedAt,
	}, err
}

func (s *Service) listDetails(ctx context.Context, condition string, arguments ...any) ([]detailsRow, error) {
	var rows []detailsRow
	err := s.DB.WithContext(ctx).Table("consultations").
		Select("consultations.*, users.display_name AS host_name, users.deactivated_at IS NULL AS is_host_active").
		Joins("JOIN users ON users.id = host_id").
		Where(condition, arguments...).Order("starts_at, consultations.id").Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("read consultations: %w", err)
	}
	return rows, nil
}

func (r detailsRow) getHost() api.Person { return api.Person{ID: r.HostID, DisplayName: r.HostName} }

func (s *Service) convertToAPI(row detailsRow) api.Consultation {
	return api.Consultation{
		ID:               row.ID,
		RoomID:           row.ID,
		Host:             row.getHost(),
		GuestEmail:       row.GuestEmail,
		GuestName:        row.GuestName,
		StartsAt:         row.StartsAt,
		EndsAt:           row.EndsAt,
		OpensAt:          row.getOpensAt(),
		ExpiresAt:        row.ExpiresAt,
		Status:           row.Status,
		WaitingCount:     s.Lobby.CountWaiting(row.ID),
		ParticipantCount: s.Rooms.CountPresent(row.ID),
	}
}
