package roomlifecycle

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/room"
	"klasno/server/internal/room/mediasync"
	"klasno/server/internal/room/moderation"
)

const (
	reconnectTimeout    = 60 * time.Second
	operationTimeout    = 20 * time.Second
	maxConcurrentSweeps = 2
)

// RestoreRooms loads the rooms that were open when the server stopped, so that Sweep covers them.
func (s *Service) RestoreRooms(ctx context.Context) error {
	roomIDs, err := s.Rooms.ListStoredIDs(ctx)
	if err != nil {
		return err
	}
	for _, roomID := range roomIDs {
		meeting, err := s.getMeeting(ctx, roomID)
		switch {
		case apperror.HasCode(err, api.ErrorCodeNotFound):
			err = s.Rooms.Archive(ctx, roomID)
		case err == nil:
			err = s.loadRoom(ctx, meeting)
		}
		if err != nil {
			return err
		}
	}
	return nil
}

// Sweep applies every deadline, and the changes that operator commands make from another process.
func (s *Service) Sweep(ctx context.Context) error {
	endedIDs, err := s.Lessons.EndOverdue(ctx)
	if err != nil {
		return err
	}
	statusErr := s.ApplyStatus(ctx, append(endedIDs, s.takeUnappliedIDs()...)...)
	var sweeps errgroup.Group
	sweeps.SetLimit(maxConcurrentSweeps)
	for _, roomID := range s.Rooms.ListLoadedIDs() {
		sweeps.Go(func() error { return s.SweepRoom(ctx, roomID) })
	}
	return errors.Join(statusErr, sweeps.Wait())
}

// SweepRoom evicts whoever may no longer attend, drops erased users, times out lost connections,
// updates the host's absence and reconciles the media server. It closes the room if its meeting is over.
func (s *Service) SweepRoom(ctx context.Context, roomID uuid.UUID) error {
	ctx, cancel := context.WithTimeout(ctx, operationTimeout)
	defer cancel()
	meeting, err := s.getMeeting(ctx, roomID)
	if err != nil && !apperror.HasCode(err, api.ErrorCodeNotFound) {
		return err
	}
	switch meeting.Status {
	case api.LessonStatusScheduled:
		return nil
	case api.LessonStatusLive:
		err = s.sweepLiveRoom(ctx, meeting)
	default:
		err = s.closeRoom(ctx, roomID)
	}
	if apperror.HasCode(err, api.ErrorCodeNotInRoom) {
		return nil // a concurrent call has archived the room
	}
	return err
}

func (s *Service) sweepLiveRoom(ctx context.Context, meeting room.Meeting) error {
	if err := s.applyMembership(ctx, meeting); err != nil {
		return err
	}
	// An unreachable media server carries nobody's media.
	mediaIDs, err := s.Media.Reconcile(ctx, meeting.ID)
	mediasync.LogFailure(ctx, meeting.ID, err)

	hasAbsenceChanged := false
	err = s.Rooms.WithRoom(meeting.ID, func(current *room.Room) (err error) {
		if err := s.expireConnections(ctx, current, mediaIDs); err != nil {
			return err
		}
		host := current.FindParticipant(meeting.Host.ID)
		isHostAway := host == nil || (host.ConnectionID == "" && !slices.Contains(mediaIDs, host.ID))
		hasAbsenceChanged, err = moderation.UpdateHostAbsence(ctx, current, isHostAway)
		return err
	})
	if hasAbsenceChanged {
		s.Media.ReconcileOrLog(ctx, meeting.ID)
	}
	presentCount := s.Rooms.CountPresent(meeting.ID)
	if previousCount, _ := s.publishedCounts.Swap(meeting.ID, presentCount); previousCount != presentCount {
		s.publishAttendance(meeting.ID, meeting.ListMemberIDs()...)
	}
	return err
}

// expireConnections marks as left whoever has had no socket for reconnectTimeout and has no media.
func (s *Service) expireConnections(ctx context.Context, current *room.Room, mediaIDs []uuid.UUID) error {
	for _, participant := range current.ListPresent() {
		if participant.ConnectionID != "" {
			// Socket.IO does not report every disconnect.
			if !s.Events.IsConnected(participant.ConnectionID) {
				current.MarkDisconnected(participant)
			}
			continue
		}
		if s.Clock.Since(participant.DisconnectedAt) >= reconnectTimeout && !slices.Contains(mediaIDs, participant.ID) {
			if err := errors.Join(current.MarkLeft(ctx, participant), s.Hands.PublishHands(ctx, current)); err != nil {
				return err
			}
		}
	}
	return nil
}
