package localized

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestSplit(t *testing.T) {
	for text, expected := range map[string]Text{
		"":                    {},
		"Nathan Road":         {En: "Nathan Road"},
		"彌敦道":                 {Zh: "彌敦道"},
		"彌敦道 Nathan Road":     {En: "Nathan Road", Zh: "彌敦道"},
		"Nathan Road 彌敦道":     {En: "Nathan Road", Zh: "彌敦道"},
		"大興 (南) Tai Hing (S)": {En: "Tai Hing (S)", Zh: "大興 (南)"},
		"A10 座 Block A10":     {En: "Block A10", Zh: "A10 座"},
	} {
		assert.Equal(t, expected, Split(text), text)
	}
}
