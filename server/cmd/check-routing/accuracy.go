package main

import (
	"fmt"
	"math"
	"os"
	"slices"

	"github.com/jszwec/csvutil"

	"ascent/internal/geo"
	"ascent/internal/routing"
)

// distanceTolerance is the relative error within which a distance agrees with the reference.
const distanceTolerance = 0.15

// referenceTrip is another engine's answer for a trip to or from the tower.
type referenceTrip struct {
	Mode      string  `csv:"mode"`
	Direction string  `csv:"direction"`
	Lat       float64 `csv:"lat"`
	Lng       float64 `csv:"lng"`
	Meters    float64 `csv:"meters"`
	Seconds   float64 `csv:"seconds"`
}

// accuracy holds one value for each routed trip.
type accuracy struct {
	tripCount      int
	distanceErrors []float64
	durationRatios []float64
}

func readReferenceTrips(path string) ([]referenceTrip, error) {
	data, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	var trips []referenceTrip
	if err := csvutil.Unmarshal(data, &trips); err != nil {
		return nil, fmt.Errorf("read reference file %s: %w", path, err)
	}
	for index, trip := range trips {
		if trip.Meters <= 0 || trip.Seconds <= 0 || (trip.Direction != "to" && trip.Direction != "from") {
			return nil, fmt.Errorf("reference file %s, trip %d: direction must be to or from, and meters and seconds positive", path, index+1)
		}
	}
	return trips, nil
}

func compareTrips(trips []referenceTrip, mode string, router *routing.Router, entrance geo.Point) accuracy {
	var result accuracy
	anchor := router.NewAnchor(entrance)
	for _, trip := range trips {
		if trip.Mode != mode {
			continue
		}
		result.tripCount++
		start, destination := router.NewEndpoint(geo.Point{Lat: trip.Lat, Lng: trip.Lng}), anchor
		if trip.Direction == "from" {
			start, destination = destination, start
		}
		if route, err := router.FindRoute(start, destination); err == nil {
			result.distanceErrors = append(result.distanceErrors, math.Abs(route.Meters/trip.Meters-1))
			result.durationRatios = append(result.durationRatios, route.Seconds/trip.Seconds)
		}
	}
	return result
}

func printAccuracy(mode string, result accuracy) {
	fmt.Printf("%s: routed %d of %d trips\n", mode, len(result.distanceErrors), result.tripCount)
	if len(result.distanceErrors) == 0 {
		return
	}
	agreeingCount := 0
	for _, distanceError := range result.distanceErrors {
		if distanceError <= distanceTolerance {
			agreeingCount++
		}
	}
	fmt.Printf("  median distance error  %.2f%%\n", 100*computeMedian(result.distanceErrors))
	fmt.Printf("  within %.0f%%             %.1f%%\n", 100*distanceTolerance, 100*float64(agreeingCount)/float64(result.tripCount))
	fmt.Printf("  median duration ratio  %.2f\n", computeMedian(result.durationRatios))
}

func computeMedian(values []float64) float64 {
	sorted := slices.Sorted(slices.Values(values))
	return (sorted[(len(sorted)-1)/2] + sorted[len(sorted)/2]) / 2
}
