package feed

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"querent/internal/index"
	"querent/internal/photo/phototest"
	"querent/internal/search"
)

func TestRetitledItemUpdatesItsCardAndKeepsItsDismissal(t *testing.T) {
	for name, link := range map[string]string{"same link": "/draft", "new link": "/final"} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.follow("Hiking", "<item><guid>1</guid><title>Draft</title><link>/draft</link></item>")
			card := f.dismissFirstCard()

			f.publish("Hiking", "<item><guid>1</guid><title>Final</title><link>"+link+"</link></item>")
			f.refreshAfter(refreshInterval)

			f.requireTitles()
			f.requireNoError(f.RestoreCard(t.Context(), f.userID, card.ID))
			f.requireTitles("Final")
		})
	}
}

func TestItemsThatShareAGUIDAreSeparateCards(t *testing.T) {
	f := newFixture(t)
	f.follow("Hiking", "<item><guid>1</guid><title>A</title><link>/a</link></item>")
	f.publish("Hiking", "<item><guid>1</guid><title>C</title><link>/c</link></item><item><guid>1</guid><title>B</title><link>/b</link></item>")
	f.refreshAfter(refreshInterval)
	f.requireTitles("C", "B", "A")
}

func TestItemWithoutADateKeepsItsFirstDate(t *testing.T) {
	f := newFixture(t)
	firstSeenAt := f.now
	f.follow("Hiking", "<item><title>Ridge</title><link>/a</link></item>")
	f.refreshAfter(refreshInterval)
	if publishedAt := f.listCardsFrom("")[0].PublishedAt; !publishedAt.Equal(firstSeenAt) {
		t.Errorf("publishedAt = %s, expected %s", publishedAt, firstSeenAt)
	}
}

func TestBrokenFeedDoesNotStopTheOthers(t *testing.T) {
	f := newFixture(t)
	f.follow("Hiking")
	f.follow("Music")
	f.publish("Hiking", "<item><![CDATA[")
	f.publish("Music", f.newItem("song", 0))

	f.refreshAfter(refreshInterval)

	f.requireTitles("song")
	if sources, _ := f.ListSources(t.Context()); !strings.Contains(sources[0].LastError, "malformed feed") {
		t.Errorf("sources = %+v, expected the cause for the first", sources)
	}
}

func TestRefreshSendsTheStoredValidator(t *testing.T) {
	f := newFixture(t)
	f.follow("Hiking")
	validators := make(chan string, 3)
	f.handlers.Store(getFeedURL("Hiking"), func(w http.ResponseWriter, r *http.Request) {
		validators <- r.Header.Get("If-None-Match")
		w.Header().Set("ETag", `"v1"`)
		http.ServeContent(w, r, "feed.xml", time.Time{}, strings.NewReader("<rss><channel/></rss>"))
	})
	for _, expected := range []string{"", `"v1"`, `"v1"`} {
		f.refreshAfter(refreshInterval)
		if actual := <-validators; actual != expected {
			t.Errorf("If-None-Match = %q, expected %q", actual, expected)
		}
	}
}

func TestBackoffDoublesUpToADay(t *testing.T) {
	f := newFixture(t)
	f.follow("Hiking")
	f.handlers.Delete(getFeedURL("Hiking"))
	for _, expectedHours := range []float64{1, 2, 4, 8, 16, 24, 24} {
		f.refreshAfter(maxBackoff)
		if sources, _ := f.ListSources(t.Context()); sources[0].NextRefreshAt.Sub(f.now).Hours() != expectedHours {
			t.Errorf("backoff = %s, expected %v h", sources[0].NextRefreshAt.Sub(f.now), expectedHours)
		}
	}
}

func TestUnreadableFeedIsNotAdded(t *testing.T) {
	f := newFixture(t)
	_, err := f.AddSource(t.Context(), Source{URL: getFeedURL("Hiking"), InterestName: "Hiking"})
	if sources, _ := f.ListSources(t.Context()); err == nil || !strings.Contains(err.Error(), "404") || len(sources) > 0 {
		t.Errorf("error = %v, sources = %v", err, sources)
	}
}

func TestSpamItemGetsNoCard(t *testing.T) {
	f := newFixture(t)
	f.follow("Hiking", "<item><title>Cheap boots</title><link>/a</link><description>"+strings.Repeat("buy cheap boots best cheap boots ", 60)+"</description></item>")
	f.requireTitles()
}

func TestThumbnailIsStored(t *testing.T) {
	f := newFixture(t)
	picture := phototest.EncodeJPEG(t, phototest.DrawScene(1))
	f.handlers.Store("http://hiking.example/a.jpg", func(w http.ResponseWriter, _ *http.Request) { _, _ = w.Write(picture) })
	f.follow("Hiking", `<item><title>Ridge</title><link>/a</link><enclosure url="/a.jpg" type="image/jpeg"/></item>`)
	_, err := f.Images.Get(t.Context(), f.listCardsFrom("")[0].ImageID)
	f.requireNoError(err)
}

func TestNewItemIsIndexedUnlessItsPageWasCrawled(t *testing.T) {
	f := newFixture(t)
	f.requireNoError(f.Index.PutPages(t.Context(), []index.Page{{URL: "http://stories.example/crawled", Title: "Whole page", Text: "The whole text."}}))

	f.follow("Hiking", f.newItem("crawled", 0), f.newItem("ridge", 0))

	response, err := f.WebSearch.Search(t.Context(), search.Request{Query: "ridge", Language: "en"})
	f.requireNoError(err)
	if len(response.Results) != 1 || !slices.Equal(f.queuedURLs, []string{"http://stories.example/ridge"}) {
		t.Errorf("results = %+v, queued URLs = %v", response.Results, f.queuedURLs)
	}
}

func TestOldCardIsDeletedOnceItsFeedDropsIt(t *testing.T) {
	f := newFixture(t)
	listed := f.newItem("listed", 2*cardRetention)
	f.follow("Hiking", f.newItem("recent", 0), f.newItem("dropped", 2*cardRetention), listed)
	f.publish("Hiking", listed)
	f.refreshAfter(refreshInterval)
	f.requireTitles("recent", "listed")
}

func TestRemoveSourceKeepsAStoryThatAnotherFeedLists(t *testing.T) {
	f := newFixture(t)
	f.follow("Hiking", f.newItem("shared", 0), f.newItem("own", 0))
	f.follow("Travel", f.newItem("shared", 0))
	f.requireNoError(f.RemoveSource(t.Context(), getFeedURL("Hiking")))
	f.requireTitles("shared")
}
