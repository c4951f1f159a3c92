package homework

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klasno/server/internal/api"
	"klasno/server/internal/postgres"
	"klasno/server/internal/upload"
)

func listHomeworkFiles(db *gorm.DB, homeworkID uuid.UUID) ([]api.FileRef, error) {
	return listFiles(db.Joins("JOIN homework_files ON upload_id = id").Where("homework_id = ?", homeworkID))
}

func listSubmissionFiles(db *gorm.DB, submissionID uuid.UUID, isDraft bool) ([]api.FileRef, error) {
	return listFiles(db.Joins("JOIN submission_files ON upload_id = id").
		Where("submission_id = ? AND is_draft = ?", submissionID, isDraft))
}

func listFiles(query *gorm.DB) ([]api.FileRef, error) {
	var uploads []upload.Upload
	if err := query.Order("position").Find(&uploads).Error; err != nil {
		return nil, fmt.Errorf("list attached files: %w", err)
	}
	files := make([]api.FileRef, len(uploads))
	for index, file := range uploads {
		files[index] = file.ToAPI()
	}
	return files, nil
}

func replaceHomeworkFiles(tx *gorm.DB, homeworkID uuid.UUID, uploadIDs []uuid.UUID) error {
	if err := tx.Exec("DELETE FROM homework_files WHERE homework_id = ?", homeworkID).Error; err != nil {
		return err
	}
	return tx.Exec(`
		INSERT INTO homework_files (homework_id, upload_id, position)
		SELECT ?, * FROM unnest(?::uuid[]) WITH ORDINALITY`, homeworkID, postgres.UUIDArray(uploadIDs)).Error
}

func replaceSubmissionFiles(tx *gorm.DB, submissionID uuid.UUID, isDraft bool, uploadIDs []uuid.UUID) error {
	if err := tx.Exec("DELETE FROM submission_files WHERE submission_id = ? AND is_draft = ?", submissionID, isDraft).Error; err != nil {
		return err
	}
	return tx.Exec(`
		INSERT INTO submission_files (submission_id, is_draft, upload_id, position)
		SELECT ?, ?, * FROM unnest(?::uuid[]) WITH ORDINALITY`, submissionID, isDraft, postgres.UUIDArray(uploadIDs)).Error
}
