package app

import (
	"klasno/server/internal/httpapi"
	"klasno/server/internal/realtime"
	"klasno/server/internal/recording"
)

// recordingServices holds what other areas use of this one.
type recordingServices struct {
	Recordings *recording.Library
}

func (a *App) wireRecording() error {
	a.Recordings = recording.NewLibrary(a.DB, a.Clock, a.Config)
	recorder := recording.NewRecorder(a.Recordings, recording.NewRenderQueue(a.Recordings, a.Events), a.Rooms)

	a.handlers.RecordingHandlers = httpapi.RecordingHandlers{Recordings: a.Recordings}
	a.routes = append(a.routes, realtime.NewRecordingRoute(recorder))
	a.hooks.AddToSnapshot = append(a.hooks.AddToSnapshot, recorder.AddToSnapshot)
	a.hooks.AfterClose = append(a.hooks.AfterClose, recorder.StopRecording)
	a.workers = append(a.workers, recorder.Run)
	return nil
}
