package api_test

import (
	"bytes"
	"compress/gzip"
	"io"
	"net/http"
	"slices"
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
	names := []any{apitest.Text("atrium", ""), apitest.Text("Bridge", ""), apitest.Text("court", ""), apitest.Text("Deck", "")}
	numbers := []any{8, 9, 10, 11}
	for _, row := range []struct {
		recordType, field string
		orderedValues     []any
	}{
		{"destinations", "level", numbers},
		{"building-facts", "levelFrom", numbers},
		{"restaurants", "sortOrder", numbers},
		{"periodicals", "sortOrder", numbers},
		{"routes", "title", names},
		{"shuttle-lines", "name", names},
		{"transport-points", "name", names},
		{"holidays", "date", []any{"2026-12-25", "2027-01-01", "2027-10-01", "2027-12-25"}},
	} {
		var expected []apitest.Object
		for _, value := range slices.Backward(row.orderedValues) {
			expected = slices.Insert(expected, 0, admin.CreatePublished(row.recordType, apitest.Fixture(row.recordType).With(row.field, value)))
		}
		assert.Equal(t, expected, server.Public.List("/content/"+row.recordType), row.recordType)
	}
}

func TestZonesAreListedByLevel(t *testing.T) {
	server, admin := apitest.StartWithAdmin(t)
	high := admin.CreatePublished("lobby-zones", apitest.Zone(10, 39))
	low := admin.CreatePublished("lobby-zones", apitest.Zone(9, 9))
	assert.Equal(t, []apitest.Object{low, high}, server.Public.List("/content/lobby-zones"))
}

func TestIssuesAreListedNewestFirst(t *testing.T) {
	server, admin := apitest.StartWithAdmin(t)
	issue := admin.NewIssue(admin.CreatePublished("periodicals", apitest.Fixture("periodicals")))
	older := admin.CreatePublished("issues", issue.With("issueDate", "2027-01-01"))
	newer := admin.CreatePublished("issues", issue.With("issueDate", "2027-12-01"))
	assert.Equal(t, []apitest.Object{newer, older}, server.Public.List("/content/issues"))
}
