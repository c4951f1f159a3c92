package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"

	"klasno/server/internal/metrics"
)

const (
	maxBodyBytes   = 256 << 10
	requestTimeout = 10 * time.Second
)

// observeRequest logs the operation's ID and never the URL, which may hold a token.
func (t operationTable) observeRequest(c *gin.Context) {
	startedAt := time.Now()
	c.Next()
	operationID := "unknown"
	if route := t.findRoute(c); route != nil {
		operationID = route.Operation.OperationID
	}
	duration := time.Since(startedAt)
	metrics.RequestDuration.WithLabelValues(operationID, strconv.Itoa(c.Writer.Status())).Observe(duration.Seconds())
	level, attributes := slog.LevelInfo, []any{"operation", operationID, "status", c.Writer.Status(), "duration_ms", duration.Milliseconds()}
	if failure := c.Errors.Last(); failure != nil {
		level, attributes = slog.LevelError, append(attributes, "error", failure.Err)
	}
	slog.Log(c.Request.Context(), level, "request", attributes...)
}

// limitRequest bounds the size of the body and the duration of the request.
func limitRequest(c *gin.Context) {
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes)
	// The later read deadline leaves time to answer a request whose context has timed out.
	_ = http.NewResponseController(c.Writer).SetReadDeadline(time.Now().Add(2 * requestTimeout))
	ctx, cancel := context.WithTimeout(c.Request.Context(), requestTimeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Next()
}

func recoverPanic(c *gin.Context, recovered any) {
	writeError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}

func setSecurityHeaders(c *gin.Context) {
	c.Header("X-Content-Type-Options", "nosniff")
	c.Header("Cache-Control", "no-store")
}
