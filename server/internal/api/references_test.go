package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"ascent/internal/api/apitest"
)

func TestReferrersNameEachField(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	route := admin.Create("routes", apitest.Fixture("routes"))
	admin.Create("lobby-zones", apitest.Zone(10, 39))
	restaurant := admin.Create("restaurants", apitest.Fixture("restaurants").With("routeFromValetId", route.ID()).With("routeFromLobbyId", route.ID()))

	referrer := apitest.Object{"type": "restaurants", "recordId": restaurant.ID(), "label": restaurant["name"]}
	expected := []apitest.Object{referrer.With("field", "routeFromValetId"), referrer.With("field", "routeFromLobbyId")}
	assert.Equal(t, expected, admin.List(apitest.RecordPath("routes", route)+"/references"))
}

func TestDeletingARouteUnsetsEveryReferenceToIt(t *testing.T) {
	server, admin := apitest.StartWithAdmin(t)
	route := admin.Create("routes", apitest.Fixture("routes"))
	fields := map[string]string{"destinations": "routeId", "lobby-zones": "routeId", "restaurants": "routeFromValetId", "routes": "stepFreeRouteId"}
	referrers := map[string]apitest.Object{}
	for recordType, field := range fields {
		referrers[recordType] = admin.CreatePublished(recordType, apitest.Fixture(recordType).With(field, route.ID()))
	}

	admin.Delete("routes", route).RequireStatus(http.StatusNoContent)

	for recordType, field := range fields {
		actual := server.Public.List("/content/" + recordType)[0]
		assert.Nil(t, actual[field], recordType)
		assert.Equal(t, referrers[recordType].Int("version")+1, actual.Int("version"), recordType)
		requireLater(t, referrers[recordType], actual)
	}
}

func TestDeletingALineRemovesItFromNotices(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	deleted := admin.Create("shuttle-lines", apitest.Fixture("shuttle-lines"))
	kept := admin.Create("shuttle-lines", apitest.Fixture("shuttle-lines"))
	notice := admin.Create("notices", apitest.Fixture("notices").With("suspendedLineIds", []string{deleted.ID(), kept.ID(), kept.ID()}))

	admin.Delete("shuttle-lines", deleted).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []any{kept.ID()}, admin.Read("notices", notice)["suspendedLineIds"])
}

func TestAPeriodicalWithIssuesCannotBeDeleted(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	periodical := admin.Create("periodicals", apitest.Fixture("periodicals"))
	admin.Create("issues", admin.NewIssue(periodical))
	admin.Delete("periodicals", periodical).RequireError(http.StatusConflict, "periodical_has_issues", "")
}

func TestAReferenceMustNameARecordOfItsType(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	periodical := admin.Create("periodicals", apitest.Fixture("periodicals"))
	admin.Post("/editor/content/lobby-zones", apitest.Zone(10, 39).With("routeId", periodical.ID())).
		RequireError(http.StatusBadRequest, "reference_not_found", "routeId")
}

func TestARouteCannotBeItsOwnAlternative(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	route := admin.Create("routes", apitest.Fixture("routes"))
	admin.Update("routes", route.With("stepFreeRouteId", route.ID())).RequireError(http.StatusBadRequest, "self_reference", "stepFreeRouteId")
}

func TestAnIssueTakesTheSizeOfItsPDF(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	issue := admin.NewIssue(admin.Create("periodicals", apitest.Fixture("periodicals")))
	assert.Equal(t, apitest.SmallPDFBytes, admin.Create("issues", issue.With("sizeBytes", 1)).Int("sizeBytes"))
}

func TestAFileMustBeOfTheKindOfItsField(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	issue := admin.NewIssue(admin.Create("periodicals", apitest.Fixture("periodicals")))
	admin.Post("/editor/content/issues", issue.With("coverUrl", issue["pdfUrl"])).RequireError(http.StatusBadRequest, "file_not_found", "coverUrl")
}
