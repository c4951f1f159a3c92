// Package jobs runs scheduled work with cron.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"
)

// Job is scheduled work. Run must be safe to repeat and to interrupt.
type Job struct {
	Name string
	// Schedule is a cron expression in the school's time zone, or "@every <duration>".
	Schedule string
	Run      func(context.Context) error
}

// Run runs jobs on their schedules until ctx ends, then waits for those in progress. A job that is
// still running when it is due again skips that run.
func Run(ctx context.Context, location *time.Location, jobs []Job) error {
	panicLogger := cron.PrintfLogger(slog.NewLogLogger(slog.Default().Handler(), slog.LevelError))
	scheduler := cron.New(cron.WithLocation(location),
		cron.WithChain(cron.SkipIfStillRunning(cron.DiscardLogger), cron.Recover(panicLogger)))
	for _, job := range jobs {
		_, err := scheduler.AddFunc(job.Schedule, func() {
			if err := job.Run(ctx); err != nil && ctx.Err() == nil {
				slog.ErrorContext(ctx, "job failed", "job", job.Name, "error", err)
			}
		})
		if err != nil {
			return fmt.Errorf("schedule job %s: %w", job.Name, err)
		}
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
	return nil
}
