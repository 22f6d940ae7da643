package geocode

import (
	"cmp"
	"slices"
	"strings"

	"ascent/internal/geo"
	"ascent/internal/localized"
)

const (
	// maxMergeGapMeters is the largest gap between two features of one name that are one place.
	maxMergeGapMeters       = 200
	minStreetPointGapMeters = 100
)

// record is one indexed place: all nearby features of one name.
type record struct {
	circle
	name       localized.Text
	category   *category
	importance float64
	// streetPoints lie along a street, and are empty for other places.
	streetPoints []geo.Point
	// streetSpanMeters is the distance from centre to the farthest of streetPoints.
	streetSpanMeters float64
	houses           []house
}

// groupByName groups features by the key of their English name, in order of first appearance.
// A feature that has only a Chinese name joins those that have both.
func groupByName(features []feature) [][]*feature {
	englishNames := map[string]string{}
	for index := range features {
		if name := features[index].name; name.En != "" && name.Zh != "" {
			englishNames[name.Zh] = name.En
		}
	}
	var groups [][]*feature
	groupIndexes, keys := map[string]int{}, map[string]string{}
	for index := range features {
		feature := &features[index]
		name := cmp.Or(feature.name.En, englishNames[feature.name.Zh], feature.name.Zh)
		if keys[name] == "" {
			keys[name] = buildKey(name)
		}
		groupIndex, found := groupIndexes[keys[name]]
		if !found {
			groupIndex, groups = len(groups), append(groups, nil)
			groupIndexes[keys[name]] = groupIndex
		}
		groups[groupIndex] = append(groups[groupIndex], feature)
	}
	return groups
}

// clusterFeatures splits a group of one name into places. The most important feature of each
// place comes first.
func clusterFeatures(group []*feature) [][]*feature {
	slices.SortStableFunc(group, func(a, b *feature) int { return cmp.Compare(b.importance, a.importance) })
	var clusters [][]*feature
	for len(group) > 0 {
		cluster := []*feature{group[0]}
		group = group[1:]
		for index := 0; index < len(cluster); index++ {
			if member := cluster[index]; index == 0 || member.category.isChained {
				group = slices.DeleteFunc(group, func(candidate *feature) bool {
					isMerged := canMerge(member, candidate)
					if isMerged {
						cluster = append(cluster, candidate)
					}
					return isMerged
				})
			}
		}
		clusters = append(clusters, cluster)
	}
	return clusters
}

func canMerge(a, b *feature) bool {
	return geo.DistanceMeters(a.centre, b.centre) <= a.radiusMeters+b.radiusMeters+maxMergeGapMeters
}

// mergeCluster returns the record of cluster, with strings that share no memory with the extract.
func mergeCluster(cluster []*feature) record {
	main := cluster[0]
	merged := record{circle: main.circle, name: main.name, category: main.category, importance: main.importance}
	for _, member := range cluster {
		merged.name = localized.Text{En: cmp.Or(merged.name.En, member.name.En), Zh: cmp.Or(merged.name.Zh, member.name.Zh)}
		merged.radiusMeters = max(merged.radiusMeters, member.radiusMeters)
		if member.house != nil {
			member.house.position = member.centre.Fixed()
			merged.houses = append(merged.houses, *member.house)
		}
		if main.category.isChained && member.category.isChained && (member.house == nil || main.house != nil) {
			merged.streetPoints = append(merged.streetPoints, member.centre)
		}
	}
	if len(merged.streetPoints) > 0 {
		merged.centreOnStreet()
	}
	merged.name = localized.Text{En: strings.Clone(merged.name.En), Zh: strings.Clone(merged.name.Zh)}
	return merged
}

// centreOnStreet moves the centre of r to the middle of its street and thins its points.
func (r *record) centreOnStreet() {
	middle := enclosePoints(r.streetPoints).centre
	r.circle = circle{centre: findNearestPoint(r.streetPoints, middle, middle)}
	var thinned []geo.Point
	for _, point := range r.streetPoints {
		r.streetSpanMeters = max(r.streetSpanMeters, geo.DistanceMeters(r.centre, point))
		if len(thinned) == 0 || geo.DistanceMeters(point, findNearestPoint(thinned, point, point)) >= minStreetPointGapMeters {
			thinned = append(thinned, point)
		}
	}
	r.streetPoints = thinned
}
