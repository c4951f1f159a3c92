package room

import (
	"context"

	"github.com/google/uuid"

	"klasno/server/internal/api"
)

// Hooks lists what features contribute to the lifecycle of a room.
type Hooks struct {
	// GetMeeting holds one lookup per kind of meeting. Each returns not_found for another kind's ID.
	GetMeeting []func(ctx context.Context, id uuid.UUID) (Meeting, error)
	// AddToSnapshot functions fill in their part of viewer's snapshot, under the room's lock.
	AddToSnapshot []func(ctx context.Context, room *Room, viewer *Participant, snapshot *api.RoomSnapshot) error
	// BeforeGroupsStart functions run under the room's lock.
	BeforeGroupsStart []func(ctx context.Context, room *Room) error
	// AfterClose functions run outside the lock, before the media rooms are deleted. They may run
	// more than once for a room.
	AfterClose []func(ctx context.Context, roomID uuid.UUID) error
}
