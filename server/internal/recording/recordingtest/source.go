// Package recordingtest provides a source that flashes and beeps together, and measures where the
// flashes and beeps are in a rendered video.
package recordingtest

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"os/exec"
	"strings"
	"testing"
	"time"

	"github.com/livekit/server-sdk-go/v2/pkg/oggreader"
	"github.com/pion/webrtc/v4/pkg/media/ivfreader"
	"github.com/stretchr/testify/require"

	"klasno/server/internal/recording/segment"
)

// The flash and beep clips last one second and can be looped. Both pulses start at 400 ms.
const (
	flashFrameRate     = 25
	audioFrameDuration = 20 * time.Millisecond
)

// RunFFmpeg runs ffmpeg with the space-separated arguments, then the extra ones, and returns its output.
func RunFFmpeg(t testing.TB, arguments string, extraArguments ...string) []byte {
	t.Helper()
	allArguments := append(strings.Fields("-nostdin -v error "+arguments), extraArguments...)
	command := exec.CommandContext(t.Context(), "ffmpeg", allArguments...)
	var stderr bytes.Buffer
	command.Stderr = &stderr
	output, err := command.Output()
	require.NoError(t, err, stderr.String())
	return output
}

// EncodeFlashClip returns black VP8 frames with a white flash of 200 ms. Keyframes are 200 ms apart,
// so packet loss removes a whole flash rather than delaying it.
func EncodeFlashClip(t testing.TB, size segment.Size) [][]byte {
	t.Helper()
	source := fmt.Sprintf("color=black:s=%dx%d:r=%d:d=1,drawbox=c=white:t=fill:enable='between(n,10,14)'", size.Width, size.Height, flashFrameRate)
	return EncodeVideo(t, source, "-g 5 -keyint_min 5")
}

// EncodeBeepClip returns silent Opus packets with a beep of 200 ms.
func EncodeBeepClip(t testing.TB) [][]byte {
	t.Helper()
	return EncodeAudio(t, "aevalsrc='0.5*sin(2*PI*1000*t)*between(t,0.4,0.6)':s=48000:d=1")[:time.Second/audioFrameDuration]
}

// EncodeVideo returns the VP8 frames of a lavfi source.
func EncodeVideo(t testing.TB, source, options string) [][]byte {
	t.Helper()
	output := RunFFmpeg(t, "-f lavfi -i "+source+" -c:v libvpx -deadline realtime -cpu-used -8 "+options+" -f ivf -")
	reader, _, err := ivfreader.NewWith(bytes.NewReader(output))
	require.NoError(t, err)
	return readFrames(t, func() ([]byte, error) {
		frame, _, err := reader.ParseNextFrame()
		return frame, err
	})
}

// EncodeAudio returns the Opus packets of a lavfi source.
func EncodeAudio(t testing.TB, source string) [][]byte {
	t.Helper()
	output := RunFFmpeg(t, "-f lavfi -i "+source+" -c:a libopus -b:a 32k -f ogg -")
	reader, _, err := oggreader.NewOggReader(bytes.NewReader(output))
	require.NoError(t, err)
	return readFrames(t, reader.ReadPacket)
}

func readFrames(t testing.TB, readFrame func() ([]byte, error)) [][]byte {
	var frames [][]byte
	for {
		frame, err := readFrame()
		if errors.Is(err, io.EOF) {
			return frames
		}
		require.NoError(t, err)
		frames = append(frames, bytes.Clone(frame))
	}
}
