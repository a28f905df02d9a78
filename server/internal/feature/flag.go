// Package feature decides which features a region and language may use on this server.
package feature

import (
	"slices"
	"strings"

	"querent/internal/apperror"
)

// Wildcard allows every region or language.
const Wildcard = "*"

// Keys lists every flag. It matches the FeatureKey enum of openapi.yaml.
var Keys = []string{
	"ai_mode", "regenerate", "image_create", "photo_transform", "lens", "translate",
	"homework", "identify", "song", "voice", "live", "feed",
}

// Support says how far the server's components provide a feature. The zero value is full support.
type Support struct {
	IsMissing bool
	// Languages, when set, are the only supported languages.
	Languages []string
}

// Flag is the operator's setting for a feature, with the server's support for it.
type Flag struct {
	Key              string
	AllowedRegions   []string
	AllowedLanguages []string
	Support          Support
}

// Check returns a Forbidden error unless the feature is available in region and language. An empty
// region or language matches only Wildcard.
func (f Flag) Check(region, language string) error {
	if !containsRegion(f.AllowedRegions, region) || !containsLanguage(f.AllowedLanguages, language) {
		return apperror.New(apperror.Forbidden, "feature_not_allowed", "feature %s is not allowed for region %q and language %q", f.Key, region, language)
	}
	if f.Support.IsMissing {
		return apperror.New(apperror.Forbidden, "feature_not_configured", "feature %s is not configured on this server", f.Key)
	}
	if len(f.Support.Languages) > 0 && !containsLanguage(f.Support.Languages, language) {
		return apperror.New(apperror.Forbidden, "feature_not_configured", "feature %s is not configured for language %q", f.Key, language)
	}
	return nil
}

func containsRegion(regions []string, region string) bool {
	return slices.Contains(regions, Wildcard) || slices.Contains(regions, strings.ToUpper(region))
}

// containsLanguage applies the basic filtering of RFC 4647: the range "en" matches the tag "en-GB".
func containsLanguage(languageRanges []string, tag string) bool {
	return slices.ContainsFunc(languageRanges, func(languageRange string) bool {
		return languageRange == Wildcard || strings.HasPrefix(strings.ToLower(tag)+"-", strings.ToLower(languageRange)+"-")
	})
}
