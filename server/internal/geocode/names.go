package geocode

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"github.com/paulmach/osm"

	"ascent/internal/extract"
	"ascent/internal/localized"
)

// aliasTags hold the other names of a feature, each with optional ":en" and ":zh" forms.
var aliasTags = []string{"alt_name", "short_name", "official_name", "loc_name", "old_name"}

// blockNamePattern matches a name such as "Block 4" or "C2" that means nothing without its estate.
var blockNamePattern = regexp.MustCompile(`^(?:(?:Block|Tower|House|Phase|Wing|Flat|Unit) )?(?:[A-Z]|[A-Z]?\d+[A-Z]?)(?:-[A-Z]?\d*)?$`)

// readAliases returns the values of aliasTags. One tag may hold several, separated by semicolons.
func readAliases(tags osm.Tags) []string {
	var aliases []string
	for _, key := range aliasTags {
		for _, names := range listLanguages(extract.ReadNameTag(tags, key)) {
			aliases = slices.AppendSeq(aliases, strings.SplitSeq(names, ";"))
		}
	}
	return aliases
}

// listLanguages returns the forms of name that are not blank, English first.
func listLanguages(name localized.Text) []string {
	return slices.DeleteFunc([]string{name.En, name.Zh}, func(form string) bool { return form == "" })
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

// nameBlock prefixes "Block 4" with its estate, and returns the other ways to write it.
func nameBlock(block, estate localized.Text) (name localized.Text, aliases []string) {
	if estate.Zh != "" {
		name.Zh = estate.Zh + cmp.Or(block.Zh, block.En)
		aliases = append(aliases, estate.Zh+strings.TrimPrefix(cmp.Or(block.Zh, block.En), "第"))
	}
	if estate.En != "" {
		name.En = estate.En + " " + block.En
		aliases = append(aliases, block.En+" "+estate.En)
	}
	return name, aliases
}
