// Package capture writes a room's media packets to segment files without decoding them.
package capture

import (
	"errors"
	"fmt"
	"os"
	"slices"
	"sync"
	"time"

	"klasno/server/internal/recording/segment"
)

// Capture owns the segments of one recording. It is safe for concurrent use.
type Capture struct {
	directory string

	mutex        sync.Mutex
	clock        *segment.Writer
	tracks       []*Track
	sourceIDs    []string
	segmentCount int
	isClosed     bool
}

// Create starts a capture in directory, which it creates.
func Create(directory string) (*Capture, error) {
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return nil, fmt.Errorf("create capture directory: %w", err)
	}
	clock, err := segment.Create(directory, 0, 0, segment.KindClock)
	if err != nil {
		return nil, err
	}
	return &Capture{directory: directory, clock: clock}, nil
}

// OpenTrack starts a segment. Tracks with the same sourceID come from one connection of one
// device, and are synchronized with each other.
func (c *Capture) OpenTrack(sourceID string, kind segment.Kind) (*Track, error) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.isClosed {
		return nil, os.ErrClosed
	}
	if !slices.Contains(c.sourceIDs, sourceID) {
		c.sourceIDs = append(c.sourceIDs, sourceID)
	}
	c.segmentCount++
	writer, err := segment.Create(c.directory, c.segmentCount, slices.Index(c.sourceIDs, sourceID), kind)
	if err != nil {
		return nil, err
	}
	track := newTrack(writer, kind)
	c.tracks = append(c.tracks, track)
	return track, nil
}

// Flush makes everything received until elapsed survive the end of the process.
func (c *Capture) Flush(elapsed time.Duration) error {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.flushSegments(elapsed)
}

func (c *Capture) flushSegments(elapsed time.Duration) error {
	c.clock.WriteHeartbeat(elapsed)
	flushErr := c.clock.Flush()
	c.tracks = slices.DeleteFunc(c.tracks, func(track *Track) bool {
		isClosed, err := track.flushSegment(elapsed)
		flushErr = errors.Join(flushErr, err)
		return isClosed
	})
	return flushErr
}

// Close ends the capture at elapsed and closes every track.
func (c *Capture) Close(elapsed time.Duration) error {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.isClosed = true
	for _, track := range c.tracks {
		track.Close()
	}
	return errors.Join(c.flushSegments(elapsed), c.clock.Close())
}
