package routing

import (
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"

	"ascent/internal/geo"
)

const (
	fullCircle      = 360
	halfCircle      = 180
	metersPerDegree = orb.EarthRadius * math.Pi / halfCircle
	// headingSampleMeters is how far along a segment its heading is read, past any kink at the junction.
	headingSampleMeters = 15
)

// plane maps coordinates near origin to metres east and north of it.
type plane struct {
	origin             geo.Point
	metersPerDegreeLng float64
}

func newPlane(origin geo.Point) plane {
	return plane{origin: origin, metersPerDegreeLng: metersPerDegree * math.Cos(origin.Lat*math.Pi/halfCircle)}
}

func (p plane) project(position geo.FixedPoint) orb.Point {
	point := position.Point()
	return orb.Point{(point.Lng - p.origin.Lng) * p.metersPerDegreeLng, (point.Lat - p.origin.Lat) * metersPerDegree}
}

// measureDistance returns the metres from the origin to the nearest point of line, and the index in
// line at which the nearest straight piece starts.
func (p plane) measureDistance(line geo.Line) (meters float64, pieceIndex int) {
	leastSquared := math.Inf(1)
	previous := p.project(line[0])
	for index, position := range line[1:] {
		next := p.project(position)
		if squared := planar.DistanceFromSegmentSquared(previous, next, orb.Point{}); squared < leastSquared {
			leastSquared, pieceIndex = squared, index
		}
		previous = next
	}
	return math.Sqrt(leastSquared), pieceIndex
}

// findNearestPoint returns the point of line nearest to the origin, and its metres along line.
func (p plane) findNearestPoint(line geo.Line) (position geo.FixedPoint, offsetMeters float64) {
	_, pieceIndex := p.measureDistance(line)
	from, to := line[pieceIndex], line[pieceIndex+1]
	start, end := p.project(from), p.project(to)

	share := 0.0
	if lengthSquared := planar.DistanceSquared(start, end); lengthSquared > 0 {
		dotProduct := -start.X()*(end.X()-start.X()) - start.Y()*(end.Y()-start.Y())
		share = min(max(dotProduct/lengthSquared, 0), 1)
	}
	point := interpolate(from.Point(), to.Point(), share)
	return point.Fixed(), measureLength(line[:pieceIndex+1]) + geo.DistanceMeters(from.Point(), point)
}

func interpolate(from, to geo.Point, share float64) geo.Point {
	return geo.Point{Lat: from.Lat + (to.Lat-from.Lat)*share, Lng: from.Lng + (to.Lng-from.Lng)*share}
}

func measureLength(line geo.Line) float64 {
	meters := 0.0
	for index := 1; index < len(line); index++ {
		meters += geo.DistanceMeters(line[index-1].Point(), line[index].Point())
	}
	return meters
}

// sampleHeading returns the compass degrees in which line leaves line[start], going by step.
func sampleHeading(line geo.Line, start, step int) int16 {
	local := newPlane(line[start].Point())
	var sample orb.Point
	for index := start + step; index >= 0 && index < len(line); index += step {
		if sample = local.project(line[index]); planar.Distance(sample, orb.Point{}) >= headingSampleMeters {
			break
		}
	}
	return int16(measureHeading(sample))
}

// measurePieceHeading returns the compass degrees from line[pieceIndex] to the next point.
func measurePieceHeading(line geo.Line, pieceIndex int) int {
	return measureHeading(newPlane(line[pieceIndex].Point()).project(line[pieceIndex+1]))
}

// measureHeading returns the compass degrees, from 0 to 359, of an offset east and north.
func measureHeading(offset orb.Point) int {
	degrees := math.Round(math.Atan2(offset.X(), offset.Y()) * halfCircle / math.Pi)
	return (int(degrees) + fullCircle) % fullCircle
}

// measureTurn returns the degrees between two headings, from -180 (left) to 179 (right).
func measureTurn(fromHeading, toHeading int) int {
	return (toHeading-fromHeading+fullCircle+halfCircle)%fullCircle - halfCircle
}

func abs(value int) int {
	return max(value, -value)
}
