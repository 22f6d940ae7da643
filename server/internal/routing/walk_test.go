package routing

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"ascent/internal/extract/extracttest"
)

func TestWalkObeysWayTags(t *testing.T) {
	for _, test := range []struct {
		tags     []string
		expected string
	}{
		{[]string{footway, "bridge=yes"}, viaShortcut},
		{[]string{footway, "tunnel=yes"}, viaShortcut},
		{[]string{"highway=corridor", "indoor=yes"}, viaShortcut},
		{[]string{"highway=elevator"}, viaShortcut},
		{[]string{road, "oneway=-1"}, viaShortcut},
		{[]string{road, "access=no", "foot=yes"}, viaShortcut},
		{[]string{road, "tunnel=building_passage"}, viaShortcut},
		{[]string{"highway=cycleway", "foot=designated"}, viaShortcut},
		{[]string{"highway=cycleway"}, viaDetour},
		{[]string{"highway=motorway", "foot=yes"}, viaDetour},
		{[]string{"highway=trunk", "motorroad=yes"}, viaDetour},
		{[]string{road, "tunnel=yes"}, viaDetour},
		{[]string{road, "foot=no"}, viaDetour},
		{[]string{footway, "access=private"}, viaDetour},
		{[]string{"highway=steps", "conveying=backward"}, viaDetour},
		{[]string{"highway=path", "sac_scale=alpine_hiking"}, viaDetour},
		{[]string{"route=ferry", "foot=yes"}, viaDetour},
	} {
		t.Run(strings.Join(test.tags, " "), func(t *testing.T) {
			assert.Equal(t, test.expected, newWalks(t, drawShortcut(footway, test.tags...)).listNodes('A', 'D'))
		})
	}
}

func TestWalkPassesBollard(t *testing.T) {
	layout := drawShortcut(footway, footway).TagNode('M', "barrier=bollard")
	assert.Equal(t, viaShortcut, newWalks(t, layout).listNodes('A', 'D'))
}

func TestWalkGoesAroundFence(t *testing.T) {
	layout := drawShortcut(footway, footway).TagNode('M', "barrier=fence")
	assert.Equal(t, viaDetour, newWalks(t, layout).listNodes('A', 'D'))
}

func TestOnlyStepFreeWalkAvoidsStepsAndEscalators(t *testing.T) {
	for _, tags := range [][]string{{"highway=steps"}, {"highway=steps", "conveying=yes"}} {
		layout := extracttest.Draw(20, `
			A-BC-D
			  ||
			  EF`).AddWays("AB BEFC CD", footway).AddWays("BC", tags...)
		assert.Equal(t, "ABCD", newWalks(t, layout).listNodes('A', 'D'), tags)
		assert.Equal(t, "ABEFCD", newStepFreeWalks(t, layout).listNodes('A', 'D'), tags)
	}
}

func TestStepFreeWalkAvoidsStile(t *testing.T) {
	layout := drawShortcut(footway, footway).TagNode('M', "barrier=stile")
	assert.Equal(t, viaDetour, newStepFreeWalks(t, layout).listNodes('A', 'D'))
}

func TestStepFreeWalkTakesLift(t *testing.T) {
	layout := drawShortcut(footway, footway).TagNode('M', "highway=elevator")
	assert.Equal(t, viaShortcut, newStepFreeWalks(t, layout).listNodes('A', 'D'))
}

func TestStepFreeWalkDoesNotSnapPastSteps(t *testing.T) {
	layout := extracttest.Draw(20, "A--BC--D").AddWays("AB CD", footway).AddWays("BC", "highway=steps")
	assert.ErrorIs(t, newStepFreeWalks(t, layout).findError('A', 'D'), ErrNoStepFreeRoute)
}

func TestStepFreeWalkBetweenUnconnectedPathsIsNotConnected(t *testing.T) {
	layout := extracttest.Draw(600, "AB CD").AddWays("AB CD", footway)
	assert.ErrorIs(t, newStepFreeWalks(t, layout).findError('A', 'D'), ErrNotConnected)
}
