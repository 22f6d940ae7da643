package routing

import "ascent/internal/routing/profile"

// Maneuver is what the traveller does at the start of a step.
type Maneuver string

// The maneuvers, as the API names them.
const (
	noManeuver  Maneuver = ""
	Depart      Maneuver = "depart"
	Straight    Maneuver = "straight"
	SlightLeft  Maneuver = "slight_left"
	Left        Maneuver = "left"
	SharpLeft   Maneuver = "sharp_left"
	SlightRight Maneuver = "slight_right"
	Right       Maneuver = "right"
	SharpRight  Maneuver = "sharp_right"
	UTurn       Maneuver = "u_turn"
	KeepLeft    Maneuver = "keep_left"
	KeepRight   Maneuver = "keep_right"
	Roundabout  Maneuver = "roundabout"
	Stairs      Maneuver = "stairs"
	Escalator   Maneuver = "escalator"
	Lift        Maneuver = "lift"
	Arrive      Maneuver = "arrive"
)

// The least degrees of each kind of turn.
const (
	slightTurnDegrees = 35
	turnDegrees       = 55
	sharpTurnDegrees  = 135
	// clearForkDegrees is how much straighter than the alternative a branch must be to need no instruction.
	clearForkDegrees = 20
)

var maneuverByKind = map[profile.Kind]Maneuver{profile.Stairs: Stairs, profile.Escalator: Escalator, profile.Lift: Lift}

func (m Maneuver) changesLevel() bool {
	return m == Stairs || m == Escalator || m == Lift
}

func (m Maneuver) isTurn() bool {
	switch m {
	case SlightLeft, Left, SharpLeft, SlightRight, Right, SharpRight:
		return true
	default:
		return false
	}
}

func chooseSide(degrees int, left, right Maneuver) Maneuver {
	if degrees < 0 {
		return left
	}
	return right
}

func classifyTurn(degrees int) Maneuver {
	switch size := abs(degrees); {
	case size < slightTurnDegrees:
		return Straight
	case size < turnDegrees:
		return chooseSide(degrees, SlightLeft, SlightRight)
	case size < sharpTurnDegrees:
		return chooseSide(degrees, Left, Right)
	default:
		return chooseSide(degrees, SharpLeft, SharpRight)
	}
}
