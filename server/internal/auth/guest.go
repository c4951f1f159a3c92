package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"klasno/server/internal/api"
)

type guestSession struct {
	ID          uuid.UUID
	RoomID      uuid.UUID
	DisplayName string
	ExpiresAt   time.Time
}

// StartGuestSession replaces the guest of roomID and returns the new guest with an access token.
// A guest has no refresh token, so expiresAt must outlast the call.
func (s *Service) StartGuestSession(ctx context.Context, roomID uuid.UUID, displayName string, expiresAt time.Time) (api.Person, string, error) {
	row := guestSession{ID: uuid.New(), RoomID: roomID, DisplayName: displayName, ExpiresAt: expiresAt}
	err := s.db.WithContext(ctx).Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "room_id"}},
		DoUpdates: clause.AssignmentColumns([]string{"id", "display_name", "expires_at"}),
	}).Create(&row).Error
	if err != nil {
		return api.Person{}, "", fmt.Errorf("store guest session: %w", err)
	}
	accessToken, err := s.signAccessToken(row.ID, row.ID, expiresAt)
	return api.Person{ID: row.ID, DisplayName: displayName}, accessToken, err
}

// ListGuests returns the current guest of roomID, if there is one.
func (s *Service) ListGuests(ctx context.Context, roomID uuid.UUID) ([]api.Person, error) {
	guests := []api.Person{}
	err := s.db.WithContext(ctx).Model(&guestSession{}).
		Where("room_id = ? AND expires_at > ?", roomID, s.clock.Now()).Find(&guests).Error
	return guests, err
}

// RevokeGuestSession ends the guest session of roomID, inside the caller's transaction.
func RevokeGuestSession(tx *gorm.DB, roomID uuid.UUID) error {
	return tx.Delete(&guestSession{}, "room_id = ?", roomID).Error
}
