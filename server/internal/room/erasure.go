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

// DropErased forgets the students whose accounts have been erased, and reports whether there were
// any. Evict non-members first. The caller sends the snapshots.
func (r *Room) DropErased(ctx context.Context) (hasDropped bool, err error) {
	var formerMemberIDs postgres.UUIDArray
	for id := range r.listedStudentIDs {
		if _, err := r.Meeting.GetRole(id); err != nil {
			formerMemberIDs = append(formerMemberIDs, id)
		}
	}
	if len(formerMemberIDs) == 0 {
		return false, nil
	}
	var erasedIDs []uuid.UUID
	err = r.db.WithContext(ctx).Raw("SELECT unnest(CAST(@ids AS uuid[])) EXCEPT SELECT id FROM users WHERE id = ANY(@ids)",
		map[string]any{"ids": formerMemberIDs}).Scan(&erasedIDs).Error
	if err != nil {
		return false, fmt.Errorf("find erased students: %w", err)
	}
	for _, id := range erasedIDs {
		delete(r.listedStudentIDs, id)
	}
	r.Participants = slices.DeleteFunc(r.Participants, func(participant *Participant) bool { return slices.Contains(erasedIDs, participant.ID) })
	return len(erasedIDs) > 0, nil
}
