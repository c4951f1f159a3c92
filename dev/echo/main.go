// Command echo is a Socket.IO server without rules or storage, for work on the app's socket code.
// It accepts any token, sends each event on to every connected client, the sender included, and
// acknowledges it with its own payload.
package main

import (
	"flag"
	"log"
	"net/http"
	"time"

	"github.com/zishang520/socket.io/servers/socket/v3"
)

func main() {
	address := flag.String("address", "127.0.0.1:8090", "listen address")
	flag.Parse()
	log.Printf("echoing Socket.IO events at http://%s", *address)
	server := http.Server{Addr: *address, Handler: newEchoServer().ServeHandler(nil), ReadHeaderTimeout: 10 * time.Second}
	log.Fatal(server.ListenAndServe())
}

func newEchoServer() *socket.Server {
	server := socket.NewServer(nil, nil)
	// Middleware runs before the client learns that it is connected, so no early event is missed.
	server.Use(func(connection *socket.Socket, next func(*socket.ExtendedError)) {
		connection.OnAny(func(arguments ...any) { echoEvent(server, arguments) })
		next(nil)
	})
	return server
}

// echoEvent takes the event's name, then an optional payload, then an optional acknowledgement.
func echoEvent(server *socket.Server, arguments []any) {
	acknowledge, hasAck := arguments[len(arguments)-1].(socket.Ack)
	if hasAck {
		arguments = arguments[:len(arguments)-1]
	}
	name, _ := arguments[0].(string)
	var payload any
	if len(arguments) > 1 {
		payload = arguments[1]
	}
	server.Emit(name, payload)
	if hasAck {
		acknowledge([]any{map[string]any{"data": payload}}, nil)
	}
}
