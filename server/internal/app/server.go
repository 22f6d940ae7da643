package app

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"net/http"
	"sync/atomic"
	"time"

	"github.com/gin-gonic/gin"
	"golang.org/x/sync/errgroup"

	"ascent/internal/api"
)

const maxHeaderBytes = 32 << 10

// Timeouts bounds how long a client can hold a connection without using it.
type Timeouts struct {
	// Header covers reading a request's headers.
	Header time.Duration
	// Request covers reading a request, and writing its response, unless it transfers a file.
	Request time.Duration
	// Stall is how long a file transfer may make no progress.
	Stall time.Duration
	// Idle is how long a connection is kept between requests.
	Idle time.Duration
	// Shutdown is how long requests in flight may take to finish.
	Shutdown time.Duration
}

var defaultTimeouts = Timeouts{
	Header:   10 * time.Second,
	Request:  30 * time.Second,
	Stall:    2 * time.Minute,
	Idle:     2 * time.Minute,
	Shutdown: 20 * time.Second,
}

// Serve answers on listener until ctx is cancelled, and then lets the requests in flight finish.
// Every request gets 503 until the App is loaded. onReady is called at that point.
func Serve(ctx context.Context, listener net.Listener, options Options, onReady func(*App)) error {
	var router atomic.Pointer[gin.Engine]
	router.Store(api.NewStartupHandler())
	server := newHTTPServer(options, func(writer http.ResponseWriter, request *http.Request) {
		router.Load().ServeHTTP(writer, request)
	})
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return err
		}
		return nil
	})

	a, err := load(ctx, options)
	if err != nil {
		return errors.Join(err, server.Close(), group.Wait())
	}
	defer a.close()
	router.Store(a.Router)
	onReady(a)

	group.Go(func() error { return a.Scheduler.Run(ctx) })
	a.publisher.Run(ctx)
	return errors.Join(shutDown(server, options), group.Wait())
}

func newHTTPServer(options Options, handler http.HandlerFunc) *http.Server {
	return &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: options.Timeouts.Header,
		ReadTimeout:       options.Timeouts.Request,
		WriteTimeout:      options.Timeouts.Request,
		IdleTimeout:       options.Timeouts.Idle,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(options.Logger.Handler(), slog.LevelWarn),
	}
}

func shutDown(server *http.Server, options Options) error {
	ctx, cancel := context.WithTimeout(context.Background(), options.Timeouts.Shutdown)
	defer cancel()
	if err := server.Shutdown(ctx); err != nil {
		options.Logger.Warn("closing the connections that are still active", "error", err)
	}
	return server.Close()
}

func (a *App) close() {
	a.hub.Close()
	a.Accounts.WaitForMail()
	a.db.Close()
}
