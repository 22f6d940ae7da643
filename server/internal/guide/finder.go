package guide

import (
	"slices"

	"ascent/internal/content"
	"ascent/internal/localized"
)

// Lobby is the lobby for a range of levels. LiftBank is blank for the hotel lobby until its zone is published.
type Lobby struct {
	Name               localized.Text
	LevelFrom, LevelTo int
	LiftBank           string
	routeID            *string
}

// LevelCount returns the number of levels that the lobby serves.
func (l *Lobby) LevelCount() int {
	return l.LevelTo - l.LevelFrom + 1
}

// Directions is a route and its step-free alternative, which is nil if it has or needs none.
type Directions struct {
	Route, StepFreeRoute *content.Route
}

// findLobby returns the lobby that serves level, or nil.
func findLobby(records content.Collection, level int) *Lobby {
	if lobby := findZoneLobby(records, func(zone *content.LobbyZone) bool { return zone.Contains(level) }); lobby != nil {
		return lobby
	}
	if level < content.FirstHotelLevel {
		return nil
	}
	return &Lobby{Name: localized.Text{En: "Hotel lobby", Zh: "酒店大堂"}, LevelFrom: content.FirstHotelLevel, LevelTo: content.MaxLevel}
}

// findLobbyByRoute returns the lobby whose zone has the route routeID, or nil.
func findLobbyByRoute(records content.Collection, routeID *string) *Lobby {
	return findZoneLobby(records, func(zone *content.LobbyZone) bool {
		return routeID != nil && zone.RouteID != nil && *zone.RouteID == *routeID
	})
}

func findZoneLobby(records content.Collection, matches func(*content.LobbyZone) bool) *Lobby {
	for _, zone := range content.List[*content.LobbyZone](records) {
		if matches(zone) {
			return &Lobby{Name: zone.Name, LevelFrom: *zone.LevelFrom, LevelTo: *zone.LevelTo, LiftBank: zone.LiftBank, routeID: zone.RouteID}
		}
	}
	return nil
}

// findDestinationOn returns the first destination on level that has a route, else the first on level, else nil.
func findDestinationOn(records content.Collection, level int) *content.Destination {
	var first *content.Destination
	for _, destination := range content.List[*content.Destination](records) {
		if *destination.Level != level {
			continue
		}
		if findRoute(records, destination.RouteID) != nil {
			return destination
		}
		if first == nil {
			first = destination
		}
	}
	return first
}

// listDirections returns the directions of each of routeIDs that is set and published.
func listDirections(records content.Collection, routeIDs ...*string) []Directions {
	var list []Directions
	for _, routeID := range routeIDs {
		route := findRoute(records, routeID)
		if route == nil {
			continue
		}
		directions := Directions{Route: route}
		if !route.StepFree {
			directions.StepFreeRoute = findRoute(records, route.StepFreeRouteID)
		}
		list = append(list, directions)
	}
	return slices.Compact(list)
}

func findRoute(records content.Collection, id *string) *content.Route {
	if id == nil {
		return nil
	}
	route, _ := content.Find[*content.Route](records, *id)
	return route
}
