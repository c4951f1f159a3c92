package apptest

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/require"

	"klasno/server/internal/api"
)

// plannerFixture is a teacher, a class of one student and the input for a lesson tomorrow at 09:00.
type plannerFixture struct {
	*harness
	teacher, student *actor
	input            api.NewLesson
}

func startPlanner(t *testing.T) *plannerFixture {
	h := startHarness(t)
	f := &plannerFixture{harness: h, teacher: h.createUser(api.RoleTeacher, "Olena"), student: h.createUser(api.RoleStudent, "Sofia")}
	start := startTime.AddDate(0, 0, 1)
	f.input = api.NewLesson{ID: uuid.New(), Title: "Geometry", ClassID: h.createClass(f.student).ID, StartsAt: start, EndsAt: start.Add(45 * time.Minute)}
	return f
}

func (f *plannerFixture) create() reply { return f.teacher.post("/lessons", f.input) }

// createSeries creates lessons on Tuesday 15, 22 and 29 January.
func (f *plannerFixture) createSeries() []api.Lesson {
	f.input.RepeatUntil = &types.Date{Time: time.Date(2030, time.January, 29, 0, 0, 0, 0, time.UTC)}
	f.create().requireOK()
	return f.student.listSchedule()
}

func (f *plannerFixture) update(original api.Lesson, scope api.SeriesScope, title string, offset time.Duration) reply {
	return f.teacher.request(http.MethodPut, "/lessons/"+original.ID.String()+"?scope="+string(scope),
		api.LessonUpdate{Title: title, StartsAt: original.StartsAt.Add(offset), EndsAt: original.EndsAt.Add(offset)})
}

// describeSchedule formats the student's lessons in the school's time zone.
func (f *plannerFixture) describeSchedule() (descriptions []string) {
	for _, lesson := range f.student.listSchedule() {
		descriptions = append(descriptions, lesson.StartsAt.In(&f.Config.SchoolTimeZone).Format("Jan 2 15:04 ")+lesson.Title)
	}
	return descriptions
}

func TestCreatedLessonEnrollsItsClass(t *testing.T) {
	f := startPlanner(t)
	f.input.Title, f.input.RecordingEnabled = "  Geometry:\n triangles ", true

	created := decode[api.Lesson](f.create())

	require.Equal(t, []api.Lesson{created}, f.student.listSchedule())
	require.Equal(t, "Geometry: triangles", created.Title)
	require.True(t, created.RecordingEnabled)
}

func TestRetriedCreationAddsNoLesson(t *testing.T) {
	f := startPlanner(t)
	expected := f.createSeries()

	f.create().requireOK()

	require.Equal(t, expected, f.student.listSchedule())
}

func TestCreationWithTheIDOfAnotherTeachersLessonRevealsNothing(t *testing.T) {
	f := startPlanner(t)
	f.input.ID = f.createLesson(0).ID

	f.create().requireCode(api.ErrorCodeNotEnrolled)
}

func TestRefusesALessonIDThatNamesAnotherRoomOrThread(t *testing.T) {
	f := startPlanner(t)
	running := f.startLesson(2)
	running.startGroups(running.clients)

	for _, usedID := range []uuid.UUID{
		uuid.Nil,
		f.createConsultation(time.Hour).ID,
		running.clients[0].snapshot.SpaceID,
		f.createMentorThread().student.listMentorThreads()[0].ID,
	} {
		f.input.ID = usedID

		f.create().requireCode(api.ErrorCodeInvalidRequest)
	}
}

func TestWeeklyLessonKeepsItsLocalTimeAcrossDaylightSaving(t *testing.T) {
	f := startPlanner(t)
	f.input.StartsAt = time.Date(2030, time.March, 25, 7, 0, 0, 0, time.UTC) // 09:00 in Kyiv; clocks change on 31 March
	f.input.EndsAt = f.input.StartsAt.Add(45 * time.Minute)
	f.input.RepeatUntil = &types.Date{Time: time.Date(2030, time.April, 1, 0, 0, 0, 0, time.UTC)}
	f.create().requireOK()

	actual := decode[api.LessonList](f.student.get("/lessons?from=2030-03-20T00:00:00Z&to=2030-05-01T00:00:00Z")).Lessons

	require.Len(t, actual, 2)
	require.Equal(t, time.Date(2030, time.April, 1, 6, 0, 0, 0, time.UTC), actual[1].StartsAt.UTC())
	require.Equal(t, time.Date(2030, time.April, 1, 6, 45, 0, 0, time.UTC), actual[1].EndsAt.UTC())
}

func TestRefusesAnInvalidLessonWithItsCode(t *testing.T) {
	f := startPlanner(t)
	for _, testCase := range []struct {
		expected api.ErrorCode
		change   func(*api.NewLesson)
	}{
		{api.ErrorCodeTextEmpty, func(input *api.NewLesson) { input.Title = " " }},
		{api.ErrorCodeTextTooLong, func(input *api.NewLesson) { input.Title = strings.Repeat("я", 201) }},
		{api.ErrorCodeNotFound, func(input *api.NewLesson) { input.ClassID = uuid.New() }},
		{api.ErrorCodeInvalidLessonDuration, func(input *api.NewLesson) { input.EndsAt = input.StartsAt }},
		{api.ErrorCodeInvalidLessonDuration, func(input *api.NewLesson) { input.EndsAt = input.StartsAt.Add(9 * time.Hour) }},
		{api.ErrorCodeLessonInPast, func(input *api.NewLesson) { input.StartsAt, input.EndsAt = startTime.Add(-time.Hour), startTime }},
		{api.ErrorCodeInvalidRepeatEnd, func(input *api.NewLesson) { input.RepeatUntil = &types.Date{Time: startTime} }},
		{api.ErrorCodeInvalidRepeatEnd, func(input *api.NewLesson) { input.RepeatUntil = &types.Date{Time: input.StartsAt.AddDate(0, 0, 367)} }},
	} {
		input := f.input
		testCase.change(&input)

		f.teacher.post("/lessons", input).requireCode(testCase.expected)
	}
	require.Empty(t, f.student.listSchedule())
}

func TestCreationAndEditNotifyOnlyTheClass(t *testing.T) {
	f := startPlanner(t)
	member, unrelated := f.student.connect(), f.createUser(api.RoleStudent, "Unrelated").connect()

	f.update(decode[api.Lesson](f.create()), api.SeriesScopeThis, "Algebra", 0).requireOK()

	require.Len(t, drain[api.Empty](member, "schedule:changed"), 2)
	require.Empty(t, drain[api.Empty](unrelated, "schedule:changed"))
}

func TestMovesOneLessonOfASeries(t *testing.T) {
	f := startPlanner(t)

	f.update(f.createSeries()[1], api.SeriesScopeThis, "Test", 25*time.Hour).requireOK()

	require.Equal(t, []string{"Jan 15 09:00 Geometry", "Jan 23 10:00 Test", "Jan 29 09:00 Geometry"}, f.describeSchedule())
}

func TestMovesThisAndFollowingLessons(t *testing.T) {
	f := startPlanner(t)

	f.update(f.createSeries()[1], api.SeriesScopeFollowing, "Algebra", 25*time.Hour).requireOK()

	require.Equal(t, []string{"Jan 15 09:00 Geometry", "Jan 23 10:00 Algebra", "Jan 30 10:00 Algebra"}, f.describeSchedule())
}

func TestRetriedMoveOfASeriesMovesItOnce(t *testing.T) {
	f := startPlanner(t)
	first := f.createSeries()[0]

	for range 2 {
		f.update(first, api.SeriesScopeFollowing, "Geometry", 24*time.Hour).requireOK()
	}

	require.Equal(t, []string{"Jan 16 09:00 Geometry", "Jan 23 09:00 Geometry", "Jan 30 09:00 Geometry"}, f.describeSchedule())
}

func TestRenamingASeriesKeepsTheTimeOfAMovedLesson(t *testing.T) {
	f := startPlanner(t)
	series := f.createSeries()
	f.update(series[2], api.SeriesScopeThis, "Geometry", 2*time.Hour).requireOK()

	f.update(series[0], api.SeriesScopeFollowing, "Algebra", 0).requireOK()

	require.Equal(t, []string{"Jan 15 09:00 Algebra", "Jan 22 09:00 Algebra", "Jan 29 11:00 Algebra"}, f.describeSchedule())
}

func TestEditingASeriesSkipsACancelledLesson(t *testing.T) {
	f := startPlanner(t)
	series := f.createSeries()
	f.teacher.post("/lessons/"+series[1].ID.String()+"/cancel", nil).requireOK()

	f.update(series[0], api.SeriesScopeFollowing, "Algebra", time.Hour).requireOK()

	require.Equal(t, []string{"Jan 15 10:00 Algebra", "Jan 22 09:00 Geometry", "Jan 29 10:00 Algebra"}, f.describeSchedule())
}

func TestEditTurnsRecordingOff(t *testing.T) {
	f := startPlanner(t)
	f.input.RecordingEnabled = true

	actual := decode[api.Lesson](f.update(decode[api.Lesson](f.create()), api.SeriesScopeThis, "Geometry", 0))

	require.False(t, actual.RecordingEnabled)
}

func TestRefusesToEditALiveLesson(t *testing.T) {
	f := startPlanner(t)
	created := decode[api.Lesson](f.create())
	f.clock.Advance(24 * time.Hour)
	f.teacher.post("/lessons/"+created.ID.String()+"/open", nil).requireOK()

	f.update(created, api.SeriesScopeThis, "Algebra", 0).requireCode(api.ErrorCodeLessonStatusConflict)
}
