// Package gtfs reads a GTFS Schedule zip into memory and validates its references.
package gtfs

import (
	"time"

	"ascent/internal/geo"
	"ascent/internal/localized"
)

// Feed is a validated GTFS feed. Records refer to each other by slice index.
type Feed struct {
	Location *time.Location
	Stops    []Stop
	Routes   []Route
	Services []Service
	Trips    []Trip
}

// LocationType is the location_type column of stops.txt.
type LocationType int

// The location types that have a meaning for trip planning.
const (
	LocationPlatform LocationType = iota
	LocationStation
	LocationEntrance
)

// NoParent is the Parent of a Stop that is not part of a station.
const NoParent = -1

// Stop is a record of stops.txt.
type Stop struct {
	Name   localized.Text
	Point  geo.Point
	Type   LocationType
	Parent int
	// Inaccessible is true if wheelchair_boarding, own or inherited, rules out wheelchairs.
	Inaccessible bool
}

// Route is a record of routes.txt. Color and TextColor are six hexadecimal digits or empty.
type Route struct {
	ID        string
	AgencyID  string
	ShortName string
	LongName  localized.Text
	Type      int
	Color     string
	TextColor string
}

// Trip is a record of trips.txt with its stop times in sequence order and its frequencies.
type Trip struct {
	ID          string
	Route       int
	Service     int
	Headsign    localized.Text
	Shape       []geo.FixedPoint
	StopTimes   []StopTime
	Frequencies []Frequency
	// Inaccessible is true if wheelchair_accessible rules out wheelchairs.
	Inaccessible bool

	shapeID string
}

// StopTime is a record of stop_times.txt. Blank times have been interpolated.
type StopTime struct {
	Stop               int32
	Arrival, Departure Time
	Pickup, DropOff    bool

	sequence uint32
	row      int32
}

// Frequency is a record of frequencies.txt: the trip starts at Start, then every
// HeadwaySeconds while the time is before End.
type Frequency struct {
	Start, End     Time
	HeadwaySeconds int32
}
