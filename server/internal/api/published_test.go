package api_test

import (
	"bytes"
	"compress/gzip"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ascent/internal/api/apitest"
	"ascent/internal/content"
)

func TestEveryListStartsEmpty(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	for _, recordType := range content.Types {
		assert.Empty(t, server.Public.List("/content/"+string(recordType)))
	}
}

func TestADraftDoesNotChangeTheETag(t *testing.T) {
	server, admin := apitest.StartWithAdmin(t)
	etag := server.Public.Get("/content/routes").Header.Get("ETag")

	admin.Create("routes", apitest.Fixture("routes"))

	server.Public.WithHeader("If-None-Match", `"other", `+etag).Get("/content/routes").RequireStatus(http.StatusNotModified)
}

func TestADeletionChangesTheETagAndAdvancesUpdatedAt(t *testing.T) {
	server, admin := apitest.StartWithAdmin(t)
	older := admin.CreatePublished("routes", apitest.Fixture("routes"))
	admin.CreatePublished("routes", apitest.Fixture("routes"))
	before := server.Public.Get("/content/routes")

	admin.Delete("routes", older)

	after := server.Public.WithHeader("If-None-Match", before.Header.Get("ETag")).Get("/content/routes")
	requireLater(t, before.Object(), after.RequireOK())
}

func TestReplicasAgreeOnTheETag(t *testing.T) {
	server, admin := apitest.StartWithAdmin(t)
	admin.CreatePublished("routes", apitest.Fixture("routes"))
	expected := server.Public.Get("/content/routes").Header.Get("ETag")
	assert.Equal(t, expected, server.StartReplica().Public.Get("/content/routes").Header.Get("ETag"))
}

func TestGzipIsSentOnlyWhenAccepted(t *testing.T) {
	t.Parallel()
	public := apitest.Start(t).Public
	for acceptEncoding, expected := range map[string]string{"br, gzip": "gzip", "gzip; q=0.5": "gzip", "gzip;q=0": "", "identity": ""} {
		actual := public.WithHeader("Accept-Encoding", acceptEncoding).Get("/content/routes").Header.Get("Content-Encoding")
		assert.Equal(t, expected, actual, acceptEncoding)
	}
}

func TestTheGzipBodyHoldsTheSameJSON(t *testing.T) {
	server, admin := apitest.StartWithAdmin(t)
	admin.CreatePublished("routes", apitest.Fixture("routes"))
	expected := server.Public.WithHeader("Accept-Encoding", "identity").Get("/content/routes").Body

	reader, err := gzip.NewReader(bytes.NewReader(server.Public.WithHeader("Accept-Encoding", "gzip").Get("/content/routes").Body))
	require.NoError(t, err)
	actual, err := io.ReadAll(reader)

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestAnIssueIsPublicOnlyWhileItsPeriodicalIs(t *testing.T) {
	server, admin := apitest.StartWithAdmin(t)
	periodical := admin.Create("periodicals", apitest.Fixture("periodicals"))
	admin.CreatePublished("issues", admin.NewIssue(periodical))
	assert.Empty(t, server.Public.List("/content/issues"))

	admin.Publish("periodicals", periodical)
	assert.Len(t, server.Public.List("/content/issues"), 1)

	admin.Unpublish("periodicals", periodical)
	assert.Empty(t, server.Public.List("/content/issues"))
}

func TestListsFollowTheOrderOfTheirType(t *testing.T) {
	server, admin := apitest.StartWithAdmin(t)
	issue := admin.NewIssue(admin.CreatePublished("periodicals", apitest.Fixture("periodicals")))
	restaurant, holiday, route := apitest.Fixture("restaurants"), apitest.Fixture("holidays"), apitest.Fixture("routes")
	for recordType, ordered := range map[string][2]apitest.Object{
		"lobby-zones": {apitest.Zone(9, 9), apitest.Zone(10, 39)},
		"restaurants": {restaurant.With("sortOrder", 1), restaurant.With("sortOrder", 2)},
		"holidays":    {holiday.With("date", "2027-01-01"), holiday.With("date", "2027-12-25")},
		"issues":      {issue.With("issueDate", "2027-12-01"), issue.With("issueDate", "2027-01-01")},
		"routes":      {route.With("title", apitest.Text("atrium", "")), route.With("title", apitest.Text("Bridge", ""))},
	} {
		second := admin.CreatePublished(recordType, ordered[1])
		first := admin.CreatePublished(recordType, ordered[0])
		assert.Equal(t, []apitest.Object{first, second}, server.Public.List("/content/"+recordType), recordType)
	}
}
