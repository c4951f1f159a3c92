// Package lesson stores lessons and enrollments and enforces the lesson status rules.
package lesson

import (
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"klasno/server/internal/api"
	"klasno/server/internal/event"
	"klasno/server/internal/room"
)

// Lesson is a row of lessons. Its ID is also the ID of its room.
type Lesson struct {
	ID               uuid.UUID
	Title            string
	TeacherID        uuid.UUID
	ClassID          uuid.UUID
	SeriesID         *uuid.UUID
	StartsAt         time.Time
	EndsAt           time.Time
	Status           api.LessonStatus
	RecordingEnabled bool
	OpenedAt         *time.Time
	EndedAt          *time.Time
}

// Enrollment is a row of enrollments.
type Enrollment struct {
	LessonID uuid.UUID `gorm:"primaryKey"`
	UserID   uuid.UUID `gorm:"primaryKey"`
}

// Service reads and changes lessons.
type Service struct {
	db     *gorm.DB
	clock  clockwork.Clock
	events event.Publisher
	rooms  *room.Registry
	lobby  *room.Lobby
}

// NewService returns a Service. rooms and lobby supply the attendance counts.
func NewService(db *gorm.DB, clock clockwork.Clock, events event.Publisher, rooms *room.Registry, lobby *room.Lobby) *Service {
	return &Service{db: db, clock: clock, events: events, rooms: rooms, lobby: lobby}
}
