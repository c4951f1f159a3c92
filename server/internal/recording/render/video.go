package render

import (
	_ "embed"
	"io"
	"os"
	"time"

	"github.com/pion/rtp"
	"github.com/pion/webrtc/v4/pkg/media/ivfwriter"

	"klasno/server/internal/recording/segment"
)

const (
	// The last frame is held through a shorter gap. A longer one shows the placeholder.
	maxFrameHold = 2 * time.Second
	// placeholderDelay lets the last frame before a gap be displayed.
	placeholderDelay = 200 * time.Millisecond
	webpHeaderSize   = 20
	// vp8FrameStart is the RTP payload descriptor of a packet that begins a frame.
	vp8FrameStart = 0x10
)

// placeholderImage must be a lossy WebP without metadata, which is a header and one VP8 keyframe.
// Its background is backgroundColor.
//
//go:embed placeholder.webp
var placeholderImage []byte

// videoSummary describes the camera frames of a video stream.
type videoSummary struct {
	frameCountsBySize map[segment.Size]int
	// thumbnailPosition is a time at which the camera is on, or 0 if it never is.
	thumbnailPosition time.Duration
}

// videoWriter joins clips into one VP8 stream that covers the whole recording.
type videoWriter struct {
	container    *ivfwriter.IVFWriter
	lastPosition time.Duration
	currentSize  segment.Size
	summary      videoSummary
}

// writeVideoStream writes clips to output as IVF, with the placeholder wherever the camera is off.
func writeVideoStream(output io.Writer, clips []clip, duration time.Duration) (videoSummary, error) {
	container, err := ivfwriter.NewWith(output, ivfwriter.WithFrameRate(1, 1000), ivfwriter.WithDirectPTS())
	if err != nil {
		return videoSummary{}, err
	}
	writer := videoWriter{
		container:    container,
		lastPosition: -time.Millisecond,
		summary:      videoSummary{frameCountsBySize: map[segment.Size]int{}},
	}
	if err := writer.writePlaceholder(0); err != nil {
		return videoSummary{}, err
	}
	sortClips(clips)
	longestClipLength := 0
	for index, current := range clips {
		end := duration
		if index+1 < len(clips) {
			end = clips[index+1].getStart()
		}
		if err := writer.writeClip(current, end); err != nil {
			return videoSummary{}, err
		}
		if len(current.frames) > longestClipLength {
			longestClipLength = len(current.frames)
			writer.summary.thumbnailPosition = current.frames[longestClipLength/3].position
		}
	}
	// ffmpeg repeats a frame only until the next one, so the stream needs a frame past the end.
	if err := writer.fillGap(duration); err != nil {
		return videoSummary{}, err
	}
	return writer.summary, writer.writePlaceholder(duration + time.Second)
}

func (w *videoWriter) writeClip(source clip, end time.Duration) error {
	file, err := os.Open(source.path)
	if err != nil {
		return err
	}
	defer func() { _ = file.Close() }()
	for _, frame := range source.frames {
		if frame.position >= end {
			break
		}
		payload, err := segment.ReadPayload(file, frame.Frame)
		if err != nil {
			return err
		}
		// Only a keyframe can follow the placeholder, which replaces the decoder's reference.
		if size, isKeyframe := segment.ParseKeyframeSize(payload); isKeyframe {
			w.currentSize = size
			if err := w.fillGap(frame.position); err != nil {
				return err
			}
		}
		w.summary.frameCountsBySize[w.currentSize]++
		if err := w.writeFrame(payload, frame.position); err != nil {
			return err
		}
	}
	return nil
}

func (w *videoWriter) fillGap(nextPosition time.Duration) error {
	if nextPosition-w.lastPosition <= maxFrameHold {
		return nil
	}
	return w.writePlaceholder(w.lastPosition + placeholderDelay)
}

func (w *videoWriter) writePlaceholder(position time.Duration) error {
	return w.writeFrame(placeholderImage[webpHeaderSize:], position)
}

// writeFrame keeps positions increasing, because a frame that others refer to cannot be dropped.
func (w *videoWriter) writeFrame(payload []byte, position time.Duration) error {
	w.lastPosition = max(position, w.lastPosition+time.Millisecond)
	return w.container.WriteRTP(&rtp.Packet{
		Header:  rtp.Header{Marker: true, Timestamp: uint32(w.lastPosition.Milliseconds())},
		Payload: append([]byte{vp8FrameStart}, payload...),
	})
}

// getOutputSize returns 540p in the orientation that the camera had for most frames, or 360p when
// no frame was larger than that.
func (s videoSummary) getOutputSize() segment.Size {
	size := segment.Size{Width: 640, Height: 360}
	portraitMajority := 0
	for frameSize, frameCount := range s.frameCountsBySize {
		if min(frameSize.Width, frameSize.Height) > 360 {
			size = segment.Size{Width: 960, Height: 540}
		}
		if frameSize.Height > frameSize.Width {
			portraitMajority += frameCount
		} else {
			portraitMajority -= frameCount
		}
	}
	if portraitMajority > 0 {
		return segment.Size{Width: size.Height, Height: size.Width}
	}
	return size
}
