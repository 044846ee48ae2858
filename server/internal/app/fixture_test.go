package app_test

import (
	"bytes"
	"image/jpeg"
	"os"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowbook.app/server/internal/apitest"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/testsupport"
)

// The fixture is the database and the media directory of a server at migration 3. It is never
// regenerated: these tests show that later code and migrations still read what that server stored.
const fixtureDirectory = "testdata/migration-3"

var (
	fixtureCollectionID = uuid.MustParse("00000000-0000-4000-8000-000000000001")
	fixtureContainerID  = uuid.MustParse("00000000-0000-4000-8000-000000000002")
	fixtureFieldID      = uuid.MustParse("00000000-0000-4000-8000-000000000003")
	fixtureItemID       = uuid.MustParse("00000000-0000-4000-8000-000000000004")
	fixtureTrashedID    = uuid.MustParse("00000000-0000-4000-8000-000000000005")
	fixturePhotoID      = uuid.MustParse("00000000-0000-4000-8000-000000000006")
	fixtureIncrementID  = uuid.MustParse("00000000-0000-4000-8000-000000000007")
)

// openFixture starts a server on a copy of the fixture, and signs in as the collection's owner.
func openFixture(t *testing.T) *apitest.Device {
	t.Helper()
	dump, err := os.ReadFile(filepath.Join(fixtureDirectory, "database.sql"))
	require.NoError(t, err)
	databaseURL := testsupport.CreateDatabase(t)
	testsupport.ExecuteSQL(t, databaseURL, string(dump))
	environment := apitest.NewEnvironmentWithDatabase(t, databaseURL)
	require.NoError(t, os.CopyFS(environment.Settings["MEDIA_DIRECTORY"], os.DirFS(filepath.Join(fixtureDirectory, "media"))))
	return environment.StartInstance().SignIn(anaEmail).OpenCollection(fixtureCollectionID)
}

func TestStoredCollectionIsPulled(t *testing.T) {
	t.Parallel()
	replica := openFixture(t).Pull()

	assert.Equal(t, "Freezer", replica.Collection.Name)
	assert.Equal(t, "Top drawer", replica.Containers[fixtureContainerID].Name)
	assert.Equal(t, " portions", replica.Fields[fixtureFieldID].Format.Suffix)
	require.Len(t, replica.Items, 1)
	item := replica.Items[fixtureItemID]
	assert.Equal(t, "Crème de pois", item.Name)
	assert.Equal(t, &fixtureContainerID, item.ContainerID)
	assert.Equal(t, apitest.JSON{fixtureFieldID.String(): 3.0}, item.Values)
	assert.Equal(t, []string{"soup"}, item.Tags)
	assert.Equal(t, []contract.Photo{{PublicID: fixturePhotoID, Width: 8, Height: 6}}, item.Photos)
}

func TestStoredPhotoIsServed(t *testing.T) {
	t.Parallel()
	header, err := jpeg.DecodeConfig(bytes.NewReader(openFixture(t).Get(apitest.MediaPath(fixturePhotoID)).Body))

	require.NoError(t, err)
	assert.Equal(t, 8, header.Width)
}

func TestStoredEditsStillDeduplicateAndMerge(t *testing.T) {
	t.Parallel()
	ana := openFixture(t)
	repeated := apitest.NewIncrement(fixtureItemID, fixtureFieldID, -1)
	repeated.ID = fixtureIncrementID
	stale := apitest.NewItemUpdate(fixtureItemID, apitest.JSON{"name": "Peas"}).WithTimestamp(1)

	ana.Apply(repeated, stale, apitest.NewRestoration("item", fixtureTrashedID))

	items := ana.Pull().Items
	assert.EqualValues(t, 3, items[fixtureItemID].Values[fixtureFieldID.String()])
	assert.Equal(t, "Crème de pois", items[fixtureItemID].Name)
	assert.Equal(t, "Spinach", items[fixtureTrashedID].Name)
}

func TestStoredMemberKeepsTheirPasswordAndRole(t *testing.T) {
	t.Parallel()
	ben := openFixture(t).Server.SignIn("ben@example.com")

	assert.Equal(t, contract.RoleWRITE, *ben.ListCollections()[0].Role)
}
