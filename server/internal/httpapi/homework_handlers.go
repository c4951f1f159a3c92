package httpapi

import "github.com/gin-gonic/gin"

// HomeworkHandlers serves the homework operations.
type HomeworkHandlers struct{}

func (h HomeworkHandlers) registerRawRoutes(gin.IRouter) {}
