package crawl

import (
	"cmp"
	"context"
	"errors"
	"runtime"
	"time"

	"golang.org/x/sync/errgroup"

	"querent/internal/ingest"
)

const (
	maxBatchURLs     = 250
	maxBatchDuration = 15 * time.Second
)

// crawlBatch visits the next URLs of a locked host. It writes the index before the frontier: a
// process that dies in between visits the same URLs again, and the index replaces pages by URL.
func (c *Crawler) crawlBatch(ctx context.Context, hostID int32, reporter ingest.Reporter) error {
	host, err := c.loadHost(ctx, hostID)
	if err != nil || host.isPaused {
		return err
	}
	entries, err := c.listDueEntries(ctx, host)
	if err != nil || len(entries) == 0 {
		return err
	}
	visits, err := c.visitEntries(ctx, host, entries)
	if err != nil {
		return err
	}
	if err := c.markDuplicates(ctx, host, visits); err != nil {
		return err
	}
	if err := c.updateIndex(ctx, visits); err != nil {
		return err
	}
	if err := c.saveVisits(ctx, host, visits); err != nil {
		return err
	}
	reportVisits(visits, reporter)
	return nil
}

// visitEntries downloads one URL after another while it extracts the earlier ones in parallel.
func (c *Crawler) visitEntries(ctx context.Context, host *host, entries []entry) ([]*visit, error) {
	var visits []*visit
	if host.hasExpiredRules {
		content, robotsError := downloadRobotsFile(ctx, host.get, host.origin)
		if robotsError != nil {
			for _, entry := range entries {
				visits = append(visits, &visit{entry: entry, previous: entry, err: robotsError})
			}
			return visits, ctx.Err()
		}
		if err := c.saveRobotsFile(ctx, host, content); err != nil {
			return nil, err
		}
	}
	group, groupContext := errgroup.WithContext(ctx)
	group.SetLimit(runtime.GOMAXPROCS(0))
	deadline := time.Now().Add(maxBatchDuration)
	for _, entry := range entries {
		visit := &visit{entry: entry, previous: entry}
		response := visit.download(groupContext, host)
		if errors.Is(visit.err, errPaused) || groupContext.Err() != nil {
			break
		}
		visits = append(visits, visit)
		if response != nil {
			group.Go(func() error { return c.readResponse(groupContext, host, visit, response) })
		}
		if time.Now().After(deadline) {
			break
		}
	}
	return visits, cmp.Or(group.Wait(), ctx.Err())
}

func (c *Crawler) updateIndex(ctx context.Context, visits []*visit) error {
	var pages []ingest.Page
	var writtenURLs, removedURLs []string
	for _, visit := range visits {
		if visit.State == stateIndexed && visit.page != nil {
			pages, writtenURLs = append(pages, *visit.page), append(writtenURLs, visit.URL)
		} else if visit.State != stateIndexed && visit.State != visit.previous.State && visit.Source != sourceSitemap {
			// A new URL can be in the index too, from an import.
			removedURLs = append(removedURLs, visit.URL)
		}
	}
	if err := c.pages.PutPages(ctx, pages); err != nil {
		return err
	}
	// The operator can have removed a page while it was being downloaded.
	excludedURLs, err := c.FilterExcludedURLs(ctx, writtenURLs)
	if err != nil {
		return err
	}
	return c.pages.DeletePages(ctx, append(removedURLs, excludedURLs...))
}

func reportVisits(visits []*visit, reporter ingest.Reporter) {
	indexedCount := 0
	for _, visit := range visits {
		switch {
		case visit.err == nil && visit.State == stateIndexed:
			indexedCount++
		case visit.err == nil || visit.willRetry() || visit.Source == sourceSitemap:
		case visit.Source == sourceSeed || !isPermanent(visit.err):
			reporter.ReportRejected(visit.URL, visit.err)
		}
	}
	reporter.ReportImported(indexedCount)
}
