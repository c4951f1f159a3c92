package main

import (
	"context"
	"encoding/json"
	"errors"
	"log"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"

	"klasno/server/dev/accounts"
	"klasno/server/dev/client"
	"klasno/server/internal/api"
)

const (
	retryInterval   = 2 * time.Second
	eventBufferSize = 1024
)

var errLessonOver = errors.New("the lesson is over for this user")

type user struct {
	api      *client.API
	name     string
	portrait int
}

type event struct {
	name    string
	payload json.RawMessage
}

// behavior is what an attendee does besides publishing. Neither method may block.
type behavior interface {
	// start is called after each join. ctx ends with the connection.
	start(ctx context.Context, attendee *attendee)
	handleEvent(ctx context.Context, attendee *attendee, event event)
}

type passiveBehavior struct{}

func (passiveBehavior) start(context.Context, *attendee)              {}
func (passiveBehavior) handleEvent(context.Context, *attendee, event) {}

// attendee is one user in one lesson: it waits in the Lobby, joins, follows moves between spaces,
// and reconnects after a failure.
type attendee struct {
	user     user
	roomID   uuid.UUID
	deviceID uuid.UUID
	media    *mediaPublisher
	behavior behavior

	mutex        sync.Mutex
	socket       *client.Socket
	snapshot     api.RoomSnapshot
	participants map[uuid.UUID]api.Participant
}

func newAttendee(user user, roomID uuid.UUID, clips *clipLibrary, behavior behavior) *attendee {
	return &attendee{
		user:         user,
		roomID:       roomID,
		deviceID:     uuid.New(),
		media:        newMediaPublisher(clips, user.portrait),
		behavior:     behavior,
		participants: map[uuid.UUID]api.Participant{},
	}
}

// attend returns when the lesson or ctx ends.
func (a *attendee) attend(ctx context.Context) {
	defer a.media.disconnect()
	for {
		err := a.runConnection(ctx)
		if errors.Is(err, errLessonOver) || ctx.Err() != nil {
			return
		}
		a.logError(err)
		sleep(ctx, retryInterval)
	}
}

func (a *attendee) runConnection(ctx context.Context) error {
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	events := make(chan event, eventBufferSize)
	socket, err := a.user.api.Connect(ctx, func(name string, payload json.RawMessage) {
		select {
		case events <- event{name, payload}:
		case <-ctx.Done():
		}
	})
	if err != nil {
		return err
	}
	defer socket.Close()
	a.updateState(func() { a.socket, a.snapshot = socket, api.RoomSnapshot{} })

	var status api.LessonStatusEvent
	if err = socket.Send(ctx, "lobby:enter", api.RoomReference{RoomID: a.roomID}, &status); err == nil {
		err = a.applyStatus(ctx, status)
	}
	mediaCheck := time.NewTicker(retryInterval)
	defer mediaCheck.Stop()
	for err == nil {
		select {
		case event := <-events:
			err = a.handleEvent(ctx, event)
			a.behavior.handleEvent(ctx, a, event)
		case <-mediaCheck.C:
			a.logError(a.restoreMedia(ctx))
		case <-socket.Closed():
			err = client.ErrClosed
		case <-ctx.Done():
			err = ctx.Err()
		}
	}
	return err
}

func (a *attendee) handleEvent(ctx context.Context, event event) error {
	switch event.name {
	case "lesson:status":
		return a.applyStatus(ctx, decodePayload[api.LessonStatusEvent](event))
	case "moderation:readmit":
		if decodePayload[api.RoomReference](event).RoomID == a.roomID {
			return a.join(ctx)
		}
	case "room:snapshot":
		a.applySnapshot(decodePayload[api.RoomSnapshot](event))
	case "participant:update":
		participant := decodePayload[api.ParticipantEvent](event).Participant
		a.updateState(func() { a.participants[participant.ID] = participant })
	case "moderation:state":
		a.updateState(func() { a.snapshot.Moderation = decodePayload[api.ModerationState](event) })
	case "room:exit":
		if decodePayload[api.ExitEvent](event).Reason != api.ExitReasonRemoved {
			return errLessonOver
		}
		a.media.disconnect()
		a.updateState(func() { a.snapshot = api.RoomSnapshot{} })
	}
	return nil
}

func (a *attendee) applyStatus(ctx context.Context, status api.LessonStatusEvent) error {
	switch {
	case status.RoomID != a.roomID || status.Status == api.LessonStatusScheduled:
		return nil
	case status.Status == api.LessonStatusLive:
		return a.join(ctx)
	}
	return errLessonOver
}

func (a *attendee) join(ctx context.Context) error {
	err := a.getSocket().Send(ctx, "room:join", api.JoinCommand{RoomID: a.roomID, DeviceID: a.deviceID}, nil)
	if client.HasCode(err, api.ErrorCodeRemoved) {
		return nil // moderation:readmit triggers the next attempt
	}
	if err == nil {
		a.behavior.start(ctx, a)
	}
	return err
}

func (a *attendee) applySnapshot(snapshot api.RoomSnapshot) {
	a.updateState(func() {
		a.snapshot = snapshot
		for _, participant := range snapshot.Participants {
			a.participants[participant.ID] = participant
		}
	})
	if !snapshot.Moderation.Restrictions.Camera && !a.media.isConnectedTo(snapshot.SpaceID) {
		a.logError(a.media.connect(snapshot.Media))
	}
}

// restoreMedia reconnects after the media server has dropped this client or a camera lock has ended.
func (a *attendee) restoreMedia(ctx context.Context) error {
	snapshot := a.getSnapshot()
	if snapshot.RoomID == uuid.Nil || snapshot.Moderation.Restrictions.Camera {
		a.media.disconnect()
		return nil
	}
	if a.media.isConnectedTo(snapshot.SpaceID) {
		return nil
	}
	var access api.MediaAccess
	path := "/rooms/" + a.roomID.String() + "/media-access"
	if err := a.user.api.Call(ctx, http.MethodPost, path, api.MediaAccessRequest{DeviceID: a.deviceID}, &access); err != nil {
		return err
	}
	return a.media.connect(access)
}

// hasRealUser reports whether someone other than the simulator is in the room.
func (a *attendee) hasRealUser() bool {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	for id, participant := range a.participants {
		if participant.Presence == api.PresenceConnected && !accounts.IsSimulated(id) {
			return a.snapshot.RoomID != uuid.Nil
		}
	}
	return false
}

func (a *attendee) getSnapshot() api.RoomSnapshot {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	return a.snapshot
}

func (a *attendee) getSocket() *client.Socket {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	return a.socket
}

func (a *attendee) updateState(update func()) {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	update()
}

func (a *attendee) logError(err error) {
	if err != nil {
		log.Printf("%s in lesson %s: %v", a.user.name, a.roomID, err)
	}
}

func decodePayload[Payload any](event event) Payload {
	var payload Payload
	if err := json.Unmarshal(event.payload, &payload); err != nil {
		log.Fatalf("%s payload does not match the contract: %v", event.name, err)
	}
	return payload
}
