package databasetest

import (
	"context"
	"crypto/rand"
	"net/url"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"

	"querent/internal/database"
)

// resetStatement restores the content that the migrations leave. One statement deletes from all
// tables, so that the order of their foreign keys does not matter.
const resetStatement = `
	DO $$ BEGIN EXECUTE (
		SELECT 'WITH ' || string_agg(format('%I AS (DELETE FROM %I)', 'emptied_' || tablename, tablename), ', ')
			|| ' UPDATE index_versions SET version = DEFAULT'
		FROM pg_tables WHERE schemaname = current_schema() AND tablename NOT IN ('goose_db_version', 'index_versions'));
	END $$;
	SELECT setval(quote_ident(sequencename), start_value, false) FROM pg_sequences WHERE schemaname = current_schema()`

const maxIdleSchemas = 64

// idleSchemaURLs holds the schemas of finished tests. Emptying one is far quicker than migrating another.
var idleSchemaURLs = make(chan string, maxIdleSchemas)

// NewPool returns a pool on a migrated, empty schema that no other running test uses.
// pool.Config().ConnString() is its URL. A test that alters the schema must undo the change.
func NewPool(t testing.TB) *pgxpool.Pool {
	t.Helper()
	if packageDatabaseURL == "" {
		t.Fatal("TestMain must call databasetest.Main")
	}
	pool, err := openEmptySchema(t.Context())
	if err != nil {
		t.Fatal(err)
	}
	t.Cleanup(func() {
		pool.Close()
		select {
		case idleSchemaURLs <- pool.Config().ConnString():
		default:
		}
	})
	return pool
}

func openEmptySchema(ctx context.Context) (*pgxpool.Pool, error) {
	select {
	case schemaURL := <-idleSchemaURLs:
		pool, err := database.Connect(ctx, schemaURL)
		if err == nil {
			_, err = pool.Exec(ctx, resetStatement)
		}
		return pool, err
	default:
		return createSchema(ctx)
	}
}

func createSchema(ctx context.Context) (*pgxpool.Pool, error) {
	schema := "test_" + strings.ToLower(rand.Text())
	if err := executeStatement(ctx, packageDatabaseURL, "CREATE SCHEMA "+schema); err != nil {
		return nil, err
	}
	schemaURL, err := url.Parse(packageDatabaseURL)
	if err != nil {
		return nil, err
	}
	parameters := schemaURL.Query()
	parameters.Set("search_path", schema)
	parameters.Set("synchronous_commit", "off")
	schemaURL.RawQuery = parameters.Encode()

	pool, err := database.Connect(ctx, schemaURL.String())
	if err != nil {
		return nil, err
	}
	return pool, database.Migrate(ctx, pool)
}
