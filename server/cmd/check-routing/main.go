// Command check-routing measures the street router on any extract. It compares tower trips with a
// reference file, and checks random drives against the extract's own tags. See docs/routing.md.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"math/rand/v2"
	"os"

	"ascent/internal/extract"
	"ascent/internal/geo"
	"ascent/internal/routing"
)

type options struct {
	osmFile, referenceFile      string
	driveEntrance, walkEntrance *geo.Point
	driveCount                  int
	seed                        uint64
}

func main() {
	var settings options
	flag.StringVar(&settings.osmFile, "osm", "", "OpenStreetMap extract (required)")
	flag.StringVar(&settings.referenceFile, "reference", "", "CSV file with the columns mode,direction,lat,lng,meters,seconds")
	flag.Func("drive-entrance", "`lat,lng` of the tower's drive entrance", parsePointInto(&settings.driveEntrance))
	flag.Func("walk-entrance", "`lat,lng` of the tower's walk entrance", parsePointInto(&settings.walkEntrance))
	flag.IntVar(&settings.driveCount, "drives", 2000, "number of random drives to check for legality")
	flag.Uint64Var(&settings.seed, "seed", rand.Uint64(), "seed of the random drives")
	flag.Parse()

	if err := run(settings); err != nil {
		fmt.Fprintln(os.Stderr, "check-routing:", err)
		os.Exit(1)
	}
}

func parsePointInto(target **geo.Point) func(string) error {
	return func(value string) error {
		*target = &geo.Point{}
		_, err := fmt.Sscanf(value, "%f,%f", &(*target).Lat, &(*target).Lng)
		return err
	}
}

func run(settings options) error {
	if settings.osmFile == "" {
		return errors.New("-osm is required")
	}
	if settings.referenceFile != "" && (settings.driveEntrance == nil || settings.walkEntrance == nil) {
		return errors.New("-reference requires -drive-entrance and -walk-entrance")
	}
	source, err := extract.Read(context.Background(), settings.osmFile)
	if err != nil {
		return err
	}
	driveRouter := routing.NewDriveRouter(source)
	if settings.referenceFile != "" {
		trips, err := readReferenceTrips(settings.referenceFile)
		if err != nil {
			return err
		}
		printAccuracy("drive", compareTrips(trips, "drive", driveRouter, *settings.driveEntrance))
		printAccuracy("walk", compareTrips(trips, "walk", routing.NewWalker(source).SelectRouter(false), *settings.walkEntrance))
	}
	return checkRandomDrives(source, driveRouter, settings)
}
