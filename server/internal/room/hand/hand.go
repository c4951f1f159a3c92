// Package hand keeps the raised hands of a room in raise order.
package hand

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/event"
	"klasno/server/internal/room"
)

// Service raises and lowers hands.
type Service struct {
	db    *gorm.DB
	clock clockwork.Clock
	rooms *room.Registry
	// retries is keyed by room ID, because each event carries all of a room's hands.
	retries *event.RetryTracker
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clockwork.Clock, rooms *room.Registry) *Service {
	return &Service{db: db, clock: clock, rooms: rooms, retries: event.NewRetryTracker()}
}

// SetHand raises or lowers the caller's hand, or lowers another's for the host. Raising a raised
// hand keeps its position.
func (s *Service) SetHand(ctx context.Context, caller room.Caller, command api.HandCommand) error {
	return s.rooms.WithParticipant(caller, command.RoomID, func(current *room.Room, actor *room.Participant) error {
		targetID := actor.ID
		if command.ParticipantID != nil && *command.ParticipantID != actor.ID {
			if err := actor.RequireHost(); err != nil {
				return err
			}
			if command.IsRaised {
				return apperror.Invalid(api.ErrorCodeInvalidRequest, "isRaised must be false when participantId names another participant")
			}
			targetID = *command.ParticipantID
		}
		if !command.IsRaised {
			return s.Lower(ctx, current, targetID)
		}
		return s.applyChange(ctx, current,
			"INSERT INTO hands (room_id, participant_id, raised_at) VALUES (?, ?, ?) ON CONFLICT DO NOTHING",
			current.ID, targetID, s.clock.Now())
	})
}

// LowerAll lowers every hand, for the host.
func (s *Service) LowerAll(ctx context.Context, caller room.Caller, command api.RoomReference) error {
	return s.rooms.WithHost(caller, command.RoomID, func(current *room.Room, _ *room.Participant) error {
		return s.applyChange(ctx, current, "DELETE FROM hands WHERE room_id = ?", current.ID)
	})
}

// Lower lowers one hand. Call it under the room's lock.
func (s *Service) Lower(ctx context.Context, current *room.Room, participantID uuid.UUID) error {
	return s.applyChange(ctx, current, "DELETE FROM hands WHERE room_id = ? AND participant_id = ?", current.ID, participantID)
}

// PublishHands sends the list to every space. Call it under the room's lock.
func (s *Service) PublishHands(ctx context.Context, current *room.Room) error {
	hands, err := s.listHands(ctx, current.ID)
	if err == nil {
		current.PublishToAll("hand", api.HandsEvent{RoomID: current.ID, Hands: selectPresent(current, hands)})
	}
	return err
}

// AddToSnapshot is a room.Hooks function.
func (s *Service) AddToSnapshot(ctx context.Context, current *room.Room, _ *room.Participant, snapshot *api.RoomSnapshot) error {
	hands, err := room.ReadCached(current, "hands", func() ([]api.Hand, error) { return s.listHands(ctx, current.ID) })
	snapshot.Hands = selectPresent(current, hands)
	return err
}

func (s *Service) applyChange(ctx context.Context, current *room.Room, statement string, arguments ...any) error {
	result := s.db.WithContext(ctx).Exec(statement, arguments...)
	if s.retries.RecordAttempt(current.ID, result.RowsAffected > 0, result.Error) {
		return s.PublishHands(ctx, current)
	}
	if result.Error != nil {
		return fmt.Errorf("store hand: %w", result.Error)
	}
	return nil
}

func (s *Service) listHands(ctx context.Context, roomID uuid.UUID) ([]api.Hand, error) {
	hands := []api.Hand{}
	err := s.db.WithContext(ctx).Raw("SELECT participant_id, raised_at FROM hands WHERE room_id = ? ORDER BY sequence", roomID).Scan(&hands).Error
	return hands, err
}

// selectPresent omits participants whose connection has timed out; their hand returns with them.
func selectPresent(current *room.Room, hands []api.Hand) []api.Hand {
	return slices.DeleteFunc(slices.Clone(hands), func(hand api.Hand) bool {
		participant := current.FindParticipant(hand.ParticipantID)
		return participant == nil || !participant.IsPresent()
	})
}
