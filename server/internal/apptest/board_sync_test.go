package apptest

import (
	"encoding/json"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klasno/server/internal/api"
)

func TestBoardCatchesUpAfterStrokesAnEraseAndAClearWhileOffline(t *testing.T) {
	f := startHarness(t).startLesson(1)
	var offlineCopy boardCopy
	f.host.drawStroke()
	require.Len(t, offlineCopy.loadStrokeIDs(f.clients[0]), 1)
	f.clients[0].dropConnection()

	f.host.drawStroke()
	f.host.clearBoard().requireOK()
	erasedID, keptID := f.host.drawStroke(), f.host.drawStroke()
	f.host.eraseStrokes(erasedID).requireOK()

	returned := f.students[0].join(f.ID)
	assert.Equal(t, []uuid.UUID{keptID}, listStrokeIDs(returned.snapshot.Board.Changes.Strokes))
	assert.Equal(t, []uuid.UUID{keptID}, offlineCopy.loadStrokeIDs(returned))
}

func TestBoardSurvivesAServerRestart(t *testing.T) {
	h := startHarness(t)
	f := h.startLesson(0)
	expected := []uuid.UUID{f.host.drawStroke()}
	h.restart()

	host := f.teacher.join(f.ID)
	assert.Equal(t, append(expected, host.drawStroke()), host.loadBoard())
}

func TestBoardSnapshotStaysSmallWith5000Strokes(t *testing.T) {
	f := startHarness(t).startLesson(0)
	expected := f.fillBoard(5000, 30)

	late := f.joinLate()
	encoded, err := json.Marshal(late.snapshot.Board)
	require.NoError(t, err)
	assert.Less(t, len(encoded), 36<<10)
	assert.Equal(t, expected, late.loadBoard())
}

func TestBoardConvergesWhenItChangesBetweenPages(t *testing.T) {
	f := startHarness(t).startLesson(1)
	expected := f.fillBoard(400, 500)
	random := rand.New(rand.NewPCG(1, 2)) //nolint:gosec // a seeded sequence of test operations

	var studentCopy boardCopy
	for studentCopy.loadPage(f.clients[0]) {
		index := random.IntN(len(expected))
		f.host.eraseStrokes(expected[index]).requireOK()
		expected = append(slices.Delete(expected, index, index+1), f.host.drawStroke())
	}
	assert.Equal(t, expected, listStrokeIDs(studentCopy.strokes))
}

func TestBoardSyncSendsOnlyTheChanges(t *testing.T) {
	f := startHarness(t).startLesson(0)
	ids := f.fillBoard(300, 2)
	f.host.eraseStrokes(ids[4]).requireOK()
	addedID := f.host.drawStroke()

	actual := decode[api.BoardChanges](f.host.emit("board:sync", api.BoardSyncCommand{RoomID: f.ID, SpaceID: f.ID, AfterRevision: 300}))
	assert.Equal(t, []uuid.UUID{addedID}, listStrokeIDs(actual.Strokes))
	assert.Equal(t, []int{5}, actual.ErasedRevisions)
}
