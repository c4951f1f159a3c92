package event

import (
	"net/http"

	"github.com/google/uuid"
	lru "github.com/hashicorp/golang-lru/v2"

	"klasno/server/internal/apperror"
)

const maxFailedWriteCount = 10_000

// RetryTracker decides whether an idempotent write needs its event. A write that fails, for example
// by a timeout, may still have been committed. Its retry then changes nothing, but must publish.
type RetryTracker struct {
	failedIDs *lru.Cache[uuid.UUID, struct{}]
}

// NewRetryTracker returns a RetryTracker that remembers the latest maxFailedWriteCount failures.
func NewRetryTracker() *RetryTracker {
	failedIDs, _ := lru.New[uuid.UUID, struct{}](maxFailedWriteCount) // fails only for a size below 1
	return &RetryTracker{failedIDs: failedIDs}
}

// RecordAttempt takes the result of one attempt at the write with id. It reports whether the attempt
// succeeded and either changed a row or follows a failed one.
func (t *RetryTracker) RecordAttempt(id uuid.UUID, hasChanged bool, err error) (isEventDue bool) {
	if err == nil {
		followsFailure := t.failedIDs.Remove(id)
		return hasChanged || followsFailure
	}
	// A refusal has written nothing.
	if apperror.From(err).Status >= http.StatusInternalServerError {
		t.failedIDs.Add(id, struct{}{})
	}
	return false
}
