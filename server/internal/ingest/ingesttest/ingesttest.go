// Package ingesttest provides an ingest.Service on a temporary schema, and fakes that record what
// it reports and passes on.
package ingesttest

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"querent/internal/database/databasetest"
	"querent/internal/imagestore"
	"querent/internal/index"
	"querent/internal/ingest"
)

// Fixture is a Service with its dependencies.
type Fixture struct {
	Pool         *pgxpool.Pool
	Index        *index.Index
	ImageIndexer *FakeImageIndexer
	Pages        *ingest.Service
}

// NewFixture returns an empty Fixture. TestMain must call databasetest.Main.
func NewFixture(t testing.TB) *Fixture {
	pool := databasetest.NewPool(t)
	fixture := &Fixture{Pool: pool, Index: index.New(pool), ImageIndexer: &FakeImageIndexer{Pages: map[string]ingest.Page{}}}
	fixture.Pages = ingest.NewService(pool, fixture.Index, imagestore.New(pool), fixture.ImageIndexer)
	return fixture
}

// ListColumn returns a column of the table pages as text, in the order of the URLs.
func (f *Fixture) ListColumn(t testing.TB, column string) []string {
	t.Helper()
	rows, _ := f.Pool.Query(t.Context(), `SELECT coalesce(`+pgx.Identifier{column}.Sanitize()+`::text, '') FROM pages ORDER BY url`)
	values, err := pgx.CollectRows(rows, pgx.RowTo[string])
	if err != nil {
		t.Fatal(err)
	}
	return values
}

// RequireColumn fails the test unless ListColumn returns expected.
func (f *Fixture) RequireColumn(t testing.TB, column string, expected ...string) {
	t.Helper()
	if actual := f.ListColumn(t, column); !slices.Equal(actual, expected) {
		t.Fatalf("%s of the indexed pages = %q, expected %q", column, actual, expected)
	}
}

// FakeImageIndexer holds pages by URL.
type FakeImageIndexer struct {
	mutex sync.Mutex
	Pages map[string]ingest.Page
}

// PutPageImages implements ingest.ImageIndexer.
func (f *FakeImageIndexer) PutPageImages(_ context.Context, pages []ingest.Page) error {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	for _, page := range pages {
		f.Pages[page.URL] = page
	}
	return nil
}

// DeletePageImages implements ingest.ImageIndexer.
func (f *FakeImageIndexer) DeletePageImages(_ context.Context, pageURLs []string) error {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	for _, pageURL := range pageURLs {
		delete(f.Pages, pageURL)
	}
	return nil
}

// FakeReporter records the reports of an import or a crawl.
type FakeReporter struct {
	mutex         sync.Mutex
	ImportedCount int
	// Rejections have the form "location: cause".
	Rejections []string
}

// ReportImported implements ingest.Reporter.
func (f *FakeReporter) ReportImported(count int) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.ImportedCount += count
}

// ReportRejected implements ingest.Reporter.
func (f *FakeReporter) ReportRejected(location string, cause error) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.Rejections = append(f.Rejections, fmt.Sprintf("%s: %v", location, cause))
}

// RequireRejection fails the test unless there is exactly one rejection and it contains expected.
func (f *FakeReporter) RequireRejection(t testing.TB, expected string) {
	t.Helper()
	if len(f.Rejections) != 1 || !strings.Contains(f.Rejections[0], expected) {
		t.Fatalf("rejections = %q, expected one that contains %q", f.Rejections, expected)
	}
}
