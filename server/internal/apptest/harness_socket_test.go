package apptest

import (
	"encoding/json"
	"fmt"
	"slices"
	"strconv"
	"strings"
	"sync"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"klasno/server/internal/api"
)

// socketDialer offers compression, as browsers and Android do.
var socketDialer = websocket.Dialer{HandshakeTimeout: waitTimeout, EnableCompression: true}

// client speaks the Socket.IO wire protocol directly, so that tests see events in their exact
// order and can send malformed packets.
type client struct {
	*actor
	socket *websocket.Conn
	// snapshot is the one received by the last join or receiveSnapshot.
	snapshot api.RoomSnapshot

	mutex            sync.Mutex
	lastPacketID     int
	acknowledgements map[int]json.RawMessage
	events           []receivedEvent
	isClosed         bool
}

type receivedEvent struct {
	name    string
	payload json.RawMessage
}

func (a *actor) connect() *client {
	a.h.t.Helper()
	c, code := a.tryConnect()
	require.Empty(a.h.t, code)
	return c
}

// tryConnect returns the error code of a rejected handshake.
func (a *actor) tryConnect() (*client, api.ErrorCode) {
	t := a.h.t
	socket, response, err := socketDialer.Dial("ws"+strings.TrimPrefix(a.h.url, "http")+"/socket.io/?EIO=4&transport=websocket", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = socket.Close() })
	_, _, err = socket.ReadMessage()
	require.NoError(t, err)
	require.NoError(t, socket.WriteMessage(websocket.TextMessage, fmt.Appendf(nil, `40{"token":%q}`, a.accessToken)))
	_, packet, err := socket.ReadMessage()
	require.NoError(t, err)
	if rejection, isRejected := strings.CutPrefix(string(packet), "44"); isRejected {
		var failure struct{ Data api.Error }
		require.NoError(t, json.Unmarshal([]byte(rejection), &failure))
		return nil, failure.Data.Code
	}
	c := &client{actor: a, socket: socket, acknowledgements: map[int]json.RawMessage{}}
	go c.readPackets()
	return c, ""
}

func (c *client) readPackets() {
	for {
		_, message, err := c.socket.ReadMessage()
		c.mutex.Lock()
		if c.isClosed = err != nil; !c.isClosed {
			c.handlePacket(string(message))
		}
		c.mutex.Unlock()
		if err != nil {
			return
		}
	}
}

func (c *client) handlePacket(packet string) {
	prefix, body, _ := strings.Cut(packet, "[")
	var elements []json.RawMessage
	_ = json.Unmarshal([]byte("["+body), &elements)
	switch {
	case packet == "2":
		_ = c.socket.WriteMessage(websocket.TextMessage, []byte("3"))
	case prefix == "42":
		c.events = append(c.events, receivedEvent{name: strings.Trim(string(elements[0]), `"`), payload: elements[1]})
	case strings.HasPrefix(prefix, "43"):
		packetID, _ := strconv.Atoi(prefix[2:])
		c.acknowledgements[packetID] = elements[0]
	}
}

// emit sends an event and waits for its acknowledgement. A json.RawMessage payload is sent as is.
func (c *client) emit(name string, payload any) reply {
	c.h.t.Helper()
	packetID := c.emitWithoutWaiting(name, payload)
	var encoded json.RawMessage
	c.waitLocked("the acknowledgement of "+name, func() bool {
		encoded = c.acknowledgements[packetID]
		return encoded != nil || c.isClosed
	})
	require.NotNil(c.h.t, encoded, "the socket closed before acknowledging %s", name)
	var acknowledgement struct {
		Data  json.RawMessage
		Error api.Error
	}
	require.NoError(c.h.t, json.Unmarshal(encoded, &acknowledgement))
	if acknowledgement.Error.Code != "" {
		return reply{t: c.h.t, body: encoded, code: acknowledgement.Error.Code}
	}
	return reply{t: c.h.t, body: acknowledgement.Data}
}

func (c *client) emitWithoutWaiting(name string, payload any) (packetID int) {
	encoded, err := json.Marshal([]any{name, payload})
	require.NoError(c.h.t, err)
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.lastPacketID++
	_ = c.socket.WriteMessage(websocket.TextMessage, fmt.Appendf(nil, "42%d%s", c.lastPacketID, encoded)) // emit reports a closed socket
	return c.lastPacketID
}

// receive waits for the oldest unread event called name and consumes it.
func receive[T any](c *client, name string) T {
	c.h.t.Helper()
	var encoded json.RawMessage
	c.waitLocked("event "+name, func() bool {
		index := slices.IndexFunc(c.events, func(event receivedEvent) bool { return event.name == name })
		if index >= 0 {
			encoded = c.events[index].payload
			c.events = slices.Delete(c.events, index, index+1)
		}
		return index >= 0
	})
	return decode[T](reply{t: c.h.t, body: encoded})
}

// drain consumes every event called name that the server has published so far. A round trip comes
// first, so an empty result proves that none was sent.
func drain[T any](c *client, name string) []T {
	c.h.t.Helper()
	c.emit("time:sync", api.Empty{})
	c.mutex.Lock()
	defer c.mutex.Unlock()
	var payloads []T
	c.events = slices.DeleteFunc(c.events, func(event receivedEvent) bool {
		if event.name == name {
			payloads = append(payloads, decode[T](reply{t: c.h.t, body: event.payload}))
		}
		return event.name == name
	})
	return payloads
}

// receiveLatest is the last element of drain.
func receiveLatest[T any](c *client, name string) T {
	c.h.t.Helper()
	payloads := drain[T](c, name)
	require.NotEmpty(c.h.t, payloads, "no %s event was received", name)
	return payloads[len(payloads)-1]
}

func (c *client) waitUntilClosed() {
	c.h.t.Helper()
	c.waitLocked("the socket to close", func() bool { return c.isClosed })
}

// dropConnection closes the transport without leaving the room.
func (c *client) dropConnection() { _ = c.socket.Close() }

func (c *client) waitLocked(description string, condition func() bool) {
	c.h.t.Helper()
	require.Eventually(c.h.t, func() bool {
		c.mutex.Lock()
		defer c.mutex.Unlock()
		return condition()
	}, waitTimeout, pollInterval/10, "timed out waiting for %s", description)
}
