package navigation

import (
	"ascent/internal/geo"
	"ascent/internal/localized"
	"ascent/internal/routing"
)

// Tower is the published building, as far as navigation needs it.
type Tower struct {
	Name          localized.Text
	WalkEntrance  geo.Point
	DriveEntrance geo.Point
}

// anchoredTower is a Tower with the anchor of its entrance in each router.
type anchoredTower struct {
	Tower
	anchors map[*routing.Router]*routing.Endpoint
}

// SetTower changes the tower for later requests. With nil, a trip that names the tower has no route.
// It is cheap: an anchor computes its trees on first use, and an unchanged tower keeps them.
func (s *Service) SetTower(tower *Tower) {
	if tower == nil {
		s.tower.Store(nil)
		return
	}
	if current := s.tower.Load(); current != nil && current.Tower == *tower {
		return
	}
	anchors := map[*routing.Router]*routing.Endpoint{}
	if s.driveRouter != nil {
		anchors[s.driveRouter] = s.driveRouter.NewAnchor(tower.DriveEntrance)
		for _, stepFree := range []bool{false, true} {
			router := s.walker.SelectRouter(stepFree)
			anchors[router] = router.NewAnchor(tower.WalkEntrance)
		}
	}
	s.tower.Store(&anchoredTower{Tower: *tower, anchors: anchors})
}
