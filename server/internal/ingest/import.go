package ingest

import (
	"bufio"
	"bytes"
	"compress/gzip"
	"context"
	"errors"
	"fmt"
	"io"
	"os"
)

const (
	gzipSignature = "\x1f\x8b"
	warcSignature = "WARC/"
)

// Reporter receives the progress of an import. It must be safe for concurrent use.
type Reporter interface {
	// ReportImported counts pages that are now searchable.
	ReportImported(count int)
	// ReportRejected names an item, such as "line 3", that was not imported.
	ReportRejected(location string, cause error)
}

// Import indexes the pages at path: a directory of HTML, which needs baseURL, or a JSON Lines or
// WARC file, which may be gzip-compressed. It goes on after an invalid item.
func (s *Service) Import(ctx context.Context, path, baseURL string, reporter Reporter) error {
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	defer file.Close()
	info, err := file.Stat()
	switch {
	case err != nil:
		return err
	case info.IsDir() && baseURL == "":
		return fmt.Errorf("%s is a directory, so --base-url must give the URL at which it is published", path)
	case info.IsDir():
		return s.importDirectory(ctx, path, baseURL, reporter)
	case baseURL != "":
		return errors.New("--base-url applies to a directory only")
	}
	content, err := decompress(file)
	if err != nil {
		return fmt.Errorf("read %s: %w", path, err)
	}
	if hasSignature(content, warcSignature) {
		return s.importWARC(ctx, content, reporter)
	}
	return s.ImportJSONLines(ctx, content, reporter)
}

func decompress(file io.Reader) (*bufio.Reader, error) {
	content := bufio.NewReader(file)
	if !hasSignature(content, gzipSignature) {
		return content, nil
	}
	decompressed, err := gzip.NewReader(content)
	if err != nil {
		return nil, err
	}
	return bufio.NewReader(decompressed), nil
}

func hasSignature(content *bufio.Reader, signature string) bool {
	start, _ := content.Peek(len(signature)) // The next read returns the error again.
	return bytes.Equal(start, []byte(signature))
}
