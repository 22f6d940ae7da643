package transit

const maxRides = 3

// ride is the part of one trip between two positions of its pattern.
type ride struct {
	pattern       int32
	board, alight int32
	// start is the time at which the trip leaves its first stop.
	start int32
}

// readyLabel is the best way found to be at a stop, ready to board.
type readyLabel struct {
	// cost is time plus the penalties so far.
	time, cost int32
	// previousRide is the ride before walk; it is unset in the first round.
	previousRide ride
	walk         footpath
}

// arrivalLabel is the best ride found to a stop.
type arrivalLabel struct {
	cost int32
	ride ride
}

// labelSet is the memory of a RAPTOR search, reused between searches.
type labelSet struct {
	// ready holds the labels from which each round boards. A label is set if its cost is below unreached.
	ready    [maxRides][]readyLabel
	arrivals []arrivalLabel
	// bestReadyCost is the least cost in ready for each stop.
	bestReadyCost []int32
	// egressSeconds is the walk from each stop to the destination, or unreached.
	egressSeconds []int32
	// firstPosition is the position at which the current round enters each pattern, or unreached.
	firstPosition []int32
}

// unreached is larger than any time or cost, and small enough to add to one.
const unreached = 1 << 29

func newLabelSet(timetable *timetable) *labelSet {
	stopCount := len(timetable.stops)
	labels := &labelSet{
		arrivals:      make([]arrivalLabel, stopCount),
		bestReadyCost: make([]int32, stopCount),
		egressSeconds: make([]int32, stopCount),
		firstPosition: make([]int32, len(timetable.patterns)),
	}
	for round := range labels.ready {
		labels.ready[round] = make([]readyLabel, stopCount)
	}
	return labels
}

func (l *labelSet) reset() {
	for _, ready := range l.ready {
		fillSlice(ready, readyLabel{cost: unreached})
	}
	fillSlice(l.arrivals, arrivalLabel{cost: unreached})
	fillSlice(l.bestReadyCost, unreached)
	fillSlice(l.egressSeconds, unreached)
	fillSlice(l.firstPosition, unreached)
}

func fillSlice[Value any](values []Value, value Value) {
	for index := range values {
		values[index] = value
	}
}
