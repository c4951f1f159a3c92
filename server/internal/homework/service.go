// Package homework holds assignments, their submissions and reviews, and who may read their files.
package homework

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"klasno/server/internal/api"
	"klasno/server/internal/event"
	"klasno/server/internal/upload"
)

const (
	maxTitleLength = 200
	maxGradeLength = 20
	maxTextLength  = 20_000
)

// Service writes homework, submissions and the tables that attach files to them.
type Service struct {
	db        *gorm.DB
	clock     clockwork.Clock
	publisher event.Publisher
	uploads   *upload.Service
}

// NewService returns a Service on db.
func NewService(db *gorm.DB, clock clockwork.Clock, publisher event.Publisher, uploads *upload.Service) *Service {
	return &Service{db: db, clock: clock, publisher: publisher, uploads: uploads}
}

// listAudience returns the homework's author, its students and their mentors. A non-nil studentID
// narrows the students to that one.
func (s *Service) listAudience(ctx context.Context, homeworkID uuid.UUID, studentID *uuid.UUID) ([]uuid.UUID, error) {
	var ids []uuid.UUID
	err := s.db.WithContext(ctx).Raw(`
		SELECT DISTINCT recipient_id
		FROM homework h
		LEFT JOIN LATERAL (`+assignedStudentsSQL+`) student
			ON student.id = coalesce(CAST(@student AS uuid), student.id),
		unnest(ARRAY[h.author_id, student.id, student.mentor_id]) recipient_id
		WHERE h.id = @homework AND recipient_id IS NOT NULL`,
		parameters{"homework": homeworkID, "student": studentID}).Scan(&ids).Error
	if err != nil {
		return nil, fmt.Errorf("list homework audience: %w", err)
	}
	return ids, nil
}

func (s *Service) publishChange(homeworkID uuid.UUID, audience []uuid.UUID) {
	s.publisher.Publish("homework:changed", api.HomeworkChangedEvent{HomeworkID: homeworkID}, event.UserChannels(audience)...)
}

// notifyAudience publishes a committed change to the users that listAudience returns.
func (s *Service) notifyAudience(ctx context.Context, homeworkID uuid.UUID, studentID *uuid.UUID) error {
	audience, err := s.listAudience(ctx, homeworkID, studentID)
	if err == nil {
		s.publishChange(homeworkID, audience)
	}
	return err
}

// parameters holds the values of a query's @name placeholders.
type parameters = map[string]any
