package routing

import (
	"math"

	"ascent/internal/geo"
	"ascent/internal/localized"
	"ascent/internal/routing/profile"
)

// Step is one instruction: a maneuver at a point, then DistanceMeters along Street.
type Step struct {
	Maneuver       Maneuver       `json:"maneuver"`
	Street         localized.Text `json:"street"`
	DistanceMeters int            `json:"distanceMeters"`
	geo.Point
	// Heading is the compass direction of a Depart step.
	Heading string `json:"heading,omitempty"`
	// ExitNumber is the exit to take in a Roundabout step, counted from 1.
	ExitNumber int `json:"exitNumber,omitempty"`
}

// typicalDraftCount only sizes a buffer, which stays on the stack because the size is constant.
const typicalDraftCount = 256

var compassDirections = []string{
	"north", "northeast", "east", "southeast", "south", "southwest", "west", "northwest",
}

// draftStep is a step before short ones are merged.
type draftStep struct {
	maneuver Maneuver
	// edge is the edge that the maneuver leads onto, and way the rules that give the step its name.
	edge       edgeID
	way        *profile.Way
	point      geo.FixedPoint
	meters     float32
	degrees    int
	exitNumber int
}

// listSteps returns the instructions for p. Their distances add up to the rounded length of p.
func (n *network) listSteps(p path, style stepStyle) []Step {
	drafts := style.mergeSteps(n.appendDraftSteps(make([]draftStep, 0, typicalDraftCount), &p))
	steps := make([]Step, 0, len(drafts)+1)
	var travelledMeters float64
	for _, draft := range drafts {
		startMeters := math.Round(travelledMeters)
		travelledMeters += float64(draft.meters)
		steps = append(steps, Step{
			Maneuver:       draft.maneuver,
			Street:         draft.way.Name,
			DistanceMeters: int(math.Round(travelledMeters) - startMeters),
			Point:          draft.point.Point(),
			ExitNumber:     draft.exitNumber,
		})
	}
	steps[0].Heading = nameCompassDirection(n.measureDepartureHeading(&p, drafts[0].edge))
	return append(steps, Step{
		Maneuver: Arrive,
		Street:   n.way(p.edges[len(p.edges)-1]).Name,
		Point:    p.snaps[backward].point.Point(),
	})
}

// appendDraftSteps appends a step for the departure and for every junction that calls for one.
func (n *network) appendDraftSteps(drafts []draftStep, p *path) []draftStep {
	first := p.edges[0]
	current := draftStep{maneuver: Depart, edge: first, way: n.way(first), point: p.snaps[forward].point}
	if kind := current.way.Kind; kind.ChangesLevel() {
		drafts = append(drafts, current)
		current.maneuver = maneuverByKind[kind]
	}
	current.meters = n.measureTravelledMeters(p, 0)

	for index := 1; index < len(p.edges); index++ {
		from, to := p.edges[index-1], p.edges[index]
		if maneuver := n.chooseManeuver(&current, from, to); maneuver != noManeuver {
			drafts = append(drafts, current)
			current = draftStep{maneuver: maneuver, edge: to, way: n.way(to), point: n.startPoint(to), degrees: n.measureTurn(from, to)}
		} else if current.maneuver == Roundabout && n.way(from).Kind == profile.Roundabout {
			n.passRoundaboutJunction(&current, from, to)
		}
		current.meters += n.measureTravelledMeters(p, index)
	}
	return append(drafts, current)
}

// passRoundaboutJunction counts the exit at the end of from, and names step after the road taken.
func (n *network) passRoundaboutJunction(step *draftStep, from, to edgeID) {
	step.way = n.way(to)
	for _, exit := range n.exitsAfter(from) {
		if n.allowsEdge(exit) && n.way(exit).Kind != profile.Roundabout {
			step.exitNumber++
		}
		if exit == to && step.way.Kind != profile.Roundabout {
			return
		}
	}
}

// measureDepartureHeading returns the heading of p on edge, where its first step begins.
func (n *network) measureDepartureHeading(p *path, edge edgeID) int {
	if edge != p.edges[0] {
		return n.startHeading(edge)
	}
	line, local := n.geometry(edge.segmentID()), newPlane(p.snaps[forward].point.Point())
	_, pieceIndex := local.measureDistance(line)
	heading := measurePieceHeading(line, pieceIndex)
	if edge.isReversed() {
		return (heading + halfCircle) % fullCircle
	}
	return heading
}

func nameCompassDirection(heading int) string {
	sectorDegrees := fullCircle / len(compassDirections)
	return compassDirections[(heading+sectorDegrees/2)%fullCircle/sectorDegrees]
}
