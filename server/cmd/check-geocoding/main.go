// Command check-geocoding prints how well the geocoder finds a list of known places in an extract.
//
//	go run ./cmd/check-geocoding -osm hong-kong.osm.pbf -names landmarks.json
//
// The names file is a JSON array of [Chinese name, English name, latitude, longitude] rows.
package main

import (
	"context"
	"encoding/json"
	"flag"
	"fmt"
	"log"
	"math/rand/v2"
	"os"

	"ascent/internal/extract"
	"ascent/internal/geo"
	"ascent/internal/geocode"
)

// landmark is one name of a known place.
type landmark struct {
	name  string
	point geo.Point
}

func main() {
	osmPath := flag.String("osm", "", "OpenStreetMap extract, .osm.pbf or .osm")
	namesPath := flag.String("names", "", "JSON array of [zh, en, lat, lng] rows")
	seed := flag.Uint64("seed", 1, "seed of the generated typing errors")
	isVerbose := flag.Bool("v", false, "list each failure")
	flag.Parse()
	if *osmPath == "" || *namesPath == "" {
		flag.Usage()
		os.Exit(2)
	}

	chinese, english, err := readLandmarks(*namesPath)
	if err != nil {
		log.Fatal(err)
	}
	source, err := extract.Read(context.Background(), *osmPath)
	if err != nil {
		log.Fatal(err)
	}
	check := checker{
		index:     geocode.NewIndex(source),
		holders:   indexNameHolders(source),
		random:    rand.New(rand.NewPCG(*seed, 0)),
		isVerbose: *isVerbose,
	}
	check.printFigures("English", english)
	check.printFigures("Chinese", chinese)
}

func readLandmarks(path string) (chinese, english []landmark, err error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, nil, err
	}
	var rows []json.RawMessage
	if err := json.Unmarshal(content, &rows); err != nil {
		return nil, nil, fmt.Errorf("%s: %w", path, err)
	}
	for index, row := range rows {
		var zh, en string
		var point geo.Point
		if err := json.Unmarshal(row, &[]any{&zh, &en, &point.Lat, &point.Lng}); err != nil {
			return nil, nil, fmt.Errorf("%s: row %d: %w", path, index+1, err)
		}
		chinese, english = append(chinese, landmark{zh, point}), append(english, landmark{en, point})
	}
	return chinese, english, nil
}
