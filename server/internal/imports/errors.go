// Package imports reads the timetable and holiday files that editors upload into previews.
// It stores nothing.
package imports

import (
	"errors"
	"fmt"
)

// Limits of an import file.
const (
	MaxFileBytes     = 2 << 20
	MaxUnzippedBytes = 20 << 20

	maxRowCount    = 5000
	maxColumnCount = 100
	maxCellCount   = 50_000
	maxErrorCount  = 50
	maxValueLength = 100
	// maxParsedBytes is the longest text that is tried as a time or a day type. Matching a cell of
	// megabytes would take seconds.
	maxParsedBytes = 300
)

// ErrUnzippedTooLarge is returned for an archive that expands to more than MaxUnzippedBytes.
var ErrUnzippedTooLarge = errors.New("the archive exceeds the unzipped size limit")

// Code identifies the cause of an Error. The app shows its own translation of it.
type Code string

// The codes are listed in openapi.yaml too.
const (
	CodeUnsupportedFormat  Code = "unsupported_format"
	CodeInvalidEncoding    Code = "invalid_encoding"
	CodeDamagedFile        Code = "damaged_file"
	CodeTableTooLarge      Code = "table_too_large"
	CodeHeaderNotFound     Code = "header_not_found"
	CodeUnknownDayType     Code = "unknown_day_type"
	CodeMissingDayType     Code = "missing_day_type"
	CodeInvalidTime        Code = "invalid_time"
	CodeMultipleDirections Code = "multiple_directions"
	CodeRepeatedDayType    Code = "repeated_day_type"
	CodeMultipleSheets     Code = "multiple_sheets"
	CodeTooManyDepartures  Code = "too_many_departures"
	CodeNoDepartures       Code = "no_departures"
	CodeInvalidDate        Code = "invalid_date"
	CodeMissingName        Code = "missing_name"
	CodeRecurringEvent     Code = "recurring_event"
	CodeEventTooLong       Code = "event_too_long"
	CodeNoHolidays         Code = "no_holidays"
)

// causes holds the message of each code. newError adds the row and the value.
var causes = map[Code]string{
	CodeUnsupportedFormat:  "unsupported file format; save as .xlsx or CSV UTF-8",
	CodeInvalidEncoding:    "the text is not valid UTF-8; save as CSV UTF-8",
	CodeDamagedFile:        "the file is malformed or truncated, or has an unbalanced quotation mark",
	CodeTableTooLarge:      fmt.Sprintf("the table exceeds %d rows, %d columns or %d cells", maxRowCount, maxColumnCount, maxCellCount),
	CodeHeaderNotFound:     "no header row; a timetable needs day types or Day and Time columns, a holiday list a Date column",
	CodeUnknownDayType:     "not a day type; expected Monday to Friday, Saturday, or Sunday and holidays",
	CodeMissingDayType:     "the time has no day type",
	CodeInvalidTime:        "not a time from 00:00 to 27:59",
	CodeMultipleDirections: "ambiguous: the file holds more than one direction; keep one direction and import each into its own line",
	CodeRepeatedDayType:    "ambiguous: a second list of times for this day type, possibly another direction; keep one",
	CodeMultipleSheets:     "ambiguous: more than one sheet holds a timetable; keep one",
	CodeTooManyDepartures:  "the departure count exceeds the limit for one line",
	CodeNoDepartures:       "the file holds no departure times",
	CodeInvalidDate:        "not a date; expected day/month/year or year-month-day",
	CodeMissingName:        "the holiday has no name",
	CodeRecurringEvent:     "recurring events are not supported; list each date",
	CodeEventTooLong:       fmt.Sprintf("the event lasts more than %d days", maxHolidayDays),
	CodeNoHolidays:         "the file holds no holidays",
}

// Error is a fault in a file.
type Error struct {
	// Row counts from 1. In a calendar it is the number of the event. 0 means the whole file.
	Row     int    `json:"row"`
	Code    Code   `json:"code"`
	Message string `json:"message"`
	// Value is the offending cell, if there is one.
	Value string `json:"value,omitempty"`
}

func (e Error) Error() string {
	return e.Message
}

func newError(row int, code Code, value string) Error {
	if characters := []rune(value); len(characters) > maxValueLength {
		value = string(characters[:maxValueLength]) + "…"
	}
	message := causes[code]
	if value != "" {
		message = fmt.Sprintf("%q: %s", value, message)
	}
	if row > 0 {
		message = fmt.Sprintf("row %d: %s", row, message)
	}
	return Error{Row: row, Code: code, Message: message, Value: value}
}

// errorList collects the first maxErrorCount faults of a file.
type errorList []Error

func (l *errorList) add(row int, code Code, value string) {
	if len(*l) < maxErrorCount {
		*l = append(*l, newError(row, code, value))
	}
}

// listFileError returns err as a list if it is an Error, and returns any other err unchanged.
func listFileError(err error) (errorList, error) {
	if fileError, isFileError := errors.AsType[Error](err); isFileError {
		return errorList{fileError}, nil
	}
	return nil, err
}
