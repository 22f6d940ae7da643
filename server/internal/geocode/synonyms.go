package geocode

import (
	"regexp"
	"strings"

	"github.com/paulmach/osm"

	"ascent/internal/localized"
)

const (
	// minShortFormLength keeps "Hong Kong Park" from answering to "Park".
	minShortFormLength = 6
	minInitialCount    = 4
)

var (
	optionalPrefixes = []string{"Hong Kong ", "香港"}
	optionalSuffixes = []string{" Hong Kong", " District", "區"}
)

// typeWords are what people add to a name for a feature with the tag, as in "Peninsula Hotel".
var typeWords = map[osm.Tag][]string{
	{Key: "tourism", Value: "hotel"}: {"Hotel", "酒店"},
	{Key: "shop", Value: "mall"}:     {"Mall", "Shopping Centre", "Shopping Mall", "商場"},
}

// roadSectionPattern matches "Castle Peak Road - Tsuen Wan" and "青山公路－荃灣段".
var roadSectionPattern = regexp.MustCompile(`^(.+(?:Road|路|道)) ?(?:[-–－—] ?\S.*|[(（].+[)）])$`)

// listSynonyms returns the forms of a feature's name that people type but mappers do not record.
func listSynonyms(described feature, tags osm.Tags) []string {
	name := localized.Text{En: strings.TrimPrefix(described.name.En, "The "), Zh: described.name.Zh}
	switch {
	case described.category == categoryStop:
		return nil
	case described.category.isChained:
		return listRoadNames(name)
	}
	synonyms := []string{name.En}
	for _, form := range listLanguages(name) {
		synonyms = append(synonyms, appendTypeWords(form, tags)...)
		for _, shortForm := range listShortForms(form) {
			synonyms = append(synonyms, appendTypeWords(shortForm, tags)...)
			if measureKey(shortForm) >= minShortFormLength {
				synonyms = append(synonyms, shortForm)
			}
		}
	}
	if subject, owner, found := strings.Cut(name.En, " of "); found {
		synonyms = append(synonyms, owner+" "+subject)
	}
	if described.isAirport {
		synonyms = append(synonyms, strings.Replace(name.En, " International", "", 1), strings.Replace(name.Zh, "國際", "", 1))
	}
	if initials := joinInitials(name.En); len(initials) >= minInitialCount && described.category == categoryLandmark && isNotable(tags) {
		synonyms = append(synonyms, initials)
	}
	return synonyms
}

// listRoadNames returns the name of the whole road, if section names one section of a road.
func listRoadNames(section localized.Text) []string {
	var names []string
	for _, form := range listLanguages(section) {
		if !strings.ContainsAny(form, "-–－—(（") {
			continue
		}
		if parts := roadSectionPattern.FindStringSubmatch(form); parts != nil {
			names = append(names, parts[1])
		}
	}
	return names
}

// listShortForms returns name without each of the optional parts that it has.
func listShortForms(name string) []string {
	var forms []string
	for _, prefix := range optionalPrefixes {
		if form, found := strings.CutPrefix(name, prefix); found {
			forms = append(forms, form)
		}
	}
	for _, suffix := range optionalSuffixes {
		if form, found := strings.CutSuffix(name, suffix); found {
			forms = append(forms, form)
		}
	}
	return forms
}

// joinInitials returns the first letters of the capitalised words of name, such as "CUHK".
func joinInitials(name string) string {
	var initials []byte
	for word := range strings.FieldsSeq(name) {
		if word[0] >= 'A' && word[0] <= 'Z' {
			initials = append(initials, word[0])
		}
	}
	return string(initials)
}

// appendTypeWords returns name with each type word of its language, unless it ends in one.
func appendTypeWords(name string, tags osm.Tags) []string {
	var forms []string
	for _, tag := range tags {
		for _, word := range typeWords[tag] {
			if strings.HasSuffix(name, word) {
				return nil
			}
			if localized.ContainsHan(word) == localized.ContainsHan(name) {
				forms = append(forms, name+" "+word)
			}
		}
	}
	return forms
}
