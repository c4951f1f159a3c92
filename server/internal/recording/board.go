package recording

import (
	"context"

	"github.com/google/uuid"

	"klasno/server/internal/api"
	"klasno/server/internal/auth"
	"klasno/server/internal/room/board"
)

// GetBoard returns the strokes of the main board with their times in the video.
func (l *Library) GetBoard(ctx context.Context, principal auth.Principal, id uuid.UUID) (api.RecordingBoard, error) {
	replay := api.RecordingBoard{Strokes: []api.ReplayedStroke{}}
	row, err := l.getViewable(ctx, principal, id)
	if err != nil || row.Status != api.RecordingStatusReady {
		return replay, err
	}
	start, end := row.CreatedAt, row.CreatedAt.Add(row.getDuration())
	history, err := board.ListHistory(ctx, l.db, row.LessonID, start, end)
	for _, entry := range history {
		stroke := api.ReplayedStroke{Stroke: entry.Stroke, AddedAtSec: max(entry.CreatedAt.Sub(start).Seconds(), 0)}
		if entry.DeletedAt != nil && !entry.DeletedAt.After(end) {
			stroke.DeletedAtSec = new(entry.DeletedAt.Sub(start).Seconds())
		}
		replay.Strokes = append(replay.Strokes, stroke)
	}
	return replay, err
}
