package imports

import (
	"regexp"
	"slices"
	"strings"
)

// These patterns match folded cells.
var (
	dayHeading = regexp.MustCompile(`^(?:(?:service|operating|type of)[ _]?)?(?:days?|dates?)(?:[ _]?(?:types?|of (?:the )?week))?\b|` +
		`^(?:服[務务]|[運运]作|[營营][運运])?(?:日子|日期|日|星期)(?:[類类][別别型])?(?:$|[ (/])`)
	timeHeading = regexp.MustCompile(`^(?:(?:service|departure|dep\.?|start)[ _]?)?(?:times?|hours?)\b|^(?:departures?|departs?|dep)\b|` +
		`^(?:服[務务]|[開开][出車车]|出[發发]|班次)?[時时][間间段刻](?:$|[ (/])`)
	directionHeading = regexp.MustCompile(`^(?:direction|bound|route|line|from|to|origin|destination|stop|pick-?up)\b|` +
		`^(?:方向|路[線綫线]|航[線綫线]|起[點点]|[終终][點点]|目的地|上[車车]|[車车]站|由|往)`)
	// ignoredHeading names a column whose numbers are not departures.
	ignoredHeading = regexp.MustCompile(`^(?:(?:remarks?|notes?|comments?|no|number|id|trip|run|bus|vehicle|arrival|arrives?|fare)\b|#|` +
		`[備备][註注]|[編编序][號号]|班次$|到[達达])`)

	noServicePattern = regexp.MustCompile(`^(?:[-/\\x×.]*|n/?a|n\.a\.?|nil|none|no service|不[設设]服[務务]|不[適适]用|停[駛驶]|[無无](?:班次|服[務务])?)$`)
	// A note has words in it and says nothing about departures.
	wordPattern          = regexp.MustCompile(`[a-z]{3}|\p{Han}{2}`)
	clockTextPattern     = regexp.MustCompile(`\d:\d\d`)
	departureHintPattern = regexp.MustCompile(`\d:\d|[\d一兩二三四五六七八九十][时時點点]|\d\.\d\d\b|^\d{3}|\d ?[ap]\.?m\b|\b(?:noon|midnight)\b|午`)
	headwayPattern       = regexp.MustCompile(`\b(?:every|hourly|headway|intervals?|frequency)\b|每|一班|^[\d -]+(?:min|分)`)
	revisionPattern      = regexp.MustCompile(`\b(?:updated|revised|printed|effective)\b|更新|修[訂订]|生效`)
)

// readTimetable chooses the layout of rows by their first header, and reads them.
func readTimetable(rows []row) *timetable {
	table := &timetable{}
	rows = dropFootnotes(rows)
	start, read := findLayout(rows)
	if start < 0 {
		if len(rows) > 0 {
			table.faults.add(0, CodeHeaderNotFound, "")
		}
		return table
	}
	for _, title := range rows[:start] {
		for _, cell := range title.cells {
			if clockTextPattern.MatchString(cell) && isTime(cell) {
				table.faults.add(title.number, CodeMissingDayType, cell)
			}
		}
	}
	read(table, rows[start:])
	return table
}

// findLayout returns the index of the first row of the table, or -1, and the reader for it.
func findLayout(rows []row) (int, func(*timetable, []row)) {
	if start := slices.IndexFunc(rows, isListHeader); start >= 0 {
		return start, (*timetable).readList
	}
	start := slices.IndexFunc(rows, func(candidate row) bool { return isColumnHeader(candidate) || isDayRow(candidate) })
	if start >= 0 && isDayRow(rows[start]) {
		return start, (*timetable).readDayRows
	}
	return start, (*timetable).readDayColumns
}

// dropFootnotes removes the notes below a table, such as "Subject to traffic conditions".
func dropFootnotes(rows []row) []row {
	for len(rows) > 1 && isNote(rows[len(rows)-1]) {
		rows = rows[:len(rows)-1]
	}
	return rows
}

func isNote(candidate row) bool {
	text := foldText(strings.Join(candidate.cells, " "))
	isSentence := len(candidate.listFilledCells()) == 1 || !strings.ContainsAny(text, "0123456789")
	hasTime := departureHintPattern.MatchString(text) && !revisionPattern.MatchString(text)
	return isSentence && wordPattern.MatchString(text) && !hasTime && !headwayPattern.MatchString(text) &&
		!slices.ContainsFunc(candidate.cells, isDayLabel)
}

// addCell records each of the times that cell lists, and reports whether it has any.
func (t *timetable) addCell(rowNumber int, days daySet, cell string) bool {
	countBefore := len(t.cells)
	for text := range strings.FieldsFuncSeq(cell, isTimeSeparator) {
		if text = strings.TrimSpace(text); len(t.cells) <= maxTimeCellCount && !isNoService(text) {
			t.cells = append(t.cells, timeCell{rowNumber: rowNumber, days: days, text: text})
		}
	}
	return len(t.cells) > countBefore
}

func isTimeSeparator(character rune) bool {
	return strings.ContainsRune(",，、;；", character)
}

func isNoService(cell string) bool {
	return noServicePattern.MatchString(foldText(cell))
}

// checkDirections reports a direction, route or stop column of header that has several values.
func (t *timetable) checkDirections(header row, body []row) {
	for _, column := range header.findColumns(directionHeading) {
		if isDayLabel(header.cells[column]) {
			continue // "From Monday to Friday"
		}
		var directions []string
		for _, current := range body {
			direction := current.getCell(column)
			isKnown := slices.ContainsFunc(directions, func(known string) bool { return strings.EqualFold(known, direction) })
			if direction != "" && direction != header.cells[column] && !isKnown && len(directions) < maxErrorCount {
				directions = append(directions, direction)
			}
		}
		if len(directions) > 1 {
			t.faults.add(0, CodeMultipleDirections, strings.Join(directions, " / "))
			return
		}
	}
}
