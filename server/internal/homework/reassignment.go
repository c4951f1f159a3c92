package homework

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
)

// unfinishedSQL matches the homework h of @author for which a student has no grade yet.
const unfinishedSQL = `h.author_id = @author AND EXISTS (
	SELECT FROM (` + assignedStudentsSQL + `) student
	WHERE NOT EXISTS (SELECT FROM submissions WHERE homework_id = h.id AND student_id = student.id AND status = 'reviewed'))`

// CountUnfinished returns the number of the author's assignments that still need a reviewer.
func CountUnfinished(db *gorm.DB, authorID uuid.UUID) (int64, error) {
	var count int64
	err := db.Raw("SELECT count(*) FROM homework h WHERE "+unfinishedSQL, parameters{"author": authorID}).Scan(&count).Error
	return count, err
}

// ReassignUnfinished makes targetID the author of the assignments that CountUnfinished counts for
// sourceID, and returns their number.
func ReassignUnfinished(tx *gorm.DB, sourceID, targetID uuid.UUID) (int64, error) {
	result := tx.Exec("UPDATE homework h SET author_id = @target WHERE "+unfinishedSQL, parameters{"author": sourceID, "target": targetID})
	return result.RowsAffected, result.Error
}
