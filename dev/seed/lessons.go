package main

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"klasno/server/dev/accounts"
	"klasno/server/internal/api"
)

const (
	lessonDuration = 45 * time.Minute
	// scheduleDays is how far the timetable reaches into the past and into the future.
	scheduleDays = 14
	// minJoinableTime exceeds the interval at which the launcher repeats the seed.
	minJoinableTime = 15 * time.Minute
)

// Lesson is a row of the lessons table.
type Lesson struct {
	ID, TeacherID, ClassID uuid.UUID
	SeriesID               *uuid.UUID
	Title                  string
	StartsAt, EndsAt       time.Time
	OpenedAt, EndedAt      *time.Time
	Status                 api.LessonStatus
	RecordingEnabled       bool
}

// seedLessons adds the timetable's missing lessons, and two that can be joined now: one that a
// simulated teacher holds, and one that the teacher's login can open.
func seedLessons(_ context.Context, school *School) error {
	for _, lesson := range listTimetableLessons(school.Now) {
		if err := insertLesson(school, lesson); err != nil {
			return err
		}
		if lesson.ClassID != school.ClassID {
			continue
		}
		if lesson.Status == api.LessonStatusEnded {
			school.PastLessons = append(school.PastLessons, lesson)
		} else {
			school.UpcomingLessons = append(school.UpcomingLessons, lesson)
		}
	}
	roundedNow := school.Now.Truncate(5 * time.Minute)
	if err := ensureJoinableLesson(school, english, roundedNow); err != nil {
		return err
	}
	return ensureJoinableLesson(school, algebra, roundedNow.Add(10*time.Minute))
}

// listTimetableLessons derives IDs from start times, so each run produces the same lessons.
func listTimetableLessons(now time.Time) []Lesson {
	var lessons []Lesson
	for dayOffset := -scheduleDays; dayOffset <= scheduleDays; dayOffset++ {
		day := now.AddDate(0, 0, dayOffset)
		for period, subject := range timetable[day.Weekday()] {
			hour, minute := periodStarts[period][0], periodStarts[period][1]
			startsAt := time.Date(day.Year(), day.Month(), day.Day(), hour, minute, 0, 0, day.Location())
			lesson := newLesson(subject, day.YearDay(), startsAt)
			lesson.ID = accounts.DeriveID(startsAt.Format(time.RFC3339))
			lesson.SeriesID = new(accounts.DeriveID(startsAt.Format("Monday 15:04")))
			if lesson.EndsAt.Before(now) {
				lesson.Status, lesson.OpenedAt, lesson.EndedAt = api.LessonStatusEnded, new(startsAt), new(lesson.EndsAt)
			}
			lessons = append(lessons, lesson)
		}
	}
	return lessons
}

// ensureJoinableLesson adds a lesson at startsAt, unless the subject's teacher has a joinable one.
func ensureJoinableLesson(school *School, subject subject, startsAt time.Time) error {
	var joinableCount int64
	err := school.DB.Model(&Lesson{}).
		Where("teacher_id = ? AND class_id = ?", subject.teacher.ID, subject.class.id).
		Where("status IN ('scheduled', 'live') AND starts_at <= ? AND ends_at > ?", startsAt, school.Now.Add(minJoinableTime)).
		Count(&joinableCount).Error
	if err != nil || joinableCount > 0 {
		return err
	}
	return insertLesson(school, newLesson(subject, 0, startsAt))
}

func newLesson(subject subject, topicIndex int, startsAt time.Time) Lesson {
	return Lesson{
		ID:               uuid.New(),
		TeacherID:        subject.teacher.ID,
		ClassID:          subject.class.id,
		Title:            subject.getTitle(topicIndex),
		StartsAt:         startsAt,
		EndsAt:           startsAt.Add(lessonDuration),
		Status:           api.LessonStatusScheduled,
		RecordingEnabled: true,
	}
}

// insertLesson also enrolls the class. It does nothing if the lesson exists.
func insertLesson(school *School, lesson Lesson) error {
	result := school.DB.Clauses(clause.OnConflict{DoNothing: true}).Create(&lesson)
	if result.Error != nil {
		return fmt.Errorf("insert lesson %q: %w", lesson.Title, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil
	}
	return school.DB.Exec(`INSERT INTO enrollments (lesson_id, user_id)
		SELECT ?, user_id FROM class_members WHERE class_id = ?`, lesson.ID, lesson.ClassID).Error
}
