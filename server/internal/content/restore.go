package content

import (
	"context"
	"encoding/json"
	"errors"

	"gorm.io/gorm"

	"ascent/internal/apperror"
)

// Restore saves the snapshot of a history entry as its record's next version. An existing record
// keeps its published state; a deleted one returns as a draft with its former id.
func (s *Store) Restore(ctx context.Context, editorEmail string, entryID int64) (Record, error) {
	return write(ctx, s, editorEmail, func(w *writer) (Record, error) {
		entry, record, err := findLatestEntry(w.tx.Where("id = ?", entryID))
		if err != nil {
			return nil, err
		}
		latestEntry, latestRecord, err := findLatestEntry(w.tx.Where("record_id = ?", entry.RecordID))
		if err != nil {
			return nil, err
		}
		*record.Meta() = *latestRecord.Meta()
		if err := w.unsetDanglingReferences(record); err != nil {
			return nil, err
		}
		if err := w.validate(record); err != nil {
			return nil, err
		}
		if latestEntry.Action == actionDelete {
			record.Meta().Published = false
			return w.insert(actionRestore, entry.Type, record)
		}
		return w.update(actionRestore, entry.Type, record)
	})
}

// findLatestEntry returns the newest history entry that matches query, and its decoded snapshot.
func findLatestEntry(query *gorm.DB) (HistoryEntry, Record, error) {
	var entry HistoryEntry
	err := query.Last(&entry).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return entry, nil, apperror.NotFound("history entry")
	}
	if err != nil {
		return entry, nil, err
	}
	record := entry.Type.NewRecord()
	return entry, record, json.Unmarshal(entry.Snapshot, record)
}

func (w *writer) unsetDanglingReferences(record Record) error {
	for _, reference := range ListReferences(record) {
		isDangling, err := w.isDangling(reference)
		if err != nil {
			return err
		}
		if isDangling && reference.unset != nil {
			reference.unset()
		}
	}
	return nil
}
