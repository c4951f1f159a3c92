package realtime

import (
	"context"
	"encoding/json"
	"reflect"
	"strings"
	"testing"

	"github.com/oapi-codegen/runtime"
	"github.com/stretchr/testify/require"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/room"
)

// FuzzDispatch checks, for every client event, that a payload is either refused by its schema
// or decodes into the event's generated type.
func FuzzDispatch(f *testing.F) {
	var routes []Route
	for field := range reflect.TypeFor[api.ClientEvents]().Fields() {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		routes = append(routes, NewCommand(name, defaultRateLimit, func(_ context.Context, _ room.Caller, payload any) error {
			return runtime.BindJSONValue(payload, reflect.New(field.Type).Interface())
		}))
	}
	routesByName, err := bindSchemas(routes)
	require.NoError(f, err)

	const roomID = `"roomId":"6f1c1f0e-6f0b-4d53-9d0a-0d5f4b6f7a11"`
	for _, seed := range []string{
		`null`, `[]`, `"text"`, `{}`, `{` + roomID + `}`, `{` + roomID + `,"isRaised":true}`, `{` + roomID + `,"size":1e300}`,
		`{` + roomID + `,"groups":[[null]]}`, `{` + roomID + `,"beforeSequence":9007199254740993}`, `{"roomId":"\ud800"}`,
	} {
		f.Add([]byte(seed))
	}
	f.Fuzz(func(t *testing.T, encoded []byte) {
		var payload any
		if json.Unmarshal(encoded, &payload) != nil {
			t.Skip("Socket.IO's parser refuses what is not JSON")
		}
		for name, route := range routesByName {
			if _, err := route.dispatch(t.Context(), room.Caller{}, payload); err != nil {
				require.Equal(t, api.ErrorCodeInvalidRequest, apperror.From(err).Code, name)
			}
		}
	})
}

func TestDispatchIgnoresPropertyThatDiffersOnlyInCase(t *testing.T) {
	var actual api.GroupPreviewCommand
	routes, err := bindSchemas([]Route{NewCommand("groups:preview", defaultRateLimit, func(_ context.Context, _ room.Caller, command api.GroupPreviewCommand) error {
		actual = command
		return nil
	})})
	require.NoError(t, err)

	_, err = routes["groups:preview"].dispatch(t.Context(), room.Caller{},
		map[string]any{"roomId": "6f1c1f0e-6f0b-4d53-9d0a-0d5f4b6f7a11", "size": 2.0, "ſize": 0.0})

	require.NoError(t, err)
	require.Equal(t, 2, actual.Size)
}
