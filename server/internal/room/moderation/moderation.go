// Package moderation lets the host mute students and lock their microphones, chat and board.
package moderation

import (
	"context"

	"github.com/google/uuid"

	"klasno/server/internal/api"
	"klasno/server/internal/room"
	"klasno/server/internal/room/mediasync"
)

// Service applies the host's mutes and locks.
type Service struct {
	rooms *room.Registry
	media *mediasync.Service
}

// NewService returns a Service.
func NewService(rooms *room.Registry, media *mediasync.Service) *Service {
	return &Service{rooms: rooms, media: media}
}

// MuteOne mutes a student, who can unmute unless microphones are locked.
func (s *Service) MuteOne(ctx context.Context, caller room.Caller, command api.ParticipantReference) error {
	return s.muteSelected(ctx, caller, command.RoomID, func(current *room.Room) ([]*room.Participant, error) {
		student, err := current.GetStudent(command.ParticipantID)
		return []*room.Participant{student}, err
	})
}

// MuteAll mutes the students of every space. Call it outside the room's lock.
func (s *Service) MuteAll(ctx context.Context, caller room.Caller, command api.RoomReference) error {
	return s.muteSelected(ctx, caller, command.RoomID, func(current *room.Room) ([]*room.Participant, error) {
		return current.ListStudents(), nil
	})
}

// SetLock sets one of the main room's locks.
func (s *Service) SetLock(ctx context.Context, caller room.Caller, command api.LockCommand) error {
	err := s.rooms.WithHost(caller, command.RoomID, func(current *room.Room, _ *room.Participant) error {
		locks := current.Locks
		switch command.Target {
		case api.LockTargetMicrophone:
			locks.Microphone = command.IsLocked
		case api.LockTargetChat:
			locks.Chat = command.IsLocked
		case api.LockTargetBoard:
			locks.Board = command.IsLocked
		}
		if err := current.SetLocks(ctx, locks); err != nil {
			return err
		}
		publishState(current, current.ListPresent())
		return nil
	})
	if err == nil && command.Target == api.LockTargetMicrophone {
		s.media.ReconcileOrLog(ctx, command.RoomID)
	}
	return err
}

// UpdateHostAbsence records whether the host is away and publishes the resulting lock or unlock.
// Call it under the room's lock, and reconcile media afterwards if it reports a change.
func UpdateHostAbsence(ctx context.Context, current *room.Room, isAway bool) (hasChanged bool, err error) {
	hasChanged, err = current.SetHostAway(ctx, isAway)
	if hasChanged {
		publishState(current, current.ListStudents())
	}
	return hasChanged, err
}

// AddToSnapshot is a room.Hooks function.
func AddToSnapshot(_ context.Context, current *room.Room, viewer *room.Participant, snapshot *api.RoomSnapshot) error {
	snapshot.Moderation = getState(current, viewer)
	return nil
}

func (s *Service) muteSelected(ctx context.Context, caller room.Caller, roomID uuid.UUID, selectStudents func(*room.Room) ([]*room.Participant, error)) error {
	studentIDsBySpace := map[uuid.UUID][]uuid.UUID{}
	err := s.rooms.WithHost(caller, roomID, func(current *room.Room, _ *room.Participant) error {
		students, err := selectStudents(current)
		if err != nil {
			return err
		}
		if err := current.IncrementMuteCounts(ctx, students); err != nil {
			return err
		}
		publishState(current, students)
		for _, student := range students {
			studentIDsBySpace[student.SpaceID] = append(studentIDsBySpace[student.SpaceID], student.ID)
		}
		return nil
	})
	for spaceID, studentIDs := range studentIDsBySpace {
		mediasync.LogFailure(ctx, roomID, s.media.Mute(ctx, spaceID, studentIDs))
	}
	return err
}

func publishState(current *room.Room, viewers []*room.Participant) {
	for _, viewer := range viewers {
		current.PublishTo("moderation:state", getState(current, viewer), viewer)
	}
}

func getState(current *room.Room, viewer *room.Participant) api.ModerationState {
	return api.ModerationState{
		RoomID:       current.ID,
		Locks:        current.Locks,
		IsHostAbsent: current.IsHostAbsent,
		Restrictions: current.GetRestrictions(viewer),
		MuteCount:    viewer.MuteCount,
	}
}
