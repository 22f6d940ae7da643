package routing

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"ascent/internal/extract/extracttest"
	"ascent/internal/localized"
)

// describeSteps returns "maneuver street" for each step of a trip before its arrival.
func (s routeFinder) describeSteps(from, to rune) []string {
	s.t.Helper()
	steps := s.requireRoute(from, to).Steps
	var descriptions []string
	for _, step := range steps[:len(steps)-1] {
		descriptions = append(descriptions, strings.TrimSpace(fmt.Sprint(step.Maneuver, " ", step.Street.En)))
	}
	return descriptions
}

func TestStepsHoldManeuverStreetDistanceAndPoint(t *testing.T) {
	layout := extracttest.Draw(100, `
		A-B-C
		  D`).AddWays("ABC", road, "name=佐敦道 Jordan Road").AddWays("BD", road, "name:en=Canton Road", "name:zh=廣東道")
	jordan, canton := localized.Text{En: "Jordan Road", Zh: "佐敦道"}, localized.Text{En: "Canton Road", Zh: "廣東道"}

	assert.Equal(t, []Step{
		{Maneuver: Depart, Street: jordan, DistanceMeters: 200, Point: layout.Point('A'), Heading: "east"},
		{Maneuver: Right, Street: canton, DistanceMeters: 100, Point: layout.Point('B')},
		{Maneuver: Arrive, Street: canton, Point: layout.Point('D')},
	}, newDrives(t, layout).requireRoute('A', 'D').Steps)
}

func TestDepartureHeadingFollowsDirectionOfTravel(t *testing.T) {
	drives := newDrives(t, extracttest.Draw(100, "A\n B").AddWays("AB", road))
	assert.Equal(t, "southeast", drives.requireRoute('A', 'B').Steps[0].Heading)
	assert.Equal(t, "northwest", drives.requireRoute('B', 'A').Steps[0].Heading)
}

func TestTurnsAreNamedByAngle(t *testing.T) {
	drives := newDrives(t, extracttest.Draw(100, `
		    C D
		E

		A---B---F

		G
		    H I`).AddWays("AB BC BD BE BF BG BH BI", road))
	for node, expected := range map[rune]Maneuver{
		'C': Left, 'D': Left, 'E': SharpLeft, 'F': Arrive, 'G': SharpRight, 'H': Right, 'I': Right,
	} {
		assert.Equal(t, expected, drives.requireRoute('A', node).Steps[1].Maneuver, string(node))
	}
}

func TestForkSaysWhichSideToKeep(t *testing.T) {
	drives := newDrives(t, extracttest.Draw(100, `
		          C
		A---B
		          D`).AddWays("AB BC BD", road))
	assert.Equal(t, []string{"depart", "keep_left"}, drives.describeSteps('A', 'C'))
	assert.Equal(t, []string{"depart", "keep_right"}, drives.describeSteps('A', 'D'))
}

func drawMotorwayExit() *extracttest.Map {
	return extracttest.Draw(100, `
		          D----E
		A---B----------C`).
		AddWays("AB BC", "highway=motorway", "name=Highway").
		AddWays("BD", "highway=motorway_link", oneway).AddWays("DE", road, "name=Harbour Road")
}

func TestPassingAnExitNeedsNoStep(t *testing.T) {
	assert.Equal(t, []string{"depart Highway"}, newDrives(t, drawMotorwayExit()).describeSteps('A', 'C'))
}

func TestSlipRoadBearsNameOfStreetThatItLeadsTo(t *testing.T) {
	assert.Equal(t, []string{"depart Highway", "keep_left Harbour Road"}, newDrives(t, drawMotorwayExit()).describeSteps('A', 'E'))
}

func TestNewNameIsAnnouncedOnlyForLongStreet(t *testing.T) {
	layout := extracttest.Draw(50, "A----BC----D----E").
		AddWays("AB CD", road, "name=First").AddWays("BC", road, "name=Bridge").AddWays("DE", road, "name=Second")
	assert.Equal(t, []string{"depart First", "straight Second"}, newDrives(t, layout).describeSteps('A', 'E'))
}

func TestRoundaboutCountsExitsAndNotEntries(t *testing.T) {
	layout := extracttest.Draw(30, `
		  F G
		  C D
		A-B   E-H
		   I`).
		AddWays("BCDEIB", road, "junction=roundabout").AddWays("AB CF", road).
		AddWays("GD", road, oneway).AddWays("EH", road, "name=East Road")
	drives := newDrives(t, layout)
	assert.Equal(t, []string{"depart", "roundabout East Road"}, drives.describeSteps('A', 'H'))
	assert.Equal(t, 2, drives.requireRoute('A', 'H').Steps[1].ExitNumber)
}

func TestPathThatEndsAtStreetTurnsOntoIt(t *testing.T) {
	layout := extracttest.Draw(50, `
		A-B-C
		  D`).AddWays("ABC", road, "name=Austin Road").AddWays("BD", footway)
	assert.Equal(t, []string{"depart", "left Austin Road"}, newWalks(t, layout).describeSteps('D', 'A'))
}

func TestTwoTurnsAcrossMedianAreOneUTurn(t *testing.T) {
	layout := extracttest.Draw(15, `
		A----B--C
		D----E--F`).AddWays("ABC FED", road, oneway, "name=Main").AddWays("BE", road)
	assert.Equal(t, []string{"depart Main", "u_turn Main"}, newDrives(t, layout).describeSteps('A', 'D'))
}

func TestBendWithoutChoiceNeedsNoStep(t *testing.T) {
	assert.Equal(t, []string{"depart"}, newWalks(t, extracttest.Draw(50, "AB\n C").AddWays("AB BC", footway)).describeSteps('A', 'C'))
}

func TestShortJogOnFootNeedsNoStep(t *testing.T) {
	layout := extracttest.Draw(8, `
		A-----B--X
		   Y--C-----D`).AddWays("ABX BC YCD", footway)
	assert.Equal(t, []string{"depart"}, newWalks(t, layout).describeSteps('A', 'D'))
}

func TestFlightsWithLandingAreOneStaircase(t *testing.T) {
	layout := extracttest.Draw(5, "A-----B-CD-E-----F").AddWays("AB CD EF", footway).AddWays("BC DE", "highway=steps")
	assert.Equal(t, []string{"depart", "stairs", "straight"}, newWalks(t, layout).describeSteps('A', 'F'))
}

func TestWalkThatStartsOnStairsSaysSo(t *testing.T) {
	layout := extracttest.Draw(10, "A-B--C").AddWays("AB", "highway=steps").AddWays("BC", footway)
	assert.Equal(t, []string{"depart", "stairs", "straight"}, newWalks(t, layout).describeSteps('A', 'C'))
}

func TestEscalatorAndLiftHaveSteps(t *testing.T) {
	layout := extracttest.Draw(10, "A--B-C--D--E").
		AddWays("AB CDE", footway).AddWays("BC", "highway=steps", "conveying=forward").TagNode('D', "highway=elevator")
	assert.Equal(t, []string{"depart", "escalator", "straight", "lift"}, newWalks(t, layout).describeSteps('A', 'E'))
}

func TestSidewalkBearsNameOfParallelStreet(t *testing.T) {
	layout := extracttest.Draw(10, `
		C---------D
		A---------B`).AddWays("AB", footway, "footway=sidewalk").AddWays("CD", road, "name=Austin Road")
	assert.Equal(t, []string{"depart Austin Road"}, newWalks(t, layout).describeSteps('A', 'B'))
}
