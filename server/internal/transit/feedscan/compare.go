package feedscan

import (
	"maps"
	"slices"
	"strings"
	"time"

	"ascent/internal/routing"
	"ascent/internal/transit"
)

const (
	// maxWalkMeters is the documented limit of a walk to a stop.
	maxWalkMeters = 3000
	// roundingMargin allows for the rounding of walks and interpolated times to whole seconds.
	roundingMargin = 3 * time.Second
)

// Comparison sorts the direct lines of one request by whether the planner offered them.
type Comparison struct {
	Offered []string
	// Unreachable lines are not offered, and rightly: they leave before the rider can walk to the stop,
	// or no walk leads to it.
	Unreachable []string
	Missing     []string
}

// Compare checks itineraries, the planner's result for request, against the direct rides of the feed.
func (f *Feed) Compare(request transit.Request, itineraries []transit.Itinerary, walker *routing.Walker) Comparison {
	ridesByLine := map[string][]Ride{}
	for _, ride := range f.FindDirectRides(request.From, request.To, request.DepartAt) {
		name := strings.TrimSpace(ride.ShortName + " " + ride.LongName)
		ridesByLine[name] = append(ridesByLine[name], ride)
	}
	var comparison Comparison
	for _, name := range slices.Sorted(maps.Keys(ridesByLine)) {
		rides := ridesByLine[name]
		switch {
		case slices.ContainsFunc(listDirectLines(itineraries), rides[0].isOnLine):
			comparison.Offered = append(comparison.Offered, name)
		case slices.ContainsFunc(rides, func(ride Ride) bool { return ride.isReachable(request, walker) }):
			comparison.Missing = append(comparison.Missing, name)
		default:
			comparison.Unreachable = append(comparison.Unreachable, name)
		}
	}
	return comparison
}

func listDirectLines(itineraries []transit.Itinerary) []transit.Line {
	var lines []transit.Line
	for _, itinerary := range itineraries {
		for _, leg := range itinerary.Legs {
			if itinerary.TransferCount == 0 {
				lines = append(lines, leg.Lines...)
			}
		}
	}
	return lines
}

func (r Ride) isOnLine(line transit.Line) bool {
	if r.ShortName != "" {
		return r.ShortName == line.ShortName
	}
	return strings.HasPrefix(strings.ToUpper(r.LongName), strings.ToUpper(line.Name.En))
}

func (r Ride) isReachable(request transit.Request, walker *routing.Walker) bool {
	access, accessErr := walker.FindWalk(request.From, r.Board, request.StepFree)
	egress, egressErr := walker.FindWalk(r.Alight, request.To, request.StepFree)
	if accessErr != nil || egressErr != nil || max(access.Meters, egress.Meters) > maxWalkMeters {
		return false
	}
	return r.DepartAt.Sub(request.DepartAt) >= time.Duration(access.Seconds*float64(time.Second))+roundingMargin
}
