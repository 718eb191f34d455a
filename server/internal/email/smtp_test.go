package email_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/email"
	"fulmara/internal/email/emailtest"
)

func createMessage() email.Message {
	return email.Message{ID: "message-1", To: "claire@example.test", Language: "fr", Subject: "Foudre près de l'école"}
}

func sendMessage(t *testing.T, config email.SMTPConfig, message email.Message) error {
	t.Helper()
	sender, err := email.NewSMTPSender(config)
	require.NoError(t, err)
	return sender.Send(t.Context(), message)
}

func deliverMessage(t *testing.T, message email.Message) emailtest.ReceivedMessage {
	t.Helper()
	server := emailtest.StartServer(t)
	require.NoError(t, sendMessage(t, server.GetConfig(), message))
	return server.WaitForMessages(t, 1)[0]
}

func TestBothPartsContainEveryField(t *testing.T) {
	message := createMessage()
	message.Paragraphs = []string{"Résistance 12 Ω"}
	message.Code = "ABCD-1234"
	message.Items = []email.Item{{Title: "Entrepôt", Detail: "1,2 km"}}
	message.Action = &email.Link{Label: "Ouvrir", URL: "fulmara://alerts/1"}
	message.Footer = "Message automatique"

	received := deliverMessage(t, message)

	assert.Equal(t, "Foudre près de l'école", received.Subject)
	for _, expected := range []string{
		"Résistance 12 Ω", "ABCD-1234", "Entrepôt", "1,2 km", "Ouvrir", "fulmara://alerts/1", "Message automatique",
	} {
		assert.Contains(t, received.Text, expected)
		assert.Contains(t, received.HTML, expected)
	}
}

func TestMessageIDHeaderDerivesFromTheID(t *testing.T) {
	received := deliverMessage(t, createMessage())

	assert.Equal(t, "<message-1@fulmara.test>", received.Header.Get("Message-ID"))
}

func TestMarkupStaysTextInTheHTMLPart(t *testing.T) {
	message := createMessage()
	message.Items = []email.Item{{Title: "<img src=x>"}}

	received := deliverMessage(t, message)

	assert.Contains(t, received.HTML, "&lt;img src=x&gt;")
}

func TestNoHeaderIsAddedWhenTheSubjectHasALineBreak(t *testing.T) {
	message := createMessage()
	message.Subject = "Depot\r\nBcc: other@example.test"

	received := deliverMessage(t, message)

	assert.Equal(t, "Depot Bcc: other@example.test", received.Subject)
	assert.Equal(t, []string{"claire@example.test"}, received.Recipients)
}

func TestFailureIsPermanentWhenTheReplyIs550(t *testing.T) {
	server := emailtest.StartServer(t)
	server.SetReplyCode(550)

	assert.ErrorIs(t, sendMessage(t, server.GetConfig(), createMessage()), email.ErrRejected)
}

func TestFailureIsTemporaryWhenTheReplyIs451(t *testing.T) {
	server := emailtest.StartServer(t)
	server.SetReplyCode(451)

	err := sendMessage(t, server.GetConfig(), createMessage())

	require.Error(t, err)
	assert.NotErrorIs(t, err, email.ErrRejected)
}

func TestSendTimesOutWhenTheServerHangs(t *testing.T) {
	server := emailtest.StartServer(t)
	unblockReplies := server.BlockReplies()
	defer unblockReplies()
	config := server.GetConfig()
	config.Timeout = 200 * time.Millisecond

	assert.ErrorContains(t, sendMessage(t, config, createMessage()), "timeout")
}

func TestNothingIsSentInPlainTextWhenSTARTTLSIsUnavailable(t *testing.T) {
	server := emailtest.StartServer(t)
	config := server.GetConfig()
	config.Encryption = email.EncryptionSTARTTLS

	require.Error(t, sendMessage(t, config, createMessage()))
	assert.Zero(t, server.CountAttempts())
}

func TestNewSMTPSenderNamesAnUnknownEncryption(t *testing.T) {
	_, err := email.NewSMTPSender(email.SMTPConfig{From: "no-reply@fulmara.test", Encryption: "ssl"})

	assert.ErrorContains(t, err, `SMTP_ENCRYPTION is "ssl"`)
}
