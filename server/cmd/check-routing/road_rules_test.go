package main

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ascent/internal/extract/extracttest"
	"ascent/internal/geo"
	"ascent/internal/routing"
)

// drawDistrict has a one-way street (1), a banned turn (1), a mandatory turn (2) and a banned turn
// with a via way (3). The numbers are the IDs of the way and the relations.
func drawDistrict() *extracttest.Map {
	return extracttest.Draw(50, `
		A-B-C
		| | |
		D-E-F`).
		AddWays("AD", "highway=primary", "oneway=yes").AddWays("AB BC BE CF DE EF", "highway=primary").
		AddRestriction("AB B BE", "restriction=no_right_turn").
		AddRestriction("DE E EF", "restriction=only_straight_on").
		AddRestriction("BC CF EF", "restriction=no_u_turn")
}

func TestListViolations(t *testing.T) {
	layout := drawDistrict()
	rules := newRoadRules(layout.BuildExtract())
	for nodes, expected := range map[string][]string{
		"ADEFCB": nil,
		"CFED":   nil,
		"EDAB":   {"goes against one-way way 1"},
		"ABE":    {"breaks no_right_turn relation 1"},
		"DEB":    {"breaks only_straight_on relation 2"},
		"BCFE":   {"breaks no_u_turn relation 3"},
		"ABFC":   {"leaves the roads after point 1"},
	} {
		var points []geo.Point
		for _, node := range nodes {
			points = append(points, layout.Point(node))
		}
		assert.Equal(t, expected, rules.listViolations(geo.NewLine(points)), nodes)
	}
}

func TestCheckRandomDrives(t *testing.T) {
	source, settings := drawDistrict().BuildExtract(), options{driveCount: 200, seed: 1}
	assert.NoError(t, checkRandomDrives(source, routing.NewDriveRouter(source), settings))
}

func TestCheckRandomDrivesFailsRouterThatIgnoresRestrictions(t *testing.T) {
	unrestricted := drawDistrict().BuildExtract()
	unrestricted.Relations = nil
	err := checkRandomDrives(drawDistrict().BuildExtract(), routing.NewDriveRouter(unrestricted), options{driveCount: 200, seed: 1})
	assert.ErrorContains(t, err, "violations")
}

func TestCompareTripsMeasuresAgainstReference(t *testing.T) {
	layout := drawDistrict()
	start := layout.Point('C')
	trips := []referenceTrip{
		{Mode: "drive", Direction: "to", Lat: start.Lat, Lng: start.Lng, Meters: 250, Seconds: 8},
		{Mode: "drive", Direction: "from", Meters: 1, Seconds: 1},
		{Mode: "walk", Direction: "to", Meters: 1, Seconds: 1},
	}
	actual := compareTrips(trips, "drive", routing.NewDriveRouter(layout.BuildExtract()), layout.Point('A'))

	assert.Equal(t, 2, actual.tripCount)
	assert.InDeltaSlice(t, []float64{0.2}, actual.distanceErrors, 0.01)
	assert.InDeltaSlice(t, []float64{2}, actual.durationRatios, 0.01)
}
