package database

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"

	"querent/migrations"
)

// Migrate applies the pending migrations.
func Migrate(ctx context.Context, pool *pgxpool.Pool) error {
	provider, err := newMigrationProvider(pool)
	if err != nil {
		return err
	}
	defer provider.Close()
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// CheckMigrated returns an error when the schema is older than this binary.
func CheckMigrated(ctx context.Context, pool *pgxpool.Pool) error {
	provider, err := newMigrationProvider(pool)
	if err != nil {
		return err
	}
	defer provider.Close()
	hasPending, err := provider.HasPending(ctx)
	if err != nil {
		return fmt.Errorf("check for pending migrations: %w", err)
	}
	if hasPending {
		return errors.New("the database at DATABASE_URL has pending migrations: run `querent migrate`")
	}
	return nil
}

func newMigrationProvider(pool *pgxpool.Pool) (*goose.Provider, error) {
	provider, err := goose.NewProvider(goose.DialectPostgres, stdlib.OpenDBFromPool(pool), migrations.Files)
	if err != nil {
		return nil, fmt.Errorf("load migrations: %w", err)
	}
	return provider, nil
}
