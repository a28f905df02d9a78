package index

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype/zeronull"

	"querent/internal/analysis"
	"querent/internal/database"
)

// PutPages adds pages as one segment, replacing earlier versions of their URLs. Unchanged pages
// are skipped, and the last of several pages with one URL wins. Call Merge after a few calls.
func (i *Index) PutPages(ctx context.Context, pages []Page) error {
	pagesByURL := make(map[string]Page, len(pages))
	for _, page := range pages {
		if err := page.Validate(); err != nil {
			return fmt.Errorf("put pages: %w", err)
		}
		pagesByURL[page.URL] = page
	}
	if err := i.dropUnchangedPages(ctx, pagesByURL); err != nil || len(pagesByURL) == 0 {
		return err
	}
	changedURLs := slices.Collect(maps.Keys(pagesByURL))
	var changedPages []Page
	for _, page := range pages {
		if latest, ok := pagesByURL[page.URL]; ok && !latest.IsAdult {
			changedPages = append(changedPages, latest)
			delete(pagesByURL, page.URL)
		}
	}
	analyzed, vocabulary := analyzePages(changedPages)
	lists := invertPages(analyzed)

	err := i.write(ctx, func(tx pgx.Tx) error {
		if _, err := deletePages(ctx, tx, `url = ANY($1)`, changedURLs); err != nil || len(analyzed) == 0 {
			return err
		}
		if err := insertPages(ctx, tx, analyzed); err != nil {
			return err
		}
		return insertNewSegment(ctx, tx, analyzed, lists, vocabulary)
	})
	if err != nil {
		return fmt.Errorf("put %d pages: %w", len(changedURLs), err)
	}
	return nil
}

// DeletePages removes the pages with the given URLs and returns how many existed.
func (i *Index) DeletePages(ctx context.Context, urls []string) (int64, error) {
	return i.deleteWhere(ctx, `url = ANY($1)`, urls)
}

// DeletePagesByPrefix removes the pages whose URL starts with urlPrefix and returns their count.
func (i *Index) DeletePagesByPrefix(ctx context.Context, urlPrefix string) (int64, error) {
	return i.deleteWhere(ctx, `starts_with(url, $1)`, urlPrefix)
}

// DeletePageByID removes the page whose search results have the given id and returns 1, or 0.
func (i *Index) DeletePageByID(ctx context.Context, pageID int64) (int64, error) {
	return i.deleteWhere(ctx, `id = $1`, pageID)
}

func (i *Index) deleteWhere(ctx context.Context, condition string, argument any) (deletedCount int64, err error) {
	err = i.write(ctx, func(tx pgx.Tx) error {
		deletedCount, err = deletePages(ctx, tx, condition, argument)
		return err
	})
	if err != nil {
		return 0, fmt.Errorf("delete pages where %s: %w", condition, err)
	}
	return deletedCount, nil
}

// write runs change in a transaction that first increments the version. That serializes writers,
// so each segment gets a range of page ids above all earlier ones.
func (i *Index) write(ctx context.Context, change func(tx pgx.Tx) error) error {
	return pgx.BeginFunc(ctx, i.pool, func(tx pgx.Tx) error {
		if err := database.IncrementIndexVersion(ctx, tx, database.TextIndex); err != nil {
			return err
		}
		return change(tx)
	})
}

func (i *Index) dropUnchangedPages(ctx context.Context, pagesByURL map[string]Page) error {
	rows, _ := i.pool.Query(ctx, `SELECT url, content_hash FROM pages WHERE url = ANY($1)`, slices.Collect(maps.Keys(pagesByURL)))
	var url string
	var contentHash int64
	_, err := pgx.ForEachRow(rows, []any{&url, &contentHash}, func() error {
		if pagesByURL[url].hashContent() == contentHash {
			delete(pagesByURL, url)
		}
		return nil
	})
	if err != nil {
		return fmt.Errorf("find unchanged pages: %w", err)
	}
	return nil
}

func deletePages(ctx context.Context, tx pgx.Tx, condition string, argument any) (int64, error) {
	tag, err := tx.Exec(ctx, `
		WITH deleted AS (DELETE FROM pages WHERE `+condition+` RETURNING id),
		     deleted_completions AS (DELETE FROM completions WHERE page_id = ANY(ARRAY(SELECT id FROM deleted)))
		INSERT INTO tombstones SELECT id FROM deleted`, argument)
	return tag.RowsAffected(), err
}

// insertPages assigns the pages' ids and stores them.
func insertPages(ctx context.Context, tx pgx.Tx, pages []analyzedPage) error {
	var lastID int64
	if err := tx.QueryRow(ctx, `SELECT setval('page_ids', nextval('page_ids') + $1 - 1)`, len(pages)).Scan(&lastID); err != nil {
		return err
	}
	for index := range pages {
		pages[index].record.pageID = lastID - int64(len(pages)-1-index)
	}
	columns := []string{"id", "url", "host", "title", "aliases", "body", "language", "site_name", "published_at", "spam_score", "icon_id", "image_id", "business", "phone_key", "content_hash"}
	_, err := tx.CopyFrom(ctx, pgx.Identifier{"pages"}, columns, pgx.CopyFromSlice(len(pages), func(index int) ([]any, error) {
		page := pages[index]
		var phoneKey zeronull.Text
		if page.Business != nil && page.Business.Phone != "" {
			phoneKey = zeronull.Text(analysis.GetPhoneKey(page.Business.Phone))
		}
		return []any{
			page.record.pageID, page.URL, GetHost(page.URL), page.Title, page.Aliases, page.Text, page.Language, page.SiteName,
			zeronull.Timestamptz(page.PublishedAt), page.SpamScore, zeronull.Text(page.IconID), zeronull.Text(page.ImageID),
			page.Business, phoneKey, page.hashContent(),
		}, nil
	}))
	if err != nil {
		return err
	}
	if err := revokeChangedVerifications(ctx, tx, pages[0].record.pageID); err != nil {
		return err
	}
	return insertCompletions(ctx, tx, pages)
}

func insertNewSegment(ctx context.Context, tx pgx.Tx, pages []analyzedPage, lists map[analysis.Term]*postingList, vocabulary map[string]int) error {
	records := make([]pageRecord, len(pages))
	analyzers := map[string]bool{}
	for ordinal, page := range pages {
		records[ordinal] = page.record
		analyzers[analysis.GetAnalyzer(page.Language).Name] = true
	}
	writer, err := startSegment(ctx, tx, records, analyzers, vocabulary)
	if err != nil {
		return err
	}
	if err := writer.addPostings(ctx, lists); err != nil {
		return err
	}
	return writer.finish(ctx)
}
