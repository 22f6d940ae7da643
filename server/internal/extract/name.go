package extract

import (
	"cmp"
	"strings"
	"unicode"

	"github.com/paulmach/osm"

	"ascent/internal/localized"
)

// ReadName returns the English and Chinese names in tags. A language without a tag of its own is
// taken from the name tag, which Hong Kong's mappers write as "彌敦道 Nathan Road". En repeats the
// Chinese name when there is no English one, because clients fall back to En.
func ReadName(tags osm.Tags) localized.Text {
	chinese, english := splitBilingualName(tags.Find("name"))
	chinese = cmp.Or(tags.Find("name:zh-Hant"), tags.Find("name:zh"), chinese)
	return localized.Text{En: cmp.Or(tags.Find("name:en"), english, chinese), Zh: chinese}
}

// splitBilingualName separates the words of name that contain Han characters from the others.
func splitBilingualName(name string) (chinese, english string) {
	var chineseWords, englishWords []string
	for word := range strings.FieldsSeq(name) {
		if strings.ContainsFunc(word, isHan) {
			chineseWords = append(chineseWords, word)
		} else {
			englishWords = append(englishWords, word)
		}
	}
	return strings.Join(chineseWords, " "), strings.Join(englishWords, " ")
}

func isHan(character rune) bool {
	return unicode.Is(unicode.Han, character)
}
