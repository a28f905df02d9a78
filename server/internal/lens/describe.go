package lens

import (
	"context"
	"runtime"
	"strings"

	"golang.org/x/sync/semaphore"

	"querent/internal/imagematch"
)

// descriptionSlots bounds the photos of search and AI Mode requests, which the API's limit on
// compute-intensive operations does not cover.
var descriptionSlots = semaphore.NewWeighted(int64(runtime.GOMAXPROCS(0)))

// DescribePhoto returns the subject of file, when it is probable, and the text in it.
func (s *Service) DescribePhoto(ctx context.Context, file []byte, _ string) (labels []string, text string, err error) {
	if err := descriptionSlots.Acquire(ctx, 1); err != nil {
		return nil, "", err
	}
	defer descriptionSlots.Release(1)
	picture, err := Request{Image: file}.decodePhoto(imagematch.MaxUsefulEdge)
	if err != nil {
		return nil, "", err
	}
	observed, err := s.observePhoto(picture, false)
	if err != nil {
		return nil, "", err
	}
	matches, err := s.findMatches(ctx, observed, refinement{})
	if subject := nameSubject(observed.predictions, matches); subject != "" {
		labels = []string{subject}
	}
	return labels, text, err
}

// ExpandQuery returns query followed by what the photo in file shows.
func (s *Service) ExpandQuery(ctx context.Context, query string, file []byte, language string) (string, error) {
	labels, text, err := s.DescribePhoto(ctx, file, language)
	if err != nil {
		return "", err
	}
	const maxTextWords = 12
	textWords := strings.Fields(text)
	return combineQuery(query, strings.Join(append(labels, textWords[:min(len(textWords), maxTextWords)]...), " ")), nil
}
