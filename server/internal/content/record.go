package content

import (
	"time"

	"gorm.io/gorm"
)

// Record is a pointer to one of the content structs.
type Record interface {
	// Meta returns the fields that every record has.
	Meta() *Metadata
	// declareFields adds the record's texts, references and files. The first text is its label.
	declareFields(fields *fieldSet)
	// normalize puts equivalent inputs into one form. The record has passed validation.
	normalize()
	// checkRules enforces the rules that involve several fields or other records.
	checkRules(tx *gorm.DB) error
}

// Metadata is embedded in every content struct. Only the store sets it.
type Metadata struct {
	ID        string    `json:"id" gorm:"default:gen_random_uuid()"`
	Published bool      `json:"published"`
	Version   int       `json:"version"`
	UpdatedAt time.Time `json:"updatedAt" gorm:"autoUpdateTime:false"`
}

// Meta implements Record.
func (m *Metadata) Meta() *Metadata { return m }

func (m *Metadata) normalize() {}

func (m *Metadata) checkRules(*gorm.DB) error { return nil }

// excludeSelf is a GORM scope for the other rows of the record's table. A new record has no id yet.
func (m *Metadata) excludeSelf(query *gorm.DB) *gorm.DB { return query.Where("id::text <> ?", m.ID) }

// Collection holds records by type, each list in its API order.
type Collection map[Type][]Record

// List returns the records of collection that have the Go type T.
func List[T Record](collection Collection) []T {
	var matches []T
	for _, records := range collection {
		for _, record := range records {
			match, ok := record.(T)
			if !ok {
				break
			}
			matches = append(matches, match)
		}
	}
	return matches
}

// Find returns the record of collection that has the Go type T and the given id.
func Find[T Record](collection Collection, id string) (match T, found bool) {
	for _, record := range List[T](collection) {
		if record.Meta().ID == id {
			return record, true
		}
	}
	return match, false
}
