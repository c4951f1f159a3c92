package recording

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"time"

	"klasno/server/internal/recording/capture"
)

const (
	flushInterval     = time.Second
	reconnectInterval = 2 * time.Second
	// A running capture may use the disk down to this part of RECORDING_MIN_FREE_MB.
	stopThresholdDivisor = 4
)

// session is one capture in progress. It measures real time, like the packets that it stores.
type session struct {
	library     *Library
	recording   Recording
	destination capture.Destination
	stop        context.CancelFunc
	// stopped is closed once the room has been told that the capture has ended.
	stopped chan struct{}
}

// captureMedia runs until ctx ends or the disk fails. subscriber may be nil, and is closed.
func (s *session) captureMedia(ctx context.Context, subscriber *capture.Subscriber) error {
	var connection sync.WaitGroup
	connection.Go(func() { s.keepSubscribed(ctx, subscriber) })
	flushErr := s.keepFlushing(ctx)
	closeErr := s.destination.Capture.Close(time.Since(s.destination.StartedAt))
	s.stop()
	connection.Wait()
	return errors.Join(flushErr, closeErr)
}

func (s *session) keepFlushing(ctx context.Context) error {
	for waitFor(ctx, flushInterval) {
		if err := errors.Join(
			s.destination.Capture.Flush(time.Since(s.destination.StartedAt)),
			s.library.requireFreeSpace(s.library.settings.Recording.MinFreeMegabytes/stopThresholdDivisor),
		); err != nil {
			return err
		}
	}
	return nil
}

// keepSubscribed rejoins after the media server restarts. Each join opens new segments.
func (s *session) keepSubscribed(ctx context.Context, subscriber *capture.Subscriber) {
	for {
		if subscriber != nil {
			subscriber.StartCapture(s.destination)
			select {
			case <-ctx.Done():
			case <-subscriber.Disconnected():
			}
			subscriber.Close()
		}
		if ctx.Err() != nil {
			return
		}
		var err error
		subscriber, err = capture.Connect(ctx, s.library.settings.Media, s.recording.LessonID.String())
		if err != nil && waitFor(ctx, reconnectInterval) {
			slog.WarnContext(ctx, "recorder is not connected; retrying", "recordingId", s.recording.ID, "error", err)
		}
	}
}

// waitFor returns false if ctx ends before duration has passed.
func waitFor(ctx context.Context, duration time.Duration) bool {
	select {
	case <-ctx.Done():
		return false
	case <-time.After(duration):
		return true
	}
}
