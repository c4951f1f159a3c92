// Package consultation schedules one-to-one calls with a guest who has no account, and issues and
// redeems their invitation links.
package consultation

import (
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"klasno/server/internal/api"
	"klasno/server/internal/auth"
	"klasno/server/internal/event"
	"klasno/server/internal/mail"
	"klasno/server/internal/room"
	"klasno/server/internal/throttle"
)

// LinkLifetime is how long after the start a link stays valid.
const LinkLifetime = 2 * time.Hour

const (
	// linkLeadTime is how long before the start a link becomes valid.
	linkLeadTime = 30 * time.Minute

	mailBurst          = 40
	mailInterval       = time.Minute
	redemptionBurst    = 10
	redemptionInterval = 10 * time.Second
)

// Consultation is a row of consultations. Its ID is also the ID of its room.
type Consultation struct {
	ID            uuid.UUID
	HostID        uuid.UUID
	GuestEmail    string
	GuestName     *string
	Locale        api.Locale
	StartsAt      time.Time
	EndsAt        time.Time
	ExpiresAt     time.Time
	Status        api.LessonStatus
	LinkVersion   int
	LinkTokenHash []byte
	OpenedAt      *time.Time
}

func (c Consultation) getOpensAt() time.Time { return c.StartsAt.Add(-linkLeadTime) }

// isOver reports whether the consultation has ended, was cancelled, or its link has expired.
func (c Consultation) isOver(now time.Time) bool {
	return c.Status == api.LessonStatusEnded || c.Status == api.LessonStatusCancelled || now.After(c.ExpiresAt)
}

// Dependencies are the collaborators and settings of a Service.
type Dependencies struct {
	DB       *gorm.DB
	Clock    clockwork.Clock
	Events   event.Publisher
	Sessions *auth.Service
	Rooms    *room.Registry
	Lobby    *room.Lobby
	Outbox   *mail.Outbox
	Links    Links
	// TimeZone is the zone in which emails and web pages state times.
	TimeZone *time.Location
}

// Service reads and changes consultations.
type Service struct {
	Dependencies
	mailLimiter       *throttle.Throttle
	redemptionLimiter *throttle.Throttle
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		Dependencies:      dependencies,
		mailLimiter:       throttle.New(dependencies.Clock, mailBurst, mailInterval),
		redemptionLimiter: throttle.New(dependencies.Clock, redemptionBurst, redemptionInterval),
	}
}

func (s *Service) publishScheduleChange(hostID uuid.UUID) {
	s.Events.Publish("schedule:changed", api.Empty{}, event.UserChannel(hostID))
}
