package app_test

import (
	"bytes"
	"io"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowbook.app/server/internal/apitest"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/testsupport"
)

func TestHealthIsOKWithPostgreSQLAndRedis(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	testsupport.WaitUntil(t, "the status is ok", func() bool { return getHealthStatus(server) == contract.HealthStatusOk })
}

func TestShutdownFinishesRunningRequestsAndClosesSockets(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	ana := server.SignUpOwner("Ana")
	socket := ana.OpenSocket()
	lock := server.LockCollection(ana.CollectionID)
	awaitPush := ana.StartRequest(http.MethodPost, "/sync", ana.BuildPush(apitest.NewCreation("item", apitest.JSON{"name": "5 Francs"})))
	server.WaitForBlockedSessions(1)

	go server.Stop()
	testsupport.WaitUntil(t, "new connections are refused", func() bool {
		_, err := ana.TrySend(http.MethodGet, "/healthz", nil)
		return err != nil
	})
	require.NoError(t, lock.Commit().Error)

	assert.Equal(t, contract.EditResultStatusApplied, apitest.Decode[contract.PushResponse](awaitPush()).Results[0].Status)
	assert.Equal(t, websocket.CloseGoingAway, socket.ReceiveCloseCode())
}

func TestShutdownAbandonsARequestAfterItsTimeout(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, apitest.Settings{"SHUTDOWN_TIMEOUT": "1s"})
	ana := server.SignUpOwner("Ana")
	server.LockCollection(ana.CollectionID)
	failure := make(chan error)
	go func() {
		_, err := ana.TrySend(http.MethodDelete, apitest.CollectionPath(ana.CollectionID), nil)
		failure <- err
	}()
	server.WaitForBlockedSessions(1)

	server.Stop()

	assert.Error(t, <-failure)
}

func TestLogHasTheRequestIDOfTheResponse(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	ana := server.SignUpOwner("Ana")

	requestID := ana.RequestPage(0).Header.Get("X-Request-Id")
	server.Stop()

	require.NotEmpty(t, requestID)
	assert.Regexp(t, `"route":"GET /collections/:id/changes","status":200,.*"user_id":"`+ana.User.ID.String()+`","request_id":"`+requestID, server.Logs.String())
}

func TestLogHasNoSecretsOrUsersText(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	ana := server.SignUpOwner("Anastasia")
	ana.CreateItem("Marianne", nil)
	ana.Get("/explore?q=Marianne")
	ana.Get("/Marianne")
	ana.OpenSocket()
	server.Exec("ALTER TABLE items ADD CHECK (name <> 'Marianne') NOT VALID")
	ana.Post("/sync", ana.BuildPush(apitest.NewCreation("item", apitest.JSON{"name": "Marianne"}))).
		RequireError(http.StatusInternalServerError, contract.ErrorCodeInternalError)

	server.Stop()

	require.Contains(t, server.Logs.String(), "violates check constraint")
	for _, text := range []string{"Anastasia", "Marianne", ana.User.Email, ana.Token, apitest.Password} {
		assert.NotContains(t, server.Logs.String(), text)
	}
}

func TestMetricsAreServedOnlyOnTheirOwnAddress(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, apitest.Settings{"METRICS_ADDRESS": "127.0.0.1:0"})
	ana := server.SignUp("Ana")
	ana.OpenSocket()
	ana.Get("/metrics").RequireError(http.StatusNotFound, contract.ErrorCodeUnknownRoute)
	scraper := (&apitest.Server{Environment: server.Environment, URL: server.MetricsURL}).NewClient()

	for _, series := range []string{
		`stowbook_http_request_duration_seconds_count{route="POST /auth/signup",status="201"} 1`,
		`stowbook_http_request_duration_seconds_count{route="unmatched",status="404"} 1`,
		`stowbook_job_runs_total{job="mail:deliver",result="success"}`,
		`stowbook_websockets 1`,
		`go_sql_max_open_connections{db_name="stowbook"} 4`,
	} {
		testsupport.WaitUntil(t, "the metrics have "+series, func() bool { return bytes.Contains(scraper.Get("/metrics").Body, []byte(series)) })
	}
}

func TestSilentClientsAreDisconnected(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	socket := server.NewClient().DialSocket()
	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(server.URL, "http://"))
	require.NoError(t, err)
	defer connection.Close()
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(testsupport.Timeout)))

	_, err = connection.Read(make([]byte, 1))

	require.ErrorIs(t, err, io.EOF)
	assert.Equal(t, 4400, socket.ReceiveCloseCode())
}

func TestOversizedHeadersAreRefused(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).NewClient()
	client.Token = strings.Repeat("a", 64<<10)

	assert.Equal(t, http.StatusRequestHeaderFieldsTooLarge, client.Get("/collections").Status)
}
