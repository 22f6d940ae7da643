package geo

import "github.com/twpayne/go-polyline"

const (
	// fixedUnitsPerPolylineUnit converts 1e-7 degrees to the 1e-5 of a polyline of precision 5.
	fixedUnitsPerPolylineUnit = 100
	// typicalPolylineBytes only sizes a buffer, which stays on the stack because the size is constant.
	typicalPolylineBytes = 8 << 10
)

// Line is a sequence of points joined by straight pieces.
type Line []FixedPoint

// NewLine converts points to a Line.
func NewLine(points []Point) Line {
	line := make(Line, len(points))
	for index, point := range points {
		line[index] = point.Fixed()
	}
	return line
}

// Points converts l to degrees.
func (l Line) Points() []Point {
	points := make([]Point, len(l))
	for index, position := range l {
		points[index] = position.Point()
	}
	return points
}

// EncodePolyline returns l as an encoded polyline of precision 5.
func (l Line) EncodePolyline() string {
	encoded := make([]byte, 0, typicalPolylineBytes)
	var previousLat, previousLng int
	for _, position := range l {
		lat, lng := roundToPolylineUnits(position.Lat), roundToPolylineUnits(position.Lng)
		encoded = polyline.EncodeInt(encoded, lat-previousLat)
		encoded = polyline.EncodeInt(encoded, lng-previousLng)
		previousLat, previousLng = lat, lng
	}
	return string(encoded)
}

// EncodePolyline returns points as an encoded polyline of precision 5.
func EncodePolyline(points []Point) string {
	return NewLine(points).EncodePolyline()
}

func roundToPolylineUnits(fixedUnits int32) int {
	half := fixedUnitsPerPolylineUnit / 2
	if fixedUnits < 0 {
		half = -half
	}
	return (int(fixedUnits) + half) / fixedUnitsPerPolylineUnit
}
