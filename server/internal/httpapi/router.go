package httpapi

import (
	"fmt"
	"io"
	"net/http"

	"github.com/gin-contrib/cors"
	"github.com/gin-contrib/gzip"
	"github.com/gin-gonic/gin"

	"klasno/server/internal/apperror"
	"klasno/server/internal/auth"
	"klasno/server/internal/config"
)

// Handlers implements every operation of openapi.yaml, one embedded struct per area.
type Handlers struct {
	AccountHandlers
	LessonHandlers
	SchoolHandlers
	RecordingHandlers
	HomeworkHandlers
	ConsultationHandlers
}

func init() { gin.SetMode(gin.ReleaseMode) }

// NewRouter returns the handler of the whole API. socketHandler serves /socket.io/.
func NewRouter(settings *config.Config, sessions *auth.Service, handlers Handlers, socketHandler http.Handler) (http.Handler, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	router := gin.New()
	router.ContextWithFallback = true
	if err := router.SetTrustedProxies(settings.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	// Registered before the middleware, whose timeouts would end a socket.
	router.GET("/socket.io/", gin.WrapH(socketHandler))

	router.Use(operations.observeRequest, gin.CustomRecoveryWithWriter(io.Discard, recoverPanic), setSecurityHeaders)
	if len(settings.AllowedOrigins) > 0 {
		corsSettings := cors.DefaultConfig()
		corsSettings.AllowOrigins = settings.AllowedOrigins
		corsSettings.AddAllowHeaders("Authorization", "Range")
		corsSettings.AddExposeHeaders("Content-Disposition")
		if err := corsSettings.Validate(); err != nil {
			return nil, fmt.Errorf("parse ALLOWED_ORIGINS: %w", err)
		}
		router.Use(cors.New(corsSettings))
	}
	router.NoRoute(func(c *gin.Context) { writeError(c, apperror.NotFound("no operation has this method and path")) })

	authenticate := operations.newAuthenticator(sessions)
	registerOperations(router.Group("", limitRequest, authenticate, operations.validateRequest, gzip.Gzip(gzip.BestSpeed)), handlers)

	// Operations tagged raw stream their bodies, so they set their own limits and deadlines.
	raw := router.Group("", authenticate)
	handlers.LessonHandlers.registerRawRoutes(raw)
	handlers.SchoolHandlers.registerRawRoutes(raw)
	handlers.RecordingHandlers.registerRawRoutes(raw)
	handlers.HomeworkHandlers.registerRawRoutes(raw)
	handlers.ConsultationHandlers.registerRawRoutes(raw)
	return router, nil
}

func registerOperations(router gin.IRouter, handlers Handlers) {
	strictHandler := NewStrictHandlerWithOptions(handlers, []StrictMiddlewareFunc{copyContext}, StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeInvalidRequest,
		HandlerErrorFunc:         writeError,
		ResponseErrorHandlerFunc: writeError,
	})
	RegisterHandlersWithOptions(router, strictHandler, GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeInvalidRequest(c, err) },
	})
}

// copyContext gives a handler a context that may outlive it, as in the goroutines of database/sql.
// Gin reuses the original for a later request.
func copyContext(next StrictHandlerFunc, _ string) StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) { return next(c.Copy(), request) }
}
