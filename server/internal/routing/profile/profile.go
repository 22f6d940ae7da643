// Package profile translates OpenStreetMap tags into the rules of one mode of travel.
package profile

import (
	"github.com/paulmach/osm"

	"ascent/internal/localized"
)

// Profile is the rule set of one mode of travel.
type Profile struct {
	// ReadWay returns the rules of a way, and false when the mode may not use it.
	ReadWay func(osm.Tags) (Way, bool)
	// ReadNode returns the rules for passing through a node.
	ReadNode func(osm.Tags) Node
}

// Kind is the form of a way, as far as directions and step-free routing distinguish it.
type Kind uint8

// The kinds of way.
const (
	Street Kind = iota
	ServiceRoad
	SlipRoad
	Roundabout
	Footway
	Sidewalk
	Stairs
	Escalator
	Lift
)

// HasSteps reports whether a step-free route must avoid ways of kind k.
func (k Kind) HasSteps() bool {
	return k == Stairs || k == Escalator
}

// ChangesLevel reports whether ways of kind k lead from one floor to another.
func (k Kind) ChangesLevel() bool {
	return k.HasSteps() || k == Lift
}

// Way holds the rules for travelling along a way. It is comparable, so equal values can be shared.
type Way struct {
	Name            localized.Text
	SecondsPerMeter float32
	// CostFactor multiplies the travel time in the search. Above 1, the way is avoided.
	CostFactor     float32
	Kind           Kind
	AllowsForward  bool
	AllowsBackward bool
	// IsRestricted marks a way that is open only to those with business there, such as a private road.
	IsRestricted bool
	// IsUnderground marks a way that cannot be entered from the surface above it.
	IsUnderground bool
	// IsExpressway marks a road on which a U-turn is never possible.
	IsExpressway bool
	HasToll      bool
}

// Node holds the rules for passing through a node. The zero value is a node without rules.
type Node struct {
	DelaySeconds float32
	// PenaltySeconds adds to the cost in the search, and not to the travel time.
	PenaltySeconds float32
	IsBlocked      bool
	IsLift         bool
	HasSteps       bool
	HasToll        bool
}

// isTunnel excludes tunnel=building_passage and its like, which are at street level.
func isTunnel(tags osm.Tags) bool {
	return tags.Find("tunnel") == "yes"
}

func isUnderground(tags osm.Tags) bool {
	return isTunnel(tags) || tags.Find("location") == "underground"
}

// readDirections interprets the value of a oneway or conveying tag.
func readDirections(value string) (allowsForward, allowsBackward bool) {
	switch value {
	case "yes", "true", "1", "forward":
		return true, false
	case "-1", "reverse", "backward":
		return false, true
	default:
		return true, true
	}
}

// findFirstValue returns the value of the first of keys that tags has.
func findFirstValue(tags osm.Tags, keys []string) string {
	for _, key := range keys {
		if value := tags.Find(key); value != "" {
			return value
		}
	}
	return ""
}
