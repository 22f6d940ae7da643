package imports

import (
	"math/bits"
	"regexp"
	"strings"
)

// dayTypes are in the order of a preview.
var dayTypes = []struct {
	name string
	days daySet
}{
	{"weekday", weekdays},
	{"saturday", saturday},
	{"sunday_holiday", sunday},
}

// daySet has one bit for each day of the week, and one for holidays.
type daySet uint8

const (
	monday daySet = 1 << iota
	tuesday
	wednesday
	thursday
	friday
	saturday
	sunday
	holiday

	weekdays = monday | tuesday | wednesday | thursday | friday
	everyDay = weekdays | saturday | sunday | holiday
)

var dayWords = indexWords(map[daySet]string{
	monday:            "monday mon m 一",
	tuesday:           "tuesday tues tue 二",
	wednesday:         "wednesday wed 三",
	thursday:          "thursday thurs thur thu 四",
	friday:            "friday fri f 五",
	saturday:          "saturday sat sa 六",
	sunday:            "sunday sun su 日 天",
	holiday:           "holiday hol ph gh 假期 假日 公假 紅日 红日",
	weekdays:          "weekday wkday wkdy wd workday working business mf 平日 工作日 工作天",
	saturday | sunday: "weekend wkend wknd 末",
	everyDay:          "daily everyday 每日 每天",
})

var (
	// dayTokenPattern splits a label into English words, Chinese words, dashes and digits.
	dayTokenPattern = regexp.MustCompile(`[a-z]+|假期|假日|公假|[紅红平每]日|工作[日天]|每天|不包括|[\p{Han}\d~-]`)
	// fillerPattern matches the words of a label that name no day.
	fillerPattern = regexp.MustCompile(`\b(?:and|or|on|only|from|public|pub|general|statutory|bank|days?|services?|timetable|schedule|departures?|times?)\b|` +
		`星期|[週周逢及和與与或的]|[禮礼]拜|公[眾众衆共]|法定|[節节]|班次|服[務务]|[時时][間间]表?|[開开]出|['’]s\b`)
	// "(公眾假期除外)" and "(holidays excepted)" put the exception before its keyword.
	trailingExceptionPattern = regexp.MustCompile(`(?:[(,;]([^(,;]*?)|(假期|假日))(?:除外|excepted|excluded)`)
	exceptionPattern         = regexp.MustCompile(`\b(?:except|excluding|excl|exc|ex|non)\b-?|不包括|除`)

	labelReplacer = strings.NewReplacer("every day", "daily", "p.h", "ph", "(s)", "", "_", " ")
)

func indexWords(wordsBySet map[daySet]string) map[string]daySet {
	sets := map[string]daySet{}
	for set, words := range wordsBySet {
		for word := range strings.FieldsSeq(words) {
			sets[word], sets[word+"s"] = set, set
		}
	}
	return sets
}

// parseDayTypes returns the days of a label such as "Mondays to Saturdays except public holidays".
// It reports false unless they are whole day types: "Mon-Thu" is not one.
func parseDayTypes(label string) (daySet, bool) {
	if len(label) > maxParsedBytes {
		return 0, false
	}
	text := trailingExceptionPattern.ReplaceAllString(labelReplacer.Replace(foldText(label)), " except $1$2")
	parts := exceptionPattern.Split(text, 2)
	days, isValid := parseDays(parts[0])
	if len(parts) == 2 {
		excluded, isExceptionValid := parseDays(strings.TrimRight(parts[1], "外) "))
		days, isValid = days&^excluded, isValid && isExceptionValid
	}
	if days == holiday {
		days = sunday
	}
	hasPartOfWeek := days&weekdays != 0 && days&weekdays != weekdays
	hasHolidayWithoutSunday := days&(sunday|holiday) == holiday
	return days &^ holiday, isValid && days != 0 && !hasPartOfWeek && !hasHolidayWithoutSunday
}

// parseDays returns the union of the days and the ranges of days in folded text.
func parseDays(text string) (daySet, bool) {
	var days, previous daySet
	isRange := false
	for _, token := range dayTokenPattern.FindAllString(fillerPattern.ReplaceAllString(text, " "), -1) {
		switch token {
		case "-", "~", "to", "through", "thru", "till", "至", "到":
			isRange = previous != 0
			continue
		}
		current, isKnown := dayWords[token]
		if !isKnown {
			return 0, false
		}
		if isRange {
			days |= spanDays(previous, current)
		}
		days, previous, isRange = days|current, current, false
	}
	return days, days != 0
}

// spanDays returns the days from first to last, or none unless both are single days of the week.
func spanDays(first, last daySet) daySet {
	switch {
	case bits.OnesCount8(uint8(first)) != 1 || bits.OnesCount8(uint8(last)) != 1 || (first|last)&holiday != 0:
		return 0
	case first <= last:
		return last<<1 - first
	default:
		return spanDays(first, sunday) | spanDays(monday, last)
	}
}

func isDayLabel(text string) bool {
	_, found := parseDayTypes(text)
	return found
}
