package auth

import (
	"cmp"
	"context"
	"crypto/rand"
	"sync"
	"time"

	"github.com/jonboulle/clockwork"
	"golang.org/x/crypto/bcrypt"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/throttle"
	"klasno/server/internal/user"
)

// MaxPasswordBytes is bcrypt's input limit.
const MaxPasswordBytes = 72

// getDecoyHash is compared when the account has no hash, so that timing reveals nothing.
var getDecoyHash = sync.OnceValue(func() string {
	hash, _ := bcrypt.GenerateFromPassword([]byte(rand.Text()), bcrypt.DefaultCost) // fails only above 72 bytes
	return string(hash)
})

// signInThrottle is strict per account and address pair. The ceilings for either alone count only
// failures and are high: a class shares an address, and one address must not lock an account.
type signInThrottle struct{ pairs, accounts, addresses *throttle.Throttle }

func newSignInThrottle(clock clockwork.Clock) signInThrottle {
	return signInThrottle{
		pairs:     throttle.New(clock, 10, 30*time.Second),
		accounts:  throttle.New(clock, 200, 3*time.Second),
		addresses: throttle.New(clock, 500, time.Second),
	}
}

// SignIn verifies credentials sent from clientAddress and starts a session.
func (s *Service) SignIn(ctx context.Context, credentials api.Credentials, clientAddress string) (api.Session, error) {
	email := user.NormalizeEmail(credentials.Email)
	pairKey := email + " " + clientAddress
	if s.throttle.accounts.IsExhausted(email) || s.throttle.addresses.IsExhausted(clientAddress) || !s.throttle.pairs.Allow(pairKey) {
		return api.Session{}, apperror.RateLimited("too many sign-in attempts")
	}
	account, err := s.users.GetByEmail(ctx, email)
	if err != nil && !apperror.HasCode(err, api.ErrorCodeNotFound) {
		return api.Session{}, err
	}
	isMatch, err := s.comparePassword(ctx, cmp.Or(account.PasswordHash, getDecoyHash()), credentials.Password)
	if err != nil {
		return api.Session{}, err
	}
	if !isMatch || account.DeactivatedAt != nil {
		s.throttle.accounts.Allow(email)
		s.throttle.addresses.Allow(clientAddress)
		return api.Session{}, apperror.Unauthorized(api.ErrorCodeInvalidCredentials, "email or password is wrong")
	}
	s.throttle.pairs.Reset(pairKey)
	return s.StartSession(ctx, account)
}

// HashPassword returns the bcrypt hash of a password of at most MaxPasswordBytes.
func (s *Service) HashPassword(ctx context.Context, password string) (string, error) {
	if err := s.hashSlots.Acquire(ctx, 1); err != nil {
		return "", err
	}
	defer s.hashSlots.Release(1)
	hash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.DefaultCost)
	return string(hash), err
}

func (s *Service) comparePassword(ctx context.Context, hash, password string) (bool, error) {
	if err := s.hashSlots.Acquire(ctx, 1); err != nil {
		return false, err
	}
	defer s.hashSlots.Release(1)
	// bcrypt ignores the bytes past its limit when it compares.
	return len(password) <= MaxPasswordBytes && bcrypt.CompareHashAndPassword([]byte(hash), []byte(password)) == nil, nil
}
