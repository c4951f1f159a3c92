package httpapi

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"klasno/server/internal/api"
	"klasno/server/internal/auth"
	"klasno/server/internal/lesson"
	"klasno/server/internal/media"
	"klasno/server/internal/room/mediasync"
	"klasno/server/internal/roomlifecycle"
)

// LessonHandlers serves the schedule, lesson status changes and media access.
type LessonHandlers struct {
	Lessons   *lesson.Service
	Lifecycle *roomlifecycle.Service
	Media     *media.Client
	MediaSync *mediasync.Service
}

func (h LessonHandlers) ListLessons(ctx context.Context, request ListLessonsRequestObject) (ListLessonsResponseObject, error) {
	lessons, err := h.Lessons.ListLessons(ctx, auth.GetPrincipal(ctx), request.Params.From, request.Params.To)
	return ListLessons200JSONResponse{Lessons: lessons}, err
}

func (h LessonHandlers) GetLesson(ctx context.Context, request GetLessonRequestObject) (GetLessonResponseObject, error) {
	response, err := h.readLesson(ctx, request.ID)
	return GetLesson200JSONResponse{response}, err
}

func (h LessonHandlers) OpenLesson(ctx context.Context, request OpenLessonRequestObject) (OpenLessonResponseObject, error) {
	if err := h.Lifecycle.OpenLesson(ctx, auth.GetPrincipal(ctx), request.ID); err != nil {
		return nil, err
	}
	response, err := h.readLesson(ctx, request.ID)
	return OpenLesson200JSONResponse{response}, err
}

func (h LessonHandlers) EndLesson(ctx context.Context, request EndLessonRequestObject) (EndLessonResponseObject, error) {
	if err := h.Lifecycle.EndLesson(ctx, auth.GetPrincipal(ctx), request.ID); err != nil {
		return nil, err
	}
	response, err := h.readLesson(ctx, request.ID)
	return EndLesson200JSONResponse{response}, err
}

func (h LessonHandlers) CancelLesson(ctx context.Context, request CancelLessonRequestObject) (CancelLessonResponseObject, error) {
	scope := api.SeriesScopeThis
	if request.Params.Scope != nil {
		scope = *request.Params.Scope
	}
	if err := h.Lifecycle.CancelLesson(ctx, auth.GetPrincipal(ctx), request.ID, scope); err != nil {
		return nil, err
	}
	response, err := h.readLesson(ctx, request.ID)
	return CancelLesson200JSONResponse{response}, err
}

func (h LessonHandlers) CreateMediaAccess(ctx context.Context, request CreateMediaAccessRequestObject) (CreateMediaAccessResponseObject, error) {
	access, err := h.Lifecycle.CreateMediaAccess(ctx, auth.GetPrincipal(ctx).ID, request.ID, request.Body.DeviceID)
	return CreateMediaAccess200JSONResponse(access), err
}

func (h LessonHandlers) readLesson(ctx context.Context, id uuid.UUID) (LessonResponseJSONResponse, error) {
	details, err := h.Lessons.GetLesson(ctx, auth.GetPrincipal(ctx), id)
	return LessonResponseJSONResponse(details), err
}

func (h LessonHandlers) registerRawRoutes(router gin.IRouter) {
	router.POST("/media/webhook", limitRequest, h.receiveMediaWebhook)
}

// receiveMediaWebhook checks a new media connection at once, because a token issued before a lock
// still carries its old permissions.
func (h LessonHandlers) receiveMediaWebhook(c *gin.Context) {
	spaceID, err := h.Media.ParseWebhook(c.Request)
	if err == nil && spaceID != uuid.Nil {
		err = h.MediaSync.ReconcileSpace(c.Request.Context(), spaceID)
	}
	if err != nil {
		writeError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}
