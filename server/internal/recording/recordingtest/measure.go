package recordingtest

import (
	"cmp"
	"math"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// MaxSyncError is the largest accepted distance between a flash and its beep.
const MaxSyncError = 100 * time.Millisecond

const (
	brightnessInterval = 10 * time.Millisecond
	sampleInterval     = time.Second / 8000
	// Activity sooner than this after an onset belongs to the same pulse.
	minPulseInterval = 600 * time.Millisecond
	// A subscription can begin in the middle of a pulse, whose real onset was then never received.
	minPulseDuration = 150 * time.Millisecond
)

// ReadBrightness returns the luma of the middle of the picture, from 0 to 255, for every 10 ms.
func ReadBrightness(t testing.TB, videoPath string) []byte {
	t.Helper()
	return RunFFmpeg(t, "-i", videoPath, "-vf", "crop=iw/4:ih/2,scale=1:1:flags=area,format=gray,fps=100", "-f", "rawvideo", "-")
}

// GetBrightnessAt returns the element of ReadBrightness's result for position.
func GetBrightnessAt(brightness []byte, position time.Duration) byte {
	return brightness[position/brightnessInterval]
}

// FindFlashes returns the times at which the picture turns white.
func FindFlashes(t testing.TB, videoPath string) []time.Duration {
	t.Helper()
	return findOnsets(ReadBrightness(t, videoPath), brightnessInterval, 200)
}

// FindBeeps returns the times at which the sound turns loud.
func FindBeeps(t testing.TB, videoPath string) []time.Duration {
	t.Helper()
	samples := RunFFmpeg(t, "-i", videoPath, "-af", "aresample=8000:async=1:first_pts=0", "-f", "u8", "-")
	return findOnsets(samples, sampleInterval, math.MaxInt8+25)
}

func findOnsets(samples []byte, interval time.Duration, threshold byte) []time.Duration {
	var onsets []time.Duration
	onset := -time.Hour
	for index, sample := range samples {
		if sample <= threshold {
			continue
		}
		position := time.Duration(index) * interval
		if position-onset > minPulseInterval {
			onset = position
		}
		if position-onset >= minPulseDuration && !slices.Contains(onsets, onset) {
			onsets = append(onsets, onset)
		}
	}
	return onsets
}

// MeasureSyncErrors returns, for every flash that has a beep within half a second, how much later
// the beep is, keyed by the whole second of the flash.
func MeasureSyncErrors(t testing.TB, videoPath string) map[int]time.Duration {
	t.Helper()
	beeps := FindBeeps(t, videoPath)
	require.NotEmpty(t, beeps)
	syncErrors := map[int]time.Duration{}
	for _, flash := range FindFlashes(t, videoPath) {
		nearestBeep := slices.MinFunc(beeps, func(a, b time.Duration) int { return cmp.Compare((a - flash).Abs(), (b - flash).Abs()) })
		if syncError := nearestBeep - flash; syncError.Abs() <= time.Second/2 {
			syncErrors[int(flash/time.Second)] = syncError
		}
	}
	t.Log("beep minus flash, by second:", syncErrors)
	return syncErrors
}
