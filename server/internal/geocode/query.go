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

// rewrite is a form of a query to search for.
type rewrite struct {
	phrase
	// isLossy is true if words were dropped that may have named the place itself.
	isLossy bool
}

// listRewrites returns query as typed, and then with ever more dropped: its flat and floor, its
// block, all but its street address, and its first comma-separated parts.
func listRewrites(query string) []rewrite {
	words := splitWords(query)
	if len(words) > maxQueryWords {
		return nil
	}
	var rewrites []rewrite
	addRewrite := func(text string, isLossy bool) {
		words := strings.Fields(text)
		isRepeat := slices.ContainsFunc(rewrites, func(earlier rewrite) bool { return slices.Equal(earlier.words, words) })
		if len(words) > 0 && !isRepeat {
			rewrites = append(rewrites, rewrite{phrase{words: words, isOpen: true}, isLossy})
		}
	}
	asTyped := joinPadded(words)
	withoutUnit := unitPattern.ReplaceAllString(asTyped, " ")
	withoutBlock := blockPattern.ReplaceAllString(withoutUnit, " ")
	for _, text := range []string{asTyped, withoutUnit, withoutBlock, findStreetAddress(withoutBlock)} {
		addRewrite(text, false)
	}
	for _, separator := range segmentPattern.FindAllStringIndex(query, maxDroppedSegments) {
		addRewrite(joinPadded(splitWords(query[separator[1]:])), true)
	}
	return rewrites
}

// findStreetAddress cuts the names of a company and a building from text. They precede the house
// number in English and follow it in Chinese.
func findStreetAddress(text string) string {
	for _, pattern := range []*regexp.Regexp{chineseAddressPattern, englishAddressPattern} {
		if parts := pattern.FindStringSubmatch(text); parts != nil {
			return parts[1]
		}
	}
	return ""
}

func joinPadded(words []string) string {
	return " " + strings.Join(words, " ") + " "
}
