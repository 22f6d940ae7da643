package geocode

import (
	"slices"

	"ascent/internal/geo"
)

const (
	// qualifierSlackMeters is how far outside a qualifier a place may lie.
	qualifierSlackMeters = 250
	// qualifiedPenalty ranks a split query below one whole name, such as "Mong Kok Road".
	qualifiedPenalty = 70
	// A qualified place loses a point for each metersPerPenaltyPoint from its qualifier.
	metersPerPenaltyPoint = 200
	maxDistancePenalty    = 15
	// unfinishedQualifierPenalty applies to a district that is still being typed.
	unfinishedQualifierPenalty = 45
	maxMisspeltQualifierWords  = 3
)

// territoryKeys name the whole territory, so they exclude no place.
var territoryKeys = []string{"hongkong", "hongkongsar", "hksar", "sar", "china", "香港", "香港特别行政区", "中国"}

// regionKeys exclude no place if the extract is too small to hold the region.
var regionKeys = []string{"kowloon", "newterritories", "hongkongisland", "九龙", "新界", "香港岛", "港岛"}

// qualifier is a part of a query that says where the place is, as "Mong Kok" does in "Starbucks,
// Mong Kok". It holds each place that the part may mean. Empty, it fits any place.
type qualifier []match

// findQualifier reports whether text names a place, an address or the start of a district's name.
func (i *Index) findQualifier(text phrase) (qualifier, bool) {
	key := text.listKeys()[0]
	if slices.Contains(territoryKeys, key) {
		return nil, true
	}
	var places qualifier
	addPlace := func(place match) { places = append(places, place) }
	matchNameOrAddress(i.matchExactName, text, addPlace)
	if slices.Contains(regionKeys, key) {
		return slices.DeleteFunc(places, func(place match) bool { return place.getScale() != scaleRegion }), true
	}
	if len(places) == 0 && text.isOpen {
		i.visitEntries(i.areas.find(key, true), len(key), match{}, addPlace)
	}
	if len(places) == 0 && len(text.words) <= maxMisspeltQualifierWords && !containsHan(key) {
		i.visitCorrections(i.areas, phrase{words: text.words}, addPlace)
	}
	return places, len(places) > 0
}

// applyQualifiers reports whether subject lies in every qualifier. It returns subject scored by
// its distance from them and, if it is a street, moved to the part of it that they name.
func applyQualifiers(subject match, qualifiers []qualifier) (match, bool) {
	for _, places := range qualifiers {
		var isInside bool
		if subject, isInside = places.apply(subject); !isInside {
			return subject, false
		}
	}
	return subject, true
}

func (q qualifier) apply(subject match) (match, bool) {
	best, isInside := subject, len(q) == 0
	for _, area := range q {
		if area.getScale() < subject.getScale() || area.record == subject.record {
			continue
		}
		if qualified, fits := qualifyMatch(subject, area); fits && (!isInside || qualified.score > best.score) {
			best, isInside = qualified, true
		}
	}
	return best, isInside
}

func qualifyMatch(subject, area match) (match, bool) {
	reachMeters := area.radiusMeters + qualifierSlackMeters
	areaPoint := area.snapTo(subject.snapTo(area.centre))
	// A region is too large to choose a part of a street, unless the middle lies outside it.
	if area.getScale() < scaleRegion || geo.DistanceMeters(subject.centre, areaPoint) > reachMeters {
		subject.centre = subject.snapTo(areaPoint)
	}
	meters := geo.DistanceMeters(subject.centre, areaPoint)
	if area.getScale() == scaleRegion {
		subject.score -= maxDistancePenalty
	} else {
		subject.score -= min(meters/metersPerPenaltyPoint, maxDistancePenalty)
	}
	if area.hasTypo {
		subject.score -= typoPenalty
		subject.hasTypo = true
	}
	if area.isPartial && area.getScale() >= scaleDistrict {
		subject.score -= unfinishedQualifierPenalty
		subject.isPartial = true
	}
	return subject, meters <= reachMeters
}
