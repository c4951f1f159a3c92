package app

// recordingServices holds what other areas use of this one.
type recordingServices struct{}

func (a *App) wireRecording() error { return nil }
