package app_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ascent/internal/api/apitest"
	"ascent/internal/app"
	"ascent/internal/gtfs/gtfstest"
)

func TestAnExpiredFeedNeedsAttention(t *testing.T) {
	feed := gtfstest.WriteFeed(t, gtfstest.Files{
		"agency.txt":         "agency_timezone\nAsia/Hong_Kong\n",
		"routes.txt":         "route_id,route_short_name,route_type\nbus,8,3\n",
		"stops.txt":          "stop_id,stop_name,stop_lat,stop_lon\na,A,22.30,114.16\nb,B,22.31,114.16\n",
		"trips.txt":          "route_id,service_id,trip_id\nbus,once,trip\n",
		"stop_times.txt":     "trip_id,arrival_time,departure_time,stop_id,stop_sequence\ntrip,08:00:00,08:00:00,a,1\ntrip,08:05:00,08:05:00,b,2\n",
		"calendar_dates.txt": "service_id,date,exception_type\nonce,20200131,1\n",
	})
	_, admin := apitest.StartWithAdmin(t, func(options *app.Options) { options.Config.GTFSFile = feed })
	assert.Contains(t, admin.List("/editor/attention"), apitest.Object{"code": "transit_feed_expired", "date": "2020-01-31"})
}
