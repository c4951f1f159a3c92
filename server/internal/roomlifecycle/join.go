package roomlifecycle

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/room"
	"klasno/server/internal/room/moderation"
)

// Join admits the caller to a live room and sends them its snapshot.
func (s *Service) Join(ctx context.Context, caller room.Caller, command api.JoinCommand) error {
	hasHostReturned := false
	err := s.withOwnRoom(ctx, caller.ID, command.RoomID, func(current *room.Room) error {
		previous := current.FindParticipant(caller.ID)
		hadLeft := previous != nil && !previous.IsPresent()
		participant, err := current.Admit(ctx, caller, command)
		if err != nil {
			return err
		}
		if participant.IsHost() {
			if hasHostReturned, err = moderation.UpdateHostAbsence(ctx, current, false); err != nil {
				return err
			}
		}
		if err := s.sendSnapshots(ctx, current, participant); err != nil {
			return err
		}
		if hadLeft {
			return s.Hands.PublishHands(ctx, current)
		}
		return nil
	})
	if hasHostReturned {
		s.Media.ReconcileOrLog(ctx, command.RoomID)
	}
	if err != nil {
		return err
	}
	s.Lobby.Leave(caller.ConnectionID)
	if previousRoomID, exists := s.joinedRoomIDs.Swap(caller.ConnectionID, command.RoomID); exists && previousRoomID != command.RoomID {
		return s.leaveRoom(ctx, caller, previousRoomID.(uuid.UUID))
	}
	return nil
}

// Leave takes the caller out of a room. It succeeds if they are not in it.
func (s *Service) Leave(ctx context.Context, caller room.Caller, command api.RoomReference) error {
	s.joinedRoomIDs.CompareAndDelete(caller.ConnectionID, command.RoomID)
	return s.leaveRoom(ctx, caller, command.RoomID)
}

// HandleDisconnect shows the caller as reconnecting. It may be called more than once.
func (s *Service) HandleDisconnect(ctx context.Context, caller room.Caller) error {
	if roomID, exists := s.joinedRoomIDs.LoadAndDelete(caller.ConnectionID); exists {
		// not_in_room means that a newer connection has taken over, or the room has ended.
		_ = s.Rooms.WithParticipant(caller, roomID.(uuid.UUID), func(current *room.Room, participant *room.Participant) error {
			current.MarkDisconnected(participant)
			return nil
		})
	}
	return s.LeaveLobby(ctx, caller, api.RoomReference{})
}

func (s *Service) leaveRoom(ctx context.Context, caller room.Caller, roomID uuid.UUID) error {
	err := s.Rooms.WithParticipant(caller, roomID, func(current *room.Room, participant *room.Participant) error {
		if err := current.MarkLeft(ctx, participant); err != nil {
			return err
		}
		return s.Hands.Lower(ctx, current, participant.ID)
	})
	if apperror.HasCode(err, api.ErrorCodeNotInRoom) {
		return nil
	}
	return err
}

// sendSnapshots runs under the room's lock, so no event falls between a snapshot and its delivery.
func (s *Service) sendSnapshots(ctx context.Context, current *room.Room, viewers ...*room.Participant) error {
	var failures []error
	for _, viewer := range viewers {
		if viewer.ConnectionID == "" {
			continue
		}
		snapshot, err := s.buildSnapshot(ctx, current, viewer)
		if err != nil {
			// The viewer's state is unknown now. A new connection makes the client join again.
			s.Events.CloseConnection(viewer.ConnectionID)
			failures = append(failures, err)
			continue
		}
		current.PublishTo("room:snapshot", snapshot, viewer)
	}
	return errors.Join(failures...)
}

func (s *Service) buildSnapshot(ctx context.Context, current *room.Room, viewer *room.Participant) (api.RoomSnapshot, error) {
	meeting := current.Meeting
	access, err := s.Media.IssueAccess(current, viewer)
	if err != nil {
		return api.RoomSnapshot{}, err
	}
	snapshot := api.RoomSnapshot{
		RoomID:            current.ID,
		Kind:              meeting.Kind,
		Title:             meeting.Title,
		Host:              meeting.Host,
		SelfID:            viewer.ID,
		SpaceID:           viewer.SpaceID,
		OpenedAt:          current.Participants[0].JoinedAt,
		AutoEndsAt:        meeting.AutoEndsAt,
		RecordingEnabled:  meeting.RecordingEnabled,
		ExpectedAttendees: meeting.Attendees,
		Groups:            current.Groups,
		Media:             access,
	}
	if meeting.OpenedAt != nil {
		snapshot.OpenedAt = *meeting.OpenedAt
	}
	for _, participant := range current.Participants {
		snapshot.Participants = append(snapshot.Participants, participant.ToAPI())
	}
	for _, addToSnapshot := range s.Hooks.AddToSnapshot {
		if err := addToSnapshot(ctx, current, viewer, &snapshot); err != nil {
			return api.RoomSnapshot{}, err
		}
	}
	return snapshot, nil
}
