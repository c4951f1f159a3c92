package app

// stageServices holds what other areas use of this one.
type stageServices struct{}

func (a *App) wireStage() error { return nil }
