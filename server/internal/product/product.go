// Package product imports product files into the image index and the text index.
package product

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"runtime"
	"slices"
	"strconv"
	"strings"

	"golang.org/x/sync/errgroup"

	"querent/internal/fetch"
	"querent/internal/imageindex"
	"querent/internal/imagestore"
	"querent/internal/index"
	"querent/internal/photo"
	"querent/internal/search"
	"querent/internal/tabular"
)

// pagesPerBatch is the number of product pages that become searchable together.
const pagesPerBatch = 64

// Reporter receives the progress of an import, from several goroutines.
type Reporter interface {
	ReportImported(count int)
	ReportRejected(location string, cause error)
}

// Service imports and removes products.
type Service struct {
	ImageIndex *imageindex.Index
	TextIndex  *index.Index
	WebSearch  *search.Service
	Images     *imagestore.Store
	Fetcher    *fetch.Fetcher
}

// ImportFile indexes the valid rows of the CSV or TSV file at path and reports the others. Rows with
// the same url are variants of one product, and together replace what that url had.
func (s *Service) ImportFile(ctx context.Context, path string, reporter Reporter) error {
	rows, err := tabular.ReadFile(path, "url", "title", "image")
	if err != nil {
		return err
	}
	var pageURLs []string
	variantsByURL := map[string][]product{}
	for _, row := range rows {
		parsed, err := parseRow(row)
		if err != nil {
			reporter.ReportRejected(fmt.Sprintf("line %d", row.Line), err)
			continue
		}
		if variantsByURL[parsed.pageURL] == nil {
			pageURLs = append(pageURLs, parsed.pageURL)
		}
		variantsByURL[parsed.pageURL] = append(variantsByURL[parsed.pageURL], parsed)
	}
	for batchURLs := range slices.Chunk(pageURLs, pagesPerBatch) {
		var products []product
		for _, pageURL := range batchURLs {
			products = append(products, variantsByURL[pageURL]...)
		}
		imageIDs, err := s.storeImages(ctx, filepath.Dir(path), products, reporter)
		if err != nil {
			return err
		}
		importedCount, err := s.indexProducts(ctx, batchURLs, products, imageIDs)
		if err != nil {
			return err
		}
		reporter.ReportImported(importedCount)
	}
	return s.TextIndex.Merge(ctx)
}

// storeImages returns the stored image of each product, or "" after reporting why it has none.
func (s *Service) storeImages(ctx context.Context, directory string, products []product, reporter Reporter) ([]string, error) {
	imageIDs := make([]string, len(products))
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(runtime.GOMAXPROCS(0))
	for position, current := range products {
		group.Go(func() error {
			reject := func(cause error) error {
				if ctx.Err() == nil {
					reporter.ReportRejected(fmt.Sprintf("line %d", current.line), fmt.Errorf("image %q: %w", current.source, cause))
				}
				return ctx.Err()
			}
			file, err := s.readImage(ctx, directory, current.source)
			if err != nil {
				return reject(err)
			}
			picture, err := photo.Decode(file, int(imagestore.Thumbnail))
			if err != nil {
				return reject(err)
			}
			imageIDs[position], err = s.Images.Put(ctx, picture, imagestore.Thumbnail)
			return err
		})
	}
	return imageIDs, group.Wait()
}

// readImage reads a URL, or a path relative to directory with either kind of slash.
func (s *Service) readImage(ctx context.Context, directory, source string) ([]byte, error) {
	if isWebURL(source) {
		return s.Fetcher.Download(ctx, source)
	}
	path := filepath.FromSlash(strings.ReplaceAll(source, `\`, "/"))
	if !filepath.IsAbs(path) {
		path = filepath.Join(directory, path)
	}
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	defer file.Close()
	return io.ReadAll(io.LimitReader(file, photo.MaxBytes+1))
}

// indexProducts gives each product that has an image an entry, and a page unless its URL was crawled.
func (s *Service) indexProducts(ctx context.Context, pageURLs []string, products []product, imageIDs []string) (int, error) {
	crawledPages, err := s.findCrawledPages(ctx, pageURLs)
	if err != nil {
		return 0, err
	}
	var pages []index.Page
	var entries []imageindex.Entry
	for position, current := range products {
		if imageIDs[position] == "" {
			continue
		}
		_, isCrawled := crawledPages[current.pageURL]
		if isFirstVariant := len(entries) == 0 || entries[len(entries)-1].PageURL != current.pageURL; isFirstVariant && !isCrawled {
			pages = append(pages, current.newPage(imageIDs[position]))
		}
		entries = append(entries, imageindex.Entry{PageURL: current.pageURL, ImageID: imageIDs[position], Description: current.title, Offer: &current.offer, OwnsPage: !isCrawled})
	}
	if err := s.ImageIndex.Put(ctx, imageindex.FromProductFile, entries); err != nil {
		return 0, err
	}
	return len(entries), s.TextIndex.PutPages(ctx, pages)
}

// findCrawledPages returns the indexed pages among pageURLs that no product file created.
func (s *Service) findCrawledPages(ctx context.Context, pageURLs []string) (map[string]search.Result, error) {
	pages, err := s.WebSearch.FindPages(ctx, pageURLs)
	if err != nil {
		return nil, err
	}
	entries, err := s.ImageIndex.ListPageEntries(ctx, pageURLs)
	for _, entry := range entries {
		if entry.OwnsPage {
			delete(pages, entry.PageURL)
		}
	}
	return pages, err
}

// Remove deletes the products that a URL prefix or the id of a match selects, with the pages that
// their import created, and returns their number.
func (s *Service) Remove(ctx context.Context, prefixOrID string) (int, error) {
	id, err := strconv.ParseInt(prefixOrID, 10, 64)
	if err != nil && !isWebURL(prefixOrID) {
		return 0, fmt.Errorf("%q is neither an id nor an http or https URL prefix", prefixOrID)
	}
	entries, err := s.ImageIndex.ListProducts(ctx, prefixOrID, id)
	if err != nil {
		return 0, err
	}
	var pageURLs, ownedURLs []string
	for _, entry := range entries {
		pageURLs = append(pageURLs, entry.PageURL)
		if entry.OwnsPage {
			ownedURLs = append(ownedURLs, entry.PageURL)
		}
	}
	if _, err := s.TextIndex.DeletePages(ctx, ownedURLs); err != nil {
		return 0, err
	}
	return len(entries), errors.Join(s.ImageIndex.Delete(ctx, imageindex.FromProductFile, pageURLs), s.ImageIndex.Delete(ctx, imageindex.FromPage, pageURLs))
}
