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
	// clearForkDegrees is how much straighter than its rival a branch must be to need no instruction.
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

// chooseManeuver returns the instruction for going from one edge to the next during the step
// current, or noManeuver when the traveller needs none.
func (r *Router) chooseManeuver(current *draftStep, from, to edgeID) Maneuver {
	fromKind, toKind := r.streets.way(from).Kind, r.streets.way(to).Kind
	switch {
	case r.streets.junctions[r.streets.endJunction(from)].IsLift:
		return Lift
	case toKind.ChangesLevel():
		return maneuverByKind[toKind]
	case current.maneuver.changesLevel():
		return classifyTurn(r.streets.measureTurn(from, to))
	case toKind == profile.Roundabout && fromKind != profile.Roundabout:
		return Roundabout
	case fromKind == profile.Roundabout && (toKind == profile.Roundabout || current.maneuver == Roundabout):
		return noManeuver
	case to == from.reverse():
		return UTurn
	}
	if maneuver := r.chooseTurn(from, to); maneuver != Straight {
		return maneuver
	}
	if name := r.streets.way(to).Name.En; name != "" && name != current.way.Name.En {
		return Straight
	}
	return noManeuver
}

// chooseTurn returns Straight when a traveller who is told nothing would go from one edge to the next.
func (r *Router) chooseTurn(from, to edgeID) Maneuver {
	if len(r.streets.exitsAfter(from)) < minIntersectionExitCount {
		return Straight
	}
	degrees := r.streets.measureTurn(from, to)
	fromWay, toWay := r.streets.way(from), r.streets.way(to)
	rival, hasRival := r.findRival(from, to)
	if !hasRival {
		if fromWay.Name.En == toWay.Name.En || abs(degrees) < turnDegrees {
			return Straight
		}
		return classifyTurn(degrees)
	}

	rivalDegrees := r.streets.measureTurn(from, rival)
	staysOnStreet := continuesStreet(fromWay, toWay) && !continuesStreet(fromWay, r.streets.way(rival))
	isClearlyStraightest := abs(degrees)+clearForkDegrees <= abs(rivalDegrees)
	switch {
	case abs(degrees) >= turnDegrees:
		return classifyTurn(degrees)
	case staysOnStreet || isClearlyStraightest:
		return Straight
	case abs(degrees) >= slightTurnDegrees:
		return classifyTurn(degrees)
	default:
		return chooseSide(degrees-rivalDegrees, KeepLeft, KeepRight)
	}
}

// findRival returns the straightest exit other than to that a traveller might take by mistake.
// Nobody mistakes a driveway for the street.
func (r *Router) findRival(from, to edgeID) (rival edgeID, found bool) {
	leastDegrees := halfCircle
	isOnServiceRoad := r.streets.way(to).Kind == profile.ServiceRoad
	for _, exit := range r.streets.exitsAfter(from) {
		if exit == to || exit == from.reverse() {
			continue
		}
		degrees := abs(r.streets.measureTurn(from, exit))
		if degrees < leastDegrees && r.streets.allowsEdge(exit) &&
			(isOnServiceRoad || r.streets.way(exit).Kind != profile.ServiceRoad) {
			rival, leastDegrees, found = exit, degrees, true
		}
	}
	return rival, found
}

func continuesStreet(from, to *profile.Way) bool {
	return from.Name.En != "" && from.Name.En == to.Name.En && from.Kind == to.Kind
}
