package main

import (
	"errors"
	"math"
	"slices"
	"time"
)

func summarizeLoad(measurements []measurement, elapsed time.Duration) (loadResult, error) {
	if len(measurements) == 0 {
		return loadResult{}, errors.New("no request was sent: connectionCount, durationSeconds and requestLimit must be positive")
	}
	var latencies []time.Duration
	var bodyBytes int
	invalidIndexes := []int{}
	for _, m := range measurements {
		latencies = append(latencies, m.latency)
		bodyBytes += m.bodyBytes
		if !m.isValid {
			invalidIndexes = append(invalidIndexes, m.requestIndex)
		}
	}
	slices.Sort(latencies)
	slices.Sort(invalidIndexes)
	return loadResult{
		RequestsPerSecond:  float64(len(measurements)) / elapsed.Seconds(),
		MedianMilliseconds: getQuantileMilliseconds(latencies, 0.5),
		P99Milliseconds:    getQuantileMilliseconds(latencies, 0.99),
		MeanBodyBytes:      bodyBytes / len(measurements),
		InvalidIndexes:     slices.Compact(invalidIndexes),
	}, nil
}

// getQuantileMilliseconds uses the nearest rank.
func getQuantileMilliseconds(sortedLatencies []time.Duration, quantile float64) float64 {
	rank := int(math.Ceil(quantile * float64(len(sortedLatencies))))
	return float64(sortedLatencies[rank-1]) / float64(time.Millisecond)
}
