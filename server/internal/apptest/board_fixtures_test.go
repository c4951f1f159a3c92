package apptest

import (
	"slices"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"klasno/server/internal/api"
	"klasno/server/internal/room/board"
)

// buildStroke returns a valid pen stroke for the client's current space.
func (c *client) buildStroke(changes ...func(*api.BoardStrokeCommand)) api.BoardStrokeCommand {
	command := api.BoardStrokeCommand{
		RoomID: c.snapshot.RoomID, SpaceID: c.snapshot.SpaceID, ID: uuid.New(),
		Tool: api.BoardToolPen, Color: api.BoardColorBlue, Size: 2, Points: []float64{0.1, 0.2, 0.3, 0.4},
	}
	for _, change := range changes {
		change(&command)
	}
	return command
}

func (c *client) buildDraft() api.BoardDraftCommand {
	return api.BoardDraftCommand{
		RoomID: c.snapshot.RoomID, SpaceID: c.snapshot.SpaceID, ID: uuid.New(),
		Tool: api.BoardToolPen, Color: api.BoardColorBlue, Size: 2, Points: []float64{0.1, 0.2},
	}
}

func (c *client) drawStroke() uuid.UUID {
	c.h.t.Helper()
	command := c.buildStroke()
	c.emit("board:stroke", command).requireOK()
	return command.ID
}

func (c *client) eraseStrokes(ids ...uuid.UUID) reply {
	return c.emit("board:erase", api.BoardEraseCommand{RoomID: c.snapshot.RoomID, SpaceID: c.snapshot.SpaceID, StrokeIds: ids})
}

func (c *client) clearBoard() reply {
	return c.emit("board:clear", api.BoardClearCommand{RoomID: c.snapshot.RoomID, SpaceID: c.snapshot.SpaceID})
}

func (c *client) setBoardOpen(isOpen bool) reply {
	return c.emit("board:open", api.BoardOpenCommand{RoomID: c.snapshot.RoomID, SpaceID: c.snapshot.SpaceID, IsOpen: isOpen})
}

// boardCopy follows the protocol as the app does.
type boardCopy struct {
	revision int
	strokes  []api.BoardStroke
}

// loadPage applies the next page, and reports whether more follow.
func (b *boardCopy) loadPage(c *client) (hasMore bool) {
	c.h.t.Helper()
	command := api.BoardSyncCommand{RoomID: c.snapshot.RoomID, SpaceID: c.snapshot.SpaceID, AfterRevision: b.revision}
	changes := decode[api.BoardChanges](c.emit("board:sync", command).requireOK())
	b.strokes = append(slices.DeleteFunc(b.strokes, func(stroke api.BoardStroke) bool {
		return stroke.Revision < changes.ClearedRevision || slices.Contains(changes.ErasedRevisions, stroke.Revision)
	}), changes.Strokes...)
	b.revision = changes.Revision
	return changes.Revision < changes.LatestRevision
}

// loadStrokeIDs brings the copy up to date and returns its strokes in draw order.
func (b *boardCopy) loadStrokeIDs(c *client) []uuid.UUID {
	for hasMore := true; hasMore; {
		hasMore = b.loadPage(c)
	}
	return listStrokeIDs(b.strokes)
}

func (c *client) loadBoard() []uuid.UUID { return new(boardCopy).loadStrokeIDs(c) }

func listStrokeIDs(strokes []api.BoardStroke) []uuid.UUID {
	ids := []uuid.UUID{}
	for _, stroke := range strokes {
		ids = append(ids, stroke.ID)
	}
	return ids
}

// fillBoard stores the teacher's strokes on the empty main board, past the rate limit.
func (f *lessonFixture) fillBoard(strokeCount, pointCount int) []uuid.UUID {
	h := f.teacher.h
	points := make([]float64, 2*pointCount)
	for index := range points {
		points[index] = 0.5 + float64(index%7)/100
	}
	strokes, ids := make([]board.Stroke, strokeCount), make([]uuid.UUID, strokeCount)
	for index := range strokes {
		stroke, err := board.NewStroke(f.host.buildStroke(func(command *api.BoardStrokeCommand) { command.Points = points }), f.teacher.ID)
		require.NoError(h.t, err)
		stroke.Revision, stroke.CreatedAt = index+1, h.clock.Now()
		strokes[index], ids[index] = stroke, stroke.ID
	}
	require.NoError(h.t, h.DB.Create(&board.Board{SpaceID: f.ID, RoomID: f.ID, Revision: strokeCount}).Error)
	require.NoError(h.t, h.DB.CreateInBatches(strokes, 1000).Error)
	return ids
}
