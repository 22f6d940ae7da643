package routing

import (
	"math"

	"ascent/internal/geo"
)

// MaxSnapMeters is the farthest that the start or destination may be from a street.
const MaxSnapMeters = 500

// junctionSnapMeters is the distance within which a snap moves onto a junction.
const junctionSnapMeters = 0.5

// snapRadii are the metres that a snap searches in turn, since most points are beside a street.
var snapRadii = []float64{15, 60, 200, MaxSnapMeters}

// snap is the position on a segment that stands for a coordinate.
type snap struct {
	segment segmentID
	point   geo.FixedPoint
	// offsetMeters is measured along the segment, in the way's node order.
	offsetMeters float32
	// distanceMeters is the straight line from the coordinate to point.
	distanceMeters float64
}

// snapFilter says whether a segment is acceptable, and how many metres to add to its distance.
type snapFilter func(segmentID) (extraMeters float64, isAcceptable bool)

// findNearestSnap returns the snap of the origin of local with the least distance plus extra metres.
func (r *Router) findNearestSnap(local plane, filter snapFilter) (nearest snap, found bool) {
	leastMeters := math.Inf(1)
	for _, radius := range snapRadii {
		r.streets.surface.visit(local.surround(radius), func(id segmentID) {
			extraMeters, isAcceptable := filter(id)
			if !isAcceptable {
				return
			}
			if candidate, isNearer := r.snapToSegment(local, id, min(leastMeters-extraMeters, radius)); isNearer {
				nearest, found, leastMeters = candidate, true, candidate.distanceMeters+extraMeters
			}
		})
		if leastMeters <= radius {
			break
		}
	}
	return nearest, found
}

// listSnapsByComponent returns, for each component that a trip along the given direction connects
// with, the nearest snap within radiusMeters of the origin of local.
func (r *Router) listSnapsByComponent(local plane, along direction, radiusMeters float64) map[componentID]snap {
	snaps := map[componentID]snap{}
	r.streets.surface.visit(local.surround(radiusMeters), func(id segmentID) {
		component, limitMeters := r.connectivity[id][along], radiusMeters
		if component == noComponent {
			return
		}
		if nearest, found := snaps[component]; found {
			limitMeters = nearest.distanceMeters
		}
		if candidate, isNearer := r.snapToSegment(local, id, limitMeters); isNearer {
			snaps[component] = candidate
		}
	})
	return snaps
}

// snapToSegment returns false when the segment is limitMeters or more away, or across the sea.
func (r *Router) snapToSegment(local plane, id segmentID, limitMeters float64) (snap, bool) {
	line := r.streets.geometry(id)
	distanceMeters, _ := local.measureDistance(line)
	if distanceMeters >= limitMeters {
		return snap{}, false
	}
	point, offsetMeters := local.findNearestPoint(line)
	if distanceMeters > minChannelMeters && r.coast.separates(local, point) {
		return snap{}, false
	}
	result := snap{segment: id, point: point, offsetMeters: float32(offsetMeters), distanceMeters: distanceMeters}
	if lengthMeters := r.streets.segments[id].meters; result.offsetMeters < junctionSnapMeters {
		result.point, result.offsetMeters = line[0], 0
	} else if result.offsetMeters > lengthMeters-junctionSnapMeters {
		result.point, result.offsetMeters = line[len(line)-1], lengthMeters
	}
	return result, true
}

// terminal is an edge on which a trip can start or end, and the metres along it where it does.
type terminal struct {
	edge         edgeID
	offsetMeters float32
}

// listTerminals returns the edges by which a trip leaves (forward) or reaches (backward) position:
// both directions of its segment or, on a junction, those of every segment that meets there.
func (r *Router) listTerminals(position snap, along direction) []terminal {
	edge := position.segment.forwardEdge()
	candidates := []terminal{
		{edge: edge, offsetMeters: position.offsetMeters},
		{edge: edge.reverse(), offsetMeters: r.streets.segment(edge).meters - position.offsetMeters},
	}
	for _, candidate := range candidates[:2] {
		if candidate.offsetMeters == 0 {
			candidates = r.appendJunctionTerminals(candidates, candidate.edge, along)
		}
	}
	terminals := candidates[:0]
	for _, candidate := range candidates {
		if r.graph.allowsEdge(candidate.edge) {
			terminals = append(terminals, candidate)
		}
	}
	return terminals
}

// appendJunctionTerminals appends a terminal for each other segment at the start of edge.
func (r *Router) appendJunctionTerminals(terminals []terminal, edge edgeID, along direction) []terminal {
	for _, exit := range r.streets.exitsAfter(edge.reverse()) {
		switch {
		case exit.segmentID() == edge.segmentID():
			continue
		case along == forward:
			terminals = append(terminals, terminal{edge: exit})
		default:
			terminals = append(terminals, terminal{edge: exit.reverse(), offsetMeters: r.streets.segment(exit).meters})
		}
	}
	return terminals
}

// listLinks returns the arcs that join terminals to the graph: to the end of each edge that a trip
// leaves by (forward), or from each vertex that leads onto an edge that it arrives by (backward).
func (r *Router) listLinks(terminals []terminal, along direction) []arc {
	var links []arc
	for _, end := range terminals {
		remainingCost := r.streets.measureCost(end.edge, r.streets.segment(end.edge).meters-end.offsetMeters)
		if along == forward {
			links = append(links, arc{neighbor: r.graph.findEndVertex(end.edge), edge: end.edge, cost: remainingCost})
			continue
		}
		first := len(links)
		links = r.graph.appendArcsOnto(links, end.edge)
		for index := first; index < len(links); index++ {
			links[index].cost = max(links[index].cost-remainingCost, 0)
		}
	}
	return links
}
