package apptest

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"klasno/server/internal/api"
	"klasno/server/internal/lesson"
)

// sendRemindersAt runs the job when the time is delay after startTime, and returns the student's
// reminders so far.
func (h schoolHarness) sendRemindersAt(delay time.Duration, student *actor) (subjects []string) {
	h.clock.Advance(startTime.Add(delay).Sub(h.clock.Now()))
	h.runJob("send-reminders")
	for _, message := range h.listDeliveredMail() {
		if message.To == student.Email {
			subjects = append(subjects, message.Subject)
		}
	}
	return subjects
}

// startReminderSchool returns a student whose Geometry lesson is at 11:00, two hours from now.
func startReminderSchool(t *testing.T) (schoolHarness, *lessonFixture, *actor) {
	h := startSchool(t)
	f := h.createLesson(1, startIn(2*time.Hour))
	return h, f, f.students[0]
}

func (h schoolHarness) addAlgebraLesson(student *actor, delay time.Duration) {
	h.createLesson(0, startIn(delay), func(row *lesson.Lesson) { row.Title = "Algebra" }).enroll(student)
}

func TestReminderIsSentAnHourBeforeTheFirstLesson(t *testing.T) {
	h, _, student := startReminderSchool(t)

	require.Empty(t, h.sendRemindersAt(59*time.Minute, student))
	require.Equal(t, []string{"First lesson at 11:00: Geometry"}, h.sendRemindersAt(time.Hour, student))
}

func TestReminderReachesTheTeacher(t *testing.T) {
	h, f, _ := startReminderSchool(t)

	require.Len(t, h.sendRemindersAt(time.Hour, f.teacher), 1)
}

func TestReminderListsTheDaysLessonsAndNamesTheZone(t *testing.T) {
	h, _, student := startReminderSchool(t)
	h.addAlgebraLesson(student, 4*time.Hour)

	h.sendRemindersAt(time.Hour, student)

	actual := h.mailbox.WaitForMessage(t, student.Email).Text
	require.Contains(t, actual, "Kyiv time (UTC+2)")
	require.Contains(t, actual, "13:00–13:45: Algebra")
}

func TestReminderIsSentOnceADayHoweverOftenTheJobRuns(t *testing.T) {
	h, _, student := startReminderSchool(t)
	h.addAlgebraLesson(student, 4*time.Hour)
	h.addAlgebraLesson(student, 25*time.Hour)

	for _, delay := range []time.Duration{time.Hour, time.Hour, 61 * time.Minute, 3 * time.Hour} {
		h.sendRemindersAt(delay, student)
	}

	expected := []string{"First lesson at 11:00: Geometry", "First lesson at 10:00: Algebra"}
	require.Equal(t, expected, h.sendRemindersAt(24*time.Hour, student))
}

func TestReminderIsNotSentLateAfterDowntime(t *testing.T) {
	h, _, student := startReminderSchool(t)
	h.addAlgebraLesson(student, 4*time.Hour)

	require.Empty(t, h.sendRemindersAt(90*time.Minute, student))
	require.Empty(t, h.sendRemindersAt(3*time.Hour, student))
}

func TestReminderIsNotSentLateAfterAnSMTPOutage(t *testing.T) {
	h, _, _ := startReminderSchool(t)
	h.mailbox.IsDown.Store(true)
	h.clock.Advance(time.Hour)
	h.runJob("send-reminders")

	h.clock.Advance(31 * time.Minute)
	h.mailbox.IsDown.Store(false)

	require.Empty(t, h.listDeliveredMail())
}

func TestReminderSkipsACancelledLesson(t *testing.T) {
	h, f, student := startReminderSchool(t)
	h.addAlgebraLesson(student, 4*time.Hour)

	f.teacher.post(f.path+"/cancel", nil).requireOK()

	require.Empty(t, h.sendRemindersAt(time.Hour, student))
	require.Equal(t, []string{"First lesson at 13:00: Algebra"}, h.sendRemindersAt(3*time.Hour, student))
}

func TestReminderRespectsTheProfileSwitch(t *testing.T) {
	h, _, student := startReminderSchool(t)

	student.request(http.MethodPatch, "/me", api.ProfileUpdate{RemindersEnabled: new(false)}).requireOK()

	require.Empty(t, h.sendRemindersAt(time.Hour, student))
}

func TestReminderSkipsADeactivatedUser(t *testing.T) {
	h, _, student := startReminderSchool(t)

	require.NoError(t, h.operator.Administration.Deactivate(t.Context(), student.User))

	require.Empty(t, h.sendRemindersAt(time.Hour, student))
}
