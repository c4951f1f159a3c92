package main

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"math/rand/v2"
	"os"
	"path/filepath"
	"time"

	"github.com/livekit/protocol/livekit"
	lksdk "github.com/livekit/server-sdk-go/v2"
	"github.com/livekit/server-sdk-go/v2/pkg/oggreader"
	"github.com/pion/webrtc/v4"
	"github.com/pion/webrtc/v4/pkg/media"
	"github.com/pion/webrtc/v4/pkg/media/ivfreader"
)

const (
	portraitCount      = 6
	frameDuration      = time.Second / 15
	opusPacketDuration = 20 * time.Millisecond
	// speechLevel is in -dBov, loud enough for the media server's speaker detection.
	speechLevel = 20
)

var videoLayers = []struct {
	quality       livekit.VideoQuality
	width, height uint32
}{
	{livekit.VideoQuality_LOW, 320, 180},
	{livekit.VideoQuality_MEDIUM, 640, 360},
}

// clipLibrary holds the samples of every clip in memory, shared by all participants.
type clipLibrary struct {
	voice []media.Sample
	// videos is keyed by portrait number. Its values are indexed like videoLayers.
	videos map[int][][]media.Sample
}

func loadClips(directory string) (*clipLibrary, error) {
	voice, err := readSamples(filepath.Join(directory, "voice.ogg"), webrtc.MimeTypeOpus)
	if err != nil {
		return nil, err
	}
	clips := &clipLibrary{voice: voice, videos: map[int][][]media.Sample{}}
	for portrait := 1; portrait <= portraitCount; portrait++ {
		for _, layer := range videoLayers {
			path := filepath.Join(directory, fmt.Sprintf("portrait-%d-%dp.ivf", portrait, layer.height))
			samples, err := readSamples(path, webrtc.MimeTypeVP8)
			if err != nil {
				return nil, err
			}
			clips.videos[portrait] = append(clips.videos[portrait], samples)
		}
	}
	return clips, nil
}

func (c *clipLibrary) newVoiceTrack() (*lksdk.LocalTrack, error) {
	return newLoopedTrack(webrtc.MimeTypeOpus, c.voice)
}

func (c *clipLibrary) newCameraTracks(portrait int) ([]*lksdk.LocalTrack, error) {
	var tracks []*lksdk.LocalTrack
	simulcastID := fmt.Sprint("camera-", rand.Uint64())
	for index, layer := range videoLayers {
		description := &livekit.VideoLayer{Quality: layer.quality, Width: layer.width, Height: layer.height}
		track, err := newLoopedTrack(webrtc.MimeTypeVP8, c.videos[portrait][index], lksdk.WithSimulcast(simulcastID, description))
		if err != nil {
			return nil, err
		}
		tracks = append(tracks, track)
	}
	return tracks, nil
}

func newLoopedTrack(mimeType string, samples []media.Sample, options ...lksdk.LocalTrackOptions) (*lksdk.LocalTrack, error) {
	track, err := lksdk.NewLocalTrack(webrtc.RTPCodecCapability{MimeType: mimeType}, options...)
	if err != nil {
		return nil, err
	}
	return track, track.StartWrite(&sampleLoop{samples: samples}, nil)
}

// sampleLoop provides the same samples again and again.
type sampleLoop struct {
	lksdk.BaseSampleProvider
	samples []media.Sample
	index   int
}

func (l *sampleLoop) NextSample(context.Context) (media.Sample, error) {
	sample := l.samples[l.index]
	l.index = (l.index + 1) % len(l.samples)
	return sample, nil
}

func (*sampleLoop) CurrentAudioLevel() uint8 { return speechLevel }

func readSamples(path, mimeType string) ([]media.Sample, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	readSample, err := newSampleReader(bytes.NewReader(content), mimeType)
	var samples []media.Sample
	for err == nil {
		var sample media.Sample
		if sample, err = readSample(); err == nil {
			samples = append(samples, sample)
		}
	}
	if !errors.Is(err, io.EOF) || len(samples) == 0 {
		return nil, fmt.Errorf("read %s: %w", path, err)
	}
	return samples, nil
}

func newSampleReader(file io.Reader, mimeType string) (func() (media.Sample, error), error) {
	if mimeType == webrtc.MimeTypeOpus {
		reader, _, err := oggreader.NewOggReader(file)
		return func() (media.Sample, error) {
			packet, err := reader.ReadPacket()
			return media.Sample{Data: bytes.Clone(packet), Duration: opusPacketDuration}, err
		}, err
	}
	reader, _, err := ivfreader.NewWith(file)
	return func() (media.Sample, error) {
		frame, _, err := reader.ParseNextFrame()
		return media.Sample{Data: frame, Duration: frameDuration}, err
	}, err
}
