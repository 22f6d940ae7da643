package imports

import (
	"archive/zip"
	"bytes"
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
)

func newCustomStyle(format string) excelize.Style {
	return excelize.Style{CustomNumFmt: &format}
}

func TestTimeCellIsReadInEveryTimeFormat(t *testing.T) {
	styles := map[string]excelize.Style{}
	for _, formatID := range []int{18, 19, 20, 21, 22, 32, 33, 34, 35, 45, 46, 55, 56} {
		styles[fmt.Sprint("built-in ", formatID)] = excelize.Style{NumFmt: formatID}
	}
	for _, format := range []string{"hh:mm", "[h]:mm", "hhmm", "h.mm", `h"時"mm"分"`, `[$-F400]h:mm:ss\ AM/PM`, `[$-C04]上午/下午hh:mm;@`} {
		styles[format] = newCustomStyle(format)
	}
	for name, style := range styles {
		t.Run(name, func(t *testing.T) {
			file := newWorkbook(t, []any{"Weekday"}, []any{0.35416666}, []any{0.5}, []any{1.0208333333333333})
			for _, cell := range []string{"A2", "A3", "A4"} {
				setStyle(t, file, cell, style)
			}

			assert.Equal(t, "weekday 08:30 12:00 24:30", summarizeTimetable(t, encodeWorkbook(t, file)))
		})
	}
}

func TestPlainNumberIsReadAsClockDigits(t *testing.T) {
	for name, scenario := range map[string]struct {
		value float64
		style excelize.Style
	}{
		"8.3":             {8.3, excelize.Style{}},
		"8.3 shown 8.30":  {8.3, newCustomStyle("0.00")},
		"830":             {830, excelize.Style{}},
		"830 shown 0830":  {830, newCustomStyle("0000")},
		"830 shown 08:30": {830, newCustomStyle(`00":"00`)},
	} {
		t.Run(name, func(t *testing.T) {
			file := newWorkbook(t, []any{"Weekday"}, []any{scenario.value})
			setStyle(t, file, "A2", scenario.style)

			assert.Equal(t, "weekday 08:30", summarizeTimetable(t, encodeWorkbook(t, file)))
		})
	}
}

func TestDateCellIsReadInBothDateSystems(t *testing.T) {
	for serial, isDate1904 := range map[int]bool{46482: false, 45020: true} {
		file := newWorkbook(t, []any{"Date", "Name"}, []any{serial, "Ching Ming"})
		setStyle(t, file, "A2", excelize.Style{NumFmt: 14})
		require.NoError(t, file.SetWorkbookProps(&excelize.WorkbookPropsOptions{Date1904: &isDate1904}))

		assert.Equal(t, []string{"2027-04-05 Ching Ming|"}, summarizeHolidays(t, encodeWorkbook(t, file)))
	}
}

func TestTimetableIsFoundAfterCoverSheet(t *testing.T) {
	file := newWorkbook(t, []any{"Shuttle bus"})
	addSheet(t, file, "Times", []any{"Saturday"}, []any{"09:00"})

	assert.Equal(t, "saturday 09:00", summarizeTimetable(t, encodeWorkbook(t, file)))
}

func newTwoTimetableWorkbook(t *testing.T) *excelize.File {
	t.Helper()
	file := newWorkbook(t, []any{"Saturday"}, []any{"09:00"})
	addSheet(t, file, "Return", []any{"Saturday"}, []any{"09:20"})
	return file
}

func TestTwoTimetableSheetsAreAmbiguous(t *testing.T) {
	actual := listTimetableFaults(t, encodeWorkbook(t, newTwoTimetableWorkbook(t)))

	assert.Equal(t, []fault{{0, CodeMultipleSheets, "Sheet1 / Return"}}, actual)
}

func TestHiddenSheetIsIgnored(t *testing.T) {
	file := newTwoTimetableWorkbook(t)
	require.NoError(t, file.SetSheetVisible("Return", false))

	assert.Equal(t, "saturday 09:00", summarizeTimetable(t, encodeWorkbook(t, file)))
}

func TestHolidaysAreReadFromEverySheet(t *testing.T) {
	file := newWorkbook(t, []any{"Date", "Name"}, []any{"1/1/2027", "New Year"})
	addSheet(t, file, "2028", []any{"Date", "Name"}, []any{"1/1/2028", "New Year"})

	assert.Equal(t, []string{"2027-01-01 New Year|", "2028-01-01 New Year|"}, summarizeHolidays(t, encodeWorkbook(t, file)))
}

func TestWorkbookFaultNamesSpreadsheetRow(t *testing.T) {
	file := newWorkbook(t, nil, []any{"Weekday"}, nil, []any{"08:75"})

	assert.Equal(t, []fault{{4, CodeInvalidTime, "08:75"}}, listTimetableFaults(t, encodeWorkbook(t, file)))
}

func TestValueInLastColumnIsRefused(t *testing.T) {
	file := newWorkbook(t, []any{"Weekday"})
	require.NoError(t, file.SetCellValue(firstSheet, "XFD2", "08:00"))

	assert.Equal(t, []fault{{0, CodeTableTooLarge, ""}}, listTimetableFaults(t, encodeWorkbook(t, file)))
}

func TestTruncatedWorkbookIsDamaged(t *testing.T) {
	data := readFixture(t, "time-cells.xlsx")

	assert.Equal(t, []fault{{0, CodeDamagedFile, ""}}, listTimetableFaults(t, data[:len(data)/2]))
}

func TestOtherArchiveIsUnsupported(t *testing.T) {
	var data bytes.Buffer
	archive := zip.NewWriter(&data)
	_, err := archive.Create("word/document.xml")
	require.NoError(t, err)
	require.NoError(t, archive.Close())

	assert.Equal(t, []fault{{0, CodeUnsupportedFormat, ""}}, listTimetableFaults(t, data.Bytes()))
}
