// Package mailtest runs an SMTP server on loopback that keeps what it receives.
package mailtest

import (
	"crypto/tls"
	"encoding/pem"
	"net"
	"net/http/httptest"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"ascent/internal/config"
	"ascent/internal/mail"
)

const (
	// Username and Password are the only credentials that the server accepts.
	Username = "ascent"
	Password = "p@ss/word"
	// From is a sender's address.
	From = "Ascent <guide@example.com>"

	inboxCapacity  = 32
	receiveTimeout = time.Minute
)

// Security is how a Server offers TLS.
type Security int

// The kinds of Security.
const (
	StartTLS Security = iota
	ImplicitTLS
	NoTLS
)

// Server is a running SMTP server.
type Server struct {
	Address string
	// CAFile holds the server's self-signed certificate.
	CAFile string
	Inbox  chan mail.Message
	t      *testing.T
}

// Start runs a Server until the test ends.
func Start(t *testing.T, security Security) *Server {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	tlsConfig, caFile := createCertificate(t)
	server := &Server{Address: listener.Addr().String(), CAFile: caFile, Inbox: make(chan mail.Message, inboxCapacity), t: t}

	backend := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &session{inbox: server.Inbox}, nil }))
	switch security {
	case StartTLS:
		backend.TLSConfig = tlsConfig
	case ImplicitTLS:
		listener = tls.NewListener(listener, tlsConfig)
	}
	go func() { _ = backend.Serve(listener) }()
	t.Cleanup(func() { listener.Close() })
	return server
}

// createCertificate borrows httptest's certificate, which is valid for 127.0.0.1.
func createCertificate(t *testing.T) (tlsConfig *tls.Config, caFile string) {
	t.Helper()
	source := httptest.NewTLSServer(nil)
	defer source.Close()
	caFile = filepath.Join(t.TempDir(), "ca.pem")
	encoded := pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: source.Certificate().Raw})
	require.NoError(t, os.WriteFile(caFile, encoded, 0o600))
	return &tls.Config{Certificates: source.TLS.Certificates}, caFile
}

// Configure points settings at the server, with STARTTLS.
func (s *Server) Configure(settings *config.Config) {
	settings.SMTPURL, settings.SMTPCAFile, settings.MailFrom = "smtp://"+s.Address, s.CAFile, From
}

// Receive waits for the next message.
func (s *Server) Receive() (message mail.Message) {
	s.t.Helper()
	select {
	case message = <-s.Inbox:
	case <-time.After(receiveTimeout):
		require.FailNow(s.t, "no mail arrived")
	}
	return message
}
