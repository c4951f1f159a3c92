package apptest

import (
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

	require.NoError(t, h.DB.Delete(&user.ClassMember{}, "class_id = ?", f.ClassID).Error)

	assert.Equal(t, []uuid.UUID{stored.ID}, f.students[0].listRecordingIDs(""))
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
