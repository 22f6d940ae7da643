package geocode

import (
	"strings"

	"github.com/paulmach/osm"

	"ascent/internal/localized"
)

// minShortFormLength keeps "Hong Kong Park" from answering to "Park".
const minShortFormLength = 6

var (
	optionalPrefixes = []string{"Hong Kong ", "香港"}
	optionalSuffixes = []string{" Hong Kong", " District", "區"}
)

// typeWords are what people add to a name for a feature with the tag, as in "Peninsula Hotel".
var typeWords = map[osm.Tag][]string{
	{Key: "tourism", Value: "hotel"}: {"Hotel", "酒店"},
	{Key: "shop", Value: "mall"}:     {"Mall", "Shopping Centre", "Shopping Mall", "商場"},
}

// listSynonyms returns the forms of name that people type but mappers do not record.
func listSynonyms(name localized.Text, tags osm.Tags) []string {
	var synonyms []string
	for _, form := range listLanguages(name) {
		for _, shortForm := range listShortForms(strings.TrimPrefix(form, "The ")) {
			synonyms = append(synonyms, shortForm)
			synonyms = append(synonyms, appendTypeWords(shortForm, tags)...)
		}
	}
	if tags.Find("aeroway") == "aerodrome" {
		synonyms = append(synonyms, strings.Replace(name.En, " International", "", 1), strings.Replace(name.Zh, "國際", "", 1))
	}
	if subject, owner, found := strings.Cut(strings.TrimPrefix(name.En, "The "), " of "); found {
		synonyms = append(synonyms, owner+" "+subject)
	}
	return synonyms
}

// listShortForms returns name, followed by name without each of its optional parts.
func listShortForms(name string) []string {
	forms := []string{name}
	addForm := func(form string, isShorter bool) {
		if isShorter && measureKey(form) >= minShortFormLength {
			forms = append(forms, strings.TrimSuffix(form, ","))
		}
	}
	for _, prefix := range optionalPrefixes {
		addForm(strings.CutPrefix(name, prefix))
	}
	for _, suffix := range optionalSuffixes {
		addForm(strings.CutSuffix(name, suffix))
	}
	return forms
}

// appendTypeWords returns name with each type word of its language, unless it ends in one.
func appendTypeWords(name string, tags osm.Tags) []string {
	var forms []string
	for _, tag := range tags {
		for _, word := range typeWords[tag] {
			if strings.HasSuffix(name, word) {
				return nil
			}
			if containsHan(word) == containsHan(name) {
				forms = append(forms, name+" "+word)
			}
		}
	}
	return forms
}
