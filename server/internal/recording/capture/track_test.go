package capture_test

import (
	"os"
	"testing"
	"time"

	"github.com/pion/rtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"klasno/server/internal/recording/capture"
	"klasno/server/internal/recording/segment"
)

// VP8 payloads: a keyframe header with its size, and an interframe.
const (
	keyframe      = "\x00\x00\x00\x9d\x01\x2a\x40\x01\xb4\x00"
	blankKeyframe = "\x00\x00\x00\x9d\x01\x2a\x08\x00\x08\x00"
	interframe    = "\x01\x00\x00\x00"
)

type fixture struct {
	t         *testing.T
	directory string
	capture   *capture.Capture
	track     *capture.Track
}

func openTrack(t *testing.T, kind segment.Kind) fixture {
	directory := t.TempDir()
	target, err := capture.Create(directory)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, target.Close(0)) })
	track, err := target.OpenTrack("host", kind)
	require.NoError(t, err)
	return fixture{t: t, directory: directory, capture: target, track: track}
}

func createPacket(sequenceNumber uint16, payload string, isLast bool) *rtp.Packet {
	return &rtp.Packet{Header: rtp.Header{SequenceNumber: sequenceNumber, Marker: isLast}, Payload: []byte(payload)}
}

// writeFrame sends frame in one packet and returns whether a keyframe is requested.
func (f fixture) writeFrame(sequenceNumber uint16, frame string, arrival time.Duration) bool {
	return f.track.WritePacket(createPacket(sequenceNumber, "\x10"+frame, true), arrival)
}

// readFrames returns what a crash after a flush at now would leave.
func (f fixture) readFrames(now time.Duration) []string {
	require.NoError(f.t, f.capture.Flush(now))
	indexes, err := segment.ReadIndexes(f.directory)
	require.NoError(f.t, err)
	content, err := os.ReadFile(indexes[1].Path)
	require.NoError(f.t, err)
	var frames []string
	for _, frame := range indexes[1].Frames {
		frames = append(frames, string(content[frame.FileOffset:][:frame.PayloadSize]))
	}
	return frames
}

func TestWritesReorderedAndDuplicatedPacketsOnceInOrder(t *testing.T) {
	rapid.Check(t, func(r *rapid.T) {
		audio := openTrack(t, segment.KindAudio)
		firstNumber := rapid.SampledFrom([]uint16{0, 32765, 65533}).Draw(r, "firstNumber")
		expected := []string{"a", "b", "c", "d", "e", "f"}

		for _, index := range append([]int{0}, rapid.Permutation([]int{0, 1, 2, 2, 3, 4, 5, 5}).Draw(r, "order")...) {
			audio.track.WritePacket(createPacket(firstNumber+uint16(index), expected[index], false), 0)
		}

		assert.Equal(r, expected, audio.readFrames(0))
	})
}

func TestSkipsLostAudioPacketAfterTimeout(t *testing.T) {
	audio := openTrack(t, segment.KindAudio)
	audio.track.WritePacket(createPacket(1, "a", false), 0)
	audio.track.WritePacket(createPacket(3, "c", false), 0)

	assert.Equal(t, []string{"a"}, audio.readFrames(100*time.Millisecond))
	assert.Equal(t, []string{"a", "c"}, audio.readFrames(time.Second))
}

func TestJoinsPacketsOfOneFrame(t *testing.T) {
	video := openTrack(t, segment.KindVideo)
	video.track.WritePacket(createPacket(1, "\x10"+keyframe, false), 0)
	video.track.WritePacket(createPacket(2, "\x00rest", true), 0)

	assert.Equal(t, []string{keyframe + "rest"}, video.readFrames(0))
}

func TestDropsFramesFromLossUntilNextKeyframe(t *testing.T) {
	video := openTrack(t, segment.KindVideo)
	video.writeFrame(1, keyframe, 0)
	video.track.WritePacket(createPacket(2, "\x10"+interframe, false), 0)
	video.writeFrame(4, interframe, 0)
	video.writeFrame(5, keyframe, 0)
	video.writeFrame(6, interframe, 0)

	assert.Equal(t, []string{keyframe, keyframe, interframe}, video.readFrames(time.Second))
}

func TestDoesNotTreatPaddingAsLoss(t *testing.T) {
	video := openTrack(t, segment.KindVideo)
	video.writeFrame(1, keyframe, 0)
	video.track.WritePacket(createPacket(2, "", false), 0)
	video.writeFrame(3, interframe, 0)

	assert.Equal(t, []string{keyframe, interframe}, video.readFrames(0))
}

func TestDropsBlankFramesOfClosedTrack(t *testing.T) {
	video := openTrack(t, segment.KindVideo)
	video.writeFrame(1, keyframe, 0)
	video.writeFrame(2, blankKeyframe, 0)

	assert.Equal(t, []string{keyframe}, video.readFrames(0))
}

func TestRequestsKeyframeOnceASecondUntilOneArrives(t *testing.T) {
	video := openTrack(t, segment.KindVideo)

	actual := []bool{
		video.writeFrame(1, interframe, 0),
		video.writeFrame(2, interframe, 500*time.Millisecond),
		video.writeFrame(3, interframe, time.Second),
		video.writeFrame(4, keyframe, 2*time.Second),
		video.writeFrame(5, interframe, 3*time.Second),
	}

	assert.Equal(t, []bool{true, false, true, false, false}, actual)
}
