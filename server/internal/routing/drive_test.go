package routing

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"ascent/internal/extract/extracttest"
)

func TestDriveObeysWayTags(t *testing.T) {
	for _, test := range []struct {
		tags     []string
		expected string
	}{
		{[]string{road}, viaShortcut},
		{[]string{road, oneway}, viaShortcut},
		{[]string{road, "oneway=-1"}, viaDetour},
		{[]string{road, "oneway=reversible"}, viaDetour},
		{[]string{road, "motor_vehicle:forward=no"}, viaDetour},
		{[]string{road, "access=no"}, viaDetour},
		{[]string{road, "access=no", "motorcar=yes"}, viaShortcut},
		{[]string{road, "access=yes", "vehicle=no"}, viaDetour},
		{[]string{road, "motor_vehicle=bus"}, viaDetour},
		{[]string{road, "access=private"}, viaDetour},
		{[]string{road, "access=destination"}, viaDetour},
		{[]string{road, "motor_vehicle:conditional=no @ (Su,PH 07:00-24:00)"}, viaDetour},
		{[]string{road, "motor_vehicle:conditional=no @ (learner)"}, viaShortcut},
		{[]string{road, "maxspeed=5"}, viaDetour},
		{[]string{"highway=service", "service=emergency_access"}, viaDetour},
		{[]string{"highway=construction"}, viaDetour},
		{[]string{footway}, viaDetour},
	} {
		t.Run(strings.Join(test.tags, " "), func(t *testing.T) {
			assert.Equal(t, test.expected, newDrives(t, drawShortcut(road, test.tags...)).listNodes('A', 'D'))
		})
	}
}

func TestDriveObeysImpliedOneways(t *testing.T) {
	for _, tags := range [][]string{{"highway=motorway"}, {road, "junction=roundabout"}} {
		assert.Equal(t, "DCFEBA", newDrives(t, drawShortcut(road, tags...)).listNodes('D', 'A'), tags)
	}
}

func TestDriveObeysBarriers(t *testing.T) {
	for _, test := range []struct {
		tags      []string
		isBlocked bool
	}{
		{[]string{"barrier=bollard"}, true},
		{[]string{"barrier=bollard", "motor_vehicle=yes"}, false},
		{[]string{"barrier=gate"}, false},
		{[]string{"barrier=gate", "access=no"}, true},
		{[]string{"barrier=gate", "locked=yes"}, true},
		{[]string{"barrier=toll_booth"}, false},
		{[]string{"access=no"}, true},
		{[]string{"highway=crossing", "access=no"}, false},
	} {
		t.Run(strings.Join(test.tags, " "), func(t *testing.T) {
			layout := extracttest.Draw(600, "A-B-C").AddWays("ABC", road).TagNode('B', test.tags...)
			assert.Equal(t, test.isBlocked, newDrives(t, layout).findError('A', 'C') != nil)
		})
	}
}

func TestDriveAvoidsPrivateGate(t *testing.T) {
	layout := drawShortcut(road, road).TagNode('M', "barrier=gate", "access=private")
	assert.Equal(t, viaDetour, newDrives(t, layout).listNodes('A', 'D'))
}

func TestDriveEntersPrivateRoadForItsDestination(t *testing.T) {
	assert.Equal(t, "ABM", newDrives(t, drawShortcut(road, road, "access=private")).listNodes('A', 'M'))
}

func TestDriveDurationFollowsSpeedLimit(t *testing.T) {
	measureSeconds := func(limit string) float64 {
		return newDrives(t, extracttest.Draw(500, "A-B").AddWays("AB", road, limit)).requireRoute('A', 'B').Seconds
	}
	assert.GreaterOrEqual(t, measureSeconds("maxspeed=30"), 120.0, "1 km at 30 km/h")
	assert.InEpsilon(t, measureSeconds("maxspeed=30")/2, measureSeconds("maxspeed=60"), 0.001)
}

func TestDriveReportsToll(t *testing.T) {
	assert.True(t, newDrives(t, drawShortcut(road, road, "toll=yes")).requireRoute('A', 'D').HasToll)
	assert.True(t, newDrives(t, drawShortcut(road, road).TagNode('M', "barrier=toll_booth")).requireRoute('A', 'D').HasToll)
}

func TestDriveReportsNoTollBesideTollRoad(t *testing.T) {
	assert.False(t, newDrives(t, drawShortcut(road, road, "toll=yes")).requireRoute('A', 'B').HasToll)
}

func TestDriveCirclesBlockToDestinationBehindIt(t *testing.T) {
	layout := extracttest.Draw(50, `
		A-1-2-B
		|     |
		D-----C`).AddWays("ABCDA", road, oneway)
	assert.Equal(t, "2BCDA1", newDrives(t, layout).listNodes('2', '1'))
}

func TestDriveDoesNotBridgeClippedPartOfWay(t *testing.T) {
	layout := extracttest.Draw(600, "AB CD").AddWays("ABXCD", road)
	assert.ErrorIs(t, newDrives(t, layout).findError('A', 'D'), ErrNotConnected)
}
