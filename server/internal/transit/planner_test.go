package transit_test

import (
	"bytes"
	"log/slog"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ascent/internal/geo"
	"ascent/internal/gtfs/gtfstest"
	"ascent/internal/routing"
	"ascent/internal/transit"
)

func newOneBusFeed() *testFeed {
	return newFeed().addBus("1", "Home,11:10", "Tower,11:30")
}

func TestPlanNamesTheReasonForNoItinerary(t *testing.T) {
	planner := newOneBusFeed().newPlanner(t)
	london := geo.Point{Lat: 51.5, Lng: -0.12}
	departAt := newRequest(t, "2027-01-13 11:00").DepartAt
	for expected, request := range map[error]transit.Request{
		transit.ErrNoService:         newRequest(t, "2027-12-31 23:00"),
		transit.ErrFeedExpired:       newRequest(t, "2028-01-01 11:00"),
		routing.ErrStartTooFar:       {From: london, To: destination, DepartAt: departAt},
		routing.ErrDestinationTooFar: {From: start, To: london, DepartAt: departAt},
	} {
		_, actual := planner.Plan(request)
		assert.ErrorIs(t, actual, expected)
	}
}

func TestPlanIsSafeForConcurrentUse(t *testing.T) {
	feed := newOneBusFeed()
	addShape(feed, "1", start, getPoint(5000, 200), destination)
	request := newRequest(t, "2027-01-13 11:00")
	expected, planner := feed.plan(t, request), feed.newPlanner(t)
	var workers sync.WaitGroup
	for range 8 {
		workers.Go(func() {
			actual, err := planner.Plan(request)
			assert.NoError(t, err)
			assert.Equal(t, expected, actual)
		})
	}
	workers.Wait()
}

func TestLoadWithoutStreetsGivesAPlannerThatSaysSo(t *testing.T) {
	planner, err := transit.Load(t.Context(), gtfstest.WriteFeed(t, newOneBusFeed().files), nil, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	_, err = planner.Plan(newRequest(t, "2027-01-13 11:00"))
	assert.ErrorIs(t, err, transit.ErrNoStreetData)
}

func TestLoadRejectsAFeedWithoutTrips(t *testing.T) {
	_, err := transit.Load(t.Context(), gtfstest.WriteFeed(t, newFeed().files), nil, slog.New(slog.DiscardHandler))
	assert.ErrorContains(t, err, "stop_times.txt: no trip has two or more stops")
}

func TestLoadWarnsOnlyOfAnExpiredFeed(t *testing.T) {
	for endDate, isExpired := range map[string]bool{"20200131": true, "29991231": false} {
		files := newOneBusFeed().files
		files["calendar.txt"] = strings.ReplaceAll(files["calendar.txt"], "20270101,20271231", "20200101,"+endDate)
		var log bytes.Buffer
		planner, err := transit.Load(t.Context(), gtfstest.WriteFeed(t, files), nil, slog.New(slog.NewTextHandler(&log, nil)))
		require.NoError(t, err)
		assert.Equal(t, endDate, planner.LastServiceDate().Format("20060102"))
		assert.Equal(t, isExpired, strings.Contains(log.String(), `level=WARN msg="GTFS feed has expired`), log.String())
	}
}
