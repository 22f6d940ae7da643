package geo

import (
	"math"

	"github.com/twpayne/go-polyline"
)

const (
	polylineUnitsPerDegree = 1e5
	// polylineBytesPerPoint is enough for the spacing of street geometry, and only sizes a buffer.
	polylineBytesPerPoint = 4
)

// EncodePolyline returns points as an encoded polyline of precision 5.
func EncodePolyline(points []Point) string {
	encoded := make([]byte, 0, polylineBytesPerPoint*len(points))
	var previousLat, previousLng int
	for _, point := range points {
		lat := int(math.Round(point.Lat * polylineUnitsPerDegree))
		lng := int(math.Round(point.Lng * polylineUnitsPerDegree))
		encoded = polyline.EncodeInt(encoded, lat-previousLat)
		encoded = polyline.EncodeInt(encoded, lng-previousLng)
		previousLat, previousLng = lat, lng
	}
	return string(encoded)
}
