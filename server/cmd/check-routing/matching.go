package main

import (
	"fmt"
	"math"
	"slices"

	"ascent/internal/geo"
)

// matchHops returns the hops that a route travels. A route starts and ends between two nodes, so
// its ends are first moved back to the nodes that they come from and lead to.
func (r *roadRules) matchHops(line geo.Line) ([]hop, error) {
	nodes := slices.Compact(slices.Clone(line))
	last := len(nodes) - 1
	if last < 2 {
		return nil, nil
	}
	nodes[0] = r.findNeighborBeyond(nodes[1], nodes[0])
	nodes[last] = r.findNeighborBeyond(nodes[last-1], nodes[last])

	hops := make([]hop, last)
	for index := range hops {
		var found bool
		if hops[index], found = r.findHop(nodes[index], nodes[index+1]); !found {
			return nil, fmt.Errorf("leaves the roads after point %d", index)
		}
	}
	return hops, nil
}

// findNeighborBeyond returns the neighbor of node whose hop passes nearest to position.
func (r *roadRules) findNeighborBeyond(node, position geo.FixedPoint) geo.FixedPoint {
	neighbor, leastDetour := position, math.Inf(1)
	for _, move := range r.hops[node] {
		detour := geo.DistanceMeters(position.Point(), move.to.Point()) - geo.DistanceMeters(node.Point(), move.to.Point())
		if detour < leastDetour {
			neighbor, leastDetour = move.to, detour
		}
	}
	return neighbor
}

// findHop prefers a legal hop where two ways join the same coordinates.
func (r *roadRules) findHop(from, to geo.FixedPoint) (best hop, found bool) {
	for _, move := range r.hops[from] {
		if move.to == to && (!found || best.isWrongWay) {
			best, found = move, true
		}
	}
	return best, found
}
