// Package databasetest gives each test a database of its own on the server at DATABASE_URL.
package databasetest

import (
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

// Create makes an empty database, drops it when the test ends, and returns its URL.
func Create(t testing.TB) string {
	t.Helper()
	name := "ascent_test_" + strings.ToLower(rand.Text())
	maintenanceURL := buildURL(t, "postgres")
	Exec(t, maintenanceURL, "CREATE DATABASE "+name)
	t.Cleanup(func() {
		// WITH (FORCE) would fail while autovacuum, which this role may not signal, is connected.
		Exec(t, maintenanceURL, "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE usename = current_user AND datname = '"+name+"'")
		Exec(t, maintenanceURL, "DROP DATABASE "+name)
	})
	return buildURL(t, name)
}

// Connect opens a connection that is closed when the test ends.
func Connect(t testing.TB, databaseURL string) *pgx.Conn {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { connection.Close(context.Background()) })
	return connection
}

// Exec runs statements on a connection of its own. It also works during test cleanup.
func Exec(t testing.TB, databaseURL, statements string) {
	t.Helper()
	ctx := context.WithoutCancel(t.Context())
	connection, err := pgx.Connect(ctx, databaseURL)
	require.NoError(t, err)
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statements)
	require.NoError(t, err)
}

func buildURL(t testing.TB, databaseName string) string {
	t.Helper()
	serverURL := os.Getenv("DATABASE_URL")
	require.NotEmpty(t, serverURL, "DATABASE_URL must name a PostgreSQL role with CREATEDB")
	parsed, err := url.Parse(serverURL)
	require.NoError(t, err)
	parsed.Path = "/" + databaseName
	return parsed.String()
}
