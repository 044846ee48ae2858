package app_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"stowbook.app/server/internal/apitest"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/testsupport"
)

func TestPostgreSQLCrashLosesNoAcknowledgedEditAndRepeatsNone(t *testing.T) {
	t.Parallel()
	cluster := testsupport.StartCluster(t)
	server := apitest.NewEnvironmentWithDatabase(t, cluster.URL).StartInstance()
	ana := server.SignUpOwner("Ana")
	fieldID, itemID := ana.CreateField("Count", "number"), ana.CreateItem("Peas", nil)
	acknowledged, interrupted := apitest.NewIncrement(itemID, fieldID, 1), apitest.NewIncrement(itemID, fieldID, 10)
	ana.Apply(acknowledged)
	server.LockCollection(ana.CollectionID)
	awaitPush := ana.StartRequest(http.MethodPost, "/sync", ana.BuildPush(interrupted))
	server.WaitForBlockedSessions(1)

	cluster.Crash()
	// A 401 would make the app ask for a sign-in, and a rejection would end the edit's retries.
	for _, response := range []*apitest.Response{awaitPush(), ana.RequestPage(0), ana.Get("/healthz")} {
		response.RequireError(http.StatusServiceUnavailable, contract.ErrorCodeUnavailable)
	}
	cluster.Start()

	testsupport.WaitUntil(t, "the server has reconnected", func() bool { return ana.RequestPage(0).IsSuccess() })
	assert.EqualValues(t, 1, ana.PullValue(itemID, fieldID))
	ana.Apply(acknowledged, interrupted)
	assert.EqualValues(t, 11, ana.PullValue(itemID, fieldID))
}
