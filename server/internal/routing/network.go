package routing

import (
	"ascent/internal/geo"
	"ascent/internal/routing/profile"
)

type (
	junctionID int32
	segmentID  int32
	// edgeID is a segment in one direction: twice its segmentID, plus 1 against the way's node order.
	edgeID int32
)

const noEdge edgeID = -1

func (s segmentID) forwardEdge() edgeID { return edgeID(s) * 2 }
func (e edgeID) segmentID() segmentID   { return segmentID(e >> 1) }
func (e edgeID) isReversed() bool       { return e&1 == 1 }
func (e edgeID) reverse() edgeID        { return e ^ 1 }

// segment is the part of a way between two consecutive junctions.
type segment struct {
	// junctions holds the first and the last junction, in the way's node order.
	junctions [2]junctionID
	// headings holds the compass degrees in which the segment leaves each of junctions.
	headings [2]int16
	// continuations holds, for each direction of travel, a following edge that needs no instruction,
	// or noEdge. Most of a route follows them, which saves examining its junctions.
	continuations [2]edgeID
	firstPoint    int32
	pointCount    int32
	wayIndex      int32
	meters        float32
}

// network is the streets that one profile may use: their geometry, their rules and how they meet.
type network struct {
	segments []segment
	points   []geo.FixedPoint
	// ways holds each distinct set of rules once.
	ways []profile.Way
	// junctions holds the rules of each node where ways meet or end, or that has rules of its own.
	junctions []profile.Node
	// exits lists the edges that leave each junction, including those against a one-way street.
	exits adjacency[edgeID]
	// surface indexes the segments that are not underground.
	surface spatialIndex[segmentID]
}

func (n *network) edgeCount() int {
	return 2 * len(n.segments)
}

func (n *network) segment(edge edgeID) *segment {
	return &n.segments[edge.segmentID()]
}

func (n *network) way(edge edgeID) *profile.Way {
	return &n.ways[n.segment(edge).wayIndex]
}

func (n *network) geometry(id segmentID) geo.Line {
	first := n.segments[id].firstPoint
	return n.points[first : first+n.segments[id].pointCount]
}

func (n *network) startPoint(edge edgeID) geo.FixedPoint {
	line := n.geometry(edge.segmentID())
	if edge.isReversed() {
		return line[len(line)-1]
	}
	return line[0]
}

func (n *network) startJunction(edge edgeID) junctionID {
	return n.segment(edge).junctions[edge&1]
}

func (n *network) endJunction(edge edgeID) junctionID {
	return n.startJunction(edge.reverse())
}

func (n *network) startHeading(edge edgeID) int {
	return int(n.segment(edge).headings[edge&1])
}

func (n *network) endHeading(edge edgeID) int {
	return (n.startHeading(edge.reverse()) + halfCircle) % fullCircle
}

// exitsAfter returns the edges that leave the junction where edge ends, its own reverse included.
func (n *network) exitsAfter(edge edgeID) []edgeID {
	return n.exits.row(int32(n.endJunction(edge)))
}

func (n *network) allowsEdge(edge edgeID) bool {
	if edge.isReversed() {
		return n.way(edge).AllowsBackward
	}
	return n.way(edge).AllowsForward
}

// measureCost returns the search cost of travelling meters along edge.
func (n *network) measureCost(edge edgeID, meters float32) float32 {
	way := n.way(edge)
	return meters * way.SecondsPerMeter * way.CostFactor
}

func (n *network) travelCost(edge edgeID) float32 {
	return n.measureCost(edge, n.segment(edge).meters)
}

// measureTurn returns the degrees that a traveller turns between two consecutive edges.
func (n *network) measureTurn(from, to edgeID) int {
	return measureTurn(n.endHeading(from), n.startHeading(to))
}
