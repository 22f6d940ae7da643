// Package geo holds the coordinate type and the geometry that routing, geocoding and transit share.
package geo

import (
	"github.com/paulmach/orb"
	orbgeo "github.com/paulmach/orb/geo"
)

// Point is a WGS 84 coordinate in degrees.
type Point struct {
	Lat float64 `json:"lat"`
	Lng float64 `json:"lng"`
}

// DistanceMeters returns the straight-line distance between from and to.
func DistanceMeters(from, to Point) float64 {
	return orbgeo.Distance(orb.Point{from.Lng, from.Lat}, orb.Point{to.Lng, to.Lat})
}
