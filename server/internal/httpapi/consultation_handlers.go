package httpapi

import "github.com/gin-gonic/gin"

// ConsultationHandlers serves the consultation operations.
type ConsultationHandlers struct{}

func (h ConsultationHandlers) registerRawRoutes(gin.IRouter) {}
