package geocode

import (
	"github.com/paulmach/orb"
	"github.com/paulmach/osm"

	"ascent/internal/extract"
	"ascent/internal/geo"
)

// maxSampledNodes bounds the coordinate lookups for one way, which dominate the time to build.
const maxSampledNodes = 9

// circle approximates the extent of a feature.
type circle struct {
	centre       geo.Point
	radiusMeters float64
}

// samplePoints returns evenly spaced nodes of way, its first and last included, that are in source.
func samplePoints(source *extract.Extract, way *extract.Way) []geo.Point {
	sampleCount := min(len(way.NodeIDs), maxSampledNodes)
	points := make([]geo.Point, 0, sampleCount)
	for sample := range sampleCount {
		nodeIndex := sample * (len(way.NodeIDs) - 1) / max(sampleCount-1, 1)
		if point, found := source.FindPoint(way.NodeIDs[nodeIndex]); found {
			points = append(points, point)
		}
	}
	return points
}

// measureWay returns the extent of way. The centre of a line is its middle node, so that it lies
// on the street.
func measureWay(source *extract.Extract, way *extract.Way) (circle, bool) {
	points := samplePoints(source, way)
	if len(points) == 0 {
		return circle{}, false
	}
	extent := enclosePoints(points)
	if !isClosed(way) {
		extent.centre = points[len(points)/2]
	}
	return extent, true
}

// measureRelation returns the extent of the member ways of relation. Of several outlines, such as
// the campuses of a university, it takes the largest, because their common centre is in none.
// It reports false for a relation that the edge of the extract cuts, whose centre is unknown.
func measureRelation(source *extract.Extract, relation *osm.Relation) (circle, bool) {
	var largest circle
	var outlinePoints []geo.Point // of the outlines that are made of several ways
	for _, member := range relation.Members {
		if member.Type != osm.TypeWay {
			continue
		}
		way, found := source.FindWay(osm.WayID(member.Ref))
		if !found {
			return circle{}, false
		}
		if !isClosed(way) {
			outlinePoints = append(outlinePoints, samplePoints(source, way)...)
		} else if extent, _ := measureWay(source, way); extent.radiusMeters > largest.radiusMeters {
			largest = extent
		}
	}
	if len(outlinePoints) > 0 {
		if extent := enclosePoints(outlinePoints); extent.radiusMeters > largest.radiusMeters {
			largest = extent
		}
	}
	return largest, largest.radiusMeters > 0
}

func isClosed(way *extract.Way) bool {
	return len(way.NodeIDs) > 1 && way.NodeIDs[0] == way.NodeIDs[len(way.NodeIDs)-1]
}

// enclosePoints returns the circle around the bounding box of points, which must not be empty.
func enclosePoints(points []geo.Point) circle {
	bound := orb.Point{points[0].Lng, points[0].Lat}.Bound()
	for _, point := range points {
		bound = bound.Extend(orb.Point{point.Lng, point.Lat})
	}
	centre := geo.Point{Lat: bound.Center().Lat(), Lng: bound.Center().Lon()}
	corner := geo.Point{Lat: bound.Max.Lat(), Lng: bound.Max.Lon()}
	return circle{centre: centre, radiusMeters: geo.DistanceMeters(centre, corner)}
}

// findNearestPoint returns the element of points nearest to target, or fallback if there is none.
func findNearestPoint(points []geo.Point, target, fallback geo.Point) geo.Point {
	nearest, nearestMeters := fallback, 0.0
	for index, point := range points {
		if meters := geo.DistanceMeters(point, target); index == 0 || meters < nearestMeters {
			nearest, nearestMeters = point, meters
		}
	}
	return nearest
}
