package httpapi

import "github.com/gin-gonic/gin"

// RecordingHandlers serves the recording operations.
type RecordingHandlers struct{}

func (h RecordingHandlers) registerRawRoutes(gin.IRouter) {}
