package routing

// restrictedPathPenaltySeconds keeps even a very short private path from serving as a shortcut.
const restrictedPathPenaltySeconds = 60

// newWalkGraph returns a graph with one vertex for each junction of streets.
func newWalkGraph(streets *network, stepFree bool) *graph {
	result := &graph{
		allowsEdge: func(edge edgeID) bool {
			return streets.allowsEdge(edge) && (!stepFree || !streets.way(edge).Kind.HasSteps())
		},
		findEndVertex: func(edge edgeID) vertexID { return vertexID(streets.endJunction(edge)) },
	}
	result.setArcs(len(streets.junctions), func(yield func(int32, arc) bool) {
		for edge := range edgeID(streets.edgeCount()) {
			junction := streets.startJunction(edge)
			if !result.allowsEdge(edge) || (stepFree && streets.junctions[junction].HasSteps) {
				continue
			}
			if !yield(int32(junction), newWalkArc(streets, edge)) {
				return
			}
		}
	})
	return result
}

func newWalkArc(streets *network, edge edgeID) arc {
	junction := streets.junctions[streets.startJunction(edge)]
	cost := junction.DelaySeconds + junction.PenaltySeconds + streets.travelCost(edge)
	if streets.way(edge).IsRestricted {
		cost += restrictedPathPenaltySeconds
	}
	return arc{neighbor: vertexID(streets.endJunction(edge)), edge: edge, cost: cost, delaySeconds: junction.DelaySeconds}
}
