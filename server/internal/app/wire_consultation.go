package app

import (
	"context"

	"klasno/server/internal/consultation"
	"klasno/server/internal/httpapi"
	"klasno/server/internal/jobs"
	"klasno/server/internal/mail"
)

type consultationServices struct {
	Consultations *consultation.Service
}

func (a *App) wireConsultation() error {
	a.Consultations = consultation.NewService(consultation.Dependencies{
		DB: a.DB, Clock: a.Clock, Events: a.Events, Sessions: a.Sessions, Rooms: a.Rooms, Lobby: a.Lobby,
		Outbox:   mail.NewOutbox(a.Clock),
		Links:    consultation.Links{PublicURL: a.Config.PublicURL, Secret: a.Config.TokenSecret},
		TimeZone: &a.Config.SchoolTimeZone,
	})
	a.hooks.GetMeeting = append(a.hooks.GetMeeting, a.Consultations.GetMeeting)
	a.handlers.ConsultationHandlers = httpapi.ConsultationHandlers{
		Consultations: a.Consultations, Lifecycle: a.Lifecycle, Apps: a.Config.Consultation,
	}
	a.jobs = append(a.jobs, jobs.Job{Name: "end-abandoned-consultations", Schedule: "@every 30s", Run: func(ctx context.Context) error {
		endedIDs, err := a.Consultations.EndAbandoned(ctx)
		if err != nil {
			return err
		}
		return a.Lifecycle.ApplyStatus(ctx, endedIDs...)
	}})
	return nil
}
