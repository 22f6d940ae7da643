package content

import (
	"cmp"
	"slices"

	"gorm.io/gorm"

	"ascent/internal/apperror"
	"ascent/internal/localized"
)

// dayTypes is the order in which departures are stored.
var dayTypes = []string{"weekday", "saturday", "sunday_holiday"}

// ShuttleLine is one direction of the shuttle, with its timetable. An update must carry
// Departures, so that it cannot erase them by omission.
type ShuttleLine struct {
	Metadata
	Name       localized.Text `json:"name" gorm:"embedded;embeddedPrefix:name_"`
	FromStop   localized.Text `json:"fromStop" gorm:"embedded;embeddedPrefix:from_stop_"`
	ToStop     localized.Text `json:"toStop" gorm:"embedded;embeddedPrefix:to_stop_"`
	TenantOnly bool           `json:"tenantOnly"`
	Departures []Departure    `json:"departures" binding:"required_with=Version,max=1500,dive" gorm:"serializer:json"`
}

// Departure is a time from 00:00 to 27:59 of a service day.
type Departure struct {
	DayType string `json:"dayType" binding:"required,oneof=weekday saturday sunday_holiday"`
	Time    string `json:"time" binding:"required,departure"`
}

func (l *ShuttleLine) declareFields(fields *fieldSet) {
	fields.addText("name", &l.Name)
	fields.addText("fromStop", &l.FromStop)
	fields.addText("toStop", &l.ToStop)
}

func (l *ShuttleLine) normalize() {
	slices.SortFunc(l.Departures, func(a, b Departure) int {
		return cmp.Or(
			cmp.Compare(slices.Index(dayTypes, a.DayType), slices.Index(dayTypes, b.DayType)),
			cmp.Compare(a.Time, b.Time),
		)
	})
	l.Departures = emptyIfNil(slices.Compact(l.Departures))
}

// Holiday is a date on which the shuttle follows its Sunday timetable.
type Holiday struct {
	Metadata
	Date Date           `json:"date" binding:"required,date"`
	Name localized.Text `json:"name" gorm:"embedded;embeddedPrefix:name_"`
}

func (h *Holiday) declareFields(fields *fieldSet) { fields.addText("name", &h.Name) }

func (h *Holiday) checkRules(tx *gorm.DB) error {
	var others []Holiday
	if err := tx.Scopes(h.excludeSelf).Where("date = ?", h.Date).Find(&others).Error; err != nil || len(others) == 0 {
		return err
	}
	return apperror.Conflict("date", "holiday_exists", "%s is already the holiday %q", h.Date, others[0].Name.En)
}
