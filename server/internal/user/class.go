package user

import (
	"context"

	"github.com/google/uuid"

	"klasno/server/internal/api"
)

// Class is a row of classes: a named list of students.
type Class struct {
	ID   uuid.UUID
	Name string
}

// ClassMember is a row of class_members.
type ClassMember struct {
	ClassID uuid.UUID `gorm:"primaryKey"`
	UserID  uuid.UUID `gorm:"primaryKey"`
}

// ListClasses returns every class by name.
func (s *Service) ListClasses(ctx context.Context) ([]api.Class, error) {
	classes := []api.Class{}
	err := s.db.WithContext(ctx).Raw(`
		SELECT id, name, coalesce(student_count, 0) AS student_count
		FROM classes
		LEFT JOIN (SELECT class_id, count(*) AS student_count FROM class_members GROUP BY class_id) counts
			ON class_id = id
		ORDER BY length(substring(name FROM '^[0-9]*')), name`).Scan(&classes).Error
	return classes, err
}
