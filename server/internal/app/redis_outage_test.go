package app_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowbook.app/server/internal/apitest"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/testsupport"
)

var outageModes = map[string]testsupport.ProxyMode{"down": testsupport.ProxyRefuses, "frozen": testsupport.ProxyStalls}

// proxyRedis routes the instances that start from now on through a proxy.
func proxyRedis(t *testing.T, environment *apitest.Environment) *testsupport.Proxy {
	t.Helper()
	proxy := testsupport.StartProxy(t, environment.Redis.Client.Options().Addr)
	address, err := url.Parse(environment.Redis.URL)
	require.NoError(t, err)
	address.Host = proxy.Address
	environment.Settings["REDIS_URL"] = address.String()
	return proxy
}

func getHealthStatus(server *apitest.Server) contract.HealthStatus {
	return apitest.Decode[contract.Health](server.NewClient().Get("/healthz")).Status
}

func TestSignUpEditsAndLocalNotificationsContinueWithoutRedis(t *testing.T) {
	t.Parallel()
	for name, mode := range outageModes {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			environment := apitest.NewEnvironment(t)
			proxyRedis(t, environment).SetMode(mode)
			server := environment.StartInstance()
			ana := server.SignUpOwner("Ana")
			socket := ana.OpenSocket()

			itemID := ana.CreateItem("5 Francs", nil)

			assert.Contains(t, ana.Pull().Items, itemID)
			assert.Equal(t, ana.CollectionID, socket.Receive().CollectionID)
			assert.Equal(t, contract.HealthStatusDegraded, getHealthStatus(server))
		})
	}
}

func TestRateLimitsHoldWithoutRedis(t *testing.T) {
	t.Parallel()
	environment := apitest.NewEnvironment(t)
	proxyRedis(t, environment).SetMode(testsupport.ProxyRefuses)
	server := environment.StartInstance(apitest.Settings{"RATE_LIMIT_EMAIL_PER_HOUR": "1"})

	postCodeRequest(server, anaEmail).RequireSuccess()

	postCodeRequest(server, anaEmail).RequireError(http.StatusTooManyRequests, contract.ErrorCodeRateLimited)
}

func TestMailResumesAfterARedisOutage(t *testing.T) {
	t.Parallel()
	environment := apitest.NewEnvironment(t)
	proxy := proxyRedis(t, environment)
	server := environment.StartInstance(fastMailRetries)
	proxy.SetMode(testsupport.ProxyRefuses)
	postCodeRequest(server, anaEmail).RequireSuccess()

	proxy.SetMode(testsupport.ProxyForwards)

	server.NewClient().Post("/auth/code/verify", apitest.JSON{"email": anaEmail, "code": server.TakeCode(anaEmail)}).RequireSuccess()
}

func TestNotificationsBetweenInstancesResumeAfterARedisOutage(t *testing.T) {
	t.Parallel()
	environment := apitest.NewEnvironment(t)
	proxy := proxyRedis(t, environment)
	first, second := environment.StartInstance(), environment.StartInstance()
	waitForSubscribers(t, environment, 2)
	ana := first.SignUpOwner("Ana")
	socket := ana.WithServer(second).OpenSocket()
	proxy.SetMode(testsupport.ProxyRefuses)
	waitForSubscribers(t, environment, 0)

	proxy.SetMode(testsupport.ProxyForwards)
	waitForSubscribers(t, environment, 2)
	testsupport.WaitUntil(t, "the first instance is healthy", func() bool { return getHealthStatus(first) == contract.HealthStatusOk })
	ana.CreateItem("5 Francs", nil)

	assert.Equal(t, ana.CollectionID, socket.ReceiveType("collection_changed").CollectionID)
}
