package geocode

import (
	"regexp"
	"slices"
	"strings"
)

// These limits bound the work for one query. A full Chinese postal address has about forty words.
const (
	maxQueryWords      = 64
	maxDroppedSegments = 4
)

// phrase is a run of the words of a query.
type phrase struct {
	words []string
	// isOpen is true if the phrase ends the query, so that the user may still be typing it.
	isOpen bool
}

func (p phrase) slice(start, end int) phrase {
	return phrase{words: p.words[start:end], isOpen: p.isOpen && end == len(p.words)}
}

// listKeys returns the key of p with its abbreviations expanded. If the last word is an
// abbreviation that may also be the start of a word, as "St" is of "Station", that key follows.
func (p phrase) listKeys() []string {
	expanded := expandAbbreviations(p.words)
	keys := []string{joinKey(expanded)}
	if last := len(p.words) - 1; p.isOpen && expanded[last] != p.words[last] {
		keys = append(keys, joinKey(append(expanded[:last], p.words[last])))
	}
	return keys
}

// The patterns below match normalised words joined by single spaces, with one space at each end.
const (
	labelPattern      = `(?:[a-z]{0,2}\d[\da-z-]*|[a-z])`
	hanNumberPattern  = `(?:[一二三四五六七八九十] )*[一二三四五六七八九十]`
	hanLabelPattern   = `(?:第 )?(?:` + labelPattern + `|` + hanNumberPattern + `)`
	houseLabelPattern = `\d{1,4}[a-z]?(?:-\d{1,4}[a-z]?)?`
)

var (
	unitPattern = compileAlternatives(
		`(?:flats?|rooms?|rm|units?|shops?|suites?|apt|floor|level|exit)(?: no)? `+labelPattern,
		`(?:\d+(?:st|nd|rd|th)?|[ul]?g|m|ground) (?:f|fl|floor)`,
		hanLabelPattern+` (?:号 )?(?:楼|层|室|铺|出 口)`,
		`地 (?:下|铺)`,
	)
	blockPattern = compileAlternatives(`(?:block|blk|tower|twr|phase|house) `+labelPattern, hanLabelPattern+` (?:座|期)`)

	chineseAddressPattern = regexp.MustCompile(`^(.*\p{Han} ` + houseLabelPattern + ` 号) `)
	englishAddressPattern = regexp.MustCompile(`^.* (` + houseLabelPattern + ` [a-z].*)$`)
	segmentPattern        = regexp.MustCompile(`[,，、\n]`)
)

func compileAlternatives(patterns ...string) *regexp.Regexp {
	return regexp.MustCompile(` (?:(?:` + strings.Join(patterns, "|") + `) )+`)
}

// listRewrites returns query as typed, and then with ever more dropped: its flat and floor, its
// block, and all but its street address.
func listRewrites(query string) []phrase {
	asTyped := " " + strings.Join(splitWords(query), " ") + " "
	withoutUnit := unitPattern.ReplaceAllString(asTyped, " ")
	withoutBlock := blockPattern.ReplaceAllString(withoutUnit, " ")
	var rewrites []phrase
	for _, text := range slices.Compact([]string{asTyped, withoutUnit, withoutBlock, findStreetAddress(withoutBlock)}) {
		rewrites = appendPhrase(rewrites, strings.Fields(text))
	}
	return rewrites
}

// listTails returns what follows each of the first commas of query.
func listTails(query string) []phrase {
	var tails []phrase
	for _, separator := range segmentPattern.FindAllStringIndex(query, maxDroppedSegments) {
		tails = appendPhrase(tails, splitWords(query[separator[1]:]))
	}
	return tails
}

func appendPhrase(phrases []phrase, words []string) []phrase {
	if len(words) == 0 || len(words) > maxQueryWords {
		return phrases
	}
	return append(phrases, phrase{words: words, isOpen: true})
}

// findStreetAddress cuts the names of a company and a building from text. They precede the house
// number in English and follow it in Chinese.
func findStreetAddress(text string) string {
	for _, pattern := range []*regexp.Regexp{chineseAddressPattern, englishAddressPattern} {
		if parts := pattern.FindStringSubmatch(text); parts != nil {
			return " " + strings.TrimSpace(parts[1]) + " "
		}
	}
	return ""
}
