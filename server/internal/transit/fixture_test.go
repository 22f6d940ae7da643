package transit_test

import (
	"archive/zip"
	"bytes"
	"context"
	"fmt"
	"strings"
	"sync"
	"time"

	"github.com/paulmach/osm"
	"github.com/stretchr/testify/require"

	"ascent/internal/extract"
	"ascent/internal/geo"
	"ascent/internal/gtfs"
	"ascent/internal/gtfs/gtfstest"
	"ascent/internal/routing"
	"ascent/internal/transit"
)

// The test city is a grid of streets, measured in metres east and north of its south-west corner.
// A harbour with no crossing lies between northings 600 and 800, and an isolated street at (3000, -200).
const (
	blockMeters     = 200
	cityEastMeters  = 12000
	cityNorthMeters = 1400
	southShore      = 600
)

var (
	start       = getPoint(0, 0)
	destination = getPoint(10000, 0)
)

func getPoint(east, north int) geo.Point {
	return geo.Point{Lat: 22.3 + float64(north)/111_319.5, Lng: 114.1 + float64(east)/102_993.9}
}

var getWalker = sync.OnceValue(func() *routing.Walker {
	city := &osm.OSM{}
	getNodeID := func(east, north int) osm.NodeID { return osm.NodeID(1 + (east+blockMeters)*10_000 + north) }
	addNode := func(east, north int) osm.NodeID {
		point, id := getPoint(east, north), getNodeID(east, north)
		city.Nodes = append(city.Nodes, &osm.Node{ID: id, Lat: point.Lat, Lon: point.Lng})
		return id
	}
	addWay := func(from, to osm.NodeID, tag osm.Tag) {
		city.Ways = append(city.Ways, &osm.Way{ID: osm.WayID(len(city.Ways) + 1), Nodes: osm.WayNodes{{ID: from}, {ID: to}}, Tags: osm.Tags{tag}})
	}
	street, coastline := osm.Tag{Key: "highway", Value: "residential"}, osm.Tag{Key: "natural", Value: "coastline"}
	addWay(addNode(cityEastMeters+blockMeters, southShore+10), addNode(-blockMeters, southShore+10), coastline)
	addWay(addNode(-blockMeters, southShore+blockMeters-10), addNode(cityEastMeters+blockMeters, southShore+blockMeters-10), coastline)
	addWay(addNode(3000, -200), addNode(3100, -200), street)
	for east := 0; east <= cityEastMeters; east += blockMeters {
		for north := 0; north <= cityNorthMeters; north += blockMeters {
			id := addNode(east, north)
			if east > 0 {
				addWay(getNodeID(east-blockMeters, north), id, street)
			}
			if north > 0 && north != southShore+blockMeters {
				addWay(getNodeID(east, north-blockMeters), id, street)
			}
		}
	}
	return routing.NewWalker(extract.FromOSM(city))
})

// testFeed builds a feed. Its service "daily" runs throughout 2027, and "weekday" from Monday to Friday.
type testFeed struct {
	files gtfstest.Files
}

// newFeed returns a feed with stops "Home" at start, "Tower" at destination and "Midway" between them.
func newFeed() *testFeed {
	feed := &testFeed{files: gtfstest.Files{
		"agency.txt": "agency_timezone\nAsia/Hong_Kong\n",
		"calendar.txt": "service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date\n" +
			"daily,1,1,1,1,1,1,1,20270101,20271231\nweekday,1,1,1,1,1,0,0,20270101,20271231\n",
		"calendar_dates.txt": "service_id,date,exception_type\n",
		"stops.txt":          "stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station,wheelchair_boarding\n",
		"routes.txt":         "route_id,route_short_name,route_type,route_long_name,route_color\n",
		"trips.txt":          "route_id,trip_id,service_id,shape_id,wheelchair_accessible\n",
		"stop_times.txt":     "trip_id,stop_sequence,stop_id,arrival_time,departure_time,pickup_type,drop_off_type\n",
		"frequencies.txt":    "trip_id,start_time,end_time,headway_secs\n",
		"shapes.txt":         "shape_id,shape_pt_sequence,shape_pt_lat,shape_pt_lon\n",
		"translations.txt":   "table_name,field_name,language,record_id,translation\n",
	}}
	return feed.addStop("Home", 0, 0).addStop("Midway", 5000, 0).addStop("Tower", 10000, 0)
}

func (f *testFeed) addRow(table string, values ...any) *testFeed {
	for _, value := range values {
		f.files[table+".txt"] += fmt.Sprint(value, ",")
	}
	f.files[table+".txt"] += "\n"
	return f
}

// addStop adds a stop named id. columns continues the row from location_type.
func (f *testFeed) addStop(id string, east, north int, columns ...any) *testFeed {
	point := getPoint(east, north)
	return f.addRow("stops", append([]any{id, id, point.Lat, point.Lng}, columns...)...)
}

// addCalls adds the stop times of tripID, each as "stop,time" or "stop,time,pickup_type,drop_off_type".
func (f *testFeed) addCalls(tripID string, calls ...string) *testFeed {
	for sequence, call := range calls {
		fields := append(strings.Split(call, ","), "", "")
		clock := fields[1]
		if clock != "" {
			clock += ":00"
		}
		f.addRow("stop_times", tripID, sequence, fields[0], clock, clock, fields[2], fields[3])
	}
	return f
}

// addLine adds a route with one daily trip. The route, the trip and its shape all have the id name.
func (f *testFeed) addLine(name string, routeType int, calls ...string) *testFeed {
	return f.addRow("routes", name, name, routeType).addRow("trips", name, name, "daily", name).addCalls(name, calls...)
}

func (f *testFeed) addBus(name string, calls ...string) *testFeed {
	return f.addLine(name, 3, calls...)
}

func (f *testFeed) addTrain(name string, calls ...string) *testFeed {
	return f.addLine(name, 1, calls...)
}

func (f *testFeed) openZip(t require.TestingT) *zip.Reader {
	data := gtfstest.EncodeFeed(t, f.files)
	reader, err := zip.NewReader(bytes.NewReader(data), int64(len(data)))
	require.NoError(t, err)
	return reader
}

func (f *testFeed) newPlanner(t require.TestingT) *transit.Planner {
	feed, err := gtfs.Read(context.Background(), f.openZip(t))
	require.NoError(t, err)
	return transit.NewPlanner(feed, getWalker())
}

// plan returns the itineraries of request, or none if there is no service.
func (f *testFeed) plan(t require.TestingT, request transit.Request) []transit.Itinerary {
	itineraries, err := f.newPlanner(t).Plan(request)
	if err != nil {
		require.ErrorIs(t, err, transit.ErrNoService)
	}
	return itineraries
}

// planAt plans from start to destination on Wednesday 13 January 2027 at clock.
func (f *testFeed) planAt(t require.TestingT, clock string) []transit.Itinerary {
	return f.plan(t, newRequest(t, "2027-01-13 "+clock))
}

func newRequest(t require.TestingT, hongKongTime string) transit.Request {
	departAt, err := time.Parse("2006-01-02 15:04 -07", hongKongTime+" +08")
	require.NoError(t, err)
	return transit.Request{From: start, To: destination, DepartAt: departAt}
}

// summarizeRides describes each itinerary by its rides, as in "1/2 11:05 > 3 11:30": the lines, then the departure.
func summarizeRides(itineraries []transit.Itinerary) []string {
	var summaries []string
	for _, itinerary := range itineraries {
		var rides []string
		for _, leg := range itinerary.Legs {
			var names []string
			for _, line := range leg.Lines {
				names = append(names, line.ShortName)
			}
			if leg.Mode != transit.ModeWalk {
				rides = append(rides, strings.Join(names, "/")+" "+leg.DepartAt.Format("15:04"))
			}
		}
		summaries = append(summaries, strings.Join(rides, " > "))
	}
	return summaries
}
