package api_test

import (
	"net/http"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowbook.app/server/internal/apitest"
	"stowbook.app/server/internal/contract"
)

func requireRateLimited(t *testing.T, response *apitest.Response) {
	t.Helper()
	response.RequireError(http.StatusTooManyRequests, contract.ErrorCodeRateLimited)
	seconds, err := strconv.Atoi(response.Header.Get("Retry-After"))
	require.NoError(t, err)
	assert.Positive(t, seconds)
}

func newForwardedClient(server *apitest.Server, forwardedFor string) *apitest.Client {
	client := server.NewClient()
	client.Header.Set("X-Forwarded-For", forwardedFor)
	return client
}

func TestCodeRequestsAreLimitedPerEmail(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).NewClient()
	for range 10 {
		postCodeRequest(client, anaEmail).RequireSuccess()
	}

	requireRateLimited(t, postCodeRequest(client, " ANA@example.com"))
	postCodeRequest(client, "ben@example.com").RequireSuccess()
}

func TestThirtyUsersCanSignUpFromOneAddress(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	statuses := apitest.SendConcurrently(30, func(int) *apitest.Response { return postSignUp(server, newEmail(), apitest.Password, "Ana") })

	assert.Equal(t, map[int]int{http.StatusCreated: 30}, statuses)
}

func TestConcurrentFailedSignInsAreLimitedPerEmail(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, apitest.Settings{"RATE_LIMIT_EMAIL_PER_HOUR": "3"})
	server.SignUpUnverified(anaEmail, "Ana")

	statuses := apitest.SendConcurrently(5, func(int) *apitest.Response { return postSignIn(server, anaEmail, "wrong password") })

	assert.Equal(t, map[int]int{http.StatusUnauthorized: 3, http.StatusTooManyRequests: 2}, statuses)
	requireRateLimited(t, postSignIn(server, anaEmail, apitest.Password))
}

func TestSuccessfulSignInsDoNotCountForTheEmail(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, apitest.Settings{"RATE_LIMIT_EMAIL_PER_HOUR": "1"})
	server.SignUpUnverified(anaEmail, "Ana")

	for range 3 {
		postSignIn(server, anaEmail, apitest.Password).RequireSuccess()
	}
}

func TestInvitesAreLimitedPerEmail(t *testing.T) {
	t.Parallel()
	ana := apitest.Start(t, apitest.Settings{"RATE_LIMIT_EMAIL_PER_HOUR": "1"}).SignUpOwner("Ana")
	ana.Invite(ana.CollectionID, "ben@example.com")

	requireRateLimited(t, postInvite(ana.Client, ana.CollectionID, "ben@example.com"))
}

func TestRequestsAreLimitedPerUser(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	limited := server.StartInstance(apitest.Settings{"RATE_LIMIT_REQUESTS_PER_MINUTE": "1"})
	ana, ben := server.SignUp("Ana").WithServer(limited), server.SignUp("Ben").WithServer(limited)
	ana.Get("/account").RequireSuccess()

	requireRateLimited(t, ana.Get("/account"))
	ben.Get("/account").RequireSuccess()
	ana.Get("/healthz").RequireSuccess()
}

func TestForwardingHeaderIsIgnoredWithoutATrustedProxy(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, apitest.Settings{"RATE_LIMIT_ADDRESS_PER_HOUR": "1"})
	postCodeRequest(newForwardedClient(server, "192.0.2.1"), newEmail()).RequireSuccess()

	requireRateLimited(t, postCodeRequest(newForwardedClient(server, "192.0.2.2"), newEmail()))
}

func TestClientAddressIsTheOneThatATrustedProxyAppended(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, apitest.Settings{"RATE_LIMIT_ADDRESS_PER_HOUR": "1", "TRUSTED_PROXIES": "127.0.0.0/8"})
	postCodeRequest(newForwardedClient(server, "192.0.2.1"), newEmail()).RequireSuccess()

	postCodeRequest(newForwardedClient(server, "192.0.2.2"), newEmail()).RequireSuccess()
	requireRateLimited(t, postCodeRequest(newForwardedClient(server, "192.0.2.3, 192.0.2.1"), newEmail()))
}

func TestOneIPv6NetworkSharesALimit(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, apitest.Settings{"RATE_LIMIT_ADDRESS_PER_HOUR": "1", "TRUSTED_PROXIES": "127.0.0.0/8"})
	postCodeRequest(newForwardedClient(server, "2001:db8::1"), newEmail()).RequireSuccess()

	requireRateLimited(t, postCodeRequest(newForwardedClient(server, "2001:db8::2"), newEmail()))
}
