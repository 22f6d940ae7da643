package transit

import "slices"

// journey is a result of the search: its stages, then the walk to the destination.
type journey struct {
	stages []stage
	// egress is the walk between the destination and the last stop.
	egress        footpath
	arrival, cost int32
}

// stage is a walk to a stop and the ride from it.
type stage struct {
	walk footpath
	// readyTime is the earliest time at which the rider can board.
	readyTime int32
	ride      ride
	// alternatives are the rides of the other lines that serve the same leg.
	alternatives []ride
}

// traceJourney follows the labels back from finish, a ride of the current round, to the start.
func (r *raptor) traceJourney(finish arrivalLabel) journey {
	lastStop := r.getAlightCall(finish.ride).stop
	egress := r.egress[slices.IndexFunc(r.egress, func(path footpath) bool { return path.stop == lastStop })]
	stages := make([]stage, r.round+1)
	current := finish.ride
	for round := r.round; round >= 0; round-- {
		ready := r.ready[round][r.getBoardCall(current).stop]
		stages[round] = stage{walk: ready.walk, readyTime: ready.time, ride: current}
		current = ready.previousRide
	}
	return journey{stages: stages, egress: egress, arrival: r.getArrivalTime(finish.ride) + egress.seconds, cost: finish.cost}
}

func (q *query) getPattern(ride ride) *pattern {
	return &q.timetable.patterns[ride.pattern]
}

func (q *query) getBoardCall(ride ride) call {
	return q.getPattern(ride).calls[ride.board]
}

func (q *query) getAlightCall(ride ride) call {
	return q.getPattern(ride).calls[ride.alight]
}

func (q *query) getDepartureTime(ride ride) int32 {
	return ride.start + q.getBoardCall(ride).departure
}

func (q *query) getArrivalTime(ride ride) int32 {
	return ride.start + q.getAlightCall(ride).arrival
}

func (q *query) getRideSeconds(ride ride) int32 {
	return q.getArrivalTime(ride) - q.getDepartureTime(ride)
}
