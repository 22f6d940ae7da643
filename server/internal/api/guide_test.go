package api_test

import (
	"html"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"ascent/internal/api/apitest"
)

func getGuestPage(server *apitest.Server, path string, expectedStatus int) string {
	return string(server.Public.Get("/guide/" + path).RequireStatus(expectedStatus).Body)
}

func TestGuestPageGivesTheWayToALevelInBothLanguages(t *testing.T) {
	server, editor := apitest.StartWithAdmin(t)
	editor.CreatePublished("building", apitest.Fixture("building"))
	editor.CreatePublished("transport-points", apitest.Fixture("transport-points"))
	route := editor.CreatePublished("routes", apitest.Fixture("routes"))
	editor.CreatePublished("lobby-zones", apitest.Zone(40, 69).With("routeId", route.ID()).With("liftBank", "B2"))

	document := getGuestPage(server, "levels/55", http.StatusOK)

	for _, expected := range []string{
		"Level 55", "55 樓", "1 Harbour Road", "海港道1號", "Kowloon Station", "東涌綫",
		"Zone 40-69", "分區 40-69", "<dd>B2</dd>", "Take the lift", "乘搭升降機",
	} {
		assert.Contains(t, document, expected)
	}
}

func TestGuestPageExistsOnlyWhileItsRecordIsPublished(t *testing.T) {
	server, editor := apitest.StartWithAdmin(t)
	for _, recordType := range []string{"destinations", "restaurants", "routes"} {
		record := editor.Create(recordType, apitest.Fixture(recordType))
		path := recordType + "/" + record.ID()
		assert.Contains(t, getGuestPage(server, path, http.StatusNotFound), "Page not found")

		editor.Publish(recordType, record).RequireOK()
		assert.Contains(t, getGuestPage(server, path, http.StatusOK), `href="ascent://guide/`+path+`"`)

		editor.Unpublish(recordType, record).RequireOK()
		assert.Contains(t, getGuestPage(server, path, http.StatusNotFound), "Page not found")
	}
}

func TestGuestPageOmitsDraftsThatPublishedContentRefersTo(t *testing.T) {
	server, editor := apitest.StartWithAdmin(t)
	draftText := apitest.Text("Draft", "草稿")
	draftRoute := editor.Create("routes", apitest.Fixture("routes").With("title", draftText).With("steps", []apitest.Object{{"text": draftText}}))
	route := editor.CreatePublished("routes", apitest.Fixture("routes").With("stepFreeRouteId", draftRoute.ID()))
	editor.CreatePublished("lobby-zones", apitest.Zone(10, 39).With("routeId", draftRoute.ID()))
	editor.Create("lobby-zones", apitest.Zone(40, 69).With("name", draftText))
	editor.Create("destinations", apitest.Fixture("destinations").With("name", draftText))
	editor.Create("building", apitest.Fixture("building").With("name", draftText))
	editor.Create("transport-points", apitest.Fixture("transport-points").With("name", draftText))

	for _, path := range []string{"levels/20", "levels/55", "levels/100", "routes/" + route.ID()} {
		assert.NotContains(t, getGuestPage(server, path, http.StatusOK), draftText["en"], path)
	}
}

func TestGuestPageShowsMarkupAsText(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	const markup = `"></title><script>alert(1)</script>`
	text := apitest.Text(markup, markup+"甲")
	route := server.SignInAdmin().CreatePublished("routes", apitest.Object{
		"title": text, "startLabel": text, "steps": []apitest.Object{{"text": text, "floorLabel": markup}},
	})

	document := getGuestPage(server, "routes/"+route.ID(), http.StatusOK)

	assert.NotContains(t, document, "<script")
	assert.Contains(t, document, html.EscapeString(markup))
}

func TestGuestPageIsNotFoundForAMalformedKey(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	for _, path := range []string{"levels/119", "levels/%00", "routes/1'%20OR%201=1", "destinations/%3Cscript%3E"} {
		document := getGuestPage(server, path, http.StatusNotFound)
		assert.Contains(t, document, "找不到頁面")
		assert.NotContains(t, document, "<script")
	}
}

func TestGuestPageForbidsScriptsAndFraming(t *testing.T) {
	t.Parallel()
	policy := apitest.Start(t).Public.Get("/guide/levels/55").Header.Get("Content-Security-Policy")
	assert.Contains(t, policy, "default-src 'none'")
	assert.Contains(t, policy, "frame-ancestors 'none'")
	assert.NotContains(t, policy, "unsafe")
}
