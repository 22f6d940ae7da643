package imports

import (
	"slices"
	"strings"
)

// isListHeader reports whether candidate heads a table that has a day column and a time column.
func isListHeader(candidate row) bool {
	return len(candidate.findColumns(dayHeading)) > 0 && len(candidate.findColumns(timeHeading)) > 0
}

// readList reads a table that has a row for each departure.
func (t *timetable) readList(rows []row) {
	header, body := rows[0], rows[1:]
	labelColumn, timeColumns := header.findColumns(dayHeading)[0], header.findColumns(timeHeading)
	if len(timeColumns) > 1 {
		t.faults.add(header.number, CodeMultipleDirections, header.cells[timeColumns[0]]+" / "+header.cells[timeColumns[1]])
	}
	t.checkDirections(header, body)
	label := ""
	for _, current := range body {
		if isListHeader(current) {
			t.faults.add(current.number, CodeRepeatedDayType, strings.Join(current.listFilledCells(), ", "))
			continue
		}
		// A blank day cell repeats the one above, as a merged cell does.
		if cell := current.getCell(labelColumn); cell != "" {
			label = cell
		}
		t.addLabelledCells(current.number, label, listTimeCells(header, current, timeColumns[0]))
	}
}

// listTimeCells returns the cell in timeColumn, and the times after it that have no heading.
func listTimeCells(header, current row, timeColumn int) []string {
	cells := []string{current.getCell(timeColumn)}
	for column := timeColumn + 1; column < len(current.cells); column++ {
		if timeColumn == len(header.cells)-1 || (header.getCell(column) == "" && isTime(current.cells[column])) {
			cells = append(cells, current.cells[column])
		}
	}
	return cells
}

// isDayRow reports whether candidate is a day type followed by its times.
func isDayRow(candidate row) bool {
	cells := candidate.listFilledCells()
	return len(cells) > 1 && isDayLabel(cells[0]) && slices.ContainsFunc(cells[1:], func(cell string) bool {
		return slices.ContainsFunc(strings.FieldsFunc(cell, isTimeSeparator), isTime)
	})
}

// readDayRows reads a table without a header whose rows start with their day type.
func (t *timetable) readDayRows(rows []row) {
	labelColumn := slices.IndexFunc(rows[0].cells, isDayLabel)
	label := ""
	var listedDays daySet
	for _, current := range rows {
		cells := current.cells[min(labelColumn+1, len(current.cells)):]
		if cell := current.getCell(labelColumn); cell != "" {
			label = cell
			if days, _ := parseDayTypes(label); len(cells) > 1 {
				if listedDays&days != 0 {
					t.faults.add(current.number, CodeRepeatedDayType, label)
				}
				listedDays |= days
			}
		}
		t.addLabelledCells(current.number, label, cells)
	}
}

func (t *timetable) addLabelledCells(rowNumber int, label string, cells []string) {
	cells = slices.DeleteFunc(slices.Clone(cells), isNoService)
	days, isKnown := parseDayTypes(label)
	switch {
	case len(cells) == 0 && (isKnown || label == ""):
	case label == "":
		t.faults.add(rowNumber, CodeMissingDayType, cells[0])
	case !isKnown:
		t.faults.add(rowNumber, CodeUnknownDayType, label)
	default:
		for _, cell := range cells {
			t.addCell(rowNumber, days, cell)
		}
	}
}
