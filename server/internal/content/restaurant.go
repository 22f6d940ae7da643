package content

import (
	"strings"

	"gorm.io/gorm"

	"ascent/internal/apperror"
	"ascent/internal/localized"
)

// MaxPublishedRestaurants is the number of restaurants on the dining floor.
const MaxPublishedRestaurants = 4

// Restaurant is a restaurant on the dining floor.
type Restaurant struct {
	Metadata
	Name             localized.Text `json:"name" gorm:"embedded;embeddedPrefix:name_"`
	Cuisine          localized.Text `json:"cuisine" gorm:"embedded;embeddedPrefix:cuisine_"`
	Hours            localized.Text `json:"hours" gorm:"embedded;embeddedPrefix:hours_"`
	Phone            string         `json:"phone" binding:"notblank,max=50,text"`
	PhotoURL         *string        `json:"photoUrl"`
	Level            int            `json:"level"`
	RouteFromValetID *string        `json:"routeFromValetId"`
	RouteFromLobbyID *string        `json:"routeFromLobbyId"`
	SortOrder        int            `json:"sortOrder" binding:"min=0,max=1000000"`
}

func (r *Restaurant) declareFields(fields *fieldSet) {
	fields.addText("name", &r.Name)
	fields.addText("cuisine", &r.Cuisine)
	fields.addText("hours", &r.Hours)
	fields.addImage("photoUrl", &r.PhotoURL)
	fields.addRoute("routeFromValetId", &r.RouteFromValetID)
	fields.addRoute("routeFromLobbyId", &r.RouteFromLobbyID)
}

func (r *Restaurant) checkRules(tx *gorm.DB) error {
	if err := checkLevel("level", r.Level); err != nil || !r.Published {
		return err
	}
	var names []string
	query := tx.Model(&Restaurant{}).Scopes(r.excludeSelf).Where("published").Order("sort_order, id")
	if err := query.Pluck("name_en", &names).Error; err != nil || len(names) < MaxPublishedRestaurants {
		return err
	}
	return apperror.Conflict("", "restaurant_limit", "%d restaurants are already published: %s",
		len(names), strings.Join(names, ", "))
}
