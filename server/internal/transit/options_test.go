package transit_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestPlanListsEveryDirectLineByArrival(t *testing.T) {
	feed := newFeed().addStop("Corner", 200, 200).
		addBus("slow", "Home,11:01", "Tower,11:55").
		addBus("late", "Corner,11:59", "Tower,12:10").
		addBus("fast", "Home,11:10", "Tower,11:20").
		addBus("reverse", "Tower,11:10", "Home,11:20")
	assert.Equal(t, []string{"fast 11:10", "slow 11:01", "late 11:59"}, summarizeRides(feed.planAt(t, "11:00")))
}

func TestPlanMergesLinesThatShareALeg(t *testing.T) {
	feed := newFeed().addStop("Next bay", 20, 0).
		addBus("1", "Home,11:15", "Tower,11:35").
		addBus("2", "Home,11:05", "Midway,11:15", "Tower,11:27").
		addBus("3", "Next bay,11:10", "Tower,11:30")
	assert.Equal(t, []string{"2/3/1 11:05"}, summarizeRides(feed.planAt(t, "11:00")))
}

func TestPlanMergesLinesThatShareTheLegOfATransfer(t *testing.T) {
	feed := newFeed().addBus("1", "Home,11:05", "Midway,11:15").
		addBus("2", "Midway,11:20", "Tower,11:30").addBus("3", "Midway,11:25", "Tower,11:35")
	assert.Equal(t, []string{"1 11:05 > 2/3 11:20"}, summarizeRides(feed.planAt(t, "11:00")))
}

func TestPlanSkipsADepartureBeforeTheWalkEnds(t *testing.T) {
	feed := newFeed().addStop("Corner", 400, 0).addBus("1", "Corner,00:00", "Tower,00:20").
		addRow("frequencies", "1", "11:02:00", "12:00:00", 600)
	assert.Equal(t, []string{"1 11:12"}, summarizeRides(feed.planAt(t, "11:00")))
}

func TestPlanOffersALaterTripWhenTheFirstLeavesBeforeTheWalkEnds(t *testing.T) {
	feed := newFeed().addStop("Corner", 400, 0).addBus("1", "Corner,11:02", "Tower,11:20").
		addRow("trips", "1", "slower", "daily").addCalls("slower", "Corner,11:59", "Tower,12:40")
	assert.Equal(t, []string{"1 11:59"}, summarizeRides(feed.planAt(t, "11:00")))
}

func TestPlanLooksFartherForAStationThanForABusStop(t *testing.T) {
	feed := newFeed().addStop("Station", 800, 0).addStop("Far stop", 600, 200).
		addBus("1", "Home,11:05", "Tower,11:25").
		addBus("2", "Far stop,11:20", "Tower,11:40").
		addTrain("train", "Station,11:20", "Tower,11:40")
	assert.Equal(t, []string{"1 11:05", "train 11:20"}, summarizeRides(feed.planAt(t, "11:00")))
}

func TestPlanLooksFartherWhereNoStopIsNear(t *testing.T) {
	feed := newFeed().addStop("Far stop", 2000, 0).addStop("Farther stop", 2200, 0).
		addBus("1", "Far stop,11:35", "Tower,11:45").addBus("2", "Farther stop,11:59", "Tower,12:30")
	assert.Equal(t, []string{"1 11:35", "2 11:59"}, summarizeRides(feed.planAt(t, "11:00")))
}

func TestPlanStartsBesideAnIsolatedStreet(t *testing.T) {
	request := newRequest(t, "2027-01-13 11:00")
	request.From = getPoint(3000, -200)
	for _, stopNorth := range []int{0, 600} {
		feed := newFeed().addStop("Stop", 3000, stopNorth).addBus("1", "Stop,11:20", "Tower,11:40")
		assert.Equal(t, []string{"1 11:20"}, summarizeRides(feed.plan(t, request)), stopNorth)
	}
}

func TestPlanOffersALongerWalkToAFasterLine(t *testing.T) {
	feed := newFeed().addStop("Far stop", 600, 0).
		addBus("slow", "Home,11:05", "Tower,11:55").addBus("fast", "Far stop,11:10", "Tower,11:20")
	assert.Equal(t, []string{"fast 11:10", "slow 11:05"}, summarizeRides(feed.planAt(t, "11:00")))
}

func TestPlanDoesNotWalkToAStopAcrossTheHarbour(t *testing.T) {
	request := newRequest(t, "2027-01-13 11:00")
	request.From = getPoint(0, southShore)
	feed := newFeed().addStop("North shore", 0, southShore+blockMeters).addBus("1", "North shore,11:30", "Tower,11:50")
	assert.Empty(t, feed.plan(t, request))
}

func TestPlanTransfersOnFootButNotAcrossTheHarbour(t *testing.T) {
	feed := newFeed().addStop("Shore", 5000, southShore).addStop("Next block", 5200, southShore).
		addStop("North shore", 5000, southShore+blockMeters).
		addBus("1", "Home,11:05", "Shore,11:15").
		addBus("across", "North shore,11:25", "Tower,11:30").
		addBus("2", "Next block,11:25", "Tower,11:45")
	assert.Equal(t, []string{"1 11:05 > 2 11:25"}, summarizeRides(feed.planAt(t, "11:00")))
}

func TestPlanLeavesAMarginForATransfer(t *testing.T) {
	feed := newFeed().addBus("1", "Home,11:05", "Midway,11:15").
		addBus("2", "Midway,00:00", "Tower,00:10").addRow("frequencies", "2", "11:16:00", "12:00:00", 600)
	assert.Equal(t, []string{"1 11:05 > 2 11:26"}, summarizeRides(feed.planAt(t, "11:00")))
}

func TestPlanMakesAtMostTwoTransfers(t *testing.T) {
	newChain := func() *testFeed {
		return newFeed().addStop("A", 3000, 0).addStop("B", 6600, 0).
			addBus("1", "Home,11:05", "A,11:10").addBus("2", "A,11:15", "Midway,11:20")
	}
	threeRides := newChain().addBus("3", "Midway,11:25", "Tower,11:30")
	fourRides := newChain().addBus("3", "Midway,11:25", "B,11:30").addBus("4", "B,11:35", "Tower,11:40")
	assert.Equal(t, []string{"1 11:05 > 2 11:15 > 3 11:25"}, summarizeRides(threeRides.planAt(t, "11:00")))
	assert.Empty(t, fourRides.planAt(t, "11:00"))
}

func TestPlanKeepsATransferOnlyIfItBeatsTheDirectLine(t *testing.T) {
	for directArrival, expected := range map[string][]string{
		"11:30": {"direct 11:05"},
		"11:33": {"direct 11:05"},
		"11:45": {"1 11:05 > 2 11:20", "direct 11:05"},
	} {
		feed := newFeed().addBus("direct", "Home,11:05", "Tower,"+directArrival).
			addBus("1", "Home,11:05", "Midway,11:15").addBus("2", "Midway,11:20", "Tower,11:30")
		assert.Equal(t, expected, summarizeRides(feed.planAt(t, "11:00")), directArrival)
	}
}

func TestPlanDropsATransferThatWalkingBeats(t *testing.T) {
	request := newRequest(t, "2027-01-13 11:00")
	request.To = getPoint(1000, 0)
	feed := newFeed().addStop("Near", 1000, 0).
		addBus("1", "Home,11:05", "Midway,11:15").addBus("2", "Midway,11:20", "Near,11:30")
	assert.Empty(t, feed.plan(t, request))
}

func TestPlanOffersNoRideBetweenIdenticalEnds(t *testing.T) {
	request := newRequest(t, "2027-01-13 11:00")
	request.To = request.From
	feed := newFeed().addStop("Corner", 200, 0).addBus("1", "Home,11:05", "Corner,11:06")
	assert.Empty(t, feed.plan(t, request))
}

func TestPlanDoesNotEndANightTripOnTheFirstTrain(t *testing.T) {
	feed := newFeed().addBus("N1", "Home,03:50", "Midway,04:50").addTrain("train", "Midway,05:30", "Tower,05:40")
	assert.Empty(t, feed.planAt(t, "03:00"))
}

func TestPlanStepFreeAvoidsInaccessibleStopsAndTrips(t *testing.T) {
	feed := newFeed().addStop("Stairs", 20, 0, 0, "", 2).
		addBus("from stairs", "Stairs,11:05", "Tower,11:25").
		addRow("routes", "high floor", "high floor", 3).addRow("trips", "high floor", "T", "daily", "", 2).
		addCalls("T", "Home,11:10", "Tower,11:30").
		addBus("low floor", "Home,11:15", "Tower,11:35")
	request := newRequest(t, "2027-01-13 11:00")
	assert.Equal(t, []string{"from stairs/high floor/low floor 11:05"}, summarizeRides(feed.plan(t, request)))
	request.StepFree = true
	assert.Equal(t, []string{"low floor 11:15"}, summarizeRides(feed.plan(t, request)))
}
