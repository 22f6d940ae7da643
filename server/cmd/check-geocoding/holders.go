package main

import (
	"slices"
	"strings"
	"unicode"

	"github.com/paulmach/osm"

	"ascent/internal/extract"
	"ascent/internal/geo"
)

// nameHolders maps a name to the nodes of every element that has it. It shares no code with the
// geocoder and excludes no kind of element, so that a name which the geocoder skips is a failure.
type nameHolders map[string][]geo.Point

var nameTags = []string{"name", "alt_name", "official_name", "short_name"}

func indexNameHolders(source *extract.Extract) nameHolders {
	holders := nameHolders{}
	for _, node := range source.Nodes {
		holders.add(node.Tags, []geo.Point{node.Point})
	}
	for index, way := range source.Ways {
		holders.add(way.Tags, source.ListWayPoints(&source.Ways[index]))
	}
	for _, relation := range source.Relations {
		for _, member := range relation.Members {
			if way, found := source.FindWay(osm.WayID(member.Ref)); found && member.Type == osm.TypeWay {
				holders.add(relation.Tags, source.ListWayPoints(way))
			}
		}
	}
	return holders
}

func (h nameHolders) add(tags osm.Tags, points []geo.Point) {
	for _, tag := range tags {
		key, language, _ := strings.Cut(tag.Key, ":")
		if slices.Contains(nameTags, key) && slices.Contains([]string{"", "en", "zh"}, language) {
			for name := range strings.SplitSeq(tag.Value, ";") {
				h[simplifyName(name)] = append(h[simplifyName(name)], points...)
			}
		}
	}
}

// findHolder reports whether any element has the name of known, and whether one is at its location.
func (h nameHolders) findHolder(known landmark) (isHeld, isHeldNearby bool) {
	points := h[simplifyName(known.name)]
	return len(points) > 0, slices.ContainsFunc(points, func(point geo.Point) bool {
		return geo.DistanceMeters(point, known.point) <= toleranceMeters
	})
}

// simplifyName drops letter case, spaces and punctuation.
func simplifyName(name string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToLower(character)
		}
		return -1
	}, name)
}
