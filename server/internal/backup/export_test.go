package backup_test

import (
	"maps"
	"net/http"
	"os"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowbook.app/server/internal/apitest"
	"stowbook.app/server/internal/backup/backuptest"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/media/mediatest"
)

func TestExportIsAZIPAttachment(t *testing.T) {
	ana := apitest.StartOwner(t)
	publicID := ana.AddPhoto(ana.CreateItem("5 Francs", nil)).PublicID

	response := ana.Get(apitest.CollectionPath(ana.CollectionID, "backup"))

	assert.Equal(t, "application/zip", response.Header.Get("Content-Type"))
	assert.Regexp(t, `^attachment; filename=stowbook-backup-[\d-]{10}\.zip$`, response.Header.Get("Content-Disposition"))
	assert.ElementsMatch(t,
		[]string{"manifest.json", "fields.jsonl", "containers.jsonl", "items.jsonl", "photos/" + publicID.String() + ".jpg"},
		slices.Collect(maps.Keys(backuptest.Unzip(t, response.Body))))
}

func TestExportIsRefusedBelowAdmin(t *testing.T) {
	ana := apitest.StartOwner(t)
	ben := ana.SignUpMember("Ben", contract.RoleWRITE)

	ben.Get(apitest.CollectionPath(ana.CollectionID, "backup")).RequireError(http.StatusForbidden, contract.ErrorCodeForbidden)
}

func TestExportOmitsDeletedRows(t *testing.T) {
	ana := apitest.StartOwner(t)
	fieldID := ana.CreateField("Secret", "string")
	ana.CreateEntity("item", apitest.JSON{"name": "Kept", apitest.ValueKey(fieldID): "Secret"})
	containerID := ana.CreateContainer("Secret", nil)
	ana.AddPhoto(ana.CreateItem("Secret", containerID))
	ana.Apply(apitest.NewEdit("delete", "field", fieldID, nil), apitest.NewContainerDeletion(containerID, "recursive"))

	entries := backuptest.Unzip(t, ana.DownloadBackup(ana.CollectionID))

	assert.Len(t, entries, 4)
	for path, content := range entries {
		assert.NotContains(t, content, "Secret", path)
	}
}

func TestExportNamesNoUser(t *testing.T) {
	ana := apitest.StartOwner(t)
	ana.CreateItem("5 Francs", nil)

	for path, content := range backuptest.Unzip(t, ana.DownloadBackup(ana.CollectionID)) {
		assert.NotContains(t, content, ana.User.ID.String(), path)
	}
}

func TestExportWithoutAPhotosFileStillRestores(t *testing.T) {
	ana := apitest.StartOwner(t)
	ana.AddPhoto(ana.CreateItem("5 Francs", nil))
	for _, path := range ana.Server.ListMediaFiles() {
		require.NoError(t, os.Remove(path))
	}

	restored := apitest.Decode[contract.Collection](ana.RestoreBackup(uuid.New(), ana.DownloadBackup(ana.CollectionID)))

	assert.Equal(t, 1, restored.ItemCount)
}

func TestExportAbortsTheConnectionWhenStorageFails(t *testing.T) {
	ana := apitest.StartOwner(t)
	ana.UploadPhoto(ana.CreateItem("5 Francs", nil), uuid.New(), mediatest.NewJPEG(t, 8, 8)).RequireSuccess()
	// A link to itself makes opening the file fail, also for root.
	for _, path := range ana.Server.ListMediaFiles() {
		require.NoError(t, os.Remove(path))
		require.NoError(t, os.Symlink(path, path))
	}

	_, err := ana.TrySend(http.MethodGet, apitest.CollectionPath(ana.CollectionID, "backup"), nil)

	assert.Error(t, err)
}
