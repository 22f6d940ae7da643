package transit_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ascent/internal/geo"
	"ascent/internal/localized"
	"ascent/internal/transit"
)

func TestRideLegDescribesItsLineAndStops(t *testing.T) {
	feed := newFeed().addRow("routes", "R", "215X", 3, "Home - Tower", "ee171f").addRow("trips", "R", "T", "daily").
		addCalls("T", "Home,00:00", "Midway,00:08", "Tower,00:20").addRow("frequencies", "T", "06:05:00", "22:00:00", 600).
		addRow("translations", "stops", "stop_name", "zh-Hant", "Tower", "大廈")
	actual := feed.planAt(t, "11:00")[0].Legs[1]

	tower := localized.Text{En: "Tower", Zh: "大廈"}
	departAt := time.Date(2027, time.January, 13, 11, 5, 0, 0, actual.DepartAt.Location())
	expected := transit.Leg{
		Mode: transit.ModeBus,
		Lines: []transit.Line{{
			ShortName: "215X", Name: localized.Text{En: "215X", Zh: "215X"}, Colour: "#EE171F", Headsign: tower,
			DepartAt: departAt, DurationSeconds: 1200, HeadwaySeconds: 600,
		}},
		From:     transit.Place{Name: localized.Text{En: "Home"}, Lat: start.Lat, Lng: start.Lng},
		To:       transit.Place{Name: tower, Lat: destination.Lat, Lng: destination.Lng},
		DepartAt: departAt, ArriveAt: departAt.Add(20 * time.Minute),
		WaitSeconds: 300, DurationSeconds: 1200, DistanceMeters: 10000, StopCount: 2, HeadwaySeconds: 600,
		Polyline: geo.EncodePolyline([]geo.Point{start, getPoint(5000, 0), destination}),
	}
	assert.Equal(t, expected, actual)
}

func TestWalkLegFollowsTheStreets(t *testing.T) {
	feed := newFeed().addStop("Corner", 200, 200).addBus("1", "Corner,11:10", "Tower,11:30")
	walk := feed.planAt(t, "11:00")[0].Legs[0]
	assert.Equal(t, transit.ModeWalk, walk.Mode)
	assert.InDelta(t, 400, walk.DistanceMeters, 2)
}

func addShape(feed *testFeed, id string, points ...geo.Point) {
	for sequence, point := range points {
		feed.addRow("shapes", id, sequence, point.Lat, point.Lng)
	}
}

func TestRideLegTakesThePassOfTheShapeBetweenItsStops(t *testing.T) {
	// The bus passes Tower without stopping on its way to Home, and returns by a street 600 m north.
	feed := newFeed().addStop("Depot", 12000, 0).addBus("1", "Depot,10:30,1,1", "Home,11:10", "Tower,11:30")
	addShape(feed, "1", getPoint(12000, 0), destination, getPoint(5000, 0), start, getPoint(0, 600), getPoint(10000, 600), getPoint(10000, 20))
	assert.InDelta(t, 11200, feed.planAt(t, "11:00")[0].Legs[1].DistanceMeters, 5)
}

func TestRideLegIgnoresAShapeThatMissesItsStops(t *testing.T) {
	feed := newFeed().addBus("1", "Home,11:10", "Tower,11:30")
	addShape(feed, "1", getPoint(0, 1400), getPoint(5000, 1400), getPoint(10000, 1400))
	assert.Equal(t, geo.EncodePolyline([]geo.Point{start, destination}), feed.planAt(t, "11:00")[0].Legs[1].Polyline)
}

func TestPlatformIsNamedAfterItsStationAndReachedByAnEntrance(t *testing.T) {
	feed := newFeed().addStop("Central", 200, 0, 1).addStop("Platform 1", 200, 0, 0, "Central").addStop("Exit A", 400, 0, 2, "Central").
		addTrain("train", "Platform 1,11:20", "Tower,11:30")
	walk := feed.planAt(t, "11:00")[0].Legs[0]
	assert.Equal(t, "Central", walk.To.Name.En)
	assert.InDelta(t, 600, walk.DistanceMeters, 2)
}

func TestTransferWithinAStationStaysOffTheStreet(t *testing.T) {
	feed := newFeed().addStop("Central", 5000, 0, 1).addStop("Exit A", 5400, 400, 2, "Central").
		addStop("Platform 1", 5000, 0, 0, "Central").addStop("Platform 2", 5010, 0, 0, "Central").
		addTrain("A", "Home,11:05", "Platform 1,11:15").addTrain("B", "Platform 2,11:20", "Tower,11:30")
	itineraries := feed.planAt(t, "11:00")
	require.Equal(t, []string{"A 11:05 > B 11:20"}, summarizeRides(itineraries))
	assert.Equal(t, 120, itineraries[0].Legs[2].DurationSeconds)
	assert.Equal(t, 10, itineraries[0].Legs[2].DistanceMeters)
}
