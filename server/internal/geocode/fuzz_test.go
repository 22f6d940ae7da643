package geocode

import (
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
)

func FuzzSearch(f *testing.F) {
	for _, seed := range []string{
		"Flat A, 12/F, 555 Shanghai St, Mong Kok, Kowloon", "香港九龍旺角上海街555號朗豪坊12樓", "Lanhgam Pla", "郎豪坊",
		"no 1-", "8-10 号", "號 no", "& - ,,,", "\xff\x00é", "Ｓｔ．", "99999 Nathan Rd",
	} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, query string) {
		places := loadKowloon().Search(query, suggestionLimit)

		assert.LessOrEqual(t, len(places), suggestionLimit)
		for _, place := range places {
			assert.NotEmpty(t, place.Name.En)
			assert.True(t, utf8.ValidString(place.Name.En+place.Name.Zh))
		}
		if resolved, found := loadKowloon().Resolve(query); found {
			assert.Equal(t, resolved, requireFirstSuggestion(t, loadKowloon(), query))
		}
	})
}
