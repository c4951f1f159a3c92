package apptest

import (
	"slices"
	"testing"
	"time"

	"github.com/pion/webrtc/v4"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klasno/server/internal/api"
	"klasno/server/internal/recording"
	"klasno/server/internal/recording/recordingtest"
	"klasno/server/internal/recording/segment"
)

// createPulseSenders returns a camera and a microphone that flash and beep together. The camera's
// packets take 200 ms longer, and the microphone loses 5% of its own.
func createPulseSenders(t *testing.T) []recordingtest.Sender {
	flashes := recordingtest.EncodeFlashClip(t, segment.Size{Width: 320, Height: 180})
	return []recordingtest.Sender{
		{Kind: segment.KindVideo, Delay: 200 * time.Millisecond, Spans: []recordingtest.Span{{To: 2 * waitTimeout, Frames: flashes}}},
		{Kind: segment.KindAudio, LossRate: 0.05, Spans: []recordingtest.Span{{To: 2 * waitTimeout, Frames: recordingtest.EncodeBeepClip(t)}}},
	}
}

// waitForSenderReports waits until connectionCount cameras and microphones can be aligned.
func waitForSenderReports(h *harness, started recording.Recording, connectionCount int) {
	for _, kind := range []segment.Kind{segment.KindVideo, segment.KindAudio} {
		h.waitUntil(string(kind)+" has sender reports", func() bool {
			tracks := h.listCapturedTracks(started, kind, 4*time.Second)
			return len(slices.DeleteFunc(tracks, func(track segment.Index) bool { return len(track.Reports) == 0 })) == connectionCount
		})
	}
}

func TestRecordingKeepsSyncThroughMediaServerAcrossHostReconnect(t *testing.T) {
	h := startHarness(t, normalRenderPriority)
	f, senders := h.startLesson(0), createPulseSenders(t)
	started := f.startRecording()

	disconnect := recordingtest.Publish(t, f.host.snapshot.Media, senders...)
	waitForSenderReports(h, started, 1)
	disconnect()
	recordingtest.Publish(t, decode[api.MediaAccess](f.teacher.requestMediaAccess(f.ID)), senders...)
	waitForSenderReports(h, started, 2)
	f.setRecording(false).requireOK()

	syncErrors := recordingtest.MeasureSyncErrors(t, h.waitUntilRendered(started))
	assert.GreaterOrEqual(t, len(syncErrors), 6)
	for second, syncError := range syncErrors {
		assert.LessOrEqual(t, syncError.Abs(), recordingtest.MaxSyncError, "second %d", second)
	}
}

func TestRecordingHoldsStudentAudioButNoStudentVideo(t *testing.T) {
	h := startHarness(t, normalRenderPriority)
	f := h.startLesson(1)
	student := f.clients[0].connectMedia()
	student.publishVideo()
	student.publishAudio()

	started := f.startRecording()

	h.waitUntilCaptured(started, segment.KindAudio, 1, time.Second)
	assert.Empty(t, h.listCapturedTracks(started, segment.KindVideo, 0))
}

func TestRecordingHoldsNothingFromGroups(t *testing.T) {
	h := startHarness(t, normalRenderPriority)
	f := h.startLesson(2)
	started := f.startRecording()
	f.startGroups(f.clients)
	f.clients[0].connectMedia().publishAudio()
	f.clients[1].connectMedia().waitUntilReceived(f.clients[0], webrtc.RTPCodecTypeAudio)

	f.host.connectMedia().publishVideo()

	h.waitUntilCaptured(started, segment.KindVideo, 1, time.Second)
	assert.Empty(t, h.listCapturedTracks(started, segment.KindAudio, 0))
}

func TestRecorderIsHiddenFromParticipants(t *testing.T) {
	h := startHarness(t, normalRenderPriority)
	f := h.startLesson(0)
	f.startRecording()

	assert.Empty(t, f.host.connectMedia().room.GetRemoteParticipants())
}

func TestRecorderRejoinsAfterMediaRoomIsRecreated(t *testing.T) {
	h := startHarness(t, normalRenderPriority)
	f := h.startLesson(0)
	started := f.startRecording()

	require.NoError(t, h.Media.DeleteRoom(t.Context(), f.ID))
	require.NoError(t, h.Media.CreateRoom(t.Context(), f.ID))
	f.host.connectMedia().publishAudio()

	h.waitUntilCaptured(started, segment.KindAudio, 1, 0)
}
