package routing

import (
	"flag"
	"math"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"ascent/internal/geo"
)

const (
	propertySeed    = "118"
	tripsPerNetwork = 20
	// secondaryCostPerMeter is the profile's cost of a metre of secondary road with a limit of 1 km/h.
	secondaryCostPerMeter = 3.6 / 0.85 * 1.25
	costToleranceSeconds  = 0.1
)

// checkProperty runs with propertySeed unless -rapid.seed gives another.
func checkProperty(t *testing.T, property func(*rapid.T)) {
	if seed := flag.Lookup("rapid.seed").Value; seed.String() == "0" {
		require.NoError(t, seed.Set(propertySeed))
	}
	rapid.Check(t, property)
}

func TestWalksAgreeWithBreadthFirstSearch(t *testing.T) {
	checkProperty(t, func(t *rapid.T) {
		n := generateNetwork(t)
		router, start := NewWalker(n.layout.BuildExtract()).SelectRouter(false), n.drawNode(t)
		anchor, moveCounts := router.NewAnchor(n.locate(start)), n.countMoves(start)
		for range tripsPerNetwork {
			destination := n.drawNode(t)
			route, err := router.FindRoute(anchor, router.NewEndpoint(n.locate(destination)))
			moveCount, isReachable := moveCounts[destination]
			require.Equal(t, isReachable, err == nil)
			require.InDelta(t, moveCount*gridCellMeters, route.Meters, 1)
		}
	})
}

// countMoves returns the least number of streets from start to each node that they connect it with.
func (n *generatedNetwork) countMoves(start byte) map[byte]int {
	moveCounts := map[byte]int{start: 0}
	for pending := []byte{start}; len(pending) > 0; pending = pending[1:] {
		for _, next := range n.neighbors[pending[0]] {
			if _, isVisited := moveCounts[next]; !isVisited {
				moveCounts[next], pending = moveCounts[pending[0]]+1, append(pending, next)
			}
		}
	}
	return moveCounts
}

func TestDrivesAgreeWithReferenceSearch(t *testing.T) {
	checkProperty(t, func(t *rapid.T) {
		n := generateNetwork(t)
		router := NewDriveRouter(n.layout.BuildExtract())
		constructors := []func(geo.Point) *Endpoint{router.NewEndpoint, router.NewAnchor}
		for trip := range tripsPerNetwork {
			start, destination := n.drawNode(t), n.drawNode(t)
			expectedCost := n.searchLeastCost(start, destination)
			// The trips cycle through every combination of plain endpoint and anchor.
			route, err := router.FindRoute(constructors[trip%2](n.locate(start)), constructors[trip/2%2](n.locate(destination)))
			if math.IsInf(expectedCost, 1) {
				require.ErrorIs(t, err, ErrNotConnected)
				continue
			}
			require.NoError(t, err)
			nodes := n.layout.NamePoints(route.Line.Points())
			require.Equal(t, []byte{start, destination}, []byte{nodes[0], nodes[len(nodes)-1]})
			require.InDelta(t, expectedCost, n.measurePathCost(nodes), costToleranceSeconds, nodes)
		}
	})
}

// searchLeastCost is the reference: it extends every path, known by its last nodes, until none improves.
func (n *generatedNetwork) searchLeastCost(start, destination byte) float64 {
	costs, leastCost := map[string]float64{string(start): 0}, math.Inf(1)
	for pending := []string{string(start)}; len(pending) > 0; pending = pending[1:] {
		history := pending[0]
		last := history[len(history)-1]
		if last == destination {
			leastCost = min(leastCost, costs[history])
		}
		for _, next := range n.neighbors[last] {
			nodes := history + string(next)
			cost, state := costs[history]+n.measureLastMoveCost(nodes), nodes[max(0, len(nodes)-maxRestrictionNodes+1):]
			if known, exists := costs[state]; cost < leastCost && (!exists || cost < known) {
				costs[state], pending = cost, append(pending, state)
			}
		}
	}
	return leastCost
}

func (n *generatedNetwork) measurePathCost(nodes string) float64 {
	cost := 0.0
	for length := 2; length <= len(nodes); length++ {
		cost += n.measureLastMoveCost(nodes[:length])
	}
	return cost
}

// measureLastMoveCost returns the cost of the last move of nodes, which is infinite if it is illegal.
func (n *generatedNetwork) measureLastMoveCost(nodes string) float64 {
	move := nodes[len(nodes)-2:]
	speedLimit, isLegal := n.speedLimits[move]
	if !isLegal || n.breaksRestriction(nodes) {
		return math.Inf(1)
	}
	cost := geo.DistanceMeters(n.locate(move[0]), n.locate(move[1])) * secondaryCostPerMeter / float64(speedLimit)
	if len(nodes) > 2 {
		cost += n.measureTurnCost(nodes[len(nodes)-3], move[0], move[1])
	}
	return cost
}

func (n *generatedNetwork) measureTurnCost(from, via, to byte) float64 {
	isIntersection := len(n.neighbors[via]) >= minIntersectionExitCount
	hasOtherExit := slices.ContainsFunc(n.neighbors[via], func(next byte) bool {
		return next != from && n.speedLimits[string([]byte{via, next})] > 0
	})
	switch {
	case to == from && hasOtherExit && !isIntersection:
		return math.Inf(1)
	case to == from:
		return uTurnSeconds + uTurnPenaltySeconds
	case isIntersection && to-via != via-from:
		return 90 * turnSecondsPerDegree
	default:
		return 0
	}
}

// breaksRestriction reports whether the last move of nodes completes a banned path or leaves a mandatory one.
func (n *generatedNetwork) breaksRestriction(nodes string) bool {
	for _, path := range n.mandatory {
		for length := 2; length < len(path); length++ {
			if strings.HasSuffix(nodes[:len(nodes)-1], path[:length]) && nodes[len(nodes)-1] != path[length] {
				return true
			}
		}
	}
	return slices.ContainsFunc(n.banned, func(path string) bool { return strings.HasSuffix(nodes, path) })
}
