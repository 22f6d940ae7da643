package imports

import (
	"strings"
	"testing"

	ics "github.com/arran4/golang-ical"
	"github.com/stretchr/testify/assert"
)

const (
	byteOrderMark = "\uFEFF"
	calendarJSON  = `{"vcalendar": [{"version": "2.0", "vevent": [
		{"dtstart": ["20271001", {"value": "DATE"}], "dtend": ["20271002", {"value": "DATE"}], "summary": "國慶日"}
	]}]}`
)

// buildCalendar returns an iCalendar file of one event that has properties.
func buildCalendar(properties ...string) string {
	return "BEGIN:VCALENDAR\r\nVERSION:2.0\r\nBEGIN:VEVENT\r\n" + strings.Join(properties, "\r\n") + "\r\nEND:VEVENT\r\nEND:VCALENDAR\r\n"
}

func TestEachFormOfOneHolidayGivesSameDate(t *testing.T) {
	const summary = "SUMMARY:國慶日"
	allDay := buildCalendar("DTSTART;VALUE=DATE:20271001", "DTEND;VALUE=DATE:20271002", summary)
	for name, text := range map[string]string{
		"iCal":                           allDay,
		"iCal with a byte-order mark":    byteOrderMark + allDay,
		"iCal with trailing spaces":      strings.ReplaceAll(allDay, "\r\n", " \n"),
		"iCal with no end":               buildCalendar("DTSTART:20271001", summary),
		"iCal in UTC":                    buildCalendar("DTSTART:20270930T160000Z", "DTEND:20271001T160000Z", summary),
		"iCal from midnight UTC":         buildCalendar("DTSTART:20271001T000000Z", "DTEND:20271002T000000Z", summary),
		"iCal from Outlook":              buildCalendar(`DTSTART;TZID="China Standard Time":20271001T000000`, "SUMMARY;LANGUAGE=zh-hk:國慶日"),
		"iCal folded inside a character": buildCalendar("DTSTART:20271001", "SUMMARY:國\xe6\r\n \x85\xb6日"),
		"JSON":                           calendarJSON,
		"JSON with a byte-order mark":    byteOrderMark + calendarJSON,
		"CSV":                            "日期,假期名稱\n1/10/2027,國慶日\n",
		"CSV with the name first":        "Holiday;Date\n國慶日;2027-10-01\n",
		"CSV with a title and a note":    "Holidays,Updated 2/3/2026\n\nDate,Name,Remark\n2027\n1/10/2027,國慶日,Closed\nSubject to change\n",
		"CSV without a header":           "1,1/10/2027,Friday,國慶日\n",
		"CSV with a duplicate":           "Date,Name\n1/10/2027,國慶日\n01/10/2027,國慶\n",
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, []string{"2027-10-01 |國慶日"}, summarizeHolidays(t, []byte(text)))
		})
	}
}

func TestFileInBothLanguagesFillsBothNames(t *testing.T) {
	for name, text := range map[string]string{
		"two columns": "Date,name_en,name_zh\n1/10/2027,National Day,國慶日\n",
		"two rows":    "Date,Name\n1/10/2027,National Day\n1/10/2027,國慶日\n",
		"one cell":    "Date,Name\n1/10/2027,National Day 國慶日\n",
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, []string{"2027-10-01 National Day|國慶日"}, summarizeHolidays(t, []byte(text)))
		})
	}
}

func TestRunOfDaysGivesEachDate(t *testing.T) {
	for name, text := range map[string]string{
		"exclusive end":   buildCalendar("DTSTART:20270326", "DTEND:20270328", "SUMMARY:Easter"),
		"duration":        buildCalendar("DTSTART:20270326", "DURATION:P2D", "SUMMARY:Easter"),
		"end date column": "Start Date,End Date,Subject\n26/3/2027,27/3/2027,Easter\n",
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, []string{"2027-03-26 Easter|", "2027-03-27 Easter|"}, summarizeHolidays(t, []byte(text)))
		})
	}
}

func TestHolidaysAreSortedByDate(t *testing.T) {
	actual := summarizeHolidays(t, []byte("Date,Name\n1/5/2027,Labour Day\n5/4/2027,Ching Ming\n"))

	assert.Equal(t, []string{"2027-04-05 Ching Ming|", "2027-05-01 Labour Day|"}, actual)
}

func TestCalendarNameIsUnescaped(t *testing.T) {
	actual := summarizeHolidays(t, []byte(buildCalendar("DTSTART:20270206", `SUMMARY:New Year\, first day`)))

	assert.Equal(t, []string{"2027-02-06 New Year, first day|"}, actual)
}

func TestHolidayFaults(t *testing.T) {
	valid := buildCalendar("DTSTART:20270101", "SUMMARY:New Year")
	for name, scenario := range map[string]struct {
		text     string
		expected fault
	}{
		"month before day":       {"Date,Name\n1/1/2027,New Year\n12/25/2027,Christmas\n", fault{3, CodeInvalidDate, "12/25/2027"}},
		"invalid first row":      {"31/2/2027,Leap\n1/5/2027,Labour Day\n", fault{1, CodeInvalidDate, "31/2/2027"}},
		"date without a year":    {"Date,Name\n1 January,New Year\n", fault{2, CodeInvalidDate, "1 January"}},
		"name without a date":    {"Date,Name\n,New Year\n", fault{2, CodeInvalidDate, ""}},
		"date without a name":    {"Date,Name\n1/1/2027,\n", fault{2, CodeMissingName, "2027-01-01"}},
		"end before start":       {"From,To,Name\n2/1/2027,1/1/2027,New Year\n", fault{2, CodeInvalidDate, "2027-01-01"}},
		"no dates":               {"Weekday,Saturday\n08:00,09:00\n", fault{0, CodeHeaderNotFound, ""}},
		"empty":                  {"", fault{0, CodeNoHolidays, ""}},
		"truncated iCal":         {strings.TrimSuffix(valid, "END:VCALENDAR\r\n"), fault{0, CodeDamagedFile, ""}},
		"truncated JSON":         {calendarJSON[:len(calendarJSON)-3], fault{0, CodeDamagedFile, ""}},
		"other JSON":             {`{"items": []}`, fault{0, CodeNoHolidays, ""}},
		"Big5 iCal":              {buildCalendar("DTSTART:20270101", "SUMMARY:\xa4\xb8\xa5\xb9"), fault{0, CodeInvalidEncoding, ""}},
		"event without a start":  {buildCalendar("SUMMARY:New Year"), fault{1, CodeInvalidDate, ""}},
		"recurring event":        {buildCalendar("DTSTART:20270101", "RRULE:FREQ=YEARLY", "SUMMARY:New Year"), fault{1, CodeRecurringEvent, "New Year"}},
		"event of eight days":    {buildCalendar("DTSTART:20270101", "DTEND:20270109", "SUMMARY:Leave"), fault{1, CodeEventTooLong, "Leave"}},
		"only a cancelled event": {buildCalendar("DTSTART:20270101", "STATUS:"+string(ics.ObjectStatusCancelled), "SUMMARY:New Year"), fault{0, CodeNoHolidays, ""}},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, []fault{scenario.expected}, listHolidayFaults(t, []byte(scenario.text)))
		})
	}
}
