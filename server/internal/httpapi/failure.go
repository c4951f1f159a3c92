package httpapi

import (
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
)

// writeError answers with the coded form of err and stops the handler chain.
func writeError(c *gin.Context, err error) {
	failure := apperror.From(err)
	if failure.Status >= http.StatusInternalServerError {
		_ = c.Error(err) // observeRequest logs it
	}
	c.AbortWithStatusJSON(failure.Status, failure.ToAPI())
}

// writeInvalidRequest answers a request that could not be parsed or validated.
func writeInvalidRequest(c *gin.Context, err error) {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); !isTooLarge {
		err = apperror.Invalid(api.ErrorCodeInvalidRequest, "%v", err)
	}
	writeError(c, err)
}

// reportError adapts a raw handler that returns its error.
func reportError(handler func(*gin.Context) error) gin.HandlerFunc {
	return func(c *gin.Context) {
		if err := handler(c); err != nil {
			writeError(c, err)
		}
	}
}
