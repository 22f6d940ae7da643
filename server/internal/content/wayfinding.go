package content

import (
	"cmp"
	"fmt"
	"slices"

	"gorm.io/gorm"

	"ascent/internal/apperror"
	"ascent/internal/localized"
)

// Destination is a place inside the tower.
type Destination struct {
	Metadata
	Kind    string         `json:"kind" binding:"required,oneof=observation dining lobby_zone parking facility"`
	Name    localized.Text `json:"name" gorm:"embedded;embeddedPrefix:name_"`
	Level   *int           `json:"level" binding:"required"`
	RouteID *string        `json:"routeId"`
}

func (d *Destination) declareFields(fields *fieldSet) {
	fields.addText("name", &d.Name)
	fields.addRoute("routeId", &d.RouteID)
}

func (d *Destination) checkRules(*gorm.DB) error { return checkLevel("level", *d.Level) }

// LobbyZone is the lobby that serves a range of levels. Zones never overlap, drafts included.
type LobbyZone struct {
	Metadata
	Name localized.Text `json:"name" gorm:"embedded;embeddedPrefix:name_"`
	LevelRange
	LiftBank string  `json:"liftBank" binding:"notblank,max=50,text"`
	RouteID  *string `json:"routeId"`
}

func (z *LobbyZone) declareFields(fields *fieldSet) {
	fields.addText("name", &z.Name)
	fields.addRoute("routeId", &z.RouteID)
}

func (z *LobbyZone) checkRules(tx *gorm.DB) error {
	if err := z.checkLevels(); err != nil {
		return err
	}
	var others []LobbyZone
	query := tx.Scopes(z.excludeSelf).Where("level_from <= ? AND level_to >= ?", *z.LevelTo, *z.LevelFrom)
	if err := query.Order("level_from").Find(&others).Error; err != nil || len(others) == 0 {
		return err
	}
	other, field := others[0], "levelTo"
	if other.Contains(*z.LevelFrom) {
		field = "levelFrom"
	}
	return apperror.Conflict(field, "zone_overlap", "levels %d to %d overlap the zone %q, levels %d to %d",
		*z.LevelFrom, *z.LevelTo, other.Name.En, *other.LevelFrom, *other.LevelTo)
}

// Route is a sequence of indoor directions. An update must carry Steps, so that it cannot erase
// them by omission.
type Route struct {
	Metadata
	Title           localized.Text `json:"title" gorm:"embedded;embeddedPrefix:title_"`
	StartLabel      localized.Text `json:"startLabel" gorm:"embedded;embeddedPrefix:start_label_"`
	Steps           []RouteStep    `json:"steps" binding:"required_with=Version,max=50,dive" gorm:"serializer:json"`
	StepFree        bool           `json:"stepFree"`
	StepFreeRouteID *string        `json:"stepFreeRouteId"`
}

// RouteStep is one direction of a Route. A stored Order is its position in the route, from 1.
type RouteStep struct {
	Order      *int           `json:"order"`
	Text       localized.Text `json:"text"`
	ImageURL   *string        `json:"imageUrl"`
	FloorLabel *string        `json:"floorLabel" binding:"omitnil,max=50,text"`
}

func (r *Route) declareFields(fields *fieldSet) {
	fields.addText("title", &r.Title)
	fields.addText("startLabel", &r.StartLabel)
	fields.addRoute("stepFreeRouteId", &r.StepFreeRouteID)
	for index := range r.Steps {
		fields.addLongText(fmt.Sprintf("steps.%d.text", index), &r.Steps[index].Text)
		fields.addImage(fmt.Sprintf("steps.%d.imageUrl", index), &r.Steps[index].ImageURL)
	}
}

// normalize sorts the steps by Order if each has one, and then numbers them.
func (r *Route) normalize() {
	r.Steps = emptyIfNil(r.Steps)
	if !slices.ContainsFunc(r.Steps, func(step RouteStep) bool { return step.Order == nil }) {
		slices.SortStableFunc(r.Steps, func(a, b RouteStep) int { return cmp.Compare(*a.Order, *b.Order) })
	}
	for index := range r.Steps {
		step := &r.Steps[index]
		step.Order = new(index + 1)
		step.FloorLabel = nilIfBlank(step.FloorLabel)
	}
}

func (r *Route) checkRules(*gorm.DB) error {
	if r.StepFreeRouteID != nil && *r.StepFreeRouteID == r.ID {
		return apperror.Invalid("stepFreeRouteId", "self_reference", "must name another route")
	}
	return nil
}
