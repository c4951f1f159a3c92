package roomlifecycle

import (
	"context"

	"github.com/google/uuid"

	"klasno/server/internal/api"
	"klasno/server/internal/event"
	"klasno/server/internal/room"
)

// RemoveParticipant cuts a student off from the room's events and media until they are readmitted.
func (s *Service) RemoveParticipant(ctx context.Context, caller room.Caller, command api.ParticipantReference) error {
	revokedIDsBySpace := map[uuid.UUID][]uuid.UUID{}
	err := s.Rooms.WithHost(caller, command.RoomID, func(current *room.Room, _ *room.Participant) error {
		student, err := current.GetStudent(command.ParticipantID)
		if err != nil {
			return err
		}
		if err := current.Remove(ctx, student); err != nil {
			return err
		}
		revokedIDsBySpace[student.SpaceID] = []uuid.UUID{student.ID}
		// A student who is removed while in a group may still hold a token for the main room.
		revokedIDsBySpace[current.ID] = []uuid.UUID{student.ID}
		return s.Hands.Lower(ctx, current, student.ID)
	})
	s.revokeMediaAccess(ctx, command.RoomID, revokedIDsBySpace)
	return err
}

// ReadmitParticipant lets a removed student join again, and tells them.
func (s *Service) ReadmitParticipant(ctx context.Context, caller room.Caller, command api.ParticipantReference) error {
	return s.Rooms.WithHost(caller, command.RoomID, func(current *room.Room, _ *room.Participant) error {
		student, err := current.GetStudent(command.ParticipantID)
		if err != nil || student.RemovedAt == nil {
			return err
		}
		if err := current.Readmit(ctx, student); err != nil {
			return err
		}
		s.Events.Publish("moderation:readmit", api.RoomReference{RoomID: current.ID}, event.UserChannel(student.ID))
		return nil
	})
}
