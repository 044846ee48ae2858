package mail

import (
	"crypto/tls"
	"crypto/x509"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowbook.app/server/internal/testsupport"
)

var testMessage = Message{Recipient: "ana@example.com", Subject: "Hello", Body: "123456"}

// startTLSServer returns an SMTP server with implicit TLS, and the pool that trusts its certificate.
func startTLSServer(t *testing.T) (*testsupport.SMTPServer, *x509.CertPool) {
	t.Helper()
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	roots := x509.NewCertPool()
	roots.AddCert(certificateSource.Certificate())
	config := &tls.Config{Certificates: certificateSource.TLS.Certificates}
	return testsupport.ServeSMTP(t, tls.NewListener(testsupport.ListenOnLoopback(t), config)), roots
}

func TestMailIsDeliveredOverTLS(t *testing.T) {
	server, roots := startTLSServer(t)
	sender, err := NewSender("smtps://"+server.Address, testSender)
	require.NoError(t, err)
	require.NoError(t, sender.client.SetTLSConfig(&tls.Config{RootCAs: roots, ServerName: "127.0.0.1"}))

	require.NoError(t, sender.Send(t.Context(), testMessage))

	assert.Contains(t, server.TakeMail(t, testMessage.Recipient).Body, testMessage.Body)
}

func TestUntrustedCertificateIsRefused(t *testing.T) {
	server, _ := startTLSServer(t)
	sender, err := NewSender("smtps://"+server.Address, testSender)
	require.NoError(t, err)

	err = sender.Send(t.Context(), testMessage)

	assert.ErrorAs(t, err, new(*tls.CertificateVerificationError))
}
