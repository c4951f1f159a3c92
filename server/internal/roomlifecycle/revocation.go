package roomlifecycle

import (
	"context"
	"errors"
	"slices"

	"github.com/google/uuid"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/room"
	"klasno/server/internal/room/mediasync"
)

// EvictSessions takes the holders of revoked sessions out of every room. Closing their sockets is
// not enough, because media outlives the socket.
func (s *Service) EvictSessions(ctx context.Context, sessionIDs []uuid.UUID) error {
	if len(sessionIDs) == 0 {
		return nil
	}
	ctx, cancel := context.WithTimeout(ctx, operationTimeout)
	defer cancel()
	var failures []error
	for _, roomID := range s.Rooms.ListLoadedIDs() {
		if err := s.evictSessionsFromRoom(ctx, roomID, sessionIDs); !apperror.HasCode(err, api.ErrorCodeNotInRoom) {
			failures = append(failures, err)
		}
	}
	return errors.Join(failures...)
}

func (s *Service) evictSessionsFromRoom(ctx context.Context, roomID uuid.UUID, sessionIDs []uuid.UUID) error {
	evictedIDsBySpace := map[uuid.UUID][]uuid.UUID{}
	err := s.Rooms.WithRoom(roomID, func(current *room.Room) error {
		for _, participant := range current.ListPresent() {
			if !slices.Contains(sessionIDs, participant.SessionID) {
				continue
			}
			evictedIDsBySpace[participant.SpaceID] = append(evictedIDsBySpace[participant.SpaceID], participant.ID)
			if err := errors.Join(current.MarkLeft(ctx, participant), s.Hands.PublishHands(ctx, current)); err != nil {
				return err
			}
		}
		return nil
	})
	s.revokeMediaAccess(ctx, roomID, evictedIDsBySpace)
	return err
}

func (s *Service) revokeMediaAccess(ctx context.Context, roomID uuid.UUID, participantIDsBySpace map[uuid.UUID][]uuid.UUID) {
	for spaceID, participantIDs := range participantIDsBySpace {
		mediasync.LogFailure(ctx, roomID, s.Media.RevokeAccess(ctx, spaceID, participantIDs...))
	}
}
