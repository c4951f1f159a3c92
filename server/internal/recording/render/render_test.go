package render_test

import (
	"bytes"
	"image/jpeg"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klasno/server/internal/recording/recordingtest"
	"klasno/server/internal/recording/render"
	"klasno/server/internal/recording/segment"
)

func listWholeSeconds(positions []time.Duration) []int {
	var seconds []int
	for _, position := range positions {
		seconds = append(seconds, int(position/time.Second))
	}
	return seconds
}

func probeSize(t *testing.T, videoPath string) string {
	output, err := exec.CommandContext(t.Context(), "ffprobe", "-v", "error", "-select_streams", "v",
		"-show_entries", "stream=width,height", "-of", "csv=p=0:s=x", videoPath).Output()
	require.NoError(t, err)
	return strings.TrimSpace(string(output))
}

func TestRendersLessonWithoutCamera(t *testing.T) {
	t.Parallel()
	_, microphone := createHost(t)

	beeps := recordingtest.FindBeeps(t, renderSenders(t, microphone))

	assert.Equal(t, []int{0, 1, 2, 3, 4, 5, 6, 7}, listWholeSeconds(beeps))
}

func TestRendersLessonWithoutSound(t *testing.T) {
	t.Parallel()
	camera, _ := createHost(t)

	flashes := recordingtest.FindFlashes(t, renderSenders(t, camera))

	assert.Equal(t, []int{0, 1, 2, 3, 4, 5, 6, 7}, listWholeSeconds(flashes))
}

func TestRendersLessonWithoutAnyMediaForItsWholeDuration(t *testing.T) {
	t.Parallel()
	directory := t.TempDir()
	recordingtest.CaptureSenders(t, directory, captureDuration)

	video, err := renderer.Render(t.Context(), directory, directory)

	require.NoError(t, err)
	assert.Equal(t, captureDuration, video.Duration)
}

func TestShowsPlaceholderWhileCameraIsOff(t *testing.T) {
	t.Parallel()
	camera, _ := createHost(t)

	brightness := recordingtest.ReadBrightness(t, renderSenders(t, addGap(camera)))

	assert.Less(t, recordingtest.GetBrightnessAt(brightness, 2*time.Second), byte(10), "the camera's black frame")
	assert.InDelta(t, 70, recordingtest.GetBrightnessAt(brightness, 4*time.Second), 30, "the logo")
}

func TestMixesSpeakersWhoOverlapAndTakeTurns(t *testing.T) {
	t.Parallel()
	_, host := createHost(t)
	firstStudent, secondStudent := keepSpan(host, 1, 3), keepSpan(host, 6, 7)
	firstStudent.SourceID, secondStudent.SourceID = "first student", "second student"
	secondStudent.WallClockError = 48 * time.Hour

	beeps := recordingtest.FindBeeps(t, renderSenders(t, keepSpan(host, 0, 2), firstStudent, secondStudent))

	assert.Equal(t, []int{0, 1, 2, 6}, listWholeSeconds(beeps))
}

func TestKeepsPortraitOrientation(t *testing.T) {
	t.Parallel()
	camera, _ := createHost(t)
	camera.Spans = []span{createSpan(0, 1, recordingtest.EncodeFlashClip(t, segment.Size{Width: 540, Height: 960}))}

	assert.Equal(t, "540x960", probeSize(t, renderSenders(t, camera)))
}

func TestWritesIndexBeforeMediaForFastStart(t *testing.T) {
	t.Parallel()

	video, err := os.ReadFile(renderSenders(t))

	require.NoError(t, err)
	assert.Less(t, bytes.Index(video, []byte("moov")), bytes.Index(video, []byte("mdat")))
}

func TestTakesThumbnailWhileCameraIsOn(t *testing.T) {
	t.Parallel()
	camera, _ := createHost(t)
	camera.Spans = []span{createSpan(6, 8, recordingtest.EncodeVideo(t, "color=white:s=320x180:r=25:d=1", "-g 5"))}

	content, err := os.ReadFile(filepath.Join(filepath.Dir(renderSenders(t, camera)), render.ThumbnailFileName))

	require.NoError(t, err)
	thumbnail, err := jpeg.Decode(bytes.NewReader(content))
	require.NoError(t, err)
	red, _, _, _ := thumbnail.At(10, 10).RGBA()
	assert.Greater(t, red, uint32(0xf000))
}

func TestPublishesNoVideoThatFailsVerification(t *testing.T) {
	t.Parallel()
	directory := t.TempDir()
	recordingtest.CaptureSenders(t, directory, captureDuration)
	truncatingFFmpeg := filepath.Join(t.TempDir(), "ffmpeg")
	script := "#!/bin/sh\nfor output; do :; done\nexec ffmpeg -f lavfi -i color=d=1 -f lavfi -i sine=d=1 \"$output\"\n"
	require.NoError(t, os.WriteFile(truncatingFFmpeg, []byte(script), 0o700))

	_, err := render.Renderer{FFmpegPath: truncatingFFmpeg, FFprobePath: "ffprobe"}.Render(t.Context(), directory, directory)

	require.ErrorContains(t, err, "expected h264 and aac of 8s")
	assert.NoFileExists(t, filepath.Join(directory, render.VideoFileName))
}
