// Package routing finds driving and walking routes on the streets of an OpenStreetMap extract.
// docs/routing.md describes the rules and the algorithm.
package routing

import (
	"errors"
	"sync"

	"ascent/internal/extract"
	"ascent/internal/geo"
	"ascent/internal/routing/profile"
)

// The reasons for which a trip has no route. None of them holds a coordinate.
var (
	ErrStartTooFar       = errors.New("the start is too far from any usable street")
	ErrDestinationTooFar = errors.New("the destination is too far from any usable street")
	ErrNotConnected      = errors.New("no usable street connects the start with the destination")
	ErrNoStepFreeRoute   = errors.New("every route between the start and the destination has steps")
)

// Route is a way from a start to a destination, between the points where they snap to a street.
type Route struct {
	Line    geo.Line
	Meters  float64
	Seconds float64
	HasToll bool
	Steps   []Step
}

// Router finds the routes of one mode of travel. It is safe for concurrent use.
type Router struct {
	streets      *network
	graph        *graph
	coast        *coastline
	connectivity []connectivity // by segmentID
	searches     sync.Pool
	style        stepStyle
	// withSteps is set on a step-free router only, and is its counterpart that may use steps.
	withSteps *Router
}

// NewDriveRouter returns the router for private cars. It keeps no reference to source.
func NewDriveRouter(source *extract.Extract) *Router {
	builder := buildNetwork(source, profile.Drive)
	builder.network.findContinuations()
	driveGraph := newDriveGraph(builder.network, builder.listForbiddenSequences())
	return newRouter(builder.network, driveGraph, newCoastline(source), driveStepStyle)
}

func newRouter(streets *network, searchGraph *graph, coast *coastline, style stepStyle) *Router {
	return &Router{
		streets:      streets,
		graph:        searchGraph,
		coast:        coast,
		connectivity: labelSegments(streets, searchGraph),
		searches:     sync.Pool{New: func() any { return newSearch(searchGraph) }},
		style:        style,
	}
}

// FindRoute returns the best route, or one of this package's errors.
func (r *Router) FindRoute(start, destination *Endpoint) (Route, error) {
	found, err := r.findPath([2]*Endpoint{start, destination})
	if err != nil {
		return Route{}, err
	}
	route := r.streets.measurePath(found)
	route.Steps = r.streets.listSteps(found, r.style)
	return route, nil
}

func (r *Router) findPath(ends [2]*Endpoint) (path, error) {
	found, err := r.findNearestPath(ends)
	if r.withSteps != nil {
		err = r.checkStepFreePath(ends, found, err)
	}
	return found, err
}

// findNearestPath joins the nearest segments of ends or, failing that, the nearest that connect.
func (r *Router) findNearestPath(ends [2]*Endpoint) (path, error) {
	if ends[forward].isNearStreet && ends[backward].isNearStreet {
		nearest := [2]snap{ends[forward].findNearest(forward), ends[backward].findNearest(backward)}
		if result, found := r.joinSnaps(ends, nearest); found {
			return result, nil
		}
	}
	snaps, err := r.findSnaps(ends)
	if err != nil {
		return path{}, err
	}
	if result, found := r.joinSnaps(ends, snaps); found {
		return result, nil
	}
	return path{}, ErrNotConnected
}

// findSnaps returns, without a search, the nearest snaps of ends that a route is certain to join.
func (r *Router) findSnaps(ends [2]*Endpoint) ([2]snap, error) {
	start, destination := ends[forward], ends[backward]
	switch {
	case !start.isNearStreet:
		return [2]snap{}, ErrStartTooFar
	case !destination.isNearStreet:
		return [2]snap{}, ErrDestinationTooFar
	case r.connectivity[start.nearest.segment][forward] == r.connectivity[destination.nearest.segment][backward]:
		return [2]snap{start.nearest, destination.nearest}, nil
	}
	snaps, connects := r.findConnectedSnaps(ends)
	if !connects {
		return [2]snap{}, ErrNotConnected
	}
	return snaps, nil
}

// joinSnaps returns the cheapest path from snaps[forward] to snaps[backward].
func (r *Router) joinSnaps(ends [2]*Endpoint, snaps [2]snap) (path, bool) {
	if snaps[forward].point == snaps[backward].point {
		// The ends coincide, though on a junction they may have snapped to different segments.
		edge, offset := snaps[forward].segment.forwardEdge(), snaps[forward].offsetMeters
		return path{edges: []edgeID{edge}, snaps: snaps, startOffset: offset, endOffset: offset}, true
	}
	var terminals [2][]terminal
	var links [2][]arc
	for _, along := range directions {
		terminals[along] = r.listTerminals(snaps[along], along)
		links[along] = r.listLinks(terminals[along], along)
	}
	direct, directCost := r.streets.findDirectPath(terminals)
	result, found := r.searchPath(ends, snaps, links, directCost)
	if !found {
		result, found = direct, directCost < unreachedCost
	}
	if found {
		r.streets.setPathEnds(&result, snaps, terminals)
	}
	return result, found
}

// searchPath reads the path from the tree of an anchor, and searches when neither end has one.
func (r *Router) searchPath(ends [2]*Endpoint, snaps [2]snap, links [2][]arc, costLimit float32) (path, bool) {
	for _, along := range directions {
		if tree, exists := ends[along].findTree(snaps[along], along); exists {
			return tree.tracePath(links[along.opposite()], costLimit)
		}
	}
	// From the end in the smaller component, a search that cannot succeed soon runs out of streets.
	along := forward
	if r.connectivity[snaps[backward].segment][backward] > r.connectivity[snaps[forward].segment][forward] {
		along = backward
	}
	workspace := r.startSearch(links[along], along)
	defer r.searches.Put(workspace)
	workspace.runUntil(links[along.opposite()], costLimit)
	return workspace.tracePath(links[along.opposite()], costLimit)
}

// startSearch returns a search from seeds. The caller returns it to r.searches.
func (r *Router) startSearch(seeds []arc, along direction) *search {
	workspace := r.searches.Get().(*search)
	workspace.restart(seeds, along)
	return workspace
}
