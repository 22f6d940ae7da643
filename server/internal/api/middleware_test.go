package api_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"ascent/internal/api/apitest"
	"ascent/internal/app"
	"ascent/internal/database/databasetest"
	"ascent/internal/mail/mailtest"
)

const rateLimit = 3

// failEditorUpdates raises an error that quotes the row in its detail, as a constraint violation does.
const failEditorUpdates = `
	CREATE FUNCTION fail() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RAISE disk_full USING DETAIL = NEW::text; END';
	CREATE TRIGGER fail BEFORE UPDATE ON editors FOR EACH ROW EXECUTE FUNCTION fail()`

func enableRateLimits(options *app.Options) {
	options.Config.LoginRateLimit, options.Config.NavigateRateLimit = rateLimit, rateLimit
}

// postFromDistinctAddresses posts empty bodies, each with its own X-Forwarded-For.
func postFromDistinctAddresses(server *apitest.Server, path string) map[int]int {
	return countStatuses(func(index int) *apitest.Response {
		return server.Public.WithHeader("X-Forwarded-For", fmt.Sprintf("192.0.2.%d", index)).Post(path, "{}")
	})
}

func TestAForgedForwardedAddressDoesNotEvadeARateLimit(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, enableRateLimits)
	for _, path := range []string{"/editor/login", "/navigate", "/geocode"} {
		assert.Equal(t, map[int]int{http.StatusBadRequest: rateLimit, http.StatusTooManyRequests: 13}, postFromDistinctAddresses(server, path), path)
	}
}

func TestATrustedProxyIdentifiesItsClients(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, enableRateLimits, func(options *app.Options) { options.Config.TrustedProxies = []string{"127.0.0.1"} })
	assert.Equal(t, map[int]int{http.StatusBadRequest: concurrentClientCount}, postFromDistinctAddresses(server, "/editor/login"))
}

func TestContentReadsAreNeitherLimitedNorLogged(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, enableRateLimits)

	actual := countStatuses(func(int) *apitest.Response { return server.Public.Get("/content/routes") })
	server.Stop()

	assert.Equal(t, map[int]int{http.StatusOK: concurrentClientCount}, actual)
	assert.NotContains(t, server.Logs(), "/content")
}

func TestSecretsAndLocationsAreAbsentFromTheLog(t *testing.T) {
	server, admin, smtp := apitest.StartWithMail(t, mailtest.StartTLS)
	code := requestAdminCode(server, smtp)
	failSignIns(server.Public, 1)
	admin.Post("/navigate", `{"mode":"walk","start":{"lat":22.987654,"lng":114.123456},"destination":{"address":"Marker Street"}}`).RequireOK()
	admin.Post("/geocode?query=Marker", `{"query":"Marker Street"}`).RequireOK()
	admin.Get("/Marker").RequireStatus(http.StatusNotFound)
	databasetest.Exec(t, server.Config.DatabaseURL, failEditorUpdates)
	body := apitest.Object{"email": apitest.AdminEmail, "code": code, "newPassword": newPassword}
	admin.Post("/editor/password-reset/confirm", body).RequireError(http.StatusServiceUnavailable, "database_unavailable", "")
	server.Stop()

	assert.Contains(t, server.Logs(), "disk_full")
	for _, marker := range []string{apitest.Password, wrongPassword, newPassword, "$2a$", admin.Token(), code, apitest.AdminEmail, "22.987654", "114.123456", "Marker"} {
		assert.NotContains(t, server.Logs(), marker)
	}
}
