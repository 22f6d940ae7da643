package geocode

import (
	"slices"
	"strings"

	"ascent/internal/geo"
)

// moveAirportsToStations moves the centre of each airport to its railway station, if it has one.
// The centre of its outline is among the runways, far from any stop or public street.
func moveAirportsToStations(features []feature) {
	for index := range features {
		airport := &features[index]
		if !airport.isAirport {
			continue
		}
		if stationIndex := slices.IndexFunc(features, airport.isServedBy); stationIndex >= 0 {
			airport.centre = features[stationIndex].centre
		}
	}
}

// isServedBy reports whether station lies within the airport f and is named after it.
func (f *feature) isServedBy(station feature) bool {
	return station.category == categoryStation && strings.Contains(station.name.En, "Airport") &&
		geo.DistanceMeters(f.centre, station.centre) <= f.radiusMeters
}
