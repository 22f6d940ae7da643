package transit

import (
	"math"

	"ascent/internal/gtfs"
)

const (
	// maxWaitSeconds is the longest wait at a stop.
	maxWaitSeconds = 60 * 60
	// maxBoardingSeconds is the latest time to board, so that a night trip does not end on the first morning train.
	maxBoardingSeconds = 2 * 60 * 60
)

// window is a series of trip starts: first, first+headway, and so on up to last.
// A fixed trip is a window with first equal to last.
type window struct {
	service              int32
	first, last, headway int32
}

func (p *pattern) addTrip(trip gtfs.Trip) {
	frequencies := trip.Frequencies
	if len(frequencies) == 0 {
		start := trip.StopTimes[0].Departure
		frequencies = []gtfs.Frequency{{Start: start, End: start + 1, HeadwaySeconds: 1}}
	}
	for _, frequency := range frequencies {
		first, headway := int32(frequency.Start), frequency.HeadwaySeconds
		last := first + (int32(frequency.End)-1-first)/headway*headway
		p.windows = append(p.windows, window{service: int32(trip.Service), first: first, last: last, headway: headway})
		p.lastStart = max(p.lastStart, int(last))
	}
}

// findBoardableStart returns the start of the first trip of pattern that a rider at board from readyTime can take.
func (q *query) findBoardableStart(pattern *pattern, board *call, readyTime int32) (int32, bool) {
	latest := min(readyTime+maxWaitSeconds, maxBoardingSeconds)
	start, _, found := pattern.findStart(q.serviceDays, int(readyTime-board.departure), int(latest-board.departure))
	return int32(start), found
}

// findStart returns the first trip start from earliest to latest on any of days, and the headway of its
// window, which is 0 for a single departure.
func (p *pattern) findStart(days []serviceDay, earliest, latest int) (start, headway int, found bool) {
	start = math.MaxInt
	for _, day := range days {
		if day.offset+p.lastStart < earliest {
			continue
		}
		for _, window := range p.windows {
			first := day.offset + int(window.first)
			if first > min(latest, start) {
				break
			}
			if day.offset+int(window.last) < earliest || !day.isActive[window.service] {
				continue
			}
			if candidate := roundUp(first, earliest, int(window.headway)); candidate < start {
				start, headway = candidate, window.getHeadway()
			}
		}
	}
	return start, headway, start <= latest
}

func (w window) getHeadway() int {
	if w.first == w.last {
		return 0
	}
	return int(w.headway)
}

// roundUp returns the least of first, first+step, first+2*step, ... that is at least minimum.
func roundUp(first, minimum, step int) int {
	if first >= minimum {
		return first
	}
	return first + (minimum-first+step-1)/step*step
}
