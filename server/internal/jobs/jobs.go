// Package jobs runs periodic background work on asynq. A job has no payload: it finds its work in
// PostgreSQL, so it is idempotent and nothing is lost while Redis is down.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
)

const (
	workerConcurrency = 4
	defaultJobTimeout = 30 * time.Minute
)

// Job is work that one of the workers runs once per Interval.
type Job struct {
	Name     string
	Interval time.Duration
	Run      func(ctx context.Context) error
}

// RunWorker schedules and processes jobs until ctx is done.
func RunWorker(ctx context.Context, redisURL string, jobs []Job) error {
	if redisURL == "" {
		return errors.New("REDIS_URL is required to run the worker")
	}
	redisOptions, err := asynq.ParseRedisURI(redisURL)
	if err != nil {
		return fmt.Errorf("parse REDIS_URL: %w", err)
	}

	scheduler := asynq.NewScheduler(redisOptions, &asynq.SchedulerOpts{LogLevel: asynq.WarnLevel})
	mux := asynq.NewServeMux()
	for _, job := range jobs {
		mux.HandleFunc(job.Name, newTaskHandler(job))
		// Unique drops the copies that the schedulers of other workers enqueue.
		task := asynq.NewTask(job.Name, nil, asynq.Unique(job.Interval), asynq.MaxRetry(0), asynq.Timeout(defaultJobTimeout))
		if _, err := scheduler.Register("@every "+job.Interval.String(), task); err != nil {
			return fmt.Errorf("schedule job %s: %w", job.Name, err)
		}
	}

	server := asynq.NewServer(redisOptions, asynq.Config{
		Concurrency: workerConcurrency,
		LogLevel:    asynq.WarnLevel,
		BaseContext: func() context.Context { return ctx },
	})
	if err := server.Start(mux); err != nil {
		return fmt.Errorf("start worker: %w", err)
	}
	defer server.Shutdown()
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start scheduler: %w", err)
	}
	defer scheduler.Shutdown()

	<-ctx.Done()
	return nil
}

// newTaskHandler logs a failure instead of returning it, because the next run is the retry.
func newTaskHandler(job Job) asynq.HandlerFunc {
	return func(ctx context.Context, _ *asynq.Task) error {
		if err := job.Run(ctx); err != nil && !errors.Is(err, context.Canceled) {
			slog.ErrorContext(ctx, "job failed", "job", job.Name, "error", err)
		}
		return nil
	}
}
