package apptest

import (
	"errors"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klasno/server/internal/api"
	"klasno/server/internal/lesson"
	"klasno/server/internal/recording"
	"klasno/server/internal/recording/recordingtest"
)

func TestRecordingStartAndStopReachStudentsOnce(t *testing.T) {
	h := startHarness(t, normalRenderPriority)
	f := h.startLesson(1)

	for _, isRecording := range []bool{false, true, true, false, false} {
		f.setRecording(isRecording).requireOK()
	}

	expected := []api.RecordingEvent{{RoomID: f.ID, IsRecording: true}, {RoomID: f.ID, IsRecording: false}}
	assert.Equal(t, expected, drain[api.RecordingEvent](f.clients[0], "recording:state"))
}

func TestRecordingIndicatorIsInLateJoinersSnapshot(t *testing.T) {
	h := startHarness(t, normalRenderPriority)
	f := h.startLesson(0)

	f.startRecording()

	assert.Equal(t, new(true), f.joinLate().snapshot.IsRecording)
}

func TestRecordingIsListedAsProcessingAtOnce(t *testing.T) {
	h := startHarness(t, normalRenderPriority)
	f := h.startLesson(1)

	started := f.startRecording()

	receive[api.Empty](f.clients[0], "recordings:changed")
	detail := decode[api.RecordingDetail](f.students[0].getRecording(started))
	assert.Equal(t, api.RecordingStatusProcessing, detail.Recording.Status)
	assert.Nil(t, detail.PlaybackURL)
}

func TestRecordingIsRefusedUnlessEnabled(t *testing.T) {
	h := startHarness(t, normalRenderPriority)
	f := h.startLesson(0, func(l *lesson.Lesson) { l.RecordingEnabled = false })

	f.setRecording(true).requireCode(api.ErrorCodeRecordingDisabled)
}

func TestRecordingIsRefusedWhenDiskIsNearlyFull(t *testing.T) {
	h := startHarness(t, map[string]string{"RECORDING_MIN_FREE_MB": "4000000000"})
	f := h.startLesson(0)

	f.setRecording(true).requireCode(api.ErrorCodeRecordingStorageFull)

	assert.Empty(t, f.teacher.listRecordingIDs(""))
}

func TestRecordingStopsWithAReasonWhenItsStorageFails(t *testing.T) {
	h := startHarness(t, normalRenderPriority)
	f := h.startLesson(0)
	// The segment root is a symbolic link, so that one rename can replace it with a file.
	segmentRoot, filePath := filepath.Dir(h.Recordings.GetSegmentDirectory(uuid.Nil)), filepath.Join(h.Config.DataDirectory, "file")
	targetDirectory := filepath.Join(filepath.Dir(segmentRoot), "target")
	require.NoError(t, errors.Join(
		os.MkdirAll(targetDirectory, 0o700), os.Symlink(targetDirectory, segmentRoot), os.WriteFile(filePath, nil, 0o600)))
	f.startRecording()
	receive[api.RecordingEvent](f.host, "recording:state")

	require.NoError(t, os.Rename(filePath, segmentRoot))

	expected := api.RecordingEvent{RoomID: f.ID, IsRecording: false, StopReason: new(api.ErrorCodeUnavailable)}
	assert.Equal(t, expected, receive[api.RecordingEvent](f.host, "recording:state"))
}

func TestRecordingShowsNoIndicatorWhenRecorderCannotJoin(t *testing.T) {
	h := startHarness(t, normalRenderPriority)
	f := h.startLesson(0)
	require.NoError(t, h.Media.DeleteRoom(t.Context(), f.ID))

	f.setRecording(true).requireCode(api.ErrorCodeUnavailable)

	assert.Empty(t, drain[api.RecordingEvent](f.host, "recording:state"))
}

func TestRecordingStopsAndRendersWhenLessonEnds(t *testing.T) {
	h := startHarness(t, normalRenderPriority)
	f := h.startLesson(1)
	started := f.startRecording()

	f.teacher.post(f.path+"/end", nil).requireOK()

	h.waitUntilRendered(started)
	thumbnailURL := decode[api.RecordingDetail](f.students[0].getRecording(started)).Recording.ThumbnailURL
	assert.Equal(t, "image/jpeg", http.DetectContentType(h.requestPlayback(*thumbnailURL, "").requireOK().body))
}

func TestRecordingSegmentsAreDeletedBeforeViewersHearItIsReady(t *testing.T) {
	h := startHarness(t, normalRenderPriority)
	f := h.startLesson(1)
	started := f.startRecording()
	receive[api.Empty](f.clients[0], "recordings:changed")

	f.setRecording(false).requireOK()

	receive[api.Empty](f.clients[0], "recordings:changed")
	assert.FileExists(t, h.getVideoPath(started))
	assert.NoDirExists(t, h.Recordings.GetSegmentDirectory(started.ID))
}

func TestRecordingContinuesInNewRecordingAfterRestart(t *testing.T) {
	h := startHarness(t, normalRenderPriority)
	f := h.startLesson(0)
	interrupted := f.startRecording()

	h.restart()

	h.waitUntilRendered(interrupted)
	assert.Equal(t, new(true), f.joinLate().snapshot.IsRecording)
	assert.Len(t, f.teacher.listRecordingIDs(""), 2)
}

// createPendingRecording stores a finished capture. The server finds it at its next start.
func createPendingRecording(h *harness) recording.Recording {
	pending := recording.Recording{
		ID: uuid.New(), LessonID: h.createLesson(0).ID, PlaybackID: uuid.New(),
		Status: api.RecordingStatusProcessing, CreatedAt: h.clock.Now(),
	}
	recordingtest.CaptureSenders(h.t, h.Recordings.GetSegmentDirectory(pending.ID), 0)
	require.NoError(h.t, h.DB.Create(&pending).Error)
	return pending
}

func TestRecordingWaitsUntilFFmpegIsInstalled(t *testing.T) {
	h := startHarness(t, normalRenderPriority, map[string]string{"FFMPEG_PATH": "/missing/ffmpeg"})
	pending := createPendingRecording(h)
	for range 3 {
		h.restart()
	}

	delete(h.environment, "FFMPEG_PATH")
	h.restart()

	h.waitForRecording(pending, "status = 'ready' AND failed_render_count = 0")
}

func TestRecordingFailsAfterThreeRendersAndKeepsItsSegments(t *testing.T) {
	h := startHarness(t, normalRenderPriority, map[string]string{"FFMPEG_PATH": "false"})
	pending := createPendingRecording(h)

	for expectedCount := 1; expectedCount <= 3; expectedCount++ {
		h.restart()
		h.waitForRecording(pending, "failed_render_count >= ?", expectedCount)
	}

	h.waitForRecording(pending, "status = 'failed' AND failed_render_count = 3")
	assert.DirExists(t, h.Recordings.GetSegmentDirectory(pending.ID))
}

func TestRecordingSegmentsLeftAfterRenderAreRemovedAtStart(t *testing.T) {
	h := startHarness(t)
	directory := h.Recordings.GetSegmentDirectory(h.createReadyRecording(h.createLesson(0)).ID)
	recordingtest.CaptureSenders(t, directory, 0)

	h.restart()

	h.waitUntil("the segments are removed", func() bool {
		_, err := os.Stat(directory)
		return os.IsNotExist(err)
	})
}
