package capture

import (
	"math"
	"sync"
	"time"

	"github.com/pion/rtcp"
	"github.com/pion/rtp"

	"klasno/server/internal/recording/segment"
)

const keyframeRequestInterval = time.Second

// Track writes one subscription to its segment. It is safe for concurrent use, and ignores input
// after Close. Every arrival is the time since the start of the capture.
type Track struct {
	mutex               sync.Mutex
	writer              *segment.Writer
	buffer              reorderBuffer
	video               *vp8Assembler
	nextKeyframeRequest time.Duration
	isClosed            bool
	closeErr            error
}

func newTrack(writer *segment.Writer, kind segment.Kind) *Track {
	track := &Track{writer: writer}
	if kind == segment.KindVideo {
		track.video = &vp8Assembler{writer: writer}
		track.buffer.release = track.video.addPacket
	} else {
		track.buffer.release = track.writeAudioPacket
	}
	return track
}

// WritePacket takes ownership of packet. It returns true, at most once a second, when the caller
// must request a keyframe.
func (t *Track) WritePacket(packet *rtp.Packet, arrival time.Duration) bool {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	if t.isClosed {
		return false
	}
	t.buffer.pushPacket(receivedPacket{Packet: packet, arrival: arrival})
	if t.video == nil || !t.video.needsKeyframe() || arrival < t.nextKeyframeRequest {
		return false
	}
	t.nextKeyframeRequest = arrival + keyframeRequestInterval
	return true
}

func (t *Track) writeAudioPacket(packet receivedPacket, _ bool) {
	if len(packet.Payload) > 0 {
		t.writer.WriteFrame(packet.arrival, packet.Timestamp, packet.Payload)
	}
}

// WriteSenderReport stores the report that aligns this track with its sender's other tracks.
func (t *Track) WriteSenderReport(report *rtcp.SenderReport, arrival time.Duration) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	if !t.isClosed {
		t.writer.WriteSenderReport(arrival, report.RTPTime, report.NTPTime)
	}
}

func (t *Track) flushSegment(now time.Duration) (isClosed bool, err error) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	if t.isClosed {
		return true, t.closeErr
	}
	t.buffer.releasePackets(now)
	return false, t.writer.Flush()
}

// Close writes the buffered packets and closes the segment. It is idempotent. A write error is
// returned by the capture's next Flush or Close.
func (t *Track) Close() {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	if !t.isClosed {
		t.buffer.releasePackets(math.MaxInt64)
		t.isClosed, t.closeErr = true, t.writer.Close()
	}
}
