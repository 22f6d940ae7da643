package guide

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ascent/internal/content"
	"ascent/internal/localized"
)

func newRoute(id string) *content.Route {
	return &content.Route{Metadata: content.Metadata{ID: id}, Title: localized.Text{En: id}}
}

func newDestination(name string, level int, routeID *string) *content.Destination {
	return &content.Destination{Metadata: content.Metadata{ID: name}, Name: localized.Text{En: name}, Level: &level, RouteID: routeID}
}

func newTransportPoint(name, mode string, walkMinutes int) *content.TransportPoint {
	return &content.TransportPoint{Name: localized.Text{En: name}, Mode: mode, WalkMinutes: &walkMinutes}
}

func newRecords() content.Collection {
	toMidZone := newRoute("to mid zone")
	toMidZone.StepFreeRouteID = new("by lift")
	byLift := newRoute("by lift")
	byLift.StepFree = true
	return content.Collection{
		content.TypeRoutes: {toMidZone, byLift, newRoute("to deck"), newRoute("from valet")},
		content.TypeLobbyZones: {&content.LobbyZone{
			Name: localized.Text{En: "Mid zone"}, LevelRange: content.LevelRange{LevelFrom: new(40), LevelTo: new(69)},
			LiftBank: "B", RouteID: new("to mid zone"),
		}},
		content.TypeDestinations: {
			newDestination("Mid zone gates", 8, new("to mid zone")), newDestination("Gym", 55, nil),
			newDestination("Shop", 100, nil), newDestination("Deck", 100, new("to deck")), newDestination("Spa", 110, new("to deck")),
		},
		content.TypeRestaurants: {&content.Restaurant{
			Metadata: content.Metadata{ID: "grill"}, Level: 101, Phone: "+852 5550 0101",
			RouteFromLobbyID: new("to deck"), RouteFromValetID: new("from valet"),
		}},
		content.TypeTransportPoints: {
			newTransportPoint("Far station", "rail", 11), newTransportPoint("Pier", "ferry", 15), newTransportPoint("Near station", "rail", 4),
		},
	}
}

func requirePage(t *testing.T, findPage FindPage, key string) *Page {
	t.Helper()
	page, found := findPage(newRecords(), key)
	require.True(t, found)
	return page
}

func renderPage(t *testing.T, findPage FindPage, key string) string {
	t.Helper()
	document, err := requirePage(t, findPage, key).Render()
	require.NoError(t, err)
	return string(document)
}

func listRouteIDs(page *Page) []string {
	var ids []string
	for _, directions := range page.Directions {
		ids = append(ids, directions.Route.ID)
	}
	return ids
}

func TestLevelTakesItsZone(t *testing.T) {
	for _, level := range []string{"40", "55", "69"} {
		page := requirePage(t, FindLevelPage, level)
		assert.Equal(t, "B", page.Lobby.LiftBank)
		assert.Equal(t, []string{"to mid zone"}, listRouteIDs(page))
	}
}

func TestLevelInNoZoneTakesADestinationWithARoute(t *testing.T) {
	page := requirePage(t, FindLevelPage, "100")
	assert.Equal(t, "Deck", page.Title.En)
	assert.Equal(t, []string{"to deck"}, listRouteIDs(page))
}

func TestHotelLevelWithoutAZoneNamesTheHotelLobbyAndNoRoute(t *testing.T) {
	document := renderPage(t, FindLevelPage, "110")
	assert.Contains(t, document, "Hotel lobby")
	assert.Contains(t, document, "No directions are listed yet")
	assert.NotContains(t, document, "Lift bank")
}

func TestUnservedLevelRefersToTheConcierge(t *testing.T) {
	assert.Contains(t, renderPage(t, FindLevelPage, "70"), "No lobby is listed for this level. Please ask the concierge.")
}

func TestInvalidLevelHasNoPage(t *testing.T) {
	for _, level := range []string{"0", "119", "-1", "5.5", "abc", "99999999999999999999"} {
		_, found := FindLevelPage(newRecords(), level)
		assert.False(t, found, level)
	}
}

func TestDestinationNamesTheLobbyOfItsRouteOrLevel(t *testing.T) {
	assert.Equal(t, "B", requirePage(t, FindDestinationPage, "Mid zone gates").Lobby.LiftBank)
	assert.Equal(t, "B", requirePage(t, FindDestinationPage, "Gym").Lobby.LiftBank)
	assert.Nil(t, requirePage(t, FindDestinationPage, "Deck").Lobby)
}

func TestRestaurantHasTheRoutesFromLobbyAndValetParking(t *testing.T) {
	assert.Equal(t, []string{"to deck", "from valet"}, listRouteIDs(requirePage(t, FindRestaurantPage, "grill")))
}

func TestRestaurantPhoneIsALink(t *testing.T) {
	assert.Contains(t, renderPage(t, FindRestaurantPage, "grill"), `href="tel:&#43;85255500101"`)
}

func TestRouteSaysWhetherThereIsAStepFreeWay(t *testing.T) {
	for routeID, expected := range map[string]string{
		"to mid zone": "<span>Step-free route</span>", "by lift": "<span>Step-free</span>", "to deck": "No step-free route is listed",
	} {
		assert.Contains(t, renderPage(t, FindRoutePage, routeID), expected)
	}
}

func TestPageListsTheNearestTransportOfEachMode(t *testing.T) {
	expected := []*content.TransportPoint{newTransportPoint("Near station", "rail", 4), newTransportPoint("Pier", "ferry", 15)}
	assert.Equal(t, expected, requirePage(t, FindLevelPage, "55").Transport)
}

func TestPageLinksToTheSameScreenInTheApp(t *testing.T) {
	assert.Contains(t, renderPage(t, FindLevelPage, "055"), `href="ascent://guide/levels/55"`)
}
