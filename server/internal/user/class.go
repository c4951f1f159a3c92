package user

import (
	"context"

	"github.com/google/uuid"

	"klasno/server/internal/api"
	"klasno/server/internal/text"
)

const classPageSize = 50

const selectClasses = "SELECT id, name, (SELECT count(*) FROM class_members WHERE class_id = id) AS student_count FROM classes "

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

// ListClasses returns the first classes whose name contains the search text, in any case. Leading
// numbers sort by value, so 9 precedes 10.
func (s *Service) ListClasses(ctx context.Context, query api.ListClassesParams) (api.ClassList, error) {
	db, search := s.db.WithContext(ctx), ""
	if query.Search != nil {
		search = text.Trim(*query.Search)
	}
	classes := []api.Class{}
	err := db.Raw(selectClasses+`WHERE strpos(lower(name), lower(?)) > 0
		ORDER BY length(substring(name FROM '^[0-9]*')), name LIMIT ?`, search, classPageSize+1).Scan(&classes).Error
	page := api.ClassList{Classes: classes[:min(len(classes), classPageSize)], HasMore: len(classes) > classPageSize}
	if err == nil && query.SelectedID != nil {
		err = db.Raw(selectClasses+"WHERE id = ?", query.SelectedID).Scan(&page.Selected).Error
	}
	return page, err
}
