// Package guide builds the guest pages: directions for visitors who open a shared link without the app.
package guide

import (
	"cmp"
	"fmt"
	"slices"
	"strconv"

	"ascent/internal/content"
	"ascent/internal/localized"
)

// Page is the content of one guest page. Every pointer may be nil.
type Page struct {
	// Path identifies the page under /guide/, and the same screen in the app.
	Path  string
	Title localized.Text
	// Level is 0 if the page is not about one level.
	Level      int
	Lobby      *Lobby
	Restaurant *content.Restaurant
	Directions []Directions
	Building   *content.Building
	Transport  []*content.TransportPoint

	templateName string
}

// IsTitledByLevel reports whether the title is just the level, with no destination to name.
func (p *Page) IsTitledByLevel() bool {
	return p.Title == formatLevel(p.Level)
}

// FindPage returns the page for the last segment of a path, or false if records has nothing at that path.
type FindPage func(records content.Collection, key string) (*Page, bool)

// FindLevelPage returns the page of a level from 1 to 118, by the rules of the app's lobby finder.
func FindLevelPage(records content.Collection, levelText string) (*Page, bool) {
	level, err := strconv.Atoi(levelText)
	if err != nil || level < content.MinLevel || level > content.MaxLevel {
		return nil, false
	}
	page := newPage(records, fmt.Sprintf("levels/%d", level), formatLevel(level))
	page.Level, page.Lobby = level, findLobby(records, level)
	if page.Lobby != nil {
		page.Directions = listDirections(records, page.Lobby.routeID)
	} else if destination := findDestinationOn(records, level); destination != nil {
		page.Title, page.Directions = destination.Name, listDirections(records, destination.RouteID)
	}
	return page, true
}

// FindDestinationPage returns the page of a destination.
func FindDestinationPage(records content.Collection, id string) (*Page, bool) {
	destination, found := content.Find[*content.Destination](records, id)
	if !found {
		return nil, false
	}
	page := newPage(records, "destinations/"+destination.ID, destination.Name)
	page.Level, page.Directions = *destination.Level, listDirections(records, destination.RouteID)
	page.Lobby = cmp.Or(findLobbyByRoute(records, destination.RouteID), findLobby(records, page.Level))
	return page, true
}

// FindRestaurantPage returns the page of a restaurant, with its routes from the lobby and from valet parking.
func FindRestaurantPage(records content.Collection, id string) (*Page, bool) {
	restaurant, found := content.Find[*content.Restaurant](records, id)
	if !found {
		return nil, false
	}
	page := newPage(records, "restaurants/"+restaurant.ID, restaurant.Name)
	page.Restaurant, page.Level, page.Lobby = restaurant, restaurant.Level, findLobby(records, restaurant.Level)
	page.Directions = listDirections(records, restaurant.RouteFromLobbyID, restaurant.RouteFromValetID)
	return page, true
}

// FindRoutePage returns the page of an indoor route.
func FindRoutePage(records content.Collection, id string) (*Page, bool) {
	route, found := content.Find[*content.Route](records, id)
	if !found {
		return nil, false
	}
	page := newPage(records, "routes/"+route.ID, route.Title)
	page.Lobby, page.Directions = findLobbyByRoute(records, &route.ID), listDirections(records, &route.ID)
	return page, true
}

// NewNotFoundPage returns the page for a link to nothing that is published. It still gives the way to the tower.
func NewNotFoundPage(records content.Collection) *Page {
	page := newPage(records, "", localized.Text{En: "Page not found", Zh: "找不到頁面"})
	page.templateName = "not_found.gohtml"
	return page
}

func newPage(records content.Collection, path string, title localized.Text) *Page {
	page := &Page{Path: path, Title: title, Transport: listNearestTransport(records), templateName: "page.gohtml"}
	if buildings := content.List[*content.Building](records); len(buildings) > 0 {
		page.Building = buildings[0]
	}
	return page
}

// listNearestTransport returns the nearest point of each mode, nearest first.
func listNearestTransport(records content.Collection) []*content.TransportPoint {
	points := slices.Clone(content.List[*content.TransportPoint](records))
	slices.SortStableFunc(points, func(a, b *content.TransportPoint) int { return cmp.Compare(*a.WalkMinutes, *b.WalkMinutes) })
	listedModes := map[string]bool{}
	return slices.DeleteFunc(points, func(point *content.TransportPoint) bool {
		isListed := listedModes[point.Mode]
		listedModes[point.Mode] = true
		return isListed
	})
}

func formatLevel(level int) localized.Text {
	return localized.Text{En: fmt.Sprintf("Level %d", level), Zh: fmt.Sprintf("%d 樓", level)}
}
