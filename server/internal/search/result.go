package search

import (
	"cmp"
	"strconv"
	"time"

	"querent/internal/index"
	"querent/internal/passage"
)

// Result is a page as a client may see it.
type Result struct {
	ID, URL, Title string
	// Source is the site's name, or its host when it has none.
	Source          string
	Snippet         passage.Snippet
	SpamScore       float64
	PublishedAt     time.Time
	IconID, ImageID string
	Business        *Business
}

// Business is a local business. Phone is empty unless IsVerified.
type Business struct {
	Name, Category, Address string
	Phone                   string
	HasPhone, IsVerified    bool
}

// Hit is a retrieved page. Its Match holds the text, from which unverified numbers are removed.
type Hit struct {
	Match *passage.Match

	candidate  index.Candidate
	page       *loadedPage
	score      float64
	isVerified bool
}

// NewResult returns the hit's page with snippet.
func (h *Hit) NewResult(snippet passage.Snippet) Result {
	host := index.GetHost(h.page.URL)
	result := Result{
		ID:          strconv.FormatInt(h.candidate.PageID, 10),
		URL:         h.page.URL,
		Title:       cmp.Or(h.Match.Document.Title, host),
		Source:      cmp.Or(h.page.SiteName, host),
		Snippet:     snippet,
		SpamScore:   h.page.SpamScore,
		PublishedAt: h.page.PublishedAt,
		IconID:      h.page.IconID,
		ImageID:     h.page.ImageID,
	}
	if listed := h.page.Business; listed != nil {
		result.Business = &Business{Name: listed.Name, Category: listed.Category, Address: listed.Address, HasPhone: listed.Phone != "", IsVerified: h.isVerified}
		if h.isVerified {
			result.Business.Phone = listed.Phone
		}
	}
	return result
}
