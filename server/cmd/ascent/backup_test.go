//go:build backup

package main

import (
	"net/http"
	"os/exec"
	"path/filepath"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ascent/internal/api/apitest"
)

const issueCountBeforeBackup = 20

func runTool(t *testing.T, name string, args ...string) {
	t.Helper()
	output, err := exec.Command(name, args...).CombinedOutput()
	require.NoError(t, err, "%s", output)
}

// publishIssuesUntil publishes issues, each with a new PDF, and returns them.
func publishIssuesUntil(admin *apitest.Client, periodical apitest.Object, isDone func(count int) bool) (issues []apitest.Object) {
	for !isDone(len(issues)) {
		issues = append(issues, admin.CreatePublished("issues", admin.NewIssue(periodical)))
	}
	return issues
}

// This test follows the steps of docs/operations.md. It has a build tag because it needs pg_dump
// and pg_restore of the database server's version.
func TestABackupTakenDuringWritesRestoresEveryRecordAndFile(t *testing.T) {
	original, restored := newInstallation(t), newInstallation(t)
	original.createAdmin()
	admin := original.start("").signInAdmin()
	periodical := admin.CreatePublished("periodicals", apitest.Fixture("periodicals"))
	expected := publishIssuesUntil(admin, periodical, func(count int) bool { return count == issueCountBeforeBackup })
	var isBackedUp atomic.Bool
	concurrent := make(chan []apitest.Object, 1)
	go func() {
		concurrent <- publishIssuesUntil(admin, periodical, func(int) bool { return isBackedUp.Load() })
	}()

	dump := filepath.Join(t.TempDir(), "ascent.dump")
	runTool(t, "pg_dump", "--format=custom", "--file="+dump, original.databaseURL)
	runTool(t, "find", original.filesDirectory, "(", "-name", "*.jpg", "-o", "-name", "*.pdf", ")", "-exec", "cp", "-p", "{}", restored.filesDirectory, ";")
	isBackedUp.Store(true)
	require.NotEmpty(t, <-concurrent)
	runTool(t, "pg_restore", "--no-owner", "--single-transaction", "--dbname="+restored.databaseURL, dump)

	admin = restored.start("").signInAdmin()
	assert.Subset(t, admin.List("/content/issues"), expected)
	for _, issue := range admin.List("/editor/content/issues") {
		assert.Equal(t, apitest.PDF(apitest.SmallPDFBytes), admin.Get(issue.String("pdfUrl")).RequireStatus(http.StatusOK).Body)
	}
	admin.CreatePublished("notices", apitest.Fixture("notices"))
}
