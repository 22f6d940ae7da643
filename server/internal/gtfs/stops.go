package gtfs

import "context"

var stopsTable = table{name: "stops.txt", requiredColumns: []string{"stop_id", "stop_lat", "stop_lon"}}

type stopRecord struct {
	ID                 string       `csv:"stop_id"`
	Name               string       `csv:"stop_name"`
	Lat                string       `csv:"stop_lat"`
	Lng                string       `csv:"stop_lon"`
	Type               LocationType `csv:"location_type,omitempty"`
	ParentID           string       `csv:"parent_station"`
	WheelchairBoarding int          `csv:"wheelchair_boarding,omitempty"`
}

// readStops reads stops.txt twice, because a station may follow its platforms.
func (r *feedReader) readStops(ctx context.Context) error {
	if err := readTable(ctx, r.archive, stopsTable, r.addStop); err != nil {
		return err
	}
	return readTable(ctx, r.archive, stopsTable, r.linkParent)
}

func (r *feedReader) addStop(record *stopRecord, _ int) error {
	point, err := parsePoint(record.Lat, record.Lng)
	// Generic nodes and boarding areas need no coordinate.
	if err != nil && record.Type <= LocationEntrance {
		return err
	}
	r.feed.Stops = append(r.feed.Stops, Stop{
		Name:         r.translations.translate("stops", "stop_name", record.ID, record.Name),
		Point:        point,
		Type:         record.Type,
		Parent:       NoParent,
		Inaccessible: record.WheelchairBoarding == inaccessible,
	})
	return r.stopIDs.add("stop_id", record.ID)
}

func (r *feedReader) linkParent(record *stopRecord, _ int) error {
	if record.ParentID == "" {
		return nil
	}
	parent, err := r.stopIDs.find("parent_station", record.ParentID)
	if err != nil {
		return err
	}
	stop := &r.feed.Stops[r.stopIDs[record.ID]]
	stop.Parent = parent
	if record.WheelchairBoarding == 0 {
		stop.Inaccessible = r.feed.Stops[parent].Inaccessible
	}
	return nil
}
