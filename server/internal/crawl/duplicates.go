package crawl

import (
	"cmp"
	"context"
	"fmt"
	"net/url"
	"path"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5"
)

// isUsableCanonical rejects a canonical URL that is the page itself or that the crawl does not
// cover, and the home page as the canonical URL of every page, which is a common template error.
func isUsableCanonical(host *host, pageURL, canonical *url.URL) bool {
	isHomePage := func(address *url.URL) bool {
		directory, file := path.Split(address.Path)
		return directory == "/" && (file == "" || strings.HasPrefix(file, "index."))
	}
	isFalseHomePage := canonical.RequestURI() == "/" && !isHomePage(pageURL)
	return canonical.String() != pageURL.String() && host.isInScope(canonical) && !isFalseHomePage
}

// markDuplicates keeps a page out of the index when its canonical URL is or may still be indexed,
// or when another URL of the host has the same content.
func (c *Crawler) markDuplicates(ctx context.Context, host *host, visits []*visit) error {
	var visitedURLs, canonicalURLs []string
	var hashes []int64
	for _, visit := range visits {
		visitedURLs, canonicalURLs, hashes = append(visitedURLs, visit.URL), append(canonicalURLs, visit.canonicalURL), append(hashes, visit.ContentHash)
	}
	rows, _ := c.pool.Query(ctx, `
		SELECT url FROM crawl_urls WHERE url = ANY($1) AND state <> 'indexed' AND (state <> 'new' OR failure_count > 0)`, canonicalURLs)
	unindexedURLs, err := pgx.CollectRows(rows, pgx.RowTo[string])
	if err != nil {
		return fmt.Errorf("read the states of canonical URLs on %s: %w", host.origin, err)
	}
	urlsByHash := map[int64]string{}
	rows, _ = c.pool.Query(ctx, `
		SELECT content_hash, url FROM crawl_urls WHERE host_id = $1 AND state = 'indexed' AND content_hash = ANY($2) AND url <> ALL($3)`,
		host.id, hashes, visitedURLs)
	var hash int64
	var indexedURL string
	if _, err := pgx.ForEachRow(rows, []any{&hash, &indexedURL}, func() error { urlsByHash[hash] = indexedURL; return nil }); err != nil {
		return fmt.Errorf("find pages with equal content on %s: %w", host.origin, err)
	}

	for _, visit := range visits {
		if visit.canonicalURL != "" && !slices.Contains(unindexedURLs, visit.canonicalURL) {
			visit.State, visit.TargetURL = stateDuplicate, visit.canonicalURL
		} else if visit.State == stateIndexed && visit.previous.State == stateIndexed {
			// Of two equal pages, the one that is already indexed stays.
			urlsByHash[visit.ContentHash] = cmp.Or(urlsByHash[visit.ContentHash], visit.URL)
		}
	}
	for _, visit := range visits {
		if visit.State != stateIndexed || visit.page == nil {
			continue
		}
		urlsByHash[visit.ContentHash] = cmp.Or(urlsByHash[visit.ContentHash], visit.URL)
		if original := urlsByHash[visit.ContentHash]; original != visit.URL {
			visit.State, visit.TargetURL = stateDuplicate, original
		}
	}
	return nil
}
