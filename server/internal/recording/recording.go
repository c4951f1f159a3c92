// Package recording records lessons and serves the results. A Recorder captures a room, a
// RenderQueue turns captures into videos, and the Library stores, lists and deletes them.
package recording

import (
	"path/filepath"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"klasno/server/internal/api"
	"klasno/server/internal/config"
)

// Recording is a row of recordings.
type Recording struct {
	ID                uuid.UUID
	LessonID          uuid.UUID
	PlaybackID        uuid.UUID
	Status            api.RecordingStatus
	IsCapturing       bool
	FailedRenderCount int
	DurationMs        int64
	AspectRatio       *float64
	CreatedAt         time.Time
}

func (r Recording) getDuration() time.Duration { return time.Duration(r.DurationMs) * time.Millisecond }

func (r Recording) getDurationSec() int { return int(r.getDuration() / time.Second) }

// Library holds the stored recordings. It needs neither the media server nor ffmpeg.
type Library struct {
	db       *gorm.DB
	clock    clockwork.Clock
	settings *config.Config
}

// NewLibrary returns a Library that keeps its files under settings.DataDirectory.
func NewLibrary(db *gorm.DB, clock clockwork.Clock, settings *config.Config) *Library {
	return &Library{db: db, clock: clock, settings: settings}
}

func (l *Library) getSegmentRoot() string {
	return filepath.Join(l.settings.DataDirectory, "recordings", "segments")
}

// GetSegmentDirectory returns where the raw capture of a recording is until it has been rendered.
func (l *Library) GetSegmentDirectory(id uuid.UUID) string {
	return filepath.Join(l.getSegmentRoot(), id.String())
}

// GetMediaDirectory returns where the video and the thumbnail of a recording are.
func (l *Library) GetMediaDirectory(playbackID uuid.UUID) string {
	return filepath.Join(l.settings.DataDirectory, "recordings", "media", playbackID.String())
}
