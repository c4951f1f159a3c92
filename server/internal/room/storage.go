package room

import (
	"context"
	"fmt"
	"time"

	"klasno/server/internal/api"
)

type roomRow struct {
	IsMicrophoneLocked bool
	IsChatLocked       bool
	IsBoardLocked      bool
	HostAwaySince      *time.Time
	ClosedAt           *time.Time
}

// load reads the room's rows, and creates the room if the meeting has none yet. Participants who
// were present when the server stopped count as reconnecting from now.
func (r *Room) load(ctx context.Context) error {
	db := r.db.WithContext(ctx)
	var row roomRow
	err := db.Raw(`
		INSERT INTO rooms (id, host_id) VALUES (?, ?)
		ON CONFLICT (id) DO UPDATE SET host_id = excluded.host_id RETURNING *`, r.ID, r.Meeting.Host.ID).Scan(&row).Error
	if err != nil {
		return fmt.Errorf("create room: %w", err)
	}
	var groups []breakoutGroup
	if err := db.Order("number").Find(&groups, "room_id = ?", r.ID).Error; err != nil {
		return fmt.Errorf("read groups: %w", err)
	}
	if err := db.Order("joined_at, id").Find(&r.Participants, "room_id = ?", r.ID).Error; err != nil {
		return fmt.Errorf("read participants: %w", err)
	}

	r.Locks = api.Locks{Microphone: row.IsMicrophoneLocked, Chat: row.IsChatLocked, Board: row.IsBoardLocked}
	r.hostAwaySince = row.HostAwaySince
	r.IsHostAbsent = r.hasHostTimedOut()
	r.Groups = []api.BreakoutGroup{}
	for _, group := range groups {
		if group.ClosedAt == nil {
			r.Groups = append(r.Groups, api.BreakoutGroup{ID: group.ID, Number: group.Number})
		} else {
			r.RetiredSpaceIDs = append(r.RetiredSpaceIDs, group.ID)
		}
	}
	for _, participant := range r.Participants {
		participant.DisconnectedAt = r.clock.Now()
		if participant.Role == api.ParticipantRoleStudent {
			r.listedStudentIDs[participant.ID] = true
		}
	}
	if row.ClosedAt != nil {
		r.Close()
	}
	r.isLoaded = true
	return nil
}
