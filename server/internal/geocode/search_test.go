package geocode

import (
	"testing"

	"github.com/paulmach/osm"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ascent/internal/localized"
)

func TestSearchSuggestsUnfinishedAndMisspeltNames(t *testing.T) {
	for expected, queries := range map[string][]string{
		"Langham Place":                              {"la", "Langh", "朗豪", "Langam", "Lanhgam Pla", "Langhamm", "Lxngham", "朗豪方", "郎豪坊", "朗坊豪", "朗豪豪坊"},
		"Mong Kok Station":                           {"Mong Kok St", "Mong Kok MT", "旺角地鐵"},
		"Hong Kong Science Museum":                   {"Museum", "学馆", "港科學館", "Tsim Sha Tsui museum"},
		"Hong Kong Convention and Exhibition Centre": {"Convention Centre", "exhibition ctr"},
		"555 Shanghai Street":                        {"555 Shang", "555 Shanghai St, Mong K"},
	} {
		for _, query := range queries {
			assert.Equal(t, expected, requireFirstSuggestion(t, loadKowloon(), query).Name.En, query)
		}
	}
}

func TestSearchFindsNothingForNonsense(t *testing.T) {
	for _, query := range []string{"", " ", "?!", "asdfgh", "qwerty uiop", "12345", "你好嗎", "10 Downing Street", "10 Downing Street, London"} {
		assert.Equal(t, []Place{}, loadKowloon().Search(query, suggestionLimit), query)
	}
}

func TestSearchSuggestsPlaceThatEnclosesUnknownPlace(t *testing.T) {
	assert.Equal(t, "Langham Place", requireFirstSuggestion(t, loadKowloon(), "Acme Ltd, Langham Place").Name.En)
}

func TestSearchHonoursLimit(t *testing.T) {
	assert.Len(t, loadKowloon().Search("h", 2), 2)
}

func TestResultsOfOneNameShowTheirDistricts(t *testing.T) {
	var districts []*localized.Text
	for _, place := range loadKowloon().Search("cafe lumiere", suggestionLimit) {
		districts = append(districts, place.District)
	}

	assert.ElementsMatch(t, []*localized.Text{{En: "Tsim Sha Tsui", Zh: "尖沙咀"}, {En: "Mong Kok", Zh: "旺角"}}, districts)
}

func TestDistrictIsNotLabelledWithItsNeighbour(t *testing.T) {
	assert.Nil(t, requireFirstSuggestion(t, loadKowloon(), "Mong Kok").District)
}

func TestStationsAndLandmarksOutrankShopsAndBusStops(t *testing.T) {
	for _, tag := range []string{"railway=station", "tourism=attraction"} {
		var builder extractBuilder
		builder.addNode(0, "shop=bakery", "name=Jade Gate")
		builder.addNode(2000, "highway=bus_stop", "name=Jade Gate")
		builder.addNode(4000, tag, "name=Jade Gate")

		assert.InDelta(t, 4000, measureNorthMeters(requireResolved(t, builder.buildIndex(), "Jade Gate")), 1, tag)
	}
}

func TestPrefixOutranksCorrection(t *testing.T) {
	var builder extractBuilder
	builder.addNode(0, "place=town", "name=沙田 Sha Tin")
	builder.addNode(1000, "building=yes", "name=沙田醫院 Shatin Hospital")

	assert.Equal(t, "Shatin Hospital", requireFirstSuggestion(t, builder.buildIndex(), "沙田醫").Name.En)
}

func TestNearbyFeaturesOfOneNameAreOneResult(t *testing.T) {
	var builder extractBuilder
	builder.addStreet(0, 3000, "Nathan Road")
	builder.addNode(2900, "highway=bus_stop", "name=Nathan Road")

	places := builder.buildIndex().Search("Nathan Road", suggestionLimit)

	require.Len(t, places, 1)
	assert.InDelta(t, 1500, measureNorthMeters(places[0]), 1)
}

func TestChineseOnlyNameFillsEnglish(t *testing.T) {
	var builder extractBuilder
	builder.addNode(0, "amenity=restaurant", "name=津津茶餐廳")

	assert.Equal(t, localized.Text{En: "津津茶餐廳", Zh: "津津茶餐廳"}, requireFirstSuggestion(t, builder.buildIndex(), "津津").Name)
}

func TestElementsThatAreNotPlacesAreNotIndexed(t *testing.T) {
	var builder extractBuilder
	builder.addNode(0, "railway=subway_entrance", "name=Jade Gate")
	line := builder.addWay([]osm.NodeID{builder.addNode(0), builder.addNode(900)}, "railway=subway", "name=Jade Line")
	builder.addRelation([]osm.WayID{line}, "type=route", "name=Jade Express")

	assert.Empty(t, builder.buildIndex().Search("Jade", suggestionLimit))
}

func TestRelationCutByExtractEdgeIsNotIndexed(t *testing.T) {
	const absentWayID = 99
	var builder extractBuilder
	builder.addRelation([]osm.WayID{builder.addOutline(0, 900), absentWayID}, "admin_level=5", "name=Shenzhen")

	assert.Empty(t, builder.buildIndex().Search("Shenzhen", suggestionLimit))
}

func TestRelationLiesAtItsLargestOutline(t *testing.T) {
	var builder extractBuilder
	campuses := []osm.WayID{builder.addOutline(0, 100), builder.addOutline(5000, 5600)}
	builder.addRelation(campuses, "type=multipolygon", "amenity=university", "name=Jade University")

	assert.InDelta(t, 5300, measureNorthMeters(requireResolved(t, builder.buildIndex(), "Jade University")), 1)
}

func TestAirportLiesAtItsStation(t *testing.T) {
	var builder extractBuilder
	builder.addOutline(0, 6000, "aeroway=aerodrome", "name=Jade International Airport")
	builder.addNode(3100, "railway=station", "name=Midfield Concourse")
	builder.addNode(5500, "railway=station", "name=Airport")

	assert.InDelta(t, 5500, measureNorthMeters(requireResolved(t, builder.buildIndex(), "Jade International Airport")), 1)
}
