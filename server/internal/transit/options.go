package transit

import (
	"cmp"
	"slices"

	"ascent/internal/geo"
	"ascent/internal/routing"
)

const (
	// maxOptionsPerRound limits the options with a given number of rides, direct lines aside.
	maxOptionsPerRound = 3
	// optionMarginSeconds is how much more than the best of its round an option may cost.
	optionMarginSeconds = 10 * 60

	// A journey is slow if it takes longer than slowBaseSeconds plus its straight line at slowMetersPerSecond.
	slowBaseSeconds     = 60 * 60
	slowMetersPerSecond = 5
)

// findOptions returns the journeys to offer with walks of up to walkMeters, earliest arrival first.
func (q *query) findOptions(walkMeters float64) ([]journey, error) {
	access, err := q.findEndWalks(q.From, q.To, walkMeters)
	if err != nil {
		return nil, err
	}
	egress, err := q.findEndWalks(q.To, q.From, walkMeters)
	if err != nil {
		return nil, routing.ErrDestinationTooFar // The search for the last walk starts at the destination.
	}
	labels, _ := q.labelPool.Get().(*labelSet)
	defer q.labelPool.Put(labels)

	var options []journey
	for _, direct := range q.newRaptor(labels, access.nearby, egress.nearby).runRound(unreached) {
		options = q.appendDistinct(options, direct)
	}
	search := q.newRaptor(labels, access.all, egress.all)
	walkSeconds := q.findWalkSeconds()
	for range maxRides {
		// An option must beat the walk and every simpler option, in cost and in arrival time.
		costLimit, arrivalLimit := getWalkCost(walkSeconds), walkSeconds
		for _, option := range options {
			costLimit, arrivalLimit = min(costLimit, option.cost), min(arrivalLimit, option.arrival)
		}
		options = q.appendBest(options, search.runRound(min(costLimit, unreached)), arrivalLimit)
	}
	slices.SortStableFunc(options, func(a, b journey) int { return cmp.Compare(a.arrival, b.arrival) })
	return options, nil
}

// isSlow reports whether option is slow enough to look for a better one with longer walks, as at night.
func (q *query) isSlow(option journey) bool {
	return float64(option.arrival) > slowBaseSeconds+geo.DistanceMeters(q.From, q.To)/slowMetersPerSecond
}

// findWalkSeconds returns the time to walk the whole trip, or unreached if the trip is too long or has no walk.
func (q *query) findWalkSeconds() int32 {
	const maxWalkingTripMeters = 1500
	if geo.DistanceMeters(q.From, q.To) > maxWalkingTripMeters {
		return unreached
	}
	walk, err := q.footpaths.walker.FindWalk(q.From, q.To, q.StepFree)
	if err != nil {
		return unreached
	}
	return int32(walk.Seconds)
}

// appendBest appends the cheapest candidates that arrive before arrivalLimit. candidates is sorted by cost.
func (q *query) appendBest(options, candidates []journey, arrivalLimit int32) []journey {
	maxCount := len(options) + maxOptionsPerRound
	for _, candidate := range candidates {
		if len(options) == maxCount || candidate.cost > candidates[0].cost+optionMarginSeconds {
			break
		}
		if candidate.arrival < arrivalLimit {
			options = q.appendDistinct(options, candidate)
		}
	}
	return options
}

// appendDistinct appends candidate with the lines that share its legs, unless an option already lists its lines.
func (q *query) appendDistinct(options []journey, candidate journey) []journey {
	for _, option := range options {
		if slices.EqualFunc(option.stages, candidate.stages, q.listsLine) {
			return options
		}
	}
	for index := range candidate.stages {
		candidate.stages[index].alternatives = q.findAlternatives(candidate.stages[index])
	}
	return append(options, candidate)
}

// listsLine reports whether the lines of listed include the line of other's ride.
func (q *query) listsLine(listed, other stage) bool {
	isSameLine := func(ride ride) bool { return q.getPattern(ride).line.id == q.getPattern(other.ride).line.id }
	return isSameLine(listed.ride) || slices.ContainsFunc(listed.alternatives, isSameLine)
}
