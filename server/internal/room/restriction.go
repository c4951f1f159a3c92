package room

import (
	"context"
	"fmt"
	"time"

	"klasno/server/internal/api"
	"klasno/server/internal/postgres"
)

const hostAbsenceTimeout = 2 * time.Minute

// GetRestrictions returns what participant may not use now.
func (r *Room) GetRestrictions(participant *Participant) api.Restrictions {
	switch {
	case participant.Role != api.ParticipantRoleStudent:
		return api.Restrictions{}
	case r.IsHostAbsent:
		return api.Restrictions{Microphone: true, Camera: true, Chat: true, Board: true}
	case participant.SpaceID == r.ID:
		return api.Restrictions{Microphone: r.Locks.Microphone, Chat: r.Locks.Chat, Board: r.Locks.Board}
	default:
		return api.Restrictions{}
	}
}

// SetLocks stores the host's locks.
func (r *Room) SetLocks(ctx context.Context, locks api.Locks) error {
	err := r.db.WithContext(ctx).Exec(
		"UPDATE rooms SET is_microphone_locked = ?, is_chat_locked = ?, is_board_locked = ? WHERE id = ?",
		locks.Microphone, locks.Chat, locks.Board, r.ID).Error
	if err != nil {
		return fmt.Errorf("store locks: %w", err)
	}
	r.Locks = locks
	return nil
}

// IncrementMuteCounts records that the host has muted participants, so that one who is offline
// learns of it from their next snapshot.
func (r *Room) IncrementMuteCounts(ctx context.Context, participants []*Participant) error {
	ids := make(postgres.UUIDArray, len(participants))
	for index, participant := range participants {
		ids[index] = participant.ID
	}
	err := r.db.WithContext(ctx).Exec(
		"UPDATE participants SET mute_count = mute_count + 1 WHERE room_id = ? AND id = ANY(?)", r.ID, ids).Error
	if err != nil {
		return fmt.Errorf("store mute: %w", err)
	}
	for _, participant := range participants {
		participant.MuteCount++
	}
	return nil
}

// SetHostAway records whether the host has neither socket nor media, and reports whether that
// changed IsHostAbsent.
func (r *Room) SetHostAway(ctx context.Context, isAway bool) (hasChanged bool, err error) {
	if isAway != (r.hostAwaySince != nil) {
		var awaySince *time.Time
		if isAway {
			awaySince = new(r.clock.Now())
		}
		if err := r.db.WithContext(ctx).Exec("UPDATE rooms SET host_away_since = ? WHERE id = ?", awaySince, r.ID).Error; err != nil {
			return false, fmt.Errorf("store host absence: %w", err)
		}
		r.hostAwaySince = awaySince
	}
	wasAbsent := r.IsHostAbsent
	r.IsHostAbsent = r.hasHostTimedOut()
	return r.IsHostAbsent != wasAbsent, nil
}

func (r *Room) hasHostTimedOut() bool {
	return r.hostAwaySince != nil && r.clock.Since(*r.hostAwaySince) >= hostAbsenceTimeout
}
