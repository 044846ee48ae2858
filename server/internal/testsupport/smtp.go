package testsupport

import (
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"strings"
	"sync"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

// The SMTP server refuses the recipients of these domains, permanently and temporarily.
const (
	RefusedDomain  = "refused.example.com"
	DeferredDomain = "deferred.example.com"
)

// Mail is a decoded message.
type Mail struct {
	Header  mail.Header
	Subject string
	Body    string
}

// SMTPServer stores the messages that it receives.
type SMTPServer struct {
	Address string
	mutex   sync.Mutex
	inboxes map[string][]Mail
}

// StartSMTPServer starts a server on a loopback port, until the end of the test.
func StartSMTPServer(t testing.TB) *SMTPServer {
	t.Helper()
	return ServeSMTP(t, ListenOnLoopback(t))
}

// ServeSMTP starts a server on listener, until the end of the test.
func ServeSMTP(t testing.TB, listener net.Listener) *SMTPServer {
	t.Helper()
	store := &SMTPServer{Address: listener.Addr().String(), inboxes: map[string][]Mail{}}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &smtpSession{store: store}, nil }))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return store
}

// ListenOnLoopback binds a free port until the end of the test.
func ListenOnLoopback(t testing.TB) net.Listener {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	return listener
}

// TakeMail waits for a message to recipient, and removes the oldest one from the inbox.
func (s *SMTPServer) TakeMail(t testing.TB, recipient string) Mail {
	t.Helper()
	WaitUntil(t, "mail arrives for "+recipient, func() bool { return s.CountMail(recipient) > 0 })
	s.mutex.Lock()
	defer s.mutex.Unlock()
	oldest := s.inboxes[recipient][0]
	s.inboxes[recipient] = s.inboxes[recipient][1:]
	return oldest
}

// CountMail returns the number of messages in the inbox of recipient.
func (s *SMTPServer) CountMail(recipient string) int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return len(s.inboxes[recipient])
}

type smtpSession struct {
	store      *SMTPServer
	recipients []string
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *smtpSession) Reset()                               { s.recipients = nil }
func (s *smtpSession) Logout() error                        { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if strings.HasSuffix(recipient, "@"+RefusedDomain) {
		return &smtp.SMTPError{Code: 550, Message: "no such user: " + recipient}
	}
	if strings.HasSuffix(recipient, "@"+DeferredDomain) {
		return &smtp.SMTPError{Code: 450, Message: "try again later"}
	}
	s.recipients = append(s.recipients, recipient)
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	message, err := mail.ReadMessage(reader)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	if err != nil {
		return err
	}
	s.store.mutex.Lock()
	defer s.store.mutex.Unlock()
	for _, recipient := range s.recipients {
		s.store.inboxes[recipient] = append(s.store.inboxes[recipient], Mail{Header: message.Header, Subject: subject, Body: string(body)})
	}
	return nil
}
