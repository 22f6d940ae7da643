package gtfs

import (
	"cmp"
	"context"
	"slices"

	"ascent/internal/geo"
)

var shapesTable = table{name: "shapes.txt", optional: true, requiredColumns: []string{
	"shape_id", "shape_pt_lat", "shape_pt_lon", "shape_pt_sequence",
}}

type shapeRecord struct {
	ID       string `csv:"shape_id"`
	Lat      string `csv:"shape_pt_lat"`
	Lng      string `csv:"shape_pt_lon"`
	Sequence uint32 `csv:"shape_pt_sequence"`
}

type shapeVertex struct {
	sequence uint32
	point    geo.FixedPoint
}

// readShapes returns the points of each shape_id in sequence order.
func readShapes(ctx context.Context, tables archive) (map[string][]geo.FixedPoint, error) {
	verticesByID := map[string][]shapeVertex{}
	err := readTable(ctx, tables, shapesTable, func(record *shapeRecord, _ int) error {
		point, err := parsePoint(record.Lat, record.Lng)
		verticesByID[record.ID] = append(verticesByID[record.ID], shapeVertex{record.Sequence, point.Fixed()})
		return err
	})
	if err != nil {
		return nil, err
	}
	shapes := make(map[string][]geo.FixedPoint, len(verticesByID))
	for id, vertices := range verticesByID {
		slices.SortFunc(vertices, func(a, b shapeVertex) int { return cmp.Compare(a.sequence, b.sequence) })
		shapes[id] = make([]geo.FixedPoint, len(vertices))
		for index, vertex := range vertices {
			shapes[id][index] = vertex.point
		}
	}
	return shapes, nil
}
