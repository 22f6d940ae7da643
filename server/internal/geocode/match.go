package geocode

import (
	"ascent/internal/geo"
)

// A match scores its record's importance less these penalties. An exact name therefore beats any
// partial match, and importance decides between neighbouring kinds of partial match.
const (
	aliasPenalty       = 6
	prefixPenalty      = 80
	suffixPenalty      = 95
	typoPenalty        = 130
	omittedWordPenalty = 150
	missingBytePenalty = 0.2
	// unknownHousePenalty applies to a street that is offered in place of a house number on it.
	unknownHousePenalty = 40
)

// match is a place that a phrase may mean.
type match struct {
	circle
	record *record
	// houseNumber is set if the match is an address on record, which is then its street.
	houseNumber string
	score       float64
	// isPartial is true if the phrase is only part of the name, or says more than the match does.
	isPartial bool
	hasTypo   bool
}

func (m match) getScale() scale {
	if m.houseNumber != "" {
		return scaleBuilding
	}
	return m.record.category.scale
}

// snapTo returns the point of m that is nearest to target. Only a street has more than one.
func (m match) snapTo(target geo.Point) geo.Point {
	if m.houseNumber != "" {
		return m.centre
	}
	return findNearestPoint(m.record.streetPoints, target, m.centre)
}

// matcher calls visit for each place that text may mean.
type matcher func(text phrase, visit func(match))

// matchExactName finds the places that have text as a whole name.
func (i *Index) matchExactName(text phrase, visit func(match)) {
	key := text.listKeys()[0]
	i.visitEntries(i.names.find(key, false), len(key), match{}, visit)
}

// matchName finds the places whose name, or a later word of it, starts with text. Text that is
// not open must reach the end of the name.
func (i *Index) matchName(text phrase, visit func(match)) {
	for _, key := range text.listKeys() {
		i.visitEntries(i.names.find(key, text.isOpen), len(key), match{}, visit)
		if measureKey(key) >= minSuffixLength {
			i.visitEntries(i.suffixes.find(key, text.isOpen), len(key), match{score: -suffixPenalty, isPartial: true}, visit)
		}
	}
}

// matchApproximateName finds the places whose name starts with text after one correction, or has
// the words of text with others between them.
func (i *Index) matchApproximateName(text phrase, visit func(match)) {
	for _, key := range text.listKeys() {
		corrections := append(i.names.findCorrections(key), i.secondCharacters.findFirstHanCorrections(key)...)
		i.visitCorrections(corrections, text.isOpen && canBeMisspeltPrefix(key), visit)
	}
	words := expandAbbreviations(text.words)
	for _, table := range []keyTable{i.names, i.suffixes} {
		i.visitEntries(table.findWordsInOrder(words), len(joinKey(words)), match{score: -omittedWordPenalty, isPartial: true}, visit)
	}
}

func (i *Index) visitCorrections(corrections []correction, isPrefix bool, visit func(match)) {
	for _, correction := range corrections {
		entries := correction.entries
		if !isPrefix {
			entries = entries.keepComplete(correction.keyLength)
		}
		i.visitEntries(entries, correction.keyLength, match{score: -typoPenalty, hasTypo: true}, visit)
	}
}

// visitEntries completes template for each of entries, whose first matchedLength bytes were typed.
func (i *Index) visitEntries(entries keyTable, matchedLength int, template match, visit func(match)) {
	for _, entry := range entries {
		found := template
		found.record = &i.records[entry.recordIndex]
		found.circle = found.record.circle
		found.score += found.record.importance
		if entry.isAlias {
			found.score -= aliasPenalty
		}
		if missingBytes := len(entry.key) - matchedLength; missingBytes > 0 {
			found.score -= float64(missingBytes) * missingBytePenalty
			if !found.isPartial {
				found.score -= prefixPenalty
			}
			found.isPartial = true
		}
		visit(found)
	}
}

// matchNameOrAddress applies matchNames to text as a name, and to the street of text as an address.
func matchNameOrAddress(matchNames matcher, text phrase, visit func(match)) {
	matchNames(text, visit)
	typed, isAddress := parseAddress(text)
	if !isAddress {
		return
	}
	matchNames(typed.street, func(street match) {
		houses := findHouses(street.record.houses, typed.house)
		for _, house := range houses {
			found := street
			found.circle, found.houseNumber = circle{centre: house.position.Point()}, typed.number
			found.score -= street.record.importance - categoryBuilding.importance + aliasPenalty
			visit(found)
		}
		if len(houses) == 0 && street.record.category.isChained {
			street.score -= unknownHousePenalty
			// The centre of a short street can stand for any address on it.
			street.isPartial = street.isPartial || street.record.streetSpanMeters > maxMergeGapMeters
			visit(street)
		}
	})
}
