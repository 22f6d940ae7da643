// Package mail sends plain-text mail through an SMTP server, always over TLS.
package mail

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"fmt"
	netmail "net/mail"
	"net/url"
	"os"
	"strconv"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const (
	submissionPort = 587
	sendTimeout    = 8 * time.Second
)

// Message is one plain-text mail.
type Message struct {
	To      []string
	Subject string
	Body    string
}

// Sender delivers messages. It is safe for concurrent use.
type Sender struct {
	client *gomail.Client
	from   string
}

// NewSender parses smtpURL, which is smtp://[user:password@]host[:port] for STARTTLS or smtps://
// for implicit TLS. caFile, unless blank, replaces the system's root certificates.
func NewSender(smtpURL, caFile, from string) (*Sender, error) {
	server, err := url.Parse(smtpURL)
	// The parse error is dropped because it quotes the URL, password included.
	if err != nil || server.Hostname() == "" || (server.Scheme != "smtp" && server.Scheme != "smtps") {
		return nil, errors.New("SMTP_URL must be smtp://[user:password@]host[:port] or smtps://[user:password@]host[:port]")
	}
	if _, err := netmail.ParseAddress(from); err != nil {
		return nil, fmt.Errorf("MAIL_FROM must be an e-mail address when SMTP_URL is set: %w", err)
	}
	tlsConfig, err := buildTLSConfig(server.Hostname(), caFile)
	if err != nil {
		return nil, err
	}
	client, err := gomail.NewClient(server.Hostname(), buildOptions(server, tlsConfig)...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP_URL: %w", err)
	}
	return &Sender{client: client, from: from}, nil
}

func buildTLSConfig(host, caFile string) (*tls.Config, error) {
	config := &tls.Config{ServerName: host}
	if caFile == "" {
		return config, nil
	}
	certificates, err := os.ReadFile(caFile)
	if err != nil {
		return nil, fmt.Errorf("read SMTP_CA_FILE: %w", err)
	}
	config.RootCAs = x509.NewCertPool()
	if !config.RootCAs.AppendCertsFromPEM(certificates) {
		return nil, fmt.Errorf("SMTP_CA_FILE %q holds no PEM certificate", caFile)
	}
	return config, nil
}

func buildOptions(server *url.URL, tlsConfig *tls.Config) []gomail.Option {
	options := []gomail.Option{
		gomail.WithTLSPolicy(gomail.TLSMandatory),
		gomail.WithTLSConfig(tlsConfig),
		gomail.WithTimeout(sendTimeout),
		gomail.WithPort(submissionPort),
	}
	if server.Scheme == "smtps" {
		options = append(options, gomail.WithSSL(), gomail.WithPort(gomail.DefaultPortSSL))
	}
	if port, err := strconv.Atoi(server.Port()); err == nil {
		options = append(options, gomail.WithPort(port))
	}
	if server.User != nil {
		password, _ := server.User.Password()
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(server.User.Username()), gomail.WithPassword(password))
	}
	return options
}

// Send delivers message on a connection of its own.
func (s *Sender) Send(ctx context.Context, message Message) error {
	msg := gomail.NewMsg()
	if err := errors.Join(msg.From(s.from), msg.To(message.To...)); err != nil {
		return err
	}
	msg.Subject(message.Subject)
	msg.SetBodyString(gomail.TypeTextPlain, message.Body)
	return s.client.DialAndSendWithContext(ctx, msg)
}
