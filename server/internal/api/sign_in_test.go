package api_test

import (
	"net/http"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ascent/internal/api/apitest"
)

const (
	wrongPassword = "not the password"
	// clockToleranceSeconds allows for the real time that passes during a test.
	clockToleranceSeconds = 120
)

// failSignIns sends wrong passwords for the admin and returns the last response.
func failSignIns(client *apitest.Client, count int) (last *apitest.Response) {
	for range count {
		last = client.TrySignIn(apitest.AdminEmail, wrongPassword)
	}
	return last
}

func requireLock(t *testing.T, response *apitest.Response, expected time.Duration) {
	t.Helper()
	actual, err := strconv.Atoi(response.RequireError(http.StatusLocked, "account_locked", "").Header.Get("Retry-After"))
	require.NoError(t, err)
	assert.InDelta(t, expected.Seconds(), actual, clockToleranceSeconds)
}

func TestAcceptanceCheck12FifthWrongPasswordLocksForFifteenMinutes(t *testing.T) {
	server, _ := apitest.StartWithAdmin(t)
	failSignIns(server.Public, 4).RequireError(http.StatusUnauthorized, "invalid_credentials", "")

	fifth := failSignIns(server.Public, 1)

	requireLock(t, fifth, 15*time.Minute)
	assert.Contains(t, fifth.Object().String("message"), "15 minutes")
	requireLock(t, server.Public.TrySignIn(apitest.AdminEmail, apitest.Password), 15*time.Minute)
}

func TestAttemptsDuringALockDoNotExtendIt(t *testing.T) {
	server, _ := apitest.StartWithAdmin(t)
	failSignIns(server.Public, 5)

	server.AdvanceClock(10 * time.Minute)
	requireLock(t, failSignIns(server.Public, 2), 5*time.Minute)

	server.AdvanceClock(5 * time.Minute)
	server.Public.TrySignIn(apitest.AdminEmail, apitest.Password).RequireOK()
}

func TestASuccessOnTheFifthAttemptClearsTheCount(t *testing.T) {
	server, _ := apitest.StartWithAdmin(t)
	failSignIns(server.Public, 4)
	server.Public.SignIn(apitest.AdminEmail, apitest.Password)
	failSignIns(server.Public, 4).RequireStatus(http.StatusUnauthorized)
}

func TestTheCountResetsFifteenMinutesAfterTheLastFailure(t *testing.T) {
	server, _ := apitest.StartWithAdmin(t)
	failSignIns(server.Public, 4)
	server.AdvanceClock(15 * time.Minute)
	failSignIns(server.Public, 4).RequireStatus(http.StatusUnauthorized)
}

func TestConcurrentWrongPasswordsLockAtFiveAndTheLockSurvivesARestart(t *testing.T) {
	server, _ := apitest.StartWithAdmin(t)

	actual := countStatuses(func(int) *apitest.Response { return failSignIns(server.Public, 1) })
	server.Stop()

	assert.Equal(t, map[int]int{http.StatusUnauthorized: 4, http.StatusLocked: 12}, actual)
	server.StartReplica().Public.TrySignIn(apitest.AdminEmail, apitest.Password).RequireStatus(http.StatusLocked)
}

func TestAnUnknownAddressGetsTheSameAnswers(t *testing.T) {
	server, _ := apitest.StartWithAdmin(t)
	for range 6 {
		expected := failSignIns(server.Public, 1)
		actual := server.Public.TrySignIn("nobody@example.com", wrongPassword)
		assert.Equal(t, expected.Status, actual.Status)
		assert.Equal(t, expected.Object(), actual.Object())
	}
}

func TestTheAddressIgnoresCaseAndSpaces(t *testing.T) {
	server, _ := apitest.StartWithAdmin(t)
	session := server.Public.TrySignIn(" Admin@Example.COM ", apitest.Password).RequireOK()
	assert.Equal(t, apitest.AdminEmail, session.Object("editor").String("email"))
}

func TestEverySpellingOfAnAddressSharesOneCount(t *testing.T) {
	server, _ := apitest.StartWithAdmin(t)
	failSignIns(server.Public, 4)
	server.Public.TrySignIn(" Admin@Example.COM ", wrongPassword).RequireStatus(http.StatusLocked)
}

func TestAnAddressWithNULIsRefused(t *testing.T) {
	t.Parallel()
	apitest.Start(t).Public.TrySignIn("a\x00@example.com", wrongPassword).RequireError(http.StatusBadRequest, "invalid_character", "email")
}

func TestBytesPastTheBcryptLimitAreNotIgnored(t *testing.T) {
	server, _ := apitest.StartWithAdmin(t)
	longest := strings.Repeat("p", 72)
	require.NoError(t, server.Accounts.SetPassword(t.Context(), apitest.AdminEmail, longest))

	server.Public.TrySignIn(apitest.AdminEmail, longest+"x").RequireStatus(http.StatusUnauthorized)
	server.Public.TrySignIn(apitest.AdminEmail, longest).RequireOK()
}
