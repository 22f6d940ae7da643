package feedscan

import (
	"slices"
	"strings"
	"time"

	"ascent/internal/geo"
)

const (
	radiusMeters    = 400
	departureWindow = time.Hour
)

// Ride is one departure that connects the two ends of a trip without a transfer.
type Ride struct {
	ShortName, LongName string
	Board, Alight       geo.Point
	DepartAt            time.Time
}

// FindDirectRides returns every ride that leaves within an hour of departAt, from a stop within 400 m of from
// to a stop within 400 m of to.
func (f *Feed) FindDirectRides(from, to geo.Point, departAt time.Time) []Ride {
	var rides []Ride
	for _, trip := range f.trips {
		for index, board := range trip.calls {
			if !board.pickup || geo.DistanceMeters(from, board.point) > radiusMeters {
				continue
			}
			for _, alight := range trip.calls[index+1:] {
				if !alight.dropOff || geo.DistanceMeters(to, alight.point) > radiusMeters {
					continue
				}
				for _, departure := range f.listDepartures(trip, board, departAt) {
					rides = append(rides, Ride{
						ShortName: trip.route["route_short_name"], LongName: trip.route["route_long_name"],
						Board: board.point, Alight: alight.point, DepartAt: departure,
					})
				}
			}
		}
	}
	return rides
}

// listDepartures returns the departures of trip from board within departureWindow of departAt.
func (f *Feed) listDepartures(trip trip, board call, departAt time.Time) []time.Time {
	var departures []time.Time
	year, month, day := departAt.In(f.location).Date()
	for dayShift := -2; dayShift <= 1; dayShift++ {
		noon := time.Date(year, month, day+dayShift, 12, 0, 0, 0, f.location)
		if !f.runsOn(trip.fields["service_id"], noon) {
			continue
		}
		for _, start := range trip.starts {
			seconds := start + board.departure - trip.calls[0].departure
			departure := noon.Add(time.Duration(seconds)*time.Second - 12*time.Hour)
			if delay := departure.Sub(departAt); delay >= 0 && delay <= departureWindow {
				departures = append(departures, departure)
			}
		}
	}
	return departures
}

func (f *Feed) runsOn(serviceID string, day time.Time) bool {
	date := day.Format("20060102")
	if exceptionType, exists := f.exceptionTypes[[2]string{serviceID, date}]; exists {
		return exceptionType == "1"
	}
	service := f.calendar[serviceID]
	return service[strings.ToLower(day.Weekday().String())] == "1" && service["start_date"] <= date && date <= service["end_date"]
}

// ListStops returns the stop of every call of every trip, and of the trips that stop within 400 m of point.
func (f *Feed) ListStops(point geo.Point) (allStops, directStops []geo.Point) {
	for _, trip := range f.trips {
		isDirect := slices.ContainsFunc(trip.calls, func(c call) bool { return geo.DistanceMeters(point, c.point) <= radiusMeters })
		for _, call := range trip.calls {
			allStops = append(allStops, call.point)
			if isDirect {
				directStops = append(directStops, call.point)
			}
		}
	}
	return allStops, directStops
}
