package config

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func load(variables ...string) (Config, error) {
	required := []string{"DATABASE_URL=postgres:///ascent", "JWT_SECRET=" + strings.Repeat("s", minSecretBytes), "FILES_DIRECTORY=files"}
	return Load(append(required, variables...))
}

func TestAnEmptyVariableTakesItsDefault(t *testing.T) {
	actual, err := load("LISTEN_ADDRESS=", "NAVIGATE_RATE_LIMIT=", "LOGIN_RATE_LIMIT=", "TRUSTED_PROXIES=", "ALLOWED_ORIGINS=")

	require.NoError(t, err)
	assert.Equal(t, ":8080", actual.ListenAddress)
	assert.Equal(t, 600, actual.NavigateRateLimit)
	assert.Equal(t, 30, actual.LoginRateLimit)
	assert.Empty(t, actual.TrustedProxies)
	assert.Empty(t, actual.AllowedOrigins)
}

func TestListsAllowSpacesAndTrailingSlashes(t *testing.T) {
	actual, err := load("ALLOWED_ORIGINS=https://a.example/, https://b.example,")
	require.NoError(t, err)
	assert.Equal(t, []string{"https://a.example", "https://b.example"}, actual.AllowedOrigins)
}

func TestAnInvalidVariableIsNamed(t *testing.T) {
	for _, variable := range []string{
		"DATABASE_URL=", "FILES_DIRECTORY=", "JWT_SECRET=", "JWT_SECRET=" + strings.Repeat("s", minSecretBytes-1),
		"LOGIN_RATE_LIMIT=-1", "NAVIGATE_RATE_LIMIT=many", "PUBLIC_URL=guide.example", "ALLOWED_ORIGINS=*",
	} {
		name, _, _ := strings.Cut(variable, "=")
		_, err := load(variable)
		assert.ErrorContains(t, err, name)
	}
}
