package lesson

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klasno/server/internal/api"
	"klasno/server/internal/event"
	"klasno/server/internal/postgres"
)

// PublishQueuedChanges sends schedule:changed for the operator's commands, which run in another
// process and have no sockets.
func (s *Service) PublishQueuedChanges(ctx context.Context) error {
	var userIDs []uuid.UUID
	if err := s.db.WithContext(ctx).Raw("DELETE FROM schedule_changes RETURNING user_id").Scan(&userIDs).Error; err != nil {
		return fmt.Errorf("dequeue schedule changes: %w", err)
	}
	s.events.Publish("schedule:changed", api.Empty{}, event.UserChannels(userIDs)...)
	return nil
}

// queueScheduleChanges queues a change for the teachers and enrolled students of lessonIDs.
func queueScheduleChanges(tx *gorm.DB, lessonIDs postgres.UUIDArray) error {
	return tx.Exec(`
		INSERT INTO schedule_changes (user_id)
		SELECT teacher_id FROM lessons WHERE id = ANY(@ids)
		UNION SELECT user_id FROM enrollments WHERE lesson_id = ANY(@ids)`, map[string]any{"ids": lessonIDs}).Error
}
