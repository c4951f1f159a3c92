// Package sharedvideo holds the timeline of the video that the main room watches together.
package sharedvideo

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/event"
	"klasno/server/internal/room"
)

// Recording is a recording that a room may watch.
type Recording struct {
	Title       string
	PlaybackURL string
}

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	DB    *gorm.DB
	Clock clockwork.Clock
	Rooms *room.Registry
	// GetRecording returns not_found unless the room's class may view the recording.
	GetRecording func(ctx context.Context, roomID, recordingID uuid.UUID) (Recording, error)
	// MuteAll is called outside the room's lock.
	MuteAll func(ctx context.Context, caller room.Caller, command api.RoomReference) error
}

// Service runs the host's video commands. No player reports back, so no client can move the timeline.
type Service struct {
	deps        Dependencies
	stopRetries *event.RetryTracker
}

// NewService returns a Service.
func NewService(deps Dependencies) *Service {
	return &Service{deps: deps, stopRetries: event.NewRetryTracker()}
}

type sharedVideo struct {
	RoomID      uuid.UUID `gorm:"primaryKey"`
	ID          uuid.UUID
	Kind        api.SharedVideoKind
	Source      string
	Title       string
	Playing     bool
	PositionSec float64
	StartedAt   time.Time
	UpdatedAt   time.Time `gorm:"autoUpdateTime:false"`
}

// AddToSnapshot adds the room's shared video, if any.
func (s *Service) AddToSnapshot(ctx context.Context, current *room.Room, _ *room.Participant, snapshot *api.RoomSnapshot) error {
	video, err := room.ReadCached(current, "video", func() (*sharedVideo, error) { return s.findVideo(ctx, current.ID) })
	if err != nil || video == nil {
		return err
	}
	snapshot.Video, err = s.toAPI(ctx, video)
	return err
}

// Start replaces the room's video and plays it. It mutes the students, because a player's sound
// bypasses the echo canceller and would return through every open microphone.
func (s *Service) Start(ctx context.Context, caller room.Caller, command api.VideoStartCommand) error {
	isRepeat := false
	err := s.deps.Rooms.WithHost(caller, command.RoomID, func(current *room.Room, _ *room.Participant) error {
		previous, err := s.findVideo(ctx, current.ID)
		if isRepeat = previous != nil && previous.ID == command.VideoID; err != nil || isRepeat {
			return err
		}
		selected, err := s.resolveSource(ctx, command)
		if err != nil {
			return err
		}
		video := &sharedVideo{
			RoomID:    current.ID,
			ID:        command.VideoID,
			Kind:      selected.Kind,
			Source:    selected.Location,
			Title:     selected.Title,
			StartedAt: s.deps.Clock.Now(),
		}
		return s.storeTimeline(ctx, current, video, true, selected.StartSec)
	})
	if err != nil || isRepeat {
		return err
	}
	return s.deps.MuteAll(ctx, caller, api.RoomReference{RoomID: command.RoomID})
}

// SetState plays, pauses or seeks the room's video.
func (s *Service) SetState(ctx context.Context, caller room.Caller, command api.VideoStateCommand) error {
	return s.deps.Rooms.WithHost(caller, command.RoomID, func(current *room.Room, _ *room.Participant) error {
		video, err := s.findVideo(ctx, current.ID)
		if err != nil {
			return err
		}
		if video == nil || video.ID != command.VideoID {
			return apperror.Conflict(api.ErrorCodeVideoChanged, "videoId %s is not the room's video", command.VideoID)
		}
		return s.storeTimeline(ctx, current, video, command.Playing, command.PositionSec)
	})
}

// Stop removes the video. Stopping one that has been stopped or replaced changes nothing.
func (s *Service) Stop(ctx context.Context, caller room.Caller, command api.VideoReference) error {
	return s.deps.Rooms.WithHost(caller, command.RoomID, func(current *room.Room, _ *room.Participant) error {
		video, err := s.findVideo(ctx, current.ID)
		if err != nil || (video != nil && video.ID != command.VideoID) {
			return err
		}
		result := s.deps.DB.WithContext(ctx).Delete(&sharedVideo{}, "room_id = ?", current.ID)
		if s.stopRetries.RecordAttempt(command.VideoID, result.RowsAffected > 0, result.Error) {
			current.PublishToAll("video:state", api.VideoStateEvent{RoomID: current.ID})
		}
		return result.Error
	})
}

// Pause holds the room's video at its current position. The caller holds the room's lock.
func (s *Service) Pause(ctx context.Context, current *room.Room) error {
	video, err := s.findVideo(ctx, current.ID)
	if err != nil || video == nil || !video.Playing {
		return err
	}
	return s.storeTimeline(ctx, current, video, false, video.PositionSec+s.deps.Clock.Since(video.UpdatedAt).Seconds())
}

func (s *Service) resolveSource(ctx context.Context, command api.VideoStartCommand) (source, error) {
	if (command.URL == nil) == (command.RecordingID == nil) {
		return source{}, apperror.Invalid(api.ErrorCodeInvalidRequest, "exactly one of url and recordingId must be set")
	}
	if command.URL != nil {
		return parseSource(*command.URL)
	}
	recording, err := s.deps.GetRecording(ctx, command.RoomID, *command.RecordingID)
	return source{Kind: api.SharedVideoKindRecording, Location: command.RecordingID.String(), Title: recording.Title}, err
}

func (s *Service) findVideo(ctx context.Context, roomID uuid.UUID) (*sharedVideo, error) {
	var video sharedVideo
	result := s.deps.DB.WithContext(ctx).Find(&video, "room_id = ?", roomID)
	if result.RowsAffected == 0 {
		return nil, result.Error
	}
	return &video, result.Error
}

func (s *Service) storeTimeline(ctx context.Context, current *room.Room, video *sharedVideo, playing bool, positionSec float64) error {
	if playing && len(current.Groups) > 0 {
		return apperror.Conflict(api.ErrorCodeVideoDuringGroups, "room %s is in groups", current.ID)
	}
	// Clients compare UpdatedAt with a later snapshot's, which has PostgreSQL's precision.
	video.Playing, video.PositionSec, video.UpdatedAt = playing, positionSec, s.deps.Clock.Now().Truncate(time.Microsecond)
	view, err := s.toAPI(ctx, video)
	if err != nil {
		return err
	}
	if err := s.deps.DB.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(video).Error; err != nil {
		return fmt.Errorf("store shared video: %w", err)
	}
	current.PublishToAll("video:state", api.VideoStateEvent{RoomID: current.ID, Video: view})
	return nil
}

// toAPI returns nil for a recording that has been deleted since the host shared it.
func (s *Service) toAPI(ctx context.Context, video *sharedVideo) (*api.SharedVideo, error) {
	view := &api.SharedVideo{
		ID:          video.ID,
		Kind:        video.Kind,
		Source:      video.Source,
		Title:       video.Title,
		Playing:     video.Playing,
		PositionSec: video.PositionSec,
		StartedAt:   video.StartedAt,
		UpdatedAt:   video.UpdatedAt,
	}
	if video.Kind != api.SharedVideoKindRecording {
		return view, nil
	}
	recordingID, err := uuid.Parse(video.Source)
	if err != nil {
		return nil, fmt.Errorf("parse the recording ID of room %s: %w", video.RoomID, err)
	}
	recording, err := s.deps.GetRecording(ctx, video.RoomID, recordingID)
	if apperror.HasCode(err, api.ErrorCodeNotFound) {
		return nil, nil
	}
	view.Source = recording.PlaybackURL
	return view, err
}
