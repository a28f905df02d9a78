package index

import (
	"fmt"
	"slices"
	"testing"

	"github.com/google/go-cmp/cmp"
	"golang.org/x/sync/errgroup"

	"querent/internal/analysis"
	"querent/internal/database"
	"querent/internal/database/databasetest"
)

func TestMain(m *testing.M) { databasetest.Main(m) }

func newPage(name, text string) Page {
	return Page{URL: "https://site.example/" + name, Text: text}
}

func mustPutPages(t *testing.T, index *Index, pages ...Page) {
	t.Helper()
	if err := index.PutPages(t.Context(), pages); err != nil {
		t.Fatal(err)
	}
}

func searchURLs(t *testing.T, index *Index, word string) (urls []string, err error) {
	err = index.Read(t.Context(), func(snapshot *Snapshot) error {
		term := analysis.GetAnalyzer("en").Tokenize(word)[0].Term
		candidates, err := snapshot.Search(t.Context(), Query{Terms: []WeightedTerm{{term, 1}}, SpamLimit: 0.7, Limit: 1000})
		if err != nil {
			return err
		}
		var pageIDs []int64
		for _, candidate := range candidates {
			pageIDs = append(pageIDs, candidate.PageID)
		}
		pages, err := snapshot.LoadPages(t.Context(), pageIDs)
		for _, pageID := range pageIDs {
			urls = append(urls, pages[pageID].URL)
		}
		return err
	})
	return urls, err
}

func expectResults(t *testing.T, index *Index, word string, expectedPages ...Page) {
	t.Helper()
	urls, err := searchURLs(t, index, word)
	if err != nil {
		t.Fatal(err)
	}
	var expectedURLs []string
	for _, page := range expectedPages {
		expectedURLs = append(expectedURLs, page.URL)
	}
	if diff := cmp.Diff(expectedURLs, urls); diff != "" {
		t.Errorf("results for %q (-expected +actual):\n%s", word, diff)
	}
}

func countRows(t *testing.T, index *Index, table string) (count int) {
	t.Helper()
	if err := index.pool.QueryRow(t.Context(), "SELECT count(*) FROM "+table).Scan(&count); err != nil {
		t.Fatal(err)
	}
	return count
}

func TestChangedPageReplacesItsOldVersion(t *testing.T) {
	index := New(databasetest.NewPool(t))
	mustPutPages(t, index, newPage("a", "zipper"))

	mustPutPages(t, index, newPage("a", "button"))

	expectResults(t, index, "zipper")
	expectResults(t, index, "button", newPage("a", ""))
}

func TestUnchangedPageDoesNotChangeTheVersion(t *testing.T) {
	index := New(databasetest.NewPool(t))
	mustPutPages(t, index, newPage("a", "zipper"))

	mustPutPages(t, index, newPage("a", "zipper"))

	if version, err := database.GetIndexVersion(t.Context(), index.pool, database.TextIndex); err != nil || version != 1 {
		t.Errorf("version = %d, %v, expected 1", version, err)
	}
}

func TestLastPageWithAURLWins(t *testing.T) {
	index := New(databasetest.NewPool(t))

	mustPutPages(t, index, newPage("a", "zipper"), newPage("a", "button"))

	expectResults(t, index, "zipper")
	expectResults(t, index, "button", newPage("a", ""))
}

func TestPageThatBecomesAdultLeavesTheIndex(t *testing.T) {
	index := New(databasetest.NewPool(t))
	page := newPage("a", "zipper")
	mustPutPages(t, index, page)

	page.IsAdult = true
	mustPutPages(t, index, page)

	expectResults(t, index, "zipper")
}

func TestDeletionIsVisibleToAnotherProcess(t *testing.T) {
	pool := databasetest.NewPool(t)
	writer, reader := New(pool), New(pool)
	deleted, kept := newPage("old/a", "zipper"), newPage("b", "zipper")
	mustPutPages(t, writer, deleted, kept)
	expectResults(t, reader, "zipper", deleted, kept)

	if _, err := writer.DeletePagesByPrefix(t.Context(), "https://site.example/old/"); err != nil {
		t.Fatal(err)
	}

	expectResults(t, reader, "zipper", kept)
}

func TestMergeKeepsLivePagesAndDropsDeletedOnes(t *testing.T) {
	index := New(databasetest.NewPool(t))
	var pages []Page
	for number := range mergeFactor {
		pages = append(pages, newPage(fmt.Sprint(number), "zipper"))
		mustPutPages(t, index, pages[number])
	}
	if _, err := index.DeletePages(t.Context(), []string{pages[2].URL}); err != nil {
		t.Fatal(err)
	}

	if err := index.Merge(t.Context()); err != nil {
		t.Fatal(err)
	}

	expectResults(t, index, "zipper", slices.Delete(pages, 2, 3)...)
	if segmentCount, tombstoneCount := countRows(t, index, "segments"), countRows(t, index, "tombstones"); segmentCount != 1 || tombstoneCount != 0 {
		t.Errorf("%d segments and %d tombstones, expected 1 and 0", segmentCount, tombstoneCount)
	}
}

func TestDeletionDuringAMergeStaysInEffect(t *testing.T) {
	index := New(databasetest.NewPool(t))
	deleted, kept := newPage("a", "zipper"), newPage("b", "zipper")
	mustPutPages(t, index, deleted)
	mustPutPages(t, index, kept)
	tx, err := index.pool.Begin(t.Context())
	if err != nil {
		t.Fatal(err)
	}
	defer tx.Rollback(t.Context())
	segmentIDs := []int32{1, 2}
	plan, err := planMerge(t.Context(), tx, segmentIDs)
	if err != nil {
		t.Fatal(err)
	}

	if _, err := index.DeletePages(t.Context(), []string{deleted.URL}); err != nil {
		t.Fatal(err)
	}
	if err := applyMerge(t.Context(), tx, segmentIDs, plan); err != nil {
		t.Fatal(err)
	}
	if err := tx.Commit(t.Context()); err != nil {
		t.Fatal(err)
	}

	expectResults(t, index, "zipper", kept)
}

func TestSearchesDuringWritesAndMergesSeeEachPageOnce(t *testing.T) {
	pool := databasetest.NewPool(t)
	changing := newPage("changing", "zipper")
	mustPutPages(t, New(pool), changing)
	writers, writing := errgroup.WithContext(t.Context())
	for writerNumber := range 2 {
		writers.Go(func() error {
			writer := New(pool)
			for revision := range 2 * mergeFactor {
				pages := []Page{newPage("changing", fmt.Sprint("zipper ", writerNumber, revision)), newPage(fmt.Sprint(writerNumber, "-", revision), "button")}
				if err := writer.PutPages(writing, pages); err != nil {
					return err
				}
				if err := writer.Merge(writing); err != nil {
					return err
				}
			}
			return nil
		})
	}

	var readers errgroup.Group
	for range 2 {
		readers.Go(func() error {
			for reader := New(pool); writing.Err() == nil; {
				if urls, err := searchURLs(t, reader, "zipper"); err != nil || !slices.Equal(urls, []string{changing.URL}) {
					return fmt.Errorf("results = %v, error = %w", urls, err)
				}
			}
			return nil
		})
	}

	if writeError, readError := writers.Wait(), readers.Wait(); writeError != nil || readError != nil {
		t.Errorf("write error = %v, read error = %v", writeError, readError)
	}
}

func TestSegmentWithTheDefaultTermFilterIsSearched(t *testing.T) {
	pool, page := databasetest.NewPool(t), newPage("zipper", "zipper")
	mustPutPages(t, New(pool), page)

	if _, err := pool.Exec(t.Context(), `UPDATE segments SET term_filter = DEFAULT`); err != nil {
		t.Fatal(err)
	}

	expectResults(t, New(pool), "zipper", page)
}
