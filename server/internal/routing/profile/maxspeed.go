package profile

import (
	"strconv"
	"strings"
)

const (
	kilometersPerMile = 1.609344
	// A limit outside this range, in km/h, is a tagging error.
	minSpeedLimit = 1
	maxSpeedLimit = 200
)

// parseMaxspeed returns the limit in km/h of a maxspeed value such as "50", "30 mph" or "50;70".
// Of a list, the first entry counts. It returns false for a value without a number, such as "none".
func parseMaxspeed(value string) (float32, bool) {
	entry, _, _ := strings.Cut(value, ";")
	number, isInMiles := strings.CutSuffix(strings.TrimSpace(entry), "mph")
	number = strings.TrimSpace(strings.TrimSuffix(number, "km/h"))

	limit, err := strconv.ParseFloat(number, 32)
	if err != nil {
		return 0, false
	}
	if isInMiles {
		limit *= kilometersPerMile
	}
	if limit >= minSpeedLimit && limit <= maxSpeedLimit {
		return float32(limit), true
	}
	return 0, false
}
