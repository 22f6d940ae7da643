package navigation

import (
	"math"

	"ascent/internal/routing"
)

// RouteResult is the answer to a Drive or Walk trip. Route is nil exactly when there is a Reason.
type RouteResult struct {
	Route *Route `json:"route"`
	Outcome
}

// Route is a route as the API gives it.
type Route struct {
	Polyline        string         `json:"polyline"`
	DistanceMeters  int            `json:"distanceMeters"`
	DurationSeconds int            `json:"durationSeconds"`
	HasToll         bool           `json:"hasToll"`
	Steps           []routing.Step `json:"steps"`
}

// FindRoute answers a Drive or Walk trip.
func (s *Service) FindRoute(trip Trip) RouteResult {
	tower := s.tower.Load()
	result := RouteResult{Outcome: s.resolveAddresses(&trip, tower)}
	if result.Reason != "" {
		return result
	}
	router := s.driveRouter
	if trip.Mode == Walk {
		router = s.walker.SelectRouter(trip.StepFree)
	}
	route, err := router.FindRoute(makeEndpoint(router, trip.Start, tower), makeEndpoint(router, trip.Destination, tower))
	if err != nil {
		result.Reason = mapErrorToReason(err, NotConnected)
		return result
	}
	result.Route = &Route{
		Polyline:        route.Line.EncodePolyline(),
		DistanceMeters:  int(math.Round(route.Meters)),
		DurationSeconds: int(math.Round(route.Seconds)),
		HasToll:         route.HasToll,
		Steps:           route.Steps,
	}
	return result
}

func makeEndpoint(router *routing.Router, end End, tower *anchoredTower) *routing.Endpoint {
	if end.IsTower {
		return tower.anchors[router]
	}
	return router.NewEndpoint(end.Point)
}
