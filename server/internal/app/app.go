// Package app constructs the server's services and wires them to its transports.
package app

import (
	"context"
	"net/http"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"klasno/server/internal/config"
	"klasno/server/internal/httpapi"
	"klasno/server/internal/jobs"
	"klasno/server/internal/realtime"
	"klasno/server/internal/room"
)

// App is the wired server. Constructing it starts nothing, so operator commands use its services too.
type App struct {
	Config *config.Config
	DB     *gorm.DB
	Clock  clockwork.Clock

	coreServices
	schoolServices
	recordingServices
	homeworkServices
	consultationServices

	// The wire methods add to these.
	handlers httpapi.Handlers
	routes   []realtime.Route
	hooks    room.Hooks
	jobs     []jobs.Job
	// workers run from the start of Serve until their context ends. An error stops the server.
	workers []func(context.Context) error

	router http.Handler
}

// New wires every feature on a migrated database.
func New(settings *config.Config, db *gorm.DB, clock clockwork.Clock) (*App, error) {
	a := &App{Config: settings, DB: db, Clock: clock}
	a.wireCore()
	// Each area may use the services of those before it.
	for _, wire := range []func() error{a.wireRecording, a.wireStage, a.wireHomework, a.wireSchool, a.wireConsultation} {
		if err := wire(); err != nil {
			return nil, err
		}
	}
	socketHandler, err := a.Events.NewHandler(a.routes, a.Lifecycle.HandleDisconnect)
	if err != nil {
		return nil, err
	}
	if a.router, err = httpapi.NewRouter(settings, a.Sessions, a.handlers, socketHandler); err != nil {
		return nil, err
	}
	return a, nil
}

// ListJobs returns the scheduled jobs.
func (a *App) ListJobs() []jobs.Job { return a.jobs }
