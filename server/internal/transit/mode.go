package transit

// extendedTypeGroupSize is the size of a group of extended route types: 700 to 799 are buses.
const extendedTypeGroupSize = 100

// modesByRouteType holds the basic route types and the first of each extended group. Buses are the default.
var modesByRouteType = map[int]Mode{
	0: ModeTram, 900: ModeTram,
	1: ModeRail, 2: ModeRail, 12: ModeRail, 100: ModeRail, 300: ModeRail, 400: ModeRail, 500: ModeRail, 600: ModeRail,
	4: ModeFerry, 1000: ModeFerry, 1200: ModeFerry,
	5: ModeCable, 6: ModeCable, 7: ModeCable, 1300: ModeCable, 1400: ModeCable,
}

func getMode(routeType int) Mode {
	if routeType >= extendedTypeGroupSize {
		routeType -= routeType % extendedTypeGroupSize
	}
	if mode, exists := modesByRouteType[routeType]; exists {
		return mode
	}
	return ModeBus
}

// hasMajorStops reports whether the mode stops at stations or piers.
func (m Mode) hasMajorStops() bool {
	return m != ModeBus && m != ModeTram
}
