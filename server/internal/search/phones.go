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

// withholdUnverifiedNumbers marks the verified listings among hits. It removes the number of each
// unverified listing from every page that quotes it, and every number from that listing's own page.
func withholdUnverifiedNumbers(ctx context.Context, snapshot *index.Snapshot, query passage.Query, hits []*Hit) error {
	var keys []string
	for _, hit := range hits {
		keys = append(keys, hit.page.phoneKeys...)
	}
	var listings []index.Listing
	if len(keys) > 0 {
		var err error
		if listings, err = snapshot.FindListings(ctx, keys); err != nil {
			return err
		}
	}
	isVerifiedURL, isVerifiedKey := map[string]bool{}, map[string]bool{}
	for _, listing := range listings {
		isVerifiedURL[listing.URL] = listing.IsVerified
		isVerifiedKey[listing.PhoneKey] = isVerifiedKey[listing.PhoneKey] || listing.IsVerified
	}

	for _, hit := range hits {
		hit.isVerified = isVerifiedURL[hit.page.URL]
		isWithheld := func(key string) bool {
			isVerified, isListed := isVerifiedKey[key]
			return (isListed && !isVerified) || (hit.page.Business != nil && !hit.isVerified)
		}
		if slices.ContainsFunc(hit.page.phoneKeys, isWithheld) {
			redacted := passage.NewDocument(redactNumbers(hit.page.Title, isWithheld), redactNumbers(hit.page.Text, isWithheld), hit.page.Language)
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
