package main

import (
	"fmt"
	"math/rand/v2"
	"slices"
	"unicode"

	"ascent/internal/geo"
	"ascent/internal/geocode"
)

const (
	toleranceMeters = 300
	// wrongPlaceMeters allows for a large park or campus, whose centre is far from its gate.
	wrongPlaceMeters = 1000
	suggestionCount  = 5
)

type checker struct {
	index     *geocode.Index
	holders   nameHolders
	random    *rand.Rand
	isVerbose bool
}

func (c checker) printFigures(language string, landmarks []landmark) {
	var held, heldNearby, absent, misspelt, prefixes []landmark
	for _, known := range landmarks {
		isHeld, isHeldNearby := c.holders.findHolder(known)
		if !isHeld {
			absent = append(absent, known)
			continue
		}
		held = append(held, known)
		if isHeldNearby {
			characters := []rune(known.name)
			heldNearby = append(heldNearby, known)
			misspelt = append(misspelt, landmark{c.addTypo(characters), known.point})
			prefixes = append(prefixes, landmark{string(characters[:(3*len(characters)+3)/4]), known.point})
		}
	}
	fmt.Printf("%s, %d names\n", language, len(landmarks))
	c.printShare("held anywhere: first within 300 m", held, c.isSuggested(1))
	c.printShare("held at the location: first within 300 m", heldNearby, c.isSuggested(1))
	c.printShare("  with one typing error: in the first 5", misspelt, c.isSuggested(suggestionCount))
	c.printShare("  three quarters typed: in the first 5", prefixes, c.isSuggested(suggestionCount))
	c.printShare("  resolved", heldNearby, c.isResolved)
	c.printShare("  not resolved over 1 km away", heldNearby, c.isNotMisplaced)
	c.printShare("  with one typing error: not resolved over 1 km away", misspelt, c.isNotMisplaced)
	c.printShare("not held: not resolved over 1 km away", absent, c.isNotMisplaced)
}

func (c checker) printShare(label string, landmarks []landmark, passes func(landmark) bool) {
	failures := slices.DeleteFunc(slices.Clone(landmarks), passes)
	passCount := len(landmarks) - len(failures)
	percentage := 100 * float64(passCount) / float64(max(len(landmarks), 1))
	fmt.Printf("  %-54s %4d of %4d  %5.1f%%\n", label, passCount, len(landmarks), percentage)
	if c.isVerbose {
		for _, failure := range failures {
			fmt.Printf("      %s: %s\n", failure.name, c.describeFirstResult(failure))
		}
	}
}

func (c checker) describeFirstResult(known landmark) string {
	places := c.index.Search(known.name, 1)
	if len(places) == 0 {
		return "no result"
	}
	return fmt.Sprintf("%s, %.0f m away", places[0].Name.En, measureError(places[0], known))
}

func (c checker) isSuggested(limit int) func(landmark) bool {
	return func(known landmark) bool {
		return slices.ContainsFunc(c.index.Search(known.name, limit), func(place geocode.Place) bool {
			return measureError(place, known) <= toleranceMeters
		})
	}
}

func (c checker) isResolved(known landmark) bool {
	_, found := c.index.Resolve(known.name)
	return found
}

func (c checker) isNotMisplaced(known landmark) bool {
	place, found := c.index.Resolve(known.name)
	return !found || measureError(place, known) <= wrongPlaceMeters
}

func measureError(place geocode.Place, known landmark) float64 {
	return geo.DistanceMeters(geo.Point{Lat: place.Lat, Lng: place.Lng}, known.point)
}

// addTypo deletes, inserts, replaces or swaps one character at a random position.
func (c checker) addTypo(name []rune) string {
	name = slices.Clone(name)
	position := c.random.IntN(len(name))
	wrongCharacter := 'a' + c.random.Int32N('z'-'a'+1)
	if unicode.Is(unicode.Han, name[position]) {
		wrongCharacter = '一' + c.random.Int32N('龥'-'一'+1)
	}
	switch c.random.IntN(4) {
	case 0:
		name = slices.Delete(name, position, position+1)
	case 1:
		name = slices.Insert(name, position, wrongCharacter)
	case 2:
		name[position] = wrongCharacter
	default:
		next := min(position+1, len(name)-1)
		name[position], name[next] = name[next], name[position]
	}
	return string(name)
}
