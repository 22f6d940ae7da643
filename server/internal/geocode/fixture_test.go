package geocode

import (
	"sync"
	"testing"

	"github.com/paulmach/osm"
	"github.com/stretchr/testify/require"

	"ascent/internal/extract"
	"ascent/internal/extract/extracttest"
	"ascent/internal/geo"
)

const (
	suggestionLimit = 8
	metersPerDegree = 111_000
)

// Positions of the fixture, in metres north of its origin along one meridian.
const (
	tsimShaTsuiMeters = 0
	jordanMeters      = 900
	langhamMeters     = 2300
	mongKokMeters     = 2500
	shaTinMeters      = 10_000
)

func locateNorth(meters float64) geo.Point {
	return geo.Point{Lat: 22.3 + meters/metersPerDegree, Lng: 114.17}
}

// extractBuilder writes a small extract. Tags are given as "key=value".
type extractBuilder struct {
	osm.OSM
}

func (b *extractBuilder) addNode(northMeters float64, tags ...string) osm.NodeID {
	point := locateNorth(northMeters)
	id := osm.NodeID(len(b.Nodes) + 1)
	b.Nodes = append(b.Nodes, &osm.Node{ID: id, Lat: point.Lat, Lon: point.Lng, Tags: extracttest.ParseTags(tags...)})
	return id
}

func (b *extractBuilder) addWay(nodeIDs []osm.NodeID, tags ...string) osm.WayID {
	way := &osm.Way{ID: osm.WayID(len(b.Ways) + 1), Tags: extracttest.ParseTags(tags...)}
	for _, id := range nodeIDs {
		way.Nodes = append(way.Nodes, osm.WayNode{ID: id})
	}
	b.Ways = append(b.Ways, way)
	return way.ID
}

// addStreet adds a street as ways of 200 m, as mappers split one.
func (b *extractBuilder) addStreet(fromMeters, toMeters float64, name string) {
	for start := fromMeters; start < toMeters; start += 200 {
		b.addWay([]osm.NodeID{b.addNode(start), b.addNode(start + 100), b.addNode(start + 200)}, "highway=secondary", "name="+name)
	}
}

func (b *extractBuilder) addOutline(fromMeters, toMeters float64, tags ...string) osm.WayID {
	first := b.addNode(fromMeters)
	return b.addWay([]osm.NodeID{first, b.addNode(toMeters), first}, tags...)
}

func (b *extractBuilder) addRelation(wayIDs []osm.WayID, tags ...string) {
	relation := &osm.Relation{ID: osm.RelationID(len(b.Relations) + 1), Tags: extracttest.ParseTags(tags...)}
	for _, id := range wayIDs {
		relation.Members = append(relation.Members, osm.Member{Type: osm.TypeWay, Ref: int64(id), Role: "outer"})
	}
	b.Relations = append(b.Relations, relation)
}

func (b *extractBuilder) buildIndex() *Index {
	return NewIndex(extract.FromOSM(&b.OSM))
}

// loadKowloon returns the index that most tests share.
var loadKowloon = sync.OnceValue(func() *Index {
	var builder extractBuilder
	builder.addNode(tsimShaTsuiMeters, "place=suburb", "name=尖沙咀 Tsim Sha Tsui")
	builder.addNode(mongKokMeters, "place=suburb", "name=旺角 Mong Kok")
	builder.addNode(shaTinMeters, "place=town", "name=沙田 Sha Tin")

	builder.addNode(jordanMeters, "railway=station", "name=九龍 Kowloon", "name:en=Kowloon", "name:zh=九龍")
	builder.addNode(mongKokMeters+50, "railway=station", "name=旺角 Mong Kok")
	builder.addNode(shaTinMeters+1000, "railway=station", "name=大學 University")

	builder.addOutline(langhamMeters-30, langhamMeters+30, "shop=mall", "name=朗豪坊 Langham Place")
	builder.addNode(100, "tourism=hotel", "name=香港半島酒店 The Peninsula Hong Kong")
	builder.addNode(200, "tourism=museum", "name=香港科學館 Hong Kong Science Museum")
	builder.addNode(300, "amenity=conference_centre", "name=Hong Kong Convention and Exhibition Centre", "wikidata=Q1")
	builder.addNode(400, "building=office", "name=Harbour Crest", "short_name=HCT", "wikidata=Q2")
	builder.addNode(500, "building=church", "name=St. Andrew's Church")
	builder.addNode(600, "building=yes", "name=大安大廈 Tai On Building")
	builder.addNode(700, "building=yes", "name=London")
	builder.addNode(shaTinMeters+500, "building=yes", "name=第5座 Block 5", "addr:housename=河畔邨 Riverside Estate")
	builder.addNode(50, "amenity=cafe", "name=Café Lumière")
	builder.addNode(mongKokMeters+100, "amenity=cafe", "name=Café Lumière")

	builder.addStreet(0, 3000, "彌敦道 Nathan Road")
	builder.addStreet(jordanMeters-100, jordanMeters+100, "佐敦道 Jordan Road")
	builder.addStreet(1200, 2600, "上海街 Shanghai Street")
	builder.addStreet(1400, 1600, "柯士甸道西 Austin Road West")
	builder.addStreet(shaTinMeters, shaTinMeters+200, "大埔公路－沙田段 Tai Po Road - Sha Tin")
	builder.addNode(langhamMeters, "addr:housenumber=555", "addr:street=上海街 Shanghai Street")
	builder.addNode(1300, "addr:housenumber=120-126", "addr:street=Shanghai Street")
	builder.addNode(1350, "addr:housenumber=130A", "addr:street=上海街")
	builder.addNode(shaTinMeters+100, "addr:housenumber=8", "addr:street=大埔公路－沙田段 Tai Po Road - Sha Tin")
	builder.addNode(shaTinMeters+2000, "addr:housenumber=12", "addr:place=井頭村 Tseng Tau Village")
	return builder.buildIndex()
})

func requireFirstSuggestion(t *testing.T, index *Index, query string) Place {
	t.Helper()
	places := index.Search(query, suggestionLimit)
	require.NotEmpty(t, places, "no suggestion for %q", query)
	return places[0]
}

func requireResolved(t *testing.T, index *Index, query string) Place {
	t.Helper()
	place, found := index.Resolve(query)
	require.True(t, found, "%q was not resolved", query)
	return place
}

func measureNorthMeters(place Place) float64 {
	return (place.Lat - locateNorth(0).Lat) * metersPerDegree
}
