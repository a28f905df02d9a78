package crawl

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"regexp"
	"unicode/utf8"

	"github.com/cespare/xxhash/v2"

	"querent/internal/extract"
	"querent/internal/fetch"
	"querent/internal/ingest"
	"querent/internal/weburl"
)

// maxDepth ends series of generated links. A seed has depth 0.
const maxDepth = 1000

var nonPageExtension = regexp.MustCompile(`(?i)\.(jpe?g|png|gif|webp|avif|svg|ico|css|json|pdf|zip|gz|tgz|bz2|xz|jar|exe|dmg|iso|mp[34]|ogg|webm|mov|wav|woff2?|docx?|xlsx?|pptx?|epub)$`)

// visit is one attempt at a URL. The embedded entry starts as previous and ends as the new row.
type visit struct {
	entry
	previous entry
	// err is why the attempt failed. The entry and the index then keep what they had.
	err error
	// page is nil unless the response was a page to index.
	page *ingest.Page
	// canonicalURL is another URL in the scope that the page names as its original, or empty.
	canonicalURL string
	discoveries  []discovery
}

// statusError is a status for which the crawler has no use.
type statusError int

func (e statusError) Error() string { return fmt.Sprintf("status %d", int(e)) }

// isPermanent reports whether an immediate retry after err is pointless.
func isPermanent(err error) bool {
	if status, ok := errors.AsType[statusError](err); ok {
		return status < http.StatusInternalServerError && status != http.StatusTooManyRequests && status != http.StatusRequestTimeout
	}
	return errors.Is(err, fetch.ErrPrivateAddress) || errors.Is(err, fetch.ErrTooLarge) || errors.Is(err, extract.ErrUnparsable)
}

// download returns a successful response for readResponse. Any other outcome completes the visit.
func (v *visit) download(ctx context.Context, host *host) *fetch.Response {
	address, err := url.Parse(v.URL)
	if err != nil || !host.rules.IsAllowed(address.RequestURI()) {
		v.setState(stateDisallowed)
		return nil
	}
	request := fetch.Request{URL: v.URL, ETag: v.ETag, LastModified: v.LastModified, StopAtRedirect: true, MaxBytes: maxSitemapBytes}
	if v.Source != sourceSitemap {
		request.Accept, request.MaxBytes = "text/html,application/xhtml+xml,*/*;q=0.1", extract.MaxBytes
		request.ShouldReadBody = func(header http.Header) bool { return extract.IsHTML(header.Get("Content-Type")) }
	}
	response, err := host.get(ctx, request)
	switch {
	case err != nil:
		v.err = err
	case response.IsSuccess():
		return response
	case response.StatusCode == http.StatusNotModified && v.State != stateNew:
	case response.StatusCode == http.StatusNotFound || response.StatusCode == http.StatusGone:
		v.setState(stateGone)
	case response.StatusCode < http.StatusBadRequest && response.Header.Get("Location") != "":
		v.setState(stateSkipped)
		if target, err := weburl.Resolve(address, response.Header.Get("Location")); err == nil {
			v.setRedirect(host, target)
		}
	default:
		v.err = statusError(response.StatusCode)
	}
	return nil
}

// setState forgets everything that the previous response said.
func (v *visit) setState(state state) {
	v.State, v.ETag, v.LastModified, v.ContentHash, v.TargetURL = state, "", "", 0, ""
}

func (v *visit) setRedirect(host *host, target *url.URL) {
	v.setState(stateRedirect)
	v.TargetURL = target.String()
	switch {
	case v.Source == sourceFeed && v.Depth < maxRedirectHops,
		v.Source == sourceSitemap && v.Depth < maxRedirectHops && weburl.GetOrigin(target) == host.origin:
		v.discoveries = append(v.discoveries, discovery{url: target, source: v.Source, depth: v.Depth + 1})
	default:
		v.addLink(host, target)
	}
}

func (v *visit) addLink(host *host, target *url.URL) {
	if v.Depth < maxDepth && host.isInScope(target) && !nonPageExtension.MatchString(target.Path) {
		v.discoveries = append(v.discoveries, discovery{url: target, source: sourceLink, depth: v.Depth + 1})
	}
}

// readResponse completes visit. It returns an error only when the database fails.
func (c *Crawler) readResponse(ctx context.Context, host *host, visit *visit, response *fetch.Response) error {
	var document *extract.Document
	if visit.Source != sourceSitemap && len(response.Body) > 0 {
		if document, visit.err = extract.Parse(response.Body, response.URL, response.Header); visit.err != nil {
			return nil //nolint:nilerr // The visit records the error.
		}
	}
	visit.setState(stateSkipped)
	visit.ETag, visit.LastModified = readValidator(response.Header, "ETag"), readValidator(response.Header, "Last-Modified")
	switch {
	case visit.Source == sourceSitemap:
		visit.addSitemapEntries(host, response)
		return nil
	case document == nil:
		return nil
	case document.RedirectURL != nil && document.RedirectURL.String() != visit.URL:
		visit.setRedirect(host, document.RedirectURL)
		return nil
	}
	if !document.IsNoFollow && host.isInScope(document.URL) {
		for _, link := range document.Body.Links {
			if !link.IsNoFollow {
				visit.addLink(host, link.URL)
			}
		}
	}
	if document.IsNoIndex || document.IsAdult || document.IsEmpty() {
		return nil
	}
	if canonical := document.CanonicalURL; canonical != nil && isUsableCanonical(host, document.URL, canonical) {
		visit.canonicalURL = canonical.String()
		visit.addLink(host, canonical)
	}
	page, err := c.pages.NewHTMLPage(ctx, document, c.newImageLoader(host))
	visit.State, visit.page, visit.ContentHash = stateIndexed, &page, hashContent(page)
	return err
}

// readValidator drops a value that PostgreSQL would reject as text.
func readValidator(header http.Header, name string) string {
	if value := header.Get(name); utf8.ValidString(value) {
		return value
	}
	return ""
}

// hashContent is equal for two URLs that serve the same page.
func hashContent(page ingest.Page) int64 {
	digest := xxhash.New()
	_ = json.NewEncoder(digest).Encode([]any{page.Title, page.Text, page.ImageID, page.Product, page.Business}) // A hash accepts every write.
	return int64(digest.Sum64())
}
