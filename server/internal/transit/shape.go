package transit

import (
	"math"
	"sync"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"

	"ascent/internal/geo"
)

// maxShapeOffsetDegrees, about 300 m, is the farthest that a stop may be from a shape that is trusted.
const maxShapeOffsetDegrees = 0.003

// patternShape is the path of a pattern on the map.
type patternShape struct {
	// vertices is empty if the feed has no shape for the pattern.
	vertices []geo.FixedPoint
	// matchOnce sets stopSegments at the first ride on the pattern: most patterns are never offered.
	matchOnce    sync.Once
	stopSegments []int
}

// trace returns the path from stops[board] to stops[alight]: along the shape if it passes both, else
// through the stops. stops holds every stop of the pattern.
func (s *patternShape) trace(stops []geo.Point, board, alight int32) []geo.Point {
	if len(s.vertices) < 2 {
		return stops[board : alight+1]
	}
	s.matchOnce.Do(func() { s.stopSegments = matchStops(s.vertices, stops) })
	first, last := s.stopSegments[board], s.stopSegments[alight]
	if max(getOffset(s.vertices, first, stops[board]), getOffset(s.vertices, last, stops[alight])) > maxShapeOffsetDegrees {
		return stops[board : alight+1]
	}
	points := []geo.Point{stops[board]}
	for _, vertex := range s.vertices[first+1 : last+1] {
		points = append(points, vertex.Point())
	}
	return append(points, stops[alight])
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
