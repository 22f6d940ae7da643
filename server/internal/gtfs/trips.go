package gtfs

import (
	"cmp"
	"context"
	"fmt"
)

var (
	tripsTable       = table{name: "trips.txt", requiredColumns: []string{"route_id", "service_id", "trip_id"}}
	frequenciesTable = table{
		name: "frequencies.txt", optional: true, requiredColumns: []string{"trip_id", "start_time", "end_time", "headway_secs"},
	}
)

type tripRecord struct {
	ID                   string `csv:"trip_id"`
	RouteID              string `csv:"route_id"`
	ServiceID            string `csv:"service_id"`
	Headsign             string `csv:"trip_headsign"`
	ShapeID              string `csv:"shape_id"`
	WheelchairAccessible int    `csv:"wheelchair_accessible,omitempty"`
}

type frequencyRecord struct {
	TripID         string `csv:"trip_id"`
	StartTime      string `csv:"start_time"`
	EndTime        string `csv:"end_time"`
	HeadwaySeconds int32  `csv:"headway_secs"`
}

func (r *feedReader) readTrips(ctx context.Context) error {
	return readTable(ctx, r.archive, tripsTable, func(record *tripRecord, _ int) error {
		route, routeErr := r.routeIDs.find("route_id", record.RouteID)
		service, serviceErr := r.serviceIDs.find("service_id", record.ServiceID)
		if err := cmp.Or(routeErr, serviceErr); err != nil {
			return err
		}
		r.feed.Trips = append(r.feed.Trips, Trip{
			ID:           record.ID,
			Route:        route,
			Service:      service,
			Headsign:     r.translations.translate("trips", "trip_headsign", record.ID, record.Headsign),
			Inaccessible: record.WheelchairAccessible == inaccessible,
			shapeID:      record.ShapeID,
		})
		return r.tripIDs.add("trip_id", record.ID)
	})
}

func (r *feedReader) readFrequencies(ctx context.Context) error {
	return readTable(ctx, r.archive, frequenciesTable, func(record *frequencyRecord, _ int) error {
		tripIndex, tripErr := r.tripIDs.find("trip_id", record.TripID)
		start, startErr := parseTime("start_time", record.StartTime)
		end, endErr := parseTime("end_time", record.EndTime)
		if err := cmp.Or(tripErr, startErr, endErr); err != nil {
			return err
		}
		if record.HeadwaySeconds <= 0 {
			return fmt.Errorf("headway_secs %d is not positive", record.HeadwaySeconds)
		}
		// Feeds write a single departure as a frequency that ends when it starts.
		end = max(end, start+1)
		trip := &r.feed.Trips[tripIndex]
		trip.Frequencies = append(trip.Frequencies, Frequency{Start: start, End: end, HeadwaySeconds: record.HeadwaySeconds})
		return nil
	})
}
