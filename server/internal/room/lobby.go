package room

import (
	"sync"

	"github.com/google/uuid"
)

// Lobby tracks which attendees wait for which room. It is not stored: clients enter again after
// they reconnect.
type Lobby struct {
	mutex sync.Mutex
	// attendeeIDs is keyed by room ID, then by connection ID.
	attendeeIDs map[uuid.UUID]map[string]uuid.UUID
	roomIDs     map[string]uuid.UUID
}

// NewLobby returns an empty Lobby.
func NewLobby() *Lobby {
	return &Lobby{attendeeIDs: map[uuid.UUID]map[string]uuid.UUID{}, roomIDs: map[string]uuid.UUID{}}
}

// Enter registers caller as waiting for roomID, and for no other room.
func (l *Lobby) Enter(caller Caller, roomID uuid.UUID) {
	l.Leave(caller.ConnectionID)
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if l.attendeeIDs[roomID] == nil {
		l.attendeeIDs[roomID] = map[string]uuid.UUID{}
	}
	l.attendeeIDs[roomID][caller.ConnectionID] = caller.ID
	l.roomIDs[caller.ConnectionID] = roomID
}

// Leave unregisters a connection and returns the room that it waited for, if any.
func (l *Lobby) Leave(connectionID string) (roomID uuid.UUID, wasWaiting bool) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	roomID, wasWaiting = l.roomIDs[connectionID]
	delete(l.roomIDs, connectionID)
	delete(l.attendeeIDs[roomID], connectionID)
	if len(l.attendeeIDs[roomID]) == 0 {
		delete(l.attendeeIDs, roomID)
	}
	return roomID, wasWaiting
}

// CountWaiting returns the number of distinct attendees who wait for roomID.
func (l *Lobby) CountWaiting(roomID uuid.UUID) int {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	distinctIDs := map[uuid.UUID]bool{}
	for _, attendeeID := range l.attendeeIDs[roomID] {
		distinctIDs[attendeeID] = true
	}
	return len(distinctIDs)
}
