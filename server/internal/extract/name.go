package extract

import (
	"cmp"
	"strings"
	"unicode"

	"github.com/paulmach/osm"

	"ascent/internal/localized"
)

// ReadName returns the English and Chinese names in tags, for display.
func ReadName(tags osm.Tags) localized.Text {
	return FillEnglish(ReadNameTag(tags, "name"))
}

// FillEnglish repeats the Chinese name when there is no English one, because clients fall back to En.
func FillEnglish(name localized.Text) localized.Text {
	return localized.Text{En: cmp.Or(name.En, name.Zh), Zh: name.Zh}
}

// ReadNameTag returns the value of a tag such as name or addr:street in each language that it has.
// A language without a tag of its own, such as name:en, is taken from the tag key itself.
func ReadNameTag(tags osm.Tags, key string) localized.Text {
	var combined, english, chinese, traditional string
	for _, tag := range tags {
		switch language, found := strings.CutPrefix(tag.Key, key); {
		case !found:
		case language == "":
			combined = tag.Value
		case language == ":en":
			english = tag.Value
		case language == ":zh":
			chinese = tag.Value
		case language == ":zh-Hant":
			traditional = tag.Value
		}
	}
	split := splitBilingualName(combined)
	return localized.Text{En: cmp.Or(english, split.En), Zh: cmp.Or(traditional, chinese, split.Zh)}
}

// splitBilingualName splits the form that Hong Kong's mappers use, "彌敦道 Nathan Road", at the first
// space after the last Han character. It also accepts the English name first.
func splitBilingualName(name string) localized.Text {
	lastHan := strings.LastIndexFunc(name, isHan)
	if lastHan < 0 {
		return localized.Text{En: name}
	}
	if chineseEnd, english, found := strings.Cut(name[lastHan:], " "); found {
		return localized.Text{En: strings.TrimSpace(english), Zh: name[:lastHan] + chineseEnd}
	}
	chineseStart := strings.LastIndexByte(name[:strings.IndexFunc(name, isHan)], ' ') + 1
	return localized.Text{En: strings.TrimSpace(name[:chineseStart]), Zh: name[chineseStart:]}
}

func isHan(character rune) bool {
	return unicode.Is(unicode.Han, character)
}
