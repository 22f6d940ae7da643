package validation

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ascent/internal/apperror"
)

type document struct {
	Name  string `json:"name"`
	Items []struct {
		Count int      `json:"count"`
		Tags  []string `json:"tags"`
	} `json:"items"`
}

func TestATypeErrorNamesTheFullPath(t *testing.T) {
	for body, expected := range map[string]string{
		`{"name": 1}`:                                     "name",
		`{"name": {"en": "A"}}`:                           "name",
		`{"name": [], "items": []}`:                       "name",
		`{"items": [{}, "text", {}]}`:                     "items.1",
		`{"items":[{"count":1},{"count":1e999}]}`:         "items.1.count",
		`{"other": [1e999, {}], "items": [{"tags": 1}]}`:  "items.0.tags",
		` { "items" : [ { "tags" : [ "a" , true ] } ] } `: "items.0.tags.1",
	} {
		var actual *apperror.Error
		require.ErrorAs(t, DecodeJSON([]byte(body), new(document)), &actual, body)
		assert.Equal(t, expected, actual.Field, body)
	}
}

func FuzzDecodeJSON(f *testing.F) {
	f.Add(`{"items": [{"tags": ["a", {"b": [1]}]}]}`)
	f.Fuzz(func(t *testing.T, body string) {
		if err := DecodeJSON([]byte(body), new(document)); err != nil {
			require.ErrorAs(t, err, new(*apperror.Error))
		}
	})
}
