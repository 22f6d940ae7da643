package imports

import (
	"os"
	"regexp"
	"testing"
	"time"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var serviceTimePattern = regexp.MustCompile(`^([01]\d|2[0-7]):[0-5]\d$`)

func FuzzParseTimetable(f *testing.F) {
	fixtures, err := os.ReadDir(fixtureDirectory)
	require.NoError(f, err)
	for _, fixture := range fixtures {
		f.Add(readFixture(f, fixture.Name()))
	}
	f.Add([]byte(oneDirection))
	f.Add([]byte("Weekday,8,8.3\n,noon\n"))
	f.Fuzz(func(t *testing.T, data []byte) {
		preview, err := ParseTimetable(data)
		if err != nil {
			require.ErrorIs(t, err, ErrUnzippedTooLarge)
			return
		}
		assert.NotEqual(t, len(preview.Departures) > 0, len(preview.Errors) > 0, "expected either departures or errors")
		for _, departure := range preview.Departures {
			assert.Regexp(t, serviceTimePattern, departure.Time)
		}
	})
}

func FuzzParseHolidays(f *testing.F) {
	f.Add([]byte(calendarJSON))
	f.Add([]byte(buildCalendar("DTSTART:20270930T160000Z", "DURATION:P2D", "SUMMARY:National Day")))
	f.Add([]byte("Date,To,Name\n5/4/2027,6 Apr 2027,Ching Ming 清明節\n"))
	f.Add(encodeWorkbook(f, newWorkbook(f, []any{time.Date(2027, 4, 5, 0, 0, 0, 0, time.UTC), "Ching Ming"})))
	f.Fuzz(func(t *testing.T, data []byte) {
		preview, err := ParseHolidays(data)
		if err != nil {
			require.ErrorIs(t, err, ErrUnzippedTooLarge)
			return
		}
		assert.NotEqual(t, len(preview.Holidays) > 0, len(preview.Errors) > 0, "expected either holidays or errors")
		for _, holiday := range preview.Holidays {
			_, err := time.Parse(time.DateOnly, holiday.Date)
			require.NoError(t, err)
			name := holiday.Name.En + holiday.Name.Zh
			assert.NotEmpty(t, name)
			assert.True(t, utf8.ValidString(name))
			assert.NotContains(t, name, "\x00")
		}
	})
}

func FuzzParseTime(f *testing.F) {
	for _, seed := range []string{"8:30 p.m.", "下午6時半", "0830hrs", "12 noon", "8.3"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		if minutes, isValid := parseTime(text); isValid {
			reparsed, _ := parseTime(formatMinutes(minutes))
			assert.Equal(t, minutes, reparsed)
			assert.Regexp(t, serviceTimePattern, formatMinutes(minutes))
		}
	})
}

func FuzzParseDayTypes(f *testing.F) {
	for _, seed := range []string{"Mon-Fri (excl. PH)", "Sun-Sat", "星期一至六(公眾假期除外)"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, label string) {
		if days, isValid := parseDayTypes(label); isValid {
			assert.NotZero(t, days)
			assert.Contains(t, []daySet{0, weekdays}, days&weekdays)
		}
	})
}

func FuzzParseDate(f *testing.F) {
	for _, seed := range []string{"5/4/27", "2027年4月5日(一)", "Mon, 5th April 2027", "46482"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		if date, isValid := parseDate(text); isValid {
			reparsed, _ := parseDate(date.Format(time.DateOnly))
			assert.Equal(t, date, reparsed)
		}
	})
}
