package recordingtest

import (
	"cmp"
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/livekit/protocol/livekit"
	lksdk "github.com/livekit/server-sdk-go/v2"
	"github.com/pion/interceptor"
	"github.com/pion/interceptor/pkg/nack"
	"github.com/pion/rtcp"
	"github.com/pion/webrtc/v4"
	"github.com/stretchr/testify/require"

	"klasno/server/internal/api"
	"klasno/server/internal/recording/segment"
)

// srtpSequenceOffset avoids the early wraparound of a Sender: SRTP cannot recover from one that
// happens before the receiver has its first packet.
const srtpSequenceOffset = 1000

// Publish joins a real LiveKit room and plays the senders' packets in real time, until the test
// ends. It sends its own sender reports, which like a device's state when the media was captured,
// so a loaded machine does not disturb them. The returned function leaves the room earlier.
func Publish(t testing.TB, access api.MediaAccess, senders ...Sender) (disconnect func()) {
	t.Helper()
	retransmitter, err := nack.NewResponderInterceptor()
	require.NoError(t, err)
	room, err := lksdk.ConnectToRoomWithToken(access.URL, access.Token, nil,
		lksdk.WithAutoSubscribe(false), lksdk.WithDisableRegionDiscovery(), lksdk.WithConnectTimeout(time.Minute),
		lksdk.WithInterceptors([]interceptor.Factory{retransmitter}))
	require.NoError(t, err)
	t.Cleanup(room.Disconnect)

	type scheduledDelivery struct {
		delivery
		track *webrtc.TrackLocalStaticRTP
	}
	var schedule []scheduledDelivery
	startedAt := time.Now()
	for index, sender := range senders {
		track := publishTrack(t, room, sender.Kind)
		for _, item := range sender.listDeliveries(startedAt, 0, rand.New(rand.NewPCG(1, uint64(index)))) {
			schedule = append(schedule, scheduledDelivery{item, track})
		}
	}
	slices.SortStableFunc(schedule, func(a, b scheduledDelivery) int { return cmp.Compare(a.arrival, b.arrival) })

	connection := room.LocalParticipant.GetPublisherPeerConnection()
	go func() {
		for _, item := range schedule {
			select {
			case <-t.Context().Done():
				return
			case <-time.After(time.Until(startedAt.Add(item.arrival))):
			}
			// Like a network, a connection that is not open drops what it is given.
			if item.report == nil {
				item.packet.SequenceNumber += srtpSequenceOffset
				_ = item.track.WriteRTP(item.packet)
			} else {
				item.report.SSRC = findSSRC(connection, item.track)
				_ = connection.WriteRTCP([]rtcp.Packet{item.report})
			}
		}
	}()
	return room.Disconnect
}

func publishTrack(t testing.TB, room *lksdk.Room, kind segment.Kind) *webrtc.TrackLocalStaticRTP {
	mimeType, options := webrtc.MimeTypeOpus, lksdk.TrackPublicationOptions{Source: livekit.TrackSource_MICROPHONE}
	if kind == segment.KindVideo {
		mimeType, options = webrtc.MimeTypeVP8, lksdk.TrackPublicationOptions{Source: livekit.TrackSource_CAMERA, VideoWidth: 960, VideoHeight: 540}
	}
	track, err := webrtc.NewTrackLocalStaticRTP(webrtc.RTPCodecCapability{MimeType: mimeType}, string(kind), "device")
	require.NoError(t, err)
	_, err = room.LocalParticipant.PublishTrack(track, &options)
	require.NoError(t, err)
	return track
}

func findSSRC(connection *webrtc.PeerConnection, track webrtc.TrackLocal) uint32 {
	for _, sender := range connection.GetSenders() {
		if sender.Track() == track {
			return uint32(sender.GetParameters().Encodings[0].SSRC)
		}
	}
	return 0
}
