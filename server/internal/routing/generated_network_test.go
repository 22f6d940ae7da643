package routing

import (
	"fmt"
	"slices"
	"strings"

	"pgregory.net/rapid"

	"ascent/internal/extract/extracttest"
	"ascent/internal/geo"
)

// gridDiagram has cells wider than MaxSnapMeters, so a node snaps only to the streets that meet there.
const (
	gridDiagram    = "ABCD\nEFGH\nIJKL\nMNOP"
	gridCellMeters = 600
	gridStreets    = "AB BC CD EF FG GH IJ JK KL MN NO OP AE EI IM BF FJ JN CG GK KO DH HL LP"
	// maxRestrictionNodes is the length of a restriction with two via ways.
	maxRestrictionNodes = 5
)

// generatedNetwork is a grid with random gaps, one-way streets, speed limits and turn restrictions.
// A path through it is a string of node names.
type generatedNetwork struct {
	layout *extracttest.Map
	// neighbors holds, for each node, the nodes that a street joins it to.
	neighbors map[byte][]byte
	// speedLimits holds the km/h of each legal move, such as "AB".
	speedLimits map[string]int
	// wayNames gives the way of a move in either direction.
	wayNames map[string]string
	// banned paths may not be travelled. A mandatory path must be followed once its first move is made.
	banned, mandatory []string
}

func generateNetwork(t *rapid.T) *generatedNetwork {
	n := &generatedNetwork{
		layout:    extracttest.Draw(gridCellMeters, gridDiagram),
		neighbors: map[byte][]byte{}, speedLimits: map[string]int{}, wayNames: map[string]string{},
	}
	for street := range strings.FieldsSeq(gridStreets) {
		onewayValue := rapid.SampledFrom([]string{"no", "no", "no", "yes", "-1", "absent"}).Draw(t, street)
		if onewayValue != "absent" || street == "AB" {
			n.addStreet(street, onewayValue, rapid.IntRange(10, 80).Draw(t, "speedLimit"))
		}
	}
	for range rapid.IntRange(0, 25).Draw(t, "restrictionCount") {
		n.addRestriction(t)
	}
	return n
}

func (n *generatedNetwork) addStreet(street, onewayValue string, speedLimit int) {
	reversed := string([]byte{street[1], street[0]})
	n.layout.AddWays(street, road, "oneway="+onewayValue, fmt.Sprint("maxspeed=", speedLimit))
	for move, closingValue := range map[string]string{street: "-1", reversed: "yes"} {
		n.neighbors[move[0]] = append(n.neighbors[move[0]], move[1])
		n.wayNames[move] = street
		if onewayValue != closingValue {
			n.speedLimits[move] = speedLimit
		}
	}
}

// addRestriction restricts a random path that visits no node twice.
func (n *generatedNetwork) addRestriction(t *rapid.T) {
	nodes := []byte{n.drawNode(t)}
	for range rapid.IntRange(2, maxRestrictionNodes-1).Draw(t, "moveCount") {
		next := rapid.SampledFrom(n.neighbors[nodes[len(nodes)-1]]).Draw(t, "next")
		if !slices.Contains(nodes, next) {
			nodes = append(nodes, next)
		}
	}
	if len(nodes) < 3 {
		return
	}
	var members []string
	for index := 1; index < len(nodes); index++ {
		members = append(members, n.wayNames[string(nodes[index-1:index+1])])
	}
	if len(members) == 2 {
		members = slices.Insert(members, 1, string(nodes[1]))
	}
	if rapid.IntRange(0, 3).Draw(t, "restrictionKind") == 0 {
		n.mandatory = append(n.mandatory, string(nodes))
		n.layout.AddRestriction(strings.Join(members, " "), "restriction=only_left_turn")
	} else {
		n.banned = append(n.banned, string(nodes))
		n.layout.AddRestriction(strings.Join(members, " "), "restriction=no_left_turn")
	}
}

func (n *generatedNetwork) drawNode(t *rapid.T) byte {
	nodes := slices.DeleteFunc([]byte(gridDiagram), func(node byte) bool { return len(n.neighbors[node]) == 0 })
	return rapid.SampledFrom(nodes).Draw(t, "node")
}

func (n *generatedNetwork) locate(node byte) geo.Point {
	return n.layout.Point(rune(node))
}
