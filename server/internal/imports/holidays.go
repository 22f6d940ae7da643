package imports

import (
	"bytes"
	"cmp"
	"maps"
	"regexp"
	"slices"
	"time"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"ascent/internal/localized"
)

// maxHolidayDays is the longest event that is read as a run of holidays.
const maxHolidayDays = 7

var calendarPattern = regexp.MustCompile(`(?i)^\s*BEGIN:VCALENDAR`)

// Holiday has a name in each language that the file gives. The other is blank.
type Holiday struct {
	Date string         `json:"date"`
	Name localized.Text `json:"name"`
}

// HolidayPreview has either holidays or errors, so that no part of a faulty file is saved.
type HolidayPreview struct {
	Holidays []Holiday `json:"holidays"`
	Errors   []Error   `json:"errors"`
}

// ParseHolidays reads an iCalendar file, the government's JSON form of one, or a CSV or .xlsx
// table. Its only error is ErrUnzippedTooLarge: every other fault is reported in the preview.
func ParseHolidays(data []byte) (HolidayPreview, error) {
	list := &holidayList{names: map[string]localized.Text{}}
	if err := list.read(data); err != nil {
		faults, err := listFileError(err)
		return HolidayPreview{Holidays: []Holiday{}, Errors: faults}, err
	}
	if len(list.names) == 0 && len(list.faults) == 0 {
		list.faults.add(0, CodeNoHolidays, "")
	}
	if len(list.faults) > 0 {
		return HolidayPreview{Holidays: []Holiday{}, Errors: list.faults}, nil
	}
	preview := HolidayPreview{Errors: []Error{}}
	for _, date := range slices.Sorted(maps.Keys(list.names)) {
		preview.Holidays = append(preview.Holidays, Holiday{Date: date, Name: list.names[date]})
	}
	return preview, nil
}

// holidayList collects the names of each date, and the faults of a file.
type holidayList struct {
	names  map[string]localized.Text
	faults errorList
}

func (l *holidayList) read(data []byte) error {
	// The bytes are not validated yet, because iCalendar may fold a line inside a character.
	content, _, _ := transform.Bytes(unicode.BOMOverride(transform.Nop), data)
	switch {
	case calendarPattern.Match(content):
		return l.readCalendar(content)
	case bytes.HasPrefix(bytes.TrimSpace(content), []byte("{")):
		return l.readCalendarJSON(data)
	default:
		return l.readTables(data)
	}
}

// addDays records names for each day from first to last. A date keeps its first name in each language.
func (l *holidayList) addDays(rowNumber int, first, last time.Time, names []string) {
	var name localized.Text
	for _, text := range names {
		name = fillBlankLanguages(name, splitName(cleanText(text)))
	}
	switch {
	case name == localized.Text{}:
		l.faults.add(rowNumber, CodeMissingName, first.Format(time.DateOnly))
	case last.Before(first):
		l.faults.add(rowNumber, CodeInvalidDate, last.Format(time.DateOnly))
	case !last.Before(first.AddDate(0, 0, maxHolidayDays)):
		l.faults.add(rowNumber, CodeEventTooLong, cmp.Or(name.En, name.Zh))
	default:
		for day := first; !day.After(last); day = day.AddDate(0, 0, 1) {
			date := day.Format(time.DateOnly)
			l.names[date] = fillBlankLanguages(l.names[date], name)
		}
	}
}

func fillBlankLanguages(name, other localized.Text) localized.Text {
	return localized.Text{En: cmp.Or(name.En, other.En), Zh: cmp.Or(name.Zh, other.Zh)}
}
