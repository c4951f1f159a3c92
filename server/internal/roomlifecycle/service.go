// Package roomlifecycle runs the operations that span features: opening and ending a room, joining,
// leaving and moving between spaces. It owns no tables.
package roomlifecycle

import (
	"context"
	"sync"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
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
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service { return &Service{Dependencies: dependencies} }

func (s *Service) getMeeting(ctx context.Context, roomID uuid.UUID) (room.Meeting, error) {
	for _, getMeeting := range s.Hooks.GetMeeting {
		if meeting, err := getMeeting(ctx, roomID); !apperror.HasCode(err, api.ErrorCodeNotFound) {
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

// getLiveMeeting admits from the loaded room, which the sweep keeps current, so that a whole school
// can join without a query each. Only the database refuses.
func (s *Service) getLiveMeeting(ctx context.Context, participantID, roomID uuid.UUID) (room.Meeting, error) {
	if meeting, exists := s.Rooms.FindMeeting(roomID); exists && meeting.RequireLive() == nil {
		if _, err := meeting.GetRole(participantID); err == nil {
			return meeting, nil
		}
	}
	meeting, err := s.getOwnMeeting(ctx, participantID, roomID)
	if err != nil {
		return room.Meeting{}, err
	}
	return meeting, meeting.RequireLive()
}

// withOwnRoom runs action on a live room that participantID may attend.
func (s *Service) withOwnRoom(ctx context.Context, participantID, roomID uuid.UUID, action func(*room.Room) error) error {
	meeting, err := s.getLiveMeeting(ctx, participantID, roomID)
	if err != nil {
		return err
	}
	return s.Rooms.WithMeeting(ctx, meeting, func(current *room.Room) error {
		if err := current.RequireOpen(); err != nil {
			return err
		}
		return action(current)
	})
}
