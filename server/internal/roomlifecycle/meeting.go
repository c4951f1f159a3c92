package roomlifecycle

import (
	"cmp"
	"context"

	"github.com/google/uuid"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/room"
)

func (s *Service) getMeeting(ctx context.Context, roomID uuid.UUID) (room.Meeting, error) {
	readSequence := s.meetingReadSequence.Add(1)
	for _, getMeeting := range s.Hooks.GetMeeting {
		if meeting, err := getMeeting(ctx, roomID); !apperror.HasCode(err, api.ErrorCodeNotFound) {
			meeting.ReadSequence = readSequence
			return meeting, err
		}
	}
	return room.Meeting{}, apperror.NotFound("room %s does not exist", roomID)
}

// getOwnMeeting returns not_enrolled to anyone who may not attend, whether or not the room exists.
func (s *Service) getOwnMeeting(ctx context.Context, participantID, roomID uuid.UUID) (room.Meeting, error) {
	meeting, err := s.getMeeting(ctx, roomID)
	if err != nil && !apperror.HasCode(err, api.ErrorCodeNotFound) {
		return room.Meeting{}, err
	}
	meeting.ID = roomID
	_, err = meeting.GetRole(participantID)
	return meeting, err
}

// getLiveMeeting returns the loaded room's meeting, which may be outdated, if that admits
// participantID. Otherwise it reads the database, so an outsider runs no query under the room's lock.
func (s *Service) getLiveMeeting(ctx context.Context, participantID, roomID uuid.UUID) (room.Meeting, error) {
	if meeting, exists := s.Rooms.FindMeeting(roomID); exists && meeting.RequireAccess(participantID) == nil {
		return meeting, nil
	}
	meeting, err := s.getOwnMeeting(ctx, participantID, roomID)
	if err != nil {
		return room.Meeting{}, err
	}
	return meeting, meeting.RequireLive()
}

// withOwnRoom runs action on a live room that participantID may attend. The check uses a read that
// started after this call did, so it sees every earlier commit, and a class that waits for the
// room's lock together shares one read.
func (s *Service) withOwnRoom(ctx context.Context, participantID, roomID uuid.UUID, action func(*room.Room) error) error {
	minReadSequence := s.meetingReadSequence.Load() + 1
	meeting, err := s.getLiveMeeting(ctx, participantID, roomID)
	if err != nil {
		return err
	}
	return s.Rooms.WithMeeting(ctx, meeting, func(current *room.Room) error {
		if current.Meeting.ReadSequence < minReadSequence {
			latest, err := s.getOwnMeeting(ctx, participantID, roomID)
			if err != nil {
				return err
			}
			current.UpdateMeeting(latest)
		}
		if err := cmp.Or(current.Meeting.RequireAccess(participantID), current.RequireOpen()); err != nil {
			return err
		}
		return action(current)
	})
}
