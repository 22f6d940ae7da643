package routing

import (
	"slices"

	"github.com/paulmach/osm"

	"ascent/internal/extract"
	"ascent/internal/routing/profile"
)

// networkBuilder splits the usable ways of an extract into segments. Its node indexes are those of
// extract.FindNodeIndex.
type networkBuilder struct {
	source  *extract.Extract
	network *network

	wayIndexByRules map[profile.Way]int32
	rulesByNode     map[int]profile.Node
	// useCounts is, for each node, how often ways pass it, up to junctionUseCount.
	useCounts      []uint8
	junctionByNode map[int]junctionID

	// wayIDs holds the OpenStreetMap way of each segment, for resolving turn restrictions.
	wayIDs []osm.WayID
}

// junctionUseCount is the use count from which a node is a junction.
const junctionUseCount = 2

// nodeRun is a stretch of a way whose nodes are all in the extract.
type nodeRun struct {
	wayID    osm.WayID
	wayIndex int32
	nodes    []int
}

func buildNetwork(source *extract.Extract, rules profile.Profile) *networkBuilder {
	builder := &networkBuilder{
		source:          source,
		network:         &network{},
		wayIndexByRules: map[profile.Way]int32{},
		rulesByNode:     map[int]profile.Node{},
		useCounts:       make([]uint8, source.NodeCount()),
		junctionByNode:  map[int]junctionID{},
	}
	runs := builder.collectRuns(rules)
	builder.countNodeUses(runs)
	builder.collectNodeRules(rules)
	for _, run := range runs {
		builder.splitRun(run)
	}
	// The copies release the spare capacity that appending left.
	builder.network.segments, builder.network.points = slices.Clone(builder.network.segments), slices.Clone(builder.network.points)
	builder.network.indexExits()
	builder.network.indexSurfaceSegments()
	return builder
}

func (b *networkBuilder) collectRuns(rules profile.Profile) []nodeRun {
	var runs []nodeRun
	for _, way := range b.source.Ways {
		wayRules, isUsable := rules.ReadWay(way.Tags)
		if !isUsable {
			continue
		}
		wayIndex := b.internWay(wayRules)
		for _, nodes := range b.resolveNodes(way.NodeIDs) {
			if nodes = slices.Compact(nodes); len(nodes) > 1 {
				runs = append(runs, nodeRun{wayID: way.ID, wayIndex: wayIndex, nodes: nodes})
			}
		}
	}
	return runs
}

// resolveNodes starts a new list at each node that is absent, so that no segment spans the part of
// a way that a clipped extract omits.
func (b *networkBuilder) resolveNodes(ids []osm.NodeID) [][]int {
	var lists [][]int
	nodes := make([]int, 0, len(ids))
	for _, id := range ids {
		if node, found := b.source.FindNodeIndex(id); found {
			nodes = append(nodes, node)
		} else {
			lists, nodes = append(lists, nodes), nil
		}
	}
	return append(lists, nodes)
}

func (b *networkBuilder) internWay(rules profile.Way) int32 {
	wayIndex, found := b.wayIndexByRules[rules]
	if !found {
		wayIndex = int32(len(b.network.ways))
		b.wayIndexByRules[rules] = wayIndex
		b.network.ways = append(b.network.ways, rules)
	}
	return wayIndex
}

func (b *networkBuilder) countNodeUses(runs []nodeRun) {
	for _, run := range runs {
		for _, node := range run.nodes {
			b.useCounts[node] = min(b.useCounts[node]+1, junctionUseCount)
		}
	}
}

// collectNodeRules makes a junction of every node on a usable way that has rules of its own.
func (b *networkBuilder) collectNodeRules(rules profile.Profile) {
	for _, tagged := range b.source.Nodes {
		nodeRules := rules.ReadNode(tagged.Tags)
		if nodeRules == (profile.Node{}) {
			continue
		}
		if node, _ := b.source.FindNodeIndex(tagged.ID); b.useCounts[node] > 0 {
			b.rulesByNode[node] = nodeRules
			b.useCounts[node] = junctionUseCount
		}
	}
}

func (b *networkBuilder) splitRun(run nodeRun) {
	start := 0
	for end := 1; end < len(run.nodes); end++ {
		if end == len(run.nodes)-1 || b.useCounts[run.nodes[end]] == junctionUseCount {
			b.addSegment(run, run.nodes[start:end+1])
			start = end
		}
	}
}

func (b *networkBuilder) addSegment(run nodeRun, nodes []int) {
	firstPoint := len(b.network.points)
	for _, node := range nodes {
		b.network.points = append(b.network.points, b.source.Position(node))
	}
	geometry := b.network.points[firstPoint:]
	b.network.segments = append(b.network.segments, segment{
		junctions:  [2]junctionID{b.assignJunction(nodes[0]), b.assignJunction(nodes[len(nodes)-1])},
		headings:   [2]int16{sampleHeading(geometry, 0, 1), sampleHeading(geometry, len(nodes)-1, -1)},
		firstPoint: int32(firstPoint),
		pointCount: int32(len(nodes)),
		wayIndex:   run.wayIndex,
		meters:     float32(measureLength(geometry)),
	})
	b.wayIDs = append(b.wayIDs, run.wayID)
}

// assignJunction returns the junction at node. A blocking barrier gets a new junction for each
// segment that ends at it, which makes each side a dead end.
func (b *networkBuilder) assignJunction(node int) junctionID {
	if junction, found := b.junctionByNode[node]; found {
		return junction
	}
	junction := junctionID(len(b.network.junctions))
	rules := b.rulesByNode[node]
	b.network.junctions = append(b.network.junctions, rules)
	if !rules.IsBlocked {
		b.junctionByNode[node] = junction
	}
	return junction
}

func (n *network) indexExits() {
	n.exits = newAdjacency(len(n.junctions), func(yield func(int32, edgeID) bool) {
		for edge := range edgeID(n.edgeCount()) {
			if !yield(int32(n.startJunction(edge)), edge) {
				return
			}
		}
	})
}
