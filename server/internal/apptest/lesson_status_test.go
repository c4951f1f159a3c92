package apptest

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"klasno/server/internal/api"
	"klasno/server/internal/lesson"
	"klasno/server/internal/postgres/postgrestest"
)

func startIn(delay time.Duration) func(*lesson.Lesson) {
	return func(row *lesson.Lesson) { row.StartsAt, row.EndsAt = row.StartsAt.Add(delay), row.EndsAt.Add(delay) }
}

func (f *lessonFixture) getStatus() api.LessonStatus {
	return decode[api.Lesson](f.teacher.get(f.path)).Status
}

func TestOpensLessonFifteenMinutesBeforeStart(t *testing.T) {
	f := startHarness(t).createLesson(1, startIn(15*time.Minute))

	actual := decode[api.Lesson](f.teacher.post(f.path+"/open", nil))

	require.Equal(t, api.LessonStatusLive, actual.Status)
}

func TestRejectsOpenBeforeJoinWindow(t *testing.T) {
	f := startHarness(t).createLesson(1, startIn(15*time.Minute+time.Second))

	f.teacher.post(f.path+"/open", nil).requireCode(api.ErrorCodeOutsideJoinWindow)
}

func TestRejectsOpenAfterEndTime(t *testing.T) {
	f := startHarness(t).createLesson(1, startIn(-46*time.Minute))

	f.teacher.post(f.path+"/open", nil).requireCode(api.ErrorCodeOutsideJoinWindow)
}

func TestRepeatedOpenKeepsOpeningTime(t *testing.T) {
	h := startHarness(t)
	f := h.createLesson(1)
	expected := decode[api.Lesson](f.teacher.post(f.path+"/open", nil)).OpenedAt
	h.clock.Advance(time.Minute)

	actual := decode[api.Lesson](f.teacher.post(f.path+"/open", nil)).OpenedAt

	require.Equal(t, expected, actual)
}

func TestRejectsOpenOfEndedLesson(t *testing.T) {
	f := startHarness(t).startLesson(0)
	f.teacher.post(f.path+"/end", nil).requireOK()

	f.teacher.post(f.path+"/open", nil).requireCode(api.ErrorCodeLessonStatusConflict)
}

func TestRejectsCancelOfLiveLesson(t *testing.T) {
	f := startHarness(t).startLesson(0)

	f.teacher.post(f.path+"/cancel", nil).requireCode(api.ErrorCodeLessonStatusConflict)
}

func TestPublishesOpeningToEnrolledStudentsOnly(t *testing.T) {
	h := startHarness(t)
	f := h.createLesson(1)
	enrolled, unrelated := f.students[0].connect(), h.createUser(api.RoleStudent, "Unrelated").connect()

	f.teacher.post(f.path+"/open", nil).requireOK()

	expected := []api.LessonStatusEvent{{RoomID: f.ID, Status: api.LessonStatusLive}}
	require.Equal(t, expected, drain[api.LessonStatusEvent](enrolled, "lesson:status"))
	require.Empty(t, drain[api.LessonStatusEvent](unrelated, "lesson:status"))
}

func TestPublishesOpeningAfterADatabaseFaultInterruptedIt(t *testing.T) {
	h := startHarness(t, map[string]string{"DATABASE_URL": postgrestest.CreateDatabase(t)})
	f := h.createLesson(1)
	student := f.students[0].connect()
	require.NoError(t, h.DB.Exec("ALTER TABLE rooms ADD CONSTRAINT fault CHECK (false)").Error)
	f.teacher.post(f.path+"/open", nil).requireCode(api.ErrorCodeInternal)

	require.NoError(t, h.DB.Exec("ALTER TABLE rooms DROP CONSTRAINT fault").Error)

	require.Equal(t, api.LessonStatusLive, receive[api.LessonStatusEvent](student, "lesson:status").Status)
}

func TestPublishesCancellationToWaitingStudent(t *testing.T) {
	f := startHarness(t).createLesson(1)
	student := f.students[0].connect()
	student.emit("lobby:enter", f.reference).requireOK()

	f.teacher.post(f.path+"/cancel", nil).requireOK()

	require.Equal(t, api.LessonStatusCancelled, receive[api.LessonStatusEvent](student, "lesson:status").Status)
}

func TestCancelsFollowingLessonsOfSeries(t *testing.T) {
	h := startHarness(t)
	first := h.createLesson(0, func(row *lesson.Lesson) { row.SeriesID = new(uuid.New()) })
	series := []*lessonFixture{first}
	for week := range 2 {
		next := h.createLesson(0, startIn(time.Duration(week+1)*7*24*time.Hour), func(row *lesson.Lesson) {
			row.SeriesID, row.TeacherID = first.SeriesID, first.TeacherID
		})
		next.teacher = first.teacher
		series = append(series, next)
	}

	first.teacher.post(series[1].path+"/cancel?scope=following", nil).requireOK()

	expected := []api.LessonStatus{api.LessonStatusScheduled, api.LessonStatusCancelled, api.LessonStatusCancelled}
	require.Equal(t, expected, []api.LessonStatus{series[0].getStatus(), series[1].getStatus(), series[2].getStatus()})
}

func TestKeepsLessonLiveUntilThirtyMinutesAfterEndTime(t *testing.T) {
	h := startHarness(t)
	f := h.startLesson(0)

	h.clock.Advance(75*time.Minute - time.Second)
	h.runJob("sweep-rooms")

	require.Equal(t, api.LessonStatusLive, f.getStatus())
}

func TestEndsLessonThirtyMinutesAfterEndTime(t *testing.T) {
	h := startHarness(t)
	f := h.startLesson(1)

	h.clock.Advance(75 * time.Minute)
	h.runJob("sweep-rooms")

	require.Equal(t, api.LessonStatusEnded, f.getStatus())
	require.Equal(t, api.ExitReasonEnded, receive[api.ExitEvent](f.clients[0], "room:exit").Reason)
}

func TestTellsTeacherHowManyStudentsWait(t *testing.T) {
	f := startHarness(t).createLesson(2)
	teacher := f.teacher.connect()

	for _, student := range f.students {
		student.connect().emit("lobby:enter", f.reference).requireOK()
	}

	require.Equal(t, 2, receiveLatest[api.AttendanceEvent](teacher, "lesson:attendance").WaitingCount)
}

func TestStopsCountingWaitingStudentAfterDisconnect(t *testing.T) {
	h := startHarness(t)
	f := h.createLesson(1)
	student := f.students[0].connect()
	student.emit("lobby:enter", f.reference).requireOK()
	teacher := f.teacher.connect()

	student.dropConnection()

	require.Zero(t, receive[api.AttendanceEvent](teacher, "lesson:attendance").WaitingCount)
}

func TestListsOwnLessonsInRange(t *testing.T) {
	h := startHarness(t)
	own, later := h.createLesson(1), h.createLesson(0, startIn(48*time.Hour))
	later.enroll(own.students[0])
	h.createLesson(1)

	actual := decode[api.LessonList](own.students[0].get("/lessons?from=2030-01-14T00:00:00Z&to=2030-01-15T00:00:00Z")).Lessons

	require.Len(t, actual, 1)
	require.Equal(t, own.ID, actual[0].ID)
}

func TestRejectsListRangeAboveLimit(t *testing.T) {
	student := startHarness(t).createUser(api.RoleStudent, "Sofia")

	student.get("/lessons?from=2030-01-01T00:00:00Z&to=2030-06-01T00:00:00Z").requireCode(api.ErrorCodeInvalidRequest)
}
