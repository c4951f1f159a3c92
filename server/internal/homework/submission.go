package homework

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
)

// summaryColumns selects a summaryRow, except its Comment, from submission s of homework h.
const summaryColumns = `
	s.id AS submission_id, s.status, s.submitted_at, coalesce(s.submitted_at > h.due_at, false) AS is_late,
	s.grade, s.reviewed_at, (SELECT display_name FROM users WHERE id = s.reviewer_id) AS reviewer_name
`

// listColumns selects a summaryRow for a list, which shows only the start of a comment.
const listColumns = summaryColumns + `, left(s.comment, 300) AS comment `

// summaryRow has a nil SubmissionID where an outer join found no submission.
type summaryRow struct {
	SubmissionID *uuid.UUID
	Status       api.SubmissionStatus
	SubmittedAt  *time.Time
	IsLate       bool
	Grade        string
	Comment      string
	ReviewerName *string
	ReviewedAt   *time.Time
}

func (r summaryRow) toReview() *api.Review {
	if r.ReviewedAt == nil {
		return nil
	}
	return &api.Review{Grade: r.Grade, Comment: r.Comment, ReviewerName: r.ReviewerName, ReviewedAt: *r.ReviewedAt}
}

func (r summaryRow) toAPI() *api.SubmissionSummary {
	if r.SubmissionID == nil {
		return nil
	}
	return &api.SubmissionSummary{
		ID: *r.SubmissionID, Status: r.Status, SubmittedAt: r.SubmittedAt, IsLate: r.IsLate, Review: r.toReview(),
	}
}

type submissionRow struct {
	Summary       summaryRow `gorm:"embedded"`
	HomeworkID    uuid.UUID
	HomeworkTitle string
	StudentID     uuid.UUID
	StudentName   string
	Version       int
	Text          string
	DraftText     *string
	MayReview     bool
}

// readSubmission returns the submission that matches condition, or not_found. values must hold @viewer.
func readSubmission(db *gorm.DB, condition string, values parameters) (submissionRow, error) {
	var row submissionRow
	result := db.Raw(`
		SELECT `+summaryColumns+`, s.comment, s.homework_id, h.title AS homework_title, s.student_id,
			student.display_name AS student_name, s.version, s.text, s.draft_text,`+mayReviewSQL+`AS may_review
		FROM submissions s
		JOIN homework h ON h.id = s.homework_id
		JOIN users student ON student.id = s.student_id
		WHERE `+condition, values).Scan(&row)
	if result.Error != nil {
		return row, fmt.Errorf("read submission: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return row, apperror.NotFound("the submission does not exist")
	}
	return row, nil
}

// loadSubmittedVersion returns the submission without its draft.
func loadSubmittedVersion(db *gorm.DB, row submissionRow) (api.Submission, error) {
	files, err := listSubmissionFiles(db, *row.Summary.SubmissionID, false)
	return api.Submission{
		ID:            *row.Summary.SubmissionID,
		HomeworkID:    row.HomeworkID,
		HomeworkTitle: row.HomeworkTitle,
		Student:       api.Person{ID: row.StudentID, DisplayName: row.StudentName},
		Status:        row.Summary.Status,
		Version:       row.Version,
		Text:          row.Text,
		Files:         files,
		SubmittedAt:   row.Summary.SubmittedAt,
		IsLate:        row.Summary.IsLate,
		Review:        row.Summary.toReview(),
	}, err
}

// getOwnSubmission returns the student's submission with its draft, or not_found.
func getOwnSubmission(db *gorm.DB, homeworkID, studentID uuid.UUID) (api.Submission, error) {
	row, err := readSubmission(db, "s.homework_id = @homework AND s.student_id = @viewer",
		parameters{"homework": homeworkID, "viewer": studentID})
	if err != nil {
		return api.Submission{}, err
	}
	submission, err := loadSubmittedVersion(db, row)
	if err != nil || row.DraftText == nil {
		return submission, err
	}
	files, err := listSubmissionFiles(db, submission.ID, true)
	submission.Draft = &api.Answer{Text: *row.DraftText, Files: files}
	return submission, err
}
