package localized

import (
	"strings"
	"unicode"
	"unicode/utf8"
)

// Split separates text that is written in both languages, "彌敦道 Nathan Road", at the first space
// after the last Han character. It also accepts the English first, and text in one language.
func Split(text string) Text {
	lastHan := strings.LastIndexFunc(text, IsHan)
	if lastHan < 0 {
		return Text{En: text}
	}
	if chineseEnd, english, found := strings.Cut(text[lastHan:], " "); found {
		return Text{En: strings.TrimSpace(english), Zh: text[:lastHan] + chineseEnd}
	}
	chineseStart := strings.LastIndexByte(text[:strings.IndexFunc(text, IsHan)], ' ') + 1
	return Text{En: strings.TrimSpace(text[:chineseStart]), Zh: text[chineseStart:]}
}

// IsHan reports whether character is a Chinese character.
func IsHan(character rune) bool {
	return character >= utf8.RuneSelf && unicode.Is(unicode.Han, character)
}

// ContainsHan reports whether text has a Chinese character.
func ContainsHan(text string) bool {
	return strings.ContainsFunc(text, IsHan)
}
