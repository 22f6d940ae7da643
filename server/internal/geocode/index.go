// Package geocode finds the places of an OpenStreetMap extract by their English or Chinese names.
package geocode

import (
	"slices"
	"strings"

	"ascent/internal/extract"
	"ascent/internal/localized"
)

// minSuffixLength is the length of the shortest end of a name that is indexed.
const minSuffixLength = 4

// Place is a search result. Name.En is never blank.
type Place struct {
	Name     localized.Text  `json:"name"`
	District *localized.Text `json:"district,omitempty"`
	Lat      float64         `json:"lat"`
	Lng      float64         `json:"lng"`
}

// Index is read-only and safe for concurrent use.
type Index struct {
	records []record
	// names holds every name and alias.
	names keyTable
	// suffixes holds each name from its second word on, from its third, and so on.
	suffixes keyTable
	// secondCharacters holds each Chinese name from its second character on. It finds a wrong first
	// character in one lookup, where names would take one for each of thousands.
	secondCharacters keyTable
	// areas is the part of names that belongs to districts and regions.
	areas keyTable
	// districts are the records that label a result.
	districts []*record
	// vocabulary holds every word of every name.
	vocabulary map[string]struct{}
}

// NewIndex indexes the named places and the addresses of source. It keeps no reference to source.
func NewIndex(source *extract.Extract) *Index {
	index := &Index{vocabulary: map[string]struct{}{}}
	for _, group := range groupByName(listFeatures(source)) {
		for _, cluster := range clusterFeatures(group) {
			index.addCluster(cluster)
		}
	}
	index.records = slices.Clone(index.records)
	index.names = sortKeyTable(index.names)
	index.suffixes = sortKeyTable(index.suffixes)
	index.areas = index.listAreaEntries()
	index.secondCharacters = sortKeyTable(index.names.dropFirstHanCharacters())
	index.districts = listDistricts(index.records)
	return index
}

func (i *Index) listAreaEntries() keyTable {
	var areas keyTable
	for _, entry := range i.names {
		if i.records[entry.recordIndex].category.scale >= scaleDistrict {
			areas = append(areas, entry)
		}
	}
	return areas
}

func (i *Index) addCluster(cluster []*feature) {
	merged := mergeCluster(cluster)
	recordIndex := int32(len(i.records))
	i.records = append(i.records, merged)

	names := listLanguages(merged.name)
	for _, name := range names {
		i.addName(name, keyEntry{recordIndex: recordIndex}, merged.category != categoryBlock)
	}
	for _, alias := range listAliases(cluster, names) {
		i.addName(alias, keyEntry{recordIndex: recordIndex, isAlias: true}, false)
	}
}

// listAliases returns the names in cluster other than mainNames. The aliases of a shop say nothing
// about a building that absorbed it, nor those of a building about a district, so they are left out.
func listAliases(cluster []*feature, mainNames []string) []string {
	smallestScale := min(cluster[0].category.scale, scaleBuilding)
	if cluster[0].category.scale >= scaleDistrict {
		smallestScale = scaleDistrict
	}
	var aliases []string
	for _, member := range cluster {
		if member.category.scale >= smallestScale {
			aliases = append(append(aliases, member.name.Zh), member.aliases...)
		}
	}
	slices.Sort(aliases)
	return slices.DeleteFunc(slices.Compact(aliases), func(alias string) bool {
		return alias == "" || slices.Contains(mainNames, alias)
	})
}

// addName indexes name both as written and with its abbreviations expanded.
func (i *Index) addName(name string, entry keyEntry, withSuffixes bool) {
	words := splitWords(name)
	for _, word := range words {
		if _, found := i.vocabulary[word]; !found {
			i.vocabulary[strings.Clone(word)] = struct{}{}
		}
	}
	expanded := expandAbbreviations(words)
	if !slices.Equal(expanded, words) {
		entry.key = joinKey(words)
		i.names = append(i.names, entry)
	}
	if entry.key = joinKey(expanded); entry.key != "" {
		i.names = append(i.names, entry)
	}
	if withSuffixes {
		i.addSuffixes(expanded, entry)
	}
}

// addSuffixes indexes the ends of entry.key, whose words are given. They share its memory.
func (i *Index) addSuffixes(words []string, entry keyEntry) {
	for index := range words {
		entry.key = entry.key[len(joinKey(words[index:index+1])):]
		if measureKey(entry.key) >= minSuffixLength {
			i.suffixes = append(i.suffixes, entry)
		}
	}
}
