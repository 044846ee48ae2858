package backup

import (
	"archive/zip"
	"bufio"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"math"
	"strings"
	"sync/atomic"

	"stowbook.app/server/internal/apierror"
	"stowbook.app/server/internal/media"
)

// Limits on an archive. archive/zip fails a read that passes an entry's declared size, so checking
// the declared sizes bounds the real ones.
const (
	// maxDirectoryBytes bounds the memory of the entry list. It admits about 150,000 photos.
	maxDirectoryBytes = 16 << 20
	maxManifestBytes  = 64 << 10
	maxFieldsBytes    = 1 << 20
	// maxContainersBytes is lower than maxItemsBytes because containers are sorted in memory.
	maxContainersBytes = 96 << 20
	maxItemsBytes      = 1 << 30
	// maxRowBytes admits an item whose 200 text values are all full and escaped.
	maxRowBytes = 6 << 20
	// maxPhotoExpansion bounds the photos' total size as a multiple of the archive's. JPEG files
	// barely compress, so more than this means padded or overlapping entries.
	maxPhotoExpansion = 4
)

var maxBytesByPath = map[string]uint64{
	manifestPath:   maxManifestBytes,
	fieldsPath:     maxFieldsBytes,
	containersPath: maxContainersBytes,
	itemsPath:      maxItemsBytes,
}

var errDirectoryTooLarge = errors.New("ZIP directory exceeds maxDirectoryBytes")

func newInvalidError(format string, arguments ...any) error {
	return apierror.InvalidField("file", fmt.Sprintf(format, arguments...))
}

func newForeignFileError() error {
	return newInvalidError("This file is not a Stowbook backup, or it is incomplete.")
}

func newDamagedError(path string) error {
	return newInvalidError("This backup is damaged: %s can't be read.", path)
}

func newTooLargeError() error {
	return apierror.PayloadTooLarge("This backup holds more data than can be restored.")
}

// budgetedReader fails once it has been asked for more than remainingBytes.
type budgetedReader struct {
	source         io.ReaderAt
	remainingBytes atomic.Int64
}

func (r *budgetedReader) ReadAt(buffer []byte, offset int64) (int, error) {
	if r.remainingBytes.Add(-int64(len(buffer))) < 0 {
		return 0, errDirectoryTooLarge
	}
	return r.source.ReadAt(buffer, offset)
}

// archive is an opened backup whose manifest and declared sizes are valid. Entry paths are only
// map keys, and never reach the file system.
type archive struct {
	manifest      manifest
	entriesByPath map[string]*zip.File
}

func openArchive(source *io.SectionReader) (*archive, error) {
	budgeted := &budgetedReader{source: source}
	budgeted.remainingBytes.Store(maxDirectoryBytes)
	reader, err := zip.NewReader(budgeted, source.Size())
	if errors.Is(err, errDirectoryTooLarge) {
		return nil, newTooLargeError()
	}
	if err != nil {
		return nil, newForeignFileError()
	}
	budgeted.remainingBytes.Store(math.MaxInt64)

	opened := &archive{entriesByPath: make(map[string]*zip.File, len(reader.File))}
	for _, entry := range reader.File {
		opened.entriesByPath[entry.Name] = entry
	}
	if err := opened.readManifest(); err != nil {
		return nil, err
	}
	return opened, opened.checkSizes(source.Size())
}

func (a *archive) readManifest() error {
	data, err := a.readEntry(manifestPath, maxManifestBytes)
	if err != nil {
		return newForeignFileError()
	}
	// Unmarshal fills the members that it can, so a later format still reports its version.
	err = json.Unmarshal(data, &a.manifest)
	switch {
	case a.manifest.Format != formatName || a.manifest.Version < 1:
		return newForeignFileError()
	case a.manifest.Version > formatVersion:
		return newInvalidError("This backup was made by a newer version of Stowbook.")
	case err != nil:
		return newDamagedError(manifestPath)
	default:
		return nil
	}
}

func (a *archive) checkSizes(archiveBytes int64) error {
	remainingPhotoBytes := maxPhotoExpansion * archiveBytes
	for path, entry := range a.entriesByPath {
		if strings.HasPrefix(path, photoDirectory) {
			if entry.UncompressedSize64 > media.MaxFileBytes {
				return newTooLargeError()
			}
			remainingPhotoBytes -= entry.FileInfo().Size()
		} else if maxBytes, isKnown := maxBytesByPath[path]; isKnown && entry.UncompressedSize64 > maxBytes {
			return newTooLargeError()
		}
	}
	if remainingPhotoBytes < 0 {
		return newTooLargeError()
	}
	return nil
}

func (a *archive) openEntry(path string) (io.ReadCloser, error) {
	if entry, exists := a.entriesByPath[path]; exists {
		if reader, err := entry.Open(); err == nil {
			return reader, nil
		}
	}
	return nil, newDamagedError(path)
}

func (a *archive) readEntry(path string, maxBytes int64) ([]byte, error) {
	reader, err := a.openEntry(path)
	if err != nil {
		return nil, err
	}
	data, err := io.ReadAll(io.LimitReader(reader, maxBytes+1))
	if errors.Join(err, reader.Close()) != nil || int64(len(data)) > maxBytes {
		return nil, newDamagedError(path)
	}
	return data, nil
}

// scanRows calls visit with each line of the entry at path, of which there can be maxRowCount.
func scanRows[Row any](a *archive, path string, maxRowCount int, visit func(Row) error) error {
	reader, err := a.openEntry(path)
	if err != nil {
		return err
	}
	defer func() { _ = reader.Close() }() // The scanner reports a failed read or checksum.

	scanner := bufio.NewScanner(reader)
	scanner.Buffer(nil, maxRowBytes)
	for lineNumber := 1; scanner.Scan(); lineNumber++ {
		if lineNumber > maxRowCount {
			return apierror.LimitExceeded(fmt.Sprintf("%s can hold up to %d rows.", path, maxRowCount))
		}
		var row Row
		if err := json.Unmarshal(scanner.Bytes(), &row); err != nil {
			return newDamagedError(fmt.Sprintf("line %d of %s", lineNumber, path))
		}
		if err := visit(row); err != nil {
			return err
		}
	}
	if scanner.Err() != nil {
		return newDamagedError(path)
	}
	return nil
}
