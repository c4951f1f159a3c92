package user

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// SetPassword stores a hash that the user chose, which no roster replaces afterwards.
func SetPassword(tx *gorm.DB, id uuid.UUID, passwordHash string, now time.Time) error {
	return tx.Exec("UPDATE users SET password_hash = ?, password_set_at = ? WHERE id = ?", passwordHash, now, id).Error
}

// MarkDeletionRequested records the user's first request, and reports whether this call was it.
func MarkDeletionRequested(tx *gorm.DB, id uuid.UUID, now time.Time) (bool, error) {
	result := tx.Exec("UPDATE users SET deletion_requested_at = ? WHERE id = ? AND deletion_requested_at IS NULL", now, id)
	return result.RowsAffected > 0, result.Error
}

// DismissDeletionRequest clears the request, so that the user can send a new one.
func (s *Service) DismissDeletionRequest(ctx context.Context, id uuid.UUID) error {
	return s.db.WithContext(ctx).Exec("UPDATE users SET deletion_requested_at = NULL WHERE id = ?", id).Error
}

// Deactivate blocks the account. An account that is already blocked keeps its deactivation time.
func Deactivate(tx *gorm.DB, id uuid.UUID, now time.Time) error {
	return tx.Exec("UPDATE users SET deactivated_at = coalesce(deactivated_at, ?) WHERE id = ?", now, id).Error
}

// Activate unblocks the account.
func (s *Service) Activate(ctx context.Context, id uuid.UUID) error {
	return s.db.WithContext(ctx).Exec("UPDATE users SET deactivated_at = NULL WHERE id = ?", id).Error
}

// Delete removes the account and, through foreign keys, every row about it.
func (s *Service) Delete(ctx context.Context, id uuid.UUID) error {
	return s.db.WithContext(ctx).Delete(&User{}, "id = ?", id).Error
}

// ListDeletionRequests returns the accounts that asked to be erased, oldest request first.
func (s *Service) ListDeletionRequests(ctx context.Context) ([]User, error) {
	var accounts []User
	err := s.db.WithContext(ctx).Order("deletion_requested_at").Find(&accounts, "deletion_requested_at IS NOT NULL").Error
	return accounts, err
}

// CountMentees returns the number of students whose mentor is mentorID.
func (s *Service) CountMentees(ctx context.Context, mentorID uuid.UUID) (int64, error) {
	var count int64
	err := s.db.WithContext(ctx).Model(&User{}).Where("mentor_id = ?", mentorID).Count(&count).Error
	return count, err
}
