package geocode

import (
	"slices"
	"strings"

	"github.com/paulmach/osm"
)

// scale orders places by size. A place can be qualified only by one of its own scale or larger.
type scale uint8

const (
	scalePremises scale = iota
	scaleBuilding
	scaleEstate
	scaleStreet
	scaleDistrict
	scaleRegion
)

// category is a class of features that rank and merge alike.
type category struct {
	// importance ranks places whose names match equally well.
	importance float64
	scale      scale
	// radiusMeters is the assumed size of a feature that is mapped as one node.
	radiusMeters float64
	// isChained marks features that join into one place for as long as they adjoin.
	isChained bool
}

var (
	categoryStop          = &category{importance: 0}
	categoryOther         = &category{importance: 10}
	categoryAddressed     = &category{importance: 12, scale: scaleStreet, isChained: true}
	categoryPath          = &category{importance: 18, scale: scaleStreet, isChained: true}
	categoryLocality      = &category{importance: 18, scale: scaleEstate, radiusMeters: 300}
	categoryBlock         = &category{importance: 14, scale: scaleBuilding}
	categoryBuilding      = &category{importance: 22, scale: scaleBuilding}
	categoryEstate        = &category{importance: 26, scale: scaleEstate}
	categoryStreet        = &category{importance: 30, scale: scaleStreet, isChained: true}
	categoryVillage       = &category{importance: 34, scale: scaleDistrict, radiusMeters: 400}
	categoryFacility      = &category{importance: 36, scale: scaleBuilding}
	categoryMainRoad      = &category{importance: 36, scale: scaleStreet, isChained: true}
	categoryNeighbourhood = &category{importance: 46, scale: scaleDistrict, radiusMeters: 900}
	categoryLandmark      = &category{importance: 50, scale: scaleBuilding}
	categoryLocalStation  = &category{importance: 50, scale: scaleBuilding, radiusMeters: 100}
	categoryBoundary      = &category{importance: 52, scale: scaleRegion}
	categoryRegion        = &category{importance: 56, scale: scaleRegion, radiusMeters: 5000}
	categoryStation       = &category{importance: 66, scale: scaleBuilding, radiusMeters: 200}
	categorySuburb        = &category{importance: 66, scale: scaleDistrict, radiusMeters: 2000}
	categoryTown          = &category{importance: 68, scale: scaleDistrict, radiusMeters: 4000}
)

// categoryRule matches a feature that has key with one of values, or with any value if none is given.
type categoryRule struct {
	key      string
	values   []string
	category *category
}

func newRule(category *category, key, values string) categoryRule {
	return categoryRule{key: key, values: strings.Fields(values), category: category}
}

// The first of categoryRules that matches decides. A nil category excludes features that nobody starts a trip
// from, or that carry the name of something else, as a subway entrance does.
var categoryRules = []categoryRule{
	newRule(nil, "type", "route route_master superroute network public_transport waterway street restriction"),
	newRule(nil, "route", ""),
	newRule(nil, "man_made", "survey_point"),
	newRule(nil, "aeroway", "taxiway parking_position"),
	newRule(nil, "natural", "coastline strait"),
	newRule(nil, "highway", "construction proposed"),
	newRule(nil, "tourism", "information"),
	newRule(nil, "place", "country state sea ocean"),

	newRule(categoryRegion, "place", "city region borough island"),
	newRule(categoryTown, "place", "town"),
	newRule(categorySuburb, "place", "suburb"),
	newRule(categoryNeighbourhood, "place", "quarter neighbourhood"),
	newRule(categoryVillage, "place", "village hamlet"),
	newRule(categoryBoundary, "admin_level", "5 6"),

	newRule(categoryLocalStation, "station", "light_rail funicular"),
	newRule(categoryStation, "railway", "station halt"),
	newRule(categoryStop, "highway", "bus_stop platform motorway_junction"),
	newRule(categoryStop, "railway", "tram_stop"),

	newRule(categoryLandmark, "shop", "mall"),
	newRule(categoryLandmark, "tourism", "attraction museum theme_park zoo hotel"),
	newRule(categoryLandmark, "amenity", "hospital university ferry_terminal conference_centre exhibition_centre theatre arts_centre"),
	newRule(categoryLandmark, "aeroway", "aerodrome terminal"),
	newRule(categoryLandmark, "aerialway", "station"),
	newRule(categoryLandmark, "leisure", "stadium"),
	newRule(categoryFacility, "leisure", "park sports_centre swimming_pool"),
	newRule(categoryFacility, "amenity", "school college library marketplace townhall courthouse police post_office community_centre"),
	newRule(categoryFacility, "natural", "beach"),

	newRule(categoryMainRoad, "highway", "trunk primary secondary"),
	newRule(categoryStreet, "highway", "motorway tertiary unclassified residential living_street pedestrian"),
	newRule(categoryPath, "highway", ""),
	newRule(categoryBuilding, "building", ""),
	newRule(categoryEstate, "landuse", ""),
	newRule(categoryBuilding, "amenity", "bus_station place_of_worship"),
	newRule(categoryLocality, "place", ""),
	newRule(categoryLocality, "natural", ""),

	newRule(categoryStop, "public_transport", "station"),
	newRule(nil, "public_transport", ""),
	newRule(nil, "railway", ""),
	newRule(nil, "boundary", "administrative timezone low_emission_zone border_zone"),
	newRule(nil, "waterway", "stream river drain ditch canal"),
}

// ruleIndexesByKey spares findCategory a pass over the tags for each rule.
var ruleIndexesByKey = func() map[string][]int {
	indexes := map[string][]int{}
	for index, rule := range categoryRules {
		indexes[rule.key] = append(indexes[rule.key], index)
	}
	return indexes
}()

// findCategory returns the category of a feature with tags, or nil if it is not to be indexed.
func findCategory(tags osm.Tags) *category {
	found, firstIndex := categoryOther, len(categoryRules)
	for _, tag := range tags {
		for _, index := range ruleIndexesByKey[tag.Key] {
			rule := categoryRules[index]
			if index < firstIndex && (len(rule.values) == 0 || slices.Contains(rule.values, tag.Value)) {
				found, firstIndex = rule.category, index
			}
		}
	}
	return found
}

func (c *category) isStation() bool {
	return c == categoryStation || c == categoryLocalStation
}
