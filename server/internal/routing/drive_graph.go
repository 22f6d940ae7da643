package routing

import "slices"

const (
	// turnSecondsPerDegree makes a right angle take 6 seconds.
	turnSecondsPerDegree = 6.0 / 90
	// freeTurnDegrees is the bend that a car takes without slowing.
	freeTurnDegrees = 30
	uTurnSeconds    = 20
	// uTurnPenaltySeconds is the detour that a route accepts to avoid a U-turn.
	uTurnPenaltySeconds = 180
	// restrictedEntryPenaltySeconds is the detour that a route accepts to stay off private roads.
	restrictedEntryPenaltySeconds = 1800
	// minIntersectionExitCount is the number of segments that make a junction an intersection.
	minIntersectionExitCount = 3
)

// newDriveGraph returns an edge-based graph without the forbidden edge sequences. Its first vertices
// are the edges of streets, and the rest are the copies that the automaton adds.
func newDriveGraph(streets *network, forbidden [][]edgeID) *graph {
	automaton := newTurnAutomaton(streets.edgeCount(), forbidden)
	result := &graph{
		allowsEdge:    streets.allowsEdge,
		findEndVertex: func(edge edgeID) vertexID { return vertexID(edge) },
		copies:        automaton.listCopies(),
	}
	result.setArcs(automaton.vertexCount(), func(yield func(int32, arc) bool) {
		for tail := range vertexID(automaton.vertexCount()) {
			from := automaton.lastEdge(tail)
			for _, to := range streets.exitsAfter(from) {
				if !allowsTurn(streets, from, to) {
					continue
				}
				head, isLegal := automaton.advance(tail, to)
				if isLegal && !yield(int32(tail), newDriveArc(streets, from, to, head)) {
					return
				}
			}
		}
	})
	return result
}

// allowsTurn permits a U-turn at a dead end, and at an intersection off the expressways.
func allowsTurn(streets *network, from, to edgeID) bool {
	if !streets.allowsEdge(from) || !streets.allowsEdge(to) {
		return false
	}
	if to != from.reverse() {
		return true
	}
	exits := streets.exitsAfter(from)
	isDeadEnd := !slices.ContainsFunc(exits, func(exit edgeID) bool { return exit != to && streets.allowsEdge(exit) })
	return isDeadEnd || (len(exits) >= minIntersectionExitCount && !streets.way(from).IsExpressway)
}

func newDriveArc(streets *network, from, to edgeID, head vertexID) arc {
	junction := streets.junctions[streets.endJunction(from)]
	delaySeconds, penaltySeconds := junction.DelaySeconds, junction.PenaltySeconds

	degrees := abs(streets.measureTurn(from, to))
	if to == from.reverse() {
		delaySeconds += uTurnSeconds
		penaltySeconds += uTurnPenaltySeconds
	} else if degrees > freeTurnDegrees && len(streets.exitsAfter(from)) >= minIntersectionExitCount {
		delaySeconds += float32(degrees) * turnSecondsPerDegree
	}
	if streets.way(to).IsRestricted && !streets.way(from).IsRestricted {
		penaltySeconds += restrictedEntryPenaltySeconds
	}
	cost := delaySeconds + penaltySeconds + streets.travelCost(to)
	return arc{neighbor: head, edge: to, cost: cost, delaySeconds: delaySeconds}
}
