package api_test

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ascent/internal/api/apitest"
	"ascent/internal/content"
)

func TestEveryTypeIsCreatedUpdatedPublishedAndDeleted(t *testing.T) {
	server, admin := apitest.StartWithAdmin(t)
	for _, contentType := range content.Types {
		recordType := string(contentType)
		body := apitest.Fixture(recordType)
		if contentType == content.TypeIssues {
			body = admin.NewIssue(admin.CreatePublished("periodicals", apitest.Fixture("periodicals")))
		}
		publicPath := "/content/" + recordType

		draft := admin.Create(recordType, body)
		assert.NotContains(t, server.Public.List(publicPath), draft, recordType)
		assert.Contains(t, admin.List("/editor"+publicPath), draft, recordType)

		updated := admin.Update(recordType, draft).RequireOK()
		assert.Equal(t, draft.With("version", 2.0).Without("updatedAt"), updated.Without("updatedAt"), recordType)

		published := admin.Publish(recordType, draft).RequireOK()
		assert.Contains(t, server.Public.List(publicPath), published, recordType)

		admin.Delete(recordType, draft).RequireStatus(http.StatusNoContent)
		assert.NotContains(t, server.Public.List(publicPath), published, recordType)
		admin.Get(apitest.RecordPath(recordType, draft)).RequireError(http.StatusNotFound, "not_found", "")
	}
}

func TestAcceptanceCheck02PublishedRouteHasItsStepsInOrder(t *testing.T) {
	server, admin := apitest.StartWithAdmin(t)
	steps := []apitest.Object{{"text": apitest.Text("Enter", "進入")}, {"text": apitest.Text("Turn left", "轉左")}, {"text": apitest.Text("Arrive", "到達")}}

	admin.CreatePublished("routes", apitest.Fixture("routes").With("steps", steps))

	routes := server.Public.List("/content/routes")
	require.Len(t, routes, 1)
	actual, err := json.Marshal(routes[0]["steps"])
	require.NoError(t, err)
	assert.JSONEq(t, `[
		{"order": 1, "text": {"en": "Enter", "zh": "進入"}, "imageUrl": null, "floorLabel": null},
		{"order": 2, "text": {"en": "Turn left", "zh": "轉左"}, "imageUrl": null, "floorLabel": null},
		{"order": 3, "text": {"en": "Arrive", "zh": "到達"}, "imageUrl": null, "floorLabel": null}]`, string(actual))
}

func TestRequestsCannotSetMetadata(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)

	created := admin.Create("routes", apitest.Fixture("routes").With("published", true).With("id", unknownID).With("version", 9))
	updated := admin.Update("routes", created.With("published", true)).RequireOK()

	assert.NotEqual(t, unknownID, created.ID())
	assert.Equal(t, 1, created.Int("version"))
	assert.Equal(t, false, updated["published"])
}

func TestUnpublishAdvancesTheVersionAndHidesTheRecord(t *testing.T) {
	server, admin := apitest.StartWithAdmin(t)
	published := admin.CreatePublished("routes", apitest.Fixture("routes"))

	draft := admin.Unpublish("routes", published).RequireOK()

	assert.Equal(t, 3, draft.Int("version"))
	requireLater(t, published, draft)
	assert.Empty(t, server.Public.List("/content/routes"))
}

func TestPublishingTwiceChangesNothing(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	published := admin.CreatePublished("routes", apitest.Fixture("routes"))
	assert.Equal(t, published, admin.Publish("routes", published).RequireOK())
}

func TestAStaleUpdateChangesNothing(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	original := admin.Create("routes", apitest.Fixture("routes"))
	expected := admin.Update("routes", original.With("stepFree", true)).RequireOK()

	admin.Update("routes", original.With("steps", []any{})).RequireError(http.StatusConflict, "version_conflict", "version")

	assert.Equal(t, expected, admin.Read("routes", original))
}

func TestOneOfManyConcurrentUpdatesSucceeds(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	route := admin.Create("routes", apitest.Fixture("routes"))
	actual := countStatuses(func(int) *apitest.Response { return admin.Update("routes", route) })
	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 15}, actual)
}

func TestAnUpdateNeedsAVersion(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	route := admin.Create("routes", apitest.Fixture("routes"))
	admin.Update("routes", route.Without("version")).RequireError(http.StatusBadRequest, "required", "version")
}

func TestAnUpdateDoesNotRecreateADeletedRecord(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	route := admin.Create("routes", apitest.Fixture("routes"))
	admin.Delete("routes", route)
	admin.Update("routes", route).RequireError(http.StatusNotFound, "not_found", "")
}

func TestUpdatedValuesAreStoredInTheirNormalForm(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	for _, row := range []struct{ recordType, field, input, expected string }{
		{"transport-points", "walkMinutes", `0`, `0`},
		{"transport-points", "lat", `0`, `0`},
		{"transport-points", "lines", `null`, `[]`},
		{"shuttle-lines", "tenantOnly", `false`, `false`},
		{"shuttle-lines", "departures",
			`[{"dayType":"saturday","time":"09:00"},{"dayType":"weekday","time":"24:30"},{"dayType":"weekday","time":"08:00"},{"dayType":"weekday","time":"08:00"}]`,
			`[{"dayType":"weekday","time":"08:00"},{"dayType":"weekday","time":"24:30"},{"dayType":"saturday","time":"09:00"}]`},
		{"routes", "title", `{"en":" Robert'); DROP TABLE routes;-- <b>? ","zh":"　"}`, `{"en":"Robert'); DROP TABLE routes;-- <b>?","zh":""}`},
		{"routes", "steps",
			`[{"order":2,"text":{"en":"Moved up"},"imageUrl":"","floorLabel":""}]`,
			`[{"order":1,"text":{"en":"Moved up","zh":""},"imageUrl":null,"floorLabel":null}]`},
		{"destinations", "routeId", `""`, `null`},
		{"holidays", "date", `"2027-12-25"`, `"2027-12-25"`},
		{"notices", "startsAt", `"2027-07-01T08:00:00+08:00"`, `"2027-07-01T00:00:00Z"`},
		{"notices", "endsAt", `""`, `null`},
	} {
		record := admin.Create(row.recordType, apitest.Fixture(row.recordType))
		admin.Update(row.recordType, record.With(row.field, json.RawMessage(row.input))).RequireOK()
		actual, err := json.Marshal(admin.Read(row.recordType, record)[row.field])
		require.NoError(t, err)
		assert.JSONEq(t, row.expected, string(actual), "%s %s", row.recordType, row.field)
	}
}

func TestOmittedFieldsTakeTheirDefaults(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	assert.Equal(t, true, admin.Create("shuttle-lines", apitest.Fixture("shuttle-lines"))["tenantOnly"])
	assert.Equal(t, 101, admin.Create("restaurants", apitest.Fixture("restaurants")).Int("level"))
}

func TestSummaryCountsEveryType(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	admin.CreatePublished("lobby-zones", apitest.Zone(10, 39))
	admin.Create("lobby-zones", apitest.Zone(40, 69))
	admin.Create("lobby-zones", apitest.Zone(70, 99))

	actual := admin.List("/editor/summary")

	assert.Len(t, actual, len(content.Types))
	assert.Contains(t, actual, apitest.Object{"type": "lobby-zones", "publishedCount": 1.0, "draftCount": 2.0})
	assert.Contains(t, actual, apitest.Object{"type": "routes", "publishedCount": 0.0, "draftCount": 0.0})
}

func TestAttentionFollowsThePublishedContent(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	missingBuilding := apitest.Object{"code": "nothing_published", "type": "building"}
	require.Contains(t, admin.List("/editor/attention"), missingBuilding)

	admin.CreatePublished("building", apitest.Fixture("building").With("name", apitest.Text("Harbour Crest", "")))

	actual := admin.List("/editor/attention")
	assert.NotContains(t, actual, missingBuilding)
	assert.Contains(t, apitest.Pluck(actual, "code"), "missing_chinese")
}
