package feed

import (
	"context"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"

	"querent/internal/account"
	"querent/internal/database/databasetest"
	"querent/internal/fetch/fetchtest"
	"querent/internal/imagestore"
	"querent/internal/index"
	"querent/internal/ingest"
	"querent/internal/search"
)

func TestMain(m *testing.M) { databasetest.Main(m) }

type stubImageIndexer struct{}

func (stubImageIndexer) PutPageImages(context.Context, []ingest.Page) error { return nil }
func (stubImageIndexer) DeletePageImages(context.Context, []string) error   { return nil }

// fixture is a Service with a fake clock, a fake crawler, made-up hosts and one user.
type fixture struct {
	*Service
	t          *testing.T
	Index      *index.Index
	now        time.Time
	userID     uuid.UUID
	handlers   sync.Map
	queuedURLs []string
}

func newFixture(t *testing.T) *fixture {
	t.Parallel()
	pool := databasetest.NewPool(t)
	user, err := account.NewService(pool, "", nil).GetOrCreateUser(t.Context(), "alex@example.com", account.Preferences{})
	f := &fixture{t: t, now: time.Now().Truncate(time.Second), userID: user.ID, Index: index.New(pool)}
	f.requireNoError(err)
	f.Service = &Service{Pool: pool, Fetcher: fetchtest.NewFetcher(t, f), Images: imagestore.New(pool), Crawler: f, Now: func() time.Time { return f.now }}
	f.Pages = ingest.NewService(pool, f.Index, f.Images, stubImageIndexer{})
	f.WebSearch = search.NewService(f.Index, f.Now)
	return f
}

func (f *fixture) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	if handler, ok := f.handlers.Load("http://" + r.Host + r.URL.Path); ok {
		handler.(func(http.ResponseWriter, *http.Request))(w, r)
		return
	}
	http.NotFound(w, r)
}

func (f *fixture) Enqueue(_ context.Context, urls []string) error {
	f.queuedURLs = append(f.queuedURLs, urls...)
	return nil
}

func (*fixture) FilterExcludedURLs(context.Context, []string) ([]string, error) { return nil, nil }

func (f *fixture) requireNoError(err error) {
	f.t.Helper()
	if err != nil {
		f.t.Fatal(err)
	}
}

func getFeedURL(interestName string) string {
	return "http://" + strings.ToLower(interestName) + ".example/feed"
}

// newItem returns an RSS item whose link is derived from its title.
func (f *fixture) newItem(title string, age time.Duration) string {
	return fmt.Sprintf("<item><title>%s</title><link>http://stories.example/%[1]s</link><pubDate>%s</pubDate></item>", title, f.now.Add(-age).Format(time.RFC1123Z))
}

// publish replaces the content of the interest's feed.
func (f *fixture) publish(interestName string, items ...string) {
	f.handlers.Store(getFeedURL(interestName), func(w http.ResponseWriter, _ *http.Request) {
		fmt.Fprintf(w, `<rss version="2.0"><channel><title>%s Daily</title>%s</channel></rss>`, interestName, strings.Join(items, ""))
	})
}

// follow publishes, adds and follows a feed, and returns its interest's id.
func (f *fixture) follow(interestName string, items ...string) int32 {
	f.publish(interestName, items...)
	_, err := f.AddSource(f.t.Context(), Source{URL: getFeedURL(interestName), InterestName: interestName})
	f.requireNoError(err)
	interest, err := f.SetFollowed(f.t.Context(), f.userID, f.getInterest(interestName).ID, true)
	f.requireNoError(err)
	return interest.ID
}

func (f *fixture) getInterest(name string) Interest {
	interests, err := f.ListInterests(f.t.Context(), f.userID)
	f.requireNoError(err)
	return interests[slices.IndexFunc(interests, func(interest Interest) bool { return interest.Name == name })]
}

func (f *fixture) refreshAfter(delay time.Duration) {
	f.now = f.now.Add(delay)
	f.requireNoError(f.RefreshDueSources(f.t.Context()))
}

// listCardsFrom returns every page from cursor on.
func (f *fixture) listCardsFrom(cursor string) (all []Card) {
	for {
		cards, nextCursor, err := f.ListCards(f.t.Context(), f.userID, cursor)
		f.requireNoError(err)
		if all, cursor = append(all, cards...), nextCursor; cursor == "" {
			return all
		}
	}
}

func (f *fixture) dismissFirstCard() Card {
	card := f.listCardsFrom("")[0]
	f.requireNoError(f.DismissCard(f.t.Context(), f.userID, card.ID, card.InterestID))
	return card
}

func (f *fixture) requireTitles(expected ...string) {
	f.t.Helper()
	var titles []string
	for _, card := range f.listCardsFrom("") {
		titles = append(titles, card.Title)
	}
	if !slices.Equal(titles, expected) {
		f.t.Errorf("titles = %q, expected %q", titles, expected)
	}
}

func (f *fixture) requireWeight(interestName string, expected float64) {
	f.t.Helper()
	if weight := f.getInterest(interestName).Weight; weight != expected {
		f.t.Errorf("weight of %s = %v, expected %v", interestName, weight, expected)
	}
}
