package app_test

import (
	"net/http"
	"os"
	"path"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ascent/internal/api/apitest"
	"ascent/internal/database/databasetest"
	"ascent/internal/mail/mailtest"
)

const day = 24 * time.Hour

func TestTwoReplicasMailTheAdminsOnce(t *testing.T) {
	server, _, smtp := apitest.StartWithMail(t, mailtest.StartTLS)

	server.Scheduler.RunDueJobs(t.Context())
	server.StartReplica().Scheduler.RunDueJobs(t.Context())

	message := smtp.Receive()
	assert.Equal(t, []string{apitest.AdminEmail}, message.To)
	assert.Contains(t, message.Body, "Only 0 of the four restaurants are published.")
	assert.Empty(t, smtp.Inbox)
}

func TestACompleteGuideSendsNoMail(t *testing.T) {
	server, admin, smtp := apitest.StartWithMail(t, mailtest.StartTLS)
	routeID := admin.CreatePublished("routes", apitest.Fixture("routes")).ID()
	for _, recordType := range []string{"building", "destinations", "shuttle-lines", "transport-points", "building-facts"} {
		admin.CreatePublished(recordType, apitest.Fixture(recordType).With("routeId", routeID))
	}
	for range 4 {
		admin.CreatePublished("restaurants", apitest.Fixture("restaurants").With("routeFromValetId", routeID).With("routeFromLobbyId", routeID))
	}
	admin.CreatePublished("lobby-zones", apitest.Zone(1, 118).With("routeId", routeID))
	admin.CreatePublished("holidays", apitest.Fixture("holidays").With("date", "2999-01-01"))
	admin.CreatePublished("issues", admin.NewIssue(admin.CreatePublished("periodicals", apitest.Fixture("periodicals"))))
	require.Empty(t, admin.List("/editor/attention"))

	server.Scheduler.RunDueJobs(t.Context())

	assert.Empty(t, smtp.Inbox)
}

func TestAnUnreferencedUploadIsDeletedAfterThirtyDays(t *testing.T) {
	server, admin := apitest.StartWithAdmin(t)
	admin.UploadFile(apitest.PDF(apitest.SmallPDFBytes))

	server.AdvanceClock(29 * day)
	server.Scheduler.RunDueJobs(t.Context())
	assert.Len(t, apitest.ListFiles(t, server.Config.FilesDirectory), 1)

	server.AdvanceClock(2 * day)
	server.Scheduler.RunDueJobs(t.Context())
	assert.Empty(t, apitest.ListFiles(t, server.Config.FilesDirectory))
}

func TestCleanupKeepsReferencedAndForeignFiles(t *testing.T) {
	server, admin := apitest.StartWithAdmin(t)
	directory := server.Config.FilesDirectory
	stepImage, deletedPhoto := admin.UploadFile(apitest.PNG(t, 1, 1)), admin.UploadFile(apitest.PNG(t, 1, 1))
	admin.Create("routes", apitest.Fixture("routes").With("steps", []apitest.Object{{"text": apitest.Text("Go", ""), "imageUrl": stepImage}}))
	admin.Delete("restaurants", admin.Create("restaurants", apitest.Fixture("restaurants").With("photoUrl", deletedPhoto))).RequireStatus(http.StatusNoContent)
	for _, name := range []string{"notes.txt", ".upload-123"} {
		require.NoError(t, os.WriteFile(filepath.Join(directory, name), nil, 0o600))
	}

	server.AdvanceClock(31 * day)
	server.Scheduler.RunDueJobs(t.Context())

	assert.ElementsMatch(t, []string{path.Base(stepImage), path.Base(deletedPhoto), "notes.txt"}, apitest.ListFiles(t, directory))
}

func TestExpiredSessionsAndAttemptsAreDeleted(t *testing.T) {
	server, _ := apitest.StartWithAdmin(t)
	server.Public.TrySignIn("nobody@example.com", apitest.Password).RequireStatus(http.StatusUnauthorized)
	server.AdvanceClock(day)
	server.Public.SignIn(apitest.AdminEmail, apitest.Password)

	server.Scheduler.RunDueJobs(t.Context())

	var sessionCount, attemptCount int
	row := databasetest.Connect(t, server.Config.DatabaseURL).QueryRow(t.Context(), "SELECT (SELECT count(*) FROM sessions), (SELECT count(*) FROM attempts)")
	require.NoError(t, row.Scan(&sessionCount, &attemptCount))
	assert.Equal(t, 1, sessionCount)
	assert.Zero(t, attemptCount)
}
