package transit

import (
	"cmp"
	"regexp"
	"strings"

	"ascent/internal/gtfs"
	"ascent/internal/localized"
)

// line is a service as riders know it. Routes with the same mode and name have the same id:
// feeds list a jointly operated line once for each operator, and each special departure as a route.
type line struct {
	id                 int
	mode               Mode
	shortName          string
	name               localized.Text
	colour, textColour string
}

const minibusAgencyID = "GMB"

var (
	minibusRegionPattern = regexp.MustCompile(`^(HKI|KLN|NT)-`)
	// annotationPattern matches the termini or the fare note that ends a route_long_name.
	annotationPattern = regexp.MustCompile(`(?i)\s*\([^()]*( - |\$|fare)[^()]*\)$`)

	// railwayNames has the Chinese names of the MTR lines, for which feeds give only the termini.
	railwayNames = map[string]string{
		"Airport Express":        "機場快綫",
		"Disneyland Resort Line": "迪士尼綫",
		"East Rail Line":         "東鐵綫",
		"Island Line":            "港島綫",
		"Kwun Tong Line":         "觀塘綫",
		"South Island Line":      "南港島綫",
		"Tseung Kwan O Line":     "將軍澳綫",
		"Tsuen Wan Line":         "荃灣綫",
		"Tuen Ma Line":           "屯馬綫",
		"Tung Chung Line":        "東涌綫",
	}
)

// buildLines returns the line of each route.
func buildLines(routes []gtfs.Route) []*line {
	type lineKey struct {
		mode Mode
		name string
	}
	idByKey := map[lineKey]int{}
	lines := make([]*line, len(routes))
	for index, route := range routes {
		mode := getMode(route.Type)
		name := getLineName(route, mode)
		key := lineKey{mode, name.En}
		if _, exists := idByKey[key]; !exists {
			idByKey[key] = index
		}
		lines[index] = &line{
			id: idByKey[key], mode: mode, shortName: route.ShortName, name: name,
			colour: formatColour(route.Color), textColour: formatColour(route.TextColor),
		}
	}
	return lines
}

// getLineName returns what riders call route: a railway by its name, and other lines by their number.
func getLineName(route gtfs.Route, mode Mode) localized.Text {
	if route.AgencyID == minibusAgencyID && route.ShortName != "" {
		number := minibusRegionPattern.ReplaceAllString(route.ShortName, "")
		return localized.Text{En: "Minibus " + number, Zh: "小巴 " + number}
	}
	if route.LongName.En == "" || route.ShortName != "" && mode != ModeRail {
		number := cmp.Or(route.ShortName, route.ID)
		return localized.Text{En: number, Zh: number}
	}
	name := cleanName(localized.Text{
		En: annotationPattern.ReplaceAllString(route.LongName.En, ""),
		Zh: annotationPattern.ReplaceAllString(route.LongName.Zh, ""),
	})
	name.Zh = cmp.Or(railwayNames[name.En], name.Zh)
	return name
}

// chooseHeadsign returns headsign, or lastStopName if headsign is blank or only repeats an identifier of route.
func chooseHeadsign(headsign localized.Text, route gtfs.Route, lastStopName localized.Text) localized.Text {
	if headsign.En == "" || strings.Contains(route.ID, headsign.En) && strings.ContainsAny(headsign.En, "0123456789") {
		return lastStopName
	}
	return cleanName(headsign)
}

func formatColour(digits string) string {
	if digits == "" {
		return ""
	}
	return "#" + digits
}
