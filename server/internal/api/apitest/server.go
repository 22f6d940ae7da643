// Package apitest runs the real server for a test, on a database of its own, and checks every
// response against openapi.yaml.
package apitest

import (
	"context"
	"io/fs"
	"log/slog"
	"net"
	"os"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"ascent/internal/app"
	"ascent/internal/config"
	"ascent/internal/database/databasetest"
	"ascent/internal/mail/mailtest"
)

// The credentials of the account that SignInAdmin creates, and the server's signing key.
const (
	AdminEmail = "admin@example.com"
	Password   = "a password for tests"
	JWTSecret  = "a signing key that only tests use"
)

// disabledSchedule is 30 February. A poll on the hour would send mail that a test does not expect.
const disabledSchedule = "0 0 30 2 *"

// Server is a running replica.
type Server struct {
	*app.App
	Config config.Config
	// Public sends requests without a token.
	Public *Client
	// Stop shuts the server down gracefully. The end of the test does the same.
	Stop func()

	t           *testing.T
	logs        Log
	clockOffset atomic.Int64
}

// Option changes the settings of a Server before it starts.
type Option = func(*app.Options)

// Start runs a server with no rate limits and returns when it is ready.
func Start(t *testing.T, changes ...Option) *Server {
	t.Helper()
	server := &Server{t: t}
	settings := config.Config{JWTSecret: JWTSecret, FilesDirectory: t.TempDir()}
	options := app.NewOptions(settings, slog.New(slog.NewJSONHandler(&server.logs, nil)))
	options.PasswordCost = bcrypt.MinCost
	options.Now = server.Now
	options.JobSchedule = disabledSchedule
	for _, change := range changes {
		change(&options)
	}
	if options.Config.DatabaseURL == "" {
		options.Config.DatabaseURL = databasetest.Create(t)
	}
	server.Config = options.Config
	server.serve(options)
	return server
}

// StartWithAdmin marks the test as parallel, runs a server and signs in.
func StartWithAdmin(t *testing.T, changes ...Option) (*Server, *Client) {
	t.Helper()
	t.Parallel()
	server := Start(t, changes...)
	return server, server.SignInAdmin()
}

// StartWithMail is StartWithAdmin with an SMTP server.
func StartWithMail(t *testing.T, security mailtest.Security) (*Server, *Client, *mailtest.Server) {
	t.Helper()
	smtp := mailtest.Start(t, security)
	server, admin := StartWithAdmin(t, func(options *app.Options) { smtp.Configure(&options.Config) })
	return server, admin, smtp
}

func (s *Server) serve(options app.Options) {
	listener := Listen(s.t)
	s.Public = NewClient(s.t, "http://"+listener.Addr().String())
	ctx, cancel := context.WithCancel(context.Background())
	ready, stopped := make(chan *app.App), make(chan error, 1)
	go func() { stopped <- app.Serve(ctx, listener, options, func(loaded *app.App) { ready <- loaded }) }()
	select {
	case s.App = <-ready:
	case err := <-stopped:
		cancel()
		require.FailNow(s.t, "the server did not start", err)
	}
	s.Stop = sync.OnceFunc(func() {
		s.Public.HTTP.CloseIdleConnections()
		cancel()
		require.NoError(s.t, <-stopped)
	})
	s.t.Cleanup(s.Stop)
	s.t.Cleanup(func() {
		if s.t.Failed() {
			s.t.Log(s.Logs())
		}
	})
}

// StartReplica runs another server with the same configuration, database and files.
func (s *Server) StartReplica(changes ...Option) *Server {
	s.t.Helper()
	return Start(s.t, append([]Option{func(options *app.Options) { options.Config = s.Config }}, changes...)...)
}

// SignInAdmin creates the account AdminEmail and returns a client with its token.
func (s *Server) SignInAdmin() *Client {
	s.t.Helper()
	require.NoError(s.t, s.Accounts.CreateAdmin(s.t.Context(), AdminEmail, Password))
	return s.Public.SignIn(AdminEmail, Password)
}

// Now is the server's clock.
func (s *Server) Now() time.Time { return time.Now().Add(time.Duration(s.clockOffset.Load())) }

// AdvanceClock moves the server's clock forward.
func (s *Server) AdvanceClock(duration time.Duration) { s.clockOffset.Add(int64(duration)) }

// Logs returns everything that the server has logged.
func (s *Server) Logs() string { return s.logs.String() }

// Listen opens a free loopback port until the test ends.
func Listen(t *testing.T) net.Listener {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })
	return listener
}

// ListFiles returns the names in a server's FILES_DIRECTORY, temporary files included.
func ListFiles(t *testing.T, directory string) []string {
	t.Helper()
	names, err := fs.Glob(os.DirFS(directory), "*")
	require.NoError(t, err)
	return names
}
