package recording

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"sync"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"klasno/server/internal/api"
	"klasno/server/internal/event"
	"klasno/server/internal/postgres"
	"klasno/server/internal/recording/render"
)

const (
	retryInterval  = time.Minute
	maxRenderCount = 3
	renderTimeout  = 12 * time.Hour
	isPending      = "status = 'processing' AND NOT is_capturing"
)

// RenderQueue renders finished captures, oldest first. The recordings table is the queue, so a
// restart loses no work.
type RenderQueue struct {
	library   *Library
	events    event.Publisher
	renderer  render.Renderer
	wakeups   chan struct{}
	activeIDs sync.Map
}

// NewRenderQueue returns a RenderQueue that is idle until Run.
func NewRenderQueue(library *Library, events event.Publisher) *RenderQueue {
	settings := library.settings.Recording
	return &RenderQueue{
		library:  library,
		events:   events,
		renderer: render.Renderer{FFmpegPath: settings.FFmpegPath, FFprobePath: settings.FFprobePath, Niceness: int(settings.RenderNiceness)},
		wakeups:  make(chan struct{}, 1),
	}
}

// Wake makes Run look for work now instead of at its next retry.
func (q *RenderQueue) Wake() {
	select {
	case q.wakeups <- struct{}{}:
	default:
	}
}

// Run renders until ctx ends. An interrupted render starts again in the next Run.
func (q *RenderQueue) Run(ctx context.Context) {
	var workers errgroup.Group
	workers.SetLimit(max(int(q.library.settings.Recording.RenderConcurrency), 1))
	logFailure(ctx, "removing rendered segments failed", q.removeRenderedSegments(ctx))
	for ctx.Err() == nil {
		logFailure(ctx, "recordings stay processing", q.startPendingRenders(ctx, &workers))
		select {
		case <-ctx.Done():
		case <-q.wakeups:
		case <-time.After(retryInterval):
		}
	}
	_ = workers.Wait()
}

func (q *RenderQueue) startPendingRenders(ctx context.Context, workers *errgroup.Group) error {
	var ids []uuid.UUID
	err := q.library.db.WithContext(ctx).Model(&Recording{}).Where(isPending).Order("created_at").Pluck("id", &ids).Error
	if err != nil || len(ids) == 0 {
		return err
	}
	if err := q.renderer.CheckPrograms(); err != nil {
		return fmt.Errorf("install ffmpeg, or set FFMPEG_PATH and FFPROBE_PATH: %w", err)
	}
	for _, id := range ids {
		if _, isActive := q.activeIDs.LoadOrStore(id, true); isActive {
			continue
		}
		workers.Go(func() error {
			defer q.activeIDs.Delete(id)
			logFailure(ctx, "render failed", q.renderRecording(ctx, id), "recordingId", id)
			return nil
		})
	}
	return nil
}

func (q *RenderQueue) renderRecording(ctx context.Context, id uuid.UUID) error {
	// The recording may have been rendered or deleted while it waited for a worker.
	var recording Recording
	if result := q.library.db.WithContext(ctx).Where(isPending).Limit(1).Find(&recording, "id = ?", id); result.RowsAffected == 0 {
		return result.Error
	}
	video, err := q.renderVideo(ctx, recording)
	if err != nil {
		return errors.Join(err, q.countFailure(ctx, recording))
	}
	result := q.library.db.WithContext(ctx).Model(&recording).Updates(Recording{
		Status:      api.RecordingStatusReady,
		DurationMs:  video.Duration.Milliseconds(),
		AspectRatio: new(float64(video.Size.Width) / float64(video.Size.Height)),
	})
	if result.Error != nil {
		return result.Error
	}
	if isDeleted := result.RowsAffected == 0; isDeleted {
		return q.library.removeFiles(recording)
	}
	return errors.Join(os.RemoveAll(q.library.GetSegmentDirectory(id)), q.library.publishChange(ctx, q.events, recording.LessonID))
}

func (q *RenderQueue) renderVideo(ctx context.Context, recording Recording) (render.Video, error) {
	ctx, cancel := context.WithTimeout(ctx, renderTimeout)
	defer cancel()
	mediaDirectory := q.library.GetMediaDirectory(recording.PlaybackID)
	if err := os.MkdirAll(mediaDirectory, 0o700); err != nil {
		return render.Video{}, err
	}
	return q.renderer.Render(ctx, q.library.GetSegmentDirectory(recording.ID), mediaDirectory)
}

// countFailure marks the recording failed after maxRenderCount attempts, and keeps its segments.
// An attempt that a shutdown or a full disk may have ended is not counted.
func (q *RenderQueue) countFailure(ctx context.Context, recording Recording) error {
	if err := errors.Join(ctx.Err(), q.library.requireFreeSpace(q.library.settings.Recording.MinFreeMegabytes)); err != nil {
		return err
	}
	change := Recording{FailedRenderCount: recording.FailedRenderCount + 1}
	if change.FailedRenderCount < maxRenderCount {
		return q.library.db.WithContext(ctx).Model(&recording).Updates(change).Error
	}
	change.Status = api.RecordingStatusFailed
	if err := q.library.db.WithContext(ctx).Model(&recording).Updates(change).Error; err != nil {
		return err
	}
	return q.library.publishChange(ctx, q.events, recording.LessonID)
}

// removeRenderedSegments finishes the work of a server that stopped just after a render.
func (q *RenderQueue) removeRenderedSegments(ctx context.Context) error {
	entries, _ := os.ReadDir(q.library.getSegmentRoot()) // It does not exist before the first capture.
	var capturedIDs, readyIDs []uuid.UUID
	for _, entry := range entries {
		if id, err := uuid.Parse(entry.Name()); err == nil {
			capturedIDs = append(capturedIDs, id)
		}
	}
	err := q.library.db.WithContext(ctx).
		Raw("SELECT id FROM recordings WHERE status = 'ready' AND id = ANY(?)", postgres.UUIDArray(capturedIDs)).Scan(&readyIDs).Error
	for _, id := range readyIDs {
		err = errors.Join(err, os.RemoveAll(q.library.GetSegmentDirectory(id)))
	}
	return err
}

// logFailure logs err unless it is nil or a shutdown caused it.
func logFailure(ctx context.Context, message string, err error, attributes ...any) {
	if err != nil && ctx.Err() == nil {
		slog.ErrorContext(ctx, message, append(attributes, "error", err)...)
	}
}
