package board

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klasno/server/internal/api"
)

// A page takes about 1 second at 256 kbit/s, so it never delays the socket's heartbeat or the
// events queued behind it for long.
const (
	maxPageBytes        = 32 << 10
	strokeOverheadBytes = 160
	maxPageStrokeCount  = maxPageBytes / strokeOverheadBytes
)

// loadBoard returns an empty board at revision 0 for a space that has no row.
func loadBoard(db *gorm.DB, roomID, spaceID uuid.UUID) (Board, error) {
	board := Board{SpaceID: spaceID, RoomID: roomID}
	return board, db.Find(&board).Error
}

func selectVisible(db *gorm.DB, spaceID uuid.UUID) *gorm.DB {
	return db.Model(&Stroke{}).Where("space_id = ? AND deleted_at IS NULL", spaceID)
}

// listChanges returns the next page for a client whose copy of board is at afterRevision.
func listChanges(db *gorm.DB, board Board, afterRevision int) (api.BoardChanges, error) {
	changes := api.BoardChanges{
		Revision:        board.Revision,
		LatestRevision:  board.Revision,
		ClearedRevision: board.ClearedRevision,
		Strokes:         []api.BoardStroke{},
		ErasedRevisions: []int{},
	}
	if afterRevision >= board.Revision {
		return changes, nil
	}
	var strokes []Stroke
	err := selectVisible(db, board.SpaceID).Where("revision > ?", afterRevision).
		Omit("space_id", "author_user_id", "created_at", "deleted_at", "deleted_revision").
		Order("revision").Limit(maxPageStrokeCount + 1).Find(&strokes).Error
	if err != nil {
		return changes, err
	}
	pageBytes := 0
	for _, stroke := range strokes {
		if pageBytes += estimateBytes(stroke); pageBytes > maxPageBytes {
			changes.Revision = stroke.Revision - 1
			break
		}
		changes.Strokes = append(changes.Strokes, stroke.toAPI())
	}
	if afterRevision <= board.ClearedRevision {
		return changes, nil
	}
	err = db.Model(&Stroke{}).
		Where("space_id = ? AND deleted_revision > ? AND deleted_revision <= ?", board.SpaceID, afterRevision, changes.Revision).
		Where("revision > ? AND revision <= ?", board.ClearedRevision, afterRevision).
		Pluck("revision", &changes.ErasedRevisions).Error
	return changes, err
}

func estimateBytes(stroke Stroke) int {
	size := strokeOverheadBytes + len(stroke.Path)
	if stroke.Text != nil {
		size += len(*stroke.Text)
	}
	return size
}

// HistoryEntry is a stroke with the interval during which it was visible.
type HistoryEntry struct {
	Stroke    api.BoardStroke
	CreatedAt time.Time
	DeletedAt *time.Time
}

// ListHistory returns, in draw order, every stroke of a space that was visible at some time in
// [from, to].
func ListHistory(ctx context.Context, db *gorm.DB, spaceID uuid.UUID, from, to time.Time) ([]HistoryEntry, error) {
	var strokes []Stroke
	err := db.WithContext(ctx).
		Where("space_id = ? AND created_at <= ? AND (deleted_at IS NULL OR deleted_at > ?)", spaceID, to, from).
		Order("revision").Find(&strokes).Error
	entries := make([]HistoryEntry, len(strokes))
	for index, stroke := range strokes {
		entries[index] = HistoryEntry{Stroke: stroke.toAPI(), CreatedAt: stroke.CreatedAt, DeletedAt: stroke.DeletedAt}
	}
	return entries, err
}
