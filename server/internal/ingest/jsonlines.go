package ingest

import (
	"bufio"
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"iter"
	"strconv"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/language"
	"golang.org/x/text/transform"
)

const (
	readBufferBytes = 1 << 20
	maxLineBytes    = 16 << 20
)

// ImportJSONLines indexes objects with url, title, text and an optional language, one per line.
func (s *Service) ImportJSONLines(ctx context.Context, content io.Reader, reporter Reporter) error {
	return s.importItems(ctx, readJSONLines(content), reporter)
}

func readJSONLines(content io.Reader) iter.Seq2[item, error] {
	return func(yield func(item, error) bool) {
		reader := bufio.NewReaderSize(transform.NewReader(content, unicode.BOMOverride(transform.Nop)), readBufferBytes)
		for lineNumber := 1; ; lineNumber++ {
			line, err := readLine(reader)
			if err != nil && !errors.Is(err, io.EOF) {
				yield(item{}, fmt.Errorf("read line %d: %w", lineNumber, err))
				return
			}
			prepare := func(context.Context) (Page, error) { return parseJSONLine(line) }
			if !yield(item{location: "line " + strconv.Itoa(lineNumber), byteCount: len(line), prepare: prepare}, nil) || err != nil {
				return
			}
		}
	}
}

// readLine stops collecting a line once it exceeds maxLineBytes, but consumes all of it.
func readLine(reader *bufio.Reader) ([]byte, error) {
	var line []byte
	for {
		part, err := reader.ReadSlice('\n')
		if len(line) <= maxLineBytes {
			line = append(line, part...)
		}
		if !errors.Is(err, bufio.ErrBufferFull) {
			return line, err
		}
	}
}

func parseJSONLine(line []byte) (Page, error) {
	if len(line) > maxLineBytes {
		return Page{}, fmt.Errorf("the line exceeds %d bytes", maxLineBytes)
	}
	// Concatenated files have a byte order mark in the middle.
	switch line = bytes.TrimSpace(bytes.TrimPrefix(line, []byte("\uFEFF"))); {
	case len(line) == 0:
		return Page{}, errNotAPage
	case !utf8.Valid(line):
		return Page{}, errors.New("the line is not valid UTF-8; save the file as UTF-8")
	case line[0] != '{':
		return Page{}, errors.New("expected one JSON object per line")
	}
	var record struct {
		URL      *string `json:"url"`
		Title    *string `json:"title"`
		Text     *string `json:"text"`
		Language string  `json:"language"`
	}
	err := json.Unmarshal(line, &record)
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		return Page{}, fmt.Errorf("%s must be a string, got a JSON %s", typeError.Field, typeError.Value)
	}
	switch {
	case err != nil:
		return Page{}, fmt.Errorf("invalid JSON: %w", err)
	case record.URL == nil:
		return Page{}, errors.New("url is missing")
	case record.Title == nil:
		return Page{}, errors.New("title is missing")
	case record.Text == nil:
		return Page{}, errors.New("text is missing")
	}
	if record.Language = strings.TrimSpace(record.Language); record.Language != "" {
		tag, err := language.Raw.Parse(record.Language)
		if err != nil {
			return Page{}, fmt.Errorf(`language must be a BCP 47 tag such as "en", got %q`, record.Language)
		}
		record.Language = tag.String()
	}
	text := strings.TrimSpace(strings.ReplaceAll(*record.Text, "\r\n", "\n"))
	return NewTextPage(strings.TrimSpace(*record.URL), strings.TrimSpace(*record.Title), text, record.Language), nil
}
