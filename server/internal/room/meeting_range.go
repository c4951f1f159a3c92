package room

import (
	"time"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
)

const maxListRange = 62 * 24 * time.Hour

// RequireListRange returns invalid_request unless a list of meetings may cover [from, to).
func RequireListRange(from, to time.Time) error {
	if length := to.Sub(from); length <= 0 || length > maxListRange {
		return apperror.Invalid(api.ErrorCodeInvalidRequest, "to must follow from by at most %s", maxListRange)
	}
	return nil
}
