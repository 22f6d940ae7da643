package geocode

import (
	"slices"

	"ascent/internal/extract"
	"ascent/internal/geo"
	"ascent/internal/localized"
)

// districtReachMeters is how far a district of each category labels places. Among those in reach,
// the one with the smallest share of its reach wins, so a well-known suburb beats a nearer
// neighbourhood.
var districtReachMeters = map[*category]float64{
	categoryTown:          6000,
	categorySuburb:        6000,
	categoryNeighbourhood: 1000,
}

func listDistricts(records []record) []*record {
	var districts []*record
	for index := range records {
		if districtReachMeters[records[index].category] > 0 {
			districts = append(districts, &records[index])
		}
	}
	return districts
}

// findDistrict returns the name of the district around result, or nil if none is in reach.
func (i *Index) findDistrict(result match) *localized.Text {
	if result.getScale() == scaleRegion || i.isUniqueDistrict(result) {
		return nil
	}
	var nearest *record
	smallestShare := 1.0
	for _, district := range i.districts {
		share := geo.DistanceMeters(district.centre, result.centre) / districtReachMeters[district.category]
		if share < smallestShare && district != result.record {
			nearest, smallestShare = district, share
		}
	}
	if nearest == nil {
		return nil
	}
	name := extract.FillEnglish(nearest.name)
	return &name
}

// isUniqueDistrict reports whether result is a town or a suburb with no namesake. A neighbouring
// district would be a misleading label for it.
func (i *Index) isUniqueDistrict(result match) bool {
	if result.record.category != categoryTown && result.record.category != categorySuburb {
		return false
	}
	return !slices.ContainsFunc(i.districts, func(district *record) bool {
		return district != result.record && district.name.En == result.record.name.En
	})
}
