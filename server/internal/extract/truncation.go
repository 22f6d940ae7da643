package extract

import "github.com/paulmach/osm"

const (
	// fullBlockSize is the number of elements that osmium and Osmosis write to a PBF block.
	fullBlockSize = 8000
	// maxOrphanShare is the share of untagged ways that no relation refers to, above which
	// relations are missing. Complete extracts have 1% to 2%.
	maxOrphanShare = 0.05
)

// isCutBetweenBlocks detects the truncation that the PBF format cannot, having no trailer. A file
// lists nodes, then ways, then relations, and an untagged way exists only to be a member of one.
// So a cut file ends on a full block or before the first relation, and has untagged ways to spare.
func isCutBetweenBlocks(source *Extract) bool {
	if len(source.Relations)%fullBlockSize != 0 {
		return false
	}
	untaggedCount, orphanCount := countUntaggedWays(source)
	if untaggedCount == 0 {
		return len(source.Relations) == 0 && len(source.Ways)%fullBlockSize == 0
	}
	return float64(orphanCount) > maxOrphanShare*float64(untaggedCount)
}

// countUntaggedWays also returns how many of the untagged ways are members of no relation.
func countUntaggedWays(source *Extract) (untaggedCount, orphanCount int) {
	isMember := map[osm.WayID]bool{}
	for _, relation := range source.Relations {
		for _, member := range relation.Members {
			if member.Type == osm.TypeWay {
				isMember[osm.WayID(member.Ref)] = true
			}
		}
	}
	for _, way := range source.Ways {
		if len(way.Tags) > 0 {
			continue
		}
		untaggedCount++
		if !isMember[way.ID] {
			orphanCount++
		}
	}
	return untaggedCount, orphanCount
}
