package routing

import (
	"github.com/paulmach/orb"

	"ascent/internal/extract"
	"ascent/internal/geo"
)

const (
	// minChannelMeters is the least width of water worth testing for. It covers GPS error at a quay.
	minChannelMeters = 30
	// maxPierMeters is the farthest from the shore that a point counts as standing on a pier.
	maxPierMeters = 250
)

// piecesPerStretch is how many straight pieces of coastline share one entry of the index.
const piecesPerStretch = 16

// coastline holds the natural=coastline ways, cut into short stretches.
type coastline struct {
	stretches spatialIndex[geo.Line]
}

func newCoastline(source *extract.Extract) *coastline {
	coast := &coastline{}
	for wayIndex := range source.Ways {
		way := &source.Ways[wayIndex]
		if way.Tags.Find("natural") != "coastline" {
			continue
		}
		line := geo.NewLine(source.ListWayPoints(way))
		for start := 0; start < len(line)-1; start += piecesPerStretch {
			stretch := line[start:min(start+piecesPerStretch+1, len(line))]
			coast.stretches.insert(stretch, stretch)
		}
	}
	return coast
}

// separates reports whether the sea lies between the origin of local and target: the straight line
// leaves one shore and reaches another, or reaches a shore that is too far away for a pier.
func (c *coastline) separates(local plane, target geo.FixedPoint) bool {
	end := local.project(target)
	lengthMeters := geo.DistanceMeters(local.origin, target.Point())

	crossingCount, isFarFromShore := 0, false
	c.stretches.visit(newLineBox(geo.Line{local.origin.Fixed(), target}), func(stretch geo.Line) {
		for index := 1; index < len(stretch); index++ {
			if share, crosses := findCrossing(end, local.project(stretch[index-1]), local.project(stretch[index])); crosses {
				crossingCount++
				isFarFromShore = share*lengthMeters > maxPierMeters
			}
		}
	})
	return crossingCount > 1 || isFarFromShore
}

// findCrossing returns the share of the line from the origin to end at which it crosses the line
// from a to b.
func findCrossing(end, a, b orb.Point) (share float64, crosses bool) {
	sideOfA, sideOfB := computeCrossProduct(end, a), computeCrossProduct(end, b)
	if (sideOfA > 0) == (sideOfB > 0) {
		return 0, false
	}
	share = computeCrossProduct(a, b) / (sideOfB - sideOfA)
	return share, share >= 0 && share <= 1
}

func computeCrossProduct(a, b orb.Point) float64 {
	return a.X()*b.Y() - a.Y()*b.X()
}
