package extract_test

import (
	"os"
	"path/filepath"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ascent/internal/extract"
	"ascent/internal/geo"
)

// unsortedXML has its ways before its nodes, descending IDs, and a way with an absent node.
const unsortedXML = `<?xml version="1.0" encoding="UTF-8"?>
<osm version="0.6">
  <way id="11"><nd ref="2"/><nd ref="9"/><nd ref="-1"/><tag k="highway" v="primary"/></way>
  <way id="10"><nd ref="2"/><nd ref="-1"/></way>
  <node id="2" lat="22.3" lon="114.16"><tag k="barrier" v="gate"/></node>
  <node id="-1" lat="22.3001" lon="114.16"/>
  <relation id="20"><member type="way" ref="10" role="outer"/></relation>
</osm>`

var streetPoints = []geo.Point{{Lat: 22.3, Lng: 114.16}, {Lat: 22.3001, Lng: 114.16}}

func writeFile(t *testing.T, name string, data []byte) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), name)
	require.NoError(t, os.WriteFile(path, data, 0o600))
	return path
}

func TestReadXML(t *testing.T) {
	source, err := extract.Read(t.Context(), writeFile(t, "map.osm", []byte(unsortedXML)))
	require.NoError(t, err)

	way, found := source.FindWay(11)
	require.True(t, found)
	assert.Equal(t, streetPoints, source.ListWayPoints(way))
	assert.Len(t, source.Nodes, 1, "only tagged nodes are listed")
	assert.Len(t, source.Relations, 1)
}

func TestReadPBF(t *testing.T) {
	source, err := extract.Read(t.Context(), writeFile(t, "map.osm.pbf", slices.Concat(listPBFBlocks()...)))
	require.NoError(t, err)

	assert.Len(t, source.Ways, 8001)
	assert.Equal(t, streetPoints, source.ListWayPoints(&source.Ways[0]))
}

func TestReadNamesUnusableFile(t *testing.T) {
	blocks := listPBFBlocks()
	pbf := slices.Concat(blocks...)
	for name, data := range map[string][]byte{
		"empty.osm.pbf":           nil,
		"empty.osm":               nil,
		"cut-in-block.osm.pbf":    pbf[:len(pbf)-3],
		"cut-after-nodes.osm.pbf": slices.Concat(blocks[:2]...),
		"cut-among-ways.osm.pbf":  slices.Concat(blocks[:3]...),
		"cut-after-ways.osm.pbf":  slices.Concat(blocks[:4]...),
		"cut-in-element.osm":      []byte(unsortedXML[:150]),
		"cut-before-end-tag.osm":  []byte(unsortedXML[:len(unsortedXML)-len("</osm>")]),
		"xml.osm.pbf":             []byte(unsortedXML),
		"pbf.osm":                 pbf,
		"error-page.osm":          []byte("<html><body>Not found</body></html>"),
		"feed.zip":                []byte("PK\x03\x04"),
	} {
		t.Run(name, func(t *testing.T) {
			path := writeFile(t, name, data)
			_, err := extract.Read(t.Context(), path)
			assert.ErrorContains(t, err, path)
		})
	}
}

func TestReadNamesFileWithPlainNodes(t *testing.T) {
	plainNode := encodeMessageField(1, encodeIntegerField(1, 2), encodeIntegerField(8, 0), encodeIntegerField(9, 0))
	path := writeFile(t, "plain.osm.pbf", slices.Concat(encodeBlock("OSMHeader", nil), encodeDataBlock(plainNode)))

	_, err := extract.Read(t.Context(), path)

	assert.ErrorContains(t, err, path+": the header does not list the feature DenseNodes")
}

func TestReadNamesMissingFile(t *testing.T) {
	path := filepath.Join(t.TempDir(), "missing.osm.pbf")
	_, err := extract.Read(t.Context(), path)
	assert.ErrorContains(t, err, path)
}
