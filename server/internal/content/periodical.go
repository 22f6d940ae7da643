package content

import (
	"ascent/internal/files"
	"ascent/internal/localized"
)

// Periodical is a publication of the tower.
type Periodical struct {
	Metadata
	Title     localized.Text `json:"title" gorm:"embedded;embeddedPrefix:title_"`
	SortOrder int            `json:"sortOrder" binding:"min=0,max=1000000"`
}

func (p *Periodical) declareFields(fields *fieldSet) { fields.addText("title", &p.Title) }

// Issue is one PDF of a Periodical. It is public only while its periodical is.
type Issue struct {
	Metadata
	PeriodicalID string         `json:"periodicalId" binding:"required"`
	Title        localized.Text `json:"title" gorm:"embedded;embeddedPrefix:title_"`
	IssueDate    Date           `json:"issueDate" binding:"required,date"`
	CoverURL     *string        `json:"coverUrl"`
	PDFURL       string         `json:"pdfUrl" binding:"required" gorm:"column:pdf_url"`
	SizeBytes    int64          `json:"sizeBytes"`
}

func (i *Issue) declareFields(fields *fieldSet) {
	fields.addText("title", &i.Title)
	fields.addImage("coverUrl", &i.CoverURL)
	fields.files = append(fields.files, fileField{path: "pdfUrl", kind: files.PDF, url: i.PDFURL, sizeBytes: &i.SizeBytes})
	fields.references = append(fields.references, Reference{Field: "periodicalId", Target: TypePeriodicals, ID: i.PeriodicalID})
}
