package transit

import (
	"math"
	"time"

	"ascent/internal/geo"
	"ascent/internal/routing"
)

// maxHeadwaySeconds is the longest gap between two departures that is reported as a headway.
const maxHeadwaySeconds = 2 * 60 * 60

// itineraryBuilder converts journeys to the API's types.
type itineraryBuilder struct {
	*query
	// streetWalks holds the walks of this request by their ends; its options share most of them.
	streetWalks map[[2]geo.Point]routing.Walk
}

// buildItineraries omits a journey with a walk that the street router refuses, as it does when the
// only step-free path ends far from the stop.
func (q *query) buildItineraries(journeys []journey) []Itinerary {
	builder := itineraryBuilder{query: q, streetWalks: map[[2]geo.Point]routing.Walk{}}
	var itineraries []Itinerary
	for _, journey := range journeys {
		legs, err := builder.buildLegs(journey)
		if err != nil {
			continue
		}
		itineraries = append(itineraries, Itinerary{
			DepartAt:        q.DepartAt,
			ArriveAt:        q.getInstant(journey.arrival),
			DurationSeconds: int(journey.arrival),
			TransferCount:   len(journey.stages) - 1,
			Legs:            legs,
		})
	}
	return itineraries
}

func (b itineraryBuilder) buildLegs(journey journey) ([]Leg, error) {
	var legs []Leg
	place, now := Place{Lat: b.From.Lat, Lng: b.From.Lng}, int32(0)
	for index, stage := range journey.stages {
		if index == 0 || stage.walk.seconds > 0 {
			walk, err := b.buildWalkLeg(place, b.getPlace(stage.walk.stop), stage.walk, now)
			if err != nil {
				return nil, err
			}
			legs = append(legs, walk)
		}
		ride := b.buildRideLeg(stage, now+stage.walk.seconds)
		legs = append(legs, ride)
		place, now = ride.To, b.getArrivalTime(stage.ride)
	}
	egress := footpath{seconds: journey.egress.seconds, exit: journey.egress.entry, entry: noAccessPoint}
	walk, err := b.buildWalkLeg(place, Place{Lat: b.To.Lat, Lng: b.To.Lng}, egress, now)
	return append(legs, walk), err
}

func (b itineraryBuilder) buildWalkLeg(from, to Place, path footpath, departure int32) (Leg, error) {
	points := []geo.Point{from.getPoint()}
	if path.exit != noAccessPoint || path.entry != noAccessPoint {
		walk, err := b.findStreetWalk(b.getStreetPoint(path.exit, from), b.getStreetPoint(path.entry, to))
		if err != nil {
			return Leg{}, err
		}
		points = append(points, walk.Points...)
	}
	leg := b.newLeg(from, to, departure, path.seconds, append(points, to.getPoint()))
	leg.Mode, leg.Lines = ModeWalk, []Line{}
	return leg, nil
}

func (b itineraryBuilder) getStreetPoint(accessPoint int32, place Place) geo.Point {
	if accessPoint == noAccessPoint {
		return place.getPoint()
	}
	return b.footpaths.accessPoints[accessPoint].point
}

func (b itineraryBuilder) findStreetWalk(from, to geo.Point) (routing.Walk, error) {
	ends := [2]geo.Point{from, to}
	if walk, exists := b.streetWalks[ends]; exists {
		return walk, nil
	}
	walk, err := b.footpaths.walker.FindWalk(from, to, b.StepFree)
	if err == nil {
		b.streetWalks[ends] = walk
	}
	return walk, err
}

// buildRideLeg returns the ride of stage for a rider who is at its stop from waitStart.
func (q *query) buildRideLeg(stage stage, waitStart int32) Leg {
	ride, departure := stage.ride, q.getDepartureTime(stage.ride)
	from, to := q.getPlace(q.getBoardCall(ride).stop), q.getPlace(q.getAlightCall(ride).stop)
	leg := q.newLeg(from, to, departure, q.getRideSeconds(ride), q.traceRide(ride))
	leg.Mode = q.getPattern(ride).line.mode
	leg.Lines = []Line{q.buildLine(ride)}
	for _, alternative := range stage.alternatives {
		leg.Lines = append(leg.Lines, q.buildLine(alternative))
	}
	leg.WaitSeconds = int(departure - waitStart)
	leg.StopCount = int(ride.alight - ride.board)
	leg.HeadwaySeconds = leg.Lines[0].HeadwaySeconds
	return leg
}

func (q *query) traceRide(ride ride) []geo.Point {
	pattern := q.getPattern(ride)
	stops := make([]geo.Point, len(pattern.calls))
	for position, call := range pattern.calls {
		stops[position] = q.timetable.stops[call.stop].point
	}
	return pattern.shape.trace(stops, ride.board, ride.alight)
}

func (q *query) newLeg(from, to Place, departure, seconds int32, points []geo.Point) Leg {
	var meters float64
	for index := 1; index < len(points); index++ {
		meters += geo.DistanceMeters(points[index-1], points[index])
	}
	return Leg{
		From: from, To: to,
		DepartAt: q.getInstant(departure), ArriveAt: q.getInstant(departure + seconds), DurationSeconds: int(seconds),
		DistanceMeters: int(math.Round(meters)), Polyline: geo.EncodePolyline(points),
	}
}

func (q *query) buildLine(ride ride) Line {
	pattern := q.getPattern(ride)
	return Line{
		ShortName: pattern.line.shortName, Name: pattern.line.name,
		Colour: pattern.line.colour, TextColour: pattern.line.textColour, Headsign: pattern.headsign,
		DepartAt:        q.getInstant(q.getDepartureTime(ride)),
		DurationSeconds: int(q.getRideSeconds(ride)),
		HeadwaySeconds:  q.findHeadway(ride),
	}
}

// findHeadway returns the headway of ride's window or else the gap to the next trip, or 0 if there is neither.
func (q *query) findHeadway(ride ride) int {
	pattern, start := q.getPattern(ride), int(ride.start)
	if _, headway, _ := pattern.findStart(q.serviceDays, start, start); headway > 0 {
		return headway
	}
	if next, _, found := pattern.findStart(q.serviceDays, start+1, start+maxHeadwaySeconds); found {
		return next - start
	}
	return 0
}

func (q *query) getPlace(stopIndex int32) Place {
	stop := &q.timetable.stops[stopIndex]
	return Place{Name: stop.name, Lat: stop.point.Lat, Lng: stop.point.Lng}
}

func (q *query) getInstant(seconds int32) time.Time {
	return q.DepartAt.Add(time.Duration(seconds) * time.Second)
}

func (p Place) getPoint() geo.Point {
	return geo.Point{Lat: p.Lat, Lng: p.Lng}
}
