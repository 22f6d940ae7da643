package geocode

import (
	"iter"
	"unicode"
	"unicode/utf8"
)

const (
	// minTypoKeyLength is the length of the shortest whole name that may contain a typing error:
	// five letters or three Chinese characters.
	minTypoKeyLength = 5
	// A prefix must be longer, or any text would be one edit from the start of some name.
	minTypoPrefixLetters       = 6
	minTypoPrefixHanCharacters = 4
)

func canBeMisspeltPrefix(key string) bool {
	if containsHan(key) {
		return utf8.RuneCountInString(key) >= minTypoPrefixHanCharacters
	}
	return len(key) >= minTypoPrefixLetters
}

// correction is a key one edit away from the typed one, and the entries that start with it.
type correction struct {
	keyLength int
	entries   keyTable
}

// findCorrections returns each way to reach a prefix in t by deleting, inserting, replacing or
// swapping one character of key. Digits are never edited: "Block 1" is no misspelling of "Block 2".
func (t keyTable) findCorrections(key string) []correction {
	var corrections []correction
	tryEdit := func(subtree keyTable, offset int, rest string) {
		if entries := subtree.narrow(offset, rest); len(entries) > 0 {
			corrections = append(corrections, correction{keyLength: offset + len(rest), entries: entries})
		}
	}
	subtree := t
	for offset, typed := range key {
		typedText, rest := cutFirstCharacter(key[offset:])
		if !unicode.IsDigit(typed) {
			tryEdit(subtree, offset, rest)
			if next, afterNext := cutFirstCharacter(rest); next != "" && isLetter(next) {
				tryEdit(subtree, offset, next+typedText+afterNext)
			}
		}
		for character, branch := range subtree.listBranches(offset, isHan(typed)) {
			tryEdit(branch, offset+len(character), key[offset:])
			if !unicode.IsDigit(typed) {
				tryEdit(branch, offset+len(character), rest)
			}
		}
		subtree = subtree.narrow(offset, typedText)
	}
	return corrections
}

// listBranches yields each letter, or each Chinese character, that occurs at byte offset, with
// the entries that have it there.
func (t keyTable) listBranches(offset int, isChinese bool) iter.Seq2[string, keyTable] {
	return func(yield func(string, keyTable) bool) {
		for len(t) > 0 {
			character, _ := cutFirstCharacter(t[0].key[offset:])
			if character == "" {
				t = t[1:]
				continue
			}
			if !isChinese && len(character) > 1 {
				return
			}
			branch := t[:t.countPrefixed(offset, character)]
			if isLetter(character) && !yield(character, branch) {
				return
			}
			t = t[len(branch):]
		}
	}
}

func cutFirstCharacter(text string) (first, rest string) {
	_, size := utf8.DecodeRuneInString(text)
	return text[:size], text[size:]
}

func isLetter(character string) bool {
	return character[0] < '0' || character[0] > '9'
}
