package profile

import (
	"cmp"
	"slices"

	"github.com/paulmach/osm"

	"ascent/internal/extract"
)

// Drive is the profile of a private car.
var Drive = Profile{ReadWay: readDriveWay, ReadNode: readDriveNode}

const (
	secondsPerHour     = 3600
	metersPerKilometer = 1000

	signalDelaySeconds = 8
	// signalPenaltySeconds stands for the queue at a signal, which a free-flow time leaves out.
	signalPenaltySeconds = 8
	gateDelaySeconds     = 15
	gatePenaltySeconds   = 60
	restrictedCostFactor = 3
)

// roadClass holds the defaults of one highway value. Speeds are in km/h.
type roadClass struct {
	// speed applies where no limit is mapped.
	speed float32
	// limitShare is the share of a mapped limit that free-flowing traffic averages.
	limitShare float32
	// costFactor draws through traffic off minor roads and onto the slip roads of main ones.
	costFactor   float32
	kind         Kind
	isExpressway bool
}

var roadClasses = map[string]roadClass{
	"motorway":       {speed: 80, limitShare: 0.95, costFactor: 1, isExpressway: true},
	"motorway_link":  {speed: 50, limitShare: 0.9, costFactor: 0.8, isExpressway: true, kind: SlipRoad},
	"trunk":          {speed: 50, limitShare: 0.95, costFactor: 1, isExpressway: true},
	"trunk_link":     {speed: 45, limitShare: 0.9, costFactor: 0.8, isExpressway: true, kind: SlipRoad},
	"primary":        {speed: 45, limitShare: 0.9, costFactor: 1.15},
	"primary_link":   {speed: 40, limitShare: 0.8, costFactor: 0.8, kind: SlipRoad},
	"secondary":      {speed: 42, limitShare: 0.85, costFactor: 1.25},
	"secondary_link": {speed: 35, limitShare: 0.7, costFactor: 1.25, kind: SlipRoad},
	"tertiary":       {speed: 35, limitShare: 0.7, costFactor: 1.3},
	"tertiary_link":  {speed: 30, limitShare: 0.6, costFactor: 1.3, kind: SlipRoad},
	"unclassified":   {speed: 30, limitShare: 0.6, costFactor: 1.4},
	"residential":    {speed: 25, limitShare: 0.6, costFactor: 1.4},
	"road":           {speed: 20, limitShare: 0.6, costFactor: 1.4},
	"living_street":  {speed: 10, limitShare: 0.6, costFactor: 1.5},
	"service":        {speed: 15, limitShare: 0.6, costFactor: 1.5, kind: ServiceRoad},
}

var (
	carAccessKeys         = []string{"motorcar", "motor_vehicle", "vehicle", "access"}
	carForwardAccessKeys  = []string{"motorcar:forward", "motor_vehicle:forward", "vehicle:forward"}
	carBackwardAccessKeys = []string{"motorcar:backward", "motor_vehicle:backward", "vehicle:backward"}
	carOnewayKeys         = []string{"oneway:motorcar", "oneway:motor_vehicle", "oneway"}
	carConditionalKeys    = []string{
		"motorcar:conditional", "motor_vehicle:conditional", "vehicle:conditional", "access:conditional",
	}

	// Every other barrier stops a car unless its access tags admit one.
	carGates        = []string{"gate", "lift_gate", "swing_gate", "sliding_gate", "border_control", "checkpoint"}
	carOpenBarriers = []string{"no", "entrance", "kerb", "cattle_grid", "height_restrictor", "toll_booth", "arch"}
)

func readDriveWay(tags osm.Tags) (Way, bool) {
	class, isRoad := roadClasses[tags.Find("highway")]
	if !isRoad || tags.Find("area") == "yes" {
		return Way{}, false
	}
	level := readAccess(tags, carAccessKeys)
	if level == accessDenied || (level != accessAllowed && tags.Find("service") == "emergency_access") {
		return Way{}, false
	}
	way := Way{
		Name:            extract.ReadName(tags),
		SecondsPerMeter: secondsPerHour / (metersPerKilometer * readDriveSpeed(tags, class)),
		CostFactor:      class.costFactor,
		Kind:            class.kind,
		IsRestricted:    level == accessRestricted || isClosedPartTime(tags, carConditionalKeys),
		IsUnderground:   isUnderground(tags),
		IsExpressway:    class.isExpressway,
		HasToll:         cmp.Or(tags.Find("toll:motorcar"), tags.Find("toll")) == "yes",
	}
	if way.IsRestricted {
		way.CostFactor *= restrictedCostFactor
	}
	if isRoundabout(tags) {
		way.Kind = Roundabout
	}
	way.AllowsForward, way.AllowsBackward = readDriveDirections(tags)
	return way, way.AllowsForward || way.AllowsBackward
}

func readDriveSpeed(tags osm.Tags, class roadClass) float32 {
	if limit, isMapped := parseMaxspeed(tags.Find("maxspeed")); isMapped {
		return limit * class.limitShare
	}
	return class.speed
}

func isRoundabout(tags osm.Tags) bool {
	junction := tags.Find("junction")
	return junction == "roundabout" || junction == "circular"
}

func readDriveDirections(tags osm.Tags) (allowsForward, allowsBackward bool) {
	oneway := findFirstValue(tags, carOnewayKeys)
	if oneway == "reversible" {
		// The direction changes during the day, so neither is safe to plan on.
		return false, false
	}
	if oneway == "" && (isRoundabout(tags) || tags.Find("highway") == "motorway") {
		oneway = "yes"
	}
	allowsForward, allowsBackward = readDirections(oneway)
	return allowsForward && readAccess(tags, carForwardAccessKeys) != accessDenied,
		allowsBackward && readAccess(tags, carBackwardAccessKeys) != accessDenied
}

func readDriveNode(tags osm.Tags) Node {
	barrier, highway := tags.Find("barrier"), tags.Find("highway")
	isGate := slices.Contains(carGates, barrier)

	node := readBarrier(tags, carAccessKeys, !isGate && !slices.Contains(carOpenBarriers, barrier))
	node.HasToll = barrier == "toll_booth" || highway == "toll_gantry"
	if isGate {
		node.DelaySeconds += gateDelaySeconds
		node.PenaltySeconds += gatePenaltySeconds
	}
	if highway == "traffic_signals" {
		node.DelaySeconds += signalDelaySeconds
		node.PenaltySeconds += signalPenaltySeconds
	}
	return node
}
