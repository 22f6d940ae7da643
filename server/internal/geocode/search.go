package geocode

import (
	"slices"

	"ascent/internal/extract"
)

// Search returns up to limit suggestions for query, best first. The query may be unfinished.
func (i *Index) Search(query string, limit int) []Place {
	places := []Place{}
	for _, found := range i.findBestAttempt(query).matches {
		if len(places) >= limit {
			break
		}
		if place := i.describeMatch(found); !slices.ContainsFunc(places, place.hasSameLabel) {
			places = append(places, place)
		}
	}
	return places
}

// attempt is the search for one rewrite of a query.
type attempt struct {
	rewrite
	readings []reading
	matches  ranking
}

// findBestAttempt returns the first rewrite of query that matches a whole name as spelt; failing
// that, the first that does so with a correction; failing that, the first that matches at all.
func (i *Index) findBestAttempt(query string) attempt {
	var attempts []attempt
	for _, rewritten := range listRewrites(query) {
		current := i.attemptAsSpelt(rewritten)
		if current.matches.hasWholeName() && !current.matches[0].hasTypo && !current.isLossy {
			return current
		}
		attempts = append(attempts, current)
	}
	var fallback attempt
	for _, current := range attempts {
		if current.isLossy && len(fallback.matches) > 0 {
			break
		}
		current.matches = collectMatches(current.matches, current.readings, i.matchApproximateName)
		if current.matches.hasWholeName() {
			return current
		}
		if len(fallback.matches) == 0 {
			fallback = current
		}
	}
	return fallback
}

// attemptAsSpelt tries rewritten as one name and, unless it is one, as a name with qualifiers.
func (i *Index) attemptAsSpelt(rewritten rewrite) attempt {
	readings := []reading{{subject: rewritten.phrase}}
	matches := collectMatches(nil, readings, i.matchName)
	if !matches.hasWholeName() {
		readings = append(readings, i.listQualifiedReadings(rewritten.phrase)...)
		matches = collectMatches(matches, readings[1:], i.matchName)
	}
	return attempt{rewritten, readings, matches}
}

// collectMatches adds to matches what matchNames finds for each of readings.
func collectMatches(matches ranking, readings []reading, matchNames matcher) ranking {
	for _, reading := range readings {
		matchNameOrAddress(matchNames, reading.subject, func(subject match) {
			subject.score -= reading.penalty
			if !matches.admits(subject.score) || (reading.namesArea && subject.getScale() < scaleDistrict) {
				return
			}
			if qualified, isInside := applyQualifiers(subject, reading.qualifiers); isInside {
				matches.add(qualified)
			}
		})
	}
	return matches
}

func (i *Index) describeMatch(found match) Place {
	name := found.record.name
	if found.houseNumber != "" {
		name = nameAddress(found.houseNumber, name)
	}
	return Place{Name: extract.FillEnglish(name), District: i.findDistrict(found), Lat: found.centre.Lat, Lng: found.centre.Lng}
}

// hasSameLabel reports whether a user could not tell p from other in a list.
func (p Place) hasSameLabel(other Place) bool {
	if p.District == nil || other.District == nil {
		return p == other
	}
	return p.Name == other.Name && *p.District == *other.District
}
