package httpapi

import (
	"context"
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"

	"klasno/server/internal/auth"
	"klasno/server/internal/recording"
)

// RecordingHandlers serves the recording operations.
type RecordingHandlers struct {
	Recordings *recording.Library
}

func (h RecordingHandlers) ListRecordings(ctx context.Context, request ListRecordingsRequestObject) (ListRecordingsResponseObject, error) {
	page, err := h.Recordings.ListRecordings(ctx, auth.GetPrincipal(ctx), request.Params)
	return ListRecordings200JSONResponse(page), err
}

func (h RecordingHandlers) GetRecording(ctx context.Context, request GetRecordingRequestObject) (GetRecordingResponseObject, error) {
	detail, err := h.Recordings.GetRecording(ctx, auth.GetPrincipal(ctx), request.ID)
	return GetRecording200JSONResponse(detail), err
}

func (h RecordingHandlers) GetRecordingBoard(ctx context.Context, request GetRecordingBoardRequestObject) (GetRecordingBoardResponseObject, error) {
	replay, err := h.Recordings.GetBoard(ctx, auth.GetPrincipal(ctx), request.ID)
	return GetRecordingBoard200JSONResponse(replay), err
}

func (h RecordingHandlers) SaveRecordingProgress(ctx context.Context, request SaveRecordingProgressRequestObject) (SaveRecordingProgressResponseObject, error) {
	return SaveRecordingProgress204Response{}, h.Recordings.SaveProgress(ctx, auth.GetPrincipal(ctx), request.ID, request.Body.PositionSec)
}

func (h RecordingHandlers) registerRawRoutes(router gin.IRouter) {
	router.GET("/playback/:playbackId/:file", h.servePlaybackFile)
}

func (h RecordingHandlers) servePlaybackFile(c *gin.Context) {
	request := recording.PlaybackRequest{
		PlaybackID: c.Param("playbackId"), FileName: c.Param("file"), Expires: c.Query("expires"), Signature: c.Query("signature"),
	}
	file, contentType, err := h.Recordings.OpenPlaybackFile(request)
	if err != nil {
		writeError(c, err)
		return
	}
	defer func() { _ = file.Close() }()
	c.Header("Content-Type", contentType)
	c.Header("Cache-Control", "private, max-age=3600")
	// A rendered file never changes, so its ID can validate If-Range.
	c.Header("ETag", strconv.Quote(request.PlaybackID))
	http.ServeContent(c.Writer, c.Request, "", time.Time{}, file)
}
