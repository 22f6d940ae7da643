package routing

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ascent/internal/extract/extracttest"
	"ascent/internal/geo"
)

// findReachableMeters returns the rounded metres from origin to each of the named nodes within limitMeters.
func findReachableMeters(t *testing.T, layout *extracttest.Map, origin rune, names string, limitMeters float64, stepFree bool) map[string]int {
	t.Helper()
	var points []geo.Point
	for _, name := range names {
		points = append(points, layout.Point(name))
	}
	reaches, err := NewWalker(layout.BuildExtract()).IndexPoints(points).FindReachable(layout.Point(origin), limitMeters, stepFree)
	require.NoError(t, err)

	metersByName := map[string]int{}
	for _, reach := range reaches {
		metersByName[string(names[reach.Index])] = int(reach.Meters + 0.5)
	}
	return metersByName
}

func TestReachIsMeasuredAlongStreets(t *testing.T) {
	layout := extracttest.Draw(50, `
		A-1-2-B
		      |
		D-4-3-C`).AddWays("AB BC CD", footway)
	assert.Equal(t, map[string]int{"2": 100, "3": 400}, findReachableMeters(t, layout, '1', "234", 450, false))
}

func TestReachIncludesWayToAndFromStreet(t *testing.T) {
	layout := extracttest.Draw(10, `
		 1   2
		A-----B`).AddWays("AB", footway)
	assert.Equal(t, map[string]int{"2": 60}, findReachableMeters(t, layout, '1', "2", 100, false))
}

func TestStepFreeReachTakesDetour(t *testing.T) {
	layout := drawShortcut(footway, "highway=steps", "conveying=yes")
	assert.Equal(t, map[string]int{"D": 400}, findReachableMeters(t, layout, 'A', "D", 1000, false))
	assert.Equal(t, map[string]int{"D": 600}, findReachableMeters(t, layout, 'A', "D", 1000, true))
}

func TestReachDoesNotTakePrivateShortcutToStayWithinLimit(t *testing.T) {
	layout := extracttest.Draw(100, `
		ABCD
		 ||
		 EF`).AddWays("AB BE EF FC CD", footway).AddWays("BC", footway, "access=private")
	assert.Empty(t, findReachableMeters(t, layout, 'A', "D", 350, false), "the public walk is 700 m")
}

func TestPointOnUnconnectedPlatformIsReachedFromStreet(t *testing.T) {
	layout := extracttest.Draw(20, `
		      P1Q
		A--B-----C`).AddWays("AB BC PQ", footway)
	assert.Equal(t, map[string]int{"1": 160}, findReachableMeters(t, layout, 'A', "1", 400, false))
}

func TestReachFromFarAwayIsAnError(t *testing.T) {
	index := NewWalker(drawShortcut(footway, footway).BuildExtract()).IndexPoints(nil)
	_, err := index.FindReachable(geo.Point{}, 400, false)
	assert.ErrorIs(t, err, ErrStartTooFar)
}

func TestWalkRunsFromDoorToDoor(t *testing.T) {
	layout := extracttest.Draw(10, `
		1     2
		A-----B`).AddWays("AB", footway)
	walk, err := NewWalker(layout.BuildExtract()).FindWalk(layout.Point('1'), layout.Point('2'), false)
	require.NoError(t, err)
	assert.Equal(t, "1AB2", layout.NamePoints(walk.Points))
	assert.InDelta(t, 80, walk.Meters, 0.5)
	assert.InDelta(t, 60, walk.Seconds, 0.5)
}
