package content

import (
	"database/sql/driver"
	"fmt"
	"strings"
	"time"

	"ascent/internal/apperror"
	"ascent/internal/geo"
)

// The levels of the tower.
const (
	MinLevel        = 1
	MaxLevel        = 118
	FirstHotelLevel = 102
	diningLevel     = 101
)

func checkLevel(field string, level int) error {
	if level < MinLevel || level > MaxLevel {
		return apperror.Conflict(field, "level_out_of_range", "%s %d is outside %d to %d", field, level, MinLevel, MaxLevel)
	}
	return nil
}

// LevelRange is an inclusive range of levels. Required numbers are pointers, here and in the
// records, so that validation can tell 0 from a missing value; a stored one is never nil.
type LevelRange struct {
	LevelFrom *int `json:"levelFrom" binding:"required"`
	LevelTo   *int `json:"levelTo" binding:"required"`
}

// Contains reports whether level is in the range.
func (r LevelRange) Contains(level int) bool { return *r.LevelFrom <= level && level <= *r.LevelTo }

func (r LevelRange) checkLevels() error {
	if err := checkLevel("levelFrom", *r.LevelFrom); err != nil {
		return err
	}
	if err := checkLevel("levelTo", *r.LevelTo); err != nil {
		return err
	}
	if *r.LevelFrom > *r.LevelTo {
		return apperror.Conflict("levelTo", "level_range_reversed", "levelTo %d is below levelFrom %d", *r.LevelTo, *r.LevelFrom)
	}
	return nil
}

// Coordinate is a position that an editor must supply.
type Coordinate struct {
	Lat *float64 `json:"lat" binding:"required,min=-90,max=90"`
	Lng *float64 `json:"lng" binding:"required,min=-180,max=180"`
}

// Point converts a validated Coordinate.
func (c Coordinate) Point() geo.Point { return geo.Point{Lat: *c.Lat, Lng: *c.Lng} }

// Date is a calendar date as YYYY-MM-DD, with no time zone.
type Date string

// Scan implements sql.Scanner.
func (d *Date) Scan(value any) error { return scanTime((*string)(d), value, time.DateOnly) }

// Timestamp is an instant in RFC 3339. It is a string so that validation can name a malformed field.
type Timestamp string

// Scan implements sql.Scanner.
func (t *Timestamp) Scan(value any) error { return scanTime((*string)(t), value, time.RFC3339Nano) }

// Value implements driver.Valuer.
func (t Timestamp) Value() (driver.Value, error) { return t.parse() }

func (t Timestamp) parse() (time.Time, error) { return time.Parse(time.RFC3339, string(t)) }

func scanTime(target *string, value any, layout string) error {
	instant, ok := value.(time.Time)
	if !ok {
		return fmt.Errorf("scan %T: expected time.Time", value)
	}
	*target = instant.Format(layout)
	return nil
}

// nilIfBlank maps a blank optional string to nil.
func nilIfBlank[T ~string](value *T) *T {
	if value == nil || strings.TrimSpace(string(*value)) == "" {
		return nil
	}
	return value
}

// emptyIfNil makes an omitted list encode as [] and not as null.
func emptyIfNil[T any](items []T) []T {
	if items == nil {
		return []T{}
	}
	return items
}
