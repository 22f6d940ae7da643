package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ascent/internal/api/apitest"
)

func saveHolidays(admin *apitest.Client, holidays ...apitest.Object) *apitest.Response {
	return admin.Post("/editor/imports/holidays/save", apitest.Object{"holidays": holidays})
}

func TestSavedHolidayImportsFillOnlyMissingNames(t *testing.T) {
	server, admin := apitest.StartWithAdmin(t)
	english, chinese, both := apitest.Text("National Day", ""), apitest.Text("", "國慶日"), apitest.Text("National Day", "國慶日")
	for _, row := range []struct {
		imports  []apitest.Object
		expected apitest.Object
	}{
		{[]apitest.Object{english, chinese}, both},
		{[]apitest.Object{chinese, english}, both},
		{[]apitest.Object{chinese, chinese}, apitest.Text("國慶日", "國慶日")},
		{[]apitest.Object{both, apitest.Text("Other", "其他")}, both},
	} {
		for _, name := range row.imports {
			saveHolidays(admin, apitest.Fixture("holidays").With("name", name)).RequireOK()
		}
		holidays := server.Public.List("/content/holidays")
		require.Len(t, holidays, 1)
		assert.Equal(t, row.expected, holidays[0].Object("name"), row.imports)
		admin.Delete("holidays", holidays[0])
	}
}

func TestSavingAHolidayImportTwiceAddsNothing(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	holiday := apitest.Fixture("holidays")
	assert.Equal(t, 1, saveHolidays(admin, holiday).RequireOK().Int("createdCount"))
	assert.Equal(t, apitest.Object{"createdCount": 0.0, "updatedCount": 0.0, "unchangedCount": 1.0}, saveHolidays(admin, holiday).RequireOK())
}

func TestADateRepeatedInOneImportIsOneHoliday(t *testing.T) {
	server, admin := apitest.StartWithAdmin(t)
	holiday := apitest.Fixture("holidays")

	saveHolidays(admin, holiday.With("name", apitest.Text("National Day", "")), holiday.With("name", apitest.Text("", "國慶日"))).RequireOK()

	holidays := server.Public.List("/content/holidays")
	require.Len(t, holidays, 1)
	assert.Equal(t, apitest.Text("National Day", "國慶日"), holidays[0].Object("name"))
}

func TestAnInvalidHolidayCancelsTheWholeImport(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	holiday := apitest.Fixture("holidays")

	saveHolidays(admin, holiday, holiday.With("date", "1/10/2027")).RequireError(http.StatusBadRequest, "invalid_format", "holidays.1.date")

	assert.Empty(t, admin.List("/editor/content/holidays"))
}
