package main

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowbook.app/server/internal/apitest"
	"stowbook.app/server/internal/media/mediatest"
)

// killWhileInserting calls send, and kills the server while its transaction waits to insert into
// table. It returns a replacement instance.
func killWhileInserting(t *testing.T, server process, table string, send func() error) *apitest.Server {
	t.Helper()
	lock := server.BeginTransaction("LOCK TABLE " + table + " IN SHARE MODE")
	failure := make(chan error)
	go func() { failure <- send() }()
	server.WaitForBlockedSessions(1)

	require.NoError(t, server.command.Process.Kill())

	require.Error(t, <-failure)
	require.NoError(t, lock.Commit().Error)
	return server.StartInstance()
}

func TestKillDuringAPushLosesNoAcknowledgedEditAndRepeatsNone(t *testing.T) {
	t.Parallel()
	server := startProcess(t, apitest.NewEnvironment(t))
	ana := server.SignUpOwner("Ana")
	fieldID, itemID := ana.CreateField("Count", "number"), ana.CreateItem("Peas", nil)
	acknowledged, interrupted := apitest.NewIncrement(itemID, fieldID, 1), apitest.NewIncrement(itemID, fieldID, 10)
	ana.Apply(acknowledged)

	ana.Server = killWhileInserting(t, server, "edits", func() error {
		_, err := ana.TrySend(http.MethodPost, "/sync", ana.BuildPush(interrupted))
		return err
	})

	assert.EqualValues(t, 1, ana.PullValue(itemID, fieldID))
	ana.Apply(acknowledged, interrupted)
	assert.EqualValues(t, 11, ana.PullValue(itemID, fieldID))
}

func TestKillDuringAnUploadLosesNoAcknowledgedPhotoAndRepeatsNone(t *testing.T) {
	t.Parallel()
	server := startProcess(t, apitest.NewEnvironment(t))
	ana := server.SignUpOwner("Ana")
	itemID, file := ana.CreateItem("5 Francs", nil), mediatest.NewJPEG(t, 64, 48)
	acknowledgedID, interruptedID := uuid.New(), uuid.New()
	ana.UploadPhoto(itemID, acknowledgedID, file).RequireSuccess()

	ana.Server = killWhileInserting(t, server, "photos", func() error {
		_, err := ana.TrySend(http.MethodPost, apitest.PhotosPath(itemID), apitest.BuildMultipart(t, map[string]string{"publicId": interruptedID.String()}, file))
		return err
	})

	assert.Len(t, ana.Pull().Items[itemID].Photos, 1)
	ana.UploadPhoto(itemID, interruptedID, file).RequireSuccess()
	assert.Len(t, ana.Pull().Items[itemID].Photos, 2)
	ana.Get(apitest.MediaPath(acknowledgedID)).RequireSuccess()
	ana.Get(apitest.MediaPath(interruptedID)).RequireSuccess()
}
