// Package apperror defines the coded error that HTTP bodies and socket acknowledgements carry.
package apperror

import (
	"context"
	"database/sql/driver"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"

	"klasno/server/internal/api"
)

// Error is a refusal that a client may see. Its message holds no secret and no user text.
type Error struct {
	Status  int
	Code    api.ErrorCode
	Message string
}

func (e *Error) Error() string { return string(e.Code) + ": " + e.Message }

// ToAPI returns the wire form.
func (e *Error) ToAPI() api.Error { return api.Error{Code: e.Code, Message: e.Message} }

// New returns an error with an explicit HTTP status.
func New(status int, code api.ErrorCode, format string, arguments ...any) *Error {
	return &Error{Status: status, Code: code, Message: fmt.Sprintf(format, arguments...)}
}

// Invalid reports input that is malformed or past a limit (400).
func Invalid(code api.ErrorCode, format string, arguments ...any) error {
	return New(http.StatusBadRequest, code, format, arguments...)
}

// Unauthorized reports missing or rejected credentials (401).
func Unauthorized(code api.ErrorCode, format string, arguments ...any) error {
	return New(http.StatusUnauthorized, code, format, arguments...)
}

// Forbidden reports an operation that the caller may not perform (403).
func Forbidden(code api.ErrorCode, format string, arguments ...any) error {
	return New(http.StatusForbidden, code, format, arguments...)
}

// NotFound reports a resource that does not exist (404).
func NotFound(format string, arguments ...any) error {
	return New(http.StatusNotFound, api.ErrorCodeNotFound, format, arguments...)
}

// Conflict reports an operation that the current state does not allow (409).
func Conflict(code api.ErrorCode, format string, arguments ...any) error {
	return New(http.StatusConflict, code, format, arguments...)
}

// RateLimited reports a caller that exceeds a rate limit (429).
func RateLimited(format string, arguments ...any) error {
	return New(http.StatusTooManyRequests, api.ErrorCodeRateLimited, format, arguments...)
}

// HasCode reports whether err is an Error with the given code.
func HasCode(err error, code api.ErrorCode) bool {
	coded, isCoded := errors.AsType[*Error](err)
	return isCoded && coded.Code == code
}

// From converts any error to the form that a client may see. The text of an uncoded error is
// dropped; callers log it when the status is 500 or above.
func From(err error) *Error {
	if coded, isCoded := errors.AsType[*Error](err); isCoded {
		return coded
	}
	if tooLarge, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return New(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge, "the body exceeds %d bytes", tooLarge.Limit)
	}
	if isTransient(err) {
		return New(http.StatusServiceUnavailable, api.ErrorCodeUnavailable, "a dependency is unavailable; retry")
	}
	return New(http.StatusInternalServerError, api.ErrorCodeInternal, "internal error")
}

func isTransient(err error) bool {
	if databaseError, isDatabaseError := errors.AsType[*pgconn.PgError](err); isDatabaseError {
		// SQLSTATE classes: connection, transaction rollback, resources, operator intervention.
		for _, class := range []string{"08", "40", "53", "57"} {
			if strings.HasPrefix(databaseError.Code, class) {
				return true
			}
		}
	}
	_, isNetworkError := errors.AsType[net.Error](err)
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	return isNetworkError || isConnectError || pgconn.SafeToRetry(err) ||
		errors.Is(err, context.Canceled) || errors.Is(err, driver.ErrBadConn) ||
		errors.Is(err, io.EOF) || errors.Is(err, io.ErrUnexpectedEOF)
}
