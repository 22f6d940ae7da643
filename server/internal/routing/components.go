package routing

import (
	"cmp"
	"math"
	"slices"
)

// componentID is the rank of a strongly connected component by size.
type componentID int32

const (
	largestComponent componentID = 0
	noComponent      componentID = math.MaxInt32
)

// connectivity holds, for a segment, the largest component that a trip from it reaches (forward) and
// the largest from which a trip reaches it (backward). A route is certain when the forward value of
// its start equals the backward value of its destination.
type connectivity [2]componentID

// labelSegments returns the connectivity of each segment.
func labelSegments(streets *network, searchGraph *graph) []connectivity {
	roots := searchGraph.listComponentRoots()
	reaches, _ := searchGraph.floodFromRoots(roots, backward)
	reachedBy, _ := searchGraph.floodFromRoots(roots, forward)

	labels := slices.Repeat([]connectivity{{noComponent, noComponent}}, len(streets.segments))
	for edge := range edgeID(streets.edgeCount()) {
		if searchGraph.allowsEdge(edge) {
			label := &labels[edge.segmentID()]
			label[forward] = min(label[forward], reaches[searchGraph.findEndVertex(edge)])
		}
	}
	for vertex := range vertexID(searchGraph.vertexCount) {
		for _, outgoing := range searchGraph.listArcs(vertex, forward) {
			label := &labels[outgoing.edge.segmentID()]
			label[backward] = min(label[backward], reachedBy[vertex])
		}
	}
	return labels
}

// listComponentRoots returns one vertex of each strongly connected component, the largest first.
// It is Kosaraju's algorithm.
func (g *graph) listComponentRoots() []vertexID {
	order := g.listInPostorder()
	slices.Reverse(order)
	_, sizes := g.floodFromRoots(order, backward)

	roots := slices.DeleteFunc(order, func(vertex vertexID) bool { return sizes[vertex] == 0 })
	slices.SortFunc(roots, func(a, b vertexID) int { return cmp.Or(cmp.Compare(sizes[b], sizes[a]), cmp.Compare(a, b)) })
	return roots
}

// floodFromRoots labels each vertex with the index of the first of roots that leads to it along the
// given direction. sizes holds, by vertex, the number of vertices that each root labelled.
func (g *graph) floodFromRoots(roots []vertexID, along direction) (labels []componentID, sizes []int32) {
	labels = slices.Repeat([]componentID{noComponent}, g.vertexCount)
	sizes = make([]int32, g.vertexCount)
	var stack []vertexID
	for index, root := range roots {
		for stack = append(stack, root); len(stack) > 0; {
			vertex := stack[len(stack)-1]
			stack = stack[:len(stack)-1]
			if labels[vertex] != noComponent {
				continue
			}
			labels[vertex] = componentID(index)
			sizes[root]++
			for _, next := range g.listArcs(vertex, along) {
				stack = append(stack, next.neighbor)
			}
		}
	}
	return labels, sizes
}

// listInPostorder returns the vertices in the order in which a depth-first search finishes them.
func (g *graph) listInPostorder() []vertexID {
	order := make([]vertexID, 0, g.vertexCount)
	isVisited := make([]bool, g.vertexCount)
	followedArcCounts := make([]int32, g.vertexCount)
	var stack []vertexID
	visit := func(vertex vertexID) {
		if !isVisited[vertex] {
			isVisited[vertex] = true
			stack = append(stack, vertex)
		}
	}
	for root := range vertexID(g.vertexCount) {
		for visit(root); len(stack) > 0; {
			vertex := stack[len(stack)-1]
			if remaining := g.listArcs(vertex, forward)[followedArcCounts[vertex]:]; len(remaining) > 0 {
				followedArcCounts[vertex]++
				visit(remaining[0].neighbor)
			} else {
				order = append(order, vertex)
				stack = stack[:len(stack)-1]
			}
		}
	}
	return order
}
