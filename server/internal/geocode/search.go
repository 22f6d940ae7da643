package geocode

import (
	"slices"

	"ascent/internal/extract"
)

// Search returns up to limit suggestions for query, best first. The query may be unfinished.
// The result is never nil.
func (i *Index) Search(query string, limit int) []Place {
	matches := i.findBestAttempt(query).matches
	if len(matches) == 0 {
		matches = i.findEnclosingPlaces(query)
	}
	places := []Place{}
	for _, found := range matches {
		if len(places) >= limit {
			break
		}
		if place := i.describeMatch(found); !slices.ContainsFunc(places, place.hasSameLabel) {
			places = append(places, place)
		}
	}
	return places
}

// attempt is the search for one form of a query.
type attempt struct {
	phrase
	readings []reading
	matches  ranking
}

// findBestAttempt returns the first rewrite of query that matches a whole name as spelt; failing
// that, the first that does so with a correction; failing that, the first that matches at all.
func (i *Index) findBestAttempt(query string) attempt {
	var attempts []attempt
	for _, rewrite := range listRewrites(query) {
		current := i.attemptAsSpelt(rewrite)
		if current.matches.hasExactName() {
			return current
		}
		attempts = append(attempts, current)
	}
	var fallback attempt
	for _, current := range attempts {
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

// findEnclosingPlaces returns the places that query names after its first commas. They are worth
// suggesting when the extract lacks the place itself, as with "Acme Ltd, Langham Place".
func (i *Index) findEnclosingPlaces(query string) ranking {
	for _, tail := range listTails(query) {
		if matches := i.attemptAsSpelt(tail).matches; matches.hasExactName() && !isOneWordForMinorPlace(matches[0], tail.words) {
			return matches
		}
	}
	return nil
}

// attemptAsSpelt tries text as one name and, unless it is one, as a name with qualifiers.
func (i *Index) attemptAsSpelt(text phrase) attempt {
	readings := []reading{{subject: text}}
	matches := collectMatches(nil, readings, i.matchName)
	if !matches.hasWholeName() {
		readings = append(readings, i.listQualifiedReadings(text)...)
		matches = collectMatches(matches, readings[1:], i.matchName)
	}
	return attempt{text, readings, matches}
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
