package app_test

import (
	"bufio"
	"io"
	"net/http"
	"os"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ascent/internal/api/apitest"
	"ascent/internal/app"
	"ascent/internal/database/databasetest"
)

const (
	shortTimeout = 200 * time.Millisecond
	// A slow transfer pauses transferPauseCount times, for several times shortTimeout in all.
	transferPauseCount = 10
	transferPause      = shortTimeout / 2
	largePDFBytes      = 70_000_000
)

// startReplicaWithToken lets a test make its set-up requests to a server with the default timeouts.
func startReplicaWithToken(server *apitest.Server, admin *apitest.Client, change apitest.Option) *apitest.Client {
	return server.StartReplica(change).Public.WithToken(admin.Token())
}

func shortenRequestTimeout(options *app.Options) { options.Timeouts.Request = shortTimeout }

func requireClosedByServer(t *testing.T, connection io.Reader) {
	t.Helper()
	_, err := io.ReadAll(connection)
	require.False(t, os.IsTimeout(err), "the connection is still open")
}

func TestStalledHeadersAreClosed(t *testing.T) {
	t.Parallel()
	connection := apitest.Start(t, func(options *app.Options) { options.Timeouts.Header = shortTimeout }).Public.Dial()
	_, err := io.WriteString(connection, "GET /health HTTP/1.1\r\nHost: test\r\n")
	require.NoError(t, err)

	requireClosedByServer(t, connection)
}

func TestAStalledBodyIsClosed(t *testing.T) {
	t.Parallel()
	connection := apitest.Start(t, shortenRequestTimeout).Public.StartRequest(http.MethodPost, "/editor/login", 100)
	requireClosedByServer(t, connection)
}

func TestASlowDownloadOutlastsTheRequestTimeout(t *testing.T) {
	server, admin := apitest.StartWithAdmin(t)
	url := admin.UploadFile(apitest.PDF(largePDFBytes))
	connection := startReplicaWithToken(server, admin, shortenRequestTimeout).StartRequest(http.MethodGet, url, 0)
	response, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(t, err)
	defer response.Body.Close()

	for range transferPauseCount {
		time.Sleep(transferPause)
		_, err := io.CopyN(io.Discard, response.Body, largePDFBytes/transferPauseCount)
		require.NoError(t, err)
	}
}

func TestASlowUploadOutlastsTheRequestTimeout(t *testing.T) {
	server, admin := apitest.StartWithAdmin(t)
	body, contentType := apitest.EncodeUpload(t, apitest.PDF(100_000))
	connection := startReplicaWithToken(server, admin, shortenRequestTimeout).
		WithHeader("Content-Type", contentType).StartRequest(http.MethodPost, "/editor/files", len(body))

	for chunk := range slices.Chunk(body, len(body)/transferPauseCount) {
		_, err := connection.Write(chunk)
		require.NoError(t, err)
		time.Sleep(transferPause)
	}

	connection.ReadResponse().RequireStatus(http.StatusCreated)
}

func TestAStalledUploadIsClosedAndLeavesNoFile(t *testing.T) {
	server, admin := apitest.StartWithAdmin(t, func(options *app.Options) { options.Timeouts.Stall = shortTimeout })
	body, contentType := apitest.EncodeUpload(t, apitest.PDF(100_000))
	connection := admin.WithHeader("Content-Type", contentType).StartRequest(http.MethodPost, "/editor/files", len(body))
	_, err := connection.Write(body[:len(body)/2])
	require.NoError(t, err)

	requireClosedByServer(t, connection)
	assert.Empty(t, apitest.ListFiles(t, server.Config.FilesDirectory))
}

func TestShutdownLetsASaveFinish(t *testing.T) {
	server, admin := apitest.StartWithAdmin(t)
	lock := databasetest.LockTable(t, server.Config.DatabaseURL, "history_entries")
	response := make(chan *apitest.Response, 1)
	go func() { response <- admin.Post("/editor/content/routes", apitest.Fixture("routes")) }()
	apitest.WaitUntil(t, "the save is blocked", lock.HasWaiter)

	go server.Stop()
	apitest.WaitUntil(t, "the listener is closed", func() bool {
		_, err := server.Public.Try(http.MethodGet, "/health", nil)
		return err != nil
	})
	lock.Release()

	(<-response).RequireStatus(http.StatusCreated)
}
