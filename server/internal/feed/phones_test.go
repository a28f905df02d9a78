package feed

import (
	"testing"

	"querent/internal/index"
)

const listingURL = "http://stories.example/shop"

// followStoryAboutListing indexes an unverified listing, and follows a story at link that has title.
func (f *fixture) followStoryAboutListing(link, title string) {
	listing := index.Page{URL: listingURL, Title: "Boot shop", Text: "We resole boots.", Business: &index.Business{Name: "Boot shop", Phone: "+1 202 555 0177"}}
	f.requireNoError(f.Index.PutPages(f.t.Context(), []index.Page{listing}))
	f.follow("Hiking", "<item><title>"+title+"</title><link>"+link+"</link><description>Today: "+title+"</description></item>")
}

func TestCardWithholdsOnlyTheNumberOfAnUnverifiedListing(t *testing.T) {
	f := newFixture(t)
	f.followStoryAboutListing("/news", "Call 555-0177 or 555-0100")
	if card := f.listCardsFrom("")[0]; card.Title != "Call ••• or 555-0100" || card.Summary != "Today: "+card.Title {
		t.Errorf("title = %q, summary = %q", card.Title, card.Summary)
	}
}

func TestCardOfAnUnverifiedListingWithholdsEveryNumber(t *testing.T) {
	f := newFixture(t)
	f.followStoryAboutListing(listingURL, "Call 555-0100")
	f.requireTitles("Call •••")
}

func TestCardShowsTheNumberOnceItsListingIsVerified(t *testing.T) {
	f := newFixture(t)
	f.followStoryAboutListing(listingURL, "Call 555-0177")
	f.requireNoError(f.Index.VerifyBusiness(t.Context(), listingURL))
	f.requireTitles("Call 555-0177")
}
