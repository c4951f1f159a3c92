package lesson

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klasno/server/internal/postgres"
)

// unfinishedCondition matches the lessons that are live or can still be opened at the bound time.
const unfinishedCondition = "(status = 'live' OR (status = 'scheduled' AND ends_at > ?))"

// EnrollmentChange counts the enrollments that a synchronization inserted and deleted.
type EnrollmentChange struct {
	AddedCount   int64
	RemovedCount int64
}

// SyncClassEnrollments makes the enrollments of the classes' lessons that have not ended equal to
// the classes' members, and queues schedule:changed. Past lessons keep theirs.
func SyncClassEnrollments(tx *gorm.DB, classIDs []uuid.UUID, now time.Time) (EnrollmentChange, error) {
	var lessonIDs []uuid.UUID
	err := tx.Raw(`
		SELECT id FROM lessons
		WHERE class_id IN (SELECT unnest(CAST(? AS uuid[]))) AND (status = 'live' OR (status <> 'ended' AND ends_at > ?))`,
		postgres.UUIDArray(classIDs), now).Scan(&lessonIDs).Error
	if err != nil {
		return EnrollmentChange{}, err
	}
	// Queuing before and after reaches both the students who leave and those who join.
	if err := queueScheduleChanges(tx, lessonIDs); err != nil {
		return EnrollmentChange{}, err
	}
	change, err := syncEnrollments(tx, lessonIDs)
	if err != nil {
		return EnrollmentChange{}, err
	}
	return change, queueScheduleChanges(tx, lessonIDs)
}

// ListActiveTeacherIDs returns the teachers who have unfinished lessons.
func ListActiveTeacherIDs(db *gorm.DB, now time.Time) ([]uuid.UUID, error) {
	var teacherIDs []uuid.UUID
	err := db.Raw("SELECT DISTINCT teacher_id FROM lessons WHERE "+unfinishedCondition, now).Scan(&teacherIDs).Error
	return teacherIDs, err
}

// CountUnfinished returns the number of the teacher's lessons that are live or can still be opened.
func CountUnfinished(db *gorm.DB, teacherID uuid.UUID, now time.Time) (int64, error) {
	var count int64
	err := db.Table("lessons").Where("teacher_id = ? AND "+unfinishedCondition, teacherID, now).Count(&count).Error
	return count, err
}

// ReassignUpcoming changes the teacher of the lessons that can still be opened, queues
// schedule:changed and returns their number. A live lesson keeps its host.
func ReassignUpcoming(tx *gorm.DB, sourceID, targetID uuid.UUID, now time.Time) (int64, error) {
	var lessonIDs []uuid.UUID
	err := tx.Raw("UPDATE lessons SET teacher_id = ? WHERE teacher_id = ? AND status = 'scheduled' AND ends_at > ? RETURNING id",
		targetID, sourceID, now).Scan(&lessonIDs).Error
	if err != nil || len(lessonIDs) == 0 {
		return 0, err
	}
	if err := tx.Exec("INSERT INTO schedule_changes (user_id) VALUES (?)", sourceID).Error; err != nil {
		return 0, err
	}
	return int64(len(lessonIDs)), queueScheduleChanges(tx, lessonIDs)
}

func syncEnrollments(tx *gorm.DB, lessonIDs postgres.UUIDArray) (EnrollmentChange, error) {
	removed := tx.Exec(`
		DELETE FROM enrollments USING lessons
		WHERE lessons.id = ANY(?) AND lesson_id = lessons.id
			AND NOT EXISTS (SELECT FROM class_members WHERE class_id = lessons.class_id AND user_id = enrollments.user_id)`,
		lessonIDs)
	if removed.Error != nil {
		return EnrollmentChange{}, removed.Error
	}
	added := tx.Exec(`
		INSERT INTO enrollments (lesson_id, user_id)
		SELECT id, user_id FROM lessons JOIN class_members USING (class_id)
		WHERE id = ANY(?)
			AND NOT EXISTS (SELECT FROM enrollments WHERE lesson_id = lessons.id AND user_id = class_members.user_id)`,
		lessonIDs)
	return EnrollmentChange{AddedCount: added.RowsAffected, RemovedCount: removed.RowsAffected}, added.Error
}
