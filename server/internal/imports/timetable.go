package imports

import (
	"cmp"
	"fmt"
	"slices"
	"strconv"
	"strings"
)

const (
	// maxDepartureCount is the most departures that one shuttle line may have.
	maxDepartureCount = 1500
	// maxTimeCellCount leaves room for duplicates. A table with more is refused without parsing them.
	maxTimeCellCount = 4 * maxDepartureCount
)

// Departure is a time, from "00:00" to "27:59", on a service day of one type.
type Departure struct {
	DayType string `json:"dayType"`
	Time    string `json:"time"`
}

// TimetablePreview has either departures or errors, so that no part of a faulty file is saved.
type TimetablePreview struct {
	Departures []Departure `json:"departures"`
	Errors     []Error     `json:"errors"`
}

// ParseTimetable reads a CSV, pasted or .xlsx timetable. Its only error is ErrUnzippedTooLarge:
// every other fault is reported in the preview.
func ParseTimetable(data []byte) (TimetablePreview, error) {
	sheets, err := readSheets(data)
	if err != nil {
		faults, err := listFileError(err)
		return TimetablePreview{Departures: []Departure{}, Errors: faults}, err
	}
	table := chooseTimetable(sheets)
	departures := table.listDepartures()
	if len(table.faults) > 0 {
		slices.SortStableFunc(table.faults, func(a, b Error) int { return cmp.Compare(a.Row, b.Row) })
		return TimetablePreview{Departures: []Departure{}, Errors: table.faults}, nil
	}
	return TimetablePreview{Departures: departures, Errors: []Error{}}, nil
}

// timeCell is a cell that should hold a time, with the days that it applies to.
type timeCell struct {
	rowNumber int
	days      daySet
	text      string
	// minutes is the time after midnight. parseCells sets it.
	minutes int
}

// timetable is what a layout reader finds in a sheet, in reading order.
type timetable struct {
	cells  []timeCell
	faults errorList
}

// chooseTimetable returns the timetable of the one sheet that has any.
func chooseTimetable(sheets []sheet) *timetable {
	chosen := &timetable{}
	var names []string
	for _, table := range sheets {
		if candidate := readTimetable(table.rows); len(candidate.cells) > 0 {
			chosen, names = candidate, append(names, table.name)
		} else if len(names) == 0 && len(chosen.faults) == 0 {
			chosen = candidate
		}
	}
	if len(names) > 1 {
		return &timetable{faults: errorList{newError(0, CodeMultipleSheets, strings.Join(names, " / "))}}
	}
	return chosen
}

// listDepartures returns the sorted departures of t without duplicates, and adds to its faults.
func (t *timetable) listDepartures() []Departure {
	if len(t.cells) > maxTimeCellCount {
		t.faults.add(0, CodeTooManyDepartures, strconv.Itoa(maxDepartureCount))
		return nil
	}
	t.parseCells()
	var departures []Departure
	for _, dayType := range dayTypes {
		cells := slices.DeleteFunc(slices.Clone(t.cells), func(cell timeCell) bool { return cell.days&dayType.days == 0 })
		for _, minutes := range sortServiceDay(cells) {
			departures = append(departures, Departure{DayType: dayType.name, Time: formatMinutes(minutes)})
		}
	}
	if len(departures) > maxDepartureCount {
		t.faults.add(0, CodeTooManyDepartures, strconv.Itoa(maxDepartureCount))
	}
	if len(departures) == 0 && len(t.faults) == 0 {
		t.faults.add(0, CodeNoDepartures, "")
	}
	return departures
}

// parseCells sets the minutes of each of the cells of t.
func (t *timetable) parseCells() {
	texts := make([]string, len(t.cells))
	for index, cell := range t.cells {
		texts[index] = foldText(cell.text)
	}
	bareNumberFormat := chooseBareNumberFormat(texts)
	for index, text := range texts {
		if barePattern.MatchString(text) {
			text = fmt.Sprintf(bareNumberFormat, text)
		}
		var isValid bool
		if t.cells[index].minutes, isValid = parseTime(text); !isValid {
			t.faults.add(t.cells[index].rowNumber, CodeInvalidTime, t.cells[index].text)
		}
	}
}
