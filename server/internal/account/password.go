package account

import (
	"context"
	"errors"
	"time"
	"unicode/utf8"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/auth"
	"klasno/server/internal/throttle"
	"klasno/server/internal/user"
)

const minPasswordLength = 8

// The refusals of GetLinkOwner and SetPassword.
var (
	ErrInvalidLink      = errors.New("the password link is unknown, used or expired")
	ErrPasswordTooShort = errors.New("the password has fewer than 8 code points")
	ErrPasswordTooLong  = errors.New("the password has more than 72 bytes")
)

// Passwords sends reset links and sets passwords through them.
type Passwords struct {
	db    *gorm.DB
	clock clockwork.Clock
	users *user.Service
	auth  *auth.Service
	links *PasswordLinks
	// A class can share a client address, so that limit is high; the other protects a mailbox.
	addressThrottle *throttle.Throttle
	accountThrottle *throttle.Throttle
}

// NewPasswords returns a Passwords service.
func NewPasswords(db *gorm.DB, clock clockwork.Clock, authService *auth.Service, links *PasswordLinks) *Passwords {
	return &Passwords{
		db:              db,
		clock:           clock,
		users:           user.NewService(db),
		auth:            authService,
		links:           links,
		addressThrottle: throttle.New(clock, 100, 5*time.Second),
		accountThrottle: throttle.New(clock, 3, 20*time.Minute),
	}
}

// RequestReset emails a link if email belongs to an active account; the result does not say whether
// it does. Earlier links stay valid, so that a stranger's request cannot invalidate one.
func (p *Passwords) RequestReset(ctx context.Context, email, clientAddress string) error {
	if !p.addressThrottle.Allow(clientAddress) {
		return apperror.RateLimited("too many password reset requests from this address")
	}
	account, err := p.users.GetByEmail(ctx, email)
	if apperror.HasCode(err, api.ErrorCodeNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	if account.DeactivatedAt != nil || !p.accountThrottle.Allow(account.Email) {
		return nil
	}
	return p.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return p.links.sendLinks(tx, []user.User{account}, resetLifetime, newResetMessage)
	})
}

// GetLinkOwner returns the account whose password token may set, without consuming the link.
func (p *Passwords) GetLinkOwner(ctx context.Context, token string) (user.User, error) {
	return p.getLinkOwner(p.db.WithContext(ctx), token)
}

// SetPassword stores password, consumes all of the account's links and signs it out everywhere.
func (p *Passwords) SetPassword(ctx context.Context, token, password string) error {
	if utf8.RuneCountInString(password) < minPasswordLength {
		return ErrPasswordTooShort
	}
	if len(password) > auth.MaxPasswordBytes {
		return ErrPasswordTooLong
	}
	passwordHash, err := p.auth.HashPassword(ctx, password)
	if err != nil {
		return err
	}
	return p.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock covers the link's row, so only one of two concurrent submissions finds it.
		account, err := p.getLinkOwner(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), token)
		if err != nil {
			return err
		}
		if err := user.SetPassword(tx, account.ID, passwordHash, p.clock.Now()); err != nil {
			return err
		}
		return revokeAccess(tx, account)
	})
}

func (p *Passwords) getLinkOwner(db *gorm.DB, token string) (user.User, error) {
	var account user.User
	err := db.Joins("JOIN password_links ON user_id = users.id").
		Take(&account, "token_hash = ? AND expires_at > ? AND deactivated_at IS NULL", auth.HashToken(token), p.clock.Now()).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return user.User{}, ErrInvalidLink
	}
	return account, err
}

// revokeAccess deletes the account's sessions and password links.
func revokeAccess(tx *gorm.DB, account user.User) error {
	if err := deleteLinks(tx, account.ID); err != nil {
		return err
	}
	return auth.RevokeSessions(tx, account.ID)
}
