package geocode

import (
	"cmp"
	"slices"

	"ascent/internal/localized"
)

const (
	// maxReadings bounds the work for a query in which nearly every word is some place's name.
	maxReadings = 24
	// minSubjectLength keeps a letter or two from being tried against every name that they start.
	minSubjectLength = 3
	// qualifiedPenalty ranks a split query below one whole name, such as "Mong Kok Road".
	qualifiedPenalty = 70
	// reversedOrderPenalty applies to English that names the place after its qualifiers.
	reversedOrderPenalty = 60
)

// reading splits a query into the place sought and the qualifiers before and after it.
type reading struct {
	subject    phrase
	qualifiers []qualifier
	// namesArea is true if subject is the name of a district or a region. It then means nothing
	// smaller: "Nathan Road, Mong Kok" is not Mong Kok Station on Nathan Road.
	namesArea bool
	penalty   float64
}

// listQualifiedReadings returns each split of text into a subject and qualifiers, longest subject first.
func (i *Index) listQualifiedReadings(text phrase) []reading {
	wordCount := len(text.words)
	before := coverWithQualifiers(wordCount, func(from, to int) (qualifier, bool) {
		leading := text.slice(from, to)
		places, found := i.findQualifier(leading)
		// In English a leading "Hong Kong" is part of a name: "Hong Kong University" is not
		// University Station.
		return places, found && (len(places) > 0 || localized.ContainsHan(leading.words[0]))
	})
	after := coverWithQualifiers(wordCount, func(from, to int) (qualifier, bool) {
		return i.findQualifier(text.slice(wordCount-to, wordCount-from))
	})

	var readings []reading
	for start, leading := range before {
		for trailingCount, trailing := range after[:wordCount-start] {
			if leading == nil || trailing == nil || start+trailingCount == 0 {
				continue
			}
			if subject := text.slice(start, wordCount-trailingCount); measureKey(joinKey(subject.words)) >= minSubjectLength {
				readings = append(readings, i.newReading(subject, leading, trailing))
			}
		}
	}
	slices.SortStableFunc(readings, func(a, b reading) int { return cmp.Compare(len(b.subject.words), len(a.subject.words)) })
	return readings[:min(len(readings), maxReadings)]
}

func (i *Index) newReading(subject phrase, leading, trailing []qualifier) reading {
	penalty := float64(qualifiedPenalty)
	if len(leading) > 0 && !localized.ContainsHan(subject.words[0]) {
		penalty += reversedOrderPenalty
	}
	return reading{subject, slices.Concat(leading, trailing), i.isAreaName(subject), penalty}
}

func (i *Index) isAreaName(text phrase) bool {
	key := text.listKeys()[0]
	return slices.Contains(territoryKeys, key) || slices.Contains(regionKeys, key) ||
		slices.ContainsFunc(i.areas.find(key, false), func(entry keyEntry) bool {
			return i.records[entry.recordIndex].category != categoryVillage
		})
}

// coverWithQualifiers returns, for each count below wordCount, the cheapest qualifiers that cover
// exactly that many words, or nil if none do. find looks up the words in the range [from, to).
func coverWithQualifiers(wordCount int, find func(from, to int) (qualifier, bool)) [][]qualifier {
	covers, costs := make([][]qualifier, wordCount), make([]int, wordCount)
	covers[0] = []qualifier{}
	for from := range covers {
		for to := from + 1; covers[from] != nil && to < wordCount; to++ {
			places, found := find(from, to)
			if cost := costs[from] + places.measureCost(); found && (covers[to] == nil || cost < costs[to]) {
				covers[to], costs[to] = append(slices.Clone(covers[from]), places), cost
			}
		}
	}
	return covers
}
