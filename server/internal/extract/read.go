package extract

import (
	"context"
	"errors"
	"fmt"
	"os"
	"runtime"
	"slices"
	"strings"

	"github.com/paulmach/osm"
	"github.com/paulmach/osm/osmpbf"
	"github.com/paulmach/osm/osmxml"
)

// These only size the list of nodes in advance, which saves copying it as it grows.
const (
	pbfBytesPerNode = 10
	maxNodeCapacity = 8 << 20
)

var errNoStreets = errors.New("no way has a highway tag: the file is empty, truncated or not an OpenStreetMap extract")

// Read loads the .osm.pbf or .osm file at path. Every error names path.
func Read(ctx context.Context, path string) (*Extract, error) {
	result, err := readFile(ctx, path)
	if err != nil {
		return nil, fmt.Errorf("read OpenStreetMap extract %s: %w", path, err)
	}
	return result, nil
}

func readFile(ctx context.Context, path string) (*Extract, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	defer file.Close()

	switch lowerPath := strings.ToLower(path); {
	case strings.HasSuffix(lowerPath, ".pbf"):
		return readPBF(ctx, file)
	case strings.HasSuffix(lowerPath, ".osm"):
		return scanObjects(osmxml.New(ctx, file), 0)
	default:
		return nil, errors.New("the file name must end in .osm.pbf or .osm")
	}
}

func readPBF(ctx context.Context, file *os.File) (*Extract, error) {
	info, err := file.Stat()
	if err != nil {
		return nil, err
	}
	if lacksDenseNodes(ctx, file) {
		return nil, errPlainNodes
	}
	nodeCapacity := min(info.Size()/pbfBytesPerNode, maxNodeCapacity)
	result, err := scanObjects(osmpbf.New(ctx, file, runtime.GOMAXPROCS(0)), nodeCapacity)
	if err != nil {
		return nil, err
	}
	if isCutBetweenBlocks(result) {
		return nil, fmt.Errorf("the file is truncated: it ends after %d ways and %d relations", len(result.Ways), len(result.Relations))
	}
	return result, nil
}

func scanObjects(scanner osm.Scanner, nodeCapacity int64) (*Extract, error) {
	defer scanner.Close()

	result := &Extract{locations: make([]location, 0, nodeCapacity)}
	for scanner.Scan() {
		result.add(scanner.Object())
	}
	if err := scanner.Err(); err != nil {
		return nil, fmt.Errorf("the file is truncated or not in the format of its extension: %w", err)
	}
	if !slices.ContainsFunc(result.Ways, func(way Way) bool { return way.Tags.HasTag("highway") }) {
		return nil, errNoStreets
	}
	result.sortByID()
	return result, nil
}
