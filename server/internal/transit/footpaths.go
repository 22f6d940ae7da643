package transit

import (
	"cmp"
	"math"
	"slices"

	"ascent/internal/geo"
	"ascent/internal/routing"
)

const (
	// concourseSeconds covers the gates and escalators between a station entrance and a platform.
	concourseSeconds = 60
	// indoorMetersPerSecond applies to the straight line from a station entrance to a platform.
	indoorMetersPerSecond = 1.2

	// noAccessPoint is the access point of a footpath end that is not on the street.
	noAccessPoint = -1
)

// footpath is a walk to stop from another stop or from an end of the request.
// The part on the street runs from the access point exit to the access point entry.
type footpath struct {
	stop        int32
	seconds     int32
	exit, entry int32
}

// accessPoint is a place where riders leave the street: a roadside stop or a station entrance.
type accessPoint struct {
	point geo.Point
	links []link
}

// link joins an access point to a stop.
type link struct {
	accessPoint, stop, seconds int32
	inaccessible               bool
}

// footpathNetwork connects the stops of a timetable to the street network and to each other.
type footpathNetwork struct {
	walker       *routing.Walker
	index        *routing.PointIndex
	accessPoints []accessPoint
	linksByStop  [][]link
	// transfers holds the footpaths from each stop, keyed by whether they must be step-free.
	transfers map[bool][][]footpath
}

func newFootpathNetwork(stops []stop, walker *routing.Walker) *footpathNetwork {
	network := &footpathNetwork{walker: walker, linksByStop: make([][]link, len(stops))}
	var points []geo.Point
	indexByPoint := map[geo.Point]int{}
	for stopIndex, stop := range stops {
		if len(stop.visits) == 0 {
			continue
		}
		for _, entrance := range stop.listEntrances() {
			index, exists := indexByPoint[entrance.point]
			if !exists {
				index = len(points)
				indexByPoint[entrance.point] = index
				points = append(points, entrance.point)
				network.accessPoints = append(network.accessPoints, accessPoint{point: entrance.point})
			}
			link := link{
				accessPoint: int32(index), stop: int32(stopIndex), seconds: stop.getIndoorSeconds(entrance),
				inaccessible: stop.inaccessible || entrance.inaccessible,
			}
			network.accessPoints[index].links = append(network.accessPoints[index].links, link)
			network.linksByStop[stopIndex] = append(network.linksByStop[stopIndex], link)
		}
	}
	network.index = walker.IndexPoints(points)
	network.transfers = map[bool][][]footpath{
		false: network.buildTransfers(stops, false),
		true:  network.buildTransfers(stops, true),
	}
	return network
}

// listEntrances returns the entrances of the stop's station, or the stop itself if there are none.
func (s *stop) listEntrances() []entrance {
	if len(s.entrances) == 0 {
		return []entrance{{point: s.point}}
	}
	return s.entrances
}

func (s *stop) getIndoorSeconds(from entrance) int32 {
	if len(s.entrances) == 0 {
		return 0
	}
	return concourseSeconds + int32(geo.DistanceMeters(from.point, s.point)/indoorMetersPerSecond)
}

// appendFootpaths appends a footpath from exit to each stop behind the access points in reaches.
func (n *footpathNetwork) appendFootpaths(footpaths []footpath, exit link, reaches []routing.Reach, stepFree bool) []footpath {
	for _, reach := range reaches {
		for _, entry := range n.accessPoints[reach.Index].links {
			if stepFree && (exit.inaccessible || entry.inaccessible) {
				continue
			}
			seconds := exit.seconds + int32(math.Round(reach.Seconds)) + entry.seconds
			footpaths = append(footpaths, footpath{stop: entry.stop, seconds: seconds, exit: exit.accessPoint, entry: entry.accessPoint})
		}
	}
	return footpaths
}

// keepFastest reduces footpaths to the fastest for each stop, in the order of the stops.
// Ties go to the first access point, so that the result does not depend on the order of footpaths.
func keepFastest(footpaths []footpath) []footpath {
	slices.SortFunc(footpaths, func(a, b footpath) int {
		return cmp.Or(cmp.Compare(a.stop, b.stop), cmp.Compare(a.seconds, b.seconds), cmp.Compare(a.entry, b.entry), cmp.Compare(a.exit, b.exit))
	})
	return slices.CompactFunc(footpaths, func(a, b footpath) bool { return a.stop == b.stop })
}
