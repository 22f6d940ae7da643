package imports

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
)

// fault is an Error without its message.
type fault struct {
	row   int
	code  Code
	value string
}

func listFaults(errors []Error) []fault {
	var faults []fault
	for _, item := range errors {
		faults = append(faults, fault{item.Row, item.Code, item.Value})
	}
	return faults
}

// summarizeTimetable parses a valid file into text such as "weekday 08:00 08:30 saturday 09:00".
func summarizeTimetable(t *testing.T, data []byte) string {
	t.Helper()
	preview, err := ParseTimetable(data)
	require.NoError(t, err)
	require.Empty(t, preview.Errors)
	var parts []string
	for index, departure := range preview.Departures {
		if index == 0 || departure.DayType != preview.Departures[index-1].DayType {
			parts = append(parts, departure.DayType)
		}
		parts = append(parts, departure.Time)
	}
	return strings.Join(parts, " ")
}

func listTimetableFaults(t *testing.T, data []byte) []fault {
	t.Helper()
	preview, err := ParseTimetable(data)
	require.NoError(t, err)
	require.Empty(t, preview.Departures)
	return listFaults(preview.Errors)
}

// summarizeHolidays parses a valid file into lines such as "2027-04-05 Ching Ming|清明節".
func summarizeHolidays(t *testing.T, data []byte) []string {
	t.Helper()
	preview, err := ParseHolidays(data)
	require.NoError(t, err)
	require.Empty(t, preview.Errors)
	var lines []string
	for _, holiday := range preview.Holidays {
		lines = append(lines, holiday.Date+" "+holiday.Name.En+"|"+holiday.Name.Zh)
	}
	return lines
}

func listHolidayFaults(t *testing.T, data []byte) []fault {
	t.Helper()
	preview, err := ParseHolidays(data)
	require.NoError(t, err)
	require.Empty(t, preview.Holidays)
	return listFaults(preview.Errors)
}

const firstSheet = "Sheet1"

// newWorkbook returns a workbook whose first sheet holds rows.
func newWorkbook(t testing.TB, rows ...[]any) *excelize.File {
	t.Helper()
	file := excelize.NewFile()
	addSheet(t, file, firstSheet, rows...)
	return file
}

func addSheet(t testing.TB, file *excelize.File, name string, rows ...[]any) {
	t.Helper()
	_, err := file.NewSheet(name)
	require.NoError(t, err)
	for index, cells := range rows {
		firstCell, err := excelize.CoordinatesToCellName(1, index+1)
		require.NoError(t, err)
		require.NoError(t, file.SetSheetRow(name, firstCell, &cells))
	}
}

func setStyle(t testing.TB, file *excelize.File, cell string, style excelize.Style) {
	t.Helper()
	styleID, err := file.NewStyle(&style)
	require.NoError(t, err)
	require.NoError(t, file.SetCellStyle(firstSheet, cell, cell, styleID))
}

func encodeWorkbook(t testing.TB, file *excelize.File) []byte {
	t.Helper()
	buffer, err := file.WriteToBuffer()
	require.NoError(t, err)
	return buffer.Bytes()
}
