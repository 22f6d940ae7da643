package routing

import (
	"github.com/tidwall/rtree"

	"ascent/internal/geo"
)

// box is a bounding box as longitude and latitude. Rounding to float32 keeps the order of
// coordinates, so it never separates boxes that intersect.
type box struct {
	low, high [2]float32
}

func newLineBox(line geo.Line) box {
	low, high := line[0], line[0]
	for _, position := range line {
		low = geo.FixedPoint{Lat: min(low.Lat, position.Lat), Lng: min(low.Lng, position.Lng)}
		high = geo.FixedPoint{Lat: max(high.Lat, position.Lat), Lng: max(high.Lng, position.Lng)}
	}
	return newBox(low.Point(), high.Point())
}

func newBox(low, high geo.Point) box {
	return box{
		low:  [2]float32{float32(low.Lng), float32(low.Lat)},
		high: [2]float32{float32(high.Lng), float32(high.Lat)},
	}
}

// surround returns the box that holds every point within radiusMeters of the origin.
func (p plane) surround(radiusMeters float64) box {
	latRadius, lngRadius := radiusMeters/metersPerDegree, radiusMeters/p.metersPerDegreeLng
	return newBox(
		geo.Point{Lat: p.origin.Lat - latRadius, Lng: p.origin.Lng - lngRadius},
		geo.Point{Lat: p.origin.Lat + latRadius, Lng: p.origin.Lng + lngRadius},
	)
}

// spatialIndex finds the items whose lines may pass through a box.
type spatialIndex[T any] struct {
	tree rtree.RTreeGN[float32, T]
}

func (i *spatialIndex[T]) insert(line geo.Line, item T) {
	bounds := newLineBox(line)
	i.tree.Insert(bounds.low, bounds.high, item)
}

func (i *spatialIndex[T]) visit(area box, visitItem func(T)) {
	i.tree.Search(area.low, area.high, func(_, _ [2]float32, item T) bool {
		visitItem(item)
		return true
	})
}

// indexSurfaceSegments fills n.surface with the segments that a point may snap to.
func (n *network) indexSurfaceSegments() {
	for id := range segmentID(len(n.segments)) {
		if !n.way(id.forwardEdge()).IsUnderground {
			n.surface.insert(n.geometry(id), id)
		}
	}
}
