package room

import (
	"context"
	"fmt"

	"gorm.io/gorm/clause"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
)

const maxParticipantCount = 100

// Admit connects caller to the room, replacing their previous connection, and tells the others.
func (r *Room) Admit(ctx context.Context, caller Caller, command api.JoinCommand) (*Participant, error) {
	role, err := r.Meeting.GetRole(caller.ID)
	if err != nil {
		return nil, err
	}
	participant := r.FindParticipant(caller.ID)
	if err := r.checkAdmission(participant, role, command); err != nil {
		return nil, err
	}
	row := Participant{RoomID: r.ID, ID: caller.ID, SpaceID: r.ID, JoinedAt: r.clock.Now()}
	if participant != nil {
		row = *participant
	}
	if role != api.ParticipantRoleGuest {
		row.UserID = &caller.ID
	}
	row.DisplayName, row.Role, row.DeviceID, row.LeftAt = caller.DisplayName, role, command.DeviceID, nil
	row.IsListener = command.IsListener != nil && *command.IsListener
	row.SessionID, row.ConnectionID = caller.SessionID, caller.ConnectionID
	if len(r.Groups) > 0 && row.SpaceID == r.ID && !row.IsHost() {
		row.SpaceID = r.findSmallestGroupID()
	}
	if err := r.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
		return nil, fmt.Errorf("store participant: %w", err)
	}

	if participant == nil {
		participant = &Participant{}
		r.Participants = append(r.Participants, participant)
	} else if participant.DeviceID != command.DeviceID && participant.ConnectionID != caller.ConnectionID {
		r.publishExit(participant, api.ExitReasonReplaced)
	}
	*participant = row
	r.publishParticipant(participant)
	return participant, nil
}

// checkAdmission takes a nil participant for a first join.
func (r *Room) checkAdmission(participant *Participant, role api.ParticipantRole, command api.JoinCommand) error {
	if participant != nil {
		if err := participant.RequireAdmitted(); err != nil {
			return err
		}
		if command.IsReconnect != nil && *command.IsReconnect {
			if err := participant.RequireDevice(command.DeviceID); err != nil {
				return err
			}
		}
		if participant.IsPresent() {
			return nil
		}
	}
	// One seat is reserved for the host.
	if role != api.ParticipantRoleHost && len(r.ListStudents()) >= maxParticipantCount-1 {
		return apperror.Conflict(api.ErrorCodeRoomFull, "room %s is at its limit of %d participants", r.ID, maxParticipantCount)
	}
	return nil
}

// MarkDisconnected shows participant as reconnecting.
func (r *Room) MarkDisconnected(participant *Participant) {
	participant.ConnectionID, participant.DisconnectedAt = "", r.clock.Now()
	r.publishParticipant(participant)
}

// MarkLeft takes participant out of the room. They may join again.
func (r *Room) MarkLeft(ctx context.Context, participant *Participant) error {
	now := r.clock.Now()
	if err := r.updateParticipant(ctx, participant, map[string]any{"left_at": now}); err != nil {
		return err
	}
	participant.LeftAt, participant.ConnectionID = &now, ""
	r.publishParticipant(participant)
	return nil
}

// Evict is MarkLeft for a participant who may no longer attend, and tells them why.
func (r *Room) Evict(ctx context.Context, participant *Participant, reason api.ExitReason) error {
	r.publishExit(participant, reason)
	return r.MarkLeft(ctx, participant)
}

// Remove keeps participant out of the room until Readmit.
func (r *Room) Remove(ctx context.Context, participant *Participant) error {
	now := r.clock.Now()
	if err := r.updateParticipant(ctx, participant, map[string]any{"left_at": now, "removed_at": now}); err != nil {
		return err
	}
	r.publishExit(participant, api.ExitReasonRemoved)
	participant.LeftAt, participant.RemovedAt, participant.ConnectionID = &now, &now, ""
	r.publishParticipant(participant)
	return nil
}

// Readmit lets a removed participant join again.
func (r *Room) Readmit(ctx context.Context, participant *Participant) error {
	if err := r.updateParticipant(ctx, participant, map[string]any{"removed_at": nil}); err != nil {
		return err
	}
	participant.RemovedAt = nil
	r.publishParticipant(participant)
	return nil
}

// Close tells everyone that the meeting has ended and retires every space.
func (r *Room) Close() {
	if r.IsClosed {
		return
	}
	r.PublishToAll("room:exit", api.ExitEvent{RoomID: r.ID, Reason: api.ExitReasonEnded})
	r.RetiredSpaceIDs = append(r.RetiredSpaceIDs, r.ListSpaceIDs()...)
	r.IsClosed, r.Participants, r.Groups = true, nil, nil
}

func (r *Room) publishExit(participant *Participant, reason api.ExitReason) {
	r.PublishTo("room:exit", api.ExitEvent{RoomID: r.ID, Reason: reason}, participant)
}

func (r *Room) updateParticipant(ctx context.Context, participant *Participant, columns map[string]any) error {
	err := r.db.WithContext(ctx).Table("participants").Where("room_id = ? AND id = ?", r.ID, participant.ID).Updates(columns).Error
	if err != nil {
		return fmt.Errorf("update participant %s: %w", participant.ID, err)
	}
	return nil
}
