package ingest

import (
	"bufio"
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"iter"
	"net/http"
	"strings"

	"github.com/andybalholm/brotli"
	"github.com/nlnwa/gowarc/v3"

	"querent/internal/extract"
	"querent/internal/fetch"
	"querent/internal/weburl"
)

// importWARC indexes the HTML of successful response records and of resource records.
func (s *Service) importWARC(ctx context.Context, content io.Reader, reporter Reporter) error {
	reader, err := gowarc.NewWarcFileReaderFromStream(content, 0, gowarc.WithSkipParseBlock())
	if err != nil {
		return fmt.Errorf("open WARC: %w", err)
	}
	defer reader.Close()
	return s.importItems(ctx, s.readWARC(reader), reporter)
}

func (s *Service) readWARC(reader *gowarc.WarcFileReader) iter.Seq2[item, error] {
	return func(yield func(item, error) bool) {
		recordNumber := 0
		for record, err := range reader.Records() {
			recordNumber++
			if err != nil {
				yield(item{}, fmt.Errorf("read WARC record %d: %w", recordNumber, err))
				return
			}
			targetURL := strings.Trim(record.WarcRecord.WarcHeader().Get(gowarc.WarcTargetURI), "<>")
			header, body, readError := readPayload(record.WarcRecord)
			if _, isTruncated := errors.AsType[*gowarc.ContentLengthError](errors.Join(record.Validation...)); isTruncated {
				readError = errors.New("the record is truncated")
			}
			_ = record.Close() // Closing only releases the record's buffer.
			prepare := func(ctx context.Context) (Page, error) {
				if !strings.HasPrefix(targetURL, "http") {
					return Page{}, errNotAPage
				}
				pageURL, err := weburl.Parse(targetURL)
				if err = cmp.Or(readError, err); err != nil {
					return Page{}, err
				}
				return s.prepareHTML(ctx, body, pageURL, header, nil)
			}
			if !yield(item{location: fmt.Sprintf("record %d (%s)", recordNumber, targetURL), byteCount: len(body), prepare: prepare}, nil) {
				return
			}
		}
	}
}

// readPayload returns the decoded HTML of record, or errNotAPage.
func readPayload(record gowarc.WarcRecord) (http.Header, []byte, error) {
	if record.Type() != gowarc.Response && record.Type() != gowarc.Resource {
		return nil, nil, errNotAPage
	}
	payload, err := record.Block().RawBytes()
	if err != nil {
		return nil, nil, err
	}
	header := http.Header{"Content-Type": {record.WarcHeader().Get(gowarc.ContentType)}}
	if strings.HasPrefix(header.Get("Content-Type"), "application/http") {
		response, err := http.ReadResponse(bufio.NewReader(payload), nil)
		if err != nil {
			return nil, nil, fmt.Errorf("parse the HTTP response: %w", err)
		}
		defer response.Body.Close()
		if response.StatusCode != http.StatusOK {
			return nil, nil, errNotAPage
		}
		header, payload = response.Header, response.Body
	}
	if !extract.IsHTML(header.Get("Content-Type")) {
		return nil, nil, errNotAPage
	}
	switch encoding := strings.ToLower(header.Get("Content-Encoding")); encoding {
	case "", "identity", "gzip", "x-gzip":
		// Some archivers store the decoded body under the original header, so the signature decides.
		if payload, err = decompress(payload); err != nil {
			return nil, nil, err
		}
	case "br":
		payload = brotli.NewReader(payload)
	default:
		return nil, nil, fmt.Errorf("unsupported Content-Encoding %q", encoding)
	}
	body, err := fetch.ReadLimited(payload, extract.MaxBytes)
	return header, body, err
}
