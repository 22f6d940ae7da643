package routing

import (
	"slices"

	"ascent/internal/extract"
	"ascent/internal/geo"
	"ascent/internal/routing/profile"
)

// stepFreeToleranceMeters is how much farther than an ordinary walk a step-free one may snap. Any
// farther, and the straight line to the street would hide the very steps that it must avoid.
const stepFreeToleranceMeters = 30

// Walker finds walks with and without steps. It is safe for concurrent use.
type Walker struct {
	withSteps, stepFree *Router
}

// Walk is a walk from door to door: it includes the straight lines to and from the street.
type Walk struct {
	Points  []geo.Point
	Meters  float64
	Seconds float64
}

// NewWalker returns the routers for pedestrians. It keeps no reference to source.
func NewWalker(source *extract.Extract) *Walker {
	builder := buildNetwork(source, profile.Walk)
	builder.nameSidewalks()
	builder.network.findContinuations()
	streets, coast := builder.network, newCoastline(source)

	walker := &Walker{
		withSteps: newRouter(streets, newWalkGraph(streets, false), coast, walkStepStyle),
		stepFree:  newRouter(streets, newWalkGraph(streets, true), coast, walkStepStyle),
	}
	walker.stepFree.withSteps = walker.withSteps
	return walker
}

// SelectRouter returns the router that avoids steps and escalators if stepFree is set.
func (w *Walker) SelectRouter(stepFree bool) *Router {
	if stepFree {
		return w.stepFree
	}
	return w.withSteps
}

// FindWalk returns the best walk, or one of this package's errors.
func (w *Walker) FindWalk(from, to geo.Point, stepFree bool) (Walk, error) {
	router := w.SelectRouter(stepFree)
	found, err := router.findPath([2]*Endpoint{router.NewEndpoint(from), router.NewEndpoint(to)})
	if err != nil {
		return Walk{}, err
	}
	route := router.streets.measurePath(found)
	offStreetMeters := found.snaps[forward].distanceMeters + found.snaps[backward].distanceMeters
	return Walk{
		Points:  slices.Concat([]geo.Point{from}, route.Line.Points(), []geo.Point{to}),
		Meters:  route.Meters + offStreetMeters,
		Seconds: route.Seconds + offStreetMeters*profile.WalkSecondsPerMeter,
	}, nil
}

// checkStepFreePath returns the error of a step-free trip, given the result of its search. It
// compares with the ordinary walk between the same ends to tell whether steps are the cause.
func (r *Router) checkStepFreePath(ends [2]*Endpoint, found path, searchErr error) error {
	// An ordinary walk cannot snap nearer than 0 m, so such ends need no comparison.
	if searchErr == nil && isWithinTolerance(found.snaps, [2]snap{}) {
		return nil
	}
	ordinary, err := r.withSteps.findSnaps([2]*Endpoint{
		r.withSteps.NewEndpoint(ends[forward].local.origin),
		r.withSteps.NewEndpoint(ends[backward].local.origin),
	})
	if err != nil {
		return err
	}
	if searchErr != nil || !isWithinTolerance(found.snaps, ordinary) {
		return ErrNoStepFreeRoute
	}
	return nil
}

func isWithinTolerance(stepFree, ordinary [2]snap) bool {
	return stepFree[forward].distanceMeters <= ordinary[forward].distanceMeters+stepFreeToleranceMeters &&
		stepFree[backward].distanceMeters <= ordinary[backward].distanceMeters+stepFreeToleranceMeters
}
