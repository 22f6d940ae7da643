package profile

import (
	"regexp"
	"strings"

	"github.com/paulmach/osm"
)

// access is what the access tags of an element permit. Greater values are more permissive.
type access uint8

const (
	accessUnspecified access = iota
	accessDenied
	accessRestricted
	accessAllowed
)

var accessByValue = map[string]access{
	"yes": accessAllowed, "permissive": accessAllowed, "designated": accessAllowed,
	"official": accessAllowed, "public": accessAllowed,

	"private": accessRestricted, "destination": accessRestricted, "customers": accessRestricted,
	"delivery": accessRestricted, "permit": accessRestricted, "residents": accessRestricted,
	"restricted": accessRestricted, "discouraged": accessRestricted,

	"no": accessDenied, "emergency": accessDenied, "bus": accessDenied, "psv": accessDenied,
	"military": accessDenied, "agricultural": accessDenied, "forestry": accessDenied,
	"use_sidepath": accessDenied,
}

// readAccess returns the access given by the first of keys that has a known value, so keys runs from
// the most specific to the most general. Of a list such as "customers;delivery", the most
// permissive value counts.
func readAccess(tags osm.Tags, keys []string) access {
	for _, key := range keys {
		result := accessUnspecified
		for value := range strings.SplitSeq(tags.Find(key), ";") {
			result = max(result, accessByValue[strings.TrimSpace(value)])
		}
		if result != accessUnspecified {
			return result
		}
	}
	return accessUnspecified
}

// conditionalClause matches one `value @ (condition)` of a conditional tag.
var conditionalClause = regexp.MustCompile(`(\w+)\s*@\s*(?:\(([^)]*)\)|([^;]*))`)

// scheduleStart matches a condition that begins with a weekday, a public holiday or a time.
var scheduleStart = regexp.MustCompile(`^\s*(?:(?:Mo|Tu|We|Th|Fr|Sa|Su|PH)\b|\d{1,2}:\d\d)`)

// listScheduledValues returns the values of a conditional tag that depend on the day or time alone.
// Conditions on the vehicle, the driver or the weather do not apply to an ordinary trip.
func listScheduledValues(conditional string) []string {
	var values []string
	for _, clause := range conditionalClause.FindAllStringSubmatch(conditional, -1) {
		condition := clause[2] + clause[3]
		if scheduleStart.MatchString(condition) && !strings.Contains(condition, "AND") {
			values = append(values, clause[1])
		}
	}
	return values
}

// isClosedPartTime reports whether any of conditionalKeys closes the element on a schedule.
func isClosedPartTime(tags osm.Tags, conditionalKeys []string) bool {
	for _, value := range listScheduledValues(findFirstValue(tags, conditionalKeys)) {
		if level := accessByValue[value]; level == accessDenied || level == accessRestricted {
			return true
		}
	}
	return false
}

// readBarrier returns the rules of a node for the mode that accessKeys describes. blocksByDefault
// says whether the node's barrier stops that mode when no access tag says otherwise.
func readBarrier(tags osm.Tags, accessKeys []string, blocksByDefault bool) Node {
	const restrictedBarrierPenaltySeconds = 600

	level := readAccess(tags, accessKeys)
	if !tags.HasTag("barrier") {
		// On a crossing, access tags describe the way across the street, not the street.
		return Node{IsBlocked: level == accessDenied && !tags.HasTag("highway") && !tags.HasTag("crossing")}
	}
	switch {
	case level == accessAllowed:
		return Node{}
	case level == accessDenied || blocksByDefault || tags.Find("locked") == "yes":
		return Node{IsBlocked: true}
	case level == accessRestricted:
		return Node{PenaltySeconds: restrictedBarrierPenaltySeconds}
	default:
		return Node{}
	}
}
