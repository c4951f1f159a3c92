package roomlifecycle

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/room"
)

// CreateMediaAccess issues a new media token to a participant whose media connection was lost or
// refused. It needs no socket, and it recreates the media room, which a restarted media server lacks.
func (s *Service) CreateMediaAccess(ctx context.Context, participantID, roomID, deviceID uuid.UUID) (access api.MediaAccess, err error) {
	issueAccess := func(current *room.Room) error {
		participant, err := getPresentParticipant(current, participantID, deviceID)
		if err == nil {
			access, err = s.Media.IssueAccess(current, participant)
		}
		return err
	}
	if err := s.withOwnRoom(ctx, participantID, roomID, issueAccess); err != nil {
		return api.MediaAccess{}, err
	}
	createdSpaceID := access.SpaceID
	if err := s.Media.CreateSpaces(ctx, createdSpaceID); err != nil {
		return api.MediaAccess{}, err
	}

	// The space may have ended during that call, which would then have revived its media room.
	isSpaceOpen := false
	err = s.Rooms.WithRoom(roomID, func(current *room.Room) error {
		isSpaceOpen = current.HasSpace(createdSpaceID)
		return issueAccess(current)
	})
	if !isSpaceOpen {
		err = errors.Join(err, s.Media.DeleteSpaces(ctx, createdSpaceID))
	}
	return access, err
}

func getPresentParticipant(current *room.Room, participantID, deviceID uuid.UUID) (*room.Participant, error) {
	participant := current.FindParticipant(participantID)
	if participant != nil {
		if err := participant.RequireAdmitted(); err != nil {
			return nil, err
		}
		if err := participant.RequireDevice(deviceID); err != nil {
			return nil, err
		}
	}
	if participant == nil || !participant.IsPresent() {
		return nil, apperror.Forbidden(api.ErrorCodeNotInRoom, "send room:join for room %s first", current.ID)
	}
	return participant, nil
}
