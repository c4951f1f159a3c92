// Package auth signs users in and verifies their tokens.
package auth

import (
	"context"

	"github.com/google/uuid"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
)

// Principal is an authenticated user or guest.
type Principal struct {
	// ID is the user's ID, or the guest session's.
	ID          uuid.UUID
	SessionID   uuid.UUID
	DisplayName string
	// Role is empty for a guest.
	Role api.Role
	// GuestRoomID is the one room that a guest may reach, and uuid.Nil for a user.
	GuestRoomID uuid.UUID
}

// IsGuest reports whether the principal has no account.
func (p Principal) IsGuest() bool { return p.GuestRoomID != uuid.Nil }

// RequireStaff returns forbidden unless the principal is a teacher or a mentor.
func (p Principal) RequireStaff() error {
	if p.Role != api.RoleTeacher && p.Role != api.RoleMentor {
		return apperror.Forbidden(api.ErrorCodeForbidden, "the operation needs role teacher or mentor")
	}
	return nil
}

type principalKey struct{}

// WithPrincipal returns a context that carries principal.
func WithPrincipal(ctx context.Context, principal Principal) context.Context {
	return context.WithValue(ctx, principalKey{}, principal)
}

// GetPrincipal returns the caller of an HTTP request or socket event. It is the zero value in an
// operation that needs no authentication.
func GetPrincipal(ctx context.Context) Principal {
	principal, _ := ctx.Value(principalKey{}).(Principal)
	return principal
}
