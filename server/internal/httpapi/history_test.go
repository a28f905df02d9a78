package httpapi_test

import (
	"net/http"
	"net/url"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"

	"querent/internal/app/apptest"
	"querent/internal/httpapi"
)

// device is a signed-in client whose clock is skew ahead of the server's.
type device struct {
	*apptest.Client
	t         *testing.T
	skew      time.Duration
	transport http.RoundTripper
}

func newDevice(t *testing.T, server *apptest.Server, skew time.Duration) *device {
	client, _ := server.SignIn(t, "alex@example.com")
	d := &device{Client: client, t: t, skew: skew, transport: client.HTTP.Transport}
	d.HTTP = &http.Client{Transport: d}
	return d
}

func (d *device) RoundTrip(request *http.Request) (*http.Response, error) {
	request.Header.Set("X-Client-Time", d.getTimeAgo(0).Format(time.RFC3339Nano))
	return d.transport.RoundTrip(request)
}

func (d *device) getTimeAgo(age time.Duration) time.Time { return time.Now().Add(d.skew - age) }

func (d *device) search(entryID uuid.UUID, query string, age time.Duration) {
	request := httpapi.SearchRequest{Query: query, InputType: "text", Region: "US", Language: "en", EntryID: entryID, CreatedAt: d.getTimeAgo(age)}
	mustSendJSON(d.t, d.Client, http.MethodPost, "/search", request, nil)
}

func (d *device) deleteRange(since, until time.Time) {
	bounds := url.Values{"since": {since.Format(time.RFC3339Nano)}, "until": {until.Format(time.RFC3339Nano)}}
	mustSendJSON(d.t, d.Client, http.MethodDelete, "/history?"+bounds.Encode(), nil, nil)
}

func (d *device) requireHistory(expected ...string) {
	d.t.Helper()
	var page httpapi.HistoryPage
	mustSendJSON(d.t, d.Client, http.MethodGet, "/history", nil, &page)
	var queries []string
	for _, entry := range page.Entries {
		queries = append(queries, entry.Query)
	}
	if !slices.Equal(queries, expected) {
		d.t.Errorf("history = %q, expected %q", queries, expected)
	}
}

func TestDeletingTheLast15MinutesKeepsOlderEntries(t *testing.T) {
	server := apptest.Start(t, apptest.Options{})
	for _, skew := range []time.Duration{0, 20 * time.Minute, -20 * time.Minute} {
		t.Run("clock skew "+skew.String(), func(t *testing.T) {
			phone, tablet := newDevice(t, server, skew), newDevice(t, server, 0)
			mustSendJSON(t, phone.Client, http.MethodDelete, "/history", nil, nil)
			phone.search(uuid.New(), "yesterday", 24*time.Hour)
			tablet.search(uuid.New(), "before the range", 16*time.Minute)
			tablet.search(uuid.New(), "first", 10*time.Minute)
			phone.search(uuid.New(), "second", 5*time.Minute)
			phone.search(uuid.New(), "third", time.Minute)

			phone.deleteRange(phone.getTimeAgo(15*time.Minute), phone.getTimeAgo(0))

			phone.requireHistory("before the range", "yesterday")
		})
	}
}

func TestReplayedDeletionKeepsLaterSearches(t *testing.T) {
	phone := newDevice(t, apptest.Start(t, apptest.Options{}), 20*time.Minute)
	phone.search(uuid.New(), "in the range", 10*time.Minute)
	phone.search(uuid.New(), "later", time.Minute)

	phone.deleteRange(phone.getTimeAgo(20*time.Minute), phone.getTimeAgo(5*time.Minute))

	phone.requireHistory("later")
}

func TestRepeatedEntryIDWritesOneEntry(t *testing.T) {
	phone, entryID := newDevice(t, apptest.Start(t, apptest.Options{}), 0), uuid.New()
	phone.search(entryID, " weather ", 0)
	phone.search(entryID, " weather ", 0)
	phone.requireHistory("weather")
}

func TestDeletedEntryNeverReturns(t *testing.T) {
	phone := newDevice(t, apptest.Start(t, apptest.Options{}), 0)
	for _, isBulk := range []bool{true, false} {
		entryID, path := uuid.New(), "/history"
		if !isBulk {
			path += "/" + entryID.String()
		}
		phone.search(entryID, "weather", 0)
		mustSendJSON(t, phone.Client, http.MethodDelete, path, nil, nil)

		phone.search(entryID, "weather", 0)

		phone.requireHistory()
	}
}

func TestHistoryTimesAreInTheDevicesClock(t *testing.T) {
	server := apptest.Start(t, apptest.Options{})
	newDevice(t, server, 0).search(uuid.New(), "weather", 0)
	phone := newDevice(t, server, 20*time.Minute)

	var page httpapi.HistoryPage
	mustSendJSON(t, phone.Client, http.MethodGet, "/history", nil, &page)

	if createdAt := page.Entries[0].CreatedAt; createdAt.Before(phone.getTimeAgo(10 * time.Minute)) {
		t.Errorf("createdAt = %s, expected about %s", createdAt, phone.getTimeAgo(0))
	}
}

func TestDeleteHistoryRefusesAnEmptyBound(t *testing.T) {
	phone := newDevice(t, apptest.Start(t, apptest.Options{}), 0)
	apptest.RequireProblem(t, phone.SendJSON(t.Context(), http.MethodDelete, "/history?since=", nil, nil), http.StatusBadRequest)
}

func TestSearchWritesNoEntry(t *testing.T) {
	phone := newDevice(t, apptest.Start(t, apptest.Options{}), 0)
	laterPage, skipped := newSearchRequest("weather"), newSearchRequest("weather")
	laterPage.Offset, skipped.SkipHistory = 10, true
	for name, request := range map[string]httpapi.SearchRequest{"for a later page": laterPage, "with skipHistory": skipped} {
		t.Run(name, func(t *testing.T) {
			mustSendJSON(t, phone.Client, http.MethodPost, "/search", request, nil)
			phone.requireHistory()
		})
	}
}
