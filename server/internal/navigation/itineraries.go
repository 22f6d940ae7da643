package navigation

import (
	"ascent/internal/geo"
	"ascent/internal/geocode"
	"ascent/internal/localized"
	"ascent/internal/transit"
)

// TransitResult is the answer to a Transit trip. Itineraries is empty exactly when there is a Reason.
type TransitResult struct {
	Itineraries []transit.Itinerary `json:"itineraries"`
	Outcome
}

// PlanItineraries answers a Transit trip.
func (s *Service) PlanItineraries(trip Trip) TransitResult {
	tower := s.tower.Load()
	result := TransitResult{Itineraries: []transit.Itinerary{}, Outcome: s.resolveAddresses(&trip, tower)}
	if s.planner == nil {
		result.Reason = NoFeed
	}
	if result.Reason != "" {
		return result
	}
	from, fromName := describeEnd(trip.Start, result.Start, tower)
	to, toName := describeEnd(trip.Destination, result.Destination, tower)
	itineraries, err := s.planner.Plan(transit.Request{From: from, To: to, DepartAt: trip.DepartAt, StepFree: trip.StepFree})
	if err != nil {
		result.Reason = mapErrorToReason(err, NoService)
		return result
	}
	for _, itinerary := range itineraries {
		itinerary.Legs[0].From.Name = fromName
		itinerary.Legs[len(itinerary.Legs)-1].To.Name = toName
	}
	result.Itineraries = itineraries
	return result
}

// describeEnd returns where a walk starts or ends, and its name, which is blank for a bare point.
func describeEnd(end End, place *geocode.Place, tower *anchoredTower) (geo.Point, localized.Text) {
	switch {
	case end.IsTower:
		return tower.WalkEntrance, tower.Name
	case place != nil:
		return end.Point, place.Name
	default:
		return end.Point, localized.Text{}
	}
}
