package homework

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/auth"
	"klasno/server/internal/text"
)

// SaveDraft stores the student's private working copy. Reviewers keep seeing the submitted version.
func (s *Service) SaveDraft(ctx context.Context, student auth.Principal, homeworkID uuid.UUID, answer api.AnswerInput) (api.Submission, error) {
	return s.editSubmission(ctx, student, homeworkID, answer, func(tx *gorm.DB, current api.Submission, answer api.AnswerInput) error {
		if isSubmittedVersion(current, answer) {
			return discardDraft(tx, current.ID)
		}
		if err := requireUnreviewed(current); err != nil {
			return err
		}
		if err := tx.Exec("UPDATE submissions SET draft_text = ? WHERE id = ?", answer.Text, current.ID).Error; err != nil {
			return err
		}
		return replaceSubmissionFiles(tx, current.ID, true, answer.FileIds)
	})
}

// Submit makes answer the submitted version. Repeating it changes nothing, so a retry after a lost
// response neither makes the work late nor invalidates a review in progress.
func (s *Service) Submit(ctx context.Context, student auth.Principal, homeworkID uuid.UUID, answer api.AnswerInput) (api.Submission, error) {
	submission, err := s.editSubmission(ctx, student, homeworkID, answer, s.storeSubmittedVersion)
	if err != nil {
		return api.Submission{}, err
	}
	return submission, s.notifyAudience(ctx, homeworkID, &student.ID)
}

func (s *Service) storeSubmittedVersion(tx *gorm.DB, current api.Submission, answer api.AnswerInput) error {
	if answer.Text == "" && len(answer.FileIds) == 0 {
		return apperror.Invalid(api.ErrorCodeSubmissionEmpty, "text and fileIds are both empty")
	}
	if err := discardDraft(tx, current.ID); err != nil || isSubmittedVersion(current, answer) {
		return err
	}
	if err := requireUnreviewed(current); err != nil {
		return err
	}
	err := tx.Exec("UPDATE submissions SET status = 'submitted', version = version + 1, text = ?, submitted_at = ? WHERE id = ?",
		answer.Text, s.clock.Now(), current.ID).Error
	if err != nil {
		return err
	}
	return replaceSubmissionFiles(tx, current.ID, false, answer.FileIds)
}

// editSubmission validates answer and runs edit while it holds the lock on the student's submission.
func (s *Service) editSubmission(
	ctx context.Context, student auth.Principal, homeworkID uuid.UUID, answer api.AnswerInput,
	edit func(tx *gorm.DB, current api.Submission, answer api.AnswerInput) error,
) (submission api.Submission, err error) {
	if student.Role != api.RoleStudent {
		return submission, apperror.Forbidden(api.ErrorCodeForbidden, "the operation needs role student")
	}
	if err := s.requireVisible(ctx, student.ID, homeworkID); err != nil {
		return submission, err
	}
	if answer.Text, err = text.ParseOptional("text", answer.Text, maxTextLength); err != nil {
		return submission, err
	}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		current, err := lockOwnSubmission(tx, homeworkID, student.ID)
		if err != nil {
			return err
		}
		if err := s.uploads.Claim(tx, student.ID, answer.FileIds); err != nil {
			return err
		}
		if err := edit(tx, current, answer); err != nil {
			return err
		}
		submission, err = getOwnSubmission(tx, homeworkID, student.ID)
		return err
	})
	return submission, err
}

// lockOwnSubmission creates the submission if there is none. The no-op update locks an existing one.
func lockOwnSubmission(tx *gorm.DB, homeworkID, studentID uuid.UUID) (api.Submission, error) {
	err := tx.Exec(`
		INSERT INTO submissions (id, homework_id, student_id, status, version, text) VALUES (?, ?, ?, 'draft', 0, '')
		ON CONFLICT (homework_id, student_id) DO UPDATE SET version = submissions.version`,
		uuid.New(), homeworkID, studentID).Error
	if err != nil {
		return api.Submission{}, err
	}
	return getOwnSubmission(tx, homeworkID, studentID)
}

func isSubmittedVersion(submission api.Submission, answer api.AnswerInput) bool {
	return submission.Text == answer.Text &&
		slices.EqualFunc(submission.Files, answer.FileIds, func(file api.FileRef, id uuid.UUID) bool { return file.ID == id })
}

func requireUnreviewed(submission api.Submission) error {
	if submission.Status == api.SubmissionStatusReviewed {
		return apperror.Conflict(api.ErrorCodeSubmissionReviewed, "submission %s has been reviewed", submission.ID)
	}
	return nil
}

func discardDraft(tx *gorm.DB, submissionID uuid.UUID) error {
	if err := tx.Exec("UPDATE submissions SET draft_text = NULL WHERE id = ?", submissionID).Error; err != nil {
		return err
	}
	return replaceSubmissionFiles(tx, submissionID, true, nil)
}
