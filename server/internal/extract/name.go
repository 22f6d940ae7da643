package extract

import (
	"cmp"
	"strings"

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
	split := localized.Split(combined)
	return localized.Text{En: cmp.Or(english, split.En), Zh: cmp.Or(traditional, chinese, split.Zh)}
}
