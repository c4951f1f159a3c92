package room

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
)

// RequireUnusedID checks the ID that a client chose for a new meeting of the given kind. It becomes
// the ID of a room, a media room and a chat thread, so reusing one would expose that one's content.
// A meeting of the same kind passes, because the request may be a retry.
func RequireUnusedID(tx *gorm.DB, kind api.RoomKind, id uuid.UUID) error {
	var isUsed bool
	err := tx.Raw(`
		SELECT EXISTS (
			SELECT FROM lessons WHERE id = @id AND NOT @isLesson
			UNION ALL SELECT FROM consultations WHERE id = @id AND @isLesson
			UNION ALL SELECT FROM breakout_groups WHERE id = @id
			UNION ALL SELECT FROM mentor_threads WHERE id = @id
		)`, map[string]any{"id": id, "isLesson": kind == api.RoomKindLesson}).Scan(&isUsed).Error
	if err != nil {
		return fmt.Errorf("check meeting ID %s: %w", id, err)
	}
	if isUsed || id == uuid.Nil {
		return apperror.Invalid(api.ErrorCodeInvalidRequest, "id %s is nil or already in use", id)
	}
	return nil
}
