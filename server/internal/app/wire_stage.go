package app

import (
	"context"

	"github.com/google/uuid"

	"klasno/server/internal/realtime"
	"klasno/server/internal/room/board"
	"klasno/server/internal/room/poll"
	"klasno/server/internal/room/sharedvideo"
)

// wireStage wires the board, polls and the shared video.
func (a *App) wireStage() error {
	boards := board.NewService(a.DB, a.Clock, a.Rooms)
	polls := poll.NewService(a.DB, a.Clock, a.Rooms)
	videos := sharedvideo.NewService(sharedvideo.Dependencies{
		DB:      a.DB,
		Clock:   a.Clock,
		Rooms:   a.Rooms,
		MuteAll: a.Moderation.MuteAll,
		GetRecording: func(ctx context.Context, roomID, recordingID uuid.UUID) (sharedvideo.Recording, error) {
			recording, err := a.Recordings.GetShareable(ctx, roomID, recordingID)
			return sharedvideo.Recording{Title: recording.Title, PlaybackURL: recording.PlaybackURL}, err
		},
	})

	a.hooks.AddToSnapshot = append(a.hooks.AddToSnapshot, boards.AddToSnapshot, polls.AddToSnapshot, videos.AddToSnapshot)
	a.hooks.BeforeGroupsStart = append(a.hooks.BeforeGroupsStart, polls.CloseOpenPoll, videos.Pause)
	a.routes = append(a.routes, realtime.NewStageRoutes(boards, polls, videos)...)
	return nil
}
