package render

import (
	"io"
	"os"
	"slices"
	"time"

	"github.com/livekit/server-sdk-go/v2/pkg/oggreader"
	"github.com/pion/rtp"
	"github.com/pion/webrtc/v4/pkg/media/oggwriter"

	"klasno/server/internal/recording/segment"
)

const (
	// A longer gap ends a clip, so that another speaker can use its stream.
	maxAudioGap = 2 * time.Second
	// streamReuseDelay exceeds the longest Opus packet, which lasts 120 ms.
	streamReuseDelay = 200 * time.Millisecond
	// oggPreSkip is the audio that oggwriter's header tells the decoder to discard.
	oggPreSkip     = 80 * time.Millisecond
	fillerDuration = 20 * time.Millisecond
	// A packet is preceded by filler when it would play earlier than maxAudioLead, and is dropped
	// when it would play later than maxAudioLag. This absorbs the drift of the sender's clock.
	maxAudioLead = 15 * time.Millisecond
	maxAudioLag  = 30 * time.Millisecond
	// maxConcealedPackets is how many consecutive lost packets the decoder extrapolates.
	maxConcealedPackets = 3
)

// Both packets last fillerDuration. A frame without data asks for loss concealment (RFC 6716, 3.2.1).
var (
	silencePacket     = []byte{0xf8, 0xff, 0xfe}
	concealmentPacket = []byte{0xf8}
)

// groupIntoStreams distributes speech over as few streams as there were simultaneous speakers, so
// the cost of mixing does not grow with the size of the class. It returns at least one stream.
func groupIntoStreams(segmentClips []clip) [][]clip {
	var clips []clip
	for _, source := range segmentClips {
		clips = append(clips, splitAtGaps(source)...)
	}
	sortClips(clips)
	streams := make([][]clip, 1)
	for _, current := range clips {
		index := slices.IndexFunc(streams, func(stream []clip) bool {
			return len(stream) == 0 || stream[len(stream)-1].getEnd()+streamReuseDelay <= current.getStart()
		})
		if index < 0 {
			streams = append(streams, []clip{current})
		} else {
			streams[index] = append(streams[index], current)
		}
	}
	return streams
}

func splitAtGaps(source clip) []clip {
	var clips []clip
	start := 0
	for end := 1; end <= len(source.frames); end++ {
		if end == len(source.frames) || source.frames[end].position-source.frames[end-1].position > maxAudioGap {
			clips = append(clips, clip{path: source.path, frames: source.frames[start:end]})
			start = end
		}
	}
	return clips
}

// audioWriter writes a gapless Opus stream, because Ogg has no timestamps that could express a gap.
type audioWriter struct {
	container *oggwriter.OggWriter
	position  time.Duration
}

// writeAudioStream writes clips, which must be ordered and must not overlap, to output as Ogg Opus.
func writeAudioStream(output io.Writer, clips []clip) error {
	container, err := oggwriter.NewWith(output, uint32(segment.KindAudio.ClockRate()), 1)
	if err != nil {
		return err
	}
	writer := audioWriter{container: container, position: -oggPreSkip}
	if err := writer.fillGap(0, 0); err != nil {
		return err
	}
	for _, current := range clips {
		if err := writer.writeClip(current); err != nil {
			return err
		}
	}
	// A stream without clips must still decode to some samples.
	return writer.writePacket(silencePacket, fillerDuration)
}

func (w *audioWriter) writeClip(source clip) error {
	file, err := os.Open(source.path)
	if err != nil {
		return err
	}
	defer func() { _ = file.Close() }()
	if err := w.fillGap(source.getStart(), 0); err != nil {
		return err
	}
	for _, frame := range source.frames {
		payload, err := segment.ReadPayload(file, frame.Frame)
		if err != nil {
			return err
		}
		packetDuration, err := oggreader.ParsePacketDuration(payload)
		if err != nil || packetDuration == 0 || w.position-frame.position > maxAudioLag {
			continue
		}
		if err := w.fillGap(frame.position, maxConcealedPackets); err != nil {
			return err
		}
		if err := w.writePacket(payload, packetDuration); err != nil {
			return err
		}
	}
	return nil
}

func (w *audioWriter) fillGap(nextPosition time.Duration, concealedCount int) error {
	for count := 0; nextPosition-w.position > maxAudioLead; count++ {
		filler := silencePacket
		if count < concealedCount {
			filler = concealmentPacket
		}
		if err := w.writePacket(filler, fillerDuration); err != nil {
			return err
		}
	}
	return nil
}

func (w *audioWriter) writePacket(payload []byte, duration time.Duration) error {
	w.position += duration
	return w.container.WriteRTP(&rtp.Packet{Payload: payload})
}
