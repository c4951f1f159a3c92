package render

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"os/exec"
	"slices"
	"strconv"
	"strings"
	"time"
)

const (
	frameRate       = 15
	backgroundColor = "0x1A1A2E"
	// maxDurationError bounds the difference between a rendered stream and the capture.
	maxDurationError = 500 * time.Millisecond
	maxLoggedBytes   = 1000
)

func formatSeconds(duration time.Duration) string {
	return strconv.FormatFloat(duration.Seconds(), 'f', 3, 64)
}

// buildEncodeArguments uses one thread for each stage, so a render occupies one core.
func buildEncodeArguments(streams streamFiles, video Video, outputPath string) []string {
	// Rebuilding the filters at a resolution change would reset the fps filter's clock.
	arguments := []string{"-threads", "1", "-reinit_filter", "0", "-f", "ivf", "-i", streams.videoPath}
	var audioFilter, mixerInputs strings.Builder
	for index, path := range streams.audioPaths {
		// Unlike ffmpeg's own decoder, libopus conceals lost packets.
		arguments = append(arguments, "-c:a", "libopus", "-f", "ogg", "-i", path)
		fmt.Fprintf(&audioFilter, "[%d:a]asetpts=N/SR/TB[speech%d];", index+1, index)
		fmt.Fprintf(&mixerInputs, "[speech%d]", index)
	}
	fmt.Fprintf(&audioFilter, "%samix=inputs=%d:normalize=0,alimiter=level=disabled,apad[mix]", &mixerInputs, len(streams.audioPaths))
	videoFilter := fmt.Sprintf("fps=%d,"+
		"scale=%[2]d:%[3]d:force_original_aspect_ratio=decrease:force_divisible_by=2:flags=bilinear:eval=frame,"+
		"pad=%[2]d:%[3]d:-1:-1:color=%[4]s:eval=frame,setsar=1", frameRate, video.Size.Width, video.Size.Height, backgroundColor)
	return append(arguments,
		"-filter_threads", "1", "-filter_complex_threads", "1",
		"-filter_complex", audioFilter.String(), "-vf", videoFilter, "-map", "0:v", "-map", "[mix]",
		// superfast takes half the CPU of veryfast. mbtree, which it turns off, shrinks a still background.
		"-c:v", "libx264", "-threads", "1", "-preset", "superfast", "-bf", "0", "-x264-params", "mbtree=1:rc-lookahead=10",
		"-crf", "27", "-maxrate", "700k", "-bufsize", "1400k",
		"-profile:v", "main", "-pix_fmt", "yuv420p", "-g", strconv.Itoa(4*frameRate),
		"-c:a", "aac", "-aac_coder", "fast", "-b:a", "64k", "-ac", "1",
		"-t", formatSeconds(video.Duration), "-movflags", "+faststart", outputPath,
	)
}

// buildThumbnailArguments crops above the middle, where the face is in a portrait frame.
func buildThumbnailArguments(videoPath string, position time.Duration, outputPath string) []string {
	return []string{
		"-ss", formatSeconds(position), "-i", videoPath, "-frames:v", "1", "-q:v", "4",
		"-vf", "scale=480:288:force_original_aspect_ratio=increase,crop=480:288:(iw-ow)/2:(ih-oh)*0.45", outputPath,
	}
}

func (r Renderer) runFFmpeg(ctx context.Context, arguments []string) error {
	_, err := r.runProgram(ctx, r.FFmpegPath, append([]string{"-nostdin"}, arguments...))
	return err
}

func (r Renderer) runProgram(ctx context.Context, path string, arguments []string) ([]byte, error) {
	prefix := []string{"-n", strconv.Itoa(r.Niceness), path, "-v", "error"}
	command := exec.CommandContext(ctx, "nice", append(prefix, arguments...)...)
	var stderr bytes.Buffer
	command.Stderr = &stderr
	output, err := command.Output()
	if err != nil {
		return nil, fmt.Errorf("run %s: %w: %s", path, err, stderr.Bytes()[max(stderr.Len()-maxLoggedBytes, 0):])
	}
	return output, nil
}

type probedStream struct {
	CodecName   string  `json:"codec_name"`
	DurationSec float64 `json:"duration,string"`
}

// verifyVideo checks that path has H.264 and AAC streams that both last expectedDuration.
func (r Renderer) verifyVideo(ctx context.Context, path string, expectedDuration time.Duration) error {
	output, err := r.runProgram(ctx, r.FFprobePath, []string{"-show_entries", "stream=codec_name,duration", "-of", "json", path})
	if err != nil {
		return err
	}
	var probe struct {
		Streams []probedStream `json:"streams"`
	}
	if err := json.Unmarshal(output, &probe); err != nil {
		return fmt.Errorf("parse ffprobe output: %w", err)
	}
	isComplete := slices.EqualFunc(probe.Streams, []string{"h264", "aac"}, func(stream probedStream, codecName string) bool {
		duration := time.Duration(stream.DurationSec * float64(time.Second))
		return stream.CodecName == codecName && (duration-expectedDuration).Abs() <= maxDurationError
	})
	if !isComplete {
		return fmt.Errorf("rendered streams are %+v, expected h264 and aac of %s", probe.Streams, expectedDuration)
	}
	return nil
}
