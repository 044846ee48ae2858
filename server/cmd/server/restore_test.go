package main

import (
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowbook.app/server/internal/apitest"
	"stowbook.app/server/internal/testsupport"
)

func runPostgresProgram(t *testing.T, name string, arguments ...string) {
	t.Helper()
	output, err := exec.CommandContext(t.Context(), testsupport.FindPostgresProgram(t, name), arguments...).CombinedOutput()
	require.NoError(t, err, "%s: %s", name, output)
}

// This follows the restore procedure of docs/deployment.md.
func TestRestoredDumpServesItsDataUnderANewEpoch(t *testing.T) {
	t.Parallel()
	original := apitest.Start(t)
	ana := original.SignUpOwner("Ana")
	ana.CreateItem("Before the dump", nil)
	atDump, dumpPath := ana.Pull(), filepath.Join(t.TempDir(), "stowbook.dump")
	runPostgresProgram(t, "pg_dump", "--format=custom", "--file="+dumpPath, original.Settings["DATABASE_URL"])
	stillQueued := apitest.NewCreation("item", apitest.JSON{"name": "After the dump"})
	originalEpoch := ana.Push(stillQueued).Epoch
	original.Stop()

	restoredURL := testsupport.CreateDatabase(t)
	runPostgresProgram(t, "pg_restore", "--no-owner", "--exit-on-error", "--dbname="+restoredURL, dumpPath)
	output, err := newCommand(t, apitest.Settings{"DATABASE_URL": restoredURL}, "rotate-epoch").CombinedOutput()
	require.NoError(t, err, "%s", output)
	ana.Server = original.StartInstance(apitest.Settings{"DATABASE_URL": restoredURL})

	epoch := ana.PullPage(0).Epoch
	assert.NotEqual(t, originalEpoch, epoch)
	assert.Equal(t, "new epoch: "+epoch+"\n", string(output))
	assert.Equal(t, atDump, ana.Pull())
	ana.Apply(stillQueued)
	assert.Contains(t, ana.Pull().Items, stillQueued.EntityID)
}
