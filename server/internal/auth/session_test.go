package auth

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"ascent/internal/database"
	"ascent/internal/database/databasetest"
)

func TestASignInThatOverlapsAPasswordChangeStartsNoSession(t *testing.T) {
	const email = "admin@example.com"
	db, err := database.Open(t.Context(), databasetest.Create(t))
	require.NoError(t, err)
	defer db.Close()
	service := NewService(db, Options{Secret: []byte("secret"), PasswordCost: bcrypt.MinCost, Now: time.Now})
	require.NoError(t, service.CreateAdmin(t.Context(), email, password))
	editor, err := service.verifyPassword(t.Context(), email, password, errInvalidCredentials)
	require.NoError(t, err)
	require.NoError(t, service.SetPassword(t.Context(), email, "a different password"))

	_, err = service.startSession(t.Context(), editor)

	assert.ErrorIs(t, err, errInvalidCredentials)
}
