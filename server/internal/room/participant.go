package room

import (
	"time"

	"github.com/google/uuid"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
)

// Caller is the sender of a socket event.
type Caller struct {
	ID           uuid.UUID
	SessionID    uuid.UUID
	DisplayName  string
	ConnectionID string
}

// Participant is a row of participants, with its connection. Only Room's methods change it.
type Participant struct {
	RoomID      uuid.UUID `gorm:"primaryKey"`
	ID          uuid.UUID `gorm:"primaryKey"`
	UserID      *uuid.UUID
	DisplayName string
	Role        api.ParticipantRole
	SpaceID     uuid.UUID
	DeviceID    uuid.UUID
	SessionID   uuid.UUID
	IsListener  bool
	MuteCount   int
	JoinedAt    time.Time
	LeftAt      *time.Time
	RemovedAt   *time.Time

	// ConnectionID is empty while the participant has no socket in the room.
	ConnectionID string `gorm:"-"`
	// DisconnectedAt is when the socket was lost, or when the server loaded the room.
	DisconnectedAt time.Time `gorm:"-"`
}

// IsHost reports whether the participant runs the room.
func (p *Participant) IsHost() bool { return p.Role == api.ParticipantRoleHost }

// IsPresent reports whether the participant is connected or reconnecting.
func (p *Participant) IsPresent() bool { return p.LeftAt == nil && p.RemovedAt == nil }

// RequireHost returns host_only unless the participant runs the room.
func (p *Participant) RequireHost() error {
	if !p.IsHost() {
		return apperror.Forbidden(api.ErrorCodeHostOnly, "the command needs the host of room %s", p.RoomID)
	}
	return nil
}

// RequireSpace returns space_changed if a command was composed for another space.
func (p *Participant) RequireSpace(spaceID uuid.UUID) error {
	if p.SpaceID != spaceID {
		return apperror.Conflict(api.ErrorCodeSpaceChanged, "spaceId %s is not the caller's space", spaceID)
	}
	return nil
}

// RequireDevice returns replaced if another device has joined since deviceID did.
func (p *Participant) RequireDevice(deviceID uuid.UUID) error {
	if p.DeviceID != deviceID {
		return apperror.Conflict(api.ErrorCodeReplaced, "another device has replaced deviceId %s", deviceID)
	}
	return nil
}

// RequireAdmitted returns removed while the host keeps the participant out.
func (p *Participant) RequireAdmitted() error {
	if p.RemovedAt != nil {
		return apperror.Forbidden(api.ErrorCodeRemoved, "the host has removed the caller from room %s", p.RoomID)
	}
	return nil
}

// ToAPI returns the participant as others see them.
func (p *Participant) ToAPI() api.Participant {
	return api.Participant{
		ID:          p.ID,
		DisplayName: p.DisplayName,
		Role:        p.Role,
		Presence:    p.getPresence(),
		SpaceID:     p.SpaceID,
		IsListener:  p.IsListener,
		JoinedAt:    p.JoinedAt,
	}
}

func (p *Participant) getPresence() api.Presence {
	switch {
	case p.RemovedAt != nil:
		return api.PresenceRemoved
	case p.LeftAt != nil:
		return api.PresenceLeft
	case p.ConnectionID == "":
		return api.PresenceReconnecting
	default:
		return api.PresenceConnected
	}
}
