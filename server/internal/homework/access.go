package homework

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/auth"
	"klasno/server/internal/upload"
)

// These queries use ANY(ARRAY()) because with IN, PostgreSQL overestimates the sets and scans whole
// tables.

// visibleHomeworkSQL selects the ID of each homework that @viewer may see, with repetitions: their
// own, that of their classes and of their mentees' classes, and any that they submitted before
// leaving its class.
const visibleHomeworkSQL = `
	SELECT id FROM homework WHERE author_id = @viewer
	UNION ALL
	SELECT id FROM homework WHERE class_id = ANY(ARRAY(
		SELECT DISTINCT class_id FROM class_members WHERE user_id = ANY(ARRAY(
			SELECT id FROM users WHERE id = @viewer OR mentor_id = @viewer))))
	UNION ALL
	SELECT homework_id FROM submissions WHERE student_id = @viewer AND status <> 'draft'
`

// assignedStudentsSQL selects the active students of homework h: its class, and former members
// who have submitted.
const assignedStudentsSQL = `
	SELECT id, display_name, mentor_id FROM users
	WHERE deactivated_at IS NULL AND id = ANY(ARRAY(
		SELECT user_id FROM class_members WHERE class_id = h.class_id
		UNION ALL
		SELECT student_id FROM submissions WHERE homework_id = h.id AND status <> 'draft'))
`

// mayReviewSQL is true if @viewer may review the work of student on homework h.
const mayReviewSQL = ` (h.author_id = @viewer OR student.mentor_id = @viewer) `

// reviewableStudentsSQL is a FROM clause with the students of homework h whom @viewer may review,
// and their submitted work as s.
const reviewableStudentsSQL = `
	FROM (` + assignedStudentsSQL + `) student
	LEFT JOIN submissions s ON s.homework_id = h.id AND s.student_id = student.id AND s.status <> 'draft'
	WHERE` + mayReviewSQL

// requireVisible returns not_found for missing homework, and forbidden unless viewerID may see it.
func (s *Service) requireVisible(ctx context.Context, viewerID, homeworkID uuid.UUID) error {
	var isVisible bool
	result := s.db.WithContext(ctx).Raw(`
		SELECT EXISTS (SELECT FROM (`+visibleHomeworkSQL+`) visible WHERE visible.id = @homework)
		FROM homework WHERE id = @homework`, parameters{"viewer": viewerID, "homework": homeworkID}).Scan(&isVisible)
	switch {
	case result.Error != nil:
		return fmt.Errorf("check homework access: %w", result.Error)
	case result.RowsAffected == 0:
		return apperror.NotFound("homework %s does not exist", homeworkID)
	case !isVisible:
		return apperror.Forbidden(api.ErrorCodeForbidden, "homework %s is not assigned to the caller or their students", homeworkID)
	}
	return nil
}

// GetReadableUpload returns an upload to its owner, to those who see a homework that it is attached
// to, and to the reviewers of a submitted version that holds it.
func (s *Service) GetReadableUpload(ctx context.Context, viewer auth.Principal, uploadID uuid.UUID) (upload.Upload, error) {
	file, err := s.uploads.GetByID(ctx, uploadID)
	if err != nil || file.OwnerID == viewer.ID {
		return file, err
	}
	var isReadable bool
	err = s.db.WithContext(ctx).Raw(`
		SELECT EXISTS (
			SELECT FROM homework_files
			WHERE upload_id = @upload AND homework_id IN (`+visibleHomeworkSQL+`)
		) OR EXISTS (
			SELECT FROM submission_files
			JOIN submissions s ON s.id = submission_id
			JOIN homework h ON h.id = s.homework_id
			JOIN users student ON student.id = s.student_id
			WHERE upload_id = @upload AND NOT is_draft AND`+mayReviewSQL+`
		)`, parameters{"viewer": viewer.ID, "upload": uploadID}).Scan(&isReadable).Error
	if err != nil {
		return upload.Upload{}, fmt.Errorf("check file access: %w", err)
	}
	if !isReadable {
		return upload.Upload{}, apperror.Forbidden(api.ErrorCodeForbidden, "file %s is not attached to anything that the caller may see", uploadID)
	}
	return file, nil
}
