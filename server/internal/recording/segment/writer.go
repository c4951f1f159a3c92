package segment

import (
	"bufio"
	"encoding/binary"
	"errors"
	"fmt"
	"os"
	"path/filepath"
	"time"
)

// Writer appends records to a segment. It is not safe for concurrent use. After a failed write,
// Flush and Close return that error.
type Writer struct {
	file   *os.File
	buffer *bufio.Writer
}

// Create starts a segment in directory. Segments with the same sourceNumber share a sender clock.
func Create(directory string, segmentNumber, sourceNumber int, kind Kind) (*Writer, error) {
	name := fmt.Sprintf("%06d-%d-%s%s", segmentNumber, sourceNumber, kind, fileExtension)
	file, err := os.OpenFile(filepath.Join(directory, name), os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return nil, fmt.Errorf("create segment: %w", err)
	}
	return &Writer{file: file, buffer: bufio.NewWriter(file)}, nil
}

// WriteFrame appends one complete VP8 frame or Opus packet.
func (w *Writer) WriteFrame(arrival time.Duration, rtpTimestamp uint32, payload []byte) {
	w.writeRecord(recordFrame, arrival, rtpTimestamp, payload)
}

// WriteSenderReport appends the sender's NTP time for rtpTimestamp.
func (w *Writer) WriteSenderReport(arrival time.Duration, rtpTimestamp uint32, ntpTime uint64) {
	w.writeRecord(recordSenderReport, arrival, rtpTimestamp, binary.LittleEndian.AppendUint64(nil, ntpTime))
}

// WriteHeartbeat records that the capture was running at elapsed.
func (w *Writer) WriteHeartbeat(elapsed time.Duration) {
	w.writeRecord(recordHeartbeat, elapsed, 0, nil)
}

func (w *Writer) writeRecord(kind recordType, arrival time.Duration, rtpTimestamp uint32, payload []byte) {
	header := recordHeader{Type: kind, Arrival: arrival, RTPTimestamp: rtpTimestamp, PayloadSize: uint32(len(payload))}
	// bufio.Writer keeps its first error for Flush.
	_ = binary.Write(w.buffer, binary.LittleEndian, header)
	_, _ = w.buffer.Write(payload)
}

// Flush hands the buffered records to the operating system.
func (w *Writer) Flush() error {
	return w.buffer.Flush()
}

// Close flushes and closes the segment.
func (w *Writer) Close() error {
	return errors.Join(w.buffer.Flush(), w.file.Close())
}
