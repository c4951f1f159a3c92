package app

// schoolServices holds what other areas use of this one.
type schoolServices struct{}

func (a *App) wireSchool() error { return nil }
