package content

import (
	"gorm.io/gorm"

	"ascent/internal/apperror"
	"ascent/internal/localized"
)

// Building is the tower. There is at most one.
type Building struct {
	Metadata
	Name    localized.Text `json:"name" gorm:"embedded;embeddedPrefix:name_"`
	Address localized.Text `json:"address" gorm:"embedded;embeddedPrefix:address_"`
	Coordinate
	WalkEntrance  Coordinate `json:"walkEntrance" gorm:"embedded;embeddedPrefix:walk_entrance_"`
	DriveEntrance Coordinate `json:"driveEntrance" gorm:"embedded;embeddedPrefix:drive_entrance_"`
	HeroDayURL    *string    `json:"heroDayUrl"`
	HeroNightURL  *string    `json:"heroNightUrl"`
}

func (b *Building) declareFields(fields *fieldSet) {
	fields.addText("name", &b.Name)
	fields.addText("address", &b.Address)
	fields.addImage("heroDayUrl", &b.HeroDayURL)
	fields.addImage("heroNightUrl", &b.HeroNightURL)
}

func (b *Building) checkRules(tx *gorm.DB) error {
	var others []Building
	if err := tx.Scopes(b.excludeSelf).Find(&others).Error; err != nil || len(others) == 0 {
		return err
	}
	return apperror.Conflict("", "building_exists", "the building %q already exists", others[0].Name.En)
}

// BuildingFact is a band of levels with one use. Bands may nest.
type BuildingFact struct {
	Metadata
	LevelRange
	Use    localized.Text `json:"use" gorm:"embedded;embeddedPrefix:use_"`
	Colour string         `json:"colour" binding:"required,colour"`
}

func (f *BuildingFact) declareFields(fields *fieldSet) { fields.addText("use", &f.Use) }

func (f *BuildingFact) checkRules(*gorm.DB) error { return f.checkLevels() }
