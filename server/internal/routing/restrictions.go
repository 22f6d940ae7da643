package routing

import (
	"slices"
	"strings"

	"github.com/paulmach/osm"

	"ascent/internal/routing/profile"
)

// restriction is the members of a turn restriction relation. It has a via node or via ways.
type restriction struct {
	value    string
	fromWays []osm.WayID
	viaNode  osm.NodeID
	viaWays  []osm.WayID
	toWays   []osm.WayID
}

// listForbiddenSequences translates the turn restrictions of the extract into edge sequences that a
// car may not travel. A relation whose members do not meet yields none.
func (b *networkBuilder) listForbiddenSequences() [][]edgeID {
	var forbidden [][]edgeID
	for _, relation := range b.source.Relations {
		value, appliesToCars := profile.ReadTurnRestriction(relation.Tags)
		if !appliesToCars {
			continue
		}
		rule := newRestriction(value, relation.Members)
		if sequences := b.listNamedSequences(rule); strings.HasPrefix(value, "only_") {
			forbidden = append(forbidden, b.network.listDeviations(sequences)...)
		} else {
			forbidden = append(forbidden, sequences...)
		}
	}
	return forbidden
}

func newRestriction(value string, members osm.Members) restriction {
	rule := restriction{value: value}
	for _, member := range members {
		switch {
		case member.Type == osm.TypeNode && member.Role == "via":
			rule.viaNode = osm.NodeID(member.Ref)
		case member.Type != osm.TypeWay:
			continue
		case member.Role == "from":
			rule.fromWays = append(rule.fromWays, osm.WayID(member.Ref))
		case member.Role == "via":
			rule.viaWays = append(rule.viaWays, osm.WayID(member.Ref))
		case member.Role == "to":
			rule.toWays = append(rule.toWays, osm.WayID(member.Ref))
		}
	}
	return rule
}

// listNamedSequences returns each edge sequence from a from way, through the via members, onto a to way.
func (b *networkBuilder) listNamedSequences(rule restriction) [][]edgeID {
	var sequences [][]edgeID
	for _, wayID := range rule.fromWays {
		for _, from := range b.listWayEdges(wayID) {
			if len(rule.viaWays) > 0 || b.endsAtNode(from, rule.viaNode) {
				sequences = append(sequences, b.completeSequence(rule, []edgeID{from})...)
			}
		}
	}
	return sequences
}

// completeSequence extends prefix along the via ways, in whatever order the relation lists them,
// until it has used them all and turns onto a to way.
func (b *networkBuilder) completeSequence(rule restriction, prefix []edgeID) [][]edgeID {
	var sequences [][]edgeID
	last := prefix[len(prefix)-1]
	if b.usesEveryWay(prefix, rule.viaWays) && b.meetsClosedWay(last, rule.toWays) {
		// No car can complete this sequence, so as a mandatory turn it leaves no legal exit.
		sequences = append(sequences, append(slices.Clip(prefix), noEdge))
	}
	for _, next := range b.network.exitsAfter(last) {
		extended := append(slices.Clip(prefix), next)
		isUTurn, nextWay := next == last.reverse(), b.findWayID(next)
		switch {
		case slices.Contains(rule.viaWays, nextWay):
			if !isUTurn && !slices.Contains(prefix, next) {
				sequences = append(sequences, b.completeSequence(rule, extended)...)
			}
		case !slices.Contains(rule.toWays, nextWay) || !b.usesEveryWay(prefix, rule.viaWays):
			continue
		// When from and to are the same way, the value says whether the car reverses or continues.
		case nextWay != b.findWayID(last) || isUTurn != strings.HasSuffix(rule.value, "_straight_on"):
			sequences = append(sequences, extended)
		}
	}
	return sequences
}

// listDeviations returns every way of leaving the mandatory sequences before their end.
func (n *network) listDeviations(mandatory [][]edgeID) [][]edgeID {
	var deviations [][]edgeID
	for _, sequence := range mandatory {
		for length := 1; length < len(sequence); length++ {
			for _, next := range n.exitsAfter(sequence[length-1]) {
				candidate := append(slices.Clip(sequence[:length]), next)
				if !startsAnySequence(candidate, mandatory) {
					deviations = append(deviations, candidate)
				}
			}
		}
	}
	return deviations
}

func startsAnySequence(prefix []edgeID, sequences [][]edgeID) bool {
	return slices.ContainsFunc(sequences, func(sequence []edgeID) bool {
		return len(sequence) >= len(prefix) && slices.Equal(sequence[:len(prefix)], prefix)
	})
}

func (b *networkBuilder) findWayID(edge edgeID) osm.WayID {
	return b.wayIDs[edge.segmentID()]
}

// listWayEdges relies on segments being numbered in the order of their way IDs.
func (b *networkBuilder) listWayEdges(wayID osm.WayID) []edgeID {
	var edges []edgeID
	first, _ := slices.BinarySearch(b.wayIDs, wayID)
	for id := segmentID(first); int(id) < len(b.wayIDs) && b.wayIDs[id] == wayID; id++ {
		edges = append(edges, id.forwardEdge(), id.forwardEdge().reverse())
	}
	return edges
}

func (b *networkBuilder) endsAtNode(edge edgeID, id osm.NodeID) bool {
	node, isInExtract := b.source.FindNodeIndex(id)
	junction, isJunction := b.junctionByNode[node]
	return isInExtract && isJunction && b.network.endJunction(edge) == junction
}

func (b *networkBuilder) usesEveryWay(edges []edgeID, wayIDs []osm.WayID) bool {
	for _, wayID := range wayIDs {
		if !slices.ContainsFunc(edges, func(edge edgeID) bool { return b.findWayID(edge) == wayID }) {
			return false
		}
	}
	return true
}

// meetsClosedWay reports whether edge ends on one of wayIDs that the network omits.
func (b *networkBuilder) meetsClosedWay(edge edgeID, wayIDs []osm.WayID) bool {
	return slices.ContainsFunc(wayIDs, func(wayID osm.WayID) bool {
		way, isInExtract := b.source.FindWay(wayID)
		return isInExtract && len(b.listWayEdges(wayID)) == 0 &&
			slices.ContainsFunc(way.NodeIDs, func(id osm.NodeID) bool { return b.endsAtNode(edge, id) })
	})
}
