package api

import (
	"bytes"
	"net/http"
	"strings"
	"sync"
	"time"

	"github.com/bytedance/sonic"
	"github.com/gin-gonic/gin"

	"ascent/internal/apperror"
	"ascent/internal/geo"
	"ascent/internal/navigation"
)

type geocodeRequest struct {
	Query string `json:"query" binding:"notblank,max=200,text"`
}

type navigateRequest struct {
	Start       *tripEnd        `json:"start" binding:"required"`
	Destination *tripEnd        `json:"destination" binding:"required"`
	Mode        navigation.Mode `json:"mode" binding:"required,oneof=drive walk transit"`
	StepFree    bool            `json:"stepFree"`
	DepartAt    string          `json:"departAt" binding:"omitempty,timestamp"`
}

type tripEnd struct {
	Lat     *float64 `json:"lat" binding:"required_with=Lng,omitnil,min=-90,max=90"`
	Lng     *float64 `json:"lng" binding:"required_with=Lat,omitnil,min=-180,max=180"`
	Address *string  `json:"address" binding:"omitnil,notblank,max=200,text"`
	Tower   bool     `json:"tower"`
}

func (h *handlers) geocode(c *gin.Context) error {
	var request geocodeRequest
	if err := bindJSON(c, &request, smallBodyBytes); err != nil {
		return err
	}
	return writeItems(c, h.Navigation.SuggestPlaces(request.Query), nil)
}

func (h *handlers) navigate(c *gin.Context) error {
	var request navigateRequest
	if err := bindJSON(c, &request, smallBodyBytes); err != nil {
		return err
	}
	trip, err := request.toTrip(h.Now())
	if err != nil {
		return err
	}
	if trip.Mode == navigation.Transit {
		return writeUnchunkedJSON(c, h.Navigation.PlanItineraries(trip))
	}
	return writeUnchunkedJSON(c, h.Navigation.FindRoute(trip))
}

var responseBuffers = sync.Pool{New: func() any { return new(bytes.Buffer) }}

// writeUnchunkedJSON sends body with a Content-Length. c.JSON sends a body of this size in chunks,
// which takes one more write to the socket. Sonic gives the output of encoding/json in less time.
func writeUnchunkedJSON(c *gin.Context, body any) error {
	buffer, _ := responseBuffers.Get().(*bytes.Buffer)
	defer responseBuffers.Put(buffer)
	buffer.Reset()
	err := sonic.ConfigStd.NewEncoder(buffer).Encode(body)
	if err == nil {
		c.Data(http.StatusOK, "application/json; charset=utf-8", buffer.Bytes())
	}
	return err
}

func (r navigateRequest) toTrip(now time.Time) (trip navigation.Trip, err error) {
	trip = navigation.Trip{Mode: r.Mode, StepFree: r.StepFree, DepartAt: now}
	if trip.Start, err = r.Start.toEnd("start"); err != nil {
		return trip, err
	}
	if trip.Destination, err = r.Destination.toEnd("destination"); err != nil {
		return trip, err
	}
	if r.DepartAt != "" {
		trip.DepartAt, err = time.Parse(time.RFC3339, r.DepartAt)
	}
	return trip, err
}

func (e tripEnd) toEnd(field string) (navigation.End, error) {
	switch hasPoint, hasAddress := e.Lat != nil, e.Address != nil; {
	case hasPoint && !hasAddress && !e.Tower:
		return navigation.End{Point: geo.Point{Lat: *e.Lat, Lng: *e.Lng}}, nil
	case hasAddress && !hasPoint && !e.Tower:
		return navigation.End{Address: strings.TrimSpace(*e.Address)}, nil
	case e.Tower && !hasPoint && !hasAddress:
		return navigation.End{IsTower: true}, nil
	default:
		return navigation.End{}, apperror.Invalid(field, "invalid_format", "must have exactly one of: lat with lng, address, or tower")
	}
}
