// Command check-transit compares the planner's direct lines with a plain scan of the feed, for trips
// between the tower and random points near stops, and exits with status 1 if a line is missing.
package main

import (
	"archive/zip"
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"math/rand/v2"
	"os"
	"time"

	"ascent/internal/extract"
	"ascent/internal/geo"
	"ascent/internal/routing"
	"ascent/internal/transit"
	"ascent/internal/transit/feedscan"
)

type options struct {
	osmFile, gtfsFile string
	tower             geo.Point
	startCount        int
	seed              uint64
	departAt          time.Time
}

func main() {
	var opts options
	flag.StringVar(&opts.osmFile, "osm", os.Getenv("OSM_FILE"), "OpenStreetMap extract")
	flag.StringVar(&opts.gtfsFile, "gtfs", os.Getenv("GTFS_FILE"), "GTFS zip")
	flag.Float64Var(&opts.tower.Lat, "lat", 22.30350, "latitude of the tower's entrance")
	flag.Float64Var(&opts.tower.Lng, "lng", 114.16003, "longitude of the tower's entrance")
	flag.IntVar(&opts.startCount, "starts", 200, "number of random starts, each planned in both directions")
	flag.Uint64Var(&opts.seed, "seed", rand.Uint64(), "seed of the random starts and times")
	flag.TextVar(&opts.departAt, "depart", time.Time{}, "RFC 3339 departure time (default: random within the next week)")
	flag.Parse()
	if err := run(context.Background(), opts); err != nil {
		fmt.Fprintln(os.Stderr, "check-transit:", err)
		os.Exit(1)
	}
}

func run(ctx context.Context, opts options) error {
	if opts.osmFile == "" || opts.gtfsFile == "" {
		return errors.New("-osm and -gtfs are required")
	}
	source, err := extract.Read(ctx, opts.osmFile)
	if err != nil {
		return err
	}
	walker := routing.NewWalker(source)
	planner, err := transit.Load(ctx, opts.gtfsFile, walker, slog.Default())
	if err != nil {
		return err
	}
	archive, err := zip.OpenReader(opts.gtfsFile)
	if err != nil {
		return err
	}
	defer func() { _ = archive.Close() }()
	feed, err := feedscan.Read(&archive.Reader)
	if err != nil {
		return err
	}
	return compareRequests(generateRequests(opts, feed), planner, feed, walker)
}

func compareRequests(requests []transit.Request, planner *transit.Planner, feed *feedscan.Feed, walker *routing.Walker) error {
	var plannedCount, offeredCount, unreachableCount, missingCount int
	for _, request := range requests {
		// An error means no itinerary, so the comparison reports any line that the scan finds.
		itineraries, err := planner.Plan(request)
		if err == nil {
			plannedCount++
		}
		comparison := feed.Compare(request, itineraries, walker)
		offeredCount += len(comparison.Offered)
		unreachableCount += len(comparison.Unreachable)
		missingCount += len(comparison.Missing)
		for _, name := range comparison.Missing {
			fmt.Printf("missing: %s from %v to %v at %s\n", name, request.From, request.To, request.DepartAt.Format(time.RFC3339))
		}
	}
	fmt.Printf("%d requests, %d with an itinerary; direct lines: %d offered, %d not reachable on foot in time, %d missing\n",
		len(requests), plannedCount, offeredCount, unreachableCount, missingCount)
	if missingCount > 0 {
		return fmt.Errorf("%d direct lines are missing", missingCount)
	}
	return nil
}
