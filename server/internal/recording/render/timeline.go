package render

import (
	"cmp"
	"math"
	"slices"
	"sort"
	"time"

	"klasno/server/internal/recording/segment"
)

const (
	// A larger rise in network delay between two frames may be a paused RTP clock.
	maxDelayIncrease = 300 * time.Millisecond
	// A larger fall is a jump in the RTP clock.
	maxDelayDecrease = 2 * time.Second
	// A sender report that moves a frame further from its arrival-based time is not trusted.
	maxReportCorrection = time.Second
)

// timedFrame is a frame and its position in the recording.
type timedFrame struct {
	segment.Frame
	position time.Duration
}

// clip is a sequence of frames from one segment.
type clip struct {
	path   string
	frames []timedFrame
}

func (c clip) getStart() time.Duration { return c.frames[0].position }
func (c clip) getEnd() time.Duration   { return c.frames[len(c.frames)-1].position }

func sortClips(clips []clip) {
	slices.SortStableFunc(clips, func(a, b clip) int { return cmp.Compare(a.getStart(), b.getStart()) })
}

// continuousRange is a part of a segment in which the RTP clock runs without a pause or jump.
type continuousRange struct {
	frames  []segment.Frame
	reports []segment.SenderReport
}

// buildTimeline positions every frame and returns one clip per non-empty segment, by kind.
//
// Sender reports convert RTP time to the sender's wall clock, which its audio and video share. One
// offset per sender, that of its least delayed frame, converts this to recording time, so neither
// a wrong phone clock nor unequal network delays separate the two. A range without a usable report
// is positioned by its own least delayed frame.
func buildTimeline(indexes []segment.Index) map[segment.Kind][]clip {
	rangesBySegment := make([][]continuousRange, len(indexes))
	senderOffsets := map[int]time.Duration{}
	for segmentIndex, index := range indexes {
		rangesBySegment[segmentIndex] = splitAtDiscontinuities(index)
		for _, frameRange := range rangesBySegment[segmentIndex] {
			if len(frameRange.reports) == 0 {
				continue
			}
			offset := frameRange.findMinimumOffset(frameRange.getSenderTime)
			if previous, exists := senderOffsets[index.SourceNumber]; !exists || offset < previous {
				senderOffsets[index.SourceNumber] = offset
			}
		}
	}

	clips := map[segment.Kind][]clip{}
	for segmentIndex, index := range indexes {
		frames := make([]timedFrame, 0, len(index.Frames))
		for _, frameRange := range rangesBySegment[segmentIndex] {
			if len(frameRange.reports) == 0 {
				// Most discontinuities are network stalls, across which a report stays valid.
				frameRange.reports = index.Reports
			}
			frames = frameRange.appendTimedFrames(frames, senderOffsets[index.SourceNumber])
		}
		if len(frames) > 0 {
			clips[index.Kind] = append(clips[index.Kind], clip{path: index.Path, frames: frames})
		}
	}
	return clips
}

func splitAtDiscontinuities(index segment.Index) []continuousRange {
	frames := index.Frames
	// A retransmitted frame arrives after its successor, which is not a discontinuity.
	for i := len(frames) - 2; i >= 0; i-- {
		frames[i].Arrival = min(frames[i].Arrival, frames[i+1].Arrival)
	}
	var ranges []continuousRange
	start := 0
	for end := 1; end <= len(frames); end++ {
		if end < len(frames) && isContinuous(frames[end-1], frames[end]) {
			continue
		}
		firstReport := countReportsBefore(index.Reports, frames[start].Arrival)
		endReport := countReportsBefore(index.Reports, frames[end-1].Arrival)
		ranges = append(ranges, continuousRange{frames[start:end], index.Reports[firstReport:endReport]})
		start = end
	}
	return ranges
}

func isContinuous(previous, next segment.Frame) bool {
	delayChange := (next.Arrival - previous.Arrival) - (next.MediaTime - previous.MediaTime)
	return delayChange <= maxDelayIncrease && delayChange >= -maxDelayDecrease
}

func countReportsBefore(reports []segment.SenderReport, arrival time.Duration) int {
	return sort.Search(len(reports), func(i int) bool { return reports[i].Arrival >= arrival })
}

// getSenderTime uses the latest report before frame, or the first one, which corrects clock drift.
func (r continuousRange) getSenderTime(frame segment.Frame) time.Duration {
	report := r.reports[max(countReportsBefore(r.reports, frame.Arrival)-1, 0)]
	return report.SenderTime + frame.MediaTime - report.MediaTime
}

func (r continuousRange) findMinimumOffset(getTime func(segment.Frame) time.Duration) time.Duration {
	offset := time.Duration(math.MaxInt64)
	for _, frame := range r.frames {
		offset = min(offset, frame.Arrival-getTime(frame))
	}
	return offset
}

func (r continuousRange) appendTimedFrames(frames []timedFrame, senderOffset time.Duration) []timedFrame {
	arrivalOffset := r.findMinimumOffset(func(frame segment.Frame) time.Duration { return frame.MediaTime })
	for _, frame := range r.frames {
		position := frame.MediaTime + arrivalOffset
		if len(r.reports) > 0 {
			if reported := r.getSenderTime(frame) + senderOffset; (reported - position).Abs() <= maxReportCorrection {
				position = reported
			}
		}
		frames = append(frames, timedFrame{Frame: frame, position: position})
	}
	return frames
}
