// Package mail sends messages through an SMTP server.
package mail

import (
	"context"
	"errors"
	"fmt"
	"net/netip"
	"net/url"
	"strconv"

	gomail "github.com/wneessen/go-mail"
)

const submissionPort = 587

// Sender sends from one address through one SMTP server.
type Sender struct {
	host    string
	from    string
	options []gomail.Option
}

// NewSender parses smtpURL, which is smtp://[user:password@]host[:port] for STARTTLS or smtps://
// for implicit TLS. Only a server on loopback is reached without TLS.
func NewSender(smtpURL, from string) (*Sender, error) {
	parsed, err := url.Parse(smtpURL)
	if err != nil || (parsed.Scheme != "smtp" && parsed.Scheme != "smtps") || parsed.Hostname() == "" {
		return nil, errors.New("SMTP_URL must be smtp://[user:password@]host[:port] or the same with smtps")
	}
	if err := gomail.NewMsg().From(from); err != nil {
		return nil, fmt.Errorf("MAIL_FROM must be an e-mail address, got %q", from)
	}

	port, encryption := submissionPort, gomail.WithTLSPolicy(gomail.TLSMandatory)
	authentication := gomail.SMTPAuthAutoDiscover
	if parsed.Scheme == "smtps" {
		port, encryption = gomail.DefaultPortSSL, gomail.WithSSL()
	} else if isLoopback(parsed.Hostname()) {
		encryption, authentication = gomail.WithTLSPolicy(gomail.NoTLS), gomail.SMTPAuthPlainNoEnc
	}
	if parsed.Port() != "" {
		if port, err = strconv.Atoi(parsed.Port()); err != nil {
			return nil, fmt.Errorf("parse the port of SMTP_URL: %w", err)
		}
	}
	options := []gomail.Option{encryption, gomail.WithPort(port)}
	if password, hasPassword := parsed.User.Password(); hasPassword {
		options = append(options, gomail.WithSMTPAuth(authentication), gomail.WithUsername(parsed.User.Username()), gomail.WithPassword(password))
	}
	return &Sender{host: parsed.Hostname(), from: from, options: options}, nil
}

// Send delivers a plain text message over a new connection.
func (s *Sender) Send(ctx context.Context, recipient, subject, text string) error {
	message := gomail.NewMsg()
	if err := errors.Join(message.From(s.from), message.To(recipient)); err != nil {
		return fmt.Errorf("address message: %w", err)
	}
	message.Subject(subject)
	message.SetBodyString(gomail.TypeTextPlain, text)
	client, err := gomail.NewClient(s.host, s.options...)
	if err != nil {
		return fmt.Errorf("configure SMTP client: %w", err)
	}
	err = client.DialAndSendWithContext(ctx, message)
	// The text of a SendError contains the recipient, which must stay out of the log.
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok {
		return fmt.Errorf("send through %s: %s failed with SMTP code %d", s.host, sendError.Reason, sendError.ErrorCode())
	}
	if err != nil {
		return fmt.Errorf("send through %s: %w", s.host, err)
	}
	return nil
}

func isLoopback(host string) bool {
	address, err := netip.ParseAddr(host)
	return host == "localhost" || (err == nil && address.IsLoopback())
}
