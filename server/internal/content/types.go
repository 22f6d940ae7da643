// Package content stores the records that editors manage and publishes them as an in-memory snapshot.
package content

import (
	"maps"
	"slices"

	"gorm.io/gorm"

	"ascent/internal/apperror"
	"ascent/internal/validation"
)

// Type names a kind of record, as in the API's paths.
type Type string

// The content types.
const (
	TypeBuilding        Type = "building"
	TypeDestinations    Type = "destinations"
	TypeLobbyZones      Type = "lobby-zones"
	TypeRoutes          Type = "routes"
	TypeShuttleLines    Type = "shuttle-lines"
	TypeHolidays        Type = "holidays"
	TypeTransportPoints Type = "transport-points"
	TypeRestaurants     Type = "restaurants"
	TypePeriodicals     Type = "periodicals"
	TypeIssues          Type = "issues"
	TypeBuildingFacts   Type = "building-facts"
	TypeNotices         Type = "notices"
)

// definitions gives each type's default values and SQL order. A new type also needs a migration
// that adds its table, its branch of the records view and its row in publications.
var definitions = map[Type]definition{
	TypeBuilding:        defineType(Building{}, "id"),
	TypeDestinations:    defineType(Destination{}, "level, id"),
	TypeLobbyZones:      defineType(LobbyZone{}, "level_from, id"),
	TypeRoutes:          defineType(Route{}, "lower(title_en), id"),
	TypeShuttleLines:    defineType(ShuttleLine{TenantOnly: true}, "lower(name_en), id"),
	TypeHolidays:        defineType(Holiday{}, "date, id"),
	TypeTransportPoints: defineType(TransportPoint{}, "lower(name_en), id"),
	TypeRestaurants:     defineType(Restaurant{Level: diningLevel}, "sort_order, id"),
	TypePeriodicals:     defineType(Periodical{}, "sort_order, id"),
	TypeIssues:          defineType(Issue{}, "issue_date DESC, id"),
	TypeBuildingFacts:   defineType(BuildingFact{}, "level_from, id"),
	TypeNotices:         defineType(Notice{}, "updated_at DESC, id"),
}

// Types lists every type in alphabetical order.
var Types = slices.Sorted(maps.Keys(definitions))

type definition struct {
	newRecord   func() Record
	findRecords func(query *gorm.DB) ([]Record, error)
}

func defineType[T any, P interface {
	*T
	Record
}](defaults T, order string) definition {
	return definition{
		newRecord: func() Record { return P(new(defaults)) },
		findRecords: func(query *gorm.DB) ([]Record, error) {
			var rows []T
			err := query.Order(order).Find(&rows).Error
			records := make([]Record, len(rows))
			for index := range rows {
				records[index] = P(&rows[index])
			}
			return records, err
		},
	}
}

// ParseType returns the Type called name, or a 404 error.
func ParseType(name string) (Type, error) {
	if _, ok := definitions[Type(name)]; !ok {
		return "", apperror.NotFound("content type")
	}
	return Type(name), nil
}

// NewRecord returns a record of this type with its default values, to decode a request into.
func (t Type) NewRecord() Record { return definitions[t].newRecord() }

func (t Type) findRecords(query *gorm.DB) ([]Record, error) { return definitions[t].findRecords(query) }

func (t Type) findRecord(db *gorm.DB, id string) (Record, error) {
	if !validation.IsUUID(id) {
		return nil, errRecordNotFound
	}
	records, err := t.findRecords(db.Where("id = ?", id))
	if err != nil {
		return nil, err
	}
	if len(records) == 0 {
		return nil, errRecordNotFound
	}
	return records[0], nil
}

var errRecordNotFound = apperror.NotFound("record")
