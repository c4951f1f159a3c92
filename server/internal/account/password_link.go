// Package account handles passwords, deletion requests, deactivation and erasure.
package account

import (
	"context"
	"crypto/rand"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"klasno/server/internal/auth"
	"klasno/server/internal/mail"
	"klasno/server/internal/user"
)

// PasswordPagePath is the path of the web page behind a password link.
const PasswordPagePath = "/password"

// The emails' text names these lifetimes.
const (
	invitationLifetime = 14 * 24 * time.Hour
	resetLifetime      = time.Hour
)

const insertBatchSize = 2000

type passwordLink struct {
	TokenHash []byte `gorm:"primaryKey"`
	UserID    uuid.UUID
	ExpiresAt time.Time
}

// PasswordLinks issues single-use links to the set-password page. Only a link's hash is stored.
type PasswordLinks struct {
	db        *gorm.DB
	clock     clockwork.Clock
	outbox    *mail.Outbox
	publicURL string
}

// NewPasswordLinks returns PasswordLinks whose URLs start with publicURL.
func NewPasswordLinks(db *gorm.DB, clock clockwork.Clock, publicURL string) *PasswordLinks {
	return &PasswordLinks{db: db, clock: clock, outbox: mail.NewOutbox(clock), publicURL: publicURL}
}

// SendInvitations queues a set-password email for each new account, inside tx.
func (l *PasswordLinks) SendInvitations(tx *gorm.DB, accounts []user.User) error {
	return l.sendLinks(tx, accounts, invitationLifetime, newInvitationMessage)
}

// IssueLink returns a link and its expiry, for an operator to hand over when email does not arrive.
func (l *PasswordLinks) IssueLink(ctx context.Context, account user.User) (string, time.Time, error) {
	if account.DeactivatedAt != nil {
		return "", time.Time{}, fmt.Errorf("%s is deactivated; activate the account first", account.Email)
	}
	row, url := l.newLink(account.ID, invitationLifetime)
	return url, row.ExpiresAt, l.db.WithContext(ctx).Create(&row).Error
}

// DeleteExpired removes the links that can no longer be used.
func (l *PasswordLinks) DeleteExpired(ctx context.Context) error {
	return l.db.WithContext(ctx).Delete(&passwordLink{}, "expires_at <= ?", l.clock.Now()).Error
}

func (l *PasswordLinks) sendLinks(
	tx *gorm.DB, accounts []user.User, lifetime time.Duration, newMessage func(user.User, string) mail.Message,
) error {
	rows := make([]passwordLink, len(accounts))
	messages := make([]mail.Message, len(accounts))
	for index, account := range accounts {
		row, url := l.newLink(account.ID, lifetime)
		rows[index] = row
		messages[index] = newMessage(account, url)
		messages[index].NotAfter = row.ExpiresAt
	}
	if err := tx.CreateInBatches(rows, insertBatchSize).Error; err != nil {
		return fmt.Errorf("store password links: %w", err)
	}
	return l.outbox.Enqueue(tx, messages...)
}

func (l *PasswordLinks) newLink(userID uuid.UUID, lifetime time.Duration) (passwordLink, string) {
	token := rand.Text()
	row := passwordLink{TokenHash: auth.HashToken(token), UserID: userID, ExpiresAt: l.clock.Now().Add(lifetime)}
	return row, l.publicURL + PasswordPagePath + "?token=" + token
}

func deleteLinks(tx *gorm.DB, userID uuid.UUID) error {
	return tx.Delete(&passwordLink{}, "user_id = ?", userID).Error
}
