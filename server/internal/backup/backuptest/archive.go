// Package backuptest builds and reads backup archives for tests.
package backuptest

import (
	"archive/zip"
	"bytes"
	"embed"
	"io/fs"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"stowbook.app/server/internal/media/mediatest"
)

// PhotoPath is the entry of the one photo in LoadVersion1.
const PhotoPath = "photos/00000000-0000-4000-8000-0000000000b1.jpg"

// The fixture stands for the archives that users hold. A new format adds a fixture of its own.
//
//go:embed version1
var fixtures embed.FS

// Entries maps each path of an archive to its content.
type Entries map[string]string

// LoadVersion1 returns a small archive of format version 1.
func LoadVersion1(t testing.TB) Entries {
	t.Helper()
	directory, err := fs.Sub(fixtures, "version1")
	require.NoError(t, err)
	entries := readEntries(t, directory)
	entries[PhotoPath] = string(mediatest.NewJPEG(t, 64, 48))
	return entries
}

// Unzip returns the entries of archive.
func Unzip(t testing.TB, archive []byte) Entries {
	t.Helper()
	reader, err := zip.NewReader(bytes.NewReader(archive), int64(len(archive)))
	require.NoError(t, err)
	return readEntries(t, reader)
}

// Replace replaces the first occurrence of oldText in the entry at path.
func (e Entries) Replace(t testing.TB, path, oldText, newText string) Entries {
	t.Helper()
	require.Contains(t, e[path], oldText)
	e[path] = strings.Replace(e[path], oldText, newText, 1)
	return e
}

// Zip returns the entries as a compressed archive.
func (e Entries) Zip(t testing.TB) []byte {
	t.Helper()
	var buffer bytes.Buffer
	archive := zip.NewWriter(&buffer)
	for path, content := range e {
		writer, err := archive.Create(path)
		require.NoError(t, err)
		_, err = writer.Write([]byte(content))
		require.NoError(t, err)
	}
	require.NoError(t, archive.Close())
	return buffer.Bytes()
}

func readEntries(t testing.TB, directory fs.FS) Entries {
	t.Helper()
	entries := Entries{}
	require.NoError(t, fs.WalkDir(directory, ".", func(path string, entry fs.DirEntry, err error) error {
		if err != nil || entry.IsDir() {
			return err
		}
		content, err := fs.ReadFile(directory, path)
		entries[path] = string(content)
		return err
	}))
	return entries
}
