// Package roomlifecycle runs the operations that span features: opening and ending a room, joining,
// leaving and moving between spaces. It owns no tables.
package roomlifecycle

import (
	"sync"
	"sync/atomic"

	"github.com/jonboulle/clockwork"

	"klasno/server/internal/event"
	"klasno/server/internal/lesson"
	"klasno/server/internal/room"
	"klasno/server/internal/room/hand"
	"klasno/server/internal/room/mediasync"
)

// Dependencies lists what a Service uses.
type Dependencies struct {
	Clock   clockwork.Clock
	Events  event.Publisher
	Rooms   *room.Registry
	Lobby   *room.Lobby
	Hooks   *room.Hooks
	Media   *mediasync.Service
	Hands   *hand.Service
	Lessons *lesson.Service
}

// Service coordinates rooms.
type Service struct {
	Dependencies
	// joinedRoomIDs maps a connection ID to the one room that it has joined.
	joinedRoomIDs sync.Map
	// publishedCounts maps a room ID to the participant count that schedules were last sent.
	publishedCounts sync.Map
	// unappliedIDs holds, as keys, the rooms whose committed status the sweep still has to apply.
	unappliedIDs sync.Map
	// meetingReadSequence is the ReadSequence of the latest read of a meeting.
	meetingReadSequence atomic.Uint64
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service { return &Service{Dependencies: dependencies} }
