package imports

import (
	"regexp"
	"slices"
)

// These patterns match folded cells.
var (
	dateHeading    = regexp.MustCompile(`^(?:(?:holiday|start)[ _]?)?dates?\b|^(?:dtstart|start|from)$|^(?:假[期日]|[開开]始)?日期`)
	endDateHeading = regexp.MustCompile(`^(?:end(?:[ _]?date)?|to|until)$|^[結结]束日期`)
	nameHeading    = regexp.MustCompile(`(?:\b|_)(?:names?|holidays?|summary|subject|title|event|festival|english|chinese|en|zh)(?:\b|_)|` +
		`名[稱称]|假[期日]|[節节]日|[中英]文`)
	yearPattern   = regexp.MustCompile(`^\d{4}年?$`)
	letterPattern = regexp.MustCompile(`\pL`)
	// dateCandidateCandidatePattern matches text that has the form of a date, valid or not.
	dateCandidatePattern = regexp.MustCompile(`^\W*\d+\W{1,3}\w|^\d+[年月]|^\d{5}|^[a-z]{3,9}\W+\d{1,2}\b`)
)

// holidayColumns locates the cells of a table. endDate is -1 if there is no such column.
type holidayColumns struct {
	date, endDate int
	// names is empty if no heading says which columns hold names.
	names []int
}

// readTables reads each sheet that has a date column, so a workbook may have one for each year.
func (l *holidayList) readTables(data []byte) error {
	sheets, err := readSheets(data)
	if err != nil {
		return err
	}
	hasRows, hasTable := false, false
	for _, table := range sheets {
		hasRows = hasRows || len(table.rows) > 0
		if columns, body, found := findHolidayColumns(table.rows); found {
			hasTable = true
			for _, current := range body {
				l.addRow(current, columns)
			}
		}
	}
	if hasRows && !hasTable {
		return newError(0, CodeHeaderNotFound, "")
	}
	return nil
}

// findHolidayColumns returns the columns and the rows of the table in rows. Without a header, the
// date column is that of the first date.
func findHolidayColumns(rows []row) (holidayColumns, []row, bool) {
	if index := slices.IndexFunc(rows, isHolidayHeader); index >= 0 {
		header := rows[index]
		columns := holidayColumns{date: header.findColumns(dateHeading)[0], endDate: -1}
		if endColumns := header.findColumns(endDateHeading); len(endColumns) > 0 {
			columns.endDate = endColumns[0]
		}
		columns.names = slices.DeleteFunc(header.findColumns(nameHeading), func(column int) bool { return column == columns.date })
		return columns, rows[index+1:], true
	}
	for _, current := range rows {
		if column := slices.IndexFunc(current.cells, isDate); column >= 0 {
			start := slices.IndexFunc(rows, func(candidate row) bool { return isDateCandidate(candidate.getCell(column)) })
			return holidayColumns{date: column, endDate: -1}, rows[start:], true
		}
	}
	return holidayColumns{}, nil, false
}

func isHolidayHeader(candidate row) bool {
	return len(candidate.findColumns(dateHeading)) > 0 && len(candidate.listFilledCells()) > 1 &&
		!slices.ContainsFunc(candidate.cells, isDate)
}

func isDateCandidate(cell string) bool {
	text := foldText(cell)
	return isDate(cell) || (dateCandidatePattern.MatchString(text) && !yearPattern.MatchString(text))
}

func (l *holidayList) addRow(current row, columns holidayColumns) {
	dateCell := current.getCell(columns.date)
	names := columns.listNames(current)
	isCaption := len(current.listFilledCells()) == 1 && !isDateCandidate(dateCell) && (dateCell != "" || len(names) == 0)
	if isCaption || isHolidayHeader(current) {
		return
	}
	first, isValid := parseDate(dateCell)
	if !isValid {
		l.faults.add(current.number, CodeInvalidDate, dateCell)
		return
	}
	last := first
	if endCell := current.getCell(columns.endDate); endCell != "" {
		if last, isValid = parseDate(endCell); !isValid {
			l.faults.add(current.number, CodeInvalidDate, endCell)
			return
		}
	}
	l.addDays(current.number, first, last, names)
}

// listNames returns the cells of current that may be names, which numbers and weekdays are not.
func (c holidayColumns) listNames(current row) []string {
	var names []string
	for column, cell := range current.cells {
		if column == c.date || column == c.endDate || !letterPattern.MatchString(cell) {
			continue
		}
		if slices.Contains(c.names, column) || (len(c.names) == 0 && !isWeekdayName(cell)) {
			names = append(names, cell)
		}
	}
	return names
}

func isWeekdayName(cell string) bool {
	days, found := parseDays(foldText(cell))
	return found && days&holiday == 0
}
