package api_test

import (
	"strings"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowbook.app/server/internal/apitest"
)

func TestSignOutEndsOnlyThatSessionAndItsSocket(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	phone := server.SignUp("Ana")
	tablet := server.SignIn(phone.User.Email)
	phoneSocket, tabletSocket := phone.OpenSocket(), tablet.OpenSocket()

	phone.Post("/auth/signout", nil).RequireSuccess()

	requireSessionEnded(phone)
	assert.Equal(t, closeSessionEnded, phoneSocket.ReceiveCloseCode())
	tablet.CreateCollection("Coins")
	assert.Equal(t, "collections_changed", tabletSocket.Receive().Type)
}

func TestTokenNeedsTheServersSignature(t *testing.T) {
	t.Parallel()
	ana := apitest.Start(t).SignUp("Ana")
	genuine, _, err := jwt.NewParser().ParseUnverified(ana.Token, jwt.MapClaims{})
	require.NoError(t, err)
	unsigned, err := jwt.NewWithClaims(jwt.SigningMethodNone, genuine.Claims).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)
	signedWithAnotherKey, err := genuine.SignedString([]byte(strings.Repeat("x", 32)))
	require.NoError(t, err)

	for _, token := range []string{"not a token", unsigned, signedWithAnotherKey} {
		ana.Token = token
		requireSessionEnded(ana)
	}
}

func TestSessionEndsAfter180IdleDays(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	ana := server.SignUp("Ana")

	server.Exec("UPDATE sessions SET last_used_at = last_used_at - interval '181 days'")

	requireSessionEnded(ana)
}

func TestRequestRenewsItsSession(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	ana := server.SignUp("Ana")
	const age = "UPDATE sessions SET last_used_at = last_used_at - interval '100 days'"

	server.Exec(age)
	ana.Get("/account").RequireSuccess()
	server.Exec(age)
	server.RunJob("auth:delete-expired")

	ana.Get("/account").RequireSuccess()
}
