package imports

import (
	"cmp"
	"fmt"
	"regexp"
	"strconv"
	"strings"
)

const (
	minutesPerHour = 60
	hoursPerPeriod = 12
	minutesPerDay  = 24 * minutesPerHour
	// serviceDayOverlap is how far a service day runs into the next morning: to 27:59.
	serviceDayOverlap = 4 * minutesPerHour
)

// period is the part of the day that a word such as "pm" or "上午" names.
type period int

const (
	periodNone period = iota
	periodMorning
	periodAfternoon
	periodNoon
	periodMidnight
	periodNight
)

var periods = map[string]period{
	"": periodNone, "h": periodNone, "hr": periodNone, "hrs": periodNone,
	"am": periodMorning, "a": periodMorning, "上午": periodMorning, "早上": periodMorning, "凌晨": periodMorning, "清晨": periodMorning,
	"pm": periodAfternoon, "p": periodAfternoon, "下午": periodAfternoon, "傍晚": periodAfternoon,
	"noon": periodNoon, "nn": periodNoon, "n": periodNoon, "midday": periodNoon, "中午": periodNoon, "正午": periodNoon,
	"midnight": periodMidnight, "mn": periodMidnight, "午夜": periodMidnight,
	"晚上": periodNight, "深夜": periodNight,
}

var (
	// clockPattern captures the word before a time, its digits and the word after it. It skips the
	// date that a spreadsheet may put first, and a footnote mark.
	clockPattern = regexp.MustCompile(`^(?:\d{4}-\d\d-\d\d[ t])?([a-z\p{Han}]*?) ?(\d[\d:.h時时點点 ]*?[分半正]?)? ?([a-z. ]*|[上中下]午|晚上|凌晨)[ *#^†]*$`)
	// The digits are "8:30", "8.30", "8時30分", "8:30:00", "830", "8.3", "8時半" or "8".
	separatedPattern = regexp.MustCompile(`^(\d{1,2}) ?[:.h時时點点] ?(\d\d)(?:分|[:.]00)?$`)
	compactPattern   = regexp.MustCompile(`^(\d{1,2})(\d\d)$`)
	decimalPattern   = regexp.MustCompile(`^(\d{1,2})\.(\d)$`)
	hourPattern      = regexp.MustCompile(`^(\d{1,2})(?:[時时點点]([半正]?))?$`)
	barePattern      = regexp.MustCompile(`^\d{1,2}$`)
	dottedPattern    = regexp.MustCompile(`^\d{1,2}\.\d{1,2}$`)
)

var periodReplacer = strings.NewReplacer(".", "", " ", "")

// parseTime returns the minutes after midnight of a time such as "08:30", "6:15 p.m." or "下午6:15".
func parseTime(text string) (int, bool) {
	if len(text) > maxParsedBytes {
		return 0, false
	}
	text = foldText(text)
	parts := clockPattern.FindStringSubmatch(text)
	if parts == nil || barePattern.MatchString(text) {
		return 0, false
	}
	dayPeriod, isKnown := periods[periodReplacer.Replace(parts[1]+parts[3])]
	digits := parts[2]
	if digits == "" && (dayPeriod == periodNoon || dayPeriod == periodMidnight) && len(text) > len("nn") {
		digits = "12"
	}
	hour, minute, isTime := splitDigits(digits)
	hour, fitsPeriod := dayPeriod.convertHour(hour)
	minutes := hour*minutesPerHour + minute
	return minutes, isKnown && isTime && fitsPeriod && minute < minutesPerHour && minutes < minutesPerDay+serviceDayOverlap
}

func splitDigits(digits string) (hour, minute int, found bool) {
	var hourText, minuteText string
	if parts := separatedPattern.FindStringSubmatch(digits); parts != nil {
		hourText, minuteText = parts[1], parts[2]
	} else if parts := compactPattern.FindStringSubmatch(digits); parts != nil {
		hourText, minuteText = parts[1], parts[2]
	} else if parts := decimalPattern.FindStringSubmatch(digits); parts != nil {
		hourText, minuteText = parts[1], parts[2]+"0" // A spreadsheet shortens 8.30 to 8.3.
	} else if parts := hourPattern.FindStringSubmatch(digits); parts != nil {
		hourText, minuteText = parts[1], map[string]string{"半": "30"}[parts[2]]
	}
	hour, err := strconv.Atoi(hourText)
	minute, _ = strconv.Atoi(cmp.Or(minuteText, "0"))
	return hour, minute, err == nil
}

// convertHour returns hour on the 24-hour clock, and reports whether it can be in p.
func (p period) convertHour(hour int) (int, bool) {
	isNearTwelve := hour == 0 || hour == hoursPerPeriod
	switch p {
	case periodMorning:
		return hour % hoursPerPeriod, hour <= hoursPerPeriod
	case periodAfternoon:
		return hour%hoursPerPeriod + hoursPerPeriod, hour > 0 && hour < 2*hoursPerPeriod
	case periodNoon:
		return hoursPerPeriod, hour == hoursPerPeriod
	case periodMidnight:
		return 0, isNearTwelve
	case periodNight:
		if isNearTwelve || hour*minutesPerHour < serviceDayOverlap {
			return hour % hoursPerPeriod, true
		}
		return periodAfternoon.convertHour(hour)
	default:
		return hour, true
	}
}

func isTime(text string) bool {
	_, found := parseTime(text)
	return found
}

// chooseBareNumberFormat returns the format that restores the zeros which a spreadsheet strips: 8
// was 8.00 among dotted times, and 30 was 0030 among four-digit ones. Otherwise it changes nothing.
func chooseBareNumberFormat(times []string) string {
	hasDotted, hasCompact := false, false
	for _, text := range times {
		hasDotted = hasDotted || dottedPattern.MatchString(text)
		hasCompact = hasCompact || compactPattern.MatchString(text)
	}
	switch {
	case hasDotted && !hasCompact:
		return "%s.00"
	case hasCompact && !hasDotted:
		return "%04s"
	default:
		return "%s"
	}
}

func formatMinutes(minutes int) string {
	return fmt.Sprintf("%02d:%02d", minutes/minutesPerHour, minutes%minutesPerHour)
}
