package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"runtime/debug"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"
	"github.com/spf13/cobra"

	"klasno/server/internal/app"
	"klasno/server/internal/config"
	"klasno/server/internal/postgres"
)

// defaultGCPercent trades memory for fewer collections, each of which scans the stacks of every
// socket's goroutines and delays their events.
const defaultGCPercent = 250

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Apply pending migrations and run the server",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			if os.Getenv("GOGC") == "" {
				debug.SetGCPercent(defaultGCPercent)
			}
			return withApp(command.Context(), func(ctx context.Context, application *app.App) error {
				listener, err := new(net.ListenConfig).Listen(ctx, "tcp", application.Config.ListenAddress)
				if err != nil {
					return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
				}
				return application.Serve(ctx, listener)
			})
		},
	}
}

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply pending migrations to the database at DATABASE_URL",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			databaseURL := os.Getenv("DATABASE_URL")
			if databaseURL == "" {
				return errors.New("DATABASE_URL is not set")
			}
			db, err := postgres.Open(databaseURL, 2)
			if err != nil {
				return err
			}
			defer postgres.Close(db)
			return postgres.Migrate(command.Context(), db)
		},
	}
}

// withApp reads the configuration, migrates the database and runs action on the wired services.
func withApp(ctx context.Context, action func(context.Context, *app.App) error) error {
	settings, err := config.Parse(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel})))
	db, err := postgres.Open(settings.DatabaseURL, settings.DatabasePoolSize)
	if err != nil {
		return err
	}
	defer postgres.Close(db)
	if err := postgres.Migrate(ctx, db); err != nil {
		return err
	}
	application, err := app.New(settings, db, clockwork.NewRealClock())
	if err != nil {
		return err
	}
	return action(ctx, application)
}
