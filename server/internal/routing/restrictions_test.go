package routing

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"ascent/internal/extract/extracttest"
)

// drawBlock returns a map where the way from A to E is ABE, or ABCFE around the block.
func drawBlock() *extracttest.Map {
	return extracttest.Draw(50, `
		A-B-C
		  | |
		  E-F`).AddWays("AB BC BE CFE", road)
}

func TestRestrictionWithViaNode(t *testing.T) {
	for _, test := range []struct {
		members  string
		tags     []string
		expected string
	}{
		{"AB B BE", []string{"restriction=no_right_turn"}, "ABCFE"},
		{"AB B BC", []string{"restriction=only_straight_on"}, "ABCFE"},
		{"AB B BE", []string{"restriction:motorcar=no_right_turn"}, "ABCFE"},
		{"AB B BE", []string{"restriction=no_right_turn", "except=bus"}, "ABCFE"},
		{"AB B BE", []string{"restriction:conditional=no_right_turn @ (Mo-Fr 07:00-10:00)"}, "ABCFE"},
		{"AB B BE", []string{"restriction:conditional=no_right_turn @ (length>7)"}, "ABE"},
		{"AB B BE", []string{"restriction=no_right_turn", "except=bus; motorcar"}, "ABE"},
		{"AB B BE", []string{"restriction:hgv=no_right_turn"}, "ABE"},
		{"BC B BE", []string{"restriction=no_left_turn"}, "ABE"},
		{"AB B CFE", []string{"restriction=only_straight_on"}, "ABE"},
	} {
		t.Run(test.members+" "+strings.Join(test.tags, " "), func(t *testing.T) {
			layout := drawBlock().AddRestriction(test.members, test.tags...)
			assert.Equal(t, test.expected, newDrives(t, layout).listNodes('A', 'E'))
		})
	}
}

// drawDualCarriageway returns two one-way roads that BME joins near the start and CF farther on.
func drawDualCarriageway() *extracttest.Map {
	return extracttest.Draw(50, `
		  G
		A-B-C
		  M |
		D-E-F`).AddWays("AB BC CF FE ED GB BM ME", road, oneway)
}

func TestRestrictionWithViaWays(t *testing.T) {
	for _, members := range []string{"AB BM ME ED", "AB ME BM ED"} {
		layout := drawDualCarriageway().AddRestriction(members, "restriction=no_u_turn")
		assert.Equal(t, "ABCFED", newDrives(t, layout).listNodes('A', 'D'), members)
	}
}

func TestViaWayStaysOpenToOtherTraffic(t *testing.T) {
	layout := drawDualCarriageway().AddRestriction("AB BM ME ED", "restriction=no_u_turn")
	assert.Equal(t, "GBMED", newDrives(t, layout).listNodes('G', 'D'))
}

func TestViaWayStaysOpenAsDestination(t *testing.T) {
	layout := drawDualCarriageway().AddRestriction("AB BM ME ED", "restriction=no_u_turn")
	assert.Equal(t, "ABM", newDrives(t, layout).listNodes('A', 'M'))
}

func TestMandatoryTurnWithViaWay(t *testing.T) {
	layout := drawDualCarriageway().AddRestriction("AB BC CF", "restriction=only_right_turn")
	assert.Equal(t, "ABCFED", newDrives(t, layout).listNodes('A', 'D'))
}

func TestMandatoryTurnOntoClosedRoadLeavesNoExit(t *testing.T) {
	layout := extracttest.Draw(600, `
		ABC
		 D`).AddWays("AB BD", road).AddWays("BC", road, "access=no").AddRestriction("AB B BC", "restriction=only_straight_on")
	assert.ErrorIs(t, newDrives(t, layout).findError('A', 'D'), ErrNotConnected)
}

func TestNoUTurnOnOneWayDoesNotBanContinuing(t *testing.T) {
	layout := extracttest.Draw(600, `
		ABC
		 D`).AddWays("ABC BD", road).AddRestriction("ABC B ABC", "restriction=no_u_turn")
	assert.Equal(t, "ABC", newDrives(t, layout).listNodes('A', 'C'))
}

func TestDriveMakesUTurnWhenNothingElseIsLegal(t *testing.T) {
	layout := extracttest.Draw(50, `
		A-B-C
		  E`).AddWays("AB BC BE", road).AddRestriction("AB B BE", "restriction=no_right_turn")
	assert.Equal(t, "ABCBE", newDrives(t, layout).listNodes('A', 'E'))
}
