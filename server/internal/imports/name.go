package imports

import (
	"regexp"
	"strings"

	"ascent/internal/localized"
)

// A name in both languages has a space, a slash, a dash, a bracket or nothing between them.
var (
	chineseFirstPattern = regexp.MustCompile(`^(.*\p{Han}[)）]?)[ /／|(（–-]*([A-Za-z][^\p{Han}]*)$`)
	englishFirstPattern = regexp.MustCompile(`^([^\p{Han}]*?)[ /／|(（–-]*(\d*\p{Han}.*)$`)
	englishWordPattern  = regexp.MustCompile(`[A-Za-z]{3}`)
)

// splitName returns text under its language, or under both if it is written in both.
func splitName(text string) localized.Text {
	if !localized.ContainsHan(text) {
		return localized.Text{En: text}
	}
	if parts := chineseFirstPattern.FindStringSubmatch(text); parts != nil && englishWordPattern.MatchString(parts[2]) {
		return localized.Text{En: trimUnpairedBracket(parts[2]), Zh: parts[1]}
	}
	if parts := englishFirstPattern.FindStringSubmatch(text); parts != nil && englishWordPattern.MatchString(parts[1]) {
		return localized.Text{En: parts[1], Zh: trimUnpairedBracket(parts[2])}
	}
	return localized.Text{Zh: text}
}

// trimUnpairedBracket removes the closing bracket of text that stood in brackets.
func trimUnpairedBracket(text string) string {
	if strings.ContainsAny(text, "(（") {
		return text
	}
	return strings.TrimRight(text, ")）")
}
