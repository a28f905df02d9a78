package search

import (
	"context"
	"slices"

	"querent/internal/analysis"
	"querent/internal/index"
	"querent/internal/passage"
)

func listPhoneKeys(page index.Page) []string {
	var keys []string
	if page.Business != nil && page.Business.Phone != "" {
		keys = append(keys, analysis.GetPhoneKey(page.Business.Phone))
	}
	for _, number := range slices.Concat(analysis.FindPhoneNumbers(page.Title), analysis.FindPhoneNumbers(page.Text)) {
		keys = append(keys, number.Keys...)
	}
	return keys
}

// verifications says whether listings are verified, by their URL and by their phone key.
type verifications struct {
	byURL, byKey map[string]bool
}

// readVerifications reads the listings that have one of keys.
func readVerifications(ctx context.Context, snapshot *index.Snapshot, keys []string) (verifications, error) {
	if len(keys) == 0 {
		return verifications{}, nil
	}
	listings, err := snapshot.FindListings(ctx, keys)
	verified := verifications{byURL: map[string]bool{}, byKey: map[string]bool{}}
	for _, listing := range listings {
		verified.byURL[listing.URL] = listing.IsVerified
		verified.byKey[listing.PhoneKey] = verified.byKey[listing.PhoneKey] || listing.IsVerified
	}
	return verified, err
}

// newKeyFilter returns a function that reports whether one page's number with key is withheld.
func (v verifications) newKeyFilter(isPageUnverifiedBusiness bool) func(key string) bool {
	return func(key string) bool {
		isVerified, isListed := v.byKey[key]
		return isPageUnverifiedBusiness || (isListed && !isVerified)
	}
}

// withholdUnverifiedNumbers marks the verified listings among hits. It removes the number of each
// unverified listing from every page that quotes it, and every number from that listing's own page.
func withholdUnverifiedNumbers(ctx context.Context, snapshot *index.Snapshot, query passage.Query, hits []*Hit) error {
	var keys []string
	for _, hit := range hits {
		keys = append(keys, hit.page.phoneKeys...)
	}
	verified, err := readVerifications(ctx, snapshot, keys)
	if err != nil {
		return err
	}
	for _, hit := range hits {
		hit.isVerified = verified.byURL[hit.page.URL]
		isWithheld := verified.newKeyFilter(hit.page.Business != nil && !hit.isVerified)
		if slices.ContainsFunc(hit.page.phoneKeys, isWithheld) {
			redacted := passage.NewDocument(redactNumbers(hit.page.Title, isWithheld), redactNumbers(hit.page.Text, isWithheld), hit.page.Language, hit.page.ListNames()...)
			relevance := hit.Match.Relevance
			hit.Match = passage.NewMatch(query, redacted)
			hit.Match.Relevance = relevance
		}
	}
	return nil
}

func redactNumbers(text string, isWithheld func(key string) bool) string {
	for _, number := range slices.Backward(analysis.FindPhoneNumbers(text)) {
		if slices.ContainsFunc(number.Keys, isWithheld) {
			text = text[:number.Start] + passage.RedactionMark + text[number.End:]
		}
	}
	return text
}
