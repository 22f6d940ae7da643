package attention

import "ascent/internal/content"

// checkRecords returns the items that concern a single record.
func checkRecords(records content.Collection) []Item {
	publicRouteIDs := map[string]bool{}
	for _, route := range records[content.TypeRoutes] {
		publicRouteIDs[route.Meta().ID] = true
	}
	var items []Item
	for _, recordType := range content.Types {
		for _, record := range records[recordType] {
			for _, item := range checkRecord(record, publicRouteIDs) {
				item.Type, item.RecordID, item.Label = recordType, record.Meta().ID, content.GetLabel(record)
				items = append(items, item)
			}
		}
	}
	return items
}

func checkRecord(record content.Record, publicRouteIDs map[string]bool) []Item {
	var items []Item
	route, isRoute := record.(*content.Route)
	if isRoute && len(route.Steps) == 0 {
		items = append(items, Item{Code: RouteWithoutSteps, Field: "steps"})
	}
	for _, reference := range content.ListReferences(record) {
		switch {
		case reference.Target != content.TypeRoutes || publicRouteIDs[reference.ID]:
		case reference.ID != "":
			items = append(items, Item{Code: RouteUnpublished, Field: reference.Field})
		case !isRoute: // A route needs no step-free alternative.
			items = append(items, Item{Code: RouteUnset, Field: reference.Field})
		}
	}
	if field, found := content.FindBlankChinese(record); found {
		items = append(items, Item{Code: MissingChinese, Field: field})
	}
	return items
}
