package gtfs

import (
	"fmt"
	"strconv"
	"strings"
	"time"

	"ascent/internal/geo"
)

const (
	secondsPerMinute = 60
	secondsPerHour   = 3600
	maxHour          = 255
	dateLayout       = "20060102"

	// inaccessible is the value of wheelchair_boarding and wheelchair_accessible that rules out wheelchairs.
	inaccessible = 2
)

// Time is a GTFS time: seconds from the start of a service day. It may exceed 24 hours.
type Time int32

// parseTime parses H:MM:SS, or H:MM as a spreadsheet saves it.
func parseTime(column, text string) (Time, error) {
	hourText, rest, _ := strings.Cut(text, ":")
	minuteText, secondText, hasSeconds := strings.Cut(rest, ":")
	if !hasSeconds {
		secondText = "0"
	}
	hour, isHour := parseBounded(hourText, maxHour)
	minute, isMinute := parseBounded(minuteText, secondsPerMinute-1)
	second, isSecond := parseBounded(secondText, secondsPerMinute-1)
	if !isHour || !isMinute || !isSecond {
		return 0, fmt.Errorf("%s %q is not a time in HH:MM:SS format", column, text)
	}
	return hour*secondsPerHour + minute*secondsPerMinute + second, nil
}

func parseBounded(text string, maximum Time) (Time, bool) {
	value, err := strconv.ParseUint(text, 10, 16)
	return Time(value), err == nil && Time(value) <= maximum
}

// parseDate parses YYYYMMDD as midnight UTC.
func parseDate(column, text string) (time.Time, error) {
	date, err := time.Parse(dateLayout, text)
	if err != nil {
		return time.Time{}, fmt.Errorf("%s %q is not a date in YYYYMMDD format", column, text)
	}
	return date, nil
}

func parsePoint(latText, lngText string) (geo.Point, error) {
	lat, latErr := strconv.ParseFloat(latText, 64)
	lng, lngErr := strconv.ParseFloat(lngText, 64)
	isInRange := lat >= -90 && lat <= 90 && lng >= -180 && lng <= 180
	if latErr != nil || lngErr != nil || !isInRange {
		return geo.Point{}, fmt.Errorf("latitude %q and longitude %q are not a coordinate", latText, lngText)
	}
	return geo.Point{Lat: lat, Lng: lng}, nil
}
