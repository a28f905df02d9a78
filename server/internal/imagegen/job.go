package imagegen

import (
	"context"
	"log/slog"
	"time"

	"querent/internal/apperror"
)

const (
	progressInterval = time.Second
	// maxConcurrentJobs bounds the queue of a server that renders one image at a time.
	maxConcurrentJobs = 4
)

// Job is a prompt, with the photo to edit if there is one.
type Job struct {
	Prompt string
	Photo  []byte
}

// Progress is an estimate, because the API reports none. Expected is zero before the first image.
type Progress struct {
	Elapsed, Expected time.Duration
}

// RunJob creates or edits an image, and calls report at once and then every second. An error of
// report cancels the job.
func (c *Client) RunJob(ctx context.Context, job Job, report func(Progress) error) (Image, error) {
	if !c.jobSlots.TryAcquire(1) {
		return Image{}, apperror.New(apperror.Unavailable, "overloaded", "the image server already has %d requests", maxConcurrentJobs)
	}
	defer c.jobSlots.Release(1)
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()

	var image Image
	finished := make(chan error, 1)
	go func() {
		var err error
		if job.Photo == nil {
			image, err = c.CreateImage(ctx, job.Prompt)
		} else {
			image, err = c.EditImage(ctx, job.Prompt, job.Photo)
		}
		finished <- err
	}()

	start, ticks := time.Now(), time.Tick(progressInterval)
	for {
		if err := report(Progress{Elapsed: time.Since(start), Expected: time.Duration(c.lastDuration.Load())}); err != nil {
			return Image{}, err
		}
		select {
		case <-ticks:
		case err := <-finished:
			if err != nil {
				return Image{}, convertJobError(ctx, err)
			}
			c.lastDuration.Store(int64(time.Since(start)))
			return image, nil
		}
	}
}

func convertJobError(ctx context.Context, err error) error {
	if ctx.Err() != nil {
		return ctx.Err()
	}
	slog.WarnContext(ctx, "image generation failed", "error", err)
	return apperror.New(apperror.Unavailable, "image_generation_failed", "the image server returned no image")
}
