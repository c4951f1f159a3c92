package apptest

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"klasno/server/internal/api"
	"klasno/server/internal/event"
)

// requireChatDelivery sends a message from the host and waits until the recipient has it.
func (f *lessonFixture) requireChatDelivery(recipient *client, text string) {
	f.host.emit("chat:message", api.ChatMessageCommand{RoomID: f.ID, SpaceID: f.ID, ClientID: uuid.New(), Text: text}).requireOK()
	require.Equal(f.host.h.t, text, receive[api.ChatMessage](recipient, "chat:message").Text)
}

func TestAClientThatStopsReadingDoesNotBlockTheOthers(t *testing.T) {
	h := startHarness(t)
	f := h.startLesson(2)
	stalled, classmate := f.clients[0], f.clients[1]
	// The client's read loop needs this mutex for each packet.
	stalled.mutex.Lock()
	defer stalled.mutex.Unlock()
	// 16 MiB exceed the kernel's socket buffers, so the server's next write to this client blocks.
	for range 256 {
		h.Events.Publish("padding", strings.Repeat("x", 64<<10), event.UserChannel(stalled.ID))
	}

	for index := range 10 {
		f.requireChatDelivery(classmate, fmt.Sprint("Message ", index))
	}
}

func TestAFloodingClientDoesNotBlockTheOthers(t *testing.T) {
	f := startHarness(t).startLesson(2)
	flooder, classmate := f.clients[0], f.clients[1]

	for index := range 10 {
		for range 500 {
			flooder.emitWithoutWaiting("reaction", api.ReactionCommand{RoomID: f.ID, Emoji: api.EmojiClap})
		}
		f.requireChatDelivery(classmate, fmt.Sprint("Message ", index))
	}

	flooder.waitUntilClosed()
	require.Len(t, drain[api.ReactionEvent](classmate, "reaction"), 10, "only the burst reaches the class")
}

func TestJoiningAndLeavingAThousandTimesLeaksNoGoroutine(t *testing.T) {
	h := startSerialHarness(t)
	f := h.createLesson(1)
	f.teacher.post(f.path+"/open", nil).requireOK()
	expectedGoroutines := []goleak.Option{
		goleak.IgnoreCurrent(),
		// The pool of idle connections to the media server is bounded.
		goleak.IgnoreAnyFunction("net/http.(*persistConn).readLoop"),
		goleak.IgnoreAnyFunction("net/http.(*persistConn).writeLoop"),
	}

	for index := range 1000 {
		c := f.students[0].join(f.ID)
		// Every second client disappears without a leave, as a force-closed app does.
		if index%2 == 0 {
			c.emit("room:leave", f.reference).requireOK()
		}
		c.dropConnection()
	}

	err := goleak.Find(expectedGoroutines...)
	for deadline := time.Now().Add(waitTimeout); err != nil && time.Now().Before(deadline); {
		err = goleak.Find(expectedGoroutines...)
	}
	require.NoError(t, err)
}
