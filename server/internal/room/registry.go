package room

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/event"
	"klasno/server/internal/metrics"
)

// Registry holds the open rooms. Its With methods run an action under one room's lock; an action
// must not call the media server or another With method.
type Registry struct {
	db     *gorm.DB
	clock  clockwork.Clock
	events event.Publisher

	mutex sync.RWMutex
	rooms map[uuid.UUID]*Room
}

// NewRegistry returns an empty Registry.
func NewRegistry(db *gorm.DB, clock clockwork.Clock, events event.Publisher) *Registry {
	return &Registry{db: db, clock: clock, events: events, rooms: map[uuid.UUID]*Room{}}
}

// WithMeeting runs action on the room of meeting, which it loads or creates first. It keeps the
// results of ReadCached, so action must not write a tool's tables.
func (g *Registry) WithMeeting(ctx context.Context, meeting Meeting, action func(*Room) error) error {
	room := g.getOrAddRoom(meeting.ID)
	room.mutex.Lock()
	defer room.mutex.Unlock()
	room.UpdateMeeting(meeting)
	if !room.isLoaded {
		if err := room.load(ctx); err != nil {
			return err
		}
	}
	return action(room)
}

// WithRoom runs action on a loaded room, or returns not_in_room.
func (g *Registry) WithRoom(roomID uuid.UUID, action func(*Room) error) error {
	return g.lockRoom(roomID, func(room *Room) error {
		clear(room.readCache)
		defer clear(room.readCache)
		return action(room)
	})
}

// FindMeeting returns the meeting of a loaded room, as the last join or sweep read it.
func (g *Registry) FindMeeting(roomID uuid.UUID) (meeting Meeting, exists bool) {
	exists = g.lockRoom(roomID, func(room *Room) error {
		meeting = room.Meeting
		return nil
	}) == nil
	return meeting, exists
}

func (g *Registry) lockRoom(roomID uuid.UUID, action func(*Room) error) error {
	g.mutex.RLock()
	room := g.rooms[roomID]
	g.mutex.RUnlock()
	if room == nil {
		return newNotInRoomError(roomID)
	}
	room.mutex.Lock()
	defer room.mutex.Unlock()
	if !room.isLoaded {
		return newNotInRoomError(roomID)
	}
	return action(room)
}

// WithParticipant runs action if the caller's connection has joined the room, or returns not_in_room.
func (g *Registry) WithParticipant(caller Caller, roomID uuid.UUID, action func(*Room, *Participant) error) error {
	return g.WithRoom(roomID, func(room *Room) error {
		participant := room.FindParticipant(caller.ID)
		if participant == nil || participant.ConnectionID != caller.ConnectionID {
			return newNotInRoomError(roomID)
		}
		return action(room, participant)
	})
}

// WithHost is WithParticipant that also returns host_only to anyone but the host.
func (g *Registry) WithHost(caller Caller, roomID uuid.UUID, action func(*Room, *Participant) error) error {
	return g.WithParticipant(caller, roomID, func(room *Room, participant *Participant) error {
		if err := participant.RequireHost(); err != nil {
			return err
		}
		return action(room, participant)
	})
}

// CountPresent returns the number of people in a room, and 0 if it is not open.
func (g *Registry) CountPresent(roomID uuid.UUID) int {
	presentCount := 0
	_ = g.lockRoom(roomID, func(room *Room) error {
		presentCount = len(room.ListPresent())
		return nil
	})
	return presentCount
}

// ListSessionIDs returns the session of everyone who is present in any room.
func (g *Registry) ListSessionIDs() []uuid.UUID {
	var sessionIDs []uuid.UUID
	for _, roomID := range g.ListLoadedIDs() {
		_ = g.lockRoom(roomID, func(room *Room) error { // a room that is not loaded has nobody
			for _, participant := range room.ListPresent() {
				sessionIDs = append(sessionIDs, participant.SessionID)
			}
			return nil
		})
	}
	return sessionIDs
}

// ListLoadedIDs returns the rooms that are in memory.
func (g *Registry) ListLoadedIDs() []uuid.UUID {
	g.mutex.RLock()
	defer g.mutex.RUnlock()
	return slices.Collect(maps.Keys(g.rooms))
}

// FindRoomID returns the loaded room that a space belongs to.
func (g *Registry) FindRoomID(ctx context.Context, spaceID uuid.UUID) (roomID uuid.UUID, exists bool, err error) {
	loadedIDs := g.ListLoadedIDs()
	if slices.Contains(loadedIDs, spaceID) {
		return spaceID, true, nil
	}
	var group breakoutGroup
	err = g.db.WithContext(ctx).Limit(1).Find(&group, "id = ?", spaceID).Error
	return group.RoomID, slices.Contains(loadedIDs, group.RoomID), err
}

// ListStoredIDs returns the rooms that the database holds as open.
func (g *Registry) ListStoredIDs(ctx context.Context) ([]uuid.UUID, error) {
	var ids []uuid.UUID
	err := g.db.WithContext(ctx).Raw("SELECT id FROM rooms WHERE closed_at IS NULL").Scan(&ids).Error
	return ids, err
}

// Archive stores a closed room as closed and drops it from memory. Call it once its media rooms are
// deleted: until then, a restart finds the room and closes it again.
func (g *Registry) Archive(ctx context.Context, roomID uuid.UUID) error {
	err := g.db.WithContext(ctx).Exec("UPDATE rooms SET closed_at = ? WHERE id = ? AND closed_at IS NULL", g.clock.Now(), roomID).Error
	if err != nil {
		return fmt.Errorf("archive room %s: %w", roomID, err)
	}
	g.mutex.Lock()
	defer g.mutex.Unlock()
	delete(g.rooms, roomID)
	metrics.RoomCount.Set(float64(len(g.rooms)))
	return nil
}

func (g *Registry) getOrAddRoom(roomID uuid.UUID) *Room {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	if g.rooms[roomID] == nil {
		g.rooms[roomID] = &Room{
			ID: roomID, db: g.db, clock: g.clock, events: g.events,
			readCache: map[string]any{}, listedStudentIDs: map[uuid.UUID]bool{},
		}
		metrics.RoomCount.Set(float64(len(g.rooms)))
	}
	return g.rooms[roomID]
}

func newNotInRoomError(roomID uuid.UUID) error {
	return apperror.Forbidden(api.ErrorCodeNotInRoom, "the caller has not joined room %s", roomID)
}
