package api_test

import (
	"flag"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ascent/internal/api/apitest"
)

const (
	concurrentClientCount = 16
	editorEmail           = "editor@example.com"
	newPassword           = "a different password"
	unknownID             = "00000000-0000-4000-8000-000000000000"
)

// TestMain limits the servers that run at once, whatever the number of cores, so that their pools
// stay within PostgreSQL's default of 100 connections. An explicit -parallel flag overrides it.
func TestMain(m *testing.M) {
	if err := flag.Set("test.parallel", "4"); err != nil {
		panic(err)
	}
	m.Run()
}

// countStatuses sends concurrentClientCount requests at once and counts the responses by status.
func countStatuses(send func(index int) *apitest.Response) map[int]int {
	var mutex sync.Mutex
	var requests sync.WaitGroup
	counts := map[int]int{}
	for index := range concurrentClientCount {
		requests.Go(func() {
			status := send(index).Status
			mutex.Lock()
			defer mutex.Unlock()
			counts[status]++
		})
	}
	requests.Wait()
	return counts
}

func invite(admin *apitest.Client, email, role string) *apitest.Response {
	return admin.Post("/editor/accounts", apitest.Object{"email": email, "role": role})
}

func confirmReset(client *apitest.Client, email, code string) *apitest.Response {
	return client.Post("/editor/password-reset/confirm", apitest.Object{"email": email, "code": code, "newPassword": newPassword})
}

// addAccount invites editorEmail on a server without mail, and returns its client and its path.
func addAccount(admin *apitest.Client, role string) (client *apitest.Client, path string) {
	invitation := invite(admin, editorEmail, role).RequireStatus(http.StatusCreated).Object()
	session := confirmReset(admin, editorEmail, invitation.String("code")).RequireOK()
	return admin.WithToken(session.String("token")), "/editor/accounts/" + invitation.Object("editor").ID()
}

func requireLater(t *testing.T, earlier, later apitest.Object) {
	t.Helper()
	parse := func(object apitest.Object) time.Time {
		parsed, err := time.Parse(time.RFC3339, object.String("updatedAt"))
		require.NoError(t, err)
		return parsed
	}
	require.Greater(t, parse(later), parse(earlier))
}
