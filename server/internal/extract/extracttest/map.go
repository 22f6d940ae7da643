// Package extracttest builds small OpenStreetMap extracts from diagrams, for tests.
package extracttest

import (
	"encoding/xml"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"
	"unicode"

	"github.com/paulmach/orb"
	orbgeo "github.com/paulmach/orb/geo"
	"github.com/paulmach/osm"
	"github.com/stretchr/testify/require"

	"ascent/internal/extract"
	"ascent/internal/geo"
)

const (
	eastBearing  = 90
	southBearing = 180
)

// origin is the top left corner of every diagram, as longitude and latitude.
var origin = orb.Point{114.16, 22.31}

// Map is a diagram in which each letter or digit is a node. Other characters only decorate it.
// Methods name a node by its character and a way by the characters of its nodes, such as "ABC".
// Tags are written "key=value".
type Map struct {
	document osm.OSM
	nodes    map[rune]*osm.Node
	wayIDs   map[string]osm.WayID
}

// Draw returns the map of diagram, where each column and each row is cellMeters wide. North is up.
func Draw(cellMeters float64, diagram string) *Map {
	m := &Map{nodes: map[rune]*osm.Node{}, wayIDs: map[string]osm.WayID{}}
	for row, line := range strings.Split(diagram, "\n") {
		rowStart := orbgeo.PointAtBearingAndDistance(origin, southBearing, float64(row)*cellMeters)
		for column, name := range []rune(strings.TrimLeft(line, "\t")) {
			if unicode.IsLetter(name) || unicode.IsDigit(name) {
				lng := orbgeo.PointAtBearingAndDistance(origin, eastBearing, float64(column)*cellMeters).Lon()
				m.nodes[name] = &osm.Node{ID: osm.NodeID(name), Lat: rowStart.Lat(), Lon: lng}
				m.document.Nodes = append(m.document.Nodes, m.nodes[name])
			}
		}
	}
	return m
}

// AddWays adds a way with tags for each of the space-separated names. A node that is not in the
// diagram is absent from the extract, as in a clipped one.
func (m *Map) AddWays(names string, tags ...string) *Map {
	for name := range strings.FieldsSeq(names) {
		way := &osm.Way{ID: osm.WayID(len(m.document.Ways) + 1), Tags: ParseTags(tags...)}
		for _, node := range name {
			way.Nodes = append(way.Nodes, osm.WayNode{ID: osm.NodeID(node)})
		}
		m.wayIDs[name] = way.ID
		m.document.Ways = append(m.document.Ways, way)
	}
	return m
}

// TagNode sets the tags of a node.
func (m *Map) TagNode(name rune, tags ...string) *Map {
	m.nodes[name].Tags = ParseTags(tags...)
	return m
}

// AddRestriction adds a turn restriction. members lists the from way, then the via node or ways,
// then the to way, separated by spaces.
func (m *Map) AddRestriction(members string, tags ...string) *Map {
	relation := &osm.Relation{
		ID:   osm.RelationID(len(m.document.Relations) + 1),
		Tags: append(ParseTags(tags...), osm.Tag{Key: "type", Value: "restriction"}),
	}
	for name := range strings.FieldsSeq(members) {
		member := osm.Member{Type: osm.TypeWay, Ref: int64(m.wayIDs[name]), Role: "via"}
		if len(name) == 1 {
			member.Type, member.Ref = osm.TypeNode, int64(name[0])
		}
		relation.Members = append(relation.Members, member)
	}
	relation.Members[0].Role, relation.Members[len(relation.Members)-1].Role = "from", "to"
	m.document.Relations = append(m.document.Relations, relation)
	return m
}

// Point returns the coordinate of a node.
func (m *Map) Point(name rune) geo.Point {
	return geo.Point{Lat: m.nodes[name].Lat, Lng: m.nodes[name].Lon}.Fixed().Point()
}

// NamePoints returns the names of the nodes that points passes, in order. Other points are omitted.
func (m *Map) NamePoints(points []geo.Point) string {
	const toleranceMeters = 1
	var names []rune
	for _, point := range points {
		for name := range m.nodes {
			if geo.DistanceMeters(point, m.Point(name)) < toleranceMeters {
				names = append(names, name)
			}
		}
	}
	return string(slices.Compact(names))
}

// BuildExtract returns the map as an extract.
func (m *Map) BuildExtract() *extract.Extract {
	return extract.FromOSM(&m.document)
}

// WriteFile writes the map as an .osm file and returns its path.
func (m *Map) WriteFile(t testing.TB) string {
	t.Helper()
	data, err := xml.Marshal(m.document)
	require.NoError(t, err)
	path := filepath.Join(t.TempDir(), "map.osm")
	require.NoError(t, os.WriteFile(path, data, 0o600))
	return path
}

// ParseTags converts "key=value" pairs to tags.
func ParseTags(pairs ...string) osm.Tags {
	var tags osm.Tags
	for _, pair := range pairs {
		key, value, _ := strings.Cut(pair, "=")
		tags = append(tags, osm.Tag{Key: key, Value: value})
	}
	return tags
}
