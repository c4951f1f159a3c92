package apptest

import (
	"net/http"
	"os"
	"path/filepath"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"klasno/server/internal/api"
	"klasno/server/internal/recording"
	"klasno/server/internal/recording/render"
	"klasno/server/internal/recording/segment"
)

const storedVideoContent = "0123456789"

// normalRenderPriority keeps a render from being starved by the tests that run beside it.
var normalRenderPriority = map[string]string{"RECORDING_RENDER_NICENESS": "0", "RECORDING_MIN_FREE_MB": "1"}

// createReadyRecording stores a 10-minute recording that starts now. Its video is storedVideoContent.
func (h *harness) createReadyRecording(f *lessonFixture, changes ...func(*recording.Recording)) recording.Recording {
	stored := recording.Recording{
		ID: uuid.New(), LessonID: f.ID, PlaybackID: uuid.New(), Status: api.RecordingStatusReady,
		DurationMs: (10 * time.Minute).Milliseconds(), CreatedAt: h.clock.Now(),
	}
	for _, change := range changes {
		change(&stored)
	}
	require.NoError(h.t, h.DB.Create(&stored).Error)
	require.NoError(h.t, os.MkdirAll(h.Recordings.GetMediaDirectory(stored.PlaybackID), 0o700))
	require.NoError(h.t, os.WriteFile(h.getVideoPath(stored), []byte(storedVideoContent), 0o600))
	return stored
}

func (h *harness) getVideoPath(stored recording.Recording) string {
	return filepath.Join(h.Recordings.GetMediaDirectory(stored.PlaybackID), render.VideoFileName)
}

func (f *lessonFixture) setRecording(isRecording bool) reply {
	return f.host.emit("recording:state", api.RecordingCommand{RoomID: f.ID, IsRecording: isRecording})
}

// startRecording returns the new recording's row.
func (f *lessonFixture) startRecording() recording.Recording {
	f.setRecording(true).requireOK()
	var started recording.Recording
	require.NoError(f.host.h.t, f.host.h.DB.Take(&started, "lesson_id = ? AND is_capturing", f.ID).Error)
	return started
}

func (h *harness) waitForRecording(stored recording.Recording, condition string, arguments ...any) {
	h.t.Helper()
	h.waitUntil("the recording has "+condition, func() bool {
		return h.DB.Where(condition, arguments...).Find(&recording.Recording{}, "id = ?", stored.ID).RowsAffected == 1
	})
}

// waitUntilRendered returns the path of the video.
func (h *harness) waitUntilRendered(stored recording.Recording) string {
	h.t.Helper()
	h.waitForRecording(stored, "status = 'ready'")
	return h.getVideoPath(stored)
}

// listCapturedTracks returns the flushed segments of one kind that hold at least minDuration of media.
func (h *harness) listCapturedTracks(stored recording.Recording, kind segment.Kind, minDuration time.Duration) []segment.Index {
	indexes, _ := segment.ReadIndexes(h.Recordings.GetSegmentDirectory(stored.ID))
	var tracks []segment.Index
	for _, index := range indexes {
		if frames := index.Frames; index.Kind == kind && len(frames) > 0 && frames[len(frames)-1].MediaTime-frames[0].MediaTime >= minDuration {
			tracks = append(tracks, index)
		}
	}
	return tracks
}

func (h *harness) waitUntilCaptured(stored recording.Recording, kind segment.Kind, trackCount int, minDuration time.Duration) {
	h.t.Helper()
	h.waitUntil(string(kind)+" is captured", func() bool { return len(h.listCapturedTracks(stored, kind, minDuration)) >= trackCount })
}

func (a *actor) getRecording(stored recording.Recording) reply {
	return a.get("/recordings/" + stored.ID.String())
}

func (a *actor) listRecordingIDs(query string) []uuid.UUID {
	var ids []uuid.UUID
	for _, item := range decode[api.RecordingList](a.get("/recordings" + query)).Recordings {
		ids = append(ids, item.ID)
	}
	return ids
}

func (a *actor) getPlaybackURL(stored recording.Recording) string {
	return *decode[api.RecordingDetail](a.getRecording(stored)).PlaybackURL
}

func (a *actor) saveRecordingProgress(stored recording.Recording, positionSec int) reply {
	return a.request(http.MethodPut, "/recordings/"+stored.ID.String()+"/progress", api.RecordingProgress{PositionSec: positionSec})
}

// requestPlayback sends no token, like a video player. byteRange may be empty.
func (h *harness) requestPlayback(url, byteRange string) reply {
	request, err := http.NewRequest(http.MethodGet, url, nil)
	require.NoError(h.t, err)
	request.Header.Set("Range", byteRange)
	return h.anonymous().send(request)
}
