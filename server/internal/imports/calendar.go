package imports

import (
	"bytes"
	"encoding/json"
	"regexp"
	"strconv"
	"strings"
	"time"
	"unicode/utf8"

	ics "github.com/arran4/golang-ical"

	"ascent/internal/hongkong"
)

const dayDuration = 24 * time.Hour

var (
	// trailingSpacePattern spares the end of a folded line, where a space is part of the value.
	trailingSpacePattern = regexp.MustCompile(`[ \t]+(\n[^ \t])`)
	dayDurationPattern   = regexp.MustCompile(`^P(\d{1,4})([DW])`)
)

// event holds the iCalendar properties of one event, as written.
type event struct {
	start, end, duration, summary, status string
	isRecurring                           bool
}

// readCalendar reads an iCalendar file.
func (l *holidayList) readCalendar(content []byte) error {
	text := trailingSpacePattern.ReplaceAllString(lineEndReplacer.Replace(strings.TrimSpace(string(content))), "$1")
	calendar, err := ics.ParseCalendar(strings.NewReader(text))
	if err != nil || !strings.HasSuffix(strings.ToUpper(text), "END:VCALENDAR") {
		return newError(0, CodeDamagedFile, "")
	}
	for index, component := range calendar.Events() {
		getValue := func(name ics.ComponentProperty) string {
			if property := component.GetProperty(name); property != nil {
				return strings.TrimSpace(property.Value)
			}
			return ""
		}
		if !utf8.ValidString(getValue(ics.ComponentPropertySummary)) {
			return newError(0, CodeInvalidEncoding, "")
		}
		l.addEvent(index+1, event{
			start:       getValue(ics.ComponentPropertyDtStart),
			end:         getValue(ics.ComponentPropertyDtEnd),
			duration:    getValue(ics.ComponentPropertyDuration),
			summary:     getValue(ics.ComponentPropertySummary),
			status:      getValue(ics.ComponentPropertyStatus),
			isRecurring: getValue(ics.ComponentPropertyRrule)+getValue(ics.ComponentPropertyRdate) != "",
		})
	}
	return nil
}

// jsonDate is a date in the government's JSON: ["20270101", {"value": "DATE"}], or only the string.
type jsonDate string

func (d *jsonDate) UnmarshalJSON(data []byte) error {
	if bytes.HasPrefix(data, []byte("[")) {
		return json.Unmarshal(data, &[1]*string{(*string)(d)})
	}
	return json.Unmarshal(data, (*string)(d))
}

// readCalendarJSON reads the JSON form of the calendar that the 1823 Contact Centre publishes.
func (l *holidayList) readCalendarJSON(data []byte) error {
	text, err := decodeText(data)
	if err != nil {
		return err
	}
	var document struct {
		Calendars []struct {
			Events []struct {
				Start   jsonDate `json:"dtstart"`
				End     jsonDate `json:"dtend"`
				Summary string   `json:"summary"`
			} `json:"vevent"`
		} `json:"vcalendar"`
	}
	if err := json.Unmarshal([]byte(text), &document); err != nil {
		return newError(0, CodeDamagedFile, "")
	}
	for _, calendar := range document.Calendars {
		for index, item := range calendar.Events {
			l.addEvent(index+1, event{start: string(item.Start), end: string(item.End), summary: item.Summary})
		}
	}
	return nil
}

func (l *holidayList) addEvent(number int, item event) {
	start, isStartValid := parseCalendarTime(item.start)
	end, isEndValid := item.findEnd(start)
	switch {
	case strings.EqualFold(item.status, string(ics.ObjectStatusCancelled)):
	case item.isRecurring:
		l.faults.add(number, CodeRecurringEvent, item.summary)
	case !isStartValid:
		l.faults.add(number, CodeInvalidDate, item.start)
	case !isEndValid:
		l.faults.add(number, CodeInvalidDate, item.end)
	default:
		// Days are counted by duration, so 24 hours are one day in whichever zone they were written.
		extraDays := int(max(end.Sub(start)-time.Second, 0) / dayDuration)
		first := start.Truncate(dayDuration)
		l.addDays(number, first, first.AddDate(0, 0, extraDays), []string{item.summary})
	}
}

// findEnd returns the end of e from its DTEND or its DURATION. With neither, it is start.
func (e event) findEnd(start time.Time) (time.Time, bool) {
	if e.end != "" {
		return parseCalendarTime(e.end)
	}
	parts := dayDurationPattern.FindStringSubmatch(e.duration)
	if parts == nil {
		return start, true
	}
	dayCount, _ := strconv.Atoi(parts[1])
	if parts[2] == "W" {
		dayCount *= 7
	}
	return start.AddDate(0, 0, dayCount), true
}

// parseCalendarTime returns the wall-clock time of value, labelled as UTC. A value in UTC is first
// converted to Hong Kong time. One with a TZID, which Outlook fills with its own names, is kept.
func parseCalendarTime(value string) (time.Time, bool) {
	const localLayout = "20060102T150405"
	if instant, err := time.Parse(localLayout+"Z", value); err == nil {
		value = instant.In(hongkong.Location).Format(localLayout)
	}
	if local, err := time.Parse(localLayout, value); err == nil {
		return local, isDate(local.Format(time.DateOnly))
	}
	return parseDate(value)
}
