package ingest_test

import (
	"bytes"
	"compress/gzip"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"golang.org/x/text/encoding/unicode"

	"querent/internal/database/databasetest"
	"querent/internal/ingest/ingesttest"
)

const (
	firstLine  = `{"url": "http://a.example/1", "title": "Café", "text": "One"}`
	secondLine = `{"url": "http://a.example/2", "title": "Two", "text": "Two"}`
)

func TestMain(m *testing.M) { databasetest.Main(m) }

func compress(content string) string {
	var compressed bytes.Buffer
	compressor := gzip.NewWriter(&compressed)
	_, _ = compressor.Write([]byte(content))
	_ = compressor.Close()
	return compressed.String()
}

func writeFiles(t *testing.T, files map[string]string) (directory string) {
	t.Helper()
	directory = t.TempDir()
	for name, content := range files {
		path := filepath.Join(directory, name)
		if err := os.MkdirAll(filepath.Dir(path), 0o700); err != nil {
			t.Fatal(err)
		}
		if err := os.WriteFile(path, []byte(content), 0o600); err != nil {
			t.Fatal(err)
		}
	}
	return directory
}

func importPath(t *testing.T, fixture *ingesttest.Fixture, path, baseURL string) *ingesttest.FakeReporter {
	t.Helper()
	reporter := &ingesttest.FakeReporter{}
	if err := fixture.Pages.Import(t.Context(), path, baseURL, reporter); err != nil {
		t.Fatal(err)
	}
	return reporter
}

func importFile(t *testing.T, fixture *ingesttest.Fixture, content string) *ingesttest.FakeReporter {
	t.Helper()
	return importPath(t, fixture, filepath.Join(writeFiles(t, map[string]string{"file": content}), "file"), "")
}

func TestSavedFormsOfAFileGiveTheSamePages(t *testing.T) {
	fixture := ingesttest.NewFixture(t)
	clean := firstLine + "\n" + secondLine + "\n"
	importFile(t, fixture, clean)
	expectedIDs := fixture.ListColumn(t, "id")
	utf16, _ := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(clean)
	for name, content := range map[string]string{
		"BOM":              "\uFEFF" + clean,
		"CRLF":             strings.ReplaceAll(clean, "\n", "\r\n"),
		"blank lines":      "\n" + firstLine + "\n \n\n" + secondLine + "\n\n",
		"no final newline": strings.TrimSpace(clean),
		"UTF-16":           utf16,
		"gzip":             compress(clean),
	} {
		t.Run(name, func(t *testing.T) {
			if reporter := importFile(t, fixture, content); reporter.ImportedCount != 2 || len(reporter.Rejections) > 0 {
				t.Errorf("imported %d and rejected %q, expected 2 and none", reporter.ImportedCount, reporter.Rejections)
			}
			// A page that differed in any field would have got a new id.
			fixture.RequireColumn(t, "id", expectedIDs...)
		})
	}
}

func TestInvalidLineIsReportedWhileTheOthersImport(t *testing.T) {
	fixture := ingesttest.NewFixture(t)
	for expected, line := range map[string]string{
		"invalid JSON":             `{"url": `,
		"expected one JSON object": `[1]`,
		"text is missing":          `{"url": "http://a.example/", "title": "A"}`,
		"title must be a string":   `{"url": "http://a.example/", "title": 1, "text": "A"}`,
		"url must be an http":      `{"url": "a.example", "title": "A", "text": "A"}`,
		"language must be":         `{"url": "http://a.example/", "title": "A", "text": "A", "language": "English"}`,
		"the line is not valid":    "{\"url\": \"http://a.example/\", \"title\": \"Caf\xe9\", \"text\": \"A\"}",
		"the line exceeds":         strings.Repeat("a", 17<<20),
	} {
		t.Run(expected, func(t *testing.T) {
			importFile(t, fixture, firstLine+"\n\n"+line+"\n"+secondLine).RequireRejection(t, "line 3: "+expected)
			fixture.RequireColumn(t, "title", "Café", "Two")
		})
	}
}

func TestMissingLanguageIsDetected(t *testing.T) {
	fixture := ingesttest.NewFixture(t)
	importFile(t, fixture, `{"url": "http://a.example/", "title": "A", "text": "Frota un lápiz en los dientes de la cremallera para que se deslice."}`)
	fixture.RequireColumn(t, "language", "es")
}

func TestEmptyFileIsAnError(t *testing.T) {
	if err := ingesttest.NewFixture(t).Pages.ImportJSONLines(t.Context(), strings.NewReader("\n"), &ingesttest.FakeReporter{}); err == nil {
		t.Error("expected an error")
	}
}
