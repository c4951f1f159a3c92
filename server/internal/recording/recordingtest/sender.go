package recordingtest

import (
	"cmp"
	"math"
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/livekit/mediatransportutil"
	"github.com/pion/rtcp"
	"github.com/pion/rtp"
	"github.com/pion/rtp/codecs"
	"github.com/stretchr/testify/require"

	"klasno/server/internal/recording/capture"
	"klasno/server/internal/recording/segment"
)

const (
	senderReportInterval = time.Second
	// firstReportLead puts each report after that second's pulse, so the first pulse precedes all.
	firstReportLead     = 200 * time.Millisecond
	simulatedJitter     = 50 * time.Millisecond
	retransmissionDelay = 350 * time.Millisecond
	maxPacketSize       = 1100
)

// Span is a period in which a sender loops Frames.
type Span struct {
	From, To time.Duration
	Frames   [][]byte
}

// Sender simulates one track and the network between it and the recorder, in virtual time. Its
// sequence numbers and timestamps wrap around early.
type Sender struct {
	SourceID string
	Kind     segment.Kind
	Spans    []Span
	// VideoFrameRate defaults to that of EncodeFlashClip.
	VideoFrameRate int
	Delay          time.Duration
	LossRate       float64
	// Retransmits sends each lost packet once more, with the same LossRate.
	Retransmits bool
	// PausesClock stops the RTP clock between spans.
	PausesClock bool
	// ClockDrift is the relative error of the RTP clock's rate.
	ClockDrift float64
	// WallClockError is how wrong the time in the sender reports is.
	WallClockError time.Duration
	OmitsReports   bool
}

type delivery struct {
	arrival time.Duration
	packet  *rtp.Packet
	report  *rtcp.SenderReport
}

// CaptureSenders passes the senders' packets through a capture of the given duration in directory.
// It adds jitter, which reorders them.
func CaptureSenders(t testing.TB, directory string, duration time.Duration, senders ...Sender) {
	t.Helper()
	target, err := capture.Create(directory)
	require.NoError(t, err)
	origin := time.Date(2027, time.January, 11, 9, 0, 0, 0, time.UTC)
	for index, sender := range senders {
		track, err := target.OpenTrack(sender.SourceID, sender.Kind)
		require.NoError(t, err)
		for _, item := range sender.listDeliveries(origin, simulatedJitter, rand.New(rand.NewPCG(1, uint64(index)))) {
			if item.report != nil {
				track.WriteSenderReport(item.report, item.arrival)
			} else {
				track.WritePacket(item.packet, item.arrival)
			}
		}
	}
	require.NoError(t, target.Close(duration))
}

func (s Sender) listDeliveries(origin time.Time, maxJitter time.Duration, random *rand.Rand) []delivery {
	frameDuration, payloader := audioFrameDuration, rtp.Payloader(&codecs.OpusPayloader{})
	if s.Kind == segment.KindVideo {
		frameDuration, payloader = time.Second/time.Duration(cmp.Or(s.VideoFrameRate, flashFrameRate)), &codecs.VP8Payloader{}
	}
	wallClockOrigin := origin.Add(s.WallClockError)
	sequenceNumber := uint16(math.MaxUint16 - 30)
	var deliveries []delivery
	var pausedDuration time.Duration
	for spanIndex, span := range s.Spans {
		if s.PausesClock && spanIndex > 0 {
			pausedDuration += span.From - s.Spans[spanIndex-1].To
		}
		for sentAt := span.From; sentAt < span.To; sentAt += frameDuration {
			rtpSeconds := (sentAt-pausedDuration).Seconds()*(1+s.ClockDrift) - 1
			timestamp := uint32(int64(math.Round(rtpSeconds * float64(s.Kind.ClockRate()))))
			if !s.OmitsReports && (sentAt+firstReportLead)%senderReportInterval < frameDuration {
				ntpTime := uint64(mediatransportutil.ToNtpTime(wallClockOrigin.Add(sentAt)))
				deliveries = append(deliveries, delivery{arrival: sentAt + s.Delay, report: &rtcp.SenderReport{NTPTime: ntpTime, RTPTime: timestamp}})
			}
			payloads := payloader.Payload(maxPacketSize, span.Frames[int(sentAt/frameDuration)%len(span.Frames)])
			for index, payload := range payloads {
				sequenceNumber++
				header := rtp.Header{Version: 2, SequenceNumber: sequenceNumber, Timestamp: timestamp, Marker: index == len(payloads)-1}
				if delay, isDelivered := s.drawDelay(maxJitter, random); isDelivered {
					deliveries = append(deliveries, delivery{arrival: sentAt + delay, packet: &rtp.Packet{Header: header, Payload: payload}})
				}
			}
		}
	}
	slices.SortStableFunc(deliveries, func(a, b delivery) int { return cmp.Compare(a.arrival, b.arrival) })
	return deliveries
}

func (s Sender) drawDelay(maxJitter time.Duration, random *rand.Rand) (time.Duration, bool) {
	delay := s.Delay + time.Duration(random.Int64N(int64(maxJitter)+1))
	if random.Float64() >= s.LossRate {
		return delay, true
	}
	return delay + retransmissionDelay, s.Retransmits && random.Float64() >= s.LossRate
}
