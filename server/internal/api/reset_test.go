package api_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ascent/internal/api/apitest"
	"ascent/internal/mail/mailtest"
)

var codePattern = regexp.MustCompile(`\b[A-Z2-7]{8}\b`)

func requestReset(client *apitest.Client, email string) *apitest.Response {
	return client.Post("/editor/password-reset", apitest.Object{"email": email})
}

func requestAdminCode(server *apitest.Server, smtp *mailtest.Server) string {
	requestReset(server.Public, apitest.AdminEmail).RequireStatus(http.StatusAccepted)
	return codePattern.FindString(smtp.Receive().Body)
}

func requireInvalidCode(response *apitest.Response) {
	response.RequireError(http.StatusBadRequest, "invalid_code", "code")
}

func TestAResetSetsThePasswordEndsSessionsAndClearsTheLock(t *testing.T) {
	server, admin, smtp := apitest.StartWithMail(t, mailtest.StartTLS)
	failSignIns(server.Public, 5)
	code := requestAdminCode(server, smtp)

	confirmReset(server.Public, apitest.AdminEmail, strings.ToLower(code[:4]+" "+code[4:])).RequireOK()

	requireSignedOut(admin)
	server.Public.TrySignIn(apitest.AdminEmail, newPassword).RequireOK()
}

func TestACodeWorksOnce(t *testing.T) {
	server, _, smtp := apitest.StartWithMail(t, mailtest.StartTLS)
	code := requestAdminCode(server, smtp)
	actual := countStatuses(func(int) *apitest.Response { return confirmReset(server.Public, apitest.AdminEmail, code) })
	assert.Equal(t, 1, actual[http.StatusOK])
}

func TestACodeExpiresAfterThirtyMinutes(t *testing.T) {
	server, _, smtp := apitest.StartWithMail(t, mailtest.StartTLS)
	code := requestAdminCode(server, smtp)
	server.AdvanceClock(30 * time.Minute)
	requireInvalidCode(confirmReset(server.Public, apitest.AdminEmail, code))
}

func TestACodeWorksOnlyForItsAccount(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	code := invite(admin, editorEmail, "editor").Object().String("code")
	requireInvalidCode(confirmReset(admin, apitest.AdminEmail, code))
}

func TestFiveWrongCodesBlockEvenANewOne(t *testing.T) {
	server, _, smtp := apitest.StartWithMail(t, mailtest.StartTLS)
	for range 5 {
		requireInvalidCode(confirmReset(server.Public, apitest.AdminEmail, "99999999"))
	}
	confirmReset(server.Public, apitest.AdminEmail, requestAdminCode(server, smtp)).RequireError(http.StatusTooManyRequests, "rate_limited", "")
}

func TestResetRequestsAreLimitedForEachAddress(t *testing.T) {
	server, _, _ := apitest.StartWithMail(t, mailtest.StartTLS)
	for _, email := range []string{apitest.AdminEmail, "nobody@example.com"} {
		actual := countStatuses(func(int) *apitest.Response { return requestReset(server.Public, email) })
		assert.Equal(t, map[int]int{http.StatusAccepted: 5, http.StatusTooManyRequests: 11}, actual, email)
	}
}

func TestAnUnknownAddressGetsNoMail(t *testing.T) {
	server, _, smtp := apitest.StartWithMail(t, mailtest.StartTLS)
	requestReset(server.Public, "nobody@example.com").RequireStatus(http.StatusAccepted)
	server.Stop()
	assert.Empty(t, smtp.Inbox)
}

func TestAResetNeedsAMailServer(t *testing.T) {
	t.Parallel()
	requestReset(apitest.Start(t).Public, apitest.AdminEmail).RequireError(http.StatusServiceUnavailable, "mail_not_configured", "")
}

func TestAMailedInvitationIsNotShownToTheAdmin(t *testing.T) {
	server, admin, smtp := apitest.StartWithMail(t, mailtest.StartTLS)

	invitation := invite(admin, editorEmail, "editor").RequireStatus(http.StatusCreated).Object()

	message := smtp.Receive()
	assert.Nil(t, invitation["code"])
	assert.Equal(t, []string{editorEmail}, message.To)
	session := confirmReset(server.Public, editorEmail, codePattern.FindString(message.Body)).RequireOK()
	assert.Equal(t, invitation.Object("editor").With("invited", false), session.Object("editor"))
}

func TestAnInvitationThatCannotBeMailedIsShownToTheAdmin(t *testing.T) {
	server, admin, _ := apitest.StartWithMail(t, mailtest.NoTLS)
	code := invite(admin, editorEmail, "editor").RequireStatus(http.StatusCreated).Object().String("code")
	confirmReset(server.Public, editorEmail, code).RequireOK()
}
