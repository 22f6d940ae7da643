package transit

import (
	"cmp"
	"maps"
	"slices"
)

const (
	// transferMarginSeconds is the least wait after the walk of a transfer.
	transferMarginSeconds = 2 * 60
	// transferPenaltySeconds is how much time a transfer must save to be worth making.
	transferPenaltySeconds = 4 * 60
)

// getWalkCost returns the cost of a walk: riders mind walking half as much again as riding.
func getWalkCost(seconds int32) int32 {
	return seconds + seconds/2
}

// raptor is one RAPTOR search. Each round adds a ride. It compares labels by cost, which is the time plus
// penalties for walks and transfers, so that a minute saved does not justify a long walk.
type raptor struct {
	*query
	*labelSet
	egress []footpath
	round  int
	// markedStops are the stops whose ready label was set for the current round.
	markedStops []int32
	// arrivalStops are the stops whose arrival label was set in the current round.
	arrivalStops []int32
	// costLimit prunes every label that costs as much or more, once minEgressCost is added to it.
	costLimit, minEgressCost int32
	// finishByLine holds the best ride of each line that ends the trip in the current round.
	finishByLine map[int]arrivalLabel
}

func (q *query) newRaptor(labels *labelSet, access, egress []footpath) *raptor {
	labels.reset()
	search := &raptor{query: q, labelSet: labels, egress: egress, minEgressCost: unreached}
	for _, path := range egress {
		labels.egressSeconds[path.stop] = path.seconds
		search.minEgressCost = min(search.minEgressCost, getWalkCost(path.seconds))
	}
	for _, path := range access {
		search.setReady(readyLabel{time: path.seconds, cost: getWalkCost(path.seconds), walk: path})
	}
	return search
}

// runRound returns the best journey with one more ride for each last line, cheapest first.
// Every journey costs less than costLimit.
func (r *raptor) runRound(costLimit int32) []journey {
	r.costLimit = costLimit
	if r.finishByLine != nil {
		r.round++
		r.relaxTransfers()
	}
	r.finishByLine = map[int]arrivalLabel{}
	for _, patternIndex := range r.collectPatterns() {
		r.scanPattern(patternIndex)
		r.firstPosition[patternIndex] = unreached
	}
	finishes := slices.SortedFunc(maps.Values(r.finishByLine), func(a, b arrivalLabel) int {
		return cmp.Or(cmp.Compare(a.cost, b.cost), cmp.Compare(a.ride.pattern, b.ride.pattern))
	})
	journeys := make([]journey, len(finishes))
	for index, finish := range finishes {
		journeys[index] = r.traceJourney(finish)
	}
	return journeys
}

func (r *raptor) setReady(label readyLabel) {
	stop := label.walk.stop
	if r.ready[r.round][stop].cost == unreached {
		r.markedStops = append(r.markedStops, stop)
	}
	r.ready[r.round][stop] = label
	r.bestReadyCost[stop] = label.cost
}

// relaxTransfers walks from the arrivals of the previous round to the ready labels of the current one.
func (r *raptor) relaxTransfers() {
	transfers := r.footpaths.transfers[r.StepFree]
	slices.Sort(r.arrivalStops)
	for _, from := range slices.Compact(r.arrivalStops) {
		arrival := r.arrivals[from]
		time := r.getArrivalTime(arrival.ride) + transferMarginSeconds
		for _, path := range transfers[from] {
			cost := arrival.cost + transferMarginSeconds + transferPenaltySeconds + getWalkCost(path.seconds)
			if cost < r.bestReadyCost[path.stop] && cost+r.minEgressCost < r.costLimit {
				r.setReady(readyLabel{time: time + path.seconds, cost: cost, previousRide: arrival.ride, walk: path})
			}
		}
	}
	r.arrivalStops = r.arrivalStops[:0]
}

// collectPatterns returns the patterns that serve a marked stop, sets their firstPosition and clears the marks.
func (r *raptor) collectPatterns() []int32 {
	if r.round == maxRides-1 {
		return r.collectEgressPatterns()
	}
	var patterns []int32
	for _, stop := range r.markedStops {
		for _, visit := range r.timetable.stops[stop].visits {
			if r.firstPosition[visit.pattern] == unreached {
				patterns = append(patterns, visit.pattern)
			}
			r.firstPosition[visit.pattern] = min(r.firstPosition[visit.pattern], visit.position)
		}
	}
	r.markedStops = r.markedStops[:0]
	return patterns
}

// collectEgressPatterns serves the last round, in which only a pattern that serves an egress stop can end
// the trip. These are far fewer than the patterns of the marked stops.
func (r *raptor) collectEgressPatterns() []int32 {
	var patterns []int32
	for _, path := range r.egress {
		for _, visit := range r.timetable.stops[path.stop].visits {
			if r.firstPosition[visit.pattern] == unreached {
				patterns = append(patterns, visit.pattern)
				r.firstPosition[visit.pattern] = 0
			}
		}
	}
	return patterns
}

// scanPattern follows a pattern on the cheapest trip that can be boarded so far.
func (r *raptor) scanPattern(patternIndex int32) {
	pattern := &r.timetable.patterns[patternIndex]
	if !r.canUse(pattern.inaccessible) {
		return
	}
	current := ride{pattern: patternIndex}
	// startCost is the cost of current, less the running time from the pattern's first stop.
	startCost := int32(unreached)
	for position := r.firstPosition[patternIndex]; int(position) < len(pattern.calls); position++ {
		call := &pattern.calls[position]
		if cost := startCost + call.arrival; call.dropOff && cost+r.minEgressCost < r.costLimit {
			current.alight = position
			r.recordArrival(call.stop, pattern.line, arrivalLabel{cost: cost, ride: current})
		}
		ready := &r.ready[r.round][call.stop]
		if !call.pickup || ready.cost == unreached || ready.cost-call.departure >= startCost {
			continue
		}
		start, found := r.findBoardableStart(pattern, call, ready.time)
		if cost := start + ready.cost - ready.time; found && cost < startCost {
			startCost, current.start, current.board = cost, start, position
		}
	}
}

func (r *raptor) recordArrival(stop int32, line *line, label arrivalLabel) {
	if label.cost < r.arrivals[stop].cost {
		r.arrivals[stop] = label
		r.arrivalStops = append(r.arrivalStops, stop)
	}
	if r.egressSeconds[stop] == unreached {
		return
	}
	label.cost += getWalkCost(r.egressSeconds[stop])
	if best, exists := r.finishByLine[line.id]; label.cost < r.costLimit && (!exists || label.cost < best.cost) {
		r.finishByLine[line.id] = label
	}
}
