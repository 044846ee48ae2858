package media_test

import (
	"log/slog"
	"net/http"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowbook.app/server/internal/apitest"
	"stowbook.app/server/internal/catalog"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/media"
	"stowbook.app/server/internal/media/mediatest"
)

// stageImage leaves the state of an instance that died between writing a file and inserting its photo.
func stageImage(t *testing.T, server *apitest.Server) media.StagedImage {
	t.Helper()
	store, err := media.OpenDirectoryStore(server.Settings["MEDIA_DIRECTORY"])
	require.NoError(t, err)
	staged, err := media.NewService(server.DB, nil, store, slog.New(slog.DiscardHandler)).StageImage(t.Context(), mediatest.NewJPEG(t, 8, 8))
	require.NoError(t, err)
	require.NoError(t, store.Close())
	return staged
}

func TestCleanupDeletesTheFilesOfAPhotoThatIsGone(t *testing.T) {
	t.Parallel()
	removals := map[string]func(owner *apitest.Device, itemID, publicID uuid.UUID){
		"photo deleted": func(owner *apitest.Device, _, publicID uuid.UUID) {
			deletePhoto(owner, publicID)
		},
		"item purged": func(owner *apitest.Device, itemID, _ uuid.UUID) {
			owner.Apply(apitest.NewEdit("delete", "item", itemID, nil))
			owner.Server.Exec("UPDATE items SET deleted_at = now() - interval '31 days'")
			owner.Server.RunJob("trash:purge")
		},
		"collection deleted": func(owner *apitest.Device, _, _ uuid.UUID) {
			owner.Delete(apitest.CollectionPath(owner.CollectionID)).RequireSuccess()
		},
		"account deleted": func(owner *apitest.Device, _, _ uuid.UUID) {
			owner.Delete("/account").RequireSuccess()
		},
	}
	for name, removePhoto := range removals {
		t.Run(name, func(t *testing.T) {
			ana, itemID := startWithItem(t)

			removePhoto(ana, itemID, ana.AddPhoto(itemID).PublicID)
			ana.Server.RunJob(apitest.MediaCleanupJob)

			assert.Empty(t, ana.Server.ListMediaFiles())
			assert.Zero(t, ana.Server.CountRows("unreferenced_files"))
		})
	}
}

func TestCleanupKeepsThePhotosOfAnItemInTheTrash(t *testing.T) {
	ana, itemID := startWithItem(t)
	ana.AddPhoto(itemID)
	ana.Apply(apitest.NewEdit("delete", "item", itemID, nil))

	ana.Server.RunJob(apitest.MediaCleanupJob)

	assert.Len(t, ana.Server.ListMediaFiles(), filesPerPhoto)
}

func TestCleanupKeepsThePhotosThatADeletedAccountAddedElsewhere(t *testing.T) {
	ana, itemID := startWithItem(t)
	ben := ana.SignUpMember("Ben", contract.RoleWRITE)
	publicID := ben.AddPhoto(itemID).PublicID
	ben.Delete("/account").RequireSuccess()

	ana.Server.RunJob(apitest.MediaCleanupJob)

	ana.Get(apitest.MediaPath(publicID)).RequireSuccess()
}

func TestCleanupKeepsTheFilesOfAnUploadInProgress(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	stageImage(t, server)

	server.RunJob(apitest.MediaCleanupJob)

	assert.Len(t, server.ListMediaFiles(), filesPerPhoto)
}

func TestCleanupDeletesTheFilesOfACrashedUpload(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	stageImage(t, server)
	server.Exec("UPDATE unreferenced_files SET delete_after = delete_after - interval '2 hours'")

	server.RunJob(apitest.MediaCleanupJob)

	assert.Empty(t, server.ListMediaFiles())
}

func TestInsertPhotosRefusesAFileThatIsAboutToBeDeleted(t *testing.T) {
	ana, itemID := startWithItem(t)
	photo := stageImage(t, ana.Server).NewPhoto(uuid.New(), ana.CollectionID, itemID, ana.User.ID)
	ana.Server.Exec("UPDATE unreferenced_files SET delete_after = now() + interval '1 minute'")

	err := media.InsertPhotos(ana.Server.DB, []catalog.Photo{photo})

	assert.ErrorIs(t, err, media.ErrStorageUnavailable)
}

func TestPhotoWhoseFileIsLostIsNotFound(t *testing.T) {
	ana, itemID := startWithItem(t)
	publicID := ana.AddPhoto(itemID).PublicID
	for _, path := range ana.Server.ListMediaFiles() {
		require.NoError(t, os.Remove(path))
	}

	ana.Get(apitest.MediaPath(publicID)).RequireError(http.StatusNotFound, contract.ErrorCodeNotFound)
}

func TestUploadFailsOnAFullDiskAndSucceedsOnRetry(t *testing.T) {
	ana := apitest.Start(t).SignUpOwner("Ana")
	itemID, publicID := ana.CreateItem("5 Francs", nil), uuid.New()
	file := mediatest.EncodeJPEG(t, mediatest.DrawNoise(1500, 1200, 256))
	require.Greater(t, len(file), mediatest.FileSizeLimitBytes)

	restoreLimit := mediatest.LimitFileSize(t)
	ana.UploadPhoto(itemID, publicID, file).RequireError(http.StatusInsufficientStorage, contract.ErrorCodeStorageFull)
	assert.Empty(t, ana.Pull().Items[itemID].Photos)

	restoreLimit()
	ana.UploadPhoto(itemID, publicID, file).RequireSuccess()
	ana.Server.RunJob(apitest.MediaCleanupJob)
	assert.Equal(t, file, ana.Get(apitest.MediaPath(publicID)).Body)
	assert.Len(t, ana.Server.ListMediaFiles(), filesPerPhoto)
}
