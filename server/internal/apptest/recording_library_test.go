package apptest

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/lesson"
	"klasno/server/internal/recording"
	"klasno/server/internal/user"
)

func (a *actor) leaveClass(classID uuid.UUID) {
	require.NoError(a.h.t, user.ChangeClassMembers(a.h.DB, nil, []user.ClassMember{{ClassID: classID, UserID: a.ID}}))
}

func TestRecordingOfAnotherClassIsNeitherListedNorReadable(t *testing.T) {
	h := startHarness(t)
	stored, outsider := h.createReadyRecording(h.createLesson(1)), h.createLesson(1).students[0]

	assert.Empty(t, outsider.listRecordingIDs(""))
	outsider.getRecording(stored).requireCode(api.ErrorCodeNotFound)
}

func TestRecordingIsListedForStudentWhoJoinedClassLater(t *testing.T) {
	h := startHarness(t)
	f, newcomer := h.createLesson(1), h.createUser(api.RoleStudent, "New Student")
	stored := h.createReadyRecording(f)

	require.NoError(t, h.DB.Create(&user.ClassMember{ClassID: f.ClassID, UserID: newcomer.ID}).Error)

	assert.Equal(t, []uuid.UUID{stored.ID}, newcomer.listRecordingIDs(""))
}

func TestRecordingStaysListedForEnrolledStudentWhoLeftClass(t *testing.T) {
	h := startHarness(t)
	f := h.createLesson(1)
	stored := h.createReadyRecording(f)

	f.students[0].leaveClass(f.ClassID)

	assert.Equal(t, []uuid.UUID{stored.ID}, f.students[0].listRecordingIDs(""))
	f.students[0].getRecording(stored).requireOK()
}

func TestRecordingOfLaterLessonIsHiddenFromStudentWhoLeftClass(t *testing.T) {
	h := startHarness(t)
	f := h.createLesson(1)
	f.students[0].leaveClass(f.ClassID)

	stored := h.createReadyRecording(h.createLesson(1, func(l *lesson.Lesson) { l.ClassID = f.ClassID }))

	assert.Empty(t, f.students[0].listRecordingIDs(""))
	f.students[0].getRecording(stored).requireCode(api.ErrorCodeNotFound)
}

func TestRecordingIsListedOnceForStudentWhoLeftClassTwice(t *testing.T) {
	h := startHarness(t)
	f := h.createLesson(1)
	stored, student := h.createReadyRecording(f), f.students[0]

	student.leaveClass(f.ClassID)
	require.NoError(t, user.ChangeClassMembers(h.DB, []user.ClassMember{{ClassID: f.ClassID, UserID: student.ID}}, nil))
	student.leaveClass(f.ClassID)

	assert.Equal(t, []uuid.UUID{stored.ID}, student.listRecordingIDs(""))
}

func TestRecordingPagesOfMentorMergeCurrentAndFormerClasses(t *testing.T) {
	h := startHarness(t)
	mentor := h.createUser(api.RoleMentor, "Mentor")
	current, former := h.createLesson(1), h.createLesson(1)
	menteeIDs := []uuid.UUID{current.students[0].ID, former.students[0].ID}
	require.NoError(t, h.DB.Model(&user.User{}).Where("id IN ?", menteeIDs).Update("mentor_id", mentor.ID).Error)
	former.students[0].leaveClass(former.ClassID)
	var expected []uuid.UUID
	// The current class alone has more than a page.
	for index, f := range slices.Repeat([]*lessonFixture{current, current, former}, 12) {
		expected = append(expected, h.createReadyRecording(f, func(r *recording.Recording) {
			r.CreatedAt = r.CreatedAt.Add(-time.Duration(index) * time.Hour)
		}).ID)
	}

	firstPage := decode[api.RecordingList](mentor.get("/recordings"))

	assert.Equal(t, expected[:20], mentor.listRecordingIDs(""))
	assert.Equal(t, expected[20:], mentor.listRecordingIDs("?cursor="+*firstPage.NextCursor))
}

func TestRecordingPagesHoldEveryRecordingOnceNewestFirst(t *testing.T) {
	h := startHarness(t)
	f := h.createLesson(1)
	var expected []uuid.UUID
	for index := range 25 {
		// Groups of three share a time, and one group spans the page boundary.
		expected = append(expected, h.createReadyRecording(f, func(r *recording.Recording) {
			r.CreatedAt, r.ID[0] = r.CreatedAt.Add(-time.Duration(index/3)*time.Hour), byte(100-index)
		}).ID)
	}

	firstPage := decode[api.RecordingList](f.teacher.get("/recordings"))

	assert.Equal(t, expected[:20], f.teacher.listRecordingIDs(""))
	assert.Equal(t, expected[20:], f.teacher.listRecordingIDs("?cursor="+*firstPage.NextCursor))
}

func TestRecordingListRefusesMalformedCursor(t *testing.T) {
	h := startHarness(t)

	h.createLesson(0).teacher.get("/recordings?cursor=9223372036854775807_" + uuid.NewString()).requireCode(api.ErrorCodeInvalidRequest)
}

func TestRecordingListFiltersByLesson(t *testing.T) {
	h := startHarness(t)
	first := h.createLesson(0)
	second := h.createLesson(0, func(l *lesson.Lesson) { l.TeacherID = first.TeacherID })
	expected := h.createReadyRecording(first)
	h.createReadyRecording(second)

	assert.Equal(t, []uuid.UUID{expected.ID}, first.teacher.listRecordingIDs("?lessonId="+first.ID.String()))
}

func TestRecordingsOfferedForSharingAreTheReadyOnesOfTheClass(t *testing.T) {
	h := startHarness(t)
	current := h.createLesson(0)
	sameClass := h.createLesson(0, func(l *lesson.Lesson) { l.ClassID = current.ClassID })
	otherClass := h.createLesson(0, func(l *lesson.Lesson) { l.TeacherID = current.TeacherID })
	expected := h.createReadyRecording(sameClass)
	h.createReadyRecording(sameClass, func(r *recording.Recording) { r.Status = api.RecordingStatusFailed })
	h.createReadyRecording(otherClass)

	assert.Equal(t, []uuid.UUID{expected.ID}, current.teacher.listRecordingIDs("?shareableInLessonId="+current.ID.String()))
}

func TestRecordingsAreOfferedForSharingOnlyToTheLessonsTeacher(t *testing.T) {
	h := startHarness(t)
	f := h.createLesson(0)
	h.createReadyRecording(f)

	assert.Empty(t, h.createLesson(0).teacher.listRecordingIDs("?shareableInLessonId="+f.ID.String()))
}

func TestRecordingOfAnotherClassIsNotShareable(t *testing.T) {
	h := startHarness(t)

	_, err := h.Recordings.GetShareable(t.Context(), h.createLesson(0).ID, h.createReadyRecording(h.createLesson(0)).ID)

	assert.True(t, apperror.HasCode(err, api.ErrorCodeNotFound), err)
}

func TestRecordingProgressBelongsToEachViewer(t *testing.T) {
	h := startHarness(t)
	f := h.createLesson(2)
	stored := h.createReadyRecording(f)

	f.students[0].saveRecordingProgress(stored, 300).requireOK()
	f.students[0].saveRecordingProgress(stored, 120).requireOK()

	assert.Equal(t, 120, decode[api.RecordingDetail](f.students[0].getRecording(stored)).Recording.PositionSec)
	assert.Zero(t, decode[api.RecordingDetail](f.students[1].getRecording(stored)).Recording.PositionSec)
}

func TestRecordingProgressStopsAtTheEnd(t *testing.T) {
	h := startHarness(t)
	f := h.createLesson(0)
	stored := h.createReadyRecording(f)

	f.teacher.saveRecordingProgress(stored, 601).requireOK()

	assert.Equal(t, 600, decode[api.RecordingDetail](f.teacher.getRecording(stored)).Recording.PositionSec)
}

func TestRecordingIsKeptWithoutRetentionPeriod(t *testing.T) {
	h := startHarness(t)
	stored := h.createReadyRecording(h.createLesson(0), func(r *recording.Recording) { r.CreatedAt = r.CreatedAt.AddDate(-10, 0, 0) })

	require.NoError(t, h.Recordings.DeleteExpired(t.Context()))

	assert.FileExists(t, h.getVideoPath(stored))
}

func TestRecordingIsDeletedAfterRetentionPeriod(t *testing.T) {
	h := startHarness(t, map[string]string{"RECORDING_RETENTION_DAYS": "30"})
	f := h.createLesson(0)
	expired := h.createReadyRecording(f, func(r *recording.Recording) { r.CreatedAt = r.CreatedAt.AddDate(0, 0, -31) })
	recent := h.createReadyRecording(f, func(r *recording.Recording) { r.CreatedAt = r.CreatedAt.AddDate(0, 0, -29) })

	require.NoError(t, h.Recordings.DeleteExpired(t.Context()))

	assert.Equal(t, []uuid.UUID{recent.ID}, f.teacher.listRecordingIDs(""))
	assert.NoFileExists(t, h.getVideoPath(expired))
}

func TestRecordingErasureRemovesOnlyThatTeachersFiles(t *testing.T) {
	h := startHarness(t)
	f := h.createLesson(0)
	erased, kept := h.createReadyRecording(f), h.createReadyRecording(h.createLesson(0))

	require.NoError(t, h.Recordings.EraseHostRecordings(t.Context(), f.TeacherID))

	assert.NoFileExists(t, h.getVideoPath(erased))
	assert.FileExists(t, h.getVideoPath(kept))
}
