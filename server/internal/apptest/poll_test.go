package apptest

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"klasno/server/internal/api"
)

func (f *lessonFixture) buildPoll() api.PollOpenCommand {
	return api.PollOpenCommand{RoomID: f.ID, PollID: uuid.New(), Question: "How long is the hypotenuse?", Options: []string{"10", "12", "14"}}
}

func (f *lessonFixture) openPoll() api.PollReference {
	command := f.buildPoll()
	f.host.emit("poll:open", command).requireOK()
	return api.PollReference{RoomID: f.ID, PollID: command.PollID}
}

func buildVote(poll api.PollReference, optionIndex int) api.PollVoteCommand {
	return api.PollVoteCommand{RoomID: poll.RoomID, PollID: poll.PollID, OptionIndex: optionIndex}
}

// closePollAndCount returns the final counts as the host receives them.
func (f *lessonFixture) closePollAndCount(poll api.PollReference) []int {
	f.host.emit("poll:close", poll).requireOK()
	return receive[api.PollResultsEvent](f.host, "poll:close").VoteCounts
}

func TestPollKeepsTheFirstVote(t *testing.T) {
	f := startHarness(t).startLesson(2)
	poll := f.openPoll()
	f.clients[0].emit("poll:vote", buildVote(poll, 1)).requireOK()

	f.clients[0].emit("poll:vote", buildVote(poll, 2)).requireCode(api.ErrorCodeAlreadyVoted)
	assert.Equal(t, []int{0, 1, 0}, f.closePollAndCount(poll))
}

func TestPollAnswersAResentVoteWithTheSameResults(t *testing.T) {
	f := startHarness(t).startLesson(1)
	vote := buildVote(f.openPoll(), 1)
	expected := decode[api.Poll](f.clients[0].emit("poll:vote", vote).requireOK())

	assert.Equal(t, &[]int{0, 1, 0}, expected.VoteCounts)
	assert.Equal(t, expected, decode[api.Poll](f.clients[0].emit("poll:vote", vote).requireOK()))
}

func TestPollCounts20ConcurrentVotesOfOneStudentOnce(t *testing.T) {
	f := startHarness(t).startLesson(1)
	poll := f.openPoll()
	// One socket's events run in order, so each vote gets its own socket. Each joins and votes
	// without waiting, which leaves the order across sockets to the server.
	sockets := make([]*client, 20)
	for index := range sockets {
		sockets[index] = f.students[0].connect()
	}
	for index, socket := range sockets {
		socket.emitWithoutWaiting("room:join", api.JoinCommand{RoomID: f.ID, DeviceID: socket.deviceID})
		socket.emitWithoutWaiting("poll:vote", buildVote(poll, index%3))
	}
	for _, socket := range sockets {
		socket.emit("time:sync", api.Empty{}).requireOK()
	}

	assert.ElementsMatch(t, []int{1, 0, 0}, f.closePollAndCount(poll))
}

func TestPollCountsTheSimultaneousVotesOfAClass(t *testing.T) {
	f := startHarness(t).startLesson(24)
	poll := f.openPoll()
	for index, student := range f.clients {
		student.emitWithoutWaiting("poll:vote", buildVote(poll, index%3))
	}
	for _, student := range f.clients {
		student.emit("time:sync", api.Empty{}).requireOK()
	}

	assert.Equal(t, []int{8, 8, 8}, receiveLatest[api.PollResultsEvent](f.host, "poll:vote").VoteCounts)
}

func TestPollHidesCountsFromAStudentWhoHasNotVoted(t *testing.T) {
	f := startHarness(t).startLesson(2)
	f.clients[0].emit("poll:vote", buildVote(f.openPoll(), 0)).requireOK()

	assert.Nil(t, receive[api.PollEvent](f.clients[1], "poll:open").Poll.VoteCounts)
	assert.Empty(t, drain[api.PollResultsEvent](f.clients[1], "poll:vote"))
	assert.Nil(t, f.students[1].join(f.ID).snapshot.Poll.VoteCounts)
}

func TestPollUpdatesTheResultsOfAStudentWhoHasVoted(t *testing.T) {
	f := startHarness(t).startLesson(2)
	poll := f.openPoll()
	f.clients[0].emit("poll:vote", buildVote(poll, 0)).requireOK()
	f.clients[1].emit("poll:vote", buildVote(poll, 2)).requireOK()

	assert.Equal(t, []int{1, 0, 1}, receiveLatest[api.PollResultsEvent](f.clients[0], "poll:vote").VoteCounts)
}

func TestPollSendsTheResultsToEveryoneAtTheClose(t *testing.T) {
	f := startHarness(t).startLesson(2)
	poll := f.openPoll()
	f.clients[0].emit("poll:vote", buildVote(poll, 0)).requireOK()
	f.host.emit("poll:close", poll).requireOK()

	assert.Equal(t, []int{1, 0, 0}, receive[api.PollResultsEvent](f.clients[1], "poll:close").VoteCounts)
	assert.Equal(t, &[]int{1, 0, 0}, f.joinLate().snapshot.Poll.VoteCounts)
}

func TestPollRejectsAVoteAfterTheClose(t *testing.T) {
	f := startHarness(t).startLesson(1)
	poll := f.openPoll()
	f.host.emit("poll:close", poll).requireOK()

	f.clients[0].emit("poll:vote", buildVote(poll, 0)).requireCode(api.ErrorCodePollClosed)
}

func TestPollAcceptsTheVoteOfAStudentWhoJoinsDuringIt(t *testing.T) {
	f := startHarness(t).startLesson(0)
	poll := f.openPoll()
	late := f.joinLate()

	late.emit("poll:vote", api.PollVoteCommand{RoomID: f.ID, PollID: late.snapshot.Poll.ID, OptionIndex: 2}).requireOK()
	assert.Equal(t, []int{0, 0, 1}, f.closePollAndCount(poll))
}

func TestPollKeepsAVoteAcrossAServerRestart(t *testing.T) {
	h := startHarness(t)
	f := h.startLesson(1)
	expected := decode[api.Poll](f.clients[0].emit("poll:vote", buildVote(f.openPoll(), 2)).requireOK())
	h.restart()

	assert.Equal(t, &expected, f.students[0].join(f.ID).snapshot.Poll)
}

func TestPollAllowsOneOpenPollAtATime(t *testing.T) {
	f := startHarness(t).startLesson(0)
	first := f.openPoll()
	f.host.emit("poll:open", f.buildPoll()).requireCode(api.ErrorCodePollAlreadyOpen)

	f.host.emit("poll:close", first).requireOK()
	assert.Equal(t, f.openPoll().PollID, f.joinLate().snapshot.Poll.ID)
}

func TestPollOpensOnceWhenTheCommandIsResent(t *testing.T) {
	f := startHarness(t).startLesson(1)
	command := f.buildPoll()
	f.host.emit("poll:open", command).requireOK()
	f.host.emit("poll:open", command).requireOK()

	assert.Len(t, drain[api.PollEvent](f.clients[0], "poll:open"), 1)
}

func TestPollClosesWhenGroupsStart(t *testing.T) {
	f := startHarness(t).startLesson(2)
	f.openPoll()
	f.startGroups(f.clients)

	assert.Equal(t, api.PollStatusClosed, f.clients[0].snapshot.Poll.Status)
}

func TestPollRefusesTheHostsVote(t *testing.T) {
	f := startHarness(t).startLesson(0)
	f.host.emit("poll:vote", buildVote(f.openPoll(), 0)).requireCode(api.ErrorCodeForbidden)
}

func TestPollRefusesAStudentsOpenAndClose(t *testing.T) {
	f := startHarness(t).startLesson(1)
	f.clients[0].emit("poll:open", f.buildPoll()).requireCode(api.ErrorCodeHostOnly)
	f.clients[0].emit("poll:close", f.openPoll()).requireCode(api.ErrorCodeHostOnly)

	assert.Equal(t, api.PollStatusOpen, f.joinLate().snapshot.Poll.Status)
}

func TestPollRefusesAnOptionIndexOutOfRange(t *testing.T) {
	f := startHarness(t).startLesson(1)
	poll := f.openPoll()
	for _, optionIndex := range []int{-1, 3, 6} {
		f.clients[0].emit("poll:vote", buildVote(poll, optionIndex)).requireCode(api.ErrorCodeInvalidRequest)
	}
	assert.Equal(t, []int{0, 0, 0}, f.closePollAndCount(poll))
}

func TestPollRefusesAVoteInAnotherRoomsPoll(t *testing.T) {
	h := startHarness(t)
	f, other := h.startLesson(1), h.startLesson(0)
	poll := other.openPoll()

	f.clients[0].emit("poll:vote", buildVote(poll, 0)).requireCode(api.ErrorCodeNotInRoom)
	f.clients[0].emit("poll:vote", api.PollVoteCommand{RoomID: f.ID, PollID: poll.PollID}).requireCode(api.ErrorCodeNotFound)
	assert.Equal(t, []int{0, 0, 0}, other.closePollAndCount(poll))
}

func TestPollRefusesInvalidQuestionsAndOptions(t *testing.T) {
	f := startHarness(t).startLesson(1)
	for name, testCase := range map[string]struct {
		question string
		options  []string
		expected api.ErrorCode
	}{
		"1 option":         {"Why?", []string{"a"}, api.ErrorCodeInvalidRequest},
		"7 options":        {"Why?", strings.Split("abcdefg", ""), api.ErrorCodeInvalidRequest},
		"blank question":   {" ", []string{"a", "b"}, api.ErrorCodeTextEmpty},
		"blank option":     {"Why?", []string{"a", "\n"}, api.ErrorCodeTextEmpty},
		"long question":    {strings.Repeat("я", 201), []string{"a", "b"}, api.ErrorCodeTextTooLong},
		"long option":      {"Why?", []string{"a", strings.Repeat("я", 101)}, api.ErrorCodeTextTooLong},
		"duplicate option": {"Why?", []string{"a", " a "}, api.ErrorCodePollDuplicateOption},
	} {
		command := api.PollOpenCommand{RoomID: f.ID, PollID: uuid.New(), Question: testCase.question, Options: testCase.options}
		assert.Equal(t, testCase.expected, f.host.emit("poll:open", command).code, name)
	}
	assert.Empty(t, drain[api.PollEvent](f.clients[0], "poll:open"))
}

func TestPollStoresTextAtTheLimitsUnchanged(t *testing.T) {
	f := startHarness(t).startLesson(0)
	command := f.buildPoll()
	command.Question = strings.Repeat("😀", 200)
	command.Options = []string{strings.Repeat("ї", 100), `"a"`, `\`, "<b>", "{}", "NULL"}
	f.host.emit("poll:open", command).requireOK()

	actual := f.joinLate().snapshot.Poll
	assert.Equal(t, command.Question, actual.Question)
	assert.Equal(t, command.Options, actual.Options)
}
