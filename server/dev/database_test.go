package main

import (
	"context"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"

	"querent/internal/database"
	"querent/internal/database/databasetest"
)

func createEmptyDatabase(t *testing.T) (databaseURL string, dropDatabase func()) {
	t.Helper()
	databaseURL, dropDatabase, err := databasetest.CreateDatabase(context.WithoutCancel(t.Context()))
	if err != nil {
		t.Fatal(err)
	}
	t.Cleanup(dropDatabase)
	return databaseURL, dropDatabase
}

func openPool(t *testing.T, databaseURL string) *pgxpool.Pool {
	t.Helper()
	pool, err := database.Connect(t.Context(), databaseURL)
	if err != nil {
		t.Fatal(err)
	}
	t.Cleanup(pool.Close)
	return pool
}

func TestMissingDatabaseIsCreatedAndMigrated(t *testing.T) {
	databaseURL, dropDatabase := createEmptyDatabase(t)
	dropDatabase()

	if err := prepareDatabase(t.Context(), databaseURL); err != nil {
		t.Fatal(err)
	}

	if err := database.CheckMigrated(t.Context(), openPool(t, databaseURL)); err != nil {
		t.Error(err)
	}
}

func TestInitializedDatabaseIsAcceptedAgain(t *testing.T) {
	databaseURL, _ := createEmptyDatabase(t)
	for attempt := range 2 {
		if err := prepareDatabase(t.Context(), databaseURL); err != nil {
			t.Fatalf("attempt %d: %v", attempt, err)
		}
	}
}

func TestForeignDatabaseIsRefusedAndUnchanged(t *testing.T) {
	databaseURL, _ := createEmptyDatabase(t)
	pool := openPool(t, databaseURL)
	if _, err := pool.Exec(t.Context(), `CREATE SCHEMA billing; CREATE TABLE billing.invoices ()`); err != nil {
		t.Fatal(err)
	}

	err := prepareDatabase(t.Context(), databaseURL)

	if err == nil || !strings.Contains(err.Error(), "is not empty") {
		t.Errorf("error = %v, expected a refusal", err)
	}
	var tableCount int
	if err := pool.QueryRow(t.Context(), `SELECT count(*) FROM pg_stat_user_tables`).Scan(&tableCount); err != nil {
		t.Fatal(err)
	}
	if tableCount != 1 {
		t.Errorf("table count = %d, expected 1", tableCount)
	}
}

func TestUnreachableDatabaseGivesOneLineWithoutThePassword(t *testing.T) {
	// The host is an empty directory, in which no PostgreSQL socket exists.
	err := prepareDatabase(t.Context(), "postgres://user:hunter2@/querent_dev?host="+t.TempDir())

	if err == nil {
		t.Fatal("expected an error")
	}
	message := err.Error()
	if !strings.Contains(message, "set DATABASE_URL") || strings.Contains(message, "\n") || strings.Contains(message, "hunter2") {
		t.Errorf("error = %q", message)
	}
}
