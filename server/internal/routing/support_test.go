package routing

import (
	"testing"

	"github.com/stretchr/testify/require"

	"ascent/internal/extract/extracttest"
)

const (
	road    = "highway=secondary"
	footway = "highway=footway"
	oneway  = "oneway=yes"
)

// routeFinder finds routes between the named nodes of a map.
type routeFinder struct {
	t      *testing.T
	layout *extracttest.Map
	router *Router
}

func newDrives(t *testing.T, layout *extracttest.Map) routeFinder {
	return routeFinder{t, layout, NewDriveRouter(layout.BuildExtract())}
}

func newWalks(t *testing.T, layout *extracttest.Map) routeFinder {
	return routeFinder{t, layout, NewWalker(layout.BuildExtract()).SelectRouter(false)}
}

func newStepFreeWalks(t *testing.T, layout *extracttest.Map) routeFinder {
	return routeFinder{t, layout, NewWalker(layout.BuildExtract()).SelectRouter(true)}
}

func (f routeFinder) findRoute(from, to rune) (Route, error) {
	return f.router.FindRoute(f.router.NewEndpoint(f.layout.Point(from)), f.router.NewEndpoint(f.layout.Point(to)))
}

func (f routeFinder) requireRoute(from, to rune) Route {
	f.t.Helper()
	route, err := f.findRoute(from, to)
	require.NoError(f.t, err)
	return route
}

// listNodes returns the names of the nodes that the route passes.
func (f routeFinder) listNodes(from, to rune) string {
	f.t.Helper()
	return f.layout.NamePoints(f.requireRoute(from, to).Line.Points())
}

func (f routeFinder) findError(from, to rune) error {
	_, err := f.findRoute(from, to)
	return err
}

// drawShortcut returns a map where BMC, which has shortcutTags, is a shortcut between A and D.
// The detour BEFC has mainTag.
func drawShortcut(mainTag string, shortcutTags ...string) *extracttest.Map {
	return extracttest.Draw(50, `
		A-B-M-C-D
		  |   |
		  E---F`).AddWays("AB BEFC CD", mainTag).AddWays("BMC", shortcutTags...)
}

const (
	viaShortcut = "ABMCD"
	viaDetour   = "ABEFCD"
)
