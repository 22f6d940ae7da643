package main

import (
	"fmt"
	"slices"

	"github.com/paulmach/osm"

	"ascent/internal/extract"
	"ascent/internal/geo"
)

// nonRoadClasses are the highway values that carry no cars.
var nonRoadClasses = []string{"", "footway", "steps", "path", "cycleway", "pedestrian", "corridor", "track", "construction", "proposed"}

// roadRules holds the raw one-way tags and turn restrictions of an extract. It deliberately shares
// nothing with package routing, and sees only the coordinates of a route.
type roadRules struct {
	source    *extract.Extract
	roadNodes []geo.FixedPoint
	// hops lists the moves from each road node to its neighbors, legal or not.
	hops             map[geo.FixedPoint][]hop
	restrictions     map[osm.WayID][]turnRestriction // by from way
	restrictionCount int
}

// hop is a move between two consecutive nodes of a way.
type hop struct {
	from, to   geo.FixedPoint
	wayID      osm.WayID
	isWrongWay bool
}

func newRoadRules(source *extract.Extract) *roadRules {
	rules := &roadRules{source: source, hops: map[geo.FixedPoint][]hop{}, restrictions: map[osm.WayID][]turnRestriction{}}
	for index := range source.Ways {
		if way := &source.Ways[index]; !slices.Contains(nonRoadClasses, way.Tags.Find("highway")) {
			rules.addRoad(way)
		}
	}
	for _, relation := range source.Relations {
		rules.addRestriction(relation)
	}
	return rules
}

func (r *roadRules) addRoad(way *extract.Way) {
	oneway, junction := way.Tags.Find("oneway"), way.Tags.Find("junction")
	isImplied := oneway == "" && (junction == "roundabout" || junction == "circular" || way.Tags.Find("highway") == "motorway")
	isForwardOnly := isImplied || oneway == "yes" || oneway == "true" || oneway == "1"

	points := r.source.ListWayPoints(way)
	for index := 1; index < len(points); index++ {
		from, to := points[index-1].Fixed(), points[index].Fixed()
		r.roadNodes = append(r.roadNodes, from)
		r.hops[from] = append(r.hops[from], hop{from: from, to: to, wayID: way.ID, isWrongWay: oneway == "-1"})
		r.hops[to] = append(r.hops[to], hop{from: to, to: from, wayID: way.ID, isWrongWay: isForwardOnly})
	}
}

// listViolations describes each rule that a drive along line breaks.
func (r *roadRules) listViolations(line geo.Line) []string {
	hops, err := r.matchHops(line)
	if err != nil {
		return []string{err.Error()}
	}
	var violations []string
	for index, move := range hops {
		if move.isWrongWay {
			violations = append(violations, fmt.Sprintf("goes against one-way way %d", move.wayID))
		}
		for _, rule := range r.restrictions[move.wayID] {
			if rule.isBrokenBy(move, hops[index+1:]) {
				violations = append(violations, fmt.Sprintf("breaks %s relation %d", rule.value, rule.id))
			}
		}
	}
	return violations
}
