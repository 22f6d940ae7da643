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

// trips finds routes between the named nodes of a map.
type trips struct {
	t      *testing.T
	layout *extracttest.Map
	router *Router
}

func newDrives(t *testing.T, layout *extracttest.Map) trips {
	return trips{t, layout, NewDriveRouter(layout.BuildExtract())}
}

func newWalks(t *testing.T, layout *extracttest.Map) trips {
	return trips{t, layout, NewWalker(layout.BuildExtract()).SelectRouter(false)}
}

func newStepFreeWalks(t *testing.T, layout *extracttest.Map) trips {
	return trips{t, layout, NewWalker(layout.BuildExtract()).SelectRouter(true)}
}

func (s trips) findRoute(from, to rune) (Route, error) {
	return s.router.FindRoute(s.router.NewEndpoint(s.layout.Point(from)), s.router.NewEndpoint(s.layout.Point(to)))
}

func (s trips) requireRoute(from, to rune) Route {
	s.t.Helper()
	route, err := s.findRoute(from, to)
	require.NoError(s.t, err)
	return route
}

// listNodes returns the names of the nodes that the route passes.
func (s trips) listNodes(from, to rune) string {
	s.t.Helper()
	return s.layout.NamePoints(s.requireRoute(from, to).Line.Points())
}

func (s trips) findError(from, to rune) error {
	_, err := s.findRoute(from, to)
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
