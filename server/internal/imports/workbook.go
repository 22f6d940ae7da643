package imports

import (
	"archive/zip"
	"bytes"
	"cmp"
	"errors"
	"math"
	"strconv"
	"time"

	"github.com/xuri/excelize/v2"
)

const (
	// A number that is formatted as a time or a date is a count of days. Times stay below two days,
	// and dates since 1954 are above minDateSerial.
	maxTimeSerial = 2
	minDateSerial = 20000
	// significantDigits hides the binary rounding in a stored 8.3000000000000007.
	significantDigits = 12
	// maxRoundingError is how far a plain number format moves a number.
	maxRoundingError = 0.5
)

// workbook reads cells through excelize's row stream only. Its other readers pad a sheet to its
// farthest cell, which turns a file of kilobytes into gigabytes.
type workbook struct {
	file       *excelize.File
	isDate1904 bool
}

// readWorkbook returns the visible sheets of an .xlsx file.
func readWorkbook(data []byte) (sheets []sheet, err error) {
	if err := checkArchive(data); err != nil {
		return nil, err
	}
	defer func() {
		// excelize panics on some malformed parts.
		_, isFileError := errors.AsType[Error](err)
		if recover() != nil || (err != nil && !isFileError) {
			sheets, err = nil, newError(0, CodeDamagedFile, "")
		}
	}()
	file, err := excelize.OpenReader(bytes.NewReader(data), excelize.Options{
		UnzipSizeLimit:    MaxUnzippedBytes,
		UnzipXMLSizeLimit: MaxUnzippedBytes,
		// Without a culture, excelize ignores the built-in formats of Chinese Excel.
		CultureInfo: excelize.CultureNameZhTW,
	})
	if err != nil {
		return nil, err
	}
	defer file.Close()
	properties, err := file.GetWorkbookProps()
	if err != nil {
		return nil, err
	}
	return workbook{file: file, isDate1904: properties.Date1904 != nil && *properties.Date1904}.readVisibleSheets()
}

// checkArchive refuses a zip file that is too large once unzipped, or that is not a workbook.
func checkArchive(data []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(data), int64(len(data)))
	if err != nil {
		return newError(0, CodeDamagedFile, "")
	}
	var unzippedBytes uint64
	hasWorkbook := false
	for _, file := range archive.File {
		unzippedBytes += min(file.UncompressedSize64, MaxUnzippedBytes+1)
		hasWorkbook = hasWorkbook || file.Name == "xl/workbook.xml"
	}
	if unzippedBytes > MaxUnzippedBytes {
		return ErrUnzippedTooLarge
	}
	if !hasWorkbook {
		return newError(0, CodeUnsupportedFormat, "")
	}
	return nil
}

func (w workbook) readVisibleSheets() ([]sheet, error) {
	var sheets []sheet
	cellCount := 0
	for _, name := range w.file.GetSheetList() {
		if isVisible, _ := w.file.GetSheetVisible(name); !isVisible {
			continue
		}
		table, err := w.readSheet(name, cellCount)
		if err != nil {
			return nil, err
		}
		sheets, cellCount = append(sheets, table), table.cellCount
	}
	return sheets, nil
}

// readSheet streams the sheet twice in step, for each cell's stored value and its displayed text.
func (w workbook) readSheet(name string, earlierCellCount int) (sheet, error) {
	storedRows, storedErr := w.file.Rows(name)
	displayedRows, displayedErr := w.file.Rows(name)
	if err := cmp.Or(storedErr, displayedErr); err != nil {
		return sheet{}, err
	}
	defer storedRows.Close()
	defer displayedRows.Close()

	table := sheet{name: name, cellCount: earlierCellCount}
	for number := 1; storedRows.Next() && displayedRows.Next(); number++ {
		cells, storedErr := storedRows.Columns(excelize.Options{RawCellValue: true})
		if len(cells) > maxColumnCount {
			return sheet{}, newError(0, CodeTableTooLarge, "")
		}
		displayed, displayedErr := displayedRows.Columns()
		if err := cmp.Or(storedErr, displayedErr); err != nil {
			return sheet{}, err
		}
		for column := range min(len(cells), len(displayed)) {
			cells[column] = w.formatCell(cells[column], displayed[column])
		}
		if err := table.addRow(number, cells); err != nil {
			return sheet{}, err
		}
	}
	return table, storedRows.Error()
}

// formatCell returns a cell as unambiguous text. The displayed text only tells whether a number
// is a time or a date, because excelize writes dates month first and truncates seconds.
func (w workbook) formatCell(stored, displayed string) string {
	number, err := strconv.ParseFloat(stored, 64)
	if err != nil || stored == displayed {
		return stored
	}
	if displayedNumber, err := strconv.ParseFloat(displayed, 64); err == nil && math.Abs(displayedNumber-number) <= maxRoundingError {
		return strconv.FormatFloat(number, 'g', significantDigits, 64)
	}
	if number >= 0 && number < maxTimeSerial {
		return formatMinutes(int(math.Round(number * minutesPerDay)))
	}
	if date, err := excelize.ExcelDateToTime(number, w.isDate1904); err == nil && number >= minDateSerial {
		if number == math.Trunc(number) {
			return date.Format(time.DateOnly)
		}
		return date.Round(time.Minute).Format("2006-01-02 15:04")
	}
	return displayed
}
