package app

import (
	"context"
	"time"

	"querent/internal/crawl"
	"querent/internal/jobs"
)

// RunWorker runs the background jobs until ctx is done.
func (a *App) RunWorker(ctx context.Context) error {
	return jobs.RunWorker(ctx, a.Config.RedisURL, []jobs.Job{
		{Name: "index:merge", Interval: time.Minute, Run: a.Index.Merge},
		{Name: "accounts:retention", Interval: retentionInterval, Run: a.deleteExpiredData},
		{Name: "images:embed", Interval: time.Hour, Run: a.ImageIndex.EmbedMissing},
		{Name: "crawl:revisit", Interval: crawl.RevisitInterval, Run: a.Crawler.Revisit},
		{Name: "images:cleanup", Interval: 6 * time.Hour, Run: a.Images.RemoveUnreferenced},
		{Name: "speech:model", Interval: time.Hour, Run: a.Speech.UpdateModel},
		{Name: "feeds:refresh", Interval: time.Minute, Run: a.Feeds.RefreshDueSources},
	})
}
