package app_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"ascent/internal/api/apitest"
	"ascent/internal/app"
	"ascent/internal/database/databasetest"
)

// startBehindProxy runs a server whose database connections the test can cut.
func startBehindProxy(t *testing.T) (server *apitest.Server, proxy *databasetest.Proxy, directURL string) {
	t.Helper()
	t.Parallel()
	directURL = databasetest.Create(t)
	proxy = databasetest.StartProxy(t, directURL)
	return apitest.Start(t, useDatabase(proxy.URL)), proxy, directURL
}

func useDatabase(databaseURL string) apitest.Option {
	return func(options *app.Options) { options.Config.DatabaseURL = databaseURL }
}

func waitForDatabaseState(t *testing.T, server *apitest.Server, expected string) {
	t.Helper()
	apitest.WaitUntil(t, "the database is "+expected, func() bool {
		return server.Public.Get("/health").RequireOK().String("database") == expected
	})
}

func requireUnavailable(response *apitest.Response) {
	response.RequireError(http.StatusServiceUnavailable, "database_unavailable", "")
}

func TestReadsContinueDuringAnOutage(t *testing.T) {
	server, proxy, _ := startBehindProxy(t)
	admin := server.SignInAdmin()
	issue := admin.CreatePublished("issues", admin.NewIssue(admin.CreatePublished("periodicals", apitest.Fixture("periodicals"))))

	proxy.SetDown(true)
	waitForDatabaseState(t, server, "down")

	assert.Equal(t, []apitest.Object{issue}, server.Public.List("/content/issues"))
	server.Public.Get(issue.String("pdfUrl")).RequireStatus(http.StatusOK)
}

func TestWritesGet503DuringAnOutageAndSucceedAfterIt(t *testing.T) {
	server, proxy, _ := startBehindProxy(t)
	admin := server.SignInAdmin()
	createRoute := func() *apitest.Response { return admin.Post("/editor/content/routes", apitest.Fixture("routes")) }

	proxy.SetDown(true)
	requireUnavailable(createRoute())
	requireUnavailable(server.Public.TrySignIn(apitest.AdminEmail, apitest.Password))

	proxy.SetDown(false)
	apitest.WaitUntil(t, "a write succeeds", func() bool { return createRoute().Status == http.StatusCreated })
}

func TestAReplicaCatchesUpOnChangesMadeDuringItsOutage(t *testing.T) {
	server, proxy, directURL := startBehindProxy(t)
	admin := server.StartReplica(useDatabase(directURL)).SignInAdmin()
	live := server.Public.ConnectLive()
	proxy.SetDown(true)
	notice := admin.CreatePublished("notices", apitest.Fixture("notices"))

	proxy.SetDown(false)

	live.RequireMessage("notices")
	assert.Equal(t, []apitest.Object{notice}, server.Public.List("/content/notices"))
	waitForDatabaseState(t, server, "up")
}

func TestAConnectionLostDuringASaveGets503AndChangesNothing(t *testing.T) {
	server, proxy, directURL := startBehindProxy(t)
	admin := server.SignInAdmin()
	expected := admin.Create("routes", apitest.Fixture("routes"))
	lock := databasetest.LockTable(t, directURL, "history_entries")
	response := make(chan *apitest.Response, 1)
	go func() { response <- admin.Update("routes", expected.With("steps", []any{})) }()
	apitest.WaitUntil(t, "the save is blocked", lock.HasWaiter)

	proxy.SetDown(true)

	requireUnavailable(<-response)
	lock.Release()
	replica := server.StartReplica(useDatabase(directURL))
	assert.Equal(t, expected, replica.Public.SignIn(apitest.AdminEmail, apitest.Password).Read("routes", expected))
}

func TestACommittedWriteSucceedsWhenItsReloadFails(t *testing.T) {
	server, admin := apitest.StartWithAdmin(t)
	notice := admin.Create("notices", apitest.Fixture("notices"))
	// The publish does not read this row, but the reload after it cannot decode it.
	databasetest.Exec(t, server.Config.DatabaseURL, `
		INSERT INTO routes (published, version, updated_at, title_en, title_zh, start_label_en, start_label_zh, steps, step_free)
		VALUES (true, 1, now(), 'Broken', '', 'Lobby', '', '"not an array"', false)`)
	live := server.Public.ConnectLive()

	admin.Publish("notices", notice).RequireOK()
	assert.Empty(t, server.Public.List("/content/notices"))

	databasetest.Exec(t, server.Config.DatabaseURL, "UPDATE routes SET steps = '[]'")
	live.RequireMessage("notices", "routes")
}
