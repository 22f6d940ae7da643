package imports

import (
	"regexp"
	"slices"
)

const minutesAtNoon = hoursPerPeriod * minutesPerHour

// twelveAMPattern matches a folded time from "12:00 a.m." to "12:59 a.m.", or "上午12:30".
var twelveAMPattern = regexp.MustCompile(`^12.*a\.? ?m|^上午 ?12`)

// sortServiceDay returns the sorted, distinct times of cells, which are one day type's in reading order.
func sortServiceDay(cells []timeCell) []int {
	times := shiftPastMidnight(correctNoon(cells))
	slices.Sort(times)
	return slices.Compact(times)
}

// correctNoon returns the times of cells. It reads "12:30 a.m." as 12:30 where it stands between a
// morning time and an afternoon one.
func correctNoon(cells []timeCell) []int {
	times := make([]int, len(cells))
	previous := 0
	for index, cell := range cells {
		times[index] = cell.minutes
		corrected := cell.minutes + minutesAtNoon
		if cell.isTwelveAM() && previous >= serviceDayOverlap && previous < corrected {
			following := cells[index+1:]
			next := slices.IndexFunc(following, func(candidate timeCell) bool { return !candidate.isTwelveAM() })
			if next >= 0 && following[next].minutes > corrected {
				times[index] = corrected
			}
		}
		previous = times[index]
	}
	return times
}

func (c timeCell) isTwelveAM() bool {
	return c.minutes < minutesPerHour && twelveAMPattern.MatchString(foldText(c.text))
}

// shiftPastMidnight returns times with a day added to each one before 04:00 that follows a later one.
func shiftPastMidnight(times []int) []int {
	shifted := slices.Clone(times)
	latest := 0
	for index, minutes := range times {
		if minutes < serviceDayOverlap && minutes < latest {
			shifted[index] += minutesPerDay
		}
		latest = max(latest, minutes)
	}
	return shifted
}
