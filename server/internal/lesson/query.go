package lesson

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/auth"
	"klasno/server/internal/room"
)

const selectDetails = `
	SELECT lessons.*, teachers.display_name AS teacher_name, classes.name AS class_name,
		(SELECT count(*) FROM enrollments WHERE lesson_id = lessons.id) AS student_count
	FROM lessons
	JOIN users AS teachers ON teachers.id = teacher_id
	JOIN classes ON classes.id = class_id`

const isEnrolled = "EXISTS (SELECT FROM enrollments WHERE lesson_id = lessons.id AND user_id = @userID)"

type detailsRow struct {
	Lesson
	TeacherName  string
	ClassName    string
	StudentCount int
}

// ListLessons returns the lessons of principal that start in [from, to).
func (s *Service) ListLessons(ctx context.Context, principal auth.Principal, from, to time.Time) ([]api.Lesson, error) {
	if err := room.RequireListRange(from, to); err != nil {
		return nil, err
	}
	condition := "teacher_id = @userID"
	if principal.Role == api.RoleStudent {
		condition = isEnrolled
	}
	return s.listDetails(ctx, condition+" AND starts_at >= @from AND starts_at < @to ORDER BY starts_at, lessons.id",
		map[string]any{"userID": principal.ID, "from": from, "to": to})
}

// GetLesson returns a lesson to its teacher or an enrolled student. Anyone else gets not_enrolled,
// whether or not the lesson exists.
func (s *Service) GetLesson(ctx context.Context, principal auth.Principal, id uuid.UUID) (api.Lesson, error) {
	lessons, err := s.listDetails(ctx, "lessons.id = @id AND (teacher_id = @userID OR "+isEnrolled+")",
		map[string]any{"userID": principal.ID, "id": id})
	if err != nil {
		return api.Lesson{}, err
	}
	if len(lessons) == 0 {
		return api.Lesson{}, apperror.Forbidden(api.ErrorCodeNotEnrolled, "the caller is not enrolled in lesson %s", id)
	}
	return lessons[0], nil
}

// GetMeeting is a room.Hooks function.
func (s *Service) GetMeeting(ctx context.Context, id uuid.UUID) (room.Meeting, error) {
	var row struct {
		Lesson
		TeacherName     string
		IsTeacherActive bool
		Attendees       []api.Person `gorm:"serializer:json"`
	}
	result := s.db.WithContext(ctx).Raw(`
		SELECT lessons.*, teachers.display_name AS teacher_name, teachers.deactivated_at IS NULL AS is_teacher_active,
			(SELECT coalesce(json_agg(json_build_object('id', users.id, 'displayName', users.display_name) ORDER BY users.display_name), '[]')
			FROM enrollments JOIN users ON users.id = user_id
			WHERE lesson_id = lessons.id AND users.deactivated_at IS NULL) AS attendees
		FROM lessons JOIN users AS teachers ON teachers.id = teacher_id
		WHERE lessons.id = ?`, id).Scan(&row)
	if result.Error != nil {
		return room.Meeting{}, fmt.Errorf("read lesson %s: %w", id, result.Error)
	}
	if result.RowsAffected == 0 {
		return room.Meeting{}, apperror.NotFound("lesson %s does not exist", id)
	}
	return room.Meeting{
		ID:               id,
		Kind:             api.RoomKindLesson,
		Title:            row.Title,
		Status:           row.Status,
		Host:             api.Person{ID: row.TeacherID, DisplayName: row.TeacherName},
		IsHostActive:     row.IsTeacherActive,
		Attendees:        row.Attendees,
		OpenedAt:         row.OpenedAt,
		AutoEndsAt:       new(row.EndsAt.Add(autoEndDelay)),
		RecordingEnabled: row.RecordingEnabled,
	}, nil
}

func (s *Service) listDetails(ctx context.Context, condition string, arguments map[string]any) ([]api.Lesson, error) {
	var rows []detailsRow
	if err := s.db.WithContext(ctx).Raw(selectDetails+" WHERE "+condition, arguments).Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("read lessons: %w", err)
	}
	lessons := make([]api.Lesson, len(rows))
	for index, row := range rows {
		lessons[index] = api.Lesson{
			ID:               row.ID,
			RoomID:           row.ID,
			Title:            row.Title,
			Teacher:          api.Person{ID: row.TeacherID, DisplayName: row.TeacherName},
			ClassID:          row.ClassID,
			ClassName:        row.ClassName,
			SeriesID:         row.SeriesID,
			StartsAt:         row.StartsAt,
			EndsAt:           row.EndsAt,
			OpenedAt:         row.OpenedAt,
			EndedAt:          row.EndedAt,
			Status:           row.Status,
			RecordingEnabled: row.RecordingEnabled,
			StudentCount:     row.StudentCount,
			WaitingCount:     s.lobby.CountWaiting(row.ID),
			ParticipantCount: s.rooms.CountPresent(row.ID),
		}
	}
	return lessons, nil
}
