package board

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klasno/server/internal/api"
)

const (
	// defaultPageBytes takes about 1 second at 256 kbit/s, so it never delays the socket's heartbeat or
	// the events queued behind it for long. A client on a faster connection asks for more.
	defaultPageBytes = 32 << 10
	// strokeOverheadBytes is the size of a stroke's JSON without its path and text.
	strokeOverheadBytes = 160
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
func listChanges(db *gorm.DB, board Board, afterRevision, maxBytes int) (api.BoardChanges, error) {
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
	var err error
	if changes.Revision, err = findPageRevision(db, board, afterRevision, maxBytes); err != nil {
		return changes, err
	}
	err = selectVisible(db, board.SpaceID).Where("revision > ? AND revision <= ?", afterRevision, changes.Revision).
		Order("revision").Find(&changes.Strokes).Error
	if err != nil || afterRevision <= board.ClearedRevision {
		return changes, err
	}
	err = db.Model(&Stroke{}).
		Where("space_id = ? AND deleted_revision > ? AND deleted_revision <= ?", board.SpaceID, afterRevision, changes.Revision).
		Where("revision > ? AND revision <= ?", board.ClearedRevision, afterRevision).
		Pluck("revision", &changes.ErasedRevisions).Error
	return changes, err
}

// findPageRevision returns the highest revision up to which the strokes after afterRevision fit in maxBytes.
func findPageRevision(db *gorm.DB, board Board, afterRevision, maxBytes int) (revision int, err error) {
	runningTotals := selectVisible(db, board.SpaceID).Where("revision > ?", afterRevision).
		Select("revision, sum(? + octet_length(path) + coalesce(octet_length(text), 0)) OVER (ORDER BY revision) AS total_bytes", strokeOverheadBytes)
	err = db.Raw("SELECT coalesce((SELECT revision - 1 FROM (?) AS strokes WHERE total_bytes > ? ORDER BY revision LIMIT 1), ?)",
		runningTotals, maxBytes, board.Revision).Scan(&revision).Error
	return revision, err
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
