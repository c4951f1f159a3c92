package auth

import (
	"context"
	"fmt"
	"runtime"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/postgres"
	"klasno/server/internal/user"
)

// activePrincipals selects every session that is valid at @now.
const activePrincipals = `(
	SELECT users.id, sessions.id AS session_id, display_name, role, NULL::uuid AS guest_room_id
	FROM sessions JOIN users ON users.id = user_id
	WHERE deactivated_at IS NULL AND expires_at > @now
	UNION ALL
	SELECT id, id, display_name, '', room_id FROM guest_sessions WHERE expires_at > @now
) AS principals`

// Service issues and verifies sessions.
type Service struct {
	db             *gorm.DB
	clock          clockwork.Clock
	users          *user.Service
	secret         []byte
	accessTokenTTL time.Duration
	throttle       signInThrottle
	// hashSlots keeps a burst of sign-ins from taking every core from running lessons.
	hashSlots *semaphore.Weighted
}

// NewService returns a Service that signs tokens with secret.
func NewService(db *gorm.DB, clock clockwork.Clock, users *user.Service, secret string, accessTokenTTL time.Duration) *Service {
	return &Service{
		db:             db,
		clock:          clock,
		users:          users,
		secret:         []byte(secret),
		accessTokenTTL: accessTokenTTL,
		throttle:       newSignInThrottle(clock),
		hashSlots:      semaphore.NewWeighted(int64(max(1, runtime.GOMAXPROCS(0)-1))),
	}
}

// Authenticate returns the holder of an access token whose session is still valid.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (Principal, error) {
	claims, err := s.parseToken(accessToken, accessAudience)
	if err != nil {
		return Principal{}, apperror.Unauthorized(api.ErrorCodeUnauthenticated, "the access token is missing, invalid or expired")
	}
	var principal Principal
	result := s.db.WithContext(ctx).Raw("SELECT * FROM "+activePrincipals+" WHERE session_id = @id",
		map[string]any{"now": s.clock.Now(), "id": claims.SessionID}).Scan(&principal)
	if result.Error != nil {
		return Principal{}, fmt.Errorf("read session: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return Principal{}, apperror.Unauthorized(api.ErrorCodeUnauthenticated, "the session is revoked or expired")
	}
	return principal, nil
}

// ListRevokedSessions returns those of sessionIDs that are no longer valid.
func (s *Service) ListRevokedSessions(ctx context.Context, sessionIDs []uuid.UUID) ([]uuid.UUID, error) {
	var revokedIDs []uuid.UUID
	err := s.db.WithContext(ctx).Raw(`
		SELECT unnest(CAST(@ids AS uuid[]))
		EXCEPT SELECT session_id FROM `+activePrincipals+` WHERE session_id = ANY(@ids)`,
		map[string]any{"now": s.clock.Now(), "ids": postgres.UUIDArray(sessionIDs)}).Scan(&revokedIDs).Error
	return revokedIDs, err
}
