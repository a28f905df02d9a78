// Package ingest is the one way by which pages enter and leave the indexes, whether they are
// imported, crawled or listed in a feed. It detects a missing language, scores spam and stores images.
package ingest

import (
	"context"
	"fmt"
	"strconv"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"querent/internal/cache"
	"querent/internal/imagestore"
	"querent/internal/index"
	"querent/internal/spam"
)

// ImageIndexer makes the lead images and products of pages searchable by photo.
type ImageIndexer interface {
	// PutPageImages replaces what it holds for the URL of each page. Every page has an ImageID.
	PutPageImages(ctx context.Context, pages []Page) error
	DeletePageImages(ctx context.Context, pageURLs []string) error
}

// Service is safe for concurrent use.
type Service struct {
	pool         *pgxpool.Pool
	index        *index.Index
	images       *imagestore.Store
	imageIndexer ImageIndexer
	imageIDs     *cache.Cache[imageKey, string]
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, textIndex *index.Index, images *imagestore.Store, imageIndexer ImageIndexer) *Service {
	return &Service{pool: pool, index: textIndex, images: images, imageIndexer: imageIndexer, imageIDs: newImageIDCache()}
}

// PutPages makes pages searchable and replaces earlier versions of their URLs.
func (s *Service) PutPages(ctx context.Context, pages []Page) error {
	if len(pages) == 0 {
		return nil
	}
	copiedShares, err := s.measureCopiedShares(ctx, pages)
	if err != nil {
		return err
	}
	textPages := make([]index.Page, len(pages))
	var pagesWithImage []Page
	var urlsWithoutImage []string
	for pageIndex, page := range pages {
		page.SpamScore = spam.AddCopyScore(page.SpamScore, copiedShares[pageIndex])
		textPages[pageIndex] = page.Page
		if page.ImageID != "" {
			pagesWithImage = append(pagesWithImage, page)
		} else if page.isHTML {
			urlsWithoutImage = append(urlsWithoutImage, page.URL)
		}
	}
	if err := s.index.PutPages(ctx, textPages); err != nil {
		return err
	}
	if err := s.imageIndexer.DeletePageImages(ctx, urlsWithoutImage); err != nil {
		return err
	}
	if err := s.imageIndexer.PutPageImages(ctx, pagesWithImage); err != nil {
		return err
	}
	return s.index.Merge(ctx)
}

// DeletePages removes the pages with urls from every index.
func (s *Service) DeletePages(ctx context.Context, urls []string) error {
	if len(urls) == 0 {
		return nil
	}
	// The text index is last, so that ListURLs still finds the pages after a failure.
	if err := s.imageIndexer.DeletePageImages(ctx, urls); err != nil {
		return err
	}
	if _, err := s.pool.Exec(ctx, `DELETE FROM paragraph_fingerprints WHERE url = ANY($1)`, urls); err != nil {
		return fmt.Errorf("delete the fingerprints of %d pages: %w", len(urls), err)
	}
	if _, err := s.index.DeletePages(ctx, urls); err != nil {
		return err
	}
	return s.index.Merge(ctx)
}

// Selector names pages by a URL prefix or by the id of a search result.
type Selector struct {
	URLPrefix string
	PageID    int64
}

// ParseSelector parses the argument of `querent remove pages`.
func ParseSelector(argument string) (Selector, error) {
	if strings.HasPrefix(argument, "http://") || strings.HasPrefix(argument, "https://") {
		return Selector{URLPrefix: argument}, nil
	}
	pageID, err := strconv.ParseInt(argument, 10, 64)
	if err != nil {
		return Selector{}, fmt.Errorf("%q is neither a page id nor a URL prefix that starts with http:// or https://", argument)
	}
	return Selector{PageID: pageID}, nil
}

// ListURLs returns the URLs of the indexed pages that selector names.
func (s *Service) ListURLs(ctx context.Context, selector Selector) ([]string, error) {
	rows, _ := s.pool.Query(ctx, `SELECT url FROM pages WHERE id = $1 OR ($2 <> '' AND starts_with(url, $2))`, selector.PageID, selector.URLPrefix)
	urls, err := pgx.CollectRows(rows, pgx.RowTo[string])
	if err != nil {
		return nil, fmt.Errorf("list the pages of %+v: %w", selector, err)
	}
	return urls, nil
}
