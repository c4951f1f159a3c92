package realtime

import (
	"klasno/server/internal/room/board"
	"klasno/server/internal/room/poll"
	"klasno/server/internal/room/sharedvideo"
)

var (
	drawingRateLimit = RateLimit{Burst: 40, PerSecond: 20}
	// boardSyncRateLimit lets a fast connection load the largest board without a pause.
	boardSyncRateLimit = RateLimit{Burst: 100, PerSecond: 5}
)

// NewStageRoutes routes the board, polls and the shared video.
func NewStageRoutes(boards *board.Service, polls *poll.Service, videos *sharedvideo.Service) []Route {
	return []Route{
		NewCommand("board:stroke", drawingRateLimit, boards.AddStroke),
		NewCommand("board:draft", drawingRateLimit, boards.RelayDraft),
		NewCommand("board:erase", drawingRateLimit, boards.EraseStrokes),
		NewCommand("board:clear", defaultRateLimit, boards.Clear),
		NewCommand("board:open", defaultRateLimit, boards.SetOpen),
		NewQuery("board:sync", boardSyncRateLimit, boards.ListChanges),
		NewCommand("poll:open", defaultRateLimit, polls.Open),
		NewQuery("poll:vote", defaultRateLimit, polls.CastVote),
		NewCommand("poll:close", defaultRateLimit, polls.Close),
		NewCommand("video:start", defaultRateLimit, videos.Start),
		NewCommand("video:state", defaultRateLimit, videos.SetState),
		NewCommand("video:stop", defaultRateLimit, videos.Stop),
	}
}
