package transit

import (
	"math"
	"slices"

	"ascent/internal/geo"
	"ascent/internal/routing"
)

const (
	// nearbyMeters is the straight-line radius within which every direct line is listed: the promised 400 m,
	// plus an allowance for the distance between the tower's centre and its entrance.
	nearbyMeters = 425
	// majorNearbyMeters is the same radius for stations and piers.
	majorNearbyMeters = 1000

	// defaultWalkMeters is the longest walk to a stop, unless only a walk of up to maxWalkMeters will do.
	defaultWalkMeters = 1500
	maxWalkMeters     = 3000

	// minMetersPerDegree is less than the length of a degree of latitude anywhere.
	minMetersPerDegree = 110_000
)

// endWalks are the walks between one end of a request and the stops around it.
type endWalks struct {
	all []footpath
	// nearby is the part of all whose direct lines are all listed.
	nearby []footpath
}

// findEndWalks returns the walks of at most limitMeters between end and a stop, and the walks to the stops
// within nearbyMeters of end even if those are longer. otherEnd is the other end of the request.
func (q *query) findEndWalks(end, otherEnd geo.Point, limitMeters float64) (endWalks, error) {
	footpaths, err := q.findFootpaths(end, limitMeters)
	if err != nil {
		return endWalks{}, err
	}
	if len(footpaths) == 0 && limitMeters == maxWalkMeters {
		footpaths = q.appendMissedStops(footpaths, end, majorNearbyMeters)
	} else {
		footpaths = q.appendMissedStops(footpaths, end, nearbyMeters)
	}
	radiusMeters := q.getNearbyRadius(end, footpaths)
	var walks endWalks
	for _, path := range footpaths {
		meters := q.getStopMeters(end, path.stop)
		if meters > nearbyMeters && meters > q.getStopMeters(otherEnd, path.stop) {
			continue // A ride to or from this stop would leave most of the trip to be walked.
		}
		walks.all = append(walks.all, path)
		if meters <= radiusMeters || q.timetable.stops[path.stop].isMajor && meters <= majorNearbyMeters {
			walks.nearby = append(walks.nearby, path)
		}
	}
	return walks, nil
}

func (q *query) findFootpaths(end geo.Point, limitMeters float64) ([]footpath, error) {
	reaches, err := q.footpaths.index.FindReachable(end, limitMeters, q.StepFree)
	if err != nil {
		return nil, err
	}
	return keepFastest(q.footpaths.appendFootpaths(nil, link{accessPoint: noAccessPoint}, reaches, q.StepFree)), nil
}

// appendMissedStops adds a walk to each stop within radiusMeters of end that footpaths lacks. The search around
// end misses a stop behind a long detour, and any stop if end or the stop is on an isolated piece of the network.
func (q *query) appendMissedStops(footpaths []footpath, end geo.Point, radiusMeters float64) []footpath {
	var reaches []routing.Reach
	for index, access := range q.footpaths.accessPoints {
		isInLatitudeBand := math.Abs(access.point.Lat-end.Lat)*minMetersPerDegree <= radiusMeters
		if !isInLatitudeBand || geo.DistanceMeters(end, access.point) > radiusMeters || reachesStop(footpaths, access.links[0].stop) {
			continue
		}
		if walk, err := q.footpaths.walker.FindWalk(end, access.point, q.StepFree); err == nil && walk.Meters <= maxWalkMeters {
			reaches = append(reaches, routing.Reach{Index: index, Meters: walk.Meters, Seconds: walk.Seconds})
		}
	}
	return keepFastest(q.footpaths.appendFootpaths(footpaths, link{accessPoint: noAccessPoint}, reaches, q.StepFree))
}

func reachesStop(footpaths []footpath, stop int32) bool {
	return slices.ContainsFunc(footpaths, func(path footpath) bool { return path.stop == stop })
}

// getNearbyRadius returns nearbyMeters, counted from the nearest stop if no stop is that near to end.
func (q *query) getNearbyRadius(end geo.Point, footpaths []footpath) float64 {
	nearestMeters := math.Inf(1)
	for _, path := range footpaths {
		nearestMeters = min(nearestMeters, q.getStopMeters(end, path.stop))
	}
	if nearestMeters <= nearbyMeters {
		return nearbyMeters
	}
	return nearestMeters + nearbyMeters
}

func (q *query) getStopMeters(point geo.Point, stop int32) float64 {
	return geo.DistanceMeters(point, q.timetable.stops[stop].point)
}
