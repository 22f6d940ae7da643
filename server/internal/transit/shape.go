package transit

import (
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"

	"ascent/internal/geo"
)

// maxShapeOffsetDegrees, about 300 m, is the farthest that a stop may be from a shape that is trusted.
const maxShapeOffsetDegrees = 0.003

// traceRide returns the path of ride: along its shape if it has one that passes its stops, else through its stops.
func (q *query) traceRide(ride ride) []geo.Point {
	pattern := q.getPattern(ride)
	stopPoints := make([]geo.Point, len(pattern.calls))
	for position, call := range pattern.calls {
		stopPoints[position] = q.timetable.stops[call.stop].point
	}
	board, alight := stopPoints[ride.board], stopPoints[ride.alight]
	if len(pattern.shape) < 2 {
		return stopPoints[ride.board : ride.alight+1]
	}
	segments := matchStops(pattern.shape, stopPoints)
	first, last := segments[ride.board], segments[ride.alight]
	if max(getOffset(pattern.shape, first, board), getOffset(pattern.shape, last, alight)) > maxShapeOffsetDegrees {
		return stopPoints[ride.board : ride.alight+1]
	}
	points := []geo.Point{board}
	for _, vertex := range pattern.shape[first+1 : last+1] {
		points = append(points, vertex.Point())
	}
	return append(points, alight)
}

// matchStops returns the segment of shape for each stop. The segments never go backwards and have the least
// total offset, so a shape that passes a stop twice is cut at the right pass.
func matchStops(shape []geo.FixedPoint, stops []geo.Point) []int {
	segmentCount := len(shape) - 1
	// totals[segment] is the least total offset of the stops so far, with the last at or before segment.
	totals := make([]float64, segmentCount)
	// improves[stop*segmentCount+segment] is true if that total has the stop exactly at segment.
	improves := make([]bool, len(stops)*segmentCount)
	for stop, point := range stops {
		best := math.Inf(1)
		for segment := range totals {
			if totals[segment] < best {
				if total := totals[segment] + getOffset(shape, segment, point); total < best {
					best, improves[stop*segmentCount+segment] = total, true
				}
			}
			totals[segment] = best
		}
	}
	segments := make([]int, len(stops))
	segment := segmentCount - 1
	for stop := len(stops) - 1; stop >= 0; stop-- {
		for !improves[stop*segmentCount+segment] {
			segment--
		}
		segments[stop] = segment
	}
	return segments
}

// getOffset returns the distance in degrees from point to a segment of shape.
func getOffset(shape []geo.FixedPoint, segment int, point geo.Point) float64 {
	start, end := shape[segment].Point(), shape[segment+1].Point()
	return planar.DistanceFromSegment(orb.Point{start.Lng, start.Lat}, orb.Point{end.Lng, end.Lat}, orb.Point{point.Lng, point.Lat})
}
