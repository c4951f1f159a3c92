package recording

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/event"
	"klasno/server/internal/recording/capture"
	"klasno/server/internal/room"
)

// commandTimeout replaces a socket event's shorter one, because joining and leaving the media room
// are slow on a busy host. The app waits 15 seconds for an acknowledgement.
const commandTimeout = 12 * time.Second

// Recorder starts and stops the capture of lessons. A room's indicator is on from before the first
// subscription until after the last packet.
type Recorder struct {
	library *Library
	queue   *RenderQueue
	events  event.Publisher
	rooms   *room.Registry

	// sessions maps a room ID to its *session. An entry changes only under that room's lock.
	sessions sync.Map
	running  sync.WaitGroup
	// recovered is closed once a new capture can no longer be mistaken for an interrupted one.
	recovered chan struct{}
	// lifetime is the parent of every session, which outlives the command that starts it.
	lifetime context.Context
	shutdown context.CancelFunc
}

// NewRecorder returns a Recorder that hands finished captures to queue.
func NewRecorder(library *Library, queue *RenderQueue, rooms *room.Registry) *Recorder {
	lifetime, shutdown := context.WithCancel(context.Background())
	return &Recorder{
		library: library, queue: queue, events: queue.events, rooms: rooms,
		recovered: make(chan struct{}), lifetime: lifetime, shutdown: shutdown,
	}
}

// SetRecording starts or stops the recording of a lesson, for its host. Repeating it changes nothing.
func (r *Recorder) SetRecording(ctx context.Context, caller room.Caller, command api.RecordingCommand) error {
	<-r.recovered
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), commandTimeout)
	defer cancel()
	if err := r.rooms.WithHost(caller, command.RoomID, func(*room.Room, *room.Participant) error { return nil }); err != nil {
		return err
	}
	if !command.IsRecording {
		return r.StopRecording(ctx, command.RoomID)
	}
	if r.isRecording(command.RoomID) {
		return nil
	}
	if err := r.rooms.WithRoom(command.RoomID, r.requireRecordable); err != nil {
		return err
	}
	subscriber, err := capture.Connect(ctx, r.library.settings.Media, command.RoomID.String())
	if err != nil {
		slog.ErrorContext(ctx, "recording did not start", "error", err)
		return apperror.New(http.StatusServiceUnavailable, api.ErrorCodeUnavailable, "the recorder cannot reach the media server")
	}
	isStarted := false
	err = r.rooms.WithRoom(command.RoomID, func(current *room.Room) (err error) {
		if !r.isRecording(current.ID) {
			err = r.startSession(ctx, current, subscriber)
			isStarted = err == nil
		}
		return err
	})
	if !isStarted {
		subscriber.Close()
	}
	return err
}

// StopRecording ends the room's capture, if there is one. It is also a room.Hooks function.
func (r *Recorder) StopRecording(ctx context.Context, roomID uuid.UUID) error {
	value, exists := r.sessions.Load(roomID)
	if !exists {
		return nil
	}
	current := value.(*session)
	current.stop()
	select {
	case <-current.stopped:
		return nil
	case <-ctx.Done():
		return ctx.Err()
	}
}

// AddToSnapshot is a room.Hooks function.
func (r *Recorder) AddToSnapshot(_ context.Context, current *room.Room, _ *room.Participant, snapshot *api.RoomSnapshot) error {
	snapshot.IsRecording = new(r.isRecording(current.ID))
	return nil
}

// Run recovers the captures of the previous process, and renders until ctx ends. It then flushes
// the running captures and leaves them for the next process.
func (r *Recorder) Run(ctx context.Context) error {
	err := r.recoverCaptures(ctx)
	close(r.recovered)
	if err != nil && ctx.Err() == nil {
		return fmt.Errorf("recover interrupted captures: %w", err)
	}
	context.AfterFunc(ctx, r.shutdown)
	r.queue.Run(ctx)
	r.running.Wait()
	return nil
}

// recoverCaptures queues each interrupted capture, and continues a live lesson in a new recording.
func (r *Recorder) recoverCaptures(ctx context.Context) error {
	var lessonIDs []uuid.UUID
	err := r.library.db.WithContext(ctx).
		Raw("UPDATE recordings SET is_capturing = false WHERE status = 'processing' AND is_capturing RETURNING lesson_id").Scan(&lessonIDs).Error
	for _, lessonID := range lessonIDs {
		startErr := r.rooms.WithRoom(lessonID, func(current *room.Room) error {
			meeting := current.Meeting
			isLive := meeting.Status == api.LessonStatusLive && meeting.AutoEndsAt.After(r.library.clock.Now())
			if !isLive || r.isRecording(lessonID) {
				return nil
			}
			return r.startSession(ctx, current, nil)
		})
		if startErr != nil {
			slog.WarnContext(ctx, "interrupted recording is not continued", "roomId", lessonID, "error", startErr)
		}
	}
	return err
}

func (r *Recorder) isRecording(roomID uuid.UUID) bool {
	_, exists := r.sessions.Load(roomID)
	return exists
}

func (r *Recorder) requireRecordable(current *room.Room) error {
	if err := current.RequireOpen(); err != nil {
		return err
	}
	if !current.Meeting.RecordingEnabled {
		return apperror.Forbidden(api.ErrorCodeRecordingDisabled, "recordingEnabled is not set for room %s", current.ID)
	}
	return r.library.requireFreeSpace(r.library.settings.Recording.MinFreeMegabytes)
}

// startSession runs under the room's lock. On success the session owns subscriber, which may be nil.
func (r *Recorder) startSession(ctx context.Context, current *room.Room, subscriber *capture.Subscriber) error {
	if err := r.requireRecordable(current); err != nil {
		return err
	}
	recording := Recording{
		ID: uuid.New(), LessonID: current.ID, PlaybackID: uuid.New(),
		Status: api.RecordingStatusProcessing, IsCapturing: true, CreatedAt: r.library.clock.Now(),
	}
	startedAt := time.Now()
	target, err := capture.Create(r.library.GetSegmentDirectory(recording.ID))
	if err != nil {
		return err
	}
	if err := r.library.db.WithContext(ctx).Create(&recording).Error; err != nil {
		return errors.Join(fmt.Errorf("store recording: %w", err), target.Close(0), r.library.removeFiles(recording))
	}
	sessionCtx, stop := context.WithCancel(r.lifetime)
	started := &session{
		library: r.library, recording: recording, stop: stop, stopped: make(chan struct{}),
		destination: capture.Destination{Capture: target, StartedAt: startedAt, HostIdentity: current.Meeting.Host.ID.String()},
	}
	r.sessions.Store(current.ID, started)
	current.PublishToAll("recording:state", api.RecordingEvent{RoomID: current.ID, IsRecording: true})
	r.running.Go(func() { r.finishSession(started, started.captureMedia(sessionCtx, subscriber)) })
	logFailure(ctx, "publishing a new recording failed", r.library.publishChange(ctx, r.events, current.ID))
	return nil
}

func (r *Recorder) finishSession(finished *session, captureErr error) {
	ctx, recording := r.lifetime, finished.recording
	if ctx.Err() != nil {
		close(finished.stopped)
		return
	}
	stopEvent := api.RecordingEvent{RoomID: recording.LessonID}
	if captureErr != nil {
		slog.Error("capture stopped", "recordingId", recording.ID, "error", captureErr)
		stopEvent.StopReason = new(apperror.From(captureErr).Code)
	}
	if err := r.rooms.WithRoom(recording.LessonID, func(current *room.Room) error {
		r.sessions.Delete(current.ID)
		current.PublishToAll("recording:state", stopEvent)
		return nil
	}); err != nil {
		r.sessions.Delete(recording.LessonID)
	}
	close(finished.stopped)

	// Nothing else queues the capture before a restart, so this waits out a database outage.
	for {
		err := r.library.db.WithContext(ctx).Model(&recording).Update("is_capturing", false).Error
		if err == nil || !waitFor(ctx, reconnectInterval) {
			break
		}
	}
	r.queue.Wake()
}
