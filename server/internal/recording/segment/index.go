package segment

import (
	"bufio"
	"encoding/binary"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"time"
)

// Frame locates one frame's payload in its segment.
type Frame struct {
	Arrival time.Duration
	// MediaTime is the unwrapped RTP timestamp. Its origin is arbitrary.
	MediaTime   time.Duration
	FileOffset  int64
	PayloadSize uint32
}

// SenderReport maps a MediaTime to the sender's wall clock.
type SenderReport struct {
	Arrival    time.Duration
	MediaTime  time.Duration
	SenderTime time.Duration
}

// Index describes a segment without holding its payloads.
type Index struct {
	Path         string
	Kind         Kind
	SourceNumber int
	Frames       []Frame
	Reports      []SenderReport
	LastArrival  time.Duration
}

// ReadIndexes reads every segment of directory in creation order.
func ReadIndexes(directory string) ([]Index, error) {
	entries, err := os.ReadDir(directory)
	if err != nil {
		return nil, fmt.Errorf("list segments: %w", err)
	}
	var indexes []Index
	for _, entry := range entries {
		name, isSegment := strings.CutSuffix(entry.Name(), fileExtension)
		if !isSegment {
			continue
		}
		index := Index{Path: filepath.Join(directory, entry.Name())}
		if _, err := fmt.Sscanf(name, "%d-%d-%s", new(int), &index.SourceNumber, &index.Kind); err != nil {
			return nil, fmt.Errorf("parse segment name %q: %w", entry.Name(), err)
		}
		if err := index.readRecords(); err != nil {
			return nil, fmt.Errorf("read segment %q: %w", entry.Name(), err)
		}
		indexes = append(indexes, index)
	}
	return indexes, nil
}

func (index *Index) readRecords() error {
	file, err := os.Open(index.Path)
	if err != nil {
		return err
	}
	defer func() { _ = file.Close() }()

	reader := bufio.NewReaderSize(file, 64<<10)
	var payload []byte
	var fileOffset, rtpTicks int64
	for {
		var header recordHeader
		header, payload, err = readRecord(reader, payload)
		if errors.Is(err, io.EOF) || errors.Is(err, io.ErrUnexpectedEOF) {
			return nil
		}
		if err != nil {
			return err
		}
		// The signed 32-bit difference unwraps the timestamp.
		rtpTicks += int64(int32(header.RTPTimestamp - uint32(rtpTicks)))
		mediaTime := time.Duration(float64(rtpTicks) / float64(index.Kind.ClockRate()) * float64(time.Second))
		fileOffset += int64(headerSize)
		switch {
		case header.Type == recordFrame:
			index.Frames = append(index.Frames, Frame{header.Arrival, mediaTime, fileOffset, header.PayloadSize})
		case header.Type == recordSenderReport && len(payload) == 8:
			senderTime := convertNTPTime(binary.LittleEndian.Uint64(payload))
			index.Reports = append(index.Reports, SenderReport{header.Arrival, mediaTime, senderTime})
		}
		fileOffset += int64(len(payload))
		index.LastArrival = max(index.LastArrival, header.Arrival)
	}
}

// readRecord reuses buffer for the payload. It returns io.ErrUnexpectedEOF for the truncated or
// zero-filled tail that a crash or power cut leaves.
func readRecord(reader io.Reader, buffer []byte) (recordHeader, []byte, error) {
	var header recordHeader
	if err := binary.Read(reader, binary.LittleEndian, &header); err != nil {
		return header, nil, err
	}
	if header.Type < recordFrame || header.Type > recordHeartbeat || header.PayloadSize > maxPayloadSize {
		return header, nil, io.ErrUnexpectedEOF
	}
	payload := slices.Grow(buffer[:0], int(header.PayloadSize))[:header.PayloadSize]
	_, err := io.ReadFull(reader, payload)
	return header, payload, err
}

// convertNTPTime converts 32.32 fixed-point seconds to the time since the NTP epoch.
func convertNTPTime(ntpTime uint64) time.Duration {
	seconds, fraction := ntpTime>>32, ntpTime&0xffffffff
	return time.Duration(seconds)*time.Second + time.Duration(fraction*uint64(time.Second)>>32)
}

// ReadPayload reads frame's payload from the open segment file.
func ReadPayload(file io.ReaderAt, frame Frame) ([]byte, error) {
	payload := make([]byte, frame.PayloadSize)
	if _, err := file.ReadAt(payload, frame.FileOffset); err != nil {
		return nil, fmt.Errorf("read frame at offset %d: %w", frame.FileOffset, err)
	}
	return payload, nil
}
