package imports

import "slices"

// isColumnHeader reports whether candidate heads a table that has a column for each day type.
func isColumnHeader(candidate row) bool {
	return !slices.ContainsFunc(candidate.cells, isTime) && slices.ContainsFunc(candidate.cells, isDayLabel)
}

// readDayColumns reads one or more tables, each of which starts with a column header.
func (t *timetable) readDayColumns(rows []row) {
	var filledDays daySet
	for len(rows) > 0 {
		header, body := rows[0], rows[1:]
		if end := slices.IndexFunc(body, isColumnHeader); end >= 0 {
			body = body[:end]
		}
		rows = rows[1+len(body):]
		t.checkDirections(header, body)
		for column := range maxColumnCount {
			days, isDayColumn := parseDayTypes(header.getCell(column))
			if !isDayColumn {
				t.checkOtherColumn(header, body, column)
			} else if t.readColumn(body, column, days) {
				if filledDays&days != 0 {
					t.faults.add(header.number, CodeRepeatedDayType, header.cells[column])
				}
				filledDays |= days
			}
		}
	}
}

// readColumn records the times in column, and reports whether it has any.
func (t *timetable) readColumn(body []row, column int, days daySet) bool {
	hasTimes := false
	for index, current := range body {
		cell := current.getCell(column)
		isSubheading := index == 0 && timeHeading.MatchString(foldText(cell))
		if cell != "" && !isSubheading && t.addCell(current.number, days, cell) {
			hasTimes = true
		}
	}
	return hasTimes
}

// checkOtherColumn reports times under a heading that is no day type, which would otherwise be lost.
func (t *timetable) checkOtherColumn(header row, body []row, column int) {
	heading := header.getCell(column)
	index := slices.IndexFunc(body, func(current row) bool { return isTime(current.getCell(column)) })
	switch {
	case index < 0 || ignoredHeading.MatchString(foldText(heading)):
	case heading == "":
		t.faults.add(body[index].number, CodeMissingDayType, body[index].cells[column])
	default:
		t.faults.add(header.number, CodeUnknownDayType, heading)
	}
}
