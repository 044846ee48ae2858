package backup_test

import (
	"fmt"
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowbook.app/server/internal/apitest"
	"stowbook.app/server/internal/backup/backuptest"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/media/mediatest"
	"stowbook.app/server/internal/pull"
)

func startUser(t *testing.T, settings ...apitest.Settings) *apitest.Client {
	t.Helper()
	t.Parallel()
	return apitest.Start(t, settings...).SignUp("Ana")
}

func restoreArchive(client *apitest.Client, archive []byte) *apitest.Device {
	return client.OpenCollection(apitest.Decode[contract.Collection](client.RestoreBackup(uuid.New(), archive)).ID)
}

func TestRestoreOpensFormatVersion1(t *testing.T) {
	ana := startUser(t)

	replica := restoreArchive(ana, backuptest.LoadVersion1(t).Zip(t)).Pull()

	assert.Equal(t, []string{"Coins", "coin", "orange"}, []string{replica.Collection.Name, replica.Collection.Icon, replica.Collection.Color})
	item := slices.Collect(maps.Values(replica.Items))[0]
	field := slices.Collect(maps.Values(replica.Fields))[0]
	container := replica.Containers[*item.ContainerID]
	assert.Equal(t, []string{"Europe", "France", "5 Francs"}, []string{replica.Containers[*container.ParentID].Name, container.Name, item.Name})
	assert.Equal(t, apitest.JSON{field.ID.String(): 1234.5}, item.Values)
	assert.Equal(t, "€", field.Format.Prefix)
	assert.Equal(t, mediatest.UprightQuadrants, mediatest.ReadQuadrants(t, ana.Get(apitest.MediaPath(item.Photos[0].PublicID)).Body))
}

func TestRestoredCollectionIsPrivateAndOwnedByTheCaller(t *testing.T) {
	ana := apitest.StartOwner(t)
	ana.SetPublic(ana.CollectionID, true)
	ben := ana.Server.SignUp("Ben")

	restored := apitest.Decode[contract.Collection](ben.RestoreBackup(uuid.New(), ana.DownloadBackup(ana.CollectionID)))

	assert.False(t, restored.IsPublic)
	assert.Equal(t, contract.RoleOWNER, *restored.Role)
}

func TestRestoredPhotosOutliveTheOriginalCollection(t *testing.T) {
	ana := apitest.StartOwner(t)
	ana.AddPhoto(ana.CreateItem("5 Francs", nil))
	restored := restoreArchive(ana.Client, ana.DownloadBackup(ana.CollectionID))

	ana.Delete(apitest.CollectionPath(ana.CollectionID)).RequireSuccess()
	ana.Server.RunJob(apitest.MediaCleanupJob)

	item := slices.Collect(maps.Values(restored.Pull().Items))[0]
	ana.Get(apitest.MediaPath(item.Photos[0].PublicID)).RequireSuccess()
}

func TestOneArchiveRestoresTwice(t *testing.T) {
	ana := startUser(t)
	archive := backuptest.LoadVersion1(t).Zip(t)

	restoreArchive(ana, archive)
	restoreArchive(ana, archive)

	assert.Equal(t, 2, ana.Server.CountRows("photos"))
}

func TestRepeatedRestoreMakesNoDuplicate(t *testing.T) {
	ana := startUser(t)
	archive, collectionID := backuptest.LoadVersion1(t).Zip(t), uuid.New()

	ana.RestoreBackup(collectionID, archive).RequireSuccess()
	ana.RestoreBackup(collectionID, archive).RequireSuccess()

	assert.Equal(t, 1, ana.Server.CountRows("items"))
}

func TestRestoreCannotWriteIntoAnotherUsersCollection(t *testing.T) {
	ana := apitest.StartOwner(t)
	ana.SetPublic(ana.CollectionID, true)

	response := ana.Server.SignUp("Ben").RestoreBackup(ana.CollectionID, backuptest.LoadVersion1(t).Zip(t))

	response.RequireError(http.StatusNotFound, contract.ErrorCodeNotFound)
}

func TestRestoreKeepsEveryPageOfItemsAndEveryLevel(t *testing.T) {
	const itemCount, depth = pull.MaxPageItemCount + 1, 500
	ana := apitest.StartOwner(t)
	var edits []apitest.Edit
	var parentID any
	for range depth {
		edits = append(edits, apitest.NewCreation("container", apitest.JSON{"name": "Box", "parentId": parentID}))
		parentID = edits[len(edits)-1].EntityID
	}
	for index := range itemCount {
		edits = append(edits, apitest.NewCreation("item", apitest.JSON{"name": fmt.Sprint("Coin ", index), "containerId": parentID}))
	}
	ana.Apply(edits...)

	replica := restoreArchive(ana.Client, ana.DownloadBackup(ana.CollectionID)).Pull()

	assert.Len(t, replica.Containers, depth)
	assert.Len(t, replica.Items, itemCount)
	assert.Equal(t, itemCount, replica.Collection.ItemCount)
}

func TestInvalidRowRestoresNothing(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	cases := map[string]struct{ path, oldText, newText string }{
		"blank collection name":  {"manifest.json", `"Coins"`, `" "`},
		"invalid icon":           {"manifest.json", `"coin"`, `"<svg>"`},
		"unknown field type":     {"fields.jsonl", `"number"`, `"formula"`},
		"blank container name":   {"containers.jsonl", `"France"`, `""`},
		"text in a number field": {"items.jsonl", "1234.5", `"many"`},
		"number out of range":    {"items.jsonl", "1234.5", "1e999"},
		"NUL in an item's name":  {"items.jsonl", "5 Francs", `5\u0000`},
		"photo is not an image":  {backuptest.PhotoPath, "\xff\xd8", "<html>"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			ana := server.WithTest(t).SignUp("Ana")
			archive := backuptest.LoadVersion1(t).Replace(t, testCase.path, testCase.oldText, testCase.newText).Zip(t)

			ana.RestoreBackup(uuid.New(), archive).RequireFieldError("file")

			ana.Server.RunJob(apitest.MediaCleanupJob)
			assert.Zero(t, ana.Server.CountRows("collections"))
			assert.Empty(t, ana.Server.ListMediaFiles())
		})
	}
}

func TestRestoreRefusesAFileThatIsNotACompleteBackup(t *testing.T) {
	ana := startUser(t)
	archive := backuptest.LoadVersion1(t).Zip(t)

	for _, file := range [][]byte{nil, {}, []byte("name,value\n"), archive[:len(archive)/2]} {
		ana.RestoreBackup(uuid.New(), file).RequireFieldError("file")
	}
}

func TestRestoreRefusesAnArchiveOverTheConfiguredSize(t *testing.T) {
	ana := startUser(t, apitest.Settings{"MAX_BACKUP_BYTES": "1000"})
	archive := backuptest.LoadVersion1(t).Zip(t)
	require.Greater(t, len(archive), 1000)

	ana.RestoreBackup(uuid.New(), archive).RequireError(http.StatusRequestEntityTooLarge, contract.ErrorCodePayloadTooLarge)
}

func TestRestoreReportsAFullDisk(t *testing.T) {
	ana := apitest.Start(t).SignUp("Ana")
	mediatest.LimitFileSize(t)

	response := ana.RestoreBackup(uuid.New(), make([]byte, mediatest.FileSizeLimitBytes+1))

	response.RequireError(http.StatusInsufficientStorage, contract.ErrorCodeStorageFull)
}
