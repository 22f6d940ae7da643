package routing

// turnAutomaton recognises forbidden edge sequences, in the manner of Aho-Corasick. Its states are
// the vertices of the driving graph: one for each edge, and one copy for each longer prefix of a
// forbidden sequence. Overlapping restrictions therefore all hold.
type turnAutomaton struct {
	edgeCount int
	// prefixes holds the edges that lead to each copy. Copy i is vertex edgeCount+i.
	prefixes [][]edgeID
	// transitions is the trie of the sequences. The last edge of a sequence leads to noVertex.
	transitions map[transition]vertexID
}

type transition struct {
	from vertexID
	edge edgeID
}

func newTurnAutomaton(edgeCount int, forbidden [][]edgeID) *turnAutomaton {
	automaton := &turnAutomaton{edgeCount: edgeCount, transitions: map[transition]vertexID{}}
	for _, sequence := range forbidden {
		automaton.forbid(sequence)
	}
	return automaton
}

func (a *turnAutomaton) forbid(sequence []edgeID) {
	last := len(sequence) - 1
	vertex := vertexID(sequence[0])
	for index := 1; index < last && vertex != noVertex; index++ {
		key := transition{from: vertex, edge: sequence[index]}
		if _, exists := a.transitions[key]; !exists {
			a.transitions[key] = vertexID(a.vertexCount())
			a.prefixes = append(a.prefixes, sequence[:index+1])
		}
		vertex = a.transitions[key]
	}
	if vertex != noVertex {
		a.transitions[transition{from: vertex, edge: sequence[last]}] = noVertex
	}
}

func (a *turnAutomaton) vertexCount() int {
	return a.edgeCount + len(a.prefixes)
}

// listHistory returns the edges that a car at vertex is known to have travelled last.
func (a *turnAutomaton) listHistory(vertex vertexID) []edgeID {
	if int(vertex) < a.edgeCount {
		return []edgeID{edgeID(vertex)}
	}
	return a.prefixes[int(vertex)-a.edgeCount]
}

func (a *turnAutomaton) lastEdge(vertex vertexID) edgeID {
	history := a.listHistory(vertex)
	return history[len(history)-1]
}

func (a *turnAutomaton) listCopies() map[edgeID][]vertexID {
	copies := map[edgeID][]vertexID{}
	for vertex := vertexID(a.edgeCount); int(vertex) < a.vertexCount(); vertex++ {
		copies[a.lastEdge(vertex)] = append(copies[a.lastEdge(vertex)], vertex)
	}
	return copies
}

// advance returns the vertex that follows when a car at vertex turns onto edge, and false when the
// turn completes a forbidden sequence. It tries every suffix of the history, and keeps the longest.
func (a *turnAutomaton) advance(vertex vertexID, edge edgeID) (vertexID, bool) {
	next := vertexID(edge)
	history := a.listHistory(vertex)
	for start := len(history) - 1; start >= 0; start-- {
		match, found := a.followTrie(history[start:], edge)
		if !found {
			continue
		}
		if match == noVertex {
			return noVertex, false
		}
		next = match
	}
	return next, true
}

func (a *turnAutomaton) followTrie(history []edgeID, edge edgeID) (vertexID, bool) {
	vertex := vertexID(history[0])
	for _, travelled := range history[1:] {
		next, found := a.transitions[transition{from: vertex, edge: travelled}]
		if !found {
			return noVertex, false
		}
		vertex = next
	}
	next, found := a.transitions[transition{from: vertex, edge: edge}]
	return next, found
}
