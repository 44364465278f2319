// Package mail sends plain-text mail over SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	"strings"

	gomail "github.com/wneessen/go-mail"
)

const minPermanentReplyCode = 500

// ErrRecipientRejected reports a permanent refusal of the recipient, which a retry would repeat.
var ErrRecipientRejected = errors.New("SMTP server rejected the recipient permanently")

// Message is a plain-text mail to one recipient.
type Message struct {
	To      string
	Subject string
	Body    string
}

// Sender delivers a Message.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// Config locates the SMTP server.
type Config struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	// RequiresTLS is turned off only for a relay on the same host.
	RequiresTLS bool   `env:"SMTP_REQUIRE_TLS" envDefault:"true"`
	From        string `env:"MAIL_FROM,notEmpty"`
}

// SMTPSender is the production Sender.
type SMTPSender struct {
	client *gomail.Client
	from   string
}

// NewSMTPSender checks config without connecting.
func NewSMTPSender(config Config) (*SMTPSender, error) {
	tlsPolicy := gomail.TLSMandatory
	if !config.RequiresTLS {
		tlsPolicy = gomail.NoTLS
	}
	options := []gomail.Option{gomail.WithPort(config.Port), gomail.WithTLSPolicy(tlsPolicy)}
	if config.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthPlain),
			gomail.WithUsername(config.Username),
			gomail.WithPassword(config.Password),
		)
	}
	client, err := gomail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	if err := gomail.NewMsg().From(config.From); err != nil {
		return nil, fmt.Errorf("MAIL_FROM is invalid: %w", err)
	}
	return &SMTPSender{client: client, from: config.From}, nil
}

// Send delivers message over a new connection. Its error omits the recipient, since errors are logged.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	envelope := gomail.NewMsg()
	if err := envelope.From(s.from); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if err := envelope.To(message.To); err != nil {
		return errors.New("recipient is not a valid address")
	}
	envelope.Subject(message.Subject)
	envelope.SetBodyString(gomail.TypeTextPlain, message.Body)
	// A failure after delivery, such as that of QUIT, must not make the caller send the mail again.
	err := s.client.DialAndSendWithContext(ctx, envelope)
	if err == nil || envelope.IsDelivered() {
		return nil
	}
	redactedErr := errors.New(strings.ReplaceAll(err.Error(), message.To, "recipient"))
	sendError, isSendError := errors.AsType[*gomail.SendError](err)
	if isSendError && sendError.Reason == gomail.ErrSMTPRcptTo && sendError.ErrorCode() >= minPermanentReplyCode {
		return fmt.Errorf("%w: %w", ErrRecipientRejected, redactedErr)
	}
	return redactedErr
}
