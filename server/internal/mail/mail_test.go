package mail_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ascent/internal/mail"
	"ascent/internal/mail/mailtest"
)

var message = mail.Message{To: []string{"admin@example.com"}, Subject: "Notice", Body: "第一行\r\n.\r\nBcc: other@example.com\r\n"}

func send(t *testing.T, smtpURL, caFile string) error {
	t.Helper()
	sender, err := mail.NewSender(smtpURL, caFile, mailtest.From)
	require.NoError(t, err)
	return sender.Send(t.Context(), message)
}

func TestSendDeliversTheTextUnchangedOverTLS(t *testing.T) {
	for scheme, security := range map[string]mailtest.Security{"smtp": mailtest.StartTLS, "smtps": mailtest.ImplicitTLS} {
		server := mailtest.Start(t, security)
		smtpURL := url.URL{Scheme: scheme, Host: server.Address, User: url.UserPassword(mailtest.Username, mailtest.Password)}
		require.NoError(t, send(t, smtpURL.String(), server.CAFile), scheme)
		assert.Equal(t, message, server.Receive(), scheme)
	}
}

func TestSendAuthenticatesWithTheCredentialsOfTheURL(t *testing.T) {
	server := mailtest.Start(t, mailtest.StartTLS)
	assert.ErrorContains(t, send(t, "smtp://ascent:wrong@"+server.Address, server.CAFile), "535")
}

func TestSendRefusesAServerWithoutTLS(t *testing.T) {
	server := mailtest.Start(t, mailtest.NoTLS)
	assert.ErrorContains(t, send(t, "smtp://"+server.Address, server.CAFile), "STARTTLS")
}

func TestSendRefusesAnUntrustedCertificate(t *testing.T) {
	server := mailtest.Start(t, mailtest.StartTLS)
	assert.ErrorContains(t, send(t, "smtp://"+server.Address, ""), "certificate")
}

func TestNewSenderNamesTheInvalidSettingWithoutThePassword(t *testing.T) {
	for expected, settings := range map[string][3]string{
		"SMTP_URL":     {"smtp://user:secret@127.0.0.1:port", "", mailtest.From},
		"SMTP_CA_FILE": {"smtp://user:secret@127.0.0.1", "mail.go", mailtest.From},
		"MAIL_FROM":    {"smtp://user:secret@127.0.0.1", "", ""},
	} {
		_, err := mail.NewSender(settings[0], settings[1], settings[2])
		require.ErrorContains(t, err, expected)
		assert.NotContains(t, err.Error(), "secret")
	}
}
