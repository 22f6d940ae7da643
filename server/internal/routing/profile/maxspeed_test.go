package profile

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

var limitByMaxspeed = map[string]float32{
	"50": 50, " 70 ": 70, "7.5": 7.5, "50 km/h": 50, "30 mph": 48.28, "30mph": 48.28, "50;70": 50,
}

var unusableMaxspeeds = []string{"", "none", "signals", "HK:urban", "0", "-30", "9000", "NaN", "Inf", "mph"}

func TestParseMaxspeedReadsLimit(t *testing.T) {
	for value, expected := range limitByMaxspeed {
		actual, isMapped := parseMaxspeed(value)
		assert.True(t, isMapped, value)
		assert.InDelta(t, expected, actual, 0.01, value)
	}
}

func TestParseMaxspeedRejectsValueWithoutUsableNumber(t *testing.T) {
	for _, value := range unusableMaxspeeds {
		_, isMapped := parseMaxspeed(value)
		assert.False(t, isMapped, value)
	}
}

func FuzzParseMaxspeed(f *testing.F) {
	for value := range limitByMaxspeed {
		f.Add(value)
	}
	for _, value := range unusableMaxspeeds {
		f.Add(value)
	}
	f.Fuzz(func(t *testing.T, value string) {
		if limit, isMapped := parseMaxspeed(value); isMapped {
			assert.True(t, limit >= minSpeedLimit && limit <= maxSpeedLimit, limit)
		}
	})
}
