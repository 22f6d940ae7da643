package geo

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestEncodePolylineMatchesPublishedExample(t *testing.T) {
	points := []Point{{Lat: 38.5, Lng: -120.2}, {Lat: 40.7, Lng: -120.95}, {Lat: 43.252, Lng: -126.453}}
	assert.Equal(t, "_p~iF~ps|U_ulLnnqC_mqNvxq`@", EncodePolyline(points))
}
