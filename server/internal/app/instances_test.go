package app_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"stowbook.app/server/internal/apitest"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/testsupport"
)

const anaEmail = "ana@example.com"

func postCodeRequest(server *apitest.Server, email string) *apitest.Response {
	return server.NewClient().Post("/auth/code/request", apitest.JSON{"email": email})
}

func waitForSubscribers(t *testing.T, environment *apitest.Environment, instanceCount int64) {
	t.Helper()
	channel := environment.Redis.Namespace + ":events"
	testsupport.WaitUntil(t, "every instance has subscribed", func() bool {
		return environment.Redis.Client.PubSubNumSub(t.Context(), channel).Val()[channel] == instanceCount
	})
}

func startTwoInstances(t *testing.T, overrides ...apitest.Settings) (first, second *apitest.Server) {
	t.Helper()
	first = apitest.Start(t, overrides...)
	second = first.StartInstance(overrides...)
	waitForSubscribers(t, first.Environment, 2)
	return first, second
}

func TestIncrementsRepeatedOnTwoInstancesCountOnce(t *testing.T) {
	t.Parallel()
	first, second := startTwoInstances(t)
	ana := first.SignUpOwner("Ana")
	fieldID, itemID := ana.CreateField("Count", "number"), ana.CreateItem("Peas", nil)
	clients := []*apitest.Client{ana.Client, ana.WithServer(second)}
	pushes := make([]apitest.JSON, 15)
	for index := range pushes {
		pushes[index] = ana.BuildPush(apitest.NewIncrement(itemID, fieldID, 1))
	}

	statuses := apitest.SendConcurrently(2*len(pushes), func(index int) *apitest.Response { return clients[index%2].Post("/sync", pushes[index/2]) })

	assert.Equal(t, map[int]int{http.StatusOK: 2 * len(pushes)}, statuses)
	assert.EqualValues(t, len(pushes), ana.PullValue(itemID, fieldID))
}

func TestEditNotifiesASocketOnAnotherInstance(t *testing.T) {
	t.Parallel()
	first, second := startTwoInstances(t)
	ana := first.SignUpOwner("Ana")
	socket := ana.WithServer(second).OpenSocket()

	result := ana.Apply(apitest.NewCreation("item", apitest.JSON{"name": "5 Francs"}))

	assert.Equal(t, *result.Version, socket.ReceiveType("collection_changed").Version)
}

func TestSignOutClosesASocketOnAnotherInstance(t *testing.T) {
	t.Parallel()
	first, second := startTwoInstances(t)
	ana := first.SignUp("Ana")
	socket := ana.WithServer(second).OpenSocket()

	ana.Post("/auth/signout", nil).RequireSuccess()

	assert.Equal(t, 4401, socket.ReceiveCloseCode())
}

func TestInstancesShareRateLimits(t *testing.T) {
	t.Parallel()
	first, second := startTwoInstances(t, apitest.Settings{"RATE_LIMIT_EMAIL_PER_HOUR": "1"})

	postCodeRequest(first, anaEmail).RequireSuccess()

	postCodeRequest(second, anaEmail).RequireError(http.StatusTooManyRequests, contract.ErrorCodeRateLimited)
}

func TestInstancesSendEachMailOnce(t *testing.T) {
	t.Parallel()
	first, second := startTwoInstances(t)
	instances := []*apitest.Server{first, second}
	const mailCount = 10

	apitest.SendConcurrently(mailCount, func(index int) *apitest.Response { return postCodeRequest(instances[index%2], anaEmail) })
	waitForEmptyOutbox(t, first.Environment)
	first.Stop()
	second.Stop()

	assert.Equal(t, mailCount, first.SMTP.CountMail(anaEmail))
}

func TestPhotoIsServedByAnotherInstance(t *testing.T) {
	t.Parallel()
	first, second := startTwoInstances(t)
	ana := first.SignUpOwner("Ana")

	photo := ana.AddPhoto(ana.CreateItem("5 Francs", nil))

	ana.WithServer(second).Get(apitest.MediaPath(photo.PublicID)).RequireSuccess()
}
