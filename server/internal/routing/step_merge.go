package routing

import (
	"math"

	"ascent/internal/routing/profile"
)

// stepStyle holds the lengths, in metres, below which a step of one mode of travel is noise.
type stepStyle struct {
	// minEndMeters applies to the first and the last step.
	minEndMeters float32
	// minTurnMeters applies between two turns, which then read as one.
	minTurnMeters float32
	// minStreetMeters applies to a street that is passed without turning onto it.
	minStreetMeters float32
	// uTurnDegrees is the angle from which two combined turns are a U-turn.
	uTurnDegrees int
}

var (
	driveStepStyle = stepStyle{minEndMeters: 5, minTurnMeters: 25, minStreetMeters: 200, uTurnDegrees: 150}
	walkStepStyle  = stepStyle{minEndMeters: 10, minTurnMeters: 15, minStreetMeters: 60, uTurnDegrees: math.MaxInt}
)

// mergeSteps removes the steps that would not help a traveller. It reuses the memory of drafts.
func (s stepStyle) mergeSteps(drafts []draftStep) []draftStep {
	merged := drafts[:1]
	for _, draft := range drafts[1:] {
		merged = append(merged, draft)
		for len(merged) > 1 && s.absorbStep(&merged[len(merged)-2], &merged[len(merged)-1]) {
			merged = merged[:len(merged)-1]
		}
	}
	if last := len(merged) - 1; last > 0 && merged[last].meters < s.minEndMeters && merged[last].isDirection() {
		merged[last-1].meters += merged[last].meters
		merged = merged[:last]
	}
	return merged
}

// absorbStep makes step cover next as well, if the two read better as one.
func (s stepStyle) absorbStep(step, next *draftStep) bool {
	switch {
	case step.maneuver == next.maneuver && step.maneuver.changesLevel():
		// Consecutive flights are one staircase.
	case step.isDirection() && step.meters < s.minTurnMeters && next.maneuver.changesLevel():
		step.maneuver, step.way = next.maneuver, next.way
	case step.maneuver == Depart && step.meters < s.minEndMeters && next.isDirection():
		step.edge, step.way = next.edge, next.way
	case s.areOneTurn(step, next):
		step.degrees += next.degrees
		step.maneuver, step.way = s.classifyCombinedTurn(step.degrees), next.way
	case next.maneuver != Straight || step.maneuver.changesLevel():
		return false
	case s.leadsOntoStreet(step):
		step.way = next.way
	case next.isNamed() && next.way.Name.En != step.way.Name.En && next.meters >= s.minStreetMeters:
		return false
	}
	step.meters += next.meters
	return true
}

// areOneTurn reports whether two turns are so close that the traveller sees one junction.
func (s stepStyle) areOneTurn(step, next *draftStep) bool {
	return step.isDirection() && next.maneuver.isTurn() && step.meters < s.minTurnMeters
}

func (s stepStyle) classifyCombinedTurn(degrees int) Maneuver {
	if abs(degrees) >= s.uTurnDegrees {
		return UTurn
	}
	return classifyTurn(degrees)
}

// leadsOntoStreet reports whether step is only the approach to the street after it, and so should
// bear that street's name.
func (s stepStyle) leadsOntoStreet(step *draftStep) bool {
	if step.isNamed() {
		return step.meters < s.minTurnMeters
	}
	return step.way.Kind == profile.SlipRoad || step.meters < s.minStreetMeters
}

func (d *draftStep) isNamed() bool {
	return d.way.Name.En != ""
}

// isDirection reports whether the step does no more than choose a direction at a junction.
func (d *draftStep) isDirection() bool {
	return d.maneuver == Straight || d.maneuver == KeepLeft || d.maneuver == KeepRight || d.maneuver.isTurn()
}
