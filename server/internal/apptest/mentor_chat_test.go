package apptest

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klasno/server/internal/api"
)

type mentorThreadFixture struct {
	path            string
	mentor, student *actor
}

func (h *harness) createMentorThread() *mentorThreadFixture {
	f := &mentorThreadFixture{mentor: h.createUser(api.RoleMentor, "Natalia Koval")}
	f.student = h.createUser(api.RoleStudent, "Sofia Kravets", withMentor(f.mentor))
	f.path = "/mentor-threads/" + f.student.listMentorThreads()[0].ID.String()
	return f
}

func (a *actor) listMentorThreads() []api.MentorThread {
	return decode[api.MentorThreadList](a.get("/mentor-threads")).Threads
}

func (f *mentorThreadFixture) sendMessage(sender *actor, text string) reply {
	return sender.post(f.path+"/messages", api.MentorMessageInput{ClientID: uuid.New(), Text: text})
}

func (f *mentorThreadFixture) markRead(reader *actor, sequence int64) {
	reader.request(http.MethodPut, f.path+"/read", api.MentorReadInput{Sequence: sequence}).requireOK()
}

func TestMentorMessageReachesOnlyTheThreadsMembers(t *testing.T) {
	h := startHarness(t)
	f := h.createMentorThread()
	mentor, otherStudent := f.mentor.connect(), h.createUser(api.RoleStudent, "Maksym", withMentor(f.mentor)).connect()

	f.sendMessage(f.student, "Hello").requireOK()

	assert.Equal(t, "Hello", receive[api.ChatMessage](mentor, "mentor:message").Text)
	assert.Empty(t, drain[api.ChatMessage](otherStudent, "mentor:message"))
}

func TestMentorMessageResentWithItsClientIDIsDeliveredOnce(t *testing.T) {
	f := startHarness(t).createMentorThread()
	mentor := f.mentor.connect()
	input := api.MentorMessageInput{ClientID: uuid.New(), Text: "Hello"}

	expected := decode[api.ChatMessage](f.student.post(f.path+"/messages", input))
	actual := decode[api.ChatMessage](f.student.post(f.path+"/messages", input))

	assert.Equal(t, expected, actual)
	assert.Len(t, drain[api.ChatMessage](mentor, "mentor:message"), 1)
}

func TestMentorMessageNeeds1To1000CodePoints(t *testing.T) {
	f := startHarness(t).createMentorThread()

	f.sendMessage(f.student, " ").requireCode(api.ErrorCodeTextEmpty)
	f.sendMessage(f.student, strings.Repeat("😀", 1000)).requireOK()
	f.sendMessage(f.student, strings.Repeat("😀", 1001)).requireCode(api.ErrorCodeTextTooLong)
}

func TestMentorMessagesAreLimitedAfterABurstOf10(t *testing.T) {
	h := startHarness(t)
	f := h.createMentorThread()
	for range 10 {
		f.sendMessage(f.student, "Hello").requireOK()
	}

	f.sendMessage(f.student, "Hello").requireCode(api.ErrorCodeRateLimited)
	h.clock.Advance(500 * time.Millisecond)
	f.sendMessage(f.student, "Hello").requireOK()
}

func TestMentorHistoryPagesBackToTheFirstMessage(t *testing.T) {
	h := startHarness(t)
	f := h.createMentorThread()
	for index := range 51 {
		h.clock.Advance(time.Second)
		f.sendMessage(f.student, fmt.Sprint(index)).requireOK()
	}

	latest := decode[api.ChatPage](f.mentor.get(f.path + "/messages"))
	earlier := decode[api.ChatPage](f.mentor.get(fmt.Sprint(f.path, "/messages?beforeSequence=", latest.Messages[0].Sequence)))

	assert.True(t, latest.HasEarlier)
	require.Len(t, earlier.Messages, 1)
	assert.Equal(t, "0", earlier.Messages[0].Text)
}

func TestMentorUnreadCountCoversThePeersMessagesAfterTheReadPosition(t *testing.T) {
	f := startHarness(t).createMentorThread()
	first := decode[api.ChatMessage](f.sendMessage(f.student, "One"))
	f.sendMessage(f.student, "Two").requireOK()
	f.sendMessage(f.mentor, "Reply").requireOK()

	f.markRead(f.mentor, first.Sequence)

	assert.Equal(t, 1, f.mentor.listMentorThreads()[0].UnreadCount)
}

func TestMentorReadPositionIsAnnouncedAndNeverMovesBack(t *testing.T) {
	f := startHarness(t).createMentorThread()
	first := decode[api.ChatMessage](f.sendMessage(f.student, "One"))
	second := decode[api.ChatMessage](f.sendMessage(f.student, "Two"))
	student := f.student.connect()

	f.markRead(f.mentor, second.Sequence)
	f.markRead(f.mentor, first.Sequence)

	assert.Equal(t, second.Sequence, receiveLatest[api.MentorReadEvent](student, "mentor:read").Sequence)
	assert.Equal(t, second.Sequence, f.student.listMentorThreads()[0].PeerReadSequence)
}

func TestMentorReadPositionDoesNotCoverFutureMessages(t *testing.T) {
	f := startHarness(t).createMentorThread()
	f.sendMessage(f.student, "One").requireOK()
	f.markRead(f.mentor, 1_000_000)

	f.sendMessage(f.student, "Two").requireOK()

	assert.Equal(t, 1, f.mentor.listMentorThreads()[0].UnreadCount)
}

func TestMentorThreadsStartWithTheLatestMessage(t *testing.T) {
	h := startHarness(t)
	f := h.createMentorThread()
	h.createUser(api.RoleStudent, "Anna Melnyk", withMentor(f.mentor))
	expected := decode[api.ChatMessage](f.sendMessage(f.student, "Hello"))

	threads := f.mentor.listMentorThreads()

	require.Len(t, threads, 2)
	assert.Equal(t, &expected, threads[0].LastMessage)
	assert.Equal(t, "Anna Melnyk", threads[1].Peer.DisplayName)
	assert.Nil(t, threads[1].LastMessage)
}

func TestMentorThreadsAreEmptyWithoutAMentor(t *testing.T) {
	assert.Empty(t, startHarness(t).createUser(api.RoleStudent, "Sofia").listMentorThreads())
}

func (f *mentorThreadFixture) replaceMentor() *actor {
	h := f.student.h
	mentor := h.createUser(api.RoleMentor, "Iryna Hnatiuk")
	require.NoError(h.t, h.DB.Exec("UPDATE users SET mentor_id = ? WHERE id = ?", mentor.ID, f.student.ID).Error)
	return mentor
}

func TestMentorWhoIsNewDoesNotSeeTheOldThread(t *testing.T) {
	f := startHarness(t).createMentorThread()
	f.sendMessage(f.student, "Private").requireOK()

	newMentor := f.replaceMentor()

	assert.Nil(t, newMentor.listMentorThreads()[0].LastMessage)
	newMentor.get(f.path + "/messages").requireCode(api.ErrorCodeForbidden)
}

func TestMentorChangeClosesTheOldThread(t *testing.T) {
	f := startHarness(t).createMentorThread()

	f.replaceMentor()

	f.sendMessage(f.student, "Hello").requireCode(api.ErrorCodeMentorChanged)
	f.sendMessage(f.mentor, "Hello").requireCode(api.ErrorCodeMentorChanged)
}

func TestMentorRepliesAreDeletedWithTheirStudent(t *testing.T) {
	h := startHarness(t)
	f := h.createMentorThread()
	f.sendMessage(f.mentor, "Hello, Sofia").requireOK()

	require.NoError(t, h.DB.Exec("DELETE FROM users WHERE id = ?", f.student.ID).Error)

	var messageCount int64
	require.NoError(t, h.DB.Table("chat_messages").Count(&messageCount).Error)
	assert.Zero(t, messageCount)
}
