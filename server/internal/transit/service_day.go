package transit

import "time"

const secondsPerDay = 24 * 60 * 60

// serviceDay is a date whose trips may run during a request.
type serviceDay struct {
	// offset is the start of the day, in seconds after the request's DepartAt.
	offset int
	// isActive has one value for each service of the feed.
	isActive []bool
}

// listServiceDays returns the service days from the earliest that still has trips at departAt to the next day.
func (t *timetable) listServiceDays(departAt time.Time) []serviceDay {
	var days []serviceDay
	for dayShift := -t.latestTime / secondsPerDay; dayShift <= 1; dayShift++ {
		date := getDate(departAt).AddDate(0, 0, dayShift)
		// GTFS counts from noon minus 12 hours, which is not midnight on a day with a clock change.
		start := time.Date(date.Year(), date.Month(), date.Day(), 12, 0, 0, 0, t.location).Add(-12 * time.Hour)
		day := serviceDay{offset: int(start.Unix() - departAt.Unix()), isActive: make([]bool, len(t.services))}
		for index := range t.services {
			day.isActive[index] = t.services[index].RunsOn(date)
		}
		days = append(days, day)
	}
	return days
}

// getDate returns the calendar date of instant in its own location, as midnight UTC.
func getDate(instant time.Time) time.Time {
	return time.Date(instant.Year(), instant.Month(), instant.Day(), 0, 0, 0, 0, time.UTC)
}
