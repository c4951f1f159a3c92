// Package board stores each space's drawing board as a sequence of revisions.
package board

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/event"
	"klasno/server/internal/postgres"
	"klasno/server/internal/room"
)

const maxVisibleStrokeCount = 5000

// Service runs the board's commands. The room's lock orders them, and so orders the revisions.
type Service struct {
	db    *gorm.DB
	clock clockwork.Clock
	rooms *room.Registry
	// retries is keyed by space ID: the event of any later revision tells clients what they lack.
	retries *event.RetryTracker
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clockwork.Clock, rooms *room.Registry) *Service {
	return &Service{db: db, clock: clock, rooms: rooms, retries: event.NewRetryTracker()}
}

// AddToSnapshot adds the board of viewer's space, with the first page of its strokes.
func (s *Service) AddToSnapshot(ctx context.Context, current *room.Room, viewer *room.Participant, snapshot *api.RoomSnapshot) (err error) {
	snapshot.Board, err = room.ReadCached(current, "board:"+viewer.SpaceID.String(), func() (*api.BoardState, error) {
		db := s.db.WithContext(ctx)
		board, err := loadBoard(db, current.ID, viewer.SpaceID)
		if err != nil {
			return nil, err
		}
		changes, err := listChanges(db, board, 0, defaultPageBytes)
		return &api.BoardState{OpenedAt: board.OpenedAt, Changes: changes}, err
	})
	return err
}

// ListChanges returns the next page of changes to the caller's board.
func (s *Service) ListChanges(ctx context.Context, caller room.Caller, command api.BoardSyncCommand) (changes api.BoardChanges, err error) {
	maxBytes := defaultPageBytes
	if command.MaxBytes != nil {
		maxBytes = *command.MaxBytes
	}
	db := s.db.WithContext(ctx)
	err = s.withBoard(db, caller, command.RoomID, command.SpaceID, func(_ *room.Room, _ *room.Participant, board Board) error {
		changes, err = listChanges(db, board, command.AfterRevision, maxBytes)
		return err
	})
	return changes, err
}

// AddStroke stores a stroke and sends it to the space. A repeated ID changes nothing.
func (s *Service) AddStroke(ctx context.Context, caller room.Caller, command api.BoardStrokeCommand) error {
	stroke, err := NewStroke(command, caller.ID)
	if err != nil {
		return err
	}
	db := s.db.WithContext(ctx)
	return s.withBoard(db, caller, command.RoomID, command.SpaceID, func(current *room.Room, author *room.Participant, board Board) error {
		var storedCount int64
		err := db.Model(&Stroke{}).Where("space_id = ? AND id = ?", board.SpaceID, stroke.ID).Count(&storedCount).Error
		if err != nil {
			return err
		}
		if storedCount > 0 {
			return s.publishAfterFailure(db, current, board)
		}
		if err := requireUnlocked(current, author); err != nil {
			return err
		}
		if err := requireCapacity(db, board); err != nil {
			return err
		}
		board.Revision++
		stroke.Revision, stroke.AuthorUserID, stroke.CreatedAt = board.Revision, author.UserID, s.clock.Now()
		if err := s.saveRevision(db, board, func(tx *gorm.DB) *gorm.DB { return tx.Create(&stroke) }); err != nil {
			return err
		}
		current.PublishToSpace(board.SpaceID, "board:stroke", api.BoardStrokeEvent{SpaceID: board.SpaceID, Stroke: stroke.toAPI()})
		return nil
	})
}

// RelayDraft sends part of an unfinished stroke to the others in the space, without storing it.
func (s *Service) RelayDraft(_ context.Context, caller room.Caller, command api.BoardDraftCommand) error {
	path, err := encodePath(command.Tool, command.Shape, command.Points)
	if err != nil {
		return err
	}
	return s.rooms.WithParticipant(caller, command.RoomID, func(current *room.Room, author *room.Participant) error {
		if err := cmp.Or(author.RequireSpace(command.SpaceID), requireUnlocked(current, author)); err != nil {
			return err
		}
		others := slices.DeleteFunc(current.ListInSpace(author.SpaceID), func(other *room.Participant) bool { return other == author })
		current.PublishTo("board:draft", api.BoardDraftEvent{
			SpaceID:    command.SpaceID,
			ID:         command.ID,
			AuthorID:   author.ID,
			Tool:       command.Tool,
			Shape:      command.Shape,
			Color:      command.Color,
			Size:       command.Size,
			Path:       path,
			StartIndex: command.StartIndex,
		}, others...)
		return nil
	})
}

// EraseStrokes deletes all of the strokes, or none if the caller may not erase one of them.
func (s *Service) EraseStrokes(ctx context.Context, caller room.Caller, command api.BoardEraseCommand) error {
	db := s.db.WithContext(ctx)
	return s.withBoard(db, caller, command.RoomID, command.SpaceID, func(current *room.Room, participant *room.Participant, board Board) error {
		if err := requireUnlocked(current, participant); err != nil {
			return err
		}
		var strokes []Stroke
		err := selectVisible(db, board.SpaceID).Select("id", "revision", "author_id").
			Where("id = ANY(?)", postgres.UUIDArray(command.StrokeIds)).Order("revision").Find(&strokes).Error
		if err != nil {
			return err
		}
		if len(strokes) == 0 {
			return s.publishAfterFailure(db, current, board)
		}
		revisions := make([]int, len(strokes))
		for index, stroke := range strokes {
			if stroke.AuthorID != participant.ID && !participant.IsHost() {
				return apperror.Forbidden(api.ErrorCodeStrokeNotOwned, "stroke %s has another author", stroke.ID)
			}
			revisions[index] = stroke.Revision
		}
		board.Revision++
		err = s.saveRevision(db, board, func(tx *gorm.DB) *gorm.DB {
			return s.markDeleted(tx.Where("revision IN ?", revisions), board)
		})
		if err != nil {
			return err
		}
		current.PublishToSpace(board.SpaceID, "board:erase", api.BoardEraseEvent{SpaceID: board.SpaceID, Revision: board.Revision, ErasedRevisions: revisions})
		return nil
	})
}

// Clear deletes every stroke of the host's space.
func (s *Service) Clear(ctx context.Context, caller room.Caller, command api.BoardClearCommand) error {
	db := s.db.WithContext(ctx)
	return s.withBoard(db, caller, command.RoomID, command.SpaceID, func(current *room.Room, participant *room.Participant, board Board) error {
		if err := participant.RequireHost(); err != nil {
			return err
		}
		board.Revision++
		board.ClearedRevision = board.Revision
		if err := s.saveRevision(db, board, func(tx *gorm.DB) *gorm.DB { return s.markDeleted(tx, board) }); err != nil {
			return err
		}
		current.PublishToSpace(board.SpaceID, "board:clear", api.BoardClearEvent{SpaceID: board.SpaceID, Revision: board.Revision})
		return nil
	})
}

// SetOpen shows or hides the board for the space. A group has no host, so its members may open it.
func (s *Service) SetOpen(ctx context.Context, caller room.Caller, command api.BoardOpenCommand) error {
	db := s.db.WithContext(ctx)
	return s.withBoard(db, caller, command.RoomID, command.SpaceID, func(current *room.Room, participant *room.Participant, board Board) error {
		if isGroupOpening := command.IsOpen && board.SpaceID != current.ID; !isGroupOpening {
			if err := participant.RequireHost(); err != nil {
				return err
			}
		}
		board.OpenedAt = nil
		if command.IsOpen {
			// Clients compare this value with a later snapshot's, which has PostgreSQL's precision.
			board.OpenedAt = new(s.clock.Now().Truncate(time.Microsecond))
		}
		if err := saveBoard(db, board); err != nil {
			return err
		}
		current.PublishToSpace(board.SpaceID, "board:open", api.BoardOpenEvent{SpaceID: board.SpaceID, OpenedAt: board.OpenedAt})
		return nil
	})
}

// withBoard runs action under the room's lock if spaceID is the caller's space.
func (s *Service) withBoard(db *gorm.DB, caller room.Caller, roomID, spaceID uuid.UUID, action func(*room.Room, *room.Participant, Board) error) error {
	return s.rooms.WithParticipant(caller, roomID, func(current *room.Room, participant *room.Participant) error {
		if err := participant.RequireSpace(spaceID); err != nil {
			return err
		}
		board, err := loadBoard(db, roomID, spaceID)
		if err != nil {
			return err
		}
		return action(current, participant, board)
	})
}

func (s *Service) markDeleted(tx *gorm.DB, board Board) *gorm.DB {
	return selectVisible(tx, board.SpaceID).Updates(map[string]any{"deleted_at": s.clock.Now(), "deleted_revision": board.Revision})
}

func saveBoard(db *gorm.DB, board Board) error {
	return db.Clauses(clause.OnConflict{UpdateAll: true}).Create(&board).Error
}

// saveRevision stores board and the change to its strokes in one transaction.
func (s *Service) saveRevision(db *gorm.DB, board Board, changeStrokes func(tx *gorm.DB) *gorm.DB) error {
	err := db.Transaction(func(tx *gorm.DB) error {
		if err := saveBoard(tx, board); err != nil {
			return fmt.Errorf("store board revision %d: %w", board.Revision, err)
		}
		return changeStrokes(tx).Error
	})
	s.retries.RecordAttempt(board.SpaceID, true, err)
	return err
}

// publishAfterFailure handles a command that changed nothing. If the last write to board failed, it
// may have been committed without its event, so the latest revision is published.
func (s *Service) publishAfterFailure(db *gorm.DB, current *room.Room, board Board) error {
	if !s.retries.RecordAttempt(board.SpaceID, false, nil) || board.Revision == 0 {
		return nil
	}
	changes, err := listChanges(db, board, board.Revision-1, defaultPageBytes)
	switch {
	case err != nil:
		s.retries.RecordAttempt(board.SpaceID, false, err)
	case board.Revision == board.ClearedRevision:
		current.PublishToSpace(board.SpaceID, "board:clear", api.BoardClearEvent{SpaceID: board.SpaceID, Revision: board.Revision})
	case len(changes.Strokes) > 0:
		current.PublishToSpace(board.SpaceID, "board:stroke", api.BoardStrokeEvent{SpaceID: board.SpaceID, Stroke: changes.Strokes[0]})
	default:
		current.PublishToSpace(board.SpaceID, "board:erase", api.BoardEraseEvent{SpaceID: board.SpaceID, Revision: board.Revision, ErasedRevisions: changes.ErasedRevisions})
	}
	return err
}

func requireUnlocked(current *room.Room, participant *room.Participant) error {
	if current.GetRestrictions(participant).Board {
		return apperror.Forbidden(api.ErrorCodeLocked, "the board is locked for the caller")
	}
	return nil
}

func requireCapacity(db *gorm.DB, board Board) error {
	// Each stroke takes a revision, so a board with few revisions needs no count.
	if board.Revision-board.ClearedRevision < maxVisibleStrokeCount {
		return nil
	}
	var visibleCount int64
	if err := selectVisible(db, board.SpaceID).Count(&visibleCount).Error; err != nil {
		return err
	}
	if visibleCount >= maxVisibleStrokeCount {
		return apperror.Conflict(api.ErrorCodeBoardFull, "the board is at its limit of %d visible strokes", maxVisibleStrokeCount)
	}
	return nil
}
