package navigation

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ascent/internal/gtfs/gtfstest"
)

// writeBusFeed writes a feed for 2027 with one bus a day, at 11:10 UTC, from the mall to the tower.
func writeBusFeed(t *testing.T) string {
	mall, entrance := district.Point('A'), district.Point('T')
	return gtfstest.WriteFeed(t, gtfstest.Files{
		"agency.txt": "agency_name,agency_url,agency_timezone\nBus,https://example.com,UTC",
		"stops.txt": fmt.Sprintf("stop_id,stop_name,stop_lat,stop_lon\nA,First,%f,%f\nT,Last,%f,%f",
			mall.Lat, mall.Lng+0.0005, entrance.Lat, entrance.Lng-0.0005),
		"routes.txt":     "route_id,route_short_name,route_type\nR,8,3",
		"trips.txt":      "route_id,service_id,trip_id\nR,S,1",
		"stop_times.txt": "trip_id,arrival_time,departure_time,stop_id,stop_sequence\n1,11:10:00,11:10:00,A,1\n1,11:15:00,11:15:00,T,2",
		"calendar.txt": "service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date\n" +
			"S,1,1,1,1,1,1,1,20270101,20271231",
	})
}

func makeBusTrip(year, hour int) Trip {
	departAt := time.Date(year, time.March, 3, hour, 0, 0, 0, time.UTC)
	return Trip{Mode: Transit, Start: End{Address: "Langham Place"}, Destination: towerEnd, DepartAt: departAt}
}

func TestItineraryNamesTypedPlaceAndTower(t *testing.T) {
	service := loadService(t, Config{OSMFile: district.WriteFile(t), GTFSFile: writeBusFeed(t)})
	result := service.PlanItineraries(makeBusTrip(2027, 11))

	require.Len(t, result.Itineraries, 1)
	legs := result.Itineraries[0].Legs
	assert.Equal(t, "Langham Place", legs[0].From.Name.En)
	assert.Equal(t, "Harbour Crest", legs[len(legs)-1].To.Name.En)
}

func TestPlanItinerariesGivesReason(t *testing.T) {
	service := loadService(t, Config{OSMFile: district.WriteFile(t), GTFSFile: writeBusFeed(t)})
	assert.Equal(t, NoService, service.PlanItineraries(makeBusTrip(2027, 15)).Reason)
	assert.Equal(t, FeedExpired, service.PlanItineraries(makeBusTrip(2028, 11)).Reason)
}

func TestFeedWithoutExtractPlansNothing(t *testing.T) {
	assert.Equal(t, NoStreetData, loadService(t, Config{GTFSFile: writeBusFeed(t)}).PlanItineraries(makeBusTrip(2027, 11)).Reason)
}

func TestFeedEndDateIsLastServiceDate(t *testing.T) {
	date, hasFeed := loadService(t, Config{GTFSFile: writeBusFeed(t)}).FeedEndDate()
	assert.True(t, hasFeed)
	assert.Equal(t, "2027-12-31", date.Format(time.DateOnly))
}
