// Package client speaks the server's public HTTP and Socket.IO protocols, as the app does.
package client

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"sync/atomic"
	"time"

	"klasno/server/internal/api"
)

var httpClient = &http.Client{Timeout: 30 * time.Second}

// RefusalError is an error reply of the server, to a request or to a socket command.
type RefusalError api.Error

func (e *RefusalError) Error() string { return fmt.Sprintf("%s: %s", e.Code, e.Message) }

// HasCode reports whether err is a refusal with the given code.
func HasCode(err error, code api.ErrorCode) bool {
	refusal, isRefusal := errors.AsType[*RefusalError](err)
	return isRefusal && refusal.Code == code
}

// API sends HTTP requests as one user. It is safe for concurrent use.
type API struct {
	baseURL     string
	credentials api.Credentials
	accessToken atomic.Value
}

// NewAPI returns a client that has not signed in yet.
func NewAPI(baseURL, email, password string) *API {
	client := &API{baseURL: baseURL, credentials: api.Credentials{Email: email, Password: password}}
	client.accessToken.Store("")
	return client
}

// SignIn starts a new session.
func (a *API) SignIn(ctx context.Context) error {
	var session api.Session
	if err := a.sendRequest(ctx, http.MethodPost, "/auth/sign-in", a.credentials, &session); err != nil {
		return err
	}
	a.accessToken.Store(session.AccessToken)
	return nil
}

// Call sends body as JSON and decodes the response into reply; either may be nil. It signs in when
// the access token is missing or expired.
func (a *API) Call(ctx context.Context, method, path string, body, reply any) error {
	return a.runSignedIn(ctx, func() error { return a.sendRequest(ctx, method, path, body, reply) })
}

// Connect opens a socket. It signs in when the access token is missing or expired.
func (a *API) Connect(ctx context.Context, handleEvent EventHandler) (socket *Socket, err error) {
	err = a.runSignedIn(ctx, func() error {
		socket, err = Dial(ctx, a.baseURL, a.accessToken.Load().(string), handleEvent)
		return err
	})
	return socket, err
}

func (a *API) runSignedIn(ctx context.Context, operation func() error) error {
	if a.accessToken.Load() != "" {
		if err := operation(); !HasCode(err, api.ErrorCodeUnauthenticated) {
			return err
		}
	}
	if err := a.SignIn(ctx); err != nil {
		return err
	}
	return operation()
}

func (a *API) sendRequest(ctx context.Context, method, path string, body, reply any) error {
	var content bytes.Buffer
	if body != nil {
		if err := json.NewEncoder(&content).Encode(body); err != nil {
			return err
		}
	}
	request, err := http.NewRequestWithContext(ctx, method, a.baseURL+path, &content)
	if err != nil {
		return err
	}
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Authorization", "Bearer "+a.accessToken.Load().(string))
	response, err := httpClient.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()

	if response.StatusCode >= http.StatusBadRequest {
		var refusal RefusalError
		if err := json.NewDecoder(response.Body).Decode(&refusal); err != nil {
			return fmt.Errorf("%s %s returned status %d", method, path, response.StatusCode)
		}
		return fmt.Errorf("%s %s: %w", method, path, &refusal)
	}
	if reply == nil {
		return nil
	}
	return json.NewDecoder(response.Body).Decode(reply)
}
