package main

import (
	"errors"
	"fmt"
	"math/rand/v2"

	"ascent/internal/extract"
	"ascent/internal/geo"
	"ascent/internal/routing"
)

const (
	// scatterDegrees moves a random end up to about 50 m off the road node that it was drawn at.
	scatterDegrees = 0.0005
	// maxAttemptsPerDrive bounds the draws on an extract whose roads hardly connect.
	maxAttemptsPerDrive = 10
)

// checkRandomDrives routes between random points, and fails if any route breaks a rule of source.
func checkRandomDrives(source *extract.Extract, router *routing.Router, settings options) error {
	rules := newRoadRules(source)
	if len(rules.roadNodes) == 0 {
		return errors.New("the extract has no road for cars")
	}
	random := rand.New(rand.NewPCG(settings.seed, 0))
	drawEndpoint := func() *routing.Endpoint {
		point := rules.roadNodes[random.IntN(len(rules.roadNodes))].Point()
		return router.NewEndpoint(geo.Point{
			Lat: point.Lat + (2*random.Float64()-1)*scatterDegrees,
			Lng: point.Lng + (2*random.Float64()-1)*scatterDegrees,
		})
	}

	var attemptCount, driveCount, violationCount int
	for ; driveCount < settings.driveCount && attemptCount < maxAttemptsPerDrive*settings.driveCount; attemptCount++ {
		route, err := router.FindRoute(drawEndpoint(), drawEndpoint())
		if err != nil {
			continue
		}
		driveCount++
		for _, violation := range rules.listViolations(route.Line) {
			violationCount++
			fmt.Printf("drive %d: %s\n", driveCount, violation)
		}
	}
	fmt.Printf("legality: %d violations in %d drives (seed %d, %d pairs drawn, %d turn restrictions)\n",
		violationCount, driveCount, settings.seed, attemptCount, rules.restrictionCount)
	if violationCount > 0 {
		return fmt.Errorf("%d violations of one-way streets or turn restrictions", violationCount)
	}
	if driveCount < settings.driveCount {
		return fmt.Errorf("only %d of %d random drives have a route", driveCount, settings.driveCount)
	}
	return nil
}
