package main

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ascent/internal/api/apitest"
)

func TestCreateAdminWorksOnANewDatabase(t *testing.T) {
	t.Parallel()
	tower := newInstallation(t)
	tower.createAdmin()
	assert.Equal(t, "admin", tower.start("").signInAdmin().Get("/editor/me").RequireOK().String("role"))
}

func TestResetPasswordClearsTheLockAndEndsSessions(t *testing.T) {
	t.Parallel()
	const newPassword = " a password with outer spaces "
	server := apitest.Start(t)
	admin := server.SignInAdmin()
	for range 5 {
		server.Public.TrySignIn(apitest.AdminEmail, "not the password")
	}
	tower := installation{databaseURL: server.Config.DatabaseURL, filesDirectory: t.TempDir(), t: t}

	output, err := tower.run(newPassword+"\r\n", "reset-password", "--email", apitest.AdminEmail)

	require.NoError(t, err, output)
	admin.Get("/editor/me").RequireStatus(http.StatusUnauthorized)
	restarted := tower.start("")
	restarted.waitUntilReady()
	restarted.public.TrySignIn(apitest.AdminEmail, newPassword).RequireOK()
}

func TestARefusedCommandNamesTheCause(t *testing.T) {
	t.Parallel()
	tower := newInstallation(t)
	tower.createAdmin()
	for _, row := range []struct {
		input    string
		args     []string
		expected string
	}{
		{"", nil, "usage:"},
		{"", []string{"create-admin"}, "usage:"},
		{"", []string{"serve"}, "JWT_SECRET"},
		{"short", []string{"create-admin", "--email", "new@example.com"}, "at least 12 characters"},
		{apitest.Password, []string{"create-admin", "--email", "new"}, "not a valid email"},
		{apitest.Password, []string{"create-admin", "--email", apitest.AdminEmail}, "already exists"},
		{apitest.Password, []string{"reset-password", "--email", "new@example.com"}, "account not found"},
	} {
		output, err := tower.run(row.input, row.args...)
		assert.Error(t, err, row.args)
		assert.Contains(t, output, row.expected)
	}
}
