package transit

import (
	"regexp"
	"slices"
	"strings"

	"golang.org/x/text/cases"
	"golang.org/x/text/language"

	"ascent/internal/localized"
)

var (
	// alternativePattern separates the names that different operators give to one stop.
	alternativePattern = regexp.MustCompile(`(?i)\||/?</?br\s*/?>`)
	operatorPattern    = regexp.MustCompile(`^\s*\[[A-Za-z+]+\]`)
	wordPattern        = regexp.MustCompile(`[A-Z0-9']+`)

	acronyms       = strings.Fields("BBI CUHK GMB HK HKCEC HKU HKUST HSBC HZMB ICC IFC II III IV KMB LRT MTR PTI YMCA YWCA")
	lowercaseWords = strings.Fields("AND NEAR OF OPPOSITE OUTSIDE VIA")
)

// cleanName removes feed markup from name and converts uppercase English to title case.
func cleanName(name localized.Text) localized.Text {
	phrases := strings.Split(removeMarkup(name.En), ",")
	for index, phrase := range phrases {
		if phrase == strings.ToUpper(phrase) {
			phrases[index] = wordPattern.ReplaceAllStringFunc(phrase, capitalizeWord)
		}
	}
	return localized.Text{En: strings.Join(phrases, ","), Zh: removeMarkup(name.Zh)}
}

// removeMarkup returns the first name of a list such as "[CTB] A|[KMB+CTB] B/<BR>C".
func removeMarkup(text string) string {
	for _, alternative := range alternativePattern.Split(text, -1) {
		if words := strings.Fields(operatorPattern.ReplaceAllString(alternative, "")); len(words) > 0 {
			return strings.Join(words, " ")
		}
	}
	return ""
}

func capitalizeWord(word string) string {
	switch {
	case strings.ContainsAny(word, "0123456789") || slices.Contains(acronyms, word):
		return word
	case slices.Contains(lowercaseWords, word):
		return strings.ToLower(word)
	default:
		return cases.Title(language.English).String(word)
	}
}
