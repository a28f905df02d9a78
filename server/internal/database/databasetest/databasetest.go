// Package databasetest gives each test package a temporary PostgreSQL database, and each test an
// empty, migrated schema in it. TEST_DATABASE_URL names a database whose user can create
// databases.
package databasetest

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"
	"log"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
)

var packageDatabaseURL string

// Main runs the tests of a package between creating and dropping its database. Call it from TestMain.
func Main(m *testing.M) {
	databaseURL, dropDatabase, err := CreateDatabase(context.Background())
	if err != nil {
		log.Fatal(err)
	}
	defer dropDatabase()
	packageDatabaseURL = databaseURL
	m.Run()
}

// CreateDatabase creates an empty database and returns its URL and a function that drops it.
func CreateDatabase(ctx context.Context) (databaseURL string, dropDatabase func(), err error) {
	adminURL := cmp.Or(os.Getenv("TEST_DATABASE_URL"), "postgres:///postgres")
	parsed, err := url.Parse(adminURL)
	if err != nil {
		return "", nil, fmt.Errorf("parse TEST_DATABASE_URL: %w", err)
	}
	name := "querent_test_" + strings.ToLower(rand.Text())
	if err := executeStatement(ctx, adminURL, "CREATE DATABASE "+name); err != nil {
		return "", nil, fmt.Errorf("create a temporary database (set TEST_DATABASE_URL): %w", err)
	}
	parsed.Path = "/" + name
	return parsed.String(), func() {
		if err := executeStatement(context.WithoutCancel(ctx), adminURL, "DROP DATABASE "+name+" WITH (FORCE)"); err != nil {
			log.Printf("drop database %s: %v", name, err)
		}
	}, nil
}

func executeStatement(ctx context.Context, databaseURL, statement string) error {
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement)
	return err
}
