package apptest

import (
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"klasno/server/internal/api"
)

func (c *client) newChatCommand(text string) api.ChatMessageCommand {
	return api.ChatMessageCommand{RoomID: c.snapshot.RoomID, SpaceID: c.snapshot.SpaceID, ClientID: uuid.New(), Text: text}
}

func (c *client) sendChat(text string) reply { return c.emit("chat:message", c.newChatCommand(text)) }

func listTexts(messages []api.ChatMessage) []string {
	var texts []string
	for _, message := range messages {
		texts = append(texts, message.Text)
	}
	return texts
}

func TestDeliversTrimmedMessage(t *testing.T) {
	f := startHarness(t).startLesson(1)

	f.clients[0].sendChat("\u00a0 <b>Привіт</b>\r\n'; --\x00 \n").requireOK()

	require.Equal(t, "<b>Привіт</b>\n'; --", receive[api.ChatMessage](f.host, "chat:message").Text)
}

func TestAcceptsMessageOfThousandCodePoints(t *testing.T) {
	startHarness(t).startLesson(1).clients[0].sendChat(strings.Repeat("😀", 1000) + "  ").requireOK()
}

func TestResendAfterReconnectIsStoredAndDeliveredOnce(t *testing.T) {
	f := startHarness(t).startLesson(1)
	command := f.clients[0].newChatCommand("Hello")
	expected := decode[api.ChatMessage](f.clients[0].emit("chat:message", command))

	actual := decode[api.ChatMessage](f.students[0].join(f.ID).emit("chat:message", command))

	require.Equal(t, expected, actual)
	require.Len(t, drain[api.ChatMessage](f.host, "chat:message"), 1)
}

func TestSameClientIDFromAnotherSenderIsAnotherMessage(t *testing.T) {
	f := startHarness(t).startLesson(2)
	command := f.clients[0].newChatCommand("Hello")

	f.clients[0].emit("chat:message", command).requireOK()
	f.clients[1].emit("chat:message", command).requireOK()

	require.Len(t, drain[api.ChatMessage](f.host, "chat:message"), 2)
}

func TestHistoryContinuesFromSnapshot(t *testing.T) {
	h := startHarness(t)
	f := h.startLesson(0)
	var expected []string
	for index := range 60 {
		h.clock.Advance(time.Second)
		expected = append(expected, strconv.Itoa(index))
		f.host.sendChat(expected[index]).requireOK()
	}
	late := f.joinLate()
	latest := late.snapshot.Chat

	earlier := decode[api.ChatPage](late.emit("chat:history", api.ChatHistoryCommand{RoomID: f.ID, BeforeSequence: latest.Messages[0].Sequence}))

	require.True(t, latest.HasEarlier)
	require.False(t, earlier.HasEarlier)
	require.Equal(t, expected, listTexts(append(earlier.Messages, latest.Messages...)))
}

func TestDeletedMessageIsAbsentFromLaterSnapshots(t *testing.T) {
	f := startHarness(t).startLesson(1)
	deleted := decode[api.ChatMessage](f.clients[0].sendChat("Deleted"))
	f.clients[0].sendChat("Kept").requireOK()

	f.host.emit("chat:delete", api.ChatMessageReference{RoomID: f.ID, MessageID: deleted.ID}).requireOK()

	require.Equal(t, []string{"Kept"}, listTexts(f.joinLate().snapshot.Chat.Messages))
}

func TestResendDoesNotRestoreDeletedMessage(t *testing.T) {
	f := startHarness(t).startLesson(1)
	command := f.clients[0].newChatCommand("Deleted")
	message := decode[api.ChatMessage](f.clients[0].emit("chat:message", command))
	f.host.emit("chat:delete", api.ChatMessageReference{RoomID: f.ID, MessageID: message.ID}).requireOK()

	f.clients[0].emit("chat:message", command).requireCode(api.ErrorCodeNotFound)
}

func TestHostCannotDeleteMessageOfAnotherLesson(t *testing.T) {
	h := startHarness(t)
	own, other := h.startLesson(0), h.startLesson(0)
	message := decode[api.ChatMessage](other.host.sendChat("Hello"))

	own.host.emit("chat:delete", api.ChatMessageReference{RoomID: own.ID, MessageID: message.ID}).requireCode(api.ErrorCodeNotFound)
}

func TestLimitsChatToBurstOfTenThenTwoPerSecond(t *testing.T) {
	h := startHarness(t)
	student := h.startLesson(1).clients[0]
	countAccepted := func() (acceptedCount int) {
		for student.sendChat("Hello").code != api.ErrorCodeRateLimited {
			acceptedCount++
		}
		return acceptedCount
	}

	require.Equal(t, 10, countAccepted())
	h.clock.Advance(time.Second)
	require.Equal(t, 2, countAccepted())
}
