package jobs

import (
	"cmp"
	"context"
	"crypto/rand"
	"os"
	"testing"
	"time"
)

func TestWorkerRunsAScheduledJob(t *testing.T) {
	ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
	defer cancel()
	hasRun := make(chan struct{}, 1)
	job := Job{Name: "test:" + rand.Text(), Interval: time.Second, Run: func(context.Context) error {
		hasRun <- struct{}{}
		cancel()
		return nil
	}}

	if err := RunWorker(ctx, cmp.Or(os.Getenv("TEST_REDIS_URL"), "redis://127.0.0.1:6379/15"), []Job{job}); err != nil {
		t.Fatal(err)
	}

	if len(hasRun) == 0 {
		t.Error("the job did not run")
	}
}
