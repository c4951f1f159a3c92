package app

// consultationServices holds what other areas use of this one.
type consultationServices struct{}

func (a *App) wireConsultation() error { return nil }
