package recording

import (
	"context"
	"math"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/config"
	"klasno/server/internal/recording/capture"
)

func TestRunningCaptureStopsWhenTheDiskIsNearlyFull(t *testing.T) {
	settings := &config.Config{DataDirectory: t.TempDir(), Recording: config.Recording{MinFreeMegabytes: math.MaxUint32}}
	target, err := capture.Create(t.TempDir())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, target.Close(0)) })
	running := session{
		library:     NewLibrary(nil, clockwork.NewRealClock(), settings),
		destination: capture.Destination{Capture: target, StartedAt: time.Now()},
	}
	ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
	defer cancel()

	err = running.keepFlushing(ctx)

	require.True(t, apperror.HasCode(err, api.ErrorCodeRecordingStorageFull), "error: %v", err)
}
