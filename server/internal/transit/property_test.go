package transit_test

import (
	"fmt"
	"math/rand/v2"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ascent/internal/transit"
	"ascent/internal/transit/feedscan"
)

const (
	generatedFeedCount  = 40
	requestsPerFeed     = 25
	generatedStopCount  = 30
	generatedLineCount  = 25
	generatedEastMeters = 3000
	minutesPerDay       = 24 * 60
)

func formatMinutes(minutes int) string {
	return fmt.Sprintf("%02d:%02d", minutes/60, minutes%60)
}

// generateFeed returns a feed on both shores with loops, headways, fixed trips, times past 24:00,
// blank times, pickup and drop-off restrictions and calendar exceptions.
func generateFeed(random *rand.Rand) *testFeed {
	feed := newFeed().addRow("calendar_dates", "weekday", "20270113", 2).addRow("calendar_dates", "extra", "20270114", 1)
	for stop := range generatedStopCount {
		feed.addStop(fmt.Sprint(stop), random.IntN(generatedEastMeters), random.IntN(cityNorthMeters/blockMeters+1)*blockMeters)
	}
	for line := range generatedLineCount {
		feed.addRow("routes", line, line, []int{3, 3, 3, 1, 4}[random.IntN(5)])
		for trip := range 1 + random.IntN(3) {
			tripID := fmt.Sprint(line, "-", trip)
			feed.addRow("trips", line, tripID, []string{"daily", "weekday", "extra"}[random.IntN(3)])
			feed.addCalls(tripID, generateCalls(random)...)
			for range random.IntN(4) {
				first := random.IntN(minutesPerDay + 240)
				feed.addRow("frequencies", tripID, formatMinutes(first)+":00", formatMinutes(first+random.IntN(600))+":00", 60+random.IntN(5400))
			}
		}
	}
	return feed
}

func generateCalls(random *rand.Rand) []string {
	calls := make([]string, 2+random.IntN(7))
	minutes := random.IntN(minutesPerDay + 240)
	for index := range calls {
		clock := formatMinutes(minutes)
		if index > 0 && index < len(calls)-1 && random.IntN(3) == 0 {
			clock = ""
		}
		calls[index] = fmt.Sprintf("%d,%s,%d,%d", random.IntN(generatedStopCount), clock, random.IntN(4), random.IntN(4))
		minutes += random.IntN(15)
	}
	return calls
}

func generateRequest(t *testing.T, random *rand.Rand) transit.Request {
	request := newRequest(t, "2027-01-12 00:00")
	request.DepartAt = request.DepartAt.Add(time.Duration(random.IntN(7*minutesPerDay)) * time.Minute)
	request.From = getPoint(random.IntN(generatedEastMeters), random.IntN(southShore))
	request.To = getPoint(random.IntN(generatedEastMeters), random.IntN(cityNorthMeters/blockMeters+1)*blockMeters)
	return request
}

// planGeneratedRequests calls check with the result of each request on each generated feed.
func planGeneratedRequests(t *testing.T, check func(*testing.T, *feedscan.Feed, transit.Request, []transit.Itinerary)) {
	for seed := range uint64(generatedFeedCount) {
		t.Run(fmt.Sprint("seed ", seed), func(t *testing.T) {
			random := rand.New(rand.NewPCG(seed, 0))
			feed := generateFeed(random)
			planner := feed.newPlanner(t)
			reference, err := feedscan.Read(feed.openZip(t))
			require.NoError(t, err)
			for range requestsPerFeed {
				request := generateRequest(t, random)
				itineraries, err := planner.Plan(request)
				if err != nil {
					require.ErrorIs(t, err, transit.ErrNoService)
				}
				check(t, reference, request, itineraries)
			}
		})
	}
}

func TestNoDirectLineIsMissingOnGeneratedFeeds(t *testing.T) {
	offeredCount := 0
	planGeneratedRequests(t, func(t *testing.T, reference *feedscan.Feed, request transit.Request, itineraries []transit.Itinerary) {
		comparison := reference.Compare(request, itineraries, getWalker())
		assert.Empty(t, comparison.Missing, "%+v", request)
		offeredCount += len(comparison.Offered)
	})
	assert.Greater(t, offeredCount, 200, "the generated feeds must have direct lines")
}

func TestLegsAreContiguousOnGeneratedFeeds(t *testing.T) {
	planGeneratedRequests(t, func(t *testing.T, _ *feedscan.Feed, request transit.Request, itineraries []transit.Itinerary) {
		for _, itinerary := range itineraries {
			place, now := transit.Place{Lat: request.From.Lat, Lng: request.From.Lng}, request.DepartAt
			for _, leg := range itinerary.Legs {
				require.Equal(t, place, leg.From)
				require.GreaterOrEqual(t, leg.WaitSeconds, 0)
				require.WithinDuration(t, now.Add(time.Duration(leg.WaitSeconds)*time.Second), leg.DepartAt, 0)
				place, now = leg.To, leg.ArriveAt
			}
			require.Equal(t, transit.Place{Lat: request.To.Lat, Lng: request.To.Lng}, place)
			require.WithinDuration(t, now, itinerary.ArriveAt, 0)
		}
	})
}

func TestNoSimplerItineraryBeatsATransferOnGeneratedFeeds(t *testing.T) {
	planGeneratedRequests(t, func(t *testing.T, _ *feedscan.Feed, _ transit.Request, itineraries []transit.Itinerary) {
		for index := 1; index < len(itineraries); index++ {
			require.LessOrEqual(t, itineraries[index-1].DurationSeconds, itineraries[index].DurationSeconds)
			require.GreaterOrEqual(t, itineraries[index-1].TransferCount, itineraries[index].TransferCount)
		}
	})
}

func TestComparisonReportsALineThatThePlannerOmits(t *testing.T) {
	reference, err := feedscan.Read(newOneBusFeed().openZip(t))
	require.NoError(t, err)
	actual := reference.Compare(newRequest(t, "2027-01-13 11:00"), nil, getWalker())
	assert.Equal(t, feedscan.Comparison{Missing: []string{"1"}}, actual)
}
