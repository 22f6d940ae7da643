package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ascent/internal/api/apitest"
)

func setRole(admin *apitest.Client, path, role string) *apitest.Response {
	return admin.Do(http.MethodPut, path, apitest.Object{"role": role})
}

func getOwnPath(client *apitest.Client) string {
	return "/editor/accounts/" + client.Get("/editor/me").RequireOK().ID()
}

func TestAnInvitedAccountIsListedAndCannotSignInYet(t *testing.T) {
	server, admin := apitest.StartWithAdmin(t)

	invited := invite(admin, " Editor@Example.com", "editor").RequireStatus(http.StatusCreated).Object().Object("editor")

	assert.Equal(t, editorEmail, invited.String("email"))
	assert.Equal(t, true, invited["invited"])
	assert.Equal(t, []apitest.Object{admin.Get("/editor/me").RequireOK(), invited}, admin.List("/editor/accounts"))
	server.Public.TrySignIn(editorEmail, wrongPassword).RequireStatus(http.StatusUnauthorized)
}

func TestAnInvalidInvitationIsRefused(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	invite(admin, "ADMIN@example.com", "editor").RequireError(http.StatusConflict, "email_exists", "email")
	invite(admin, "a@example.com\r\nBcc: b@example.com", "editor").RequireError(http.StatusBadRequest, "invalid_format", "email")
	invite(admin, editorEmail, "owner").RequireError(http.StatusBadRequest, "invalid_choice", "role")
}

func TestAnEditorCannotManageAccounts(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	editor, path := addAccount(admin, "editor")
	for _, response := range []*apitest.Response{
		editor.Get("/editor/accounts"),
		invite(editor, "other@example.com", "admin"),
		setRole(editor, path, "admin"),
		editor.Do(http.MethodDelete, path, nil),
	} {
		response.RequireError(http.StatusForbidden, "forbidden", "")
	}
}

func TestADemotionAppliesToTheCurrentSession(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	other, path := addAccount(admin, "admin")

	assert.Equal(t, "editor", setRole(admin, path, "editor").RequireOK().String("role"))

	other.Get("/editor/accounts").RequireStatus(http.StatusForbidden)
}

func TestRemovalEndsTheSession(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	editor, path := addAccount(admin, "editor")
	admin.Do(http.MethodDelete, path, nil).RequireStatus(http.StatusNoContent)
	requireSignedOut(editor)
}

func TestTheLastAdminWhoCanSignInStays(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	invite(admin, editorEmail, "admin").RequireStatus(http.StatusCreated)

	setRole(admin, getOwnPath(admin), "editor").RequireError(http.StatusConflict, "last_admin", "")
	admin.Do(http.MethodDelete, getOwnPath(admin), nil).RequireError(http.StatusConflict, "last_admin", "")
}

func TestConcurrentDemotionsLeaveOneAdmin(t *testing.T) {
	server, admin := apitest.StartWithAdmin(t)
	other, otherPath := addAccount(admin, "admin")
	clients, paths := []*apitest.Client{admin, other}, []string{getOwnPath(admin), otherPath}

	countStatuses(func(index int) *apitest.Response { return setRole(clients[index%2], paths[index%2], "editor") })

	actual, err := server.Accounts.ListAdminEmails(t.Context())
	require.NoError(t, err)
	assert.Len(t, actual, 1)
}
