package gtfs

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"math"
	"slices"

	"ascent/internal/geo"
)

const (
	// blankTime marks a stop time that has not been interpolated yet.
	blankTime Time = -1
	// unavailable is the value of pickup_type and drop_off_type that rules out boarding or alighting.
	unavailable = "1"
)

var stopTimesTable = table{name: "stop_times.txt", requiredColumns: []string{
	"trip_id", "arrival_time", "departure_time", "stop_id", "stop_sequence",
}}

type stopTimeRecord struct {
	TripID        string `csv:"trip_id"`
	ArrivalTime   string `csv:"arrival_time"`
	DepartureTime string `csv:"departure_time"`
	StopID        string `csv:"stop_id"`
	Sequence      uint32 `csv:"stop_sequence"`
	PickupType    string `csv:"pickup_type"`
	DropOffType   string `csv:"drop_off_type"`
}

func (r *feedReader) readStopTimes(ctx context.Context) error {
	if err := readTable(ctx, r.archive, stopTimesTable, r.addStopTime); err != nil {
		return err
	}
	for _, trip := range r.feed.Trips {
		slices.SortFunc(trip.StopTimes, func(a, b StopTime) int { return cmp.Compare(a.sequence, b.sequence) })
		if err := r.completeTimes(trip.StopTimes); err != nil {
			return err
		}
	}
	return nil
}

func (r *feedReader) addStopTime(record *stopTimeRecord, row int) error {
	tripIndex, tripErr := r.tripIDs.find("trip_id", record.TripID)
	stop, stopErr := r.stopIDs.find("stop_id", record.StopID)
	arrival, arrivalErr := parseOptionalTime("arrival_time", cmp.Or(record.ArrivalTime, record.DepartureTime))
	departure, departureErr := parseOptionalTime("departure_time", cmp.Or(record.DepartureTime, record.ArrivalTime))
	if err := cmp.Or(tripErr, stopErr, arrivalErr, departureErr); err != nil {
		return err
	}
	trip := &r.feed.Trips[tripIndex]
	trip.StopTimes = append(trip.StopTimes, StopTime{
		Stop: int32(stop), Arrival: arrival, Departure: departure,
		Pickup: record.PickupType != unavailable, DropOff: record.DropOffType != unavailable,
		sequence: record.Sequence, row: int32(row),
	})
	return nil
}

func parseOptionalTime(column, text string) (Time, error) {
	if text == "" {
		return blankTime, nil
	}
	return parseTime(column, text)
}

// completeTimes checks that the stop times of one trip never decrease, and fills the blank ones.
func (r *feedReader) completeTimes(stopTimes []StopTime) error {
	lastTimed := 0
	for index, stopTime := range stopTimes {
		var err error
		switch {
		case index > 0 && stopTime.sequence == stopTimes[index-1].sequence:
			err = fmt.Errorf("stop_sequence %d is a duplicate within its trip", stopTime.sequence)
		case stopTime.Arrival == blankTime && (index == 0 || index == len(stopTimes)-1):
			err = errors.New("arrival_time is blank at the first or last stop of its trip")
		case stopTime.Arrival == blankTime:
			continue
		case stopTime.Departure < stopTime.Arrival:
			err = errors.New("departure_time is before arrival_time")
		case index > 0 && stopTime.Arrival < stopTimes[lastTimed].Departure:
			err = errors.New("arrival_time is before the departure_time of an earlier stop")
		}
		if err != nil {
			return &TableError{File: stopTimesTable.name, Row: int(stopTime.row), Err: err}
		}
		if index-lastTimed > 1 {
			r.interpolateTimes(stopTimes[lastTimed : index+1])
		}
		lastTimed = index
	}
	return nil
}

// interpolateTimes sets the times between the first and last of span in proportion to distance.
func (r *feedReader) interpolateTimes(span []StopTime) {
	const minHopMeters = 1 // Keeps the total positive when all the stops coincide.
	last := len(span) - 1
	cumulativeMeters := make([]float64, len(span))
	for index := 1; index <= last; index++ {
		hopMeters := geo.DistanceMeters(r.feed.Stops[span[index-1].Stop].Point, r.feed.Stops[span[index].Stop].Point)
		cumulativeMeters[index] = cumulativeMeters[index-1] + max(hopMeters, minHopMeters)
	}
	secondsPerMeter := float64(span[last].Arrival-span[0].Departure) / cumulativeMeters[last]
	for index := 1; index < last; index++ {
		span[index].Arrival = span[0].Departure + Time(math.Round(cumulativeMeters[index]*secondsPerMeter))
		span[index].Departure = span[index].Arrival
	}
}
