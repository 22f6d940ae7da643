package geocode

import (
	"cmp"
	"slices"

	"ascent/internal/geo"
	"ascent/internal/localized"
)

const (
	// qualifierToleranceMeters is how far outside a qualifier a place may lie.
	qualifierToleranceMeters = 250
	// A qualified place loses points with the square of its distance from the qualifier: all of
	// maxDistancePenalty at the edge of a district, or at minPenaltyRangeMeters from anything smaller.
	maxDistancePenalty    = 100
	minPenaltyRangeMeters = 2000
	// unfinishedQualifierPenalty applies to a district that is still being typed.
	unfinishedQualifierPenalty = 45

	// maxQualifierPlaces bounds the work for a name that hundreds of shops share.
	maxQualifierPlaces = 32

	otherQualifierCost        = 10
	maxMisspeltQualifierWords = 3
)

// territoryKeys name the whole territory, so they exclude no place.
var territoryKeys = []string{"hongkong", "hk", "hongkongsar", "hksar", "sar", "china", "香港", "香港特别行政区", "中国"}

// regionKeys exclude no place if the extract is too small to hold the region.
var regionKeys = []string{"kowloon", "newterritories", "nt", "hongkongisland", "九龙", "新界", "香港岛", "港岛"}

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
	if len(places) == 0 && len(text.words) <= maxMisspeltQualifierWords && !localized.ContainsHan(key) {
		i.visitCorrections(i.areas.findCorrections(key), false, addPlace)
	}
	slices.SortStableFunc(places, func(a, b match) int { return cmp.Compare(b.score, a.score) })
	return places[:min(len(places), maxQualifierPlaces)], len(places) > 0
}

// measureCost is low for an exact area, so that "Kowloon, Hong Kong" is read as two areas even if
// some shop has that whole name.
func (q qualifier) measureCost() int {
	isExactArea := func(place match) bool { return place.getScale() >= scaleDistrict && !place.isPartial && !place.hasTypo }
	if len(q) == 0 || slices.ContainsFunc(q, isExactArea) {
		return 1
	}
	return otherQualifierCost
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
	namesDistrict := slices.ContainsFunc(q, func(area match) bool { return area.getScale() == scaleDistrict })
	for _, area := range q {
		if area.getScale() < subject.getScale() || area.record == subject.record {
			continue
		}
		qualified, fits := qualifyMatch(subject, area)
		// "Wan Chai" is first the town and only then the administrative district around it.
		if namesDistrict && area.getScale() == scaleRegion {
			qualified.score -= maxDistancePenalty
		}
		if fits && (!isInside || qualified.score > best.score) {
			best, isInside = qualified, true
		}
	}
	return best, isInside
}

func qualifyMatch(subject, area match) (match, bool) {
	isRegion := area.getScale() == scaleRegion
	reachMeters := area.radiusMeters + qualifierToleranceMeters
	if geo.DistanceMeters(subject.centre, area.centre) > reachMeters+subject.record.streetSpanMeters+area.record.streetSpanMeters {
		return subject, false
	}
	areaPoint := area.snapTo(subject.snapTo(area.centre))
	// A region is too large to choose a part of a street, unless the middle lies outside it.
	if !isRegion || geo.DistanceMeters(subject.centre, areaPoint) > reachMeters {
		subject.centre = subject.snapTo(areaPoint)
	}
	meters := geo.DistanceMeters(subject.centre, areaPoint)
	if share := meters / max(reachMeters, minPenaltyRangeMeters); !isRegion {
		subject.score -= maxDistancePenalty * share * share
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
