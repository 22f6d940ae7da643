package routing

type queueEntry struct {
	vertex vertexID
	cost   float32
}

// priorityQueue is a binary min-heap by cost. container/heap would allocate for every entry.
type priorityQueue []queueEntry

func (q *priorityQueue) push(entry queueEntry) {
	*q = append(*q, entry)
	heap := *q
	for index := len(heap) - 1; index > 0; {
		parent := (index - 1) / 2
		if heap[parent].cost <= heap[index].cost {
			break
		}
		heap[parent], heap[index] = heap[index], heap[parent]
		index = parent
	}
}

func (q *priorityQueue) pop() queueEntry {
	heap := *q
	cheapest := heap[0]
	heap[0] = heap[len(heap)-1]
	heap = heap[:len(heap)-1]
	for index, child := 0, 1; child < len(heap); index, child = child, 2*child+1 {
		if child+1 < len(heap) && heap[child+1].cost < heap[child].cost {
			child++
		}
		if heap[index].cost <= heap[child].cost {
			break
		}
		heap[index], heap[child] = heap[child], heap[index]
	}
	*q = heap
	return cheapest
}
