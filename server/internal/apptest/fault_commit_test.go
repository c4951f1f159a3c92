package apptest

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"klasno/server/internal/api"
	"klasno/server/internal/postgres/postgrestest"
)

// commitFaultHarness runs a server whose PostgreSQL connections pass through a proxy.
type commitFaultHarness struct {
	*harness
	proxy *postgrestest.Proxy
}

func startCommitFaultHarness(t *testing.T) commitFaultHarness {
	t.Parallel()
	proxy := postgrestest.StartProxy(t, databases.Acquire(t))
	return commitFaultHarness{harness: startSerialHarness(t, map[string]string{"DATABASE_URL": proxy.URL}), proxy: proxy}
}

// resendAfterLostCommit sends a command whose write, which PostgreSQL completes with commandTag, is
// committed but reported as failed. It then resends the command twice.
func (h commitFaultHarness) resendAfterLostCommit(commandTag string, send func() reply) {
	h.t.Helper()
	h.proxy.DropNextCommitReply(commandTag)
	send().requireCode(api.ErrorCodeUnavailable)
	send().requireOK()
	send().requireOK()
}

func TestResendPublishesAChatMessageWhoseCommitReplyWasLost(t *testing.T) {
	h := startCommitFaultHarness(t)
	f := h.startLesson(1)
	command := f.clients[0].newChatCommand("Hello")

	h.resendAfterLostCommit("INSERT 0 1", func() reply { return f.clients[0].emit("chat:message", command) })

	require.Equal(t, []string{"Hello"}, listTexts(drain[api.ChatMessage](f.host, "chat:message")))
}

func TestResendPublishesAMentorMessageWhoseCommitReplyWasLost(t *testing.T) {
	h := startCommitFaultHarness(t)
	f := h.createMentorThread()
	mentor := f.mentor.connect()
	input := api.MentorMessageInput{ClientID: uuid.New(), Text: "Hello"}

	h.resendAfterLostCommit("INSERT 0 1", func() reply { return f.student.post(f.path+"/messages", input) })

	require.Equal(t, []string{"Hello"}, listTexts(drain[api.ChatMessage](mentor, "mentor:message")))
}

func TestResendPublishesAHandWhoseCommitReplyWasLost(t *testing.T) {
	h := startCommitFaultHarness(t)
	f := h.startLesson(1)

	h.resendAfterLostCommit("INSERT 0 1", func() reply {
		return f.clients[0].emit("hand", api.HandCommand{RoomID: f.ID, IsRaised: true})
	})

	require.Equal(t, []uuid.UUID{f.clients[0].ID}, f.host.receiveHandOrder())
}

func TestResendPublishesAPollWhoseCommitReplyWasLost(t *testing.T) {
	h := startCommitFaultHarness(t)
	f := h.startLesson(1)
	command := f.buildPoll()

	h.resendAfterLostCommit("INSERT 0 1", func() reply { return f.host.emit("poll:open", command) })

	require.Len(t, drain[api.PollEvent](f.clients[0], "poll:open"), 1)
}

func TestResendPublishesAVoteWhoseCommitReplyWasLost(t *testing.T) {
	h := startCommitFaultHarness(t)
	f := h.startLesson(1)
	vote := buildVote(f.openPoll(), 1)

	h.resendAfterLostCommit("INSERT 0 1", func() reply { return f.clients[0].emit("poll:vote", vote) })

	require.Equal(t, []int{0, 1, 0}, receiveLatest[api.PollResultsEvent](f.host, "poll:vote").VoteCounts)
}

func TestResendPublishesAPollCloseWhoseCommitReplyWasLost(t *testing.T) {
	h := startCommitFaultHarness(t)
	f := h.startLesson(1)
	poll := f.openPoll()

	h.resendAfterLostCommit("UPDATE 1", func() reply { return f.host.emit("poll:close", poll) })

	require.Len(t, drain[api.PollResultsEvent](f.clients[0], "poll:close"), 1)
}

func TestResendPublishesAVideoStopWhoseCommitReplyWasLost(t *testing.T) {
	h := startCommitFaultHarness(t)
	f := h.startLesson(1)
	video := f.startVideo(sharedVideoURL)

	h.resendAfterLostCommit("DELETE 1", func() reply { return f.host.emit("video:stop", video) })

	require.Nil(t, f.clients[0].receiveVideo())
}
