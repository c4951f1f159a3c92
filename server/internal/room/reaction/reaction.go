// Package reaction relays emoji to the sender's space. Reactions are not stored.
package reaction

import (
	"context"

	"github.com/jonboulle/clockwork"

	"klasno/server/internal/api"
	"klasno/server/internal/room"
)

// Service relays reactions.
type Service struct {
	clock clockwork.Clock
	rooms *room.Registry
}

// NewService returns a Service.
func NewService(clock clockwork.Clock, rooms *room.Registry) *Service {
	return &Service{clock: clock, rooms: rooms}
}

// SendReaction publishes the caller's reaction to their space, the caller included.
func (s *Service) SendReaction(_ context.Context, caller room.Caller, command api.ReactionCommand) error {
	return s.rooms.WithParticipant(caller, command.RoomID, func(current *room.Room, sender *room.Participant) error {
		current.PublishToSpace(sender.SpaceID, "reaction", api.ReactionEvent{
			RoomID: current.ID, SenderID: sender.ID, SenderName: sender.DisplayName, Emoji: command.Emoji, At: s.clock.Now(),
		})
		return nil
	})
}
