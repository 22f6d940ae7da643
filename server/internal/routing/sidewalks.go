package routing

import "ascent/internal/routing/profile"

const (
	// maxSidewalkMeters is the farthest that a pavement lies from the centre line of its street.
	maxSidewalkMeters = 18
	// maxSidewalkDegrees is the most that a pavement diverges from its street.
	maxSidewalkDegrees = 25
)

// nameSidewalks gives each unnamed pavement the name of the street beside it. Mappers draw
// pavements as ways of their own, and without this most of a walk would have no street names.
func (b *networkBuilder) nameSidewalks() {
	streets := b.network
	for id := range segmentID(len(streets.segments)) {
		rules := *streets.way(id.forwardEdge())
		if rules.Kind != profile.Sidewalk || rules.Name.En != "" {
			continue
		}
		if street, found := streets.findParallelStreet(id); found {
			rules.Name = streets.way(street.forwardEdge()).Name
			streets.segments[id].wayIndex = b.internWay(rules)
		}
	}
}

// findParallelStreet returns the nearest named street that runs beside the middle of sidewalk.
func (n *network) findParallelStreet(sidewalk segmentID) (street segmentID, found bool) {
	line := n.geometry(sidewalk)
	middleIndex := len(line)/2 - 1
	local := newPlane(interpolate(line[middleIndex].Point(), line[middleIndex+1].Point(), 0.5))
	sidewalkHeading := measurePieceHeading(line, middleIndex)

	leastMeters := float64(maxSidewalkMeters)
	n.surface.visit(local.surround(maxSidewalkMeters), func(id segmentID) {
		if rules := n.way(id.forwardEdge()); rules.Kind != profile.Street || rules.Name.En == "" {
			return
		}
		meters, pieceIndex := local.measureDistance(n.geometry(id))
		degrees := abs(measureTurn(sidewalkHeading, measurePieceHeading(n.geometry(id), pieceIndex)))
		if meters < leastMeters && min(degrees, halfCircle-degrees) <= maxSidewalkDegrees {
			street, leastMeters, found = id, meters, true
		}
	})
	return street, found
}
