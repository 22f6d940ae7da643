package routing

import (
	"iter"
	"math"
	"slices"
)

const (
	unreachedCost = math.MaxFloat32
	// typicalPathEdgeCount only sizes a buffer.
	typicalPathEdgeCount = 512
)

// search is Dijkstra's algorithm. Run to its end, it is the shortest-path tree of its seeds.
type search struct {
	graph *graph
	along direction
	// labels holds the last arc of the best path to each vertex, with the cost of the whole path.
	// Its neighbor is the previous vertex, or noVertex at a seed.
	labels  []arc
	reached []vertexID
	queue   priorityQueue
	// lengths holds the walk to each settled vertex. Only exploreStreets allocates and uses it.
	lengths []walkLength
}

func newSearch(searchGraph *graph) *search {
	return &search{graph: searchGraph, labels: slices.Repeat([]arc{{cost: unreachedCost}}, searchGraph.vertexCount)}
}

// restart forgets the previous run, in time proportional to the vertices that it reached.
func (s *search) restart(seeds []arc, along direction) {
	for _, vertex := range s.reached {
		s.labels[vertex].cost = unreachedCost
	}
	s.along, s.reached, s.queue = along, s.reached[:0], s.queue[:0]
	for _, seed := range seeds {
		s.relax(noVertex, seed, 0)
	}
}

func (s *search) relax(from vertexID, via arc, fromCost float32) {
	label, cost := &s.labels[via.neighbor], fromCost+via.cost
	if cost >= label.cost {
		return
	}
	if label.cost == unreachedCost {
		s.reached = append(s.reached, via.neighbor)
	}
	*label = arc{neighbor: from, edge: via.edge, cost: cost, delaySeconds: via.delaySeconds}
	s.queue.push(queueEntry{vertex: via.neighbor, cost: cost})
}

// settleVertices yields each reachable vertex once, cheapest first. The search continues from a
// vertex only when the caller passes it to expand.
func (s *search) settleVertices() iter.Seq[vertexID] {
	return func(yield func(vertexID) bool) {
		for len(s.queue) > 0 {
			entry := s.queue.pop()
			if entry.cost == s.labels[entry.vertex].cost && !yield(entry.vertex) {
				return
			}
		}
	}
}

func (s *search) expand(vertex vertexID) {
	cost := s.labels[vertex].cost
	for _, next := range s.graph.listArcs(vertex, s.along) {
		s.relax(vertex, next, cost)
	}
}

// runToEnd completes the tree. The search cannot be restarted afterwards.
func (s *search) runToEnd() {
	for vertex := range s.settleVertices() {
		s.expand(vertex)
	}
	s.reached, s.queue = nil, nil
}

// runUntil stops as soon as no path through targets can cost less than the best known or costLimit.
func (s *search) runUntil(targets []arc, costLimit float32) {
	for vertex := range s.settleVertices() {
		cost := s.labels[vertex].cost
		if cost >= costLimit {
			return
		}
		for _, target := range targets {
			if target.neighbor == vertex {
				costLimit = min(costLimit, cost+target.cost)
			}
		}
		s.expand(vertex)
	}
}

// tracePath returns the cheapest path through one of targets, in travel order. It returns false when
// there is none that costs less than costLimit.
func (s *search) tracePath(targets []arc, costLimit float32) (path, bool) {
	best := arc{neighbor: noVertex}
	for _, target := range targets {
		if cost := s.labels[target.neighbor].cost + target.cost; cost < costLimit {
			best, costLimit = target, cost
		}
	}
	if best.neighbor == noVertex {
		return path{}, false
	}
	result := path{edges: append(make([]edgeID, 0, typicalPathEdgeCount), best.edge), delaySeconds: best.delaySeconds}
	for vertex := best.neighbor; vertex != noVertex; vertex = s.labels[vertex].neighbor {
		result.edges = append(result.edges, s.labels[vertex].edge)
		result.delaySeconds += s.labels[vertex].delaySeconds
	}
	if s.along == forward {
		slices.Reverse(result.edges)
	}
	return result, true
}
