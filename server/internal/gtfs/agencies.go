package gtfs

import (
	"context"
	"errors"
	"fmt"
	"time"
	_ "time/tzdata" // agency_timezone must resolve on a host without a time zone database.
)

var agenciesTable = table{name: "agency.txt", requiredColumns: []string{"agency_timezone"}}

type agencyRecord struct {
	Timezone string `csv:"agency_timezone"`
}

// readAgencies sets the feed's time zone. GTFS requires every agency to have the same one.
func (r *feedReader) readAgencies(ctx context.Context) error {
	err := readTable(ctx, r.archive, agenciesTable, func(record *agencyRecord, _ int) error {
		location, err := time.LoadLocation(record.Timezone)
		if err != nil || record.Timezone == "" {
			return fmt.Errorf("agency_timezone %q is not an IANA time zone", record.Timezone)
		}
		r.feed.Location = location
		return nil
	})
	if err == nil && r.feed.Location == nil {
		return &TableError{File: agenciesTable.name, Err: errors.New("file has no agency")}
	}
	return err
}
