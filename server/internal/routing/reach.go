package routing

import "ascent/internal/routing/profile"

// reachCollector keeps the cheapest walk to each indexed point that a search passes.
type reachCollector struct {
	streets     *network
	arrivals    *adjacency[arrival]
	limitMeters float32
	best        map[int32]candidateReach // by point index
}

type candidateReach struct {
	cost   float32
	length walkLength
}

// exploreStreets searches from position, cheapest walk first, until one exceeds the collector's limit.
// Going on with the shorter walks only would find shortcuts, such as private paths, that FindWalk avoids.
func (r *Router) exploreStreets(position snap, collector *reachCollector) {
	terminals := r.listTerminals(position, forward)
	offStreet := walkLength{}.extend(float32(position.distanceMeters), profile.WalkSecondsPerMeter)
	for _, start := range terminals {
		collector.passEdge(start, candidateReach{length: offStreet})
	}

	workspace := r.startSearch(r.listLinks(terminals, forward), forward)
	defer r.searches.Put(workspace)
	if workspace.lengths == nil {
		workspace.lengths = make([]walkLength, r.graph.vertexCount)
	}
	for vertex := range workspace.settleVertices() {
		label := workspace.labels[vertex]
		length, meters := offStreet, r.streets.segment(label.edge).meters
		if label.neighbor == noVertex {
			meters -= findOffset(terminals, label.edge)
		} else {
			length = workspace.lengths[label.neighbor]
		}
		length = length.extend(meters, r.streets.way(label.edge).SecondsPerMeter)
		length.seconds += label.delaySeconds
		if length.meters > collector.limitMeters {
			return
		}
		workspace.lengths[vertex] = length
		workspace.expand(vertex)
		for _, next := range r.graph.listArcs(vertex, forward) {
			collector.passArc(next, candidateReach{cost: label.cost, length: length})
		}
	}
}

// passArc records the points on the edge of next, for a walk that has come to the junction before it.
func (c *reachCollector) passArc(next arc, walked candidateReach) {
	if len(c.arrivals.row(int32(next.edge))) == 0 {
		return
	}
	walked.cost += next.cost - c.streets.travelCost(next.edge)
	walked.length.seconds += next.delaySeconds
	c.passEdge(terminal{edge: next.edge}, walked)
}

// passEdge records the points that lie ahead of start on its edge.
func (c *reachCollector) passEdge(start terminal, walked candidateReach) {
	for _, end := range c.arrivals.row(int32(start.edge)) {
		meters := end.offsetMeters - start.offsetMeters
		cost := walked.cost + c.streets.measureCost(start.edge, meters)
		if known, exists := c.best[end.pointIndex]; meters < 0 || (exists && known.cost <= cost) {
			continue
		}
		length := walked.length.
			extend(meters, c.streets.way(start.edge).SecondsPerMeter).
			extend(end.offStreetMeters, profile.WalkSecondsPerMeter)
		c.best[end.pointIndex] = candidateReach{cost: cost, length: length}
	}
}

func (c *reachCollector) listReaches() []Reach {
	reaches := make([]Reach, 0, len(c.best))
	for pointIndex, reach := range c.best {
		if length := reach.length; length.meters <= c.limitMeters {
			reaches = append(reaches, Reach{Index: int(pointIndex), Meters: float64(length.meters), Seconds: float64(length.seconds)})
		}
	}
	return reaches
}
