package realtime

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"sync"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/zishang520/socket.io/servers/socket/v3"
	"golang.org/x/time/rate"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/auth"
	"klasno/server/internal/metrics"
	"klasno/server/internal/room"
)

// violationLimit bounds refused events. Socket.IO queues inbound events without limit, so a client
// that keeps flooding is disconnected.
var violationLimit = RateLimit{Burst: 200, PerSecond: 20}

type acknowledgement struct {
	Data  any        `json:"data,omitempty"`
	Error *api.Error `json:"error,omitempty"`
}

// connection handles the events of one socket. Socket.IO delivers them one at a time.
type connection struct {
	client       *socket.Socket
	clock        clockwork.Clock
	routes       map[string]Route
	onDisconnect DisconnectHandler
	principal    auth.Principal
	caller       room.Caller
	limiters     map[string]*rate.Limiter
	violations   *rate.Limiter
}

func acceptConnection(client *socket.Socket, clock clockwork.Clock, routes map[string]Route, onDisconnect DisconnectHandler) {
	principal := client.Data().(auth.Principal)
	c := &connection{
		client:       client,
		clock:        clock,
		routes:       routes,
		onDisconnect: onDisconnect,
		principal:    principal,
		caller:       room.Caller{ID: principal.ID, SessionID: principal.SessionID, DisplayName: principal.DisplayName, ConnectionID: string(client.Id())},
		limiters:     map[string]*rate.Limiter{},
		violations:   rate.NewLimiter(violationLimit.PerSecond, violationLimit.Burst),
	}
	metrics.ConnectionCount.Inc()
	decrementCount := sync.OnceFunc(metrics.ConnectionCount.Dec)
	client.OnAny(c.handleEvent)
	_ = client.On("disconnect", func(...any) { // On has no failure case
		decrementCount()
		c.handleDisconnect()
	})
}

// handleEvent receives the event's name, its payload, and an acknowledgement callback if the client asked for one.
func (c *connection) handleEvent(arguments ...any) {
	if !c.client.Connected() || len(arguments) == 0 {
		return
	}
	name, _ := arguments[0].(string)
	acknowledge, hasCallback := arguments[len(arguments)-1].(socket.Ack)
	if hasCallback {
		arguments = arguments[:len(arguments)-1]
	}
	var payload any
	if len(arguments) > 1 {
		payload = arguments[1]
	}

	reply := c.runRoute(name, payload)
	if hasCallback {
		acknowledge([]any{reply}, nil)
	}
	if reply.Error != nil && !c.violations.AllowN(c.clock.Now(), 1) {
		slog.Warn("disconnecting a flooding client", "principal_id", c.principal.ID)
		c.client.Disconnect(true)
	}
	// A disconnect during the handler ran before the handler registered its state.
	if !c.client.Connected() {
		c.handleDisconnect()
	}
}

func (c *connection) runRoute(name string, payload any) acknowledgement {
	route, exists := c.routes[name]
	if !exists {
		return acknowledgement{Error: &api.Error{Code: api.ErrorCodeInvalidRequest, Message: "the event name is unknown"}}
	}
	startedAt := time.Now()
	data, err := c.dispatch(route, payload)
	reply, result := acknowledgement{Data: data}, "ok"
	if err != nil {
		failure := apperror.From(err)
		if failure.Status >= http.StatusInternalServerError {
			slog.Error("socket event failed", "event", name, "principal_id", c.principal.ID, "error", err)
		}
		reply, result = acknowledgement{Error: new(failure.ToAPI())}, string(failure.Code)
	}
	metrics.EventDuration.WithLabelValues(name, result).Observe(time.Since(startedAt).Seconds())
	return reply
}

func (c *connection) dispatch(route Route, payload any) (data any, err error) {
	defer func() {
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())
		}
	}()
	if c.limiters[route.name] == nil {
		c.limiters[route.name] = rate.NewLimiter(route.limit.PerSecond, route.limit.Burst)
	}
	if !c.limiters[route.name].AllowN(c.clock.Now(), 1) {
		return nil, apperror.RateLimited("%s allows a burst of %d, then %v per second", route.name, route.limit.Burst, route.limit.PerSecond)
	}
	ctx, cancel := context.WithTimeout(auth.WithPrincipal(context.Background(), c.principal), eventTimeout)
	defer cancel()
	return route.dispatch(ctx, c.caller, payload)
}

func (c *connection) handleDisconnect() {
	ctx, cancel := context.WithTimeout(context.Background(), eventTimeout)
	defer cancel()
	if err := c.onDisconnect(ctx, c.caller); err != nil {
		slog.Warn("disconnect handler failed", "principal_id", c.principal.ID, "error", err)
	}
}
