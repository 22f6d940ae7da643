package routing

import (
	"maps"
	"slices"
	"sync"

	"ascent/internal/geo"
)

// Endpoint is the start or destination of a trip. It is valid for the Router that made it.
type Endpoint struct {
	local        plane
	nearest      snap
	isNearStreet bool
	// trees is set on an anchor only, and holds the trees from (forward) and to (backward) it.
	trees [2]func() *anchorTree
}

// anchorTree is what an anchor computes once for all its trips in one direction.
type anchorTree struct {
	snapsByComponent map[componentID]snap
	// root is the snap in the largest component nearby, and paths is its shortest-path tree.
	root  snap
	paths *search
}

// NewEndpoint returns an endpoint for one trip.
func (r *Router) NewEndpoint(point geo.Point) *Endpoint {
	end := &Endpoint{local: newPlane(point)}
	end.nearest, end.isNearStreet = r.findNearestSnap(end.local, func(id segmentID) (float64, bool) {
		return 0, r.connectivity[id][forward] != noComponent
	})
	return end
}

// NewAnchor returns an endpoint for many trips, safe for concurrent use. The first trip in each
// direction computes a shortest-path tree, and later ones read their path from it without a search.
func (r *Router) NewAnchor(point geo.Point) *Endpoint {
	anchor := r.NewEndpoint(point)
	for _, along := range directions {
		anchor.trees[along] = sync.OnceValue(func() *anchorTree { return r.buildAnchorTree(anchor.local, along) })
	}
	return anchor
}

func (e *Endpoint) isAnchor() bool {
	return e.trees[forward] != nil
}

func (r *Router) buildAnchorTree(local plane, along direction) *anchorTree {
	tree := &anchorTree{snapsByComponent: r.listSnapsByComponent(local, along, MaxSnapMeters)}
	if len(tree.snapsByComponent) == 0 {
		return tree
	}
	tree.root = tree.snapsByComponent[slices.Min(slices.Collect(maps.Keys(tree.snapsByComponent)))]
	tree.paths = newSearch(r.graph)
	tree.paths.restart(r.listLinks(r.listTerminals(tree.root, along), along), along)
	tree.paths.runToEnd()
	return tree
}

// findNearest returns the nearest snap of e. Between segments that meet there, an anchor prefers
// the one that its tree is rooted at.
func (e *Endpoint) findNearest(along direction) snap {
	if e.isAnchor() {
		tree := e.trees[along]()
		if tree.paths != nil && tree.root.distanceMeters < e.nearest.distanceMeters+junctionSnapMeters {
			return tree.root
		}
	}
	return e.nearest
}

// findTree returns the precomputed tree of e when it is rooted at position.
func (e *Endpoint) findTree(position snap, along direction) (*search, bool) {
	if !e.isAnchor() {
		return nil, false
	}
	tree := e.trees[along]()
	return tree.paths, tree.paths != nil && tree.root == position
}

// findConnectedSnaps returns the snaps of ends that a route is certain to join, and that are
// together nearest to ends. Both arrays hold the start at forward and the destination at backward.
func (r *Router) findConnectedSnaps(ends [2]*Endpoint) (snaps [2]snap, found bool) {
	listed := backward
	if ends[forward].isAnchor() {
		listed = forward
	}
	var snapsByComponent map[componentID]snap
	if ends[listed].isAnchor() {
		snapsByComponent = ends[listed].trees[listed]().snapsByComponent
	} else {
		snapsByComponent = r.listSnapsByComponent(ends[listed].local, listed, MaxSnapMeters)
	}

	other := listed.opposite()
	snaps[other], found = r.findNearestSnap(ends[other].local, func(id segmentID) (float64, bool) {
		counterpart, connects := snapsByComponent[r.connectivity[id][other]]
		return counterpart.distanceMeters, connects
	})
	if found {
		snaps[listed] = snapsByComponent[r.connectivity[snaps[other].segment][other]]
	}
	return snaps, found
}
