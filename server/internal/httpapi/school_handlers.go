package httpapi

import (
	"cmp"
	"context"

	"github.com/gin-gonic/gin"

	"klasno/server/internal/account"
	"klasno/server/internal/api"
	"klasno/server/internal/auth"
	"klasno/server/internal/config"
	"klasno/server/internal/lesson"
)

// SchoolHandlers serves lesson planning, passwords and deletion requests.
type SchoolHandlers struct {
	Planner          *lesson.Planner
	Passwords        *account.Passwords
	DeletionRequests *account.DeletionRequests
	Apps             config.Consultation
}

func (h SchoolHandlers) CreateLesson(ctx context.Context, request CreateLessonRequestObject) (CreateLessonResponseObject, error) {
	created, err := h.Planner.Create(ctx, auth.GetPrincipal(ctx), *request.Body)
	return CreateLesson200JSONResponse{LessonResponseJSONResponse(created)}, err
}

func (h SchoolHandlers) UpdateLesson(ctx context.Context, request UpdateLessonRequestObject) (UpdateLessonResponseObject, error) {
	scope := cmp.Or(request.Params.Scope, new(api.SeriesScopeThis))
	updated, err := h.Planner.Update(ctx, auth.GetPrincipal(ctx), request.ID, *scope, *request.Body)
	return UpdateLesson200JSONResponse{LessonResponseJSONResponse(updated)}, err
}

func (h SchoolHandlers) RequestPasswordReset(
	ctx context.Context, request RequestPasswordResetRequestObject,
) (RequestPasswordResetResponseObject, error) {
	return RequestPasswordReset204Response{}, h.Passwords.RequestReset(ctx, request.Body.Email, getClientAddress(ctx))
}

func (h SchoolHandlers) RequestDeletion(ctx context.Context, _ RequestDeletionRequestObject) (RequestDeletionResponseObject, error) {
	requester, err := h.DeletionRequests.Submit(ctx, auth.GetPrincipal(ctx).ID)
	return RequestDeletion200JSONResponse(requester.ToAPI()), err
}

func (h SchoolHandlers) registerRawRoutes(router gin.IRouter) {
	router.GET(account.PasswordPagePath, limitRequest, h.servePasswordPage)
	router.POST(account.PasswordPagePath, limitRequest, h.servePasswordPage)
}
