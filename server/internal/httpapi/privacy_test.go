package httpapi_test

import (
	"cmp"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/redis/go-redis/v9"

	"querent/internal/app/apptest"
	"querent/internal/httpapi"
)

// runSearches sends secretText through valid and refused requests.
func runSearches(t *testing.T, client *apptest.Client) {
	createOwnedData(t, client)
	mustSendJSON(t, client, http.MethodPost, "/search", newSearchRequest(secretText), nil)
	mustSendJSON(t, client, http.MethodPost, "/suggestions", httpapi.SuggestionsRequest{Query: secretText, Region: "US", Language: "en"}, nil)
	err := client.SendJSON(t.Context(), http.MethodPost, "/search", newSearchRequest(strings.Repeat(secretText, 500)), nil)
	apptest.RequireProblem(t, err, http.StatusBadRequest)
}

// listTablesContaining returns the tables in which some column of some row contains text.
func listTablesContaining(t *testing.T, server *apptest.Server, text string) []string {
	rows, _ := server.App.Pool.Query(t.Context(), "SELECT tablename FROM pg_tables WHERE schemaname = current_schema()")
	tables, err := pgx.CollectRows(rows, pgx.RowTo[string])
	if err != nil {
		t.Fatal(err)
	}
	return slices.DeleteFunc(tables, func(table string) bool {
		var isFound bool
		statement := "SELECT EXISTS (SELECT FROM " + pgx.Identifier{table}.Sanitize() + " AS record WHERE strpos(record::text, $1) > 0)"
		if err := server.App.Pool.QueryRow(t.Context(), statement, text).Scan(&isFound); err != nil {
			t.Fatal(err)
		}
		return !isFound
	})
}

func TestQueryTextIsInNoLogLine(t *testing.T) {
	logFile, err := os.Create(filepath.Join(t.TempDir(), "log"))
	if err != nil {
		t.Fatal(err)
	}
	defer slog.SetDefault(slog.Default())
	slog.SetDefault(slog.New(slog.NewJSONHandler(logFile, &slog.HandlerOptions{Level: slog.LevelDebug})))
	client, _ := startZipperServer(t, apptest.Options{}).SignIn(t, "alex@example.com")

	runSearches(t, client)

	log, _ := os.ReadFile(logFile.Name())
	if !strings.Contains(string(log), "POST /search") || strings.Contains(string(log), secretText) {
		t.Errorf("log = %s, expected the routes without the query", log)
	}
}

func TestQueryTextIsInNoMetric(t *testing.T) {
	server := startZipperServer(t, apptest.Options{})
	client, _ := server.SignIn(t, "alex@example.com")

	runSearches(t, client)

	metrics := httptest.NewRecorder()
	server.App.Metrics.Handler().ServeHTTP(metrics, httptest.NewRequest(http.MethodGet, "/metrics", nil))
	if text := metrics.Body.String(); !strings.Contains(text, "POST /search") || strings.Contains(text, secretText) {
		t.Errorf("metrics = %s, expected the routes without the query", text)
	}
}

func TestQueryTextIsInNoRedisKey(t *testing.T) {
	redisURL := cmp.Or(os.Getenv("TEST_REDIS_URL"), "redis://127.0.0.1:6379/15")
	client, _ := startZipperServer(t, apptest.Options{Environment: map[string]string{"REDIS_URL": redisURL}}).SignIn(t, "alex@example.com")

	runSearches(t, client)

	options, err := redis.ParseURL(redisURL)
	if err != nil {
		t.Fatal(err)
	}
	store := redis.NewClient(options)
	defer store.Close()
	keys, err := store.Keys(t.Context(), "*").Result()
	if err != nil {
		t.Fatal(err)
	}
	for _, key := range keys {
		if strings.Contains(key+store.Dump(t.Context(), key).Val(), secretText) {
			t.Errorf("key %s holds the query", key)
		}
	}
}

func TestAnonymousQueryIsInNoTable(t *testing.T) {
	server := startZipperServer(t, apptest.Options{})

	mustSendJSON(t, server.Client, http.MethodPost, "/search", newSearchRequest(secretText), nil)

	if tables := listTablesContaining(t, server, secretText); len(tables) > 0 {
		t.Errorf("the query is in %v", tables)
	}
}

func TestQueryIsInNoTableWithSaveHistoryOff(t *testing.T) {
	server := startZipperServer(t, apptest.Options{})
	client, _ := server.SignIn(t, "alex@example.com")
	mustSendJSON(t, client, http.MethodPatch, "/me", map[string]any{"saveHistory": false}, nil)

	runSearches(t, client)

	if tables := listTablesContaining(t, server, secretText); len(tables) > 0 {
		t.Errorf("the query is in %v", tables)
	}
}

func TestQueryIsInNoTableAfterDeletingAllHistory(t *testing.T) {
	server := startZipperServer(t, apptest.Options{})
	client, _ := server.SignIn(t, "alex@example.com")
	runSearches(t, client)
	if len(listTablesContaining(t, server, secretText)) == 0 {
		t.Fatal("the query was not stored")
	}

	mustSendJSON(t, client, http.MethodDelete, "/history", nil, nil)

	if tables := listTablesContaining(t, server, secretText); len(tables) > 0 {
		t.Errorf("the query is in %v", tables)
	}
}

func TestNoRowRefersToADeletedUser(t *testing.T) {
	server, mailer := startWithMailer(t)
	session := signInThroughPages(t, server, mailer, "alex@example.com", "US")
	server.Token = session.Token
	runSearches(t, server.Client)

	mustSendJSON(t, server.Client, http.MethodDelete, "/me", nil, nil)

	for _, text := range []string{session.User.ID.String(), session.User.Email, secretText} {
		if tables := listTablesContaining(t, server, text); len(tables) > 0 {
			t.Errorf("%q is in %v", text, tables)
		}
	}
}
