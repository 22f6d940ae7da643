package transit

import (
	"cmp"
	"encoding/binary"
	"slices"

	"ascent/internal/gtfs"
	"ascent/internal/localized"
)

// pattern is a RAPTOR route: the trips of a line that have the same stops and the same running times.
// Its trips differ only in their start times, so none overtakes another.
type pattern struct {
	line         *line
	headsign     localized.Text
	inaccessible bool
	calls        []call
	shape        *patternShape
	// windows is sorted by first.
	windows   []window
	lastStart int
}

// call is a stop of a pattern. Its times are seconds after the start of the trip.
type call struct {
	stop               int32
	arrival, departure int32
	pickup, dropOff    bool
}

type patternKey struct {
	route        int
	headsign     localized.Text
	inaccessible bool
	encodedCalls string
}

func buildPatterns(feed *gtfs.Feed, stops []stop) []pattern {
	lines := buildLines(feed.Routes)
	var patterns []pattern
	indexByKey := map[patternKey]int{}
	var calls []call
	for _, trip := range feed.Trips {
		if len(trip.StopTimes) < 2 {
			continue
		}
		calls = appendCalls(calls[:0], trip.StopTimes)
		key := patternKey{trip.Route, trip.Headsign, trip.Inaccessible, encodeCalls(calls)}
		index, exists := indexByKey[key]
		if !exists {
			index = len(patterns)
			indexByKey[key] = index
			patterns = append(patterns, pattern{
				line:         lines[trip.Route],
				headsign:     chooseHeadsign(trip.Headsign, feed.Routes[trip.Route], stops[calls[len(calls)-1].stop].name),
				inaccessible: trip.Inaccessible,
				calls:        slices.Clone(calls),
				shape:        &patternShape{vertices: trip.Shape},
			})
		}
		patterns[index].addTrip(trip)
	}
	for _, pattern := range patterns {
		slices.SortFunc(pattern.windows, func(a, b window) int { return cmp.Compare(a.first, b.first) })
	}
	return patterns
}

func appendCalls(calls []call, stopTimes []gtfs.StopTime) []call {
	start := stopTimes[0].Departure
	for _, stopTime := range stopTimes {
		calls = append(calls, call{
			stop:      stopTime.Stop,
			arrival:   int32(stopTime.Arrival - start),
			departure: int32(stopTime.Departure - start),
			pickup:    stopTime.Pickup,
			dropOff:   stopTime.DropOff,
		})
	}
	return calls
}

// encodeCalls returns a string that is equal for equal calls.
func encodeCalls(calls []call) string {
	var encoded []byte
	for _, call := range calls {
		for _, value := range [...]int32{call.stop, call.arrival, call.departure} {
			encoded = binary.AppendVarint(encoded, int64(value))
		}
		encoded = append(encoded, encodeBool(call.pickup), encodeBool(call.dropOff))
	}
	return string(encoded)
}

func encodeBool(value bool) byte {
	if value {
		return 1
	}
	return 0
}
