package geocode

import (
	"slices"
	"strings"

	"github.com/paulmach/osm"

	"ascent/internal/extract"
	"ascent/internal/localized"
)

// notabilityBonus raises the importance of a feature that has a Wikidata or Wikipedia entry.
const notabilityBonus = 8

// feature is one name that an OpenStreetMap element gives to a location. An element gives up to
// three: its own, its building's and its street's.
type feature struct {
	circle
	name       localized.Text
	aliases    []string
	category   *category
	importance float64
	isAirport  bool
	// house is set on the feature that names the street of an address.
	house *house
}

// listFeatures returns the features of every element of source.
func listFeatures(source *extract.Extract) []feature {
	features := make([]feature, 0, len(source.Ways)/2)
	addElement := func(tags osm.Tags, measure func() (circle, bool)) {
		if !slices.ContainsFunc(tags, isNameOrAddress) {
			return
		}
		described := describeElement(tags)
		if len(described) == 0 {
			return
		}
		if extent, found := measure(); found {
			for _, feature := range described {
				feature.circle = circle{extent.centre, max(extent.radiusMeters, feature.category.radiusMeters)}
				features = append(features, feature)
			}
		}
	}
	for _, node := range source.Nodes {
		addElement(node.Tags, func() (circle, bool) { return circle{centre: node.Point}, true })
	}
	for index := range source.Ways {
		way := &source.Ways[index]
		addElement(way.Tags, func() (circle, bool) { return measureWay(source, way) })
	}
	for _, relation := range source.Relations {
		addElement(relation.Tags, func() (circle, bool) { return measureRelation(source, relation) })
	}
	moveAirportsToStations(features)
	return features
}

func isNameOrAddress(tag osm.Tag) bool {
	return strings.HasPrefix(tag.Key, "name") || strings.HasPrefix(tag.Key, "addr:house")
}

// describeElement returns the features of an element with tags, without their extent.
func describeElement(tags osm.Tags) []feature {
	var features []feature
	name, buildingName := extract.ReadNameTag(tags, "name"), extract.ReadNameTag(tags, "addr:housename")
	if blockNamePattern.MatchString(name.En) && findCategory(tags) != categoryLandmark {
		name, aliases := nameBlock(name, buildingName)
		features = appendFeature(features, feature{name: name, aliases: aliases, category: categoryBlock})
	} else if name != (localized.Text{}) {
		features = appendFeature(features, describeNamedElement(name, tags))
	}
	if buildingName != name && !blockNamePattern.MatchString(buildingName.En) {
		features = appendFeature(features, feature{name: buildingName, category: categoryBuilding})
	}
	if house, found := parseHouseNumber(tags.Find("addr:housenumber")); found {
		street := extract.ReadNameTag(tags, "addr:street")
		if street == (localized.Text{}) {
			street = extract.ReadNameTag(tags, "addr:place")
		}
		features = appendFeature(features, feature{name: street, aliases: listRoadNames(street), category: categoryAddressed, house: &house})
	}
	return features
}

func describeNamedElement(name localized.Text, tags osm.Tags) feature {
	described := feature{name: name, category: findCategory(tags), isAirport: tags.Find("aeroway") == "aerodrome"}
	if described.category == nil {
		return described
	}
	if described.category.isStation() {
		described.name, described.aliases = nameStation(name)
	}
	described.aliases = append(described.aliases, readAliases(tags)...)
	described.aliases = append(described.aliases, listSynonyms(described, tags)...)
	if isNotable(tags) {
		described.importance = notabilityBonus
	}
	return described
}

func isNotable(tags osm.Tags) bool {
	return tags.HasTag("wikidata") || tags.HasTag("wikipedia")
}

// appendFeature adds described to features unless it has no name or no category.
func appendFeature(features []feature, described feature) []feature {
	if described.name == (localized.Text{}) || described.category == nil {
		return features
	}
	described.importance += described.category.importance
	return append(features, described)
}
