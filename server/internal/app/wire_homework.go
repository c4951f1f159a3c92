package app

// homeworkServices holds what other areas use of this one.
type homeworkServices struct{}

func (a *App) wireHomework() error { return nil }
