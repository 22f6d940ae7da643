package navigation

import (
	"bytes"
	"log/slog"
	"os"
	"path/filepath"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ascent/internal/extract/extracttest"
	"ascent/internal/geo"
	"ascent/internal/localized"
)

// district has the tower at T, a mall at A, steps up to S, and an island street XY.
var district = extracttest.Draw(200, `
	A--------T    XY
	S`).
	AddWays("AT XY", "highway=secondary").AddWays("AS", "highway=steps").TagNode('A', "shop=mall", "name=Langham Place")

var (
	tower    = Tower{Name: localized.Text{En: "Harbour Crest"}, WalkEntrance: district.Point('T'), DriveEntrance: district.Point('T')}
	towerEnd = End{IsTower: true}
)

func loadService(t testing.TB, config Config) *Service {
	t.Helper()
	service, err := Load(t.Context(), config, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	service.SetTower(&tower)
	return service
}

func TestFindRouteGivesReason(t *testing.T) {
	service := loadService(t, Config{OSMFile: district.WriteFile(t)})
	london := End{Point: geo.Point{Lat: 51.5074, Lng: -0.1278}}
	for expected, trip := range map[Reason]Trip{
		StartTooFar:       {Mode: Drive, Start: london, Destination: towerEnd},
		DestinationTooFar: {Mode: Walk, Start: towerEnd, Destination: End{}},
		AddressNotFound:   {Mode: Drive, Start: End{Address: "xqzzy vrk"}, Destination: towerEnd},
		NotConnected:      {Mode: Walk, Start: End{Point: district.Point('Y')}, Destination: towerEnd},
		NoStepFreeRoute:   {Mode: Walk, Start: End{Point: district.Point('S')}, Destination: towerEnd, StepFree: true},
	} {
		assert.Equal(t, RouteResult{Outcome: Outcome{Reason: expected}}, service.FindRoute(trip))
	}
}

func TestServiceWithoutExtractFindsNothingAndLogsWhy(t *testing.T) {
	var log bytes.Buffer
	service, err := Load(t.Context(), Config{}, slog.New(slog.NewTextHandler(&log, nil)))
	require.NoError(t, err)
	service.SetTower(&tower)

	assert.Equal(t, NoStreetData, service.FindRoute(Trip{Mode: Drive, Destination: towerEnd}).Reason)
	assert.Empty(t, service.SuggestPlaces("Langham"))
	assert.Contains(t, log.String(), "OSM_FILE is not set")
}

func TestLoadNamesUnreadableFile(t *testing.T) {
	path := filepath.Join(t.TempDir(), "wrong.osm.pbf")
	require.NoError(t, os.WriteFile(path, []byte("<html>"), 0o600))
	for _, config := range []Config{{OSMFile: path}, {GTFSFile: path}, {OSMFile: district.WriteFile(t), GTFSFile: path}} {
		_, err := Load(t.Context(), config, slog.New(slog.DiscardHandler))
		assert.ErrorContains(t, err, path)
	}
}

func TestUnchangedTowerKeepsItsAnchors(t *testing.T) {
	service := loadService(t, Config{OSMFile: district.WriteFile(t)})
	expected, unchanged := service.tower.Load(), tower
	service.SetTower(&unchanged)
	assert.Same(t, expected, service.tower.Load())
}

func TestRoutesAreFoundWhileTowerMoves(t *testing.T) {
	service := loadService(t, Config{OSMFile: district.WriteFile(t)})
	var group sync.WaitGroup
	for index := range 50 {
		group.Go(func() { service.SetTower(&Tower{DriveEntrance: district.Point(rune("AT"[index%2]))}) })
		group.Go(func() {
			result := service.FindRoute(Trip{Mode: Drive, Start: End{Point: district.Point('A')}, Destination: towerEnd})
			assert.NotNil(t, result.Route)
		})
	}
	group.Wait()
}
