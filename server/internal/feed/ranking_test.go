package feed

import (
	"cmp"
	"fmt"
	"math"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"

	"querent/internal/index"
)

func (f *fixture) newItems(prefix string, count int, interval time.Duration) (items []string) {
	for number := range count {
		items = append(items, f.newItem(fmt.Sprint(prefix, number), time.Duration(number)*interval))
	}
	return items
}

func (f *fixture) setWeight(interestID int32, tenths int) {
	_, err := f.Pool.Exec(f.t.Context(), "UPDATE followed_interests SET weight_tenths = $2 WHERE interest_id = $1", interestID, tenths)
	f.requireNoError(err)
}

func TestCardsAreOrderedByWeightTimesDecay(t *testing.T) {
	f := newFixture(t)
	weights := map[string]float64{"Hiking": 1, "Music": 0.7, "Travel": 0.2, "Plants": 0}
	for name, weight := range weights {
		f.setWeight(f.follow(name, f.newItems(name, 15, 7*time.Hour)...), int(weight*10))
	}
	computeScore := func(card Card) float64 {
		return weights[card.InterestName] * math.Pow(0.5, f.now.Sub(card.PublishedAt).Hours()/24)
	}

	cards := f.listCardsFrom("")

	if len(cards) != 60 || !slices.IsSortedFunc(cards, func(a, b Card) int { return cmp.Compare(computeScore(b), computeScore(a)) }) {
		t.Errorf("got %d cards, expected 60 by descending score: %v", len(cards), cards)
	}
}

func TestPagingNeitherRepeatsNorSkipsWhileCardsAndWeightsChange(t *testing.T) {
	f := newFixture(t)
	hikingID := f.follow("Hiking", f.newItems("hike", 30, time.Hour)...)
	f.follow("Music", f.newItems("song", 30, 0)...)
	expected := f.listCardsFrom("")
	firstPage, cursor, err := f.ListCards(t.Context(), f.userID, "")
	f.requireNoError(err)

	f.setWeight(hikingID, 3)
	f.publish("Music", f.newItem("newer", -time.Minute))
	f.refreshAfter(refreshInterval)

	if actual := append(firstPage, f.listCardsFrom(cursor)...); len(actual) != 60 || !slices.Equal(actual, expected) {
		t.Errorf("got %d cards, expected the same 60 in the same order", len(actual))
	}
}

func TestOnlyFollowedInterestsAreListed(t *testing.T) {
	f := newFixture(t)
	f.follow("Hiking", f.newItem("ridge", 0))
	_, err := f.SetFollowed(t.Context(), f.userID, f.follow("Music", f.newItem("song", 0)), false)
	f.requireNoError(err)
	f.requireTitles("ridge")
}

func TestAnonymousUserGetsTheLatestCardsOfEveryInterest(t *testing.T) {
	f := newFixture(t)
	f.follow("Hiking", f.newItem("older", time.Hour))
	f.setWeight(f.follow("Music", f.newItem("newer", 0)), 1)
	f.userID = uuid.Nil
	f.requireTitles("newer", "older")
}

func TestStoryInTwoFeedsIsOneCardOfTheBetterInterest(t *testing.T) {
	f := newFixture(t)
	f.setWeight(f.follow("Hiking", f.newItem("ridge", 0)), 5)
	f.follow("Travel", f.newItem("ridge", time.Hour))
	if cards := f.listCardsFrom(""); len(cards) != 1 || cards[0].InterestName != "Travel" {
		t.Errorf("cards = %+v", cards)
	}
}

func TestCardsOfABlockedHostAreSkipped(t *testing.T) {
	f := newFixture(t)
	f.follow("Hiking", f.newItems("hike", 4*pageSize, 0)...)
	f.follow("Music", "<item><title>song</title><link>http://otherstories.example/</link><pubDate>2020-01-01</pubDate></item>")
	f.requireNoError(f.Index.SetHostBlocked(t.Context(), "stories.example", true))
	f.requireTitles("song")
}

func TestCardIsHiddenOnceItsPageProvesToBeSpam(t *testing.T) {
	f := newFixture(t)
	f.follow("Hiking", f.newItem("ridge", 0))
	f.requireNoError(f.Index.PutPages(t.Context(), []index.Page{{URL: "http://stories.example/ridge", Title: "ridge", Text: "pills", SpamScore: 0.7}}))
	f.requireTitles()
}
