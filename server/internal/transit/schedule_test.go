package transit_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestPlanBoardsTheNextDepartureOfAHeadway(t *testing.T) {
	feed := newFeed().addBus("1", "Home,00:00", "Tower,00:20").
		addRow("frequencies", "1", "06:00:00", "11:00:00", 1200).
		addRow("frequencies", "1", "11:30:00", "12:00:00", 600)
	for clock, expected := range map[string][]string{
		"04:59": nil, "05:00": {"1 06:00"}, "06:20": {"1 06:20"}, "06:21": {"1 06:40"}, "10:41": {"1 11:30"}, "11:51": nil,
	} {
		assert.Equal(t, expected, summarizeRides(feed.planAt(t, clock)), clock)
	}
}

func TestPlanRunsAFrequencyThatEndsWhenItStartsOnce(t *testing.T) {
	feed := newFeed().addBus("1", "Home,06:30", "Tower,06:50").addRow("frequencies", "1", "11:10:00", "11:10:00", 60)
	itineraries := feed.planAt(t, "11:00")
	assert.Equal(t, []string{"1 11:10"}, summarizeRides(itineraries))
	assert.Zero(t, itineraries[0].Legs[1].HeadwaySeconds)
}

func TestPlanReportsTheGapBetweenFixedTripsAsTheHeadway(t *testing.T) {
	feed := newFeed().addBus("1", "Home,11:10", "Tower,11:30").
		addRow("trips", "1", "later", "daily").addCalls("later", "Home,11:35", "Tower,11:55")
	assert.Equal(t, 25*60, feed.planAt(t, "11:00")[0].Legs[1].HeadwaySeconds)
}

func TestPlanPrefersAnExpressTripThatOvertakes(t *testing.T) {
	feed := newFeed().addBus("1", "Home,11:05", "Tower,11:50").
		addRow("trips", "1", "express", "daily").addCalls("express", "Home,11:10", "Tower,11:30")
	assert.Equal(t, []string{"1 11:10"}, summarizeRides(feed.planAt(t, "11:00")))
}

func TestPlanFollowsTheCalendarAndItsExceptions(t *testing.T) {
	feed := newFeed().addRow("routes", "1", "1", 3).addRow("trips", "1", "1", "weekday").addCalls("1", "Home,11:10", "Tower,11:30").
		addRow("calendar_dates", "weekday", "20270326", 2).addRow("calendar_dates", "weekday", "20270328", 1)
	for date, expectedCount := range map[string]int{"2027-03-25": 1, "2027-03-26": 0, "2027-03-27": 0, "2027-03-28": 1} {
		assert.Len(t, feed.plan(t, newRequest(t, date+" 11:00")), expectedCount, date)
	}
}

func TestPlanRunsATripPastMidnightOnThePreviousServiceDay(t *testing.T) {
	feed := newFeed().addRow("routes", "N1", "N1", 3).addRow("trips", "N1", "N1", "weekday").addCalls("N1", "Home,24:30", "Tower,24:50")
	saturday, monday := newRequest(t, "2027-01-16 00:10"), newRequest(t, "2027-01-18 00:10")
	assert.Equal(t, []string{"N1 00:30"}, summarizeRides(feed.plan(t, saturday)))
	assert.Empty(t, feed.plan(t, monday))
}

func TestPlanBoardsATripOfTheNextServiceDay(t *testing.T) {
	feed := newFeed().addBus("N1", "Home,00:10", "Tower,00:30")
	assert.Equal(t, []string{"N1 00:10"}, summarizeRides(feed.planAt(t, "23:50")))
}

func TestPlanReadsDepartAtInTheTimeZoneOfTheFeed(t *testing.T) {
	request := newRequest(t, "2027-01-13 07:00")
	request.DepartAt = request.DepartAt.UTC()
	assert.Equal(t, []string{"1 07:10"}, summarizeRides(newFeed().addBus("1", "Home,07:10", "Tower,07:30").plan(t, request)))
}

func TestPlanBoardsAtAStopWithABlankTime(t *testing.T) {
	request := newRequest(t, "2027-01-13 11:00")
	request.From = getPoint(5000, 0)
	feed := newFeed().addBus("1", "Home,11:00", "Midway,", "Tower,11:40")
	assert.Equal(t, []string{"1 11:20"}, summarizeRides(feed.plan(t, request)))
}

func TestPlanHonoursPickupAndDropOffTypes(t *testing.T) {
	feed := newFeed().
		addBus("no pickup", "Home,11:10,1,0", "Tower,11:30").
		addBus("no drop-off", "Home,11:10", "Tower,11:30,0,1").
		addBus("on request", "Home,11:10,3,1", "Tower,11:30,1,3")
	assert.Equal(t, []string{"on request 11:10"}, summarizeRides(feed.planAt(t, "11:00")))
}

func TestPlanRunsAFixedTripAtMidnightBesideHeadwayTripsThatCountFromMidnight(t *testing.T) {
	feed := newFeed().addBus("N1", "Home,00:00", "Tower,00:20").
		addBus("1", "Home,00:00", "Tower,00:20").addRow("frequencies", "1", "06:00:00", "22:00:00", 600)
	assert.Equal(t, []string{"N1 00:00"}, summarizeRides(feed.planAt(t, "23:50")))
}
