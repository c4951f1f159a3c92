package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus/promhttp"
	"golang.org/x/sync/errgroup"

	"klasno/server/internal/jobs"
	"klasno/server/internal/postgres"
)

const (
	readHeaderTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 10 * time.Second
)

// Serve runs the API on listener, with its jobs and workers, until ctx ends. It returns
// postgres.ErrAnotherInstance if another server is using the database.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	defer func() { _ = listener.Close() }()
	instanceLock, err := postgres.AcquireInstanceLock(ctx, a.Config.DatabaseURL)
	if err != nil {
		return err
	}
	defer instanceLock.Release()
	if err := a.Lifecycle.RestoreRooms(ctx); err != nil {
		return fmt.Errorf("restore rooms: %w", err)
	}

	tasks, ctx := errgroup.WithContext(ctx)
	tasks.Go(func() error { return instanceLock.Hold(ctx) })
	tasks.Go(func() error { return jobs.Run(ctx, &a.Config.SchoolTimeZone, a.jobs) })
	for _, worker := range a.workers {
		tasks.Go(func() error { return worker(ctx) })
	}
	if a.Config.MetricsAddress != "" {
		tasks.Go(func() error { return serveMetrics(ctx, a.Config.MetricsAddress) })
	}
	tasks.Go(func() error {
		// http.Server.Shutdown does not close sockets.
		defer a.Events.Close()
		return serveHTTP(ctx, listener, a.router)
	})
	slog.InfoContext(ctx, "listening", "address", listener.Addr().String())
	return tasks.Wait()
}

func serveMetrics(ctx context.Context, address string) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
	}
	router := http.NewServeMux()
	router.Handle("GET /metrics", promhttp.Handler())
	return serveHTTP(ctx, listener, router)
}

// serveHTTP serves until ctx ends, then gives requests in progress shutdownTimeout to finish.
func serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{Handler: handler, ReadHeaderTimeout: readHeaderTimeout, IdleTimeout: idleTimeout}
	failures := make(chan error, 1)
	go func() { failures <- server.Serve(listener) }()
	select {
	case err := <-failures:
		return err
	case <-ctx.Done():
	}
	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownContext); !errors.Is(err, context.DeadlineExceeded) {
		return err
	}
	return server.Close()
}
