package geocode

import (
	"slices"

	"ascent/internal/geo"
	"ascent/internal/localized"
)

const (
	// A rival scores within rivalScoreMargin of the best match and lies over minRivalGapMeters from it.
	rivalScoreMargin  = aliasPenalty + notabilityBonus + 1
	minRivalGapMeters = 500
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
	isDoubtful := best.isPartial ||
		best.record.category == categoryBoundary ||
		(best.hasTypo && !i.isEvidentTypo(result.words)) ||
		isObscureWord(best, result.words) ||
		slices.ContainsFunc(result.matches[1:], best.hasRival)
	if isDoubtful {
		return Place{}, false
	}
	return i.describeMatch(best), true
}

// isObscureWord reports whether one word matched a minor place. Some shop or block is called
// "London" or "Home", and it is rarely what the user means.
func isObscureWord(best match, words []string) bool {
	isOneWord := len(words) == 1 || measureKey(joinKey(words)) < minTypoKeyLength
	return isOneWord && best.record.importance < categoryBuilding.importance+notabilityBonus
}

// isEvidentTypo reports whether words has one that no name contains. Otherwise they may name a
// place that the extract lacks: "Tak On Building" is one letter from "Tai On Building".
func (i *Index) isEvidentTypo(words []string) bool {
	return measureKey(joinKey(words)) >= minResolvedTypoLength && slices.ContainsFunc(words, func(word string) bool {
		_, isKnown := i.vocabulary[word]
		return !isKnown && abbreviations[word] == "" && isLetter(word) && !localized.ContainsHan(word)
	})
}

func (m match) hasRival(other match) bool {
	gapMeters := geo.DistanceMeters(m.centre, other.centre) - max(m.radiusMeters, other.radiusMeters)
	return m.score-other.score < rivalScoreMargin && gapMeters > minRivalGapMeters && !other.isPartial
}
