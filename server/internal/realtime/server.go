// Package realtime serves the socket events of openapi.yaml over Socket.IO.
package realtime

import (
	"context"
	"log/slog"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/zishang520/socket.io/servers/socket/v3"
	"github.com/zishang520/socket.io/v3/pkg/types"

	"klasno/server/internal/apperror"
	"klasno/server/internal/auth"
	"klasno/server/internal/event"
	"klasno/server/internal/room"
)

const (
	maxMessageBytes = 64 << 10
	pingInterval    = 10 * time.Second
	// pingTimeout must exceed pingInterval. Engine.IO arms it after sending a ping, so a fast pong
	// leaves a stale timer, which only the next ping clears.
	pingTimeout  = pingInterval + 2*time.Second
	eventTimeout = 5 * time.Second
)

// DisconnectHandler is told of a closed connection, possibly more than once.
type DisconnectHandler func(context.Context, room.Caller) error

// Server is the Socket.IO server. It implements event.Publisher.
type Server struct {
	io       *socket.Server
	clock    clockwork.Clock
	sessions *auth.Service
}

// NewServer returns a Server that accepts no connection until NewHandler is called.
func NewServer(clock clockwork.Clock, sessions *auth.Service) *Server {
	options := socket.DefaultServerOptions()
	options.SetServeClient(false)
	options.SetTransports(types.NewSet(socket.WebSocket))
	options.SetMaxHttpBufferSize(maxMessageBytes)
	// Without this option, Engine.IO allocates a prepared message for every recipient of an event,
	// which costs 40% more CPU in a full school. declineCompression keeps it from being negotiated.
	options.SetPerMessageDeflate(&types.PerMessageDeflate{})
	options.SetPingInterval(pingInterval)
	options.SetPingTimeout(pingTimeout)
	options.SetConnectTimeout(pingInterval)
	// The handshake carries a bearer token and no cookie, so the origin grants nothing.
	options.SetCors(&types.Cors{Origin: "*"})
	return &Server{io: socket.NewServer(nil, options), clock: clock, sessions: sessions}
}

// NewHandler starts dispatching client events to routes and returns the handler for /socket.io/.
func (s *Server) NewHandler(routes []Route, onDisconnect DisconnectHandler) (http.Handler, error) {
	routesByName, err := bindSchemas(routes)
	if err != nil {
		return nil, err
	}
	s.io.Use(s.authenticate)
	err = s.io.On("connection", func(arguments ...any) {
		acceptConnection(arguments[0].(*socket.Socket), s.clock, routesByName, onDisconnect)
	})
	return declineCompression(s.io.ServeHandler(nil)), err
}

// declineCompression drops the client's offer of WebSocket extensions. maxMessageBytes counts bytes on
// the wire, and a compressed message of that size would inflate to 64 MiB before a handler saw it.
func declineCompression(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		request.Header.Del("Sec-WebSocket-Extensions")
		next.ServeHTTP(writer, request)
	})
}

// Publish implements event.Publisher.
func (s *Server) Publish(name string, payload any, channels ...event.Channel) {
	// Socket.IO reads an empty list as every socket.
	if len(channels) == 0 {
		return
	}
	targets := make([]socket.Room, len(channels))
	for index, channel := range channels {
		targets[index] = socket.Room(channel)
	}
	if err := s.io.To(targets...).Emit(name, payload); err != nil {
		slog.Error("publish failed", "event", name, "error", err)
	}
}

// IsConnected implements event.Publisher.
func (s *Server) IsConnected(connectionID string) bool {
	_, exists := s.io.Sockets().Sockets().Load(socket.SocketId(connectionID))
	return exists
}

// CloseConnection implements event.Publisher.
func (s *Server) CloseConnection(connectionID string) {
	if client, exists := s.io.Sockets().Sockets().Load(socket.SocketId(connectionID)); exists {
		// Closing runs the disconnect handler, which takes the room lock that the caller may hold.
		go client.Conn().Close(false)
	}
}

// ListSessionIDs returns the session of each open socket.
func (s *Server) ListSessionIDs() []uuid.UUID {
	var sessionIDs []uuid.UUID
	for _, client := range s.io.Sockets().Sockets().Values() {
		sessionIDs = append(sessionIDs, client.Data().(auth.Principal).SessionID)
	}
	return sessionIDs
}

// DisconnectSessions closes the sockets of the given sessions.
func (s *Server) DisconnectSessions(sessionIDs []uuid.UUID) {
	for _, client := range s.io.Sockets().Sockets().Values() {
		if slices.Contains(sessionIDs, client.Data().(auth.Principal).SessionID) {
			client.Disconnect(true)
		}
	}
}

// Close closes every socket. Clients reconnect by themselves.
func (s *Server) Close() { s.io.Close(nil) }

func (s *Server) authenticate(client *socket.Socket, next func(*socket.ExtendedError)) {
	ctx, cancel := context.WithTimeout(context.Background(), eventTimeout)
	defer cancel()
	accessToken, _ := client.Handshake().Auth["token"].(string)
	principal, err := s.sessions.Authenticate(ctx, accessToken)
	if err != nil {
		failure := apperror.From(err)
		next(socket.NewExtendedError(string(failure.Code), failure.ToAPI()))
		return
	}
	client.SetData(principal)
	client.Join(socket.Room(event.UserChannel(principal.ID)))
	next(nil)

	// Socket.IO confirms the connection before it registers it, in a queued task, and closes a client
	// whose first event arrives in between. This function runs on the connection's reader, so
	// waiting for that task keeps the event unread until then.
	registered := make(chan struct{})
	client.Enqueue(func() { close(registered) })
	select {
	case <-registered:
	case <-ctx.Done():
	}
}
