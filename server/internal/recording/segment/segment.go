// Package segment defines the raw files that a capture writes and a render reads.
//
// A segment holds one track subscription as a sequence of records. It is only appended to and has
// no index or trailer, so every complete record survives a crash. A record is a 17-byte
// little-endian header (type uint8, arrival int64, RTP timestamp uint32, payload size uint32)
// followed by the payload.
package segment

import (
	"encoding/binary"
	"time"
)

// Kind is the content of a segment.
type Kind string

// A clock segment holds only heartbeats, which give a capture without media its duration.
const (
	KindAudio Kind = "audio"
	KindVideo Kind = "video"
	KindClock Kind = "clock"
)

// ClockRate returns the RTP timestamp units per second: Opus for audio, otherwise VP8.
func (k Kind) ClockRate() int64 {
	if k == KindAudio {
		return 48000
	}
	return 90000
}

const (
	fileExtension  = ".segment"
	maxPayloadSize = 8 << 20
)

type recordType uint8

const (
	recordFrame recordType = iota + 1
	recordSenderReport
	recordHeartbeat
)

type recordHeader struct {
	Type recordType
	// Arrival is the time since the start of the capture.
	Arrival      time.Duration
	RTPTimestamp uint32
	PayloadSize  uint32
}

var headerSize = binary.Size(recordHeader{})

// Size is a video frame's size in pixels.
type Size struct {
	Width, Height int
}

// ParseKeyframeSize returns the size of a VP8 keyframe (RFC 6386, section 9.1). It returns false
// for an interframe.
func ParseKeyframeSize(frame []byte) (Size, bool) {
	const dimensionMask = 0x3fff
	if len(frame) < 10 || frame[0]&1 != 0 || string(frame[3:6]) != "\x9d\x01\x2a" {
		return Size{}, false
	}
	return Size{
		Width:  int(binary.LittleEndian.Uint16(frame[6:]) & dimensionMask),
		Height: int(binary.LittleEndian.Uint16(frame[8:]) & dimensionMask),
	}, true
}
