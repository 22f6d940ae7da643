package transit

import (
	"time"

	"ascent/internal/geo"
	"ascent/internal/gtfs"
	"ascent/internal/localized"
)

// timetable is the part of a feed that planning needs, indexed for RAPTOR.
type timetable struct {
	location *time.Location
	services []gtfs.Service
	// stops has the indexes of the feed's stops.
	stops    []stop
	patterns []pattern
	lastDate time.Time
	// latestTime is the latest time of any trip, in seconds from the start of its service day.
	latestTime int
}

type stop struct {
	name  localized.Text
	point geo.Point
	// parent is the index of the stop's station, or gtfs.NoParent.
	parent int
	// isMajor marks a station or a pier, to which riders walk farther than to a bus stop.
	isMajor      bool
	inaccessible bool
	// entrances are the entrances of the stop's station.
	entrances []entrance
	visits    []visit
}

type entrance struct {
	point        geo.Point
	inaccessible bool
}

// visit is the position of a stop in a pattern.
type visit struct {
	pattern, position int32
}

func newTimetable(feed *gtfs.Feed) *timetable {
	result := &timetable{
		location: feed.Location,
		services: feed.Services,
		stops:    buildStops(feed.Stops),
	}
	result.patterns = buildPatterns(feed, result.stops)
	for patternIndex := range result.patterns {
		result.indexPattern(patternIndex)
	}
	for _, service := range feed.Services {
		if lastDate := service.LastDate(); lastDate.After(result.lastDate) {
			result.lastDate = lastDate
		}
	}
	return result
}

func buildStops(feedStops []gtfs.Stop) []stop {
	entrancesByStation := map[int][]entrance{}
	for _, feedStop := range feedStops {
		if feedStop.Type == gtfs.LocationEntrance && feedStop.Parent != gtfs.NoParent {
			entrancesByStation[feedStop.Parent] = append(entrancesByStation[feedStop.Parent],
				entrance{point: feedStop.Point, inaccessible: feedStop.Inaccessible})
		}
	}
	stops := make([]stop, len(feedStops))
	for index, feedStop := range feedStops {
		name := feedStop.Name
		if feedStop.Parent != gtfs.NoParent {
			name = feedStops[feedStop.Parent].Name // A platform's own name is typically "Platform 1".
		}
		stops[index] = stop{
			name:         cleanName(name),
			point:        feedStop.Point,
			parent:       feedStop.Parent,
			inaccessible: feedStop.Inaccessible,
			entrances:    entrancesByStation[feedStop.Parent],
		}
	}
	return stops
}

func (t *timetable) indexPattern(patternIndex int) {
	pattern := &t.patterns[patternIndex]
	for position, call := range pattern.calls {
		stop := &t.stops[call.stop]
		stop.visits = append(stop.visits, visit{pattern: int32(patternIndex), position: int32(position)})
		stop.isMajor = stop.isMajor || pattern.line.mode.hasMajorStops()
	}
	t.latestTime = max(t.latestTime, pattern.lastStart+int(pattern.calls[len(pattern.calls)-1].arrival))
}

func (t *timetable) isExpired(now time.Time) bool {
	return getDate(now.In(t.location)).After(t.lastDate)
}
