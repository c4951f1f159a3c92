package auth

import (
	"crypto/sha256"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
)

const (
	accessAudience  = "access"
	refreshAudience = "refresh"
)

type tokenClaims struct {
	jwt.RegisteredClaims
	SessionID  uuid.UUID `json:"sid"`
	Generation int       `json:"gen,omitempty"`
}

func (s *Service) signAccessToken(subjectID, sessionID uuid.UUID, expiresAt time.Time) (string, error) {
	return s.signToken(tokenClaims{SessionID: sessionID, RegisteredClaims: jwt.RegisteredClaims{
		Subject:   subjectID.String(),
		Audience:  jwt.ClaimStrings{accessAudience},
		ExpiresAt: jwt.NewNumericDate(expiresAt),
	}})
}

// signRefreshToken is deterministic, so a client that retries after a lost response receives the
// same successor. The session row holds the expiry.
func (s *Service) signRefreshToken(sessionID uuid.UUID, generation int) (string, error) {
	return s.signToken(tokenClaims{SessionID: sessionID, Generation: generation, RegisteredClaims: jwt.RegisteredClaims{
		Audience: jwt.ClaimStrings{refreshAudience},
	}})
}

func (s *Service) signToken(claims tokenClaims) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.secret)
}

func (s *Service) parseToken(token, audience string) (tokenClaims, error) {
	var claims tokenClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithStrictDecoding(),
		jwt.WithAudience(audience),
		jwt.WithTimeFunc(s.clock.Now))
	return claims, err
}

// HashToken returns the form in which a refresh token or a link's token is stored.
func HashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
