// Package poll runs the host's polls: one open at a time, and one vote per student.
package poll

import (
	"context"
	"fmt"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/event"
	"klasno/server/internal/room"
)

// Service runs the poll commands. A poll belongs to the whole room, groups included.
type Service struct {
	db    *gorm.DB
	clock clockwork.Clock
	rooms *room.Registry
	// Both trackers are keyed by poll ID.
	openRetries, closeRetries *event.RetryTracker
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clockwork.Clock, rooms *room.Registry) *Service {
	return &Service{db: db, clock: clock, rooms: rooms, openRetries: event.NewRetryTracker(), closeRetries: event.NewRetryTracker()}
}

// AddToSnapshot adds the room's latest poll as viewer may see it.
func (s *Service) AddToSnapshot(ctx context.Context, current *room.Room, viewer *room.Participant, snapshot *api.RoomSnapshot) error {
	latest, err := room.ReadCached(current, "poll", func() (*poll, error) {
		return findLatestPoll(s.db.WithContext(ctx), "room_id = ?", current.ID)
	})
	if latest != nil {
		snapshot.Poll = new(latest.toAPI(viewer))
	}
	return err
}

// Open starts a poll. Repeating the ID of one of the room's polls changes nothing.
func (s *Service) Open(ctx context.Context, caller room.Caller, command api.PollOpenCommand) error {
	db := s.db.WithContext(ctx)
	return s.rooms.WithHost(caller, command.RoomID, func(current *room.Room, _ *room.Participant) error {
		opened, err := newPoll(command, s.clock.Now())
		if err != nil {
			return err
		}
		stored, isNew, err := storePoll(db, opened)
		if !s.openRetries.RecordAttempt(opened.ID, isNew, err) || stored.Status == api.PollStatusClosed {
			return err
		}
		for _, viewer := range current.ListPresent() {
			current.PublishTo("poll:open", api.PollEvent{RoomID: current.ID, Poll: stored.toAPI(viewer)}, viewer)
		}
		return nil
	})
}

// storePoll returns the existing poll, with isNew false, if the room already has one with that ID.
func storePoll(db *gorm.DB, opened *poll) (stored *poll, isNew bool, err error) {
	// The conflict is on the ID, or on the index that allows one open poll per room.
	result := db.Clauses(clause.OnConflict{DoNothing: true}).Create(opened)
	if result.Error != nil {
		return nil, false, fmt.Errorf("store poll: %w", result.Error)
	}
	if result.RowsAffected > 0 {
		return opened, true, nil
	}
	stored, err = getPoll(db, opened.RoomID, opened.ID)
	if apperror.HasCode(err, api.ErrorCodeNotFound) {
		err = apperror.Conflict(api.ErrorCodePollAlreadyOpen, "room %s has an open poll, or pollId %s is taken", opened.RoomID, opened.ID)
	}
	return stored, false, err
}

// CastVote stores the caller's first vote and returns the poll with its results.
func (s *Service) CastVote(ctx context.Context, caller room.Caller, command api.PollVoteCommand) (view api.Poll, err error) {
	db := s.db.WithContext(ctx)
	err = s.rooms.WithParticipant(caller, command.RoomID, func(current *room.Room, voter *room.Participant) error {
		if voter.IsHost() {
			return apperror.Forbidden(api.ErrorCodeForbidden, "the host does not vote")
		}
		target, err := getPoll(db, current.ID, command.PollID)
		if err != nil {
			return err
		}
		if previousIndex, hasVoted := target.optionIndexes[voter.ID]; !hasVoted || previousIndex != command.OptionIndex {
			if err := storeVote(db, target, voter, command.OptionIndex); err != nil {
				return err
			}
		}
		// A resent vote publishes too: the first attempt may have failed after its commit, and the
		// event carries totals.
		target.publishResults(current, "poll:vote")
		view = target.toAPI(voter)
		return nil
	})
	return view, err
}

func storeVote(db *gorm.DB, target *poll, voter *room.Participant, optionIndex int) error {
	_, hasVoted := target.optionIndexes[voter.ID]
	switch {
	case optionIndex >= len(target.Options):
		return apperror.Invalid(api.ErrorCodeInvalidRequest, "optionIndex is %d; the poll has %d options", optionIndex, len(target.Options))
	case target.Status == api.PollStatusClosed:
		return apperror.Conflict(api.ErrorCodePollClosed, "poll %s is closed", target.ID)
	case hasVoted:
		return apperror.Conflict(api.ErrorCodeAlreadyVoted, "the caller has voted in poll %s", target.ID)
	}
	vote := pollVote{PollID: target.ID, VoterID: voter.ID, VoterUserID: voter.UserID, OptionIndex: optionIndex}
	if err := db.Create(&vote).Error; err != nil {
		return fmt.Errorf("store vote: %w", err)
	}
	target.optionIndexes[voter.ID] = optionIndex
	return nil
}

// Close ends a poll and sends its results to everyone. Closing it again changes nothing.
func (s *Service) Close(ctx context.Context, caller room.Caller, command api.PollReference) error {
	db := s.db.WithContext(ctx)
	return s.rooms.WithHost(caller, command.RoomID, func(current *room.Room, _ *room.Participant) error {
		target, err := getPoll(db, current.ID, command.PollID)
		if err != nil {
			return err
		}
		return s.closePoll(db, current, target)
	})
}

// CloseOpenPoll closes the room's open poll, if any. The caller holds the room's lock.
func (s *Service) CloseOpenPoll(ctx context.Context, current *room.Room) error {
	db := s.db.WithContext(ctx)
	target, err := findLatestPoll(db, "room_id = ? AND status = ?", current.ID, api.PollStatusOpen)
	if err != nil || target == nil {
		return err
	}
	return s.closePoll(db, current, target)
}

func (s *Service) closePoll(db *gorm.DB, current *room.Room, target *poll) error {
	target.Status = api.PollStatusClosed
	result := db.Model(target).Where("status = ?", api.PollStatusOpen).Update("status", target.Status)
	if s.closeRetries.RecordAttempt(target.ID, result.RowsAffected > 0, result.Error) {
		target.publishResults(current, "poll:close")
	}
	if result.Error != nil {
		return fmt.Errorf("close poll %s: %w", target.ID, result.Error)
	}
	return nil
}
