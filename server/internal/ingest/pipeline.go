package ingest

import (
	"cmp"
	"context"
	"errors"
	"iter"
	"runtime"
	"sync"
	"sync/atomic"

	"golang.org/x/sync/errgroup"
)

const (
	// A chunk of items is prepared in parallel.
	maxChunkItems = 1000
	maxChunkBytes = 32 << 20
	// A batch of pages becomes one segment of the index.
	maxBatchPages     = 50_000
	maxBatchHTMLPages = 2000
	maxBatchBytes     = 32 << 20
)

// errNotAPage marks an item that is skipped without a report, such as a redirect or a style sheet.
var errNotAPage = errors.New("the item is not an indexable page")

// item is one line, record or file of an import.
type item struct {
	location  string
	byteCount int
	// prepare does the expensive work. Its error rejects the item.
	prepare func(ctx context.Context) (Page, error)
}

// importItems writes each batch while it prepares the next. When items ends with an error, the
// pages before it are still imported.
func (s *Service) importItems(ctx context.Context, items iter.Seq2[item, error], reporter Reporter) error {
	group, ctx := errgroup.WithContext(ctx)
	batches := make(chan []Page)
	importedCount := 0
	group.Go(func() error {
		for batch := range batches {
			if err := s.PutPages(ctx, batch); err != nil {
				return err
			}
			importedCount += len(batch)
			reporter.ReportImported(len(batch))
		}
		return nil
	})
	readError := produceBatches(ctx, items, reporter, batches)
	close(batches)
	if err := cmp.Or(group.Wait(), readError); err != nil || importedCount > 0 {
		return err
	}
	return errors.New("the input contains no page that can be indexed")
}

func produceBatches(ctx context.Context, items iter.Seq2[item, error], reporter Reporter, batches chan<- []Page) (readError error) {
	var batch []Page
	batchBytes := 0
	sendBatch := func() {
		select {
		case batches <- batch:
		case <-ctx.Done():
		}
		batch, batchBytes = nil, 0
	}
	for chunk, err := range splitChunks(items) {
		readError = err
		for _, page := range prepareChunk(ctx, chunk, reporter) {
			batch = append(batch, page)
			batchBytes += len(page.Text)
			if len(batch) >= maxBatchPages || batchBytes >= maxBatchBytes || (page.isHTML && len(batch) >= maxBatchHTMLPages) {
				sendBatch()
			}
		}
		if ctx.Err() != nil {
			return ctx.Err()
		}
	}
	if len(batch) > 0 {
		sendBatch()
	}
	return cmp.Or(readError, ctx.Err())
}

// splitChunks yields an error of items together with the last chunk.
func splitChunks(items iter.Seq2[item, error]) iter.Seq2[[]item, error] {
	return func(yield func([]item, error) bool) {
		var chunk []item
		chunkBytes := 0
		for item, err := range items {
			if err != nil {
				yield(chunk, err)
				return
			}
			chunk = append(chunk, item)
			if chunkBytes += item.byteCount; len(chunk) >= maxChunkItems || chunkBytes >= maxChunkBytes {
				if !yield(chunk, nil) {
					return
				}
				chunk, chunkBytes = nil, 0
			}
		}
		yield(chunk, nil)
	}
}

// prepareChunk returns the valid pages, and reports the other items, in the order of chunk.
func prepareChunk(ctx context.Context, chunk []item, reporter Reporter) []Page {
	pages, errs := make([]Page, len(chunk)), make([]error, len(chunk))
	var claimedCount atomic.Int64
	var workers sync.WaitGroup
	for range runtime.GOMAXPROCS(0) {
		workers.Go(func() {
			for index := claimedCount.Add(1) - 1; index < int64(len(chunk)) && ctx.Err() == nil; index = claimedCount.Add(1) - 1 {
				if pages[index], errs[index] = chunk[index].prepare(ctx); errs[index] == nil {
					errs[index] = pages[index].Validate()
				}
			}
		})
	}
	workers.Wait()
	if ctx.Err() != nil {
		return nil
	}
	validPages := pages[:0]
	for index, err := range errs {
		if err == nil {
			validPages = append(validPages, pages[index])
		} else if !errors.Is(err, errNotAPage) {
			reporter.ReportRejected(chunk[index].location, err)
		}
	}
	return validPages
}
