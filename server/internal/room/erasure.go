package room

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klasno/server/internal/postgres"
)

// DeleteStored deletes rooms with their participants, chat and boards. The caller deletes their
// meetings too, so that the next sweep closes any that is still loaded.
func DeleteStored(tx *gorm.DB, roomIDs []uuid.UUID) error {
	return tx.Exec("DELETE FROM rooms WHERE id = ANY(?)", postgres.UUIDArray(roomIDs)).Error
}

// DropErased drops the participants whose rows an account erasure has deleted, and reports whether
// there were any. Evict non-members first. The caller sends the snapshots.
func (r *Room) DropErased(ctx context.Context) (hasDropped bool, err error) {
	var formerMemberIDs postgres.UUIDArray
	for _, participant := range r.Participants {
		if !participant.IsPresent() && !r.Meeting.IsMember(participant) {
			formerMemberIDs = append(formerMemberIDs, participant.ID)
		}
	}
	if len(formerMemberIDs) == 0 {
		return false, nil
	}
	var erasedIDs []uuid.UUID
	err = r.db.WithContext(ctx).Raw("SELECT unnest(CAST(? AS uuid[])) EXCEPT SELECT id FROM participants WHERE room_id = ?",
		formerMemberIDs, r.ID).Scan(&erasedIDs).Error
	if err != nil {
		return false, fmt.Errorf("find erased participants: %w", err)
	}
	r.Participants = slices.DeleteFunc(r.Participants, func(participant *Participant) bool { return slices.Contains(erasedIDs, participant.ID) })
	return len(erasedIDs) > 0, nil
}
