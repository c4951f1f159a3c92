package main

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"klasno/server/internal/config"
	"klasno/server/internal/postgres/postgrestest"
)

func seedSchool(t *testing.T) *School {
	school := newSchool(postgrestest.Open(t), &config.Config{}, "")
	require.NoError(t, seedPeople(t.Context(), school))
	require.NoError(t, seedLessons(t.Context(), school))
	return school
}

func countLessons(t *testing.T, query *gorm.DB) (lessonCount int64) {
	require.NoError(t, query.Model(&Lesson{}).Count(&lessonCount).Error)
	return lessonCount
}

func TestAcceptsAMigratedDatabaseWithoutRows(t *testing.T) {
	require.NoError(t, requireNoData(postgrestest.Open(t)))
}

func TestRefusesADatabaseWithRows(t *testing.T) {
	db := postgrestest.Open(t)
	require.NoError(t, db.Exec("CREATE TABLE invoices AS SELECT 1 AS id").Error)

	require.ErrorIs(t, requireNoData(db), errForeignData)
}

func TestASecondRunAddsNoLesson(t *testing.T) {
	school := seedSchool(t)
	expected := countLessons(t, school.DB)

	require.NoError(t, seedLessons(t.Context(), school))

	require.Equal(t, expected, countLessons(t, school.DB))
}

func TestALaterRunAddsALessonThatTheTeacherCanOpen(t *testing.T) {
	school := seedSchool(t)
	school.Now = school.Now.AddDate(0, 2, 0)

	require.NoError(t, seedLessons(t.Context(), school))

	require.Positive(t, countLessons(t, school.DB.Where(
		"teacher_id = ? AND status = 'scheduled' AND starts_at <= ? AND ends_at > ?",
		school.Teacher.ID, school.Now.Add(15*time.Minute), school.Now,
	)))
}
