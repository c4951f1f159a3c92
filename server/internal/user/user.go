// Package user stores school accounts and classes.
package user

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/text"
)

// User is a row of users.
type User struct {
	ID                  uuid.UUID
	Email               string
	DisplayName         string
	Role                api.Role
	Locale              api.Locale
	MentorID            *uuid.UUID
	PasswordHash        string
	PasswordSetAt       *time.Time
	RemindersEnabled    bool
	DeletionRequestedAt *time.Time
	DeactivatedAt       *time.Time
}

// ToAPI returns the account as its owner sees it.
func (u User) ToAPI() api.User {
	return api.User{
		ID:                  u.ID,
		Email:               u.Email,
		DisplayName:         u.DisplayName,
		Role:                u.Role,
		Locale:              u.Locale,
		MentorID:            u.MentorID,
		RemindersEnabled:    u.RemindersEnabled,
		DeletionRequestedAt: u.DeletionRequestedAt,
	}
}

// NormalizeEmail returns the form in which addresses are stored and compared.
func NormalizeEmail(email string) string { return strings.ToLower(text.Trim(email)) }

// Service reads and updates accounts.
type Service struct{ db *gorm.DB }

// NewService returns a Service on db.
func NewService(db *gorm.DB) *Service { return &Service{db: db} }

// GetByID returns the account, active or not, or not_found.
func (s *Service) GetByID(ctx context.Context, id uuid.UUID) (User, error) {
	return s.getOne(ctx, "id = ?", id)
}

// GetByEmail returns the account, active or not, or not_found.
func (s *Service) GetByEmail(ctx context.Context, email string) (User, error) {
	return s.getOne(ctx, "email = ?", NormalizeEmail(email))
}

// UpdateProfile sets the fields that update names.
func (s *Service) UpdateProfile(ctx context.Context, id uuid.UUID, update api.ProfileUpdate) (User, error) {
	err := s.db.WithContext(ctx).Exec(`
		UPDATE users SET locale = coalesce(?, locale), reminders_enabled = coalesce(?, reminders_enabled)
		WHERE id = ?`, update.Locale, update.RemindersEnabled, id).Error
	if err != nil {
		return User{}, fmt.Errorf("update profile: %w", err)
	}
	return s.GetByID(ctx, id)
}

func (s *Service) getOne(ctx context.Context, condition string, value any) (User, error) {
	var account User
	err := s.db.WithContext(ctx).Take(&account, condition, value).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return User{}, apperror.NotFound("the user does not exist")
	}
	return account, err
}
