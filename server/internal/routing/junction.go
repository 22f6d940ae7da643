package routing

import "ascent/internal/routing/profile"

// chooseManeuver returns the instruction for going from one edge to the next during the step
// current, or noManeuver when the traveller needs none.
func (n *network) chooseManeuver(current *draftStep, from, to edgeID) Maneuver {
	maneuver := Straight
	if n.segment(from).continuations[from&1] != to {
		maneuver = n.classifyJunction(from, to)
	}
	switch toWay := n.way(to); {
	case maneuver.changesLevel():
		return maneuver
	case current.maneuver.changesLevel():
		return classifyTurn(n.measureTurn(from, to))
	case current.maneuver == Roundabout && n.way(from).Kind == profile.Roundabout:
		return noManeuver
	case maneuver == Straight && (toWay.Name.En == "" || toWay.Name.En == current.way.Name.En):
		return noManeuver
	default:
		return maneuver
	}
}

// classifyJunction returns the maneuver between two consecutive edges, whatever came before them.
func (n *network) classifyJunction(from, to edgeID) Maneuver {
	switch toKind := n.way(to).Kind; {
	case n.junctions[n.endJunction(from)].IsLift:
		return Lift
	case toKind.ChangesLevel():
		return maneuverByKind[toKind]
	case toKind == profile.Roundabout && n.way(from).Kind == profile.Roundabout:
		return Straight
	case toKind == profile.Roundabout:
		return Roundabout
	case to == from.reverse():
		return UTurn
	default:
		return n.chooseTurn(from, to)
	}
}

// findContinuations fills in the continuations of every segment.
func (n *network) findContinuations() {
	for edge := range edgeID(n.edgeCount()) {
		exit, found := n.findAlternativeExit(edge, edge.reverse())
		if !found || n.classifyJunction(edge, exit) != Straight {
			exit = noEdge
		}
		n.segment(edge).continuations[edge&1] = exit
	}
}

// chooseTurn returns Straight when a traveller who is told nothing would go from one edge to the next.
func (n *network) chooseTurn(from, to edgeID) Maneuver {
	if len(n.exitsAfter(from)) < minIntersectionExitCount {
		return Straight
	}
	degrees := n.measureTurn(from, to)
	fromWay, toWay := n.way(from), n.way(to)
	alternative, hasAlternative := n.findAlternativeExit(from, to)
	if !hasAlternative {
		if fromWay.Name.En == toWay.Name.En || abs(degrees) < turnDegrees {
			return Straight
		}
		return classifyTurn(degrees)
	}

	alternativeDegrees := n.measureTurn(from, alternative)
	staysOnStreet := continuesStreet(fromWay, toWay) && !continuesStreet(fromWay, n.way(alternative))
	isClearlyStraightest := abs(degrees)+clearForkDegrees <= abs(alternativeDegrees)
	switch {
	case abs(degrees) >= turnDegrees:
		return classifyTurn(degrees)
	case staysOnStreet || isClearlyStraightest:
		return Straight
	case abs(degrees) >= slightTurnDegrees:
		return classifyTurn(degrees)
	default:
		return chooseSide(degrees-alternativeDegrees, KeepLeft, KeepRight)
	}
}

// findAlternativeExit returns the straightest exit other than to that a traveller might take by mistake.
// Nobody mistakes a driveway for the street.
func (n *network) findAlternativeExit(from, to edgeID) (alternative edgeID, found bool) {
	leastDegrees := halfCircle
	isOnServiceRoad := n.way(to).Kind == profile.ServiceRoad
	for _, exit := range n.exitsAfter(from) {
		if exit == to || exit == from.reverse() {
			continue
		}
		degrees := abs(n.measureTurn(from, exit))
		if degrees < leastDegrees && n.allowsEdge(exit) &&
			(isOnServiceRoad || n.way(exit).Kind != profile.ServiceRoad) {
			alternative, leastDegrees, found = exit, degrees, true
		}
	}
	return alternative, found
}

func continuesStreet(from, to *profile.Way) bool {
	return from.Name.En != "" && from.Name.En == to.Name.En && from.Kind == to.Kind
}
