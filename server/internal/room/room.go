// Package room holds who is in each call, and the lock that orders a room's commands and events.
// A method that changes a Room writes PostgreSQL first and memory second.
package room

import (
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/event"
)

// Room is one call. Use it only inside a Registry callback, which holds its lock.
type Room struct {
	// ID is also the ID of the main space.
	ID      uuid.UUID
	Meeting Meeting
	// Participants holds everyone who has joined, in join order.
	Participants []*Participant
	// Groups is empty unless breakout groups are running.
	Groups []api.BreakoutGroup
	Locks  api.Locks
	// IsHostAbsent is set once the host has been away for hostAbsenceTimeout.
	IsHostAbsent bool
	// RetiredSpaceIDs lists ended spaces whose media rooms still have to be deleted.
	RetiredSpaceIDs []uuid.UUID
	// IsClosed is set when the meeting has ended.
	IsClosed bool
	// MediaMutex serializes the room's calls to the media server. Take it before the room's lock.
	MediaMutex sync.Mutex

	mutex         sync.Mutex
	isLoaded      bool
	readCache     map[string]any
	hostAwaySince *time.Time
	db            *gorm.DB
	clock         clockwork.Clock
	events        event.Publisher
	// listedStudentIDs holds the students whose name a snapshot may have carried, as an attendee or a participant.
	listedStudentIDs map[uuid.UUID]bool
}

// RequireOpen returns room_ended once the room is closed.
func (r *Room) RequireOpen() error {
	if r.IsClosed {
		return newEndedError(r.ID)
	}
	return nil
}

// UpdateMeeting replaces Meeting, unless the room already holds that read or a later one.
func (r *Room) UpdateMeeting(meeting Meeting) {
	if meeting.ReadSequence <= r.Meeting.ReadSequence {
		return
	}
	r.Meeting = meeting
	if meeting.Kind == api.RoomKindLesson {
		for _, attendee := range meeting.Attendees {
			r.listedStudentIDs[attendee.ID] = true
		}
	}
}

// FindParticipant returns the participant with id in any presence, or nil.
func (r *Room) FindParticipant(id uuid.UUID) *Participant {
	index := slices.IndexFunc(r.Participants, func(participant *Participant) bool { return participant.ID == id })
	if index < 0 {
		return nil
	}
	return r.Participants[index]
}

// GetStudent returns the participant with id, or not_found if there is none or it is the host.
func (r *Room) GetStudent(id uuid.UUID) (*Participant, error) {
	participant := r.FindParticipant(id)
	if participant == nil || participant.IsHost() {
		return nil, apperror.NotFound("participantId %s is not an attendee in room %s", id, r.ID)
	}
	return participant, nil
}

// ListPresent returns the connected and reconnecting participants of every space.
func (r *Room) ListPresent() []*Participant {
	return slices.DeleteFunc(slices.Clone(r.Participants), func(participant *Participant) bool { return !participant.IsPresent() })
}

// ListStudents returns ListPresent without the host.
func (r *Room) ListStudents() []*Participant {
	return slices.DeleteFunc(r.ListPresent(), (*Participant).IsHost)
}

// PublishTo sends an event to those of participants who are connected.
func (r *Room) PublishTo(name string, payload any, participants ...*Participant) {
	channels := make([]event.Channel, 0, len(participants))
	for _, participant := range participants {
		if participant.ConnectionID != "" {
			channels = append(channels, event.ConnectionChannel(participant.ConnectionID))
		}
	}
	r.events.Publish(name, payload, channels...)
}

// PublishToAll sends an event to every space.
func (r *Room) PublishToAll(name string, payload any) { r.PublishTo(name, payload, r.Participants...) }

// ListInSpace returns the present participants of one space.
func (r *Room) ListInSpace(spaceID uuid.UUID) []*Participant {
	return slices.DeleteFunc(r.ListPresent(), func(participant *Participant) bool { return participant.SpaceID != spaceID })
}

// PublishToSpace sends an event to one space.
func (r *Room) PublishToSpace(spaceID uuid.UUID, name string, payload any) {
	r.PublishTo(name, payload, r.ListInSpace(spaceID)...)
}

// publishParticipant tells everyone else about a change to participant.
func (r *Room) publishParticipant(participant *Participant) {
	others := slices.DeleteFunc(slices.Clone(r.Participants), func(other *Participant) bool { return other == participant })
	r.PublishTo("participant:update", api.ParticipantEvent{RoomID: r.ID, Participant: participant.ToAPI()}, others...)
}
