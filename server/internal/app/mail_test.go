package app_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowbook.app/server/internal/apitest"
	"stowbook.app/server/internal/testsupport"
)

var fastMailRetries = apitest.Settings{"MAIL_RETRY_INTERVAL": "1s"}

func waitForEmptyOutbox(t *testing.T, environment *apitest.Environment) {
	t.Helper()
	testsupport.WaitUntil(t, "the outbox is empty", func() bool { return environment.CountRows("mail_outbox") == 0 })
}

// requestCodeWhileSMTPIsDown returns after the first delivery attempt has failed.
func requestCodeWhileSMTPIsDown(t *testing.T) (*apitest.Server, *testsupport.Proxy) {
	t.Helper()
	environment := apitest.NewEnvironment(t)
	proxy := testsupport.StartProxy(t, environment.SMTP.Address)
	proxy.SetMode(testsupport.ProxyRefuses)
	server := environment.StartInstance(fastMailRetries, apitest.Settings{"SMTP_URL": "smtp://" + proxy.Address})
	postCodeRequest(server, anaEmail).RequireSuccess()
	testsupport.WaitUntil(t, "the delivery fails", func() bool { return strings.Contains(server.Logs.String(), "job failed") })
	return server, proxy
}

func TestMailIsDeliveredAfterAnSMTPOutage(t *testing.T) {
	t.Parallel()
	server, proxy := requestCodeWhileSMTPIsDown(t)

	proxy.SetMode(testsupport.ProxyForwards)

	server.NewClient().Post("/auth/code/verify", apitest.JSON{"email": anaEmail, "code": server.TakeCode(anaEmail)}).RequireSuccess()
}

func TestUndeliveredMailSurvivesItsInstance(t *testing.T) {
	t.Parallel()
	server, _ := requestCodeWhileSMTPIsDown(t)
	server.Stop()

	server.StartInstance(fastMailRetries)

	assert.Equal(t, "Your Stowbook code", server.SMTP.TakeMail(t, anaEmail).Subject)
}

func TestUndeliveredCodeIsStoredNowhereInClearText(t *testing.T) {
	t.Parallel()
	server, proxy := requestCodeWhileSMTPIsDown(t)
	var stored strings.Builder
	for _, query := range []string{"SELECT encode(encrypted_body, 'escape') FROM mail_outbox", "SELECT encode(code_hash, 'escape') FROM email_codes"} {
		var value string
		require.NoError(t, server.DB.Raw(query).Scan(&value).Error)
		stored.WriteString(value)
	}
	for _, key := range server.Redis.ListKeys(t) {
		stored.WriteString(key + server.Redis.Client.HGet(t.Context(), key, "msg").Val())
	}

	proxy.SetMode(testsupport.ProxyForwards)

	assert.NotContains(t, stored.String(), server.TakeCode(anaEmail))
}

func TestExpiredMailIsDiscarded(t *testing.T) {
	t.Parallel()
	server, _ := requestCodeWhileSMTPIsDown(t)
	server.Exec("UPDATE mail_outbox SET expires_at = now()")

	server.RunJob("mail:deliver")

	assert.Zero(t, server.CountRows("mail_outbox"))
}

func TestRefusedRecipientIsDiscardedWithoutLoggingTheEmail(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	postCodeRequest(server, "ana@"+testsupport.RefusedDomain).RequireSuccess()

	waitForEmptyOutbox(t, server.Environment)
	assert.Contains(t, server.Logs.String(), "recipient was refused")
	assert.NotContains(t, server.Logs.String(), testsupport.RefusedDomain)
}

func TestDeferredRecipientIsKeptAndDoesNotEndTheRun(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, apitest.Settings{"MAIL_RETRY_INTERVAL": "1h"})
	postCodeRequest(server, "ana@"+testsupport.DeferredDomain).RequireSuccess()
	testsupport.WaitUntil(t, "the message is rescheduled", func() bool {
		return server.CountRows("mail_outbox WHERE next_attempt_at > now() + interval '30 minutes'") == 1
	})

	server.Stop()

	assert.NotContains(t, server.Logs.String(), "job failed")
}
