package apptest

import (
	"slices"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/livekit/protocol/livekit"
	lksdk "github.com/livekit/server-sdk-go/v2"
	"github.com/pion/webrtc/v4"
	pionmedia "github.com/pion/webrtc/v4/pkg/media"
	"github.com/stretchr/testify/require"

	"klasno/server/internal/api"
	"klasno/server/internal/media"
)

const sampleDuration = 20 * time.Millisecond

var (
	// opusSilence is one 20 ms frame.
	opusSilence = []byte{0xf8, 0xff, 0xfe}
	// vp8KeyFrameHeader declares a 320x180 key frame. The media server forwards without decoding.
	vp8KeyFrameHeader = []byte{0x10, 0x02, 0x00, 0x9d, 0x01, 0x2a, 0x40, 0x01, 0xb4, 0x00}
)

// mediaPeer is a real media connection that subscribes to everything that it can.
type mediaPeer struct {
	h              *harness
	room           *lksdk.Room
	isDisconnected atomic.Bool
	// received holds a receivedMedia key for each sender and kind whose packets have arrived.
	received sync.Map
}

type receivedMedia struct {
	senderID string
	kind     webrtc.RTPCodecType
}

func (a *actor) requestMediaAccess(roomID uuid.UUID) reply {
	return a.post("/rooms/"+roomID.String()+"/media-access", api.MediaAccessRequest{DeviceID: a.deviceID})
}

// connectMedia connects with the token of the client's last snapshot.
func (c *client) connectMedia() *mediaPeer {
	peer, err := c.h.tryConnectMedia(c.snapshot.Media)
	require.NoError(c.h.t, err)
	return peer
}

func (h *harness) tryConnectMedia(access api.MediaAccess) (*mediaPeer, error) {
	peer := &mediaPeer{h: h}
	callback := lksdk.NewRoomCallback()
	callback.OnDisconnected = func() { peer.isDisconnected.Store(true) }
	callback.OnTrackSubscribed = func(track *webrtc.TrackRemote, _ *lksdk.RemoteTrackPublication, sender *lksdk.RemoteParticipant) {
		go func() {
			for _, _, err := track.ReadRTP(); err == nil; _, _, err = track.ReadRTP() {
				peer.received.Store(receivedMedia{sender.Identity(), track.Kind()}, true)
			}
		}()
	}
	peer.room = lksdk.NewRoom(callback)
	h.t.Cleanup(peer.room.Disconnect)
	return peer, peer.room.JoinWithToken(access.URL, access.Token, lksdk.WithConnectTimeout(waitTimeout), lksdk.WithDisableRegionDiscovery())
}

func (p *mediaPeer) publishAudio() *lksdk.LocalTrackPublication {
	return p.publish(webrtc.MimeTypeOpus, livekit.TrackSource_MICROPHONE, opusSilence)
}

func (p *mediaPeer) publishVideo() *lksdk.LocalTrackPublication {
	return p.publish(webrtc.MimeTypeVP8, livekit.TrackSource_CAMERA, vp8KeyFrameHeader)
}

func (p *mediaPeer) publish(mimeType string, source livekit.TrackSource, sample []byte) *lksdk.LocalTrackPublication {
	t := p.h.t
	// JoinWithToken returns while the publisher connection is still negotiating.
	p.h.waitUntil("the publisher connection is stable", func() bool {
		connection := p.room.LocalParticipant.GetPublisherPeerConnection()
		return connection.ConnectionState() == webrtc.PeerConnectionStateConnected && connection.SignalingState() == webrtc.SignalingStateStable
	})
	track, err := webrtc.NewTrackLocalStaticSample(webrtc.RTPCodecCapability{MimeType: mimeType}, uuid.NewString(), uuid.NewString())
	require.NoError(t, err)
	publication, err := p.room.LocalParticipant.PublishTrack(track, &lksdk.TrackPublicationOptions{Source: source, VideoWidth: 320, VideoHeight: 180})
	require.NoError(t, err)
	go func() {
		for range time.Tick(sampleDuration) {
			if t.Context().Err() != nil {
				return
			}
			_ = track.WriteSample(pionmedia.Sample{Data: sample, Duration: sampleDuration}) // fails once disconnected
		}
	}()
	return publication
}

func (p *mediaPeer) hasReceived(sender *client, kind webrtc.RTPCodecType) bool {
	_, exists := p.received.Load(receivedMedia{sender.ID.String(), kind})
	return exists
}

func (p *mediaPeer) waitUntilReceived(sender *client, kind webrtc.RTPCodecType) {
	p.h.t.Helper()
	p.h.waitUntil(kind.String()+" arrives from "+sender.DisplayName, func() bool { return p.hasReceived(sender, kind) })
}

func (p *mediaPeer) waitUntilDisconnected() {
	p.h.t.Helper()
	p.h.waitUntil("the media server disconnects the peer", p.isDisconnected.Load)
}

// waitForMediaState polls the media server's view of subject in their current space.
func (h *harness) waitForMediaState(subject *client, description string, condition func(media.Participant) bool) {
	h.t.Helper()
	h.waitUntil(description, func() bool {
		participants, _ := h.Media.ListParticipants(h.t.Context(), subject.snapshot.SpaceID)
		return slices.ContainsFunc(participants, func(participant media.Participant) bool {
			return participant.ID == subject.ID && condition(participant)
		})
	})
}
