package imports

import (
	"bytes"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// row is a row of a table that is not blank.
type row struct {
	number int
	cells  []string
}

// sheet is a worksheet, or the one table of a text file.
type sheet struct {
	name string
	rows []row
	// cellCount includes the cells of the earlier sheets of the file.
	cellCount int
}

// zeroWidthJoiner is invisible but part of an emoji.
const zeroWidthJoiner = '\u200D'

// legacyOfficeSignature starts an .xls file and a password-protected .xlsx file.
var legacyOfficeSignature = []byte{0xD0, 0xCF, 0x11, 0xE0}

// readSheets reads an .xlsx workbook or delimited text.
func readSheets(data []byte) ([]sheet, error) {
	switch contentType := http.DetectContentType(data); {
	case contentType == "application/zip":
		return readWorkbook(data)
	case contentType == "application/pdf", contentType == "image/png", contentType == "image/jpeg",
		bytes.HasPrefix(data, legacyOfficeSignature):
		return nil, newError(0, CodeUnsupportedFormat, "")
	default:
		table, err := readDelimitedText(data)
		return []sheet{table}, err
	}
}

// addRow cleans cells and appends them to s, unless all are blank.
func (s *sheet) addRow(number int, cells []string) error {
	for index, cell := range cells {
		cells[index] = cleanText(cell)
	}
	for len(cells) > 0 && cells[len(cells)-1] == "" {
		cells = cells[:len(cells)-1]
	}
	if len(cells) == 0 {
		return nil
	}
	s.cellCount += len(cells)
	if len(cells) > maxColumnCount || len(s.rows) == maxRowCount || s.cellCount > maxCellCount {
		return newError(0, CodeTableTooLarge, "")
	}
	s.rows = append(s.rows, row{number: number, cells: slices.Clone(cells)})
	return nil
}

// getCell returns the cell in column, or "" if r has no such column.
func (r row) getCell(column int) string {
	if column < 0 || column >= len(r.cells) {
		return ""
	}
	return r.cells[column]
}

// listFilledCells returns the cells that are not blank.
func (r row) listFilledCells() []string {
	return slices.DeleteFunc(slices.Clone(r.cells), func(cell string) bool { return cell == "" })
}

// findColumns returns the indexes of the cells that match heading once folded.
func (r row) findColumns(heading *regexp.Regexp) []int {
	var columns []int
	for column, cell := range r.cells {
		if heading.MatchString(foldText(cell)) {
			columns = append(columns, column)
		}
	}
	return columns
}

// cleanText collapses white space, and drops control and zero-width characters.
func cleanText(text string) string {
	visible := strings.Map(func(character rune) rune {
		if !unicode.IsSpace(character) && character != zeroWidthJoiner && unicode.In(character, unicode.Cc, unicode.Cf) {
			return -1
		}
		return character
	}, text)
	return strings.Join(strings.Fields(visible), " ")
}

// foldText returns text in lower case and half width, with one kind of dash.
func foldText(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Dash, character) {
			return '-'
		}
		return unicode.ToLower(character)
	}, norm.NFKC.String(text))
}
