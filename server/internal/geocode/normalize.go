package geocode

import (
	_ "embed"
	"strings"
	"sync"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"ascent/internal/localized"
)

//go:generate go run ./generate
//go:embed characters.txt
var characterTable string

var loadSimplifiedCharacters = sync.OnceValue(func() map[rune]rune {
	simplified := map[rune]rune{}
	for line := range strings.Lines(characterTable) {
		if pair := []rune(line); pair[0] != '#' {
			simplified[pair[0]] = pair[1]
		}
	}
	return simplified
})

// splitWords returns the words of text in lower case, half width and Simplified Chinese, without
// accents or punctuation. Each Chinese character is a word. A range such as "8-10" is one word.
func splitWords(text string) []string {
	simplified := loadSimplifiedCharacters()
	characters := []rune(norm.NFKD.String(text))
	var folded strings.Builder
	folded.Grow(2 * len(text))
	for index, character := range characters {
		switch {
		case character >= 'a' && character <= 'z':
			folded.WriteByte(byte(character))
		case localized.IsHan(character):
			if replacement, found := simplified[character]; found {
				character = replacement
			}
			folded.WriteByte(' ')
			folded.WriteRune(character)
			folded.WriteByte(' ')
		case unicode.IsLetter(character) || unicode.IsDigit(character):
			folded.WriteRune(unicode.ToLower(character))
		case strings.ContainsRune("'’‘`", character) || unicode.IsMark(character):
			// Apostrophes and accents are dropped without ending the word.
		case character == '&':
			folded.WriteString(" and ")
		case isRangeDash(characters, index):
			folded.WriteByte('-')
		default:
			folded.WriteByte(' ')
		}
	}
	return strings.Fields(folded.String())
}

// isRangeDash reports whether characters[index] is the dash of a range such as "8-10" or "8A-10".
func isRangeDash(characters []rune, index int) bool {
	isDigitAt := func(index int) bool {
		return index >= 0 && index < len(characters) && unicode.IsDigit(characters[index])
	}
	followsNumber := isDigitAt(index-1) || (isDigitAt(index-2) && characters[index-1] < utf8.RuneSelf && unicode.IsLetter(characters[index-1]))
	return followsNumber && isDigitAt(index+1) && unicode.Is(unicode.Dash, characters[index])
}

// joinKey returns the search key of words. It has no separators, so "Mongkok" equals "Mong Kok".
func joinKey(words []string) string {
	return strings.ReplaceAll(strings.Join(words, ""), "-", "")
}

// buildKey returns the search key of name with its abbreviations expanded.
func buildKey(name string) string {
	return joinKey(expandAbbreviations(splitWords(name)))
}

// measureKey returns the length of key in letters. A Chinese character counts as two.
func measureKey(key string) int {
	length := 0
	for _, character := range key {
		length++
		if localized.IsHan(character) {
			length++
		}
	}
	return length
}
