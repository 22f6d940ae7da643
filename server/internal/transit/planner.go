// Package transit plans public transport itineraries on a GTFS feed with RAPTOR
// (Delling, Pajor and Werneck, "Round-Based Public Transit Routing").
package transit

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"ascent/internal/geo"
	"ascent/internal/gtfs"
	"ascent/internal/routing"
)

// The errors of Plan, besides routing.ErrStartTooFar and routing.ErrDestinationTooFar.
var (
	ErrNoStreetData = errors.New("no street network for the walks of an itinerary")
	ErrFeedExpired  = errors.New("DepartAt is after the last service date of the feed")
	ErrNoService    = errors.New("no itinerary connects From and To at DepartAt")
)

// Request is a trip to plan.
type Request struct {
	From, To geo.Point
	DepartAt time.Time
	StepFree bool
}

// Planner answers requests on one feed. It is safe for concurrent use.
type Planner struct {
	timetable *timetable
	// footpaths is nil without a street network.
	footpaths *footpathNetwork
	// labelPool holds the *labelSet values of finished searches.
	labelPool sync.Pool
}

// Load reads the GTFS zip at path and returns its planner. It logs a warning if the feed has expired.
// With a nil walker the feed is still validated, and Plan returns ErrNoStreetData.
func Load(ctx context.Context, path string, walker *routing.Walker, logger *slog.Logger) (*Planner, error) {
	feed, err := gtfs.ReadFile(ctx, path)
	if err != nil {
		return nil, err
	}
	planner := NewPlanner(feed, walker)
	if len(planner.timetable.patterns) == 0 {
		return nil, fmt.Errorf("read GTFS zip %s: stop_times.txt: no trip has two or more stops", path)
	}
	lastDate := slog.String("lastServiceDate", planner.LastServiceDate().Format(time.DateOnly))
	logger.InfoContext(ctx, "GTFS feed loaded", "routes", len(feed.Routes), "stops", len(feed.Stops), lastDate)
	if planner.timetable.isExpired(time.Now()) {
		logger.WarnContext(ctx, "GTFS feed has expired; replace GTFS_FILE", lastDate)
	}
	return planner, nil
}

// NewPlanner indexes feed and computes the transfers between its stops. walker may be nil.
func NewPlanner(feed *gtfs.Feed, walker *routing.Walker) *Planner {
	timetable := newTimetable(feed)
	planner := &Planner{timetable: timetable}
	planner.labelPool.New = func() any { return newLabelSet(timetable) }
	if walker != nil {
		planner.footpaths = newFootpathNetwork(timetable.stops, walker)
	}
	return planner
}

// LastServiceDate returns the last date that the feed's calendars cover, as midnight UTC.
func (p *Planner) LastServiceDate() time.Time {
	return p.timetable.lastDate
}

// Plan returns every direct line and the best itineraries with transfers, earliest arrival first.
// The result is not empty if the error is nil.
func (p *Planner) Plan(request Request) ([]Itinerary, error) {
	if p.footpaths == nil {
		return nil, ErrNoStreetData
	}
	if request.From == request.To {
		return nil, ErrNoService // Otherwise every line with two stops near that point would be a direct line.
	}
	query := p.newQuery(request)
	options, err := query.findOptions(defaultWalkMeters)
	if err == nil && (len(options) == 0 || query.isSlow(options[0])) {
		options, err = query.findOptions(maxWalkMeters)
	}
	if err != nil {
		return nil, err
	}
	if itineraries := query.buildItineraries(options); len(itineraries) > 0 {
		return itineraries, nil
	}
	if p.timetable.isExpired(request.DepartAt) {
		return nil, ErrFeedExpired
	}
	return nil, ErrNoService
}

// query is the state of one request. Its times are seconds after DepartAt.
type query struct {
	Request
	*Planner
	serviceDays []serviceDay
}

func (p *Planner) newQuery(request Request) *query {
	request.DepartAt = request.DepartAt.Truncate(time.Second).In(p.timetable.location)
	return &query{Request: request, Planner: p, serviceDays: p.timetable.listServiceDays(request.DepartAt)}
}

// canUse reports whether the request permits a stop or a vehicle with the given accessibility.
func (q *query) canUse(inaccessible bool) bool {
	return !q.StepFree || !inaccessible
}
