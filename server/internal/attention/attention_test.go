package attention

import (
	"maps"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ascent/internal/content"
	"ascent/internal/localized"
)

var (
	// now is 00:30 on 2 January 2027 in Hong Kong.
	now  = time.Date(2027, time.January, 1, 16, 30, 0, 0, time.UTC)
	text = localized.Text{En: "Lobby", Zh: "大堂"}
)

func findItemsWithCode(code Code, records content.Collection) []Item {
	return slices.DeleteFunc(FindItems(records, "", now), func(item Item) bool { return item.Code != code })
}

func newZone(levelFrom, levelTo int) *content.LobbyZone {
	return &content.LobbyZone{Name: text, LevelRange: content.LevelRange{LevelFrom: &levelFrom, LevelTo: &levelTo}}
}

func newRoute(id string) *content.Route {
	return &content.Route{Metadata: content.Metadata{ID: id}, Title: text, StartLabel: text, Steps: []content.RouteStep{{Text: text}}}
}

func TestAnEmptyInstallationGetsTheSetUpChecklist(t *testing.T) {
	actual := FindItems(content.Collection{}, "", now)

	assert.Equal(t, Item{Code: NothingPublished, Type: content.TypeBuilding}, actual[0])
	assert.Equal(t, []Item{
		{Code: TooFewRestaurants, Type: content.TypeRestaurants, Count: new(0)},
		{Code: NoHotelZone, Type: content.TypeLobbyZones, LevelFrom: 102, LevelTo: 118},
		{Code: LevelsUnserved, Type: content.TypeLobbyZones, LevelFrom: 1, LevelTo: 118},
	}, actual[len(checklistTypes):])
}

func TestUnservedLevelsAreGroupedIntoRanges(t *testing.T) {
	records := content.Collection{
		content.TypeLobbyZones:   {newZone(10, 99), newZone(102, 118)},
		content.TypeDestinations: {&content.Destination{Level: new(100)}},
	}
	assert.Equal(t, []Item{
		{Code: LevelsUnserved, Type: content.TypeLobbyZones, LevelFrom: 1, LevelTo: 9},
		{Code: LevelsUnserved, Type: content.TypeLobbyZones, LevelFrom: 101, LevelTo: 101},
	}, findItemsWithCode(LevelsUnserved, records))
}

func TestTheHotelZoneMustCoverEveryHotelLevel(t *testing.T) {
	assert.Len(t, findItemsWithCode(NoHotelZone, content.Collection{content.TypeLobbyZones: {newZone(102, 117)}}), 1)
	assert.Empty(t, findItemsWithCode(NoHotelZone, content.Collection{content.TypeLobbyZones: {newZone(102, 118)}}))
}

func TestFourRestaurantsAreEnough(t *testing.T) {
	restaurants := slices.Repeat([]content.Record{&content.Restaurant{}}, 4)
	assert.Empty(t, findItemsWithCode(TooFewRestaurants, content.Collection{content.TypeRestaurants: restaurants}))
}

func TestHolidaysMustReachPastSixtyDays(t *testing.T) {
	for lastDate, expectedCount := range map[content.Date]int{"2026-12-26": 1, "2027-03-03": 1, "2027-03-04": 0} {
		records := content.Collection{content.TypeHolidays: {&content.Holiday{Date: "2026-01-01"}, &content.Holiday{Date: lastDate}}}
		assert.Len(t, findItemsWithCode(HolidaysEnding, records), expectedCount, lastDate)
	}
}

func TestTheFeedExpiresAfterItsLastDayInHongKong(t *testing.T) {
	assert.Contains(t, FindItems(nil, "2027-01-01", now), Item{Code: TransitFeedExpired, Date: "2027-01-01"})
	assert.Equal(t, FindItems(nil, "", now), FindItems(nil, "2027-01-02", now))
}

func TestRouteReferencesMustBeSetAndPublic(t *testing.T) {
	restaurant := &content.Restaurant{Metadata: content.Metadata{ID: "restaurant"}, Name: text, Cuisine: text, Hours: text, RouteFromLobbyID: new("draft")}
	records := content.Collection{
		content.TypeRoutes:       {newRoute("public")},
		content.TypeDestinations: {&content.Destination{Name: text, RouteID: new("public")}},
		content.TypeRestaurants:  {restaurant},
	}
	assert.Equal(t, []Item{
		{Code: RouteUnset, Type: content.TypeRestaurants, RecordID: "restaurant", Label: text, Field: "routeFromValetId"},
		{Code: RouteUnpublished, Type: content.TypeRestaurants, RecordID: "restaurant", Label: text, Field: "routeFromLobbyId"},
	}, checkRecords(records))
}

func TestARouteNeedsSteps(t *testing.T) {
	route := newRoute("route")
	route.Steps = nil
	assert.Equal(t, []Item{{Code: RouteWithoutSteps, Field: "steps"}}, checkRecord(route, nil))
}

func TestMissingChineseNamesTheField(t *testing.T) {
	route := newRoute("route")
	route.Steps = append(route.Steps, content.RouteStep{Text: localized.Text{En: "Turn left"}})
	assert.Equal(t, []Item{{Code: MissingChinese, Field: "steps.1.text.zh"}}, checkRecord(route, nil))
}

func TestTheMailKeepsALabelAsText(t *testing.T) {
	item := Item{Code: RouteUnset, Type: content.TypeLobbyZones, Label: localized.Text{En: "{date} <b>"}, Date: "2027-01-01"}

	body := ComposeMail(nil, []Item{item}).Body

	assert.Contains(t, body, "- Lobby zones: {date} <b> has no route.\n")
	assert.Contains(t, body, "- 大堂分區：{date} <b>未設定路線。\n")
}

func TestEveryTypeHasANameForTheMail(t *testing.T) {
	assert.ElementsMatch(t, content.Types, slices.Collect(maps.Keys(typeNames)))
}
