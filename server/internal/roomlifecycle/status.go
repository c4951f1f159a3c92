package roomlifecycle

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/auth"
	"klasno/server/internal/event"
	"klasno/server/internal/room"
	"klasno/server/internal/room/mediasync"
)

// OpenLesson makes a lesson live and admits those who wait.
func (s *Service) OpenLesson(ctx context.Context, principal auth.Principal, id uuid.UUID) error {
	if err := s.Lessons.Open(ctx, principal, id); err != nil {
		return err
	}
	return s.ApplyStatus(ctx, id)
}

// EndLesson ends a lesson and disconnects everyone from its media.
func (s *Service) EndLesson(ctx context.Context, principal auth.Principal, id uuid.UUID) error {
	if err := s.Lessons.End(ctx, principal, id); err != nil {
		return err
	}
	return s.ApplyStatus(ctx, id)
}

// CancelLesson cancels the lessons in scope and tells their students.
func (s *Service) CancelLesson(ctx context.Context, principal auth.Principal, id uuid.UUID, scope api.SeriesScope) error {
	cancelledIDs, err := s.Lessons.Cancel(ctx, principal, id, scope)
	if err != nil {
		return err
	}
	return s.ApplyStatus(ctx, cancelledIDs...)
}

// ApplyStatus acts on the committed status of lessons or consultations: it prepares the room of a
// live one, closes the room of an ended one, and publishes lesson:status. Sweep retries a failure.
func (s *Service) ApplyStatus(ctx context.Context, roomIDs ...uuid.UUID) error {
	// The status is committed, so its event must go out even if the caller has disconnected.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), operationTimeout)
	defer cancel()
	var failures []error
	for _, roomID := range roomIDs {
		err := s.applyMeetingStatus(ctx, roomID)
		// A client that waits on an open socket does not poll, so it depends on this event.
		if err != nil && !apperror.HasCode(err, api.ErrorCodeNotFound) {
			s.unappliedIDs.Store(roomID, true)
		}
		failures = append(failures, err)
	}
	return errors.Join(failures...)
}

// takeUnappliedIDs empties unappliedIDs and returns what it held.
func (s *Service) takeUnappliedIDs() []uuid.UUID {
	var roomIDs []uuid.UUID
	for roomID := range s.unappliedIDs.Range {
		s.unappliedIDs.Delete(roomID)
		roomIDs = append(roomIDs, roomID.(uuid.UUID))
	}
	return roomIDs
}

func (s *Service) applyMeetingStatus(ctx context.Context, roomID uuid.UUID) error {
	meeting, err := s.getMeeting(ctx, roomID)
	if err != nil {
		return err
	}
	if meeting.Status == api.LessonStatusLive {
		if err := s.loadRoom(ctx, meeting); err != nil {
			return err
		}
		mediasync.LogFailure(ctx, roomID, s.Media.CreateSpaces(ctx, roomID))
	}
	s.Events.Publish("lesson:status", api.LessonStatusEvent{RoomID: roomID, Status: meeting.Status},
		event.UserChannels(meeting.ListMemberIDs())...)
	if meeting.Status == api.LessonStatusEnded {
		mediasync.LogFailure(ctx, roomID, s.closeRoom(ctx, roomID))
	}
	return nil
}

func (s *Service) loadRoom(ctx context.Context, meeting room.Meeting) error {
	return s.Rooms.WithMeeting(ctx, meeting, func(*room.Room) error { return nil })
}

// closeRoom leaves the room in the registry if a step fails, and the sweep tries again.
func (s *Service) closeRoom(ctx context.Context, roomID uuid.UUID) error {
	isLoaded := s.Rooms.WithRoom(roomID, func(current *room.Room) error {
		current.Close()
		return nil
	}) == nil
	var failures []error
	for _, afterClose := range s.Hooks.AfterClose {
		failures = append(failures, afterClose(ctx, roomID))
	}
	if isLoaded {
		_, err := s.Media.Reconcile(ctx, roomID)
		failures = append(failures, err)
	}
	if err := errors.Join(failures...); err != nil {
		return err
	}
	s.publishedCounts.Delete(roomID)
	return s.Rooms.Archive(ctx, roomID)
}
