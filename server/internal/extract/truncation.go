package extract

import (
	"fmt"

	"github.com/paulmach/osm"
)

const (
	// fullBlockSize is the number of elements that osmium and Osmosis write to a PBF block.
	fullBlockSize = 8000
	// maxOrphanShare is the share of untagged ways that no relation refers to, above which
	// relations are missing. Complete extracts have 1% to 2%.
	maxOrphanShare = 0.05
)

// checkLastBlock detects a PBF file that was cut between two blocks, which the format itself cannot:
// it has no trailer. Such a file ends with a full block, and lacks the relations that its untagged
// ways exist for. A complete file rarely does the first, and practically never both.
func checkLastBlock(source *Extract) error {
	elementType, elementCount := osm.TypeRelation, len(source.Relations)
	if elementCount == 0 {
		elementType, elementCount = osm.TypeWay, len(source.Ways)
	}
	if elementCount%fullBlockSize != 0 || measureOrphanShare(source) <= maxOrphanShare {
		return nil
	}
	return fmt.Errorf("the file is truncated: it ends with a full block at %s %d", elementType, elementCount)
}

// measureOrphanShare returns the share of untagged ways that are members of no relation. Without
// untagged ways it returns 1, because nothing shows that the relations are complete.
func measureOrphanShare(source *Extract) float64 {
	isMember := map[osm.WayID]bool{}
	for _, relation := range source.Relations {
		for _, member := range relation.Members {
			if member.Type == osm.TypeWay {
				isMember[osm.WayID(member.Ref)] = true
			}
		}
	}
	var untaggedCount, orphanCount float64
	for _, way := range source.Ways {
		if len(way.Tags) > 0 {
			continue
		}
		untaggedCount++
		if !isMember[way.ID] {
			orphanCount++
		}
	}
	if untaggedCount == 0 {
		return 1
	}
	return orphanCount / untaggedCount
}
