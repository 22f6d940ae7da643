package main

import (
	"net/http"
	"syscall"
	"testing"

	"github.com/pressly/goose/v3/lock"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ascent/internal/api/apitest"
	"ascent/internal/database/databasetest"
)

func TestHealthIs503UntilTheServerIsLoaded(t *testing.T) {
	t.Parallel()
	tower := newInstallation(t)
	otherMigrator := databasetest.Connect(t, tower.databaseURL)
	_, err := otherMigrator.Exec(t.Context(), "SELECT pg_advisory_lock($1)", lock.DefaultLockID)
	require.NoError(t, err)
	server := tower.start("")

	server.public.Get("/health").RequireError(http.StatusServiceUnavailable, "not_ready", "")

	require.NoError(t, otherMigrator.Close(t.Context()))
	server.waitUntilReady()
}

func TestSIGTERMStopsTheServerCleanly(t *testing.T) {
	t.Parallel()
	server := newInstallation(t).start("")
	server.waitUntilReady()
	server.public.ConnectLive()

	require.NoError(t, server.Process.Signal(syscall.SIGTERM))

	assert.NoError(t, server.Wait())
}

func TestAServerKilledDuringASaveKeepsTheWholeOldRecord(t *testing.T) {
	t.Parallel()
	tower := newInstallation(t)
	tower.createAdmin()
	server := tower.start("")
	admin := server.signInAdmin()
	expected := admin.CreatePublished("routes", apitest.Fixture("routes"))
	// The save has written the route and its history entry by the time it updates this table.
	tableLock := databasetest.LockTable(t, tower.databaseURL, "publications")
	saveErr := make(chan error, 1)
	go func() {
		_, err := admin.Try(http.MethodPut, apitest.RecordPath("routes", expected), expected.With("stepFree", true).With("steps", []any{}))
		saveErr <- err
	}()
	apitest.WaitUntil(t, "the save is blocked", tableLock.HasWaiter)

	server.kill()
	tableLock.Release()

	require.Error(t, <-saveErr)
	admin = tower.start("").signInAdmin()
	assert.Equal(t, []apitest.Object{expected}, admin.List("/content/routes"))
	assert.Equal(t, []string{"publish", "create"}, apitest.Pluck(admin.List("/editor/history"), "action"))
}

func TestAFullDiskRefusesAnUploadAndLeavesNoFile(t *testing.T) {
	t.Parallel()
	tower := newInstallation(t)
	tower.createAdmin()
	// A file size limit fails a write part-way, as a full disk does, and needs no privileges.
	admin := tower.start("ulimit -f 16").signInAdmin()

	admin.Upload("/editor/files", apitest.PDF(64<<10)).RequireError(http.StatusInsufficientStorage, "storage_full", "")

	assert.Empty(t, apitest.ListFiles(t, tower.filesDirectory))
}
