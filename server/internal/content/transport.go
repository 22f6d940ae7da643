package content

import (
	"fmt"

	"ascent/internal/localized"
)

// TransportPoint is a station, stop, pier or rank near the tower.
type TransportPoint struct {
	Metadata
	Mode  string           `json:"mode" binding:"required,oneof=rail bus ferry taxi walk"`
	Name  localized.Text   `json:"name" gorm:"embedded;embeddedPrefix:name_"`
	Lines []localized.Text `json:"lines" binding:"max=100" gorm:"serializer:json"`
	Coordinate
	WalkMinutes *int `json:"walkMinutes" binding:"required,min=0,max=1440"`
}

func (p *TransportPoint) declareFields(fields *fieldSet) {
	fields.addText("name", &p.Name)
	for index := range p.Lines {
		fields.addText(fmt.Sprintf("lines.%d", index), &p.Lines[index])
	}
}

func (p *TransportPoint) normalize() { p.Lines = emptyIfNil(p.Lines) }
