package backup

import (
	"errors"
	"fmt"
	"io"
	"os"

	"stowbook.app/server/internal/media"
)

// spool is a temporary file without a name, so that not even a crash leaves it behind.
type spool struct {
	file *os.File
	size int64
}

func newSpool() (*spool, error) {
	file, err := os.CreateTemp("", "stowbook-backup-")
	if err != nil {
		return nil, wrapSpoolError(err)
	}
	if err := os.Remove(file.Name()); err != nil {
		return nil, wrapSpoolError(errors.Join(err, file.Close()))
	}
	return &spool{file: file}, nil
}

func (s *spool) Write(data []byte) (int, error) {
	count, err := s.file.Write(data)
	s.size += int64(count)
	if err != nil {
		return count, wrapSpoolError(err)
	}
	return count, nil
}

// newReader returns a reader of everything written so far.
func (s *spool) newReader() *io.SectionReader {
	return io.NewSectionReader(s.file, 0, s.size)
}

func (s *spool) discard() {
	_ = s.file.Close() // No later read depends on the data.
}

func wrapSpoolError(err error) error {
	return fmt.Errorf("%w: temporary file: %w", media.ErrStorageUnavailable, err)
}
