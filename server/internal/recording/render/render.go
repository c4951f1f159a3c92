// Package render turns a capture's segments into an MP4 file and a thumbnail with ffmpeg.
package render

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"os/exec"
	"path/filepath"
	"time"

	"klasno/server/internal/recording/segment"
)

// The files that Render creates.
const (
	VideoFileName     = "video.mp4"
	ThumbnailFileName = "thumbnail.jpg"
)

const minDuration = time.Second

// Renderer runs ffmpeg and ffprobe, given as paths or as names on PATH.
type Renderer struct {
	FFmpegPath  string
	FFprobePath string
	// Niceness lowers their scheduling priority, from 0 to 19.
	Niceness int
}

// CheckPrograms returns an error that names ffmpeg or ffprobe if it cannot be executed.
func (r Renderer) CheckPrograms() error {
	_, ffmpegErr := exec.LookPath(r.FFmpegPath)
	_, ffprobeErr := exec.LookPath(r.FFprobePath)
	return errors.Join(ffmpegErr, ffprobeErr)
}

// Video describes a rendered file.
type Video struct {
	Duration time.Duration
	Size     segment.Size
}

// Render writes a verified video and its thumbnail to outputDirectory.
// It changes no segment, so it can be repeated after an interruption.
func (r Renderer) Render(ctx context.Context, segmentDirectory, outputDirectory string) (Video, error) {
	indexes, err := segment.ReadIndexes(segmentDirectory)
	if err != nil {
		return Video{}, err
	}
	duration := minDuration
	for _, index := range indexes {
		duration = max(duration, index.LastArrival)
	}

	workDirectory, err := createWorkDirectory(filepath.Join(segmentDirectory, "work"))
	if err != nil {
		return Video{}, fmt.Errorf("create work directory: %w", err)
	}
	defer func() { _ = os.RemoveAll(filepath.Dir(workDirectory)) }()

	streams, summary, err := writeStreams(workDirectory, buildTimeline(indexes), duration)
	if err != nil {
		return Video{}, fmt.Errorf("write streams: %w", err)
	}
	video := Video{Duration: duration, Size: summary.getOutputSize()}
	videoPath := filepath.Join(workDirectory, VideoFileName)
	if err := r.runFFmpeg(ctx, buildEncodeArguments(streams, video, videoPath)); err != nil {
		return Video{}, err
	}
	if err := r.verifyVideo(ctx, videoPath, duration); err != nil {
		return Video{}, err
	}
	thumbnailPosition := max(min(summary.thumbnailPosition, duration-maxDurationError), 0)
	thumbnailPath := filepath.Join(workDirectory, ThumbnailFileName)
	if err := r.runFFmpeg(ctx, buildThumbnailArguments(videoPath, thumbnailPosition, thumbnailPath)); err != nil {
		return Video{}, err
	}
	return video, errors.Join(moveFile(thumbnailPath, outputDirectory), moveFile(videoPath, outputDirectory))
}

// createWorkDirectory empties parent and returns a new absolute path in it. The name is unique
// because the ffmpeg of a killed server may still be writing to the previous one.
func createWorkDirectory(parent string) (string, error) {
	parent, err := filepath.Abs(parent)
	if err != nil {
		return "", err
	}
	if err := errors.Join(os.RemoveAll(parent), os.Mkdir(parent, 0o700)); err != nil {
		return "", err
	}
	return os.MkdirTemp(parent, "")
}

// streamFiles are ffmpeg's inputs. All of them start at the beginning of the recording.
type streamFiles struct {
	videoPath  string
	audioPaths []string
}

func writeStreams(directory string, clips map[segment.Kind][]clip, duration time.Duration) (streamFiles, videoSummary, error) {
	streams := streamFiles{videoPath: filepath.Join(directory, "video.ivf")}
	var summary videoSummary
	err := writeFile(streams.videoPath, func(output io.Writer) (err error) {
		summary, err = writeVideoStream(output, clips[segment.KindVideo], duration)
		return err
	})
	for index, stream := range groupIntoStreams(clips[segment.KindAudio]) {
		path := filepath.Join(directory, fmt.Sprintf("audio-%d.ogg", index))
		streams.audioPaths = append(streams.audioPaths, path)
		err = errors.Join(err, writeFile(path, func(output io.Writer) error { return writeAudioStream(output, stream) }))
	}
	return streams, summary, err
}

func writeFile(path string, writeContent func(io.Writer) error) error {
	file, err := os.Create(path)
	if err != nil {
		return err
	}
	buffer := bufio.NewWriterSize(file, 64<<10)
	return errors.Join(writeContent(buffer), buffer.Flush(), file.Close())
}

// moveFile syncs the file first, because the caller deletes the segments that it was made from.
func moveFile(path, directory string) error {
	file, err := os.OpenFile(path, os.O_WRONLY, 0)
	if err != nil {
		return err
	}
	if err := errors.Join(file.Sync(), file.Close()); err != nil {
		return err
	}
	return os.Rename(path, filepath.Join(directory, filepath.Base(path)))
}
