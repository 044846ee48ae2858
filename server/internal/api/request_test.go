package api_test

import (
	"fmt"
	"io"
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowbook.app/server/internal/apitest"
	"stowbook.app/server/internal/contract"
)

func newJSONBody(text string) apitest.RawBody {
	return apitest.RawBody{ContentType: "application/json", Reader: strings.NewReader(text)}
}

// padPush returns an empty push of exactly size bytes.
func padPush(size int) string {
	const push = `{"edits": []}`
	return push + strings.Repeat(" ", size-len(push))
}

// sendPushHeaders announces a body of size bytes, sends none of it, and returns the first status.
// The server answers 100 Continue once it starts to read the body.
func sendPushHeaders(t *testing.T, client *apitest.Client, size int) int {
	t.Helper()
	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(client.Server.URL, "http://"))
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.Close() })
	_, err = fmt.Fprintf(connection, "POST /sync HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer %s\r\n"+
		"Content-Type: application/json\r\nContent-Length: %d\r\nExpect: 100-continue\r\n\r\n", client.Token, size)
	require.NoError(t, err)
	var status int
	_, err = fmt.Fscanf(connection, "HTTP/1.1 %d", &status)
	require.NoError(t, err)
	return status
}

func TestMalformedBodyIsABadRequest(t *testing.T) {
	t.Parallel()
	ana := apitest.Start(t).SignUp("Ana")

	for _, path := range []string{"/collections", "/auth/signin", "/sync"} {
		for _, body := range []string{"", "{", "null", "[]", "17", "{}", "\xff", `{"edits": 1, "email": {}, "id": []}`} {
			ana.Post(path, newJSONBody(body)).RequireError(http.StatusBadRequest, contract.ErrorCodeValidationFailed)
		}
	}
}

func TestOtherContentTypeIsRefused(t *testing.T) {
	t.Parallel()
	ana := apitest.Start(t).SignUp("Ana")

	for _, contentType := range []string{"", "application/xml", "application/x-www-form-urlencoded"} {
		ana.Post("/sync", apitest.RawBody{ContentType: contentType, Reader: strings.NewReader("edits=")}).
			RequireError(http.StatusUnsupportedMediaType, contract.ErrorCodeUnsupportedMediaType)
	}
}

func TestJSONWithACharsetIsAccepted(t *testing.T) {
	t.Parallel()
	body := apitest.RawBody{ContentType: "application/json; charset=utf-8", Reader: strings.NewReader(`{"displayName": "Ben"}`)}

	assert.Equal(t, "Ben", apitest.Decode[contract.User](apitest.Start(t).SignUp("Ana").Patch("/account", body)).DisplayName)
}

func TestMalformedParameterIsNamed(t *testing.T) {
	t.Parallel()
	ana := apitest.Start(t).SignUpOwner("Ana")

	ana.Get("/collections/17/changes").RequireFieldError("id")
	ana.Get(apitest.CollectionPath(ana.CollectionID, "changes?since=-1")).RequireFieldError("since")
}

func TestUnknownRouteIsNotMistakenForALostCollection(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).NewClient()

	client.Get("/collections/17/unknown").RequireError(http.StatusNotFound, contract.ErrorCodeUnknownRoute)
	client.Get("/sync").RequireError(http.StatusMethodNotAllowed, contract.ErrorCodeUnknownRoute)
}

func TestValidationErrorDoesNotRepeatThePassword(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	response := server.NewClient().Post("/auth/signup", apitest.JSON{"password": apitest.Password})

	response.RequireFieldError("email")
	assert.NotContains(t, string(response.Body)+server.Logs.String(), apitest.Password)
}

func TestPushOver8MebibytesIsRefusedBeforeItIsRead(t *testing.T) {
	t.Parallel()
	ana := apitest.Start(t).SignUp("Ana")

	ana.Post("/sync", newJSONBody(padPush(8<<20))).RequireSuccess()
	assert.Equal(t, http.StatusRequestEntityTooLarge, sendPushHeaders(t, ana, 8<<20+1))
}

func TestBodyWithoutALengthIsCutOffAtTheLimit(t *testing.T) {
	t.Parallel()
	chunked := apitest.RawBody{ContentType: "application/json", Reader: io.MultiReader(strings.NewReader(padPush(64<<10 + 1)))}

	apitest.Start(t).NewClient().Post("/auth/signin", chunked).RequireError(http.StatusRequestEntityTooLarge, contract.ErrorCodePayloadTooLarge)
}

func TestLargeBodiesShareAMemoryBudgetThatSmallOnesBypass(t *testing.T) {
	t.Parallel()
	ana := apitest.Start(t).SignUp("Ana")
	for range 8 {
		require.Equal(t, http.StatusContinue, sendPushHeaders(t, ana, 8<<20))
	}

	assert.Equal(t, http.StatusServiceUnavailable, sendPushHeaders(t, ana, 1<<20))
	ana.Post("/sync", newJSONBody(padPush(100))).RequireSuccess()
}

func TestJSONDeeperThan32LevelsIsRefused(t *testing.T) {
	t.Parallel()
	ana := apitest.Start(t).SignUp("Ana")
	nestArrays := func(count int) apitest.RawBody {
		return newJSONBody(`{"edits": ` + strings.Repeat("[", count) + strings.Repeat("]", count) + "}")
	}

	ana.Post("/sync", nestArrays(31)).RequireSuccess()
	ana.Post("/sync", nestArrays(32)).RequireError(http.StatusBadRequest, contract.ErrorCodeValidationFailed)
}

func TestLargeJSONResponseIsCompressed(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	ana := server.SignUp("Ana")
	insertPublicCollections(server, ana, 20)
	ana.Header.Set("Accept-Encoding", "gzip")

	assert.Equal(t, "gzip", ana.Get("/collections").Header.Get("Content-Encoding"))
}

func TestPreflightNeedsAnAllowedOriginAndNoToken(t *testing.T) {
	t.Parallel()
	const allowedOrigin = "https://app.example.com"
	client := apitest.Start(t, apitest.Settings{"ALLOWED_ORIGINS": allowedOrigin}).NewClient()
	client.Header.Set("Access-Control-Request-Method", http.MethodPost)

	for origin, expected := range map[string]string{allowedOrigin: allowedOrigin, "https://other.example.com": ""} {
		client.Header.Set("Origin", origin)
		assert.Equal(t, expected, client.Send(http.MethodOptions, "/sync", nil).Header.Get("Access-Control-Allow-Origin"))
	}
}
