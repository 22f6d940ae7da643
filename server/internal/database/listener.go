package database

import (
	"context"
	"log/slog"
	"sync/atomic"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	minRetryDelay = 100 * time.Millisecond
	maxRetryDelay = 2 * time.Second
	// pingInterval bounds how long a silently dropped connection goes unnoticed.
	pingInterval = 5 * time.Second
)

// Listener follows one notification channel on a dedicated connection.
type Listener struct {
	config  *pgx.ConnConfig
	channel string
	logger  *slog.Logger
	isDown  atomic.Bool
}

// NewListener returns a Listener for channel. It connects when Run is called.
func (d *Database) NewListener(channel string, logger *slog.Logger) *Listener {
	return &Listener{config: d.config, channel: channel, logger: logger}
}

// IsDown reports whether the listener has lost its connection.
func (l *Listener) IsDown() bool { return l.isDown.Load() }

// Run calls synchronize after each notification, and after each connect to cover the notifications
// that were missed. If the connection or synchronize fails, it starts again with backoff. It
// returns when ctx is cancelled.
func (l *Listener) Run(ctx context.Context, synchronize func(context.Context) error) {
	for delay := minRetryDelay; ; delay = min(2*delay, maxRetryDelay) {
		err := l.listen(ctx, synchronize)
		if ctx.Err() != nil {
			return
		}
		if wasDown := l.isDown.Swap(true); !wasDown {
			delay = minRetryDelay
		}
		l.logger.Warn("database listener failed", "error", err, "retryDelay", delay.String())
		select {
		case <-ctx.Done():
			return
		case <-time.After(delay):
		}
	}
}

func (l *Listener) listen(ctx context.Context, synchronize func(context.Context) error) error {
	connection, err := pgx.ConnectConfig(ctx, l.config)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)

	if err := l.subscribe(ctx, connection); err != nil {
		return err
	}
	for {
		if err := synchronize(ctx); err != nil {
			return err
		}
		l.isDown.Store(false)
		if err := l.waitForNotification(ctx, connection); err != nil {
			return err
		}
	}
}

// subscribe is idempotent, so it also serves as the ping.
func (l *Listener) subscribe(ctx context.Context, connection *pgx.Conn) error {
	ctx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	_, err := connection.Exec(ctx, "LISTEN "+pgx.Identifier{l.channel}.Sanitize())
	return err
}

func (l *Listener) waitForNotification(ctx context.Context, connection *pgx.Conn) error {
	for {
		waitContext, cancel := context.WithTimeout(ctx, pingInterval)
		_, err := connection.WaitForNotification(waitContext)
		cancel()
		if !pgconn.Timeout(err) {
			return err
		}
		if err := l.subscribe(ctx, connection); err != nil {
			return err
		}
	}
}
