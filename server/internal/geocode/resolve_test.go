package geocode

import (
	"fmt"
	"strings"
	"testing"

	"github.com/paulmach/osm"
	"github.com/stretchr/testify/assert"

	"ascent/internal/localized"
)

func TestResolveGivesSamePlaceForEachSpelling(t *testing.T) {
	for expected, queries := range map[string][]string{
		"Tsim Sha Tsui":    {"尖沙咀", "尖沙嘴", "TST", "tsimshatsui", "Tsim Sha Tusi"},
		"Kowloon Station":  {"九龍站", "九龙站", "Kowloon Station", "kln stn"},
		"Jordan Road":      {"Jordan Road", "jordan rd", "Jordan Rd.", "ＪＯＲＤＡＮ　ＲＯＡＤ", "佐敦道", "Jordn Road"},
		"Mong Kok":         {"Mong Kok", "Mongkok", "旺角", "Mong Kok, Kowloon"},
		"Mong Kok Station": {"Mong Kok MTR", "MTR Mong Kok Station", "Mong Kok Station Exit B2", "旺角站", "旺角地鐵站A出口", "港鐵旺角站"},
		"Langham Place":    {"Langham Place", "朗豪坊", "langham pl", "Langham Place Mall", "Langham Place, Mong Kok", "旺角朗豪坊", "Shop 3, 4/F, Langham Place"},

		"The Peninsula Hong Kong":                    {"Peninsula Hotel", "the peninsula hong kong", "半島酒店"},
		"Hong Kong Science Museum":                   {"Science Museum", "HK Science Museum", "科學館"},
		"Hong Kong Convention and Exhibition Centre": {"HKCEC", "Hong Kong Convention & Exhibition Center"},
		"Harbour Crest":                              {"HCT", "Harbor Crest"},
		"St. Andrew's Church":                        {"Saint Andrews Church", "St Andrew’s Church"},
		"Riverside Estate Block 5":                   {"Flat B, 23/F, Block 5, Riverside Estate, Sha Tin, N.T.", "河畔村5座", "河畔邨第五座23樓B室"},
		"Riverside Estate":                           {"Block 9, Riverside Estate"},
	} {
		for _, query := range queries {
			assert.Equal(t, expected, requireResolved(t, loadKowloon(), query).Name.En, query)
		}
	}
}

func TestResolveReadsAddressesAsTypedOrPasted(t *testing.T) {
	for _, query := range []string{
		"555 Shanghai Street", "No. 555 Shanghai St", "Shanghai Street 555", "555 Shangai Street",
		"555 Shanghai St, Mong Kok, Kowloon, Hong Kong",
		"555 Shanghai St, Mong Kol",
		"Acme Ltd, Flat A, 12/F, Unmapped Building,\n555 Shanghai Street,\nMong Kok, Hong Kong SAR, China",
		"12F, 555 Shanghai Street",
		"上海街555號", "上海街５５５", "555 上海街", "中国香港九龙旺角上海街555号", "旺角上海街555號某某大廈12樓B室",
	} {
		place := requireResolved(t, loadKowloon(), query)

		assert.Equal(t, localized.Text{En: "555 Shanghai Street", Zh: "上海街555號"}, place.Name, query)
		assert.InDelta(t, langhamMeters, measureNorthMeters(place), 1, query)
	}
}

func TestResolveLocatesHouseNumbers(t *testing.T) {
	for name, scenario := range map[string]struct {
		query          string
		expectedMeters float64
	}{
		"inside a range":         {"124 Shanghai Street", 1300},
		"a whole range":          {"上海街120-126號", 1300},
		"with a letter":          {"130a Shanghai Street", 1350},
		"near a mapped number":   {"561 Shanghai Street", langhamMeters},
		"in a village":           {"井頭村12號", shaTinMeters + 2000},
		"on a section of a road": {"8 Tai Po Road, Sha Tin", shaTinMeters + 100},
		"on a short street":      {"1 Austin Rd W", 1500},
		"after a shop number":    {"Shop 555, Shanghai Street", 1900},
	} {
		t.Run(name, func(t *testing.T) {
			assert.InDelta(t, scenario.expectedMeters, measureNorthMeters(requireResolved(t, loadKowloon(), scenario.query)), 1)
		})
	}
}

func TestDistrictChoosesPartOfStreet(t *testing.T) {
	place := requireResolved(t, loadKowloon(), "Nathan Road, Mong Kok")

	assert.Equal(t, "Nathan Road", place.Name.En)
	assert.InDelta(t, mongKokMeters, measureNorthMeters(place), 100)
}

func TestDistrictChoosesAmongPlacesOfOneName(t *testing.T) {
	assert.InDelta(t, mongKokMeters+100, measureNorthMeters(requireResolved(t, loadKowloon(), "Cafe Lumiere Mong Kok")), 1)
}

func TestResolveRefusesUncertainQueries(t *testing.T) {
	for name, query := range map[string]string{
		"nonsense":                        "asdfgh",
		"empty":                           "",
		"unfinished":                      "Langh",
		"only the end of a name":          "Museum",
		"shared by two places":            "Cafe Lumiere",
		"one word for a minor place":      "London",
		"a real word one letter away":     "Tai Po Building",
		"one Chinese character different": "德安大廈",
		"an unmapped number far away":     "999 Shanghai Street",
		"the other side of the street":    "556 Shanghai Street",
		"in the wrong district":           "Langham Place, Sha Tin",
		"an unknown place in a district":  "Unmapped Building, Mong Kok",
		"a territory before a name":       "Hong Kong University",
		"a block without its estate":      "Block 5",
		"too many words":                  strings.Repeat("Mong Kok ", maxQueryWords),
	} {
		t.Run(name, func(t *testing.T) {
			place, found := loadKowloon().Resolve(query)

			assert.False(t, found, place.Name.En)
		})
	}
}

func TestResolveRefusesAdministrativeDistrict(t *testing.T) {
	var builder extractBuilder
	builder.addRelation([]osm.WayID{builder.addOutline(0, 9000)}, "admin_level=6", "name=Islands District")

	_, found := builder.buildIndex().Resolve("Islands District")

	assert.False(t, found)
}

func TestResolveRefusesOneBranchOfAChain(t *testing.T) {
	var builder extractBuilder
	builder.addNode(0, "office=educational_institution", "name=Harbour Language School")
	builder.addNode(shaTinMeters, "amenity=college", "name=Harbour Language School - Sha Tin")

	_, found := builder.buildIndex().Resolve("Harbour Language School")

	assert.False(t, found)
}

func TestResolveRefusesBuildingWithGenericName(t *testing.T) {
	var builder extractBuilder
	builder.addNode(0, "building=parking", "name=Car Park")
	for index := range minGenericNameCount {
		builder.addNode(float64(1000*(index+1)), "building=parking", fmt.Sprintf("name=Pier %d Car Park", index+1))
	}

	_, found := builder.buildIndex().Resolve("car park")

	assert.False(t, found)
}
