package transit

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ascent/internal/gtfs"
	"ascent/internal/localized"
)

var expectedNames = map[string]string{
	"[CTB] ELM COURT, BAY ROAD|[KMB+CTB] ELM COURT/<BR>ELM COURT, BAY ROAD": "Elm Court, Bay Road",
	"[KMB+CTB] ELM COURT/<BR>BAY ROAD":                                      "Elm Court",
	"|[NLB]  ST. ANN'S SCHOOL (GATE 2A)":                                    "St. Ann's School (Gate 2A)",
	"BAY ROAD, NEAR MTR EXIT B":                                             "Bay Road, near MTR Exit B",
	"BAY ROAD, outside APM Mall":                                            "Bay Road, outside APM Mall",
	"Elm Court / Bay Road":                                                  "Elm Court / Bay Road",
	"":                                                                      "",
}

func TestCleanNameRemovesMarkupAndUppercase(t *testing.T) {
	for name, expected := range expectedNames {
		assert.Equal(t, expected, cleanName(localized.Text{En: name}).En)
	}
}

func TestCleanNameRemovesMarkupFromChinese(t *testing.T) {
	assert.Equal(t, "榆樹閣", cleanName(localized.Text{Zh: "[KMB+CTB] 榆樹閣/<BR>海灣道"}).Zh)
}

func FuzzCleanName(f *testing.F) {
	for name := range expectedNames {
		f.Add(name)
	}
	f.Fuzz(func(t *testing.T, name string) {
		assert.NotRegexp(t, alternativePattern, cleanName(localized.Text{En: name}).En)
	})
}

func TestLineIsNamedAsRidersCallIt(t *testing.T) {
	for expected, route := range map[localized.Text]gtfs.Route{
		{En: "215X", Zh: "215X"}:          {Type: 3, ShortName: "215X", LongName: localized.Text{En: "Lam Tin - Kowloon Station"}},
		{En: "Minibus 77M", Zh: "小巴 77M"}: {Type: 3, AgencyID: "GMB", ShortName: "KLN-77M"},
		{En: "Island Line", Zh: "港島綫"}:    {Type: 1, ShortName: "ISL", LongName: localized.Text{En: "Island Line (East - West)", Zh: "東 - 西"}},
		{En: "Bay Line", Zh: "海灣綫"}:       {Type: 401, ShortName: "BAY", LongName: localized.Text{En: "Bay Line", Zh: "海灣綫"}},
		{En: "Central - Bay"}:             {Type: 4, LongName: localized.Text{En: "CENTRAL - BAY (RETURN FARE: $45)"}},
		{En: "Central - Bay (via Lamma)"}: {Type: 4, LongName: localized.Text{En: "CENTRAL - BAY (VIA LAMMA)"}},
	} {
		assert.Equal(t, expected, buildLines([]gtfs.Route{route})[0].name)
	}
}

func TestHeadsignThatRepeatsTheRouteIDIsReplacedByTheLastStop(t *testing.T) {
	lastStop := localized.Text{En: "Central Pier"}
	assert.Equal(t, lastStop, chooseHeadsign(localized.Text{En: "7030"}, gtfs.Route{ID: "7030"}, lastStop))
	assert.Equal(t, "Central", chooseHeadsign(localized.Text{En: "Central"}, gtfs.Route{ID: "Central-1"}, lastStop).En)
}

func TestRouteTypesMapToModes(t *testing.T) {
	for routeType, expected := range map[int]Mode{
		0: ModeTram, 1: ModeRail, 3: ModeBus, 4: ModeFerry, 7: ModeCable, 11: ModeBus, 109: ModeRail, 715: ModeBus, 1000: ModeFerry,
	} {
		assert.Equal(t, expected, getMode(routeType), routeType)
	}
}
