package app

import (
	"klasno/server/internal/homework"
	"klasno/server/internal/httpapi"
	"klasno/server/internal/mentorchat"
	"klasno/server/internal/upload"
)

// homeworkServices holds what other areas use of this one.
type homeworkServices struct {
	Uploads *upload.Service
}

func (a *App) wireHomework() error {
	a.Uploads = upload.NewService(a.DB, a.Clock, a.Config.DataDirectory)
	a.handlers.HomeworkHandlers = httpapi.HomeworkHandlers{
		Homework:           homework.NewService(a.DB, a.Clock, a.Events, a.Uploads),
		Uploads:            a.Uploads,
		MentorChatHandlers: httpapi.MentorChatHandlers{MentorChat: mentorchat.NewService(a.DB, a.Clock, a.Events)},
	}
	return nil
}
