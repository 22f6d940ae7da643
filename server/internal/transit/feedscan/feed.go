// Package feedscan finds direct rides by scanning every trip of a GTFS feed. It is the reference that the
// planner is checked against, so it reads the feed without package gtfs. It expects a valid feed.
package feedscan

import (
	"archive/zip"
	"cmp"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"path"
	"slices"
	"strconv"
	"strings"
	"time"

	"ascent/internal/geo"
)

// row maps the columns of a table to the values of one record.
type row map[string]string

// Feed holds the tables of a GTFS zip.
type Feed struct {
	location *time.Location
	// calendar is keyed by service_id, and exceptionTypes by service_id and date.
	calendar       map[string]row
	exceptionTypes map[[2]string]string
	trips          []trip
}

type trip struct {
	route, fields row
	calls         []call
	// starts holds the time of every departure from the first stop, with headways expanded.
	starts []int
}

type call struct {
	sequence int
	point    geo.Point
	// departure is -1 while it is blank.
	departure       int
	pickup, dropOff bool
}

// Read reads the feed in archive.
func Read(archive *zip.Reader) (*Feed, error) {
	feed := &Feed{calendar: map[string]row{}, exceptionTypes: map[[2]string]string{}}
	var timezone string
	points, routes := map[string]geo.Point{}, map[string]row{}
	calls, starts := map[string][]call{}, map[string][]int{}
	err := errors.Join(
		scanTable(archive, "agency.txt", func(r row) { timezone = r["agency_timezone"] }),
		scanTable(archive, "calendar.txt", func(r row) { feed.calendar[r["service_id"]] = r }),
		scanTable(archive, "calendar_dates.txt", func(r row) {
			feed.exceptionTypes[[2]string{r["service_id"], r["date"]}] = r["exception_type"]
		}),
		scanTable(archive, "routes.txt", func(r row) { routes[r["route_id"]] = r }),
		scanTable(archive, "stops.txt", func(r row) {
			points[r["stop_id"]] = geo.Point{Lat: r.getNumber("stop_lat"), Lng: r.getNumber("stop_lon")}
		}),
		scanTable(archive, "stop_times.txt", func(r row) {
			calls[r["trip_id"]] = append(calls[r["trip_id"]], call{
				sequence: int(r.getNumber("stop_sequence")), point: points[r["stop_id"]], departure: r.getSeconds("departure_time"),
				pickup: r["pickup_type"] != "1", dropOff: r["drop_off_type"] != "1",
			})
		}),
		scanTable(archive, "frequencies.txt", func(r row) { starts[r["trip_id"]] = append(starts[r["trip_id"]], expandFrequency(r)...) }),
		scanTable(archive, "trips.txt", func(r row) {
			feed.trips = append(feed.trips, newTrip(routes[r["route_id"]], r, calls[r["trip_id"]], starts[r["trip_id"]]))
		}),
	)
	if err != nil {
		return nil, err
	}
	feed.location, err = time.LoadLocation(timezone)
	return feed, err
}

func newTrip(route, fields row, calls []call, starts []int) trip {
	slices.SortFunc(calls, func(a, b call) int { return cmp.Compare(a.sequence, b.sequence) })
	fillBlankTimes(calls)
	if starts == nil && len(calls) > 0 {
		starts = []int{calls[0].departure}
	}
	return trip{route: route, fields: fields, calls: calls, starts: starts}
}

func expandFrequency(frequency row) []int {
	start, end, headway := frequency.getSeconds("start_time"), frequency.getSeconds("end_time"), int(frequency.getNumber("headway_secs"))
	starts := []int{start}
	for next := start + headway; next < end; next += headway {
		starts = append(starts, next)
	}
	return starts
}

// fillBlankTimes gives each blank call the share of the time to the next timed call that its distance has.
func fillBlankTimes(calls []call) {
	for index := range calls {
		if calls[index].departure >= 0 {
			continue
		}
		next := index + slices.IndexFunc(calls[index:], func(c call) bool { return c.departure >= 0 })
		share := measureMeters(calls[index-1:index+1]) / max(measureMeters(calls[index-1:next+1]), 1)
		previous := calls[index-1].departure
		calls[index].departure = previous + int(share*float64(calls[next].departure-previous)+0.5)
	}
}

func measureMeters(calls []call) (meters float64) {
	for index := range calls[1:] {
		meters += geo.DistanceMeters(calls[index].point, calls[index+1].point)
	}
	return meters
}

// scanTable passes each record of the table called name to visit. A missing table has no records.
func scanTable(archive *zip.Reader, name string, visit func(row)) error {
	index := slices.IndexFunc(archive.File, func(file *zip.File) bool { return path.Base(file.Name) == name })
	if index < 0 {
		return nil
	}
	content, err := archive.File[index].Open()
	if err != nil {
		return fmt.Errorf("%s: %w", name, err)
	}
	defer func() { _ = content.Close() }()

	reader := csv.NewReader(content)
	reader.FieldsPerRecord = -1
	header, err := reader.Read()
	for err == nil {
		var values []string
		if values, err = reader.Read(); err == nil {
			record := row{}
			for column := range min(len(header), len(values)) {
				record[strings.Trim(header[column], "\ufeff ")] = strings.TrimSpace(values[column])
			}
			visit(record)
		}
	}
	if errors.Is(err, io.EOF) {
		return nil
	}
	return fmt.Errorf("%s: %w", name, err)
}

// getNumber returns the value of column, or 0 if it is blank.
func (r row) getNumber(column string) float64 {
	number, _ := strconv.ParseFloat(r[column], 64)
	return number
}

// getSeconds returns the HH:MM:SS value of column in seconds, or -1 if it is blank.
func (r row) getSeconds(column string) int {
	var hours, minutes, seconds int
	if _, err := fmt.Sscanf(r[column], "%d:%d:%d", &hours, &minutes, &seconds); err != nil {
		return -1
	}
	return hours*3600 + minutes*60 + seconds
}
