package api_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"ascent/internal/api/apitest"
)

func requireSignedOut(client *apitest.Client) {
	client.Get("/editor/me").RequireError(http.StatusUnauthorized, "unauthorized", "")
}

func changePassword(client *apitest.Client, currentPassword, password string) *apitest.Response {
	return client.Post("/editor/password", apitest.Object{"currentPassword": currentPassword, "newPassword": password})
}

func TestASessionLastsTwelveHours(t *testing.T) {
	server, admin := apitest.StartWithAdmin(t)

	server.AdvanceClock(11*time.Hour + 55*time.Minute)
	admin.Get("/editor/me").RequireOK()

	server.AdvanceClock(5 * time.Minute)
	requireSignedOut(admin)
}

func TestAForgedTokenForARealSessionIsRefused(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(admin.Token(), &claims)
	require.NoError(t, err)
	signIn := func(method jwt.SigningMethod, claims jwt.Claims, key any) *apitest.Client {
		token, err := jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)
		return admin.WithToken(token)
	}
	secret := []byte(apitest.JWTSecret)

	signIn(jwt.SigningMethodHS256, claims, secret).Get("/editor/me").RequireOK()
	requireSignedOut(signIn(jwt.SigningMethodNone, claims, jwt.UnsafeAllowNoneSignatureType))
	requireSignedOut(signIn(jwt.SigningMethodHS256, claims, []byte("another key")))
	requireSignedOut(signIn(jwt.SigningMethodHS512, claims, secret))
	requireSignedOut(signIn(jwt.SigningMethodHS256, jwt.RegisteredClaims{ID: claims.ID}, secret))
}

func TestTheBearerSchemeIgnoresCase(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	admin.WithHeader("Authorization", "bearer "+admin.Token()).Get("/editor/me").RequireOK()
}

func TestSignOutEndsOnlyItsOwnSession(t *testing.T) {
	server, admin := apitest.StartWithAdmin(t)
	otherPhone := server.Public.SignIn(apitest.AdminEmail, apitest.Password)

	admin.Post("/editor/logout", nil).RequireStatus(http.StatusNoContent)

	requireSignedOut(admin)
	otherPhone.Get("/editor/me").RequireOK()
}

func TestAPasswordChangeEndsEverySessionAndStartsANewOne(t *testing.T) {
	server, admin := apitest.StartWithAdmin(t)
	otherPhone := server.Public.SignIn(apitest.AdminEmail, apitest.Password)

	session := changePassword(admin, apitest.Password, newPassword).RequireOK()

	requireSignedOut(admin)
	requireSignedOut(otherPhone)
	admin.WithToken(session.String("token")).Get("/editor/me").RequireOK()
}

func TestAPasswordChangeReplacesThePassword(t *testing.T) {
	server, admin := apitest.StartWithAdmin(t)

	changePassword(admin, apitest.Password, newPassword).RequireOK()

	server.Public.TrySignIn(apitest.AdminEmail, apitest.Password).RequireStatus(http.StatusUnauthorized)
	server.Public.TrySignIn(apitest.AdminEmail, newPassword).RequireOK()
}

func TestWrongCurrentPasswordsCountTowardsTheLock(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	for range 4 {
		changePassword(admin, wrongPassword, newPassword).RequireError(http.StatusBadRequest, "wrong_password", "currentPassword")
	}
	changePassword(admin, wrongPassword, newPassword).RequireError(http.StatusLocked, "account_locked", "")
}

func TestANewPasswordHasTwelveCharactersToSeventyTwoBytes(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	changePassword(admin, apitest.Password, strings.Repeat("密", 11)).RequireError(http.StatusBadRequest, "password_too_short", "newPassword")
	changePassword(admin, apitest.Password, strings.Repeat("密", 25)).RequireError(http.StatusBadRequest, "password_too_long", "newPassword")
	changePassword(admin, apitest.Password, strings.Repeat("密", 24)).RequireOK()
}
