package httpapi

import "github.com/gin-gonic/gin"

// SchoolHandlers serves the school operations.
type SchoolHandlers struct{}

func (h SchoolHandlers) registerRawRoutes(gin.IRouter) {}
