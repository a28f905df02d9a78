package main

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"querent/internal/database"
)

const (
	maintenanceDatabase    = "postgres"
	invalidCatalogNameCode = "3D000"
)

// prepareDatabase creates the database if it is missing, claims it for development and migrates it.
func prepareDatabase(ctx context.Context, databaseURL string) error {
	pool, err := connectOrCreateDatabase(ctx, databaseURL)
	if err != nil {
		// pgx reports each connection attempt on a line of its own.
		cause, _, _ := strings.Cut(strings.Replace(err.Error(), "\n\t", " ", 1), "\n")
		return fmt.Errorf("start PostgreSQL or set DATABASE_URL, such as postgres://user:password@localhost:5432/querent_dev (%s)", cause)
	}
	defer pool.Close()
	if err := claimDatabase(ctx, pool); err != nil {
		return err
	}
	return database.Migrate(ctx, pool)
}

func connectOrCreateDatabase(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	pool, err := database.Connect(ctx, databaseURL)
	if serverError, ok := errors.AsType[*pgconn.PgError](err); !ok || serverError.Code != invalidCatalogNameCode {
		return pool, err
	}
	if err := createDatabase(ctx, databaseURL); err != nil {
		return nil, fmt.Errorf("create the database: %w", err)
	}
	return database.Connect(ctx, databaseURL)
}

func createDatabase(ctx context.Context, databaseURL string) error {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	connectionConfig := poolConfig.ConnConfig
	// PostgreSQL's default database name is the user name.
	name := pgx.Identifier{cmp.Or(connectionConfig.Database, connectionConfig.User)}
	connectionConfig.Database = maintenanceDatabase
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, "CREATE DATABASE "+name.Sanitize()+" TEMPLATE template0 ENCODING 'UTF8'")
	return err
}

// claimDatabase marks an empty database with the table querent_dev_marker. It refuses a non-empty
// database without that table, so that fixtures and test logins never reach real data.
func claimDatabase(ctx context.Context, pool *pgxpool.Pool) error {
	var name string
	var hasMarker, hasRelations bool
	err := pool.QueryRow(ctx, `
		SELECT current_database(), to_regclass('querent_dev_marker') IS NOT NULL, EXISTS (
			SELECT FROM pg_class JOIN pg_namespace ON pg_namespace.oid = relnamespace
			WHERE nspname <> 'information_schema' AND NOT starts_with(nspname, 'pg_')
		)`).Scan(&name, &hasMarker, &hasRelations)
	if err != nil {
		return fmt.Errorf("inspect the database at DATABASE_URL: %w", err)
	}
	if hasMarker {
		return nil
	}
	if hasRelations {
		return fmt.Errorf("database %q is not empty and the dev server did not initialize it: set DATABASE_URL to a new or empty database", name)
	}
	if _, err := pool.Exec(ctx, `CREATE TABLE querent_dev_marker ()`); err != nil {
		return fmt.Errorf("mark database %q as a dev database: %w", name, err)
	}
	return nil
}
