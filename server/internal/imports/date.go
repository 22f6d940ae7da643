package imports

import (
	"regexp"
	"strconv"
	"strings"
	"time"

	"github.com/xuri/excelize/v2"

	"ascent/internal/hongkong"
)

// Years outside this range are typing errors.
const (
	minYear = 2000
	maxYear = 2099
)

const serialDigitCount = 5

// dateLayouts read a date whose parts are separated by single spaces. One that starts with a
// four-digit year is year, month, day. Any other numeric date is day, month, year.
var dateLayouts = []string{
	"2006 1 2", "2 1 2006", "2 1 06", "20060102", "02012006",
	"2 Jan 2006", "2 January 2006", "2 Jan 06", "2 January 06", "Jan 2 2006", "January 2 2006", "2006 Jan 2",
}

var (
	// dateExtraPattern matches a time of day and a day of the week.
	dateExtraPattern = regexp.MustCompile(`(?:[ t]|[上下]午)\d{1,2}:\d\d.*$|[上下]午|\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|` +
		`(?:星期|[週周]|\()[一二三四五六日天]`)
	ordinalPattern  = regexp.MustCompile(`(\d)(?:st|nd|rd|th)\b(?: of)?`)
	datePartPattern = regexp.MustCompile(`\d+|[a-z]+|[^年月日號号 ,./()-]`)
	// In "27年1月2日" the year comes first although it has two digits.
	shortChineseYearPattern = regexp.MustCompile(`^(\d\d ?年)`)
)

// parseDate returns midnight UTC on a date such as "2027-03-26", "26/3/2027" or "2027年3月26日".
func parseDate(text string) (time.Time, bool) {
	if instant, err := time.Parse(time.RFC3339, text); err == nil {
		text = instant.In(hongkong.Location).Format(time.DateOnly)
	}
	// A date cell that has lost its format shows the spreadsheet's count of days.
	if serial, err := strconv.Atoi(text); err == nil && len(text) == serialDigitCount {
		if date, err := excelize.ExcelDateToTime(float64(serial), false); err == nil {
			text = date.Format(time.DateOnly)
		}
	}
	text = dateExtraPattern.ReplaceAllString(foldText(text), " ")
	text = ordinalPattern.ReplaceAllString(text, "$1 ")
	text = shortChineseYearPattern.ReplaceAllString(text, "20$1")
	text = strings.Replace(strings.Join(datePartPattern.FindAllString(text, -1), " "), "sept ", "sep ", 1)
	for _, layout := range dateLayouts {
		if date, err := time.Parse(layout, text); err == nil && date.Year() >= minYear && date.Year() <= maxYear {
			return date, true
		}
	}
	return time.Time{}, false
}

func isDate(text string) bool {
	_, found := parseDate(text)
	return found
}
