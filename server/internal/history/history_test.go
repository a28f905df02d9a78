package history

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/google/uuid"

	"querent/internal/account"
	"querent/internal/database"
	"querent/internal/database/databasetest"
)

func TestMain(m *testing.M) { databasetest.Main(m) }

func newServiceWithEntries(t *testing.T, entryCount int, deleters ...RangeDeleter) (*Service, uuid.UUID) {
	pool := databasetest.NewPool(t)
	user, err := account.NewService(pool, "", nil).GetOrCreateUser(t.Context(), "alex@example.com", account.Preferences{SaveHistory: true})
	if err != nil {
		t.Fatal(err)
	}
	service, createdAt := NewService(pool, deleters...), time.Now()
	for range entryCount {
		if err := service.Record(t.Context(), user.ID, Entry{Query: "fix zipper", InputType: "text", CreatedAt: createdAt}); err != nil {
			t.Fatal(err)
		}
	}
	return service, user.ID
}

func countEntries(t *testing.T, service *Service, userID uuid.UUID) int {
	entries, _, err := service.List(t.Context(), userID, "")
	if err != nil {
		t.Fatal(err)
	}
	return len(entries)
}

func TestListPagesThroughEntriesWithEqualTimes(t *testing.T) {
	service, userID := newServiceWithEntries(t, pageSize+3)
	_, cursor, _ := service.List(t.Context(), userID, "")
	entries, lastCursor, err := service.List(t.Context(), userID, cursor)
	if len(entries) != 3 || lastCursor != "" || err != nil {
		t.Errorf("second page has %d entries, cursor %q, error %v", len(entries), lastCursor, err)
	}
}

type failingDeleter struct{}

func (failingDeleter) DeleteRange(context.Context, database.Querier, uuid.UUID, time.Time, time.Time) error {
	return errors.New("stub failure")
}

func TestDeleteRangeRollsBackWhenADeleterFails(t *testing.T) {
	service, userID := newServiceWithEntries(t, 1, failingDeleter{})
	err := service.DeleteRange(t.Context(), userID, time.Time{}, time.Time{})
	if count := countEntries(t, service, userID); err == nil || count != 1 {
		t.Errorf("error = %v with %d entries, expected an error and the entry", err, count)
	}
}

func TestDeleteExpiredKeepsEntriesForEighteenMonths(t *testing.T) {
	service, userID := newServiceWithEntries(t, 1)
	for _, step := range []struct{ ageMonths, expectedCount int }{{17, 1}, {19, 0}} {
		err := service.DeleteExpired(t.Context(), time.Now().AddDate(0, step.ageMonths, 0))
		if count := countEntries(t, service, userID); err != nil || count != step.expectedCount {
			t.Errorf("after %d months: %d entries, error %v", step.ageMonths, count, err)
		}
	}
}
