package capture

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"sync"
	"sync/atomic"
	"time"

	"github.com/livekit/protocol/auth"
	"github.com/livekit/protocol/livekit"
	lksdk "github.com/livekit/server-sdk-go/v2"
	"github.com/pion/rtcp"
	"github.com/pion/webrtc/v4"

	"klasno/server/internal/config"
	"klasno/server/internal/recording/segment"
)

const (
	connectTimeout = 10 * time.Second
	tokenTTL       = 2 * time.Minute
)

// Destination says what a Subscriber records and where.
type Destination struct {
	Capture *Capture
	// StartedAt is the origin of arrival times.
	StartedAt time.Time
	// HostIdentity is the only participant whose video is subscribed to.
	HostIdentity string
}

// Subscriber is one connection to a LiveKit room. It receives no media before StartCapture.
type Subscriber struct {
	room         *lksdk.Room
	logger       *slog.Logger
	destination  atomic.Pointer[Destination]
	disconnected chan struct{}
}

// Connect joins the existing room roomName as a hidden participant that cannot publish.
func Connect(ctx context.Context, settings config.Media, roomName string) (*Subscriber, error) {
	grant := &auth.VideoGrant{RoomJoin: true, Room: roomName}
	grant.UpdateFromPermission(&livekit.ParticipantPermission{CanSubscribe: true, Hidden: true})
	grant.Recorder = true
	token, err := auth.NewAccessToken(settings.APIKey, settings.APISecret).
		SetIdentity("recorder-" + rand.Text()).SetVideoGrant(grant).SetValidFor(tokenTTL).ToJWT()
	if err != nil {
		return nil, fmt.Errorf("sign recorder token: %w", err)
	}
	subscriber := &Subscriber{logger: slog.With("roomId", roomName), disconnected: make(chan struct{})}
	subscriber.room = lksdk.NewRoom(&lksdk.RoomCallback{
		OnDisconnected: sync.OnceFunc(func() { close(subscriber.disconnected) }),
		OnReconnected:  subscriber.subscribeToAll,
		ParticipantCallback: lksdk.ParticipantCallback{
			OnTrackPublished:  subscriber.subscribeToTrack,
			OnTrackSubscribed: subscriber.openTrack,
		},
	})
	err = subscriber.room.JoinWithContextAndToken(ctx, settings.APIURL, token,
		lksdk.WithAutoSubscribe(false),
		lksdk.WithDisableRegionDiscovery(),
		lksdk.WithConnectTimeout(connectTimeout),
	)
	if err != nil {
		subscriber.room.Disconnect()
		return nil, fmt.Errorf("connect recorder to room %s: %w", roomName, err)
	}
	return subscriber, nil
}

// StartCapture subscribes to all audio and the host's camera, now and whenever they are published.
func (s *Subscriber) StartCapture(destination Destination) {
	s.destination.Store(&destination)
	s.subscribeToAll()
}

// Disconnected is closed when the connection is lost and the SDK has stopped retrying.
func (s *Subscriber) Disconnected() <-chan struct{} {
	return s.disconnected
}

// Close leaves the room.
func (s *Subscriber) Close() {
	s.room.Disconnect()
}

func (s *Subscriber) subscribeToAll() {
	if s.destination.Load() == nil {
		return
	}
	for _, participant := range s.room.GetRemoteParticipants() {
		for _, publication := range participant.TrackPublications() {
			if remote, isRemote := publication.(*lksdk.RemoteTrackPublication); isRemote {
				s.subscribeToTrack(remote, participant)
			}
		}
	}
}

func (s *Subscriber) subscribeToTrack(publication *lksdk.RemoteTrackPublication, participant *lksdk.RemoteParticipant) {
	destination := s.destination.Load()
	if destination == nil {
		return
	}
	isHostCamera := participant.Identity() == destination.HostIdentity && publication.Source() == livekit.TrackSource_CAMERA
	if publication.Kind() != lksdk.TrackKindAudio && !isHostCamera {
		return
	}
	if err := publication.SetSubscribed(true); err != nil {
		s.logger.Warn("recorder subscription failed", "trackId", publication.SID(), "error", err)
	}
}

var kindsByMimeType = map[string]segment.Kind{
	webrtc.MimeTypeOpus: segment.KindAudio,
	webrtc.MimeTypeVP8:  segment.KindVideo,
}

func (s *Subscriber) openTrack(remote *webrtc.TrackRemote, publication *lksdk.RemoteTrackPublication, participant *lksdk.RemoteParticipant) {
	kind, isSupported := kindsByMimeType[remote.Codec().MimeType]
	if !isSupported {
		s.logger.Warn("track is not recorded: codec must be Opus or VP8", "mimeType", remote.Codec().MimeType)
		return
	}
	destination := s.destination.Load()
	track, err := destination.Capture.OpenTrack(participant.SID(), kind)
	if err != nil {
		if !errors.Is(err, os.ErrClosed) {
			s.logger.Error("track is not recorded", "trackId", publication.SID(), "error", err)
		}
		return
	}
	publication.OnRTCP(func(packet rtcp.Packet) {
		// A compound RTCP packet reaches every track that it mentions.
		if report, isReport := packet.(*rtcp.SenderReport); isReport && report.SSRC == uint32(remote.SSRC()) {
			track.WriteSenderReport(report, time.Since(destination.StartedAt))
		}
	})
	go func() {
		defer track.Close()
		for {
			packet, _, err := remote.ReadRTP()
			if err != nil {
				return
			}
			if needsKeyframe := track.WritePacket(packet, time.Since(destination.StartedAt)); needsKeyframe {
				participant.WritePLI(remote.SSRC())
			}
		}
	}()
}
