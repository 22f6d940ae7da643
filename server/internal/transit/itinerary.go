package transit

import (
	"time"

	"ascent/internal/localized"
)

// Mode is the means of travel on a leg.
type Mode string

// The modes of the API.
const (
	ModeWalk  Mode = "walk"
	ModeRail  Mode = "rail"
	ModeTram  Mode = "tram"
	ModeBus   Mode = "bus"
	ModeFerry Mode = "ferry"
	ModeCable Mode = "cable"
)

// Itinerary is one option for a request. It starts at the request's time, so its duration includes every wait.
type Itinerary struct {
	DepartAt        time.Time `json:"departAt"`
	ArriveAt        time.Time `json:"arriveAt"`
	DurationSeconds int       `json:"durationSeconds"`
	TransferCount   int       `json:"transferCount"`
	Legs            []Leg     `json:"legs"`
}

// Leg is a walk or a ride. WaitSeconds precedes DepartAt. The times of a ride are those of Lines[0].
type Leg struct {
	Mode            Mode      `json:"mode"`
	Lines           []Line    `json:"lines"`
	From            Place     `json:"from"`
	To              Place     `json:"to"`
	DepartAt        time.Time `json:"departAt"`
	ArriveAt        time.Time `json:"arriveAt"`
	WaitSeconds     int       `json:"waitSeconds"`
	DurationSeconds int       `json:"durationSeconds"`
	DistanceMeters  int       `json:"distanceMeters"`
	StopCount       int       `json:"stopCount"`
	HeadwaySeconds  int       `json:"headwaySeconds,omitempty"`
	Polyline        string    `json:"polyline"`
}

// Line is a line that serves a leg, with its next departure on that leg.
type Line struct {
	ShortName       string         `json:"shortName"`
	Name            localized.Text `json:"name"`
	Colour          string         `json:"colour,omitempty"`
	TextColour      string         `json:"textColour,omitempty"`
	Headsign        localized.Text `json:"headsign"`
	DepartAt        time.Time      `json:"departAt"`
	DurationSeconds int            `json:"durationSeconds"`
	HeadwaySeconds  int            `json:"headwaySeconds,omitempty"`
}

// Place is an end of a leg. Name is blank at the start and the destination of the request.
type Place struct {
	Name localized.Text `json:"name"`
	Lat  float64        `json:"lat"`
	Lng  float64        `json:"lng"`
}
