package main

import (
	"slices"
	"strings"

	"github.com/paulmach/osm"

	"ascent/internal/geo"
)

// turnRestriction is an unconditional restriction relation that applies to cars.
type turnRestriction struct {
	id    osm.RelationID
	value string
	// viaNodes holds the via node, or every node of the via ways.
	viaNodes []geo.FixedPoint
	viaWays  []osm.WayID
	toWays   []osm.WayID
}

func (r *roadRules) addRestriction(relation *osm.Relation) {
	rule := turnRestriction{id: relation.ID, value: relation.Tags.Find("restriction")}
	if relation.Tags.Find("type") != "restriction" || rule.value == "" || strings.Contains(relation.Tags.Find("except"), "motorcar") {
		return
	}
	var fromWays []osm.WayID
	for _, member := range relation.Members {
		switch member.Role {
		case "from":
			fromWays = append(fromWays, osm.WayID(member.Ref))
		case "to":
			rule.toWays = append(rule.toWays, osm.WayID(member.Ref))
		case "via":
			r.addVia(&rule, member)
		}
	}
	if len(fromWays) == 0 || len(rule.toWays) == 0 {
		return
	}
	for _, wayID := range fromWays {
		r.restrictions[wayID] = append(r.restrictions[wayID], rule)
	}
	r.restrictionCount++
}

func (r *roadRules) addVia(rule *turnRestriction, member osm.Member) {
	nodeIDs := []osm.NodeID{osm.NodeID(member.Ref)}
	if member.Type == osm.TypeWay {
		rule.viaWays, nodeIDs = append(rule.viaWays, osm.WayID(member.Ref)), nil
		if way, found := r.source.FindWay(osm.WayID(member.Ref)); found {
			nodeIDs = way.NodeIDs
		}
	}
	for _, id := range nodeIDs {
		if point, found := r.source.FindPoint(id); found {
			rule.viaNodes = append(rule.viaNodes, point.Fixed())
		}
	}
}

// isBrokenBy reports whether a car breaks the rule by making arrival, a hop on the from way, and
// then the hops of rest.
func (t turnRestriction) isBrokenBy(arrival hop, rest []hop) bool {
	if !slices.Contains(t.viaNodes, arrival.to) {
		return false
	}
	previous, usedViaWays := arrival, map[osm.WayID]bool{}
	for _, move := range rest {
		isUTurn := move.to == previous.from
		if slices.Contains(t.viaWays, move.wayID) && !isUTurn {
			previous, usedViaWays[move.wayID] = move, true
			continue
		}
		makesTurn := slices.Contains(t.toWays, move.wayID) && len(usedViaWays) == len(t.viaWays)
		if move.wayID == previous.wayID {
			makesTurn = makesTurn && isUTurn != strings.HasSuffix(t.value, "straight_on")
		}
		return makesTurn != strings.HasPrefix(t.value, "only_")
	}
	return false
}
