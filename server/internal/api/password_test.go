package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowbook.app/server/internal/apitest"
	"stowbook.app/server/internal/contract"
)

const anaEmail = "ana@example.com"

func postSignUp(server *apitest.Server, email, password, displayName string) *apitest.Response {
	return server.NewClient().Post("/auth/signup", apitest.JSON{"email": email, "password": password, "displayName": displayName})
}

func postSignIn(server *apitest.Server, email, password string) *apitest.Response {
	return server.NewClient().Post("/auth/signin", apitest.JSON{"email": email, "password": password})
}

func putPassword(client *apitest.Client, body apitest.JSON) *apitest.Response {
	return client.Send(http.MethodPut, "/account/password", body)
}

func requireSessionEnded(client *apitest.Client) {
	client.Get("/account").RequireError(http.StatusUnauthorized, contract.ErrorCodeSessionExpired)
}

func TestSignUpStartsASessionForAnUnverifiedAccount(t *testing.T) {
	t.Parallel()
	ana := apitest.Start(t).SignUpUnverified(anaEmail, " Ana ")

	user := apitest.Decode[contract.User](ana.Get("/account"))

	assert.Equal(t, contract.User{
		ID: ana.User.ID, Email: anaEmail, DisplayName: "Ana", HasPassword: true, RequiresCurrentPassword: true, CreatedAt: user.CreatedAt,
	}, user)
}

func TestEmailIsTrimmedAndCaseInsensitive(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	ana := server.SignUpUnverified(anaEmail, "Ana")

	assert.Equal(t, ana.User.ID, server.SignIn(" Ana@Example.com").User.ID)
	postSignUp(server, " Ana@Example.com", apitest.Password, "Ana").RequireError(http.StatusConflict, contract.ErrorCodeEmailTaken)
}

func TestConcurrentSignUpsCreateOneAccount(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	statuses := apitest.SendConcurrently(6, func(int) *apitest.Response { return postSignUp(server, anaEmail, apitest.Password, "Ana") })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 5}, statuses)
}

func TestSignUpNamesEachInvalidField(t *testing.T) {
	t.Parallel()
	body := postSignUp(apitest.Start(t), "ana", "short", "  ").RequireError(http.StatusBadRequest, contract.ErrorCodeValidationFailed)

	assert.Equal(t, contract.FieldErrors{
		"email":       "Enter a valid email address.",
		"password":    "Use at least 8 characters.",
		"displayName": "This is required.",
	}, body.FieldErrors)
}

func TestPasswordOver72BytesIsNeverTruncated(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	longest := strings.Repeat("я", 36)

	postSignUp(server, anaEmail, longest+"a", "Ana").RequireFieldError("password")
	postSignUp(server, anaEmail, longest, "Ana").RequireSuccess()
	postSignIn(server, anaEmail, longest+"a").RequireFieldError("password")
}

func TestWrongPasswordAndUnknownEmailGetTheSameResponse(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.SignUpUnverified(anaEmail, "Ana")

	wrongPassword := postSignIn(server, anaEmail, "wrong password")
	unknownEmail := postSignIn(server, "nobody@example.com", "wrong password")

	wrongPassword.RequireError(http.StatusUnauthorized, contract.ErrorCodeInvalidCredentials)
	assert.Equal(t, wrongPassword.Body, unknownEmail.Body)
}

func TestSignInFailsIfThePasswordIsClearedMeanwhile(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.SignUpUnverified(anaEmail, "Ana")
	clearing := server.BeginTransaction("UPDATE users SET password_hash = NULL")

	awaitSignIn := server.NewClient().StartRequest(http.MethodPost, "/auth/signin", apitest.JSON{"email": anaEmail, "password": apitest.Password})
	server.WaitForBlockedSessions(1)
	require.NoError(t, clearing.Commit().Error)

	awaitSignIn().RequireError(http.StatusUnauthorized, contract.ErrorCodeInvalidCredentials)
}

func TestChangingThePasswordNeedsTheCurrentOne(t *testing.T) {
	t.Parallel()
	ana := apitest.Start(t).SignUp("Ana")

	putPassword(ana, apitest.JSON{"newPassword": "a new password"}).RequireFieldError("currentPassword")
	putPassword(ana, apitest.JSON{"currentPassword": "wrong", "newPassword": "a new password"}).RequireFieldError("currentPassword")
}

func TestChangedPasswordReplacesTheOldOne(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	ana := server.SignUp("Ana")

	putPassword(ana, apitest.JSON{"currentPassword": apitest.Password, "newPassword": "a new password"}).RequireSuccess()

	postSignIn(server, ana.User.Email, "a new password").RequireSuccess()
	postSignIn(server, ana.User.Email, apitest.Password).RequireError(http.StatusUnauthorized, contract.ErrorCodeInvalidCredentials)
}

func TestChangingThePasswordEndsOnlyTheOtherSessions(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	phone := server.SignUp("Ana")
	tablet := server.SignIn(phone.User.Email)
	tabletSocket := tablet.OpenSocket()

	putPassword(phone, apitest.JSON{"currentPassword": apitest.Password, "newPassword": "a new password"}).RequireSuccess()

	phone.Get("/account").RequireSuccess()
	requireSessionEnded(tablet)
	assert.Equal(t, closeSessionEnded, tabletSocket.ReceiveCloseCode())
}

func TestCodeSignInCanSetOnePasswordWithoutTheCurrentOne(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.SignUpUnverified(anaEmail, "Ana").Post("/auth/code/verify", apitest.JSON{"email": anaEmail, "code": server.TakeCode(anaEmail)}).RequireSuccess()
	ana := server.NewSessionClient(signInWithCode(server, anaEmail))
	require.False(t, ana.User.RequiresCurrentPassword)

	putPassword(ana, apitest.JSON{"newPassword": "a new password"}).RequireSuccess()

	putPassword(ana, apitest.JSON{"newPassword": "another password"}).RequireFieldError("currentPassword")
}
