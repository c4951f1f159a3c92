package mediasync

import (
	"context"
	"errors"
	"slices"
	"sync"

	"github.com/google/uuid"

	"klasno/server/internal/media"
	"klasno/server/internal/room"
)

// Reconcile deletes retired spaces, disconnects whoever is in a space that is not theirs, and
// corrects permissions. It returns the participants who are rightly connected.
func (s *Service) Reconcile(ctx context.Context, roomID uuid.UUID) (connectedIDs []uuid.UUID, err error) {
	var mediaMutex *sync.Mutex
	if err := s.rooms.WithRoom(roomID, func(current *room.Room) error {
		mediaMutex = &current.MediaMutex
		return nil
	}); err != nil {
		return nil, err
	}
	mediaMutex.Lock()
	defer mediaMutex.Unlock()

	var spaceIDs, retiredSpaceIDs []uuid.UUID
	if err := s.rooms.WithRoom(roomID, func(current *room.Room) error {
		retiredSpaceIDs = slices.Clone(current.RetiredSpaceIDs)
		if !current.IsClosed {
			spaceIDs = current.ListSpaceIDs()
		}
		return nil
	}); err != nil {
		return nil, err
	}
	if err := s.deleteRetiredSpaces(ctx, roomID, retiredSpaceIDs); err != nil {
		return nil, err
	}
	for _, spaceID := range spaceIDs {
		ids, err := s.reconcileSpace(ctx, roomID, spaceID)
		if err != nil {
			return nil, err
		}
		connectedIDs = append(connectedIDs, ids...)
	}
	return connectedIDs, nil
}

// ReconcileOrLog is Reconcile for a command that is already committed.
func (s *Service) ReconcileOrLog(ctx context.Context, roomID uuid.UUID) {
	_, err := s.Reconcile(ctx, roomID)
	LogFailure(ctx, roomID, err)
}

// ReconcileSpace checks one space at once, after the media server has reported a join to it.
func (s *Service) ReconcileSpace(ctx context.Context, spaceID uuid.UUID) error {
	roomID, exists, err := s.rooms.FindRoomID(ctx, spaceID)
	if err != nil || !exists {
		return err
	}
	_, err = s.reconcileSpace(ctx, roomID, spaceID)
	return err
}

func (s *Service) deleteRetiredSpaces(ctx context.Context, roomID uuid.UUID, spaceIDs []uuid.UUID) error {
	if err := s.DeleteSpaces(ctx, spaceIDs...); err != nil {
		return err
	}
	return s.rooms.WithRoom(roomID, func(current *room.Room) error {
		current.RetiredSpaceIDs = slices.DeleteFunc(current.RetiredSpaceIDs, func(id uuid.UUID) bool { return slices.Contains(spaceIDs, id) })
		return nil
	})
}

func (s *Service) reconcileSpace(ctx context.Context, roomID, spaceID uuid.UUID) (connectedIDs []uuid.UUID, err error) {
	connections, err := s.client.ListParticipants(ctx, spaceID)
	if err != nil {
		return nil, err
	}
	var unauthorizedIDs []uuid.UUID
	var corrections []media.Participant
	err = s.rooms.WithRoom(roomID, func(current *room.Room) error {
		for _, connection := range connections {
			participant := current.FindParticipant(connection.ID)
			if participant == nil || !participant.IsPresent() || participant.SpaceID != spaceID {
				unauthorizedIDs = append(unauthorizedIDs, connection.ID)
				continue
			}
			connectedIDs = append(connectedIDs, connection.ID)
			if grant := getGrant(current, participant); grant != connection.Grant {
				corrections = append(corrections, media.Participant{ID: connection.ID, Grant: grant})
			}
		}
		return nil
	})
	return connectedIDs, errors.Join(err,
		s.RevokeAccess(ctx, spaceID, unauthorizedIDs...),
		callForEach(corrections, func(correction media.Participant) error {
			return s.client.SetGrant(ctx, spaceID, correction.ID, correction.Grant)
		}))
}
