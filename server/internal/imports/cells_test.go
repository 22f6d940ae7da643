package imports

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestParseTimeReadsUsualForms(t *testing.T) {
	for expected, texts := range map[string][]string{
		"08:30": {"08:30", "8:30", "8.30", "8.3", "830", "0830", "0830 hrs", "08:30:00", "８：３０", "8:30am", "8.30 A.M.", "上午8:30", "上午 08:30:00", "8時30分", "早上8點半", "8h30", "08:30*", "8 : 30"},
		"18:15": {"6:15 p.m", "6:15 p.m..", "6:15PM", "615pm", "18:15 pm", "下午6:15", "晚上6時15分", "6:15 下午", "PM 6:15", "2027-01-11 18:15"},
		"20:00": {"8pm", "8 p.m.", "晚上8時正"},
		"12:00": {"noon", "Noon", "12 noon", "12:00 noon", "12.00 nn", "12nn", "12:00 pm", "中午12:00", "正午"},
		"00:00": {"midnight", "12 midnight", "12:00 am", "午夜12時"},
		"00:30": {"12:30 a.m.", "0:30", "0030", "凌晨12:30", "晚上12:30", "上午12:30"},
		"27:59": {"27:59"},
	} {
		for _, text := range texts {
			minutes, isValid := parseTime(text)

			assert.True(t, isValid, text)
			assert.Equal(t, expected, formatMinutes(minutes), text)
		}
	}
}

func TestParseTimeRejectsOtherText(t *testing.T) {
	for _, text := range []string{"", "8", "n", "am", "08:75", "28:00", "8:5", "8:3o", "13:30 am", "3 noon", "08:00:30", "08:00-09:00", "-8:00", "0.354", "8:00 except Friday"} {
		assert.False(t, isTime(text), text)
	}
}

func TestParseDayTypesReadsUsualLabels(t *testing.T) {
	for expected, labels := range map[daySet][]string{
		weekdays: {
			"Weekday", "WEEKDAYS", "Mon-Fri", "Mon – Fri", "Mon. to Fri.", "M-F", "Monday through Friday", "Working days", "Weekday(s)", "Wkdy",
			"Mondays to Fridays except public holidays", "Mon-Fri (excl. PH)", "Mon-Fri (holidays excepted)", "From Monday to Friday",
			"平日", "工作天", "星期一至五", "星期一至星期五", "週一至週五", "周一到周五", "一至五", "星期一至五 (公眾假期除外)", "星期一至五（公众假期除外）", "星期一至五(不包括公眾假期)",
		},
		saturday: {"Sat", "Sat.", "Saturdays", "Saturday only", "星期六", "週六", "禮拜六", "六"},
		sunday: {
			"Sun", "Sunday/Holiday", "sunday_holiday", "Sun & PH", "Sun/P.H.", "Sundays and Public Holidays", "Sun & Hols", "Sun & Bank Holiday(s)", "Holidays",
			"星期日及公眾假期", "星期天", "周日及节假日", "紅日", "日及假期",
		},
		weekdays | saturday:          {"Mon-Sat", "Mondays to Saturdays", "星期一至六", "Daily except Sundays and public holidays", "每日(星期日及公眾假期除外)"},
		saturday | sunday:            {"Weekends", "Sat/Sun/PH", "Saturdays, Sundays and public holidays", "星期六,日及公眾假期", "週末及假期"},
		weekdays | saturday | sunday: {"Daily", "Every day", "Mon-Sun", "Sun-Sat", "每日"},
	} {
		for _, label := range labels {
			actual, isValid := parseDayTypes(label)

			assert.True(t, isValid, label)
			assert.Equal(t, expected, actual, label)
		}
	}
}

func TestParseDayTypesRejectsPartialDayTypes(t *testing.T) {
	for _, label := range []string{"", "Day", "Friday", "Mon-Thu", "Mon, Fri", "Weekdays except Friday", "Sat & PH", "School days", "School holidays", "星期一至四", "Sat 2"} {
		assert.False(t, isDayLabel(label), label)
	}
}

func TestOverlongTextIsNotParsed(t *testing.T) {
	footnoteMarks := strings.Repeat("*", maxParsedBytes)

	assert.False(t, isTime("08:00"+footnoteMarks))
	assert.False(t, isDayLabel("Weekday"+footnoteMarks))
}

func TestParseDateReadsDayBeforeMonthUnlessYearIsFirst(t *testing.T) {
	for _, text := range []string{
		"2027-04-05", "2027/4/5", "2027.04.05", "20270405", "2027年4月5日", "27年4月5日", "２０２７年４月５日（星期一）", "2027年4月5日(一)",
		"5/4/2027", "05-04-2027", "5.4.2027", "5/4/27", "05042027", "5/4/2027 0:00", "2027-04-05T00:00:00", "2027-04-04T16:00:00Z",
		"5 April 2027", "5th Apr 2027", "5-Apr-27", "Monday, 5 April 2027", "5 Apr 2027 (Mon)", "April 5, 2027", "46482",
	} {
		date, isValid := parseDate(text)

		assert.True(t, isValid, text)
		assert.Equal(t, "2027-04-05", date.Format(time.DateOnly), text)
	}
}

func TestParseDateRejectsOtherText(t *testing.T) {
	for _, text := range []string{"", "2027", "5 April", "12/25/2027", "29/2/2027", "5/4/1927", "5-7/4/2027", "5/4/2027 - 7/4/2027", "TBC"} {
		assert.False(t, isDate(text), text)
	}
}
