package gtfs

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ascent/internal/gtfs/gtfstest"
)

const firstStopTime = stopTimesHeader + "T,08:00:00,08:00:00,A,1\n"

var invalidTables = []struct{ file, content, expected string }{
	{"agency.txt", "agency_timezone\nHong Kong\n", `agency.txt row 2: agency_timezone "Hong Kong" is not an IANA time zone`},
	{"agency.txt", "agency_timezone\n", "agency.txt: file has no agency"},
	{"routes.txt", "", "routes.txt: file is empty"},
	{"routes.txt", "route_id\nR\n", "routes.txt row 1: required column route_type is missing"},
	{"routes.txt", "route_id,route_type\nR,bus\n", `routes.txt row 2: route_type "bus" is not a valid int`},
	{"routes.txt", "route_id,route_type\nR,3\n\nR,3\n", `routes.txt row 4: route_id "R" is a duplicate`},
	{"routes.txt", "route_id,route_type\nR,3\n\n\"Q,3\nP,3\n", `routes.txt row 4: extraneous or missing " in quoted-field`},
	{"stops.txt", "stop_id,stop_lat,stop_lon\nA,114,22\n", `stops.txt row 2: latitude "114" and longitude "22" are not a coordinate`},
	{"stops.txt", "stop_id,stop_lat,stop_lon\n,22,114\n", "stops.txt row 2: stop_id is blank"},
	{"stops.txt", "stop_id,stop_lat,stop_lon,parent_station\nA,22,114,X\n", `stops.txt row 2: parent_station "X" is not defined`},
	{"stops.txt", "stop_id,stop_lat,stop_lon\nA,22,114\n\xa4\x45,22,114\n", "stops.txt row 3: encoding: invalid UTF-8"},
	{"calendar.txt", calendarHeader + "S,1,1,1,1,1,0,0,2027-01-01,20271231\n", `calendar.txt row 2: start_date "2027-01-01" is not a date in YYYYMMDD format`},
	{"calendar_dates.txt", "service_id,date,exception_type\nS,20270101,3\n", "calendar_dates.txt row 2: exception_type 3 is not 1 or 2"},
	{"trips.txt", "route_id,service_id,trip_id\nR,X,T\n", `trips.txt row 2: service_id "X" is not defined`},
	{"frequencies.txt", "trip_id,start_time,end_time,headway_secs\nT,6:00:00,7:00:00,0\n", "frequencies.txt row 2: headway_secs 0 is not positive"},
	{"shapes.txt", "shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence\nP,NaN,114,1\n", `shapes.txt row 2: latitude "NaN" and longitude "114" are not a coordinate`},
	{"stop_times.txt", firstStopTime + "T,08:75:00,08:75:00,B,2\n", `stop_times.txt row 3: arrival_time "08:75:00" is not a time in HH:MM:SS format`},
	{"stop_times.txt", firstStopTime + "T,08:05:00,08:05:00,X,2\n", `stop_times.txt row 3: stop_id "X" is not defined`},
	{"stop_times.txt", firstStopTime + "T,08:05:00,08:05:00,B,1\n", "stop_times.txt row 3: stop_sequence 1 is a duplicate within its trip"},
	{"stop_times.txt", firstStopTime + "T,,,B,2\n", "stop_times.txt row 3: arrival_time is blank at the first or last stop of its trip"},
	{"stop_times.txt", firstStopTime + "T,08:05:00,08:04:00,B,2\n", "stop_times.txt row 3: departure_time is before arrival_time"},
	{"stop_times.txt", firstStopTime + "T,07:59:00,07:59:00,B,2\n", "stop_times.txt row 3: arrival_time is before the departure_time of an earlier stop"},
}

func TestReadNamesFileRowAndCause(t *testing.T) {
	for _, table := range invalidTables {
		t.Run(table.expected, func(t *testing.T) {
			_, err := readFiles(t, newFiles(gtfstest.Files{table.file: table.content}))
			assert.EqualError(t, err, table.expected)
		})
	}
}

func TestReadNamesMissingFile(t *testing.T) {
	for _, name := range []string{"agency.txt", "stops.txt", "routes.txt", "trips.txt", "stop_times.txt"} {
		files := newFiles(nil)
		delete(files, name)
		_, err := readFiles(t, files)
		assert.EqualError(t, err, name+": required file is missing")
	}
}

func TestReadRejectsTwoFeedsInOneZip(t *testing.T) {
	_, err := readFiles(t, newFiles(gtfstest.Files{"old/stops.txt": ""}))
	assert.ErrorContains(t, err, "more than one feed")
}

func FuzzRead(f *testing.F) {
	for name, content := range newFiles(nil) {
		f.Add(name, content)
	}
	for _, table := range invalidTables {
		f.Add(table.file, table.content)
	}
	f.Fuzz(func(t *testing.T, name, content string) {
		files := newFiles(gtfstest.Files{"calendar_dates.txt": "", "frequencies.txt": "", "shapes.txt": "", "translations.txt": ""})
		if _, exists := files[name]; exists {
			files[name] = content
		}
		feed, err := readFiles(t, files)
		if err != nil {
			var tableError *TableError
			require.ErrorAs(t, err, &tableError)
			return
		}
		for _, trip := range feed.Trips {
			assert.IsNonDecreasing(t, append([]Time{0}, listArrivals(trip)...))
		}
	})
}

func FuzzParseTime(f *testing.F) {
	for _, seed := range []string{"08:00:00", "6:05", "29:52:00", "8:60:00", "-1:00:00", "1:2:3:4", "65535:00:00", ""} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		expected, err := parseTime("time", text)
		if err != nil {
			return
		}
		formatted := fmt.Sprintf("%d:%d:%d", expected/secondsPerHour, expected%secondsPerHour/secondsPerMinute, expected%secondsPerMinute)
		actual, err := parseTime("time", formatted)
		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	})
}
