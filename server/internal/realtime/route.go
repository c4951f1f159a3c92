package realtime

import (
	"context"
	"fmt"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/oapi-codegen/runtime"
	"golang.org/x/time/rate"

	"klasno/server"
	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/room"
)

// RateLimit is a token bucket per connection and event name.
type RateLimit struct {
	Burst     int
	PerSecond rate.Limit
}

var (
	defaultRateLimit = RateLimit{Burst: 40, PerSecond: 10}
	chatRateLimit    = RateLimit{Burst: 10, PerSecond: 2}
)

// Route handles one of the ClientEvents of openapi.yaml.
type Route struct {
	name   string
	limit  RateLimit
	schema *openapi3.Schema
	handle func(ctx context.Context, caller room.Caller, payload any) (any, error)
}

// NewQuery routes an event to a handler whose result is the acknowledgement's data. The handler's
// context carries the caller's auth.Principal.
func NewQuery[Payload, Reply any](name string, limit RateLimit, handle func(context.Context, room.Caller, Payload) (Reply, error)) Route {
	return Route{name: name, limit: limit, handle: func(ctx context.Context, caller room.Caller, value any) (any, error) {
		var payload Payload
		// Unlike encoding/json, this matches names exactly, so it binds only what was validated.
		if err := runtime.BindJSONValue(value, &payload); err != nil {
			return nil, newPayloadError(name, err)
		}
		return handle(ctx, caller, payload)
	}}
}

// NewCommand routes an event to a handler that returns no data.
func NewCommand[Payload any](name string, limit RateLimit, handle func(context.Context, room.Caller, Payload) error) Route {
	return NewQuery(name, limit, func(ctx context.Context, caller room.Caller, payload Payload) (api.Empty, error) {
		return api.Empty{}, handle(ctx, caller, payload)
	})
}

// dispatch validates payload, as Socket.IO decoded it, against the event's schema and runs the handler.
func (r Route) dispatch(ctx context.Context, caller room.Caller, payload any) (any, error) {
	if err := r.schema.VisitJSON(payload, openapi3.DisableSchemaErrorDetails()); err != nil {
		return nil, newPayloadError(r.name, err)
	}
	return r.handle(ctx, caller, payload)
}

func bindSchemas(routes []Route) (map[string]Route, error) {
	contract, err := server.LoadContract()
	if err != nil {
		return nil, err
	}
	schemas := contract.Components.Schemas["ClientEvents"].Value.Properties
	routesByName := map[string]Route{}
	for _, route := range routes {
		if schemas[route.name] == nil {
			return nil, fmt.Errorf("event %q is not among the ClientEvents of openapi.yaml", route.name)
		}
		route.schema = schemas[route.name].Value
		routesByName[route.name] = route
	}
	return routesByName, nil
}

func newPayloadError(name string, cause error) error {
	return apperror.Invalid(api.ErrorCodeInvalidRequest, "the payload of %s is invalid: %v", name, cause)
}
