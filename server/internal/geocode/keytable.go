package geocode

import (
	"cmp"
	"slices"
	"sort"
	"strings"
)

// keyEntry links a search key to a record.
type keyEntry struct {
	key         string
	recordIndex int32
	isAlias     bool
}

// keyTable is sorted by key, so the entries under any prefix are a slice of it, like a trie's subtree.
type keyTable []keyEntry

// sortKeyTable returns entries as a table that has no spare capacity.
func sortKeyTable(entries []keyEntry) keyTable {
	slices.SortFunc(entries, func(a, b keyEntry) int {
		if order := strings.Compare(a.key, b.key); order != 0 {
			return order
		}
		return cmp.Compare(a.recordIndex, b.recordIndex)
	})
	return slices.Clone(entries)
}

// narrow returns the entries that continue with text at byte offset. All entries of t must share
// their first offset bytes.
func (t keyTable) narrow(offset int, text string) keyTable {
	start := sort.Search(len(t), func(index int) bool { return t[index].key[offset:] >= text })
	return t[start:][:t[start:].countPrefixed(offset, text)]
}

// countPrefixed returns how many entries at the start of t continue with text at byte offset.
func (t keyTable) countPrefixed(offset int, text string) int {
	lacksText := func(index int) bool { return !strings.HasPrefix(t[index].key[offset:], text) }
	// The count is usually small, so a bound is found by doubling before the binary search.
	bound := 1
	for bound <= len(t) && !lacksText(bound-1) {
		bound *= 2
	}
	return sort.Search(min(bound-1, len(t)), lacksText)
}

// find returns the entries whose key equals key or, if isPrefix is true, starts with it.
func (t keyTable) find(key string, isPrefix bool) keyTable {
	if isPrefix {
		return t.narrow(0, key)
	}
	return t.narrow(0, key).keepComplete(len(key))
}

// keepComplete returns the entries whose key ends with the prefixLength bytes that all of t share.
func (t keyTable) keepComplete(prefixLength int) keyTable {
	return t[:sort.Search(len(t), func(index int) bool { return len(t[index].key) > prefixLength })]
}

// findWordsInOrder returns the entries that start with the first words and contain the others in
// order: "convention centre" finds "conventionandexhibitioncentre".
func (t keyTable) findWordsInOrder(words []string) keyTable {
	leadCount := 1
	for leadCount < len(words) && measureKey(joinKey(words[:leadCount])) < minSuffixLength {
		leadCount++
	}
	if leadCount == len(words) {
		return nil
	}
	lead := joinKey(words[:leadCount])
	var found keyTable
	for _, entry := range t.narrow(0, lead) {
		if containsInOrder(entry.key[len(lead):], words[leadCount:]) {
			found = append(found, entry)
		}
	}
	return found
}

func containsInOrder(key string, words []string) bool {
	for _, word := range words {
		var found bool
		if _, key, found = strings.Cut(key, word); !found {
			return false
		}
	}
	return true
}
