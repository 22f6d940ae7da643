package profile

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ascent/internal/extract/extracttest"
)

var scheduledValuesByConditional = map[string][]string{
	"no @ (Mo-Fr 07:00-10:00; Sa 07:00-09:00)": {"no"},
	"no @ 07:00-19:00":                         {"no"},
	"no @ (learner); private@(Su,PH)":          {"private"},
	"no @ (Mo-Sa 07:30-19:30 AND weight>5.5)":  nil,
	"no @ (hazmat:HK:1; hazmat:HK:2)":          nil,
	"no @ (Wet)":                               nil,
	"":                                         nil,
}

func TestListScheduledValuesKeepsOnlyConditionsOnTime(t *testing.T) {
	for conditional, expected := range scheduledValuesByConditional {
		assert.Equal(t, expected, listScheduledValues(conditional), conditional)
	}
}

func FuzzListScheduledValues(f *testing.F) {
	for conditional := range scheduledValuesByConditional {
		f.Add(conditional)
	}
	f.Fuzz(func(t *testing.T, conditional string) {
		for _, value := range listScheduledValues(conditional) {
			assert.NotEmpty(t, value)
			assert.Contains(t, conditional, value)
		}
	})
}

func TestReadAccessTakesMostPermissiveValueOfList(t *testing.T) {
	assert.Equal(t, accessRestricted, readAccess(extracttest.ParseTags("vehicle=bus; delivery"), carAccessKeys))
}

func TestReadAccessSkipsUnknownValue(t *testing.T) {
	assert.Equal(t, accessDenied, readAccess(extracttest.ParseTags("motorcar=unknown", "access=no"), carAccessKeys))
}
