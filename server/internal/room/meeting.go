package room

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
)

// Meeting is the lesson or consultation behind a room. Its ID is the room's ID.
type Meeting struct {
	ID           uuid.UUID
	Kind         api.RoomKind
	Title        string
	Status       api.LessonStatus
	Host         api.Person
	IsHostActive bool
	// Attendees are the active enrolled students, or the current guest.
	Attendees        []api.Person
	OpenedAt         *time.Time
	AutoEndsAt       *time.Time
	RecordingEnabled bool
	// ReadSequence orders this process's reads of meetings by their start.
	ReadSequence uint64
}

// GetRole returns the role in which id may attend, or not_enrolled.
func (m Meeting) GetRole(id uuid.UUID) (api.ParticipantRole, error) {
	switch {
	case id == m.Host.ID && m.IsHostActive:
		return api.ParticipantRoleHost, nil
	case !slices.ContainsFunc(m.Attendees, func(attendee api.Person) bool { return attendee.ID == id }):
		return "", apperror.Forbidden(api.ErrorCodeNotEnrolled, "the caller may not attend room %s", m.ID)
	case m.Kind == api.RoomKindConsultation:
		return api.ParticipantRoleGuest, nil
	default:
		return api.ParticipantRoleStudent, nil
	}
}

// IsMember reports whether participant may still attend in their role.
func (m Meeting) IsMember(participant *Participant) bool {
	role, err := m.GetRole(participant.ID)
	return err == nil && role == participant.Role
}

// RequireAccess returns the error of GetRole or RequireLive unless id may attend now.
func (m Meeting) RequireAccess(id uuid.UUID) error {
	if _, err := m.GetRole(id); err != nil {
		return err
	}
	return m.RequireLive()
}

// RequireLive returns room_not_open or room_ended unless the meeting is live.
func (m Meeting) RequireLive() error {
	switch m.Status {
	case api.LessonStatusLive:
		return nil
	case api.LessonStatusScheduled:
		return apperror.Conflict(api.ErrorCodeRoomNotOpen, "the host has not opened room %s", m.ID)
	default:
		return newEndedError(m.ID)
	}
}

// ListMemberIDs returns the IDs of the host and the attendees.
func (m Meeting) ListMemberIDs() []uuid.UUID {
	ids := []uuid.UUID{m.Host.ID}
	for _, attendee := range m.Attendees {
		ids = append(ids, attendee.ID)
	}
	return ids
}

func newEndedError(roomID uuid.UUID) error {
	return apperror.Conflict(api.ErrorCodeRoomEnded, "room %s has ended", roomID)
}
