package transit

import (
	"cmp"
	"maps"
	"slices"

	"ascent/internal/geo"
)

const (
	// sameStopMeters is the distance within which roadside stops count as one: each operator,
	// and each bay of a terminus, has its own stop in a feed.
	sameStopMeters = 60
	// Two lines share a leg only if their ride times differ by no more than the larger of these.
	rideToleranceSeconds = 5 * 60
	rideTolerancePercent = 25
)

// findAlternatives returns the next ride of each other line that serves the leg of stage, earliest first.
func (q *query) findAlternatives(stage stage) []ride {
	mainLine := q.getPattern(stage.ride).line
	rideByLine := map[int]ride{}
	for _, path := range q.footpaths.transfers[q.StepFree][stage.walk.stop] {
		if !q.isSameStop(stage.walk.stop, path.stop) {
			continue
		}
		for _, visit := range q.timetable.stops[path.stop].visits {
			line := q.timetable.patterns[visit.pattern].line
			if line.id == mainLine.id || line.mode != mainLine.mode {
				continue
			}
			candidate, found := q.findSimilarRide(stage, visit)
			if best, exists := rideByLine[line.id]; found && (!exists || q.getArrivalTime(candidate) < q.getArrivalTime(best)) {
				rideByLine[line.id] = candidate
			}
		}
	}
	return slices.SortedFunc(maps.Values(rideByLine), func(a, b ride) int {
		return cmp.Or(cmp.Compare(q.getDepartureTime(a), q.getDepartureTime(b)), cmp.Compare(a.pattern, b.pattern))
	})
}

// findSimilarRide returns the next ride from board to the stop where stage ends, if it takes about as long.
func (q *query) findSimilarRide(stage stage, board visit) (ride, bool) {
	pattern := &q.timetable.patterns[board.pattern]
	boardCall := pattern.calls[board.position]
	if !boardCall.pickup || !q.canUse(pattern.inaccessible) {
		return ride{}, false
	}
	mainSeconds, mainStop := q.getRideSeconds(stage.ride), q.getAlightCall(stage.ride).stop
	tolerance := max(rideToleranceSeconds, mainSeconds*rideTolerancePercent/100)
	for position := board.position + 1; int(position) < len(pattern.calls); position++ {
		call := pattern.calls[position]
		excessSeconds := call.arrival - boardCall.departure - mainSeconds
		if call.dropOff && max(excessSeconds, -excessSeconds) <= tolerance && q.isSameStop(mainStop, call.stop) {
			start, found := q.findBoardableStart(pattern, &boardCall, stage.readyTime)
			return ride{pattern: board.pattern, board: board.position, alight: position, start: start}, found
		}
	}
	return ride{}, false
}

// isSameStop reports whether a rider who is told to use mainStop can use otherStop as well.
func (q *query) isSameStop(mainStop, otherStop int32) bool {
	main, other := &q.timetable.stops[mainStop], &q.timetable.stops[otherStop]
	return mainStop == otherStop ||
		!main.isMajor && q.canUse(other.inaccessible) && geo.DistanceMeters(main.point, other.point) <= sameStopMeters
}
