package feed

import (
	"testing"
	"time"

	"golang.org/x/sync/errgroup"
)

func TestConcurrentRetriesOfADismissalLowerTheWeightOnce(t *testing.T) {
	f := newFixture(t)
	f.follow("Hiking", f.newItem("ridge", 0))
	cardID := f.listCardsFrom("")[0].ID
	var group errgroup.Group
	for range 5 {
		group.Go(func() error { return f.DismissCard(t.Context(), f.userID, cardID, 0) })
	}
	f.requireNoError(group.Wait())
	f.requireWeight("Hiking", 0.9)
}

func TestWeightFallsInExactTenthsToZero(t *testing.T) {
	f := newFixture(t)
	f.follow("Hiking", f.newItems("hike", 11, time.Hour)...)
	for _, expected := range []float64{0.9, 0.8, 0.7, 0.6, 0.5, 0.4, 0.3, 0.2, 0.1, 0, 0} {
		f.dismissFirstCard()
		f.requireWeight("Hiking", expected)
	}
}

func TestRestoreReturnsTheCardAndItsWeight(t *testing.T) {
	f := newFixture(t)
	f.follow("Hiking", f.newItem("ridge", 0))
	f.requireNoError(f.RestoreCard(t.Context(), f.userID, f.dismissFirstCard().ID))
	f.requireTitles("ridge")
	f.requireWeight("Hiking", 1)
}

func TestRestoreAddsNoWeightThatTheDismissalDidNotTake(t *testing.T) {
	f := newFixture(t)
	f.setWeight(f.follow("Hiking", f.newItem("ridge", 0)), 0)
	f.requireNoError(f.RestoreCard(t.Context(), f.userID, f.dismissFirstCard().ID))
	f.requireWeight("Hiking", 0)
}

func TestFollowingResetsTheWeight(t *testing.T) {
	f := newFixture(t)
	f.follow("Hiking", f.newItem("ridge", 0))
	f.dismissFirstCard()
	f.follow("Hiking")
	f.requireWeight("Hiking", 1)
}
