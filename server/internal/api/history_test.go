package api_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ascent/internal/api/apitest"
)

func listHistory(admin *apitest.Client, record apitest.Object) []apitest.Object {
	return admin.List("/editor/history?recordId=" + record.ID())
}

// restoreFirstVersion restores the entry that created record.
func restoreFirstVersion(admin *apitest.Client, record apitest.Object) *apitest.Response {
	entries := listHistory(admin, record)
	return admin.Post(fmt.Sprintf("/editor/history/%d/restore", entries[len(entries)-1].Int("id")), nil)
}

func TestHistoryRecordsWhoChangedWhat(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	editor, _ := addAccount(admin, "editor")
	route := admin.CreatePublished("routes", apitest.Fixture("routes"))
	updated := editor.Update("routes", route.With("stepFree", true)).RequireOK()
	admin.Unpublish("routes", route)
	admin.Delete("routes", route)

	entries := listHistory(admin, route)

	require.Equal(t, []string{"delete", "unpublish", "update", "publish", "create"}, apitest.Pluck(entries, "action"))
	assert.Equal(t, editorEmail, entries[2].String("editorEmail"))
	assert.Equal(t, updated, entries[2].Object("snapshot"))
	assert.Equal(t, updated.Object("title"), entries[2].Object("label"))
}

func TestHistoryIsPagedWithinItsFilter(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	oldest := admin.Create("routes", apitest.Fixture("routes"))
	admin.Create("notices", apitest.Fixture("notices"))
	admin.CreatePublished("routes", apitest.Fixture("routes"))

	firstPage := admin.Get("/editor/history?type=routes&limit=2").RequireOK()
	lastPage := admin.Get(fmt.Sprintf("/editor/history?type=routes&limit=2&before=%d", firstPage.Int("nextBefore"))).RequireOK()

	assert.Len(t, firstPage.List("items"), 2)
	assert.Equal(t, []string{oldest.ID()}, apitest.Pluck(lastPage.List("items"), "recordId"))
	assert.Nil(t, lastPage["nextBefore"])
}

func TestAnInvalidHistoryFilterIsNamed(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	admin.Get("/editor/history?type=editors").RequireError(http.StatusBadRequest, "invalid_choice", "type")
	admin.Get("/editor/history?recordId=1").RequireError(http.StatusBadRequest, "invalid_format", "recordId")
	admin.Get("/editor/history?limit=101").RequireError(http.StatusBadRequest, "out_of_range", "limit")
	admin.Get("/editor/history?before=x").RequireError(http.StatusBadRequest, "out_of_range", "before")
}

func TestRestoringAnEarlierVersionKeepsTheRecordPublished(t *testing.T) {
	server, admin := apitest.StartWithAdmin(t)
	original := admin.CreatePublished("routes", apitest.Fixture("routes"))
	admin.Update("routes", original.With("steps", []any{})).RequireOK()

	restoreFirstVersion(admin, original).RequireOK()

	actual := server.Public.List("/content/routes")[0]
	assert.Equal(t, original.With("version", 4.0).Without("updatedAt"), actual.Without("updatedAt"))
}

func TestADeletedRecordReturnsAsADraftWithItsID(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	original := admin.CreatePublished("routes", apitest.Fixture("routes"))
	admin.Delete("routes", original)

	restoreFirstVersion(admin, original).RequireOK()

	expected := original.With("published", false).With("version", 3.0).Without("updatedAt")
	assert.Equal(t, expected, admin.Read("routes", original).Without("updatedAt"))
}

func TestRestoreUnsetsAReferenceToADeletedRecord(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	route := admin.Create("routes", apitest.Fixture("routes"))
	zone := admin.Create("lobby-zones", apitest.Zone(10, 39).With("routeId", route.ID()))
	admin.Delete("routes", route)
	assert.Nil(t, restoreFirstVersion(admin, zone).RequireOK()["routeId"])
}

func TestRestoreNeedsTheIssuesPeriodical(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	periodical := admin.Create("periodicals", apitest.Fixture("periodicals"))
	issue := admin.Create("issues", admin.NewIssue(periodical))
	admin.Delete("issues", issue)
	admin.Delete("periodicals", periodical)
	restoreFirstVersion(admin, issue).RequireError(http.StatusBadRequest, "reference_not_found", "periodicalId")
}

func TestRestoreObeysTheRules(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	zone := admin.Create("lobby-zones", apitest.Zone(10, 39))
	admin.Delete("lobby-zones", zone)
	admin.Create("lobby-zones", apitest.Zone(10, 20))
	restoreFirstVersion(admin, zone).RequireError(http.StatusConflict, "zone_overlap", "levelFrom")
}
