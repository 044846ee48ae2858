package backup

import (
	"archive/zip"
	"bytes"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowbook.app/server/internal/apierror"
	"stowbook.app/server/internal/backup/backuptest"
	"stowbook.app/server/internal/catalog"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/media"
)

func readArchive(file []byte) (*contents, error) {
	opened, err := openArchive(io.NewSectionReader(bytes.NewReader(file), 0, int64(len(file))))
	if err != nil {
		return nil, err
	}
	return readContents(opened)
}

func requireRefusal(t *testing.T, file []byte, code contract.ErrorCode) apierror.Error {
	t.Helper()
	_, err := readArchive(file)
	refusal, ok := errors.AsType[*apierror.Error](err)
	require.True(t, ok, "error: %v", err)
	require.Equal(t, code, refusal.Code)
	return *refusal
}

// declareSize returns the fixture with an entry whose header declares size instead of its real size.
func declareSize(t *testing.T, path string, size uint64) []byte {
	t.Helper()
	file := backuptest.LoadVersion1(t).Zip(t)
	reader, err := zip.NewReader(bytes.NewReader(file), int64(len(file)))
	require.NoError(t, err)
	var buffer bytes.Buffer
	writer := zip.NewWriter(&buffer)
	for _, entry := range reader.File {
		if entry.Name == path {
			entry.UncompressedSize64 = size
		}
		require.NoError(t, writer.Copy(entry))
	}
	require.NoError(t, writer.Close())
	return buffer.Bytes()
}

func TestReaderRefusesAnInconsistentArchive(t *testing.T) {
	const (
		europeID = `"00000000-0000-4000-8000-0000000000c1"`
		franceID = `"00000000-0000-4000-8000-0000000000c2"`
		photo    = `{"publicId":"00000000-0000-4000-8000-0000000000b1"},`
	)
	cases := map[string]struct{ path, oldText, newText, message string }{
		"another format":    {manifestPath, formatName, "other", "not a Stowbook backup"},
		"a newer version":   {manifestPath, `"version": 1`, `"version": 2, "collection": 0`, "newer version"},
		"malformed row":     {itemsPath, `"tags":[`, `"tags":`, "line 1 of items.jsonl"},
		"container cycle":   {containersPath, `"parentId":null`, `"parentId":` + franceID, "parent is missing"},
		"repeated ID":       {containersPath, franceID, europeID, "repeats an ID"},
		"missing container": {itemsPath, "00c2", "00c9", "container is missing"},
		"missing field":     {itemsPath, "00f1", "00f9", "missing field"},
		"reused photo":      {itemsPath, `"photos":[`, `"photos":[` + photo, "repeats an ID"},
		"eleven photos":     {itemsPath, `"photos":[`, `"photos":[` + strings.Repeat(photo, 10), "more than 10 photos"},
		"oversized row":     {itemsPath, "Semeuse", strings.Repeat("a", maxRowBytes), "items.jsonl can't be read"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			file := backuptest.LoadVersion1(t).Replace(t, testCase.path, testCase.oldText, testCase.newText).Zip(t)

			refusal := requireRefusal(t, file, contract.ErrorCodeValidationFailed)

			assert.Contains(t, refusal.FieldErrors["file"], testCase.message)
		})
	}
}

func TestReaderRefusesAnArchiveWithoutARequiredEntry(t *testing.T) {
	for path := range maxBytesByPath {
		entries := backuptest.LoadVersion1(t)
		delete(entries, path)

		requireRefusal(t, entries.Zip(t), contract.ErrorCodeValidationFailed)
	}
}

func TestReaderRefusesAnEntryThatDeclaresTooManyBytes(t *testing.T) {
	requireRefusal(t, declareSize(t, itemsPath, maxItemsBytes+1), contract.ErrorCodePayloadTooLarge)
	requireRefusal(t, declareSize(t, backuptest.PhotoPath, media.MaxFileBytes+1), contract.ErrorCodePayloadTooLarge)
}

func TestReaderRefusesAnEntryThatIsLargerThanItDeclares(t *testing.T) {
	requireRefusal(t, declareSize(t, itemsPath, 10), contract.ErrorCodeValidationFailed)
}

func TestReaderRefusesPhotosThatExpandFarBeyondTheArchive(t *testing.T) {
	entries := backuptest.LoadVersion1(t)
	entries[backuptest.PhotoPath] += strings.Repeat("\x00", 1<<20)

	requireRefusal(t, entries.Zip(t), contract.ErrorCodePayloadTooLarge)
}

func TestReaderRefusesAnOversizedDirectory(t *testing.T) {
	entries := backuptest.LoadVersion1(t)
	padding := strings.Repeat("a", 60_000)
	for index := range maxDirectoryBytes/len(padding) + 1 {
		entries[fmt.Sprint(padding, index)] = ""
	}

	requireRefusal(t, entries.Zip(t), contract.ErrorCodePayloadTooLarge)
}

func TestReaderRefusesMoreRowsThanACollectionHolds(t *testing.T) {
	entries := backuptest.LoadVersion1(t)
	for index := range catalog.MaxFieldCount {
		entries[fieldsPath] += fmt.Sprintf("{\"id\":\"11111111-0000-4000-8000-%012d\"}\n", index)
	}

	requireRefusal(t, entries.Zip(t), contract.ErrorCodeLimitExceeded)
}

func TestReaderIgnoresUnknownEntries(t *testing.T) {
	entries := backuptest.LoadVersion1(t)
	entries["../../outside"] = "text"

	read, err := readArchive(entries.Zip(t))

	require.NoError(t, err)
	assert.Len(t, read.photos, 1)
}

// assertReadsOrRefuses checks that no input is answered with a server error.
func assertReadsOrRefuses(t *testing.T, file []byte) {
	t.Helper()
	if _, err := readArchive(file); err != nil {
		refusal, ok := errors.AsType[*apierror.Error](err)
		require.True(t, ok, "error: %v", err)
		assert.Less(t, refusal.Status, http.StatusInternalServerError)
	}
}

func FuzzReadArchive(f *testing.F) {
	f.Add(backuptest.LoadVersion1(f).Zip(f))
	f.Fuzz(assertReadsOrRefuses)
}

// A mutated archive rarely passes its checksums, so this target mutates the entries instead.
func FuzzReadEntries(f *testing.F) {
	seed := backuptest.LoadVersion1(f)
	f.Add(seed[manifestPath], seed[fieldsPath], seed[containersPath], seed[itemsPath])
	f.Fuzz(func(t *testing.T, manifest, fields, containers, items string) {
		assertReadsOrRefuses(t, backuptest.Entries{
			manifestPath:         manifest,
			fieldsPath:           fields,
			containersPath:       containers,
			itemsPath:            items,
			backuptest.PhotoPath: seed[backuptest.PhotoPath],
		}.Zip(t))
	})
}
