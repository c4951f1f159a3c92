package segment_test

import (
	"math"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klasno/server/internal/recording/segment"
)

const recordSize = 17 + len("opus")

func writeSegment(t *testing.T, directory string, rtpTimestamps ...uint32) string {
	writer, err := segment.Create(directory, 1, 0, segment.KindAudio)
	require.NoError(t, err)
	for _, rtpTimestamp := range rtpTimestamps {
		writer.WriteFrame(time.Second, rtpTimestamp, []byte("opus"))
	}
	require.NoError(t, writer.Close())
	return readIndex(t, directory).Path
}

func readIndex(t *testing.T, directory string) segment.Index {
	indexes, err := segment.ReadIndexes(directory)
	require.NoError(t, err)
	require.Len(t, indexes, 1)
	return indexes[0]
}

func TestKeepsCompleteRecordsOfSegmentTruncatedAtAnyByte(t *testing.T) {
	directory := t.TempDir()
	path := writeSegment(t, directory, 0, 960, 1920)

	for size := 3 * recordSize; size >= 0; size-- {
		require.NoError(t, os.Truncate(path, int64(size)))
		assert.Len(t, readIndex(t, directory).Frames, size/recordSize, "size %d", size)
	}
}

func TestIgnoresZeroFilledTailAfterPowerCut(t *testing.T) {
	directory := t.TempDir()
	require.NoError(t, os.Truncate(writeSegment(t, directory, 0, 960), 4096))

	assert.Len(t, readIndex(t, directory).Frames, 2)
}

func TestUnwrapsRTPTimestamp(t *testing.T) {
	directory := t.TempDir()
	writeSegment(t, directory, math.MaxUint32-479, 480)

	frames := readIndex(t, directory).Frames

	assert.Equal(t, 20*time.Millisecond, frames[1].MediaTime-frames[0].MediaTime)
}
