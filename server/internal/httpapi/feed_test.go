package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"

	"querent/internal/app"
	"querent/internal/app/apptest"
	"querent/internal/feed"
	"querent/internal/fetch/fetchtest"
	"querent/internal/httpapi"
	"querent/internal/ingest"
)

// startFeedServer returns a server with one card, and a client who follows its interest.
func startFeedServer(t *testing.T) (*apptest.Server, *apptest.Client) {
	site := http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		fmt.Fprint(w, "<rss><channel><item><title>Ridge walks</title><link>/ridge</link></item></channel></rss>")
	})
	server := apptest.Start(t, apptest.Options{Overrides: app.Overrides{WrapDial: fetchtest.ServeAllHosts(t, site)}})
	importHikingFeed(t, server)
	client, _ := server.SignIn(t, "alex@example.com")
	mustSendJSON(t, client, http.MethodPut, "/interests/"+getFirstInterest(t, client).ID, httpapi.InterestUpdate{Followed: true}, nil)
	return server, client
}

func importHikingFeed(t *testing.T, server *apptest.Server) {
	if _, err := server.App.Feeds.AddSource(t.Context(), feed.Source{URL: "http://trail.example/feed", InterestName: "Hiking"}); err != nil {
		t.Fatal(err)
	}
}

func getFirstInterest(t *testing.T, client *apptest.Client) httpapi.Interest {
	var list httpapi.InterestList
	mustSendJSON(t, client, http.MethodGet, "/interests", nil, &list)
	return list.Interests[0]
}

func listFeedCards(t *testing.T, client *apptest.Client) []httpapi.FeedCard {
	var page httpapi.FeedPage
	mustSendJSON(t, client, http.MethodGet, "/feed", nil, &page)
	return page.Cards
}

func TestDismissalHidesTheCardAndLowersTheWeight(t *testing.T) {
	_, client := startFeedServer(t)

	mustSendJSON(t, client, http.MethodPost, "/feed/"+listFeedCards(t, client)[0].ID+"/dismiss", nil, nil)

	if cards, weight := listFeedCards(t, client), getFirstInterest(t, client).Weight; len(cards) != 0 || weight != 0.9 {
		t.Errorf("cards = %v, weight = %v", cards, weight)
	}
}

func TestAnotherUsersDismissalChangesNothing(t *testing.T) {
	server, client := startFeedServer(t)
	otherClient, _ := server.SignIn(t, "sam@example.com")

	mustSendJSON(t, otherClient, http.MethodPost, "/feed/"+listFeedCards(t, client)[0].ID+"/dismiss", nil, nil)

	if cards, weight := listFeedCards(t, client), getFirstInterest(t, client).Weight; len(cards) != 1 || weight != 1 {
		t.Errorf("cards = %v, weight = %v", cards, weight)
	}
}

func TestNoFeedRowRefersToADeletedUser(t *testing.T) {
	server, client := startFeedServer(t)
	_, user := server.SignIn(t, "alex@example.com")
	mustSendJSON(t, client, http.MethodPost, "/feed/"+listFeedCards(t, client)[0].ID+"/dismiss", nil, nil)

	mustSendJSON(t, client, http.MethodDelete, "/me", nil, nil)

	if tables := listTablesContaining(t, server, user.ID.String()); len(tables) > 0 {
		t.Errorf("the user's id is in %v", tables)
	}
}

func TestFeedFlagUsesTheQueryRegionBeforeTheProfile(t *testing.T) {
	server, client := startFeedServer(t)
	if err := server.App.NewFeatureService().Set(t.Context(), "feed", []string{"US"}, nil); err != nil {
		t.Fatal(err)
	}

	mustSendJSON(t, client, http.MethodGet, "/feed", nil, nil)
	apptest.RequireProblem(t, client.SendJSON(t.Context(), http.MethodGet, "/feed?region=FR", nil, nil), http.StatusForbidden)
}

func TestFeedRefusesAMalformedCursor(t *testing.T) {
	server := apptest.Start(t, apptest.Options{})
	apptest.RequireProblem(t, server.SendJSON(t.Context(), http.MethodGet, "/feed?cursor=abc", nil, nil), http.StatusBadRequest)
}

func TestFeedDoesNotRestoreARemovedPageOrItsCard(t *testing.T) {
	const pageURL = "http://trail.example/ridge"
	server, client := startFeedServer(t)
	if _, err := server.App.RemovePages(t.Context(), ingest.Selector{URLPrefix: pageURL}); err != nil {
		t.Fatal(err)
	}

	importHikingFeed(t, server)

	pages, err := server.App.Search.FindPages(t.Context(), []string{pageURL})
	if cards := listFeedCards(t, client); err != nil || len(pages) > 0 || len(cards) > 0 {
		t.Errorf("pages = %v, cards = %v, error = %v, expected none", pages, cards, err)
	}
}
