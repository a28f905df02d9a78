package crawl

import (
	_ "embed"
	"errors"
	"fmt"
	"io"
	"strings"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"querent/internal/weburl"
)

// StarterSeeds is a seed file of open reference and how-to sites.
//
//go:embed starter_seeds.txt
var StarterSeeds string

// ReadSeeds returns the URLs in file, one per line. Blank lines and lines that start with # are skipped.
func ReadSeeds(file io.Reader) ([]string, error) {
	content, err := io.ReadAll(transform.NewReader(file, unicode.BOMOverride(transform.Nop)))
	if err != nil {
		return nil, err
	}
	var seedURLs []string
	var problems []error
	for lineIndex, line := range strings.Split(strings.NewReplacer("\r\n", "\n", "\r", "\n").Replace(string(content)), "\n") {
		line, _, _ = strings.Cut(" "+line, " #")
		if line = strings.TrimSpace(line); line == "" || line[0] == '#' {
			continue
		}
		if _, err := weburl.Parse(line); err != nil {
			problems = append(problems, fmt.Errorf("line %d: %w", lineIndex+1, err))
		}
		seedURLs = append(seedURLs, line)
	}
	return seedURLs, errors.Join(problems...)
}
