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

var compassDirections = []string{
	"north", "northeast", "east", "southeast", "south", "southwest", "west", "northwest",
}

// draftStep is a step before short ones are merged.
type draftStep struct {
	maneuver Maneuver
	// edge is the edge that the maneuver leads onto, and way the rules that give the step its name.
	edge       edgeID
	way        *profile.Way
	point      geo.Point
	meters     float32
	degrees    int
	exitNumber int
}

// listSteps returns the instructions for p. Their distances add up to the rounded length of p.
func (r *Router) listSteps(p path) []Step {
	drafts := r.style.mergeSteps(r.listDraftSteps(&p))
	steps := make([]Step, 0, len(drafts)+1)
	var travelledMeters float64
	for _, draft := range drafts {
		startMeters := math.Round(travelledMeters)
		travelledMeters += float64(draft.meters)
		steps = append(steps, Step{
			Maneuver:       draft.maneuver,
			Street:         draft.way.Name,
			DistanceMeters: int(math.Round(travelledMeters) - startMeters),
			Point:          draft.point,
			ExitNumber:     draft.exitNumber,
		})
	}
	steps[0].Heading = nameCompassDirection(r.streets.measureDepartureHeading(&p, drafts[0].edge))
	return append(steps, Step{
		Maneuver: Arrive,
		Street:   r.streets.way(p.edges[len(p.edges)-1]).Name,
		Point:    p.snaps[backward].point.Fixed().Point(),
	})
}

// listDraftSteps returns a step for the departure and for every junction that calls for one.
func (r *Router) listDraftSteps(p *path) []draftStep {
	streets, first := r.streets, p.edges[0]
	current := draftStep{maneuver: Depart, edge: first, way: streets.way(first), point: p.snaps[forward].point.Fixed().Point()}
	var drafts []draftStep
	if kind := current.way.Kind; kind.ChangesLevel() {
		drafts = append(drafts, current)
		current.maneuver = maneuverByKind[kind]
	}
	for index, edge := range p.edges {
		if index > 0 {
			previous := p.edges[index-1]
			if maneuver := r.chooseManeuver(&current, previous, edge); maneuver != noManeuver {
				drafts = append(drafts, current)
				current = draftStep{
					maneuver: maneuver, edge: edge, way: streets.way(edge),
					point: streets.edgePoint(edge, 0), degrees: streets.measureTurn(previous, edge),
				}
			} else if current.maneuver == Roundabout && streets.way(previous).Kind == profile.Roundabout {
				r.passRoundaboutJunction(&current, previous, edge)
			}
		}
		current.meters += streets.measureTravelledMeters(p, index)
	}
	return append(drafts, current)
}

// passRoundaboutJunction counts the exit at the end of from, and names step after the road taken.
func (r *Router) passRoundaboutJunction(step *draftStep, from, to edgeID) {
	step.way = r.streets.way(to)
	for _, exit := range r.streets.exitsAfter(from) {
		if r.streets.allowsEdge(exit) && r.streets.way(exit).Kind != profile.Roundabout {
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
	line, local := n.geometry(edge.segmentID()), newPlane(p.snaps[forward].point)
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
