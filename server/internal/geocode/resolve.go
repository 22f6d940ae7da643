package geocode

import (
	"slices"

	"ascent/internal/geo"
	"ascent/internal/localized"
)

const (
	// Two matches are ambiguous if they score within ambiguousScoreMargin and lie over minDistinctMeters apart.
	ambiguousScoreMargin = aliasPenalty + notabilityBonus + 1
	minDistinctMeters    = 500
	// minGenericNameCount is how many other names must contain the name of a building to make it generic.
	minGenericNameCount = 5
	// minResolvedTypoLength is the length of the shortest query whose typing error is trusted.
	minResolvedTypoLength = 7
)

// Resolve returns the place that query names, if it is certain enough to route from. It reports
// false for an unfinished name, a name that equally notable places share, and an administrative
// district, whose centre may be a hill or the sea.
func (i *Index) Resolve(query string) (Place, bool) {
	result := i.findBestAttempt(query)
	if len(result.matches) == 0 {
		return Place{}, false
	}
	best := result.matches[0]
	isUncertain := best.isPartial ||
		best.record.category == categoryBoundary ||
		(best.hasTypo && !i.hasUnknownWord(result.words)) ||
		isOneWordForMinorPlace(best, result.words) ||
		isGenericName(best, result.matches[1:]) ||
		slices.ContainsFunc(result.matches[1:], best.isAmbiguousWith)
	if isUncertain {
		return Place{}, false
	}
	return i.describeMatch(best), true
}

// isOneWordForMinorPlace reports whether one word matched a minor place. Some shop or block is called
// "London" or "Home", and it is rarely what the user means.
func isOneWordForMinorPlace(best match, words []string) bool {
	isOneWord := len(words) == 1 || measureKey(joinKey(words)) < minTypoKeyLength
	return isOneWord && best.isMinor()
}

// isGenericName reports whether best is a minor place whose name is part of the names of places
// elsewhere. It is then one branch of a chain, or a description such as "Car Park".
func isGenericName(best match, others ranking) bool {
	if !best.isMinor() || best.houseNumber != "" {
		return false
	}
	nameCount := 0
	for _, other := range others {
		if other.isPartial && !other.hasTypo && best.isDistinctFrom(other) {
			nameCount++
		}
	}
	return nameCount >= minGenericNameCount || (nameCount > 0 && best.record.category == categoryOther)
}

// hasUnknownWord reports whether words has one that no name contains. Otherwise they may name a
// place that the extract lacks: "Tak On Building" is one letter from "Tai On Building".
func (i *Index) hasUnknownWord(words []string) bool {
	return measureKey(joinKey(words)) >= minResolvedTypoLength && slices.ContainsFunc(words, func(word string) bool {
		_, isKnown := i.vocabulary[word]
		return !isKnown && abbreviations[word] == "" && isLetter(word) && !localized.ContainsHan(word)
	})
}

func (m match) isMinor() bool {
	return m.record.importance < categoryBuilding.importance+notabilityBonus
}

func (m match) isAmbiguousWith(other match) bool {
	return m.score-other.score < ambiguousScoreMargin && !other.isPartial && m.isDistinctFrom(other)
}

func (m match) isDistinctFrom(other match) bool {
	return geo.DistanceMeters(m.centre, other.centre)-max(m.radiusMeters, other.radiusMeters) > minDistinctMeters
}
