package navigation

import (
	"time"

	"ascent/internal/geo"
	"ascent/internal/geocode"
)

// Mode is the means of travel of a trip.
type Mode string

// The modes, as the API names them.
const (
	Drive   Mode = "drive"
	Walk    Mode = "walk"
	Transit Mode = "transit"
)

// End is the start or destination of a trip: the tower if IsTower is set, else Address if it is not
// empty, else Point.
type End struct {
	IsTower bool
	Address string
	Point   geo.Point
}

// Trip is a request for a route or for itineraries.
type Trip struct {
	Start, Destination End
	Mode               Mode
	// StepFree applies to walking, and DepartAt to Transit.
	StepFree bool
	DepartAt time.Time
}

// Outcome is what the results of all modes share.
type Outcome struct {
	// Reason says why there is no route or itinerary.
	Reason Reason `json:"reason,omitempty"`
	// Start and Destination are the places that the typed addresses resolved to.
	Start       *geocode.Place `json:"start,omitempty"`
	Destination *geocode.Place `json:"destination,omitempty"`
}

// resolveAddresses replaces each address of trip with its point. It gives a Reason when an end
// cannot be located.
func (s *Service) resolveAddresses(trip *Trip, tower *anchoredTower) Outcome {
	if s.places == nil {
		return Outcome{Reason: NoStreetData}
	}
	if tower == nil && (trip.Start.IsTower || trip.Destination.IsTower) {
		return Outcome{Reason: NoTower}
	}
	start, isStartLocated := s.resolveAddress(&trip.Start)
	destination, isDestinationLocated := s.resolveAddress(&trip.Destination)
	outcome := Outcome{Start: start, Destination: destination}
	if !isStartLocated || !isDestinationLocated {
		outcome.Reason = AddressNotFound
	}
	return outcome
}

func (s *Service) resolveAddress(end *End) (place *geocode.Place, isLocated bool) {
	if end.Address == "" {
		return nil, true
	}
	match, found := s.places.Resolve(end.Address)
	if !found {
		return nil, false
	}
	end.Point = geo.Point{Lat: match.Lat, Lng: match.Lng}
	return &match, true
}
