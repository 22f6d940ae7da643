package imports

import (
	"encoding/csv"
	"errors"
	"io"
	"slices"
	"strings"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// delimiters are in order of preference: a tab is never part of a cell, and a comma often is.
var delimiters = []rune{'\t', ';', '|', ',', '，'}

var lineEndReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

// decodeText returns data as UTF-8. UTF-16 needs its byte-order mark.
func decodeText(data []byte) (string, error) {
	text, _, err := transform.String(unicode.BOMOverride(encoding.UTF8Validator), string(data))
	if err != nil || strings.ContainsAny(text, "\x00\uFFFD") {
		return "", newError(0, CodeInvalidEncoding, "")
	}
	return text, nil
}

// readDelimitedText reads CSV, or cells pasted from a spreadsheet.
func readDelimitedText(data []byte) (sheet, error) {
	text, err := decodeText(data)
	if err != nil {
		return sheet{}, err
	}
	text = lineEndReplacer.Replace(text)
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = chooseDelimiter(text)
	reader.FieldsPerRecord = -1
	reader.TrimLeadingSpace = reader.Comma != '\t'
	// A spreadsheet does not quote a copied cell that has a quotation mark inside it.
	reader.LazyQuotes = true
	hasUnpairedQuote := strings.Count(text, `"`)%2 == 1
	hasUnterminatedQuote := func(cell string) bool {
		return strings.Contains(cell, "\n") && (hasUnpairedQuote || strings.Contains(cell, `"`))
	}

	var table sheet
	for {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return table, nil
		}
		if err != nil {
			return sheet{}, newError(0, CodeDamagedFile, "")
		}
		line, _ := reader.FieldPos(0)
		if slices.ContainsFunc(cells, hasUnterminatedQuote) {
			return sheet{}, newError(line, CodeDamagedFile, "")
		}
		if err := table.addRow(line, cells); err != nil {
			return sheet{}, err
		}
	}
}

// chooseDelimiter returns the delimiter that occurs on most lines of text.
func chooseDelimiter(text string) rune {
	best, bestLineCount := delimiters[0], 0
	for _, delimiter := range delimiters {
		lineCount := 0
		for line := range strings.Lines(text) {
			if strings.ContainsRune(line, delimiter) {
				lineCount++
			}
		}
		if lineCount > bestLineCount {
			best, bestLineCount = delimiter, lineCount
		}
	}
	// One pasted column may be headed "Saturdays, Sundays and public holidays".
	firstLine, rest, _ := strings.Cut(strings.TrimSpace(text), "\n")
	if bestLineCount == 1 && rest != "" && strings.Contains(firstLine, ", ") && isDayLabel(firstLine) {
		return delimiters[0]
	}
	return best
}
