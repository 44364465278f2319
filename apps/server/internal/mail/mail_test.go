package mail_test

import (
	"bytes"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sankalp.org/server/internal/mail"
)

const (
	recipient        = "meera@sankalp.example"
	unknownRecipient = "unknown@sankalp.example"
	busyRecipient    = "busy@sankalp.example"
)

// inboxSession is an SMTP session that sends the data of each mail to its channel.
type inboxSession chan []byte

func (inboxSession) Mail(string, *smtp.MailOptions) error { return nil }
func (inboxSession) Reset()                               {}
func (inboxSession) Logout() error                        { return nil }

func (inboxSession) Rcpt(to string, _ *smtp.RcptOptions) error {
	if to == unknownRecipient {
		return &smtp.SMTPError{Code: 550, Message: "no such user <" + to + ">"}
	}
	if to == busyRecipient {
		return &smtp.SMTPError{Code: 450, Message: "mailbox busy"}
	}
	return nil
}

func (s inboxSession) Data(reader io.Reader) error {
	data, err := io.ReadAll(reader)
	s <- data
	return err
}

func startServer(t *testing.T, requiresTLS bool) (*mail.SMTPSender, inboxSession) {
	inbox := make(inboxSession, 1)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return inbox, nil }))
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(t, err)
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	sender, err := mail.NewSMTPSender(mail.Config{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, RequiresTLS: requiresTLS, From: "Sankalp <hello@sankalp.example>",
	})
	require.NoError(t, err)
	return sender, inbox
}

func deliverMessage(t *testing.T, message mail.Message) *netmail.Message {
	sender, inbox := startServer(t, false)
	require.NoError(t, sender.Send(t.Context(), message))
	received, err := netmail.ReadMessage(bytes.NewReader(<-inbox))
	require.NoError(t, err)
	return received
}

func TestSend_DeliversHindiText(t *testing.T) {
	received := deliverMessage(t, mail.Message{To: recipient, Subject: "आपका संकल्प खाता", Body: "नमस्ते"})

	subject, err := new(mime.WordDecoder).DecodeHeader(received.Header.Get("Subject"))
	require.NoError(t, err)
	body, err := io.ReadAll(quotedprintable.NewReader(received.Body))
	require.NoError(t, err)
	assert.Equal(t, "<"+recipient+">", received.Header.Get("To"))
	assert.Equal(t, "आपका संकल्प खाता", subject)
	assert.Equal(t, "नमस्ते", string(bytes.TrimSpace(body)))
}

func TestSend_WithLineBreakInSubject_AddsNoHeader(t *testing.T) {
	received := deliverMessage(t, mail.Message{To: recipient, Subject: "Class\r\nX-Added: 1", Body: "Text"})

	assert.Empty(t, received.Header.Get("X-Added"))
}

func TestSend_WhenRequiredTLSIsNotOffered_SendsNothing(t *testing.T) {
	sender, inbox := startServer(t, true)

	err := sender.Send(t.Context(), mail.Message{To: recipient})

	require.ErrorContains(t, err, "STARTTLS")
	assert.Empty(t, inbox)
}

func TestSend_ToRefusedRecipient_OmitsAddressFromError(t *testing.T) {
	sender, _ := startServer(t, false)
	for _, address := range []string{unknownRecipient, "not an address"} {
		err := sender.Send(t.Context(), mail.Message{To: address})

		require.Error(t, err)
		assert.NotContains(t, err.Error(), address)
	}
}

func TestSend_WithPermanentRefusal_ReturnsErrRecipientRejected(t *testing.T) {
	sender, _ := startServer(t, false)

	assert.ErrorIs(t, sender.Send(t.Context(), mail.Message{To: unknownRecipient}), mail.ErrRecipientRejected)
}

func TestSend_WithTemporaryRefusal_ReturnsAnotherError(t *testing.T) {
	sender, _ := startServer(t, false)

	err := sender.Send(t.Context(), mail.Message{To: busyRecipient})

	require.Error(t, err)
	assert.NotErrorIs(t, err, mail.ErrRecipientRejected)
}
