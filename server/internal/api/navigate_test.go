package api_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/twpayne/go-polyline"

	"ascent/internal/api/apitest"
	"ascent/internal/app"
	"ascent/internal/extract/extracttest"
	"ascent/internal/geo"
)

// towerDistrict has the drive entrance at D and the walk entrance at W, and a mall at M.
var towerDistrict = extracttest.Draw(100, `
	M
	A---B---D
	    W`).
	AddWays("ABD", "highway=secondary", "name=佐敦道 Jordan Road").AddWays("BW", "highway=footway").
	TagNode('M', "shop=mall", "name=朗豪坊 Langham Place")

var towerEnd = apitest.Object{"tower": true}

func startWithTower(t *testing.T) (server *apitest.Server, editor *apitest.Client, building apitest.Object) {
	t.Helper()
	server = apitest.Start(t, func(options *app.Options) { options.Config.OSMFile = towerDistrict.WriteFile(t) })
	editor = server.SignInAdmin()
	building = editor.CreatePublished("building", apitest.Fixture("building").
		With("driveEntrance", towerDistrict.Point('D')).With("walkEntrance", towerDistrict.Point('W')))
	return server, editor, building
}

func makeTrip(mode string, start, destination any) apitest.Object {
	return apitest.Object{"mode": mode, "start": start, "destination": destination}
}

// requestRouteNodes returns the names of the nodes on the polyline of trip.
func requestRouteNodes(t *testing.T, server *apitest.Server, trip apitest.Object) string {
	t.Helper()
	route := server.Public.Post("/navigate", trip).RequireOK().Object("route")
	coordinates, _, err := polyline.DecodeCoords([]byte(route.String("polyline")))
	require.NoError(t, err)
	var points []geo.Point
	for _, coordinate := range coordinates {
		points = append(points, geo.Point{Lat: coordinate[0], Lng: coordinate[1]})
	}
	return towerDistrict.NamePoints(points)
}

func TestNavigateUsesEntranceOfEachModeInBothDirections(t *testing.T) {
	server, _, _ := startWithTower(t)
	street := towerDistrict.Point('A')

	assert.Equal(t, "ABD", requestRouteNodes(t, server, makeTrip("drive", street, towerEnd)))
	assert.Equal(t, "DBA", requestRouteNodes(t, server, makeTrip("drive", towerEnd, street)))
	assert.Equal(t, "ABW", requestRouteNodes(t, server, makeTrip("walk", street, towerEnd)))
	assert.Equal(t, "WBA", requestRouteNodes(t, server, makeTrip("walk", towerEnd, street)))
}

func TestNavigateFromTypedAddressNamesThePlace(t *testing.T) {
	server, _, _ := startWithTower(t)
	result := server.Public.Post("/navigate", makeTrip("walk", apitest.Object{"address": "朗豪坊"}, towerEnd)).RequireOK()

	assert.Equal(t, "Langham Place", result.Object("start").Object("name").String("en"))
	assert.Equal(t, 500, result.Object("route").Int("distanceMeters"))
	assert.Equal(t, 375, result.Object("route").Int("durationSeconds"))
	assert.Equal(t, []string{"depart", "right", "arrive"}, apitest.Pluck(result.Object("route").List("steps"), "maneuver"))
}

func TestNavigateFollowsChangedEntrance(t *testing.T) {
	server, editor, building := startWithTower(t)
	trip := makeTrip("drive", towerDistrict.Point('A'), towerEnd)
	require.Equal(t, "ABD", requestRouteNodes(t, server, trip))

	editor.Update("building", building.With("driveEntrance", towerDistrict.Point('B'))).RequireOK()
	assert.Equal(t, "AB", requestRouteNodes(t, server, trip))
}

func TestNavigateHasNoRouteToUnpublishedTower(t *testing.T) {
	server, editor, building := startWithTower(t)
	editor.Unpublish("building", building).RequireOK()

	actual := server.Public.Post("/navigate", makeTrip("drive", towerDistrict.Point('A'), towerEnd)).RequireOK()
	assert.Equal(t, apitest.Object{"route": nil, "reason": "no_tower"}, actual)
}

func TestNavigateWithoutFeedHasNoItineraries(t *testing.T) {
	server, _, _ := startWithTower(t)
	trip := makeTrip("transit", towerDistrict.Point('A'), towerEnd).With("departAt", "2027-01-13T11:00:00+08:00")
	assert.Equal(t, apitest.Object{"itineraries": []any{}, "reason": "no_feed"}, server.Public.Post("/navigate", trip).RequireOK())
}

func TestNavigateNamesInvalidField(t *testing.T) {
	server := apitest.Start(t)
	valid := makeTrip("drive", geo.Point{}, towerEnd)
	for _, test := range []struct {
		trip        apitest.Object
		code, field string
	}{
		{valid.Without("start"), "required", "start"},
		{valid.Without("mode"), "required", "mode"},
		{valid.With("mode", "fly"), "invalid_choice", "mode"},
		{valid.With("departAt", "11:00"), "invalid_format", "departAt"},
		{valid.With("start", apitest.Object{}), "invalid_format", "start"},
		{valid.With("start", apitest.Object{"lat": 22}), "required", "start.lng"},
		{valid.With("start", apitest.Object{"lng": 114}), "required", "start.lat"},
		{valid.With("start", geo.Point{Lat: 114, Lng: 22}), "out_of_range", "start.lat"},
		{valid.With("start", apitest.Object{"lat": "22", "lng": 114}), "invalid_type", "start.lat"},
		{valid.With("start", apitest.Object{"address": " "}), "required", "start.address"},
		{valid.With("start", apitest.Object{"address": strings.Repeat("a", 201)}), "too_long", "start.address"},
		{valid.With("destination", towerEnd.With("address", "Jordan Road")), "invalid_format", "destination"},
	} {
		server.Public.Post("/navigate", test.trip).RequireError(http.StatusBadRequest, test.code, test.field)
	}
}

func TestNavigateAndGeocodeRefuseBodyOver4KiB(t *testing.T) {
	server := apitest.Start(t)
	for _, path := range []string{"/navigate", "/geocode"} {
		server.Public.Post(path, strings.Repeat(" ", 4097)).RequireError(http.StatusRequestEntityTooLarge, "body_too_large", "")
	}
}

func TestGeocodeSuggestsPlaceFromPrefix(t *testing.T) {
	server, _, _ := startWithTower(t)
	items := server.Public.Post("/geocode", apitest.Object{"query": "langh"}).RequireOK().List("items")

	require.Len(t, items, 1)
	assert.Equal(t, "朗豪坊", items[0].Object("name").String("zh"))
}

func TestGeocodeRequiresQuery(t *testing.T) {
	apitest.Start(t).Public.Post("/geocode", apitest.Object{"query": " "}).RequireError(http.StatusBadRequest, "required", "query")
}

func TestPositionAndTypedTextReachNoLog(t *testing.T) {
	server, _, _ := startWithTower(t)
	position := towerDistrict.Point('A')
	server.Public.Post("/navigate", makeTrip("drive", position, apitest.Object{"address": "Langham Place"})).RequireOK()
	server.Public.Post("/navigate", makeTrip("fly", position, apitest.Object{"address": "Langham Place"}))
	server.Public.Post("/geocode", apitest.Object{"query": "Langham"}).RequireOK()

	assert.NotContains(t, server.Logs(), "Langham")
	assert.NotContains(t, server.Logs(), fmt.Sprint(position.Lat))
}
