package navigation

import (
	"errors"

	"ascent/internal/routing"
	"ascent/internal/transit"
)

// Reason says why a trip has no route or no itinerary.
type Reason string

// The reasons, as the API names them.
const (
	NoStreetData      Reason = "no_street_data"
	NoTower           Reason = "no_tower"
	AddressNotFound   Reason = "address_not_found"
	StartTooFar       Reason = "start_too_far"
	DestinationTooFar Reason = "destination_too_far"
	NotConnected      Reason = "not_connected"
	NoStepFreeRoute   Reason = "no_step_free_route"
	NoFeed            Reason = "no_feed"
	FeedExpired       Reason = "feed_expired"
	NoService         Reason = "no_service"
)

var reasonByError = map[error]Reason{
	routing.ErrStartTooFar:       StartTooFar,
	routing.ErrDestinationTooFar: DestinationTooFar,
	routing.ErrNoStepFreeRoute:   NoStepFreeRoute,
	transit.ErrFeedExpired:       FeedExpired,
}

// mapErrorToReason returns the reason for err, or fallback if reasonByError has none.
func mapErrorToReason(err error, fallback Reason) Reason {
	for target, reason := range reasonByError {
		if errors.Is(err, target) {
			return reason
		}
	}
	return fallback
}
