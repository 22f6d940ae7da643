package geocode

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"github.com/paulmach/osm"

	"ascent/internal/localized"
)

// aliasTags hold the other names of a feature, each with optional ":en" and ":zh" forms.
var aliasTags = []string{"alt_name", "short_name", "official_name", "loc_name", "old_name"}

// blockNamePattern matches a name such as "Block 4" that means nothing without its estate.
var blockNamePattern = regexp.MustCompile(`^(?:Block|Tower|House|Phase|Wing) (?:[A-Z]|[A-Z]?\d+[A-Z]?)(?:-\w+)?$`)

// readName returns the name in the tag key, preferring its ":en" and ":zh" forms.
func readName(tags osm.Tags, key string) localized.Text {
	var name localized.Text
	var combined string
	for _, tag := range tags {
		switch language, found := strings.CutPrefix(tag.Key, key); {
		case !found:
		case language == "":
			combined = tag.Value
		case language == ":en":
			name.En = tag.Value
		case language == ":zh":
			name.Zh = tag.Value
		}
	}
	if name.En != "" && name.Zh != "" {
		return name
	}
	split := splitBilingualName(combined)
	return localized.Text{En: cmp.Or(name.En, split.En), Zh: cmp.Or(name.Zh, split.Zh)}
}

// splitBilingualName splits Hong Kong's combined form, "彌敦道 Nathan Road", at the first space
// after the last Chinese character.
func splitBilingualName(name string) localized.Text {
	lastHan := strings.LastIndexFunc(name, isHan)
	if lastHan < 0 {
		return localized.Text{En: name}
	}
	chineseEnd, english, _ := strings.Cut(name[lastHan:], " ")
	return localized.Text{En: strings.TrimSpace(english), Zh: name[:lastHan] + chineseEnd}
}

// readAliases returns the values of aliasTags. One tag may hold several, separated by semicolons.
func readAliases(tags osm.Tags) []string {
	var aliases []string
	for _, key := range aliasTags {
		for _, names := range listLanguages(readName(tags, key)) {
			aliases = slices.AppendSeq(aliases, strings.SplitSeq(names, ";"))
		}
	}
	return aliases
}

// listLanguages returns the forms of name that are not blank, English first.
func listLanguages(name localized.Text) []string {
	return slices.DeleteFunc([]string{name.En, name.Zh}, func(form string) bool { return form == "" })
}

// fillEnglish returns name with its Chinese form in place of a blank English one.
func fillEnglish(name localized.Text) localized.Text {
	return localized.Text{En: cmp.Or(name.En, name.Zh), Zh: name.Zh}
}

// nameStation turns "Mong Kok", as a station is tagged, into "Mong Kok Station", and returns the
// other ways to say it.
func nameStation(tagged localized.Text) (name localized.Text, aliases []string) {
	if english := strings.TrimSuffix(tagged.En, " Station"); english != "" {
		name.En = english + " Station"
		aliases = append(aliases, english, english+" MTR", english+" MTR Station", "MTR "+english, "MTR "+name.En)
	}
	if chinese := strings.TrimSuffix(tagged.Zh, "站"); chinese != "" {
		name.Zh = chinese + "站"
		aliases = append(aliases, chinese, chinese+"港鐵站", chinese+"地鐵站", chinese+"火車站", "港鐵"+name.Zh)
	}
	return name, aliases
}

// nameBlock prefixes "Block 4" with its estate, and returns the other English word order.
func nameBlock(block, estate localized.Text) (name localized.Text, aliases []string) {
	if estate.Zh != "" {
		name.Zh = estate.Zh + cmp.Or(block.Zh, block.En)
	}
	if estate.En != "" {
		name.En = estate.En + " " + block.En
		aliases = []string{block.En + " " + estate.En}
	}
	return name, aliases
}
