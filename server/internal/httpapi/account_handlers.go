package httpapi

import (
	"context"
	"fmt"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"klasno/server/internal/auth"
	"klasno/server/internal/user"
)

// AccountHandlers serves the health check, sessions, the profile and classes.
type AccountHandlers struct {
	DB       *gorm.DB
	Clock    clockwork.Clock
	Sessions *auth.Service
	Users    *user.Service
}

func (h AccountHandlers) GetHealth(ctx context.Context, _ GetHealthRequestObject) (GetHealthResponseObject, error) {
	if err := h.DB.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return nil, fmt.Errorf("reach database: %w", err)
	}
	return GetHealth200JSONResponse{ServerTime: h.Clock.Now()}, nil
}

func (h AccountHandlers) SignIn(ctx context.Context, request SignInRequestObject) (SignInResponseObject, error) {
	session, err := h.Sessions.SignIn(ctx, *request.Body, getClientAddress(ctx))
	return SignIn200JSONResponse(session), err
}

func (h AccountHandlers) RefreshSession(ctx context.Context, request RefreshSessionRequestObject) (RefreshSessionResponseObject, error) {
	session, err := h.Sessions.Refresh(ctx, request.Body.RefreshToken)
	return RefreshSession200JSONResponse(session), err
}

func (h AccountHandlers) SignOut(ctx context.Context, request SignOutRequestObject) (SignOutResponseObject, error) {
	return SignOut204Response{}, h.Sessions.SignOut(ctx, request.Body.RefreshToken)
}

func (h AccountHandlers) GetProfile(ctx context.Context, _ GetProfileRequestObject) (GetProfileResponseObject, error) {
	account, err := h.Users.GetByID(ctx, auth.GetPrincipal(ctx).ID)
	return GetProfile200JSONResponse(account.ToAPI()), err
}

func (h AccountHandlers) UpdateProfile(ctx context.Context, request UpdateProfileRequestObject) (UpdateProfileResponseObject, error) {
	account, err := h.Users.UpdateProfile(ctx, auth.GetPrincipal(ctx).ID, *request.Body)
	return UpdateProfile200JSONResponse(account.ToAPI()), err
}

func (h AccountHandlers) ListClasses(ctx context.Context, request ListClassesRequestObject) (ListClassesResponseObject, error) {
	if err := auth.GetPrincipal(ctx).RequireStaff(); err != nil {
		return nil, err
	}
	page, err := h.Users.ListClasses(ctx, request.Params)
	return ListClasses200JSONResponse(page), err
}
