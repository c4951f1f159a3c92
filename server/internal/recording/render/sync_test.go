package render_test

import (
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klasno/server/internal/recording/recordingtest"
	"klasno/server/internal/recording/render"
	"klasno/server/internal/recording/segment"
)

const captureDuration = 8 * time.Second

var (
	renderer  = render.Renderer{FFmpegPath: "ffmpeg", FFprobePath: "ffprobe"}
	smallSize = segment.Size{Width: 320, Height: 180}
)

type (
	sender = recordingtest.Sender
	span   = recordingtest.Span
)

func createSpan(fromSec, toSec int, frames [][]byte) span {
	return span{From: time.Duration(fromSec) * time.Second, To: time.Duration(toSec) * time.Second, Frames: frames}
}

// createHost returns a camera whose packets take 250 ms longer than the microphone's, so that only
// the sender reports can align them.
func createHost(t *testing.T) (camera, microphone sender) {
	camera = sender{
		SourceID: "host", Kind: segment.KindVideo, Delay: 270 * time.Millisecond,
		Spans: []span{createSpan(0, 8, recordingtest.EncodeFlashClip(t, smallSize))},
	}
	microphone = sender{
		SourceID: "host", Kind: segment.KindAudio, Delay: 20 * time.Millisecond,
		Spans: []span{createSpan(0, 8, recordingtest.EncodeBeepClip(t))},
	}
	return camera, microphone
}

func keepSpan(source sender, fromSec, toSec int) sender {
	source.Spans = []span{createSpan(fromSec, toSec, source.Spans[0].Frames)}
	return source
}

// addGap removes the period from 2 s to 5 s.
func addGap(source sender) sender {
	frames := source.Spans[0].Frames
	source.Spans = []span{createSpan(0, 2, frames), createSpan(5, 8, frames)}
	return source
}

func renderSenders(t *testing.T, senders ...sender) string {
	t.Helper()
	directory := t.TempDir()
	recordingtest.CaptureSenders(t, directory, captureDuration, senders...)
	_, err := renderer.Render(t.Context(), directory, directory)
	require.NoError(t, err)
	return filepath.Join(directory, render.VideoFileName)
}

// assertSynchronized checks every pulse, and that each of expectedSeconds has one.
func assertSynchronized(t *testing.T, videoPath string, expectedSeconds ...int) {
	t.Helper()
	syncErrors := recordingtest.MeasureSyncErrors(t, videoPath)
	for _, second := range expectedSeconds {
		assert.Contains(t, syncErrors, second)
	}
	for second, syncError := range syncErrors {
		assert.LessOrEqual(t, syncError.Abs(), recordingtest.MaxSyncError, "second %d", second)
	}
}

func TestKeepsSyncAtStartAndEnd(t *testing.T) {
	t.Parallel()
	camera, microphone := createHost(t)

	assertSynchronized(t, renderSenders(t, camera, microphone), 0, 1, 2, 3, 4, 5, 6, 7)
}

func TestKeepsSyncWhenFirstFrameArrivesLate(t *testing.T) {
	t.Parallel()
	camera, microphone := createHost(t)
	camera.Spans[0].From = 400 * time.Millisecond

	assertSynchronized(t, renderSenders(t, camera, microphone), 0, 7)
}

func TestKeepsSyncAcrossMuteGap(t *testing.T) {
	t.Parallel()
	camera, microphone := createHost(t)

	assertSynchronized(t, renderSenders(t, camera, addGap(microphone)), 0, 1, 5, 6, 7)
}

func TestKeepsSyncWhenRTPClockPausesDuringMute(t *testing.T) {
	t.Parallel()
	camera, microphone := createHost(t)
	microphone.PausesClock = true

	assertSynchronized(t, renderSenders(t, camera, addGap(microphone)), 0, 1, 5, 6, 7)
}

func TestKeepsSyncAcrossCameraOffGap(t *testing.T) {
	t.Parallel()
	camera, microphone := createHost(t)

	assertSynchronized(t, renderSenders(t, addGap(camera), microphone), 0, 1, 5, 6, 7)
}

func TestKeepsSyncAcrossResolutionChanges(t *testing.T) {
	t.Parallel()
	camera, microphone := createHost(t)
	camera.Spans = []span{
		createSpan(0, 2, camera.Spans[0].Frames),
		createSpan(2, 4, recordingtest.EncodeFlashClip(t, segment.Size{Width: 640, Height: 360})),
		createSpan(4, 6, recordingtest.EncodeFlashClip(t, segment.Size{Width: 180, Height: 320})),
		createSpan(6, 8, camera.Spans[0].Frames),
	}

	assertSynchronized(t, renderSenders(t, camera, microphone), 0, 1, 2, 3, 4, 5, 6, 7)
}

func TestKeepsSyncWhenHostReconnectsWithAnotherClock(t *testing.T) {
	t.Parallel()
	camera, microphone := createHost(t)
	senders := []sender{keepSpan(camera, 0, 3), keepSpan(microphone, 0, 3)}
	for _, reconnected := range []sender{camera, microphone} {
		reconnected.SourceID, reconnected.WallClockError = "reconnected host", -time.Hour
		senders = append(senders, keepSpan(reconnected, 5, 8))
	}

	assertSynchronized(t, renderSenders(t, senders...), 0, 1, 2, 5, 6, 7)
}

func TestKeepsSyncWithFivePercentPacketLoss(t *testing.T) {
	t.Parallel()
	camera, microphone := createHost(t)
	camera.LossRate, camera.Retransmits, microphone.LossRate = 0.05, true, 0.05

	assertSynchronized(t, renderSenders(t, camera, microphone), 0, 1, 2, 3, 4, 5, 6, 7)
}

func TestKeepsSyncWhenLostPacketsAreNeverRetransmitted(t *testing.T) {
	t.Parallel()
	camera, microphone := createHost(t)
	camera.LossRate, microphone.LossRate = 0.05, 0.05

	assertSynchronized(t, renderSenders(t, camera, microphone), 0, 7)
}

func TestKeepsSyncWhenAudioClockDrifts(t *testing.T) {
	t.Parallel()
	camera, microphone := createHost(t)
	// 200 ms by the end, as a clock that is 55 ppm fast gains in an hour.
	microphone.ClockDrift = 0.025

	assertSynchronized(t, renderSenders(t, camera, microphone), 0, 7)
}

func TestKeepsSyncByArrivalTimeWithoutSenderReports(t *testing.T) {
	t.Parallel()
	camera, microphone := createHost(t)
	camera.OmitsReports, microphone.OmitsReports, camera.Delay = true, true, microphone.Delay

	assertSynchronized(t, renderSenders(t, camera, addGap(microphone)), 0, 1, 5, 6, 7)
}
