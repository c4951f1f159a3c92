package apptest

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"klasno/server/internal/api"
	"klasno/server/internal/recording"
)

// replayPeriod is when a stroke is visible. deletedAtSec is 0 if it stays until the end.
type replayPeriod struct{ addedAtSec, deletedAtSec float64 }

func drawForReplay(author *client) {
	author.emit("board:stroke", api.BoardStrokeCommand{
		RoomID: author.snapshot.RoomID, SpaceID: author.snapshot.SpaceID, ID: uuid.New(),
		Tool: api.BoardToolPen, Color: api.BoardColorBlue, Size: 1, Points: []float64{0.1, 0.1, 0.5, 0.5},
	}).requireOK()
}

func clearForReplay(f *lessonFixture) {
	f.host.emit("board:clear", map[string]any{"roomId": f.ID, "spaceId": f.ID}).requireOK()
}

func listReplayPeriods(viewer *actor, stored recording.Recording) []replayPeriod {
	var periods []replayPeriod
	for _, stroke := range decode[api.RecordingBoard](viewer.get("/recordings/" + stored.ID.String() + "/board")).Strokes {
		period := replayPeriod{addedAtSec: stroke.AddedAtSec}
		if stroke.DeletedAtSec != nil {
			period.deletedAtSec = *stroke.DeletedAtSec
		}
		periods = append(periods, period)
	}
	return periods
}

func TestRecordingBoardGivesTimesRelativeToVideo(t *testing.T) {
	h := startHarness(t)
	f := h.startLesson(0)
	stored := h.createReadyRecording(f)

	h.clock.Advance(1500 * time.Millisecond)
	drawForReplay(f.host)
	h.clock.Advance(10 * time.Second)
	clearForReplay(f)

	assert.Equal(t, []replayPeriod{{addedAtSec: 1.5, deletedAtSec: 11.5}}, listReplayPeriods(f.teacher, stored))
}

func TestRecordingBoardStartsWithWhatWasStillDrawn(t *testing.T) {
	h := startHarness(t)
	f := h.startLesson(0)
	drawForReplay(f.host)
	clearForReplay(f)
	drawForReplay(f.host)
	h.clock.Advance(time.Minute)

	assert.Equal(t, []replayPeriod{{addedAtSec: 0}}, listReplayPeriods(f.teacher, h.createReadyRecording(f)))
}

func TestRecordingBoardOmitsChangesAfterTheEnd(t *testing.T) {
	h := startHarness(t)
	f := h.startLesson(0)
	stored := h.createReadyRecording(f)
	drawForReplay(f.host)

	h.clock.Advance(11 * time.Minute)
	clearForReplay(f)
	drawForReplay(f.host)

	assert.Equal(t, []replayPeriod{{addedAtSec: 0}}, listReplayPeriods(f.teacher, stored))
}

func TestRecordingBoardOmitsGroupBoards(t *testing.T) {
	h := startHarness(t)
	f := h.startLesson(2)
	stored := h.createReadyRecording(f)

	f.startGroups(f.clients)
	drawForReplay(f.clients[0])

	assert.Empty(t, listReplayPeriods(f.teacher, stored))
}
