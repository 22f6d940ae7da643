package geocode

import (
	"iter"
	"unicode/utf8"

	"ascent/internal/localized"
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
	if localized.ContainsHan(key) {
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
// A missing or wrong first Chinese character is left to findFirstHanCorrections.
func (t keyTable) findCorrections(key string) []correction {
	if measureKey(key) < minTypoKeyLength {
		return nil
	}
	var corrections []correction
	tryEdit := func(subtree keyTable, offset int, rest string) {
		if entries := subtree.narrow(offset, rest); len(entries) > 0 {
			corrections = append(corrections, correction{keyLength: offset + len(rest), entries: entries})
		}
	}
	subtree := t
	for offset := range key {
		typed, rest := cutFirstCharacter(key[offset:])
		if isLetter(typed) {
			tryEdit(subtree, offset, rest)
			if next, afterNext := cutFirstCharacter(rest); next != "" && isLetter(next) {
				tryEdit(subtree, offset, next+typed+afterNext)
			}
		}
		for character, branch := range subtree.listBranches(offset, offset > 0 && localized.ContainsHan(key)) {
			tryEdit(branch, offset+len(character), key[offset:])
			if isLetter(typed) {
				tryEdit(branch, offset+len(character), rest)
			}
		}
		subtree = subtree.narrow(offset, typed)
	}
	return corrections
}

// dropFirstHanCharacters returns the entries that start with a Chinese character, without it.
func (t keyTable) dropFirstHanCharacters() []keyEntry {
	var entries []keyEntry
	for _, entry := range t {
		if first, rest := cutFirstCharacter(entry.key); localized.ContainsHan(first) {
			entry.key = rest
			entries = append(entries, entry)
		}
	}
	return entries
}

// findFirstHanCorrections looks in a table made by dropFirstHanCharacters for key, which then
// lacks its first character, and for the rest of key, whose first character is then wrong.
func (t keyTable) findFirstHanCorrections(key string) []correction {
	first, rest := cutFirstCharacter(key)
	if !localized.ContainsHan(first) || measureKey(key) < minTypoKeyLength {
		return nil
	}
	return []correction{{len(key), t.narrow(0, key)}, {len(rest), t.narrow(0, rest)}}
}

// listBranches yields each letter that occurs at byte offset, with the entries that have it
// there. Unless includesHan is true, it stops after the ASCII letters.
func (t keyTable) listBranches(offset int, includesHan bool) iter.Seq2[string, keyTable] {
	return func(yield func(string, keyTable) bool) {
		rest := t[len(t.keepComplete(offset)):]
		for len(rest) > 0 {
			character, _ := cutFirstCharacter(rest[0].key[offset:])
			if !includesHan && len(character) > 1 {
				return
			}
			branch := rest[:rest.countPrefixed(offset, character)]
			if isLetter(character) && !yield(character, branch) {
				return
			}
			rest = rest[len(branch):]
		}
	}
}

func cutFirstCharacter(text string) (first, rest string) {
	_, size := utf8.DecodeRuneInString(text)
	return text[:size], text[size:]
}

// isLetter reports whether character is not a digit: a key holds only letters and digits.
func isLetter(character string) bool {
	return character[0] < '0' || character[0] > '9'
}
