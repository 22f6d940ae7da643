package profile

import (
	"slices"
	"strings"

	"github.com/paulmach/osm"
)

var carRestrictionKeys = []string{
	"restriction:motorcar", "restriction:motor_vehicle", "restriction:vehicle", "restriction",
}

// ReadTurnRestriction returns the restriction that a relation puts on a private car, such as
// "no_left_turn" or "only_straight_on". One that holds on a schedule counts as always in force.
func ReadTurnRestriction(tags osm.Tags) (string, bool) {
	relationType := tags.Find("type")
	if (relationType != "restriction" && relationType != "restriction:motorcar") || exemptsCars(tags) {
		return "", false
	}
	candidates := append(
		[]string{findFirstValue(tags, carRestrictionKeys)},
		listScheduledValues(tags.Find("restriction:conditional"))...,
	)
	for _, restriction := range candidates {
		if strings.HasPrefix(restriction, "no_") || strings.HasPrefix(restriction, "only_") {
			return restriction, true
		}
	}
	return "", false
}

func exemptsCars(tags osm.Tags) bool {
	for vehicle := range strings.SplitSeq(tags.Find("except"), ";") {
		if slices.Contains(carAccessKeys, strings.TrimSpace(vehicle)) {
			return true
		}
	}
	return false
}
