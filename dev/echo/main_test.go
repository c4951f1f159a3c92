package main

import (
	"encoding/json"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"klasno/server/dev/client"
)

func startServer(t *testing.T) string {
	server := httptest.NewServer(newEchoServer().ServeHandler(nil))
	t.Cleanup(server.Close)
	return server.URL
}

func connect(t *testing.T, url string) (*client.Socket, chan string) {
	events := make(chan string, 10)
	socket, err := client.Dial(t.Context(), url, "any token", func(name string, payload json.RawMessage) {
		events <- name + " " + string(payload)
	})
	require.NoError(t, err)
	t.Cleanup(socket.Close)
	return socket, events
}

func TestAcknowledgesAnEventWithItsPayload(t *testing.T) {
	socket, _ := connect(t, startServer(t))
	expected := map[string]any{"text": "Привіт"}

	var actual map[string]any
	require.NoError(t, socket.Send(t.Context(), "chat:message", expected, &actual))

	require.Equal(t, expected, actual)
}

func TestSendsAnEventToOtherClients(t *testing.T) {
	url := startServer(t)
	_, events := connect(t, url)
	sender, _ := connect(t, url)

	require.NoError(t, sender.Emit("hand", map[string]bool{"isRaised": true}))

	select {
	case actual := <-events:
		require.Equal(t, `hand {"isRaised":true}`, actual)
	case <-time.After(30 * time.Second):
		t.Fatal("the other client received no event")
	}
}
