package main

import (
	_ "embed"
	"fmt"
	"os"
	"path/filepath"
	"strings"

	"golang.org/x/image/font/sfnt"
	"golang.org/x/image/math/fixed"
)

//go:embed fonts.txt
var fontPatterns string

// family is the weights and styles of one design.
type family []*sfnt.Font

func loadFamilies(root string) (families []family, err error) {
	for line := range strings.Lines(fontPatterns) {
		if strings.HasPrefix(line, "#") {
			continue
		}
		pattern := filepath.Join(root, strings.TrimSpace(line))
		paths, err := filepath.Glob(pattern)
		if err != nil || len(paths) == 0 {
			return nil, fmt.Errorf("no font matches %s: install the packages that fonts.txt lists", pattern)
		}
		fonts := make(family, len(paths))
		for index, path := range paths {
			file, err := os.ReadFile(path)
			if err != nil {
				return nil, err
			}
			if fonts[index], err = sfnt.Parse(file); err != nil {
				return nil, fmt.Errorf("parse %s: %w", path, err)
			}
		}
		families = append(families, fonts)
	}
	return families, nil
}

// loadOutline returns the outline of character at size pixels per em, or nil when font lacks it.
func loadOutline(font *sfnt.Font, character rune, size float64) sfnt.Segments {
	index, err := font.GlyphIndex(nil, character)
	if err != nil || index == 0 {
		return nil
	}
	outline, err := font.LoadGlyph(nil, index, fixed.Int26_6(size*64), nil)
	if err != nil {
		return nil
	}
	return outline
}
