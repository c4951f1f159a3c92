package apptest

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"klasno/server/internal/api"
)

// reassignToSubstitute gives the work of teacher to a new teacher, whom it returns.
func (h schoolHarness) reassignToSubstitute(teacher *actor) *actor {
	substitute := h.createUser(api.RoleTeacher, "Substitute")
	_, err := h.operator.Administration.ReassignLessons(h.t.Context(), teacher.User, substitute.User)
	require.NoError(h.t, err)
	return substitute
}

func TestReassignmentMovesOnlyUpcomingLessons(t *testing.T) {
	h := startImportedSchool(t)
	past, upcoming := h.planLesson("Past", "7-А", 0), h.planLesson("Upcoming", "7-А", 2*time.Hour)
	teacher, substitute := h.startSession("olena@school.example"), h.createUser(api.RoleTeacher, "Substitute")
	h.clock.Advance(2 * time.Hour)

	moved, err := h.operator.Administration.ReassignLessons(t.Context(), teacher.User, substitute.User)

	require.NoError(t, err)
	require.EqualValues(t, 1, moved.LessonCount)
	require.Equal(t, []api.Lesson{past}, teacher.listSchedule())
	substitute.post("/lessons/"+upcoming.ID.String()+"/open", nil).requireOK()
}

func TestReassignmentIsAnnouncedToBothTeachersAndTheClass(t *testing.T) {
	h := startSchool(t)
	f, substitute := h.createLesson(1), h.createUser(api.RoleTeacher, "Substitute")
	recipients := []*client{f.teacher.connect(), substitute.connect(), f.students[0].connect()}

	_, err := h.operator.Administration.ReassignLessons(t.Context(), f.teacher.User, substitute.User)

	require.NoError(t, err)
	for _, recipient := range recipients {
		receive[api.Empty](recipient, "schedule:changed")
	}
}

func TestSubstituteIsToldWhenAStudentLeavesTheLobby(t *testing.T) {
	h := startSchool(t)
	f := h.createLesson(1)
	student := f.students[0].connect()
	student.emit("lobby:enter", f.reference).requireOK()
	substitute := h.reassignToSubstitute(f.teacher).connect()

	student.emit("lobby:leave", f.reference).requireOK()

	require.Zero(t, receiveLatest[api.AttendanceEvent](substitute, "lesson:attendance").WaitingCount)
}

func TestSubstituteGradesUnfinishedHomework(t *testing.T) {
	h := startSchool(t)
	f := h.createHomework()
	submission := decode[api.Submission](f.submit("5 cm"))

	substitute := h.reassignToSubstitute(f.teacher)

	substitute.reviewSubmission(submission, "12").requireOK()
}

func TestSubstituteEditsHomeworkAndKeepsItsAttachment(t *testing.T) {
	h := startSchool(t)
	f := h.createHomework()
	attachment := f.teacher.createUpload()
	f.input.FileIds = api.FileIDs{attachment.ID}
	f.save().requireOK()
	substitute := h.reassignToSubstitute(f.teacher)

	actual := decode[api.Homework](substitute.request(http.MethodPut, f.path, f.input))

	require.Equal(t, []api.FileRef{attachment}, actual.Attachments)
}

func TestReassignmentLeavesFullyGradedHomeworkWithItsAuthor(t *testing.T) {
	h := startSchool(t)
	f := h.createHomework()
	for _, student := range []*actor{f.student, f.classmate} {
		f.teacher.reviewSubmission(decode[api.Submission](student.post(f.path+"/submit", newAnswer("5 cm"))), "12").requireOK()
	}

	substitute := h.reassignToSubstitute(f.teacher)

	substitute.get(f.path).requireCode(api.ErrorCodeForbidden)
}
