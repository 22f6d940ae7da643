package geocode

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// listSingleEdits returns name with each deletion, swap, insertion of character and replacement by it.
func listSingleEdits(name []rune, character rune) []string {
	var edits []string
	for index := range name {
		before, after := name[:index], name[index+1:]
		edits = append(edits,
			string(slices.Concat(before, after)),
			string(slices.Concat(before, []rune{character}, after)),
			string(slices.Concat(before, []rune{character}, name[index:])))
		if len(after) > 0 {
			edits = append(edits, string(slices.Concat(before, []rune{after[0], name[index]}, after[1:])))
		}
	}
	return edits
}

func TestEverySingleEditFindsName(t *testing.T) {
	edits := slices.Concat(listSingleEdits([]rune("Hong Kong Science Museum"), 'x'), listSingleEdits([]rune("香港科學館"), '錯'))
	for _, query := range edits {
		assert.Equal(t, "Hong Kong Science Museum", requireFirstSuggestion(t, loadKowloon(), query).Name.En, query)
	}
}

func TestDigitsAreNotCorrected(t *testing.T) {
	var builder extractBuilder
	builder.addNode(0, "amenity=ferry_terminal", "name=Central Pier 7")

	assert.Empty(t, builder.buildIndex().Search("Central Pier 8", suggestionLimit))
}

func TestCharacterFoldingIsIdempotent(t *testing.T) {
	simplified := loadSimplifiedCharacters()
	require.NotEmpty(t, simplified)
	for _, folded := range simplified {
		_, hasReplacement := simplified[folded]
		assert.False(t, hasReplacement, string(folded))
	}
}

func TestHongKongVariantsShareKey(t *testing.T) {
	for variant, standard := range map[string]string{"咀": "嘴", "邨": "村", "栢": "柏", "衞": "衛", "綫": "線", "滙": "匯"} {
		assert.Equal(t, buildKey(standard), buildKey(variant), variant)
	}
}
