// Package attention finds the gaps in the public content that an editor should fill.
package attention

import (
	"slices"
	"time"

	"ascent/internal/content"
	"ascent/internal/hongkong"
	"ascent/internal/localized"
)

const holidayWarningDays = 60

// Code is the kind of an Item. AttentionCode in openapi.yaml describes each.
type Code string

// The kinds of Item.
const (
	NothingPublished   Code = "nothing_published"
	NoHotelZone        Code = "no_hotel_zone"
	LevelsUnserved     Code = "levels_unserved"
	TooFewRestaurants  Code = "too_few_restaurants"
	HolidaysEnding     Code = "holidays_ending"
	RouteUnset         Code = "route_unset"
	RouteUnpublished   Code = "route_unpublished"
	RouteWithoutSteps  Code = "route_without_steps"
	MissingChinese     Code = "missing_chinese"
	TransitFeedExpired Code = "transit_feed_expired"
)

// checklistTypes are the types that a guide needs, in the order that an editor can enter them.
var checklistTypes = []content.Type{
	content.TypeBuilding, content.TypeRoutes, content.TypeLobbyZones, content.TypeDestinations,
	content.TypeShuttleLines, content.TypeHolidays, content.TypeTransportPoints,
	content.TypePeriodicals, content.TypeIssues, content.TypeBuildingFacts,
}

// Item is one gap. Its Code decides which other fields are set.
type Item struct {
	Code      Code           `json:"code"`
	Type      content.Type   `json:"type,omitzero"`
	RecordID  string         `json:"recordId,omitzero"`
	Label     localized.Text `json:"label,omitzero"`
	Field     string         `json:"field,omitzero"`
	LevelFrom int            `json:"levelFrom,omitzero"`
	LevelTo   int            `json:"levelTo,omitzero"`
	Count     *int           `json:"count,omitzero"`
	Date      string         `json:"date,omitzero"`
}

// FindItems checks the public records at now. feedEndDate is the last service day of the GTFS
// feed as YYYY-MM-DD, or blank when there is no feed.
func FindItems(records content.Collection, feedEndDate string, now time.Time) []Item {
	today := now.In(hongkong.Location)
	items := []Item{}
	for _, recordType := range checklistTypes {
		if len(records[recordType]) == 0 {
			items = append(items, Item{Code: NothingPublished, Type: recordType})
		}
	}
	if count := len(records[content.TypeRestaurants]); count < content.MaxPublishedRestaurants {
		items = append(items, Item{Code: TooFewRestaurants, Type: content.TypeRestaurants, Count: &count})
	}
	if feedEndDate != "" && feedEndDate < today.Format(time.DateOnly) {
		items = append(items, Item{Code: TransitFeedExpired, Date: feedEndDate})
	}
	return append(items, slices.Concat(checkHotelZone(records), checkLevels(records), checkHolidays(records, today), checkRecords(records))...)
}

func checkHotelZone(records content.Collection) []Item {
	for _, zone := range content.List[*content.LobbyZone](records) {
		if zone.Contains(content.FirstHotelLevel) && zone.Contains(content.MaxLevel) {
			return nil
		}
	}
	return []Item{{Code: NoHotelZone, Type: content.TypeLobbyZones, LevelFrom: content.FirstHotelLevel, LevelTo: content.MaxLevel}}
}

// checkLevels returns one item for each run of unserved levels.
func checkLevels(records content.Collection) []Item {
	zones := content.List[*content.LobbyZone](records)
	destinations := content.List[*content.Destination](records)
	var items []Item
	for level := content.MinLevel; level <= content.MaxLevel; level++ {
		hasZone := slices.ContainsFunc(zones, func(zone *content.LobbyZone) bool { return zone.Contains(level) })
		hasDestination := slices.ContainsFunc(destinations, func(destination *content.Destination) bool { return *destination.Level == level })
		if hasZone || hasDestination {
			continue
		}
		if last := len(items) - 1; last >= 0 && items[last].LevelTo == level-1 {
			items[last].LevelTo = level
		} else {
			items = append(items, Item{Code: LevelsUnserved, Type: content.TypeLobbyZones, LevelFrom: level, LevelTo: level})
		}
	}
	return items
}

func checkHolidays(records content.Collection, today time.Time) []Item {
	holidays := content.List[*content.Holiday](records)
	if len(holidays) == 0 {
		return nil
	}
	lastDate := string(holidays[len(holidays)-1].Date)
	if lastDate > today.AddDate(0, 0, holidayWarningDays).Format(time.DateOnly) {
		return nil
	}
	return []Item{{Code: HolidaysEnding, Type: content.TypeHolidays, Date: lastDate}}
}
