package api_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"ascent/internal/api/apitest"
	"ascent/internal/app"
)

const previewOrigin = "http://localhost:8081"

var pathParameter = regexp.MustCompile(`:(\w+)`)

func allowPreviewOrigin(options *app.Options) {
	options.Config.AllowedOrigins = []string{previewOrigin}
}

func TestRoutesMatchTheSpecification(t *testing.T) {
	t.Parallel()
	var expected, actual []string
	for path, item := range apitest.LoadDocument(t).Paths.Map() {
		for method := range item.Operations() {
			expected = append(expected, method+" "+path)
		}
	}
	for _, route := range apitest.Start(t).Router.Routes() {
		actual = append(actual, route.Method+" "+pathParameter.ReplaceAllString(route.Path, "{$1}"))
	}
	assert.ElementsMatch(t, expected, actual)
}

func TestEveryEditorRouteButSignInAndResetNeedsAToken(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	for _, route := range server.Router.Routes() {
		isAnonymous := route.Path == "/editor/login" || strings.HasPrefix(route.Path, "/editor/password-reset")
		if strings.HasPrefix(route.Path, "/editor/") && !isAnonymous {
			server.Public.Do(route.Method, route.Path, nil).RequireError(http.StatusUnauthorized, "unauthorized", "")
		}
	}
}

func TestUnknownPathsAndMethodsGetAnErrorBody(t *testing.T) {
	t.Parallel()
	public := apitest.Start(t).Public
	public.Get("/unknown").RequireError(http.StatusNotFound, "not_found", "")
	public.Get("/content/editors").RequireError(http.StatusNotFound, "not_found", "")
	public.Post("/content/routes", nil).RequireError(http.StatusMethodNotAllowed, "method_not_allowed", "")
}

func TestHealthReportsTheDatabase(t *testing.T) {
	t.Parallel()
	assert.Equal(t, apitest.Object{"status": "ok", "database": "up"}, apitest.Start(t).Public.Get("/health").RequireOK())
}

func TestHealthAnswersAReachabilityCheck(t *testing.T) {
	t.Parallel()
	apitest.Start(t).Public.Do(http.MethodHead, "/health", nil).RequireStatus(http.StatusOK)
}

func TestNoOtherOriginIsAllowedByDefault(t *testing.T) {
	t.Parallel()
	response := apitest.Start(t).Public.WithHeader("Origin", previewOrigin).Get("/content/routes")
	assert.Empty(t, response.Header.Get("Access-Control-Allow-Origin"))
}

func TestAnAllowedOriginCanRevalidate(t *testing.T) {
	t.Parallel()
	browser := apitest.Start(t, allowPreviewOrigin).Public.WithHeader("Origin", previewOrigin)

	preflight := browser.Do(http.MethodOptions, "/content/routes", nil).RequireStatus(http.StatusNoContent)
	response := browser.Get("/content/routes")

	assert.Contains(t, preflight.Header.Get("Access-Control-Allow-Headers"), "If-None-Match")
	assert.Equal(t, previewOrigin, response.Header.Get("Access-Control-Allow-Origin"))
	assert.Contains(t, response.Header.Get("Access-Control-Expose-Headers"), "Etag")
}

func TestAnUnlistedOriginIsRefused(t *testing.T) {
	t.Parallel()
	browser := apitest.Start(t, allowPreviewOrigin).Public.WithHeader("Origin", "https://other.example")
	browser.Get("/live").RequireError(http.StatusForbidden, "forbidden", "")
}
