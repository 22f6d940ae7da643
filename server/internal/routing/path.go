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

// measureTravelledMeters returns how much of p.edges[index] p covers.
func (n *network) measureTravelledMeters(p *path, index int) float32 {
	meters := n.segment(p.edges[index]).meters
	if index == len(p.edges)-1 {
		meters = p.endOffset
	}
	if index == 0 {
		meters -= p.startOffset
	}
	return meters
}

// measurePath returns the route along p, without its steps.
func (n *network) measurePath(p path) Route {
	route := Route{Line: n.traceLine(&p), Seconds: float64(p.delaySeconds)}
	for index, edge := range p.edges {
		way, meters := n.way(edge), n.measureTravelledMeters(&p, index)
		route.Meters += float64(meters)
		route.Seconds += float64(meters * way.SecondsPerMeter)
		route.HasToll = route.HasToll || way.HasToll || (index > 0 && n.junctions[n.startJunction(edge)].HasToll)
	}
	return route
}

// traceLine returns the geometry of p.
func (n *network) traceLine(p *path) geo.Line {
	pointCount := 1
	for _, edge := range p.edges {
		pointCount += int(n.segment(edge).pointCount) - 1
	}
	line := make(geo.Line, 0, pointCount)
	for _, edge := range p.edges {
		// Each edge overwrites the point at which the one before it ended.
		start := max(len(line)-1, 0)
		line = append(line[:start], n.geometry(edge.segmentID())...)
		if edge.isReversed() {
			slices.Reverse(line[start:])
		}
	}
	lastEdgeStart := len(line) - int(n.segment(p.edges[len(p.edges)-1]).pointCount)
	first := findPiece(line[:n.segment(p.edges[0]).pointCount], p.startOffset)
	last := lastEdgeStart + findPiece(line[lastEdgeStart:], p.endOffset) + 1
	line[first], line[last] = p.snaps[forward].point, p.snaps[backward].point
	return line[first : last+1]
}

// findPiece returns the index in line at which the straight piece that holds offsetMeters starts.
func findPiece(line geo.Line, offsetMeters float32) int {
	for index := range len(line) - 2 {
		if offsetMeters -= float32(measureLength(line[index : index+2])); offsetMeters < 0 {
			return index
		}
	}
	return len(line) - 2
}
