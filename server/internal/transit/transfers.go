package transit

import (
	"runtime"
	"slices"
	"sync"

	"ascent/internal/gtfs"
	"ascent/internal/routing"
)

const (
	// The longest transfer on the street between two roadside stops, and to or from a station or pier.
	maxTransferMeters      = 300
	maxMajorTransferMeters = 600

	// platformChangeSeconds is the walk between two platforms of one station.
	platformChangeSeconds = 120
)

// buildTransfers returns the footpaths from each stop to the stops near it, itself included.
func (n *footpathNetwork) buildTransfers(stops []stop, stepFree bool) [][]footpath {
	reaches := n.findTransferReaches(stops, stepFree)
	transfers := buildStationTransfers(stops, stepFree)
	var footpaths []footpath
	for from, exits := range n.linksByStop {
		footpaths = footpaths[:0]
		for _, exit := range exits {
			footpaths = n.appendFootpaths(footpaths, exit, reaches[exit.accessPoint], stepFree)
		}
		for _, path := range footpaths {
			transfers[from] = append(transfers[from], path)
			// The search from a major stop goes farther than the one from a roadside stop.
			if stops[from].isMajor && !stops[path.stop].isMajor {
				reverse := footpath{stop: int32(from), seconds: path.seconds, exit: path.entry, entry: path.exit}
				transfers[path.stop] = append(transfers[path.stop], reverse)
			}
		}
	}
	for from := range transfers {
		transfers[from] = slices.Clone(keepFastest(transfers[from]))
	}
	return transfers
}

// buildStationTransfers returns the footpaths that need no street: to the same stop, and within a station.
func buildStationTransfers(stops []stop, stepFree bool) [][]footpath {
	transfers := make([][]footpath, len(stops))
	platformsByStation := map[int][]int{}
	for index, stop := range stops {
		if len(stop.visits) == 0 || stepFree && stop.inaccessible {
			continue
		}
		transfers[index] = []footpath{newIndoorFootpath(index, 0)}
		if stop.parent == gtfs.NoParent {
			continue
		}
		for _, other := range platformsByStation[stop.parent] {
			transfers[index] = append(transfers[index], newIndoorFootpath(other, platformChangeSeconds))
			transfers[other] = append(transfers[other], newIndoorFootpath(index, platformChangeSeconds))
		}
		platformsByStation[stop.parent] = append(platformsByStation[stop.parent], index)
	}
	return transfers
}

func newIndoorFootpath(stop int, seconds int32) footpath {
	return footpath{stop: int32(stop), seconds: seconds, exit: noAccessPoint, entry: noAccessPoint}
}

// findTransferReaches searches the street network from every access point, on all processors.
func (n *footpathNetwork) findTransferReaches(stops []stop, stepFree bool) [][]routing.Reach {
	reaches := make([][]routing.Reach, len(n.accessPoints))
	workerCount := runtime.GOMAXPROCS(0)
	var workers sync.WaitGroup
	for worker := range workerCount {
		workers.Go(func() {
			for index := worker; index < len(reaches); index += workerCount {
				origin := n.accessPoints[index]
				limitMeters := float64(maxTransferMeters)
				if slices.ContainsFunc(origin.links, func(link link) bool { return stops[link.stop].isMajor }) {
					limitMeters = maxMajorTransferMeters
				}
				// An error means that no usable street is near the stop, which then has no transfers.
				reaches[index], _ = n.index.FindReachable(origin.point, limitMeters, stepFree)
			}
		})
	}
	workers.Wait()
	return reaches
}
