// Package mediasync makes the media server agree with the state of a room.
package mediasync

import (
	"context"
	"log/slog"
	"slices"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"klasno/server/internal/api"
	"klasno/server/internal/media"
	"klasno/server/internal/room"
)

const maxConcurrentCalls = 8

// Service applies a room's state to the media server. Call it outside the room's lock, except
// IssueAccess.
type Service struct {
	rooms  *room.Registry
	client *media.Client
}

// NewService returns a Service.
func NewService(rooms *room.Registry, client *media.Client) *Service {
	return &Service{rooms: rooms, client: client}
}

// IssueAccess signs a token for the participant's space. Call it under the room's lock.
func (s *Service) IssueAccess(current *room.Room, participant *room.Participant) (api.MediaAccess, error) {
	return s.client.IssueAccess(participant.SpaceID, participant.ID, getGrant(current, participant))
}

// CreateSpaces creates the media room of each space unless it exists.
func (s *Service) CreateSpaces(ctx context.Context, spaceIDs ...uuid.UUID) error {
	return callForEach(spaceIDs, func(spaceID uuid.UUID) error { return s.client.CreateRoom(ctx, spaceID) })
}

// DeleteSpaces deletes the media room of each space.
func (s *Service) DeleteSpaces(ctx context.Context, spaceIDs ...uuid.UUID) error {
	return callForEach(spaceIDs, func(spaceID uuid.UUID) error { return s.client.DeleteRoom(ctx, spaceID) })
}

// RevokeAccess disconnects participants from a space and invalidates their tokens for it.
func (s *Service) RevokeAccess(ctx context.Context, spaceID uuid.UUID, participantIDs ...uuid.UUID) error {
	return callForEach(participantIDs, func(id uuid.UUID) error { return s.client.RemoveParticipant(ctx, spaceID, id) })
}

// Mute mutes the audio that participants send in a space.
func (s *Service) Mute(ctx context.Context, spaceID uuid.UUID, participantIDs []uuid.UUID) error {
	connected, err := s.client.ListParticipants(ctx, spaceID)
	if err != nil {
		return err
	}
	connected = slices.DeleteFunc(connected, func(participant media.Participant) bool {
		return !slices.Contains(participantIDs, participant.ID)
	})
	return callForEach(connected, func(participant media.Participant) error {
		return callForEach(participant.UnmutedAudioTrackIDs, func(trackID string) error {
			return s.client.MuteTrack(ctx, spaceID, participant.ID, trackID)
		})
	})
}

// LogFailure reports a media call that failed after its command was committed. The command still
// succeeds: clients act on its event, and the room sweep reconciles the media server.
func LogFailure(ctx context.Context, roomID uuid.UUID, err error) {
	if err != nil {
		slog.WarnContext(ctx, "media server call failed", "room_id", roomID, "error", err)
	}
}

func getGrant(current *room.Room, participant *room.Participant) media.Grant {
	restrictions := current.GetRestrictions(participant)
	return media.Grant{Microphone: !restrictions.Microphone, Camera: !restrictions.Camera}
}

func callForEach[T any](items []T, call func(T) error) error {
	var calls errgroup.Group
	calls.SetLimit(maxConcurrentCalls)
	for _, item := range items {
		calls.Go(func() error { return call(item) })
	}
	return calls.Wait()
}
