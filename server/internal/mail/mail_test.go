package mail

import (
	"io"
	"net"
	"strings"
	"testing"

	"github.com/emersion/go-smtp"
)

// inbox is an SMTP session that accepts mail for alex@example.com only.
type inbox struct{ messages chan string }

func (inbox) Mail(string, *smtp.MailOptions) error { return nil }
func (inbox) Reset()                               {}
func (inbox) Logout() error                        { return nil }

func (inbox) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient != "alex@example.com" {
		return &smtp.SMTPError{Code: 550, Message: "no mailbox " + recipient}
	}
	return nil
}

func (i inbox) Data(reader io.Reader) error {
	message, err := io.ReadAll(reader)
	i.messages <- string(message)
	return err
}

func startSMTPServer(t *testing.T) (*Sender, inbox) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		t.Fatal(err)
	}
	session := inbox{messages: make(chan string, 1)}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return session, nil }))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { server.Close() })
	sender, err := NewSender("smtp://"+listener.Addr().String(), "Querent <sign-in@querent.example>")
	if err != nil {
		t.Fatal(err)
	}
	return sender, session
}

func TestSendDeliversThroughAnSMTPServer(t *testing.T) {
	sender, session := startSMTPServer(t)
	if err := sender.Send(t.Context(), "alex@example.com", "Your code", "123456"); err != nil {
		t.Fatal(err)
	}
	if message := <-session.messages; !strings.Contains(message, "Subject: Your code") || !strings.Contains(message, "123456") {
		t.Errorf("message = %q", message)
	}
}

func TestSendErrorOmitsTheRecipient(t *testing.T) {
	sender, _ := startSMTPServer(t)
	err := sender.Send(t.Context(), "sam@example.com", "Your code", "123456")
	if err == nil || strings.Contains(err.Error(), "sam@") || !strings.Contains(err.Error(), "550") {
		t.Errorf("error = %v, expected code 550 without the address", err)
	}
}

func TestNewSenderNamesTheInvalidSetting(t *testing.T) {
	for setting, arguments := range map[string][2]string{
		"SMTP_URL":  {"mail.example:587", "sign-in@querent.example"},
		"MAIL_FROM": {"smtp://mail.example", ""},
	} {
		if _, err := NewSender(arguments[0], arguments[1]); err == nil || !strings.Contains(err.Error(), setting) {
			t.Errorf("error = %v, expected one that names %s", err, setting)
		}
	}
}
