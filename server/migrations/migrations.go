// Package migrations embeds the SQL migrations. They are append-only: a schema change is a new file.
package migrations

import "embed"

// Files holds the migrations in goose's format.
//
//go:embed *.sql
var Files embed.FS
