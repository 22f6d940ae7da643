package geocode

import (
	"slices"

	"ascent/internal/geo"
)

// maxRankedMatches leaves room for the results that Search drops as duplicates.
const maxRankedMatches = 40

// ranking holds the best matches so far, best first.
type ranking []match

// admits reports whether a match with score would enter r.
func (r ranking) admits(score float64) bool {
	return len(r) < maxRankedMatches || score > r[len(r)-1].score
}

// hasWholeName reports whether the best match accounts for all of the query and all of a name.
func (r ranking) hasWholeName() bool {
	return len(r) > 0 && !r[0].isPartial
}

// hasExactName reports whether the best match is a whole name that needed no correction.
func (r ranking) hasExactName() bool {
	return r.hasWholeName() && !r[0].hasTypo
}

// add inserts candidate, keeping the better of two matches for one place.
func (r *ranking) add(candidate match) {
	if !r.admits(candidate.score) {
		return
	}
	if duplicate := slices.IndexFunc(*r, candidate.isSamePlace); duplicate >= 0 {
		if (*r)[duplicate].score >= candidate.score {
			return
		}
		*r = slices.Delete(*r, duplicate, duplicate+1)
	}
	position := slices.IndexFunc(*r, func(ranked match) bool { return ranked.score < candidate.score })
	if position < 0 {
		position = len(*r)
	}
	*r = slices.Insert(*r, position, candidate)
	*r = (*r)[:min(len(*r), maxRankedMatches)]
}

func (m match) isSamePlace(other match) bool {
	if m.record != other.record || m.houseNumber != other.houseNumber {
		return false
	}
	return m.houseNumber == "" || geo.DistanceMeters(m.centre, other.centre) <= maxMergeGapMeters
}
