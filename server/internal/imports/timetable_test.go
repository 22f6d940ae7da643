package imports

import (
	"fmt"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const fixtureDirectory = "testdata/timetables"

func readFixture(t testing.TB, name string) []byte {
	t.Helper()
	data, err := os.ReadFile(filepath.Join(fixtureDirectory, name))
	require.NoError(t, err)
	return data
}

func TestEachFormOfOneTimetableGivesSameDepartures(t *testing.T) {
	const expected = "weekday 08:00 08:30 18:15 23:45 24:30 saturday 09:00 13:30 sunday_holiday 10:00"
	for _, name := range []string{
		"clean.csv", "semicolon-title-bom.csv", "pasted-chinese.txt", "excel-unicode-text.txt", "time-cells.xlsx", "one-row-a-departure.csv",
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, expected, summarizeTimetable(t, readFixture(t, name)))
		})
	}
}

func TestInvalidTimeNamesRowAndValue(t *testing.T) {
	assert.Equal(t, []fault{{3, CodeInvalidTime, "08:75"}}, listTimetableFaults(t, readFixture(t, "invalid-time.csv")))
}

func TestTimetableLayouts(t *testing.T) {
	const expected = "weekday 08:00 12:00 saturday 09:00"
	for name, text := range map[string]string{
		"spaces after commas and dashes": "Weekday, Saturday, Sunday\n8.00, 9.00, -\nnoon, —, No service\n",
		"carriage returns":               "Weekday,Saturday\r08:00,09:00\r12:00\r",
		"trip numbers and remarks":       "Trip,Weekday,Saturday,Remark\n101,08:00,09:00,\n102,12:00,,via Austin\n",
		"subheadings":                    "Weekday,Saturday\nTime,Time\n08:00,09:00\n12:00,\n",
		"title that is a day type":       "Weekday timetable\nWeekday,Saturday\n08:00,09:00\n12:00,\n",
		"title with a quotation mark":    "Route \"A\"\nWeekday\tSaturday\n08:00\t09:00\n12:00\t\n",
		"footnote":                       "Weekday,Saturday\n08:00*,09:00\n12:00,\n* Subject to traffic, please be early\n",
		"footnote with minutes":          "Weekday,Saturday\n08:00,09:00\n12:00,\nPlease arrive 5 minutes early\n請於開車前5分鐘到達\n",
		"footnote with a revision time":  "Weekday,Saturday\n08:00,09:00\n12:00,\nLast updated 11 Jan 2027 10:30\n",
		"stacked tables":                 "Weekday\n08:00\n12:00\n\nSaturday\n09:00\n",
		"a row for each day type":        "Weekday,08:00,12:00\nSaturday,09:00\n",
		"several times in a cell":        "Day\tTimes\nWeekday\t08:00, 12:00\nSaturday\t09:00\n",
		"list without a header":          "Weekday,08:00\nWeekday,12:00\nSaturday,09:00\n",
		"list with merged day cells":     "Time,Day type\n08:00,Weekday\n12:00,\n09:00,Saturday\n",
		"list with arrival times":        "Day,Departure,Arrival time\nWeekday,08:00,08:20\nWeekday,12:00,12:20\nSaturday,09:00,09:20\n",
		"dotted times without zeros":     "Weekday,Saturday\n8,9.00\n12,\n",
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, expected, summarizeTimetable(t, []byte(text)))
		})
	}
}

func TestEarlyTimeStartsServiceDayUnlessItFollowsLaterTime(t *testing.T) {
	actual := summarizeTimetable(t, []byte("Weekday,Saturday\n00:30,23:00\n01:30,03:59\n23:00,04:00\n"))

	assert.Equal(t, "weekday 00:30 01:30 23:00 saturday 04:00 23:00 27:59", actual)
}

func TestTwelveAMIsNoonOnlyBetweenMorningAndAfternoon(t *testing.T) {
	for times, expected := range map[string]string{
		"11:30 a.m.\n12:30 a.m.\n1:30 p.m.":  "11:30 12:30 13:30",
		"11:30 am\n12:00 am\n12:30 am\n1 pm": "11:30 12:00 12:30 13:00",
		"上午11:30\n上午12:30\n下午1:30":           "11:30 12:30 13:30",
		"11:30 p.m.\n12:30 a.m.":             "23:30 24:30",
		"11:30 a.m.\n12:30 a.m.":             "11:30 24:30",
		"12:30 a.m.\n1:30 p.m.":              "00:30 13:30",
		"11:30\n00:30\n13:30":                "11:30 13:30 24:30",
	} {
		assert.Equal(t, "weekday "+expected, summarizeTimetable(t, []byte("Weekday\n"+times)), times)
	}
}

func TestMergedHeadingCoversItsColumns(t *testing.T) {
	for name, text := range map[string]string{
		"read across": "Weekday,,,Saturday\n07:00,07:30,08:00,09:00\n18:00,23:30,00:30,\n",
		"read down":   "Weekday,,,Saturday\n07:00,08:00,23:30,09:00\n07:30,18:00,00:30,\n",
	} {
		assert.Equal(t, "weekday 07:00 07:30 08:00 18:00 23:30 24:30 saturday 09:00", summarizeTimetable(t, []byte(text)), name)
	}
}

func TestSundayAndHolidayColumnsWithEqualTimesAreOneDayType(t *testing.T) {
	assert.Equal(t, "sunday_holiday 10:00", summarizeTimetable(t, []byte("Sunday,Public holiday\n10:00,10:00\n")))
}

func TestBareNumberAmongFourDigitTimesIsMinutes(t *testing.T) {
	assert.Equal(t, "weekday 08:00 23:45 24:15", summarizeTimetable(t, []byte("Weekday\n800\n2345\n15\n")))
}

func TestPastedColumnKeepsCommaInHeading(t *testing.T) {
	actual := summarizeTimetable(t, []byte("Saturdays, Sundays and public holidays\n09:00\n"))

	assert.Equal(t, "saturday 09:00 sunday_holiday 09:00", actual)
}

const oneDirection = `Direction,Service Date,Service Hour,Remark
Tower to Pier,Mondays to Saturdays except public holidays,7:10 a.m.,1
Tower to Pier,Sundays and public holidays,9:40 p.m..,
`

func TestLabelForSeveralDaysFillsEachDayType(t *testing.T) {
	assert.Equal(t, "weekday 07:10 saturday 07:10 sunday_holiday 21:40", summarizeTimetable(t, []byte(oneDirection)))
}

func TestTimetableFaults(t *testing.T) {
	for name, scenario := range map[string]struct {
		text     string
		expected fault
	}{
		"two directions":            {oneDirection + "Pier to Tower,Sundays,8:00 a.m.,\n", fault{0, CodeMultipleDirections, "Tower to Pier / Pier to Tower"}},
		"two directions in Chinese": {"方向,服務日子,服務時段\n往中環,平日,8:00\n往大廈,平日,8:20\n", fault{0, CodeMultipleDirections, "往中環 / 往大廈"}},
		"two time columns":          {"Day,Depart tower,Depart pier\nWeekday,08:00,08:20\n", fault{1, CodeMultipleDirections, "Depart tower / Depart pier"}},
		"two columns for a day":     {"Mon-Sat,Saturday\n08:00,08:20\n", fault{1, CodeRepeatedDayType, "Saturday"}},
		"two tables for a day":      {"Weekday\n08:00\nWeekday\n08:20\n", fault{3, CodeRepeatedDayType, "Weekday"}},
		"two rows for a day":        {"Weekday,08:00,09:00\nWeekday,08:20,09:20\n", fault{2, CodeRepeatedDayType, "Weekday"}},
		"part of the week":          {"Mon-Thu,Saturday\n08:00,09:00\n", fault{1, CodeUnknownDayType, "Mon-Thu"}},
		"misspelt day in a list":    {"Day,Time\n\nWeekdya,08:00\n", fault{3, CodeUnknownDayType, "Weekdya"}},
		"column with no heading":    {"Weekday,\n08:00,09:00\n", fault{2, CodeMissingDayType, "09:00"}},
		"time above the header":     {"07:30\nWeekday\n08:00\n", fault{1, CodeMissingDayType, "07:30"}},
		"headway in the last row":   {"Weekday\n08:00\nthen every 15 minutes\n", fault{3, CodeInvalidTime, "then every 15 minutes"}},
		"headway in Chinese":        {"平日\n08:00\n約15分鐘一班\n", fault{3, CodeInvalidTime, "約15分鐘一班"}},
		"last time in numerals":     {"平日\n08:00\n八時半\n", fault{3, CodeInvalidTime, "八時半"}},
		"forgotten heading":         {"Weekday,\n08:00,09:00\n08:30,13:30\n18:15,\n", fault{2, CodeMissingDayType, "09:00"}},
		"ambiguous bare number":     {"Weekday\n08:00\n15\n", fault{3, CodeInvalidTime, "15"}},
		"unclosed quotation mark":   {"Day,Time,Remark\nWeekday,08:00,\"first\nWeekday,09:00,\n", fault{2, CodeDamagedFile, ""}},
		"no header":                 {"08:00\n09:00\n", fault{0, CodeHeaderNotFound, ""}},
		"header only":               {"Weekday,Saturday\n", fault{0, CodeNoDepartures, ""}},
		"empty":                     {"", fault{0, CodeNoDepartures, ""}},
		"Big5":                      {"\xa5\xad\xa4\xe9\n08:00\n", fault{0, CodeInvalidEncoding, ""}},
		"PDF":                       {"%PDF-1.7\n", fault{0, CodeUnsupportedFormat, ""}},
		"xls":                       {"\xd0\xcf\x11\xe0\xa1\xb1", fault{0, CodeUnsupportedFormat, ""}},
		"too many rows":             {"Weekday\n" + strings.Repeat("08:00\n", maxRowCount), fault{0, CodeTableTooLarge, ""}},
		"too many cells":            {strings.Repeat(strings.Repeat("x,", maxColumnCount)+"\n", maxCellCount/maxColumnCount+1), fault{0, CodeTableTooLarge, ""}},
		"too many columns":          {"Weekday" + strings.Repeat(",08:00", maxColumnCount), fault{0, CodeTableTooLarge, ""}},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, []fault{scenario.expected}, listTimetableFaults(t, []byte(scenario.text)))
		})
	}
}

func buildDailyTimetable(timeCount int) []byte {
	text := []byte("Daily\n")
	for minutes := range timeCount {
		text = fmt.Appendln(text, formatMinutes(minutes))
	}
	return text
}

func TestDepartureLimit(t *testing.T) {
	timeCount := maxDepartureCount / len(dayTypes)

	preview, err := ParseTimetable(buildDailyTimetable(timeCount))

	require.NoError(t, err)
	assert.Len(t, preview.Departures, maxDepartureCount)
	assert.Equal(t, []fault{{0, CodeTooManyDepartures, "1500"}}, listTimetableFaults(t, buildDailyTimetable(timeCount+1)))
}

func TestErrorCountIsLimited(t *testing.T) {
	text := "Weekday\n" + strings.Repeat("08:75\n", 2*maxErrorCount)

	assert.Len(t, listTimetableFaults(t, []byte(text)), maxErrorCount)
}
