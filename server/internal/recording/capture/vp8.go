package capture

import (
	"time"

	"github.com/pion/rtp/codecs"

	"klasno/server/internal/recording/segment"
)

const (
	// LiveKit sends black 8x8 keyframes when a track is muted or closed.
	blankFrameWidth = 8
	maxFrameSize    = 4 << 20
)

// vp8Assembler joins ordered packets into frames. It writes only frames that can be decoded: after
// any loss it discards everything until the next complete keyframe.
type vp8Assembler struct {
	writer       *segment.Writer
	frame        []byte
	arrival      time.Duration
	hasReference bool
}

func (a *vp8Assembler) addPacket(packet receivedPacket, followsLoss bool) {
	if followsLoss {
		a.discardFrame()
	}
	if len(packet.Payload) == 0 {
		return // Bandwidth probes are padding with a sequence number.
	}
	var descriptor codecs.VP8Packet
	data, err := descriptor.Unmarshal(packet.Payload)
	isFrameStart := descriptor.S == 1 && descriptor.PID == 0
	if isFrameStart && len(a.frame) > 0 {
		a.discardFrame()
	}
	if err != nil || (!isFrameStart && len(a.frame) == 0) || len(a.frame) > maxFrameSize {
		a.discardFrame()
		return
	}
	if isFrameStart {
		a.arrival = packet.arrival
	}
	a.frame = append(a.frame, data...)
	if packet.Marker {
		a.writeFrame(packet.Timestamp)
	}
}

func (a *vp8Assembler) writeFrame(rtpTimestamp uint32) {
	if size, isKeyframe := segment.ParseKeyframeSize(a.frame); isKeyframe {
		a.hasReference = size.Width > blankFrameWidth
	}
	if a.hasReference {
		a.writer.WriteFrame(a.arrival, rtpTimestamp, a.frame)
	}
	a.frame = a.frame[:0]
}

func (a *vp8Assembler) discardFrame() {
	a.frame, a.hasReference = a.frame[:0], false
}

// needsKeyframe reports whether there is no reference frame and none is partly assembled.
func (a *vp8Assembler) needsKeyframe() bool {
	_, isAssemblingKeyframe := segment.ParseKeyframeSize(a.frame)
	return !a.hasReference && !isAssemblingKeyframe
}
