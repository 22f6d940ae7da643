package imports

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ascent/internal/localized"
)

func TestSplitNameSeparatesBothLanguages(t *testing.T) {
	for _, text := range []string{
		"國慶日 National Day", "國慶日National Day", "國慶日 (National Day)", "國慶日（National Day）", "國慶日 / National Day",
		"National Day 國慶日", "National Day/國慶日", "National Day (國慶日)", "National Day - 國慶日",
	} {
		assert.Equal(t, localized.Text{En: "National Day", Zh: "國慶日"}, splitName(text), text)
	}
}

func TestSplitNameKeepsAChineseNameWhole(t *testing.T) {
	for _, text := range []string{"佛誕 (補假)", "1月1日翌日", "A座開幕日"} {
		assert.Equal(t, localized.Text{Zh: text}, splitName(text))
	}
}
