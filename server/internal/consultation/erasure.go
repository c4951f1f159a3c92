package consultation

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klasno/server/internal/auth"
	"klasno/server/internal/room"
)

// EraseAsGuest deletes the consultations to which the user's email address was invited, with
// their rooms. No foreign key covers them, because a guest needs no account.
func EraseAsGuest(ctx context.Context, db *gorm.DB, userID uuid.UUID) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var roomIDs []uuid.UUID
		err := tx.Raw("DELETE FROM consultations WHERE guest_email = (SELECT email FROM users WHERE id = ?) RETURNING id", userID).
			Scan(&roomIDs).Error
		if err != nil {
			return err
		}
		for _, roomID := range roomIDs {
			if err := auth.RevokeGuestSession(tx, roomID); err != nil {
				return err
			}
		}
		return room.DeleteStored(tx, roomIDs)
	})
}
