package content

import (
	"context"
	"slices"

	"gorm.io/gorm"

	"ascent/internal/apperror"
	"ascent/internal/localized"
)

// Referrer is a field of a record that refers to another record.
type Referrer struct {
	Type     Type           `json:"type"`
	RecordID string         `json:"recordId"`
	Label    localized.Text `json:"label"`
	Field    string         `json:"field"`
}

// ListReferrers returns the fields that refer to a record, in drafts too.
func (s *Store) ListReferrers(ctx context.Context, recordType Type, id string) ([]Referrer, error) {
	if _, err := s.Get(ctx, recordType, id); err != nil {
		return nil, err
	}
	referrers := []Referrer{}
	err := visitReferrers(s.db.WithContext(ctx), id, func(referrerType Type, record Record, references []Reference) error {
		for _, reference := range references {
			referrers = append(referrers, Referrer{
				Type: referrerType, RecordID: record.Meta().ID, Label: GetLabel(record), Field: reference.Field,
			})
		}
		return nil
	})
	return referrers, err
}

func (w *writer) unlinkReferrers(id string) error {
	return visitReferrers(w.tx, id, func(referrerType Type, record Record, references []Reference) error {
		for _, reference := range references {
			// An issue's periodical is the only required reference.
			if reference.unset == nil {
				return apperror.Conflict("", "periodical_has_issues", "the periodical has issues, such as %q", GetLabel(record).En)
			}
			reference.unset()
		}
		_, err := w.update(actionUnlink, referrerType, record)
		return err
	})
}

// visitReferrers calls visit with each record that refers to id, and those of its references that do.
func visitReferrers(db *gorm.DB, id string, visit func(Type, Record, []Reference) error) error {
	for _, recordType := range Types {
		records, err := recordType.findRecords(db)
		if err != nil {
			return err
		}
		for _, record := range records {
			references := slices.DeleteFunc(ListReferences(record), func(reference Reference) bool { return reference.ID != id })
			if len(references) == 0 {
				continue
			}
			if err := visit(recordType, record, references); err != nil {
				return err
			}
		}
	}
	return nil
}
