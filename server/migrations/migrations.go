// Package migrations embeds the versioned SQL migrations.
package migrations

import "embed"

// Files holds the goose migrations, in the root of the file system.
//
//go:embed *.sql
var Files embed.FS
