package ingest

import (
	"strings"
	"testing"
	"unicode/utf8"
)

func FuzzJSONLinesGiveValidText(f *testing.F) {
	f.Add("\uFEFF" + `{"url":"https://a.example/","title":"Zip","text":"A \ud83d zipper.","language":"en"}` + "\r\n\n[1]")
	f.Fuzz(func(t *testing.T, content string) {
		for line, err := range readJSONLines(strings.NewReader(content)) {
			if err != nil {
				return
			}
			if page, err := line.prepare(t.Context()); err == nil && !utf8.ValidString(page.URL+page.Title+page.Text) {
				t.Errorf("%s gives invalid UTF-8: %+v", line.location, page)
			}
		}
	})
}
