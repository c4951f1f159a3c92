package apptest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"klasno/server/internal/api"
	"klasno/server/internal/user"
)

// Keep-alive is off so that no idle connection delays a server's shutdown.
var httpClient = &http.Client{Timeout: waitTimeout, Transport: &http.Transport{DisableKeepAlives: true}}

// actor is a user, a guest or an anonymous caller.
type actor struct {
	user.User
	h            *harness
	accessToken  string
	refreshToken string
	deviceID     uuid.UUID
}

// reply is an HTTP response or a socket acknowledgement.
type reply struct {
	t      *testing.T
	status int
	header http.Header
	body   []byte
	// code is empty on success.
	code api.ErrorCode
}

func (h *harness) anonymous() *actor { return &actor{h: h, deviceID: uuid.New()} }

func (a *actor) get(path string) reply { return a.request(http.MethodGet, path, nil) }

func (a *actor) post(path string, body any) reply { return a.request(http.MethodPost, path, body) }

// request sends body as JSON unless it is nil.
func (a *actor) request(method, path string, body any) reply {
	var content io.Reader
	if body != nil {
		encoded, err := json.Marshal(body)
		require.NoError(a.h.t, err)
		content = bytes.NewReader(encoded)
	}
	request, err := http.NewRequest(method, a.h.url+path, content)
	require.NoError(a.h.t, err)
	if body != nil {
		request.Header.Set("Content-Type", "application/json")
	}
	return a.send(request)
}

// send adds the actor's token to request.
func (a *actor) send(request *http.Request) reply {
	if a.accessToken != "" {
		request.Header.Set("Authorization", "Bearer "+a.accessToken)
	}
	response, err := httpClient.Do(request)
	require.NoError(a.h.t, err)
	defer func() { _ = response.Body.Close() }()
	body, err := io.ReadAll(response.Body)
	require.NoError(a.h.t, err)
	result := reply{t: a.h.t, status: response.StatusCode, header: response.Header, body: body}
	if response.StatusCode >= http.StatusBadRequest {
		failure := api.Error{Code: api.ErrorCode(response.Status)} // stays for a body that is not JSON
		_ = json.Unmarshal(body, &failure)
		result.code = failure.Code
	}
	return result
}

func (r reply) requireOK() reply {
	r.t.Helper()
	require.Empty(r.t, r.code, "%s", r.body)
	return r
}

func (r reply) requireCode(expected api.ErrorCode) {
	r.t.Helper()
	require.Equal(r.t, expected, r.code, "%s", r.body)
}

// decode requires success and returns the body, or the acknowledgement's data.
func decode[T any](r reply) T {
	r.t.Helper()
	var value T
	require.NoError(r.t, json.Unmarshal(r.requireOK().body, &value))
	return value
}
