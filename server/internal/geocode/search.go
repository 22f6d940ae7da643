package geocode

import (
	"slices"
)

// Search returns up to limit suggestions for query, best first. The query may be unfinished.
func (i *Index) Search(query string, limit int) []Place {
	places := []Place{}
	matches, _ := i.rankMatches(query)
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

// rankMatches returns the matches of the first rewrite of query that matches a whole name or,
// failing that, of the first that matches anything. It also returns that rewrite.
func (i *Index) rankMatches(query string) (ranking, rewrite) {
	var partialMatches ranking
	var partialRewrite rewrite
	for _, rewritten := range listRewrites(query) {
		if rewritten.isLossy && len(partialMatches) > 0 {
			break
		}
		matches := i.rankPhrase(rewritten.phrase)
		if matches.hasWholeName() {
			return matches, rewritten
		}
		if len(partialMatches) == 0 {
			partialMatches, partialRewrite = matches, rewritten
		}
	}
	return partialMatches, partialRewrite
}

// rankPhrase tries text as one name, then as a name with qualifiers, then as either misspelt.
func (i *Index) rankPhrase(text phrase) ranking {
	unsplit := []reading{{subject: text}}
	matches := collectMatches(nil, unsplit, i.matchName)
	if matches.hasWholeName() {
		return matches
	}
	qualified := i.listQualifiedReadings(text)
	matches = collectMatches(matches, qualified, i.matchName)
	if matches.hasWholeName() && !matches[0].hasTypo {
		return matches
	}
	return collectMatches(matches, slices.Concat(unsplit, qualified), i.matchMisspeltName)
}

// collectMatches adds to matches what matchNames finds for each of readings.
func collectMatches(matches ranking, readings []reading, matchNames matcher) ranking {
	for _, reading := range readings {
		matchNameOrAddress(matchNames, reading.subject, func(subject match) {
			if len(reading.qualifiers) > 0 {
				subject.score -= qualifiedPenalty
			}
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
	return Place{Name: fillEnglish(name), District: i.findDistrict(found), Lat: found.centre.Lat, Lng: found.centre.Lng}
}

// hasSameLabel reports whether a user could not tell p from other in a list.
func (p Place) hasSameLabel(other Place) bool {
	if p.District == nil || other.District == nil {
		return p == other
	}
	return p.Name == other.Name && *p.District == *other.District
}
