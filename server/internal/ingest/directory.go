package ingest

import (
	"bytes"
	"cmp"
	"context"
	"fmt"
	"io"
	"io/fs"
	"iter"
	"net/http"
	"net/url"
	"os"
	"path"
	"strings"

	"querent/internal/extract"
	"querent/internal/fetch"
	"querent/internal/weburl"
)

// zimdumpExceptions is where zimdump writes an entry whose name is also that of a directory.
const zimdumpExceptions = "_exceptions/"

// directory is a tree of files that is published at baseURL.
type directory struct {
	files        fs.FS
	baseURL      string
	aliasesByURL map[string][]string
}

func (s *Service) importDirectory(ctx context.Context, directoryPath, rawBaseURL string, reporter Reporter) error {
	baseURL, err := weburl.Parse(rawBaseURL)
	if err != nil {
		return fmt.Errorf("--base-url: %w", err)
	}
	// A root keeps symbolic links and the image paths in pages from reaching other files.
	root, err := os.OpenRoot(directoryPath)
	if err != nil {
		return err
	}
	defer root.Close()
	source := directory{files: root.FS(), baseURL: strings.TrimSuffix(baseURL.String(), "/") + "/"}
	source.aliasesByURL = source.collectRedirectAliases()
	return s.importItems(ctx, s.readDirectory(source), reporter)
}

func (s *Service) readDirectory(source directory) iter.Seq2[item, error] {
	return func(yield func(item, error) bool) {
		// The callback returns no error of its own: an unreadable directory becomes a rejected item.
		_ = fs.WalkDir(source.files, ".", func(name string, entry fs.DirEntry, walkError error) error {
			prepare := func(ctx context.Context) (Page, error) {
				if walkError != nil {
					return Page{}, walkError
				}
				// macOS adds a "._" metadata file for each file that it archives.
				if !entry.Type().IsRegular() || strings.HasPrefix(entry.Name(), "._") {
					return Page{}, errNotAPage
				}
				return s.prepareFile(ctx, source, name)
			}
			if !yield(item{location: name, prepare: prepare}, nil) {
				return fs.SkipAll
			}
			return nil
		})
	}
}

func (s *Service) prepareFile(ctx context.Context, source directory, name string) (Page, error) {
	content, pageURL, err := source.readPage(name)
	if err != nil {
		return Page{}, err
	}
	page, err := s.prepareHTML(ctx, content, pageURL, nil, source.loadImage)
	for _, alias := range source.aliasesByURL[page.URL] {
		if !isSubtopic(alias, page.Title) {
			page.Aliases = append(page.Aliases, alias)
		}
	}
	return page, err
}

// readPage returns errNotAPage for a file that is not HTML.
func (d directory) readPage(name string) (content []byte, pageURL *url.URL, err error) {
	if isHTML, err := d.isHTMLFile(name); err != nil || !isHTML {
		return nil, nil, cmp.Or(err, errNotAPage)
	}
	if content, err = d.readFile(name); err != nil {
		return nil, nil, err
	}
	pageURL, err = weburl.Parse(d.baseURL + (&url.URL{Path: restoreEntryName(name)}).EscapedPath())
	return content, pageURL, err
}

// restoreEntryName returns the path under which a file is published.
func restoreEntryName(name string) string {
	if escaped, isException := strings.CutPrefix(name, zimdumpExceptions); isException {
		return strings.ReplaceAll(escaped, "%2f", "/")
	}
	return name
}

// isHTMLFile decides by the extension, or else by the content, since wiki dumps have no extensions.
func (d directory) isHTMLFile(name string) (bool, error) {
	switch strings.ToLower(path.Ext(name)) {
	case ".html", ".htm", ".xhtml":
		return true, nil
	}
	file, err := d.files.Open(name)
	if err != nil {
		return false, err
	}
	defer file.Close()
	const sniffBytes = 512
	start, err := io.ReadAll(io.LimitReader(file, sniffBytes))
	start = bytes.ToLower(bytes.TrimLeft(start, "\uFEFF \t\r\n"))
	return bytes.HasPrefix(start, []byte("<!doctype html")) || bytes.HasPrefix(start, []byte("<html")), err
}

func (d directory) readFile(name string) ([]byte, error) {
	file, err := d.files.Open(name)
	if err != nil {
		return nil, err
	}
	defer file.Close()
	return fetch.ReadLimited(file, extract.MaxBytes)
}

// loadImage reads images from the directory only: an import sends no request.
func (d directory) loadImage(_ context.Context, address *url.URL) ([]byte, error) {
	escaped, isInside := strings.CutPrefix(weburl.GetOrigin(address)+address.EscapedPath(), d.baseURL)
	name, err := url.PathUnescape(escaped)
	if err != nil || !isInside {
		return nil, fs.ErrNotExist
	}
	return d.readFile(name)
}

// prepareHTML skips redirects, empty pages and pages that ask not to be indexed.
func (s *Service) prepareHTML(ctx context.Context, content []byte, pageURL *url.URL, header http.Header, loadImage ImageLoader) (Page, error) {
	document, err := extract.Parse(content, pageURL, header)
	if err != nil {
		return Page{}, err
	}
	if document.RedirectURL != nil || document.IsNoIndex || document.IsEmpty() {
		return Page{}, errNotAPage
	}
	return s.NewHTMLPage(ctx, document, loadImage)
}
