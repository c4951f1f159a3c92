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

func TestBoardResendPublishesAStrokeWhoseCommitReplyWasLost(t *testing.T) {
	h := startCommitFaultHarness(t)
	f := h.startLesson(1)
	command := f.host.buildStroke()

	h.resendAfterLostCommit("INSERT 0 1", func() reply { return f.host.emit("board:stroke", command) })

	events := drain[api.BoardStrokeEvent](f.clients[0], "board:stroke")
	require.Len(t, events, 1)
	assert.Equal(t, command.ID, events[0].Stroke.ID)
}

func TestBoardResendPublishesAnEraseWhoseCommitReplyWasLost(t *testing.T) {
	h := startCommitFaultHarness(t)
	f := h.startLesson(1)
	strokeID := f.host.drawStroke()

	h.resendAfterLostCommit("UPDATE 1", func() reply { return f.host.eraseStrokes(strokeID) })

	expected := []api.BoardEraseEvent{{SpaceID: f.ID, Revision: 2, ErasedRevisions: []int{1}}}
	assert.Equal(t, expected, drain[api.BoardEraseEvent](f.clients[0], "board:erase"))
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

func TestBoardPageFillsTheRequestedSize(t *testing.T) {
	const maxBytes = 128 << 10
	f := startHarness(t).startLesson(0)
	ids := f.fillBoard(1000, 30)

	page := decode[api.BoardChanges](f.host.emit("board:sync", api.BoardSyncCommand{RoomID: f.ID, SpaceID: f.ID, MaxBytes: new(maxBytes)}))

	encoded, err := json.Marshal(page)
	require.NoError(t, err)
	assert.InEpsilon(t, maxBytes, len(encoded), 0.1)
	assert.Equal(t, ids[:page.Revision], listStrokeIDs(page.Strokes))
}

func TestBoardSyncRefusesAPageSizeOutOfRange(t *testing.T) {
	f := startHarness(t).startLesson(0)

	for _, maxBytes := range []int{32<<10 - 1, 256<<10 + 1} {
		f.host.emit("board:sync", api.BoardSyncCommand{RoomID: f.ID, SpaceID: f.ID, MaxBytes: &maxBytes}).requireCode(api.ErrorCodeInvalidRequest)
	}
}

func TestBoardPageAfterAClearHasAnEmptyStrokeList(t *testing.T) {
	f := startHarness(t).startLesson(0)
	f.host.drawStroke()
	f.host.clearBoard().requireOK()

	actual := decode[api.BoardChanges](f.host.emit("board:sync", api.BoardSyncCommand{RoomID: f.ID, SpaceID: f.ID}))

	expected := api.BoardChanges{Revision: 2, LatestRevision: 2, ClearedRevision: 2, Strokes: []api.BoardStroke{}, ErasedRevisions: []int{}}
	assert.Equal(t, expected, actual)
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
