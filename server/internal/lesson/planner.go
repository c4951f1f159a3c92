package lesson

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/auth"
	"klasno/server/internal/event"
	"klasno/server/internal/postgres"
	"klasno/server/internal/room"
	"klasno/server/internal/text"
	"klasno/server/internal/user"
)

const (
	maxTitleLength = 200
	minDuration    = 5 * time.Minute
	maxDuration    = 8 * time.Hour
)

// Planner creates, edits and moves lessons.
type Planner struct {
	service  *Service
	location *time.Location
}

// NewPlanner returns a Planner that repeats lessons in the school's location.
func NewPlanner(service *Service, location *time.Location) *Planner {
	return &Planner{service: service, location: location}
}

// Create stores a lesson or a weekly series, enrolls the class and returns the first lesson. If
// input.ID exists, the request is a retry and nothing is created.
func (p *Planner) Create(ctx context.Context, principal auth.Principal, input api.NewLesson) (api.Lesson, error) {
	if principal.Role != api.RoleTeacher {
		return api.Lesson{}, apperror.Forbidden(api.ErrorCodeForbidden, "creating a lesson needs role teacher")
	}
	rows, err := p.buildLessons(principal.ID, input)
	if err != nil {
		return api.Lesson{}, err
	}
	err = p.changeSchedule(ctx, principal, func(tx *gorm.DB) ([]Lesson, error) {
		if err := room.RequireUnusedID(tx, api.RoomKindLesson, input.ID); err != nil {
			return nil, err
		}
		first := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&rows[0])
		if errors.Is(first.Error, gorm.ErrForeignKeyViolated) {
			return nil, apperror.NotFound("class %s does not exist", input.ClassID)
		}
		if first.Error != nil || first.RowsAffected == 0 {
			return nil, first.Error
		}
		return rows, tx.CreateInBatches(rows[1:], len(rows)).Error
	})
	if err != nil {
		return api.Lesson{}, err
	}
	return p.service.GetLesson(ctx, principal, input.ID)
}

// Update edits a scheduled lesson, and with SeriesScopeFollowing the teacher's later scheduled
// lessons of its series. Those keep their own start or duration unless input changes it.
func (p *Planner) Update(
	ctx context.Context, principal auth.Principal, id uuid.UUID, scope api.SeriesScope, input api.LessonUpdate,
) (api.Lesson, error) {
	err := p.changeSchedule(ctx, principal, func(tx *gorm.DB) ([]Lesson, error) {
		rows, err := lockEditableLessons(tx, principal, id, scope)
		if err != nil {
			return nil, err
		}
		if input.Title, err = p.validateFields(input.Title, input.StartsAt, input.EndsAt); err != nil {
			return nil, err
		}
		for _, row := range rows {
			if err := tx.Save(new(p.applyUpdate(row, rows[0], input))).Error; err != nil {
				return nil, err
			}
		}
		return rows, nil
	})
	if err != nil {
		return api.Lesson{}, err
	}
	return p.service.GetLesson(ctx, principal, id)
}

// changeSchedule runs write in a transaction, synchronizes the enrollments of the lessons that it
// returns, and then tells the teacher and everyone who was or is enrolled in them.
func (p *Planner) changeSchedule(ctx context.Context, principal auth.Principal, write func(*gorm.DB) ([]Lesson, error)) error {
	var studentIDs []uuid.UUID
	err := p.service.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := user.LockClassMembersForReading(tx); err != nil {
			return err
		}
		rows, err := write(tx)
		if err != nil || len(rows) == 0 {
			return err
		}
		lessonIDs := make(postgres.UUIDArray, len(rows))
		for index, row := range rows {
			lessonIDs[index] = row.ID
		}
		err = tx.Raw(`
			SELECT user_id FROM enrollments WHERE lesson_id = ANY(?)
			UNION SELECT user_id FROM class_members WHERE class_id = ?`, lessonIDs, rows[0].ClassID).Scan(&studentIDs).Error
		if err != nil {
			return err
		}
		// A lesson that was not held and moves to a later date may have missed roster changes.
		_, err = syncEnrollments(tx, lessonIDs)
		return err
	})
	if err == nil {
		p.service.events.Publish("schedule:changed", api.Empty{}, event.UserChannels(append(studentIDs, principal.ID))...)
	}
	return err
}

func (p *Planner) buildLessons(teacherID uuid.UUID, input api.NewLesson) ([]Lesson, error) {
	title, err := p.validateFields(input.Title, input.StartsAt, input.EndsAt)
	if err != nil {
		return nil, err
	}
	starts := []time.Time{input.StartsAt}
	if input.RepeatUntil != nil {
		if starts, err = listWeeklyStarts(input.StartsAt.In(p.location), input.RepeatUntil.Time); err != nil {
			return nil, err
		}
	}
	var seriesID *uuid.UUID
	if len(starts) > 1 {
		seriesID = new(uuid.New())
	}
	rows := make([]Lesson, len(starts))
	for index, start := range starts {
		rows[index] = Lesson{
			ID:               uuid.New(),
			Title:            title,
			TeacherID:        teacherID,
			ClassID:          input.ClassID,
			SeriesID:         seriesID,
			StartsAt:         start,
			EndsAt:           start.Add(input.EndsAt.Sub(input.StartsAt)),
			Status:           api.LessonStatusScheduled,
			RecordingEnabled: input.RecordingEnabled,
		}
	}
	rows[0].ID = input.ID
	return rows, nil
}

// validateFields returns the normalized title.
func (p *Planner) validateFields(title string, startsAt, endsAt time.Time) (string, error) {
	if duration := endsAt.Sub(startsAt); duration < minDuration || duration > maxDuration {
		return "", apperror.Invalid(api.ErrorCodeInvalidLessonDuration,
			"the lesson lasts %s; it must last %s to %s", duration, minDuration, maxDuration)
	}
	if !endsAt.After(p.service.clock.Now()) {
		return "", apperror.Invalid(api.ErrorCodeLessonInPast, "endsAt %s is in the past", endsAt.Format(time.RFC3339))
	}
	return text.ParseLine("title", title, maxTitleLength)
}

// applyUpdate returns row after the edit that input makes to selected, the lesson the teacher opened.
func (p *Planner) applyUpdate(row, selected Lesson, input api.LessonUpdate) Lesson {
	duration := row.EndsAt.Sub(row.StartsAt)
	if newDuration := input.EndsAt.Sub(input.StartsAt); newDuration != selected.EndsAt.Sub(selected.StartsAt) {
		duration = newDuration
	}
	if !input.StartsAt.Equal(selected.StartsAt) {
		row.StartsAt = shiftStart(row.StartsAt, selected.StartsAt, input.StartsAt.In(p.location))
	}
	row.EndsAt = row.StartsAt.Add(duration)
	row.Title, row.RecordingEnabled = input.Title, input.RecordingEnabled
	return row
}

// lockEditableLessons returns lesson id first, then the other lessons in scope.
func lockEditableLessons(tx *gorm.DB, principal auth.Principal, id uuid.UUID, scope api.SeriesScope) ([]Lesson, error) {
	selected, err := lockOwnLesson(tx, principal, id)
	if err != nil {
		return nil, err
	}
	if selected.Status != api.LessonStatusScheduled {
		return nil, apperror.Conflict(api.ErrorCodeLessonStatusConflict, "lesson %s is %s and cannot be edited", id, selected.Status)
	}
	var following []Lesson
	if scope == api.SeriesScopeFollowing {
		err = tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Order("starts_at").Find(&following,
			"series_id = ? AND starts_at > ? AND teacher_id = ? AND status = 'scheduled'",
			selected.SeriesID, selected.StartsAt, selected.TeacherID).Error
	}
	return append([]Lesson{selected}, following...), err
}
