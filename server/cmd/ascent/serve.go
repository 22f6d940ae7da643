package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"runtime/debug"

	"ascent/internal/app"
	"ascent/internal/config"
)

// streetDataGCPercent replaces Go's default of 100, which would double a heap that is nearly all
// immutable street data.
const streetDataGCPercent = 50

func serve(ctx context.Context) error {
	settings, err := config.Load(os.Environ())
	if err != nil {
		return err
	}
	if settings.OSMFile != "" && os.Getenv("GOGC") == "" {
		debug.SetGCPercent(streetDataGCPercent)
	}
	listener, err := net.Listen("tcp", settings.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	logger := slog.New(slog.NewJSONHandler(os.Stderr, nil))
	logger.Info("listening", "address", listener.Addr().String())
	return app.Serve(ctx, listener, app.NewOptions(settings, logger), func(*app.App) { logger.Info("ready") })
}
