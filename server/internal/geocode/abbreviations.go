package geocode

import "slices"

// abbreviations maps short forms and other spellings to one form, for names and queries alike.
var abbreviations = map[string]string{
	"rd": "road", "st": "street", "str": "street", "ave": "avenue", "av": "avenue", "ln": "lane",
	"dr": "drive", "ter": "terrace", "terr": "terrace", "cres": "crescent", "blvd": "boulevard",
	"hwy": "highway", "pl": "place", "sq": "square", "plz": "plaza", "mt": "mount", "pk": "park",

	"bldg": "building", "bld": "building", "blk": "block", "twr": "tower", "hse": "house",
	"ctr": "centre", "cntr": "centre", "center": "centre", "ct": "court", "crt": "court",
	"est": "estate", "gdn": "garden", "gdns": "gardens", "mans": "mansion", "vlg": "village",
	"stn": "station", "sta": "station", "hosp": "hospital", "univ": "university", "sch": "school",
	"intl": "international", "ind": "industrial", "comm": "commercial", "govt": "government",
	"harbor": "harbour", "theater": "theatre",

	"hk": "hongkong", "kln": "kowloon", "nt": "newterritories", "tst": "tsimshatsui",
	"cwb": "causewaybay", "tko": "tseungkwano", "ymt": "yaumatei", "ssp": "shamshuipo",
	"mk": "mongkok", "tkt": "taikoktsui", "syp": "saiyingpun", "lkf": "lankwaifong",
	"ifc": "internationalfinancecentre",
}

// roadSections are expanded only after "road" or "street", as in "Queen's Rd C".
var roadSections = map[string]string{"e": "east", "w": "west", "n": "north", "s": "south", "c": "central"}

// ordinals are expanded only next to a word for a phase or a block, as in "Phase II" and "二期".
var ordinals = map[string]string{
	"i": "1", "ii": "2", "iii": "3", "iv": "4", "one": "1", "two": "2", "three": "3", "four": "4",
	"一": "1", "二": "2", "三": "3", "四": "4", "五": "5", "六": "6", "七": "7", "八": "8", "九": "9",
}

// expandAbbreviations returns a copy of words with each abbreviation replaced by its full form.
func expandAbbreviations(words []string) []string {
	expanded := slices.Clone(words)
	for index, word := range words {
		previous, next := "", ""
		if index > 0 {
			previous = expanded[index-1]
		}
		if index+1 < len(words) {
			next = words[index+1]
		}
		if fullForm := findFullForm(previous, word, next); fullForm != "" {
			expanded[index] = fullForm
		}
	}
	return expanded
}

func findFullForm(previous, word, next string) string {
	switch {
	case word == "st" && previous == "":
		return "saint"
	case (previous == "road" || previous == "street") && roadSections[word] != "":
		return roadSections[word]
	case previous == "phase" || previous == "tower" || next == "期" || next == "座":
		return ordinals[word]
	default:
		return abbreviations[word]
	}
}
