package app_test

import (
	"fmt"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ascent/internal/api/apitest"
	"ascent/internal/database/databasetest"
)

// startOnVersion1 runs a server on a database with one published record of each type, and a
// deleted holiday as the newest entry of its history.
func startOnVersion1(t *testing.T) (*apitest.Server, *apitest.Client) {
	t.Helper()
	t.Parallel()
	dump, err := os.ReadFile("testdata/version1.sql")
	require.NoError(t, err)
	databaseURL := databasetest.Create(t)
	databasetest.Exec(t, databaseURL, string(dump))
	server := apitest.Start(t, useDatabase(databaseURL))
	return server, server.Public.SignIn(apitest.AdminEmail, apitest.Password)
}

func TestAVersion1DatabaseServesEveryRecordAsItWasSaved(t *testing.T) {
	server, admin := startOnVersion1(t)
	checkedCount := 0
	for _, entry := range admin.List("/editor/history?limit=100") {
		if entry.String("action") == "publish" && entry.Object("label").String("en") != "Christmas Day" {
			actual := server.Public.List("/content/" + entry.String("type"))
			require.Len(t, actual, 1)
			assert.Subset(t, actual[0], entry.Object("snapshot"))
			checkedCount++
		}
	}
	assert.Equal(t, 12, checkedCount)
}

func TestAVersion1HistoryEntryCanBeRestoredAndPublished(t *testing.T) {
	server, admin := startOnVersion1(t)
	deletion := admin.List("/editor/history")[0]

	restored := admin.Post(fmt.Sprintf("/editor/history/%d/restore", deletion.Int("id")), nil).RequireOK()
	admin.Publish("holidays", restored).RequireOK()

	assert.Equal(t, []string{"2027-10-01", "2027-12-25"}, apitest.Pluck(server.Public.List("/content/holidays"), "date"))
}
