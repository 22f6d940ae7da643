package routing

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ascent/internal/extract/extracttest"
	"ascent/internal/geo"
)

func TestRouteStartsAtNearestPointOfSegment(t *testing.T) {
	layout := extracttest.Draw(50, `
		  1
		A-2---B`).AddWays("AB", road)
	route := newDrives(t, layout).requireRoute('1', 'B')
	assert.Equal(t, "2B", layout.NamePoints(route.Line.Points()))
	assert.InDelta(t, 200, route.Meters, 0.5)
}

func TestSnapMeasuresToSegmentAndNotToItsBoundingBox(t *testing.T) {
	layout := extracttest.Draw(20, `
		A-------B
		        |
		  1     |
		D-2-----C`).AddWays("ABC CD", road)
	assert.Equal(t, "2D", newDrives(t, layout).listNodes('1', 'D'))
}

// drawTunnel returns a map where 1 is right above a tunnel, and 2 is the nearest point at the surface.
func drawTunnel(tunnelClass, surfaceClass string) *extracttest.Map {
	return extracttest.Draw(20, `
		A-1-B
		C-2-D-E`).AddWays("ABD", tunnelClass, "tunnel=yes").AddWays("CDE", surfaceClass)
}

func TestWalkAboveTunnelStartsOnFootway(t *testing.T) {
	assert.Equal(t, "2DE", newWalks(t, drawTunnel(road, footway)).listNodes('1', 'E'))
}

func TestWalkAboveSubwayStartsAtSurface(t *testing.T) {
	assert.Equal(t, "2DE", newWalks(t, drawTunnel(footway, footway)).listNodes('1', 'E'))
}

func TestDriveAboveTunnelStartsAtSurface(t *testing.T) {
	assert.Equal(t, "2DE", newDrives(t, drawTunnel(road, road)).listNodes('1', 'E'))
}

func TestSnapSkipsStreetsThatDoNotConnect(t *testing.T) {
	layout := extracttest.Draw(50, `
		A1B           C2D
		E3-------------4F`).AddWays("AB CD EF", road)
	assert.Equal(t, "34", newDrives(t, layout).listNodes('1', '2'))
}

func TestSnapSkipsOneWayDeadEndOnlyAsStart(t *testing.T) {
	drives := newDrives(t, extracttest.Draw(50, `
		A1--B
		C2--D-------------E`).AddWays("DBA", road, oneway).AddWays("CDE", road))
	assert.Equal(t, "2DE", drives.listNodes('1', 'E'))
	assert.Equal(t, "EDB1", drives.listNodes('E', '1'))
}

func TestWalkDoesNotSnapAcrossHarbour(t *testing.T) {
	layout := extracttest.Draw(50, `
		A--B--C
		K~~~~~L

		N~~~~~M
		D--1--E`).AddWays("ABC DE", footway).AddWays("KL MN", "natural=coastline")
	assert.ErrorIs(t, newWalks(t, layout).findError('1', 'A'), ErrNotConnected)
}

func TestDriveFromPierStartsOnShore(t *testing.T) {
	layout := extracttest.Draw(50, `
		A--B--C
		K~~~~~L
		   1`).AddWays("ABC", road).AddWays("KL", "natural=coastline")
	assert.Equal(t, "BA", newDrives(t, layout).listNodes('1', 'A'))
}

func TestSnapLimitIs500Meters(t *testing.T) {
	drawAt := func(meters float64) routeFinder {
		return newDrives(t, extracttest.Draw(meters, "1AB").AddWays("AB", road))
	}
	assert.NoError(t, drawAt(495).findError('1', 'B'))
	assert.ErrorIs(t, drawAt(505).findError('1', 'B'), ErrStartTooFar)
	assert.ErrorIs(t, drawAt(505).findError('B', '1'), ErrDestinationTooFar)
}

func TestStartOutsideExtractIsTooFar(t *testing.T) {
	layout := drawShortcut(road, road)
	router := NewDriveRouter(layout.BuildExtract())
	for _, start := range []geo.Point{{Lat: 51.5074, Lng: -0.1278}, {}, {Lat: 90, Lng: 180}, {Lat: -90, Lng: -180}} {
		_, err := router.FindRoute(router.NewEndpoint(start), router.NewAnchor(layout.Point('A')))
		assert.ErrorIs(t, err, ErrStartTooFar, start)
	}
}

func TestTripToItsOwnStartIsEmpty(t *testing.T) {
	drives := newDrives(t, drawShortcut(road, road, oneway))
	for _, node := range "ABM" {
		route := drives.requireRoute(node, node)
		assert.Zero(t, route.Meters)
		assert.Len(t, route.Steps, 2)
	}
}

func TestAnchorOnFragmentUsesConnectedStreet(t *testing.T) {
	layout := extracttest.Draw(50, `
		A1B
		C2---D-----E`).AddWays("AB CD DE", road)
	router := NewDriveRouter(layout.BuildExtract())
	route, err := router.FindRoute(router.NewEndpoint(layout.Point('E')), router.NewAnchor(layout.Point('1')))
	require.NoError(t, err)
	assert.Equal(t, "ED2", layout.NamePoints(route.Line.Points()))
}

func TestRouteLineIsCutAtBothEndsOfBendingSegments(t *testing.T) {
	walks := newWalks(t, extracttest.Draw(50, `
		A-B     G-H
		  1     2
		  C-D-E-F`).AddWays("ABCD HGFED", footway))
	assert.Equal(t, "1CDEF2", walks.listNodes('1', '2'))
	assert.Equal(t, "2FEDC1", walks.listNodes('2', '1'))
	assert.Equal(t, "2FE", walks.listNodes('2', 'E'))
}
