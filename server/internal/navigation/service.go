// Package navigation answers trip requests. It joins the street routers, the geocoder and the
// transit planner, and knows the tower's entrances. It logs no coordinate and no typed text.
package navigation

import (
	"context"
	"log/slog"
	"runtime/debug"
	"sync/atomic"
	"time"

	"golang.org/x/sync/errgroup"

	"ascent/internal/extract"
	"ascent/internal/geocode"
	"ascent/internal/routing"
	"ascent/internal/transit"
)

// suggestionLimit is the most places that SuggestPlaces returns.
const suggestionLimit = 8

// Config names the data files. Either may be empty.
type Config struct {
	OSMFile  string
	GTFSFile string
}

// Service is safe for concurrent use.
type Service struct {
	// driveRouter, walker and places are nil without an OSMFile, and planner without a GTFSFile.
	driveRouter *routing.Router
	walker      *routing.Walker
	places      *geocode.Index
	planner     *transit.Planner

	tower atomic.Pointer[anchoredTower]
}

// Load reads the files of config and builds the indexes. An error names the file at fault.
func Load(ctx context.Context, config Config, logger *slog.Logger) (*Service, error) {
	service := &Service{}
	var builds errgroup.Group
	if config.OSMFile == "" {
		logger.Warn("OSM_FILE is not set: /navigate finds no route and /geocode finds no place")
		builds.Go(func() error { return service.loadFeed(ctx, config.GTFSFile, logger) })
	} else {
		source, err := extract.Read(ctx, config.OSMFile)
		if err != nil {
			return nil, err
		}
		logger.Info("read the street extract", "file", config.OSMFile, "way_count", len(source.Ways))
		builds.Go(func() error {
			service.walker = routing.NewWalker(source)
			return service.loadFeed(ctx, config.GTFSFile, logger)
		})
		builds.Go(func() error { service.driveRouter = routing.NewDriveRouter(source); return nil })
		builds.Go(func() error { service.places = geocode.NewIndex(source); return nil })
	}
	if err := builds.Wait(); err != nil {
		return nil, err
	}
	// The extract and the feed are garbage now, and larger than everything that was built from them.
	debug.FreeOSMemory()
	return service, nil
}

func (s *Service) loadFeed(ctx context.Context, path string, logger *slog.Logger) (err error) {
	if path == "" {
		logger.Info("GTFS_FILE is not set: /navigate plans no public transport itinerary")
		return nil
	}
	s.planner, err = transit.Load(ctx, path, s.walker, logger)
	return err
}

// FeedEndDate returns the last date of the GTFS feed's service, and false when there is no feed.
func (s *Service) FeedEndDate() (time.Time, bool) {
	if s.planner == nil {
		return time.Time{}, false
	}
	return s.planner.LastServiceDate(), true
}

// SuggestPlaces returns the places that match a name or address as far as it is typed, best first.
// The result is never nil.
func (s *Service) SuggestPlaces(query string) []geocode.Place {
	if s.places == nil {
		return []geocode.Place{}
	}
	return s.places.Search(query, suggestionLimit)
}
