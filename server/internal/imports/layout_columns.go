package imports

import "slices"

// minContinuationTimeCount keeps one stray time from passing as a column under a merged heading.
const minContinuationTimeCount = 2

// isColumnHeader reports whether candidate heads a table that has a column for each day type.
func isColumnHeader(candidate row) bool {
	return !slices.ContainsFunc(candidate.cells, isTime) && slices.ContainsFunc(candidate.cells, isDayLabel)
}

// dayColumn is the times under one heading.
type dayColumn struct {
	days  daySet
	times []string
}

// readDayColumns reads one or more tables, each of which starts with a column header.
func (t *timetable) readDayColumns(rows []row) {
	var filledColumns []dayColumn
	for len(rows) > 0 {
		header, body := rows[0], rows[1:]
		if end := slices.IndexFunc(body, isColumnHeader); end >= 0 {
			body = body[:end]
		}
		rows = rows[1+len(body):]
		t.checkDirections(header, body)
		for column := 0; column < maxColumnCount; column++ {
			heading := header.getCell(column)
			days, isDayColumn := parseDayTypes(heading)
			if !isDayColumn {
				t.checkOtherColumn(header, body, column)
				continue
			}
			current := dayColumn{days: days, times: t.readColumn(body, column, days)}
			for isContinuation(header, body, column+1) {
				column++
				current.times = append(current.times, t.readColumn(body, column, days)...)
			}
			if slices.ContainsFunc(filledColumns, current.conflictsWith) {
				t.faults.add(header.number, CodeRepeatedDayType, heading)
			}
			if len(current.times) > 0 {
				filledColumns = append(filledColumns, current)
			}
		}
	}
}

// conflictsWith is false for equal times, as under "Sunday" and "Public holiday".
func (c dayColumn) conflictsWith(other dayColumn) bool {
	return c.days&other.days != 0 && len(c.times) > 0 && !slices.Equal(c.times, other.times)
}

// readColumn records and returns the cells of column that hold times.
func (t *timetable) readColumn(body []row, column int, days daySet) []string {
	var times []string
	for index, current := range body {
		cell := current.getCell(column)
		isSubheading := index == 0 && timeHeading.MatchString(foldText(cell))
		if cell != "" && !isSubheading && t.addCell(current.number, days, cell) {
			times = append(times, cell)
		}
	}
	return times
}

// isContinuation reports whether column is under the same merged heading as the one on its left.
// A merged heading fills only its first cell, so the evidence is that column has no heading and
// that the times of the two ascend when read down or across.
func isContinuation(header row, body []row, column int) bool {
	if header.getCell(column) != "" {
		return false
	}
	right := listMinutes(body, column)
	down := append(listMinutes(body, column-1), right...)
	across := listMinutes(body, column-1, column)
	return len(right) >= minContinuationTimeCount && len(down) > len(right) && (isAscending(down) || isAscending(across))
}

// listMinutes returns the valid times in columns, row by row.
func listMinutes(body []row, columns ...int) []int {
	var times []int
	for _, current := range body {
		for _, column := range columns {
			if cell := current.getCell(column); cell != "" {
				if minutes, isValid := parseTime(cell); isValid {
					times = append(times, minutes)
				}
			}
		}
	}
	return times
}

// isAscending reports whether times are the strictly ascending departures of one service day.
func isAscending(times []int) bool {
	shifted := shiftPastMidnight(times)
	return slices.IsSorted(shifted) && len(slices.Compact(shifted)) == len(times)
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
