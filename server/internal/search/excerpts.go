package search

import (
	"context"

	"querent/internal/index"
)

// Excerpt is what a source outside the index, such as a feed, says about a URL that may not be indexed.
type Excerpt struct {
	URL, Title, Text string
}

// ScreenExcerpts applies the filters of search results to excerpts. It returns them by URL, without
// those of spam pages and blocked hosts, and without the numbers of unverified listings.
func (s *Service) ScreenExcerpts(ctx context.Context, excerpts []Excerpt) (map[string]Excerpt, error) {
	var urls, keys []string
	for _, excerpt := range excerpts {
		urls, keys = append(urls, excerpt.URL), append(keys, listPhoneKeys(index.Page{Title: excerpt.Title, Text: excerpt.Text})...)
	}
	statusByURL, err := s.index.GetURLStatuses(ctx, urls, SpamLimit)
	if err != nil {
		return nil, err
	}
	var verified verifications
	if len(keys) > 0 {
		err := s.index.Read(ctx, func(snapshot *index.Snapshot) (err error) {
			verified, err = readVerifications(ctx, snapshot, keys)
			return err
		})
		if err != nil {
			return nil, err
		}
	}
	screened := map[string]Excerpt{}
	for _, excerpt := range excerpts {
		if status := statusByURL[excerpt.URL]; !status.IsHidden {
			isWithheld := verified.newKeyFilter(status.IsUnverifiedBusiness)
			screened[excerpt.URL] = Excerpt{URL: excerpt.URL, Title: redactNumbers(excerpt.Title, isWithheld), Text: redactNumbers(excerpt.Text, isWithheld)}
		}
	}
	return screened, nil
}
