package gtfs

import (
	"archive/zip"
	"bytes"
	"context"
	"maps"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ascent/internal/geo"
	"ascent/internal/gtfs/gtfstest"
	"ascent/internal/localized"
)

const (
	calendarHeader  = "service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date\n"
	stopTimesHeader = "trip_id,arrival_time,departure_time,stop_id,stop_sequence\n"
)

// newFiles returns a valid feed of one trip, with the files in overrides added or replaced.
func newFiles(overrides gtfstest.Files) gtfstest.Files {
	files := gtfstest.Files{
		"agency.txt":     "agency_name,agency_timezone\nBuses,Asia/Hong_Kong\n",
		"stops.txt":      "stop_id,stop_name,stop_lat,stop_lon\nA,Alpha,22.30,114.16\nB,Beta,22.31,114.16\nC,Gamma,22.34,114.16\n",
		"routes.txt":     "route_id,route_short_name,route_type,route_color\nR,8,3,ee171f\n",
		"calendar.txt":   calendarHeader + "S,1,1,1,1,1,0,0,20270101,20271231\n",
		"trips.txt":      "route_id,service_id,trip_id,shape_id\nR,S,T,P\n",
		"stop_times.txt": stopTimesHeader + "T,08:00:00,08:00:00,A,1\nT,08:05:00,08:06:00,B,2\nT,08:20:00,08:20:00,C,3\n",
	}
	maps.Copy(files, overrides)
	return files
}

func readFiles(t testing.TB, files gtfstest.Files) (*Feed, error) {
	t.Helper()
	data := gtfstest.EncodeFeed(t, files)
	zipReader, err := zip.NewReader(bytes.NewReader(data), int64(len(data)))
	require.NoError(t, err)
	return Read(t.Context(), zipReader)
}

func readValidFeed(t *testing.T, overrides gtfstest.Files) *Feed {
	t.Helper()
	feed, err := readFiles(t, newFiles(overrides))
	require.NoError(t, err)
	return feed
}

func listArrivals(trip Trip) []Time {
	var arrivals []Time
	for _, stopTime := range trip.StopTimes {
		arrivals = append(arrivals, stopTime.Arrival)
	}
	return arrivals
}

func TestReadAcceptsFeedsAsTheyAreSaved(t *testing.T) {
	variants := map[string]func(name, content string) (string, string){
		"byte-order mark": func(name, content string) (string, string) { return name, "\ufeff" + content },
		"subdirectory":    func(name, content string) (string, string) { return "gtfs/" + name, content },
		"backslash path":  func(name, content string) (string, string) { return `gtfs\` + name, content },
		"CRLF":            func(name, content string) (string, string) { return name, strings.ReplaceAll(content, "\n", "\r\n") },
		"padded fields":   func(name, content string) (string, string) { return name, strings.ReplaceAll(content, ",", " , ") },
		"trailing commas": func(name, content string) (string, string) { return name, strings.ReplaceAll(content, "\n", ",,\n") },
		"blank rows":      func(name, content string) (string, string) { return name, content + "\n,,,\n" },
		"no seconds":      func(name, content string) (string, string) { return name, strings.ReplaceAll(content, ":00,", ",") },
	}
	expected := readValidFeed(t, nil)
	for variantName, convert := range variants {
		t.Run(variantName, func(t *testing.T) {
			files := gtfstest.Files{"__MACOSX/._stops.txt": "\x00\x05"}
			for name, content := range newFiles(nil) {
				name, content = convert(name, content)
				files[name] = content
			}
			actual, err := readFiles(t, files)
			require.NoError(t, err)
			assert.Equal(t, expected, actual)
		})
	}
}

func TestReadInterpolatesBlankTimesByDistance(t *testing.T) {
	feed := readValidFeed(t, gtfstest.Files{"stop_times.txt": stopTimesHeader + "T,0:00:00,0:00:00,A,1\nT,,,B,2\nT,0:20:00,,C,3\n"})
	assert.Equal(t, []Time{0, 300, 1200}, listArrivals(feed.Trips[0]))
}

func TestReadOrdersStopTimesBySequence(t *testing.T) {
	feed := readValidFeed(t, gtfstest.Files{"stop_times.txt": stopTimesHeader + "T,25:00:00,25:00:00,B,10\nT,24:00:00,24:00:00,A,9\n"})
	assert.Equal(t, []Time{24 * secondsPerHour, 25 * secondsPerHour}, listArrivals(feed.Trips[0]))
}

func TestReadOrdersShapePointsBySequence(t *testing.T) {
	feed := readValidFeed(t, gtfstest.Files{"shapes.txt": "shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence\nP,2,2,10\nP,1,1,9\n"})
	expected := []geo.FixedPoint{geo.Point{Lat: 1, Lng: 1}.Fixed(), geo.Point{Lat: 2, Lng: 2}.Fixed()}
	assert.Equal(t, expected, feed.Trips[0].Shape)
}

func TestReadLinksPlatformToLaterStation(t *testing.T) {
	feed := readValidFeed(t, gtfstest.Files{"stops.txt": "stop_id,stop_lat,stop_lon,location_type,parent_station,wheelchair_boarding\n" +
		"A,22,114,,X,\nB,22,114,,X,1\nC,22,114\nX,22,114,1,,2\nN,,,3,X\n"})
	assert.Equal(t, Stop{Point: geo.Point{Lat: 22, Lng: 114}, Parent: 3, Inaccessible: true}, feed.Stops[0])
	assert.False(t, feed.Stops[1].Inaccessible)
	assert.Equal(t, NoParent, feed.Stops[2].Parent)
}

func TestReadTranslatesStopName(t *testing.T) {
	cases := map[string]struct {
		rows     string
		expected localized.Text
	}{
		"by record":                   {"stops,stop_name,zh-Hant,甲,A,\n", localized.Text{En: "Alpha", Zh: "甲"}},
		"by value":                    {"stops,stop_name,zh-HK,甲,,Alpha\n", localized.Text{En: "Alpha", Zh: "甲"}},
		"table name with suffix":      {"stops.txt,stop_name,zh,甲,A,\n", localized.Text{En: "Alpha", Zh: "甲"}},
		"Traditional over Simplified": {"stops,stop_name,zh-Hant,龍,A,\nstops,stop_name,zh-Hans,龙,A,\n", localized.Text{En: "Alpha", Zh: "龍"}},
		"into English":                {"stops,stop_name,en,First,A,\n", localized.Text{En: "First", Zh: "Alpha"}},
		"another language":            {"stops,stop_name,fr,Premier,A,\n", localized.Text{En: "Alpha"}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			feed := readValidFeed(t, gtfstest.Files{
				"translations.txt": "table_name,field_name,language,translation,record_id,field_value\n" + testCase.rows,
			})
			assert.Equal(t, testCase.expected, feed.Stops[0].Name)
		})
	}
}

func TestServiceRunsOn(t *testing.T) {
	feed := readValidFeed(t, gtfstest.Files{"calendar_dates.txt": "service_id,date,exception_type\nS,20270326,2\nS,20280102,1\n"})
	for date, expected := range map[string]bool{
		"2026-12-31": false, "2027-01-01": true, "2027-01-02": false, "2027-03-26": false,
		"2027-12-31": true, "2028-01-02": true, "2028-01-03": false,
	} {
		parsed, err := time.Parse(time.DateOnly, date)
		require.NoError(t, err)
		assert.Equal(t, expected, feed.Services[0].RunsOn(parsed), date)
	}
}

func TestServiceLastDateIncludesAddedDates(t *testing.T) {
	feed := readValidFeed(t, gtfstest.Files{"calendar_dates.txt": "service_id,date,exception_type\nS,20280102,1\nS,20290101,2\n"})
	assert.Equal(t, "2028-01-02", feed.Services[0].LastDate().Format(time.DateOnly))
}

func TestReadFileNamesAFileThatIsNotAZip(t *testing.T) {
	path := filepath.Join(t.TempDir(), "feed.zip")
	require.NoError(t, os.WriteFile(path, []byte("<html>"), 0o600))
	_, err := ReadFile(t.Context(), path)
	require.ErrorIs(t, err, zip.ErrFormat)
	assert.ErrorContains(t, err, path)
}

func TestReadFileStopsWhenCancelled(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()
	_, err := ReadFile(ctx, gtfstest.WriteFeed(t, newFiles(nil)))
	assert.ErrorIs(t, err, context.Canceled)
}
