package mediatest

import (
	"io/fs"
	"path/filepath"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"
)

// FileSizeLimitBytes is the size at which LimitFileSize makes a write fail.
const FileSizeLimitBytes = 1 << 20

// LimitFileSize makes the kernel fail a write partway through a large file, as
// a full disk does, until the returned function is called or the test ends.
// The limit applies to the whole process, so the test must not be parallel.
func LimitFileSize(t *testing.T) (restoreLimit func()) {
	t.Helper()
	var original syscall.Rlimit
	require.NoError(t, syscall.Getrlimit(syscall.RLIMIT_FSIZE, &original))
	require.NoError(t, syscall.Setrlimit(syscall.RLIMIT_FSIZE, &syscall.Rlimit{Cur: FileSizeLimitBytes, Max: original.Max}))

	restoreLimit = func() { require.NoError(t, syscall.Setrlimit(syscall.RLIMIT_FSIZE, &original)) }
	t.Cleanup(restoreLimit)
	return restoreLimit
}

// ListFiles returns the path of every regular file under directory.
func ListFiles(t testing.TB, directory string) []string {
	t.Helper()
	var paths []string
	require.NoError(t, filepath.WalkDir(directory, func(path string, entry fs.DirEntry, err error) error {
		if err == nil && entry.Type().IsRegular() {
			paths = append(paths, path)
		}
		return err
	}))
	return paths
}
