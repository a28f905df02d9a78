package ingest

import (
	"cmp"
	"context"
	"strings"
	"time"

	"golang.org/x/text/language"

	"querent/internal/analysis"
	"querent/internal/extract"
	"querent/internal/imagestore"
	"querent/internal/index"
	"querent/internal/spam"
)

// maxClockSkew is how far in the future a publication date may lie. A later one would stay the
// most recent page forever.
const maxClockSkew = 24 * time.Hour

// Page is a page that is ready to be indexed.
type Page struct {
	index.Page
	Product *extract.Product

	isHTML bool
}

// NewTextPage prepares a page of which only the text is known. languageTag may be empty.
func NewTextPage(url, title, text, languageTag string) Page {
	if languageTag == "" {
		languageTag = analysis.DetectLanguage(text)
	}
	return Page{Page: index.Page{URL: url, Title: title, Aliases: listStatedAliases(title, text), Text: text, Language: languageTag, SpamScore: spam.ScoreText(title, text)}}
}

// NewHTMLPage prepares an extracted page, and stores its lead image and site icon if loadImage
// provides them.
func (s *Service) NewHTMLPage(ctx context.Context, document *extract.Document, loadImage ImageLoader) (Page, error) {
	page := Page{isHTML: true, Product: document.Product, Page: index.Page{
		URL:       document.URL.String(),
		Title:     cmp.Or(document.Title, document.URL.Host+strings.TrimSuffix(document.URL.EscapedPath(), "/")),
		Aliases:   listStatedAliases(document.Title, document.Text),
		Text:      strings.ToValidUTF8(document.Text[:min(len(document.Text), index.MaxTextBytes)], ""),
		Language:  chooseLanguage(document),
		SiteName:  document.SiteName,
		SpamScore: spam.ScoreDocument(document),
		IsAdult:   document.IsAdult,
		Business:  (*index.Business)(document.Business),
	}}
	if time.Until(document.PublishedAt) < maxClockSkew {
		page.PublishedAt = document.PublishedAt
	}
	if page.IsAdult {
		return page, nil
	}
	var err error
	if page.IconID, err = s.storeFirstImage(ctx, loadImage, imagestore.Icon, document.IconURLs...); err != nil {
		return Page{}, err
	}
	if page.ImageID, err = s.storeFirstImage(ctx, loadImage, imagestore.Card, document.ImageURL); err != nil {
		return Page{}, err
	}
	return page, nil
}

// chooseLanguage trusts a declared language other than English, which is the default of templates.
func chooseLanguage(document *extract.Document) string {
	declared := ""
	if tag, err := language.Parse(document.Language); err == nil && tag != language.Und {
		declared = tag.String()
	}
	if declared != "" && analysis.GetBaseLanguage(declared) != "en" {
		return declared
	}
	return cmp.Or(analysis.DetectLanguage(document.Text), declared)
}
