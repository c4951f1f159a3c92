package main

import (
	"context"
	"fmt"
	"log"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/livekit/protocol/livekit"
	lksdk "github.com/livekit/server-sdk-go/v2"
	"github.com/pion/webrtc/v4"

	"klasno/server/internal/api"
)

const maxPacketSize = 1500

// mediaPublisher is one participant's connection to the media server.
type mediaPublisher struct {
	clips            *clipLibrary
	portrait         int
	isAlwaysSpeaking bool
	// watchedIDs are the participants whose tracks it receives: the first at 360p, the others at 180p.
	watchedIDs []string
	// published is closed after the first successful connect.
	published     chan struct{}
	markPublished func()

	mutex   sync.Mutex
	room    *lksdk.Room
	spaceID uuid.UUID
}

func newMediaPublisher(clips *clipLibrary, portrait int) *mediaPublisher {
	published := make(chan struct{})
	return &mediaPublisher{
		clips:         clips,
		portrait:      portrait,
		published:     published,
		markPublished: sync.OnceFunc(func() { close(published) }),
	}
}

// connect leaves the current space, joins the one in access and publishes the camera.
func (p *mediaPublisher) connect(access api.MediaAccess) error {
	p.disconnect()
	callback := &lksdk.RoomCallback{ParticipantCallback: lksdk.ParticipantCallback{
		OnTrackPublished:  p.subscribeIfWatched,
		OnTrackSubscribed: p.receiveTrack,
	}}
	room, err := lksdk.ConnectToRoomWithToken(access.URL, access.Token, callback, lksdk.WithAutoSubscribe(false))
	if err != nil {
		return fmt.Errorf("connect to the media server: %w", err)
	}
	if err = p.publishCamera(room); err == nil && p.isAlwaysSpeaking {
		_, err = p.publishVoice(room)
	}
	if err != nil {
		room.Disconnect()
		return fmt.Errorf("publish: %w", err)
	}
	p.replaceRoom(room, access.SpaceID)
	p.markPublished()
	return nil
}

func (p *mediaPublisher) disconnect() {
	if previous := p.replaceRoom(nil, uuid.Nil); previous != nil {
		previous.Disconnect()
	}
}

func (p *mediaPublisher) isConnectedTo(spaceID uuid.UUID) bool {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.spaceID == spaceID && p.room.ConnectionState() == lksdk.ConnectionStateConnected
}

// speak publishes the microphone for the duration.
func (p *mediaPublisher) speak(ctx context.Context, duration time.Duration) error {
	p.mutex.Lock()
	room := p.room
	p.mutex.Unlock()
	if room == nil {
		return nil
	}
	publication, err := p.publishVoice(room)
	if err != nil {
		return err
	}
	sleep(ctx, duration)
	return room.LocalParticipant.UnpublishTrack(publication.SID())
}

func (p *mediaPublisher) subscribeIfWatched(publication *lksdk.RemoteTrackPublication, sender *lksdk.RemoteParticipant) {
	if !slices.Contains(p.watchedIDs, sender.Identity()) {
		return
	}
	if err := publication.SetSubscribed(true); err != nil {
		log.Printf("subscribe to %s: %v", sender.Identity(), err)
	}
}

// receiveTrack selects the track's layer and discards its packets.
func (p *mediaPublisher) receiveTrack(track *webrtc.TrackRemote, publication *lksdk.RemoteTrackPublication, sender *lksdk.RemoteParticipant) {
	layer := videoLayers[0]
	if sender.Identity() == p.watchedIDs[0] {
		layer = videoLayers[1]
	}
	if track.Kind() == webrtc.RTPCodecTypeVideo {
		publication.SetVideoDimensions(layer.width, layer.height)
	}
	go func() {
		buffer := make([]byte, maxPacketSize)
		for {
			if _, _, err := track.Read(buffer); err != nil {
				return
			}
		}
	}()
}

func (p *mediaPublisher) replaceRoom(room *lksdk.Room, spaceID uuid.UUID) (previous *lksdk.Room) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	previous, p.room, p.spaceID = p.room, room, spaceID
	return previous
}

func (p *mediaPublisher) publishCamera(room *lksdk.Room) error {
	tracks, err := p.clips.newCameraTracks(p.portrait)
	if err != nil {
		return err
	}
	_, err = room.LocalParticipant.PublishSimulcastTrack(tracks, &lksdk.TrackPublicationOptions{Source: livekit.TrackSource_CAMERA})
	return err
}

func (p *mediaPublisher) publishVoice(room *lksdk.Room) (*lksdk.LocalTrackPublication, error) {
	track, err := p.clips.newVoiceTrack()
	if err != nil {
		return nil, err
	}
	return room.LocalParticipant.PublishTrack(track, &lksdk.TrackPublicationOptions{Source: livekit.TrackSource_MICROPHONE})
}
