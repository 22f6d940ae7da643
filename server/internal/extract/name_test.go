package extract_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ascent/internal/extract"
	"ascent/internal/extract/extracttest"
	"ascent/internal/localized"
)

func TestReadName(t *testing.T) {
	for _, test := range []struct {
		tags     []string
		expected localized.Text
	}{
		{[]string{"name=彌敦道 Nathan Road"}, localized.Text{En: "Nathan Road", Zh: "彌敦道"}},
		{[]string{"name=Nathan Road"}, localized.Text{En: "Nathan Road"}},
		{[]string{"name=彌敦道"}, localized.Text{En: "彌敦道", Zh: "彌敦道"}},
		{[]string{"name=甲 A", "name:en=Nathan Road", "name:zh=弥敦道", "name:zh-Hant=彌敦道"}, localized.Text{En: "Nathan Road", Zh: "彌敦道"}},
		{nil, localized.Text{}},
	} {
		assert.Equal(t, test.expected, extract.ReadName(extracttest.ParseTags(test.tags...)))
	}
}

func FuzzReadName(f *testing.F) {
	f.Add("彌敦道 Nathan Road")
	f.Add(" \xff道\t")
	f.Fuzz(func(t *testing.T, name string) {
		if actual := extract.ReadName(extracttest.ParseTags("name=" + name)); actual.Zh != "" {
			assert.NotEmpty(t, actual.En, "clients fall back to En")
		}
	})
}
