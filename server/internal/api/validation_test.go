package api_test

import (
	"net/http"
	"net/url"
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"ascent/internal/api/apitest"
)

func TestAnInvalidFieldIsNamedAndNothingIsSaved(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	step := apitest.Object{"text": apitest.Text("Go", "")}
	departure := apitest.Object{"dayType": "weekday", "time": "08:00"}
	for _, row := range []struct {
		recordType, field           string
		value                       any
		expectedCode, expectedField string
	}{
		{"routes", "title", nil, "required", "title.en"},
		{"routes", "title", apitest.Text("  ", "路線"), "required", "title.en"},
		{"routes", "title", apitest.Text("A", strings.Repeat("長", 201)), "too_long", "title.zh"},
		{"routes", "title", apitest.Text("A\x00", ""), "invalid_character", "title.en"},
		{"routes", "title", "text", "invalid_type", "title"},
		{"routes", "version", "1", "invalid_type", "version"},
		{"routes", "steps", []any{step, step.With("text", "Go")}, "invalid_type", "steps.1.text"},
		{"routes", "steps", []any{step, apitest.Object{}}, "required", "steps.1.text.en"},
		{"routes", "steps", []any{step.With("floorLabel", "\x00")}, "invalid_character", "steps.0.floorLabel"},
		{"routes", "steps", []any{step.With("imageUrl", "https://example.com/a.jpg")}, "file_not_found", "steps.0.imageUrl"},
		{"routes", "steps", slices.Repeat([]any{step}, 51), "too_many", "steps"},
		{"shuttle-lines", "departures", slices.Repeat([]any{departure}, 1501), "too_many", "departures"},
		{"shuttle-lines", "departures", []any{departure, departure.With("time", "28:00")}, "invalid_format", "departures.1.time"},
		{"shuttle-lines", "departures", []any{departure.With("dayType", "monday")}, "invalid_choice", "departures.0.dayType"},
		{"destinations", "level", nil, "required", "level"},
		{"destinations", "level", 5.5, "invalid_type", "level"},
		{"destinations", "routeId", unknownID, "reference_not_found", "routeId"},
		{"destinations", "routeId", "1 OR 1=1", "reference_not_found", "routeId"},
		{"lobby-zones", "levelFrom", nil, "required", "levelFrom"},
		{"lobby-zones", "liftBank", " ", "required", "liftBank"},
		{"holidays", "date", "2027-02-30", "invalid_format", "date"},
		{"holidays", "date", "0000-01-01", "invalid_format", "date"},
		{"building", "lat", 91, "out_of_range", "lat"},
		{"building", "walkEntrance", apitest.Object{"lat": 22.3}, "required", "walkEntrance.lng"},
		{"transport-points", "walkMinutes", -1, "out_of_range", "walkMinutes"},
		{"transport-points", "lines", []any{nil}, "required", "lines.0.en"},
		{"periodicals", "sortOrder", 1 << 40, "out_of_range", "sortOrder"},
		{"building-facts", "colour", "blue", "invalid_format", "colour"},
		{"notices", "startsAt", "tomorrow", "invalid_format", "startsAt"},
		{"notices", "startsAt", " ", "invalid_format", "startsAt"},
		{"notices", "endsAt", "9999-12-31T23:00:00-10:00", "invalid_format", "endsAt"},
		{"notices", "suspendedLineIds", []string{unknownID}, "reference_not_found", "suspendedLineIds.0"},
		{"issues", "periodicalId", "", "required", "periodicalId"},
	} {
		admin.Post("/editor/content/"+row.recordType, apitest.Fixture(row.recordType).With(row.field, row.value)).
			RequireError(http.StatusBadRequest, row.expectedCode, row.expectedField)
	}
	assert.Empty(t, admin.List("/editor/history"))
}

func TestMalformedJSONIsRefused(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	for _, body := range []string{"", `{"title":`, `[]`, `{} {}`, "{\"title\":{\"en\":\"\xa4\xa4\"}}", "\x00", strings.Repeat("[", 100_000)} {
		admin.Post("/editor/content/periodicals", body).RequireError(http.StatusBadRequest, "malformed_request", "")
	}
}

func TestAnOversizedBodyIsRefusedWithItsLimit(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	for path, kibibytes := range map[string]int{"/editor/content/routes": 256, "/editor/login": 4} {
		response := admin.Post(path, strings.Repeat(" ", kibibytes<<10+1)).RequireError(http.StatusRequestEntityTooLarge, "body_too_large", "")
		assert.Contains(t, string(response.Body), strconv.Itoa(kibibytes)+" KiB")
	}
}

func TestSQLOrAPathAsAnIDIsNotFound(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	admin.Create("routes", apitest.Fixture("routes"))
	for _, id := range []string{"1=1", "' OR '1'='1", "true; DROP TABLE routes", "../../../etc/passwd", `..\secret`, "\x00", "\xff", unknownID} {
		escaped := url.PathEscape(id)
		for _, response := range []*apitest.Response{
			admin.Get("/editor/content/routes/" + escaped),
			admin.Do(http.MethodDelete, "/editor/content/routes/"+escaped, nil),
			admin.Do(http.MethodDelete, "/editor/accounts/"+escaped, nil),
			admin.Post("/editor/history/"+escaped+"/restore", nil),
			admin.Get("/files/" + escaped),
		} {
			response.RequireError(http.StatusNotFound, "not_found", "")
		}
	}
	assert.Len(t, admin.List("/editor/content/routes"), 1)
}

func TestANoticeMustEndAfterItStarts(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	notice := apitest.Fixture("notices").With("startsAt", "2027-07-01T01:00:00Z").With("endsAt", "2027-07-01T08:00:00+08:00")
	admin.Post("/editor/content/notices", notice).RequireError(http.StatusBadRequest, "ends_before_start", "endsAt")
}
