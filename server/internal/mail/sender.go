// Package mail keeps outgoing mail in PostgreSQL until an SMTP server accepts it.
package mail

import (
	"context"
	"errors"
	"fmt"
	"net/netip"
	"net/url"
	"strconv"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const smtpTimeout = 20 * time.Second

// Message is a plain-text email to one recipient.
type Message struct {
	Recipient string
	Subject   string
	Body      string
}

// Sender submits messages to one SMTP server.
type Sender struct {
	client *gomail.Client
	from   string
}

// NewSender parses smtpURL: smtps://[user:password@]host[:port] for implicit TLS, or smtp:// for
// STARTTLS, which only a loopback host may omit.
func NewSender(smtpURL, from string) (*Sender, error) {
	if err := gomail.NewMsg().From(from); err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM: %w", err)
	}
	address, err := url.Parse(smtpURL)
	if err != nil || address.Hostname() == "" || (address.Scheme != "smtp" && address.Scheme != "smtps") {
		// The error of url.Parse contains the password.
		return nil, errors.New("SMTP_URL must have the form smtp[s]://[user:password@]host[:port]")
	}
	options, err := buildClientOptions(address)
	if err != nil {
		return nil, fmt.Errorf("parse SMTP_URL: %w", err)
	}
	client, err := gomail.NewClient(address.Hostname(), options...)
	if err != nil {
		return nil, fmt.Errorf("parse SMTP_URL: %w", err)
	}
	return &Sender{client: client, from: from}, nil
}

func buildClientOptions(address *url.URL) ([]gomail.Option, error) {
	options := []gomail.Option{gomail.WithTimeout(smtpTimeout)}
	port, authType := gomail.DefaultPortTLS, gomail.SMTPAuthAutoDiscover
	switch {
	case address.Scheme == "smtps":
		options = append(options, gomail.WithSSL())
		port = gomail.DefaultPortSSL
	case isLoopback(address.Hostname()):
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
		authType = gomail.SMTPAuthPlainNoEnc
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}
	if address.User != nil {
		password, _ := address.User.Password()
		options = append(options,
			gomail.WithSMTPAuth(authType), gomail.WithUsername(address.User.Username()), gomail.WithPassword(password))
	}
	if address.Port() != "" {
		var err error
		if port, err = strconv.Atoi(address.Port()); err != nil {
			return nil, err
		}
	}
	return append(options, gomail.WithPort(port)), nil
}

func isLoopback(host string) bool {
	address, err := netip.ParseAddr(host)
	return host == "localhost" || (err == nil && address.IsLoopback())
}

// Send submits message on a new connection.
func (s *Sender) Send(ctx context.Context, message Message) error {
	outgoing := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := errors.Join(outgoing.From(s.from), outgoing.To(message.Recipient)); err != nil {
		return err
	}
	outgoing.Subject(message.Subject)
	outgoing.SetBodyString(gomail.TypeTextPlain, message.Body)
	return s.client.DialAndSendWithContext(ctx, outgoing)
}
