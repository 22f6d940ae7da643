package profile

import (
	"slices"

	"github.com/paulmach/osm"

	"ascent/internal/extract"
)

// Walk is the profile of a pedestrian.
var Walk = Profile{ReadWay: readWalkWay, ReadNode: readWalkNode}

// WalkSecondsPerMeter is the pace on level ground: 4.8 km/h.
const WalkSecondsPerMeter = 0.75

const (
	// stairsSecondsPerMeter is for a metre on the map, which hides the climb.
	stairsSecondsPerMeter = 1.5
	liftDelaySeconds      = 30

	// noSidewalkCostFactor applies to a main road that is mapped as having no pavement.
	noSidewalkCostFactor = 1.3
	// restrictedWalkCostFactor keeps a walk out of private grounds unless it starts or ends there.
	restrictedWalkCostFactor = 10
)

// pathClass holds the defaults of one highway value.
type pathClass struct {
	kind       Kind
	costFactor float32
	isMainRoad bool
	// needsPermission marks a class that is open only where a foot tag says so.
	needsPermission bool
}

var pathClasses = map[string]pathClass{
	"footway":        {kind: Footway, costFactor: 1},
	"pedestrian":     {kind: Footway, costFactor: 1},
	"corridor":       {kind: Footway, costFactor: 1},
	"platform":       {kind: Footway, costFactor: 1},
	"path":           {kind: Footway, costFactor: 1.1},
	"track":          {kind: Footway, costFactor: 1.1},
	"cycleway":       {kind: Footway, costFactor: 1.1, needsPermission: true},
	"bridleway":      {kind: Footway, costFactor: 1.1, needsPermission: true},
	"steps":          {kind: Stairs, costFactor: 1},
	"elevator":       {kind: Lift, costFactor: 1},
	"living_street":  {costFactor: 1},
	"residential":    {costFactor: 1.05},
	"unclassified":   {costFactor: 1.05},
	"road":           {costFactor: 1.05},
	"service":        {costFactor: 1.1},
	"tertiary":       {costFactor: 1.05, isMainRoad: true},
	"tertiary_link":  {costFactor: 1.1, isMainRoad: true},
	"secondary":      {costFactor: 1.05, isMainRoad: true},
	"secondary_link": {costFactor: 1.1, isMainRoad: true},
	"primary":        {costFactor: 1.1, isMainRoad: true},
	"primary_link":   {costFactor: 1.2, isMainRoad: true},
	"trunk":          {costFactor: 1.3, isMainRoad: true},
	"trunk_link":     {costFactor: 1.3, isMainRoad: true},
}

var (
	footAccessKeys = []string{"foot", "access"}
	// footBlockingBarriers stop a pedestrian unless their access tags admit one.
	footBlockingBarriers = []string{"wall", "fence", "retaining_wall", "hedge", "guard_rail"}
	// climbingScales are the sac_scale values that need the hands.
	climbingScales = []string{
		"demanding_mountain_hiking", "alpine_hiking", "demanding_alpine_hiking", "difficult_alpine_hiking",
	}
)

func readWalkWay(tags osm.Tags) (Way, bool) {
	class, isPath := pathClasses[tags.Find("highway")]
	if !isPath {
		return Way{}, false
	}
	level := readAccess(tags, footAccessKeys)
	if level == accessDenied || isUnsafeOnFoot(tags, class) ||
		(class.needsPermission && readAccess(tags, []string{"foot"}) == accessUnspecified) {
		return Way{}, false
	}
	way := Way{
		Name:            extract.ReadName(tags),
		SecondsPerMeter: WalkSecondsPerMeter,
		CostFactor:      class.costFactor,
		Kind:            readWalkKind(tags, class),
		IsRestricted:    level == accessRestricted,
		IsUnderground:   isUnderground(tags),
	}
	if way.Kind == Stairs {
		way.SecondsPerMeter = stairsSecondsPerMeter
	}
	if class.isMainRoad && tags.Find("sidewalk") == "no" {
		way.CostFactor *= noSidewalkCostFactor
	}
	if way.IsRestricted {
		way.CostFactor *= restrictedWalkCostFactor
	}
	way.AllowsForward, way.AllowsBackward = readWalkDirections(tags)
	return way, true
}

func isUnsafeOnFoot(tags osm.Tags, class pathClass) bool {
	isRoadTunnel := class.kind == Street && isTunnel(tags)
	return isRoadTunnel || tags.Find("motorroad") == "yes" || slices.Contains(climbingScales, tags.Find("sac_scale"))
}

func readWalkKind(tags osm.Tags, class pathClass) Kind {
	switch conveying := tags.Find("conveying"); {
	case class.kind == Stairs && conveying != "" && conveying != "no":
		return Escalator
	case class.kind == Footway && tags.Find("footway") == "sidewalk":
		return Sidewalk
	default:
		return class.kind
	}
}

func readWalkDirections(tags osm.Tags) (allowsForward, allowsBackward bool) {
	// conveying=yes says that a way moves, and not in which direction.
	if conveying := tags.Find("conveying"); conveying == "forward" || conveying == "backward" {
		return readDirections(conveying)
	}
	return readDirections(tags.Find("oneway:foot"))
}

func readWalkNode(tags osm.Tags) Node {
	barrier, highway := tags.Find("barrier"), tags.Find("highway")

	node := readBarrier(tags, footAccessKeys, slices.Contains(footBlockingBarriers, barrier))
	node.HasSteps = highway == "steps" || barrier == "stile"
	if highway == "elevator" {
		node.IsLift = true
		node.DelaySeconds = liftDelaySeconds
	}
	return node
}
