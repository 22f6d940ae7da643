package gtfs

import (
	"archive/zip"
	"context"
	"fmt"

	"golang.org/x/sync/errgroup"

	"ascent/internal/geo"
)

// feedReader holds the feed under construction and the indexes that resolve its identifiers.
type feedReader struct {
	archive      archive
	feed         Feed
	translations translations
	stopIDs      idIndex
	routeIDs     idIndex
	serviceIDs   idIndex
	tripIDs      idIndex
}

// ReadFile reads the GTFS zip at path. The cause of an invalid feed is a *TableError.
func ReadFile(ctx context.Context, path string) (*Feed, error) {
	zipFile, err := zip.OpenReader(path)
	if err != nil {
		return nil, fmt.Errorf("open GTFS zip %s: %w", path, err)
	}
	defer func() { _ = zipFile.Close() }()

	feed, err := Read(ctx, &zipFile.Reader)
	if err != nil {
		return nil, fmt.Errorf("read GTFS zip %s: %w", path, err)
	}
	return feed, nil
}

// Read reads a feed from zipReader. The tables may be in a subdirectory.
func Read(ctx context.Context, zipReader *zip.Reader) (*Feed, error) {
	tables, err := openArchive(zipReader)
	if err != nil {
		return nil, err
	}
	reader := feedReader{
		archive: tables, translations: translations{},
		stopIDs: idIndex{}, routeIDs: idIndex{}, serviceIDs: idIndex{}, tripIDs: idIndex{},
	}

	// shapes.txt is often the largest table, and it depends on no other.
	var shapes map[string][]geo.FixedPoint
	group, groupContext := errgroup.WithContext(ctx)
	group.Go(func() (err error) {
		shapes, err = readShapes(groupContext, tables)
		return err
	})
	group.Go(func() error { return reader.readSchedule(groupContext) })
	if err := group.Wait(); err != nil {
		return nil, err
	}
	for index := range reader.feed.Trips {
		trip := &reader.feed.Trips[index]
		trip.Shape = shapes[trip.shapeID]
	}
	return &reader.feed, nil
}

// readSchedule reads each table after the tables that it refers to.
func (r *feedReader) readSchedule(ctx context.Context) error {
	for _, read := range []func(context.Context) error{
		r.readAgencies, r.readTranslations, r.readStops, r.readRoutes, r.readCalendar,
		r.readCalendarDates, r.readTrips, r.readFrequencies, r.readStopTimes,
	} {
		if err := read(ctx); err != nil {
			return err
		}
	}
	return nil
}

// idIndex maps the identifiers of a table to the indexes of their records.
type idIndex map[string]int

func (i idIndex) add(column, id string) error {
	if id == "" {
		return fmt.Errorf("%s is blank", column)
	}
	if _, exists := i[id]; exists {
		return fmt.Errorf("%s %q is a duplicate", column, id)
	}
	i[id] = len(i)
	return nil
}

func (i idIndex) find(column, id string) (int, error) {
	index, exists := i[id]
	if !exists {
		return 0, fmt.Errorf("%s %q is not defined", column, id)
	}
	return index, nil
}
