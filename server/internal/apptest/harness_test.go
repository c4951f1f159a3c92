package apptest

import (
	"context"
	"fmt"
	"log/slog"
	"maps"
	"net"
	"os"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"klasno/server/internal/app"
	"klasno/server/internal/config"
	"klasno/server/internal/jobs"
	"klasno/server/internal/media/mediatest"
	"klasno/server/internal/postgres/postgrestest"
)

const (
	waitTimeout  = time.Minute
	pollInterval = 10 * time.Millisecond
)

// startTime is 09:00 on a Monday in Kyiv.
var startTime = time.Date(2030, time.January, 14, 7, 0, 0, 0, time.UTC)

var (
	mediaServer *mediatest.Server
	databases   postgrestest.Pool
)

func TestMain(m *testing.M) {
	slog.SetDefault(slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelError})))
	var err error
	if mediaServer, err = mediatest.Start(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
	exitCode := m.Run()
	mediaServer.Stop()
	if err := databases.Close(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		exitCode = 1
	}
	os.Exit(exitCode)
}

// harness is a running server with its own database and a fake clock.
type harness struct {
	*app.App
	t           *testing.T
	clock       *clockwork.FakeClock
	url         string
	environment map[string]string
	stop        func()
}

// startHarness marks the test parallel and starts a server. overrides replace settings.
func startHarness(t *testing.T, overrides ...map[string]string) *harness {
	t.Parallel()
	return startSerialHarness(t, overrides...)
}

func startSerialHarness(t *testing.T, overrides ...map[string]string) *harness {
	h := &harness{t: t, clock: clockwork.NewFakeClockAt(startTime), environment: map[string]string{
		"DATABASE_URL":       databases.Acquire(t),
		"TOKEN_SECRET":       "a-test-secret-of-at-least-32-bytes",
		"ACCESS_TOKEN_TTL":   "2400h",
		"DATA_DIRECTORY":     t.TempDir(),
		"LIVEKIT_URL":        mediaServer.Settings.URL,
		"LIVEKIT_API_KEY":    mediaServer.Settings.APIKey,
		"LIVEKIT_API_SECRET": mediaServer.Settings.APISecret,
		"SMTP_URL":           "smtp://" + reserveAddress(t),
		"MAIL_FROM":          "Klasno <no-reply@school.example>",
		"SCHOOL_EMAIL":       "office@school.example",
	}}
	for _, override := range overrides {
		maps.Copy(h.environment, override)
	}
	h.start()
	return h
}

// reserveAddress returns a loopback address of the test's own that never answers.
func reserveAddress(t *testing.T) string {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	go func() {
		for connection, err := listener.Accept(); err == nil; connection, err = listener.Accept() {
			_ = connection.Close()
		}
	}()
	return listener.Addr().String()
}

func (h *harness) start() {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(h.t, err)
	h.url = "http://" + listener.Addr().String()
	h.environment["PUBLIC_URL"] = h.url
	settings, err := config.Parse(h.environment)
	require.NoError(h.t, err)
	application, err := app.New(settings, postgrestest.Connect(h.t, settings.DatabaseURL), h.clock)
	require.NoError(h.t, err)
	h.App = application

	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error, 1)
	go func() { result <- application.Serve(ctx, listener) }()
	h.stop = sync.OnceFunc(func() {
		httpClient.CloseIdleConnections()
		cancel()
		require.NoError(h.t, <-result)
	})
	h.t.Cleanup(h.stop)
	h.anonymous().get("/health").requireOK()
}

// restart replaces the server with a new one on the same database, files and clock.
func (h *harness) restart() {
	h.stop()
	h.start()
}

// runJob runs a scheduled job now.
func (h *harness) runJob(name string) {
	h.t.Helper()
	index := slices.IndexFunc(h.ListJobs(), func(job jobs.Job) bool { return job.Name == name })
	require.GreaterOrEqual(h.t, index, 0, "no job is named %s", name)
	require.NoError(h.t, h.ListJobs()[index].Run(h.t.Context()))
}

func (h *harness) waitUntil(description string, condition func() bool) {
	h.t.Helper()
	require.Eventually(h.t, condition, waitTimeout, pollInterval, description)
}
