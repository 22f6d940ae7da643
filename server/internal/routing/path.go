package routing

import (
	"slices"

	"ascent/internal/geo"
)

// path is a sequence of edges, of which the first and the last may be travelled in part.
type path struct {
	edges []edgeID
	// delaySeconds is the time spent at junctions.
	delaySeconds float32
	// snaps holds the start at forward and the destination at backward.
	snaps [2]snap
	// startOffset is the metres along the first edge where the path starts, and endOffset the metres
	// along the last edge where it ends.
	startOffset, endOffset float32
}

// findDirectPath returns the cheapest path that stays on one edge, or unreachedCost.
func (n *network) findDirectPath(terminals [2][]terminal) (direct path, leastCost float32) {
	leastCost = unreachedCost
	for _, start := range terminals[forward] {
		for _, end := range terminals[backward] {
			if start.edge != end.edge || end.offsetMeters < start.offsetMeters {
				continue
			}
			if cost := n.measureCost(start.edge, end.offsetMeters-start.offsetMeters); cost < leastCost {
				direct, leastCost = path{edges: []edgeID{start.edge}}, cost
			}
		}
	}
	return direct, leastCost
}

// setPathEnds records where p starts and ends, and drops an end edge that it only touches.
func (n *network) setPathEnds(p *path, snaps [2]snap, terminals [2][]terminal) {
	p.snaps = snaps
	p.startOffset = findOffset(terminals[forward], p.edges[0])
	p.endOffset = findOffset(terminals[backward], p.edges[len(p.edges)-1])
	if len(p.edges) > 1 && n.measureTravelledMeters(p, 0) == 0 {
		p.edges, p.startOffset = p.edges[1:], 0
	}
	if last := len(p.edges) - 1; last > 0 && p.endOffset == 0 {
		p.edges, p.endOffset = p.edges[:last], n.segment(p.edges[last-1]).meters
	}
}

func findOffset(terminals []terminal, edge edgeID) float32 {
	index := slices.IndexFunc(terminals, func(candidate terminal) bool { return candidate.edge == edge })
	return terminals[index].offsetMeters
}

// findTravelledRange returns the metres along p.edges[index] at which p enters and leaves it.
func (n *network) findTravelledRange(p *path, index int) (from, to float32) {
	to = n.segment(p.edges[index]).meters
	if index == 0 {
		from = p.startOffset
	}
	if index == len(p.edges)-1 {
		to = p.endOffset
	}
	return from, to
}

func (n *network) measureTravelledMeters(p *path, index int) float32 {
	from, to := n.findTravelledRange(p, index)
	return to - from
}

// measurePath returns the route along p, without its steps.
func (n *network) measurePath(p path) Route {
	route := Route{Points: n.listPathPoints(&p), Seconds: float64(p.delaySeconds)}
	for index, edge := range p.edges {
		way, meters := n.way(edge), n.measureTravelledMeters(&p, index)
		route.Meters += float64(meters)
		route.Seconds += float64(meters * way.SecondsPerMeter)
		route.HasToll = route.HasToll || way.HasToll || (index > 0 && n.junctions[n.startJunction(edge)].HasToll)
	}
	return route
}

func (n *network) listPathPoints(p *path) []geo.Point {
	pointCount, last := 1, len(p.edges)-1
	for _, edge := range p.edges {
		pointCount += int(n.segment(edge).pointCount) - 1
	}
	points := append(make([]geo.Point, 0, pointCount), p.snaps[forward].point)
	points = n.appendTravelledPoints(points, p, 0)
	for index := 1; index < last; index++ {
		points = n.appendEdgePoints(points, p.edges[index])
	}
	if last > 0 {
		points = n.appendTravelledPoints(append(points, n.edgePoint(p.edges[last], 0).Point()), p, last)
	}
	return append(points, p.snaps[backward].point)
}

// appendEdgePoints appends every point of edge but the last, with which the next edge starts.
func (n *network) appendEdgePoints(points []geo.Point, edge edgeID) []geo.Point {
	line := n.geometry(edge.segmentID())
	if edge.isReversed() {
		for _, position := range slices.Backward(line[1:]) {
			points = append(points, position.Point())
		}
		return points
	}
	for _, position := range line[:len(line)-1] {
		points = append(points, position.Point())
	}
	return points
}

// appendTravelledPoints appends the inner points of p.edges[index] that p passes.
func (n *network) appendTravelledPoints(points []geo.Point, p *path, index int) []geo.Point {
	edge := p.edges[index]
	from, to := n.findTravelledRange(p, index)
	offsetMeters := float32(0)
	for position := int32(1); position < n.segment(edge).pointCount-1; position++ {
		point := n.edgePoint(edge, position).Point()
		offsetMeters += float32(geo.DistanceMeters(n.edgePoint(edge, position-1).Point(), point))
		if offsetMeters > from && offsetMeters < to {
			points = append(points, point)
		}
	}
	return points
}

// edgePoint returns the point of edge at position, counted in the direction of travel.
func (n *network) edgePoint(edge edgeID, position int32) geo.FixedPoint {
	part := n.segment(edge)
	if edge.isReversed() {
		position = part.pointCount - 1 - position
	}
	return n.points[part.firstPoint+position]
}
