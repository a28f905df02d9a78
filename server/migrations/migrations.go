// Package migrations embeds the SQL migrations of the database schema.
package migrations

import "embed"

// Files holds the migrations in goose format.
//
//go:embed *.sql
var Files embed.FS
