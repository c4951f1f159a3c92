package auth

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/user"
)

// sessionIdleTTL outlasts the summer holidays.
const sessionIdleTTL = 120 * 24 * time.Hour

var errSessionExpired = apperror.Unauthorized(api.ErrorCodeSessionExpired, "the refresh token is invalid, revoked or expired")

type session struct {
	ID                uuid.UUID
	UserID            uuid.UUID
	Generation        int
	TokenHash         []byte
	PreviousTokenHash []byte
	ExpiresAt         time.Time
}

// StartSession issues the first tokens of a new family. The caller has verified the user.
func (s *Service) StartSession(ctx context.Context, account user.User) (api.Session, error) {
	row := session{ID: uuid.New(), UserID: account.ID}
	if err := s.rotateToken(&row); err != nil {
		return api.Session{}, err
	}
	if err := s.db.WithContext(ctx).Create(&row).Error; err != nil {
		return api.Session{}, fmt.Errorf("store session: %w", err)
	}
	return s.issueTokens(row, account)
}

// Refresh exchanges a refresh token for its successor. The token stays valid until the successor
// is used; presenting it after that revokes the family.
func (s *Service) Refresh(ctx context.Context, refreshToken string) (api.Session, error) {
	claims, err := s.parseToken(refreshToken, refreshAudience)
	if err != nil {
		return api.Session{}, errSessionExpired
	}
	var row session
	isReused := false
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
			Take(&row, "id = ? AND expires_at > ?", claims.SessionID, s.clock.Now()).Error
		switch hash := HashToken(refreshToken); {
		case err != nil:
			return err
		case bytes.Equal(hash, row.PreviousTokenHash):
			return nil
		case bytes.Equal(hash, row.TokenHash):
			if err := s.rotateToken(&row); err != nil {
				return err
			}
			return tx.Save(&row).Error
		default:
			isReused = true
			return tx.Delete(&row).Error
		}
	})
	if isReused || errors.Is(err, gorm.ErrRecordNotFound) {
		return api.Session{}, errSessionExpired
	}
	if err != nil {
		return api.Session{}, fmt.Errorf("rotate refresh token: %w", err)
	}
	account, err := s.users.GetByID(ctx, row.UserID)
	if err != nil {
		return api.Session{}, err
	}
	if account.DeactivatedAt != nil {
		return api.Session{}, errSessionExpired
	}
	return s.issueTokens(row, account)
}

// SignOut revokes the family of refreshToken. An invalid token has nothing to revoke.
func (s *Service) SignOut(ctx context.Context, refreshToken string) error {
	if claims, err := s.parseToken(refreshToken, refreshAudience); err == nil {
		return s.db.WithContext(ctx).Delete(&session{}, "id = ?", claims.SessionID).Error
	}
	return nil
}

// RevokeSessions signs the user out on every device, inside the caller's transaction.
func RevokeSessions(tx *gorm.DB, userID uuid.UUID) error {
	return tx.Delete(&session{}, "user_id = ?", userID).Error
}

// DeleteExpiredSessions removes the user and guest sessions that can no longer be used.
func (s *Service) DeleteExpiredSessions(ctx context.Context) error {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	return errors.Join(
		db.Delete(&session{}, "expires_at <= ?", now).Error,
		db.Delete(&guestSession{}, "expires_at <= ?", now).Error)
}

func (s *Service) rotateToken(row *session) error {
	row.Generation++
	token, err := s.signRefreshToken(row.ID, row.Generation)
	row.PreviousTokenHash, row.TokenHash = row.TokenHash, HashToken(token)
	row.ExpiresAt = s.clock.Now().Add(sessionIdleTTL)
	return err
}

func (s *Service) issueTokens(row session, account user.User) (api.Session, error) {
	accessToken, accessErr := s.signAccessToken(account.ID, row.ID, s.clock.Now().Add(s.accessTokenTTL))
	refreshToken, refreshErr := s.signRefreshToken(row.ID, row.Generation)
	return api.Session{AccessToken: accessToken, RefreshToken: refreshToken, User: account.ToAPI()}, errors.Join(accessErr, refreshErr)
}
