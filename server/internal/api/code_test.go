package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"stowbook.app/server/internal/apitest"
	"stowbook.app/server/internal/contract"
)

func postCodeRequest(client *apitest.Client, email string) *apitest.Response {
	return client.Post("/auth/code/request", apitest.JSON{"email": email})
}

func postCode(client *apitest.Client, email, code string) *apitest.Response {
	return client.Post("/auth/code/verify", apitest.JSON{"email": email, "code": code})
}

func requestCode(server *apitest.Server, email string) string {
	postCodeRequest(server.NewClient(), email).RequireSuccess()
	return server.TakeCode(email)
}

func signInWithCode(server *apitest.Server, email string) *apitest.Response {
	return postCode(server.NewClient(), email, requestCode(server, email))
}

func requireInvalidCode(response *apitest.Response) {
	response.RequireError(http.StatusUnauthorized, contract.ErrorCodeInvalidCode)
}

func TestCodeWithTheAccountsTokenVerifiesAndKeepsThePassword(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	ana := server.SignUpUnverified(anaEmail, "Ana")

	session := apitest.Decode[contract.Session](postCode(ana, anaEmail, server.TakeCode(anaEmail)))

	assert.False(t, session.PasswordCleared)
	assert.True(t, apitest.Decode[contract.User](ana.Get("/account")).EmailVerified)
	postSignIn(server, anaEmail, apitest.Password).RequireSuccess()
}

func TestCodeSignInCreatesAVerifiedAccountWithoutAName(t *testing.T) {
	t.Parallel()
	session := apitest.Decode[contract.Session](signInWithCode(apitest.Start(t), anaEmail))

	assert.True(t, session.IsNewAccount)
	assert.Equal(t, contract.User{ID: session.User.ID, Email: anaEmail, EmailVerified: true, CreatedAt: session.User.CreatedAt}, session.User)
}

func TestCodeSignInToAnUnverifiedAccountClearsItsPasswordAndSessions(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	impostor := server.SignUpUnverified(anaEmail, "Not Ana")
	impostorSocket := impostor.OpenSocket()

	session := apitest.Decode[contract.Session](postCode(server.NewClient(), anaEmail, server.TakeCode(anaEmail)))

	assert.True(t, session.PasswordCleared)
	requireSessionEnded(impostor)
	assert.Equal(t, closeSessionEnded, impostorSocket.ReceiveCloseCode())
	postSignIn(server, anaEmail, apitest.Password).RequireError(http.StatusUnauthorized, contract.ErrorCodeInvalidCredentials)
}

func TestCodeSignInToAVerifiedAccountKeepsItsPasswordAndSessions(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	ana := server.SignUp("Ana")

	session := apitest.Decode[contract.Session](postCode(server.NewClient(), ana.User.Email, server.TakeCode(ana.User.Email)))

	assert.False(t, session.PasswordCleared)
	assert.True(t, apitest.Decode[contract.User](ana.Get("/account")).HasPassword)
}

func TestCodeWithAnotherAccountsTokenDoesNotVerifyThatAccount(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	ben := server.SignUpUnverified("ben@example.com", "Ben")

	session := apitest.Decode[contract.Session](postCode(ben, anaEmail, requestCode(server, anaEmail)))

	assert.Equal(t, anaEmail, session.User.Email)
	assert.False(t, apitest.Decode[contract.User](ben.Get("/account")).EmailVerified)
}

func TestCodeSignsInDespiteAnEndedToken(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	ana := server.SignUp("Ana")
	ana.Post("/auth/signout", nil).RequireSuccess()

	renewed := server.NewSessionClient(postCode(ana, ana.User.Email, server.TakeCode(ana.User.Email)))

	renewed.Get("/account").RequireSuccess()
}

func TestCodeRequestIsTheSameForKnownAndUnknownEmails(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.SignUpUnverified(anaEmail, "Ana")

	assert.Equal(t, http.StatusNoContent, postCodeRequest(server.NewClient(), anaEmail).Status)
	assert.Equal(t, http.StatusNoContent, postCodeRequest(server.NewClient(), "nobody@example.com").Status)
}

func TestCodeWorksOnceUnderConcurrentUse(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	code := requestCode(server, anaEmail)

	statuses := apitest.SendConcurrently(4, func(int) *apitest.Response { return postCode(server.NewClient(), anaEmail, code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnauthorized: 3}, statuses)
}

func TestCodeAllowsFiveAttempts(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	for wrongCount, expectedStatus := range map[int]int{4: http.StatusOK, 5: http.StatusUnauthorized} {
		code := requestCode(server, anaEmail)
		for range wrongCount {
			requireInvalidCode(postCode(server.NewClient(), anaEmail, "wrong"))
		}

		assert.Equal(t, expectedStatus, postCode(server.NewClient(), anaEmail, code).Status, "after %d wrong codes", wrongCount)
	}
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	code := requestCode(server, anaEmail)

	server.Exec("UPDATE email_codes SET expires_at = expires_at - interval '10 minutes'")

	requireInvalidCode(postCode(server.NewClient(), anaEmail, code))
}

func TestCodeIsValidOnlyForItsEmail(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	requireInvalidCode(postCode(server.NewClient(), "ben@example.com", requestCode(server, anaEmail)))
}

func TestCodeHashDependsOnTheSecret(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	code := requestCode(server, anaEmail)

	other := server.StartInstance(apitest.Settings{"JWT_SECRET": strings.Repeat("x", 32)})

	requireInvalidCode(postCode(other.NewClient(), anaEmail, code))
}

func TestCleanupJobDeletesOnlyExpiredCodes(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	code := requestCode(server, anaEmail)
	requestCode(server, "ben@example.com")
	server.Exec("UPDATE email_codes SET expires_at = now() WHERE email = 'ben@example.com'")

	server.RunJob("auth:delete-expired")

	assert.Equal(t, 1, server.CountRows("email_codes"))
	postCode(server.NewClient(), anaEmail, code).RequireSuccess()
}
