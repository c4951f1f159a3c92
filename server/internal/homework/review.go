package homework

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/auth"
	"klasno/server/internal/text"
)

// ListStudents returns the students whom reviewer may review, with their submitted work.
func (s *Service) ListStudents(ctx context.Context, reviewer auth.Principal, homeworkID uuid.UUID) ([]api.HomeworkStudent, error) {
	if err := reviewer.RequireStaff(); err != nil {
		return nil, err
	}
	if err := s.requireVisible(ctx, reviewer.ID, homeworkID); err != nil {
		return nil, err
	}
	var rows []struct {
		Student api.Person `gorm:"embedded"`
		Summary summaryRow `gorm:"embedded"`
	}
	err := s.db.WithContext(ctx).Raw(`
		SELECT roster.* FROM homework h,
		LATERAL (SELECT student.id, student.display_name,`+listColumns+reviewableStudentsSQL+`) roster
		WHERE h.id = @homework ORDER BY roster.display_name, roster.id`,
		parameters{"viewer": reviewer.ID, "homework": homeworkID}).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list homework students: %w", err)
	}
	students := make([]api.HomeworkStudent, len(rows))
	for index, row := range rows {
		students[index] = api.HomeworkStudent{Student: row.Student, Submission: row.Summary.toAPI()}
	}
	return students, nil
}

// GetSubmission returns the submitted version to the homework's author or the student's mentor.
func (s *Service) GetSubmission(ctx context.Context, reviewer auth.Principal, id uuid.UUID) (api.Submission, error) {
	if err := reviewer.RequireStaff(); err != nil {
		return api.Submission{}, err
	}
	db := s.db.WithContext(ctx)
	row, err := readSubmission(db, "s.status <> 'draft' AND s.id = @id", parameters{"id": id, "viewer": reviewer.ID})
	if err != nil {
		return api.Submission{}, err
	}
	if !row.MayReview {
		return api.Submission{}, apperror.Forbidden(api.ErrorCodeForbidden, "only the author and the student's mentor may review submission %s", id)
	}
	return loadSubmittedVersion(db, row)
}

// Review sets or corrects the grade and the comment of the version that reviewer has read, and
// discards the student's unsubmitted edits.
func (s *Service) Review(ctx context.Context, reviewer auth.Principal, id uuid.UUID, input api.ReviewInput) (api.Submission, error) {
	submission, err := s.GetSubmission(ctx, reviewer, id)
	if err != nil {
		return api.Submission{}, err
	}
	if input.Grade, err = text.ParseLine("grade", input.Grade, maxGradeLength); err != nil {
		return api.Submission{}, err
	}
	if input.Comment, err = text.ParseOptional("comment", input.Comment, maxTextLength); err != nil {
		return api.Submission{}, err
	}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Exec(`
			UPDATE submissions SET status = 'reviewed', grade = ?, comment = ?, reviewer_id = ?, reviewed_at = ?
			WHERE id = ? AND version = ?::bigint`, input.Grade, input.Comment, reviewer.ID, s.clock.Now(), id, input.Version)
		if result.Error != nil {
			return fmt.Errorf("store review: %w", result.Error)
		}
		if result.RowsAffected == 0 {
			return apperror.Conflict(api.ErrorCodeSubmissionChanged, "version %d of submission %s is not the latest", input.Version, id)
		}
		return discardDraft(tx, id)
	})
	if err != nil {
		return api.Submission{}, err
	}
	if err := s.notifyAudience(ctx, submission.HomeworkID, &submission.Student.ID); err != nil {
		return api.Submission{}, err
	}
	return s.GetSubmission(ctx, reviewer, id)
}
