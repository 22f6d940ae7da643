package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"ascent/internal/api/apitest"
)

func TestANoticeOnOneReplicaReachesAClientOfAnother(t *testing.T) {
	server, admin := startWithAdmin(t)
	replica := server.StartReplica()
	live := replica.Public.ConnectLive()

	notice := admin.CreatePublished("notices", apitest.Fixture("notices"))

	live.RequireMessage("notices")
	assert.Equal(t, []apitest.Object{notice}, replica.Public.List("/content/notices"))
}

func TestDraftsSendNoLiveMessage(t *testing.T) {
	server, admin := startWithAdmin(t)
	live := server.Public.ConnectLive()

	admin.Delete("routes", admin.Create("routes", apitest.Fixture("routes")))
	admin.CreatePublished("issues", admin.NewIssue(admin.Create("periodicals", apitest.Fixture("periodicals"))))
	admin.CreatePublished("notices", apitest.Fixture("notices"))

	live.RequireMessage("notices")
}

func TestACascadeNamesEveryChangedType(t *testing.T) {
	server, admin := startWithAdmin(t)
	route := admin.CreatePublished("routes", apitest.Fixture("routes"))
	admin.CreatePublished("lobby-zones", apitest.Zone(10, 39).With("routeId", route.ID()))
	admin.Create("destinations", apitest.Fixture("destinations").With("routeId", route.ID()))
	live := server.Public.ConnectLive()

	admin.Delete("routes", route)

	live.RequireMessage("lobby-zones", "routes")
}

func TestLiveAcceptsItsOwnHostAndAllowedOrigins(t *testing.T) {
	server, admin := startWithAdmin(t, allowPreviewOrigin)
	android := server.Public.WithHeader("Origin", server.Public.URL).ConnectLive()
	preview := server.Public.WithHeader("Origin", previewOrigin).ConnectLive()

	admin.CreatePublished("notices", apitest.Fixture("notices"))

	android.RequireMessage("notices")
	preview.RequireMessage("notices")
}

func TestLiveRefusesAnotherOrigin(t *testing.T) {
	t.Parallel()
	browser := apitest.Start(t).Public.WithHeader("Origin", previewOrigin).
		WithHeader("Connection", "Upgrade").WithHeader("Upgrade", "websocket").WithHeader("Sec-WebSocket-Version", "13")
	browser.Get("/live").RequireError(http.StatusForbidden, "forbidden", "")
}

func TestLiveNeedsAHandshake(t *testing.T) {
	t.Parallel()
	apitest.Start(t).Public.Get("/live").RequireError(http.StatusBadRequest, "malformed_request", "")
}
