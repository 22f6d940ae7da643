package main

import (
	"fmt"
	"math/rand/v2"
	"time"

	"ascent/internal/geo"
	"ascent/internal/transit"
	"ascent/internal/transit/feedscan"
)

const (
	// jitterDegrees, about 330 m, is the largest offset of a start from its stop along each axis.
	jitterDegrees  = 0.003
	minutesPerWeek = 7 * 24 * 60
)

// generateRequests returns a request in each direction for each random start. Every second start is near
// a line that serves the tower, because few stops in a city have a direct line.
func generateRequests(opts options, feed *feedscan.Feed) []transit.Request {
	fmt.Println("seed:", opts.seed)
	random := rand.New(rand.NewPCG(opts.seed, 0))
	allStops, directStops := feed.ListStops(opts.tower)
	var requests []transit.Request
	for index := range opts.startCount {
		stops := allStops
		if index%2 == 0 && len(directStops) > 0 {
			stops = directStops
		}
		stop := stops[random.IntN(len(stops))]
		start := geo.Point{
			Lat: stop.Lat + (2*random.Float64()-1)*jitterDegrees,
			Lng: stop.Lng + (2*random.Float64()-1)*jitterDegrees,
		}
		departAt := opts.departAt
		if departAt.IsZero() {
			departAt = time.Now().Truncate(24 * time.Hour).Add(time.Duration(random.IntN(minutesPerWeek)) * time.Minute)
		}
		requests = append(requests,
			transit.Request{From: start, To: opts.tower, DepartAt: departAt},
			transit.Request{From: opts.tower, To: start, DepartAt: departAt})
	}
	return requests
}
