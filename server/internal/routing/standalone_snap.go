package routing

import "ascent/internal/geo"

// fragmentBypassMeters is how much farther than the nearest segment a point snaps, when its other
// end is unknown, to reach a larger component than a fragment such as an unconnected platform.
const fragmentBypassMeters = 100

// snapStandalonePoint snaps a point that has no particular other end: to the nearest segment of the
// largest component close by. Its errors are ErrStartTooFar and ErrNoStepFreeRoute.
func (r *Router) snapStandalonePoint(point geo.Point, along direction) (snap, error) {
	end := r.NewEndpoint(point)
	radiusMeters := end.nearest.distanceMeters + fragmentBypassMeters
	if r.withSteps != nil {
		ordinary, err := r.withSteps.snapStandalonePoint(point, along)
		if err != nil {
			return snap{}, err
		}
		radiusMeters = ordinary.distanceMeters + stepFreeToleranceMeters
		if !end.isNearStreet || end.nearest.distanceMeters > radiusMeters {
			return snap{}, ErrNoStepFreeRoute
		}
	}
	if !end.isNearStreet {
		return snap{}, ErrStartTooFar
	}
	return r.snapToLargestComponent(end, along, min(radiusMeters, MaxSnapMeters)), nil
}

func (r *Router) snapToLargestComponent(end *Endpoint, along direction, radiusMeters float64) snap {
	best := end.nearest
	if r.connectivity[best.segment][along] == largestComponent {
		return best
	}
	for component, candidate := range r.listSnapsByComponent(end.local, along, radiusMeters) {
		if component < r.connectivity[best.segment][along] {
			best = candidate
		}
	}
	return best
}
