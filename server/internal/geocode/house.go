package geocode

import (
	"regexp"
	"slices"
	"strconv"
	"strings"

	"ascent/internal/geo"
	"ascent/internal/localized"
)

// maxHouseNumberGap is how far an unmapped number may be from the mapped one that stands in for
// it. Ten shop fronts on one side of a street are about a hundred metres.
const maxHouseNumberGap = 20

// houseNumberPattern matches "8", "8A" and "8-10".
var houseNumberPattern = regexp.MustCompile(`^(\d{1,4})([A-Za-z]?)(?:-+(\d{1,4})[A-Za-z]?)?$`)

// house is a house number, or a range of them on one side of a street.
type house struct {
	position    geo.FixedPoint
	first, last int16
	// letter is the upper-case suffix of the first number, or 0.
	letter byte
}

func parseHouseNumber(text string) (house, bool) {
	parts := houseNumberPattern.FindStringSubmatch(text)
	if parts == nil {
		return house{}, false
	}
	first, _ := strconv.ParseInt(parts[1], 10, 16)
	last, _ := strconv.ParseInt(parts[3], 10, 16) // 0 unless text is a range
	parsed := house{first: int16(first), last: int16(max(first, last))}
	if parts[2] != "" {
		parsed.letter = strings.ToUpper(parts[2])[0]
	}
	return parsed, true
}

// address is a typed house number and the words of its street.
type address struct {
	house  house
	number string
	street phrase
}

// parseAddress reads "555 Shanghai Street", "No. 555 Shanghai Street" and "上海街555號".
func parseAddress(text phrase) (address, bool) {
	isLabel := func(index int) bool { return slices.Contains([]string{"no", "nos", "号"}, text.words[index]) }
	start, end := 0, len(text.words)
	if end > start && isLabel(end-1) {
		end--
	}
	if end > start && isLabel(start) {
		start++
	}
	if end-start < 2 {
		return address{}, false
	}
	if house, found := parseHouseNumber(text.words[start]); found {
		return address{house, strings.ToUpper(text.words[start]), text.slice(start+1, end)}, true
	}
	house, found := parseHouseNumber(text.words[end-1])
	number := strings.ToUpper(text.words[end-1])
	if isLabel(end - 2) {
		end--
	}
	return address{house, number, text.slice(start, end-1)}, found && end-start >= 2
}

// findHouses returns the houses that are closest in number to typed. There are several when a
// number repeats along a street.
func findHouses(houses []house, typed house) []house {
	var closest []house
	smallestGap := maxHouseNumberGap
	for _, candidate := range houses {
		gap := measureHouseGap(candidate, typed)
		if gap < smallestGap {
			closest, smallestGap = closest[:0], gap
		}
		if gap == smallestGap {
			closest = append(closest, candidate)
		}
	}
	return closest
}

// measureHouseGap returns 0 if mapped has the number and letter of typed. The other side of the
// street, whose numbers may run far ahead or behind, is never close.
func measureHouseGap(mapped, typed house) int {
	if mapped.first%2 != typed.first%2 && mapped.last%2 != typed.first%2 {
		return maxHouseNumberGap + 1
	}
	gap := int(max(mapped.first-typed.first, typed.first-mapped.last, 0))
	if mapped.letter != typed.letter {
		gap++
	}
	return gap
}

// nameAddress writes number and street in the word order of each language.
func nameAddress(number string, street localized.Text) localized.Text {
	var name localized.Text
	if street.En != "" {
		name.En = number + " " + street.En
	}
	if street.Zh != "" {
		name.Zh = street.Zh + number + "號"
	}
	return name
}
