package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"ascent/internal/api/apitest"
	"ascent/internal/app"
)

func TestANoticeOnOneReplicaReachesAClientOfAnother(t *testing.T) {
	server, admin := apitest.StartWithAdmin(t)
	replica := server.StartReplica()
	live := replica.Public.ConnectLive()

	notice := admin.CreatePublished("notices", apitest.Fixture("notices"))

	live.RequireMessage("notices")
	assert.Equal(t, []apitest.Object{notice}, replica.Public.List("/content/notices"))
}

func TestDraftsSendNoLiveMessage(t *testing.T) {
	server, admin := apitest.StartWithAdmin(t)
	live := server.Public.ConnectLive()

	admin.Delete("routes", admin.Create("routes", apitest.Fixture("routes")))
	admin.CreatePublished("issues", admin.NewIssue(admin.Create("periodicals", apitest.Fixture("periodicals"))))
	admin.CreatePublished("notices", apitest.Fixture("notices"))

	live.RequireMessage("notices")
}

func TestACascadeNamesEveryChangedType(t *testing.T) {
	server, admin := apitest.StartWithAdmin(t)
	route := admin.CreatePublished("routes", apitest.Fixture("routes"))
	admin.CreatePublished("lobby-zones", apitest.Zone(10, 39).With("routeId", route.ID()))
	admin.Create("destinations", apitest.Fixture("destinations").With("routeId", route.ID()))
	live := server.Public.ConnectLive()

	admin.Delete("routes", route)

	live.RequireMessage("lobby-zones", "routes")
}

func TestLiveAcceptsItsOwnAddressesAndAllowedOrigins(t *testing.T) {
	const publicURL = "https://guide.example"
	server, admin := apitest.StartWithAdmin(t, allowPreviewOrigin, func(options *app.Options) { options.Config.PublicURL = publicURL })
	for _, origin := range []string{server.Public.URL, publicURL, previewOrigin} {
		live := server.Public.WithHeader("Origin", origin).ConnectLive()
		admin.CreatePublished("notices", apitest.Fixture("notices"))
		live.RequireMessage("notices")
	}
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
