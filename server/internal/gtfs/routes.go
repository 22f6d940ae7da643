package gtfs

import (
	"context"
	"regexp"
	"strings"
)

var (
	routesTable  = table{name: "routes.txt", requiredColumns: []string{"route_id", "route_type"}}
	colorPattern = regexp.MustCompile(`^#?([0-9A-F]{6})$`)
)

type routeRecord struct {
	ID        string `csv:"route_id"`
	AgencyID  string `csv:"agency_id"`
	ShortName string `csv:"route_short_name"`
	LongName  string `csv:"route_long_name"`
	Type      int    `csv:"route_type"`
	Color     string `csv:"route_color"`
	TextColor string `csv:"route_text_color"`
}

func (r *feedReader) readRoutes(ctx context.Context) error {
	return readTable(ctx, r.archive, routesTable, func(record *routeRecord, _ int) error {
		r.feed.Routes = append(r.feed.Routes, Route{
			ID:        record.ID,
			AgencyID:  record.AgencyID,
			ShortName: record.ShortName,
			LongName:  r.translations.translate("routes", "route_long_name", record.ID, record.LongName),
			Type:      record.Type,
			Color:     normalizeColor(record.Color),
			TextColor: normalizeColor(record.TextColor),
		})
		return r.routeIDs.add("route_id", record.ID)
	})
}

// normalizeColor returns the six uppercase hexadecimal digits of text, or "" if it is not a color.
func normalizeColor(text string) string {
	if match := colorPattern.FindStringSubmatch(strings.ToUpper(text)); match != nil {
		return match[1]
	}
	return ""
}
