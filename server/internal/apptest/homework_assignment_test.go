package apptest

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klasno/server/internal/api"
	"klasno/server/internal/lesson"
)

func (a *actor) listHomework(query string) []api.HomeworkSummary {
	return decode[api.HomeworkPage](a.get("/homework" + query)).Items
}

func describeHomework(items []api.HomeworkSummary) (descriptions []string) {
	for _, item := range items {
		descriptions = append(descriptions, string(item.Section)+": "+item.Title)
	}
	return descriptions
}

func TestHomeworkSavedTwiceIsOneEditedHomework(t *testing.T) {
	f := startHarness(t).createHomework()
	f.input.Title = "  Acute \n triangles "

	f.save().requireOK()

	assert.Equal(t, []string{"todo: Acute triangles"}, describeHomework(f.student.listHomework("")))
}

func TestHomeworkCannotMoveToAnotherClass(t *testing.T) {
	h := startHarness(t)
	f := h.createHomework()
	f.input.ClassID = h.createClass().ID

	f.save().requireCode(api.ErrorCodeInvalidRequest)
}

func TestHomeworkForAnUnknownClassIsRefused(t *testing.T) {
	f := startHarness(t).createHomework()
	f.input.ClassID = uuid.New()

	f.teacher.request(http.MethodPut, "/homework/"+uuid.NewString(), f.input).requireCode(api.ErrorCodeNotFound)
}

func TestHomeworkCannotLinkALessonOfAnotherClass(t *testing.T) {
	h := startHarness(t)
	f := h.createHomework()
	f.input.LessonID = &h.createLesson(0).ID

	f.save().requireCode(api.ErrorCodeInvalidRequest)
}

func TestHomeworkListFiltersByLesson(t *testing.T) {
	h := startHarness(t)
	f := h.createHomework()
	lessonID := h.createLesson(0, func(l *lesson.Lesson) { l.ClassID = f.input.ClassID }).ID
	f.input.LessonID = &lessonID
	f.addHomework("For the lesson", time.Hour)

	assert.Equal(t, []string{"todo: For the lesson"}, describeHomework(f.student.listHomework("?lessonId="+lessonID.String())))
}

func TestHomeworkDeletionRemovesItFromTheStudentsList(t *testing.T) {
	f := startHarness(t).createHomework()
	f.submit("Answer").requireOK()

	f.teacher.request(http.MethodDelete, f.path, nil).requireOK()

	assert.Empty(t, f.student.listHomework(""))
}

func TestHomeworkChangeIsAnnouncedToItsClassOnly(t *testing.T) {
	h := startHarness(t)
	f := h.createHomework()
	classmate, outsider := f.classmate.connect(), h.createUser(api.RoleStudent, "Other Class").connect()

	f.save().requireOK()

	assert.Len(t, drain[api.HomeworkChangedEvent](classmate, "homework:changed"), 1)
	assert.Empty(t, drain[api.HomeworkChangedEvent](outsider, "homework:changed"))
}

func TestHomeworkListOfAStudentStartsWithTheNearestDeadline(t *testing.T) {
	f := startHarness(t).createHomework()
	f.teacher.reviewSubmission(decode[api.Submission](f.submit("Answer")), "11").requireOK()
	f.addHomework("Sent", time.Hour).submit("Answer").requireOK()
	f.addHomework("Long overdue", -48*time.Hour)
	f.addHomework("Overdue", -time.Hour)
	f.addHomework("Later", 72*time.Hour).saveDraft("Started").requireOK()
	f.addHomework("Soon", 2*time.Hour)

	expected := []string{"todo: Soon", "todo: Later", "todo: Overdue", "todo: Long overdue", "waiting: Sent", "reviewed: Right triangles"}
	assert.Equal(t, expected, describeHomework(f.student.listHomework("")))
}

func TestHomeworkListOfATeacherStartsWithUnreviewedWork(t *testing.T) {
	f := startHarness(t).createHomework()
	f.addHomework("Finished", -time.Hour)
	f.addHomework("Answered", 72*time.Hour).submit("Answer").requireOK()

	expected := []string{"to_review: Answered", "upcoming: Right triangles", "past: Finished"}
	assert.Equal(t, expected, describeHomework(f.teacher.listHomework("")))
}

func TestHomeworkListShowsNoDraftAfterItIsEmptied(t *testing.T) {
	f := startHarness(t).createHomework()
	f.saveDraft("Started").requireOK()

	f.saveDraft("").requireOK()

	assert.Nil(t, f.student.listHomework("")[0].Submission)
}

func TestHomeworkProgressOfAMentorCountsOnlyTheirStudents(t *testing.T) {
	f := startHarness(t).createHomework()
	f.classmate.post(f.path+"/submit", newAnswer("Answer")).requireOK()

	assert.Equal(t, &api.HomeworkProgress{StudentCount: 2, SubmittedCount: 1, UnreviewedCount: 1}, f.teacher.listHomework("")[0].Progress)
	assert.Equal(t, &api.HomeworkProgress{StudentCount: 1}, f.mentor.listHomework("")[0].Progress)
}

func TestHomeworkStudentsOfAMentorAreOnlyTheirOwn(t *testing.T) {
	f := startHarness(t).createHomework()

	actual := decode[api.HomeworkStudentList](f.mentor.get(f.path + "/students")).Students

	assert.Equal(t, []api.HomeworkStudent{{Student: api.Person{ID: f.student.ID, DisplayName: "Sofia Kravets"}}}, actual)
}

func TestHomeworkStaysVisibleAfterLeavingTheClassOnlyIfSubmitted(t *testing.T) {
	h := startHarness(t)
	f := h.createHomework()
	f.submit("Answer").requireOK()
	f.addHomework("Not started", time.Hour)

	require.NoError(t, h.DB.Exec("DELETE FROM class_members WHERE user_id = ?", f.student.ID).Error)

	assert.Equal(t, []string{"waiting: Right triangles"}, describeHomework(f.student.listHomework("")))
}

func TestHomeworkPagesHoldEachItemOnceWhenDeadlinesAreEqual(t *testing.T) {
	f := startHarness(t).createHomework()
	expected := []string{"todo: Right triangles"}
	for index := range 34 {
		expected = append(expected, "todo: "+f.addHomework(fmt.Sprint("Task ", index), -time.Hour).input.Title)
	}

	first := decode[api.HomeworkPage](f.student.get("/homework"))
	require.Len(t, first.Items, 30)
	second := decode[api.HomeworkPage](f.student.get("/homework?cursor=" + *first.NextCursor))

	assert.ElementsMatch(t, expected, describeHomework(append(first.Items, second.Items...)))
	assert.Nil(t, second.NextCursor)
}

func TestHomeworkListRefusesAMalformedCursor(t *testing.T) {
	startHarness(t).createUser(api.RoleStudent, "Sofia").get("/homework?cursor=1_x").requireCode(api.ErrorCodeInvalidRequest)
}
