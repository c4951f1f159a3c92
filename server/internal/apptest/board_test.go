package apptest

import (
	"encoding/json"
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/twpayne/go-polyline"

	"klasno/server/internal/api"
	"klasno/server/internal/room/board"
)

func TestBoardSendsAStrokeToTheSpaceRoundedToFourDecimals(t *testing.T) {
	f := startHarness(t).startLesson(1)
	f.host.emit("board:stroke", f.host.buildStroke(func(command *api.BoardStrokeCommand) {
		command.Points = []float64{0, 0.123449, 0.99996, 0.5}
	})).requireOK()

	stroke := receive[api.BoardStrokeEvent](f.clients[0], "board:stroke").Stroke
	actual, _, err := polyline.Codec{Dim: 2, Scale: 1e4}.DecodeFlatCoords(nil, []byte(stroke.Path))
	require.NoError(t, err)
	assert.InDeltaSlice(t, []float64{0, 0.1234, 1, 0.5}, actual, 1e-9)
	assert.Equal(t, f.teacher.ID, stroke.AuthorID)
}

func TestBoardStoresAResentStrokeOnce(t *testing.T) {
	f := startHarness(t).startLesson(1)
	command := f.clients[0].buildStroke()
	f.clients[0].emit("board:stroke", command).requireOK()
	f.clients[0].emit("board:stroke", command).requireOK()

	assert.Len(t, drain[api.BoardStrokeEvent](f.host, "board:stroke"), 1)
	assert.Equal(t, []uuid.UUID{command.ID}, f.host.loadBoard())
}

func TestBoardDoesNotRestoreAnErasedStrokeThatIsResent(t *testing.T) {
	f := startHarness(t).startLesson(1)
	command := f.clients[0].buildStroke()
	f.clients[0].emit("board:stroke", command).requireOK()
	f.host.eraseStrokes(command.ID).requireOK()
	f.clients[0].emit("board:stroke", command).requireOK()

	assert.Empty(t, f.host.loadBoard())
}

func TestBoardRelaysADraftToOthersWithoutStoringIt(t *testing.T) {
	f := startHarness(t).startLesson(1)
	f.host.emit("board:draft", f.host.buildDraft()).requireOK()

	assert.Len(t, drain[api.BoardDraftEvent](f.clients[0], "board:draft"), 1)
	assert.Empty(t, drain[api.BoardDraftEvent](f.host, "board:draft"))
	assert.Empty(t, f.host.loadBoard())
}

func TestBoardErasesNothingIfOneStrokeHasAnotherAuthor(t *testing.T) {
	f := startHarness(t).startLesson(2)
	expected := []uuid.UUID{f.clients[0].drawStroke(), f.clients[1].drawStroke()}

	f.clients[0].eraseStrokes(expected...).requireCode(api.ErrorCodeStrokeNotOwned)
	assert.Equal(t, expected, f.host.loadBoard())
}

func TestBoardLetsTheAuthorAndTheHostErase(t *testing.T) {
	f := startHarness(t).startLesson(1)
	student := f.clients[0]
	first, second, third := student.drawStroke(), student.drawStroke(), student.drawStroke()

	student.eraseStrokes(first).requireOK()
	f.host.eraseStrokes(third, first, uuid.New()).requireOK()
	assert.Equal(t, []uuid.UUID{second}, student.loadBoard())
}

func TestBoardRefusesAStudentsClear(t *testing.T) {
	f := startHarness(t).startLesson(1)
	expected := []uuid.UUID{f.host.drawStroke()}

	f.clients[0].clearBoard().requireCode(api.ErrorCodeHostOnly)
	assert.Equal(t, expected, f.host.loadBoard())
}

func TestBoardLockStopsStudentsButNotTheHost(t *testing.T) {
	f := startHarness(t).startLesson(1)
	student := f.clients[0]
	strokeID := student.drawStroke()
	f.host.emit("moderation:lock", api.LockCommand{RoomID: f.ID, Target: api.LockTargetBoard, IsLocked: true}).requireOK()

	student.emit("board:stroke", student.buildStroke()).requireCode(api.ErrorCodeLocked)
	student.emit("board:draft", student.buildDraft()).requireCode(api.ErrorCodeLocked)
	student.eraseStrokes(strokeID).requireCode(api.ErrorCodeLocked)
	assert.Equal(t, []uuid.UUID{strokeID, f.host.drawStroke()}, student.loadBoard())
}

func TestBoardOpensForStudentsAndLateJoiners(t *testing.T) {
	f := startHarness(t).startLesson(1)
	f.host.setBoardOpen(true).requireOK()

	assert.NotNil(t, receive[api.BoardOpenEvent](f.clients[0], "board:open").OpenedAt)
	assert.NotNil(t, f.joinLate().snapshot.Board.OpenedAt)
}

func TestBoardClosesForStudentsAndLateJoiners(t *testing.T) {
	f := startHarness(t).startLesson(1)
	f.host.setBoardOpen(true).requireOK()
	f.host.setBoardOpen(false).requireOK()

	assert.Nil(t, receiveLatest[api.BoardOpenEvent](f.clients[0], "board:open").OpenedAt)
	assert.Nil(t, f.joinLate().snapshot.Board.OpenedAt)
}

func TestBoardIsOpenedByAStudentOnlyInAGroup(t *testing.T) {
	f := startHarness(t).startLesson(2)
	f.clients[0].setBoardOpen(true).requireCode(api.ErrorCodeHostOnly)
	f.startGroups(f.clients)

	f.clients[0].setBoardOpen(true).requireOK()
	assert.NotNil(t, receive[api.BoardOpenEvent](f.clients[1], "board:open").OpenedAt)
}

func TestBoardOfOneGroupNeverReachesAnother(t *testing.T) {
	f := startHarness(t).startLesson(4)
	f.startGroups(f.clients[:2], f.clients[2:])
	author, partner, outsider := f.clients[0], f.clients[1], f.clients[2]
	author.emit("board:draft", author.buildDraft()).requireOK()
	strokeID := author.drawStroke()

	assert.Equal(t, []uuid.UUID{strokeID}, partner.loadBoard())
	for _, other := range []*client{outsider, f.host} {
		assert.Empty(t, drain[api.BoardStrokeEvent](other, "board:stroke"))
		assert.Empty(t, drain[api.BoardDraftEvent](other, "board:draft"))
		assert.Empty(t, other.loadBoard())
	}
}

func TestBoardRefusesCommandsThatNameAnotherGroup(t *testing.T) {
	f := startHarness(t).startLesson(4)
	f.startGroups(f.clients[:2], f.clients[2:])
	member, outsider := f.clients[0], f.clients[2]

	outsider.emit("board:sync", api.BoardSyncCommand{RoomID: f.ID, SpaceID: member.snapshot.SpaceID}).requireCode(api.ErrorCodeSpaceChanged)
	outsider.emit("board:stroke", member.buildStroke()).requireCode(api.ErrorCodeSpaceChanged)
	outsider.emit("board:draft", member.buildDraft()).requireCode(api.ErrorCodeSpaceChanged)
}

func TestBoardOfTheMainRoomIsIntactAfterReturnAll(t *testing.T) {
	f := startHarness(t).startLesson(2)
	expected := []uuid.UUID{f.host.drawStroke()}
	f.startGroups(f.clients)
	f.clients[0].drawStroke()
	f.host.emit("groups:return", f.reference).requireOK()

	assert.Equal(t, expected, listStrokeIDs(f.clients[0].receiveSnapshot().Board.Changes.Strokes))
}

func TestBoardRefusesAStrokeForAnotherRoom(t *testing.T) {
	h := startHarness(t)
	f, other := h.startLesson(1), h.startLesson(0)

	f.clients[0].emit("board:stroke", other.host.buildStroke()).requireCode(api.ErrorCodeNotInRoom)
	assert.Empty(t, other.host.loadBoard())
}

func TestBoardRefusesMalformedStrokes(t *testing.T) {
	f := startHarness(t).startLesson(1)
	const pen, text = `"tool":"pen","color":"red","size":1,`, `"tool":"text","color":"red","size":1,"points":[0,0],`
	for properties, expected := range map[string]api.ErrorCode{
		pen + `"points":[]`:                                          api.ErrorCodeInvalidRequest,
		pen + `"points":[0.1,0.2,0.3]`:                               api.ErrorCodeInvalidRequest,
		pen + `"points":[0.1,null]`:                                  api.ErrorCodeInvalidRequest, // JSON.stringify(NaN)
		pen + `"points":[0.1,"Infinity"]`:                            api.ErrorCodeInvalidRequest,
		pen + `"points":[0.1,1e308]`:                                 api.ErrorCodeInvalidRequest,
		pen + `"points":[-0.001,0.5]`:                                api.ErrorCodeInvalidRequest,
		pen + `"points":[0,0` + strings.Repeat(",0,0", 500) + `]`:    api.ErrorCodeInvalidRequest,
		pen + `"points":[0,0],"text":"a"`:                            api.ErrorCodeInvalidRequest,
		pen + `"points":[0,0,1,1],"shape":"line"`:                    api.ErrorCodeInvalidRequest,
		`"tool":"shape","color":"red","size":1,"points":[0,0,1,1]`:   api.ErrorCodeInvalidRequest,
		`"tool":"pen","color":"transparent","size":1,"points":[0,0]`: api.ErrorCodeInvalidRequest,
		`"tool":"pen","color":"red","size":4,"points":[0,0]`:         api.ErrorCodeInvalidRequest,
		text + `"text":" \n"`:                                        api.ErrorCodeTextEmpty,
		text + `"text":"` + strings.Repeat("😀", 201) + `"`:           api.ErrorCodeTextTooLong,
	} {
		payload := fmt.Sprintf(`{"roomId":%q,"spaceId":%[1]q,"id":%q,%s}`, f.ID, uuid.New(), properties)
		assert.Equal(t, expected, f.clients[0].emit("board:stroke", json.RawMessage(payload)).code, properties)
	}
	assert.Empty(t, drain[api.BoardStrokeEvent](f.host, "board:stroke"))
	assert.Empty(t, f.host.loadBoard())
}

func TestBoardAcceptsStrokesAtTheLimits(t *testing.T) {
	f := startHarness(t).startLesson(0)
	f.host.emit("board:stroke", f.host.buildStroke(func(command *api.BoardStrokeCommand) {
		command.Points = make([]float64, 1000)
	})).requireOK()
	f.host.emit("board:stroke", f.host.buildStroke(func(command *api.BoardStrokeCommand) {
		command.Tool, command.Points, command.Text = api.BoardToolText, []float64{1, 1}, new(strings.Repeat("😀", 200))
	})).requireOK()

	assert.Len(t, f.host.loadBoard(), 2)
}

func TestBoardLimitsAFloodToItsSender(t *testing.T) {
	f := startHarness(t).startLesson(2)
	for range 40 {
		f.clients[0].drawStroke()
	}
	f.clients[0].emit("board:stroke", f.clients[0].buildStroke()).requireCode(api.ErrorCodeRateLimited)

	f.clients[1].drawStroke()
	assert.Len(t, f.host.loadBoard(), 41)
}

func TestBoardHoldsAtMost5000VisibleStrokes(t *testing.T) {
	f := startHarness(t).startLesson(0)
	ids := f.fillBoard(4999, 2)
	f.host.drawStroke()
	f.host.emit("board:stroke", f.host.buildStroke()).requireCode(api.ErrorCodeBoardFull)

	f.host.eraseStrokes(ids[0]).requireOK()
	f.host.emit("board:stroke", f.host.buildStroke()).requireOK()
}

func TestBoardHistoryKeepsDeletedStrokesWithTheirTimes(t *testing.T) {
	h := startHarness(t)
	f := h.startLesson(0)
	f.host.eraseStrokes(f.host.drawStroke()).requireOK()
	clearedID := f.host.drawStroke()
	h.clock.Advance(time.Second)
	from := h.clock.Now()
	h.clock.Advance(time.Second)
	f.host.clearBoard().requireOK()
	to := h.clock.Now()
	h.clock.Advance(time.Second)
	f.host.drawStroke()

	entries, err := board.ListHistory(t.Context(), h.DB, f.ID, from, to)
	require.NoError(t, err)
	require.Len(t, entries, 1)
	assert.Equal(t, clearedID, entries[0].Stroke.ID)
	assert.WithinDuration(t, to, *entries[0].DeletedAt, 0)
}
