package ingest_test

import (
	"bytes"
	"fmt"
	"image"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	ico "github.com/sergeymakinen/go-ico"

	"querent/internal/ingest/ingesttest"
	"querent/internal/photo/phototest"
)

const (
	baseURL = "https://a.example/wiki"
	page    = "<!DOCTYPE html><title>Page</title><main>Text</main>"
)

func formatRecord(recordType, url, contentType, block string) string {
	return fmt.Sprintf("WARC/1.0\r\nWARC-Type: %s\r\nWARC-Record-ID: <urn:uuid:00000000-0000-0000-0000-000000000000>\r\nWARC-Date: 2030-05-04T12:00:00Z\r\n"+
		"WARC-Target-URI: %s\r\nContent-Type: %s\r\nContent-Length: %d\r\n\r\n%s\r\n\r\n", recordType, url, contentType, len(block), block)
}

func formatResponse(url, status, header, body string) string {
	return formatRecord("response", url, "application/http; msgtype=response", "HTTP/1.1 "+status+"\r\nContent-Type: text/html\r\n"+header+"\r\n"+body)
}

func TestWARCImportsDecodedSuccessfulHTML(t *testing.T) {
	fixture := ingesttest.NewFixture(t)
	records := []string{
		formatResponse("http://a.example/chunked", "200 OK", "Transfer-Encoding: chunked\r\n", fmt.Sprintf("%x\r\n%s\r\n0\r\n\r\n", len(page), page)),
		formatResponse("http://a.example/gzip", "200 OK", "Content-Encoding: gzip\r\n", compress(page)),
		formatResponse("http://a.example/missing", "404 Not Found", "", page),
		formatRecord("resource", "http://a.example/resource", "text/html", page),
		formatRecord("resource", "http://a.example/style", "text/css", "p {}"),
	}
	var archive strings.Builder
	for _, record := range records {
		archive.WriteString(compress(record))
	}
	importFile(t, fixture, archive.String())
	fixture.RequireColumn(t, "url", "http://a.example/chunked", "http://a.example/gzip", "http://a.example/resource")
	fixture.RequireColumn(t, "body", "Text", "Text", "Text")
}

func TestTruncatedWARCKeepsItsCompleteRecords(t *testing.T) {
	fixture := ingesttest.NewFixture(t)
	archive := formatResponse("http://a.example/1", "200 OK", "", page) + formatResponse("http://a.example/2", "200 OK", "", page)
	importFile(t, fixture, archive[:len(archive)-12]).RequireRejection(t, "record 2")
	fixture.RequireColumn(t, "url", "http://a.example/1")
}

func TestDirectoryImportsHTMLFilesUnderTheBaseURL(t *testing.T) {
	fixture := ingesttest.NewFixture(t)
	importPath(t, fixture, writeFiles(t, map[string]string{
		"guides/a b.html":    page,
		"Who?":               page,
		"_exceptions/AC%2fD": page,
		"Redirect":           `<html><meta http-equiv="refresh" content="0;url=Who%3F">Moved`,
		"private.html":       `<meta name="robots" content="noindex">Text`,
		"style.css":          "p {}",
	}), baseURL)
	fixture.RequireColumn(t, "url", baseURL+"/AC/D", baseURL+"/Who%3F", baseURL+"/guides/a%20b.html")
}

func TestDirectoryNeedsABaseURL(t *testing.T) {
	err := ingesttest.NewFixture(t).Pages.Import(t.Context(), t.TempDir(), "", &ingesttest.FakeReporter{})
	if err == nil || !strings.Contains(err.Error(), "--base-url") {
		t.Errorf("error = %v, expected it to name --base-url", err)
	}
}

func TestDirectoryProvidesLeadImageAndICOIcon(t *testing.T) {
	fixture := ingesttest.NewFixture(t)
	var icon bytes.Buffer
	if err := ico.Encode(&icon, image.NewNRGBA(image.Rect(0, 0, 32, 32))); err != nil {
		t.Fatal(err)
	}
	importPath(t, fixture, writeFiles(t, map[string]string{
		"a.html":      `<main><img src="lead.jpg">Text</main>`,
		"lead.jpg":    string(phototest.EncodeJPEG(t, phototest.DrawScene(1))),
		"favicon.ico": icon.String(),
	}), "https://a.example")
	if indexed := fixture.ImageIndexer.Pages["https://a.example/a.html"]; indexed.ImageID == "" || indexed.IconID == "" {
		t.Errorf("page = %+v, expected an image and an icon", indexed)
	}
}

func TestImageOutsideTheDirectoryIsNotRead(t *testing.T) {
	fixture := ingesttest.NewFixture(t)
	parent := writeFiles(t, map[string]string{
		"site/a.html": `<main><img src="lead.jpg">Text</main>`,
		"other.jpg":   string(phototest.EncodeJPEG(t, phototest.DrawScene(1))),
	})
	if err := os.Symlink("../other.jpg", filepath.Join(parent, "site/lead.jpg")); err != nil {
		t.Fatal(err)
	}
	importPath(t, fixture, filepath.Join(parent, "site"), baseURL)
	fixture.RequireColumn(t, "image_id", "")
}

func TestCopyOnAnotherSiteGetsAHigherSpamScoreThanTheOriginal(t *testing.T) {
	fixture := ingesttest.NewFixture(t)
	directory := writeFiles(t, map[string]string{"a.html": `<main>
		<p>A zipper sticks when fabric is caught in the slider or when its teeth are dry. Ease the cloth out with tweezers before you pull.
		<p>If the track opens behind the slider, squeeze each side gently with pliers and test it again. Replace it when that no longer holds.`})
	for _, siteURL := range []string{"https://a.example", "https://b.example", "https://a.example"} {
		importPath(t, fixture, directory, siteURL)
	}
	if scores := fixture.ListColumn(t, "spam_score"); !slices.Equal(scores, []string{"0", "0.4"}) {
		t.Errorf("scores = %q, expected 0 for the original and 0.4 for the copy", scores)
	}
}
