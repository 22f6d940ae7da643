package geo

import "math"

// fixedUnitsPerDegree is OpenStreetMap's precision: about one centimetre.
const fixedUnitsPerDegree = 1e7

// FixedPoint is a coordinate in units of 1e-7 degrees. It takes half the memory of a Point.
type FixedPoint struct {
	Lat, Lng int32
}

// Fixed rounds p to the nearest FixedPoint.
func (p Point) Fixed() FixedPoint {
	return FixedPoint{
		Lat: int32(math.Round(p.Lat * fixedUnitsPerDegree)),
		Lng: int32(math.Round(p.Lng * fixedUnitsPerDegree)),
	}
}

// Point converts p to degrees.
func (p FixedPoint) Point() Point {
	return Point{Lat: float64(p.Lat) / fixedUnitsPerDegree, Lng: float64(p.Lng) / fixedUnitsPerDegree}
}
