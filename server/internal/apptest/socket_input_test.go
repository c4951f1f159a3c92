package apptest

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klasno/server/internal/api"
)

func TestBadInputIsRefusedAndReachesNobody(t *testing.T) {
	h := startHarness(t)
	f, other := h.startLesson(1), h.startLesson(0)
	student := f.clients[0]
	for _, testCase := range []struct {
		description, event string
		payload            any
		expected           api.ErrorCode
	}{
		{"blank message", "chat:message", student.newChatCommand(" \n "), api.ErrorCodeTextEmpty},
		{"1001 code points", "chat:message", student.newChatCommand(strings.Repeat("я", 1001)), api.ErrorCodeTextTooLong},
		{"another room", "chat:message", other.host.newChatCommand("Hello"), api.ErrorCodeNotInRoom},
		{"another space", "chat:message", api.ChatMessageCommand{RoomID: f.ID, SpaceID: uuid.New(), Text: "Hello"}, api.ErrorCodeSpaceChanged},
		{"null payload", "chat:message", nil, api.ErrorCodeInvalidRequest},
		{"array payload", "chat:message", []int{1}, api.ErrorCodeInvalidRequest},
		{"missing property", "hand", f.reference, api.ErrorCodeInvalidRequest},
		{"malformed ID", "hand", map[string]any{"roomId": "1", "isRaised": true}, api.ErrorCodeInvalidRequest},
		{"unknown emoji", "reaction", api.ReactionCommand{RoomID: f.ID, Emoji: "💩"}, api.ErrorCodeInvalidRequest},
		{"unknown event", "room:snapshot", f.reference, api.ErrorCodeInvalidRequest},
		{"group size 4", "groups:preview", api.GroupPreviewCommand{RoomID: f.ID, Size: 4}, api.ErrorCodeInvalidRequest},
	} {
		assert.Equal(t, testCase.expected, student.emit(testCase.event, testCase.payload).code, testCase.description)
	}

	for _, name := range []string{"chat:message", "hand", "reaction"} {
		require.Empty(t, drain[any](f.host, name))
		require.Empty(t, drain[any](other.host, name))
	}
}

func TestReservedEventNameDoesNotDisconnectParticipant(t *testing.T) {
	f := startHarness(t).startLesson(1)
	drain[any](f.host, "participant:update")

	f.clients[0].emitWithoutWaiting("error", api.Empty{})
	f.clients[0].emit("time:sync", api.Empty{}).requireOK()

	require.Empty(t, drain[any](f.host, "participant:update"))
}

func TestClosesSocketThatSendsMessageAboveLimit(t *testing.T) {
	f := startHarness(t).startLesson(1)

	f.clients[0].emitWithoutWaiting("chat:message", f.clients[0].newChatCommand(strings.Repeat("x", 64<<10)))

	f.clients[0].waitUntilClosed()
	require.Empty(t, drain[any](f.host, "chat:message"))
}

func TestDisconnectsFloodingClientAfterDeliveringOnlyItsBurst(t *testing.T) {
	f := startHarness(t).startLesson(1)

	for range 500 {
		f.clients[0].emitWithoutWaiting("reaction", api.ReactionCommand{RoomID: f.ID, Emoji: api.EmojiClap})
	}

	f.clients[0].waitUntilClosed()
	require.Len(t, drain[any](f.host, "reaction"), 10)
}
