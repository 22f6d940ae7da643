package routing

import "iter"

// adjacency stores many short lists in two arrays (compressed sparse rows).
type adjacency[T any] struct {
	offsets []int32
	values  []T
}

// newAdjacency groups the values of entries by their row index. It iterates over entries twice.
func newAdjacency[T any](rowCount int, entries iter.Seq2[int32, T]) adjacency[T] {
	offsets := make([]int32, rowCount+1)
	for row := range entries {
		offsets[row+1]++
	}
	for row := range rowCount {
		offsets[row+1] += offsets[row]
	}
	values := make([]T, offsets[rowCount])
	filledCounts := make([]int32, rowCount)
	for row, value := range entries {
		values[offsets[row]+filledCounts[row]] = value
		filledCounts[row]++
	}
	return adjacency[T]{offsets: offsets, values: values}
}

func (a *adjacency[T]) row(index int32) []T {
	return a.values[a.offsets[index]:a.offsets[index+1]]
}
