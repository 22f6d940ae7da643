package main

import (
	"context"
	"fmt"
	"math/rand/v2"

	"ascent/internal/extract"
	"ascent/internal/geo"
)

// jitterDegrees, about 30 m, is the largest offset of a point from its street along each axis.
const jitterDegrees = 0.0003

type sampleOptions struct {
	OSMFile string
	Seed    uint64
	Count   int
}

type sample struct {
	Points   []geo.Point `json:"points"`
	Names    []string    `json:"names"`
	WayCount int         `json:"wayCount"`
}

// drawSample draws Count points beside named streets, and Count English and Chinese names of ways.
func drawSample(options sampleOptions) (sample, error) {
	source, err := extract.Read(context.Background(), options.OSMFile)
	if err != nil {
		return sample{}, err
	}
	points, names := listCandidates(source)
	if len(points) == 0 || len(names) == 0 {
		return sample{}, fmt.Errorf("%s has no named street", options.OSMFile)
	}
	random := rand.New(rand.NewPCG(options.Seed, 0))
	drawJitter := func() float64 { return (2*random.Float64() - 1) * jitterDegrees }
	result := sample{WayCount: len(source.Ways)}
	for range options.Count {
		point := points[random.IntN(len(points))]
		result.Points = append(result.Points, geo.Point{Lat: point.Lat + drawJitter(), Lng: point.Lng + drawJitter()})
		result.Names = append(result.Names, names[random.IntN(len(names))])
	}
	return result, nil
}

func listCandidates(source *extract.Extract) (points []geo.Point, names []string) {
	for _, way := range source.Ways {
		if way.Tags.HasTag("highway") && way.Tags.HasTag("name") {
			points = append(points, source.ListWayPoints(&way)...)
		}
		for _, key := range []string{"name:en", "name:zh"} {
			if name := way.Tags.Find(key); name != "" {
				names = append(names, name)
			}
		}
	}
	return points, names
}
