// Package mail sends plain-text mail over SMTP.
package mail

import (
	"context"
	"fmt"
	"net"

	gomail "github.com/wneessen/go-mail"
)

const implicitTLSPort = 465

// Settings holds the environment variables of the package.
type Settings struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"MAIL_FROM,notEmpty"`
}

// Message is one mail to one recipient.
type Message struct {
	To      string
	Subject string
	Text    string
}

// Sender opens one SMTP connection per message.
type Sender struct {
	settings Settings
}

// NewSender checks settings. It does not connect.
func NewSender(settings Settings) (*Sender, error) {
	if err := gomail.NewMsg().From(settings.From); err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM: %w", err)
	}
	if _, err := newClient(settings); err != nil {
		return nil, err
	}
	return &Sender{settings: settings}, nil
}

// Send delivers message to the SMTP server.
func (sender *Sender) Send(ctx context.Context, message Message) error {
	encoded := gomail.NewMsg()
	if err := encoded.From(sender.settings.From); err != nil {
		return fmt.Errorf("set the sender: %w", err)
	}
	if err := encoded.To(message.To); err != nil {
		return fmt.Errorf("set the recipient: %w", err)
	}
	encoded.Subject(message.Subject)
	encoded.SetBodyString(gomail.TypeTextPlain, message.Text)

	client, err := newClient(sender.settings)
	if err != nil {
		return err
	}
	return client.DialAndSendWithContext(ctx, encoded)
}

func newClient(settings Settings) (*gomail.Client, error) {
	options := []gomail.Option{gomail.WithPort(settings.Port), gomail.WithTLSPolicy(selectTLSPolicy(settings.Host))}
	if settings.Port == implicitTLSPort {
		options = append(options, gomail.WithSSL())
	}
	if settings.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username),
			gomail.WithPassword(settings.Password),
		)
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP_HOST %q and SMTP_PORT %d: %w", settings.Host, settings.Port, err)
	}
	return client, nil
}

// selectTLSPolicy allows clear text only where the mail does not leave the machine.
func selectTLSPolicy(host string) gomail.TLSPolicy {
	if host == "localhost" || net.ParseIP(host).IsLoopback() {
		return gomail.NoTLS
	}
	return gomail.TLSMandatory
}
