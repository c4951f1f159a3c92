package upload

import (
	"context"
	"errors"
	"fmt"
	"os"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/postgres"
)

// MaxAttachmentCount limits the files of one homework or one submission.
const MaxAttachmentCount = 5

// Claim checks that ids are at most MaxAttachmentCount distinct uploads, each owned by ownerID or
// among inheritedIDs. tx is the transaction that attaches them: the update makes a concurrent sweep
// skip them.
func (s *Service) Claim(tx *gorm.DB, ownerID uuid.UUID, ids []uuid.UUID, inheritedIDs ...uuid.UUID) error {
	if len(ids) > MaxAttachmentCount {
		return apperror.Invalid(api.ErrorCodeTooManyFiles, "fileIds has %d items; the limit is %d", len(ids), MaxAttachmentCount)
	}
	result := tx.Exec("UPDATE uploads SET last_used_at = ? WHERE (owner_id = ? OR id = ANY(?)) AND id = ANY(?)",
		s.clock.Now(), ownerID, postgres.UUIDArray(inheritedIDs), postgres.UUIDArray(ids))
	if result.Error != nil {
		return fmt.Errorf("claim uploads: %w", result.Error)
	}
	if result.RowsAffected != int64(len(ids)) {
		return apperror.Invalid(api.ErrorCodeFileUnavailable,
			"only %d of the %d fileIds are distinct uploads of the caller", result.RowsAffected, len(ids))
	}
	return nil
}

// SweepUnattached deletes the uploads that are unattached and were last used over 24 hours ago.
func (s *Service) SweepUnattached(ctx context.Context) error {
	cutoff := s.clock.Now().Add(-unattachedLifetime)
	// The rows are deleted only if their files are, so a failed sweep is repeated.
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var expired []Upload
		err := tx.Raw(`
			DELETE FROM uploads WHERE last_used_at < ? AND id IN (SELECT id FROM unattached_uploads)
			RETURNING id, owner_id`, cutoff).Scan(&expired).Error
		for _, upload := range expired {
			err = errors.Join(err, s.removeFile(upload))
		}
		return err
	})
}

// EraseUserFiles deletes every file that the user uploaded, attached or not.
func (s *Service) EraseUserFiles(ctx context.Context, userID uuid.UUID) error {
	if err := s.db.WithContext(ctx).Delete(&Upload{}, "owner_id = ?", userID).Error; err != nil {
		return fmt.Errorf("delete uploads: %w", err)
	}
	return os.RemoveAll(s.getOwnerDirectory(userID))
}
