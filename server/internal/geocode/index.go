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
	for _, entry := range index.names {
		if index.records[entry.recordIndex].category.scale >= scaleDistrict {
			index.areas = append(index.areas, entry)
		}
	}
	index.districts = listDistricts(index.records)
	return index
}

func (i *Index) addCluster(cluster []*feature) {
	merged := mergeCluster(cluster)
	recordIndex := int32(len(i.records))
	i.records = append(i.records, merged)

	names := listLanguages(merged.name)
	for _, name := range names {
		words := expandAbbreviations(splitWords(name))
		key := i.addName(name, keyEntry{recordIndex: recordIndex})
		if merged.category != categoryBlock {
			i.addSuffixes(words, keyEntry{key: key, recordIndex: recordIndex})
		}
	}
	for _, alias := range listAliases(cluster, names) {
		i.addName(alias, keyEntry{recordIndex: recordIndex, isAlias: true})
	}
}

// listAliases returns the names in cluster other than mainNames. The aliases of a bus stop or a
// shop say nothing about a larger place that absorbed it, so they are left out.
func listAliases(cluster []*feature, mainNames []string) []string {
	var aliases []string
	for _, member := range cluster {
		if member == cluster[0] || member.category.scale > scalePremises {
			aliases = append(aliases, member.name.Zh)
			aliases = append(aliases, member.aliases...)
		}
	}
	slices.Sort(aliases)
	return slices.DeleteFunc(slices.Compact(aliases), func(alias string) bool {
		return alias == "" || slices.Contains(mainNames, alias)
	})
}

// addName indexes name both as written and with its abbreviations expanded, and returns the
// expanded key.
func (i *Index) addName(name string, entry keyEntry) string {
	words := splitWords(name)
	for _, word := range words {
		if _, found := i.vocabulary[word]; !found {
			i.vocabulary[strings.Clone(word)] = struct{}{}
		}
	}
	expandedKey := joinKey(expandAbbreviations(words))
	for _, entry.key = range slices.Compact([]string{expandedKey, joinKey(words)}) {
		if entry.key != "" {
			i.names = append(i.names, entry)
		}
	}
	return expandedKey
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
