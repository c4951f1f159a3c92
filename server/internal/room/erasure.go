package room

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"klasno/server/internal/postgres"
)

// DeleteStored deletes rooms with their participants, chat and boards. The caller deletes their
// meetings too, so that the next sweep closes any that is still loaded.
func DeleteStored(tx *gorm.DB, roomIDs []uuid.UUID) error {
	return tx.Exec("DELETE FROM rooms WHERE id = ANY(?)", postgres.UUIDArray(roomIDs)).Error
}
