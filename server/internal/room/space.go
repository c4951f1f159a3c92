package room

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klasno/server/internal/api"
	"klasno/server/internal/postgres"
)

type breakoutGroup struct {
	ID       uuid.UUID
	RoomID   uuid.UUID
	Number   int
	ClosedAt *time.Time
}

// ListSpaceIDs returns the main space and the running groups.
func (r *Room) ListSpaceIDs() []uuid.UUID {
	spaceIDs := []uuid.UUID{r.ID}
	for _, group := range r.Groups {
		spaceIDs = append(spaceIDs, group.ID)
	}
	return spaceIDs
}

// HasSpace reports whether spaceID is the main space of an open room, or a running group.
func (r *Room) HasSpace(spaceID uuid.UUID) bool {
	return !r.IsClosed && slices.Contains(r.ListSpaceIDs(), spaceID)
}

// StartGroups moves the participants of members[index] to a new group with ID groupIDs[index].
// The caller sends the snapshots.
func (r *Room) StartGroups(ctx context.Context, groupIDs []uuid.UUID, members [][]uuid.UUID) error {
	err := r.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		for index, groupID := range groupIDs {
			if err := tx.Create(&breakoutGroup{ID: groupID, RoomID: r.ID, Number: index + 1}).Error; err != nil {
				return err
			}
			err := tx.Exec("UPDATE participants SET space_id = ? WHERE room_id = ? AND id = ANY(?)",
				groupID, r.ID, postgres.UUIDArray(members[index])).Error
			if err != nil {
				return err
			}
		}
		return nil
	})
	if err != nil {
		return fmt.Errorf("start groups: %w", err)
	}
	for index, groupID := range groupIDs {
		r.Groups = append(r.Groups, api.BreakoutGroup{ID: groupID, Number: index + 1})
		for _, participantID := range members[index] {
			r.FindParticipant(participantID).SpaceID = groupID
		}
	}
	return nil
}

// EndGroups returns everyone to the main space and retires the groups. The caller sends the snapshots.
func (r *Room) EndGroups(ctx context.Context) error {
	err := r.db.WithContext(ctx).Exec(`
		WITH closed AS (UPDATE breakout_groups SET closed_at = @now WHERE room_id = @id AND closed_at IS NULL)
		UPDATE participants SET space_id = room_id WHERE room_id = @id`,
		map[string]any{"now": r.clock.Now(), "id": r.ID}).Error
	if err != nil {
		return fmt.Errorf("end groups: %w", err)
	}
	for _, group := range r.Groups {
		r.RetiredSpaceIDs = append(r.RetiredSpaceIDs, group.ID)
	}
	r.Groups = []api.BreakoutGroup{}
	for _, participant := range r.Participants {
		participant.SpaceID = r.ID
	}
	return nil
}

// MoveParticipant changes one participant's space and tells the others. The caller sends the snapshot.
func (r *Room) MoveParticipant(ctx context.Context, participant *Participant, spaceID uuid.UUID) error {
	if err := r.updateParticipant(ctx, participant, map[string]any{"space_id": spaceID}); err != nil {
		return err
	}
	participant.SpaceID = spaceID
	r.publishParticipant(participant)
	return nil
}

func (r *Room) findSmallestGroupID() uuid.UUID {
	studentCounts := map[uuid.UUID]int{}
	for _, student := range r.ListStudents() {
		studentCounts[student.SpaceID]++
	}
	return slices.MinFunc(r.Groups, func(left, right api.BreakoutGroup) int {
		return studentCounts[left.ID] - studentCounts[right.ID]
	}).ID
}
